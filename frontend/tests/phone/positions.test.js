import { encode } from "@googlemaps/polyline-codec";
import { phone } from "../doubles/phone.js";
import { skippableWait } from "../doubles/timers.js";
import { DEPOT, driverWithPhone, eventually } from "./support/driver.js";
import { transportWith } from "./support/transports.js";

const driver = driverWithPhone();
const isAndroid = phone.platform === "android";
const ROLLOVER_MS = 1024 * 7 * 24 * 60 * 60 * 1000;
const NO_TRAIL = /Dispatch can't see where you are/;

const tracks = () => eventually(() => expect(phone.isTracking).toBe(true));

test("location is explained before the system asks, and asked for again once it has expired", async () => {
	phone.setPermission("location", "undetermined");
	driver.launch();
	await driver.submitSignIn();
	await driver.tap(/101/);
	await driver.sees("While you are on duty");
	expect(phone.asked).toEqual([]);
	await driver.tap("Continue");
	await tracks();
	expect(phone.asked).toEqual(["location"]);

	await phone.kill();
	phone.setPermission("location", "expired", { answer: "denied" });
	driver.launch();
	if (!isAndroid) await driver.tap("Continue");
	await driver.sees("The app may not use your location", NO_TRAIL, "Open settings");
	expect(phone.asked).toEqual(["location", "location"]);

	await driver.tap("Status");
	await driver.tap("Off duty");
	await driver.sees("Tachograph");
	await driver.seesNo(NO_TRAIL);
});

test("approximate location and a switch that is off show on Home, and each leads to its cure", async () => {
	phone.setPermission("location", "approximate");
	await driver.start();
	await driver.sees("The app has only your approximate location");
	await driver.tap("Allow precise location");
	if (!isAndroid) {
		await eventually(() => expect(phone.opened).toEqual([{ kind: "settings" }]));
		phone.goToBackground();
		phone.setPermission("location", "granted");
		phone.goToForeground();
	}
	await driver.seesNo(NO_TRAIL);
	await tracks();

	phone.switchLocationFromShade(false);
	await driver.sees("Location is switched off");
	if (isAndroid) {
		await driver.tap("Switch it on");
		await eventually(() =>
			expect(phone.opened).toEqual([
				{ kind: "intent", action: "android.settings.LOCATION_SOURCE_SETTINGS" },
			]),
		);
	} else await driver.sees(/Privacy & Security/);
	phone.tasks.clear();
	phone.switchLocationFromShade(true);
	await driver.seesNo(NO_TRAIL);
	await tracks();
});

test("after a reboot on duty, the driver is told once to open the app", async () => {
	await driver.start();
	await tracks();
	phone.goToBackground();
	phone.setPosition(null);
	await phone.runPeriodicTask();
	expect(phone.notified).toEqual([]);

	phone.setPosition(DEPOT);
	for (let run = 0; run < 2; run++) {
		await phone.reboot();
		driver.startHeadless();
		await phone.runPeriodicTask();
		expect(phone.notified).toMatchObject([{ title: "Open Fleet Driver" }]);
	}

	phone.tapNotification();
	await phone.deliverFixes([DEPOT]);
	await phone.reboot();
	driver.startHeadless();
	await phone.runPeriodicTask();
	expect(phone.notified).toHaveLength(2);
});

test("a record has its fix's radius and today's date, and no fix that cannot be true", async () => {
	phone.setPosition({ ...DEPOT, accuracyM: 8000 });
	await driver.arriveWith(transportWith([]));
	await phone.deliverFixes([
		{ ...DEPOT, accuracyM: 8000 },
		{ lat: 0, lon: 0 },
		{ lat: 1, lon: 1, time: 0 },
		{ ...DEPOT, accuracyM: 12.4, time: Date.now() - ROLLOVER_MS },
	]);
	await driver.tap("Departed");
	await eventually(async () =>
		expect(await driver.recordsOf("stop.departed")).toHaveLength(1),
	);

	const [[arrival], [departure], pings] = await Promise.all(
		["stop.arrived", "stop.departed", "position.logged"].map(kind =>
			driver.recordsOf(kind),
		),
	);
	expect(arrival.payload.lat).toBeUndefined();
	expect(departure.payload).toMatchObject({ ...DEPOT, accuracyM: 12 });
	expect(pings).toMatchObject([{ payload: { ...DEPOT, accuracyM: 12 } }]);
	expect(Date.now() - Date.parse(pings[0].at)).toBeLessThan(60_000);
});

test("navigation leads to the line, and says when the position is lost", async () => {
	const plan = transportWith([], []);
	const [{ lat, lon }, second] = plan.stops;
	phone.setPosition({ lat: lat - 0.054, lon, heading: 0, speedKmh: 60 });
	await driver.dispatcher.putTransport({
		...plan,
		routePolyline: encode([
			[lat, lon],
			[second.lat, second.lon],
		]),
		speedCameras: [{ lat: lat - 0.0513, lon }],
	});
	await driver.start();
	await driver.tap("Settings");
	await driver.tap(/Truck navigation/, "radio");
	await driver.tap(/Speed camera/, "switch");
	await driver.back();
	for (const step of ["Accept", "Open stop", "Navigate"]) await driver.tap(step);
	await driver.sees("6.0 km north", "In 300 m");
	expect(driver.shows("Off route")).toBe(false);

	phone.setPosition({ lat, lon, accuracyM: 400 });
	for (let second = 0; second < 12; second++) await skippableWait(1000)();
	await driver.sees("Position lost");
	expect(driver.shows("Speed camera ahead")).toBe(false);
	await eventually(() => expect(phone.spoken.at(-1)).toBe("Position lost"));

	phone.setPosition({ lat: lat - 0.027, lon });
	await driver.sees("3.0 km north");
	expect(driver.shows("Position lost")).toBe(false);
});

test("a restart at night while off duty is dark, from the last known place", async () => {
	const now = new Date();
	const hoursUtc = now.getUTCHours() + now.getUTCMinutes() / 60;
	const midnight = { lat: 1, lon: ((540 - hoursUtc * 15) % 360) - 180 };
	const { NIGHT } = require("../../context/theme.js");
	const isDark = () =>
		expect(driver.view.getByText("Tachograph").props.style).toContainEqual({
			color: NIGHT.text,
		});
	phone.setPosition(midnight);
	await driver.start();
	await driver.tap("Status");
	await driver.tap("Off duty");
	await driver.sees("Tachograph", "Dispatch has everything");
	await eventually(isDark);

	phone.setPosition(null);
	await driver.relaunch();
	await driver.sees("Tachograph");
	isDark();
});

test("Settings tells the version, the service and the last contact, and links the privacy policy", async () => {
	const { version } = require("../../app.json").expo;
	process.env.EXPO_PUBLIC_PRIVACY_URL = "https://example.com/privacy";
	await driver.start();
	phone.setAirplaneMode(true);
	await driver.relaunch();
	delete process.env.EXPO_PUBLIC_PRIVACY_URL;
	await driver.tap("Settings");
	await driver.sees(
		new RegExp(
			`Version ${version}\\s+Service: ${driver.service.url}\\s+Last contact: .*\\d\\d:\\d\\d`,
		),
	);
	await driver.tap("Privacy policy");
	await eventually(() =>
		expect(phone.opened).toEqual([{ kind: "url", url: "https://example.com/privacy" }]),
	);
	const calls = phone.requests.filter(({ url }) => !url.includes("socket.io"));
	expect(new Set(calls.map(({ headers }) => headers["X-App-Version"]))).toEqual(
		new Set([version]),
	);
});
