import { difference, differenceBy, omit } from "es-toolkit";
import { LIMITS } from "../../../contract/limits.js";
import {
	addPositions,
	countPositions,
	markSent,
	markUnsent,
	positionsIn,
	thinOldest,
	unsentRows,
} from "../../sync/storage/positionRows.js";
import { markRedone, syncStateOfPart } from "./outboxRecords.js";
import { createPlainSlice } from "./plainSlice.js";

const initialState = {
	items: [],
	positions: [],
	unsavedIds: [],
	waitingReason: null,
	percentSent: {},
};

const idOf = ({ id }) => id;

const withChanged = (list, ids, change) => {
	const chosen = new Set(ids);
	return list.map(one => (chosen.has(one.id) ? change(one) : one));
};

const withVerdict = ({ lastError, ...part }, { error }) =>
	error ? { ...part, state: "failed", lastError: error } : { ...part, state: "sent" };

const withFileChanged = (items, { recordId, fileId }, change) =>
	withChanged(items, [recordId], record => ({
		...record,
		files: withChanged(record.files, [fileId], change),
	}));

/** Changes each part of the chosen records and rows whose sync state is one of `syncStates`, and `marks` the record. */
const withPartsChanged = ({ items, positions }, { ids, syncStates, marks }, change) => {
	const isMeant = part => syncStates.includes(syncStateOfPart(part));
	const changed = part => (isMeant(part) ? change(part) : part);
	return {
		items: withChanged(items, ids, record =>
			[record, ...record.files].some(isMeant)
				? { ...changed(record), ...marks, files: record.files.map(changed) }
				: record,
		),
		positions: withChanged(positions, ids, changed),
	};
};

const reopened = ({ lastError, setAside, ...part }) => ({ ...part, state: "pending" });

// What dispatch once had belongs on its record, even if the driver has corrected it since.
const unsentPart = part =>
	part.state === "sent" ? { ...part, state: "pending", redone: undefined } : part;

const unsent = ({ fetchedAt, wasRetried, ...record }) => ({
	...unsentPart(record),
	wasResent: true,
	files: record.files.map(file =>
		file.state === "sent" ? { ...unsentPart(file), wasSent: true } : file,
	),
});

const withinLimit = rows =>
	countPositions(unsentRows(rows)) > LIMITS.unsentPositions
		? withinLimit(thinOldest(rows))
		: rows;

const slice = createPlainSlice({
	name: "outbox",
	initialState,
	reducers: {
		recordsStaged: ({ items, unsavedIds }, added) => ({
			items: items.concat(added),
			unsavedIds: [...unsavedIds, ...added.map(idOf)],
		}),

		recordsSaved: ({ items, unsavedIds }, ids) => ({
			items: items.slice(-ids.length).reduce(markRedone, items),
			unsavedIds: difference(unsavedIds, ids),
		}),

		recordsRemoved: ({ items, unsavedIds }, ids) => {
			const removed = new Set(ids);
			return {
				items: items.filter(record => !removed.has(record.id)),
				unsavedIds: difference(unsavedIds, ids),
			};
		},

		/** `verdicts` maps an id to `{}` if the record was stored, or to `{error}`. */
		recordsAnswered: ({ items }, verdicts) => ({
			items: withChanged(items, Object.keys(verdicts), record =>
				withVerdict(record, verdicts[record.id]),
			),
		}),

		wordsKept: ({ items }, wordsById) => ({
			items: withChanged(items, wordsById.keys(), record => ({
				...record,
				keptWords: wordsById.get(record.id),
			})),
		}),

		uploadBegun: ({ items }, { partUrl, ...which }) => ({
			items: withFileChanged(items, which, file => ({ ...file, partUrl })),
		}),

		uploadProgressed: ({ percentSent }, { fileId, percent }) => ({
			percentSent: { ...percentSent, [fileId]: percent },
		}),

		fileAnswered: ({ items, percentSent }, { error, ...which }) => ({
			items: withFileChanged(items, which, ({ partUrl, ...file }) =>
				withVerdict(file, { error }),
			),
			percentSent: omit(percentSent, [which.fileId]),
		}),

		/** A record or a row of positions leaves once it is sent whole, and kept elsewhere. */
		recordsFetched: ({ items, positions }, { records, leaving, at }) => ({
			items: withChanged(differenceBy(items, leaving, idOf), records.map(idOf), record =>
				record.fetchedAt ? record : { ...record, fetchedAt: at },
			),
			positions: differenceBy(positions, leaving, idOf),
		}),

		/** What was sent of `records` waits again, and before all else, so does what was `kept`. */
		sentReopened: ({ items, positions }, { owner, records, kept }) => {
			const back = differenceBy(kept, items, idOf).filter(({ payload }) => payload);
			const firstSeq = (items[0]?.seq ?? 1) - back.length;
			const rows = positions.map(row => (row.owner === owner ? markUnsent(row) : row));
			const shelf = { owner, state: "pending" };
			const keptPositions = kept.filter(({ text }) => text).flatMap(positionsIn);
			return {
				items: [
					...back.map((record, index) => unsent({ ...record, seq: firstSeq + index })),
					...withChanged(items, records.map(idOf), unsent),
				],
				positions: withinLimit(addPositions(rows, shelf, keptPositions)),
			};
		},

		failuresReopened: (outbox, which) => withPartsChanged(outbox, which, reopened),

		failuresSetAside: (outbox, ids) =>
			withPartsChanged(outbox, { ids, syncStates: ["failed"] }, part => ({
				...part,
				setAside: true,
			})),

		positionsAdded: ({ positions }, { shelf, records }) => ({
			positions: withinLimit(addPositions(positions, shelf, records)),
		}),

		positionsAnswered: ({ positions }, { rowIds, ids }) => {
			const sentIds = new Set(ids);
			return { positions: withChanged(positions, rowIds, row => markSent(row, sentIds)) };
		},

		sentPositionsDropped: ({ positions }) => ({ positions: unsentRows(positions) }),

		positionsThinned: ({ positions }) => ({ positions: thinOldest(positions) }),

		thinningUndone: (_, positions) => ({ positions }),

		waitingReasonSet: (_, waitingReason) => ({ waitingReason }),
	},
});

export const outboxReducer = slice.reducer;
export const outboxActions = slice.actions;
