import assert from "node:assert/strict";
import { test } from "node:test";
import { readForm } from "../../utils/forms/formFields.js";
import { refuelAsTyped, refuelDoubts, refuelForm } from "../../utils/forms/refuelForm.js";
import { isExpired } from "../../utils/rules/directiveRules.js";
import {
	readingsAround,
	refuelsByMonth,
	withConsumption,
} from "../../utils/rules/refuelRules.js";

const fill = (odometerKm, litres, fullTank, more) => ({
	odometerKm,
	litres,
	fullTank,
	isOwn: true,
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

test("consumption shows only between full tanks, and counts every litre between", () => {
	const refuels = [
		fill(500, 50, false),
		fill(1000, 400, true),
		fill(1400, 100, false),
		fill(2000, 200, true),
		fill(3000, 200, true),
		fill(3000, 100, true),
		fill(35_000, 140, true, { dispute: {} }),
		fill(4000, 140, true),
	];
	assert.deepEqual(
		withConsumption(refuels).map(refuel => refuel.per100Km),
		[undefined, undefined, undefined, 30, undefined, 30, undefined, 28],
	);
});

test("each month has the driver's own totals, and says if a price is missing", () => {
	const at = (month, day) => new Date(2030, month, day, 12).toISOString();
	const months = refuelsByMonth([
		fill(1, 100, true, { at: at(3, 30), pricePerLitre: 1.5 }),
		fill(2, 10, true, { at: at(4, 1), pricePerLitre: 2 }),
		fill(3, 20, true, { at: at(4, 2) }),
		fill(4, 500, true, { at: at(4, 3), pricePerLitre: 2, isOwn: false }),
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

test("a reading far past the last one, or an unusual price, is asked about", () => {
	const doubts = (fields, ...others) =>
		refuelDoubts(fill(126_000, 300, true, fields), fill(120_000), others).join();
	assert.equal(doubts({ pricePerLitre: 1.659 }), "");
	assert.match(doubts({ odometerKm: 1_210_000 }), /1\s090\s000\skm since/);
	assert.match(doubts({ pricePerLitre: 1659 }), /costs 497\s700/);
	assert.match(doubts({ pricePerLitre: 16.59 }, { pricePerLitre: 1.7 }), /costs/);
	assert.equal(doubts({ pricePerLitre: 612 }, { pricePerLitre: 598 }), "");
});

test("a correction lies between the readings around it, unless they are disputed", () => {
	const refuels = [100, 9999, 200, 300].map(km =>
		fill(km, 1, true, { id: km, dispute: km === 9999 }),
	);
	const { previous, next } = readingsAround(refuels, refuels[2]);
	assert.deepEqual(
		[previous.id, next.id, readingsAround(refuels).previous.id],
		[100, 300, 300],
	);
	const typed = refuelAsTyped({ litres: 1.25, pricePerLitre: 1.659, odometerKm: 301 });
	assert.match(
		readForm(refuelForm(previous, next), typed).errors.odometerKm,
		/next reading/,
	);
});

test("a reading that proves too low is marked, and the next is held against the one before it", () => {
	const refuels = [fill(120_000, 300, true), fill(12_100, 300, true)];
	const { previous } = readingsAround(refuels);
	assert.deepEqual(refuelDoubts(fill(122_000, 300), previous, refuels), []);
	assert.deepEqual(
		withConsumption([...refuels, fill(122_000, 300, true)]).map(one => [
			one.isTooLow,
			one.per100Km,
		]),
		[
			[undefined, undefined],
			[true, undefined],
			[undefined, 30],
		],
	);
});

test("more litres than the truck can have used are asked about", () => {
	const doubts = (litres, before) => refuelDoubts(fill(120_010, litres), before, []);
	assert.match(
		doubts(900, fill(120_000, 300, true)).join(),
		/900\sL.* a lot for .?10\skm/,
	);
	assert.equal(doubts(900, fill(120_000, 900, false)).length, 1);
	assert.deepEqual(doubts(900, fill(120_000, 50, false)), []);
	assert.deepEqual(doubts(60, fill(120_000, 300, true)), []);
	assert.deepEqual(doubts(900, undefined), []);
});
