import { differenceBy, union } from "es-toolkit";
import { planSchema } from "../contract/schemas/transports.js";
import { ofDriver, OFFICE } from "./audiences.js";
import { alertDriver, requireDriver } from "./fleet.js";
import { publish } from "./publish.js";
import { publishTransport, settleTransports } from "./publishTransports.js";
import { readOrRefuse, Refusal } from "./refusal.js";
import { withdrawalQuerySchema } from "./requests.js";
import { getTransport } from "./transportRecord.js";
import {
	findOrder,
	recordsOfTransport,
	requireOrder,
	viewOfOrder,
} from "./transportViews.js";

const statusOf = (desk, order) => viewOfOrder(desk, order).transport.status;

/** What ended its offer, if anything has. Sending the plan again then makes a new one. */
const endingOf = (desk, order) =>
	order.withdrawnAt ? "withdrawn" : statusOf(desk, order) === "rejected" && "rejected";

/** Changes whenever sending the same plan would come to mean something else. */
const versionOf = (desk, order) =>
	[order.plan.revision, endingOf(desk, order)].filter(Boolean).join("-");

export const getPlan = (desk, id) => {
	const order = requireOrder(desk, id);
	return { plan: order.plan, version: versionOf(desk, order) };
};

const refuseIfDone = (desk, order, consequence) => {
	if (statusOf(desk, order) === "done")
		throw new Refusal(409, `Transport "${order.plan.id}" is done, so ${consequence}`);
};

/** A plan may have to be the first (`mustBeNew`), leave finished work alone (`spareDone`), or follow one of `versions`. */
const refuseConflict = (desk, known, { mustBeNew, spareDone, versions } = {}) => {
	const { id } = known.plan;
	if (spareDone) refuseIfDone(desk, known, "a new one needs another id.");
	if (mustBeNew) {
		const advice = "Change that one, or use another id.";
		throw new Refusal(412, `There is a transport "${id}" already. ${advice}`);
	}
	if (versions && !versions.includes(versionOf(desk, known)))
		throw new Refusal(412, `Transport "${id}" has changed since you opened it.`);
};

const saveOrder = (desk, order) => {
	const { id, driverId } = order.plan;
	desk.store.put(OFFICE, "orders", id, order);
	alertDriver(desk, driverId, "transports", publishTransport(desk, order));
	// So that few are ever unsettled, even where nobody lists them.
	settleTransports(desk, driverId);
};

const stopsOf = plan => plan.stops.map(({ tasks, ...stop }) => stop);
const tasksOf = plan =>
	plan.stops.flatMap(stop => stop.tasks.map(task => ({ ...task, stopId: stop.id })));

// Kept so that work on a removed stop or task can still be named.
const removedBy = (plan, { plan: before, removed }) => ({
	stops: differenceBy([...removed.stops, ...stopsOf(before)], plan.stops, ({ id }) => id),
	tasks: differenceBy(
		[...removed.tasks, ...tasksOf(before)],
		tasksOf(plan),
		({ id }) => id,
	),
});

const takeFromDriver = (desk, { plan: { id, driverId }, withdrawnAt }) => {
	const withdrawal = { id, withdrawnAt: withdrawnAt ?? desk.timeNow() };
	publish(desk, ofDriver(driverId), "transports", withdrawal);
	if (!withdrawnAt) alertDriver(desk, driverId, "transports", withdrawal);
};

const contentOf = ({ revision, createdAt, ...content }) => JSON.stringify(content);

/** Sends a transport, or changes the one with its id. `intent` is for `refuseConflict`. */
export const putTransport = (desk, input, intent) => {
	const { offerRevision, ...given } = readOrRefuse(planSchema, input);
	const { id, driverId } = given;
	requireDriver(desk, driverId);
	const known = findOrder(desk, id);
	const isSameDriver = known?.plan.driverId === driverId;
	const isSameOffer = isSameDriver && !endingOf(desk, known);
	if (isSameOffer && contentOf(given) === contentOf(known.plan))
		return getTransport(desk, id);
	if (known) refuseConflict(desk, known, intent);
	if (known && !isSameDriver) takeFromDriver(desk, known);

	const at = desk.timeNow();
	const plan = {
		...given,
		createdAt: given.createdAt ?? known?.plan.createdAt ?? at,
		revision: Math.max(given.revision ?? 0, (known?.plan.revision ?? 0) + 1),
	};
	const driverIds = known?.driverIds ?? [];
	const newOffer = () => ({
		at,
		revision: plan.revision,
		recordsBefore: recordsOfTransport(desk, id).length,
		isRepeat: driverIds.includes(driverId),
	});
	saveOrder(desk, {
		plan,
		offer: isSameOffer ? known.offer : newOffer(),
		driverIds: union(driverIds, [driverId]),
		removed: known ? removedBy(plan, known) : { stops: [], tasks: [] },
	});
	return getTransport(desk, id);
};

export const withdrawTransport = (desk, id, query = {}) => {
	const { spareDone } = readOrRefuse(withdrawalQuerySchema, query);
	const order = requireOrder(desk, id);
	if (!order.withdrawnAt) {
		if (spareDone) refuseIfDone(desk, order, "it can't be withdrawn.");
		saveOrder(desk, { ...order, withdrawnAt: desk.timeNow() });
	}
	return getTransport(desk, id);
};
