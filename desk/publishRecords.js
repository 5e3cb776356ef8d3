import { amendedRefuelId } from "../contract/apply/applyToRefuels.js";
import { byTime } from "../contract/apply/entries.js";
import { applyRecords, LIST_OF_KIND } from "../contract/applyRecords.js";
import { unitKey } from "../contract/vocabulary.js";
import { ofDriver, OFFICE, ofVehicle } from "./audiences.js";
import { publish } from "./publish.js";
import { findOrder, publishTransport, transportTopic } from "./transportViews.js";

const unitTopic = unitId => `unit:${unitKey(unitId)}`;
const refuelTopic = id => `refuel:${id}`;
const distinct = (records, field) =>
	new Set(records.map(({ payload }) => payload[field]));

const TOPICS = {
	transports: ({ payload }) => transportTopic(payload.transportId),
	couplings: ({ payload }) => unitTopic(payload.unitId),
	refuels: record => amendedRefuelId(record) && refuelTopic(amendedRefuelId(record)),
};

/** Records of one topic are applied together, whoever made them. */
export const topicOf = record => TOPICS[LIST_OF_KIND[record.kind]]?.(record);

export const positionOf = ({ id, at, payload }) => ({ id, at, ...payload });

const changedBy = (records, list, entries = []) => {
	const before = new Set(entries);
	const after = applyRecords({ [list]: entries }, records)[list];
	return after.filter(entry => !before.has(entry));
};

/** For each list: how newly stored records of one driver reach the stored entries. */
export const publishRecords = {
	transports: (desk, records) => {
		for (const id of distinct(records, "transportId")) {
			publishTransport(desk, findOrder(desk, id));
		}
	},

	statuses: (desk, records, driverId) => {
		const trail = desk.store.list(ofDriver(driverId), "statuses");
		for (const status of changedBy(records, "statuses", trail)) {
			publish(desk, ofDriver(driverId), "statuses", status);
		}
	},

	messages: (desk, records, driverId) => {
		const ids = new Set(records.flatMap(({ id, payload }) => payload.messageIds ?? id));
		const named = [...ids].flatMap(
			id => desk.store.get(ofDriver(driverId), "messages", id) ?? [],
		);
		for (const message of changedBy(records, "messages", named)) {
			publish(desk, ofDriver(driverId), "messages", message);
		}
	},

	refuels: (desk, records) => {
		for (const record of records) {
			const audience = ofVehicle(record.payload.vehicleId);
			for (const id of [record.id, amendedRefuelId(record)].filter(Boolean)) {
				const known = desk.store.get(audience, "refuels", id) ?? { id };
				const amendments = desk.store.recordsOfTopic(refuelTopic(id));
				const refuel = changedBy([record, ...amendments], "refuels", [known]).find(
					entry => entry.id === id,
				);
				if (!refuel?.at) continue;
				publish(desk, audience, "refuels", refuel);
				publish(desk, ofDriver(refuel.driverId), "refuels", refuel);
			}
		}
	},

	couplings: (desk, records) => {
		for (const unitId of distinct(records, "unitId")) {
			const couplings = changedBy(
				desk.store.recordsOfTopic(unitTopic(unitId)),
				"couplings",
			);
			for (const coupling of couplings.filter(({ coupledAt }) => coupledAt)) {
				publish(desk, ofVehicle(coupling.vehicleId), "couplings", coupling);
			}
		}
	},

	positions: ({ store }, records, driverId) => {
		const known = store.get(OFFICE, "lastPositions", driverId) ?? [];
		const latest = records.map(positionOf).concat(known).sort(byTime("at")).at(-1);
		store.put(OFFICE, "lastPositions", driverId, latest);
	},
};
