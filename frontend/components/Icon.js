import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useInk, useTint } from "../context/ThemeContext.js";
import { RADIUS } from "../context/theme.js";

// Ionicons has no truck.
const Truck = ({ size, color }) => (
	<Svg
		aria-hidden
		width={size}
		height={size}
		viewBox="0 0 24 24"
		fill="none"
		stroke={color}
		strokeWidth={1.5}
		strokeLinejoin="round"
	>
		<Path d="M4.5 17H2V5.5h12V17H8.5M14 9h4.5l3.5 4v4h-2M14 17h2" />
		<Circle cx={6.5} cy={17} r={2} />
		<Circle cx={18} cy={17} r={2} />
	</Svg>
);

/** Always beside words that say the same, so screen readers pass over it. */
export const Icon = ({ name, size = 22, tone, color }) => {
	const { color: ink } = useInk(tone);
	if (name === "truck") return <Truck size={size} color={color ?? ink} />;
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
