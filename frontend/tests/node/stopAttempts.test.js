import assert from "node:assert/strict";
import { test } from "node:test";
import { attemptsAt } from "../../../contract/apply/attempts.js";
import { leftOversOf } from "../../../contract/rules/goods.js";
import { KIND } from "../../../contract/vocabulary.js";
import { selectOpenStatus } from "../../store/selectors/viewSelectors.js";
import { phoneChanged } from "../../store/slices/phoneSlice.js";
import { leaveGoods, takeBackLeaving } from "../../store/thunks/goodsThunks.js";
import { saveRecords } from "../../store/thunks/recordThunks.js";
import {
	blockTasks,
	reportDamage,
	saveResult,
	takeBack,
} from "../../store/thunks/resultThunks.js";
import { pickVehicle } from "../../store/thunks/sessionThunks.js";
import { acceptTransport } from "../../store/thunks/transportThunks.js";
import {
	arriveAtStop,
	backdateStep,
	departFromStop,
	tryAgain,
	undoStep,
} from "../../store/thunks/visitThunks.js";
import { readForm } from "../../utils/forms/formFields.js";
import { amountField, leavingForm } from "../../utils/forms/leavingForm.js";
import { identifiedGoods } from "../../utils/rules/cargoRules.js";
import {
	canTryAgain,
	currentStop,
	isAtStop,
	isBeingCorrected,
	isOffer,
	nextTask,
	shownPlace,
	skippedStop,
} from "../../utils/rules/transportRules.js";
import { at, labels, roundOf, S1, S2, scan, SHUT, startRound } from "./support/round.js";
import { HOUR } from "./support/world.js";

const LATER = { ...SHUT, comeBack: true };
const serve = (stopKey, code) => [
	arriveAtStop(stopKey),
	...(code ? [scan(stopKey, code)] : []),
	departFromStop(stopKey),
];
const timesOf = ({ attempts }) =>
	attempts.map(({ arrivedAt, departedAt = "", closedReason = "" }) =>
		`${arrivedAt.slice(11, 16)} ${departedAt.slice(11, 16)} ${closedReason}`.trim(),
	);
const kindsOf = ({ problems }) => problems.map(({ kind }) => kind);

test("a stop to come back to waits behind the others, and is then served as a second attempt", async () => {
	const { tap, shown, record } = await startRound(
		{ tasks: labels("A") },
		{ tasks: labels("B") },
	);
	await tap(arriveAtStop(S1), departFromStop(S1, LATER));
	assert.deepEqual(
		[currentStop(shown()).id, skippedStop(shown(), "s2")],
		["s2", undefined],
	);
	await tap(...serve(S2, "B"));
	assert.deepEqual(
		[(await record()).status, currentStop(shown()).id],
		["in_progress", "s1"],
	);

	await tap(...serve(S1, "A"));
	const { status, hasProblems, stops } = await record();
	assert.deepEqual(
		[status, hasProblems, stops[0].outOfOrder, stops[1].outOfOrder],
		["done", false, undefined, undefined],
	);
	assert.deepEqual(timesOf(stops[0]), ["06:10 06:20 Shut", "07:10 07:30"]);
});

test("a stop that was given up can be tried again on a finished transport, as often as needed", async () => {
	const { tap, shown, record } = await startRound({ tasks: labels("A") });
	await tap(departFromStop(S1, SHUT));
	assert.deepEqual(
		[(await record()).status, canTryAgain(shown().stops[0])],
		["done", true],
	);

	await tap(tryAgain(S1), departFromStop(S1, { ...SHUT, reason: "Still shut" }));
	assert.deepEqual(kindsOf((await record()).stops[0]), ["closed"]);
	await tap(tryAgain(S1), arriveAtStop(S1));
	assert.equal(nextTask(shown().stops[0]).id, "A");
	await tap(scan(S1, "A"), departFromStop(S1));
	const { hasProblems, stops } = await record();
	assert.deepEqual(
		[hasProblems, ...timesOf(stops[0])],
		[false, "06:10 06:10 Shut", "06:40 06:40 Still shut", "07:10 07:30"],
	);
});

test("undoing a mistaken closure opens the tasks, and takes back an arrival that came with it", async () => {
	const { tap, record } = await startRound(
		{ tasks: labels("A") },
		{ tasks: labels("B") },
	);
	await tap(arriveAtStop(S1), departFromStop(S1, SHUT), undoStep(S1, "departed"));
	await tap(departFromStop(S2, SHUT), undoStep(S2, "departed"));
	const { stops, hasProblems } = await record();
	assert.deepEqual(
		stops.map(stop => [stop.status, nextTask(stop).id, ...timesOf(stop)]),
		[
			["arrived", "A", "06:10"],
			["pending", "B"],
		],
	);
	assert.equal(hasProblems, false);
});

test("undoing a closure that format 1 stored opens what it blocked, and no earlier block", async () => {
	const { tap, record } = await startRound({ tasks: labels("A", "B") });
	const block = taskId => ({
		kind: KIND.result,
		payload: { ...S1, taskId, blockedReason: "Shut" },
	});
	const closure = { kind: KIND.departed, payload: { ...S1, closedReason: "Shut" } };
	await tap(arriveAtStop(S1), saveRecords([block("A")]));
	await tap(saveRecords([block("B"), closure]), undoStep(S1, "departed"));
	const [stop] = (await record()).stops;
	assert.deepEqual([stop.status, nextTask(stop)?.id], ["arrived", "B"]);
});

test("giving up from afar, and undoing that, leave the true attempt alone", async () => {
	const { tap, record } = await startRound({ tasks: labels("A") });
	await tap(departFromStop(S1, LATER), departFromStop(S1, { ...SHUT, fromAfar: true }));
	const givenUp = await record();
	assert.deepEqual(
		[givenUp.status, ...timesOf(givenUp.stops[0])],
		["done", "06:10 06:10 Shut"],
	);
	await tap(undoStep(S1, "departed"));
	const [stop] = (await record()).stops;
	assert.deepEqual(
		[stop.comeBack, nextTask(stop).id, ...timesOf(stop)],
		[true, "A", "06:10 06:10 Shut"],
	);
});

test("undoing Arrived can take back what was saved at the wrong stop", async () => {
	const { tap, record } = await startRound({ tasks: labels("A") });
	await tap(
		arriveAtStop(S1),
		scan(S1, "A"),
		reportDamage(S1, { fields: { value: "Dent" } }),
	);
	await tap(undoStep(S1, "arrived", { withResults: true }), arriveAtStop(S1));
	const [stop] = (await record()).stops;
	assert.deepEqual(
		[stop.status, stop.problems, timesOf(stop)],
		["arrived", [], ["06:50"]],
	);
});

test("undoing Arrived after Departed leaves no departure for the next arrival to find", async () => {
	const { tap, record } = await startRound({});
	await tap(...serve(S1), undoStep(S1, "arrived"), arriveAtStop(S1));
	assert.deepEqual(timesOf((await record()).stops[0]), ["06:40"]);
});

test("an earlier time is marked as entered by hand, has no position, and can be put right", async () => {
	const { tap, record, phone, clock } = await startRound(
		{ tasks: labels("A") },
		{ tasks: labels("B") },
	);
	const fix = () => phoneChanged({ lastFix: { lat: 54, lon: 10, time: clock.now } });
	await tap(arriveAtStop(S1), scan(S1, "A"), departFromStop(S1));
	phone.dispatch(fix());
	await tap(
		backdateStep(S1, "arrived", at("06:01")),
		backdateStep(S1, "arrived", at("06:05")),
		backdateStep(S1, "departed", at("06:25")),
	);
	const [stop] = (await record()).stops;
	assert.deepEqual(timesOf(stop), ["06:05 06:25"]);
	assert.deepEqual(
		stop.visits.map(({ enteredAt, lat }) => [enteredAt, lat]),
		[at("06:40"), at("06:50"), undefined, at("07:00"), undefined].map(time => [
			time,
			undefined,
		]),
	);
});

test("a closure that was given a time by hand keeps its photo and blocks when the time is put right", async () => {
	const { tap, record, phone } = await startRound({ tasks: labels("A") });
	const files = [await phone.keepFile()];
	await tap(departFromStop(S1, { ...SHUT, files, at: at("06:02") }));
	assert.deepEqual(timesOf((await record()).stops[0]), ["06:02 06:02 Shut"]);
	await tap(backdateStep(S1, "departed", at("06:04")));
	const [stop] = (await record()).stops;
	assert.deepEqual(
		[stop.status, kindsOf(stop), timesOf(stop)],
		["done", ["closed"], ["06:02 06:04 Shut"]],
	);
	assert.deepEqual(attemptsAt(stop)[0].departure.mediaIds, [files[0].id]);
});

test("a transport that comes back from another driver can be arrived at again", async () => {
	const { tap, record, shown, dispatcher, api, goOnline, pass } = await startRound({
		tasks: labels("A"),
	});
	await tap(arriveAtStop(S1));
	await record();
	goOnline();
	dispatcher.putTransport(roundOf([{ tasks: labels("A") }], { driverId: "noreject" }));
	const { token } = await api.login(api.credentialsFor("noreject"));
	await api.sendRecords(token, [
		{ id: crypto.randomUUID(), kind: KIND.arrived, at: at("06:29"), payload: S1 },
	]);
	dispatcher.putTransport(roundOf([{ tasks: labels("A") }]));
	await pass(HOUR);
	await tap(arriveAtStop(S1));
	assert.deepEqual(
		[isAtStop(shown().stops[0]), ...timesOf((await record()).stops[0])],
		[true, "06:10", "06:29", "07:30"],
	);
});

test("in a new offer, a stop that was given up has its place in the order again", async () => {
	const stops = [{ kind: "load" }, { kind: "unload" }];
	const { tap, record, shown, dispatcher, goOnline, pass } = await startRound(...stops);
	await tap(departFromStop(S1, SHUT));
	await record();
	goOnline();
	dispatcher.withdraw("T1");
	dispatcher.putTransport(roundOf(stops));
	await pass(HOUR);
	assert.deepEqual([isOffer(shown()), currentStop(shown()).id], [true, "s1"]);
});

test("the first attempt's arrival can be corrected after Come back later", async () => {
	const { tap, record } = await startRound({ tasks: labels("A") });
	await tap(arriveAtStop(S1), departFromStop(S1, LATER));
	await tap(backdateStep(S1, "arrived", at("06:03")));
	const [stop] = (await record()).stops;
	assert.deepEqual([stop.comeBack, ...timesOf(stop)], [true, "06:03 06:20 Shut"]);
});

test("a wrong photo is put right after Departed with no further attempt", async () => {
	const { tap, record, shown, phone } = await startRound({
		tasks: [{ id: "photo", kind: "photo" }],
	});
	const photograph = async () =>
		saveResult(S1, { taskId: "photo", fields: {}, files: [await phone.keepFile()] });
	await tap(arriveAtStop(S1), await photograph(), departFromStop(S1));
	await tap(takeBack(S1, shown().stops[0].tasks[0].results[0]));
	assert.ok(isBeingCorrected(shown().stops[0]));
	await tap(await photograph());
	const [stop] = (await record()).stops;
	assert.deepEqual([stop.status, ...timesOf(stop)], ["done", "06:10 06:30"]);
});

const REFUSED = { reason: "Refused", reasonCode: "refused" };
const SIGNATURE = { id: "sign", kind: "signature" };
const leftOvers = transport => leftOversOf(transport, 0);
const codesOf = goods => goods.map(({ code }) => code);

test("what a refusing receiver did not keep is on board until it is left somewhere, which can be taken back", async () => {
	const { tap, record, shown, phone } = await startRound({
		kind: "unload",
		tasks: [...labels("A", "B", "C"), SIGNATURE],
	});
	await tap(arriveAtStop(S1));
	assert.deepEqual(identifiedGoods(shown().stops[0]), []);
	await tap(scan(S1, "A"), scan(S1, "B"));
	assert.deepEqual(
		identifiedGoods(shown().stops[0]).map(({ id }) => id),
		["A", "B"],
	);
	// A draft can still name C, if its scan was taken back after it was ticked.
	await tap(departFromStop(S1, { ...REFUSED, closed: true, keptTaskIds: ["A", "C"] }));
	assert.deepEqual(attemptsAt(shown().stops[0])[0].departure.keptTaskIds, ["A"]);
	assert.deepEqual(codesOf(leftOvers(await record())), ["B", "C"]);
	assert.equal(phone.select(selectOpenStatus).activity, "driving_loaded");

	const files = [await phone.keepFile()];
	await tap(
		leaveGoods("T1", { goods: leftOvers(shown()).slice(1), where: "Depot", files }),
	);
	const transport = await record();
	const [left] = transport.stops[0].goodsLeft;
	assert.deepEqual(
		[codesOf(leftOvers(transport)), left.where, left.mediaIds],
		[["B"], "Depot", [files[0].id]],
	);
	assert.equal(phone.select(selectOpenStatus).activity, "driving_loaded");

	const loaded = phone.select(selectOpenStatus);
	await tap(leaveGoods("T1", { goods: leftOvers(shown()), where: "Yard" }));
	assert.equal(phone.select(selectOpenStatus).activity, "driving_empty");
	for (const leaving of shown().stops[0].goodsLeft)
		await tap(takeBackLeaving(S1, leaving));
	assert.deepEqual(codesOf(leftOvers(await record())), ["B", "C"]);
	assert.deepEqual(phone.select(selectOpenStatus), loaded);
});

test("leaving some of the goods opens no status, also in another truck", async () => {
	const { phone, tap, shown } = await startRound({
		kind: "unload",
		tasks: [{ id: "count", kind: "quantity", expectedNumber: 10 }],
	});
	await tap(departFromStop(S1, { ...REFUSED, closed: true }), pickVehicle("truck-2"));
	const loaded = phone.select(selectOpenStatus);
	const goods = [{ ...leftOvers(shown())[0], number: 3 }];
	await tap(leaveGoods("T1", { goods, where: "Depot" }));
	assert.equal(loaded.activity, "driving_loaded");
	assert.deepEqual(phone.select(selectOpenStatus), loaded);
});

test("a part of a refused amount is left in one place, and the rest in another", async () => {
	const { tap, record, shown } = await startRound({
		kind: "unload",
		tasks: [{ id: "count", kind: "quantity", expectedNumber: 10, unit: "crates" }],
	});
	await tap(departFromStop(S1, { ...REFUSED, closed: true }));
	const fillIn = (where, typed) => {
		const choices = [{ id: "crates", one: leftOvers(shown())[0] }];
		const values = { where, staying: [], [amountField(choices[0])]: typed };
		return readForm(leavingForm(choices, values), values);
	};
	await tap(leaveGoods("T1", fillIn("Depot", " 3").value));
	assert.equal(leftOvers(await record())[0].number, 7);
	assert.deepEqual(Object.values(fillIn("Yard", "8").errors), [
		"The number can be at most 7.",
	]);
	await tap(leaveGoods("T1", fillIn("Yard").value));
	const transport = await record();
	assert.deepEqual(
		[
			leftOvers(transport),
			transport.stops[0].goodsLeft.map(({ goods }) => goods[0].number),
		],
		[[], [3, 7]],
	);
});

test("a refused amount can be tried again, and a missing one can't", async () => {
	const tasks = id => [{ id, kind: "quantity", expectedNumber: 3 }];
	const { tap, shown } = await startRound({ tasks: tasks("s1") }, { tasks: tasks("s2") });
	for (const [stopKey, reasonCode] of [
		[S1, "refused"],
		[S2, "missing"],
	]) {
		const fields = { number: 2, mismatch: true, reasonCode };
		await tap(
			arriveAtStop(stopKey),
			saveResult(stopKey, { taskId: stopKey.stopId, fields }),
			departFromStop(stopKey),
		);
	}
	assert.deepEqual(shown().stops.map(canTryAgain), [true, false]);
});

test("a label that was missing at loading is not asked for at its drop, and is one problem", async () => {
	const atDrop = labels("A", "B").map(task => ({ ...task, id: `drop ${task.id}` }));
	const { tap, shown, record } = await startRound(
		{ kind: "load", tasks: labels("A", "B") },
		{ kind: "unload", tasks: atDrop },
	);
	await tap(arriveAtStop(S1), scan(S1, "B"));
	await tap(
		blockTasks(S1, [shown().stops[0].tasks[0]], {
			reason: "Missing",
			reasonCode: "missing",
		}),
	);
	await tap(departFromStop(S1), arriveAtStop(S2), undoStep(S2, "arrived"));
	assert.equal(nextTask(shown().stops[1]).id, "drop A");
	await tap(arriveAtStop(S2));
	assert.equal(nextTask(shown().stops[1]).id, "drop B");
	await tap(scan(S2, "drop B", "B"), departFromStop(S2));
	const { status, stops } = await record();
	assert.deepEqual([status, stops.map(kindsOf)], ["done", [["missing"], []]]);
});

test("goods that are delivered with no signal while dispatch moves the stop went to the old place", async () => {
	const shop = { name: "Shop A", reference: "DN-1", kind: "unload", tasks: labels("A") };
	const { tap, shown, dispatcher, goOnline, pass } = await startRound(shop);
	dispatcher.putTransport(
		roundOf([{ ...shop, name: "Shop B", reference: "DN-2", lat: 54.2 }]),
	);
	await tap(...serve(S1, "A"));
	goOnline();
	await pass(HOUR);
	for (const transport of [shown(), dispatcher.getTransport("T1")]) {
		const [stop] = transport.stops;
		const { name, reference } = shownPlace(stop);
		assert.deepEqual(
			[name, reference, kindsOf(stop), currentStop(transport), leftOvers(transport)],
			["Shop A", "DN-1", ["misplaced"], undefined, []],
		);
	}
});

test("a refused stop that dispatch moves is to do at its new place, and the refusal stays where it was", async () => {
	const shop = { name: "Shop A", tasks: labels("A") };
	const { tap, record, shown, dispatcher, goOnline, pass } = await startRound(shop);
	await tap(departFromStop(S1, { ...REFUSED, closed: true }));
	await record();
	goOnline();
	dispatcher.putTransport(roundOf([{ ...shop, name: "Warehouse", lat: 54.2 }]));
	await pass(HOUR);
	assert.deepEqual(
		[shown().status, currentStop(shown()).name],
		["in_progress", "Warehouse"],
	);
	await tap(...serve(S1, "A"));
	const [{ attempts, problems }] = (await record()).stops;
	assert.deepEqual(
		[problems, ...attempts.map(({ place, closedReason }) => [place.name, closedReason])],
		[[], ["Shop A", "Refused"], ["Warehouse", undefined]],
	);
});

test("a driver who takes over a truck with refused goods can try that stop again", async () => {
	const stops = [
		{ kind: "unload", tasks: [{ id: "count", kind: "quantity", expectedNumber: 3 }] },
		{},
	];
	const { tap, shown, dispatcher, api, goOnline, pass } = await startRound(...stops);
	goOnline();
	await pass();
	dispatcher.putTransport(roundOf(stops, { driverId: "noreject" }));
	const { token } = await api.login(api.credentialsFor("noreject"));
	const made = (kind, time, fields) => ({
		id: crypto.randomUUID(),
		kind,
		at: at(time),
		payload: { ...S1, ...fields },
	});
	await api.sendRecords(token, [
		made(KIND.arrived, "06:05"),
		made(KIND.result, "06:06", { taskId: "count", number: 2, reasonCode: "refused" }),
		made(KIND.departed, "06:08"),
	]);
	dispatcher.putTransport(roundOf(stops));
	await pass(HOUR);
	await tap(acceptTransport("T1"));
	assert.deepEqual(
		[shown().stops[0].status, canTryAgain(shown().stops[0])],
		["done", true],
	);
	await tap(tryAgain(S1), arriveAtStop(S1));
	assert.equal(nextTask(shown().stops[0]).id, "count");
	await tap(
		saveResult(S1, { taskId: "count", fields: { number: 3 } }),
		departFromStop(S1),
	);
	assert.deepEqual(leftOvers(dispatcher.getTransport("T1")), []);
});

test("a withdrawal reaches a loaded truck, also straight after a change of plan", async () => {
	const stops = [{ kind: "load", tasks: labels("A") }, { kind: "unload" }];
	const { tap, record, shown, dispatcher, goOnline, pass } = await startRound(...stops);
	await tap(arriveAtStop(S1), scan(S1, "A"));
	await record();
	goOnline();
	dispatcher.putTransport(roundOf(stops, { notes: "Ring first" }));
	await pass(60_000);
	dispatcher.withdraw("T1");
	await pass(60_000);
	assert.deepEqual(
		[Boolean(shown().withdrawnAt), codesOf(leftOvers(shown()))],
		[true, ["A"]],
	);
});
