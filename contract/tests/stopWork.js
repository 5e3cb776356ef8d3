import { askedOf } from "../taskKinds/kinds.js";
import { KIND } from "../vocabulary.js";
import { idOf, planWith, record, worked } from "./records.js";

export const LABEL = { id: "label", kind: "barcode", expectedCode: "PAL-001" };
export const COUNT = {
	id: "count",
	kind: "quantity",
	expectedNumber: 10,
	unit: "pallets",
};
export const DAMAGE = { id: "damage", kind: "damage" };
export const SIGN = { id: "sign", kind: "signature" };

export const FORMER = { driverId: "former", earlierOffer: true };
export const LATE = { ...FORMER, late: "reassigned" };

const atFirstStop = kind => (n, fields, stamps) =>
	record(n, kind, { transportId: "T1", stopId: "s1", ...fields }, stamps);

/* Each makes record `n`, at minute `n`. */

export const arrive = atFirstStop(KIND.arrived);
export const depart = atFirstStop(KIND.departed);
export const reopen = atFirstStop(KIND.reopened);
export const report = atFirstStop(KIND.damage);
export const extra = atFirstStop(KIND.extraLabel);
export const accept = (n, stamps) =>
	record(n, KIND.accepted, { transportId: "T1" }, stamps);
export const undo = (n, step, target, stamps) =>
	atFirstStop(KIND.undone)(n, { step, targetId: idOf(target) }, stamps);
export const answer = (n, task, fields, stamps) =>
	atFirstStop(KIND.result)(
		n,
		{ taskId: task.id, asked: askedOf(task), ...fields },
		stamps,
	);

/** Records `n` and `n + 1`: the stop is given up, which blocks the task. */
export const giveUp = (n, task, stamps) => [
	answer(n, task, { blockedReason: "Shut", departureId: idOf(n + 1) }, stamps),
	depart(n + 1, { closedReason: "Shut" }, stamps),
];

export const stopAfter = (tasks, records) => worked(planWith(tasks), records).stops[0];

/** Such as "done: amount". */
export const verdictOn = ({ status, problems }) =>
	[status, problems.map(({ kind }) => kind).join(", ")].filter(Boolean).join(": ");

export const marksOn = ({ results }) => results.map(({ voided }) => voided ?? "stands");
