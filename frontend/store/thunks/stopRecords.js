import { isClockWrong } from "../../../contract/clocks.js";
import { currentResult } from "../../../contract/rules/results.js";
import { askedOf } from "../../../contract/taskKinds/kinds.js";
import { KIND } from "../../../contract/vocabulary.js";
import { ownAttempt, removedStopAt, stopAt } from "../../utils/rules/transportRules.js";
import { selectClockError } from "../selectors/clockSelectors.js";
import { selectTransport } from "../selectors/viewSelectors.js";

/* The parts that a stop's records are made of. `place` is `{transportId, stopId}`. */

export const idsOf = list => list.map(({ id }) => id);

/** The stop as it is now, if the plan still has it, and `ids` for the payload of a record made there. */
export const readStopContext = (state, { transportId, stopId }) => {
	const transport = selectTransport(state, transportId);
	const stop = stopAt(transport, { stopId });
	const visited = stop ?? removedStopAt(transport, { stopId });
	const attempt = visited && ownAttempt(visited);
	const arrivalId = attempt?.arrival.follows && attempt.arrival.id;
	// Said here, a wrong clock is known with no signal too, and to a service that does not check.
	const errorMs = selectClockError(state);
	const clockErrorMs = isClockWrong(errorMs) ? errorMs : undefined;
	return {
		transport,
		stop,
		attempt,
		ids: { transportId, stopId, revision: transport?.revision, arrivalId, clockErrorMs },
	};
};

export const takeBackOf = (ids, { id, taskId }) => ({
	kind: KIND.undone,
	payload: { ...ids, step: "result", targetId: id, taskId },
});

export const blockOf = (ids, task, fields) => ({
	kind: KIND.result,
	payload: {
		...ids,
		taskId: task.id,
		asked: askedOf(task),
		replaces: currentResult(task)?.id,
		...fields,
	},
});
