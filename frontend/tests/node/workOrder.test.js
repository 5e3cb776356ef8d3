import assert from "node:assert/strict";
import { test } from "node:test";
import {
	selectOpenStatus,
	selectTransports,
} from "../../store/selectors/viewSelectors.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import { acceptTransport } from "../../store/thunks/transportThunks.js";
import { arriveAtStop, departFromStop } from "../../store/thunks/visitThunks.js";
import { nextStopKey, workInOrder } from "../../utils/rules/workOrder.js";
import { at, labels, roundOf, scan, SHUT } from "./support/round.js";
import { HOUR, MINUTE, startShift } from "./support/world.js";

const open = (from, to) => ({ windowFrom: from && at(from), windowTo: to && at(to) });
const first = transportId => ({ transportId, stopId: "s1" });
const load = id => [arriveAtStop(first(id)), departFromStop(first(id))];

/** The driver has accepted these jobs, and it is 14:05. */
const startWith = async jobs => {
	const plans = Object.entries(jobs).map(([id, stops]) => roundOf(stops, { id }));
	const { phone, dispatcher, pass } = await startShift({ plan: plans[0] });
	for (const plan of plans.slice(1)) dispatcher.putTransport(plan);
	await pass();
	const tap = async (...actions) => {
		for (const action of actions) await phone.dispatch(action);
		await pass(MINUTE);
	};
	await tap(...plans.map(({ id }) => acceptTransport(id)));
	const day = () => [phone.select(selectTransports), Date.parse(at("14:05"))];
	const order = (errorMs = 0) =>
		workInOrder(day()[0], day()[1] + errorMs, errorMs)
			.map(({ id }) => id)
			.join(" ");
	return { phone, tap, order, next: () => nextStopKey(...day()) };
};

const EVENING = { B: [open("18:00", "19:00"), {}], C: [open("20:00", "21:00"), {}] };

test("a loaded job that can be delivered comes before loads that open later, also by a wrong clock", async () => {
	const { tap, order, next } = await startWith({
		...EVENING,
		A: [{}, open("15:00", "22:00")],
	});
	await tap(...load("A"));
	assert.deepEqual([order(), order(5 * HOUR)], ["A B C", "A B C"]);
	assert.deepEqual(next(), { transportId: "A", stopId: "s2" });
});

test("a job is as urgent as the earliest deadline among its stops", async () => {
	const { order } = await startWith({
		...EVENING,
		anytime: [{}],
		L: [open("12:00", "17:00")],
		K: [open("12:00", "22:00"), open("15:00", "16:00")],
	});
	assert.equal(order(), "K L anytime B C");
});

test("goods on board go first unless another job is due sooner, or they can't be delivered yet", async () => {
	const { tap, order } = await startWith({
		evening: [open(undefined, "20:00")],
		urgent: [open(undefined, "15:00")],
		night: [{}, open("22:00", "23:00")],
		loaded: [{}, {}],
	});
	await tap(...load("night"), ...load("loaded"));
	assert.equal(order(), "urgent loaded evening night");
});

test("the stop that the driver is at comes first, until they arrive at another", async () => {
	const { tap, order, next } = await startWith({
		done: [{ tasks: labels("A") }],
		urgent: [open(undefined, "15:00")],
		other: [{}, {}],
	});
	await tap(arriveAtStop(first("done")), scan(first("done"), "A"));
	assert.equal(order(), "done urgent other");
	await tap(arriveAtStop(first("other")));
	assert.equal(order(), "other urgent");
	await tap(departFromStop(first("other")));
	assert.deepEqual([order(), next()], ["urgent other", first("urgent")]);
	await tap(departFromStop(first("urgent"), { ...SHUT, comeBack: true }));
	assert.equal(order(), "other urgent");
});

test("a wait belongs to the job at whose stop the truck stands, with another on board", async () => {
	const { phone, tap } = await startWith({ A: [{}, {}], B: [{}, {}] });
	await tap(...load("A"));
	await tap(arriveAtStop(first("B")), openStatus({ activity: "waiting" }));
	assert.equal(phone.select(selectOpenStatus).transportId, "B");
});
