import { group } from "d3-array";
import { definedFields } from "../definedFields.js";
import { isBlocked, standingResults } from "../rules/results.js";
import { answers, rulesOf, TASK } from "../taskKinds/kinds.js";
import { isNone } from "../vocabulary.js";
import { attemptKeyOf, isUndone, visitWith } from "./attempts.js";
import { cameLate, isOfEarlierOffer, mayOverrule } from "./makers.js";

/*
 * No result ever leaves the record. One that no longer counts is marked `voided`, with why:
 *   takenBack    by the driver
 *   replaced     by a correction
 *   overruled    it came late from a former driver, and the task has another's result
 *   reopened     it was blocked in an earlier attempt or offer, or by a departure since undone
 *   planChanged  the task now asks for something else, and the driver can still do it
 * One that was made after its attempt's departure is marked `afterDeparture`.
 */

const withMarks = (entry, marks) =>
	Object.keys(marks).every(name => entry[name] === marks[name])
		? entry
		: definedFields({ ...entry, ...marks });

// What has not changed stays the same object, so that nothing redraws or is stored for it.
const mapKeeping = (list, change) => {
	const changed = list.map(change);
	return changed.every((entry, index) => entry === list[index]) ? list : changed;
};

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
				standing.some(other => !cameLate(other) && !mayOverrule(stop, result, other)),
			);
		});
		return withMarks(task, { results });
	};

	return { attemptOf, judgeList, judgeTask };
};

/** A stop's `tasks`, `damages` and `extras`, with each result marked. */
export const judgeResults = (stop, attempts, current) => {
	const { attemptOf, judgeList, judgeTask } = createJudge(stop, attempts, current);
	const tasks = mapKeeping(stop.tasks, judgeTask);
	const extras = judgeList(stop.extras);

	const isHandedOverNow = result =>
		attemptOf(result) === current &&
		!result.afterDeparture &&
		!isBlocked(result) &&
		!isNone(result);
	const handsOverGoods =
		attempts.length > 1 &&
		standingResults([
			...tasks.filter(task => rulesOf(task).isGoods).flatMap(task => task.results),
			...extras,
		]).some(isHandedOverNow);
	const needsNewSignature = task => {
		if (!handsOverGoods || task.kind !== TASK.signature || !task.required) return false;
		const signed = standingResults(task.results);
		return signed.length > 0 && signed.every(result => attemptOf(result) !== current);
	};

	return {
		tasks: mapKeeping(tasks, task =>
			withMarks(task, { askedAgain: needsNewSignature(task) || undefined }),
		),
		damages: judgeList(stop.damages),
		extras,
	};
};
