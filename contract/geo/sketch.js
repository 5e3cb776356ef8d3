import { boundsOf, offsetFrom } from "./geometry.js";

/*
 * A frame is `{toScreen, metresPerDot, up, width, height}`. `toScreen` turns `{lat, lon}`
 * into `{x, y}`, and `up` is the bearing of the screen's top.
 */

const MARGIN = 32;
const SMALLEST_SPAN_METRES = 500;
const FOLLOW_METRES_PER_DOT = 4;
const STEP_DOTS = 2;

/** North up, with all the points in view. */
export const frameAround = (points, { width, height }) => {
	const { south, north, west, east } = boundsOf(points);
	const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
	const corner = offsetFrom(centre, { lat: north, lon: east }, centre.lat);
	const metresPerDot = Math.max(
		Math.max(2 * corner.x, SMALLEST_SPAN_METRES) / (width - 2 * MARGIN),
		Math.max(2 * corner.y, SMALLEST_SPAN_METRES) / (height - 2 * MARGIN),
	);
	const toScreen = point => {
		const { x, y } = offsetFrom(centre, point, centre.lat);
		return { x: width / 2 + x / metresPerDot, y: height / 2 - y / metresPerDot };
	};
	return { toScreen, metresPerDot, up: 0, width, height };
};

/** The truck low in the middle, heading up. */
export const frameFollowing = (fix, { width, height }) => {
	const up = fix.heading ?? 0;
	const [sin, cos] = [Math.sin((up * Math.PI) / 180), Math.cos((up * Math.PI) / 180)];
	const metresPerDot = FOLLOW_METRES_PER_DOT;
	const toScreen = point => {
		const { x, y } = offsetFrom(fix, point, fix.lat);
		return {
			x: width / 2 + (x * cos - y * sin) / metresPerDot,
			y: height * 0.7 - (x * sin + y * cos) / metresPerDot,
		};
	};
	return { toScreen, metresPerDot, up, width, height };
};

export const pathThrough = dots =>
	`M${dots.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join("L")}`;

/** A route's SVG path. It strides over what is too fine to see, or too far out to come into view. */
export const pathOfRoute = (
	{ line, distances },
	{ toScreen, metresPerDot, width, height },
) => {
	const dots = [];
	for (let index = 0; index < line.length;) {
		const dot = toScreen(line[index]);
		dots.push(dot);
		const outside = Math.max(-dot.x, dot.x - width, -dot.y, dot.y - height);
		const until = distances[index] + Math.max(STEP_DOTS, outside / 2) * metresPerDot;
		index++;
		while (distances[index + 1] <= until) index++;
	}
	return pathThrough(dots);
};
