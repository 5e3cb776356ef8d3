import assert from "node:assert/strict";
import { test } from "node:test";
import {
	dayOf,
	offsetAt,
	startOfDay,
	startOfWeek,
	timesShowing,
} from "../words/zones.js";

const iso = time => new Date(time).toISOString();

test("a time shows twice as the clocks go back, and never as they go forward", () => {
	const inBerlin = wall => timesShowing(Date.parse(wall), "Europe/Berlin").map(iso);
	assert.deepEqual(inBerlin("2030-10-27T02:30Z"), [
		"2030-10-27T00:30:00.000Z",
		"2030-10-27T01:30:00.000Z",
	]);
	assert.deepEqual(inBerlin("2030-03-31T02:30Z"), []);
});

test("after a border, days and times are the new zone's, though Date still has the old one", t => {
	t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
	const { resolvedOptions } = Intl.DateTimeFormat.prototype;
	const driveTo = timeZone => {
		t.mock.method(Intl.DateTimeFormat.prototype, "resolvedOptions", function () {
			return { ...resolvedOptions.call(this), timeZone };
		});
		t.mock.timers.tick(1000);
	};
	const lateOnSunday = "2030-06-02T21:30Z";

	driveTo("Europe/Vilnius");
	assert.equal(offsetAt(lateOnSunday), 180);
	assert.equal(dayOf(lateOnSunday), "2030-06-03");
	assert.equal(iso(startOfWeek(lateOnSunday)), "2030-06-02T21:00:00.000Z");

	driveTo("Europe/Warsaw");
	assert.equal(iso(startOfDay(lateOnSunday)), "2030-06-01T22:00:00.000Z");
	assert.equal(iso(startOfWeek(lateOnSunday)), "2030-05-26T22:00:00.000Z");

	driveTo("America/Santiago");
	assert.equal(iso(startOfDay("2023-09-03T15:00Z")), "2023-09-03T04:00:00.000Z");
});
