import assert from "node:assert/strict";
import { test } from "node:test";
import { goodsOf } from "../../contract/rules/goods.js";
import { windowToKeep } from "../../contract/rules/punctuality.js";
import { askedOf, TASK } from "../../contract/taskKinds/kinds.js";
import * as goods from "../../contract/tests/goodsDay.js";
import { idOf, minute, planWith, record, worked } from "../../contract/tests/records.js";
import { ACTIVITY, KIND, NONE, REASON } from "../../contract/vocabulary.js";
import { formatTime } from "../../contract/words/times.js";
import { describePunctuality } from "../../contract/words/results.js";
import { attemptLines, readLine, stopsOf } from "../public/attemptRows.js";

const COUNT = { id: "count", kind: TASK.quantity, expectedNumber: 10, tolerance: 1 };
const CHECK = { id: "check", kind: TASK.damage };
const label = number => ({
	id: `l${number}`,
	kind: TASK.barcode,
	expectedCode: `P${number}`,
});
const REFUSED = { blockedReason: "Refused", reasonCode: REASON.refused };

const at = (number, kind, payload, stamps) =>
	record(number, kind, { transportId: "T1", stopId: "s1", ...payload }, stamps);
const answer = (number, task, payload, stamps) =>
	at(number, KIND.result, { taskId: task.id, asked: askedOf(task), ...payload }, stamps);

const rowsIn = (transport, statuses = []) =>
	attemptLines(stopsOf(transport)).map(line => ({
		stopId: line.stop.id,
		...readLine(line, { transport, statuses, moves: goodsOf(transport).moves }),
	}));
const rowsOf = (plan, records, statuses) => rowsIn(worked(plan, records), statuses);
const toldOf = day =>
	rowsIn(day.transport()).map(({ place, trouble, notes }) => [
		place.name,
		trouble,
		notes,
	]);
const wordsOf = (plan, records) =>
	rowsOf(plan, records).map(({ trouble, notes }) => [trouble, notes]);

test("attempts come in the order of the day, each with its own minutes and lateness", () => {
	const plan = planWith([], [], [], []);
	for (const stop of plan.stops)
		Object.assign(stop, { windowFrom: minute(5), windowTo: minute(40) });
	const waiting = (from, to) => ({
		activity: ACTIVITY.waiting,
		start: minute(from),
		end: to && minute(to),
	});
	const rows = rowsOf(
		plan,
		[
			at(1, KIND.arrived),
			at(11, KIND.departed, { closedReason: "Closed", comeBack: true }),
			at(40, KIND.arrived, { stopId: "s3" }, { at: 40.9 }),
			at(70, KIND.arrived, { follows: idOf(11) }),
			at(100, KIND.departed, { arrivalId: idOf(70) }),
		],
		[waiting(0, 4), waiting(45, 50), waiting(80)],
	);
	assert.deepEqual(
		rows.map(row => [
			row.stopId,
			row.onSiteMin,
			row.waitedMin,
			row.isOpenEnded,
			row.punctuality && describePunctuality(row.punctuality),
		]),
		[
			["s1", 10, 3, false, "4 min early"],
			// With no departure, the wait at minute 45 may have been on the road.
			["s3", 0, 0, true, "On time"],
			["s1", 30, 20, false, "30 min late"],
			["s2", undefined, undefined, undefined, undefined],
			["s4", undefined, undefined, undefined, undefined],
		],
	);
	assert.deepEqual(
		rows.flatMap(row => row.trouble),
		["Not served: Closed"],
	);
});

test("a later window makes no arrival late, or on time", () => {
	const plan = planWith([], [], []);
	for (const stop of plan.stops) stop.windowTo = minute(20);
	const rows = rowsOf(plan, [
		at(10, KIND.arrived, windowToKeep({ windowTo: minute(4) })),
		at(30, KIND.arrived, { stopId: "s2", ...windowToKeep({}) }),
		at(40, KIND.arrived, { stopId: "s3", ...windowToKeep(plan.stops[2]) }),
	]);
	const changed = `Window changed since: By ${formatTime(minute(20))}`;
	assert.deepEqual(
		rows.map(({ window, punctuality, notes }) => [
			window.windowTo,
			punctuality && describePunctuality(punctuality),
			notes,
		]),
		[
			[minute(4), "6 min late", [changed]],
			[undefined, undefined, [changed]],
			[minute(20), "20 min late", []],
		],
	);
});

test("what is clean, corrected or settled later is no trouble", () => {
	assert.deepEqual(
		wordsOf(planWith([COUNT, CHECK, label(1)]), [
			at(1, KIND.arrived, { outOfOrder: true, enteredAt: minute(2) }),
			answer(2, COUNT, { number: 4 }),
			answer(3, CHECK, { value: NONE, mediaIds: ["photo"] }),
			answer(4, label(1), REFUSED),
			at(5, KIND.departed),
			answer(6, COUNT, { number: 9, replaces: idOf(2) }),
			at(7, KIND.arrived, { follows: idOf(5) }),
			answer(8, label(1), { value: "p1", entry: "typed", arrivalId: idOf(7) }),
		]),
		[
			[[], ["P1: Refused · Opened again"]],
			[[], []],
		],
	);
});

test("trouble is told as it was asked, in brief, and outlasts the plan", () => {
	const labels = [1, 2, 3, 4].map(label);
	const records = [
		at(1, KIND.arrived),
		answer(2, COUNT, { number: 8 }),
		answer(3, CHECK, { value: "Wet" }),
		answer(4, CHECK, { value: NONE }),
		...labels.map((task, index) => answer(5 + index, task, REFUSED)),
		at(9, KIND.departed),
	];
	const shortage = "Quantity: 8 · Expected 10 ± 1";
	const damage = [
		"Damage check: Wet",
		"Refused: 4 labels",
		"Damage check: results disagree",
	];
	assert.deepEqual(
		wordsOf(
			planWith([{ ...COUNT, expectedNumber: 8 }, CHECK, ...labels, label(5)]),
			records,
		),
		[
			[
				[shortage, ...damage, "Needs another attempt"],
				["Quantity: the plan is now 8 ± 1"],
			],
		],
	);
	assert.deepEqual(wordsOf(planWith([CHECK, ...labels]), records), [
		[[...damage, `${shortage} · Removed from the plan`], []],
	]);

	const without = planWith([], []);
	without.stops.shift();
	assert.deepEqual(wordsOf(without, records), [
		[[shortage, ...damage], ["Removed from the plan"]],
		[[], []],
	]);
});

const FAR_AWAY = { name: "Shop B", address: "Ring 2", reference: "DN-2", lat: 54.2 };

test("a delivery stays at its place when the stop is moved, and is a problem", () => {
	const day = goods.dayWith(
		goods.drop("Shop A", [goods.label("P1")], { reference: "DN-1" }),
	);
	day.arrive("Shop A");
	day.scan("P1");
	day.depart();
	day.change("Shop A", { address: "Shop A Road 1a" });
	assert.deepEqual(toldOf(day), [["Shop A", [], ["Changed since: Shop A Road 1a"]]]);
	day.change("Shop A", FAR_AWAY);
	assert.deepEqual(toldOf(day), [
		["Shop A", ["Handed over at another place"], ["Moved since: Shop B · Ring 2 · DN-2"]],
	]);
});

test("a refusal stays where it was made, and the moved stop is still to be reached", () => {
	const day = goods.dayWith(goods.drop("Shop A", [goods.label("P1")]));
	day.arrive("Shop A");
	day.close(REASON.refused);
	day.change("Shop A", FAR_AWAY);
	const [refusal, toDo] = toldOf(day);
	assert.deepEqual(
		[refusal[0], refusal[1].length, toDo],
		["Shop A", 1, ["Shop B", [], []]],
	);
	assert.match(refusal[1][0], /^Not served/);
});

test("an amount that the plan has raised since is no shortage, and is named", () => {
	const day = goods.dayWith(goods.drop("Shop", [goods.pallets("count", 5)]));
	day.arrive("Shop");
	day.count("count", 5);
	day.depart();
	day.change("Shop", { tasks: [goods.pallets("count", 8)] });
	assert.deepEqual(toldOf(day), [
		["Shop", [], ["Quantity: the plan is now 8\u00A0pallets"]],
	]);
});

test("refused goods are followed to the stop that took them, or to where they were left", () => {
	const day = goods.dayWith(
		goods.drop(
			"Shop",
			["P1", "P2"].map(id => goods.label(id)),
		),
		goods.drop("Depot", [goods.label("back", "P1")]),
	);
	day.arrive("Shop");
	for (const id of ["P1", "P2"]) day.fate(id, REASON.refused);
	day.depart();
	day.add(KIND.goodsLeft, {
		goods: [{ taskId: "P2", code: "P2" }],
		where: "Cold store 3",
	});
	day.arrive("Depot");
	day.scan("back");
	day.depart();
	const returned = "Refused at Shop, and returned at Depot: P1";
	assert.deepEqual(
		toldOf(day).map(([, , notes]) => notes),
		[[returned, "P2: left at Cold store 3"], [returned]],
	);
});

test("goods that come back from a closed stop are not called refused", () => {
	const day = goods.dayWith(
		goods.drop("Shop", [goods.label("P1")]),
		goods.drop("Depot", [goods.label("back", "P1")]),
	);
	day.arrive("Shop");
	day.close(REASON.closed);
	day.arrive("Depot");
	day.scan("back");
	day.depart();
	assert.deepEqual(toldOf(day)[1][2], [
		"Not handed over at Shop, and returned at Depot: P1",
	]);
});

test("the table names the first few labels of a whole load that came back", () => {
	const codes = Array.from({ length: 40 }, (_, index) => `P${index + 1}`);
	const day = goods.dayWith(
		goods.drop(
			"Shop",
			codes.map(code => goods.label(code)),
		),
		goods.drop(
			"Depot",
			codes.map(code => goods.label(`back ${code}`, code)),
		),
	);
	day.arrive("Shop");
	day.close(REASON.refused);
	day.arrive("Depot");
	day.scan(...codes.map(code => `back ${code}`));
	day.depart();
	assert.deepEqual(toldOf(day)[1][2], [
		"Refused at Shop, and returned at Depot: P1, P2, P3, P4, P5, P6 and 34 more",
	]);
});
