import { useState } from "react";
import { View } from "react-native";
import { NIGHT, RADIUS } from "../../context/theme.js";
import { themedStyles, usePalette } from "../../context/ThemeContext.js";
import { canDrawMapbox, MapboxMap } from "../../device/MapboxMap.js";
import { routeOf } from "../../../contract/geo/route.js";
import { hasPosition } from "../../../contract/rules/place.js";
import { RouteSketch } from "./RouteSketch.js";

const pinColour = ({ status, problems }, { troubled, finished, action }) =>
	problems?.length > 0 ? troubled : status === "done" ? finished : action;

/**
 * `points` are `{id, lat, lon}` or stops, numbered in order, and left off if they have no position.
 * `follow` is the truck's fix; with `aim`, the view holds both, and a dotted line joins them.
 */
export const RouteMap = ({ label, polyline = "", points, follow, aim, style }) => {
	const styles = useStyles();
	const palette = usePalette();
	const [hasTiles, setHasTiles] = useState(canDrawMapbox);
	const route = routeOf(polyline, points);
	const pins = points
		.map(({ id, lat, lon, ...stop }, index) => {
			const label = points.length > 1 ? String(index + 1) : "•";
			return { id, lat, lon, label, color: pinColour(stop, palette) };
		})
		.filter(hasPosition);
	if (!follow && pins.length + route.line.length === 0) return null;
	const drawing = { route, pins, follow, aim, style: styles.fill };

	// Mapbox's own attribution button must stay within a screen reader's reach.
	const description = !hasTiles && { accessible: true, role: "img", "aria-label": label };
	return (
		<View {...description} style={[styles.frame, style]}>
			{hasTiles ? (
				<MapboxMap
					{...drawing}
					lineColor={palette.action}
					night={palette === NIGHT}
					onFail={() => setHasTiles(false)}
				/>
			) : (
				<RouteSketch {...drawing} />
			)}
		</View>
	);
};

const useStyles = themedStyles(({ line }) => ({
	frame: {
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: line,
		overflow: "hidden",
	},
	fill: { flex: 1 },
}));
