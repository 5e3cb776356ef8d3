import assert from "node:assert/strict";
import { test } from "node:test";
import { attemptsAt } from "../../../contract/apply/attempts.js";
import { KIND } from "../../../contract/vocabulary.js";
import { selectTransports } from "../../store/selectors/viewSelectors.js";
import { phoneChanged } from "../../store/slices/phoneSlice.js";
import { reportDamage } from "../../store/thunks/resultThunks.js";
import {
	arriveAtStop,
	backdateStep,
	departFromStop,
	tryAgain,
	undoStep,
} from "../../store/thunks/visitThunks.js";
import {
	canTryAgain,
	currentStop,
	isAtStop,
	isOffer,
	nextTask,
	skippedStop,
	workInOrder,
} from "../../utils/rules/transportRules.js";
import { planOf } from "./support/plans.js";
import { at, labels, roundOf, S1, S2, scan, SHUT, startRound } from "./support/round.js";
import { HOUR, startShift } from "./support/world.js";

const LATER = { ...SHUT, comeBack: true };
const serve = (place, code) => [
	arriveAtStop(place),
	...(code ? [scan(place, code)] : []),
	departFromStop(place),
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

test("the undo of a closure takes back its blocks, which a service must understand or refuse", async () => {
	const { tap, record, dispatcher } = await startRound({ tasks: labels("A", "B") });
	await tap(departFromStop(S1, SHUT), undoStep(S1, "departed"));
	await record();
	assert.deepEqual(
		dispatcher.records("paid").flatMap(({ payload }) => payload.step ?? []),
		["result", "result", "departed", "arrived"],
	);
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

test("work is in the order in which it is due, whenever it was created", async () => {
	const { phone, dispatcher, pass, clock } = await startShift({
		plan: planOf({ id: "anytime" }),
	});
	const due = hours => ({ windowTo: new Date(clock.now + hours * HOUR).toISOString() });
	for (const [id, stops] of Object.entries({
		backload: [due(72)],
		noon: [{}, due(6)],
		soon: [due(1), due(80)],
	})) {
		dispatcher.putTransport(roundOf(stops, { id }));
		await pass();
	}
	const order = () =>
		workInOrder(phone.select(selectTransports), clock.now).map(({ id }) => id);
	const place = transportId => ({ transportId, stopId: "s1" });
	assert.deepEqual(order(), ["soon", "noon", "backload", "anytime"]);

	for (const action of serve(place("soon"))) await phone.dispatch(action);
	assert.deepEqual(order(), ["noon", "backload", "soon", "anytime"]);
	await phone.dispatch(arriveAtStop(place("backload")));
	await pass(HOUR);
	await phone.dispatch(arriveAtStop(place("anytime")));
	assert.deepEqual(order(), ["anytime", "backload", "noon", "soon"]);
});
