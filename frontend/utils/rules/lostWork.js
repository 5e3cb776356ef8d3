import { indexById } from "../../../contract/indexById.js";
import { KIND } from "../../../contract/vocabulary.js";

const isEmptied = (before, after) => before.length > 0 && after?.length === 0;

/**
 * Answers which of the driver's records a transport used to show and no longer does. Only
 * a change counts, so a service that always leaves something out has lost nothing.
 */
export const findLosses = (before, after) => {
	const stops = indexById(after.stops);
	const tasks = indexById(after.stops.flatMap(stop => stop.tasks));
	const stopIds = before.stops
		.filter(stop => isEmptied(stop.visits, stops.get(stop.id)?.visits))
		.map(({ id }) => id);
	const taskIds = before.stops
		.flatMap(stop => stop.tasks)
		// A task that dispatch has moved leaves its results with the stop where they were made.
		.filter(task => tasks.get(task.id)?.stopId === task.stopId)
		.filter(task => isEmptied(task.results, tasks.get(task.id)?.results))
		.map(({ id }) => id);
	const isNewOffer = after.revision > before.revision || before.status === "rejected";
	const isAcceptLost = !isNewOffer && isEmptied(before.decisions, after.decisions);
	if (!isAcceptLost && stopIds.length + taskIds.length === 0) return undefined;

	return ({ kind, payload }) =>
		payload?.transportId === after.id &&
		((kind === KIND.accepted && isAcceptLost) ||
			(kind === KIND.arrived && stopIds.includes(payload.stopId)) ||
			(kind === KIND.result && taskIds.includes(payload.taskId)));
};
