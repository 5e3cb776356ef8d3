import assert from "node:assert/strict";
import { test } from "node:test";
import { attemptsAt } from "../../../contract/apply/attempts.js";
import { punctualityOf } from "../../../contract/rules/punctuality.js";
import { statusGivenSince, timeOnSite } from "../../../contract/rules/timeOnSite.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { formatTime } from "../../../contract/words/times.js";
import {
	selectOpenStatus,
	selectStatuses,
	selectTransports,
} from "../../store/selectors/viewSelectors.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import {
	arriveAtStop,
	backdateStep,
	beginWork,
	departFromStop,
	undoStep,
} from "../../store/thunks/visitThunks.js";
import { earlierTimeForm } from "../../utils/forms/earlierTimeForm.js";
import { readForm } from "../../utils/forms/formFields.js";
import {
	asksWhenWorkBegan,
	callsAround,
	forgottenCall,
	timeLimits,
} from "../../utils/rules/visitTimes.js";
import { at, labels, S1, S2, S3, S4, scan, SHUT, startRound } from "./support/round.js";
import { HOUR, MINUTE } from "./support/world.js";

const [LOAD, UNLOAD] = [{ kind: "load" }, { kind: "unload" }];
const lines = statuses =>
	statuses
		.filter(({ removed }) => !removed)
		.map(({ start, activity }) => `${start.slice(11, 16)} ${activity}`);

/** The statuses at dispatch, which must be the phone's too. */
const statusesOf = async ({ phone, dispatcher, record }) => {
	const shown = lines(phone.select(selectStatuses));
	await record();
	assert.deepEqual(lines(dispatcher.getDriver("paid").statuses), shown);
	return shown;
};

test("Arrived and Departed set the status, and end Off duty", async () => {
	const round = await startRound(LOAD, UNLOAD);
	await round.tap(
		openStatus({ activity: ACTIVITY.offDuty }),
		...[S1, S2].flatMap(stopKey => [arriveAtStop(stopKey), departFromStop(stopKey)]),
	);
	assert.deepEqual(await statusesOf(round), [
		"06:10 off_duty",
		"06:20 loading",
		"06:30 driving_loaded",
		"06:40 unloading",
		"06:50 driving_empty",
	]);
});

test("a stop that does not say what is done there only ends Off duty", async () => {
	const round = await startRound({}, {});
	await round.tap(
		openStatus({ activity: ACTIVITY.offDuty }),
		arriveAtStop(S1),
		departFromStop(S1),
		arriveAtStop(S2),
	);
	assert.deepEqual(await statusesOf(round), [
		"06:10 off_duty",
		"06:20 waiting",
		"06:30 driving_loaded",
	]);
});

const LATER = { ...SHUT, comeBack: true };
for (const [what, stops, departures, expected] of [
	[
		"a round that began loaded",
		[UNLOAD, UNLOAD, LOAD, UNLOAD],
		[{}, {}, {}, {}],
		"loaded empty loaded empty",
	],
	["collections", [LOAD, LOAD], [SHUT, {}], "empty loaded"],
	[
		"a load that was given up",
		[LOAD, UNLOAD, LOAD, UNLOAD],
		[{}, {}, SHUT, SHUT],
		"loaded empty empty empty",
	],
	["a delivery that was given up", [LOAD, UNLOAD], [{}, SHUT], "loaded loaded"],
	[
		"a delivery to come back to",
		[LOAD, UNLOAD, UNLOAD],
		[{}, LATER, {}],
		"loaded loaded loaded",
	],
]) {
	test(`the truck drives on loaded or empty: ${what}`, async () => {
		const { tap, phone } = await startRound(...stops);
		const driving = [];
		for (const [index, how] of departures.entries()) {
			const stopKey = [S1, S2, S3, S4][index];
			await tap(arriveAtStop(stopKey), departFromStop(stopKey, how));
			driving.push(phone.select(selectOpenStatus).activity.replace("driving_", ""));
		}
		assert.equal(driving.join(" "), expected);
	});
}

test("an undo puts the earlier status back, also once dispatch has the later one", async () => {
	const round = await startRound(LOAD, UNLOAD);
	const { tap, phone, dispatcher } = round;
	await tap(
		openStatus({ activity: ACTIVITY.offDuty }),
		arriveAtStop(S1),
		departFromStop(S1),
		undoStep(S1, "departed"),
	);
	assert.deepEqual(await statusesOf(round), ["06:10 off_duty", "06:20 loading"]);
	await tap(undoStep(S1, "arrived"));
	assert.deepEqual(await statusesOf(round), ["06:10 off_duty"]);
	assert.equal(phone.select(selectOpenStatus).activity, ACTIVITY.offDuty);
	assert.equal(
		dispatcher.getDriver("paid").statuses.find(status => !status.removed).end,
		undefined,
	);
});

test("an undo leaves a status that the driver picked, and finds its own on a clock that runs", async () => {
	const round = await startRound(LOAD, UNLOAD);
	let ticks = 0;
	Object.defineProperty(round.phone, "clockSkewMs", { get: () => ticks++ });
	await round.tap(
		openStatus({ activity: ACTIVITY.waiting }),
		arriveAtStop(S1, { at: at("06:05") }),
		openStatus({ activity: ACTIVITY.break }),
	);
	await round.tap(undoStep(S1, "arrived"));
	assert.deepEqual(await statusesOf(round), ["06:05 waiting", "06:30 break"]);
});

const WAITING = openStatus({ activity: ACTIVITY.waiting });
const callsAt = ({ phone }, stopKey) =>
	callsAround(phone.select(selectTransports), stopKey);

/** Minutes on site and of waiting at a stop, from what dispatch has. */
const minutesAt = ({ dispatcher }, index) => {
	const stop = dispatcher.getTransport("T1").stops[index];
	const { statuses } = dispatcher.getDriver("paid");
	return Object.values(timeOnSite(attemptsAt(stop)[0], statuses, { stop }));
};

test("a task that is opened during a wait asks once when the work began, which ends the wait", async () => {
	const round = await startRound({ ...UNLOAD, tasks: labels("A", "B") });
	const { tap, phone, pass } = round;
	const asks = () =>
		asksWhenWorkBegan(callsAt(round, S1), phone.select(selectOpenStatus));
	await phone.dispatch(arriveAtStop(S1));
	assert.equal(asks(), false);
	await tap(WAITING);
	await pass(HOUR);
	assert.equal(asks(), true);
	await phone.dispatch(beginWork(S1, { at: at("06:40") }));
	assert.equal(asks(), false);
	for (const action of [scan(S1, "A"), scan(S1, "B"), departFromStop(S1)])
		await phone.dispatch(action);
	assert.deepEqual((await statusesOf(round)).slice(1), [
		"06:10 waiting",
		"06:40 unloading",
		"07:20 driving_empty",
	]);
	assert.deepEqual(minutesAt(round, 0), [70, 30, false]);
});

const earlier = (stopKey, step, time, how) => backdateStep(stopKey, step, at(time), how);
const began = (stopKey, time) => beginWork(stopKey, { at: at(time) });
const [arrive, depart] = [arriveAtStop, departFromStop];
const pick = activity => openStatus({ activity });

// The taps are at 06:10, 06:20 and so on.
for (const [what, taps, expected] of Object.entries({
	"a wait at the gate goes on through Arrived": [[WAITING, arrive(S1)], "06:10 waiting"],
	"a wait before a late Arrived is given with the arrival": [
		[arrive(S1), earlier(S1, "arrived", "05:30", { waited: true }), depart(S1)],
		"05:30 waiting, 06:10 loading, 06:30 driving_loaded",
	],
	"or afterwards, by when the work began, which can be put right both ways": [
		[
			arrive(S1),
			depart(S1),
			earlier(S1, "arrived", "05:30"),
			began(S1, "05:50"),
			began(S1, "06:15"),
			began(S1, "06:10"),
		],
		"05:30 waiting, 06:10 loading, 06:20 driving_loaded",
	],
	"an earlier arrival lengthens a wait that came first": [
		[pick("driving_empty"), WAITING, arrive(S1), earlier(S1, "arrived", "06:15")],
		"06:10 driving_empty, 06:15 waiting",
	],
	"a second wait leaves the work before it": [
		[arrive(S1), WAITING, began(S1, "06:25")],
		"06:10 loading, 06:20 waiting, 06:25 loading",
	],
	"a break at the stop stays a break": [
		[arrive(S1), pick("break"), pick("loading"), began(S1, "06:35")],
		"06:10 waiting, 06:20 break, 06:30 waiting, 06:35 loading",
	],
	"times that were given too early give the time back": [
		[
			pick("driving_empty"),
			arrive(S1),
			depart(S1),
			earlier(S1, "arrived", "06:12"),
			earlier(S1, "arrived", "06:18"),
			earlier(S1, "departed", "06:22"),
			earlier(S1, "departed", "06:27"),
		],
		"06:10 driving_empty, 06:18 loading, 06:27 driving_loaded",
	],
	"the drive lies between a forgotten departure and the next arrival": [
		[arrive(S1), arrive(S2), depart(S1, { at: at("06:14") })],
		"06:10 loading, 06:14 driving_loaded, 06:20 unloading",
	],
	"also between two stops with the same work": [
		[arrive(S2), arrive(S3), depart(S2, { at: at("06:14") })],
		"06:10 unloading, 06:14 driving_loaded, 06:20 unloading",
	],
	"a departure that is given while waiting at the next stop leaves that wait": [
		[arrive(S1), WAITING, arrive(S2), depart(S1, { at: at("06:14") })],
		"06:10 loading, 06:14 driving_loaded, 06:20 waiting",
	],
	"and one that is given off duty leaves that": [
		[
			arrive(S1),
			pick("off_duty"),
			depart(S1, { at: at("06:21") }),
			earlier(S1, "departed", "06:15"),
		],
		"06:10 loading, 06:15 driving_loaded, 06:20 off_duty",
	],
	"an undone arrival takes its work along": [
		[pick("driving_empty"), arrive(S1), WAITING, beginWork(S1), undoStep(S1, "arrived")],
		"06:10 driving_empty, 06:30 waiting",
	],
}).map(([name, row]) => [name, ...row])) {
	test(`times at a stop: ${what}`, async () => {
		const round = await startRound(LOAD, UNLOAD, UNLOAD);
		await round.tap(...taps);
		assert.equal((await statusesOf(round)).join(", "), expected);
	});
}

test("a stop that was never left is asked about at the next, and until then its drive is no wait", async () => {
	const round = await startRound({ ...LOAD, tasks: labels("A") }, UNLOAD);
	await round.tap(arrive(S1), WAITING, scan(S1, "A"));
	await round.pass(3 * HOUR);
	await round.tap(arrive(S2));
	await round.record();
	assert.deepEqual(minutesAt(round, 0), [20, 10, true]);
	assert.equal(forgottenCall(callsAt(round, S2)).stopId, "s1");
	await round.tap(depart(S1, { at: at("06:35") }));
	assert.equal(forgottenCall(callsAt(round, S2)), undefined);
});

test("no time by hand puts the truck at two stops, and the refusal names the other", async () => {
	const round = await startRound({ name: "Depot" }, { name: "Shop" });
	const { tap, phone, clock } = round;
	const clockAt = time => formatTime(at(time));
	const refusal = new RegExp(`before you left Depot, at .*${clockAt("06:20")}`);
	await tap(arrive(S1), depart(S1));
	await assert.rejects(phone.dispatch(arrive(S2, { at: at("06:15") })), refusal);
	await tap(arrive(S2));
	await assert.rejects(phone.dispatch(earlier(S2, "arrived", "06:15")), refusal);
	await tap(undoStep(S1, "departed"), depart(S1, { at: at("06:20") }));
	await assert.rejects(
		phone.dispatch(earlier(S1, "departed", "06:35")),
		/after you arrived at Shop/,
	);

	const typed = time => {
		const limits = timeLimits(callsAt(round, S2), "arrived", clock.now);
		return readForm(earlierTimeForm(limits, clock.now), { time: clockAt(time) });
	};
	assert.match(typed("06:15").errors.time, refusal);
	assert.match(typed("06:45").errors.time, /Give a time up to/);
	assert.deepEqual(
		["06:20", "06:25"].map(time => typed(time).value),
		[at("06:20"), at("06:25")],
	);
});

test("a truck is on time by a phone that is an hour fast, also before dispatch has heard", async () => {
	const round = await startRound({ windowTo: at("06:45") });
	const { phone, shown, goOnline, goOffline, pass } = round;
	phone.clockSkewMs = HOUR;
	goOnline();
	await pass(10 * MINUTE);
	goOffline();
	await round.tap(arrive(S1));
	const lateness = ({ stops: [stop] }) =>
		punctualityOf(stop, attemptsAt(stop)[0].arrival).lateMin;
	assert.deepEqual([lateness(shown()), lateness(await round.record())], [0, 0]);
});

test("a stop that a wrong clock dated a year ahead does not count as later than the next", async () => {
	const round = await startRound(LOAD, UNLOAD);
	const { tap, phone, clock } = round;
	phone.clockSkewMs = 365 * 24 * HOUR;
	await tap(arrive(S1), depart(S1));
	phone.clockSkewMs = 0;
	await tap(arrive(S2));
	assert.equal(
		callsAround(phone.select(selectTransports), S2, clock.now).next,
		undefined,
	);
	await tap(depart(S2));
	assert.equal(phone.select(selectOpenStatus).activity, ACTIVITY.drivingEmpty);
});

test("a wait that is given after signing says when, and one that was given before does not", async () => {
	const { tap, record, dispatcher } = await startRound(UNLOAD);
	const givenSince = async signedAt => {
		const [attempt] = attemptsAt((await record()).stops[0]);
		const { statuses } = dispatcher.getDriver("paid");
		return statusGivenSince(attempt, statuses, at(signedAt))?.enteredAt;
	};
	await tap(arriveAtStop(S1), beginWork(S1, { at: at("06:15") }), WAITING);
	assert.deepEqual(
		[await givenSince("06:18"), await givenSince("06:25")],
		[at("06:20"), undefined],
	);
});
