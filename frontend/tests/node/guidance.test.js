import assert from "node:assert/strict";
import { test } from "node:test";
import { encode } from "@googlemaps/polyline-codec/dist/index.esm.js";
import fc from "fast-check";
import { boundsOf, nearestOnSegment } from "../../../contract/geo/geometry.js";
import { LINE_START, nearestSpot, routeOf } from "../../../contract/geo/route.js";
import {
	frameAround,
	frameFollowing,
	pathOfRoute,
} from "../../../contract/geo/sketch.js";
import { formatBearing } from "../../../contract/words/numbers.js";
import { cameraAhead, planLeg, progressOn } from "../../utils/geo/guidance.js";

const SCREEN = { width: 360, height: 400 };

const at = (lat, lon = 0, more) => ({ lat, lon, ...more });
const polylineOf = (points, precision) =>
	encode(
		points.map(({ lat, lon }) => [lat, lon]),
		precision,
	);
// At 0, 0 itself, a stop has no position.
const depot = at(0.00001, 0, { id: "depot" });
const shop = at(0.1, 0.1, { id: "shop" });
const outAndBack = {
	stops: [depot, shop, { ...depot, id: "home" }],
	routePolyline: polylineOf([depot, at(0.1), shop, at(0.1), depot]),
};
const km = ({ metres }) => Math.round(metres / 100) / 10;
const dotsOf = path =>
	path
		.slice(1)
		.split("L")
		.map(dot => dot.split(" ").map(Number));
const isOnScreen = ([x, y]) =>
	x >= 0 && x <= SCREEN.width && y >= 0 && y <= SCREEN.height;

test("an empty, cut or wrongly scaled route is no route", () => {
	const hamburg = [at(53.5, 10), at(53.6, 10.2)];
	const whole = polylineOf(hamburg);
	assert.deepEqual(routeOf(` ${whole}\n`, hamburg).line, hamburg);
	for (const text of ["", "not a line", whole.slice(0, -1), polylineOf(hamburg, 6)])
		assert.deepEqual(routeOf(text, hamburg).line, []);
});

test("a line that passes nowhere near its stops is ignored", () => {
	const lagos = [at(6.45, 3.39, { id: "port" }), at(6.6, 3.35, { id: "ikeja" })];
	const plan = { stops: lagos, routePolyline: polylineOf(lagos, 6) };
	assert.deepEqual(routeOf(plan.routePolyline, lagos).line, []);
	const progress = progressOn(planLeg(plan, "ikeja"), lagos[0]);
	assert.deepEqual([km(progress), progress.offRoute], [17.3, false]);
	assert.equal(routeOf(polylineOf(lagos), [lagos[0], at(9, 7)]).line.length, 2);
});

test("the distance runs along the leg, also on a road that is driven twice", () => {
	assert.equal(km(progressOn(planLeg(outAndBack, "shop"), at(0.02))), 20);
	assert.equal(km(progressOn(planLeg(outAndBack, "home"), at(0.02))), 2.2);
	assert.equal(km(progressOn(planLeg(outAndBack, "home"), at(0.1, 0.05))), 16.7);
});

test("a stop with no position, or at 0, 0, is left out of the route", () => {
	const line = [at(53.5, 10), at(53.6, 10)];
	const unplaced = [{ id: "blank" }, at(0, 0, { id: "zero" })];
	const plan = {
		routePolyline: polylineOf(line),
		stops: [...unplaced, { ...line[1], id: "shop" }],
	};
	const progress = progressOn(planLeg(plan, "shop"), line[0]);
	assert.deepEqual([km(progress), progress.onLine], [11.1, true]);
	assert.equal(progressOn(planLeg(plan, "zero"), line[0]), undefined);
	assert.deepEqual(routeOf(plan.routePolyline, unplaced).line, line);
});

test("the truck is off route beyond 150 m and the fix's radius, and is shown the way back", () => {
	const leg = planLeg(outAndBack, "shop");
	assert.equal(progressOn(leg, at(0.05, 0.0013)).onLine, true);
	assert.equal(progressOn(leg, at(0.05, 0.0014, { accuracyM: 20 })).onLine, true);
	const { offRoute, onLine, aim } = progressOn(leg, at(0.05, 0.0014));
	assert.deepEqual(
		[offRoute, onLine, aim.lat.toFixed(4), aim.lon],
		[true, false, "0.0500", 0],
	);
});

test("before the line starts, and in a stop's yard, the truck is not off route", () => {
	const fix = at(-0.04, -0.036);
	const progress = progressOn(planLeg(outAndBack, "depot"), fix);
	assert.deepEqual(
		[km(progress), formatBearing(progress.bearing), progress.offRoute, progress.aim],
		[6, "northeast", false, depot],
	);
	const { toScreen } = frameAround([fix, progress.aim], SCREEN);
	for (const { x, y } of [fix, depot].map(toScreen)) assert.ok(isOnScreen([x, y]));

	const yard = at(0.105, 0.1, { id: "yard" });
	const toYard = planLeg({ ...outAndBack, stops: [depot, yard] }, "yard");
	assert.equal(progressOn(toYard, at(0.104, 0.1)).offRoute, false);
});

test("a route across 180° is in one piece", () => {
	const taveuni = [
		at(-16.8, 179.97, { id: "west" }),
		at(-16.8, -179.99),
		at(-16.78, -179.95, { id: "east" }),
	];
	const plan = { stops: [taveuni[0], taveuni[2]], routePolyline: polylineOf(taveuni) };
	const route = routeOf(plan.routePolyline, plan.stops);
	assert.deepEqual(
		route.line.map(({ lon }) => lon),
		[179.97, 180.01, 180.05],
	);
	const { west, east } = boundsOf(plan.stops);
	assert.deepEqual([west, east], [179.97, 180.05]);
	const dots = dotsOf(
		pathOfRoute(route, frameAround([...route.line, ...plan.stops], SCREEN)),
	);
	assert.deepEqual(
		dots.map(([x]) => x),
		[32, 180, 328],
	);
	assert.equal(km(progressOn(planLeg(plan, "east"), taveuni[1])), 4.8);
});

test("a camera counts within 500 m, and not once it is behind", () => {
	const cameras = [at(0.0044)];
	assert.ok(cameraAhead(cameras, at(0, 0, { heading: 0 })));
	assert.equal(cameraAhead(cameras, at(-0.0002, 0, { heading: 0 })), undefined);
	assert.equal(cameraAhead(cameras, at(0.005, 0, { heading: 0 })), undefined);
});

test("the short cuts find and draw what going through every point would", () => {
	const step = fc.integer({ min: -300, max: 400 });
	const steps = fc.array(fc.tuple(step, step), {
		minLength: 2,
		maxLength: 300,
		size: "max",
	});
	const property = fc.property(steps, fc.nat(), step, (moves, pick, aside) => {
		let last = at(60, 10);
		const points = moves.map(
			([north, east]) => (last = at(last.lat + north / 1e5, last.lon + east / 1e5)),
		);
		const route = routeOf(polylineOf(points), points);
		const { line } = route;
		const { lat, lon } = line[pick % line.length];
		const fix = at(lat + aside / 1e5, lon);

		const least = Math.min(
			...line.slice(1).map((b, index) => nearestOnSegment(line[index], b, fix).metresOff),
		);
		assert.ok(nearestSpot(route, fix, LINE_START).metresOff <= least + 30.5);

		const frame = frameFollowing(fix, SCREEN);
		const drawn = dotsOf(pathOfRoute(route, frame));
		for (const { x, y } of line.map(frame.toScreen)) {
			if (isOnScreen([x, y]))
				assert.ok(drawn.some(dot => Math.hypot(dot[0] - x, dot[1] - y) <= 3));
		}
	});
	fc.assert(property, { seed: 14, numRuns: 200 });
});
