import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually, pause } from "./support/driver.js";
import { label, resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const SSCC = "340123450000000017";
const CONTENTS = "]C102040123450000163712";
const UNTIL_A_WARNING_IS_DUE_MS = 800;
const TO_THE_NEXT_LABEL_MS = 350;

const scannerFor = async (...stops) => {
	await driver.arriveWith(transportWith(...stops));
	await driver.tap("Scan labels");
};

const typeCode = async code => {
	await driver.tap("Type code");
	await driver.type("Code", code);
	await driver.tap("Check code");
};

const valuesAtDispatch = expected =>
	eventually(async () => {
		const records = await driver.recordsOf("task.result");
		expect(records.map(({ payload }) => payload.value ?? payload.blockedReason)).toEqual(
			expected,
		);
	});

test("a label reported five times gives one result, or one warning", async () => {
	await scannerFor([label("A"), label("B")]);
	await driver.scan("B", { times: 5 });
	await driver.sees("1 of 2", "Scanned B");
	await pause(TO_THE_NEXT_LABEL_MS);
	await driver.scan("X", { times: 5 });
	await driver.sees("Wrong label: X");
	await valuesAtDispatch(["B"]);
	expect(phone.vibrated).toEqual(["success", "warning"]);
});

test("a label's other barcodes raise no warning", async () => {
	await scannerFor([label(SSCC), label("B")]);
	await eventually(() => expect(phone.isScanning).toBe(true));
	for (const code of ["4012345000016", `]C100${SSCC}`, "CARRIER-77"]) phone.scan(code);
	await pause(UNTIL_A_WARNING_IS_DUE_MS);
	await driver.sees("1 of 2");
	expect(phone.vibrated).toEqual(["success"]);
	await valuesAtDispatch([`]C100${SSCC}`]);
});

test("one scanner takes a stop's labels in any order, and names another stop's", async () => {
	await scannerFor([label("A"), label("B"), label(SSCC), label("D")], [label("Z")]);
	await driver.tap("Torch on");
	await eventually(() => expect(phone.isTorchOn).toBe(true));
	await typeCode("(00) 3 4012345 000000001 7");
	await driver.sees("1 of 4", "3 still missing", "A", "B", "D");
	await driver.scan(`00${SSCC}`);
	await driver.sees(`Already scanned: ${SSCC}`, "1 of 4");
	await pause(TO_THE_NEXT_LABEL_MS);
	await driver.scan("Z");
	await driver.sees("It belongs to stop 2, 2 Quay Road.");
	await driver.scan(" b ");
	await driver.sees("2 of 4");

	await driver.tap("Can't do this");
	await driver.tap(/Goods missing/, "radio");
	await driver.tap("Mark as blocked");
	await driver.sees("Done, with problems", "2 problems");
	await valuesAtDispatch([
		"(00) 3 4012345 000000001 7",
		" b ",
		"Goods missing",
		"Goods missing",
	]);

	await driver.tap(/2 of 4 labels/);
	await driver.scan("A");
	await driver.sees("Scanned A", "3 of 4");
	await driver.tap("Continue");
	await driver.sees("1 problem");
	const transport = await driver.dispatchShows({
		stops: [{ problems: [{ taskId: "D" }] }, {}],
	});
	const [blocked, found] = resultsOf(transport, "A");
	expect(found).toMatchObject({ value: "A", replaces: blocked.id });
});

test("labels that expect no code take any, and a code expected twice counts only when asked", async () => {
	await scannerFor([
		label("A"),
		task("A2", "barcode", { expectedCode: "A" }),
		task("any", "barcode"),
	]);
	await driver.scan("A", { times: 3 });
	await driver.sees("1 of 3");
	await typeCode("a");
	await driver.tap("Count another with this code");
	await driver.sees("2 of 3");
	await pause(TO_THE_NEXT_LABEL_MS);
	await driver.scan("SEAL-9");
	await driver.sees("Departed");
	await valuesAtDispatch(["A", "a", "SEAL-9"]);
});

test("without the camera, a task says why, links to settings, and can be typed or blocked", async () => {
	phone.setPermission("camera", "denied");
	await scannerFor([label("A"), task("photo", "photo")]);
	await driver.sees("The app can't use the camera");
	await driver.tap("Open settings");
	await typeCode("a");
	await driver.sees(/choose a photo from the gallery, or mark the task as blocked/);
	await driver.tap("Can't do this");
	await driver.tap(/Camera not working/, "radio");
	await driver.tap("Mark as blocked");
	await driver.dispatchShows({ status: "done", hasProblems: true });
	expect(phone.opened).toEqual([{ kind: "settings" }]);
});

test("with no expected codes, a scan replaces none after a restart, and a pallet's contents are not another pallet", async () => {
	const free = id => task(id, "barcode");
	await scannerFor([free("one"), free("two"), free("three"), free("four")]);
	await eventually(() => expect(phone.isScanning).toBe(true));
	for (const code of [CONTENTS, `]C100${SSCC}`]) phone.scan(code);
	await driver.sees("1 of 4");
	await pause(TO_THE_NEXT_LABEL_MS);
	await driver.scan(CONTENTS.replace("3712", "3724"));
	await driver.sees("This code is for what is on the pallet", "1 of 4");
	await typeCode("SEAL-2");
	await driver.sees("2 of 4");

	await driver.relaunch();
	await driver.tap(/2 of 4 labels/);
	await driver.scan("SEAL-3");
	await driver.sees("3 of 4");
	await valuesAtDispatch([`]C100${SSCC}`, "SEAL-2", "SEAL-3"]);
	const entries = (await driver.recordsOf("task.result")).map(
		({ payload }) => payload.entry,
	);
	expect(entries).toEqual(["scanned", "typed", "scanned"]);
});

test("each pallet has its own fate, and what is refused is still on board", async () => {
	const pallet = (id, expectedCode) =>
		task(id, "barcode", { label: `Pallet ${id}`, expectedCode });
	await scannerFor([
		pallet("1", SSCC),
		pallet("2", "PAL-7702"),
		pallet("3", "PAL-8802"),
		pallet("4", "PAL-4"),
	]);
	await driver.scan(`]C100${SSCC}`);
	await driver.sees("Scanned Pallet 1");
	await typeCode("02");
	await driver.tap("Extra pallet");
	await driver.sees("Extra pallet: 02");
	await typeCode("802");
	await driver.tap("Count Pallet 3");
	await driver.sees("2 of 4");
	await driver.tap(/^Extra pallet/);
	await driver.tap("Yes, take it back");
	await driver.tap(/^Pallet 3/);
	await driver.tap("Remove this scan");
	await driver.tap("Yes, take it back");
	await driver.sees("1 of 4");
	await driver.back();

	phone.queuePhoto({ label: "leaning" });
	for (const [name, role] of [
		[/1 of 4 labels/],
		[/^Pallet 1/],
		[/Refused/, "radio"],
		["Save"],
	])
		await driver.tap(name, role);
	await driver.sees("0 of 4");
	await driver.scan(`]C100${SSCC}`);
	await driver.sees("Marked as refused: Pallet 1");
	for (const [name, fate] of [
		[/^Pallet 2/, /Missing/],
		[/^Pallet 3/, /Damaged/],
	]) {
		await driver.tap(name);
		await driver.tap(fate, "radio");
		await driver.tap("Save");
	}
	await driver.scan("PAL-4");
	await driver.sees("2 of 4 labels", "Still on board", "For 1 Quay Road: Pallet 1");

	const transport = await driver.dispatchShows({
		status: "done",
		stops: [
			{
				problems: [{ kind: "refused" }, { kind: "missing" }, { kind: "damage" }],
				extras: [{ value: "02", voided: "takenBack" }],
			},
		],
	});
	expect(resultsOf(transport, "1")[1]).toMatchObject({
		value: `]C100${SSCC}`,
		reasonCode: "refused",
		mediaIds: [expect.any(String)],
	});
	expect(resultsOf(transport, "3")[0]).toMatchObject({
		value: "PAL-8802",
		entry: "typed",
		voided: "takenBack",
	});
	await driver.tap("Departed");
	await driver.tap("Back to Home");
	await driver.sees("Tachograph", "Still on board", "Driving loaded");
});

test("a swapped pallet that is then refused keeps its own code, and its unsaved fate shows on the stop", async () => {
	await scannerFor([label("PAL-1"), label("PAL-2")]);
	await typeCode("PAL-999");
	await driver.tap("Accept with a note");
	await driver.tap(/PAL-1/, "radio");
	await driver.tap(/Replacement goods/, "radio");
	await driver.tap("Accept label");
	await driver.sees("1 of 2", "Accepted PAL-999", "In place of PAL-1.");
	expect(driver.shows(/Scanned/)).toBe(false);
	await driver.tap(/^PAL-1/);
	phone.queuePhoto({ label: "leaning" });
	await driver.tap(/Refused/, "radio");
	await eventually(() => driver.view.getByLabelText("Remove photo 1"));
	await driver.back();
	await driver.back();
	await driver.sees("1 of 2 labels", "Started, not saved");
	phone.setAirplaneMode(true);
	for (const name of ["Scan labels", /^PAL-1/, "Save"]) await driver.tap(name);
	await driver.sees("Refused · PAL-999 · Expected PAL-1");
	phone.deleteFile(phone.keptFiles[0]);
	phone.setAirplaneMode(false);
	await driver.sees("1 still missing", "Failed to send");
	await driver.back();
	await driver.sees("For 1 Quay Road: PAL-999");
});

test("a label that was not loaded is not asked for at its drop, and can still be scanned", async () => {
	const atDrop = code => task(`${code} out`, "barcode", { expectedCode: code });
	const plan = transportWith([label("A"), label("B")], [atDrop("A"), atDrop("B")]);
	plan.stops[0].kind = "load";
	plan.stops[1].kind = "unload";
	await driver.arriveWith(plan);
	await driver.tap("Scan labels");
	await driver.scan("A");
	await driver.sees("1 of 2");
	await driver.tap("Can't do this");
	await driver.tap(/Goods missing/, "radio");
	for (const name of ["Mark as blocked", "Departed", "Arrived"]) await driver.tap(name);
	await driver.sees("0 of 1 label", "Not loaded: 1");
	await driver.tap("Scan labels");
	await driver.sees(/^Not loaded\. Scan it/);
	await driver.scan("B");
	await driver.sees("Scanned B", "1 of 2");
});
