import {
	decodeRoute,
	degreesOffHeading,
	metresBetween,
	nearestOnSegment,
} from "./geometry.js";

const OFF_ROUTE_METRES = 150;
const CAMERA_WARNING_METRES = 500;
const AHEAD_DEGREES = 60;
// Where the line passes a point twice, the first pass counts unless the second is clearly nearer.
const CLEARLY_NEARER_METRES = 30;
const LINE_START = { index: 0, along: 0 };

/** Looks between two points on the line, each `{index, along}`, or on all of it. */
const nearestOnLine = (
	{ line, distances },
	point,
	from = LINE_START,
	to = { index: line.length - 2 },
) => {
	const candidates = [{ ...from, metresOff: Infinity }];
	for (let index = from.index; index <= to.index; index++) {
		const { share, metresOff } = nearestOnSegment(line[index], line[index + 1], point);
		const along = distances[index] + share * (distances[index + 1] - distances[index]);
		if (
			metresOff < candidates.at(-1).metresOff &&
			along >= from.along - OFF_ROUTE_METRES
		) {
			candidates.push({ index, along, metresOff });
		}
	}
	const nearest = candidates.at(-1);
	return candidates.find(
		one => one.metresOff <= nearest.metresOff + CLEARLY_NEARER_METRES,
	);
};

/** The stretch of the dispatcher's line that leads from the stop before to this one. */
export const planLeg = ({ routePolyline, stops }, stopId) => {
	const line = decodeRoute(routePolyline);
	const stop = stops.find(({ id }) => id === stopId);
	if (line.length < 2) return { line: [], stop };

	const distances = [0];
	for (let i = 1; i < line.length; i++)
		distances.push(distances[i - 1] + metresBetween(line[i - 1], line[i]));
	const route = { line, distances };
	let start;
	let end = LINE_START;
	for (const each of stops.slice(0, stops.indexOf(stop) + 1)) {
		start = end;
		end = nearestOnLine(route, each, start);
	}
	return { ...route, stop, start, end };
};

/** `{metres, onLine, offRoute}`. Away from the leg, the distance is as the crow flies. */
export const progressOn = (leg, fix) => {
	const straight = metresBetween(fix, leg.stop);
	if (leg.line.length === 0) return { metres: straight, onLine: false, offRoute: false };

	const here = nearestOnLine(leg, fix, leg.start, leg.end);
	if (here.metresOff <= OFF_ROUTE_METRES) {
		const metres = Math.max(leg.end.along - here.along, straight);
		return { metres, onLine: true, offRoute: false };
	}
	const offRoute = nearestOnLine(leg, fix).metresOff > OFF_ROUTE_METRES;
	return { metres: straight, onLine: false, offRoute };
};

/** The nearest speed camera ahead that is close enough to warn of, with its `metres`. */
export const cameraAhead = (cameras, fix) =>
	cameras
		.map(camera => ({ ...camera, metres: metresBetween(fix, camera) }))
		.filter(camera => camera.metres <= CAMERA_WARNING_METRES)
		.filter(
			camera =>
				fix.heading === undefined || degreesOffHeading(fix, camera) <= AHEAD_DEGREES,
		)
		.sort((a, b) => a.metres - b.metres)[0];
