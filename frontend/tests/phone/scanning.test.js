import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually, pause } from "./support/driver.js";
import { label, resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const SSCC = "340123450000000017";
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
	await driver.sees("1 of 4", "Still missing", "A", "B", "D");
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

	await driver.tap("Not done: Goods missing");
	await driver.scan("A");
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
