import { describeRecord } from "../../utils/words/recordWords.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { outboxActions } from "../slices/outboxSlice.js";

/** For before the copy goes to another driver: a withdrawn transport's plan does not come again. */
export const keepWords =
	() =>
	async (dispatch, getState, { commit }) => {
		const { outbox, copy } = getState();
		const transports = selectCopiedTransports(getState());
		const words = outbox.items
			.filter(({ owner, payload }) => owner === copy.owner && payload.transportId)
			.map(record => [record.id, describeRecord(record, transports)]);
		dispatch(outboxActions.wordsKept(new Map(words)));
		await Promise.allSettled([commit("outbox")]);
	};
