import { act, fireEvent } from "@testing-library/react-native";
import { PNG } from "pngjs";
import { signerWords } from "../../../contract/words/catalogue.js";
import { world } from "../doubles/hardware.js";
import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually, pause } from "./support/driver.js";
import { resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const UNTIL_THE_PAD_IS_TOLD_MS = 30;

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

test("a photo saves itself and leads on, and further pages can be added, removed and survive a kill", async () => {
	await driver.arriveWith(
		transportWith([task("photo", "photo"), task("count", "quantity")]),
	);
	for (const label of ["front", "blurred", "rear"]) phone.queuePhoto({ label });
	await driver.tap("Take photo");
	await driver.field("Quantity");
	await driver.tap("Add page");
	await driver.sees("Keep 2 photos");
	await driver.tap("Take another");
	await driver.sees("Keep 3 photos");

	phone.queuePhoto({ staysOpen: true });
	await driver.tap("Take another");
	await eventually(() => expect(world.hardware.photos).toEqual([]));
	phone.leavePendingPhoto({ label: "seal" });
	await driver.relaunch();
	if (phone.platform === "ios") {
		await driver.sees(/Take the photo again/);
		phone.queuePhoto({ label: "seal" });
		await driver.tap("Take another");
	}
	await driver.sees("Keep 4 photos");
	await driver.tap("Remove photo 2");
	await driver.tap("Save 3 photos");
	await driver.field("Quantity");
	const transport = await driver.dispatchShows({
		stops: [{ tasks: [{ results: [...Array(4).fill({ voided: "replaced" }), {}] }, {}] }],
	});
	expect(await labelsOf(resultsOf(transport, "photo").at(-1))).toEqual([
		"front",
		"rear",
		"seal",
	]);
});

test("a stop's last photo takes a further page, and is put right after Departed with no further attempt", async () => {
	await driver.arriveWith(transportWith([task("photo", "photo")]));
	for (const label of ["wrong", "wrong too", "right"]) phone.queuePhoto({ label });
	await driver.tap("Take photo");
	await driver.sees("Departed");
	for (const name of ["Add page", "Keep 2 photos", "Departed"]) await driver.tap(name);
	await driver.seesNo("Add page");
	for (const name of [/^Photo/, "Take back", "Yes, take it back"]) await driver.tap(name);
	await driver.seesNo("Keep 2 photos");
	await driver.tap(/^Photo/);
	const results = [{ voided: "replaced" }, { voided: "takenBack" }, {}];
	const transport = await driver.dispatchShows({
		status: "done",
		stops: [{ attempts: [{}], tasks: [{ results }] }],
	});
	expect(await labelsOf(resultsOf(transport, "photo").at(-1))).toEqual(["right"]);
});

test("a stroke that Android takes for its back gesture does not close the pad", async () => {
	await driver.arriveWith(transportWith([task("sign", "signature")]));
	await driver.tap("Get signature");
	await driver.sees("You are signing for");
	const { State } = require("react-native-gesture-handler");
	const pen = require("react-native-gesture-handler/jest-utils");
	const events = [State.BEGAN, State.ACTIVE, State.CANCELLED].map(state => ({
		state,
		x: 2,
		y: 40,
	}));
	act(() => pen.fireGestureHandler(pen.getByGestureTestId("pen"), events));
	await driver.back();
	expect(driver.shows("You are signing for")).toBe(phone.platform === "android");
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
	await driver.sees("Pick what became of the goods.");
	await driver.tap(/Missing/, "radio");
	await driver.tap("Save");
	await driver.sees(
		"You are signing for",
		/Quantity: 17\spallets · Expected 18\spallets · Missing: 1\spallet · One short/,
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
	await driver.tap(/Refused/, "radio");
	await driver.tap("Save");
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

test("a reading, a choice and a text are saved, keep their drafts, and can be corrected or blocked", async () => {
	await driver.arriveWith(
		transportWith([
			task("cold", "reading", { label: "Core", unit: "°C", min: -25, max: -18 }),
			task("clean", "choice", { label: "Trailer clean?" }),
			task("seal", "text", { label: "Seal", expectedCode: "S-1" }),
		]),
	);
	await driver.tap("Enter reading");
	await driver.type("Reading (°C)", "19");
	await driver.sees("This is out of range");
	await driver.tap("Plus or minus");
	await driver.seesNo("This is out of range");
	await driver.tap("Save");
	await driver.tap(/Yes/, "radio");
	await driver.field("Text");
	expect(phone.isScanning).toBe(false);
	await driver.tap("Scan it");
	await driver.scan("S-2", { type: "code128" });
	await driver.sees("This is not the expected one");
	await driver.back();
	await driver.sees("Started, not saved");
	await driver.tap("Enter text");
	await driver.tap("Save");

	await driver.tap(/^Trailer clean/);
	await driver.tap(/No/, "radio");
	await driver.tap("Save");
	await driver.sees("Say what is wrong.");
	await driver.type("What is wrong?", "Oil");
	await driver.tap("Save");
	await driver.tap(/^Core/);
	expect((await driver.field("Reading (°C)")).props.value).toBe("-19");
	await driver.tap("Can't do this");
	await driver.tap(/Nothing to measure with/, "radio");
	await driver.tap("Mark as blocked");
	await driver.dispatchShows({
		stops: [
			{
				problems: [{ kind: "blocked" }, { kind: "answer" }, { kind: "unexpected" }],
				tasks: [
					{ results: [{ number: -19, unit: "°C" }, { reasonCode: "no_instrument" }] },
					{ results: [{ value: "yes" }, { value: "no", note: "Oil" }] },
					{ results: [{ value: "S-2", symbology: "code128" }] },
				],
			},
		],
	});
});

test("the pad waits until the statement was on screen, what was signed stays in its language, and a name can be mended", async () => {
	const plan = transportWith([task("sign", "signature")]);
	Object.assign(plan.stops[0], { kind: "unload", language: "de-AT" });
	const german = signerWords("de");
	await driver.arriveWith(plan);
	await driver.tap("Get signature");
	await driver.sees(german.heading);
	const heading = driver.view.getByText(german.heading);
	const scroll = driver.view.UNSAFE_getAllByProps({ persistentScrollbar: true })[0];
	fireEvent(scroll, "layout", { nativeEvent: { layout: { height: 300 } } });
	fireEvent(heading, "layout", { nativeEvent: { layout: { y: 16, height: 500 } } });
	await driver.sees(german.readOn);
	const { DeviceEventEmitter } = require("react-native");
	const keyboard = event =>
		act(() => DeviceEventEmitter.emit(event, { endCoordinates: {} }));
	keyboard("keyboardDidShow");
	await driver.sees(german.doneTyping);
	await driver.type(german.name, "Ida Brnadt");
	for (const height of [600, 300])
		fireEvent(scroll, "layout", { nativeEvent: { layout: { height } } });
	keyboard("keyboardDidHide");
	await driver.sees(german.readOn);
	await pause(UNTIL_THE_PAD_IS_TOLD_MS);
	await driver.draw([10, 10], [80, 40]);
	await driver.tap(german.save);
	await driver.sees(german.emptyPad);
	fireEvent.scroll(scroll, { nativeEvent: { contentOffset: { y: 220 } } });
	await driver.seesNo(german.readOn);
	await pause(UNTIL_THE_PAD_IS_TOLD_MS);
	await driver.draw([10, 10], [80, 40]);

	await driver.tap(german.language);
	await driver.tap(/English/, "radio");
	await driver.sees("Delivery to 1 Quay Road");
	await driver.tap("Save signature");
	await driver.tap(/^Signature/);
	await driver.type(german.name, "Ida Brandt");
	await driver.tap("Correct the name");
	const transport = await driver.dispatchShows({
		stops: [{ changedAfterSigning: [expect.any(String)] }],
	});
	const [signed, mended] = resultsOf(transport, "sign");
	const { statement, mediaIds, doneAt } = signed;
	expect(statement[0]).toMatch(/^(An)?[Ll]ieferung/);
	expect(mended).toMatchObject({
		signerName: "Ida Brandt",
		language: "de",
		signedAt: doneAt,
		statement,
		mediaIds,
	});
});

test("a missing signature has its own reasons, with a photo or a name", async () => {
	await driver.arriveWith(transportWith([task("sign", "signature")]));
	await driver.tap("Get signature");
	await driver.tap("Can't do this");
	phone.queuePhoto({ label: "porch" });
	await driver.tap(/Left unattended/, "radio");
	await eventually(() => driver.view.getByLabelText("Remove photo 1"));
	await driver.relaunch();
	await driver.tap("Mark as blocked");
	await driver.tap(/^Signature/);
	await driver.tap("Can't do this");
	await driver.tap(/Would not sign/, "radio");
	await driver.type("Who would not sign? (optional)", "Mr Lund");
	await driver.tap("Mark as blocked");
	const results = [
		{ reasonCode: "unattended" },
		{ reasonCode: "would_not_sign", signerName: "Mr Lund" },
	];
	const transport = await driver.dispatchShows({ stops: [{ tasks: [{ results }] }] });
	expect(await labelsOf(resultsOf(transport, "sign")[0])).toEqual(["porch"]);
});

test("a result that did not reach dispatch says so on its own screen, and why", async () => {
	await driver.arriveWith(transportWith([task("photo", "photo")]));
	phone.setAirplaneMode(true);
	phone.queuePhoto({ label: "gone" });
	await driver.tap("Take photo");
	await driver.tap(/^Photo/);
	await driver.sees(/^Saved .* · On the phone$/);
	phone.deleteFile(phone.keptFiles[0]);
	phone.setAirplaneMode(false);
	await driver.sees(/^Saved .* · Failed to send$/, /no longer on this phone/);
	await driver.tap("Open Outbox");
	await driver.sees("Set aside");
});
