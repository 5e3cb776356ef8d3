import { adoptTransport } from "../contract/apply/adoptTransport.js";
import { compact } from "../contract/apply/entries.js";
import { applyRecords } from "../contract/applyRecords.js";
import { isDecision } from "../contract/vocabulary.js";
import { OFFICE } from "./audiences.js";
import { requireDriver } from "./fleet.js";

// An order is the dispatcher's side of a transport: its plan, and who has had it.
export const findOrder = ({ store }, id) => store.get(OFFICE, "orders", id);

export const transportTopic = id => `transport:${id}`;
export const recordsOfTransport = ({ store }, id) =>
	store.recordsOfTopic(transportTopic(id));

// The phone's clock is the last resort, for a decision that names no revision.
export const wasMadeBefore = (offer, record) =>
	record.payload.revision === undefined
		? isDecision(record) && offer.isRepeat && record.at < offer.at
		: record.payload.revision < offer.revision;

/** The plan with every record applied, and the decisions that no longer count. */
export const viewOfOrder = (desk, { plan, offer, withdrawnAt, driverIds }) => {
	const formerNames = new Map(
		driverIds
			.filter(id => id !== plan.driverId)
			.map(id => [id, requireDriver(desk, id).name]),
	);
	const records = recordsOfTransport(desk, plan.id).map((record, index) =>
		compact({
			...record,
			driverName: formerNames.get(record.driverId),
			earlierOffer:
				index < offer.recordsBefore || wasMadeBefore(offer, record) || undefined,
		}),
	);
	const isPast = record => isDecision(record) && record.earlierOffer;
	const { transports } = applyRecords(
		{ transports: [adoptTransport(compact({ ...plan, withdrawnAt }))] },
		records.filter(record => !isPast(record)),
	);
	return { transport: transports[0], pastDecisions: records.filter(isPast), records };
};

export const statusOfTransport = (desk, id) =>
	viewOfOrder(desk, findOrder(desk, id)).transport.status;
