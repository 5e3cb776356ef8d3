import { useSelector } from "react-redux";
import {
	selectCountsLeftBehind,
	selectFileSyncState,
	selectOutboxCounts,
	selectSyncState,
	selectUnsent,
} from "../store/selectors/outboxSelectors.js";
import { retryFailed, sendNow, setAside } from "../store/thunks/recordThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { sendNow, retryFailed, setAside };

export const useOutboxVerbs = () => useVerbs(VERBS);

/** "pending", "failed", "aside" or "sent", for `{recordId}` or `{transportId, stopId?, taskId?}`. */
export const useSyncState = subject =>
	useSelector(state => selectSyncState(state, subject));

export const useFileSyncState = id =>
	useSelector(state => selectFileSyncState(state, id));

/** Undefined until the file's upload has begun. */
export const usePercentSent = id => useSelector(state => state.outbox.percentSent[id]);

export const useOutboxCounts = () => useSelector(selectOutboxCounts);

export const useCountsLeftBehind = () => useSelector(selectCountsLeftBehind);

export const useOutbox = () => ({
	unsent: useSelector(selectUnsent),
	waitingReason: useSelector(state => state.outbox.waitingReason),
});

export const useConnection = () => ({
	offline: useSelector(state => state.phone.offline),
	fetchError: useSelector(state => state.phone.fetchError),
	hasFetchedAll: useSelector(state => Boolean(state.copy.cursor?.isAtEnd)),
	unreadableRecords: useSelector(state => state.phone.unreadableRows.outbox ?? 0),
});
