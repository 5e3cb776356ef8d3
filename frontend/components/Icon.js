import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { useInk, useTint } from "../context/ThemeContext.js";
import { RADIUS } from "../context/theme.js";

/** Always beside words that say the same, so screen readers pass over it. */
export const Icon = ({ name, size = 22, tone, color }) => {
	const ink = useInk(tone);
	return <Ionicons aria-hidden name={name} size={size} color={color ?? ink} />;
};

export const IconTile = ({ name, tone = "blue", size = 44, children }) => (
	<View style={[styles.tile, useTint(tone), { minWidth: size, minHeight: size }]}>
		{children ?? <Icon name={name} tone={tone} size={size * 0.55} />}
	</View>
);

const styles = StyleSheet.create({
	tile: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.tile,
		borderWidth: 1,
	},
});
