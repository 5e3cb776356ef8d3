// The main file hides its exports from Node, where the service runs this.
import { decode } from "@googlemaps/polyline-codec/dist/index.esm.js";
import { lruMemoize } from "reselect";
import { hasPosition } from "../rules/place.js";
import { lonNear, metresBetween, nearestOnSegment } from "./geometry.js";

/*
 * A route is `{line, distances}`: the dispatcher's points, and the metres along the line
 * to each. A spot on it is `{index, along, metresOff}`, where `index` is its segment.
 */

const PRECISION = 5;
const NO_ROUTE = { line: [], distances: [] };
// Beyond this, a point has nothing to do with the line.
const FAR_METRES = 25_000;
// Where the line passes a point twice, the first pass counts unless the second is clearly nearer.
const CLEARLY_NEARER_METRES = 30;
// A spot may lie this far before the start of its stretch, as when a stop has two gates.
const BEHIND_METRES = 150;
// A segment is straight on a flat map, and so a little longer than its great circle.
const LENGTH_SLACK = 1.01;

export const LINE_START = { index: 0, along: 0, metresOff: 0 };

const isWholePolyline = text =>
	!/[^?-~]/.test(text) &&
	/[?-^]/.test(text.slice(-1)) &&
	text.replace(/[_-~]+/g, "").length % 2 === 0;

// The map and the guidance ask for the same one.
const decodeRoute = lruMemoize(text => {
	if (!isWholePolyline(text)) return NO_ROUTE;
	const line = [];
	const distances = [];
	let before;
	let along = 0;
	for (const pair of decode(text, PRECISION)) {
		if (Math.abs(pair[0]) > 90 || Math.abs(pair[1]) > 360) return NO_ROUTE;
		const point = { lat: pair[0], lon: before ? lonNear(before.lon, pair[1]) : pair[1] };
		if (before) along += metresBetween(before, point);
		line.push(point);
		distances.push(along);
		before = point;
	}
	return line.length > 1 ? { line, distances } : NO_ROUTE;
});

/**
 * The nearest spot within `reach` of `point`, or with `takeFirst` the first. It halves the
 * stretch, and leaves out each half that is too short to get there from its own ends.
 */
const search = ({ line, distances }, point, { from, to, reach, takeFirst }) => {
	let found;
	const visit = (first, last, toFirst, toLast) => {
		const length = distances[last] - distances[first];
		if (toFirst + toLast - length * LENGTH_SLACK > 2 * reach) return;
		if (last - first === 1) {
			const { share, metresOff } = nearestOnSegment(line[first], line[last], point);
			const along = distances[first] + share * length;
			if (metresOff > reach || along < from.along - BEHIND_METRES) return;
			found = { index: first, along, metresOff };
			reach = takeFirst ? -Infinity : metresOff;
			return;
		}
		const middle = (first + last) >> 1;
		const toMiddle = metresBetween(line[middle], point);
		const laterFirst = !takeFirst && toLast < toFirst;
		if (laterFirst) visit(middle, last, toMiddle, toLast);
		visit(first, middle, toFirst, toMiddle);
		if (!laterFirst) visit(middle, last, toMiddle, toLast);
	};
	const last = to ? to.index + 1 : line.length - 1;
	visit(
		from.index,
		last,
		metresBetween(line[from.index], point),
		metresBetween(line[last], point),
	);
	return found;
};

export const passesWithin = (route, point, reach) =>
	Boolean(search(route, point, { from: LINE_START, reach, takeFirst: true }));

/** The spot nearest `point` between two others, or none if the line stays far from it. */
export const nearestSpot = (route, point, from, to) => {
	const nearest = search(route, point, { from, to, reach: FAR_METRES });
	if (!nearest) return undefined;
	const reach = nearest.metresOff + CLEARLY_NEARER_METRES;
	return search(route, point, { from, to: nearest, reach, takeFirst: true }) ?? nearest;
};

export const pointAt = ({ line, distances }, { index, along }) => {
	const [a, b] = [line[index], line[index + 1]];
	const share =
		(along - distances[index]) / (distances[index + 1] - distances[index] || 1);
	return { lat: a.lat + share * (b.lat - a.lat), lon: a.lon + share * (b.lon - a.lon) };
};

/** Its line is empty if the text is, or is broken, or leads nowhere near any of the stops. */
export const routeOf = (polyline, stops) => {
	const route = decodeRoute(polyline.trim());
	const points = stops.filter(hasPosition);
	if (route === NO_ROUTE || points.length === 0) return route;
	return points.some(point => passesWithin(route, point, FAR_METRES)) ? route : NO_ROUTE;
};
