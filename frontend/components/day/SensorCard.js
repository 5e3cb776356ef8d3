import { useState } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { FONT } from "../../context/theme.js";
import { usePalette } from "../../context/ThemeContext.js";
import { formatCelsius } from "../../utils/rules/temperatures.js";
import { layOutChart } from "../../utils/temperatureChart.js";
import { countOf } from "../../utils/words/countOf.js";
import { Card } from "../Card.js";
import { Figure } from "../Fact.js";
import { Line } from "../Layout.js";
import { Text } from "../Text.js";

const HEIGHT = 170;

export const SensorCard = ({ sensor, from, to }) => {
	const palette = usePalette();
	const [width, setWidth] = useState(260);
	const chart = layOutChart(
		sensor,
		{ from, to },
		{ width, height: HEIGHT },
		{
			grid: palette.line,
			line: palette.tones.blue.text,
			ink: palette.muted,
			font: FONT.regular,
			fontSize: 14,
		},
	);
	return (
		<Card>
			<Line wrap spread>
				<Text variant="heading">{sensor.sensor}</Text>
				<Text variant="small" tone="muted">
					{countOf(sensor.readings.length, "reading")}
				</Text>
			</Line>
			<View
				accessible
				role="img"
				aria-label={`Temperature chart for ${sensor.sensor}`}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
			>
				<SvgXml xml={String(chart)} width="100%" height={HEIGHT} />
			</View>
			<Line wrap>
				<Figure variant="strong" label="Lowest" value={formatCelsius(sensor.min)} />
				<Figure variant="strong" label="Mean" value={formatCelsius(sensor.mean)} />
				<Figure variant="strong" label="Highest" value={formatCelsius(sensor.max)} />
			</Line>
		</Card>
	);
};
