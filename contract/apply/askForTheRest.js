import { handoversAt } from "../rules/handover.js";
import { handedOverBefore } from "../rules/lines.js";
import { keptPlace } from "../rules/place.js";
import { askedIn, isBlocked, signaturesOf, standingResults } from "../rules/results.js";
import { isLabel } from "../taskKinds/barcode.js";
import { rulesOf } from "../taskKinds/kinds.js";
import { isNone, REASON } from "../vocabulary.js";
import { mapKeeping, withMarks } from "./marks.js";

const MAY_STILL_COME = new Set([REASON.refused, REASON.missing]);

/** A further attempt asks for the goods that earlier ones did not hand over, and for a signature for those. */
export const askForTheRest = stop => {
	const handovers = handoversAt(stop);
	const { current, attemptOf } = handovers;
	// An attempt with no place was made by an app that did not ask, and stays as it ended.
	const asksForGoods = Boolean(keptPlace(current));
	const isEarlier = result => attemptOf(result) && attemptOf(result) !== current;

	const unlessPassed = (results, taskId) =>
		mapKeeping(results, result =>
			!result.voided &&
			isEarlier(result) &&
			!attemptOf(result).passes(taskId ?? result.id)
				? withMarks(result, { voided: "reopened" })
				: result,
		);

	const askForGoods = task => {
		if (!asksForGoods || !rulesOf(task).isGoods) return task;
		const results = unlessPassed(task.results, task.id);
		const last = standingResults(results).at(-1);
		const before = isLabel(task)
			? 0
			: handedOverBefore({ ...task, results }, current, handovers);
		const isShort = last && isEarlier(last) && MAY_STILL_COME.has(last.reasonCode);
		const expected = last && askedIn({ task, result: last }).expectedNumber;
		return withMarks(task, {
			results,
			askedAgain: (isShort && before < expected) || undefined,
			handedOverBefore: (before < task.expectedNumber && before) || undefined,
		});
	};

	const tasks = mapKeeping(stop.tasks, askForGoods);
	const extras = asksForGoods ? unlessPassed(stop.extras) : stop.extras;
	const handsOverGoods = standingResults([
		...tasks.filter(task => rulesOf(task).isGoods).flatMap(task => task.results),
		...extras,
	]).some(
		result =>
			attemptOf(result) === current &&
			!result.afterDeparture &&
			!isBlocked(result) &&
			!isNone(result),
	);
	const askForSignature = task => {
		const signed = task.required && handsOverGoods && signaturesOf(task).length > 0;
		const isAsked =
			signed && standingResults(task.results).every(one => attemptOf(one) !== current);
		return isAsked ? withMarks(task, { askedAgain: true }) : task;
	};
	return { tasks: mapKeeping(tasks, askForSignature), extras };
};
