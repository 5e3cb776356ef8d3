import { range } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";
import { FIXED, FONT } from "../../context/theme.js";
import { usePalette } from "../../context/ThemeContext.js";
import {
	frameAround,
	frameFollowing,
	pathOfRoute,
	pathThrough,
} from "../../../contract/geo/sketch.js";

const GRID_STEP = 40;
const PIN_LABEL = { fontFamily: FONT.strong, fontSize: 15, fill: FIXED.onFill };

const gridOf = ({ width, height }) => {
	const steps = length => range(GRID_STEP / 2, length, GRID_STEP);
	return [
		...steps(width).map(x => `M${x} 0V${height}`),
		...steps(height).map(y => `M0 ${y}H${width}`),
	].join("");
};

const frameFor = ({ route, pins, follow, aim }, size) => {
	if (!follow) return frameAround([...route.line, ...pins], size);
	return aim ? frameAround([follow, aim], size) : frameFollowing(follow, size);
};

const Pin = ({ x, y, color, label }) => (
	<G transform={`translate(${x} ${y})`}>
		<Circle r={15} fill={color} stroke={FIXED.onFill} strokeWidth={2.5} />
		<SvgText y={5} textAnchor="middle" {...PIN_LABEL}>
			{label}
		</SvgText>
	</G>
);

/** The route and its pins with no map under them, for when there is no token or no tiles. */
export const RouteSketch = ({ route, pins, follow, aim, style }) => {
	const palette = usePalette();
	const [size, setSize] = useState({ width: 320, height: 220 });
	const frame = frameFor({ route, pins, follow, aim }, size);
	const hasLine = route.line.length > 0;
	const line = hasLine && pathOfRoute(route, frame);
	const straightWay = aim ? [follow, aim] : !hasLine && pins.length > 1 && pins;
	const dotted = straightWay && pathThrough(straightWay.map(frame.toScreen));
	const truck = follow && frame.toScreen(follow);

	const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

	return (
		<View onLayout={measure} style={[style, { backgroundColor: palette.inset }]}>
			<Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
				<Path d={gridOf(size)} stroke={palette.line} />
				<G
					fill="none"
					stroke={palette.action}
					strokeLinecap="round"
					strokeLinejoin="round"
				>
					{hasLine && (
						<Path d={line} stroke={palette.tones.blue.border} strokeWidth={12} />
					)}
					{hasLine && <Path d={line} strokeWidth={5} />}
					{dotted && <Path d={dotted} strokeWidth={3} strokeDasharray="2 8" />}
				</G>
				{pins.map(pin => (
					<Pin key={pin.id} {...pin} {...frame.toScreen(pin)} />
				))}
				{truck && (
					<Path
						d={`M${truck.x} ${truck.y - 20}l15 36-15-9-15 9z`}
						transform={`rotate(${(follow.heading ?? 0) - frame.up} ${truck.x} ${truck.y})`}
						fill={palette.text}
						stroke={palette.card}
						strokeWidth={3}
						strokeLinejoin="round"
					/>
				)}
			</Svg>
		</View>
	);
};
