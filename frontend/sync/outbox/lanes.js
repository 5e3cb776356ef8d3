import { LIMITS } from "../../../contract/limits.js";
import {
	isPending,
	onTheWire,
	savedRecordsOf,
} from "../../store/slices/outboxRecords.js";
import { outboxActions } from "../../store/slices/outboxSlice.js";
import { positionsIn } from "../storage/positionRows.js";
import { fileLane } from "./fileLane.js";
import { sendBatch } from "./sendBatch.js";

/*
 * A lane is one class of traffic:
 *   waiting(outbox, owner)    its unsent units, in the order made
 *   hasRoom(requests)         whether to start a request beside those under way
 *   take(units)               the units of the next request
 *   send(units, context)      answers {later: Map of unit id to reason, failure?},
 *                             with `retryInMs` for a failure that does not count as a try
 */

// A character can take three bytes, and the body must stay under the service's limit.
const BATCH_CHARACTERS = LIMITS.jsonBytes / 4;
const POSITION_BATCHES_AT_ONCE = 2;

const takeUpTo = (units, limit, sizeOf) => {
	let total = 0;
	const end = units.findIndex(unit => (total += sizeOf(unit)) > limit);
	return end === -1 ? units : units.slice(0, Math.max(end, 1));
};

const idsOf = units => units.map(unit => unit.id);

const recordLane = ({ dispatch }) => ({
	waiting: (outbox, owner) => savedRecordsOf(outbox, owner).filter(isPending),
	hasRoom: requests => requests.length === 0,
	take: items =>
		takeUpTo(
			items.slice(0, LIMITS.batchRecords),
			BATCH_CHARACTERS,
			record => JSON.stringify(onTheWire(record)).length,
		),
	send: async (items, context) => {
		const { verdicts, failure } = await sendBatch(items.map(onTheWire), context);
		const later = new Map();
		const answered = {};
		for (const [id, verdict] of Object.entries(verdicts)) {
			if (verdict.later) later.set(id, verdict.later);
			else answered[id] = verdict;
		}
		if (Object.keys(answered).length > 0)
			dispatch(outboxActions.recordsAnswered(answered));
		return { later, failure };
	},
});

const positionLane = ({ dispatch, commit }) => ({
	waiting: ({ positions }, owner) =>
		positions.filter(row => row.owner === owner && isPending(row)),
	hasRoom: requests => requests.length < POSITION_BATCHES_AT_ONCE,
	take: rows => takeUpTo(rows, LIMITS.batchRecords, row => row.count),
	send: async (rows, context) => {
		const packed = rows.map(row => ({ row, records: positionsIn(row) }));
		const all = packed.flatMap(({ records }) => records);
		const { verdicts, failure } = await sendBatch(all, context);

		const later = new Map();
		for (const { row, records } of packed) {
			const delayed = records.find(({ id }) => verdicts[id]?.later);
			if (delayed) later.set(row.id, verdicts[delayed.id].later);
		}
		const answered = all.filter(({ id }) => verdicts[id] && !verdicts[id].later);
		const refused = answered.filter(({ id }) => verdicts[id].error);
		if (refused.length > 0) {
			const lastError = verdicts[refused[0].id].error;
			const shelf = { owner: context.link.owner, state: "failed", lastError };
			dispatch(outboxActions.positionsAdded({ shelf, records: refused }));
			await commit().catch(() => {});
		}
		if (answered.length > 0) {
			dispatch(
				outboxActions.positionsAnswered({ rowIds: idsOf(rows), ids: idsOf(answered) }),
			);
		}
		return { later, failure };
	},
});

/** In order of priority. */
export const createLanes = parts => [
	recordLane(parts),
	fileLane(parts, { signatures: true }),
	positionLane(parts),
	fileLane(parts, { signatures: false }),
];
