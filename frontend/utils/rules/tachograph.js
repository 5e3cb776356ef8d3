import {
	millisecondsInDay,
	millisecondsInHour,
	millisecondsInMinute,
} from "date-fns/constants";
import { mapValues } from "es-toolkit";
import { CLOCK_TOLERANCE_MS } from "../../../contract/clocks.js";
import { formatMinutes } from "../../../contract/words/numbers.js";
import { isSameDay, startOfWeek } from "../../../contract/words/zones.js";
import { countOf } from "../words/countOf.js";

const STALE_AFTER_MS = 10 * millisecondsInMinute;
const BREAK_MS = 45 * millisecondsInMinute;

const DRIVING_LIMITS_MIN = { continuous: 270, day: 9 * 60, week: 56 * 60 };
const WARNING_AHEAD_MIN = 15;
const SHORTEST_RUN = 3;

export const isStale = (snapshot, now) => now - Date.parse(snapshot.at) > STALE_AFTER_MS;

/** A reading from the future would hide the true ones. A run of them, hours ahead, is a fast clock's. */
const withoutMisdated = (snapshots, now) => {
	const countUpTo = time =>
		snapshots.findLastIndex(({ at }) => Date.parse(at) <= time) + 1;
	const past = countUpTo(now + CLOCK_TOLERANCE_MS);
	const soon = countUpTo(now + millisecondsInDay);
	return snapshots.slice(0, soon - past >= SHORTEST_RUN ? soon : past);
};

/** Takes the driver's own readings and those that name nobody, and mixes none of the two. */
export const readingsThatCount = (received, vehicleId, now = Infinity) => {
	const snapshots = withoutMisdated(received, now);
	const own = snapshots.filter(({ driverId }) => driverId);
	const trucks = snapshots.filter(one => !one.driverId && one.vehicleId === vehicleId);
	return own.length > 0 && !(own.at(-1).at < trucks.at(-1)?.at) ? own : trucks;
};

const left = (limit, used) => Math.max(0, DRIVING_LIMITS_MIN[limit] - used);

/** A figure is left out once the reading's day or week has ended. */
export const remainingMinutes = (snapshot, now) => {
	const isFresh = !isStale(snapshot, now);
	const week = left("week", snapshot.drivenWeekMin);
	return {
		...((isFresh || startOfWeek(snapshot.at) === startOfWeek(now)) && { week }),
		...((isFresh || isSameDay(snapshot.at, now)) && {
			day: Math.min(week, left("day", snapshot.drivenTodayMin)),
			untilBreak: Math.min(
				Math.max(0, snapshot.restDueInMin),
				left("continuous", snapshot.continuousDrivingMin),
			),
		}),
	};
};

const driven = (snapshot, field) =>
	`${snapshot.driverId ? "You have driven" : "This truck has been driven"} ${formatMinutes(snapshot[field])}`;

// `restMs` is the shortest rest that clears the limit.
const LIMIT_WARNINGS = [
	{
		id: "continuous",
		restMs: BREAK_MS,
		leftIn: ({ continuousDrivingMin, restDueInMin, state }) =>
			Math.min(
				left("continuous", continuousDrivingMin),
				state === "rest" ? Infinity : restDueInMin,
			),
		summary: "Break due",
		over: "Break due now",
		body: snapshot => `${driven(snapshot, "continuousDrivingMin")} without a break.`,
	},
	{
		id: "day",
		restMs: 9 * millisecondsInHour,
		leftIn: ({ drivenTodayMin }) => left("day", drivenTodayMin),
		summary: "Daily driving limit",
		over: "Daily driving limit reached",
		body: snapshot => `${driven(snapshot, "drivenTodayMin")} today.`,
	},
];

/** Since when each reading has been near the limit, with no gap that a rest would fit into. */
const nearSince = (snapshots, { leftIn, restMs }) => {
	let since;
	for (const snapshot of snapshots.toReversed()) {
		const gapMs = Date.parse(since) - Date.parse(snapshot.at);
		if (leftIn(snapshot) > WARNING_AHEAD_MIN || gapMs >= restMs) break;
		since = snapshot.at;
	}
	return since;
};

/** The limits that the last reading is near. An `id` stays the same until its limit has cleared. */
export const limitsReached = (snapshots, now) => {
	const latest = snapshots.at(-1);
	if (!latest || now - Date.parse(latest.at) > BREAK_MS) return [];
	return LIMIT_WARNINGS.flatMap(limit => {
		const since = nearSince(snapshots, limit);
		if (!since) return [];
		const minutes = limit.leftIn(latest);
		return {
			id: `${limit.id} ${since}`,
			summary: limit.summary,
			title:
				minutes > 0 ? `${limit.summary} in ${countOf(minutes, "minute")}` : limit.over,
			body: limit.body(latest),
		};
	});
};

/**
 * How a period in ms was spent. A reading holds until the next one or until it is stale; after
 * that the time is "unknown", never rest.
 */
export const minutesByState = (snapshots, from, to) => {
	const spentMs = { driving: 0, work: 0, available: 0, rest: 0, unknown: to - from };
	let nextTime = to;
	for (const { at, state } of snapshots.toReversed()) {
		if (nextTime <= from) break;
		const time = Date.parse(at);
		const ms = Math.min(nextTime, time + STALE_AFTER_MS) - Math.max(time, from);
		spentMs[state] += Math.max(0, ms);
		spentMs.unknown -= Math.max(0, ms);
		nextTime = Math.min(time, to);
	}
	return mapValues(spentMs, ms => ms / millisecondsInMinute);
};
