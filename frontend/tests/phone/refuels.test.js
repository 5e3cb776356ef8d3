import { daysAgo, DIRECTIVE, record } from "../../../backend/tests/records.js";
import { signInDriver } from "../../../backend/tests/signInDriver.js";
import { KIND } from "../../../contract/vocabulary.js";
import { createHttpApi } from "../../services/httpApi.js";
import { phone } from "../doubles/phone.js";
import { DEPOT, driverWithPhone, eventually } from "./support/driver.js";

const driver = driverWithPhone();

const refuelsShow = (username, refuels) =>
	eventually(async () => {
		const shown = await driver.dispatcher.getDriver(username);
		expect(shown.refuels).toMatchObject(refuels);
	});

const fillIn = async (litres, odometer) => {
	await driver.type("Litres", litres);
	await driver.type("Odometer (km)", odometer);
};

test("a slip in the odometer is put right, and a refuel is taken back, for dispatch to see", async () => {
	await driver.start();
	await driver.tap("Refuel");
	await driver.tap("Add refuel");
	await fillIn("300", "3124000");
	await driver.type("Price per litre (optional)", "1659");
	phone.queuePhoto({ label: "receipt" });
	await driver.tap("Photo of receipt");
	await driver.tap("Save refuel");
	await driver.sees(/this refuel costs 497\s700/);
	await driver.tap("No, change it");
	await driver.type("Price per litre (optional)", "1,659");
	await driver.tap("Save refuel");
	await driver.sees("497.70");

	await driver.tap("Add refuel");
	await fillIn("360", "313600");
	await driver.tap("Save refuel");
	await driver.tap("That reading is wrong");
	await driver.sees("Take back");
	await driver.type("Odometer (km)", "312400");
	await driver.tap("Save refuel");
	await driver.seesNo("Take back");
	await driver.tap("Save refuel");
	await driver.sees("30.0 L/100 km", "Corrected", /^660\.0 L/);

	await driver.tap(/313\s600/);
	await driver.tap("Take back");
	await driver.tap("Take it back");
	await driver.sees(/^300\.0 L/);

	const receiptMediaId = expect.any(String);
	await eventually(async () => {
		const { refuels } = await driver.dispatcher.getDriver("paid");
		expect(refuels.sort((a, b) => a.odometerKm - b.odometerKm)).toMatchObject([
			{ odometerKm: 312_400, replaces: refuels[2]?.id, receiptMediaId },
			{ odometerKm: 313_600, removal: {} },
			{ odometerKm: 3_124_000, removal: {}, receiptMediaId },
		]);
		expect(refuels.map(({ removal }) => Boolean(removal))).toEqual([false, true, true]);
	});
});

test("on a shared truck, totals are the driver's own, and a directive is done with once followed", async () => {
	const { url, password } = driver.service;
	const colleague = await signInDriver(
		createHttpApi({ address: url }),
		"basic",
		password,
	);
	const fill = (odometerKm, days) =>
		record(
			KIND.refuel,
			{ vehicleId: "truck-1", litres: 100, odometerKm, fullTank: true },
			daysAgo(days),
		);
	await colleague.send(fill(120_000, 0.002), fill(1_205_000, 0.001));
	await driver.dispatcher.sendDirective("paid", {
		stationName: "Autohof Nord",
		...DEPOT,
		maxLitres: 400,
		validUntil: daysAgo(-1),
	});
	await driver.start();
	await driver.tap(/Refuel at Autohof Nord/);
	await driver.tap("Add refuel");
	await eventually(async () =>
		expect((await driver.field("Station (optional)")).props.value).toBe("Autohof Nord"),
	);
	await fillIn("200", "121000");
	await driver.tap("Save refuel");
	await driver.tap("That reading is wrong");
	await driver.tap("Report it as wrong");
	await driver.seesNo("That reading is wrong");
	await driver.tap("Save refuel");
	await driver.sees(/^200\.0 L/, "30.0 L/100 km");

	await driver.back();
	await driver.sees("Tachograph");
	expect(driver.shows(/Refuel at/)).toBe(false);
	await refuelsShow("paid", [
		{ stationName: "Autohof Nord", directiveId: expect.any(String) },
	]);
	await refuelsShow("basic", [{}, { dispute: { driverId: "paid" } }]);
});

test("a directive that dispatch cancels shows as cancelled, and leaves Home", async () => {
	const { id } = await driver.dispatcher.sendDirective("paid", DIRECTIVE);
	await driver.start();
	await driver.tap(/Refuel at Autohof/);
	await driver.dispatcher.cancelDirective("paid", id);
	await driver.sees("Cancelled");
	await driver.back();
	await driver.sees("Tachograph");
	expect(driver.shows(/Refuel at/)).toBe(false);
});

test("a draft stays with its truck and its station, and a correction can follow a directive", async () => {
	const far = { ...DIRECTIVE, lat: 40, lon: 8, validUntil: daysAgo(-1) };
	await driver.dispatcher.sendDirective("paid", far);
	await driver.start();
	await driver.tap("Refuel");
	await driver.tap("Add refuel");
	await fillIn("111", "5000");
	await driver.back();
	await driver.tap("Refuel here");
	expect((await driver.field("Litres")).props.value).toBe("");
	expect((await driver.field("Station (optional)")).props.value).toBe(far.stationName);
	await driver.back();
	await driver.back();

	await driver.tap(/101/);
	await driver.tap(/202/);
	await driver.tap("Save or discard");
	await driver.tap(/Open to save/);
	await driver.sees(/This refuel is for .*101/);
	await driver.tap("Save refuel");
	await refuelsShow("paid", [{ vehicleId: "truck-1", litres: 111 }]);

	await driver.tap(/111\sL/);
	await driver.type("Station (optional)", far.stationName);
	await driver.tap("Save refuel");
	await driver.tap(/Directives/, "tab");
	await driver.sees("Refuelled");
});
