import { millisecondsInMinute } from "date-fns/constants";
import { formatMinutes } from "../words/format.js";

const STALE_AFTER_MS = 10 * millisecondsInMinute;

const DRIVING_LIMITS_MIN = { continuous: 270, day: 9 * 60, week: 56 * 60 };
const WARNING_AHEAD_MIN = 15;

export const isStale = (snapshot, now) => now - Date.parse(snapshot.at) > STALE_AFTER_MS;

export const remainingMinutes = snapshot => {
	const left = (limit, used) => Math.max(0, limit - used);
	const week = left(DRIVING_LIMITS_MIN.week, snapshot.drivenWeekMin);
	return {
		week,
		day: Math.min(week, left(DRIVING_LIMITS_MIN.day, snapshot.drivenTodayMin)),
		untilBreak: Math.min(
			Math.max(0, snapshot.restDueInMin),
			left(DRIVING_LIMITS_MIN.continuous, snapshot.continuousDrivingMin),
		),
	};
};

const LIMIT_WARNINGS = [
	{
		id: "continuous",
		field: "continuousDrivingMin",
		summary: "Break due",
		near: left => `Break due in ${left} minutes`,
		over: "Break due now",
		body: driven => `You have driven ${driven} without a break.`,
	},
	{
		id: "day",
		field: "drivenTodayMin",
		summary: "Daily driving limit",
		near: left => `Daily driving limit in ${left} minutes`,
		over: "Daily driving limit reached",
		body: driven => `You have driven ${driven} today.`,
	},
];

export const limitsReached = snapshot =>
	LIMIT_WARNINGS.flatMap(({ id, field, summary, near, over, body }) => {
		const left = DRIVING_LIMITS_MIN[id] - snapshot[field];
		if (left > WARNING_AHEAD_MIN) return [];
		const title = left > 0 ? near(left).replace(" 1 minutes", " 1 minute") : over;
		return [{ id, summary, title, body: body(formatMinutes(snapshot[field])) }];
	});

/**
 * The stretches `{state, from, to}` in ms that fill a period. A reading holds until the
 * next one or until it is stale; after that the time is "unknown", never rest.
 */
export const stretchesBetween = (snapshots, from, to) => {
	const stretches = [];
	let reached = from;
	const extend = (state, until) => {
		const end = Math.min(until, to);
		if (end <= reached) return;
		if (stretches.at(-1)?.state === state) stretches.at(-1).to = end;
		else stretches.push({ state, from: reached, to: end });
		reached = end;
	};
	const times = snapshots.map(({ at }) => Date.parse(at));
	snapshots.forEach(({ state }, index) => {
		extend("unknown", times[index]);
		extend(state, Math.min(times[index + 1] ?? Infinity, times[index] + STALE_AFTER_MS));
	});
	extend("unknown", to);
	return stretches;
};

export const clipStretches = (stretches, from, to) =>
	stretches
		.filter(stretch => stretch.to > from && stretch.from < to)
		.map(one => ({ ...one, from: Math.max(one.from, from), to: Math.min(one.to, to) }));

export const minutesByState = stretches => {
	const minutes = { driving: 0, work: 0, available: 0, rest: 0, unknown: 0 };
	for (const { state, from, to } of stretches)
		minutes[state] += (to - from) / millisecondsInMinute;
	return minutes;
};
