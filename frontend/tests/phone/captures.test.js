import { PNG } from "pngjs";
import { world } from "../doubles/hardware.js";
import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually } from "./support/driver.js";
import { resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const filesOf = result =>
	eventually(() => Promise.all(result.mediaIds.map(driver.dispatcher.getMedia)));

const labelsOf = async result =>
	(await filesOf(result)).map(file => phone.readPicture(file).label);

test("a kill with the camera open returns to the task, with the note and the photo or a retake", async () => {
	await driver.arriveWith(transportWith([task("damage", "damage")]));
	await driver.tap("Check for damage");
	await driver.type("What is damaged?", "Two corners crushed");
	phone.queuePhoto({ staysOpen: true });
	await driver.tap("Add photo");
	await eventually(async () => {
		const rows = await phone.storage.multiGet(await phone.storage.getAllKeys());
		expect(rows.join()).toContain('"awaitsPhoto":true');
		expect(world.hardware.photos).toEqual([]);
	});
	phone.leavePendingPhoto({ label: "corner" });
	await driver.relaunch();

	expect((await driver.field("What is damaged?")).props.value).toBe(
		"Two corners crushed",
	);
	if (phone.platform === "ios") {
		await driver.sees(/Take the photo again/);
		phone.queuePhoto({ label: "corner" });
		await driver.tap("Add photo");
	}
	await eventually(() => driver.view.getByLabelText("Remove photo 1"));
	await driver.tap("Save damage");
	const transport = await driver.dispatchShows({ status: "done", hasProblems: true });
	const [result] = resultsOf(transport, "damage");
	expect([result.value, await labelsOf(result)]).toEqual([
		"Two corners crushed",
		["corner"],
	]);
});

test("a dot and a stroke survive turning the phone, dark on white at night; an empty pad is refused", async () => {
	await driver.startAtStop(transportWith([task("sign", "signature")]));
	await driver.back();
	await driver.tap("Settings");
	await driver.tap(/Night/, "radio");
	await driver.back();
	await driver.tap("Open stop");
	await driver.tap("Arrived");
	await driver.tap("Get signature");
	await driver.tap("Save signature");
	await driver.sees(/The pad is empty/);

	const { Dimensions, StyleSheet } = require("react-native");
	const padWidth = () =>
		StyleSheet.flatten(driver.view.getByLabelText("Signature pad").props.style).width;
	const upright = padWidth();
	await driver.draw([upright * 0.25, upright * 0.25]);
	await driver.draw([upright * 0.75, upright * 0.1], [upright * 0.75, upright * 0.4]);
	Dimensions.set({ window: { ...Dimensions.get("window"), width: 700, height: 340 } });
	await eventually(() => expect(padWidth()).toBeLessThan(upright));
	await driver.tap("Save signature");

	const transport = await driver.dispatchShows({ status: "done" });
	const [bytes] = await filesOf(resultsOf(transport, "sign")[0]);
	const { width, data } = PNG.sync.read(Buffer.from(bytes));
	const shadeAt = (x, y) =>
		data[(Math.round(y * width) * width + Math.round(x * width)) * 4];
	expect([shadeAt(0.25, 0.25), shadeAt(0.75, 0.25), shadeAt(0.5, 0.25)]).toEqual([
		0, 0, 255,
	]);
});

test("a task takes several photos, to review, remove and correct", async () => {
	await driver.arriveWith(transportWith([task("photo", "photo")]));
	for (const label of ["front", "blurred", "rear", "seal", "side"])
		phone.queuePhoto({ label });
	await driver.tap("Take photo");
	for (const count of [2, 3, 4]) {
		await driver.tap("Take another");
		await driver.sees(`Save ${count} photos`);
	}
	await driver.tap("Remove photo 2");
	await driver.tap("Save 3 photos");
	const first = resultsOf(await driver.dispatchShows({ status: "done" }), "photo")[0];
	expect(await labelsOf(first)).toEqual(["front", "rear", "seal"]);

	await driver.tap(/3 photos/);
	await driver.tap("Remove photo 1");
	await driver.tap("Take another");
	await driver.tap("Save 3 photos");
	const corrected = await driver.dispatchShows({
		stops: [{ tasks: [{ results: [{}, { replaces: first.id }] }] }],
	});
	expect(await labelsOf(resultsOf(corrected, "photo")[1])).toEqual([
		"rear",
		"seal",
		"side",
	]);
});

test("an amount is read as typed, asks for a note if it differs, and survives the back button", async () => {
	await driver.arriveWith(
		transportWith([task("weight", "weight", { expectedNumber: 12_000 })]),
	);
	await driver.tap("Enter weight");
	await driver.type("Weight (kg)", "60001");
	await driver.tap("Save");
	await driver.sees(/at most 60\s000/);
	await driver.type("Weight (kg)", "12.500");
	await driver.tap(/^12\s500/, "radio");
	await driver.sees(/Say why it is not 12\s000\skg/);
	await driver.type("Why does it differ?", "Wet timber");
	await driver.back();
	await driver.sees("Started, not saved");

	await driver.tap("Enter weight");
	await driver.tap("Save");
	await driver.sees("Weight: amount differs (Wet timber)");
	const transport = await driver.dispatchShows({ hasProblems: true });
	expect(resultsOf(transport, "weight")).toMatchObject([
		{ number: 12_500, note: "Wet timber" },
	]);
});

test("the signer sees the problems, and dispatch sees a change after signing", async () => {
	const count = task("count", "quantity", { expectedNumber: 18, unit: "pallets" });
	await driver.arriveWith(transportWith([task("sign", "signature"), count]));
	await driver.tap("Enter quantity");
	await driver.type("Quantity (pallets)", "17");
	await driver.type("Why does it differ?", "One short");
	await driver.tap("Save");
	await driver.sees(
		"You are signing for",
		/Quantity: 17\spallets · Expected 18\spallets · One short/,
	);
	await driver.type("Remark", "Checked");
	await driver.draw([10, 10], [80, 40]);
	await driver.tap("Save signature");
	await driver.dispatchShows({ status: "done", stops: [{ changedAfterSigning: [] }] });

	await driver.tap(/Quantity/);
	await driver.type("Quantity (pallets)", "18");
	await driver.tap("Save");
	await driver.sees("Changed after signing");
	const transport = await driver.dispatchShows({
		stops: [{ changedAfterSigning: [expect.any(String)] }],
	});
	expect(resultsOf(transport, "count").map(result => result.number)).toEqual([17, 18]);
	expect(resultsOf(transport, "sign")[0].note).toBe("Checked");

	await driver.tap("Departed");
	await driver.sees("Back to Home");
	await driver.tap(/Quantity/);
	await driver.sees(/as made after Departed/);
	await driver.tap("Save");
	await driver.tap(/Quantity/);
	await driver.tap("None");
	await driver.sees("After Departed");
	const { stops } = await driver.dispatchShows({
		stops: [
			{ tasks: [{}, { results: [{}, {}, { value: "none", afterDeparture: true }] }] },
		],
	});
	expect(stops[0].visits).toHaveLength(2);
	expect(stops[0].tasks[1].results[1].note).toBeUndefined();
});

test("a save that fails says why and keeps the input, and saving again makes one record", async () => {
	phone.setPermission("location", "denied");
	await driver.arriveWith(transportWith([task("count", "quantity")]));
	await driver.tap("Enter quantity");
	await driver.type("Quantity", "7");
	await driver.dispatchShows({ status: "in_progress" });
	phone.storage.capBytes = 0;
	await driver.tap("Save");
	await driver.sees(/Not saved: the phone's storage is full/);
	expect((await driver.field("Quantity")).props.value).toBe("7");

	phone.storage.capBytes = Infinity;
	await driver.tap("Save");
	const transport = await driver.dispatchShows({ status: "done" });
	expect(resultsOf(transport, "count")).toMatchObject([{ number: 7 }]);
});
