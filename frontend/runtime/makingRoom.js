import { outboxActions } from "../store/slices/outboxSlice.js";
import { dropSent } from "../store/thunks/sentThunks.js";
import { isSentRow } from "../sync/storage/positionRows.js";
import { isStorageFull } from "../utils/words/saveFailure.js";

/** A save that tries once more on a full phone, if `makeRoom` answers that it has freed any. */
const makingRoom =
	(save, makeRoom) =>
	(...args) =>
		save(...args).catch(async error => {
			if (!isStorageFull(error) || !(await makeRoom())) throw error;
			return save(...args);
		});

/** On a full phone, what dispatch already has goes before anything that it has not. */
export const savesThatMakeRoom = ({ dispatch, getState }, write, files) => {
	// They leave the outbox only after a fetch is stored, which may need the room that they take.
	const commit = makingRoom(write, async () => {
		if (!getState().outbox.positions.some(isSentRow)) return false;
		dispatch(outboxActions.sentPositionsDropped());
		await Promise.allSettled([write("outbox")]);
		return true;
	});
	// Only the driver's new work is worth the week of sent work, which a restore would need.
	const inPlaceOfSent = save => makingRoom(save, () => dispatch(dropSent(Infinity)));
	const commitWork = inPlaceOfSent(commit);

	return {
		commit: name => (name === "drafts" ? commitWork(name) : commit(name)),
		commitWork,
		files: {
			...files,
			keep: inPlaceOfSent(files.keep),
			keepBase64: inPlaceOfSent(files.keepBase64),
		},
	};
};
