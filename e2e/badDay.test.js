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
const [DRIVE_MINUTES, WORK_MINUTES, WAIT_MINUTES] = [5, 10, 95];
const ROUND_MINUTES = 360;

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

/**
 * The round is driven with no signal, by a clock that stands still until it is moved, and lies
 * wholly in the past. With a signal the phone has the true time, as dispatch would else see.
 */
const steppedClock = async app => {
	let now = Date.now() - ROUND_MINUTES * 60_000;
	const set = time =>
		app.page.evaluate(ms => (Date.now = () => ms ?? new Date().getTime()) && null, time);
	await app.page.route("**/records", route =>
		Date.parse(route.request().postDataJSON().sentAt) <= now
			? route.abort()
			: route.continue(),
	);
	return {
		pass: async minutes => {
			await app.setOffline(true);
			await set((now += minutes * 60_000));
		},
		findSignal: async () => {
			await set(null);
			await app.setOffline(false);
		},
	};
};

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
	const clock = await steppedClock(app);
	const arrive = async () => {
		await clock.pass(DRIVE_MINUTES);
		await app.tap("Arrived");
		await app.sees("At the stop");
	};
	const leave = async (how = "Departed") => {
		await app.control(how).waitFor();
		await clock.pass(WORK_MINUTES);
		await app.tap(how);
	};
	const serve = async () => {
		await taps("Enter quantity", "As expected");
		await leave();
	};

	const mishaps = {
		[CLOSED]: async () => {
			await app.tap(/^Can't do this stop/);
			await app.tap("Closed", "radio");
			await leave("Come back later");
			await app.tap("Next stop");
		},
		[REFUSED]: async () => {
			await taps("Scan labels", "Type code");
			await app.type("Code", "pal-41");
			await app.tap("Check code");
			await app.sees("1 of 2");
			await app.tap(/^PAL-42/);
			await app.takePhoto("leaning", () => app.tap("Refused", "radio"));
			await taps("Save", "Continue");
			await app.type("Signer's name", "D. Aydin");
			await app.sign();
			await app.tap("Save signature");
			await leave();
		},
		[WAITED]: async () => {
			await app.tap("Waiting");
			await app.control("Unloading").waitFor();
			await clock.pass(WAIT_MINUTES);
			await taps("Enter quantity", "Just now", "As expected");
			await leave();
		},
		[CHANGED]: async () => {
			await app.tap("Enter quantity");
			await app.type("Quantity", "8");
			await app.tap("Missing", "radio");
			await app.tap("Save");
			await leave();
			await app.sees(`Left Shop ${CHANGED}`);
			await clock.findSignal();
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
	await clock.pass(0);
	await taps("Accept", "Open stop");
	for (let drop = 1; drop <= DROPS; drop++) {
		if (drop === REMOVED) continue;
		await app.control(`Shop ${drop}`, "heading").waitFor();
		await arrive();
		await (mishaps[drop] ?? serve)();
	}
	await app.control(`Shop ${CLOSED}`, "heading").waitFor();
	await arrive();
	await serve();
	await app.tap("Back to Home");
	await app.sees("For Shop 4: PAL-42");
	await app.tap("Left it somewhere");
	await app.type("Where, or with whom?", "Depot, bay 4");
	await app.tap("Save");
	await app.control("Settings").waitFor();
	await clock.findSignal();
	await app.sees("Dispatch has everything");
	assert.deepEqual((await app.dispatcher.getTransport("T1")).onBoard, []);

	const rows = await readAttemptRows(await openRecord(app));
	// Without the times of day, which have their date after midnight.
	const lines = rows
		.filter(row => /Shop|attempts/.test(row))
		.map(row => row.replace(/(\w{3} \d+ \w{3}( \d{4})?, )?\d\d:\d\d (– )?/g, ""));
	assert.deepEqual(lines, [
		"1 Shop 1 10 min",
		"2 Shop 2 Attempt 1 of 2 10 min Not served: Closed",
		"3 Shop 3 10 min",
		"4 Shop 4 10 min PAL-42: Refused PAL-42: left at Depot, bay 4 D. Aydin",
		"5 Shop 5 10 min",
		"6 Shop 6 1 h 45 1 h 35",
		"7 Shop 7 10 min",
		"8 Shop 8 10 min",
		"9 Shop 9 10 min Quantity: 8 crates · Expected 10 crates · Missing Quantity: the plan is now 8 crates",
		"10 Shop 10 10 min",
		"11 Shop 11 10 min",
		"12 Shop 13 10 min",
		"13 Shop 14 10 min",
		"2 Shop 2 Attempt 2 of 2 10 min",
		"14 attempts 3 h 55 1 h 35 None late 3 with an exception",
	]);
};

const endsInView = target => {
	const { left, width, bottom } = target.getBoundingClientRect();
	return document.elementFromPoint(left + width / 2, bottom - 2) === target;
};

/** `toSignature` leads to the pad, which must stay locked until each problem has been in view. */
const readAndTypeOnSmallestPhone = async (app, toSignature, name) => {
	const { page } = app;
	const usual = page.viewportSize();
	const nodeOf = locator => locator.filter({ visible: true }).last().elementHandle();
	const isInView = async locator =>
		page.waitForFunction(endsInView, await nodeOf(locator));
	await page.setViewportSize({ width: 320, height: 568 });
	await toSignature();
	await app.control("Read to the end to sign").waitFor();
	const unseen = new Set([/^Label PAL-2/, /^Label PAL-3/, /^Quantity: 16/]);
	await app.readStatement(async () => {
		for (const problem of unseen)
			if (await page.evaluate(endsInView, await nodeOf(page.getByText(problem))))
				unseen.delete(problem);
	});
	assert.deepEqual([...unseen], []);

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
	await readAndTypeOnSmallestPhone(app, () => app.tap("Save"), "Зоя Айдын");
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
