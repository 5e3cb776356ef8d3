import { attemptKeyOf, currentAttempt } from "../../../contract/apply/attempts.js";
import {
	currentResult,
	findingsAt,
	isBlocked,
	saysTheSame,
	standingResults,
} from "../../../contract/rules/results.js";
import { answers, askedOf } from "../../../contract/taskKinds/kinds.js";
import { isSignature } from "../../../contract/taskKinds/signature.js";
import { KIND } from "../../../contract/vocabulary.js";
import { blockOf, idsOf, takeBackOf } from "./stopRecords.js";
import { onTap } from "./stopTaps.js";

/** The amount that an earlier attempt handed over, which the running total replaces. */
const totalSoFar = (stop, task) =>
	task?.handedOverBefore &&
	standingResults(task.results).findLast(
		result =>
			!isBlocked(result) && attemptKeyOf(stop, result) !== currentAttempt(stop).key,
	);

/** Two phones can each have made a result, and a correction then settles both. */
const rivalsOf = (stop, task) => {
	const current = stop && task && currentResult(task);
	if (!current) return [];
	// An earlier attempt's signature, and what it handed over, stand beside this one's.
	const isRival = result =>
		!(isSignature(task) || task.handedOverBefore) ||
		attemptKeyOf(stop, result) === attemptKeyOf(stop, current);
	return standingResults(task.results).filter(
		result => result !== current && isRival(result),
	);
};

const taskAt = (stop, taskId) => stop?.tasks.find(({ id }) => id === taskId);

/**
 * A second result for a task is a correction, and names the first; if it says the same,
 * nothing is recorded. `keptMediaIds` are the first one's files that still belong. `asked`
 * is the task as the driver saw it.
 */
export const saveResult = (
	stopKey,
	{ id, taskId, asked, fields, files = [], keptMediaIds = [] },
) =>
	onTap(stopKey, ({ stop, ids, position }) => {
		const task = taskAt(stop, taskId);
		const earlier = task && currentResult(task);
		const rivals = rivalsOf(stop, task);
		const replaced = totalSoFar(stop, task) || earlier;
		const payload = {
			...ids,
			...position,
			taskId,
			asked: (asked ?? task) && askedOf(asked ?? task),
			covers:
				task && isSignature(task)
					? findingsAt(stop).map(({ result }) => result.id)
					: undefined,
			...fields,
			mediaIds: [...keptMediaIds, ...idsOf(files)],
			replaces: replaced?.id,
		};
		const isSettled = earlier && rivals.length === 0 && answers(task, earlier);
		if (isSettled && saysTheSame(earlier, payload)) return [];
		const record = { id, kind: KIND.result, payload, files };
		const outdone = earlier && earlier !== replaced ? [...rivals, earlier] : rivals;
		return [...outdone.map(one => takeBackOf(ids, one)), record];
	});

export const blockTasks = (stopKey, tasks, { id, files = [], reason, ...why }) =>
	onTap(stopKey, ({ stop, ids, position }) => {
		const fields = { blockedReason: reason, ...why, mediaIds: idsOf(files), ...position };
		return tasks.flatMap((task, index) => [
			...rivalsOf(stop, task).map(rival => takeBackOf(ids, rival)),
			{ ...blockOf(ids, task, fields), ...(index === 0 && { id, files }) },
		]);
	});

export const reportDamage = (
	stopKey,
	{ id, fields, earlier, files = [], keptMediaIds = [] },
) =>
	onTap(stopKey, ({ ids, position }) => {
		const mediaIds = [...keptMediaIds, ...idsOf(files)];
		const payload = { ...ids, ...position, ...fields, replaces: earlier?.id, mediaIds };
		if (earlier && saysTheSame(earlier, payload)) return [];
		return [{ id, kind: KIND.damage, payload, files }];
	});

export const addExtraLabel = (stopKey, fields) =>
	onTap(stopKey, ({ ids, position }) => [
		{ kind: KIND.extraLabel, payload: { ...ids, ...position, ...fields } },
	]);

/** Takes back a damage report, an extra label, or a task's result, which opens the task again. */
export const takeBack = (stopKey, result) =>
	onTap(stopKey, ({ stop, ids }) => {
		const rivals = rivalsOf(stop, taskAt(stop, result.taskId));
		return [result, ...rivals].map(one => takeBackOf(ids, one));
	});
