import { group } from "d3-array";
import { isBlocked } from "../rules/results.js";
import { answers } from "../taskKinds/kinds.js";
import { askForTheRest } from "./askForTheRest.js";
import {
	attemptKeyOf,
	attemptsAt,
	currentAttempt,
	isUndone,
	visitWith,
} from "./attempts.js";
import { cameLate, isOfEarlierOffer, mayOverrule } from "./makers.js";
import { mapKeeping, withMarks } from "./marks.js";

/*
 * No result ever leaves the record. One that no longer counts is marked `voided`, with why:
 *   takenBack    by the driver
 *   replaced     by a correction
 *   overruled    it came late from a former driver, and the task has another's result;
 *                but what a departure blocked does not overrule what was done
 *   reopened     it was blocked in an earlier attempt or offer, or by a departure since undone;
 *                or it identified goods in an earlier attempt, which did not hand them over
 *   planChanged  the task now asks for something else, and the driver can still do it
 * One that was made after its attempt's departure is marked `afterDeparture`.
 */

/** A stop's `tasks`, `damages`, `extras` and `goodsLeft`, with each result marked. */
export const judgeResults = stop => {
	const [attempts, current] = [attemptsAt(stop), currentAttempt(stop)];
	const takeBacks = group(stop.takeBacks, ({ targetId }) => targetId);
	const attemptOf = result => {
		const key = attemptKeyOf(stop, result);
		return attempts.find(attempt => attempt.key === key);
	};
	const hasLeftForGood = current?.departure && !current.comeBack;

	const isNamedIn = (byTarget, result) =>
		byTarget.get(result.id)?.some(entry => mayOverrule(stop, entry, result));
	const stillBlocks = result => {
		const departure = visitWith(stop, result.departureId);
		if (isOfEarlierOffer(stop, result) || (departure && isUndone(stop, departure)))
			return false;
		return !current?.isOfThisOffer || attemptOf(result) === current;
	};
	const isOutdated = (task, result, standing) =>
		!answers(task, result) &&
		(!hasLeftForGood || standing.some(one => answers(task, one)));
	const overrules = (other, result) =>
		!cameLate(other) &&
		!mayOverrule(stop, result, other) &&
		!(other.departureId && !isBlocked(result));

	const judge = (results, task) => {
		const corrections = group(results, ({ replaces }) => replaces);
		const voided = new Map();
		const voidIf = (why, applies) => {
			const standing = results.filter(result => !voided.has(result));
			for (const result of standing)
				if (applies(result, standing)) voided.set(result, why);
		};
		voidIf("takenBack", result => isNamedIn(takeBacks, result));
		voidIf("replaced", result => isNamedIn(corrections, result));
		if (task) {
			voidIf("reopened", result => isBlocked(result) && !stillBlocks(result));
			voidIf("planChanged", (result, standing) => isOutdated(task, result, standing));
			voidIf("overruled", (result, standing) =>
				standing.some(one => overrules(one, result)),
			);
		}
		return mapKeeping(results, result => {
			const isAfter = !result.departureId && attemptOf(result)?.leftAt < result.doneAt;
			const afterDeparture = isAfter || undefined;
			return withMarks(result, { voided: voided.get(result), afterDeparture });
		});
	};
	const judgeTask = task =>
		withMarks(task, {
			results: judge(task.results, task),
			askedAgain: undefined,
			handedOverBefore: undefined,
		});

	const judged = {
		tasks: mapKeeping(stop.tasks, task => (task.results.length ? judgeTask(task) : task)),
		damages: judge(stop.damages),
		extras: judge(stop.extras),
		goodsLeft: judge(stop.goodsLeft),
	};
	return attempts.length > 1
		? { ...judged, ...askForTheRest({ ...stop, ...judged }) }
		: judged;
};
