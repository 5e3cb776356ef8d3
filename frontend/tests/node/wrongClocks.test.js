import assert from "node:assert/strict";
import { test } from "node:test";
import { describeClockError } from "../../../contract/clocks.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { selectClockError } from "../../store/selectors/clockSelectors.js";
import { selectMessages, selectStatuses } from "../../store/selectors/viewSelectors.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { selectShouldTrack } from "../../store/thunks/positionThunks.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import { DAY, HOUR, MINUTE, SECOND, startShift } from "./support/world.js";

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

for (const [name, skewMs] of Object.entries({ ahead: YEAR, behind: -YEAR })) {
	test(`with the clock a year ${name} for an hour, nothing goes, and Off duty stays`, async () => {
		const world = await startShift();
		const { phone, pass, dispatcher, clock } = world;
		const open = async activity => {
			await phone.dispatch(openStatus({ activity }));
			await pass(10 * MINUTE);
		};
		const relaunchAfter = async ms => {
			clock.setSystemTime(clock.now + ms);
			await phone.launch();
			await pass(MINUTE);
		};
		const held = () => ({
			messages: phone.select(selectMessages).map(({ text }) => text),
			statuses: phone.select(selectStatuses).map(({ activity }) => activity),
			tracking: phone.select(selectShouldTrack),
		});
		dispatcher.sendMessage("paid", { text: "Unread" });
		await open(ACTIVITY.loading);

		await setClock(world, skewMs);
		await phone.dispatch(sendMessage({ text: "Own" }));
		await open(ACTIVITY.waiting);
		await open(ACTIVITY.offDuty);
		await relaunchAfter(HOUR);
		await setClock(world, 0);
		await relaunchAfter(DAY);
		assert.deepEqual(
			{ ...held(), messages: held().messages.sort() },
			{
				messages: ["Own", "Unread"],
				statuses: [ACTIVITY.loading, ACTIVITY.waiting, ACTIVITY.offDuty],
				tracking: false,
			},
		);

		await relaunchAfter(100 * DAY);
		assert.deepEqual(held(), {
			messages: ["Unread"],
			statuses: [ACTIVITY.offDuty],
			tracking: false,
		});
	});
}

test("dispatch's record says which times are from a wrong clock", async () => {
	const world = await startShift();
	const { phone, pass, dispatcher } = world;
	await phone.saveResult(1);
	await pass();
	await setClock(world, -12 * MINUTE);
	await phone.saveResult(2);
	await pass();
	const [right, wrong] = dispatcher
		.getTransport("T1")
		.stops[0].tasks.flatMap(task => task.results);
	assert.deepEqual([right.clockErrorMs, wrong.clockErrorMs], [undefined, -12 * MINUTE]);
});
