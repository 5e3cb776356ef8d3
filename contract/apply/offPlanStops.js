import { group } from "d3-array";
import { indexById } from "../indexById.js";
import { KIND } from "../vocabulary.js";
import { applyToStop } from "./applyToStop.js";
import { EMPTY_LISTS } from "./settleStop.js";

/**
 * The work on stops and tasks that the plan no longer has, as settled stops that hold only
 * that work. `removed` is what the service remembers of them, for naming them.
 */
export const offPlanStops = (transport, removed = { stops: [], tasks: [] }) => {
	if (!transport.offPlan?.length) return [];
	const removedTasks = indexById(removed.tasks);
	const known = indexById([...removed.stops, ...transport.stops]);
	const stopIdOf = ({ payload }) =>
		payload.stopId ?? removedTasks.get(payload.taskId)?.stopId;

	return [...group(transport.offPlan, stopIdOf)].map(([id, records]) => {
		const tasks = records
			.filter(({ kind }) => kind === KIND.result)
			.map(({ payload: { taskId, asked } }) => ({
				kind: "unknown",
				...(asked ?? removedTasks.get(taskId)),
				id: taskId,
				results: [],
			}));
		const stop = {
			id,
			transportId: transport.id,
			driverId: transport.driverId,
			...EMPTY_LISTS,
			...known.get(id),
			tasks: [...indexById(tasks).values()],
			damages: [],
			extras: [],
		};
		return applyToStop(stop, records);
	});
};
