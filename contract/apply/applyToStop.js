import { group } from "d3-array";
import { mapValues } from "es-toolkit";
import { secondOf } from "../clocks.js";
import { entryOf, listOf } from "./entries.js";
import { mapKeeping } from "./marks.js";
import { mergeInOrder } from "./mergeInOrder.js";
import { EMPTY_LISTS, settleStop } from "./settleStop.js";

// A service that keeps only a stop's two times gives visits with no id.
const givesWay = (implied, visits) =>
	visits.some(
		({ id, step, at, follows, arrivalId }) =>
			id &&
			step === implied.step &&
			(secondOf(at) === secondOf(implied.at) || !(follows || arrivalId)),
	);

const withoutImplied = visits =>
	visits.every(({ id }) => id)
		? visits
		: visits.filter(visit => visit.id || !givesWay(visit, visits));

export const applyToStop = (stop, records) => {
	const byList = group(records, listOf);
	const added = list => (byList.get(list) ?? []).map(entryOf);
	const lists = mapValues(EMPTY_LISTS, (_empty, list) =>
		mergeInOrder(stop[list], added(list)),
	);
	const byTask = group(added("results"), result => result.taskId);
	const tasks = mapKeeping(stop.tasks, task =>
		byTask.has(task.id)
			? { ...task, results: mergeInOrder(task.results, byTask.get(task.id)) }
			: task,
	);
	return settleStop({ ...stop, ...lists, visits: withoutImplied(lists.visits), tasks });
};
