import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually, pause } from "./support/driver.js";
import { resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const count = id => task(id, "quantity");

const enterQuantity = async amount => {
	await driver.tap("Enter quantity");
	await driver.type("Quantity", amount);
	await driver.tap("Save");
};

const kindsAtDispatch = async () =>
	(await driver.dispatcher.records("paid"))
		.map(record => record.kind)
		.filter(kind => kind !== "position.logged");

test("Arrived is saved with the tap's time while the position never answers", async () => {
	phone.hangPosition();
	await driver.startAtStop(transportWith([]));
	await driver.tap("Arrived");
	const justAfter = new Date().toISOString();
	await driver.sees("At the stop");
	const { stops } = await driver.dispatchShows({ status: "in_progress" });
	expect(stops[0].arrivedAt <= justAfter).toBe(true);
	expect(stops[0].visits[0].lat).toBeUndefined();
});

test("a double tap makes one record, and does not trigger the next action", async () => {
	await driver.dispatcher.putTransport(transportWith([count("count")]));
	await driver.start();
	await driver.tap("Status");
	await driver.doubleTap("Loading", "Accept");
	await driver.sees("Tachograph", "Loading", "New");
	await driver.doubleTap("Accept", "Open stop");
	await driver.sees("Accepted", "Tachograph");
	await driver.tap("Open stop");
	await driver.doubleTap("Arrived", "Enter quantity");
	await driver.sees("At the stop");
	await driver.tap("Enter quantity");
	await driver.type("Quantity", "3");
	await driver.doubleTap("Save", "Departed");
	await driver.sees("Done", "Departed", "Sent to dispatch");
	await driver.dispatchShows({ status: "done" });
	expect(await kindsAtDispatch()).toEqual([
		"status.opened",
		"transport.accepted",
		"stop.arrived",
		"task.result",
	]);
});

test("the second stop first is logged, and the transport is done only with the first", async () => {
	await driver.startAtStop(transportWith([count("first")], [count("second")]));
	await driver.tap(/All stops and route/);
	await driver.tap(/2 Quay Road/);
	await driver.tap("Arrived");
	await driver.sees(/Stop 1, 1 Quay Road, comes first/);
	await driver.tap("Arrive here anyway");
	await enterQuantity("2");
	await driver.tap("Departed");
	await driver.dispatchShows({
		status: "in_progress",
		stops: [{ status: "pending" }, { status: "done", outOfOrder: true }],
	});

	await driver.sees("Left 2 Quay Road");
	await driver.tap("Arrived");
	await enterQuantity("1");
	const { stops } = await driver.dispatchShows({ status: "done" });
	expect(stops[0].outOfOrder).toBeUndefined();
});

test("work done offline at a removed stop reaches dispatch, flagged, and the driver is told", async () => {
	const plan = transportWith([count("first")], [count("second")]);
	await driver.arriveWith(plan);
	phone.setAirplaneMode(true);
	await driver.dispatcher.putTransport({ ...plan, stops: plan.stops.slice(1) });
	await enterQuantity("5");
	await driver.sees("On the phone");

	phone.setAirplaneMode(false);
	await driver.sees("Stop removed: 1 Quay Road", "This stop is no longer planned");
	await driver.dispatchShows({
		offPlan: expect.arrayContaining([
			expect.objectContaining({
				payload: expect.objectContaining({ taskId: "first", number: 5 }),
			}),
		]),
	});
	await driver.tap("Got it");
	await driver.seesNo(/Stop removed/);
});

test("a capture under way is still saved when its task is removed or the transport withdrawn", async () => {
	await driver.arriveWith(transportWith([count("first"), count("second")]));
	await driver.tap("Enter quantity");
	await driver.type("Quantity", "4");
	await driver.dispatcher.putTransport(transportWith([count("second")]));
	await driver.sees("Dispatch has removed this task");
	await driver.tap("Save");
	await driver.seesNo("Dispatch has removed this task");

	await driver.type("Quantity", "6");
	await driver.dispatcher.withdraw("T1");
	await driver.sees("Dispatch has withdrawn this transport");
	await eventually(() =>
		expect(phone.spoken).toContain("Transport withdrawn: Transport T1"),
	);
	await driver.tap("Save");
	await driver.sees("Transport T1 was withdrawn");
	await driver.tap("Got it");
	await driver.seesNo("Transport T1 was withdrawn");
	await driver.sees("Withdrawn");
	await driver.dispatchShows({
		offPlan: [{ payload: { number: 4 } }],
		stops: [{ tasks: [{ results: [{ number: 6, late: "withdrawn" }] }] }],
	});
});

test("Departed with tasks open asks why, and both Departed and Arrived can be undone", async () => {
	await driver.arriveWith(transportWith([count("count"), task("seal", "seal-check")]));
	await driver.tap(/Task: seal-check/);
	await driver.sees("The app can't do this task");
	await driver.tap("Can't do this");
	await driver.type("Reason", "No such tool");
	await driver.tap("Mark as blocked");
	await driver.field("Quantity");
	await driver.back();

	await driver.tap("Departed");
	await driver.tap(/Nothing delivered/, "radio");
	await driver.tap("Depart anyway");
	const departed = await driver.dispatchShows({ status: "done", hasProblems: true });
	expect(resultsOf(departed, "count")).toMatchObject([
		{ blockedReason: "Nothing delivered" },
	]);

	for (const step of ["Departed", "Arrived"]) {
		await driver.tap("Correct times or undo");
		await driver.tap(new RegExp(`Undo ${step}`));
		await driver.tap("Undo");
	}
	await driver.sees("To do");
	await driver.dispatchShows({
		status: "accepted",
		stops: [{ status: "pending", visits: [{}, {}], undos: [{}, {}] }],
	});
});

test("a whole stop is closed with a reason and a photo, and damage is reported unplanned", async () => {
	await driver.startAtStop(transportWith([count("count")]));
	await driver.tap(/Report damage/);
	await driver.type("What is damaged?", "Torn tarpaulin");
	await driver.tap("Save damage");
	await driver.tap(/Can't do this stop/);
	await driver.tap(/Nobody there/, "radio");
	phone.queuePhoto({ label: "gate" });
	await driver.tap("Add photo");
	await eventually(() => driver.view.getByLabelText("Remove photo 1"));
	await driver.tap("Close stop and depart");
	await driver.sees(
		"Done, with problems",
		"Stop closed (Nobody there)",
		"Damage (Torn tarpaulin)",
	);

	const problems = [
		{ kind: "closed", reason: "Nobody there" },
		{ kind: "damage", reason: "Torn tarpaulin" },
	];
	const { stops } = await driver.dispatchShows({ status: "done", stops: [{ problems }] });
	const [photoId] = stops[0].visits.find(visit => visit.closedReason).mediaIds;
	expect(
		phone.readPicture(await eventually(() => driver.dispatcher.getMedia(photoId))).label,
	).toBe("gate");
});

test("a rejection needs three characters, and two accepted transports run side by side", async () => {
	const [stop] = transportWith([]).stops;
	const contact = {
		contactName: "Gate",
		contactPhone: "+44 20 7946 0123",
		windowTo: "2020-01-01T10:00:00Z",
	};
	await driver.dispatcher.putTransport(transportWith([]));
	await driver.start();
	await driver.tap("Reject");
	await driver.type("Reason", " no ");
	await driver.tap("Reject transport");
	await driver.sees(/at least 3 characters/);
	await driver.type("Reason", "Ill");
	await driver.tap("Reject transport");
	await driver.dispatchShows({ status: "rejected", rejectReason: "Ill" });

	for (const id of ["T2", "T3"]) {
		await driver.dispatcher.putTransport({
			...transportWith([]),
			id,
			stops: [{ ...stop, ...contact }],
		});
		await driver.sees(`Transport ${id}`);
		await driver.tap("Accept");
	}
	await driver.seesNo("Accept");
	await driver.tap(/Transport T3/);
	await driver.sees("Window missed");
	await driver.tap("Call Gate");
	await driver.tap("Navigate");
	await driver.tap("Arrived");
	await driver.sees("Arrived late");
	expect(phone.opened.map(({ url }) => url)).toEqual([
		"tel:+442079460123",
		expect.stringContaining("50.000000,8.000000"),
	]);
	await eventually(async () => {
		const transports = await Promise.all(
			["T2", "T3"].map(driver.dispatcher.getTransport),
		);
		expect(transports.map(({ status }) => status)).toEqual(["accepted", "in_progress"]);
	});

	const rebooked = {
		...stop,
		...contact,
		windowFrom: undefined,
		windowTo: "2099-01-01T12:00:00Z",
	};
	await driver.dispatcher.putTransport({
		...transportWith([]),
		id: "T3",
		stops: [rebooked],
	});
	await driver.sees(/^By .*2099/, "Arrived late");
});

test("a notification that is opened during a save stays open, and the task leads on afterwards", async () => {
	await driver.arriveWith(transportWith([count("count")]));
	await driver.dispatcher.sendMessage("paid", { text: "Call me" });
	await eventually(() => expect(phone.notified.at(-1).body).toBe("Call me"));
	await enterQuantity("3");
	phone.tapNotification();
	await driver.sees("Send my position");
	await pause(1000);
	expect(driver.shows("Send my position")).toBe(true);
	await driver.back();
	await driver.sees("Done", "Departed");
});
