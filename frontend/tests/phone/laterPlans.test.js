import { randomUUID } from "node:crypto";
import { signInDriver } from "../../../backend/tests/signInDriver.js";
import { KIND } from "../../../contract/vocabulary.js";
import { createHttpApi } from "../../services/httpApi.js";
import { driverWithPhone } from "./support/driver.js";
import { label, resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const count = (id, expectedNumber = 10) => task(id, "quantity", { expectedNumber });
const replan = (...stops) => driver.dispatcher.putTransport(transportWith(...stops));
const taps = async (...names) => {
	for (const name of names) await driver.tap(name);
};

/** Another phone, which sends records about the first stop. */
const phoneOf = async username => {
	const { url, password } = driver.service;
	const other = await signInDriver(createHttpApi({ address: url }), username, password);
	return async (kind, fields) => {
		const id = randomUUID();
		const payload = { transportId: "T1", stopId: "stop-1", ...fields };
		await other.send({ id, kind, at: new Date().toISOString(), payload });
		return id;
	};
};

test("a scan that the plan no longer asks for is open again, or a problem to go back for", async () => {
	const first = expectedCode => task("first", "barcode", { expectedCode });
	await driver.arriveWith(transportWith([first("PAL-001")], [label("PAL-2")]));
	await driver.tap("Scan labels");
	await driver.scan("PAL-001");
	await driver.sees("1 of 1 label");
	await replan([first("PAL-009")], [label("PAL-2")]);
	await driver.sees("1 Quay Road: PAL-001 is now PAL-009", "0 of 1 label");
	await taps("Got it", "Scan labels");
	await driver.scan("PAL-009");
	await taps("Departed", /^Left 1 Quay Road/);

	await replan([task("first", "signature")], [label("PAL-2")]);
	await driver.sees(
		"Done, with problems",
		/PAL-009 · Dispatch now asks for: Signature/,
		"Tasks · 0 of 1 done · 1 not done",
	);
	await taps("Try again", "Arrived");
	await driver.sees("Get signature");
	await driver.dispatchShows({ stops: [{ status: "arrived", attempts: [{}, {}] }, {}] });
});

test("a form says that its task has changed, a shortage outlasts the plan, and a removed stop can be left", async () => {
	const plan = transportWith([count("count")], [count("later")]);
	await driver.arriveWith(plan);
	await driver.tap("Enter quantity");
	await replan([count("count", 12)], [count("later")]);
	await driver.sees("Dispatch has changed this task", "Now: Quantity (Expected 12)");
	await driver.type("Quantity", "8");
	await driver.tap(/Missing/, "radio");
	await taps("Save", "Got it");
	await replan([count("count", 8)], [count("later")]);
	await driver.sees(
		/is now Quantity \(Expected 8\)/,
		"8 · Expected 12 · Missing",
		"Done, with problems",
	);

	await driver.tap(/Report damage/);
	await driver.type("What is damaged?", "Dent");
	await driver.tap("Save damage");
	await driver.sees("Damage (Dent)");
	await driver.dispatcher.putTransport({ ...plan, stops: plan.stops.slice(1) });
	await driver.sees("This stop is no longer planned");
	await driver.tap("Departed");
	await driver.seesNo("Departed");
	await driver.tap("Back to Home");
	await driver.sees("Driving loaded");
	await taps("Open stop", /All stops and route/);
	await driver.sees("At stops or tasks that dispatch removed", "Damage (Dent)");
	await driver.dispatchShows({
		hasProblems: true,
		offPlan: expect.arrayContaining([expect.objectContaining({ kind: KIND.departed })]),
	});
});

test("a long notice starts with the stops, and is put away only once it has all been shown", async () => {
	const plan = transportWith(...Array.from({ length: 11 }, () => []));
	await driver.startAtStop(plan);
	await driver.dispatcher.putTransport({
		...plan,
		stops: plan.stops.slice(0, 10).map(stop => ({ ...stop, instructions: "Ring" })),
	});
	await driver.sees("Stop removed: 11 Quay Road");
	expect(driver.shows("Got it")).toBe(false);
	await driver.tap("Show 3 more changes");
	await driver.sees("10 Quay Road: new instructions, Ring");
	await driver.tap("Got it");
	await driver.seesNo(/Stop removed/);
});

test("a given-up stop is open for the next driver, whose work no late record overrules", async () => {
	const plan = transportWith([task("look", "damage"), count("count")]);
	await driver.dispatcher.putTransport({ ...plan, driverId: "noreject" });
	const former = await phoneOf("noreject");
	const arrivalId = await former(KIND.arrived);
	for (const taskId of ["look", "count"])
		await former(KIND.result, { taskId, blockedReason: "Closed" });
	await former(KIND.departed, { closedReason: "Closed" });
	await driver.dispatchShows({ status: "done" });

	await driver.arriveWith(plan);
	await driver.tap("Check for damage");
	await driver.type("What is damaged?", "Crushed");
	await driver.tap("Save damage");
	await driver.tap("As expected");
	await driver.dispatchShows({ status: "done" });
	await former(KIND.result, { taskId: "look", value: "none" });
	await former(KIND.undone, { step: "arrived", targetId: arrivalId });
	// Spares the wait for the next fetch.
	await driver.dispatcher.sendMessage("paid", { text: "Hello" });
	await driver.sees("Jonas Berg was at 1 Quay Road.");
	await driver.sees("Damage check: damage (Crushed)", "Departed");
	expect(driver.shows(/No damage/)).toBe(false);
	expect(resultsOf(await driver.dispatchShows({}), "look").at(-1)).toMatchObject({
		late: "reassigned",
		voided: "overruled",
	});
});

test("two phones' answers both show, and a started transport that is offered again asks for Accept", async () => {
	const plan = transportWith([task("look", "damage"), count("count")]);
	await driver.arriveWith(plan);
	await taps("Check for damage", "No damage");
	await driver.sees("As expected");
	await driver.back();
	const spare = await phoneOf("paid");
	await spare(KIND.result, { taskId: "look", value: "Crushed" });
	await driver.dispatcher.withdraw("T1");
	await driver.sees("Withdrawn");
	await driver.dispatcher.putTransport(plan);
	await driver.tap("Accept");
	await driver.sees(
		/^No damage\sCrushed$/,
		"Damage check: results disagree",
		"Enter quantity",
	);
	await driver.dispatchShows({ status: "in_progress", hasProblems: true });
});
