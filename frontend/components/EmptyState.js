import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { RADIUS, SPACE } from "../context/theme.js";
import { IconTile } from "./Icon.js";
import { Text } from "./Text.js";

export const EmptyState = ({ icon, title, hint }) => (
	<View style={[styles.box, { borderColor: usePalette().outline }]}>
		<IconTile name={icon} tone="grey" size={64} />
		<Text variant="heading" center>
			{title}
		</Text>
		<Text tone="muted" center>
			{hint}
		</Text>
	</View>
);

export const NotInPlan = ({ feature }) => (
	<EmptyState
		icon="lock-closed-outline"
		title="Not in your plan"
		hint={`${feature} with the paid plan. Ask your dispatcher.`}
	/>
);

const styles = StyleSheet.create({
	box: {
		alignItems: "center",
		gap: SPACE.sm,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderStyle: "dashed",
		padding: SPACE.xxl,
	},
});
