import assert from "node:assert/strict";
import { test } from "node:test";
import { frameAround } from "../../contract/geo/sketch.js";

const sketch = (...lons) => {
	const points = lons.map((lon, step) => ({ lat: -16.8 + step / 100, lon }));
	const { toScreen } = frameAround(points, { width: 400, height: 180 });
	return points.map(toScreen).map(({ x, y }) => [x, y].map(Math.round));
};

test("a trail across 180° is drawn in one piece, like the same trail anywhere else", () => {
	assert.deepEqual(
		sketch(179.9, 179.98, -179.96, -179.9),
		sketch(9.9, 9.98, 10.04, 10.1),
	);
	assert.deepEqual(sketch(-179.9, 179.95, -179.99), sketch(10.1, 9.95, 10.01));
});
