import FakeTimers from "@sinonjs/fake-timers";
import { createFakeApi } from "../../../services/fakeApi.js";
import { createNodePhone } from "./nodePhone.js";
import { planOf } from "./plans.js";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const PLATFORMS = ["android", "ios"];
export const NOTHING_UNSENT = {
	waiting: 0,
	failed: 0,
	waitingPositions: 0,
	failedPositions: 0,
};

const createIds = () => {
	let made = 0;
	return () => `abcdef00-0000-4000-8000-${String(++made).padStart(12, "0")}`;
};

/** redux-persist writes from a global interval, which has to keep the same time. */
export const createVirtualClock = now => {
	const clock = FakeTimers.createClock(now, 100_000);
	globalThis.setInterval = clock.setInterval;
	globalThis.clearInterval = clock.clearInterval;
	return clock;
};

/** A dispatch service and a phone, on a clock that moves only with `pass`. */
export const createWorld = ({
	platform = "android",
	capBytes,
	offersUploadUrl,
	createApi = createFakeApi,
} = {}) => {
	const clock = createVirtualClock(Date.parse("2030-05-17T06:00:00Z"));
	const wait = ms => new Promise(resolve => clock.setTimeout(resolve, ms));
	const api = createApi({ now: () => clock.now, wait, offersUploadUrl });
	const newId = createIds();
	const { dispatcher, credentialsFor } = api;
	const addPhone = options =>
		createNodePhone({
			api,
			clock,
			newId,
			credentialsFor,
			platform,
			capBytes,
			...options,
		});

	return {
		api,
		dispatcher,
		clock,
		wait,
		newId,
		addPhone,
		phone: addPhone(),
		pass: (ms = 1) => clock.tickAsync(ms),
		goOffline: () => api.setFault({ offline: true }),
		goOnline: () => api.setFault(),
		receivedIds: (kind, driverId = "paid") =>
			dispatcher
				.records(driverId)
				.filter(record => record.kind === kind)
				.map(record => record.id),
	};
};

/** A world in which the driver `paid` is signed in and has been sent a transport. */
export const startShift = async ({ plan = planOf({ tasks: 30 }), ...options } = {}) => {
	const world = createWorld(options);
	world.dispatcher.putTransport(plan);
	await world.phone.launch();
	await world.phone.signIn();
	await world.pass();
	world.phone.requests.length = world.phone.alerts.shown.length = 0;
	return world;
};

/** The same, but the signal has gone. */
export const offlineShift = async options => {
	const world = await startShift(options);
	world.goOffline();
	return world;
};

export const inTurn = async (count, step) => {
	const results = [];
	for (let number = 1; number <= count; number++) results.push(await step(number));
	return results;
};
