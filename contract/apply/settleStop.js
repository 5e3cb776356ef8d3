import { currentResult, isDamaged, problemWith, standingResults } from "../results.js";
import { compact } from "./entries.js";

const TO_THE_SECOND = "YYYY-MM-DDTHH:mm:ss".length;
const secondOf = time => time?.slice(0, TO_THE_SECOND);

// A service that keeps only `arrivedAt` and `departedAt` gives visits with no id.
const undoes = (undo, visit) =>
	visit.id === undefined || undo.targetId === undefined
		? undo.step === visit.step && secondOf(undo.targetAt) === secondOf(visit.at)
		: undo.targetId === visit.id;

export const isUndone = (stop, visit) => stop.undos.some(undo => undoes(undo, visit));

export const standingVisit = (stop, step) =>
	stop.visits.find(visit => visit.step === step && !isUndone(stop, visit));

/** What stands at a stop: each task's current result, then each damage report. */
export const stopOutcomes = stop => [
	...stop.tasks.flatMap(task => {
		const result = currentResult(task);
		return result ? [{ task, result, problem: problemWith(task, result) }] : [];
	}),
	...standingResults(stop.damages).map(result => ({
		result,
		problem: isDamaged(result) ? "damage" : undefined,
	})),
];

const reasonFor = ({ problem, result }) =>
	result.blockedReason ?? (problem === "damage" ? result.value : result.note);

const problemsAt = (outcomes, departure) => {
	const closedReason = departure?.closedReason;
	const ofResults = outcomes
		.filter(({ problem }) => problem)
		.filter(({ result }) => !closedReason || result.blockedReason !== closedReason)
		.map(outcome =>
			compact({
				kind: outcome.problem,
				taskId: outcome.task?.id,
				resultId: outcome.result.id,
				reason: reasonFor(outcome),
			}),
		);
	return closedReason
		? [{ kind: "closed", reason: closedReason }, ...ofResults]
		: ofResults;
};

const wasSignedFor = (signature, result) =>
	signature.covers
		? signature.covers.includes(result.id)
		: result.doneAt <= signature.doneAt;

const changesAfterSigning = outcomes => {
	const isSignature = ({ task }) => task?.kind === "signature";
	const signatures = outcomes.filter(outcome => isSignature(outcome) && !outcome.problem);
	return outcomes
		.filter(
			outcome => !isSignature(outcome) && (outcome.problem || outcome.result.replaces),
		)
		.filter(({ result }) =>
			signatures.some(signed => !wasSignedFor(signed.result, result)),
		)
		.map(({ result }) => result.id);
};

const statusOf = (stop, arrival, departure) => {
	if (stop.closedByDispatch) return "done";
	if (!arrival) return "pending";
	const required = stop.tasks.filter(task => task.required);
	const done =
		required.length > 0 ? required.every(task => task.results.length > 0) : departure;
	return done ? "done" : "arrived";
};

/** Works out every field of a stop that follows from its history. */
export const settleStop = stop => {
	const arrival = standingVisit(stop, "arrived");
	const departure = arrival && standingVisit(stop, "departed");
	const outcomes = stopOutcomes(stop);
	return compact({
		...stop,
		status: statusOf(stop, arrival, departure),
		arrivedAt: arrival?.at,
		departedAt: departure?.at,
		outOfOrder: arrival?.outOfOrder,
		problems: problemsAt(outcomes, departure),
		changedAfterSigning: changesAfterSigning(outcomes),
	});
};
