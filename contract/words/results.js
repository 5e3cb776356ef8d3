import { printableCode } from "../codes/codesMatch.js";
import { askedIn, standInOf } from "../rules/results.js";
import { unitOf } from "../taskKinds/amount.js";
import { TASK } from "../taskKinds/kinds.js";
import { isNone } from "../vocabulary.js";
import { countOf, formatAmount, formatMinutes, formatNumber } from "./numbers.js";
import { formatSpan, formatWhen } from "./times.js";

/* How the plan and its results are worded, for the driver, the signer and the dispatcher alike. */

const STOP_KINDS = { load: "Load", unload: "Unload" };

const KIND_WORDS = new Map(
	Object.entries({
		photo: { name: "Photo", action: "Take photo" },
		barcode: { name: "Barcode", action: "Scan labels" },
		signature: { name: "Signature", action: "Get signature" },
		quantity: { name: "Quantity", action: "Enter quantity" },
		weight: { name: "Weight", action: "Enter weight" },
		damage: { name: "Damage check", action: "Check for damage" },
		reading: { name: "Reading", action: "Enter reading" },
		choice: { name: "Check", action: "Answer the check" },
		text: { name: "Text", action: "Enter text" },
	}),
);

export const kindName = ({ kind }) => KIND_WORDS.get(kind)?.name ?? `Task: ${kind}`;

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

// Among a stop's labels, "Barcode" would tell none from another.
export const taskTitle = task =>
	task.label ??
	(task.kind === TASK.barcode ? (task.expectedCode ?? "Any label") : kindName(task));

export const taskAction = task => KIND_WORDS.get(task.kind)?.action ?? taskTitle(task);

export const describeWindow = ({ windowFrom, windowTo, timeZone }, now) => {
	if (windowFrom && windowTo) return formatSpan(windowFrom, windowTo, now, timeZone);
	if (windowFrom) return `From ${formatWhen(windowFrom, now, timeZone)}`;
	return windowTo ? `By ${formatWhen(windowTo, now, timeZone)}` : "No time window";
};

/** Of what `punctualityOf` answers. */
export const describePunctuality = ({ lateMin, earlyMin }) => {
	if (lateMin > 0) return `${formatMinutes(lateMin)} late`;
	return earlyMin > 0 ? `${formatMinutes(earlyMin)} early` : "On time";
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

export const findingTitle = finding => {
	if (finding.task) return taskTitle(askedIn(finding));
	return finding.isExtra ? "Extra label" : "Damage report";
};

export const describeFinding = finding => {
	const { task, result, problem } = finding;
	const asked = askedIn(finding);
	if (result.blockedReason) {
		const what =
			problem === "blocked" ? `Not done: ${result.blockedReason}` : result.blockedReason;
		const standIn = standInOf(finding);
		return dotted(what, standIn, standIn && describeExpected(asked), result.note);
	}
	return dotted(
		describeValue(asked, result),
		(problem === "amount" || problem === "mismatch") && describeExpected(asked),
		problem === "changed" &&
			`Dispatch now asks for: ${task.expectedCode ?? kindName(task)}`,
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
	bounds: "Out of range",
	answer: "Check failed",
	unexpected: "Not as expected",
	misplaced: "Handed over at another place",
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
