import { StyleSheet, View } from "react-native";
import { useTint } from "../context/ThemeContext.js";
import { RADIUS, SPACE } from "../context/theme.js";
import { useDelivery } from "../hooks/useOutbox.js";
import { Icon } from "./Icon.js";
import { Line } from "./Layout.js";
import { Text } from "./Text.js";

// Not "delivered", which to a driver means the goods.
export const DELIVERY_BADGES = {
	pending: { label: "On the phone", icon: "time-outline", tone: "amber" },
	failed: { label: "Failed to send", icon: "alert-circle-outline", tone: "red" },
	sent: { label: "At dispatch", icon: "checkmark-done", tone: "green" },
};

/** Always an icon and words, so that no state is told by colour alone. */
export const Badge = ({ label, icon, tone }) => (
	<View style={[styles.badge, useTint(tone)]}>
		<Icon name={icon} tone={tone} size={16} />
		<Text variant="badge" tone={tone} style={styles.label}>
			{label}
		</Text>
	</View>
);

/**
 * Whether dispatch has a record, or all that concerns a transport, stop or task.
 * `hideIfSent` is for something of which nothing may have been recorded yet.
 */
export const DeliveryBadge = ({ hideIfSent, ...subject }) => {
	const delivery = useDelivery(subject);
	return hideIfSent && delivery === "sent" ? null : (
		<Badge {...DELIVERY_BADGES[delivery]} />
	);
};

export const Badges = props => <Line wrap gap="sm" {...props} />;

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		maxWidth: "100%",
		gap: SPACE.xs,
		borderRadius: RADIUS.tile,
		borderWidth: 1,
		paddingVertical: SPACE.xs,
		paddingHorizontal: SPACE.sm,
	},
	label: { flexShrink: 1 },
});
