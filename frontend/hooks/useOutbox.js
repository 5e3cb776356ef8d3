import { useSelector } from "react-redux";
import {
	selectDelivery,
	selectOutboxCounts,
	selectOutboxEntries,
	selectOwnPositionRows,
} from "../store/selectors/outboxSelectors.js";
import { retryFailed, sendNow } from "../store/thunks/recordThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { sendNow, retryFailed };

/** "pending", "failed" or "sent", for `{recordId}` or `{transportId, stopId?, taskId?}`. */
export const useDelivery = subject =>
	useSelector(state => selectDelivery(state, subject));

export const useOutboxCounts = () => useSelector(selectOutboxCounts);

export const useOutbox = () => ({
	...useVerbs(VERBS),
	counts: useOutboxCounts(),
	entries: useSelector(selectOutboxEntries),
	waitingReason: useSelector(state => state.outbox.waitingReason),
	positionFailure: useSelector(
		state => selectOwnPositionRows(state).findLast(row => row.lastError)?.lastError,
	),
});

export const useConnection = () => ({
	offline: useSelector(state => state.phone.offline),
	fetchError: useSelector(state => state.phone.fetchError),
	hasFetchedAll: useSelector(state => Boolean(state.copy.cursor?.isAtEnd)),
	unreadableRecords: useSelector(state => state.phone.unreadableRows.outbox ?? 0),
});
