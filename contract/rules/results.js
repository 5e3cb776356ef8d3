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

const findingsAmong = (stop, pick) => [
	...stop.tasks.flatMap(task =>
		pick(task.results).map(result => findingOf(task, result)),
	),
	...pick(stop.damages).map(result => ({
		result,
		problem: problemWith(undefined, result),
	})),
	...pick(stop.extras).map(result => ({ result, problem: "extra", isExtra: true })),
];

/** What stands at a stop: the tasks' results, then damage reports and extra labels. */
export const findingsAt = stop => findingsAmong(stop, standingResults);

/** Like `findingsAt`, with the results that no longer count. */
export const everyFinding = stop => findingsAmong(stop, results => results);

const isSigned = (task, result) =>
	isSignature(result.asked ?? task) && !result.voided && !result.blockedReason;

/** The signatures that stand for a task, one for each attempt that had one. */
export const signaturesOf = task => task.results.filter(result => isSigned(task, result));

/** Oldest first. */
export const signaturesAt = stop => {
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
