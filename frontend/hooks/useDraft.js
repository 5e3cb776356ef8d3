import { useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { newId } from "../device/ids.js";
import { draftId, draftsRemoved, selectDraft } from "../store/slices/draftsSlice.js";
import {
	addDraftFile,
	changeDraft,
	removeDraftFile,
} from "../store/thunks/draftThunks.js";
import { selectOwner } from "../store/slices/sessionSlice.js";

const NO_FILES = [];

const idFor = (state, key) => draftId(selectOwner(state), JSON.stringify(key));

export const useHasDraft = key =>
	useSelector(state => Boolean(selectDraft(state, idFor(state, key))));

/**
 * A form's values and files, stored as they change so that they outlive the screen and
 * the process. `key` is a list that names the form.
 */
export const useDraft = (key, initialValues) => {
	const dispatch = useDispatch();
	const store = useStore();
	const id = useSelector(state => idFor(state, key));
	const stored = useSelector(state => selectDraft(state, id));
	const [recordId, setRecordId] = useState(newId);

	const blank = { id, recordId, values: {}, files: NO_FILES };
	const draft = stored ?? blank;
	const set = fields =>
		dispatch(changeDraft(blank, ({ values }) => ({ values: { ...values, ...fields } })));

	return {
		values: { ...initialValues, ...draft.values },
		files: draft.files,
		set,
		addFile: source => dispatch(addDraftFile(blank, source)),
		removeFile: file => dispatch(removeDraftFile(blank, file)),

		/** Gives `save` the record's id and files. Once that has worked, the draft goes and `then` runs. */
		submit: async (save, then) => {
			const { recordId: savedId, files } = selectDraft(store.getState(), id) ?? blank;
			await save({ id: savedId, files });
			dispatch(draftsRemoved([id]));
			setRecordId(newId());
			then?.();
		},
	};
};
