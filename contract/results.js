import { answers, rulesOf, TASK } from "./taskKinds.js";
import { REASON } from "./vocabulary.js";

/* These read the marks that `judgeResults` has put on a stop's results. */

/** What a report that nobody planned is held against. */
export const DAMAGE_REPORT = { kind: TASK.damage, label: "Damage report" };

const FATES = new Map([
	[REASON.refused, "refused"],
	[REASON.missing, "missing"],
	[REASON.damaged, "damage"],
]);

/** The results that count, oldest first. */
export const standingResults = results => results.filter(result => !result.voided);

/** Nothing while the task is open. */
export const currentResult = task =>
	task.askedAgain ? undefined : task.results.findLast(result => !result.voided);

export const isOpen = task => !currentResult(task);

/** A damaged pallet has a `blockedReason` too, but it was handed over. */
export const isBlocked = ({ blockedReason, reasonCode }) =>
	Boolean(blockedReason) && reasonCode !== REASON.damaged;

/** What is wrong with a result, held against what was asked; nothing for a clean one. */
export const problemWith = (task, result) => {
	const asked = result.asked ?? task;
	if (result.blockedReason) {
		const isOwnFate = asked.kind === TASK.barcode && !result.departureId;
		return (isOwnFate && FATES.get(result.reasonCode)) || "blocked";
	}
	return (
		rulesOf(asked).problem(asked, result) ??
		(answers(task, result) ? undefined : "changed")
	);
};

export const outcomesOf = task =>
	standingResults(task.results).map(result => ({
		task,
		result,
		problem: problemWith(task, result),
	}));

/** What stands at a stop: the tasks' results, then damage reports and extra labels, which have no `task`. */
export const stopOutcomes = stop => [
	...stop.tasks.flatMap(outcomesOf),
	...standingResults(stop.damages).map(result => ({
		result,
		problem: problemWith(DAMAGE_REPORT, result),
	})),
	...standingResults(stop.extras).map(result => ({
		result,
		problem: "extra",
		isExtra: true,
	})),
];
