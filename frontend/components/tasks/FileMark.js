import { useFileSyncState } from "../../hooks/useOutbox.js";
import { Badges } from "../Badge.js";
import { SyncBadge } from "../stop/SyncMark.js";

/** Marks the one file of several that dispatch has refused. */
export const FileMark = ({ id }) => {
	const syncState = useFileSyncState(id);
	return syncState === "failed" || syncState === "aside" ? (
		<Badges>
			<SyncBadge syncState={syncState} />
		</Badges>
	) : null;
};
