import { currentResult } from "../../../contract/rules/results.js";
import { askedOf } from "../../../contract/taskKinds/kinds.js";
import { KIND } from "../../../contract/vocabulary.js";

/* The records that several of a stop's taps make. */

export const idsOf = list => list.map(({ id }) => id);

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
