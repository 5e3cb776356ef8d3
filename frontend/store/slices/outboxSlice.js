import { indexById } from "../../../contract/indexById.js";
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

const without = (ids, removed) => ids.filter(id => !removed.includes(id));

const withVerdict = ({ lastError, ...part }, { error }) =>
	error ? { ...part, state: "failed", lastError: error } : { ...part, state: "sent" };

const withFileChanged = (items, { recordId, fileId }, change) =>
	items.map(record =>
		record.id === recordId
			? {
					...record,
					files: record.files.map(file => (file.id === fileId ? change(file) : file)),
				}
			: record,
	);

/** Changes each part of the chosen records and rows whose sync state is one of `syncStates`, and `marks` the record. */
const withPartsChanged = ({ items, positions }, { ids, syncStates, marks }, change) => {
	const chosen = new Set(ids);
	const isMeant = part => syncStates.includes(syncStateOfPart(part));
	const changed = part => (isMeant(part) ? change(part) : part);
	return {
		items: items.map(record =>
			chosen.has(record.id) && [record, ...record.files].some(isMeant)
				? { ...changed(record), ...marks, files: record.files.map(changed) }
				: record,
		),
		positions: positions.map(row => (chosen.has(row.id) ? changed(row) : row)),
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
			unsavedIds: [...unsavedIds, ...added.map(record => record.id)],
		}),

		recordsSaved: ({ items, unsavedIds }, ids) => ({
			items: items.slice(-ids.length).reduce(markRedone, items),
			unsavedIds: without(unsavedIds, ids),
		}),

		recordsRemoved: ({ items, unsavedIds }, ids) => {
			const removed = new Set(ids);
			return {
				items: items.filter(record => !removed.has(record.id)),
				unsavedIds: without(unsavedIds, ids),
			};
		},

		/** `verdicts` maps an id to `{}` if the record was stored, or to `{error}`. */
		recordsAnswered: ({ items }, verdicts) => ({
			items: items.map(record =>
				verdicts[record.id] ? withVerdict(record, verdicts[record.id]) : record,
			),
		}),

		wordsKept: ({ items }, wordsById) => ({
			items: items.map(record =>
				wordsById.has(record.id)
					? { ...record, keptWords: wordsById.get(record.id) }
					: record,
			),
		}),

		uploadBegun: ({ items }, { partUrl, ...which }) => ({
			items: withFileChanged(items, which, file => ({ ...file, partUrl })),
		}),

		uploadProgressed: ({ percentSent }, { fileId, percent }) => ({
			percentSent: { ...percentSent, [fileId]: percent },
		}),

		fileAnswered: ({ items, percentSent }, { recordId, fileId, ...verdict }) => {
			const { [fileId]: ended, ...others } = percentSent;
			const answer = ({ partUrl, ...file }) => withVerdict(file, verdict);
			return {
				items: withFileChanged(items, { recordId, fileId }, answer),
				percentSent: others,
			};
		},

		/** A record or a row of positions leaves once it is sent whole, and kept elsewhere. */
		recordsFetched: (outbox, { records, leaving, at }) => {
			const [fetched, left] = [indexById(records), indexById(leaving)];
			const marked = record =>
				fetched.has(record.id) && !record.fetchedAt
					? { ...record, fetchedAt: at }
					: record;
			return {
				items: outbox.items.filter(record => !left.has(record.id)).map(marked),
				positions: outbox.positions.filter(row => !left.has(row.id)),
			};
		},

		/** What was sent of `records` waits again, and before all else, so does what was `kept`. */
		sentReopened: (outbox, { owner, records, kept }) => {
			const [chosen, held] = [indexById(records), indexById(outbox.items)];
			const back = kept.filter(({ id, payload }) => payload && !held.has(id));
			const firstSeq = (outbox.items[0]?.seq ?? 1) - back.length;
			const bundles = kept.filter(({ text }) => text);
			const rows = outbox.positions.map(row =>
				row.owner === owner ? markUnsent(row) : row,
			);
			const shelf = { owner, state: "pending" };
			return {
				items: [
					...back.map((record, index) => unsent({ ...record, seq: firstSeq + index })),
					...outbox.items.map(record =>
						chosen.has(record.id) ? unsent(record) : record,
					),
				],
				positions: withinLimit(addPositions(rows, shelf, bundles.flatMap(positionsIn))),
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
			const answered = new Set(ids);
			return {
				positions: positions.map(row =>
					rowIds.includes(row.id) ? markSent(row, answered) : row,
				),
			};
		},

		sentPositionsDropped: ({ positions }) => ({
			positions: unsentRows(positions),
		}),

		positionsThinned: ({ positions }) => ({ positions: thinOldest(positions) }),

		thinningUndone: (_, positions) => ({ positions }),

		waitingReasonSet: (_, waitingReason) => ({ waitingReason }),
	},
});

export const outboxReducer = slice.reducer;
export const outboxActions = slice.actions;
