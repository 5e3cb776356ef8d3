import { codesMatch, SYMBOLOGY_PREFIX } from "../codes/codesMatch.js";
import { DAMAGE_REPORT } from "../results.js";
import { isNone, rulesOf, TASK, unitOf } from "../taskKinds.js";
import { countOf, formatAmount, formatNumber } from "./format.js";
import { formatSpan, formatWhen } from "./times.js";

/* How the plan and its results are worded, for the driver, the signer and the dispatcher alike. */

const STOP_KINDS = { load: "Load", unload: "Unload" };

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const transportTitle = ({ reference, id }) => reference ?? `Transport ${id}`;

export const stopTitle = ({ name, address }) => name ?? address ?? "A removed stop";

export const stopNumber = ({ stops }, stopId) =>
	stops.findIndex(({ id }) => id === stopId) + 1;

export const stopKindName = ({ kind }) => STOP_KINDS[kind];

export const stopHeading = (transport, stop) =>
	dotted(
		stopKindName(stop),
		`Stop ${stopNumber(transport, stop.id)} of ${transport.stops.length}`,
	);

// The prefix is the scanner's and not on the label, and a GS1 separator has no glyph.
export const printableCode = code =>
	code.replace(SYMBOLOGY_PREFIX, "").replaceAll("\x1d", " ");

// Among a stop's labels, "Barcode" would tell none from another.
export const taskTitle = task =>
	task.label ??
	(task.kind === TASK.barcode ? (task.expectedCode ?? "Any label") : rulesOf(task).name);

export const taskAction = task => rulesOf(task).action ?? taskTitle(task);

export const describeWindow = ({ windowFrom, windowTo, timeZone }, now) => {
	if (windowFrom && windowTo) return formatSpan(windowFrom, windowTo, now, timeZone);
	if (windowFrom) return `From ${formatWhen(windowFrom, now, timeZone)}`;
	return windowTo ? `By ${formatWhen(windowTo, now, timeZone)}` : "No time window";
};

export const expectedAmount = task => {
	const amount = formatAmount(task.expectedNumber, unitOf(task));
	return task.tolerance ? `${amount} ± ${formatNumber(task.tolerance)}` : amount;
};

export const describeExpected = task => {
	if (task.expectedNumber) return `Expected ${expectedAmount(task)}`;
	return task.expectedCode ? `Expected ${task.expectedCode}` : undefined;
};

const describeValue = (asked, result) => {
	if (result.number !== undefined)
		return formatAmount(result.number, result.unit ?? unitOf(asked));
	if (asked.kind === TASK.damage)
		return isNone(result) ? "No damage" : (result.value ?? "See the photo");
	if (asked.kind === TASK.signature)
		return result.signerName ? `Signed by ${result.signerName}` : "Signed";
	if (asked.kind === TASK.photo) return countOf(result.mediaIds.length, "photo");
	return isNone(result) ? "None" : printableCode(result.value ?? "Done");
};

/* An outcome is `{task, result, problem}`, as from `stopOutcomes`. */

const EXTRA_LABEL = { kind: TASK.barcode, label: "Extra label" };

/** The task as it was when the result was made. */
export const askedIn = ({ task, result, isExtra }) =>
	result.asked ?? task ?? (isExtra ? EXTRA_LABEL : DAMAGE_REPORT);

export const outcomeTitle = outcome => taskTitle(askedIn(outcome));

/** The code of the pallet that came in place of the one that was asked for, if one did. */
export const standInOf = outcome => {
	const [{ expectedCode }, { value }] = [askedIn(outcome), outcome.result];
	return expectedCode && value && !codesMatch(expectedCode, value)
		? printableCode(value)
		: undefined;
};

export const describeOutcome = outcome => {
	const { task, result, problem } = outcome;
	const asked = askedIn(outcome);
	if (result.blockedReason) {
		const what =
			problem === "blocked" ? `Not done: ${result.blockedReason}` : result.blockedReason;
		const standIn = standInOf(outcome);
		return dotted(what, standIn, standIn && describeExpected(asked), result.note);
	}
	return dotted(
		describeValue(asked, result),
		(problem === "amount" || problem === "mismatch") && describeExpected(asked),
		problem === "changed" &&
			`Dispatch now asks for: ${task.expectedCode ?? rulesOf(task).name}`,
		result.note && (problem === "remark" ? `Remark: ${result.note}` : result.note),
	);
};

const PROBLEM_NAMES = {
	blocked: "Not done",
	refused: "Refused",
	missing: "Missing",
	damage: "Damage",
	amount: "Amount differs",
	mismatch: "Wrong label",
	extra: "Extra label",
	remark: "Signed with a remark",
	changed: "Changed by dispatch since",
	conflict: "Results disagree",
	closed: "Stop closed",
};

export const problemName = kind => PROBLEM_NAMES[kind];

/** One of a stop's `problems`, with why. */
export const describeProblem = (stop, { kind, taskId, resultId, reason }) => {
	const task = stop.tasks.find(({ id }) => id === taskId);
	const asked = task?.results.find(({ id }) => id === resultId)?.asked ?? task;
	const name = problemName(kind);
	const what = asked ? `${taskTitle(asked)}: ${name.toLowerCase()}` : name;
	return reason ? `${what} (${printableCode(reason)})` : what;
};

const VOIDED = {
	takenBack: "Taken back",
	replaced: "Replaced",
	overruled: "Came late, and does not count",
	reopened: "Opened again",
	planChanged: "For an earlier plan",
};

/** Why a result no longer counts. */
export const voidedName = ({ voided }) => VOIDED[voided];

/** How an attempt from `attemptsAt` ended, if not with the stop served. */
export const describeLeaving = ({ leaving, comeBack }, isLast) =>
	dotted(
		leaving?.closedReason && `Not served: ${leaving.closedReason}`,
		isLast && comeBack && "Coming back later",
	);
