import { StyleSheet } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { FIXED, RADIUS, SPACE } from "../context/theme.js";
import { Icon } from "./Icon.js";
import { Line } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Chip = ({ label, selected, isTab, onPress }) => {
	const { action, card, outline, text } = usePalette();
	const color = selected ? FIXED.onFill : text;
	const state = isTab
		? { role: "tab", "aria-selected": selected }
		: { role: "radio", "aria-checked": selected };
	return (
		<Tappable
			{...state}
			onPress={onPress}
			style={[
				styles.chip,
				{
					backgroundColor: selected ? action : card,
					borderColor: selected ? action : outline,
				},
			]}
		>
			{selected && !isTab && <Icon name="checkmark" size={18} color={color} />}
			<Text center style={[styles.label, { color }]}>
				{label}
			</Text>
		</Tappable>
	);
};

/** One of `options`, each `{value, label}`. With `tabs`, they switch what the screen lists. */
export const Chips = ({ label, options, value, onChange, tabs }) => (
	<Line wrap gap="sm" role={tabs ? "tablist" : "radiogroup"} aria-label={label}>
		{options.map(option => (
			<Chip
				key={option.value}
				label={option.label}
				isTab={tabs}
				selected={option.value === value}
				onPress={() => onChange(option.value)}
			/>
		))}
	</Line>
);

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		flexGrow: 1,
		flexShrink: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.xs,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		paddingVertical: SPACE.sm,
		paddingHorizontal: SPACE.md,
	},
	label: { flexShrink: 1 },
});
