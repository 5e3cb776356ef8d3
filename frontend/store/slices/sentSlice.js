import { indexById } from "../../../contract/indexById.js";
import { changeEntries, entriesIn, mergeIntoPages } from "../../sync/storage/pages.js";
import { createPlainSlice } from "./plainSlice.js";

/*
 * What dispatch has confirmed, kept for a while in case it loses it. Each is a record of the
 * outbox, or some positions as `{id, owner, text}`, with `files`, and `fetchedAt` by the
 * service's clock. `histories` says which history of the service each owner last saw.
 */

const byId = entry => entry.id;

const slice = createPlainSlice({
	name: "sent",
	initialState: { pages: [], histories: [] },
	reducers: {
		sentKept: ({ pages }, entries) => ({ pages: mergeIntoPages(pages, entries, byId) }),

		sentDropped: ({ pages }, entries) => {
			const dropped = indexById(entries);
			return {
				pages: changeEntries(pages, entry => (dropped.has(entry.id) ? undefined : entry)),
			};
		},

		historySeen: ({ histories }, { owner, history }) => ({
			histories: [...histories.filter(({ id }) => id !== owner), { id: owner, history }],
		}),
	},
});

export const sentReducer = slice.reducer;
export const { sentKept, sentDropped, historySeen } = slice.actions;

export const selectSent = ({ sent }) => entriesIn(sent.pages, byId);

export const selectHistory = (state, owner) =>
	state.sent.histories.find(({ id }) => id === owner)?.history;
