import { useSyncState } from "../../hooks/useOutbox.js";
import { Badge } from "../Badge.js";

// Not "delivered", which to a driver means the goods.
export const SYNC_MARKS = {
	pending: { label: "On the phone", icon: "time-outline", tone: "amber" },
	failed: { label: "Failed to send", icon: "alert-circle-outline", tone: "red" },
	aside: { label: "Not sent", icon: "archive-outline", tone: "grey" },
	sent: { label: "At dispatch", icon: "checkmark-done", tone: "green" },
};

/**
 * Whether dispatch has a record, or all that concerns a transport, stop or task.
 * `hideIfSent` is for something of which nothing may have been recorded yet.
 */
export const SyncMark = ({ hideIfSent, ...subject }) => {
	const syncState = useSyncState(subject);
	if (hideIfSent && syncState === "sent") return null;
	const isAboutMany = !subject.recordId && !subject.taskId;
	const words = syncState === "aside" && isAboutMany && { label: "Not all sent" };
	return <Badge {...SYNC_MARKS[syncState]} {...words} />;
};
