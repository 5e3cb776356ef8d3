import { range } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";
import { FIXED, FONT } from "../../context/theme.js";
import { themedStyles, usePalette } from "../../context/ThemeContext.js";
import {
	frameAround,
	frameFollowing,
	pathOfRoute,
	pathThrough,
} from "../../../contract/geo/sketch.js";

const GRID_STEP = 40;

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

/** The route and its pins with no map under them, for when there is no token or no tiles. */
export const RouteSketch = ({ route, pins, follow, aim, style }) => {
	const styles = useStyles();
	const palette = usePalette();
	const [size, setSize] = useState({ width: 320, height: 220 });
	const frame = frameFor({ route, pins, follow, aim }, size);
	const { toScreen } = frame;
	const hasLine = route.line.length > 0;
	const path = hasLine && pathOfRoute(route, frame);
	const straightWay = aim ? [follow, aim] : !hasLine && pins.length > 1 && pins;
	const stroke = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };
	const truck = follow && toScreen(follow);

	const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

	return (
		<View onLayout={measure} style={[styles.ground, style]}>
			<Svg width={size.width} height={size.height} style={styles.drawing}>
				<Path d={gridOf(size)} stroke={palette.line} />
				{hasLine && (
					<>
						<Path
							d={path}
							{...stroke}
							stroke={palette.tones.blue.border}
							strokeWidth={12}
						/>
						<Path d={path} {...stroke} stroke={palette.action} strokeWidth={5} />
					</>
				)}
				{straightWay && (
					<Path
						d={pathThrough(straightWay.map(toScreen))}
						{...stroke}
						stroke={palette.action}
						strokeWidth={3}
						strokeDasharray="2 8"
					/>
				)}
				{pins.map(pin => {
					const { x, y } = toScreen(pin);
					return (
						<G key={pin.id}>
							<Circle
								cx={x}
								cy={y}
								r={15}
								fill={pin.color}
								stroke={FIXED.onFill}
								strokeWidth={2.5}
							/>
							<SvgText
								x={x}
								y={y + 5}
								textAnchor="middle"
								fontFamily={FONT.strong}
								fontSize={15}
								fill={FIXED.onFill}
							>
								{pin.label}
							</SvgText>
						</G>
					);
				})}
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

const useStyles = themedStyles(({ inset }) => ({
	ground: { backgroundColor: inset },
	drawing: { position: "absolute" },
}));
