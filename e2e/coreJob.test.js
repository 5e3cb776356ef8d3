import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { PNG } from "pngjs";
import { sampleTransport } from "../backend/demo/sampleTransport.js";
import {
	label,
	resultsOf,
	task,
	transportWith,
} from "../frontend/tests/phone/support/transports.js";
import { sees } from "./support/browser.js";
import { openDispatcherPage } from "./support/dispatcherPage.js";
import { NO_LABEL, openDriverApp } from "./support/driverApp.js";
import { followFooter } from "./support/followFooter.js";

const MOST_TAPS = 6;
const MOST_ROWS_DRAWN = 20;
const LIST_SETTLES_MS = 600;
const SLOW_SCAN_SECONDS = 8;
const CAMERA_OPENS_WITHIN_MS = 1500;

const start = async t => {
	const app = await openDriverApp({ deviceScaleFactor: 1 });
	t.after(async () => {
		await app.close();
		assert.deepEqual([...app.page.errors, ...app.page.blocked], []);
	});
	await app.signIn();
	return app;
};

const goHomeUntilAllIsSent = async app => {
	await app.tap("Back to Home");
	await app.sees("Dispatch has everything");
};

describe("the core job", { concurrency: 2 }, () => {
	test("a transport from the dispatcher page is worked, partly offline, and all of it arrives", async t => {
		const app = await start(t);
		const office = await openDispatcherPage(app);
		await office.getByRole("button", { name: "Send sample transport" }).click();
		await app.page.bringToFront();
		await app.tap("Accept");
		await app.tap("Open stop");
		await app.tap("Arrived");
		await app.holdUp("PAL-003", "PAL-001", { text: "PAL-002", symbology: "qrcode" });
		await app.tap("Scan labels");
		await app.type("Weight", "1 860");
		await app.takePhoto("load", () => app.tap("Save"));
		await app.tap("Departed");
		await app.control("Arrived").waitFor();
		await app.stopIsAtDispatch();

		await app.setOffline(true);
		await app.tap("Arrived");
		await app.tap("Enter quantity");
		await app.type("Quantity", "3");
		await app.tap("Save");
		await app.tap("No damage");
		await app.type("Signer's name", "D. Aydin");
		await app.sign();
		await app.tap("Save signature");
		await app.tap("Departed");
		await app.sees("On the phone");
		const [{ payload }] = (await app.dispatcher.records("paid")).filter(
			({ kind }) => kind === "transport.accepted",
		);
		const recordNow = () => app.dispatcher.getTransport(payload.transportId);
		assert.equal((await recordNow()).stops[1].status, "pending");

		await app.setOffline(false);
		await goHomeUntilAllIsSent(app);
		const done = await recordNow();
		assert.deepEqual([done.status, done.hasProblems], ["done", false]);
		const results = done.stops.flatMap(stop =>
			stop.tasks.flatMap(({ results }) => results),
		);
		assert.deepEqual(
			results.map(
				result =>
					result.value ?? result.number ?? result.signerName ?? result.mediaIds.length,
			),
			["PAL-001", "PAL-002", "PAL-003", 1860, 1, 3, "none", "D. Aydin"],
		);

		const fileOf = async taskId =>
			Buffer.from(await app.dispatcher.getMedia(resultsOf(done, taskId)[0].mediaIds[0]));
		assert.equal((await fileOf("load-photo")).toString("hex", 0, 3), "ffd8ff");
		const { data } = PNG.sync.read(await fileOf("unload-signature"));
		const inkShare = data.filter(byte => byte === 0).length / data.length;
		assert.ok(inkShare > 0.005 && inkShare < 0.1, `${inkShare} of the signature is ink`);

		await office.bringToFront();
		await office.getByRole("button", { name: "Unfold all" }).click();
		await sees(office, "PAL-003", "No damage", "Signed by D. Aydin");
		for (const name of ["Secured load", "Receiver's signature"]) {
			const picture = office.locator("img[src]").and(office.getByAltText(name));
			assert.ok(
				await picture.evaluate(image => image.decode().then(() => image.naturalWidth)),
			);
		}
	});

	test(`a scan, a photo and a signature take at most ${MOST_TAPS} taps from Arrived to Departed`, async t => {
		const app = await start(t);
		await app.dispatcher.putTransport(
			transportWith([
				label("PAL-001"),
				task("photo", "photo"),
				task("sign", "signature"),
			]),
		);
		await app.holdUp("PAL-001");
		await app.tap("Accept");
		await app.tap("Open stop");

		app.taps = 0;
		const tapped = await app.whileCameraMayOpen(() => followFooter(app));
		assert.equal(tapped[0], "Arrived");
		assert.ok(app.taps <= MOST_TAPS, `It took ${app.taps} taps: ${tapped.join(", ")}`);

		await goHomeUntilAllIsSent(app);
		const { status, hasProblems, stops } = await app.dispatcher.getTransport("T1");
		assert.deepEqual(
			[status, hasProblems, Boolean(stops[0].departedAt)],
			["done", false, true],
		);
	});

	test("after a scan so slow that the browser will not open the camera, a tap opens it", async t => {
		const app = await start(t);
		await app.dispatcher.putTransport(
			transportWith([label("PAL-001"), task("photo", "photo")]),
		);
		await app.holdUp(
			...[NO_LABEL, "PAL-001"].flatMap(held => Array(SLOW_SCAN_SECONDS).fill(held)),
		);
		for (const step of ["Accept", "Open stop", "Arrived"]) await app.tap(step);

		// Begun before the tap, since each call into the page counts as a gesture.
		const offerStands = app.page.waitForFunction(standsMs => {
			const isOffered = document.querySelector("[aria-label='Take photo']");
			window.offeredAt = isOffered && (window.offeredAt ?? performance.now());
			return isOffered && performance.now() - window.offeredAt > standsMs;
		}, CAMERA_OPENS_WITHIN_MS);
		await Promise.all([offerStands, app.tap("Scan labels")]);
		await app.takePhoto("load", () => app.tap("Take photo"));
		await app.tap("Departed");
		await goHomeUntilAllIsSent(app);

		const [{ mediaIds }] = resultsOf(await app.dispatcher.getTransport("T1"), "photo");
		assert.equal(mediaIds.length, 1);
	});

	test("the dispatcher's record tells the story of a bad day", async t => {
		const app = await start(t);
		const plan = sampleTransport({ id: "TR-13", driverId: "paid" });
		const [load, unload] = plan.stops;
		load.tasks = [label("PAL-001"), task("loaded", "quantity", { expectedNumber: 18 })];
		await app.dispatcher.putTransport(plan);
		await app.tap("Accept");
		await app.tap("Open stop");
		await app.tap("Arrived");

		await app.holdUp("PAL-900");
		await app.tap("Scan labels");
		await app.tap("Accept with a note");
		await app.tap("Relabelled", "radio");
		await app.tap("Accept label");
		await app.setOffline(true);
		await app.type("Quantity", "16");
		await app.tap("Other", "radio");
		await app.type("Why does it differ?", "Two pallets were not ready");
		await app.tap("Save");
		await app.tap(/^Quantity/);
		await app.type("Quantity", "17");
		await app.type("Why does it differ?", "One pallet was not ready");
		await app.tap("Save");
		await app.tap("Departed");

		const depot = { ...unload, id: "depot", seq: 3, name: "Returns depot", tasks: [] };
		await app.dispatcher.putTransport({ ...plan, stops: [load, unload, depot] });
		await app.control("Arrived").waitFor();
		await app.tap(/^Can't do this stop/);
		await app.tap("Refused", "radio");
		await app.takePhoto("gate", () => app.tap("Add photo"));
		await app.control("Remove photo 1").waitFor();
		await app.tap("Close stop and depart");
		await app.sees("Stop closed (Refused)", "On the phone");

		await app.setOffline(false);
		await app.sees("Stop added: Returns depot");
		await app.tap("Got it");
		await app.tap("Next stop");
		await app.tap("Arrived");
		await app.tap("Departed");
		await goHomeUntilAllIsSent(app);

		const record = await app.dispatcher.getTransport(plan.id);
		assert.deepEqual([record.status, record.hasProblems], ["done", true]);
		assert.deepEqual(
			record.stops.map(stop =>
				stop.problems.map(({ kind, reason }) => `${kind}: ${reason}`),
			),
			[
				["mismatch: Relabelled", "amount: One pallet was not ready"],
				["closed: Refused"],
				[],
			],
		);
		const [first, correction] = resultsOf(record, "loaded");
		assert.deepEqual(
			[first.number, correction.number, correction.replaces],
			[16, 17, first.id],
		);

		const office = await openDispatcherPage(app);
		await office.getByRole("navigation").getByText(plan.id).click();
		await office.getByRole("button", { name: "Unfold all" }).click();
		await sees(
			office,
			"Done, with problems",
			"PAL-900",
			"Two pallets were not ready",
			"Replaced",
			"Refused",
			"Returns depot",
		);
	});

	test("a new offer comes into view, though Home was left at its tiles", async t => {
		const app = await start(t);
		await app.sees("No transport assigned.");
		await app.page.setViewportSize({ width: 320, height: 568 });
		const offer = id =>
			app.dispatcher.putTransport(sampleTransport({ id, driverId: "paid" }));
		const comesIntoView = async id =>
			app.page.waitForFunction(
				element => element.getBoundingClientRect().top > 0,
				await app.page.getByText(id, { exact: true }).first().elementHandle(),
			);

		await app.control("Settings").scrollIntoViewIfNeeded();
		await offer("TR-1");
		await comesIntoView("TR-1");

		await app.tap(/^Transports/);
		await app.dispatcher.withdraw("TR-1");
		await offer("TR-2");
		await app.sees("TR-2");
		await app.back();
		await comesIntoView("TR-2");
	});

	test("of 200 missing labels, the scanner draws those near the screen, and scrolls to the last", async t => {
		const app = await start(t);
		const codes = Array.from({ length: 200 }, (_, index) => `PAL-${index + 1}`);
		await app.dispatcher.putTransport(transportWith(codes.map(label)));
		for (const step of ["Accept", "Open stop", "Arrived", "Scan labels"])
			await app.tap(step);
		const rows = app.control(/^PAL-/);

		for (const [index, code] of codes.slice(0, 4).entries()) {
			await app.tap("Type code");
			await app.type("Code", code);
			await app.tap("Check code");
			await app.sees(`Scanned ${code}`);
			await rows
				.first()
				.getByText(codes[index + 1], { exact: true })
				.waitFor();
			await app.page.waitForTimeout(LIST_SETTLES_MS);
			assert.ok((await rows.count()) <= MOST_ROWS_DRAWN);
		}

		await rows.first().hover();
		for (let turns = 0; !(await app.control(/^PAL-200/).isVisible()); turns++) {
			assert.ok(turns < codes.length);
			await app.page.mouse.wheel(0, 600);
			await app.page.waitForTimeout(100);
		}
	});
});
