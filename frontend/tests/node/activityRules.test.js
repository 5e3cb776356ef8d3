import assert from "node:assert/strict";
import { test } from "node:test";
import { readForm } from "../../utils/forms/formFields.js";
import {
	describeSpan,
	manualRecordForm,
	momentAsTyped,
	pickedStatusClash,
	statusesOn,
} from "../../utils/rules/activityRules.js";

process.env.TZ = "Europe/Berlin";

const on = (day, hours = 0, minutes = 0, seconds = 0) =>
	new Date(2030, 4, day, hours, minutes, seconds);
const NOW = on(17, 12).getTime();

const status = (activity, start, end, manual = false) => ({
	id: activity,
	activity,
	manual,
	start: start.toISOString(),
	end: end?.toISOString(),
});
const TRAIL = [
	status("loading", on(15, 22), on(16, 2, 0, 40)),
	status("off_duty", on(16, 2, 0, 40), on(17, 8, 0, 20)),
	status("waiting", on(16, 10), on(16, 11), true),
	status("break", on(17, 8, 0, 20)),
];

const submit = (trail, [startDay, endDay], now, fields) =>
	readForm(manualRecordForm(trail, { startDay, endDay }, now), {
		activity: "loading",
		note: "",
		startSeason: "",
		endSeason: "",
		...fields,
	});

const enter = (day, startTime, endTime, endDay = day) =>
	submit(TRAIL, [on(day), on(endDay)], NOW, { startTime, endTime });

test("a manual record starts at most 7 days back, and ends after its start", () => {
	assert.deepEqual(enter(10, "12:00", "12:01").errors, {});
	assert.match(enter(10, "11:59", "13:00").errors.startTime, /at most 7 days/);
	assert.match(enter(12, "9:00", "9:00").errors.endTime, /after the start/);
	assert.equal(enter(12, "23:00", "1:00", 13).value.end, on(13, 1).toISOString());
	assert.match(enter(17, "11:00", "12:01").errors.endTime, /future/);
});

test("a manual record may touch others and cut into off duty, and overlap nothing else", () => {
	assert.equal(enter(16, "2:00", "10:00").value.start, TRAIL[0].end);
	assert.equal(enter(16, "11:00", "8:00", 17).value.end, TRAIL[3].start);
	assert.match(enter(16, "1:59", "3:00").errors.startTime, /overlaps Loading/);
	assert.match(enter(16, "9:00", "10:01").errors.startTime, /overlaps Waiting/);
	assert.match(enter(17, "9:00", "10:00").errors.startTime, /overlaps Break/);
});

test("editing or deleting off duty can't put work over a manual record", () => {
	assert.match(pickedStatusClash(TRAIL, TRAIL[1], "loading", NOW), /overlaps Waiting/);
	assert.match(pickedStatusClash(TRAIL, TRAIL[1], undefined, NOW), /overlaps Waiting/);
	assert.equal(pickedStatusClash(TRAIL, TRAIL[3], "loading", NOW), undefined);
});

test("a status across midnight is on both days", () => {
	const idsOn = day => statusesOn(TRAIL, on(day)).map(({ id }) => id);
	assert.deepEqual([15, 16, 17].map(idsOn), [
		["loading"],
		["loading", "off_duty", "waiting"],
		["off_duty", "break"],
	]);
});

test("a time that came twice is asked about, and one that was skipped is refused", () => {
	const enterOn = (day, fields) =>
		submit([], [day, day], day.getTime(), {
			startTime: "02:40",
			endTime: "02:10",
			...fields,
		});
	const autumn = new Date(2030, 9, 27, 12);
	assert.deepEqual(Object.keys(enterOn(autumn).errors).sort(), ["endTime", "startTime"]);

	const { value } = enterOn(autumn, {
		startSeason: "summer",
		endSeason: "winter",
	});
	assert.deepEqual(
		[value.start, value.end],
		["2030-10-27T00:40:00.000Z", "2030-10-27T01:10:00.000Z"],
	);
	assert.equal(describeSpan(value, autumn), "02:40 – 02:10 (30 min)");
	assert.deepEqual(momentAsTyped(value.end), { text: "02:10", season: "winter" });

	const spring = new Date(2030, 2, 31, 12);
	assert.match(enterOn(spring, { endTime: "04:00" }).errors.startTime, /skipped/);
});
