import { useFileDelivery } from "../../hooks/useOutbox.js";
import { Badge, Badges } from "../Badge.js";
import { DELIVERY_BADGES } from "../stop/DeliveryBadge.js";

/** Marks the one file of several that dispatch has refused. */
export const FileMark = ({ id }) => {
	const delivery = useFileDelivery(id);
	return delivery === "failed" || delivery === "aside" ? (
		<Badges>
			<Badge {...DELIVERY_BADGES[delivery]} />
		</Badges>
	) : null;
};
