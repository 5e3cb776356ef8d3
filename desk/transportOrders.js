import { planSchema } from "../contract/schemas/transports.js";
import { ofDriver, OFFICE } from "./audiences.js";
import { alertDriver, requireDriver } from "./fleet.js";
import { refuseConflict, refuseIfDone } from "./planConflicts.js";
import { publish } from "./publish.js";
import { publishTransport, settleTransports } from "./publishTransports.js";
import { readOrRefuse } from "./refusal.js";
import { getTransport } from "./transportRecord.js";
import {
	findOrder,
	recordsOfTransport,
	requireOrder,
	statusOfTransport,
} from "./transportViews.js";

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
const removedBy = (plan, known) => {
	const missing = (partsOf, earlier) => {
		const planned = new Set(partsOf(plan).map(part => part.id));
		return [...earlier, ...partsOf(known.plan)].filter(part => !planned.has(part.id));
	};
	return {
		stops: missing(stopsOf, known.removed.stops),
		tasks: missing(tasksOf, known.removed.tasks),
	};
};

const needsNewOffer = (desk, plan, known) =>
	!known ||
	known.withdrawnAt !== undefined ||
	known.plan.driverId !== plan.driverId ||
	statusOfTransport(desk, plan.id) === "rejected";

const contentOf = ({ revision, createdAt, ...content }) => JSON.stringify(content);

export const getPlan = (desk, id) => requireOrder(desk, id).plan;

/** Sends a transport, or changes the one with its id. `intent` is for `refuseConflict`. */
export const putTransport = (desk, input, intent) => {
	const { offerRevision, ...given } = readOrRefuse(planSchema, input);
	const { id, driverId } = given;
	requireDriver(desk, driverId);
	const known = findOrder(desk, id);
	const isNewOffer = needsNewOffer(desk, given, known);
	if (!isNewOffer && contentOf(given) === contentOf(known.plan)) {
		return getTransport(desk, id);
	}

	if (known) refuseConflict(desk, id, intent);

	const at = desk.timeNow();
	const plan = {
		...given,
		createdAt: given.createdAt ?? known?.plan.createdAt ?? at,
		revision: Math.max(given.revision ?? 0, (known?.plan.revision ?? 0) + 1),
	};
	if (known && known.plan.driverId !== driverId) {
		const withdrawal = { id, withdrawnAt: known.withdrawnAt ?? at };
		publish(desk, ofDriver(known.plan.driverId), "transports", withdrawal);
		if (!known.withdrawnAt)
			alertDriver(desk, known.plan.driverId, "transports", withdrawal);
	}
	const driverIds = known?.driverIds ?? [];
	const newOffer = () => ({
		at,
		revision: plan.revision,
		recordsBefore: recordsOfTransport(desk, id).length,
		isRepeat: driverIds.includes(driverId),
	});
	saveOrder(desk, {
		plan,
		offer: isNewOffer ? newOffer() : known.offer,
		driverIds: [...new Set([...driverIds, driverId])],
		removed: known ? removedBy(plan, known) : { stops: [], tasks: [] },
	});
	return getTransport(desk, id);
};

export const withdrawTransport = (desk, id, { spareDone } = {}) => {
	const order = requireOrder(desk, id);
	if (!order.withdrawnAt) {
		if (spareDone) refuseIfDone(desk, id, "it can't be withdrawn.");
		saveOrder(desk, { ...order, withdrawnAt: desk.timeNow() });
	}
	return getTransport(desk, id);
};
