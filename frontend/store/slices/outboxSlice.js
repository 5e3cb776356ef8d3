import { indexById } from "../../../contract/indexById.js";
import { LIMITS } from "../../../contract/limits.js";
import { deliveryOfPart, isWholeItem, markRedone } from "./outboxItems.js";
import { createPlainSlice } from "./plainSlice.js";
import {
	addPositions,
	countPositions,
	isWholeRow,
	markSent,
	markUnsent,
	positionsIn,
	thinOldest,
	unsentRows,
} from "./positionRows.js";

export const OUTBOX_TABLES = { items: isWholeItem, positions: isWholeRow };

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

const withFileChanged = (items, { itemId, fileId }, change) =>
	items.map(item =>
		item.id === itemId
			? {
					...item,
					files: item.files.map(file => (file.id === fileId ? change(file) : file)),
				}
			: item,
	);

/** Changes each part of the chosen items and rows whose delivery is one of `deliveries`. */
const withPartsChanged = ({ items, positions }, { ids, deliveries }, change) => {
	const chosen = new Set(ids);
	const isMeant = part => deliveries.includes(deliveryOfPart(part));
	const changed = part => (isMeant(part) ? change(part) : part);
	return {
		items: items.map(item =>
			chosen.has(item.id) && [item, ...item.files].some(isMeant)
				? { ...changed(item), files: item.files.map(changed) }
				: item,
		),
		positions: positions.map(row => (chosen.has(row.id) ? changed(row) : row)),
	};
};

const reopened = ({ lastError, setAside, ...part }) => ({ ...part, state: "pending" });

// What dispatch once had belongs on its record, even if the driver has corrected it since.
const unsentPart = part =>
	part.state === "sent" ? { ...part, state: "pending", redone: undefined } : part;

const unsent = ({ fetchedAt, ...item }) => ({
	...unsentPart(item),
	files: item.files.map(unsentPart),
});

const withinLimit = rows =>
	countPositions(unsentRows(rows)) > LIMITS.unsentPositions
		? withinLimit(thinOldest(rows))
		: rows;

const slice = createPlainSlice({
	name: "outbox",
	initialState,
	reducers: {
		itemsStaged: ({ items, unsavedIds }, added) => ({
			items: items.concat(added),
			unsavedIds: [...unsavedIds, ...added.map(item => item.id)],
		}),

		itemsSaved: ({ items, unsavedIds }, ids) => ({
			items: items.slice(-ids.length).reduce(markRedone, items),
			unsavedIds: without(unsavedIds, ids),
		}),

		itemsRemoved: ({ items, unsavedIds }, ids) => {
			const removed = new Set(ids);
			return {
				items: items.filter(item => !removed.has(item.id)),
				unsavedIds: without(unsavedIds, ids),
			};
		},

		/** `verdicts` maps an id to `{}` if the record was stored, or to `{error}`. */
		recordsAnswered: ({ items }, verdicts) => ({
			items: items.map(item =>
				verdicts[item.id] ? withVerdict(item, verdicts[item.id]) : item,
			),
		}),

		uploadBegun: ({ items }, { partUrl, ...which }) => ({
			items: withFileChanged(items, which, file => ({ ...file, partUrl })),
		}),

		uploadProgressed: ({ percentSent }, { fileId, percent }) => ({
			percentSent: { ...percentSent, [fileId]: percent },
		}),

		fileAnswered: ({ items, percentSent }, { itemId, fileId, ...verdict }) => {
			const { [fileId]: ended, ...others } = percentSent;
			const answer = ({ partUrl, ...file }) => withVerdict(file, verdict);
			return {
				items: withFileChanged(items, { itemId, fileId }, answer),
				percentSent: others,
			};
		},

		/** An item or a row of positions leaves once it is delivered whole, and kept elsewhere. */
		itemsFetched: (outbox, { items, leaving, at }) => {
			const [fetched, left] = [indexById(items), indexById(leaving)];
			const marked = item =>
				fetched.has(item.id) && !item.fetchedAt ? { ...item, fetchedAt: at } : item;
			return {
				items: outbox.items.filter(item => !left.has(item.id)).map(marked),
				positions: outbox.positions.filter(row => !left.has(row.id)),
			};
		},

		/** What was sent of `items` waits again, and before all else, so do the kept `entries`. */
		sentReopened: (outbox, { owner, items, entries }) => {
			const [chosen, held] = [indexById(items), indexById(outbox.items)];
			const back = entries.filter(entry => entry.payload && !held.has(entry.id));
			const firstSeq = (outbox.items[0]?.seq ?? 1) - back.length;
			const trails = entries.filter(entry => entry.text);
			const rows = outbox.positions.map(row =>
				row.owner === owner ? markUnsent(row) : row,
			);
			const shelf = { owner, state: "pending" };
			return {
				items: [
					...back.map((item, index) => unsent({ ...item, seq: firstSeq + index })),
					...outbox.items.map(item => (chosen.has(item.id) ? unsent(item) : item)),
				],
				positions: withinLimit(addPositions(rows, shelf, trails.flatMap(positionsIn))),
			};
		},

		failuresReopened: (outbox, which) => withPartsChanged(outbox, which, reopened),

		failuresSetAside: (outbox, ids) =>
			withPartsChanged(outbox, { ids, deliveries: ["failed"] }, part => ({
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
