import assert from "node:assert/strict";
import { test } from "node:test";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { selectOpenStatus, selectStatuses } from "../../store/selectors/viewSelectors.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import {
	arriveAtStop,
	backdateStep,
	departFromStop,
	undoStep,
} from "../../store/thunks/visitThunks.js";
import { at, S1, S2, S3, S4, SHUT, startRound } from "./support/round.js";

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
		...[S1, S2].flatMap(place => [arriveAtStop(place), departFromStop(place)]),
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
			const place = [S1, S2, S3, S4][index];
			await tap(arriveAtStop(place), departFromStop(place, how));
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
	assert.deepEqual(await statusesOf(round), ["06:10 waiting", "06:30 break"]);
});

test("a time by hand moves the status with it, but never under one that was set since", async () => {
	const round = await startRound(LOAD, UNLOAD);
	const { tap } = round;
	await tap(
		arriveAtStop(S1, { at: at("06:04") }),
		departFromStop(S1),
		backdateStep(S1, "departed", at("06:15")),
	);
	assert.deepEqual(await statusesOf(round), ["06:04 loading", "06:15 driving_loaded"]);

	await tap(
		openStatus({ activity: ACTIVITY.waiting }),
		arriveAtStop(S2),
		backdateStep(S2, "arrived", at("06:45")),
	);
	assert.deepEqual((await statusesOf(round)).slice(2), [
		"06:50 waiting",
		"07:00 unloading",
	]);
	await tap(undoStep(S2, "arrived"), undoStep(S1, "departed"));
	assert.deepEqual(await statusesOf(round), ["06:04 loading", "06:50 waiting"]);
});
