import { createSlice } from "@reduxjs/toolkit";
import { FORM_ROUTES } from "../../utils/routes.js";
import { signedOut } from "./sessionSlice.js";

/**
 * A draft is a half-filled form: `{id, recordId, route, values, files, changedAt}`.
 * `openForm` is the stack of routes under a form on screen, which a relaunch returns to.
 *
 * The rest is not stored. `incoming` are files on their way into a draft, `{id, draftId}`,
 * which stay with `error` or `denied` if they fail. `saving` names the drafts being saved.
 */
const initialState = { drafts: [], openForm: null, incoming: [], saving: [] };

export const draftId = (owner, key) => `${owner} ${JSON.stringify(key)}`;

/** Nothing for another driver's draft. */
export const draftKey = (owner, id) =>
	id.startsWith(`${owner} `) ? JSON.parse(id.slice(owner.length)) : undefined;

export const isArriving = file => !file.error && !file.denied;

const slice = createSlice({
	name: "drafts",
	initialState,
	reducers: {
		/** A draft that holds nothing is not kept. */
		draftStored: (state, { payload: draft }) => {
			const isEmpty = draft.files.length + Object.keys(draft.values).length === 0;
			state.drafts = state.drafts.filter(({ id }) => id !== draft.id);
			if (!isEmpty) state.drafts.push(draft);
		},
		/** The record may be on disk all the same. A launch that finds it keeps what was typed since. */
		draftSaveFailed: (state, { payload: { id, changedAt } }) => {
			const draft = state.drafts.find(other => other.id === id);
			if (draft) draft.failedVersion = changedAt;
		},
		draftsRemoved: (state, { payload: ids }) => {
			state.drafts = state.drafts.filter(({ id }) => !ids.includes(id));
			state.incoming = state.incoming.filter(file => !ids.includes(file.draftId));
		},
		fileAwaited: (state, { payload: file }) => {
			state.incoming = state.incoming
				.filter(other => other.draftId !== file.draftId || isArriving(other))
				.concat(file);
		},
		fileFailed: (state, { payload: { id, ...failure } }) => {
			Object.assign(
				state.incoming.find(file => file.id === id),
				failure,
			);
		},
		fileNoLongerAwaited: (state, { payload: id }) => {
			state.incoming = state.incoming.filter(file => file.id !== id);
		},
		savingBegan: (state, { payload: id }) => void state.saving.push(id),
		savingEnded: (state, { payload: id }) => {
			state.saving = state.saving.filter(other => other !== id);
		},
		openFormChanged: (state, { payload: routes }) => {
			state.openForm = routes;
		},
		/** A relaunch then returns to the screen under the form. */
		openFormSaved: state => {
			state.openForm &&= state.openForm.filter(({ name }) => !FORM_ROUTES.has(name));
		},
	},
	extraReducers: builder =>
		builder.addCase(signedOut, state => {
			state.openForm = null;
		}),
});

export const draftsReducer = slice.reducer;
export const {
	draftStored,
	draftSaveFailed,
	draftsRemoved,
	fileAwaited,
	fileFailed,
	fileNoLongerAwaited,
	savingBegan,
	savingEnded,
	openFormChanged,
	openFormSaved,
} = slice.actions;

export const selectDraft = (state, id) =>
	state.drafts.drafts.find(draft => draft.id === id);

export const selectIncoming = (state, id) =>
	state.drafts.incoming.filter(file => file.draftId === id);
