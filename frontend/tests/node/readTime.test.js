import assert from "node:assert/strict";
import { test } from "node:test";
import { readClockTime, readDate } from "../../utils/forms/readTime.js";

test("a time of day is read however it is typed", () => {
	for (const text of [
		"20:30",
		"20.30",
		"20,30",
		"2030",
		" 20h30 ",
		"8:30 PM",
		"830pm",
		"٢٠٫٣٠",
		"２０：３０",
	]) {
		assert.deepEqual(readClockTime(text), { value: { hours: 20, minutes: 30 } }, text);
	}
	assert.deepEqual(readClockTime("12am").value, { hours: 0, minutes: 0 });
	assert.deepEqual(readClockTime("12").value, { hours: 12, minutes: 0 });
	for (const text of ["", "25", "24:01", "8:60", "8.5", "13pm", "noon"]) {
		assert.match(readClockTime(text).error, /such as 08:30/, text);
	}
});

test("a date is read in any spelling that has one meaning", () => {
	const now = new Date(2030, 7, 1);
	for (const text of [
		"2030-05-17",
		"17.5.2030",
		"17/05/30",
		"5/17/2030",
		"17. 5.",
		"2030/5/17",
		"١٧\u200f/٥\u200f/٢٠٣٠",
		"2030–05–17",
	]) {
		assert.deepEqual(
			readDate(text, now),
			{ value: new Date(2030, 4, 17, 12).getTime() },
			text,
		);
	}
	assert.match(readDate("03/04/2030", now).error, /either way round/);
	assert.match(readDate("31.4.2030", now).error, /no such date/);
});
