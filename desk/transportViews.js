import { adoptTransport } from "../contract/apply/adoptTransport.js";
import { offPlanStops } from "../contract/apply/offPlanStops.js";
import { applyRecords } from "../contract/applyRecords.js";
import { definedFields } from "../contract/definedFields.js";
import { isDecision } from "../contract/vocabulary.js";
import { OFFICE } from "./audiences.js";
import { requireDriver } from "./fleet.js";
import { Refusal } from "./refusal.js";

// An order is the dispatcher's side of a transport: its plan, and who has had it.
export const findOrder = ({ store }, id) => store.get(OFFICE, "orders", id);

/** Who has a transport, and under which offer: all that an arriving record needs. */
export const findOffer = ({ store }, id) => store.get(OFFICE, "offers", id);

export const requireOrder = (desk, id) => {
	const order = findOrder(desk, id);
	if (!order) throw new Refusal(404, `There is no transport "${id}".`);
	return order;
};

export const transportTopic = id => `transport:${id}`;
export const recordsOfTransport = ({ store }, id) =>
	store.records({ topic: transportTopic(id) });

// The phone's clock is the last resort, for a decision that names no revision.
export const wasMadeBefore = (offer, record) =>
	record.payload.revision === undefined
		? isDecision(record) && offer.isRepeat && record.at < offer.at
		: record.payload.revision < offer.revision;

// An offer's `recordsTakenOver` finished it before a new offer came to open what was blocked.
const stampsOf = (offer, record, index) =>
	index < offer.recordsTakenOver && !isDecision(record)
		? { takenOver: true }
		: {
				earlierOffer:
					index < offer.recordsBefore || wasMadeBefore(offer, record) || undefined,
			};

/** The plan with every record applied, and the decisions that no longer count. */
export const viewOfOrder = (desk, { plan, offer, withdrawnAt, driverIds, removed }) => {
	const formerNames = new Map(
		driverIds
			.filter(id => id !== plan.driverId)
			.map(id => [id, requireDriver(desk, id).name]),
	);
	const records = recordsOfTransport(desk, plan.id).map((record, index) =>
		definedFields({
			...record,
			driverName: formerNames.get(record.driverId),
			...stampsOf(offer, record, index),
		}),
	);
	const isPast = record => isDecision(record) && record.earlierOffer;
	const offered = definedFields({ ...plan, offerRevision: offer.revision, withdrawnAt });
	const { transports } = applyRecords(
		{ transports: [adoptTransport(offered)] },
		records.filter(record => !isPast(record)),
	);
	const [transport] = transports;
	// Only the service still knows what a removed task was, if its result does not say.
	const hasProblems =
		transport.hasProblems ||
		offPlanStops(transport, removed).some(stop => stop.problems.length > 0);
	return {
		transport: { ...transport, hasProblems },
		pastDecisions: records.filter(isPast),
		records,
	};
};
