import { encode } from "@googlemaps/polyline-codec";
import { decodeRoute } from "../../utils/geo/geometry.js";
import { cameraAhead, planLeg, progressOn } from "../../utils/geo/guidance.js";

const at = (lat, lon = 0, more) => ({ lat, lon, ...more });
const stops = [
	at(0, 0, { id: "depot" }),
	at(0.1, 0.1, { id: "shop" }),
	at(0, 0, { id: "home" }),
];
const outAndBack = {
	stops,
	routePolyline: encode([
		[0, 0],
		[0.1, 0],
		[0.1, 0.1],
		[0.1, 0],
		[0, 0],
	]),
};
const km = ({ metres }) => Math.round(metres / 100) / 10;

test("an empty, cut or wrongly scaled route is no route", () => {
	const whole = encode([
		[53.5, 10],
		[53.6, 10.2],
	]);
	expect(decodeRoute(` ${whole}\n`)).toEqual([at(53.5, 10), at(53.6, 10.2)]);
	for (const text of ["", "not a line", whole.slice(0, -1), encode([[53.5, 10]], 6)]) {
		expect(decodeRoute(text)).toEqual([]);
	}
});

test("the distance runs along the leg, also on a road that is driven twice", () => {
	expect(km(progressOn(planLeg(outAndBack, "shop"), at(0.02)))).toBe(20);
	expect(km(progressOn(planLeg(outAndBack, "home"), at(0.02)))).toBe(2.2);
	expect(km(progressOn(planLeg(outAndBack, "home"), at(0.1, 0.05)))).toBe(16.7);
});

test("the truck is off route beyond 150 m", () => {
	const leg = planLeg(outAndBack, "shop");
	expect(progressOn(leg, at(0.05, 0.0013))).toMatchObject({
		offRoute: false,
		onLine: true,
	});
	expect(progressOn(leg, at(0.05, 0.0014))).toMatchObject({
		offRoute: true,
		onLine: false,
	});
});

test("a camera counts within 500 m, and not once it is behind", () => {
	const cameras = [at(0.0044)];
	expect(cameraAhead(cameras, at(0, 0, { heading: 0 }))).toBeDefined();
	expect(cameraAhead(cameras, at(-0.0002, 0, { heading: 0 }))).toBeUndefined();
	expect(cameraAhead(cameras, at(0.005, 0, { heading: 0 }))).toBeUndefined();
});
