import { useSelector } from "react-redux";
import {
	selectCountsLeftBehind,
	selectDelivery,
	selectFileDelivery,
	selectOutboxCounts,
	selectOutboxEntries,
	selectSetAsideCount,
} from "../store/selectors/outboxSelectors.js";
import { retryFailed, sendNow, setAside } from "../store/thunks/recordThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { sendNow, retryFailed, setAside };

/** "pending", "failed", "aside" or "sent", for `{recordId}` or `{transportId, stopId?, taskId?}`. */
export const useDelivery = subject =>
	useSelector(state => selectDelivery(state, subject));

export const useFileDelivery = id => useSelector(state => selectFileDelivery(state, id));

/** Undefined until the file's upload has begun. */
export const usePercentSent = id => useSelector(state => state.outbox.percentSent[id]);

export const useOutboxCounts = () => ({
	...useSelector(selectOutboxCounts),
	setAside: useSelector(selectSetAsideCount),
});

export const useCountsLeftBehind = () => useSelector(selectCountsLeftBehind);

export const useOutbox = () => ({
	...useVerbs(VERBS),
	entries: useSelector(selectOutboxEntries),
	waitingReason: useSelector(state => state.outbox.waitingReason),
});

export const useConnection = () => ({
	offline: useSelector(state => state.phone.offline),
	fetchError: useSelector(state => state.phone.fetchError),
	hasFetchedAll: useSelector(state => Boolean(state.copy.cursor?.isAtEnd)),
	unreadableRecords: useSelector(state => state.phone.unreadableRows.outbox ?? 0),
});
