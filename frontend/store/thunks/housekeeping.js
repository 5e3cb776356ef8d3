import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { leftOversOf } from "../../../contract/rules/goods.js";
import { isFinished } from "../../../contract/vocabulary.js";
import { KEPT_DAYS } from "../../utils/rules/ageing.js";
import { isDownload } from "../../utils/rules/downloadRules.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { copySwept, cursorForgotten } from "../slices/copySlice.js";
import { namesIn } from "../slices/outboxRecords.js";
import { phoneChanged } from "../slices/phoneSlice.js";
import { selectSent, sentKept } from "../slices/sentSlice.js";
import { dropAbandonedDrafts, settleDrafts } from "./draftThunks.js";
import { dropStrayDownloads } from "./fileThunks.js";
import { dropSent } from "./sentThunks.js";

const SWEEP_EVERY_MS = 6 * millisecondsInHour;

const isPlannedAfter = (transport, time) =>
	!isFinished(transport) &&
	transport.stops.some(stop => Date.parse(stop.windowTo ?? stop.windowFrom) > time);

const transportIdsInUse = (state, now) =>
	new Set([
		...state.outbox.items
			.filter(record => !record.redone)
			.map(record => record.payload.transportId),
		...state.drafts.drafts.map(draft => draft.route?.params?.transportId),
		...selectCopiedTransports(state)
			.filter(
				transport =>
					isPlannedAfter(transport, now) || leftOversOf(transport, now).length > 0,
			)
			.map(({ id }) => id),
	]);

/** Drops what is old by `now`, the service's time. Nothing unsent ever goes, whatever its age. */
export const dropOld = now => async (dispatch, getState) => {
	if (Math.abs(now - getState().phone.sweptAt) <= SWEEP_EVERY_MS) return;
	dispatch(phoneChanged({ sweptAt: now }));
	dispatch(dropAbandonedDrafts(now));
	dispatch(copySwept({ now, keptTransportIds: transportIdsInUse(getState(), now) }));
	await Promise.allSettled([
		dispatch(dropStrayDownloads()),
		dispatch(dropSent(now - KEPT_DAYS.sentWork * millisecondsInDay)),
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
		dispatch(cursorForgotten());
		await commit("copy");
		await dropUnreadableCopy();
	};

/**
 * Runs at launch, before any form can be open. A kill can leave a draft whose record was
 * saved, or a file that nothing names.
 */
export const tidyAfterLaunch =
	() =>
	async (dispatch, getState, { files, commit }) => {
		await dispatch(settleDrafts());
		const { outbox, drafts, phone, session } = getState();

		// A row that can't be read today may name files, and may be readable tomorrow.
		if (["outbox", "drafts", "sent"].some(name => phone.unreadableRows[name])) return;
		const named = new Set(
			namesIn([...outbox.items, ...drafts.drafts, ...selectSent(getState())]),
		);
		const stray = (await files.list()).filter(
			name => !named.has(name) && !isDownload(name),
		);
		if (session.companyCode || stray.length === 0)
			return Promise.all(stray.map(files.remove));
		// Files, though nobody has ever signed in: storage was lost. With no date, they never age.
		dispatch(sentKept(stray.map(name => ({ id: name, files: [{ name }] }))));
		return commit("sent");
	};
