import { LIMITS } from "../../../contract/limits.js";
import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually } from "./support/driver.js";
import { task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const pieceOffsets = () =>
	phone.requests
		.filter(({ method }) => method === "PATCH")
		.map(({ headers }) => Number(headers["Upload-Offset"]));

/** Calls `react` as the app makes each request. */
const beforeEachRequest = react => {
	phone.requests.push = request => {
		react(request);
		return Array.prototype.push.call(phone.requests, request);
	};
};

test("a 25 MB file shows its progress, and after a kill a background task sends the rest, piece by piece", async () => {
	const content = Buffer.alloc(LIMITS.fileBytes, "scanned papers ");
	await driver.start();
	beforeEachRequest(() => {
		if (pieceOffsets().at(-1) > content.length / 2)
			phone.setAirplaneMode(true, { silently: true });
	});
	phone.queueDocument({ name: "papers.pdf", mime: "application/pdf", content });
	await driver.tap("Messages");
	await driver.tap("Attach");
	await driver.tap(/Choose file/);
	await driver.sees("papers.pdf");
	await driver.tap("Send");
	await driver.sees("On the phone");
	await driver.back();
	await driver.tap(/1 waiting to send/);
	await driver.sees("papers.pdf", /^5\d% sent$/);

	phone.goToBackground();
	await phone.kill();
	beforeEachRequest(() => {});
	phone.freezeTimers();
	phone.setAirplaneMode(false, { silently: true });
	driver.startHeadless();
	await phone.runPeriodicTask();

	const [{ payload }] = await driver.recordsOf("message.sent");
	expect(content.equals(await driver.dispatcher.getMedia(payload.attachmentIds[0]))).toBe(
		true,
	);
	const offsets = [...pieceOffsets(), content.length];
	const lengths = offsets.slice(1).map((offset, index) => offset - offsets[index]);
	expect(Math.min(...lengths)).toBeGreaterThanOrEqual(0);
	expect(Math.max(...lengths)).toBeLessThan(1_000_000);
});

test("a photo that can't be sent is marked until it is replaced, and can be set aside", async () => {
	await driver.arriveWith(
		transportWith([
			task("photo", "photo", { label: "Delivery note" }),
			task("more", "photo"),
		]),
	);
	phone.setAirplaneMode(true);
	phone.queuePhoto({ label: "first" });
	await driver.tap("Take photo");
	await driver.sees("Take one photo or several.");
	phone.queuePhoto({ label: "second" });
	await driver.tap("Add page");
	await eventually(() => expect(phone.keptFiles).toHaveLength(2));
	await driver.tap("Keep 2 photos");
	await driver.sees("Take one photo or several.");
	phone.deleteFile(phone.keptFiles[1]);
	phone.setAirplaneMode(false);
	await driver.back();
	await driver.back();
	await driver.tap(/1 failed to send/);
	await driver.sees("Photo 2", "The file is no longer on this phone.");
	await driver.seesNo("Photo 1");
	await driver.tap("Set aside");
	await driver.sees(/You set this aside/);
	await driver.back();
	await driver.sees("Nothing waiting to send", "1 set aside");

	await driver.tap("Open stop");
	await driver.tap(/Delivery note/);
	await driver.sees("Keep 2 photos", "Not sent");
	await driver.tap("Remove photo 2");
	await driver.tap("Save 1 photo");
	await driver.sees("Take one photo or several.");
	await driver.back();
	await driver.sees("Sent to dispatch");
	await driver.seesNo("Not sent");
});

test("Retry all sends everything that failed", async () => {
	await driver.arriveWith(transportWith([task("one", "photo"), task("two", "photo")]));
	phone.setAirplaneMode(true);
	for (const label of ["first", "second"]) phone.queuePhoto({ label });
	await driver.tap("Take photo");
	await eventually(() => expect(phone.keptFiles).toHaveLength(2));
	await driver.sees("Done", "On the phone");
	const kept = phone.keptFiles.map(name => [name, phone.readFile(name)]);
	for (const [name] of kept) phone.deleteFile(name);
	phone.setAirplaneMode(false);
	await driver.back();
	await driver.tap(/2 failed to send/);
	const { files } = require("../../device/files.js");
	for (const [name, bytes] of kept)
		await files.keepBase64(bytes.toString("base64"), name);
	await driver.tap("Retry all");
	await driver.sees("Dispatch has everything");
});
