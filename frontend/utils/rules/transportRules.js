import { attemptKeyOf, currentAttempt } from "../../../contract/apply/attempts.js";
import { offPlanStops } from "../../../contract/apply/offPlanStops.js";
import { byTime } from "../../../contract/apply/order.js";
import {
	currentResult,
	findingsAt,
	isBlocked,
	isOpen,
} from "../../../contract/rules/results.js";
import { answers, TASK } from "../../../contract/taskKinds/kinds.js";
import { isFinished } from "../../../contract/vocabulary.js";

const LONGEST_STOP_MS = 12 * 60 * 60 * 1000;

export const isOffer = transport => transport.status === "new" && !transport.withdrawnAt;

export const isUnderWay = transport => !isFinished(transport) && !isOffer(transport);

export const isOurs = transport =>
	!transport.withdrawnAt && transport.status !== "rejected";

export const stopAt = (transport, { stopId }) =>
	transport?.stops.find(({ id }) => id === stopId);

/** What the driver has recorded at a stop that the plan no longer has. */
export const removedStopAt = (transport, place) =>
	transport && stopAt({ stops: offPlanStops(transport) }, place);

/** Whether the task's result is work that was done, and is what the plan asks for now. */
export const isDone = task => {
	const result = currentResult(task);
	return Boolean(result) && !isBlocked(result) && answers(task, result);
};

export const openRequiredTasks = stop =>
	stop.tasks.filter(task => task.required && isOpen(task));

/** The attempt that this driver's work goes into. */
export const ownAttempt = stop => (stop.inherited ? undefined : currentAttempt(stop));

/** A stop stays the driver's business until Departed, even once it is done. */
export const isAtStop = stop =>
	Boolean(stop.arrivedAt) && !stop.departedAt && !stop.inherited;

export const awaitsArrival = stop =>
	stop.status === "pending" || (stop.status === "arrived" && Boolean(stop.inherited));

/**
 * The driver has left, and must come again. It then waits until the other stops are done,
 * unless dispatch has offered the transport anew since.
 */
export const isPostponed = stop =>
	stop.status === "pending" &&
	Boolean(stop.departedAt) &&
	!stop.inherited &&
	!currentAttempt(stop).lastWord.earlierOffer;

export const canTryAgain = stop =>
	stop.status === "done" &&
	Boolean(stop.departedAt) &&
	!stop.inherited &&
	!stop.closedByDispatch &&
	stop.problems.some(({ kind }) =>
		["closed", "blocked", "refused", "missing", "changed"].includes(kind),
	);

/** Where the driver is, or else the next stop that is not done. */
export const currentStop = ({ stops }) => {
	const latestArrival = stops.reduce(
		(latest, stop) =>
			!stop.inherited && stop.arrivedAt > latest ? stop.arrivedAt : latest,
		"",
	);
	const here = stops.findLast(stop => isAtStop(stop) && stop.arrivedAt === latestArrival);
	const postponed = stops.filter(isPostponed).sort(byTime("departedAt"));
	return (
		here ??
		stops.find(stop => stop.status !== "done" && !isPostponed(stop)) ??
		postponed[0]
	);
};

/** Also a transport that is done, for as long as the driver may still be at its last stop. */
export const needsDriver = (transport, now) =>
	isUnderWay(transport) ||
	(transport.status === "done" &&
		!transport.withdrawnAt &&
		now - Date.parse(currentStop(transport)?.arrivedAt) < LONGEST_STOP_MS);

const dueAt = ({ windowTo, windowFrom }) =>
	Date.parse(windowTo ?? windowFrom) || Infinity;

const dueTime = transport => {
	const stop = currentStop(transport);
	// Of two stops that the driver has not left, they are at the later one.
	if (isAtStop(stop)) return -Date.parse(stop.arrivedAt);
	// With no window, a job that has begun goes on, and one that has not goes by its later stops.
	if (dueAt(stop) < Infinity) return dueAt(stop);
	if (transport.status === "in_progress") return 0;
	return Math.min(Number.MAX_SAFE_INTEGER, ...transport.stops.map(dueAt));
};

/** What the driver has to do or to answer, with the job that is due next first. */
export const workInOrder = (transports, now) =>
	transports
		.filter(
			transport =>
				needsDriver(transport, now) || (isOffer(transport) && currentStop(transport)),
		)
		.sort((a, b) => dueTime(a) - dueTime(b) || isOffer(a) - isOffer(b));

/** The first stop before this one that the driver has not been to. Coming back skips none. */
export const skippedStop = ({ stops }, stopId) => {
	const index = stops.findIndex(stop => stop.id === stopId);
	if (index < 0 || isPostponed(stops[index]) || canTryAgain(stops[index]))
		return undefined;
	return stops.slice(0, index).find(stop => awaitsArrival(stop) && !isPostponed(stop));
};

/**
 * The task to lead to: the next required one that is open. The signature comes last,
 * since it signs for the others.
 */
export const nextTask = stop => {
	const open = openRequiredTasks(stop);
	return open.find(task => task.kind !== TASK.signature) ?? open[0];
};

/** The driver's results and reports that stand, of those made in the current attempt. */
export const recordedInAttempt = stop => {
	const attempt = ownAttempt(stop);
	return findingsAt(stop).filter(
		({ result }) => attemptKeyOf(stop, result) === attempt?.key,
	);
};

/** "ahead", "open" or "missed" at a time in ms; nothing for a stop with no window. */
export const windowState = ({ windowFrom, windowTo }, time) => {
	if (!windowFrom && !windowTo) return undefined;
	if (time < Date.parse(windowFrom)) return "ahead";
	return time > Date.parse(windowTo) ? "missed" : "open";
};
