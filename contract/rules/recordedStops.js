import { offPlanStops } from "../apply/offPlanStops.js";
import { indexById } from "../indexById.js";
import { currentResult } from "./results.js";

/**
 * The plan's stops with their `number`, then the removed ones that were worked on. `offPlan`
 * is a stop that holds only the work on tasks that were removed from it.
 */
export const recordedStops = transport => {
	const removed = indexById(offPlanStops(transport, transport.removed));
	const planned = indexById(transport.stops);
	return [
		...transport.stops.map((stop, index) => ({
			stop,
			number: index + 1,
			offPlan: removed.get(stop.id),
		})),
		...[...removed.values()].filter(({ id }) => !planned.has(id)).map(stop => ({ stop })),
	];
};

export const recordedStopWith = (transport, id) =>
	recordedStops(transport).find(({ stop }) => stop.id === id);

/** The stop as it is judged with the work on its removed tasks. */
export const withOffPlanProblems = ({ stop, offPlan }) => ({
	...stop,
	problems: [
		...stop.problems,
		...(offPlan?.problems.filter(({ taskId }) => taskId) ?? []),
	],
});

/** The stop with its removed tasks too, since the goods that they were for are still somewhere. */
export const withOffPlanWork = ({ stop, offPlan }) =>
	offPlan
		? {
				...withOffPlanProblems({ stop, offPlan }),
				tasks: [...stop.tasks, ...offPlan.tasks.filter(currentResult)],
			}
		: stop;
