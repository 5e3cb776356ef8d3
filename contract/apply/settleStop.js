import { definedFields } from "../definedFields.js";
import { findingsAt, isOpen } from "../rules/results.js";
import { attemptsAt, currentAttempt } from "./attempts.js";
import { judgeResults } from "./judgeResults.js";
import { isAnothers, isOfEarlierOffer } from "./makers.js";
import { changesAfterSigning, problemsAt } from "./stopProblems.js";

/** The lists that a stop's records go into, beside its tasks' `results`. */
export const EMPTY_HISTORY = {
	visits: [],
	undos: [],
	reopenings: [],
	takeBacks: [],
	damages: [],
	extras: [],
	goodsLeft: [],
};

const statusOf = (stop, attempt) => {
	if (stop.closedByDispatch) return "done";
	if (!attempt) return "pending";
	const required = stop.tasks.filter(task => task.required);
	const isWorkLeft = required.some(isOpen);
	const { leaving, comeBack } = attempt;
	if (!leaving) return required.length > 0 && !isWorkLeft ? "done" : "arrived";
	const isOfferedAgain = leaving.closedReason && isOfEarlierOffer(stop, leaving);
	return isWorkLeft || comeBack || isOfferedAgain ? "pending" : "done";
};

const summaryOf = ({ arrival, departure, leaving }) =>
	definedFields({
		arrivedAt: arrival.at,
		departedAt: departure?.at,
		closedReason: leaving?.closedReason,
	});

/** Works out every field of a stop that follows from its history. */
export const settleStop = history => {
	const attempts = attemptsAt(history);
	const current = currentAttempt(history, attempts);
	const stop = {
		...history,
		...judgeResults(history, attempts, current),
		arrivedAt: current?.arrival.at,
		departedAt: current?.departure?.at,
	};
	const leaving =
		current?.leaving && !isOfEarlierOffer(stop, current.leaving) && current.leaving;
	const findings = findingsAt(stop);
	return definedFields({
		...stop,
		status: statusOf(stop, current),
		attempts: attempts.map(summaryOf),
		outOfOrder: current?.arrivals.some(arrival => arrival.outOfOrder) || undefined,
		comeBack: (leaving && current.comeBack) || undefined,
		inherited: (current && isAnothers(stop, current.arrival)) || undefined,
		problems: problemsAt(stop, findings, leaving?.closedReason && leaving),
		changedAfterSigning: changesAfterSigning(stop, findings),
	});
};
