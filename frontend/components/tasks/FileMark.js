import { useFileSyncState } from "../../hooks/useOutbox.js";
import { Badge, Badges } from "../Badge.js";
import { SYNC_MARKS } from "../stop/SyncMark.js";

/** Marks the one file of several that dispatch has refused. */
export const FileMark = ({ id }) => {
	const syncState = useFileSyncState(id);
	return syncState === "failed" || syncState === "aside" ? (
		<Badges>
			<Badge {...SYNC_MARKS[syncState]} />
		</Badges>
	) : null;
};
