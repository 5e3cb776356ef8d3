import assert from "node:assert/strict";
import { test } from "node:test";
import {
	isStale,
	limitsReached,
	minutesByState,
	readingsThatCount,
	remainingMinutes,
} from "../../utils/rules/tachograph.js";

const MINUTE = 60_000;
const reading = (minute, fields) => ({
	at: new Date(minute * MINUTE).toISOString(),
	drivenTodayMin: 0,
	drivenWeekMin: 0,
	continuousDrivingMin: 0,
	restDueInMin: 270,
	...fields,
});

test("alerts start at 255 minutes without a break and at 525 in the day", () => {
	const alerts = fields =>
		limitsReached([reading(0, fields)], 0).map(({ title }) => title);
	assert.deepEqual(alerts({ continuousDrivingMin: 254, drivenTodayMin: 524 }), []);
	assert.deepEqual(alerts({ continuousDrivingMin: 255 }), ["Break due in 15 minutes"]);
	assert.deepEqual(alerts({ continuousDrivingMin: 270, drivenTodayMin: 525 }), [
		"Break due now",
		"Daily driving limit in 15 minutes",
	]);
	assert.deepEqual(alerts({ restDueInMin: 5 }), ["Break due in 5 minutes"]);
	assert.deepEqual(alerts({ restDueInMin: 0, state: "rest" }), []);
});

test("what was left yesterday, or last week, is not left now", () => {
	const on = (day, hour) => new Date(2030, 4, day, hour).getTime();
	const saturday = reading(on(18, 20) / MINUTE);
	assert.deepEqual(
		[on(18, 23), on(19, 6), on(20, 6)].map(now =>
			Object.keys(remainingMinutes(saturday, now)),
		),
		[["week", "day", "untilBreak"], ["week"], []],
	);
});

test("a reading is stale after 10 minutes", () => {
	assert.deepEqual(
		[10 * MINUTE, 10 * MINUTE + 1].map(now => isStale(reading(0), now)),
		[false, true],
	);
});

test("what is left counts against 9 h and 56 h, and is never negative", () => {
	const left = fields => remainingMinutes(reading(0, fields), 0);
	assert.deepEqual(left({ drivenTodayMin: 500, drivenWeekMin: 3000, restDueInMin: 20 }), {
		day: 40,
		week: 360,
		untilBreak: 20,
	});
	assert.deepEqual(left({ drivenWeekMin: 3330, restDueInMin: -5 }), {
		day: 30,
		week: 30,
		untilBreak: 0,
	});
});

test("a gap in the readings is unknown, not rest", () => {
	const readings = [
		[-4, "rest"],
		[5, "driving"],
		[10, "rest"],
		[100, "work"],
	].map(([minute, state]) => reading(minute, { state }));
	assert.deepEqual(minutesByState(readings, 0, 104 * MINUTE), {
		rest: 15,
		driving: 5,
		work: 4,
		available: 0,
		unknown: 80,
	});
	const { driving, rest, unknown } = minutesByState(readings, 7 * MINUTE, 30 * MINUTE);
	assert.deepEqual([driving, rest, unknown], [3, 10, 10]);
});

test("readings from the future silence no break alert, and a fast tachograph still raises one", () => {
	const alertsAtZero = (...readings) =>
		limitsReached(readingsThatCount(readings, undefined, 0), 0).map(
			({ summary }) => summary,
		);
	const tired = minute => reading(minute, { continuousDrivingMin: 262 });
	assert.deepEqual(alertsAtZero(tired(-1), reading(60)), ["Break due"]);
	assert.deepEqual(
		alertsAtZero(tired(-1), ...[1, 2, 3].map(day => reading(day * 2000))),
		["Break due"],
	);
	assert.deepEqual(alertsAtZero(reading(-1), tired(500_000)), []);
	assert.deepEqual(alertsAtZero(reading(-1), reading(60), reading(118), tired(120)), [
		"Break due",
	]);
});
