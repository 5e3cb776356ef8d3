import { weakMapMemoize } from "reselect";
import { attemptKeyOf, attemptsAt, currentAttempt } from "../apply/attempts.js";
import { REASON } from "../vocabulary.js";
import { attemptPlace } from "./place.js";
import { isOpen, signaturesAt } from "./results.js";

/* Whether an attempt got as far as handing goods over. */

const FAILING = new Set([
	REASON.refused,
	REASON.notDelivered,
	REASON.closed,
	REASON.nobodyThere,
	REASON.noAccess,
]);

/** Whether a reason says that the goods did not change hands. */
export const isFailing = reasonCode => FAILING.has(reasonCode);

/** Whether the driver's last word is that the stop could not be served. */
export const isClosed = stop => stop.problems.some(({ kind }) => kind === "closed");

/** The code of why an attempt failed: it was closed, or left with tasks open for a failing reason. */
const failureOf = (stop, { leaving, departures }) => {
	if (!leaving) return undefined;
	if (leaving.closedReason) return leaving.reasonCode ?? REASON.other;
	const onSite = new Set(departures.filter(one => !one.fromAfar).map(({ id }) => id));
	const failsIt = ({ departureId, reasonCode, voided = "reopened" }) =>
		departureId &&
		onSite.has(departureId) &&
		isFailing(reasonCode) &&
		voided === "reopened";
	return stop.tasks.find(task => task.results.some(failsIt))?.results.find(failsIt)
		.reasonCode;
};

const readHandovers = weakMapMemoize((stop, asSigned) => {
	const currentKey = currentAttempt(stop)?.key;
	const signedKeys = new Set(
		signaturesAt(stop).map(result => attemptKeyOf(stop, result)),
	);
	const isAllDone = () => {
		const required = stop.tasks.filter(task => task.required);
		return required.length > 0 && !required.some(isOpen);
	};

	const attempts = attemptsAt(stop).map(attempt => {
		const isCurrent = attempt.key === currentKey;
		const isLoad = attemptPlace(stop, attempt).kind === "load";
		const failure = failureOf(stop, attempt);
		const hasEnded =
			attempt.departure || (isCurrent && (isAllDone() || stop.closedByDispatch));
		const isSigned = signedKeys.has(attempt.key) || Boolean(isCurrent && asSigned);
		const isServed = isSigned || Boolean(hasEnded && !failure);
		const kept = new Set(attempt.departures.flatMap(one => one.keptTaskIds ?? []));
		const passes = id => isLoad || isServed || kept.has(id);
		return { ...attempt, isLoad, failure, isSigned, isServed, passes };
	});
	const byKey = new Map(attempts.map(attempt => [attempt.key, attempt]));
	return {
		attempts,
		current: byKey.get(currentKey),
		attemptOf: result => byKey.get(attemptKeyOf(stop, result)),
	};
});

/**
 * A stop's attempts, each with:
 *
 *   isLoad     whether goods came aboard there
 *   failure    as `failureOf`
 *   isSigned   whether it has a signature
 *   isServed   whether it was signed for, or ended with no failure
 *   passes(id) whether the goods that were identified for a task, or as an extra label, changed hands
 *
 * With `asSigned`, the current attempt counts as signed for.
 */
export const handoversAt = (stop, { asSigned } = {}) => readHandovers(stop, asSigned);

/** Whether some attempt got as far as the goods, whatever is left to do there. */
export const wasServed = stop =>
	Boolean(stop.closedByDispatch && !isClosed(stop)) ||
	handoversAt(stop).attempts.some(({ isServed }) => isServed);
