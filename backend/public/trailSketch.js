import { el } from "./dom.js";

const WIDTH = 400;
const HEIGHT = 180;
const MARGIN = 16;
const SMALLEST_SPAN_DEGREES = 0.002;

const extentOf = values => {
	const [min, max] = [Math.min(...values), Math.max(...values)];
	return { middle: (min + max) / 2, span: Math.max(max - min, SMALLEST_SPAN_DEGREES) };
};

// Each step takes the short way round, so a trail across 180° stays in one piece.
const unwrapped = positions => {
	let previous = positions[0].lon;
	return positions.map(({ lat, lon }) => {
		previous = lon + 360 * Math.round((previous - lon) / 360);
		return { lat, lon: previous };
	});
};

/** Each position as `[x, y]` in the sketch, north up. */
export const sketchPoints = given => {
	const positions = unwrapped(given);
	const shrink = Math.cos((positions[0].lat * Math.PI) / 180);
	const east = extentOf(positions.map(({ lon }) => lon * shrink));
	const north = extentOf(positions.map(({ lat }) => lat));
	const scale = Math.min(
		(WIDTH - 2 * MARGIN) / east.span,
		(HEIGHT - 2 * MARGIN) / north.span,
	);
	return positions.map(({ lat, lon }) => [
		WIDTH / 2 + (lon * shrink - east.middle) * scale,
		HEIGHT / 2 - (lat - north.middle) * scale,
	]);
};

/** The positions' shape, ending in a dot. It needs no map service. */
export const trailSketch = positions => {
	const points = sketchPoints(positions);
	const [cx, cy] = points.at(-1);
	return el(
		"svg",
		{
			class: "trail",
			viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
			role: "img",
			"aria-label": `The last ${positions.length} positions`,
		},
		el("polyline", { points: points.join(" ") }),
		el("circle", { cx, cy, r: 7 }),
	);
};
