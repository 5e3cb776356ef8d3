import { View } from "react-native";
import { FIXED } from "../context/theme.js";
import { themedStyles, usePalette } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";
import { Row, RowGroup } from "./Row.js";

// Drawn here because the whole row is the control, and a native switch inside would be a second one.
const SwitchMark = ({ on }) => {
	const styles = useStyles();
	const { action } = usePalette();
	return (
		<View style={[styles.track, on && styles.trackOn]}>
			<View style={styles.thumb}>
				{on && <Icon name="checkmark" size={18} color={action} />}
			</View>
		</View>
	);
};

export const SwitchRow = ({ value, onChange, error, ...row }) => (
	<Row
		role="switch"
		aria-checked={value}
		onPress={() => onChange(!value)}
		trailing={<SwitchMark on={value} />}
		{...row}
	/>
);

export const ChoiceRow = ({ selected, ...row }) => (
	<Row
		role="radio"
		aria-checked={selected}
		trailing={
			<Icon
				name={selected ? "checkmark-circle" : "ellipse-outline"}
				tone={selected ? "blue" : "muted"}
				size={28}
			/>
		}
		{...row}
	/>
);

/** One of `options`, each a Row's props and its `value`. With `hideLabel`, only screen readers say it. */
export const Choices = ({ label, hideLabel, options, value: current, onChange }) => (
	<RowGroup label={!hideLabel && label} role="radiogroup" aria-label={label}>
		{options.map(({ value, ...row }) => (
			<ChoiceRow
				key={value}
				selected={value === current}
				onPress={() => onChange(value)}
				{...row}
			/>
		))}
	</RowGroup>
);

const useStyles = themedStyles(({ action, outline }) => ({
	track: { width: 56, borderRadius: 16, padding: 3, backgroundColor: outline },
	trackOn: { alignItems: "flex-end", backgroundColor: action },
	thumb: {
		width: 26,
		height: 26,
		borderRadius: 13,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: FIXED.onFill,
	},
}));
