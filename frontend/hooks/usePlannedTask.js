import { isEqual } from "es-toolkit";
import { useDeferredValue } from "react";
import { EMPTY_LISTS } from "../../contract/apply/settleStop.js";
import { currentResult, findingsOf, isBlocked } from "../../contract/rules/results.js";
import { answers, askedOf } from "../../contract/taskKinds/kinds.js";
import { useStopKey } from "./useStopKey.js";
import { useStop, useTransportVerbs } from "./useTransports.js";

/**
 * The route's stop and task. If dispatch has removed them, `isRemoved` is set and they are
 * made from what the route carries, so that the form still works. `changedTo` is the task,
 * if dispatch has changed it since the form was opened.
 */
export const usePlannedTask = route => {
	const stopKey = useStopKey(route);
	const { saveResult } = useTransportVerbs();
	// Deferred, so that a form is not redrawn for its own save just before it closes.
	const plannedStop = useDeferredValue(useStop(stopKey));
	const planned = plannedStop?.tasks.find(({ id }) => id === route.params.task.id);
	const task = planned ?? { ...route.params.task, results: [] };
	const stop = plannedStop ?? {
		...EMPTY_LISTS,
		id: stopKey.stopId,
		transportId: stopKey.transportId,
		tasks: [task],
	};
	const earlier = currentResult(task);
	// A correction answers what was asked the first time, whatever the plan says now.
	const isCorrection = earlier && !isBlocked(earlier) && answers(task, earlier);
	const asked =
		isCorrection && earlier.asked ? { ...task, ...askedOf(earlier.asked) } : task;
	return {
		stopKey,
		stop,
		task: asked,
		earlier: isCorrection ? earlier : undefined,
		findings: earlier ? findingsOf(task) : [],
		isRemoved: !planned,
		changedTo: isEqual(askedOf(task), askedOf(route.params.task)) ? undefined : task,
		save: result => saveResult(stopKey, { ...result, taskId: task.id, asked }),
	};
};
