import assert from "node:assert/strict";
import { test } from "node:test";
import { offPlanStops } from "../apply/offPlanStops.js";
import { applyRecords } from "../applyRecords.js";
import { findingsAt, isOpen } from "../rules/results.js";
import { KIND } from "../vocabulary.js";
import { describeFinding, describeProblem } from "../words/results.js";
import { idOf, minute, planWith, readTransport, record, worked } from "./records.js";
import {
	accept,
	answer,
	arrive,
	COUNT,
	DAMAGE,
	depart,
	FORMER,
	giveUp,
	LABEL,
	LATE,
	marksOn,
	report,
	SIGN,
	stopAfter,
	undo,
	verdictOn,
} from "./stopWork.js";

/* Records that were made under one plan, applied to the plan as dispatch then changed it. */

const scanned = [arrive(1), answer(2, LABEL, { value: "PAL-001" })];
const asReceived = transport => readTransport(JSON.parse(JSON.stringify(transport)));

for (const [what, changed] of [
	["another label", { ...LABEL, expectedCode: "PAL-009" }],
	["a signature", { ...SIGN, id: LABEL.id }],
]) {
	test(`a scanned task that becomes ${what} is open again, or a problem once the driver has left`, () => {
		const here = stopAfter([changed], scanned);
		assert.deepEqual(
			[verdictOn(here), ...marksOn(here.tasks[0])],
			["arrived", "planChanged"],
		);
		const left = stopAfter([changed], [...scanned, depart(3)]);
		assert.equal(verdictOn(left), "done: changed");
		assert.match(
			describeFinding(findingsAt(left)[0]),
			/^PAL-001 · Dispatch now asks for/,
		);
		assert.equal(
			verdictOn(
				stopAfter(
					[changed],
					[...scanned, depart(3), answer(4, changed, { value: "PAL-009" })],
				),
			),
			"done",
		);
	});
}

test("another spelling of the same code changes nothing", () => {
	assert.equal(
		verdictOn(stopAfter([{ ...LABEL, expectedCode: "pal-001" }], scanned)),
		"done",
	);
});

test("a shortage stays, with what was asked, whatever becomes of its task", () => {
	const records = [arrive(1), answer(2, COUNT, { number: 8 })];
	const lowered = stopAfter([{ ...COUNT, expectedNumber: 8 }], records);
	assert.equal(verdictOn(lowered), "done: amount");
	assert.match(
		describeFinding(findingsAt(lowered)[0]),
		/^8\spallets · Expected 10\spallets/,
	);

	const other = stopAfter([{ ...SIGN, id: COUNT.id }], records);
	assert.equal(verdictOn(other), "arrived: amount");
	assert.equal(describeProblem(other, other.problems[0]), "Quantity: amount differs");
	assert.equal(worked(planWith([]), records).hasProblems, true);
});

test("a result that does not say what was asked is held against the plan as it is now", () => {
	const records = [arrive(1), answer(2, COUNT, { number: 8, asked: undefined })];
	assert.equal(verdictOn(stopAfter([COUNT], records)), "done: amount");
	assert.equal(verdictOn(stopAfter([{ ...COUNT, expectedNumber: 8 }], records)), "done");
});

test("damage at a stop that was removed stays a problem, also for the phone, until it is taken back", () => {
	const plan = planWith([], []);
	plan.stops.shift();
	const records = [
		arrive(1),
		answer(2, DAMAGE, { value: "Dent" }),
		report(3, { value: "Leak" }),
	];
	const transport = asReceived(worked(plan, records));
	assert.deepEqual(
		[transport.hasProblems, ...offPlanStops(transport).map(verdictOn)],
		[true, "arrived: damage, damage"],
	);
	assert.equal(
		worked(plan, [...records, undo(4, "result", 2), undo(5, "result", 3)]).hasProblems,
		false,
	);
});

test("a clean result stays clean when its task is changed and then removed", () => {
	const transport = worked(planWith([]), [
		arrive(1),
		answer(2, DAMAGE, { value: "none" }),
		depart(3),
	]);
	const removed = { stops: [], tasks: [{ ...LABEL, id: DAMAGE.id, stopId: "s1" }] };
	assert.deepEqual(offPlanStops(transport, removed).map(verdictOn), ["done"]);
});

test("off-plan work that this app would refuse hides nothing else", () => {
	const heavy = {
		...answer(2, COUNT, { number: 1 }),
		payload: {
			transportId: "T1",
			taskId: "gone",
			number: 900,
			asked: { kind: "weight", unit: "t" },
		},
	};
	const { offPlan } = asReceived(
		worked(planWith([]), [heavy, answer(3, COUNT, { number: 8 })]),
	);
	assert.deepEqual(
		offPlan.map(({ id }) => id),
		[idOf(3)],
	);
});

test("a task that moves to another stop is open there", () => {
	const { stops } = worked(planWith([], [LABEL]), [
		arrive(1),
		...giveUp(2, LABEL),
		arrive(4, { stopId: "s2" }),
	]);
	assert.deepEqual(stops.map(verdictOn), ["done: closed", "arrived"]);
});

test("a task that is added after the driver has left needs another attempt", () => {
	const { status, stops } = worked(planWith([LABEL, COUNT]), [...scanned, depart(3)]);
	assert.deepEqual(
		[status, stops[0].status, stops[0].departedAt],
		["in_progress", "pending", minute(3)],
	);
});

for (const [whom, stamps] of [
	["another driver", FORMER],
	["the same driver", { earlierOffer: true }],
]) {
	test(`a stop that was given up is open in a new offer to ${whom}`, () => {
		const records = [arrive(1, {}, stamps), ...giveUp(2, LABEL, stamps)];
		const transport = asReceived(worked(planWith([LABEL]), records));
		const [stop] = transport.stops;
		assert.deepEqual(
			[transport.status, verdictOn(stop), isOpen(stop.tasks[0])],
			["new", "pending", true],
		);
		assert.equal(stop.attempts[0].closedReason, "Shut");
		assert.equal(stopAfter([], records).status, "pending");
	});
}

test("a started transport that is offered again waits for Accept", () => {
	const begun = arrive(1, {}, { earlierOffer: true });
	assert.equal(asReceived(worked(planWith([LABEL]), [begun])).status, "new");
	assert.equal(worked(planWith([LABEL]), [begun, accept(2)]).status, "in_progress");
});

test("a former driver's late work finishes a transport in their name, and accepts nothing", () => {
	const stamps = { ...LATE, driverName: "Jonas" };
	const transport = asReceived(
		worked(planWith([LABEL]), [
			arrive(1, {}, stamps),
			answer(2, LABEL, { value: "PAL-001" }, stamps),
		]),
	);
	assert.deepEqual(
		[transport.status, transport.stops[0].tasks[0].results[0].driverName],
		["done", "Jonas"],
	);
	const [opened] = applyRecords({ transports: [transport] }, [
		undo(3, "result", 2, stamps),
	]).transports;
	assert.equal(opened.status, "new");
});

test("a former driver's late result, correction or undo overrules nothing", () => {
	const own = [arrive(1), answer(2, DAMAGE, { value: "Dent" }), depart(3)];
	const stop = stopAfter(
		[DAMAGE],
		[
			...own,
			arrive(4, {}, LATE),
			answer(5, DAMAGE, { value: "none", replaces: idOf(2) }, LATE),
			undo(6, "result", 2, LATE),
			undo(7, "arrived", 1, LATE),
			record(
				8,
				KIND.undone,
				{ transportId: "T1", stopId: "s1", step: "departed", targetAt: minute(3) },
				LATE,
			),
		],
	);
	assert.deepEqual(
		[verdictOn(stop), stop.arrivedAt, stop.departedAt],
		["done: damage", minute(1), minute(3)],
	);
	assert.deepEqual(
		stop.tasks[0].results.map(({ voided, late }) => [voided, late]),
		[
			[undefined, undefined],
			["overruled", "reassigned"],
		],
	);
});

test("two phones' results both stand, and are a problem if they disagree, under any later plan", () => {
	const both = value => [
		arrive(1),
		answer(2, DAMAGE, { value }),
		answer(3, DAMAGE, { value: "none" }),
		depart(4),
	];
	const stop = stopAfter([DAMAGE], both("Dent"));
	assert.deepEqual(
		[verdictOn(stop), ...marksOn(stop.tasks[0])],
		["done: damage, conflict", "stands", "stands"],
	);
	assert.equal(verdictOn(stopAfter([DAMAGE], both("none"))), "done");
	assert.match(
		verdictOn(stopAfter([{ ...SIGN, id: DAMAGE.id }], both("Dent"))),
		/conflict/,
	);
});
