import assert from "node:assert/strict";
import { test } from "node:test";
import { readForm } from "../../utils/forms/formFields.js";
import {
	isExpired,
	odometerDoubt,
	refuelForm,
	refuelsByMonth,
	withConsumption,
} from "../../utils/rules/refuelRules.js";

const fill = (odometerKm, litres, fullTank, more) => ({
	odometerKm,
	litres,
	fullTank,
	...more,
});

const submit = fields =>
	readForm(refuelForm(fill(120_000)), {
		litres: "100",
		pricePerLitre: "",
		odometerKm: "120000",
		stationName: "",
		fullTank: true,
		...fields,
	});

test("litres are above 0 and at most 1,500, and the odometer does not go back", () => {
	assert.deepEqual(submit({ litres: "1500", pricePerLitre: "1,629" }).value, {
		litres: 1500,
		pricePerLitre: 1.629,
		odometerKm: 120_000,
		stationName: "",
		fullTank: true,
	});
	assert.match(submit({ litres: "1500,1" }).errors.litres, /at most 1\s500/);
	assert.match(submit({ litres: "0" }).errors.litres, /greater than 0/);
	assert.match(submit({ litres: "1.200" }).errors.litres, /Pick the number/);
	assert.match(submit({ odometerKm: "119999" }).errors.odometerKm, /last reading/);
	assert.match(submit({ odometerKm: "" }).errors.odometerKm, /Enter a number/);
});

test("consumption shows only between full tanks, and counts the part fills between", () => {
	const refuels = [
		fill(500, 50, false),
		fill(1000, 400, true),
		fill(1400, 100, false),
		fill(2000, 200, true),
		fill(2000, 5, true),
	];
	assert.deepEqual(
		withConsumption(refuels).map(refuel => refuel.per100Km),
		[undefined, undefined, undefined, 30, undefined],
	);
});

test("each month has its totals, and says if a price is missing", () => {
	const at = (month, day) => new Date(2030, month, day, 12).toISOString();
	const months = refuelsByMonth([
		fill(1, 100, true, { at: at(3, 30), pricePerLitre: 1.5 }),
		fill(2, 10, true, { at: at(4, 1), pricePerLitre: 2 }),
		fill(3, 20, true, { at: at(4, 2) }),
	]);
	assert.deepEqual(
		months.map(({ month, litres, cost, allPriced }) => [month, litres, cost, allPriced]),
		[
			["May 2030", 30, 20, false],
			["April 2030", 100, 150, true],
		],
	);
});

test("a directive expires once its time has passed", () => {
	const directive = { validUntil: new Date(1000).toISOString() };
	assert.deepEqual(
		[isExpired(directive, 1000), isExpired(directive, 1001)],
		[false, true],
	);
});

test("a reading far past the last one is questioned", () => {
	assert.equal(odometerDoubt("126000", fill(120_000)), undefined);
	assert.match(odometerDoubt("1.210.000", fill(120_000)), /1\s090\s000\skm since/);
});
