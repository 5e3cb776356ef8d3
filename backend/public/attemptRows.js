import { attemptKeyOf, attemptsAt } from "../../contract/apply/attempts.js";
import { attemptPlace, placeChange } from "../../contract/rules/place.js";
import { punctualityOf, windowAt } from "../../contract/rules/punctuality.js";
import { recordedStops } from "../../contract/rules/recordedStops.js";
import {
	findingsAt,
	signaturesOf,
	standingResults,
} from "../../contract/rules/results.js";
import { timeOnSite } from "../../contract/rules/timeOnSite.js";
import { describeReturns, listGoods } from "../../contract/words/onBoard.js";
import {
	describeLeaving,
	describeWindow,
	dotted,
	expectedAmount,
	taskTitle,
} from "../../contract/words/results.js";
import { stopState } from "../../contract/words/states.js";
import { OFF_PLAN, troubleIn } from "../../contract/words/trouble.js";

/* The route record's table. A line is a stop's `attempt`, or a stop that is still to be reached. */

/** As `recordedStops`, each with its `attempts`. */
export const stopsOf = transport =>
	recordedStops(transport).map(one => ({ ...one, attempts: attemptsAt(one.stop) }));

const whenArrived = ({ attempt: { arrival } }) =>
	Date.parse(arrival.at) - (arrival.clockErrorMs ?? 0);

/** The attempts in the order of the day, then the stops that nobody has reached where they now are. */
export const attemptLines = stops => {
	const made = stops
		.flatMap(recorded => recorded.attempts.map(attempt => ({ ...recorded, attempt })))
		.sort((a, b) => whenArrived(a) - whenArrived(b));
	const lastOfDriver = new Map(made.map(line => [line.attempt.arrival.driverId, line]));
	for (const line of lastOfDriver.values()) line.isLatest = true;
	return [
		...made,
		...stops.filter(({ stop, attempts }) => attempts.length === 0 || stop.redirected),
	];
};

/** What the plan says by now, where that is not what the driver saw. */
const planChanges = ({ stop, attempt }, isOwn, isLast, window) => {
	const change = placeChange(stop, attempt);
	const isOtherWindow =
		window.windowFrom !== stop.windowFrom || window.windowTo !== stop.windowTo;
	const amounts = findingsAt(stop).filter(
		({ task, result }) =>
			task?.expectedNumber &&
			result.asked &&
			result.asked.expectedNumber !== task.expectedNumber &&
			isOwn(result),
	);
	return [
		change &&
			`${change.isMoved ? "Moved" : "Changed"} since: ` +
				dotted(...change.fields.map(field => stop[field] ?? `no ${field}`)),
		isLast &&
			isOtherWindow &&
			`Window changed since: ${describeWindow(stop, attempt?.arrival.at)}`,
		...amounts.map(
			({ task }) => `${taskTitle(task)}: the plan is now ${expectedAmount(task)}`,
		),
	];
};

const goodsLeft = (transport, stop, isOwn) =>
	standingResults(stop.goodsLeft)
		.filter(isOwn)
		.map(({ goods, where }) => `${listGoods(goods, transport, stop)}: left at ${where}`);

/** A line with its figures and words. The `statuses` are those of all the transport's drivers. */
export const readLine = (line, { transport, moves, statuses }) => {
	const { stop, number, offPlan, attempts, attempt } = line;
	const isLast = attempt === attempts.at(-1);
	// What was recorded with no arrival that stands goes with the last attempt.
	const isOwn = result => {
		const key = attemptKeyOf(stop, result);
		return key === attempt?.key || (isLast && !attempts.some(other => other.key === key));
	};
	const { trouble, settled } = troubleIn(line, { isOwn, isLast, statuses });
	const window = windowAt(stop, attempt?.arrival);
	const state = stopState(stop);
	const isLeftOpen = stop.status !== "done" && state.tone === "amber" && !stop.comeBack;
	return {
		...line,
		isLast,
		place: attemptPlace(stop, attempt),
		...(attempt && timeOnSite(attempt, statuses, { stop })),
		window,
		punctuality: attempt && punctualityOf(stop, attempt.arrival),
		trouble: [
			attempt && describeLeaving(attempt, isLast),
			...trouble,
			isLast && number && isLeftOpen && state.label,
		].filter(Boolean),
		notes: [
			...settled,
			...(isLast ? describeReturns(transport, moves, stop, { inBrief: true }) : []),
			...goodsLeft(transport, stop, isOwn),
			...(number ? planChanges(line, isOwn, isLast, window) : [OFF_PLAN]),
		].filter(Boolean),
		signers: [...stop.tasks, ...(offPlan?.tasks ?? [])]
			.flatMap(signaturesOf)
			.filter(isOwn)
			.map(({ signerName }) => signerName ?? "No name given"),
	};
};
