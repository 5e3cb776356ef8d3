import { offsetFrom } from "./geometry.js";

/* A frame is a function from `{lat, lon}` to `{x, y}` on the screen. */

const MARGIN = 32;
const SMALLEST_SPAN_METRES = 500;
const FOLLOW_METRES_PER_DOT = 4;

const rangeOf = values => [
	values.reduce((a, b) => Math.min(a, b)),
	values.reduce((a, b) => Math.max(a, b)),
];

/** North up, with all the points in view. */
export const frameAround = (points, { width, height }) => {
	const [south, north] = rangeOf(points.map(point => point.lat));
	const project = point => offsetFrom(points[0], point, (south + north) / 2);
	const flat = points.map(project);
	const [left, right] = rangeOf(flat.map(point => point.x));
	const [bottom, top] = rangeOf(flat.map(point => point.y));
	const scale = Math.min(
		(width - 2 * MARGIN) / Math.max(right - left, SMALLEST_SPAN_METRES),
		(height - 2 * MARGIN) / Math.max(top - bottom, SMALLEST_SPAN_METRES),
	);
	return point => {
		const { x, y } = project(point);
		return {
			x: width / 2 + (x - (left + right) / 2) * scale,
			y: height / 2 - (y - (bottom + top) / 2) * scale,
		};
	};
};

/** The truck low in the middle, heading up. */
export const frameFollowing = (fix, { width, height }) => {
	const turn = ((fix.heading ?? 0) * Math.PI) / 180;
	const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
	return point => {
		const { x, y } = offsetFrom(fix, point, fix.lat);
		return {
			x: width / 2 + (x * cos - y * sin) / FOLLOW_METRES_PER_DOT,
			y: height * 0.7 - (x * sin + y * cos) / FOLLOW_METRES_PER_DOT,
		};
	};
};

/** An SVG path, leaving out each point that falls on the dot of the one before. */
export const pathThrough = points => {
	const dots = points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
	return `M${dots.filter((dot, index) => dot !== dots[index - 1]).join("L")}`;
};
