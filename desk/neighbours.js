import { uniqBy } from "es-toolkit";
import { KIND } from "../contract/vocabulary.js";
import { ofDriver, ofVehicle } from "./audiences.js";
import { trueTime } from "./phoneClocks.js";

/* The part of a list that new records can change, so that its length costs nothing. */

// Enough to reach past those that were taken back, or entered by hand.
const BEFORE = 20;

const statusIdsIn = ({ id, payload: { follows, replaces, targetId } }) =>
	[id, follows, replaces, targetId].filter(Boolean);

export const statusesAround = ({ store, now }, records, driverId) => {
	const audience = ofDriver(driverId);
	const find = ids => ids.flatMap(id => store.get(audience, "statuses", id) ?? []);
	const named = find(records.flatMap(statusIdsIn));
	const [from] = [
		...records.map(record => trueTime(record.payload.start ?? record.at, record, now())),
		...named.flatMap(status =>
			status.start ? trueTime(status.start, status, now()) : [],
		),
	].sort();
	// Whatever their clocks said, the open one is among the last to arrive.
	const lastOpened = store.records({ driverId, kind: KIND.statusOpened }, BEFORE);
	const around = [
		...store.list(audience, "statuses", { to: from, last: BEFORE }),
		...store.list(audience, "statuses", { from }),
		...find(lastOpened.map(({ id }) => id)),
		...named,
	];
	return uniqBy(around, ({ id }) => id);
};

/** A unit's records that arrived since the earliest time that `records` touch, and some before. */
export const unitRecordsAround = ({ store }, records, topic) => {
	const coupledAt = ({ vehicleId, couplingId }) =>
		(couplingId && store.get(ofVehicle(vehicleId), "couplings", couplingId)?.coupledAt) ||
		[];
	const [from] = records
		.flatMap(({ at, payload }) => [at, coupledAt(payload)].flat())
		.sort();
	for (let last = records.length + 2 * BEFORE; ; last *= 4) {
		const found = store.records({ topic }, last);
		if (found.length < last || found[BEFORE].receivedAt <= from) return found;
	}
};
