import { sum } from "es-toolkit";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { formatMinutes } from "../../../contract/words/numbers.js";
import { startOfDay, startOfWeek } from "../../../contract/words/zones.js";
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

const Bar = ({ label, tone, minutes, share }) => {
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
						width={`${share * 100}%`}
						height="100%"
						fill={palette.tones[tone]?.text ?? palette.outline}
					/>
				</Svg>
			</View>
		</Column>
	);
};

const Period = ({ label, minutes }) => {
	const total = sum(Object.values(minutes)) || 1;
	return (
		<Card>
			<SectionLabel>{label}</SectionLabel>
			{Object.entries(TACHO_STATES).map(([state, look]) => (
				<Bar
					key={state}
					{...look}
					minutes={minutes[state]}
					share={minutes[state] / total}
				/>
			))}
		</Card>
	);
};

export const TachoBars = ({ snapshots, now }) => (
	<>
		<Period label="Today" minutes={minutesByState(snapshots, startOfDay(now), now)} />
		<Period
			label="This week, from Monday"
			minutes={minutesByState(snapshots, startOfWeek(now), now)}
		/>
	</>
);

const useStyles = themedStyles(({ line }) => ({
	track: { height: 14, borderRadius: 7, overflow: "hidden", backgroundColor: line },
}));
