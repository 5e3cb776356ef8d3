import { sum } from "es-toolkit";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { formatMinutes } from "../../../contract/words/numbers.js";
import { themedStyles, usePalette } from "../../context/ThemeContext.js";
import { minutesByState } from "../../utils/rules/tachograph.js";
import { Card } from "../Card.js";
import { Column, Line } from "../Layout.js";
import { SectionLabel, Text } from "../Text.js";

export const TACHO_STATES = {
	driving: { label: "Driving", tone: "blue" },
	work: { label: "Other work", tone: "amber" },
	available: { label: "Availability", tone: "grey" },
	rest: { label: "Rest", tone: "green" },
	unknown: { label: "Unknown" },
};

const Bar = ({ label, tone, minutes, total }) => {
	const styles = useStyles();
	const palette = usePalette();
	return (
		<Column gap="xs">
			<Line spread>
				<Text>{label}</Text>
				<Text variant="strong">{formatMinutes(minutes)}</Text>
			</Line>
			<View aria-hidden style={styles.track}>
				<Svg width="100%" height="100%">
					<Rect
						width={`${(100 * minutes) / total}%`}
						height="100%"
						fill={palette.tones[tone]?.text ?? palette.outline}
					/>
				</Svg>
			</View>
		</Column>
	);
};

/** How the time from `from` until `now` was spent. */
export const TachoBars = ({ label, snapshots, from, now }) => {
	const spent = minutesByState(snapshots, from, now);
	const total = sum(Object.values(spent)) || 1;
	return (
		<Card>
			<SectionLabel>{label}</SectionLabel>
			{Object.entries(TACHO_STATES).map(([state, look]) => (
				<Bar key={state} {...look} minutes={spent[state]} total={total} />
			))}
		</Card>
	);
};

const useStyles = themedStyles(({ line }) => ({
	track: { height: 14, borderRadius: 7, overflow: "hidden", backgroundColor: line },
}));
