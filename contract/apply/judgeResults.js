import { group } from "d3-array";
import { isBlocked } from "../rules/results.js";
import { answers } from "../taskKinds/kinds.js";
import { askForTheRest } from "./askForTheRest.js";
import { attemptKeyOf, isUndone, visitWith } from "./attempts.js";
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

const createJudge = (stop, attempts, current) => {
	const takeBacks = group(stop.takeBacks, ({ targetId }) => targetId);
	const attemptOf = result => {
		const key = attemptKeyOf(stop, result);
		return attempts.find(attempt => attempt.key === key);
	};
	const hasLeftForGood = current?.departure && !current.comeBack;

	const stillBlocks = result => {
		const departure = visitWith(stop, result.departureId);
		if (isOfEarlierOffer(stop, result) || (departure && isUndone(stop, departure)))
			return false;
		return !current?.isOfThisOffer || attemptOf(result) === current;
	};

	const judgeList = (results, voidTheRest = () => {}) => {
		const corrections = group(results, ({ replaces }) => replaces);
		const voided = new Map();
		const voidIf = (why, applies) => {
			const standing = results.filter(result => !voided.has(result));
			for (const result of standing)
				if (applies(result, standing)) voided.set(result, why);
		};
		const namedIn = byTarget => result =>
			byTarget.get(result.id)?.some(entry => mayOverrule(stop, entry, result));
		voidIf("takenBack", namedIn(takeBacks));
		voidIf("replaced", namedIn(corrections));
		voidTheRest(voidIf);
		return mapKeeping(results, result =>
			withMarks(result, {
				voided: voided.get(result),
				afterDeparture:
					(!result.departureId && attemptOf(result)?.leftAt < result.doneAt) || undefined,
			}),
		);
	};

	const judgeTask = task => {
		if (task.results.length === 0) return task;
		const results = judgeList(task.results, voidIf => {
			voidIf("reopened", result => isBlocked(result) && !stillBlocks(result));
			voidIf(
				"planChanged",
				(result, standing) =>
					!answers(task, result) &&
					(!hasLeftForGood || standing.some(other => answers(task, other))),
			);
			voidIf("overruled", (result, standing) =>
				standing.some(
					other =>
						!cameLate(other) &&
						!mayOverrule(stop, result, other) &&
						!(other.departureId && !isBlocked(result)),
				),
			);
		});
		return withMarks(task, {
			results,
			askedAgain: undefined,
			handedOverBefore: undefined,
		});
	};

	return { judgeList, judgeTask };
};

/** A stop's `tasks`, `damages`, `extras` and `goodsLeft`, with each result marked. */
export const judgeResults = (stop, attempts, current) => {
	const { judgeList, judgeTask } = createJudge(stop, attempts, current);
	const judged = {
		tasks: mapKeeping(stop.tasks, judgeTask),
		damages: judgeList(stop.damages),
		extras: judgeList(stop.extras),
		goodsLeft: judgeList(stop.goodsLeft ?? []),
	};
	return attempts.length > 1
		? { ...judged, ...askForTheRest({ ...stop, ...judged }) }
		: judged;
};
