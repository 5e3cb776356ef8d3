import { group } from "d3-array";
import { amendedRefuelId } from "../contract/apply/applyToRefuels.js";
import { byTime } from "../contract/apply/order.js";
import { applyRecords, LIST_OF_KIND } from "../contract/applyRecords.js";
import { CLOCK_TOLERANCE_MS } from "../contract/clocks.js";
import { definedFields } from "../contract/definedFields.js";
import { indexById } from "../contract/indexById.js";
import { unitKey } from "../contract/vocabulary.js";
import { ofDriver, OFFICE, ofVehicle } from "./audiences.js";
import { statusesAround, unitRecordsAround } from "./neighbours.js";
import { publish } from "./publish.js";

const unitTopic = unitId => `unit:${unitKey(unitId)}`;
const refuelTopic = id => `refuel:${id}`;

/** Records of one topic are applied together, whoever made them. A transport is a topic too. */
export const topicOf = record => {
	if (LIST_OF_KIND[record.kind] === "couplings") return unitTopic(record.payload.unitId);
	const refuelId = LIST_OF_KIND[record.kind] === "refuels" && amendedRefuelId(record);
	return refuelId ? refuelTopic(refuelId) : undefined;
};

export const positionOf = ({ id, at, payload, clockErrorMs }) =>
	definedFields({ id, at, ...payload, clockErrorMs });

// A phone learns the service's time only to the second.
const LEEWAY_MS = 2000;

/** A message from the future would stay below its answers. Those of one batch keep their order. */
const notAfter = now => (record, index) =>
	Date.parse(record.at) > now + LEEWAY_MS
		? { ...record, at: new Date(now + index).toISOString() }
		: record;

/** `entries` are part of a list, and those at its edges may change for that alone. */
const changedBy = (records, list, entries = []) => {
	const settle = given => applyRecords({ [list]: entries }, given)[list];
	const before = new Set(settle([]).map(entry => JSON.stringify(entry)));
	return settle(records).filter(entry => !before.has(JSON.stringify(entry)));
};

/** For each list but the transports: how newly stored records of one driver reach the stored entries. */
export const publishRecords = {
	statuses: (desk, records, driverId) => {
		const around = statusesAround(desk, records, driverId);
		for (const status of changedBy(records, "statuses", around)) {
			publish(desk, ofDriver(driverId), "statuses", status);
		}
	},

	messages: (desk, records, driverId) => {
		const ids = new Set(records.flatMap(({ id, payload }) => payload.messageIds ?? id));
		const named = [...ids].flatMap(
			id => desk.store.get(ofDriver(driverId), "messages", id) ?? [],
		);
		const dated = records.map(notAfter(desk.now()));
		for (const message of changedBy(dated, "messages", named)) {
			publish(desk, ofDriver(driverId), "messages", message);
		}
	},

	refuels: (desk, records) => {
		for (const record of records) {
			const audience = ofVehicle(record.payload.vehicleId);
			for (const id of [record.id, amendedRefuelId(record)].filter(Boolean)) {
				const known = desk.store.get(audience, "refuels", id) ?? { id };
				const amendments = desk.store.records({ topic: refuelTopic(id) });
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
		for (const [topic, ofUnit] of group(records, topicOf)) {
			const around = unitRecordsAround(desk, ofUnit, topic);
			const added = indexById(ofUnit);
			const earlier = around.filter(({ id }) => !added.has(id));
			const couplings = changedBy(ofUnit, "couplings", changedBy(earlier, "couplings"));
			for (const coupling of couplings.filter(({ coupledAt }) => coupledAt)) {
				publish(desk, ofVehicle(coupling.vehicleId), "couplings", coupling);
			}
		}
	},

	positions: ({ store, now }, records, driverId) => {
		// Where a wrong clock had a part, the one that came later is taken for the newer.
		const isSound = ({ at, clockErrorMs }) =>
			!clockErrorMs && Date.parse(at) - now() <= CLOCK_TOLERANCE_MS;
		const newer = (known, next) =>
			isSound(known) && isSound(next) && byTime("at")(known, next) > 0 ? known : next;
		const known = store.get(OFFICE, "lastPositions", driverId) ?? [];
		const latest = [known, records.map(positionOf)].flat().reduce(newer);
		store.put(OFFICE, "lastPositions", driverId, latest);
	},
};
