import { useFileDelivery } from "../../hooks/useOutbox.js";
import { Badge, Badges } from "../Badge.js";
import { SYNC_MARKS } from "../stop/SyncMark.js";

/** Marks the one file of several that dispatch has refused. */
export const FileMark = ({ id }) => {
	const delivery = useFileDelivery(id);
	return delivery === "failed" || delivery === "aside" ? (
		<Badges>
			<Badge {...SYNC_MARKS[delivery]} />
		</Badges>
	) : null;
};
