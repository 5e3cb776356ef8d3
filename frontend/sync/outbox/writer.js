import { outboxActions } from "../../store/slices/outboxSlice.js";
import { createTurns } from "../../utils/turns.js";
import { describeSaveFailure, isStorageFull } from "../../utils/words/saveFailure.js";

const { itemsStaged, itemsSaved, itemsRemoved, positionsAdded, positionsThinned } =
	outboxActions;

/** Puts records into the outbox, and resolves only once they are on disk. */
export const createWriter = ({ dispatch, getOutbox, commit }) => {
	const inTurn = createTurns();

	const commitMakingRoom = () =>
		commit().catch(error => {
			if (!isStorageFull(error) || getOutbox().positions.length === 0) throw error;
			dispatch(positionsThinned());
			return commitMakingRoom();
		});

	const saveNow = async (owner, records) => {
		const { items } = getOutbox();
		const ids = records.map(record => record.id);
		if (ids.length === 0 || items.some(item => ids.includes(item.id))) return;
		const lastSeq = items.at(-1)?.seq ?? 0;
		const added = records.map(({ id, kind, at, payload, files = [] }, index) => ({
			id,
			kind,
			at,
			payload,
			owner,
			seq: lastSeq + index + 1,
			state: "pending",
			files: files.map(file => ({ ...file, state: "pending" })),
		}));

		dispatch(itemsStaged(added));
		try {
			await commitMakingRoom();
		} catch (cause) {
			dispatch(itemsRemoved(ids));
			await commit().catch(() => {});
			throw new Error(describeSaveFailure(cause), { cause });
		}
		dispatch(itemsSaved(ids));
	};

	return {
		/** All or none are saved. If one's id is already here, the whole save is a repeat. */
		save: (owner, records) => inTurn(() => saveNow(owner, records)),

		/** If the write fails, the positions stay in memory and go with the next one. */
		savePositions: (owner, records) => {
			dispatch(positionsAdded({ shelf: { owner, state: "pending" }, records }));
			return commitMakingRoom();
		},
	};
};
