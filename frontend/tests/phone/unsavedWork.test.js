import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually } from "./support/driver.js";
import { task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const addPhoto = async name => {
	phone.queuePhoto({ label: "dent" });
	await driver.tap(name);
	await eventually(() => driver.view.getByLabelText("Remove photo 1"));
};

test("leaving a stop asks about what was started, and a restart after Save brings no form back", async () => {
	await driver.arriveWith(transportWith([task("count", "quantity")]));
	await driver.tap(/Report damage/);
	await driver.type("What is damaged?", "Dent");
	await addPhoto("Add photo");
	await driver.back();
	await driver.sees("Started, not saved");
	await driver.tap(/Can't do this stop/);
	await driver.tap("Open to save Damage report");
	await driver.tap("Save damage");
	await eventually(async () =>
		expect(await driver.recordsOf("damage.reported")).toHaveLength(1),
	);
	await driver.relaunch();
	await driver.sees(/Open stop|Damage reports/);
	if (driver.shows("Open stop")) await driver.tap("Open stop");
	await driver.sees("Damage (Dent)");
	expect(driver.shows("Started, not saved")).toBe(false);

	await driver.tap("Enter quantity");
	await driver.type("Quantity", "3");
	await driver.tap("Save");
	await driver.tap(/^Quantity/);
	await driver.type("Quantity", "4");
	await driver.back();
	await driver.sees("Started, not saved");
	await driver.tap("Departed");
	await driver.tap("Discard Quantity");
	await driver.dispatchShows({
		stops: [
			{
				departedAt: expect.any(String),
				damages: [{ mediaIds: [expect.any(String)] }],
				tasks: [{ results: [{ number: 3 }] }],
			},
		],
	});
});

test("a photo for a stop that dispatch removes can still be sent, also after a restart", async () => {
	const plan = transportWith([task("photo", "photo")], []);
	await driver.arriveWith(plan);
	phone.setPermission("camera", "denied");
	await driver.tap("Take photo");
	await driver.sees("The app can't use the camera");
	await addPhoto("Choose from gallery");
	await driver.back();
	await driver.dispatcher.putTransport({ ...plan, stops: plan.stops.slice(1) });
	await driver.sees("This stop is no longer planned", "Started, not saved");
	await driver.relaunch();
	await driver.sees("Photo · A removed stop", "Dispatch has all that you saved");
	await driver.tap("Save or discard");
	await driver.tap("Open to save Photo");
	await driver.tap("Save 1 photo");
	await driver.sees("Dispatch has everything");
	await driver.dispatchShows({
		files: [{}],
		offPlan: [{}, { payload: { asked: { kind: "photo" } } }],
	});
});

test("Home tells of a coupling and a refuel correction that were not saved", async () => {
	await driver.start();
	await driver.tap("Refuel");
	await driver.tap("Add refuel");
	await driver.type("Litres", "300");
	await driver.type("Odometer (km)", "312400");
	await driver.tap("Save refuel");
	await driver.tap(/312.400/);
	await driver.type("Litres", "330");
	await driver.back();
	await driver.back();
	await driver.tap("Trailers");
	await driver.tap(/^Couple/);
	await driver.type("Unit ID", "HH-TR 77");
	await driver.back();
	await driver.back();
	await driver.sees("Started, not saved", "Refuel correction", "Coupling");
	await driver.tap("Save or discard");
	await driver.tap("Open to save Refuel correction");
	expect((await driver.field("Litres")).props.value).toBe("330");
});
