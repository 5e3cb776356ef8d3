const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS;

/** `lon`, by whole turns brought closest to `nearLon`, so that it may pass 180°. */
export const lonNear = (nearLon, lon) => lon + 360 * Math.round((nearLon - lon) / 360);

/** Metres east and north of `origin`, on a flat map that is true near them both. */
export const offsetFrom = (origin, point, trueAtLat = (origin.lat + point.lat) / 2) => ({
	x:
		(lonNear(origin.lon, point.lon) - origin.lon) *
		METRES_PER_DEGREE *
		Math.cos(trueAtLat * RADIANS),
	y: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

/** Along the great circle. */
export const metresBetween = (a, b) => {
	const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
	const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
	const narrowing = Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS);
	const halfChord = Math.sqrt(north * north + narrowing * east * east);
	return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, halfChord));
};

/** Degrees clockwise from north, from 0 to 360. */
export const bearingTo = (origin, point) => {
	const { x, y } = offsetFrom(origin, point);
	return (Math.atan2(x, y) / RADIANS + 360) % 360;
};

/** How far `point` lies from straight ahead, from 0 to 180 degrees. */
export const degreesOffHeading = (fix, point) =>
	Math.abs(((bearingTo(fix, point) - fix.heading + 540) % 360) - 180);

/** The point on the segment from `a` to `b` that is nearest `point`, as a share of its length. */
export const nearestOnSegment = (a, b, point) => {
	const start = offsetFrom(point, a, point.lat);
	const end = offsetFrom(point, b, point.lat);
	const dx = end.x - start.x;
	const dy = end.y - start.y;
	const along = -(start.x * dx + start.y * dy) / (dx * dx + dy * dy || 1);
	const share = Math.min(1, Math.max(0, along));
	return { share, metresOff: Math.hypot(start.x + share * dx, start.y + share * dy) };
};

/** The box around points. Where they lie on both sides of 180°, so does the box. */
export const boundsOf = points => {
	const [{ lat, lon }] = points;
	const box = { south: lat, north: lat, west: lon, east: lon };
	for (const point of points) {
		const unbroken = lonNear((box.west + box.east) / 2, point.lon);
		if (point.lat < box.south) box.south = point.lat;
		if (point.lat > box.north) box.north = point.lat;
		if (unbroken < box.west) box.west = unbroken;
		if (unbroken > box.east) box.east = unbroken;
	}
	return box;
};
