import { attemptKeyOf, currentAttempt } from "../../../contract/apply/attempts.js";
import { offPlanStops } from "../../../contract/apply/offPlanStops.js";
import { byTime } from "../../../contract/apply/order.js";
import { linesAt } from "../../../contract/rules/lines.js";
import { visitedPlace } from "../../../contract/rules/place.js";
import {
	currentResult,
	findingsAt,
	isBlocked,
	isOpen,
} from "../../../contract/rules/results.js";
import { answers } from "../../../contract/taskKinds/kinds.js";
import { isSignature } from "../../../contract/taskKinds/signature.js";
import { isFinished, REASON } from "../../../contract/vocabulary.js";

const LONGEST_STOP_MS = 12 * 60 * 60 * 1000;

export const isOffer = transport => transport.status === "new" && !transport.withdrawnAt;

export const isUnderWay = transport => !isFinished(transport) && !isOffer(transport);

export const isOurs = transport =>
	!transport.withdrawnAt && transport.status !== "rejected";

export const isSameStop = (a, b) =>
	a.stopId === b.stopId && a.transportId === b.transportId;

export const stopAt = (transport, { stopId }) =>
	transport?.stops.find(({ id }) => id === stopId);

/** What the driver has recorded at a stop that the plan no longer has. */
export const removedStopAt = (transport, stopKey) =>
	transport && stopAt({ stops: offPlanStops(transport) }, stopKey);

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

/** Where the driver is to go, or else where they were. */
export const shownPlace = stop => (awaitsArrival(stop) ? stop : visitedPlace(stop));

/**
 * The driver has left, and must come again. It then waits until the other stops are done,
 * unless dispatch has moved it, or offered the transport anew since.
 */
export const isPostponed = stop =>
	stop.status === "pending" &&
	Boolean(stop.departedAt) &&
	!stop.inherited &&
	!stop.redirected &&
	!currentAttempt(stop).lastWord.earlierOffer;

/** Only what the driver took back since leaving is open, so it can be put right from anywhere. */
export const isBeingCorrected = stop =>
	isPostponed(stop) &&
	!stop.comeBack &&
	openRequiredTasks(stop).every(task => task.results.at(-1)?.voided === "takenBack");

const WORTH_ANOTHER_TRY = new Set(["closed", "blocked", "refused", "missing", "changed"]);

export const canTryAgain = stop =>
	stop.status === "done" &&
	Boolean(stop.departedAt) &&
	!stop.closedByDispatch &&
	(stop.problems.some(({ kind }) => WORTH_ANOTHER_TRY.has(kind)) ||
		linesAt(stop).some(({ isShort, stays }) => isShort && stays > 0));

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

/** The first stop before this one that the driver has not been to. Coming back skips none. */
export const skippedStop = ({ stops }, stopId) => {
	const index = stops.findIndex(stop => stop.id === stopId);
	const wasTried = stop => isPostponed(stop) || stop.redirected || canTryAgain(stop);
	if (index < 0 || wasTried(stops[index])) return undefined;
	return stops.slice(0, index).find(stop => awaitsArrival(stop) && !wasTried(stop));
};

/**
 * The task to lead to: the next required one that is open. The signature comes last,
 * since it signs for the others.
 */
export const nextTask = stop => {
	const open = openRequiredTasks(stop);
	return open.find(task => !isSignature(task)) ?? open[0];
};

/** The driver's results and reports that stand, of those made in the current attempt. */
export const recordedInAttempt = stop => {
	const attempt = ownAttempt(stop);
	return findingsAt(stop).filter(
		({ result }) =>
			attemptKeyOf(stop, result) === attempt?.key &&
			result.reasonCode !== REASON.notLoaded,
	);
};

/** "ahead", "open" or "missed" at a time in ms; nothing for a stop with no window. */
export const windowState = ({ windowFrom, windowTo }, time) => {
	if (!windowFrom && !windowTo) return undefined;
	if (time < Date.parse(windowFrom)) return "ahead";
	return time > Date.parse(windowTo) ? "missed" : "open";
};
