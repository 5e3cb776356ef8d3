import assert from "node:assert/strict";
import { applyRecords } from "../applyRecords.js";
import { read } from "../read.js";
import { readRecord } from "../schemas/records.js";
import { transportSchema } from "../schemas/transports.js";

const START = Date.parse("2030-05-17T06:00:00Z");

export const idOf = number =>
	`00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
export const minute = number => new Date(START + number * 60_000).toISOString();

export const mustRead = ({ value, error }) => {
	assert.equal(error, undefined);
	return value;
};

/** Record `number`, made at that minute unless `at` says otherwise. */
export const record = (number, kind, payload, { at = number, ...stamps } = {}) => ({
	...mustRead(readRecord({ id: idOf(number), kind, at: minute(at), payload })),
	driverId: "anna",
	...stamps,
});

/** One list of tasks for each stop. The stops are `s1`, `s2`, …. */
export const planWith = (...taskLists) => ({
	id: "T1",
	driverId: "anna",
	stops: taskLists.map((tasks, index) => ({
		id: `s${index + 1}`,
		seq: index + 1,
		address: `Dock Road ${index + 1}`,
		lat: 53.5,
		lon: 9.9,
		tasks,
	})),
});

export const readTransport = input => mustRead(read(transportSchema, input));

export const worked = (plan, records) =>
	applyRecords({ transports: [readTransport(plan)] }, records).transports[0];
