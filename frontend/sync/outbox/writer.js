import pLimit from "p-limit";
import { outboxActions } from "../../store/slices/outboxSlice.js";
import { isStorageFull, throwSaveFailure } from "../../utils/words/saveFailure.js";

const {
	recordsStaged,
	recordsSaved,
	recordsRemoved,
	positionsAdded,
	positionsThinned,
	thinningUndone,
} = outboxActions;

const contentOf = ({ kind, payload: { outcome, ...payload }, files = [] }) =>
	JSON.stringify([kind, payload, files.map(file => file.id)]);

/** Puts records into the outbox, and resolves only once they are on disk. */
export const createWriter = ({ dispatch, getOutbox, commit, newId }) => {
	const inTurn = pLimit(1);

	/** Positions are given up only for a write that then works. */
	const commitMakingRoom = unthinned =>
		commit().catch(error => {
			const { positions } = getOutbox();
			if (isStorageFull(error) && positions.length > 0) {
				dispatch(positionsThinned());
				return commitMakingRoom(unthinned ?? positions);
			}
			if (unthinned) dispatch(thinningUndone(unthinned));
			throw error;
		});

	const saveNow = async (owner, records, complete) => {
		const { items } = getOutbox();
		const holderOf = ({ id }) => items.find(held => held.id === id);
		const isRepeat = record =>
			holderOf(record)?.owner === owner &&
			contentOf(holderOf(record)) === contentOf(record);
		if (records.length === 0 || records.some(isRepeat)) return;
		const ids = records.map(record => (holderOf(record) ? newId() : record.id));
		const lastSeq = items.at(-1)?.seq ?? 0;
		const whole = complete(
			records.map((record, index) => ({ ...record, id: ids[index] })),
		);
		const added = whole.map(({ id, kind, at, payload, files = [] }, index) => ({
			id,
			kind,
			at,
			payload,
			owner,
			seq: lastSeq + index + 1,
			state: "pending",
			files: files.map(file => ({ ...file, state: "pending" })),
		}));

		dispatch(recordsStaged(added));
		try {
			await commitMakingRoom();
		} catch (cause) {
			dispatch(recordsRemoved(ids));
			await commit().catch(() => {});
			throwSaveFailure(cause);
		}
		dispatch(recordsSaved(ids));
	};

	return {
		/**
		 * All or none are saved. If one is already here, the whole save is a repeat. One that
		 * only shares an id with another is new work, and gets an id of its own. `complete`
		 * may add to the records, once all earlier saves have ended.
		 */
		save: (owner, records, complete = same => same) =>
			inTurn(() => saveNow(owner, records, complete)),

		/** If the write fails, the positions stay in memory and go with the next one. */
		savePositions: (owner, records) =>
			inTurn(() => {
				dispatch(positionsAdded({ shelf: { owner, state: "pending" }, records }));
				return commit();
			}),
	};
};
