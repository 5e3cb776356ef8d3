import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createHttpApi } from "../../services/httpApi.js";
import {
	selectAllTemperatures,
	selectCoupledUnits,
	selectRefuels,
	selectTachoSnapshots,
	selectTransport,
} from "../../store/selectors/viewSelectors.js";
import { pickVehicle } from "../../store/thunks/sessionThunks.js";
import { coupleUnit, logRefuel, uncoupleUnit } from "../../store/thunks/vehicleThunks.js";
import { planOf } from "./support/plans.js";
import {
	createWorld,
	DAY,
	HOUR,
	inTurn,
	MINUTE,
	SECOND,
	startShift,
} from "./support/world.js";

const fetchesOf = phone => phone.requestsOf("fetchChanges");

const rewritePages = (phone, rewrite) => {
	phone.network = async (operation, proceed) =>
		operation === "fetchChanges" ? rewrite(await proceed()) : proceed();
};

test("uncouple and refuel, change vehicle, fetch, and change back offline: the work stands", async () => {
	const { phone, pass, goOffline } = await startShift();
	await phone.dispatch(coupleUnit({ unitId: "U1", unitType: "trailer" }));
	await pass(10 * MINUTE);
	await phone.dispatch(uncoupleUnit(phone.select(selectCoupledUnits)[0]));
	await phone.dispatch(
		logRefuel({ fields: { litres: 300, odometerKm: 1000, fullTank: true } }),
	);
	await pass();
	await phone.dispatch(pickVehicle("truck-2"));
	await pass(10 * MINUTE);
	assert.deepEqual(phone.state().outbox.items, []);

	goOffline();
	await phone.launch();
	await phone.dispatch(pickVehicle("truck-1"));
	assert.deepEqual(phone.select(selectCoupledUnits), []);
	assert.deepEqual(
		phone.select(selectRefuels).map(({ litres }) => litres),
		[300],
	);
});

test("back in a vehicle after a month, a trailer that another driver has dropped is gone", async () => {
	const { phone, addPhone, pass, clock } = await startShift();
	await phone.dispatch(coupleUnit({ unitId: "U1", unitType: "trailer" }));
	await pass(10 * MINUTE);
	await phone.dispatch(pickVehicle("truck-2"));
	const other = addPhone();
	await other.launch();
	await other.signIn("basic");
	await pass();
	await other.dispatch(uncoupleUnit(other.select(selectCoupledUnits)[0]));
	await pass(10 * MINUTE);

	clock.setSystemTime(clock.now + 30 * DAY);
	await phone.dispatch(pickVehicle("truck-1"));
	await pass();
	assert.deepEqual(phone.select(selectCoupledUnits), []);
});

test("a slow page for the last vehicle gives the next one neither its readings nor its cursor", async () => {
	const { api, phone, dispatcher, pass, clock } = await startShift();
	phone.isSocketDeaf = true;
	const at = new Date(clock.now).toISOString();
	const rested = { at, state: "rest", continuousDrivingMin: 0, restDueInMin: 270 };
	const driven = min => [{ ...rested, drivenTodayMin: min, drivenWeekMin: min }];
	dispatcher.addTacho("truck-1", driven(100));
	dispatcher.addTacho("truck-2", driven(200));
	api.setFault({ replyDelayMs: 5 * SECOND, only: ["fetchChanges"], times: 1 });
	phone.connection.fetchNow();
	await pass(SECOND);

	const shownIn = async vehicleId => {
		await phone.dispatch(pickVehicle(vehicleId));
		await pass(10 * SECOND);
		return phone.select(selectTachoSnapshots, clock.now).map(one => one.drivenTodayMin);
	};
	api.setFault({ offline: true });
	assert.deepEqual(await shownIn("truck-2"), []);
	api.setFault();
	assert.deepEqual([await shownIn("truck-1"), await shownIn("truck-2")], [[100], [200]]);
});

test("a service that always says there is more gets a pause, and the driver an error", async () => {
	for (const cursorOf of [() => "same", count => `page ${count}`]) {
		const { phone, pass } = await startShift();
		rewritePages(phone, page => ({
			...page,
			more: true,
			cursor: cursorOf(fetchesOf(phone).length),
		}));
		await pass(10 * MINUTE);
		assert.match(phone.state().phone.fetchError, /keeps saying that there is more/);
		assert.ok(fetchesOf(phone).length < 40, `${fetchesOf(phone).length} fetches`);

		phone.network = null;
		await pass(10 * MINUTE);
		assert.equal(phone.state().phone.fetchError, null);
	}
});

test("the copy counts as whole only once a fetch has come to its end", async () => {
	const { api, phone, pass } = createWorld();
	await phone.launch();
	rewritePages(phone, page => {
		api.setFault({ offline: true });
		return { ...page, more: true };
	});
	api.setFault({ delayMs: SECOND, only: ["fetchChanges"] });
	await phone.signIn();
	await pass(MINUTE);
	await phone.launch();
	assert.equal(phone.state().copy.cursor.isAtEnd, false);

	phone.network = null;
	api.setFault();
	await pass(MINUTE);
	assert.equal(phone.state().copy.cursor.isAtEnd, true);
});

const fixEverySecond = ({ phone, pass }, minutes) =>
	inTurn(minutes * 60, () => {
		phone.connection.exchange();
		return pass(SECOND);
	});

test("a fix every second starts no more fetches than the timers would", async () => {
	const world = await startShift();
	world.phone.areTimersFrozen = true;
	world.api.setFault({ replyDelayMs: 1500 });
	await fixEverySecond(world, 10);
	assert.equal(fetchesOf(world.phone).length, 9);
});

test("no fix, event or tap starts a fetch before Retry-After has passed", async () => {
	const world = await startShift();
	const { api, phone, dispatcher } = world;
	api.setFault({
		status: 429,
		retryAfterMs: 5 * MINUTE,
		only: ["fetchChanges"],
		times: 1,
	});
	await phone.connection.fetchNow();
	dispatcher.putTransport(planOf({ id: "T2" }));
	phone.connection.wake();
	await fixEverySecond(world, 5.5);
	const [refused, next] = fetchesOf(phone);
	assert.equal(next.time - refused.time, 5 * MINUTE);
	assert.ok(phone.select(selectTransport, "T2"));
});

test("polls are rare while the socket tells of everything, and each minute while it does not", async () => {
	const { phone, pass, dispatcher, clock } = await startShift();
	const fetchesInAnHour = async () => {
		phone.requests.length = 0;
		await inTurn(60, () => {
			const at = new Date(clock.now).toISOString();
			dispatcher.addTemperatures([{ vehicleId: "truck-1", sensor: "A", at, celsius: 4 }]);
			return pass(MINUTE);
		});
		return fetchesOf(phone).length;
	};
	await pass(HOUR);
	assert.equal(await fetchesInAnHour(), 12);
	assert.equal(phone.select(selectAllTemperatures).length, 60);
	phone.isSocketDeaf = true;
	assert.ok((await fetchesInAnHour()) >= 55);
});

test("a download goes on while bytes keep coming, and is given up when they stop", async t => {
	const SILENCE_MS = 4500;
	const server = createServer(async (request, response) => {
		response.write('{"cursor": "end"');
		if (request.url.includes("silent")) return;
		await inTurn(20, () => sleep(SILENCE_MS / 15).then(() => response.write(" ")));
		response.end("}");
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	t.after(() => server.close().closeAllConnections());
	const address = `http://127.0.0.1:${server.address().port}`;
	const api = createHttpApi({ address, silenceMs: SILENCE_MS });

	const [page] = await Promise.all([
		api.fetchChanges("token", { since: "slow" }),
		assert.rejects(api.fetchChanges("token", { since: "silent" }), /can't be reached/),
	]);
	assert.equal(page.cursor, "end");
	assert.ok(page.serviceTime > 0);
});
