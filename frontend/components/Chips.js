import { RADIUS, SPACE } from "../context/theme.js";
import { themedStyles } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";
import { Line } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Chip = ({ label, selected, isTab, onPress }) => {
	const styles = useStyles();
	const ink = selected ? "onFill" : undefined;
	const state = isTab
		? { role: "tab", "aria-selected": selected }
		: { role: "radio", "aria-checked": selected };
	return (
		<Tappable
			{...state}
			onPress={onPress}
			style={[styles.chip, selected && styles.selected]}
		>
			{selected && !isTab && <Icon name="checkmark" size={18} tone={ink} />}
			<Text center tone={ink} style={styles.label}>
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

const useStyles = themedStyles(({ action, card, outline }) => ({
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
		backgroundColor: card,
		borderColor: outline,
	},
	selected: { backgroundColor: action, borderColor: action },
	label: { flexShrink: 1 },
}));
