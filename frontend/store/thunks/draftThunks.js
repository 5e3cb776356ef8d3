import { millisecondsInDay } from "date-fns/constants";
import { LIMITS } from "../../../contract/limits.js";
import { describeSaveFailure } from "../../utils/words/saveFailure.js";
import { draftsRemoved, draftStored, selectDraft } from "../slices/draftsSlice.js";

const ABANDONED_AFTER_MS = 30 * millisecondsInDay;
const MEGABYTE = 1024 * 1024;

/* `blank` is the draft as it starts, which is stored only once something changes. */

export const changeDraft =
	(blank, change) =>
	(dispatch, getState, { clock, commit }) => {
		const draft = selectDraft(getState(), blank.id) ?? blank;
		dispatch(draftStored({ ...draft, ...change(draft), changedAt: clock.now() }));
		return Promise.allSettled([commit("drafts")]);
	};

/** Takes `{uri}` or `{base64}` into the app's own folder, and answers the file for a record. */
export const keepFile =
	({ uri, base64, fileName, mime, isSignature }) =>
	async (_dispatch, _getState, { files, newId }) => {
		const id = newId();
		const name = id + (/\.\w{1,8}$/.exec(fileName)?.[0] ?? "");
		const sizeBytes = await (
			uri ? files.keep(uri, name) : files.keepBase64(base64, name)
		).catch(cause => {
			throw new Error(describeSaveFailure(cause), { cause });
		});
		if (sizeBytes > LIMITS.fileBytes) {
			await files.remove(name);
			throw new Error(
				`The file is too large. The most is ${LIMITS.fileBytes / MEGABYTE} MB.`,
			);
		}
		return {
			id,
			name,
			fileName: fileName.slice(-LIMITS.nameLength),
			mime,
			sizeBytes,
			isSignature,
		};
	};

export const addDraftFile = (blank, source) => async dispatch => {
	const file = await dispatch(keepFile(source));
	await dispatch(changeDraft(blank, ({ files }) => ({ files: [...files, file] })));
};

export const removeDraftFile =
	(blank, file) =>
	async (dispatch, _getState, { files }) => {
		const without = draft => ({ files: draft.files.filter(({ id }) => id !== file.id) });
		await dispatch(changeDraft(blank, without));
		await files.remove(file.name);
	};

/** Their files go at the next launch, when nothing names them any more. */
export const dropAbandonedDrafts =
	() =>
	(dispatch, getState, { clock }) => {
		const isOld = draft => clock.now() - draft.changedAt > ABANDONED_AFTER_MS;
		const old = getState().drafts.drafts.filter(isOld);
		if (old.length > 0) dispatch(draftsRemoved(old.map(draft => draft.id)));
	};
