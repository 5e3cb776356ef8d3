import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "../limits.js";
import { read } from "../read.js";
import { readChanges, readChangesInSteps } from "../schemas/protocol.js";
import { transportSchema } from "../schemas/transports.js";
import { inTurns } from "../steps.js";
import { KIND } from "../vocabulary.js";
import { minute, mustRead, planWith, readTransport, record, worked } from "./records.js";

const clean = () => {
	const results = [{ id: "r1", doneAt: minute(0), number: 1250.5 }];
	const plan = planWith(
		[{ id: "7", kind: "weight", required: true, expectedNumber: 1250.5, results }],
		[],
	);
	plan.stops[0].windowFrom = "2030-05-17T06:00:00.000Z";
	return plan;
};

/** The clean transport after `change(transport, firstStop, firstTask)`. */
const sentAs = change => {
	const transport = clean();
	change(transport, transport.stops[0], transport.stops[0].tasks[0]);
	return transport;
};
const onTransport = fields => transport => Object.assign(transport, fields);
const onStop = fields => (_, stop) => Object.assign(stop, fields);
const onTask = fields => (_, _stop, task) => Object.assign(task, fields);

for (const [how, ...changes] of [
	[
		"null for what is absent",
		onTransport({
			notes: null,
			status: null,
			routePolyline: null,
			speedCameras: null,
			withdrawnAt: null,
		}),
		onStop({ name: " ", windowTo: null, arrivedAt: null }),
		onTask({ expectedCode: null, required: null }),
	],
	[
		"empty text for what is absent",
		onTransport({ routePolyline: "" }),
		onStop({ windowTo: "" }),
	],
	[
		"times with an offset, in several spellings",
		...[
			"2030-05-17T08:00:00+02:00",
			"2030-05-17T08:00+0200",
			"2030-05-17 01:00:00-05",
			"2030-05-17t06:00:00.000000z",
		].map(windowFrom => onStop({ windowFrom })),
	],
	["a numeric id", onTask({ id: 7 })],
	[
		"numbers in quotes",
		onStop({ seq: "1", lat: "53.5", lon: " 9,9" }),
		onTask({ expectedNumber: "1250,5" }),
		(_, _stop, task) => (task.results[0].number = "1250.50"),
	],
	[
		"words in capitals and flags as digits",
		onTransport({ status: "NEW" }),
		onTask({ kind: " Weight", required: 1 }),
	],
	["stops out of seq order", transport => transport.stops.reverse()],
	[
		"unknown fields",
		onTransport({ costCentre: 4 }),
		onStop({ dock: {} }),
		onTask({ colour: [] }),
	],
]) {
	test(`a transport with ${how} reads the same as a clean one`, () => {
		for (const change of changes)
			assert.deepEqual(readTransport(sentAs(change)), readTransport(clean()));
	});
}

test("text in any script, a broken polyline and an unknown kind of task are kept as they are", () => {
	const address = "شارع ١٢ · Łódź · 東京 🚚";
	const transport = readTransport(
		sentAs((...parts) =>
			[
				onTransport({ routePolyline: "_p~i" }),
				onStop({ address }),
				onTask({ kind: "seal" }),
			].forEach(change => change(...parts)),
		),
	);
	assert.deepEqual(
		[
			transport.routePolyline,
			transport.stops[0].address,
			transport.stops[0].tasks[0].kind,
		],
		["_p~i", address, "seal"],
	);
});

const manyStops = count => planWith(...Array(count).fill([])).stops;

for (const [message, change] of [
	[
		"stops[0].windowFrom must be a time with Z or an offset",
		onStop({ windowFrom: "2030-05-17T08:00:00" }),
	],
	["stops[0].windowTo must be a time", onStop({ windowTo: "2030-02-30T08:00:00Z" })],
	["stops[0].lat must be between -90 and 90", onStop({ lat: 90.01 })],
	["stops[0].address is missing", onStop({ address: null })],
	[
		"stops[0].tasks[0].expectedNumber must be a plain number",
		onTask({ expectedNumber: "12.500" }),
	],
	["stops[0].tasks[0].id must be text in quotes", onTask({ id: 2 ** 53 })],
	['stops[1].id "s2" is the id of another stop too', onStop({ id: "s2" })],
	["status must be one of", onTransport({ status: "cancelled" })],
	["stops needs at least one stop", onTransport({ stops: [] })],
	[
		"stops has more than 500 stops",
		onTransport({ stops: manyStops(LIMITS.stopsPerTransport + 1) }),
	],
]) {
	test(`a faulty transport gets the message: ${message}`, () => {
		const { error } = read(transportSchema, sentAs(change));
		assert.equal(error.slice(0, message.length), message);
		const page = mustRead(readChanges({ cursor: 1, transports: [sentAs(change)] }));
		assert.equal(page.unreadable[0].error, error);
	});
}

test("a transport with the most stops allowed is read", () => {
	const stops = manyStops(LIMITS.stopsPerTransport);
	assert.equal(readTransport(sentAs(onTransport({ stops }))).stops.length, stops.length);
});

test("a long transport is read with a pause for each stop, and comes out the same", async () => {
	const transport = sentAs(onTransport({ stops: manyStops(50).reverse() }));
	let pauses = 0;
	const page = await inTurns(
		readChangesInSteps({ cursor: 1, transports: [transport] }),
		async () => pauses++,
	);
	assert.deepEqual(mustRead(page).transports, [readTransport(transport)]);
	assert.ok(
		pauses >= 2 * transport.stops.length,
		"one to read a stop, and one to settle it",
	);
});

test("one bad entry in a page of changes hides no other", () => {
	const withdrawal = { id: "T2", withdrawnAt: minute(1) };
	const page = mustRead(
		readChanges({
			cursor: 17,
			more: null,
			messages: null,
			driver: { id: "anna" },
			transports: [null, { id: 5, stops: "none" }, clean(), withdrawal],
		}),
	);
	assert.deepEqual(page.transports, [readTransport(clean()), withdrawal]);
	assert.deepEqual(
		page.unreadable.map(({ list, id }) => [list, id]),
		[
			["driver", "anna"],
			["transports", undefined],
			["transports", "5"],
		],
	);
	assert.deepEqual([page.cursor, page.more, page.messages], ["17", false, []]);
});

const plainTransport = (status, firstStop) => {
	const plan = { ...planWith([{ id: "a", kind: "photo" }], []), status };
	Object.assign(plan.stops[0], firstStop);
	return plan;
};

for (const [status, firstStop] of [
	["accepted", { status: "pending" }],
	["rejected", { status: "pending" }],
	["in_progress", { status: "arrived", arrivedAt: minute(1) }],
	["in_progress", { status: "arrived" }],
	["in_progress", { status: "done", arrivedAt: minute(1), departedAt: minute(2) }],
	["in_progress", { status: "done" }],
	["done", { status: "pending" }],
]) {
	test(`a service with only plain fields is believed: ${status}, ${JSON.stringify(firstStop)}`, () => {
		const result = record(3, KIND.damage, {
			transportId: "T1",
			stopId: "s1",
			value: "Dent",
		});
		for (const records of [[], [result]]) {
			const transport = worked(plainTransport(status, firstStop), records);
			assert.equal(transport.status, status);
			assert.deepEqual({ ...transport.stops[0], ...firstStop }, transport.stops[0]);
		}
	});
}

test("records go on from a plain service's statuses, and those that it has already change nothing", () => {
	const plain = plainTransport("in_progress", {
		status: "arrived",
		arrivedAt: minute(1),
	});
	const { stops } = worked(plain, [
		record(1, KIND.arrived, { transportId: "T1", stopId: "s1" }),
		record(2, KIND.result, { transportId: "T1", taskId: "a" }),
	]);
	assert.deepEqual([stops[0].status, stops[0].arrivedAt], ["done", minute(1)]);
});
