import assert from "node:assert/strict";
import { test } from "node:test";
import { statusError, unreachableError } from "../../../contract/apiError.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { selectOwnRefuels } from "../../store/selectors/refuelSelectors.js";
import {
	selectCoupledUnits,
	selectMessages,
	selectTachoSnapshots,
} from "../../store/selectors/viewSelectors.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { selectShouldTrack } from "../../store/thunks/positionThunks.js";
import { pickVehicle, signOut } from "../../store/thunks/sessionThunks.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import {
	correctRefuel,
	coupleUnit,
	logRefuel,
	uncoupleUnit,
} from "../../store/thunks/vehicleThunks.js";
import { DAY, HOUR, MINUTE, offlineShift, SECOND, startShift } from "./support/world.js";

const trailAt = dispatcher =>
	dispatcher.getDriver("paid").statuses.map(({ activity }) => activity);

test("picking the open status again changes nothing, unless it has a new note", async () => {
	const { phone, dispatcher, pass } = await startShift();
	for (const note of ["", "", "Gate 3", "Gate 3", ""]) {
		await phone.dispatch(openStatus({ activity: ACTIVITY.waiting, note }));
		await pass(MINUTE);
	}
	assert.deepEqual(
		dispatcher.getDriver("paid").statuses.map(({ note }) => note),
		[undefined, "Gate 3"],
	);
});

test("signing out of a spare phone leaves the shift running on the cab's", async () => {
	const { phone: cab, addPhone, dispatcher, pass } = await startShift();
	const spare = addPhone();
	const visit = async options => {
		await spare.launch();
		await spare.signIn();
		await pass();
		await Promise.all([spare.dispatch(signOut(options)), pass(2 * MINUTE)]);
	};
	await cab.dispatch(openStatus({ activity: ACTIVITY.drivingLoaded }));
	await pass(MINUTE);

	await visit();
	assert.deepEqual(trailAt(dispatcher), [ACTIVITY.drivingLoaded]);
	assert.equal(cab.select(selectShouldTrack), true);

	await visit({ offDuty: true });
	assert.deepEqual(trailAt(dispatcher), [ACTIVITY.drivingLoaded, ACTIVITY.offDuty]);
});

const tachoOf =
	({ dispatcher, clock, pass }) =>
	async (continuousDrivingMin, fields) => {
		dispatcher.addTacho("truck-1", [
			{
				at: new Date(clock.now).toISOString(),
				state: "driving",
				drivenTodayMin: 300,
				drivenWeekMin: 300,
				continuousDrivingMin,
				restDueInMin: 270 - continuousDrivingMin,
				...fields,
			},
		]);
		await pass(2 * MINUTE);
	};

test("another driver's hours raise no alert, and nobody's are named as the truck's", async () => {
	const world = await startShift();
	const { phone } = world;
	const read = tachoOf(world);
	await read(260, { driverId: "basic" });
	assert.deepEqual(phone.select(selectTachoSnapshots), []);
	await read(260);
	await read(10, { driverId: "paid" });
	await read(256, { driverId: "paid" });
	assert.deepEqual(
		phone.alerts.shown.map(({ body }) => body),
		[
			"This truck has been driven 4 h 20 without a break.",
			"You have driven 4 h 16 without a break.",
		],
	);
});

test("each stint has one alert, also when the phone missed the break between", async () => {
	const world = await startShift();
	const { phone, pass } = world;
	const read = tachoOf(world);
	await read(256);
	await read(258);
	assert.equal(phone.alerts.shown.length, 1);

	world.goOffline();
	await pass(5 * HOUR);
	await read(256);
	world.goOnline();
	await phone.connection.wake();
	assert.equal(phone.alerts.shown.length, 2);
});

test("a directive that expired before it arrived raises no alert", async () => {
	const { phone, dispatcher, clock, pass, goOnline } = await offlineShift();
	for (const [stationName, ms] of [
		["Missed", MINUTE],
		["Autohof", 2 * HOUR],
	]) {
		const validUntil = new Date(clock.now + ms).toISOString();
		dispatcher.sendDirective("paid", {
			stationName,
			lat: 53,
			lon: 10,
			maxLitres: 400,
			validUntil,
		});
	}
	await pass(HOUR);
	goOnline();
	await pass(15 * MINUTE);
	assert.deepEqual(
		phone.alerts.shown.map(({ title }) => title),
		["Refuel at Autohof"],
	);
});

test("a driver is told once of a takeover, even after uncoupling with no signal", async () => {
	const { phone, addPhone, pass } = await startShift();
	const couple = (on, unitId) => on.dispatch(coupleUnit({ unitId, unitType: "trailer" }));
	await couple(phone, "HH-TR77");
	await couple(phone, "OWN-1");
	await pass(MINUTE);
	phone.network = () => Promise.reject(unreachableError());

	const other = addPhone();
	await other.launch();
	await other.signIn("basic");
	await other.dispatch(pickVehicle("truck-2"));
	await couple(other, "HHTR77");
	await pass(HOUR);
	for (const unit of phone.select(selectCoupledUnits))
		await phone.dispatch(uncoupleUnit(unit));
	phone.network = null;
	await pass(HOUR);

	const [notice, ...more] = phone.state().copy.notices;
	assert.deepEqual([notice.title, more], ["Trailer HH-TR77 is no longer coupled", []]);
	assert.match(notice.lines[0], /^HH-FD 202 took it over on /);
});

for (const [name, skewMs] of Object.entries({
	slow: -MINUTE,
	fast: MINUTE,
	"days fast": 9 * DAY,
})) {
	test(`an answer sorts below its question with the phone's clock ${name}`, async () => {
		const { phone, dispatcher, pass } = await startShift();
		phone.clockSkewMs = skewMs;
		const texts = ["Running late", "How late?", "An hour", "Sorry", "Thanks"];
		for (const text of texts) {
			if (/^How|^Thanks/.test(text)) dispatcher.sendMessage("paid", { text });
			else await phone.dispatch(sendMessage({ text }));
			await pass(5 * SECOND);
		}
		await pass(MINUTE);
		for (const thread of [
			phone.select(selectMessages),
			dispatcher.getDriver("paid").messages,
		]) {
			assert.deepEqual(
				thread.map(({ text }) => text),
				texts,
			);
		}
	});
}

test("a receipt that dispatch refused still shows as failed once its refuel is corrected", async () => {
	const { phone, pass } = await startShift();
	phone.network = (operation, proceed) =>
		operation === "uploadMedia"
			? Promise.reject(statusError(400, { detail: "Not a picture" }))
			: proceed();
	const fields = { litres: 300, odometerKm: 1000, fullTank: true };
	const receipt = await phone.keepFile();
	await phone.dispatch(logRefuel({ fields, files: [receipt] }));
	await pass(MINUTE);
	const [saved] = phone.select(selectOwnRefuels);
	await phone.dispatch(
		correctRefuel(saved, {
			fields: { ...fields, litres: 30 },
			files: [],
			keptMediaIds: [receipt.id],
		}),
	);
	await pass(MINUTE);
	assert.equal(phone.counts().failed, 1);
});
