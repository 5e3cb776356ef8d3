import { View } from "react-native";
import { useSyncState } from "../../hooks/useOutbox.js";
import { Badge } from "../Badge.js";
import { Icon } from "../Icon.js";

// Not "delivered", which to a driver means the goods.
export const SYNC_MARKS = {
	pending: { label: "On the phone", icon: "time-outline", tone: "amber" },
	failed: { label: "Failed to send", icon: "alert-circle-outline", tone: "red" },
	aside: { label: "Not sent", icon: "archive-outline", tone: "grey" },
	sent: { label: "Sent to dispatch", icon: "checkmark", tone: "green" },
};

/** Words are for what waits or has failed. What was sent is a tick, which a screen reader names. */
export const SyncBadge = ({ syncState, label = SYNC_MARKS[syncState].label }) =>
	syncState === "sent" ? (
		<View accessible role="img" aria-label={label}>
			<Icon name={SYNC_MARKS.sent.icon} tone="muted" size={20} />
		</View>
	) : (
		<Badge {...SYNC_MARKS[syncState]} label={label} />
	);

/**
 * Whether dispatch has a record, or all that concerns a transport, stop or task.
 * `hideIfSent` is for something of which nothing may have been recorded yet.
 */
export const SyncMark = ({ hideIfSent, ...subject }) => {
	const syncState = useSyncState(subject);
	if (hideIfSent && syncState === "sent") return null;
	const isAboutMany = !subject.recordId && !subject.taskId;
	const words = syncState === "aside" && isAboutMany && { label: "Not all sent" };
	return <SyncBadge syncState={syncState} {...words} />;
};
