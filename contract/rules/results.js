import { isEqual } from "es-toolkit";
import { byTime } from "../apply/order.js";
import { codesMatch, printableCode } from "../codes/codesMatch.js";
import { isLabel } from "../taskKinds/barcode.js";
import { answers, rulesOf, TASK } from "../taskKinds/kinds.js";
import { isSignature } from "../taskKinds/signature.js";
import { REASON } from "../vocabulary.js";

/*
 * These read the marks that `judgeResults` has put on a stop's results. A finding is
 * `{task, result, problem}`. That of a damage report or an extra label has no `task`.
 */

const DAMAGE_REPORT = { kind: TASK.damage };
const EXTRA_LABEL = { kind: TASK.barcode };

const LABEL_PROBLEMS = new Map([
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

/** The task as it was when the result was made. */
export const askedIn = ({ task, result, isExtra }) =>
	result.asked ?? task ?? (isExtra ? EXTRA_LABEL : DAMAGE_REPORT);

/** What is wrong with a result, held against what was asked; nothing for a clean one. */
export const problemWith = (task, result) => {
	const asked = askedIn({ task, result });
	// The load has that problem already.
	if (result.reasonCode === REASON.notLoaded) return undefined;
	if (result.blockedReason) {
		const isOwnFate = isLabel(asked) && !result.departureId;
		return (isOwnFate && LABEL_PROBLEMS.get(result.reasonCode)) || "blocked";
	}
	return (
		rulesOf(asked).problem(asked, result) ??
		(!task || answers(task, result) ? undefined : "changed")
	);
};

/** The code of the pallet that came in place of the one that was asked for, if one did. */
export const standInOf = finding => {
	const [asked, { value, symbology }] = [askedIn(finding), finding.result];
	const isAnother =
		isLabel(asked) &&
		asked.expectedCode &&
		value &&
		!codesMatch(asked.expectedCode, value, symbology);
	return isAnother ? printableCode(value) : undefined;
};

const findingOf = (task, result) => ({
	task,
	result,
	problem: problemWith(task, result),
});

export const findingsOf = task =>
	standingResults(task.results).map(result => findingOf(task, result));

/** The tasks' results, then damage reports and extra labels, whether or not they still count. */
export const everyFinding = stop => [
	...stop.tasks.flatMap(task => task.results.map(result => findingOf(task, result))),
	...stop.damages.map(result => findingOf(undefined, result)),
	...stop.extras.map(result => ({ result, problem: "extra", isExtra: true })),
];

/** Those that count. */
export const findingsAt = stop =>
	everyFinding(stop).filter(({ result }) => !result.voided);

/** Those that are among the stop's `problems`, which may outlast the result. */
export const troubledFindings = stop => {
	const ids = new Set(stop.problems.map(({ resultId }) => resultId));
	return ids.size > 0
		? everyFinding(stop).filter(({ result }) => ids.has(result.id))
		: [];
};

/** Whether a task asks for something other than goods or a signature. */
export const isQuestion = asked => !rulesOf(asked).isGoods && !isSignature(asked);

const isSigned = (task, result) =>
	isSignature(result.asked ?? task) && !result.voided && !result.blockedReason;

/** The signatures that stand for a task, one for each attempt that had one. */
export const signaturesOf = task => task.results.filter(result => isSigned(task, result));

/** Oldest first. */
export const signaturesAt = stop => {
	// With no JIT, a list for each of 4,000 tasks is slow.
	const signatures = [];
	for (const task of stop.tasks)
		for (const result of task.results)
			if (isSigned(task, result)) signatures.push(result);
	return signatures.sort(byTime("doneAt"));
};

const SAID = [
	"value",
	"number",
	"unit",
	"note",
	"signerName",
	"blockedReason",
	"reasonCode",
];

const said = value => (value === "" ? undefined : value);

export const saysTheSame = (a, b) =>
	SAID.every(field => said(a[field]) === said(b[field])) &&
	isEqual(a.mediaIds, b.mediaIds);
