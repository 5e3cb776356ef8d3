import { millisecondsInDay } from "date-fns/constants";
import { isDownload } from "../../utils/rules/downloadRules.js";
import { isFinished } from "../../utils/rules/transportRules.js";
import { selectServiceTime } from "../selectors/clockSelectors.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { HISTORY_DAYS } from "../slices/ageing.js";
import { copySwept, cursorMoved } from "../slices/copySlice.js";
import { outboxActions } from "../slices/outboxSlice.js";
import { dropAbandonedDrafts, settleDrafts } from "./draftThunks.js";
import { dropStrayDownloads } from "./fileThunks.js";

const namesIn = holders => holders.flatMap(({ files }) => files.map(file => file.name));

const isPlannedAfter = (transport, time) =>
	!isFinished(transport) &&
	transport.stops.some(stop => Date.parse(stop.windowTo ?? stop.windowFrom) > time);

/** Drops what dispatch has had for a week. Nothing unsent ever goes, whatever its age. */
export const pruneHistory =
	() =>
	async (dispatch, getState, { clock, commit, files }) => {
		const now = selectServiceTime(getState(), clock.now());
		const horizon = now - HISTORY_DAYS * millisecondsInDay;
		const { items } = getState().outbox;
		const isOld = item =>
			item.fetchedAt < horizon && item.files.every(file => file.state === "sent");
		const old = items.filter(isOld);
		const keptTransportIds = new Set([
			...items
				.filter(item => !isOld(item) && !item.redone)
				.map(item => item.payload.transportId),
			...selectCopiedTransports(getState())
				.filter(transport => isPlannedAfter(transport, now))
				.map(({ id }) => id),
		]);

		dispatch(copySwept({ now, keptTransportIds }));
		dispatch(dropAbandonedDrafts(now));
		await Promise.allSettled([dispatch(dropStrayDownloads())]);
		if (old.length === 0) return;
		dispatch(outboxActions.itemsRemoved(old.map(item => item.id)));
		await Promise.allSettled([
			commit("outbox").then(() => Promise.all(namesIn(old).map(files.remove))),
		]);
	};

/**
 * What the copy could not read is fetched anew. The rows go, or they might turn up
 * readable in the next driver's copy.
 */
export const mendCopy =
	() =>
	async (dispatch, getState, { commit, dropUnreadableCopy }) => {
		if (!getState().phone.unreadableRows.copy) return;
		dispatch(cursorMoved(null));
		await commit("copy");
		await dropUnreadableCopy();
	};

/**
 * Runs at launch, before any form can be open. A kill can leave a draft whose record was
 * saved, or a file that nothing names.
 */
export const tidyAfterLaunch =
	() =>
	async (dispatch, getState, { files }) => {
		await dispatch(settleDrafts());
		const { outbox, drafts, phone } = getState();

		// A row that can't be read today may name files, and may be readable tomorrow.
		if (phone.unreadableRows.outbox || phone.unreadableRows.drafts) return;
		const named = new Set(namesIn([...outbox.items, ...drafts.drafts]));
		const stray = (await files.list()).filter(
			name => !named.has(name) && !isDownload(name),
		);
		await Promise.all(stray.map(files.remove));
	};
