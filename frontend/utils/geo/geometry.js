import { decode } from "@googlemaps/polyline-codec";

const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;
const PRECISION = 5;

const isWholePolyline = text =>
	/^[?-~]*[?-^]$/.test(text) && text.replace(/[_-~]/g, "").length % 2 === 0;

/** The points of a route, or none if its text is empty or broken. */
export const decodeRoute = polyline => {
	const text = polyline.trim();
	if (!isWholePolyline(text)) return [];
	const points = decode(text, PRECISION).map(([lat, lon]) => ({ lat, lon }));
	return points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
		? points
		: [];
};

/** Metres east and north of `origin`, on a flat map that is true near them both. */
export const offsetFrom = (origin, point, trueAtLat = (origin.lat + point.lat) / 2) => ({
	x:
		(((point.lon - origin.lon + 540) % 360) - 180) *
		METRES_PER_DEGREE *
		Math.cos(trueAtLat * RADIANS),
	y: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

export const metresBetween = (a, b) => {
	const { x, y } = offsetFrom(a, b);
	return Math.hypot(x, y);
};

/** How far `point` lies from straight ahead, from 0 to 180 degrees. */
export const degreesOffHeading = (fix, point) => {
	const { x, y } = offsetFrom(fix, point);
	return Math.abs(((Math.atan2(x, y) / RADIANS - fix.heading + 540) % 360) - 180);
};

/** The point on the segment from `a` to `b` that is nearest `point`, as a share of its length. */
export const nearestOnSegment = (a, b, point) => {
	const start = offsetFrom(point, a);
	const end = offsetFrom(point, b);
	const [dx, dy] = [end.x - start.x, end.y - start.y];
	const along = -(start.x * dx + start.y * dy) / (dx * dx + dy * dy || 1);
	const share = Math.min(1, Math.max(0, along));
	return { share, metresOff: Math.hypot(start.x + share * dx, start.y + share * dy) };
};
