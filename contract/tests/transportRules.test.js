import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "../limits.js";
import { currentResult } from "../rules/results.js";
import { readRecord } from "../schemas/records.js";
import { KIND } from "../vocabulary.js";
import { idOf, minute, planWith, record, worked } from "./records.js";

const transportId = "T1";
const task = (id, fields) => ({ id, kind: "barcode", ...fields });
const TWO_STOPS = planWith(
	[task("a"), task("b"), task("extra", { required: false })],
	[task("c")],
);

const accept = (n, stamps) => record(n, KIND.accepted, { transportId }, stamps);
const reject = (n, stamps) =>
	record(n, KIND.rejected, { transportId, reason: "Too far" }, stamps);
const atStop = kind => (n, stopId, fields, stamps) =>
	record(n, kind, { transportId, stopId, ...fields }, stamps);
const [arrive, depart, undo, damage] = [
	KIND.arrived,
	KIND.departed,
	KIND.undone,
	KIND.damage,
].map(atStop);
const result = (n, taskId, fields, stamps) =>
	record(n, KIND.result, { transportId, taskId, ...fields }, stamps);

const statuses = ({ status, stops }) =>
	[status, ...stops.map(stop => stop.status)].join(" ");
const statusesAfterEach = (plan, records) =>
	records.map((_, index) => statuses(worked(plan, records.slice(0, index + 1))));

test("a transport is in progress from the first Arrived, and done with the last required result", () => {
	assert.equal(statuses(worked(TWO_STOPS, [])), "new pending pending");
	assert.deepEqual(
		statusesAfterEach(TWO_STOPS, [
			accept(1),
			arrive(2, "s1"),
			result(3, "a"),
			result(4, "b"),
			arrive(5, "s2"),
			result(6, "c"),
		]),
		[
			"accepted pending pending",
			"in_progress arrived pending",
			"in_progress arrived pending",
			"in_progress done pending",
			"in_progress done arrived",
			"done done done",
		],
	);
});

test("neither an optional result, nor Departed, nor results without Arrived finish a stop", () => {
	const stopAfter = records => worked(TWO_STOPS, records).stops[0].status;
	assert.equal(
		stopAfter([arrive(1, "s1"), result(2, "a"), result(3, "extra"), depart(4, "s1")]),
		"pending",
	);
	assert.equal(stopAfter([result(1, "a"), result(2, "b")]), "pending");
});

test("a stop with no required task is done at Departed", () => {
	for (const tasks of [[], [task("extra", { required: false })]]) {
		assert.deepEqual(
			statusesAfterEach(planWith(tasks), [arrive(1, "s1"), depart(2, "s1")]),
			["in_progress arrived", "done done"],
		);
	}
});

test("the last stop done first is logged as out of order, and does not finish the transport", () => {
	const transport = worked(TWO_STOPS, [
		arrive(1, "s2", { outOfOrder: true }),
		result(2, "c"),
	]);
	assert.equal(statuses(transport), "in_progress pending done");
	assert.equal(transport.stops[1].outOfOrder, true);
});

test("optional tasks and Departed still count once the transport is done", () => {
	const plan = planWith([task("a"), task("extra", { required: false })]);
	const { stops } = worked(plan, [
		arrive(1, "s1"),
		result(2, "a"),
		result(3, "extra"),
		depart(4, "s1"),
	]);
	assert.deepEqual(
		[stops[0].departedAt, stops[0].tasks[1].results.length],
		[minute(4), 1],
	);
});

test("the first decision stands, with its reason, and only the current driver's counts", () => {
	const decided = records => {
		const { status, rejectReason } = worked(TWO_STOPS, records);
		return [status, rejectReason];
	};
	assert.deepEqual(decided([reject(1), accept(2)]), ["rejected", "Too far"]);
	assert.deepEqual(decided([accept(1), reject(2)]), ["accepted", undefined]);
	assert.deepEqual(decided([reject(1, { driverId: "former" })]), ["new", undefined]);
});

test("a former driver's work is kept, and leaves the transport new for the current one", () => {
	const late = { driverId: "former", late: "reassigned" };
	const transport = worked(TWO_STOPS, [
		arrive(1, "s1", {}, late),
		result(2, "a", {}, late),
	]);
	assert.equal(statuses(transport), "new arrived pending");
	assert.equal(transport.stops[0].tasks[0].results[0].late, "reassigned");
});

test("work on a removed task or stop is kept beside the plan", () => {
	const { offPlan } = worked(TWO_STOPS, [result(1, "gone"), arrive(2, "gone")]);
	assert.deepEqual(
		offPlan.map(({ id }) => id),
		[idOf(1), idOf(2)],
	);
});

test("an undo takes the status back a step, and a later Arrived stands", () => {
	const records = [
		accept(1),
		arrive(2, "s1"),
		undo(3, "s1", { step: "arrived", targetId: idOf(2) }),
		arrive(4, "s1"),
	];
	assert.equal(statusesAfterEach(TWO_STOPS, records)[2], "accepted pending pending");
	assert.equal(worked(TWO_STOPS, records).stops[0].arrivedAt, minute(4));
});

test("an undo of a plain service's arrival also undoes the record that made it", () => {
	const plan = planWith([task("a")]);
	plan.stops[0].arrivedAt = minute(1);
	const records = [
		arrive(1, "s1"),
		undo(2, "s1", { step: "arrived", targetAt: minute(1) }),
	];
	assert.equal(worked(plan, records).stops[0].status, "pending");
});

test("a correction is current even if the clock went back, and both results are kept", () => {
	const records = [
		result(5, "a", { mismatch: true }),
		result(6, "a", { replaces: idOf(5) }, { at: 1 }),
	];
	const { stops, hasProblems } = worked(TWO_STOPS, records);
	assert.equal(currentResult(stops[0].tasks[0]).id, idOf(6));
	assert.deepEqual([stops[0].tasks[0].results.length, hasProblems], [2, false]);
});

for (const [what, planned, fields, problem] of [
	["a blocked task", {}, { blockedReason: "No label" }, "blocked"],
	[
		"a blocked task of an unknown kind",
		{ kind: "seal" },
		{ blockedReason: "?" },
		"blocked",
	],
	["a mismatch", {}, { value: "X", mismatch: true }, "mismatch"],
	["a wrong count", { kind: "quantity", expectedNumber: 12 }, { number: 11 }, "amount"],
	["the right count", { kind: "quantity", expectedNumber: 12 }, { number: 12 }],
	["damage", { kind: "damage" }, { value: "Torn wrap" }, "damage"],
	["no damage", { kind: "damage" }, { value: " None " }],
]) {
	test(`${what} finishes the stop ${problem ? "with a problem" : "cleanly"}`, () => {
		const transport = worked(planWith([task("a", planned)]), [
			arrive(1, "s1"),
			result(2, "a", fields),
		]);
		assert.deepEqual(
			[transport.status, transport.hasProblems],
			["done", Boolean(problem)],
		);
		assert.equal(transport.stops[0].problems[0]?.kind, problem);
	});
}

test("damage reported after the signature is a problem that nobody signed for", () => {
	const { stops } = worked(planWith([task("sign", { kind: "signature" })]), [
		damage(1, "s1", { value: "Dent" }),
		result(2, "sign", { covers: [idOf(1)] }),
		damage(3, "s1", { value: "Leak" }, { at: 0 }),
	]);
	assert.equal(stops[0].problems.length, 2);
	assert.deepEqual(stops[0].changedAfterSigning, [idOf(3)]);
});

const resultWith = fields => [
	KIND.result,
	{ transportId, taskId: "a", asked: { kind: "quantity" }, ...fields },
];
const rejection = reason => [KIND.rejected, { transportId, reason }];
const refuelOf = litres => [
	KIND.refuel,
	{ vehicleId: "v", litres, odometerKm: 0, fullTank: true },
];
const entryUntil = end => [
	KIND.statusEntered,
	{ vehicleId: "v", activity: "break", start: minute(1), end },
];
const message = text => [KIND.message, { text }];

for (const [field, allowed, refused] of [
	["reason", rejection("far"), rejection(" no ")],
	["number", resultWith({ number: 0.001 }), resultWith({ number: 0 })],
	[
		"number",
		resultWith({ number: 60_000, unit: "kg" }),
		resultWith({ number: 60_000.1, unit: "kg" }),
	],
	[
		"number",
		resultWith({ number: 60_001, unit: "pcs" }),
		resultWith({ number: 60_001, unit: " KG" }),
	],
	["litres", refuelOf(1500), refuelOf(1500.01)],
	["litres", refuelOf(0.01), refuelOf(0)],
	["end", entryUntil(minute(1.001)), entryUntil(minute(1))],
	[
		"text",
		message("x".repeat(LIMITS.textLength)),
		message("x".repeat(LIMITS.textLength + 1)),
	],
	["text", message("."), message(" ")],
]) {
	const errorOf = ([kind, payload]) =>
		readRecord({ id: idOf(1), kind, at: minute(0), payload }).error;
	test(`a record is read up to its limit, and past it: ${errorOf(refused)}`, () => {
		assert.equal(errorOf(allowed), undefined);
		assert.ok(errorOf(refused).startsWith(`payload.${field} `));
	});
}
