import { encode } from "@googlemaps/polyline-codec";
import { workOn } from "../../../backend/tests/records.js";
import { signInDriver } from "../../../backend/tests/signInDriver.js";
import { createHttpApi } from "../../services/httpApi.js";
import { phone } from "../doubles/phone.js";
import { DEPOT, driverWithPhone, eventually, pause } from "./support/driver.js";
import { label, resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString();

const driverShows = (expected, patience) =>
	eventually(async () => {
		const record = await driver.dispatcher.getDriver("paid");
		expect(record).toMatchObject(expected);
		return record;
	}, patience);

const addRefuel = async (litres, odometer) => {
	await driver.tap("Add refuel");
	await driver.type("Litres", litres);
	await driver.type("Odometer (km)", odometer);
	await driver.tap("Save refuel");
};

test("Acceptance 1: with Stay signed in on, a launch opens Home without Sign-in", async () => {
	await driver.start();
	await driver.relaunch();
	await driver.sees("No transport assigned.", "Online");
	expect(driver.shows("Company code")).toBe(false);

	phone.setAirplaneMode(true);
	await driver.relaunch();
	await driver.sees("You are offline", "No transport assigned.");
});

test("Acceptance 2: a transport is done after Accept, Arrived and all tasks at both stops", async () => {
	await driver.start();
	await driver.dispatcher.putTransport(
		transportWith(
			[label("PAL-001"), task("photo", "photo"), task("weight", "weight")],
			[task("count", "quantity"), task("damage", "damage"), task("sign", "signature")],
		),
	);
	await driver.tap("Accept");
	await driver.tap("Open stop");
	await driver.tap("Arrived");
	await driver.dispatchShows({ status: "in_progress" });
	phone.queuePhoto({ label: "load" });
	await driver.tap("Scan labels");
	await driver.scan("PAL-001");
	await driver.type("Weight (kg)", "1.250,5");
	await driver.tap("Save");
	await driver.tap("Departed");

	await driver.tap("Arrived");
	await driver.tap("Enter quantity");
	await driver.type("Quantity", "18");
	await driver.tap("Save");
	await driver.tap("No damage");
	await driver.type("Signer's name", "R. Ito");
	await driver.draw([20, 20], [90, 60], [160, 20]);
	await driver.tap("Save signature");

	const done = await driver.dispatchShows({ status: "done", hasProblems: false });
	expect(done.stops[0].visits[0]).toMatchObject({ step: "arrived", ...DEPOT });
	expect(
		done.stops.flatMap(stop => stop.tasks.map(({ results }) => results)),
	).toMatchObject([
		[{ value: "PAL-001" }],
		[{ mediaIds: [expect.any(String)] }],
		[{ number: 1250.5, unit: "kg" }],
		[{ number: 18 }],
		[{ value: "none" }],
		[{ signerName: "R. Ito" }],
	]);
	const fileOf = taskId =>
		eventually(() => driver.dispatcher.getMedia(resultsOf(done, taskId)[0].mediaIds[0]));
	expect(phone.readPicture(await fileOf("photo"))).toEqual({
		label: "load",
		width: 1600,
		height: 1200,
	});
	expect(Buffer.from(await fileOf("sign")).toString("latin1", 1, 4)).toBe("PNG");
});

test("Acceptance 3: without allowRouteReject, a new transport has no Reject button", async () => {
	await driver.dispatcher.putTransport({ ...transportWith([]), driverId: "noreject" });
	await driver.start("noreject");
	await driver.sees("Accept");
	expect(driver.shows("Reject")).toBe(false);
	await driver.tap(/Transport T1/);
	await driver.sees("1 stop", "Accept");
	expect(driver.shows("Reject")).toBe(false);

	await driver.dispatcher.updateDriver("noreject", { allowRouteReject: true });
	phone.goToBackground();
	phone.goToForeground();
	await driver.sees("Reject");
});

test("Acceptance 4: picking Break ends Driving, and carries a position", async () => {
	await driver.start();
	for (const activity of ["Driving loaded", "Break"]) {
		await driver.tap("Status");
		await driver.tap(activity);
		await driver.sees("Tachograph", activity);
	}
	const { statuses } = await driverShows({
		statuses: [{ activity: "driving_loaded" }, { activity: "break", ...DEPOT }],
	});
	expect(statuses.map(status => status.end)).toEqual([statuses[1].start, undefined]);
});

test("Acceptance 5: a message and a refuel wait offline, and arrive within 30 s of reconnecting", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await driver.tap("Messages");
	await driver.type("Message", "Stuck at the border");
	await driver.tap("Send");
	await driver.sees("Stuck at the border", "On the phone");
	await driver.back();
	await driver.tap("Refuel");
	await addRefuel("400", "120000");
	await driver.sees(/400\sL/, "On the phone");
	await driverShows({ messages: [], refuels: [] });

	phone.setAirplaneMode(false);
	await driverShows(
		{ messages: [{ text: "Stuck at the border" }], refuels: [{ litres: 400 }] },
		30_000,
	);
	await driver.sees("Sent to dispatch");
});

test("Acceptance 6: a wrong barcode warns, and offers a retry or accepting with a note", async () => {
	await driver.arriveWith(transportWith([label("PAL-001")]));
	await driver.tap("Scan labels");
	await driver.scan("PAL-002");
	await driver.sees("Wrong label: PAL-002", "Expected PAL-001.", "Accept with a note");
	expect(phone.isKeptAwake).toBe(true);
	await driver.tap("Scan again");
	await driver.seesNo(/Wrong label/);
	expect(await driver.recordsOf("task.result")).toEqual([]);

	await driver.scan("PAL-003");
	await driver.tap("Accept with a note");
	await driver.tap("Accept label");
	await driver.sees(/Give a reason/);
	await driver.type("Note", "Repacked at the depot");
	await driver.tap("Accept label");
	await driver.sees("Done, with problems");
	const transport = await driver.dispatchShows({ status: "done", hasProblems: true });
	expect(resultsOf(transport, "PAL-001")).toMatchObject([
		{ value: "PAL-003", mismatch: true, note: "Repacked at the depot" },
	]);
});

test("Acceptance 7: an odometer below the vehicle's last one, by any driver, is refused", async () => {
	await driver.start("basic");
	await driver.tap("Refuel");
	await addRefuel("300", "120 000");
	await driver.sees("Sent to dispatch");
	await driver.back();
	await driver.signOut();

	await driver.signIn("paid");
	await driver.tap("Refuel");
	await driver.tap("My refuels", "tab");
	await driver.sees(/300\sL/);
	await addRefuel("150", "119,000");
	await driver.sees(/can't be below the last reading, 120\s000\skm/);
	expect((await driver.field("Litres")).props.value).toBe("150");
	expect(await driver.recordsOf("refuel.logged")).toEqual([]);

	await driver.type("Odometer (km)", "120.500");
	await driver.tap("Save refuel");
	await driver.sees("30.0 L/100 km");
});

test("Acceptance 8: uncoupling T1 records the time and position, and T1 leaves the list", async () => {
	await driver.start();
	await driver.tap("Trailers");
	await driver.tap("Couple");
	await driver.scan(" t1", { times: 3 });
	await driver.tap("Couple unit");
	await driver.sees("T1");
	await driver.tap("Uncouple");
	await driver.tap("Uncouple here");
	await driver.sees("Nothing coupled");
	expect(driver.shows("T1")).toBe(false);
	await driverShows({
		couplings: [{ unitId: "T1", uncoupledAt: expect.any(String), uncoupling: DEPOT }],
	});
});

test("Acceptance 9: at 256 minutes of driving, Home shows a break alert and speaks it once", async () => {
	const reading = (minutes, at) => ({
		at,
		state: "driving",
		drivenTodayMin: minutes,
		drivenWeekMin: 900,
		continuousDrivingMin: minutes,
		restDueInMin: 270 - minutes,
	});
	await driver.dispatcher.addTacho("truck-1", [reading(256, minutesAgo(1))]);
	await driver.start();
	await driver.sees("Break due in 14 minutes");
	await eventually(() => expect(phone.spoken).toEqual(["Break due in 14 minutes"]));

	await driver.dispatcher.addTacho("truck-1", [reading(257, minutesAgo(0))]);
	await driver.relaunch();
	await driver.sees("Break due in 13 minutes");
	await driver.tap("Tachograph");
	await driver.sees("13 min", "4 h 43");
	expect(phone.spoken).toHaveLength(1);
});

test("Acceptance 10: on the basic tier, Tachograph shows Not in your plan", async () => {
	await driver.start("basic");
	await driver.tap(/^Tachograph/);
	await driver.sees("Not in your plan", /Tachograph data/);
	await driver.back();
	await driver.tap(/^Transports/);
	await driver.sees("Not in your plan");
	await driver.back();
	await driver.tap("Refuel");
	await driver.tap("Directives", "tab");
	await driver.sees("Not in your plan", /Refuel directives/);
});

test("Acceptance 11: Print gives the system dialogue the chart and table of the truck that was driven", async () => {
	const reading = (minutes, celsius, vehicleId = "truck-1") => ({
		vehicleId,
		sensor: "Rear <b>",
		at: minutesAgo(minutes),
		celsius,
	});
	await driver.dispatcher.addTemperatures([
		reading(90, 19.9),
		reading(50, 3.5),
		reading(20, 4.25),
		reading(20, 21.1, "truck-2"),
	]);
	await driver.dispatcher.putTransport({
		...transportWith([]),
		vehicleId: "truck-2",
		createdAt: minutesAgo(120),
		cargo: "<script>fish",
	});
	await driver.start();
	await driver.tap("Accept");
	await driver.tap("Temperature");
	await driver.tap(/Transport$/, "radio");
	await driver.tap(/Transport T1/, "radio");
	await driver.sees("A transport's report begins at its first arrival.");
	expect(driver.shows("Print")).toBe(false);

	const { url, password } = driver.service;
	const otherPhone = await signInDriver(
		createHttpApi({ address: url }),
		"paid",
		password,
	);
	const arrival = workOn("T1").arrive("stop-1", { vehicleId: "truck-1" });
	await otherPhone.send({ ...arrival, at: minutesAgo(60) });
	phone.goToBackground();
	phone.goToForeground();
	await driver.sees("HH-FD 101", "2 readings");
	phone.setAirplaneMode(true);
	await driver.tap("Print");

	await eventually(() => expect(phone.printed).toHaveLength(1));
	const [html] = phone.printed;
	expect(html).toMatch(/<svg[^]*\sd="M\d+ [\d.]+V[^]*<table[^]*3\.5 °C[^]*4\.3 °C/);
	expect(html).toMatch(/Transport T1[^]*script.+fish[^]*HH-FD 101/);
	expect(html).not.toMatch(/19\.9 °C|21\.1 °C|HH-FD 202|<script>|Rear <b>/);
});

test("Acceptance 12: truck navigation warns of a speed camera only while the setting is on", async () => {
	const transport = {
		...transportWith([]),
		routePolyline: encode([
			[49.9, 8],
			[50, 8],
		]),
		speedCameras: [{ lat: 49.95, lon: 8, limitKmh: 60 }],
	};
	const driveToTheCamera = async () => {
		phone.setPosition({ lat: 49.9, lon: 8 });
		await driver.tap("Open stop");
		await driver.tap("Navigate");
		await driver.sees(/To 1 Quay Road/);
		for (const [lat, distance] of [
			[49.94, "6.7 km"],
			[49.948, "5.8 km"],
		]) {
			await eventually(() => {
				phone.setPosition({ lat, lon: 8, heading: 0, speedKmh: 70 });
				expect(driver.shows(distance)).toBe(true);
			});
		}
		await pause(50);
	};
	await driver.dispatcher.putTransport(transport);
	await driver.start();
	await driver.tap("Accept");
	await driver.tap("Settings");
	await driver.tap(/Truck navigation/, "radio");
	await driver.back();
	await driveToTheCamera();
	expect(driver.shows(/Speed camera/)).toBe(false);
	expect(phone.spoken).not.toContain("Speed camera ahead");
	expect(phone.isKeptAwake).toBe(true);

	await driver.back();
	await eventually(() => expect(phone.isKeptAwake).toBe(false));
	await driver.back();
	await driver.tap("Settings");
	await driver.tap(/Speed camera warnings/, "switch");
	await driver.back();
	await driveToTheCamera();
	await driver.sees("Speed camera ahead", "In 220 m · limit 60 km/h");
	expect(phone.spoken.filter(text => text === "Speed camera ahead")).toHaveLength(1);
});
