import { createSlice } from "@reduxjs/toolkit";
import { LIMITS } from "../../contract/limits.js";
import { plain } from "../utils/plainReducer.js";
import { deliveryOf, isWholeItem, markIfRedone } from "./items.js";
import {
	addPositions,
	countPositions,
	isWholeRow,
	thinOldest,
	withoutPositions,
} from "./positionRows.js";

export const OUTBOX_TABLES = { items: isWholeItem, positions: isWholeRow };

const initialState = { items: [], positions: [], unsavedIds: [], waitingReason: null };

const without = (ids, removed) => ids.filter(id => !removed.includes(id));

const withVerdict = ({ lastError, ...part }, { error }) =>
	error ? { ...part, state: "failed", lastError: error } : { ...part, state: "sent" };

const reopened = part => {
	if (part.state !== "failed") return part;
	const { lastError, ...rest } = part;
	return { ...rest, state: "pending" };
};

const withinLimit = rows =>
	countPositions(rows) > LIMITS.unsentPositions ? withinLimit(thinOldest(rows)) : rows;

const slice = createSlice({
	name: "outbox",
	initialState,
	reducers: {
		itemsStaged: plain(({ items, unsavedIds }, added) => ({
			items: items.concat(added),
			unsavedIds: [...unsavedIds, ...added.map(item => item.id)],
		})),

		itemsSaved: plain(({ items, unsavedIds }, ids) => {
			const saved = items.slice(-ids.length);
			return {
				items: items.map(item => markIfRedone(item, saved)),
				unsavedIds: without(unsavedIds, ids),
			};
		}),

		itemsRemoved: plain(({ items, unsavedIds }, ids) => {
			const removed = new Set(ids);
			return {
				items: items.filter(item => !removed.has(item.id)),
				unsavedIds: without(unsavedIds, ids),
			};
		}),

		/** `verdicts` maps an id to `{}` if the record was stored, or to `{error}`. */
		recordsAnswered: plain(({ items }, verdicts) => ({
			items: items.map(item =>
				verdicts[item.id] ? withVerdict(item, verdicts[item.id]) : item,
			),
		})),

		fileAnswered: plain(({ items }, { itemId, fileId, ...verdict }) => {
			const answer = file => (file.id === fileId ? withVerdict(file, verdict) : file);
			return {
				items: items.map(item =>
					item.id === itemId ? { ...item, files: item.files.map(answer) } : item,
				),
			};
		}),

		/** An item with files stays, so that they can still be sent and looked at. */
		itemsFetched: plain(({ items }, { ids, at }) => {
			const fetched = new Set(ids);
			return {
				items: items
					.filter(item => !fetched.has(item.id) || item.files.length > 0)
					.map(item => (fetched.has(item.id) ? { ...item, fetchedAt: at } : item)),
			};
		}),

		failuresReopened: plain(({ items, positions }, ids) => {
			const chosen = new Set(ids);
			return {
				items: items.map(item =>
					chosen.has(item.id) && deliveryOf(item) === "failed"
						? { ...reopened(item), files: item.files.map(reopened) }
						: item,
				),
				positions: positions.map(row => (chosen.has(row.id) ? reopened(row) : row)),
			};
		}),

		positionsAdded: plain(({ positions }, { shelf, records }) => ({
			positions: withinLimit(addPositions(positions, shelf, records)),
		})),

		positionsAnswered: plain(({ positions }, { rowIds, ids }) => {
			const answered = new Set(ids);
			return {
				positions: positions.flatMap(row =>
					rowIds.includes(row.id) ? withoutPositions(row, answered) : row,
				),
			};
		}),

		positionsThinned: plain(({ positions }) => ({ positions: thinOldest(positions) })),

		waitingReasonSet: (state, { payload }) => {
			state.waitingReason = payload;
		},
	},
});

export const outboxReducer = slice.reducer;
export const outboxActions = slice.actions;
