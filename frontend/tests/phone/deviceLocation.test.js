import { waitFor } from "@testing-library/react-native";
import { location } from "../../device/location.js";
import { periodicTask } from "../../device/periodicTask.js";
import { phone } from "../doubles/phone.js";

const HERE = { lat: 52.5, lon: 13.4 };

beforeEach(phone.reset);
afterEach(() => jest.useRealTimers());

test("access tells refusal from location being switched off", async () => {
	phone.setPermission("location", "undetermined", { answer: "denied" });
	expect(await location.access()).toBe("undetermined");
	expect(await location.requestAccess()).toBe("denied");
	phone.switchLocation(false);
	expect(await location.access()).toBe("off");
});

test("a fix has km/h and a whole time, and no made-up heading", async () => {
	const time = Date.now();
	phone.setPosition({ ...HERE, speedKmh: 80, heading: 0, time });
	expect(await location.currentFix()).toEqual({
		...HERE,
		speedKmh: 80,
		heading: 0,
		time,
	});
	phone.setPosition({ ...HERE, time });
	const parked = phone.platform === "android" ? { speedKmh: 0 } : {};
	expect(await location.lastFix()).toStrictEqual({ ...HERE, ...parked, time });
});

test("an old, refused or hung position is null", async () => {
	phone.setPosition({ ...HERE, time: Date.now() - 121_000 });
	expect(await location.lastFix()).toBeNull();
	phone.setPermission("location", "denied");
	expect([await location.lastFix(), await location.currentFix()]).toEqual([null, null]);

	phone.setPermission("location", "granted");
	phone.hangPosition();
	jest.useFakeTimers();
	const fix = location.currentFix();
	jest.advanceTimersByTime(8000);
	expect(await fix).toBeNull();
});

test("a watch reports until it is stopped", async () => {
	const onFix = jest.fn();
	phone.setPosition(HERE);
	const stop = location.watch(onFix);
	await waitFor(() => expect(onFix).toHaveBeenCalledTimes(1));
	phone.setPosition({ lat: 53, lon: 13 });
	stop();
	phone.setPosition({ lat: 54, lon: 13 });
	expect(onFix.mock.calls.map(([fix]) => fix.lat)).toEqual([52.5, 53]);
});

test("tracking hears a parked truck, and hands over fixes and errors alike", async () => {
	const batches = [];
	location.onTrackedFixes(async fixes => batches.push(fixes.length));
	await location.startTracking();
	expect([...phone.tasks.values()][0].options).toMatchObject({
		distanceInterval: 0,
		timeInterval: 10_000,
		pausesUpdatesAutomatically: false,
	});
	phone.goToBackground();
	await location.startTracking();
	await phone.deliverFixes([HERE, HERE]);
	await phone.deliverLocationError();
	expect(batches).toEqual([2, 0]);
});

test("tracking stays off without access, and a stop outlasts an earlier start", async () => {
	await Promise.all([
		location.startTracking(),
		location.stopTracking(),
		location.stopTracking(),
	]);
	expect(phone.isTracking).toBe(false);
	phone.switchLocation(false);
	await location.startTracking();
	expect(phone.isTracking).toBe(false);
});

test("the periodic task runs until it is stopped, also after a failure", async () => {
	const handler = jest.fn().mockRejectedValueOnce(new Error("offline"));
	periodicTask.define(handler);
	await periodicTask.start();
	await phone.runPeriodicTask();
	await phone.runPeriodicTask();
	await periodicTask.stop();
	await phone.runPeriodicTask();
	expect(handler).toHaveBeenCalledTimes(2);
});
