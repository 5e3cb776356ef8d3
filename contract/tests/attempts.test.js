import assert from "node:assert/strict";
import { test } from "node:test";
import { linesAt } from "../rules/lines.js";
import { isOpen } from "../rules/results.js";
import { idOf, minute, planWith, worked } from "./records.js";
import {
	accept,
	answer,
	arrive,
	COUNT,
	DAMAGE,
	depart,
	extra,
	FORMER,
	giveUp,
	LABEL,
	LATE,
	marksOn,
	reopen,
	report,
	SIGN,
	stopAfter,
	undo,
	verdictOn,
} from "./stopWork.js";

const SCAN = { value: "PAL-001" };
const AT_LUNCH = { closedReason: "Lunch", comeBack: true };
const after = n => ({ follows: idOf(n) });
const within = n => ({ arrivalId: idOf(n) });

const timesAt = stop => stop.attempts.map(({ place, ...times }) => times);

test("a closed stop that is served later has two attempts, and the times of the last", () => {
	const records = [arrive(1), ...giveUp(2, LABEL), arrive(400, after(3))];
	assert.equal(verdictOn(stopAfter([LABEL], records.slice(0, 3))), "done: closed");
	assert.equal(verdictOn(stopAfter([LABEL], records)), "arrived");

	const stop = stopAfter(
		[LABEL],
		[
			...records,
			answer(401, LABEL, { ...SCAN, ...within(400) }),
			depart(410, within(400)),
		],
	);
	assert.deepEqual(timesAt(stop), [
		{ arrivedAt: minute(1), departedAt: minute(3), closedReason: "Shut" },
		{ arrivedAt: minute(400), departedAt: minute(410) },
	]);
	assert.deepEqual(
		[verdictOn(stop), stop.arrivedAt, stop.departedAt],
		["done", minute(400), minute(410)],
	);
	assert.deepEqual(marksOn(stop.tasks[0]), ["reopened", "stands"]);
});

test("a stop to come back to is pending, even with no task, until it is given up", () => {
	const records = [accept(0), arrive(1), depart(2, AT_LUNCH)];
	const left = worked(planWith([]), records);
	assert.deepEqual(
		[left.status, left.stops[0].status, left.stops[0].comeBack],
		["in_progress", "pending", true],
	);

	const stop = stopAfter(
		[],
		[...records, depart(300, { closedReason: "No time", fromAfar: true })],
	);
	assert.deepEqual(
		[verdictOn(stop), stop.departedAt, stop.attempts.length],
		["done: closed", minute(2), 1],
	);
});

test("giving up from afar does not make a closed stop of one that was served", () => {
	const stop = stopAfter(
		[LABEL, COUNT],
		[
			arrive(1),
			answer(2, LABEL, SCAN),
			depart(3),
			answer(300, COUNT, { blockedReason: "Too far", departureId: idOf(301) }),
			depart(301, { closedReason: "Too far", fromAfar: true }),
		],
	);
	assert.deepEqual(
		[verdictOn(stop), timesAt(stop)],
		["done: blocked", [{ arrivedAt: minute(1), departedAt: minute(3) }]],
	);
});

test("reopening makes a finished transport unfinished, and changes no time", () => {
	const { status, stops } = worked(planWith([LABEL]), [
		arrive(1),
		...giveUp(2, LABEL),
		reopen(9, { departureId: idOf(3) }),
	]);
	assert.deepEqual(
		[status, stops[0].status, stops[0].departedAt],
		["in_progress", "pending", minute(3)],
	);
});

test("a new attempt opens what was blocked, and real results stay", () => {
	const stop = stopAfter(
		[LABEL, COUNT, { ...LABEL, id: "dented" }],
		[
			arrive(1),
			answer(2, LABEL, { blockedReason: "Refused", reasonCode: "refused" }),
			answer(3, COUNT, { number: 10 }),
			answer(
				4,
				{ ...LABEL, id: "dented" },
				{ blockedReason: "Damaged", reasonCode: "damaged" },
			),
			depart(5),
			arrive(6, after(5)),
		],
	);
	assert.deepEqual(stop.tasks.flatMap(marksOn), ["reopened", "stands", "stands"]);
});

test("a signature is asked again only in an attempt that hands over goods", () => {
	const first = [
		arrive(1),
		answer(2, SIGN, {}),
		depart(3, AT_LUNCH),
		arrive(4, after(3)),
	];
	const isAsked = (...more) =>
		isOpen(stopAfter([LABEL, DAMAGE, SIGN], [...first, ...more]).tasks[2]);
	const scan = answer(5, LABEL, { ...SCAN, ...within(4) });
	assert.equal(isAsked(answer(5, DAMAGE, { value: "none", ...within(4) })), false);
	assert.equal(
		isAsked(answer(5, LABEL, { blockedReason: "Refused", ...within(4) })),
		false,
	);
	assert.equal(isAsked(scan), true);
	assert.equal(isAsked(extra(5, { value: "X", ...within(4) })), true);
	assert.equal(isAsked(scan, answer(6, SIGN, within(4))), false);
});

test("two phones that each leave and come back make two attempts, not three", () => {
	const stop = stopAfter(
		[LABEL],
		[
			arrive(1),
			arrive(2),
			depart(3, AT_LUNCH),
			depart(4, AT_LUNCH),
			arrive(60, after(3)),
			arrive(61, after(4)),
			depart(70, within(61)),
		],
	);
	assert.deepEqual(
		stop.attempts.map(({ arrivedAt, departedAt }) => [arrivedAt, departedAt]),
		[
			[minute(1), minute(3)],
			[minute(60), minute(70)],
		],
	);
});

test("an attempt comes after the one that it follows, even if the clock went back", () => {
	const stop = stopAfter(
		[LABEL],
		[arrive(50), depart(51, AT_LUNCH), arrive(52, after(51), { at: 5 })],
	);
	assert.deepEqual(
		stop.attempts.map(({ arrivedAt }) => arrivedAt),
		[minute(50), minute(5)],
	);
});

test("a former driver's delivery counts, though the next driver found the place shut", () => {
	const stop = stopAfter(
		[LABEL],
		[
			arrive(1, {}, LATE),
			answer(2, LABEL, { value: "PAL-001" }, LATE),
			depart(3, {}, LATE),
			arrive(4),
			...giveUp(5, LABEL),
		],
	);
	assert.equal(linesAt(stop)[0].handedOver, 1);
});

test("a driver who takes over at a stop has an attempt of their own once they arrive", () => {
	const begun = arrive(1, {}, FORMER);
	assert.deepEqual(timesAt(stopAfter([], [begun, depart(5)])), [
		{ arrivedAt: minute(1), departedAt: minute(5) },
	]);
	assert.deepEqual(timesAt(stopAfter([], [begun, arrive(4), depart(5)])), [
		{ arrivedAt: minute(1) },
		{ arrivedAt: minute(4), departedAt: minute(5) },
	]);
});

test("undoing a departure opens the tasks that it blocked, and no others", () => {
	const stop = stopAfter(
		[LABEL, COUNT],
		[
			arrive(1),
			answer(2, COUNT, { blockedReason: "No scale" }),
			...giveUp(3, LABEL),
			undo(5, "departed", 4),
		],
	);
	assert.deepEqual(
		[verdictOn(stop), ...stop.tasks.flatMap(marksOn)],
		["arrived: blocked", "reopened", "stands"],
	);
});

test("a correction after Departed is marked, and taking it back opens the task", () => {
	const records = [
		arrive(1),
		answer(2, COUNT, { number: 9 }),
		depart(3),
		answer(4, COUNT, { number: 10, replaces: idOf(2) }),
	];
	const stop = stopAfter([COUNT], records);
	assert.deepEqual([verdictOn(stop), stop.departedAt], ["done", minute(3)]);
	assert.deepEqual(
		stop.tasks[0].results.map(result => result.afterDeparture),
		[undefined, true],
	);

	const opened = stopAfter([COUNT], [...records, undo(5, "result", 4)]);
	assert.deepEqual(
		[opened.status, ...marksOn(opened.tasks[0])],
		["pending", "replaced", "takenBack"],
	);
});

test("a damage report and an extra label are problems until they are taken back", () => {
	const records = [
		arrive(1),
		report(2, { value: "Dent" }),
		extra(3, { value: "X" }),
		depart(4),
	];
	assert.equal(verdictOn(stopAfter([], records)), "done: damage, extra");
	assert.equal(
		verdictOn(stopAfter([], [...records, undo(5, "result", 2), undo(6, "result", 3)])),
		"done",
	);
});

test("whatever is entered or taken back after signing is not signed for, clean or not", () => {
	const signed = [
		arrive(1),
		answer(2, COUNT, { number: 10 }),
		answer(3, SIGN, { covers: [idOf(2)] }),
	];
	const changed = (...more) =>
		stopAfter([COUNT, LABEL, SIGN], [...signed, ...more]).changedAfterSigning;
	const correction = answer(4, COUNT, { number: 9, replaces: idOf(2) });
	assert.deepEqual(changed(), []);
	assert.deepEqual(changed(answer(4, LABEL, SCAN)), [idOf(4)]);
	assert.deepEqual(changed(answer(4, LABEL, SCAN), undo(5, "result", 4)), []);
	assert.deepEqual(changed(undo(4, "result", 2)), [idOf(2)]);
	assert.deepEqual(changed(correction, undo(5, "result", 4)), [idOf(4)]);
	assert.deepEqual(
		changed(correction, answer(5, SIGN, { replaces: idOf(3), covers: [idOf(4)] })),
		[],
	);
});

for (const [what, task, fields, verdict] of [
	[
		"a weight at the edge of its tolerance",
		{ kind: "weight", expectedNumber: 10, tolerance: 0.3 },
		{ number: 10.3 },
		"done",
	],
	[
		"a weight past its tolerance",
		{ kind: "weight", expectedNumber: 10, tolerance: 0.3 },
		{ number: 9.69 },
		"done: amount",
	],
	["none, where no amount was expected", { kind: "quantity" }, { value: "none" }, "done"],
	["none, where an amount was expected", COUNT, { value: "none" }, "done: amount"],
	["a signature with a remark", SIGN, { note: "Unchecked" }, "done: remark"],
	[
		"a missing pallet",
		LABEL,
		{ blockedReason: "Missing", reasonCode: "missing" },
		"done: missing",
	],
]) {
	test(`${what} is ${verdict}`, () => {
		const planned = { id: "t", ...task };
		assert.equal(
			verdictOn(stopAfter([planned], [arrive(1), answer(2, planned, fields)])),
			verdict,
		);
	});
}
