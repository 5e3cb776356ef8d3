import { sumBy } from "es-toolkit";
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
 * A lane is one class of traffic, of records, rows of positions or files:
 *   waiting(outbox, owner)   what is unsent, in the order made
 *   atOnce                   the most requests side by side
 *   leastBytes(first)        what a request can't go below, if it can't shrink
 *   take(due, size)          what the next request is for; `size(left, isKeptIfCut?)` is in bytes
 *   send(taken, context)     answers {later?: Map of id to reason, failure?, wasCutOff?: all that it sent is lost}
 */

// A character can take three bytes, and the body must stay under the service's limit.
const BATCH_CHARACTERS = LIMITS.jsonBytes / 4;

const takeUpTo = (list, limit, sizeOf) => {
	let total = 0;
	const end = list.findIndex(one => (total += sizeOf(one)) > limit);
	return end === -1 ? list : list.slice(0, Math.max(end, 1));
};

const lengthOf = record => JSON.stringify(onTheWire(record)).length;

const batchOf = (records, size) => {
	const most = takeUpTo(
		records.slice(0, LIMITS.batchRecords),
		BATCH_CHARACTERS,
		lengthOf,
	);
	// The record that crosses the line goes too, so that no sliver is left over.
	const fitting = takeUpTo(most, size(sumBy(most, lengthOf)), lengthOf);
	return most.slice(0, fitting.length + 1);
};

const idsOf = list => list.map(({ id }) => id);

const recordLane = ({ dispatch }) => ({
	waiting: (outbox, owner) => savedRecordsOf(outbox, owner).filter(isPending),
	atOnce: 1,
	take: batchOf,
	send: async (records, context) => {
		const { verdicts, failure } = await sendBatch(records.map(onTheWire), context);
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
	atOnce: 2,
	// As a record, a position is twice as long as its line in a row.
	take: (rows, size) =>
		takeUpTo(
			takeUpTo(rows, LIMITS.batchRecords, row => row.count),
			size(),
			row => 2 * row.text.length,
		),
	send: async (rows, context) => {
		const packed = rows.map(row => ({ row, records: positionsIn(row) }));
		const all = batchOf(
			packed.flatMap(({ records }) => records),
			context.size,
		);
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
