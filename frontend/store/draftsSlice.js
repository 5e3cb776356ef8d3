import { createSlice } from "@reduxjs/toolkit";
import { selectOwner, signedOut } from "./sessionSlice.js";

/**
 * A draft is a half-filled form: `{id, owner, recordId, values, files, changedAt}`.
 * `openForm` is the route of the form on screen, which a relaunch returns to.
 */
const initialState = { drafts: [], openForm: null };

export const DRAFT_TABLES = { drafts: draft => Array.isArray(draft.files) };

export const draftId = (owner, key) => `${owner} ${key}`;

const slice = createSlice({
	name: "drafts",
	initialState,
	reducers: {
		draftStored: (state, { payload: draft }) => {
			const index = state.drafts.findIndex(({ id }) => id === draft.id);
			state.drafts[index === -1 ? state.drafts.length : index] = draft;
		},
		draftsRemoved: (state, { payload: ids }) => {
			state.drafts = state.drafts.filter(({ id }) => !ids.includes(id));
		},
		formOpened: (state, { payload: route }) => {
			state.openForm = route;
		},
		formClosed: (state, { payload: routeKey }) => {
			if (state.openForm?.key === routeKey) state.openForm = null;
		},
	},
	extraReducers: builder =>
		builder.addCase(signedOut, state => {
			state.openForm = null;
		}),
});

export const draftsReducer = slice.reducer;
export const { draftStored, draftsRemoved, formOpened, formClosed } = slice.actions;

export const selectDraft = (state, key) => {
	const id = draftId(selectOwner(state), key);
	return state.drafts.drafts.find(draft => draft.id === id);
};
