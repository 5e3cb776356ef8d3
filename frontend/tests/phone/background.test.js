import { phone } from "../doubles/phone.js";
import { DEPOT, driverWithPhone, eventually } from "./support/driver.js";
import { transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const START = Date.now();
const fixesAt = (seconds, speedKmh) =>
	seconds.map(second => ({ ...DEPOT, speedKmh, time: START + second * 1000 }));

const pingSeconds = async () =>
	(await driver.recordsOf("position.logged")).map(({ at }) =>
		Math.round((Date.parse(at) - START) / 1000),
	);

const pickStatus = async activity => {
	await driver.tap("Status");
	await driver.tap(activity);
	await driver.sees("Tachograph", activity);
};

const endInBackground = async () => {
	phone.goToBackground();
	await phone.kill();
	phone.freezeTimers();
};

test("the location task alone saves, sends and fetches, with no screen and no timers", async () => {
	await driver.start();
	await eventually(() => expect(phone.isTracking).toBe(true));
	phone.setAirplaneMode(true);
	await pickStatus("Waiting");
	await endInBackground();
	await driver.dispatcher.putTransport(transportWith([]));
	phone.setAirplaneMode(false, { silently: true });

	driver.startHeadless();
	expect(await phone.deliverFixes(fixesAt([0, 10, 20, 30, 40], 80))).toBe(true);
	expect(await pingSeconds()).toEqual([0, 30]);
	expect(await driver.recordsOf("status.opened")).toHaveLength(1);
	expect(phone.notified).toMatchObject([{ title: "New transport: Transport T1" }]);

	await phone.deliverFixes(fixesAt([60, 320, 330, 620, 630], 0));
	expect(await pingSeconds()).toEqual([0, 30, 330, 630]);
});

test("off duty nothing is tracked, and the periodic task sends and fetches", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await pickStatus("Off duty");
	await eventually(() =>
		expect([phone.isTracking, phone.hasPeriodicTask]).toEqual([false, true]),
	);
	await endInBackground();
	await driver.dispatcher.sendMessage("paid", { text: "Start at six" });
	phone.setAirplaneMode(false, { silently: true });

	driver.startHeadless();
	await phone.runPeriodicTask();
	expect(await driver.recordsOf("status.opened")).toMatchObject([
		{ payload: { activity: "off_duty" } },
	]);
	expect(phone.notified).toMatchObject([{ body: "Start at six" }]);

	phone.freezeTimers(false);
	phone.tapNotification();
	driver.open();
	await driver.sees("Start at six", "Send my position");
	await eventually(async () =>
		expect(await driver.recordsOf("message.read")).toHaveLength(1),
	);
});

test("the app opening while a task runs shares its store, and nothing is doubled", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await pickStatus("Driving empty");
	await endInBackground();
	await driver.dispatcher.putTransport(transportWith([]));
	phone.setAirplaneMode(false, { silently: true });

	driver.startHeadless();
	const task = phone.deliverFixes(fixesAt([0, 15, 30], 0));
	phone.freezeTimers(false);
	phone.goToForeground();
	driver.open();
	// An offer that is accepted first is no longer announced.
	await eventually(() => expect(phone.spoken).not.toEqual([]));
	await driver.tap("Accept");
	await task;
	await driver.dispatchShows({ status: "accepted" });
	await driver.sees("Dispatch has everything");
	expect(await pingSeconds()).toEqual([0, 30]);
	expect(await driver.recordsOf("status.opened")).toHaveLength(1);
	expect(phone.spoken).toEqual(["New transport"]);
});

test("a title is spoken while voice is on, and a burst after a gap is one alert", async () => {
	await driver.start();
	await driver.sees("Online");
	const station = { stationName: "North pump", ...DEPOT, maxLitres: 300 };
	await driver.dispatcher.sendDirective("paid", {
		...station,
		validUntil: new Date(Date.now() + 3_600_000).toISOString(),
	});
	await driver.sees("Refuel at North pump");
	await eventually(() => expect(phone.spoken).toEqual(["Refuel at North pump"]));

	await driver.tap("Settings");
	await driver.tap(/Voice notifications/, "switch");
	await driver.back();
	phone.setAirplaneMode(true);
	for (const text of ["One", "Two"])
		await driver.dispatcher.sendMessage("paid", { text });
	await driver.dispatcher.putTransport(transportWith([]));
	phone.setAirplaneMode(false);
	await driver.sees("2 unread", "Transport T1");
	await eventually(() =>
		expect(phone.notified.map(({ title }) => title)).toEqual([
			"Refuel at North pump",
			"1 new transport, 2 new messages",
		]),
	);
	expect(phone.spoken).toHaveLength(1);
});
