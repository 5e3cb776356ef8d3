import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "../read.js";
import { planSchema } from "../schemas/transports.js";
import {
	formatInFull,
	formatSpan,
	formatTime,
	formatWhen,
	lastTimeAt,
} from "../words/times.js";
import { planWith } from "./records.js";

process.env.TZ = "Europe/Berlin";

const at = text => Date.parse(`${text}Z`);
const NOW = at("2030-05-17T10:00");

test("a stop's time is that place's, and says so where this device's clock differs", () => {
	assert.equal(formatWhen(NOW, NOW), "12:00");
	assert.equal(formatWhen(NOW, NOW, "Europe/Paris"), "12:00");
	assert.equal(formatWhen(NOW, NOW, "Europe/Lisbon"), "11:00 Lisbon time");
	assert.equal(formatWhen(NOW, NOW, "America/New_York"), "06:00 New York time");
	assert.equal(formatInFull(NOW, "Asia/Kathmandu"), "Fri 17 May 2030, 15:45 (UTC+5:45)");
	assert.equal(
		formatInFull(NOW, "America/St_Johns"),
		"Fri 17 May 2030, 07:30 (UTC-2:30)",
	);
});

test("today is the day at the place, and midnight and noon are told apart", () => {
	const lateEvening = at("2030-05-17T22:30");
	assert.equal(formatWhen(lateEvening, NOW), "Sat 18 May, 00:30");
	assert.equal(formatWhen(lateEvening, NOW, "Europe/Lisbon"), "23:30 Lisbon time");
	assert.equal(formatWhen(lateEvening, NOW, "Europe/Paris"), "Sat 18 May, 00:30");
	assert.equal(
		formatSpan(NOW, lateEvening, NOW, "Europe/Paris"),
		"12:00 – Sat 18 May, 00:30",
	);
});

test("a time in another year names it, by the calendar at the place", () => {
	const newYear = at("2030-12-31T23:30");
	assert.equal(formatWhen(newYear, NOW), "Wed 1 Jan 2031, 00:30");
	assert.equal(
		formatWhen(newYear, NOW, "Europe/Lisbon"),
		"Tue 31 Dec, 23:30 Lisbon time",
	);
});

test("a proof tells apart the two times that read the same when the clocks go back", () => {
	assert.deepEqual(
		["00:30", "01:30"].map(time =>
			formatInFull(at(`2030-10-27T${time}`), "Europe/Berlin"),
		),
		["Sun 27 Oct 2030, 02:30 (UTC+2)", "Sun 27 Oct 2030, 02:30 (UTC+1)"],
	);
});

test("a zone's time is read however a phone's system words it", context => {
	for (const [zone, worded, expected] of [
		["Narrow/Space", "5/17/2030, 3:45\u202fPM", "15:45"],
		["Set/To24Hours", "05/17/2030, 15:45", "15:45"],
		["From/Zero", "5/17/2030 at 0:30 PM", "12:30"],
	]) {
		const hermes = context.mock.method(Intl, "DateTimeFormat", function () {
			return { format: () => worded };
		});
		assert.equal(formatTime(NOW, zone), expected);
		hermes.mock.restore();
	}
});

test("a zone that this device does not know shows its own time, and a plan with one is refused", () => {
	assert.equal(formatWhen(NOW, NOW, "Mars/Olympus"), "12:00");
	const plan = planWith([]);
	plan.stops[0].timeZone = "Mars/Olympus";
	assert.match(read(planSchema, plan).error, /timeZone must be a time zone/);
});

for (const [what, [hours, minutes], latest, zone, expected] of [
	["earlier today", [11, 40], "2030-05-17T10:00:30", undefined, "2030-05-17T09:40"],
	[
		"this very minute",
		[11, 0],
		"2030-05-17T10:00:30",
		"Europe/Lisbon",
		"2030-05-17T10:00",
	],
	["before midnight", [23, 50], "2030-05-17T22:10", undefined, "2030-05-17T21:50"],
	[
		"before the clocks went back",
		[2, 40],
		"2030-10-27T01:20",
		undefined,
		"2030-10-27T00:40",
	],
	["shown twice", [2, 10], "2030-10-27T01:20", undefined, "2030-10-27T01:10"],
	[
		"before the clocks went forward",
		[1, 50],
		"2030-03-31T01:10",
		undefined,
		"2030-03-31T00:50",
	],
	["skipped today", [2, 30], "2030-03-31T01:10", undefined, "2030-03-30T01:30"],
]) {
	test(`a time given by hand is the last that the clock showed: ${what}`, () =>
		assert.equal(lastTimeAt({ hours, minutes }, at(latest), zone), at(expected)));
}

test("a zone that is named after no place is marked by its offset", () => {
	assert.equal(formatWhen(NOW, NOW, "Etc/GMT-3"), "13:00 UTC+3");
	assert.equal(formatWhen(NOW, NOW, "UTC"), "10:00 UTC");
});
