import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { NativeModules, View } from "react-native";
import { boundsOf, lonNear } from "../../contract/geo/geometry.js";
import { mapboxToken } from "./settings.js";

// Importing the library without its native half is fatal, as is a map with no token.
export const canDrawMapbox = Boolean(mapboxToken) && NativeModules.RNMBXModule != null;
const Mapbox = canDrawMapbox ? require("@rnmapbox/maps") : null;

const LOAD_MS = 10_000;
// An error is also reported for a map that goes on to load.
const AFTER_ERROR_MS = 2000;
const PADDING = { paddingTop: 48, paddingRight: 48, paddingBottom: 48, paddingLeft: 48 };
const WHITE = "#FFFFFF";

const PIN = {
	circleRadius: 15,
	circleColor: ["get", "color"],
	circleStrokeColor: WHITE,
	circleStrokeWidth: 2,
};
const PIN_LABEL = {
	textField: ["get", "label"],
	textColor: WHITE,
	textSize: 15,
	textAllowOverlap: true,
};
const DOTTED = { lineWidth: 3, lineDasharray: [1, 2] };
const TRUCK = {
	circleRadius: 11,
	circleStrokeColor: WHITE,
	circleStrokeWidth: 4,
	circlePitchAlignment: "map",
};

let preparing;
// In this order: on Android, switching telemetry off makes a hidden map.
const prepare = () =>
	(preparing ??= Mapbox.setAccessToken(mapboxToken).then(() =>
		Mapbox.setTelemetryEnabled(false),
	));

const toPosition = ({ lat, lon }) => [lon, lat];

const toFeature = (type, coordinates, properties = {}) => ({
	type: "Feature",
	geometry: { type, coordinates },
	properties,
});

const viewOf = points => {
	const { south, north, west, east } = boundsOf(points);
	return south === north && west === east
		? { centerCoordinate: [west, south], zoomLevel: 13 }
		: { bounds: { sw: [west, south], ne: [east, north] }, padding: PADDING };
};

const viewFollowing = (fix, aim) => ({
	...(aim
		? { ...viewOf([fix, aim]), heading: 0, pitch: 0 }
		: {
				centerCoordinate: toPosition(fix),
				heading: fix.heading,
				pitch: 60,
				zoomLevel: 16,
			}),
	animationMode: "linearTo",
	animationDuration: 1000,
});

const useLoading = onFail => {
	const [phase, setPhase] = useState("preparing");
	const fail = useEffectEvent(() => onFail?.());

	useEffect(() => {
		prepare().then(
			() => setPhase("loading"),
			() => fail(),
		);
	}, []);

	useEffect(() => {
		if (phase === "loaded") return undefined;
		const timer = setTimeout(() => fail(), phase === "erred" ? AFTER_ERROR_MS : LOAD_MS);
		return () => clearTimeout(timer);
	}, [phase]);

	return {
		isPrepared: phase !== "preparing",
		onLoaded: () => setPhase("loaded"),
		onError: () => setPhase(before => (before === "loaded" ? before : "erred")),
	};
};

/** Mount it only where `canDrawMapbox` is true. */
export const MapboxMap = ({
	route: { line },
	pins,
	lineColor,
	night,
	follow,
	aim,
	onFail,
	style,
}) => {
	const { isPrepared, onLoaded, onError } = useLoading(onFail);
	const [firstView] = useState(() =>
		viewOf(line.length + pins.length > 0 ? [...line, ...pins] : [follow]),
	);
	// The compiler would send the whole line to the map again for each fix.
	const shape = useMemo(() => toFeature("LineString", line.map(toPosition)), [line]);

	if (!isPrepared) return <View style={style} />;

	const features = pins.map(pin =>
		toFeature("Point", toPosition(pin), {
			label: String(pin.label ?? ""),
			color: pin.color ?? lineColor,
		}),
	);

	return (
		<Mapbox.MapView
			style={style}
			styleURL={night ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
			scaleBarEnabled={false}
			onDidFinishLoadingMap={onLoaded}
			onMapLoadingError={onError}
		>
			<Mapbox.Camera
				defaultSettings={firstView}
				{...(follow && viewFollowing(follow, aim))}
			/>
			{line.length > 1 && (
				<Mapbox.ShapeSource id="route" shape={shape}>
					<Mapbox.LineLayer
						id="route-line"
						style={{
							lineColor,
							lineWidth: follow ? 10 : 5,
							lineCap: "round",
							lineJoin: "round",
						}}
					/>
				</Mapbox.ShapeSource>
			)}
			{aim && (
				<Mapbox.ShapeSource
					id="aim"
					shape={toFeature("LineString", [
						toPosition(follow),
						[lonNear(follow.lon, aim.lon), aim.lat],
					])}
				>
					<Mapbox.LineLayer id="aim-line" style={{ ...DOTTED, lineColor }} />
				</Mapbox.ShapeSource>
			)}
			<Mapbox.ShapeSource id="pins" shape={{ type: "FeatureCollection", features }}>
				<Mapbox.CircleLayer id="pin-discs" style={PIN} />
				<Mapbox.SymbolLayer id="pin-labels" style={PIN_LABEL} />
			</Mapbox.ShapeSource>
			{follow && (
				<Mapbox.ShapeSource id="truck" shape={toFeature("Point", toPosition(follow))}>
					<Mapbox.CircleLayer
						id="truck-disc"
						style={{ ...TRUCK, circleColor: lineColor }}
					/>
				</Mapbox.ShapeSource>
			)}
		</Mapbox.MapView>
	);
};
