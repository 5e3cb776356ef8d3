import { createSlice } from "@reduxjs/toolkit";
import { signedOut } from "./sessionSlice.js";

/**
 * A draft is a half-filled form: `{id, recordId, values, files, changedAt}`.
 * `openForm` is the stack of routes under a form on screen, which a relaunch returns to.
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
		openFormChanged: (state, { payload: routes }) => {
			state.openForm = routes;
		},
	},
	extraReducers: builder =>
		builder.addCase(signedOut, state => {
			state.openForm = null;
		}),
});

export const draftsReducer = slice.reducer;
export const { draftStored, draftsRemoved, openFormChanged } = slice.actions;

export const selectDraft = (state, id) =>
	state.drafts.drafts.find(draft => draft.id === id);
