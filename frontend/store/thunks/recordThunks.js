import { readRecord } from "../../../contract/schemas/records.js";
import { positionOf } from "../../utils/rules/fixRules.js";
import { selectUnsent } from "../selectors/outboxSelectors.js";
import { outboxActions } from "../slices/outboxSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";
import { withOutcomes } from "./withOutcomes.js";

const RECENT_FIX_MS = 2 * 60 * 1000;

/** No tap waits for a position: with no recent fix, the record has no coordinates. */
export const recentPosition = ({ phone: { lastFix } }, now) =>
	lastFix && Math.abs(now - lastFix.time) <= RECENT_FIX_MS ? positionOf(lastFix) : {};

/**
 * Makes a record of each `{kind, payload, id?, at?, files?}` and resolves once all are on disk.
 * A form passes its draft's id, so that saving twice makes one record.
 */
export const saveRecords =
	drafts =>
	async (_dispatch, getState, { writer, connection, newId, clock }) => {
		const owner = selectOwner(getState());
		if (!owner) throw new Error("Not saved: you are signed out.");
		const now = new Date(clock.now()).toISOString();
		const records = drafts.map(({ id = newId(), at = now, kind, payload, files }) => {
			const { value, error } = readRecord({ id, kind, at, payload });
			if (error) throw new Error(`Not saved: ${error.replaceAll("payload.", "")}.`);
			return { ...value, files };
		});
		await writer.save(owner, records, saved => withOutcomes(getState(), saved));
		connection.notify({ tryAtOnce: true });
	};

export const saveRecord = draft => saveRecords([draft]);

export const sendNow =
	() =>
	(_dispatch, _getState, { connection }) =>
		connection.wake();

/** Retries what failed or was set aside under these ids. With none: all that failed. */
export const retryFailed =
	ids =>
	async (dispatch, getState, { connection, commit }) => {
		const which = ids
			? { ids: [ids].flat(), syncStates: ["failed", "aside"] }
			: { ids: selectUnsent(getState()).flatMap(one => one.ids), syncStates: ["failed"] };
		dispatch(outboxActions.failuresReopened(which));
		connection.sendAll();
		await Promise.allSettled([commit("outbox")]);
	};

/** What failed under these ids stays on the phone, and is sent again only by its own Retry. */
export const setAside =
	ids =>
	async (dispatch, _getState, { commit }) => {
		dispatch(outboxActions.failuresSetAside(ids));
		await Promise.allSettled([commit("outbox")]);
	};
