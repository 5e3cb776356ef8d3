import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { pick } from "es-toolkit";
import { z } from "zod";
import { statusError } from "../../contract/apiError.js";
import { applyRecords, LIST_OF_KIND } from "../../contract/applyRecords.js";
import { readChanges } from "../../contract/schemas/protocol.js";
import { PAYLOADS, readRecord } from "../../contract/schemas/records.js";
import { transportSchema } from "../../contract/schemas/transports.js";
import { KIND } from "../../contract/vocabulary.js";
import { expectBack } from "../losses.js";
import {
	changingRecords,
	keepingService,
	TRANSPORT,
	verdictsOn,
	workingService,
} from "./services.js";

const FIRST_RELEASE = JSON.parse(
	readFileSync(new URL("firstReleaseFields.json", import.meta.url)),
);
const SERVICES = { "hands records back": keepingService, "applies them": workingService };
const ROUND_TRIPS = /delivery|come back|day comes back|rejection|position/;

const pathsIn = (shape, path = []) =>
	Object.entries((shape.items ?? shape).properties ?? {}).flatMap(([name, part]) => [
		[...path, name].join("."),
		...pathsIn(part, [...path, name]),
	]);

const FIELDS = Object.entries(PAYLOADS).flatMap(([kind, schema]) =>
	pathsIn(z.toJSONSchema(schema, { io: "input" })).map(path => ({
		kind,
		path,
		isFirst: Boolean(FIRST_RELEASE[kind]?.split(" ").includes(path)),
	})),
);

const drop = (value, [name, ...rest]) => {
	if (Array.isArray(value)) value.forEach(part => drop(part, [name, ...rest]));
	else if (rest.length > 0) drop(value?.[name], rest);
	else delete value?.[name];
};

const dropping = (api, fields) =>
	changingRecords(api, record => {
		for (const { kind, path } of fields)
			if (kind === record.kind) drop(record.payload, path.split("."));
		return record;
	});

// Where records are applied, these have no place to come back in.
const hasNoEntry = ({ kind, path }) =>
	!LIST_OF_KIND[kind] ||
	kind === KIND.messagesRead ||
	path.startsWith("outcome") ||
	(path === "revision" && !kind.startsWith("transport.")) ||
	(path === "stopId" && kind === KIND.result);

const FIELDS_OF = new Map([
	[keepingService, FIELDS],
	[workingService, FIELDS.filter(field => !hasNoEntry(field))],
]);

const sentRecords = async () => {
	const api = workingService();
	await verdictsOn(api, { titles: ROUND_TRIPS });
	return api.dispatcher
		.records("paid")
		.map(one => pick(one, ["id", "kind", "at", "payload"]));
};

// A whole run for each of some hundred fields would take a minute, so these replay one.
test("any one field that a service drops is noticed", async () => {
	const sent = await sentRecords();
	const transport = transportSchema.parse(TRANSPORT);
	const answers = {
		[keepingService.name]: records => ({ records }),
		[workingService.name]: records => {
			const lists = { statuses: [], messages: [], refuels: [], couplings: [] };
			const readable = records.flatMap(record => readRecord(record).value ?? []);
			return applyRecords({ ...lists, transports: [transport] }, readable);
		},
	};
	const verdictOn = (service, kind, lost) => {
		const list = LIST_OF_KIND[kind];
		const records = sent.filter(one =>
			list === "transports" ? one.kind === kind : LIST_OF_KIND[one.kind] === list,
		);
		const kept = structuredClone(records);
		for (const one of kept)
			if (lost && one.kind === kind) drop(one.payload, lost.split("."));
		const page = readChanges({ cursor: "all", ...answers[service.name](kept) }).value;
		return expectBack({ fetchAll: async () => page }, records, { transport }).then(
			() => "passed",
			({ verdict = "failed" }) => verdict,
		);
	};
	for (const [service, fields] of FIELDS_OF) {
		for (const kind of Object.values(KIND))
			assert.equal(await verdictOn(service, kind), "passed", kind);
		for (const { kind, path, isFirst } of fields) {
			// The first release asked only for the time of an uncoupling.
			const isNeeded = isFirst && kind !== KIND.uncoupled;
			assert.match(
				await verdictOn(service, kind, path),
				isNeeded ? /failed/ : /failed|lacking/,
				`${service.name} passed without ${kind}'s ${path}`,
			);
		}
	}
});

for (const [style, newService] of Object.entries(SERVICES)) {
	const verdictsWith = (change, options) =>
		verdictsOn(changingRecords(newService(), change), options);

	test(`a service that ${style} is told each field that it drops, with its kind`, async () => {
		const lost = FIELDS_OF.get(newService).filter(
			({ kind, path, isFirst }) =>
				isFirst &&
				LIST_OF_KIND[kind] === "transports" &&
				!/^(transportId|stopId|taskId|step|value|reason|asked\..*)$/.test(path),
		);
		const { failed } = await verdictsOn(dropping(newService(), lost), {
			titles: ROUND_TRIPS,
		});
		for (const { kind, path } of lost)
			assert.match(failed.join("; "), new RegExp(`${kind}: [^;]*\\b${path}\\b`));
	});

	test(`one that ${style} is caught for any kind that it refuses or forgets`, async () => {
		for (const kind of Object.values(KIND)) {
			const list = LIST_OF_KIND[kind] ?? "position";
			const isCore = list === "transports" && kind !== KIND.goodsLeft;
			const part = list === "transports" ? "bad day|Goods|rejection" : list;
			const titles = new RegExp(`delivery|${part}`, "i");
			const answering = status =>
				verdictsWith(record => (record.kind === kind ? { status } : record), { titles });

			const refused = await answering(400);
			const isAlone = kind === KIND.goodsLeft || kind === KIND.position;
			assert.match((isAlone ? refused.lacking : refused.failed).join(), RegExp(kind));
			// A position, and the reading of a message of one's own, need leave no trace.
			if (kind === KIND.position || kind === KIND.messagesRead) continue;
			const { failed, lacking } = await answering(201);
			assert.ok(failed.length > 0 || (!isCore && lacking.length > 0), `${kind} is lost`);
		}
	});

	test(`one that ${style} by the first release's docs passes, and hears what it lacks`, async () => {
		const old = dropping(
			newService(),
			FIELDS.filter(({ isFirst }) => !isFirst),
		);
		const { failed, lacking } = await verdictsOn(
			changingRecords(old, record =>
				FIRST_RELEASE[record.kind] ? record : { status: 400 },
			),
		);
		assert.deepEqual(failed, []);
		assert.match(lacking.join("\n"), /stop.arrived: .*place[^]*goods.left is refused/);
	});

	test(`one that ${style} for the core job alone passes`, async () => {
		for (const status of [400, 201]) {
			const { failed, lacking } = await verdictsWith(
				record => (LIST_OF_KIND[record.kind] === "transports" ? record : { status }),
				{ titles: ROUND_TRIPS },
			);
			assert.deepEqual(failed, []);
			assert.equal(lacking.length, status === 400 ? 5 : 4);
		}
	});
}

test("one that sends only a stop's times and results passes, unless it loses a field or an undo", async () => {
	const verdictsKeeping = (fields, api = workingService()) => {
		const plain = ({ decisions, stops, ...transport }) => ({
			...transport,
			stops: stops.map(stop => ({
				...pick(stop, ["id", "seq", "address", "status", "arrivedAt", "departedAt"]),
				tasks: stop.tasks.map(task => ({
					...task,
					results: task.results.map(result => pick(result, fields)),
				})),
			})),
		});
		const fetchChanges = async (...input) => {
			const page = await api.fetchChanges(...input);
			return readChanges({ ...page, transports: page.transports.map(plain) }).value;
		};
		return verdictsOn({ ...api, fetchChanges });
	};
	const some = "id doneAt value number unit note mediaIds blockedReason replaces".split(
		" ",
	);
	const { failed, lacking } = await verdictsKeeping([...some, "signerName"]);
	assert.deepEqual(failed, []);
	assert.match(lacking.join(), /stop.undone: all of it/);
	assert.match((await verdictsKeeping(some)).failed.join(), /task.result: signerName/);
	const deaf = changingRecords(workingService(), record =>
		record.kind === KIND.undone ? { status: 201 } : record,
	);
	assert.deepEqual((await verdictsKeeping([...some, "signerName"], deaf)).failed, [
		"After stop.undone, /changes still has the stop as departed.",
	]);
});

const changingValues = change => api =>
	changingRecords(api, ({ payload, ...record }) => ({
		...record,
		payload: payload && JSON.parse(JSON.stringify(payload), change),
	}));

const sending = send => api => ({
	...api,
	sendRecords: (token, records) => send(records, some => api.sendRecords(token, some)),
});

const FAULTS = {
	"never answers 409": [
		sending(async (records, send) =>
			(await send(records)).map(one =>
				one.status === 409 ? { ...one, status: 200 } : one,
			),
		),
		/A known id with another at got 200, not 409/,
	],
	"caps requests at 200 kB": [
		sending((records, send) =>
			JSON.stringify(records).length > 200_000
				? Promise.reject(statusError(413))
				: send(records),
		),
		/POST \/records: It is too large/,
	],
	"stores only a batch's first hundred": [
		sending(async (records, send) => [
			...(await send(records.slice(0, 100))),
			...records.slice(100).map(({ id }) => ({ id, status: 201 })),
		]),
		/damage.reported: all of it/,
	],
	"doubles a repeat": [
		sending(async (records, send) => {
			const results = await send(records);
			const repeats = records.filter((_, index) => results[index].status === 200);
			await send(repeats.slice(0, 20).map(record => ({ ...record, id: randomUUID() })));
			return results;
		}),
		/Repeats are in \/changes twice[^]*in a batch are doubled/,
	],
	"refuses a result before its photo": [
		api =>
			changingRecords(api, one => (one.payload?.mediaIds?.[0] ? { status: 422 } : one)),
		/task.result got 422/,
	],
	"rounds numbers": [
		changingValues((name, value) => (name === "number" ? Math.round(value) : value)),
		/task.result: number/,
	],
	"cuts text at 255 characters": [
		changingValues((_, value) =>
			typeof value === "string" ? value.slice(0, 255) : value,
		),
		/damage.reported: value/,
	],
	"keeps only Latin-1": [
		changingValues((_, value) =>
			value?.replace ? value.replace(/[^ -ÿ]/gu, "?") : value,
		),
		/task.result: .*signerName/,
	],
	"dates records by their arrival": [
		api => changingRecords(api, one => ({ ...one, at: "2020-01-01T00:00:00.000Z" })),
		/stop.arrived: at/,
	],
	"takes no file over 1 MB": [
		api => ({
			...api,
			uploadMedia: (token, media) =>
				media.file.size > 1e6
					? Promise.reject(statusError(413))
					: api.uploadMedia(token, media),
		}),
		/POST \/media: It is too large/,
	],
	"sends a new phone the plan without its records": [
		api => ({
			...api,
			fetchChanges: async (token, query) => ({
				...(await api.fetchChanges(token, query)),
				...(!query.since && { records: [] }),
			}),
		}),
		/task.result: all of it/,
	],
};

for (const [fault, [broken, said]] of Object.entries(FAULTS)) {
	test(`it catches a service that ${fault}`, async () => {
		const { failed } = await verdictsOn(broken(keepingService()));
		assert.match(failed.join("\n"), said);
	});
}
