import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../contract/words/times.js";
import { isSameDay, startOfDay } from "../../../contract/words/zones.js";
import { TARGET } from "../../context/theme.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { DAYS_BACK } from "../../utils/rules/activityRules.js";
import { Icon } from "../Icon.js";
import { Fill, Line } from "../Layout.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";

const Step = ({ label, icon, onPress }) =>
	onPress ? (
		<Tappable aria-label={label} onPress={onPress} style={styles.step}>
			<Icon name={icon} tone="blue" size={28} />
		</Tappable>
	) : (
		<View style={styles.step} />
	);

/** Steps through the days from DAYS_BACK ago to today. `value` is a time in ms on the day. */
export const DayStepper = ({ label, value, onChange }) => {
	const now = usePhoneNow();
	const day = startOfDay(value);
	const stepBy = days => () => onChange(startOfDay(day, days));
	const isToday = isSameDay(day, now);
	const isFirst = day <= startOfDay(now, -DAYS_BACK);
	return (
		<Line>
			<Step
				label={`${label}: day before`}
				icon="chevron-back"
				onPress={!isFirst && stepBy(-1)}
			/>
			<Fill>
				<Text variant="strong" center aria-live="polite">
					{isToday ? "Today" : formatDay(day)}
				</Text>
			</Fill>
			<Step
				label={`${label}: day after`}
				icon="chevron-forward"
				onPress={!isToday && stepBy(1)}
			/>
		</Line>
	);
};

const styles = StyleSheet.create({
	step: {
		width: TARGET.least,
		height: TARGET.least,
		alignItems: "center",
		justifyContent: "center",
	},
});
