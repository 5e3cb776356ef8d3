import { outboxActions } from "../store/slices/outboxSlice.js";
import { isSentRow } from "../sync/storage/positionRows.js";
import { isStorageFull } from "../utils/words/saveFailure.js";

/** A save that tries once more on a full phone, if `makeRoom` answers that it has freed any. */
export const makingRoom =
	(save, makeRoom) =>
	(...args) =>
		save(...args).catch(async error => {
			if (!isStorageFull(error) || !(await makeRoom())) throw error;
			return save(...args);
		});

/** They leave the outbox only after a fetch is stored, which may need the room that they take. */
export const dropSentPositions = async ({ dispatch, getState }, commit) => {
	if (!getState().outbox.positions.some(isSentRow)) return false;
	dispatch(outboxActions.sentPositionsDropped());
	await Promise.allSettled([commit("outbox")]);
	return true;
};
