import { millisecondsInDay } from "date-fns/constants";
import { memoize } from "es-toolkit";
import { attemptsAt, madeAt } from "../../../contract/apply/attempts.js";
import { isAnothers } from "../../../contract/apply/makers.js";
import { CLOCK_TOLERANCE_MS } from "../../../contract/clocks.js";
import { recordedStops } from "../../../contract/rules/recordedStops.js";
import { lastSeenAt } from "../../../contract/rules/timeOnSite.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { isSameStop } from "./transportRules.js";

/*
 * The truck is at one stop at a time. A call is one of the driver's own attempts, on any
 * transport, as `{transportId, stopId, stop, attempt}`.
 */

const remembering = read => memoize(read, { cache: new WeakMap() });

const callsAt = remembering(stop =>
	attemptsAt(stop)
		.filter(({ arrival }) => arrival.at && !isAnothers(stop, arrival))
		.map(attempt => ({
			transportId: stop.transportId,
			stopId: stop.id,
			stop,
			attempt,
			trueMs: Date.parse(attempt.arrival.at) - (attempt.arrival.clockErrorMs ?? 0),
		})),
);

/** In the order of the day. */
const callsOf = remembering(transports =>
	transports
		.flatMap(recordedStops)
		.flatMap(({ stop }) => (stop.visits.length > 0 ? callsAt(stop) : []))
		.sort((a, b) => a.trueMs - b.trueMs),
);

// One that a wrong clock dated ahead must not seem to follow all that comes after it.
const isPast = ({ trueMs, attempt }, now) =>
	Math.min(trueMs, Date.parse(attempt.arrival.at)) <= now + CLOCK_TOLERANCE_MS;

export const lastCall = (transports, now) =>
	callsOf(transports).findLast(call => isPast(call, now));

/** The driver's last call at a stop, and the ones around it. With none there, it is yet to come. */
export const callsAround = (transports, stopKey, now = Infinity) => {
	const calls = callsOf(transports);
	const index = calls.findLastIndex(call => isSameStop(call, stopKey));
	if (index < 0) return { before: lastCall(transports, now) };
	const next = calls.slice(index + 1).find(call => isPast(call, now));
	return { before: calls[index - 1], own: calls[index], next };
};

/** The call before the driver's latest, if they never tapped Departed there and still can. */
export const forgottenCall = ({ before, own, next }) =>
	own &&
	!next &&
	before &&
	!before.attempt.departure &&
	before.stop !== own.stop &&
	!before.stop.inherited &&
	own.trueMs - before.trueMs < millisecondsInDay
		? before
		: undefined;

/** The planned stop that the driver is on the way from, if they left it within a shift. */
export const lastLeftCall = (transports, now) => {
	const call = lastCall(transports, now);
	const isRecent = now - Date.parse(call?.attempt.departure?.at) < millisecondsInDay / 2;
	return isRecent && call.stop.seq !== undefined && !call.stop.inherited
		? call
		: undefined;
};

const limit = (call, step) => {
	const visit = step === "arrived" ? call?.attempt.arrival : call?.attempt.departure;
	return visit && { at: visit.at, step, call };
};

/**
 * What a time by hand must lie between, for `step`: "arrived", "began" or "departed". `from`
 * and `to` are `{at, step, call}`; a `to` with no `call` is the tap itself, or now.
 */
export const timeLimits = ({ before, own, next }, step, now) => {
	const tapped = { arrived: own?.attempt.arrivals, departed: own?.attempt.departures };
	const ends = [
		step !== "departed" && limit(own, "departed"),
		limit(next, "arrived"),
		...(tapped[step] ?? []).map(visit => ({ at: madeAt(visit) })),
		{ at: new Date(now).toISOString() },
	].filter(Boolean);
	return {
		from:
			step === "arrived"
				? (limit(before, "departed") ?? limit(before, "arrived"))
				: limit(own, "arrived"),
		to: ends.reduce((first, end) => (end.at < first.at ? end : first)),
	};
};

/** Whether to ask, as a task is opened, when the work began. A task saved during this wait was asked already. */
export const asksWhenWorkBegan = ({ own, next }, openStatus) =>
	openStatus?.activity === ACTIVITY.waiting &&
	Boolean(own && !own.attempt.departure && !next) &&
	[own.attempt.arrival.at, openStatus.start].some(
		time => lastSeenAt(own.stop, own.attempt) <= time,
	);
