import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
	label,
	task,
	transportWith,
} from "../frontend/tests/phone/support/transports.js";
import { openDispatcherPage, readAttemptRows } from "./support/dispatcherPage.js";
import { openDriverApp } from "./support/driverApp.js";

const DROPS = 14;
const [CLOSED, REFUSED, WAITED, CHANGED, REMOVED] = [2, 4, 6, 9, 12];
const WAIT_MINUTES = 95;

const tasksAt = drop =>
	drop === REFUSED
		? [label("PAL-41"), label("PAL-42"), task("sign", "signature")]
		: [task(`count-${drop}`, "quantity", { expectedNumber: 10, unit: "crates" })];

const planned = transportWith(
	...Array.from({ length: DROPS }, (_, index) => tasksAt(index + 1)),
);
const ROUND = {
	...planned,
	stops: planned.stops.map(stop => ({
		...stop,
		kind: "unload",
		name: `Shop ${stop.seq}`,
	})),
};

const setClockBack = (app, minutes) =>
	app.page.evaluate(ms => {
		Date.now = () => new Date().getTime() - ms;
	}, minutes * 60_000);

// A batch from just before the clock jumps must not get through, or it proves the clock wrong.
const loseMorningBatches = app =>
	app.page.route("**/records", route => {
		const ageMs = Date.now() - Date.parse(route.request().postDataJSON().sentAt);
		return ageMs >= WAIT_MINUTES * 60_000 ? route.abort() : route.continue();
	});

const start = async t => {
	const app = await openDriverApp({ deviceScaleFactor: 1 });
	t.after(async () => {
		await app.close();
		assert.deepEqual([...app.page.errors, ...app.page.blocked], []);
	});
	const taps = async (...names) => {
		for (const name of names) await app.tap(name);
	};
	return { app, taps };
};

const openRecord = async app => {
	const office = await openDispatcherPage(app);
	await office.getByRole("navigation").getByText("T1").click();
	return office;
};

const plain = text => text.replace(/\s+/g, " ").trim();

const driveTheRound = async t => {
	const { app, taps } = await start(t);
	const serve = () => taps("Arrived", "Enter quantity", "As expected", "Departed");

	const mishaps = {
		[CLOSED]: async () => {
			await taps("Arrived", /^Can't do this stop/);
			await app.tap("Closed", "radio");
			await app.tap("Come back later");
		},
		[REFUSED]: async () => {
			await taps("Arrived", "Scan labels", "Type code");
			await app.type("Code", "pal-41");
			await app.tap("Check code");
			await app.sees("1 of 2");
			await app.tap(/^PAL-42/);
			await app.takePhoto("leaning", () => app.tap("Refused", "radio"));
			await taps("Save", "Continue");
			await app.type("Signer's name", "D. Aydin");
			await app.sign();
			await taps("Save signature", "Departed");
		},
		[WAITED]: async () => {
			await taps("Arrived", "Waiting");
			await app.control("Unloading").waitFor();
			await setClockBack(app, 0);
			await app.setOffline(false);
			await taps("Unloading", "Enter quantity", "As expected", "Departed");
		},
		[CHANGED]: async () => {
			await taps("Arrived", "Enter quantity");
			await app.type("Quantity", "8");
			await app.tap("Missing", "radio");
			await taps("Save", "Departed");
			const asDelivered = stop =>
				stop.seq === CHANGED
					? { ...stop, tasks: [{ ...stop.tasks[0], expectedNumber: 8 }] }
					: stop;
			await app.dispatcher.putTransport({
				...ROUND,
				stops: ROUND.stops.filter(({ seq }) => seq !== REMOVED).map(asDelivered),
			});
			await app.sees(`Stop removed: Shop ${REMOVED}`);
			await app.tap("Got it");
		},
	};

	await app.dispatcher.putTransport(ROUND);
	await app.signIn();
	await app.sees("Transport T1");
	// The morning has no signal, and lies that much earlier than the rest of the day.
	await app.setOffline(true);
	await loseMorningBatches(app);
	await setClockBack(app, WAIT_MINUTES);
	await taps("Accept", "Open stop");
	for (let drop = 1; drop <= DROPS; drop++) {
		if (drop === REMOVED) continue;
		await app.control(`Shop ${drop}`, "heading").waitFor();
		await (mishaps[drop] ?? serve)();
		await app.tap("Next stop");
	}
	await app.control(`Shop ${CLOSED}`, "heading").waitFor();
	await serve();
	await app.tap("Back to Home");
	await app.sees("Dispatch has everything", "For Shop 4: PAL-42");

	const rows = await readAttemptRows(await openRecord(app));
	// Each line without its clock times, and with the time that its taps took as "briefly".
	const lines = rows
		.filter(row => /Shop|attempts/.test(row))
		.map(row =>
			row
				.replace(/(\d\d:\d\d .*)?\d\d:\d\d /, "")
				.replace(/\b[01] min/, "briefly")
				.replace(/1 h 3[5-9]/g, "95 min"),
		);
	assert.deepEqual(lines, [
		"1 Shop 1 briefly",
		"2 Shop 2 Attempt 1 of 2 briefly Not served: Closed",
		"3 Shop 3 briefly",
		"4 Shop 4 briefly PAL-42: Refused D. Aydin",
		"5 Shop 5 briefly",
		"6 Shop 6 95 min 95 min",
		"7 Shop 7 briefly",
		"8 Shop 8 briefly",
		"9 Shop 9 briefly Quantity: 8 crates · Expected 10 crates · Missing",
		"10 Shop 10 briefly",
		"11 Shop 11 briefly",
		"12 Shop 13 briefly",
		"13 Shop 14 briefly",
		"2 Shop 2 Attempt 2 of 2 briefly",
		"14 attempts 95 min 95 min None late 3 with an exception",
	]);
};

const typeNameOnSmallestPhone = async (app, name) => {
	const { page } = app;
	const usual = page.viewportSize();
	const isInView = async locator => {
		const node = await locator.filter({ visible: true }).last().elementHandle();
		await page.waitForFunction(target => {
			const { left, width, bottom } = target.getBoundingClientRect();
			return document.elementFromPoint(left + width / 2, bottom - 2) === target;
		}, node);
	};
	await app.sees("You are signing for");
	await page.setViewportSize({ width: 320, height: 568 });
	await page.getByPlaceholder("Remark").waitFor();
	for (const problem of [/^Label PAL-2/, /^Label PAL-3/, /^Quantity: 16/])
		await isInView(page.getByText(problem));

	await app.control("Signer's name", "textbox").focus();
	// As a browser's keyboard does.
	await page.setViewportSize({ width: 320, height: 310 });
	await page.keyboard.type(name, { delay: 20 });
	for (const field of ["Signer's name", "Remark"])
		await isInView(app.control(field, "textbox"));
	await page.setViewportSize(usual);
	await app.sees("Signer's name");
};

const signAndChange = async t => {
	const { app, taps } = await start(t);
	const plan = transportWith([
		label("PAL-1"),
		label("PAL-2"),
		label("PAL-3"),
		task("count", "quantity", { expectedNumber: 18, unit: "crates" }),
		task("sign", "signature"),
	]);
	Object.assign(plan.stops[0], {
		kind: "unload",
		name: "Ünal <i>& Söhne",
		address: "Marktkamp 4, 23556 Lübeck",
		reference: "DN-7",
	});
	await app.dispatcher.putTransport(plan);
	await app.signIn();
	await app.holdUp("PAL-1");
	await taps("Accept", "Open stop", "Arrived", "Scan labels");
	await app.sees("1 of 3");
	await app.tap(/^PAL-3/);
	await app.tap("Missing", "radio");
	await taps("Save", /^PAL-2/);
	await app.takePhoto("leaning", () => app.tap("Refused", "radio"));
	await taps("Save", "Continue");
	await app.type("Quantity", "16");
	await app.tap("Missing", "radio");
	await app.tap("Save");
	await typeNameOnSmallestPhone(app, "Зоя Айдын");
	await app.sign();
	await taps("Save signature", /^Quantity/);
	await app.type("Quantity", "17");
	await taps("Save", "Departed");
	await app.sees("Back to Home", "Changed after signing");
	await app.tap("Share receipt");

	const read = async page => {
		const receipt = page.frameLocator("iframe");
		await receipt.getByText("not an eCMR").waitFor({ state: "attached" });
		const pictures = await receipt
			.locator("img")
			.evaluateAll(images =>
				Promise.all(images.map(image => image.decode().then(() => image.naturalWidth))),
			);
		return { text: plain(await receipt.locator("body").textContent()), pictures };
	};
	const onPhone = await read(app.page);
	await app.tap("Back to Home");
	await app.sees("Dispatch has everything");
	const office = await openRecord(app);
	await office
		.getByRole("button", { name: /^Receipt/ })
		.first()
		.click();
	assert.deepEqual(await read(office), onPhone);
	assert.equal(onPhone.pictures.length, 2);
	assert.match(
		onPhone.text,
		/Ünal <i>& Söhne.*Label PAL-2: refused.*Quantity: 16 crates.*Label PAL-1: delivered.*Зоя Айдын.*not signed for.*Quantity: 17 crates/,
	);
};

describe("a bad day", { concurrency: 2 }, () => {
	test(
		"the dispatcher's record of a 14-drop round is what happened, line by line",
		driveTheRound,
	);
	test(
		"the phone's receipt and the dispatcher's have the same statement, with a later change marked",
		signAndChange,
	);
});
