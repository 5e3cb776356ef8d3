import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { applyRecords } from "../applyRecords.js";
import { KIND, unitKey } from "../vocabulary.js";
import { idOf, minute, planWith, readTransport, record } from "./records.js";

const MOST_RECORDS = 24;

// Few values of each sort, so that records often share a time and name one another.
const anyOf = fc.constantFrom;
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });
const anyId = fc.nat(MOST_RECORDS - 1).map(idOf);
const anyMinute = fc.nat(6);
const transportId = anyOf("T1", "T1", "T1", "unknown");
const atStop = { transportId, stopId: anyOf("s1", "s2", "gone") };
const inAttempt = { ...atStop, arrivalId: maybe(anyId) };
const anyTaskId = anyOf("count", "sign", "gone");
const vehicleId = anyOf("truck-1", "truck-2");
const status = { vehicleId, activity: anyOf("loading", "break"), replaces: maybe(anyId) };
const unit = { vehicleId, unitId: anyOf("U1", "U-1", "U2") };
const refuel = {
	vehicleId,
	litres: anyOf(80),
	odometerKm: fc.nat(9),
	fullTank: fc.boolean(),
};

const outcome = maybe(
	fc
		.record({
			...atStop,
			revision: fc.nat(3),
			version: anyOf(1, 2, 3),
			attempts: fc.nat(2).map(waitedMin => [{ arrivedAt: minute(1), waitedMin }]),
		})
		.map(which => ({
			...which,
			state: "open",
			goods: [],
			answers: [],
			mediaIds: [],
			problems: [],
		})),
);

const PAYLOADS = {
	[KIND.accepted]: { transportId },
	[KIND.rejected]: { transportId, reason: anyOf("Too far", "No hours") },
	[KIND.arrived]: {
		...atStop,
		outOfOrder: maybe(fc.boolean()),
		follows: maybe(anyId),
		place: maybe(anyOf({ name: "Here" }, { name: "Far away", lat: 48, lon: 11 })),
		enteredAt: maybe(anyMinute.map(minute)),
	},
	[KIND.departed]: {
		...inAttempt,
		closedReason: maybe(anyOf("Shut")),
		comeBack: maybe(anyOf(true)),
		fromAfar: maybe(anyOf(true)),
		keptTaskIds: maybe(anyOf(["count"])),
		outcome,
	},
	[KIND.reopened]: { ...inAttempt, departureId: anyId },
	[KIND.extraLabel]: { ...inAttempt, value: anyOf("X1", "X2") },
	[KIND.undone]: {
		...atStop,
		step: anyOf("arrived", "departed", "result"),
		taskId: maybe(anyTaskId),
		targetId: maybe(anyId),
		targetAt: anyMinute.map(minute),
	},
	[KIND.result]: {
		transportId,
		stopId: maybe(atStop.stopId),
		taskId: anyTaskId,
		arrivalId: maybe(anyId),
		departureId: maybe(anyId),
		asked: maybe(anyOf({ kind: "quantity", expectedNumber: 11 }, { kind: "signature" })),
		number: maybe(anyOf(11, 12)),
		blockedReason: maybe(anyOf("Shut")),
		replaces: maybe(anyId),
		covers: maybe(fc.array(anyId)),
	},
	[KIND.damage]: { ...atStop, value: anyOf("none", "Dent"), replaces: maybe(anyId) },
	[KIND.goodsLeft]: {
		...inAttempt,
		goods: anyOf([{ taskId: "count", number: 1 }]),
		where: anyOf("Depot"),
	},
	[KIND.statusOpened]: {
		outcome,
		...status,
		follows: maybe(anyId),
		start: maybe(anyMinute.map(minute)),
	},
	[KIND.statusEntered]: {
		...status,
		start: anyMinute.map(minute),
		end: anyOf(minute(7)),
	},
	[KIND.statusRemoved]: { vehicleId, targetId: anyId },
	[KIND.position]: { vehicleId, lat: anyOf(53.5), lon: anyOf(9.9) },
	[KIND.message]: { text: anyOf("Yes", "No") },
	[KIND.messagesRead]: {
		messageIds: fc.array(fc.oneof(anyOf("m1", "m2"), anyId), { minLength: 1 }),
	},
	[KIND.refuel]: refuel,
	[KIND.refuelCorrected]: {
		...refuel,
		replaces: anyId,
		refuelledAt: anyMinute.map(minute),
	},
	[KIND.refuelRemoved]: { vehicleId, targetId: anyId },
	[KIND.odometerDisputed]: { vehicleId, targetId: anyId },
	[KIND.coupled]: { ...unit, unitType: anyOf("trailer"), lat: maybe(anyOf(52, 53)) },
	[KIND.uncoupled]: { ...unit, couplingId: anyId, lat: maybe(anyOf(53.5, 54)) },
};

const anyRecordsOf = kinds =>
	fc
		.array(
			fc.tuple(
				anyOf(...kinds).chain(kind => fc.tuple(anyOf(kind), fc.record(PAYLOADS[kind]))),
				fc.record({
					at: anyMinute,
					driverId: anyOf("anna", "anna", "former"),
					late: maybe(anyOf("reassigned")),
					earlierOffer: maybe(anyOf(true)),
				}),
			),
			{ maxLength: MOST_RECORDS, size: "max" },
		)
		.map(drafts =>
			drafts.map(([[kind, payload], stamps], n) => record(n, kind, payload, stamps)),
		);

/** The same records, some of them repeated, shuffled and cut into batches. */
const anySendingOf = records =>
	fc
		.subarray(records)
		.map(repeats => [...records, ...repeats])
		.chain(all =>
			fc.tuple(
				fc.shuffledSubarray(all, { minLength: all.length }),
				fc.array(fc.nat(all.length)),
			),
		)
		.map(([all, cuts]) =>
			[0, ...cuts.toSorted((a, b) => a - b)].map((from, i, starts) =>
				all.slice(from, starts[i + 1]),
			),
		);

const plan = planWith(
	[
		{ id: "count", kind: "quantity", expectedNumber: 12 },
		{ id: "sign", kind: "signature" },
	],
	[],
);
const startingData = () => ({
	transports: [readTransport(plan)],
	statuses: [],
	messages: ["m1", "m2"].map(id => ({
		id,
		from: "dispatcher",
		text: "Call",
		sentAt: minute(0),
	})),
	refuels: [],
	couplings: [],
});

test("the generator makes every kind of record", () => {
	assert.deepEqual(Object.keys(PAYLOADS).sort(), Object.values(KIND).sort());
});

for (const [subject, pattern] of Object.entries({
	"every kind": /./,
	transports: /^(transport|stop|task|damage|label|goods)\./,
	statuses: /^status\./,
	refuels: /^refuel\./,
	couplings: /^unit\./,
})) {
	test(`repeating, reordering or regrouping records of ${subject} changes nothing`, () => {
		const kinds = Object.values(KIND).filter(kind => pattern.test(kind));
		const anyCase = anyRecordsOf(kinds).chain(records =>
			fc.tuple(anyOf(records), anySendingOf(records)),
		);
		fc.assert(
			fc.property(anyCase, ([records, batches]) => {
				const data = startingData();
				assert.deepEqual(batches.reduce(applyRecords, data), applyRecords(data, records));
				assert.deepEqual(data, startingData());
			}),
			{
				seed: 1,
				numRuns: Number(process.env.SCHEDULES ?? 300),
				includeErrorInReport: true,
			},
		);
	});
}

test("whatever the records, at most one status is open and a unit is coupled to at most one vehicle", () => {
	const kinds = Object.values(KIND).filter(kind => /^(status|unit)\./.test(kind));
	fc.assert(
		fc.property(anyRecordsOf(kinds), records => {
			const { statuses, couplings } = applyRecords(startingData(), records);
			const picked = statuses.filter(one => !one.removed && !one.manual);
			assert.equal(picked.filter(one => !one.end).length, Math.min(picked.length, 1));
			const coupled = couplings.filter(one => one.coupledAt && !one.uncoupledAt);
			assert.equal(new Set(coupled.map(one => unitKey(one.unitId))).size, coupled.length);
		}),
		{ seed: 1, numRuns: 300 },
	);
});
