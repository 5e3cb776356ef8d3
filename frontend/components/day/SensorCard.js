import { useState } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { FONT } from "../../context/theme.js";
import { usePalette } from "../../context/ThemeContext.js";
import { layOutChart } from "../../utils/temperatureChart.js";
import { countOf } from "../../utils/words/countOf.js";
import { formatCelsius } from "../../utils/words/temperatureWords.js";
import { Card } from "../Card.js";
import { Figure } from "../Fact.js";
import { Line } from "../Layout.js";
import { Detail, Text } from "../Text.js";

const HEIGHT = 170;

const lookOf = ({ line, tones, muted }) => ({
	grid: line,
	line: tones.blue.text,
	ink: muted,
	font: FONT.regular,
	fontSize: 14,
});

export const SensorCard = ({ sensor, period }) => {
	const palette = usePalette();
	const [width, setWidth] = useState(260);
	const chart = layOutChart(sensor, period, { width, height: HEIGHT }, lookOf(palette));
	return (
		<Card>
			<Line wrap spread>
				<Text variant="heading">{sensor.sensor}</Text>
				<Detail>{countOf(sensor.readings.length, "reading")}</Detail>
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
