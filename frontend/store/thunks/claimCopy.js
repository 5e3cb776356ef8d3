import { noticesToHold } from "../../utils/words/planNotices.js";
import { describeRecord } from "../../utils/words/recordWords.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { copyClaimed, copyEmptied, copyReleased, isHeld } from "../slices/copySlice.js";
import { outboxActions } from "../slices/outboxSlice.js";
import { driverChanged } from "../slices/settingsSlice.js";
import { dropStrayDownloads } from "./fileThunks.js";

/** The copy holds one driver's data. It is empty on disk before it gets a new owner. */
export const claimCopy =
	owner =>
	async (dispatch, getState, { commit, dropUnreadableCopy }) => {
		const { copy, outbox } = getState();
		if (copy.owner === owner) return;
		const transports = selectCopiedTransports(getState());
		// Unsent work keeps its names, since a withdrawn transport's plan does not come again.
		const words = outbox.items
			.filter(record => record.owner === copy.owner && record.payload.transportId)
			.map(record => [record.id, describeRecord(record, transports)]);
		dispatch(outboxActions.wordsKept(new Map(words)));
		await Promise.allSettled([commit("outbox")]);
		dispatch(driverChanged());
		await commit("settings");

		const notices = copy.notices.filter(notice => !isHeld(notice));
		dispatch(copyReleased(copy.owner ? noticesToHold(transports, notices) : []));
		await commit("copy");
		dispatch(copyEmptied());
		await commit("copy");
		await dropUnreadableCopy();
		await dispatch(dropStrayDownloads());
		dispatch(copyClaimed(owner));
		await commit("copy");
	};
