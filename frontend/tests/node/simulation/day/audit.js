import assert from "node:assert/strict";
import {
	hasCount,
	hasLabels,
	LOAD,
	palletsAt,
	palletsFor,
	TRUCK,
} from "./physicalDay.js";

/* Holds what a phone or dispatch says against the day as it was. */

const sum = (list, numberOf) => list.reduce((total, one) => total + numberOf(one), 0);

/** `onBoard` may name a pallet, count it, or say that all of a stop's goods are there. */
export const auditOnBoard = (day, onBoard) => {
	const aboard = palletsAt(day, TRUCK);
	const goodsFor = stopId =>
		palletsFor(
			day,
			day.plan.stops.find(({ id }) => id === stopId),
		);
	const said = sum(onBoard, ({ stopId, code, number }) =>
		code ? 1 : (number ?? goodsFor(stopId).length),
	);
	assert.equal(said, aboard.length, `Pallets on board: ${JSON.stringify(onBoard)}`);
	for (const { code } of onBoard.filter(one => one.code))
		assert.ok(
			aboard.some(pallet => pallet.code === code),
			`${code} is not on the truck`,
		);
};

export const auditOutcome = (day, stop, outcome, { isOfLastPlan }) => {
	const visits = day.visits.filter(({ stopId }) => stopId === stop.id);
	if (visits.length === 0) return assert.equal(outcome, undefined);
	const at = `at ${stop.id}: ${JSON.stringify(outcome)}`;
	assert.ok(outcome, `No outcome at ${stop.id}`);

	assert.deepEqual(
		outcome.attempts.map(
			({ place = outcome.place, arrivedAt, departedAt, waitedMin }) => ({
				...{ place: place.name, arrivedAt, departedAt, waitedMin },
			}),
		),
		visits.map(({ place, arrivedAt, departedAt, waitedMin }) => ({
			...{ place, arrivedAt, departedAt, waitedMin },
		})),
	);
	assert.equal(
		outcome.signerName,
		visits.findLast(({ signer }) => signer)?.signer,
		`The signer ${at}`,
	);

	const pallets = palletsFor(day, stop);
	const taken = pallets.filter(({ at: where }) =>
		stop.id === LOAD ? where !== "nowhere" : visits.includes(where),
	);
	for (const {
		planned,
		handedOver,
		refused,
		missing,
		other = 0,
		open = 0,
	} of outcome.goods)
		assert.equal(
			handedOver + refused + missing + other + open,
			planned,
			`A line's sum ${at}`,
		);
	if (hasLabels(stop))
		assert.deepEqual(
			outcome.goods.filter(line => line.code && line.handedOver).map(({ code }) => code),
			taken.map(({ code }) => code),
			`The labels handed over ${at}`,
		);
	if (hasCount(stop))
		assert.equal(
			outcome.goods.find(({ unit }) => unit).handedOver,
			taken.length,
			`The count ${at}`,
		);

	if (outcome.state !== "open") {
		const state =
			{ [pallets.length]: "served", 0: "not_served" }[taken.length] ?? "partly";
		assert.equal(outcome.state, state, `The state ${at}`);
	}
	if (isOfLastPlan)
		assert.equal(
			outcome.problems.includes("misplaced"),
			stop.id !== LOAD && taken.some(({ at: visit }) => visit.place !== stop.name),
			`Whether goods went to the wrong place ${at}`,
		);
	return undefined;
};

/** The truck is at a stop or on the road, and the status says which, and whether it is loaded. */
export const auditStatuses = (day, statuses) => {
	const activityAt = ms =>
		statuses.findLast(({ start }) => Date.parse(start) <= ms)?.activity;
	const HALF_A_MINUTE = 30_000;
	for (const { stopId, arrivedAt, departedAt, waitedMin, isLoadedAfter } of day.visits) {
		const [from, to] = [arrivedAt, departedAt].map(Date.parse);
		const working = stopId === LOAD ? "loading" : "unloading";
		assert.deepEqual(
			[from + HALF_A_MINUTE, to - HALF_A_MINUTE, to + HALF_A_MINUTE].map(activityAt),
			[
				waitedMin > 0 ? "waiting" : working,
				working,
				isLoadedAfter ? "driving_loaded" : "driving_empty",
			],
		);
	}
};
