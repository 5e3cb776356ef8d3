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
import { recentPosition, saveRecord, saveRecords } from "./recordThunks.js";
import { blockOf, idsOf, readStopContext, takeBackOf } from "./stopRecords.js";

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
export const saveResult =
	(place, { id, taskId, asked, fields, files = [], keptMediaIds = [] }) =>
	async (dispatch, getState, { clock }) => {
		const { stop, ids } = readStopContext(getState(), place);
		const task = taskAt(stop, taskId);
		const earlier = task && currentResult(task);
		const rivals = rivalsOf(stop, task);
		const replaced = totalSoFar(stop, task) || earlier;
		const payload = {
			...ids,
			...recentPosition(getState(), clock.now()),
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
		if (
			earlier &&
			rivals.length === 0 &&
			answers(task, earlier) &&
			saysTheSame(earlier, payload)
		)
			return;
		const record = { id, kind: KIND.result, payload, files };
		const outdone = earlier && earlier !== replaced ? [...rivals, earlier] : rivals;
		await dispatch(saveRecords([...outdone.map(one => takeBackOf(ids, one)), record]));
	};

export const blockTasks =
	(place, tasks, { id, files = [], reason, ...why }) =>
	(dispatch, getState, { clock }) => {
		const { stop, ids } = readStopContext(getState(), place);
		const fields = {
			blockedReason: reason,
			...why,
			mediaIds: idsOf(files),
			...recentPosition(getState(), clock.now()),
		};
		const recordsFor = (task, index) => [
			...rivalsOf(stop, task).map(rival => takeBackOf(ids, rival)),
			{ ...blockOf(ids, task, fields), ...(index === 0 && { id, files }) },
		];
		return dispatch(saveRecords(tasks.flatMap(recordsFor)));
	};

export const reportDamage =
	(place, { id, fields, earlier, files = [], keptMediaIds = [] }) =>
	async (dispatch, getState, { clock }) => {
		const payload = {
			...readStopContext(getState(), place).ids,
			...recentPosition(getState(), clock.now()),
			...fields,
			replaces: earlier?.id,
			mediaIds: [...keptMediaIds, ...idsOf(files)],
		};
		if (earlier && saysTheSame(earlier, payload)) return;
		await dispatch(saveRecord({ id, kind: KIND.damage, payload, files }));
	};

export const addExtraLabel =
	(place, fields) =>
	(dispatch, getState, { clock }) => {
		const { ids } = readStopContext(getState(), place);
		const payload = { ...ids, ...recentPosition(getState(), clock.now()), ...fields };
		return dispatch(saveRecord({ kind: KIND.extraLabel, payload }));
	};

/** Takes back a damage report, an extra label, or a task's result, which opens the task again. */
export const takeBack = (place, result) => (dispatch, getState) => {
	const { stop, ids } = readStopContext(getState(), place);
	const task = taskAt(stop, result.taskId);
	const results = [result, ...rivalsOf(stop, task)];
	return dispatch(saveRecords(results.map(one => takeBackOf(ids, one))));
};
