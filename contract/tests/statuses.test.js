import assert from "node:assert/strict";
import { test } from "node:test";
import { applyRecords } from "../applyRecords.js";
import { timelineOf } from "../timeline.js";
import { KIND } from "../vocabulary.js";
import { idOf, minute, record } from "./records.js";

const vehicleId = "truck-1";
const open = (n, activity, fields, stamps) =>
	record(n, KIND.statusOpened, { vehicleId, activity, ...fields }, stamps);
const couple = (n, unitId, fields) =>
	record(n, KIND.coupled, { vehicleId, unitId, unitType: "trailer", ...fields });

const statusesOf = records =>
	applyRecords({ statuses: [] }, records)
		.statuses.filter(status => !status.removed)
		.map(({ activity, start, end }) => [activity, start, end]);

test("a new status ends the open one at its own start", () => {
	assert.deepEqual(statusesOf([open(1, "loading"), open(5, "break")]), [
		["loading", minute(1), minute(5)],
		["break", minute(5), undefined],
	]);
});

test("the last status picked is the open one even if the clock went back, and none ends before it starts", () => {
	assert.deepEqual(
		statusesOf([open(9, "loading"), open(10, "break", { follows: idOf(9) }, { at: 2 })]),
		[
			["loading", minute(9), minute(9)],
			["break", minute(2), undefined],
		],
	);
});

test("removing the open status opens the one before, and a manual record ends none", () => {
	const manual = { vehicleId, activity: "Wash", start: minute(2), end: minute(3) };
	const records = [
		open(1, "off_duty"),
		open(5, "break"),
		record(6, KIND.statusRemoved, { vehicleId, targetId: idOf(5) }),
		record(7, KIND.statusEntered, manual),
	];
	assert.deepEqual(statusesOf(records), [
		["off_duty", minute(1), undefined],
		["Wash", minute(2), minute(3)],
	]);
});

test("on the timeline, off duty is split around the manual records inside it", () => {
	const enter = (n, from, to) =>
		record(n, KIND.statusEntered, {
			vehicleId,
			activity: "Wash",
			start: minute(from),
			end: minute(to),
		});
	const spansOf = records =>
		timelineOf(applyRecords({ statuses: [] }, records).statuses).map(
			({ activity, start, end, lat }) => [activity, start, end, lat],
		);
	const offDuty = open(0, "off_duty", { lat: 53.5, lon: 9.9 });
	assert.deepEqual(spansOf([offDuty, enter(200, 60, 90)]), [
		["off_duty", minute(0), minute(60), 53.5],
		["Wash", minute(60), minute(90), undefined],
		["off_duty", minute(90), undefined, undefined],
	]);
	assert.deepEqual(
		spansOf([
			offDuty,
			open(120, "break"),
			enter(200, 0, 10),
			enter(201, 10, 20),
			enter(202, 90, 120),
		]).map(span => span.slice(0, 3)),
		[
			["Wash", minute(0), minute(10)],
			["Wash", minute(10), minute(20)],
			["off_duty", minute(20), minute(90)],
			["Wash", minute(90), minute(120)],
			["break", minute(120), undefined],
		],
	);
});

test("coupling a unit that is coupled ends the earlier coupling, however its id was typed", () => {
	const { couplings } = applyRecords({ couplings: [] }, [
		couple(1, "HH-TR77"),
		couple(2, "HH-TR78"),
		couple(3, " hh tr۷۷", { vehicleId: "truck-2" }),
	]);
	assert.deepEqual(
		couplings.map(coupling => coupling.uncoupledAt),
		[minute(3), undefined, undefined],
	);
});

test("uncoupling keeps its time and position", () => {
	const uncouple = record(2, KIND.uncoupled, {
		vehicleId,
		couplingId: idOf(1),
		unitId: "T1",
		lat: 53.5,
		lon: 9.9,
	});
	const [{ uncoupledAt, uncoupling }] = applyRecords({ couplings: [] }, [
		couple(1, "T1"),
		uncouple,
	]).couplings;
	assert.deepEqual([uncoupledAt, uncoupling.lat, uncoupling.lon], [minute(2), 53.5, 9.9]);
});

test("a takeover gives the time and the place, whatever the first driver records later", () => {
	const [{ uncoupledAt, uncoupling }] = applyRecords({ couplings: [] }, [
		couple(1, "T1"),
		couple(2, "T1", { vehicleId: "truck-2", lat: 53.5, lon: 9.9 }),
		record(3, KIND.uncoupled, {
			vehicleId,
			couplingId: idOf(1),
			unitId: "T1",
			lat: 52,
			lon: 9,
		}),
	]).couplings;
	assert.deepEqual(
		[uncoupledAt, uncoupling.lat, uncoupling.takenBy],
		[minute(2), 53.5, "truck-2"],
	);
});
