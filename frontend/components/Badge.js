import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../context/theme.js";
import { useTint } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";
import { Line } from "./Layout.js";
import { Text } from "./Text.js";

/** Always an icon and words, so that no state is told by colour alone. */
export const Badge = ({ label, icon, tone }) => (
	<View style={[styles.badge, useTint(tone)]}>
		<Icon name={icon} tone={tone} size={16} />
		<Text variant="badge" tone={tone} style={styles.label}>
			{label}
		</Text>
	</View>
);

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
