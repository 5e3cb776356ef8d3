import assert from "node:assert/strict";
import { test } from "node:test";
import {
	idOf,
	minute,
	planWith,
	record,
	worked,
} from "../../../contract/tests/records.js";
import { KIND } from "../../../contract/vocabulary.js";
import { carriageOf } from "../../utils/rules/carriage.js";

const PLAN = {
	...planWith([], [{ id: "sign", kind: "signature" }]),
	vehicleId: "planned",
};
const at = number => Date.parse(minute(number));
const step = (number, kind, stopId, fields) =>
	record(number, kind, { transportId: "T1", stopId, ...fields });
const status = (number, vehicleId) => ({
	transportId: "T1",
	start: minute(number),
	vehicleId,
});

const load = vehicleId => [
	step(10, KIND.arrived, "s1", { vehicleId }),
	step(20, KIND.departed, "s1"),
];
const unload = vehicleId => [
	step(100, KIND.arrived, "s2", { vehicleId }),
	step(110, KIND.result, "s2", { taskId: "sign" }),
];

const carriage = (records, { statuses = [], vehicleId = "A", now = 500, ...plan } = {}) =>
	carriageOf(worked({ ...PLAN, ...plan }, records), {
		statuses,
		vehicleId,
		now: at(now),
	});
const legs = (...args) =>
	carriage(...args).legs.map(({ vehicleId, from, to }) => [
		vehicleId,
		...[from, to].map(time => (time - at(0)) / 60_000),
	]);

test("a transport that has not started has no period, nor one whose arrival was undone", () => {
	const undo = step(11, KIND.undone, "s1", { step: "arrived", targetId: idOf(10) });
	assert.equal(carriage([]), undefined);
	assert.equal(carriage([load("A")[0], undo]), undefined);
});

test("the period follows the clock until the goods have left or the transport is withdrawn", () => {
	const delivered = [...load("A"), ...unload("A")];
	assert.deepEqual(legs(load("A"), { now: 60 }), [["A", 10, 60]]);
	assert.deepEqual(legs(load("A"), { withdrawnAt: minute(70) }), [["A", 10, 70]]);
	assert.deepEqual(legs(delivered, { vehicleId: "B" }), [["A", 10, 110]]);
	assert.deepEqual(legs([...delivered, step(115, KIND.departed, "s2")]), [
		["A", 10, 115],
	]);
	assert.deepEqual(legs([...delivered, step(400, KIND.departed, "s2")]), [
		["A", 10, 110],
	]);
});

test("goods that come back for a second attempt stay in the period", () => {
	const records = [
		...load("A"),
		step(50, KIND.arrived, "s2", { vehicleId: "A" }),
		step(55, KIND.departed, "s2", { closedReason: "Shut", comeBack: true }),
	];
	assert.deepEqual(legs(records, { now: 90 }), [["A", 10, 90]]);
});

test("after a change of trucks, both count for the time in which it may have happened", () => {
	const records = [...load("A"), ...unload("B")];
	assert.deepEqual(legs(records), [
		["A", 10, 100],
		["B", 20, 110],
	]);
	assert.deepEqual(
		legs(records, { statuses: [status(5, "C"), status(50, "A"), status(55, "B")] }),
		[
			["A", 10, 55],
			["B", 50, 110],
		],
	);
	assert.deepEqual(legs(load("A"), { vehicleId: "B", now: 60 }), [
		["A", 10, 60],
		["B", 20, 60],
	]);
});

test("where no arrival names a truck, a status does, and else the phone's is assumed", () => {
	const records = [...load(), ...unload()];
	assert.deepEqual(legs(records, { statuses: [status(5, "B")] }), [["B", 10, 110]]);
	assert.deepEqual(
		[legs(records), carriage(records).isTruckAssumed],
		[[["A", 10, 110]], true],
	);
});
