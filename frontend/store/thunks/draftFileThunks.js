import { LIMITS } from "../../../contract/limits.js";
import { throwSaveFailure } from "../../utils/words/saveFailure.js";
import {
	fileAwaited,
	fileFailed,
	fileNoLongerAwaited,
	isArriving,
	selectIncoming,
} from "../slices/draftsSlice.js";
import { changeDraft, setDraftValues } from "./draftThunks.js";
import { dropSent } from "./sentThunks.js";

const MEGABYTE = 1024 * 1024;

/** Takes `{uri}` or `{base64}` into the app's own folder, and answers the file for a record. */
export const keepFile =
	({ uri, base64, fileName, mime, isSignature }) =>
	async (_dispatch, _getState, { files, newId }) => {
		const id = newId();
		const name = id + (/\.\w{1,8}$/.exec(fileName)?.[0] ?? "");
		const keeping = uri ? files.keep(uri, name) : files.keepBase64(base64, name);
		const sizeBytes = await keeping.catch(throwSaveFailure);
		if (sizeBytes > LIMITS.fileBytes) {
			await files.remove(name);
			throw new Error(
				`The file is too large. The most is ${LIMITS.fileBytes / MEGABYTE} MB.`,
			);
		}
		return {
			id,
			name,
			// The cut may fall within an emoji.
			fileName: fileName.slice(-LIMITS.nameLength).replace(/^[\udc00-\udfff]/, ""),
			mime,
			sizeBytes,
			isSignature,
		};
	};

const stopAwaiting = (form, id, file) => (dispatch, getState) => {
	const others = selectIncoming(getState(), form.id).filter(one => one.id !== id);
	return dispatch(
		changeDraft(form, ({ values, files }) => ({
			values: {
				...values,
				awaitsPhoto: others.some(isArriving) ? values.awaitsPhoto : undefined,
			},
			files: file ? [...files, file] : files,
		})),
	);
};

/**
 * Adds what `getSource` brings to a draft: a source for `keepFile`, `{denied}` or nothing.
 * The draft awaits it from this moment. Android may end the app while its camera is open,
 * so with `isPhoto` the stored draft says so too. Answers the file, if one was added.
 */
export const addDraftFile =
	(form, getSource, { isPhoto } = {}) =>
	async (dispatch, getState, { files, newId }) => {
		const id = newId();
		dispatch(fileAwaited({ id, draftId: form.id }));
		if (isPhoto) await dispatch(setDraftValues(form, { awaitsPhoto: true }));
		const fetchFile = async () => {
			// On a full phone the system's camera fails as if it were cancelled, so room is made first.
			if (isPhoto && (await files.isNearlyFull()))
				await dispatch(dropSent(Infinity)).catch(() => {});
			const source = await getSource();
			return source?.uri ? { file: await dispatch(keepFile(source)) } : { ...source };
		};
		const { file, ...failure } = await fetchFile().catch(({ message }) => ({
			error: message,
		}));

		const isAwaited = selectIncoming(getState(), form.id).some(one => one.id === id);
		if (!isAwaited) {
			if (file) await files.remove(file.name);
			return undefined;
		}
		const stored = dispatch(stopAwaiting(form, id, file));
		dispatch(
			isArriving(failure) ? fileNoLongerAwaited(id) : fileFailed({ id, ...failure }),
		);
		await stored;
		return file;
	};

/** Takes a file out of a draft, or gives up one that is still on its way. */
export const removeDraftFile =
	(form, { id, name }) =>
	async (dispatch, _getState, { files }) => {
		const without = draft => ({ files: draft.files.filter(file => file.id !== id) });
		const stored = dispatch(name ? changeDraft(form, without) : stopAwaiting(form, id));
		dispatch(fileNoLongerAwaited(id));
		await stored;
		if (name) await files.remove(name);
	};
