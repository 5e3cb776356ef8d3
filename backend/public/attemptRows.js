import { attemptKeyOf, attemptsAt } from "../../contract/apply/attempts.js";
import { signaturesOf } from "../../contract/apply/stopProblems.js";
import { minutesBetween } from "../../contract/clocks.js";
import { punctualityOf, windowAt } from "../../contract/rules/punctuality.js";
import { recordedStops } from "../../contract/rules/recordedStops.js";
import { ACTIVITY } from "../../contract/vocabulary.js";
import { describeLeaving, describeWindow } from "../../contract/words/results.js";
import { stopState } from "../../contract/words/states.js";
import { OFF_PLAN, troubleIn } from "../../contract/words/trouble.js";

/* The route record's table. A line is a stop's `attempt`, or a stop that has had none. */

const whenArrived = ({ attempt: { arrival } }) =>
	Date.parse(arrival.at) - (arrival.clockErrorMs ?? 0);

/** The attempts in the order of the day, then the stops that nobody has reached. */
export const attemptLines = transport => {
	const lines = recordedStops(transport).flatMap(recorded => {
		const attempts = attemptsAt(recorded.stop);
		return attempts.length === 0
			? { ...recorded, attempts }
			: attempts.map(attempt => ({ ...recorded, attempts, attempt }));
	});
	const made = lines
		.filter(line => line.attempt)
		.sort((a, b) => whenArrived(a) - whenArrived(b));
	const nextArrivals = new Map();
	for (const line of [...made].reverse()) {
		const { driverId, at } = line.attempt.arrival;
		line.nextArrivalAt = nextArrivals.get(driverId);
		nextArrivals.set(driverId, at);
	}
	return [...made, ...lines.filter(line => !line.attempt)];
};

/** Where the driver forgot Departed, the waiting at later stops is not this one's. */
const minutesWaiting = (
	{ attempt: { arrival, departure }, nextArrivalAt },
	periods,
	now,
) => {
	const period = periods.find(({ driverId }) => driverId === arrival.driverId);
	const until =
		departure?.at ?? nextArrivalAt ?? period?.to ?? new Date(now).toISOString();
	return (period?.statuses ?? [])
		.filter(({ activity }) => activity === ACTIVITY.waiting)
		.map(({ start, end = until }) =>
			minutesBetween(start > arrival.at ? start : arrival.at, end < until ? end : until),
		)
		.reduce((sum, minutes) => sum + Math.max(minutes, 0), 0);
};

const describeNewWindow = (stop, window, now) =>
	(window.windowFrom !== stop.windowFrom || window.windowTo !== stop.windowTo) &&
	`Window changed since: ${describeWindow(stop, now)}`;

/** A line's figures and words. `periods` have each driver's statuses. */
export const readLine = (line, periods, now) => {
	const { stop, number, offPlan, attempts, attempt } = line;
	const isLast = attempt === attempts.at(-1);
	// What was recorded with no arrival that stands goes with the last attempt.
	const isOwn = result => {
		const key = attemptKeyOf(stop, result);
		return key === attempt?.key || (isLast && !attempts.some(other => other.key === key));
	};
	const { trouble, settled } = troubleIn(line, { isOwn, isLast });
	const { arrival, departure } = attempt ?? {};
	const leaving = attempt && describeLeaving(attempt, isLast);
	const window = windowAt(stop, arrival);
	const state = stopState(stop);
	const isUnfinished =
		isLast && number && stop.status !== "done" && state.tone === "amber";
	return {
		isLast,
		minutesOnSite: departure && Math.max(minutesBetween(arrival.at, departure.at), 0),
		minutesWaiting: attempt && minutesWaiting(line, periods, now),
		window,
		punctuality: attempt && punctualityOf(stop, arrival),
		trouble: [leaving, ...trouble, isUnfinished && !stop.comeBack && state.label].filter(
			Boolean,
		),
		notes: [
			...settled,
			number ? isLast && describeNewWindow(stop, window, arrival?.at) : OFF_PLAN,
		].filter(Boolean),
		signers: [...stop.tasks, ...(offPlan?.tasks ?? [])]
			.flatMap(signaturesOf)
			.filter(isOwn)
			.map(({ signerName }) => signerName ?? "No name given"),
	};
};
