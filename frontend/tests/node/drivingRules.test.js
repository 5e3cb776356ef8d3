import assert from "node:assert/strict";
import { test } from "node:test";
import { isNight } from "../../utils/rules/daylight.js";
import { isDriving, isPingDue, navigationFor } from "../../utils/rules/drivingRules.js";

test("driving means a driving status or more than 10 km/h", () => {
	assert.equal(isDriving("driving_empty", null), true);
	assert.equal(isDriving("break", { speedKmh: 10 }), false);
	assert.equal(isDriving("break", { speedKmh: 10.1 }), true);
});

test("a ping is due every 30 s driving and every 5 minutes stopped", () => {
	const due = (seconds, driving) => isPingDue(1e9, 1e9 + seconds * 1000, driving);
	assert.deepEqual(
		[due(29, true), due(30, true), due(299, false), due(300, false)],
		[false, true, false, true],
	);
	assert.equal(due(-86_400, false), true);
});

test("truck navigation falls back to external maps on the basic tier", () => {
	const way = (navType, isPaid, canFollow = true) =>
		navigationFor({ navType, isPaid, canFollow });
	assert.deepEqual(
		[
			way("truck", true),
			way("truck", false),
			way("truck", true, false),
			way("other", false),
		],
		["truck", "external", "external", "other"],
	);
});

test("the auto theme follows the sun, in polar day and night too, and else the system", () => {
	const nightAt = (lat, time) =>
		isNight({ theme: "auto", position: { lat, lon: 0 }, time: Date.parse(time) });
	// At the equator on the equinox, the sun is up from about 06:04 to 18:11.
	const times = ["06:00", "06:08", "18:07", "18:15"];
	assert.deepEqual(
		times.map(time => nightAt(0, `2030-03-20T${time}Z`)),
		[true, false, false, true],
	);
	assert.deepEqual(
		[nightAt(80, "2030-06-21T00:00Z"), nightAt(80, "2030-12-21T12:00Z")],
		[false, true],
	);
	assert.equal(isNight({ theme: "auto", position: null, systemIsDark: true }), true);
	assert.equal(isNight({ theme: "day", position: null, systemIsDark: true }), false);
});
