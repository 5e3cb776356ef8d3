import assert from "node:assert/strict";
import { test } from "node:test";
import { describeClockError } from "../../../contract/clocks.js";
import { selectClockError } from "../../store/selectors/clockSelectors.js";
import { DAY, MINUTE, SECOND, startShift } from "./support/world.js";

const YEAR = 365 * DAY;

const setClock = async ({ phone, pass }, skewMs) => {
	phone.clockSkewMs = skewMs;
	phone.connection.wake();
	await pass();
};

test("the phone learns how wrong its clock is, and knows it after a restart with no signal", async () => {
	const world = await startShift();
	const { phone, goOffline } = world;
	const told = [];
	for (const skewMs of [YEAR, -3 * 60 * MINUTE, 0, 12 * MINUTE]) {
		await setClock(world, skewMs);
		assert.equal(phone.select(selectClockError), skewMs);
		if (skewMs) told.push(describeClockError(skewMs));
	}
	assert.deepEqual(told, ["365 days fast", "3 hours slow", "12 minutes fast"]);
	goOffline();
	await phone.launch();
	assert.equal(phone.select(selectClockError), 12 * MINUTE);
});

test("a slow reply does not make a right clock look wrong", async () => {
	const { api, phone, pass } = await startShift();
	for (const fault of [{ delayMs: 200 * SECOND }, { replyDelayMs: 200 * SECOND }]) {
		api.setFault(fault);
		await pass(10 * MINUTE);
		assert.equal(phone.select(selectClockError), 0);
	}
});

test("with the clock 12 minutes fast and 262 minutes driven, the break alert is raised", async () => {
	const world = await startShift();
	world.dispatcher.addTacho("truck-1", [
		{
			at: new Date(world.clock.now).toISOString(),
			state: "driving",
			drivenTodayMin: 262,
			drivenWeekMin: 262,
			continuousDrivingMin: 262,
			restDueInMin: 8,
		},
	]);
	await setClock(world, 12 * MINUTE);
	assert.deepEqual(
		world.phone.alerts.shown.map(alert => alert.title),
		["Break due in 8 minutes"],
	);
});
