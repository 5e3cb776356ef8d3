import {
	bearingTo,
	degreesOffHeading,
	metresBetween,
} from "../../../contract/geo/geometry.js";
import {
	LINE_START,
	nearestSpot,
	passesWithin,
	pointAt,
	routeOf,
} from "../../../contract/geo/route.js";
import { hasPosition } from "../../../contract/rules/place.js";

const OFF_ROUTE_METRES = 150;
const CAMERA_WARNING_METRES = 500;
const AHEAD_DEGREES = 60;

/** The stretch of the dispatcher's line that leads from the stop before to this one. */
export const planLeg = ({ routePolyline, stops }, stopId) => {
	const route = routeOf(routePolyline, stops);
	const stop = stops.find(({ id }) => id === stopId);
	if (route.line.length === 0) return { stop };

	let start;
	let end = LINE_START;
	for (const each of stops.slice(0, stops.indexOf(stop) + 1).filter(hasPosition)) {
		start = end;
		end = nearestSpot(route, each, start) ?? { ...start, metresOff: Infinity };
	}
	return { route, stop, start, end };
};

/** The line covers neither the way to where it starts, nor the way from it to the stop's door. */
const isBeyondTheLine = ({ route, stop, start, end }, metresToStop) => {
	const uncovered = start === LINE_START ? metresBetween(route.line[0], stop) : Infinity;
	return metresToStop >= uncovered || metresToStop <= end.metresOff + OFF_ROUTE_METRES;
};

/**
 * `{metres, onLine, offRoute}`. Away from the leg, the distance is as the crow flies, with
 * the stop's `bearing`, and `aim` is the point to make for: the line if off route, else the stop.
 */
export const progressOn = (leg, fix) => {
	const { route, stop, start, end } = leg;
	if (!hasPosition(stop)) return undefined;
	const metres = metresBetween(fix, stop);
	const here = route && nearestSpot(route, fix, start, end);
	const tolerance = OFF_ROUTE_METRES + (fix.accuracyM ?? 0);
	if (here?.metresOff <= tolerance)
		return {
			metres: Math.max(end.along - here.along, metres),
			onLine: true,
			offRoute: false,
		};

	const offRoute =
		Boolean(route) &&
		!isBeyondTheLine(leg, metres) &&
		!passesWithin(route, fix, tolerance);
	const aim = offRoute && here ? pointAt(route, here) : stop;
	return { metres, bearing: bearingTo(fix, stop), aim, onLine: false, offRoute };
};

/** The nearest speed camera ahead that is close enough to warn of, with its `metres`. */
export const cameraAhead = (cameras, fix) =>
	cameras
		.filter(camera => metresBetween(fix, camera) <= CAMERA_WARNING_METRES)
		.filter(
			camera =>
				fix.heading === undefined || degreesOffHeading(fix, camera) <= AHEAD_DEGREES,
		)
		.map(camera => ({ ...camera, metres: metresBetween(fix, camera) }))
		.sort((a, b) => a.metres - b.metres)[0];
