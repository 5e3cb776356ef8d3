import { Badges } from "../Badge.js";
import { SyncBadge } from "../stop/SyncMark.js";

export const isRefused = syncState => syncState === "failed" || syncState === "aside";

/** Marks the one file or label of several that dispatch has refused. */
export const RefusedMark = ({ syncState }) =>
	isRefused(syncState) && (
		<Badges>
			<SyncBadge syncState={syncState} />
		</Badges>
	);
