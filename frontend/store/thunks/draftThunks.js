import { isEqual, pickBy } from "es-toolkit";
import { KEPT_DAYS, unlessIdleFor } from "../../utils/rules/ageing.js";
import {
	draftSaveFailed,
	draftsRemoved,
	draftStored,
	fileNoLongerAwaited,
	isArriving,
	openFormSaved,
	savingBegan,
	savingEnded,
	selectDraft,
	selectIncoming,
} from "../slices/draftsSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";

/*
 * The store alone makes a draft and the id of its record, so nothing that comes late can
 * bring back an id that is spent. `form` is `{id, route, initialValues}`.
 */

const draftFor = (state, { id, route }, newId) => ({
	id,
	values: {},
	files: [],
	...(selectDraft(state, id) ?? { recordId: newId() }),
	route,
});

export const changeDraft =
	(form, change) =>
	(dispatch, getState, { clock, commit, newId }) => {
		const { idleSince, ...draft } = draftFor(getState(), form, newId);
		const next = { ...draft, ...change(draft), changedAt: clock.now() };
		const values = pickBy(
			next.values,
			(value, name) => !isEqual(value, form.initialValues[name]),
		);
		dispatch(draftStored({ ...next, values }));
		return Promise.allSettled([commit("drafts")]);
	};

export const setDraftValues = (form, fields) =>
	changeDraft(form, ({ values }) => ({ values: { ...values, ...fields } }));

/** What came into a draft after its record was made goes on as a new one. */
const spend =
	(id, { files, values }) =>
	(dispatch, getState, { newId }) => {
		const draft = selectDraft(getState(), id);
		if (!draft) return;
		dispatch(
			draftStored({
				...draft,
				recordId: newId(),
				failedVersion: undefined,
				values: pickBy(draft.values, (value, name) => value !== values[name]),
				files: draft.files.filter(file => !files.some(saved => saved.id === file.id)),
			}),
		);
	};

/**
 * Waits for the files that are on their way, and gives `save` the draft as it then is:
 * `{id, files, values}`, where `id` is for the record.
 */
export const saveDraft =
	(form, save, then) =>
	async (dispatch, getState, { commit, newId, until }) => {
		if (getState().drafts.saving.includes(form.id))
			throw new Error("This is being saved already.");
		const owner = selectOwner(getState());
		const failuresIn = state =>
			selectIncoming(state, form.id).filter(file => !isArriving(file));
		const isSettled = state => !selectIncoming(state, form.id).some(isArriving);
		dispatch(savingBegan(form.id));
		try {
			const known = failuresIn(getState());
			while (!isSettled(getState())) await until(isSettled);
			if (failuresIn(getState()).some(file => !known.includes(file)))
				throw new Error(
					"Not saved: a file did not come. Add it again, or save without it.",
				);
			if (selectOwner(getState()) !== owner)
				throw new Error("Not saved: you are signed out.");

			const draft = draftFor(getState(), form, newId);
			const values = { ...form.initialValues, ...draft.values };
			try {
				await save({ id: draft.recordId, files: draft.files, values });
			} catch (failure) {
				dispatch(draftSaveFailed(draft));
				throw failure;
			}
			dispatch(spend(form.id, draft));
			for (const { id } of known) dispatch(fileNoLongerAwaited(id));
			dispatch(openFormSaved());
		} finally {
			dispatch(savingEnded(form.id));
		}
		// In the same turn, so that the form is not drawn empty first.
		then?.();
		// If this write is lost, the next launch finds the draft's record in the outbox.
		commit("drafts").catch(() => {});
	};

export const discardDrafts =
	ids =>
	async (dispatch, getState, { commit, files }) => {
		const theirs = ids.flatMap(id => selectDraft(getState(), id)?.files ?? []);
		dispatch(draftsRemoved(ids));
		await commit("drafts");
		await Promise.all(theirs.map(file => files.remove(file.name)));
	};

/**
 * At launch. A kill can leave a draft whose record was saved. The others get new ids, as
 * nothing on the phone says any longer whether dispatch once had theirs.
 */
export const settleDrafts =
	() =>
	async (dispatch, getState, { commit }) => {
		const { outbox, drafts, phone } = getState();
		if (drafts.drafts.length === 0) return;
		for (const draft of drafts.drafts) {
			const record = outbox.items.find(({ id }) => id === draft.recordId);
			if (!record && phone.unreadableRows.outbox) continue;
			const isWhollySaved =
				record && (draft.failedVersion ?? draft.changedAt) === draft.changedAt;
			const values = isWhollySaved ? draft.values : {};
			dispatch(spend(draft.id, { files: record?.files ?? [], values }));
			if (isWhollySaved) dispatch(openFormSaved());
		}
		await commit("drafts");
	};

/** Their files go at the next launch, when nothing names them any more. */
export const dropAbandonedDrafts = now => (dispatch, getState) => {
	for (const draft of getState().drafts.drafts) {
		const kept = unlessIdleFor(KEPT_DAYS.drafts, draft, now);
		if (kept !== draft) dispatch(kept ? draftStored(kept) : draftsRemoved([draft.id]));
	}
};
