import { isDamaged } from "../../../contract/results.js";
import { countOf, formatAmount, formatSpan, formatWhen } from "./format.js";
import { unitOf } from "../rules/transportRules.js";

const TASK_NAMES = new Map([
	["photo", "Photo"],
	["barcode", "Barcode"],
	["signature", "Signature"],
	["quantity", "Quantity"],
	["weight", "Weight"],
	["damage", "Damage check"],
]);
const STOP_KINDS = { load: "Load", unload: "Unload" };

export const transportTitle = ({ reference, id }) => reference ?? `Transport ${id}`;

export const stopTitle = ({ name, address }) => name ?? address;

export const stopNumber = ({ stops }, stopId) =>
	stops.findIndex(({ id }) => id === stopId) + 1;

export const stopKindName = ({ kind }) => STOP_KINDS[kind];

export const stopHeading = (transport, stop) =>
	[
		stopKindName(stop),
		`Stop ${stopNumber(transport, stop.id)} of ${transport.stops.length}`,
	]
		.filter(Boolean)
		.join(" · ");

export const taskTitle = ({ label, kind }) =>
	label ?? TASK_NAMES.get(kind) ?? `Task: ${kind}`;

export const describeWindow = ({ windowFrom, windowTo }, now) => {
	if (windowFrom && windowTo) return formatSpan(windowFrom, windowTo, now);
	if (windowFrom) return `From ${formatWhen(windowFrom, now)}`;
	return windowTo ? `By ${formatWhen(windowTo, now)}` : "No time window";
};

export const describeExpected = task => {
	if (task.expectedNumber)
		return `Expected ${formatAmount(task.expectedNumber, unitOf(task))}`;
	return task.expectedCode ? `Expected ${task.expectedCode}` : undefined;
};

// A GS1 separator has no glyph.
export const printableCode = code => code.replaceAll("\x1d", " ");

const describeValue = (task, result) => {
	if (result.number !== undefined)
		return formatAmount(result.number, result.unit ?? unitOf(task));
	if (task.kind === "damage")
		return isDamaged(result) ? `Damage: ${result.value ?? "see photo"}` : "No damage";
	if (task.kind === "signature")
		return result.signerName ? `Signed by ${result.signerName}` : "Signed";
	if (task.kind === "photo") return countOf(result.mediaIds.length, "photo");
	return printableCode(result.value ?? "Done");
};

/** One line for a result. An unplanned damage report has no `task`. */
export const describeOutcome = ({ task = { kind: "damage" }, result, problem }) => {
	if (result.blockedReason) return `Not done: ${result.blockedReason}`;
	const differs = problem === "amount" || problem === "mismatch";
	return [describeValue(task, result), differs && describeExpected(task), result.note]
		.filter(Boolean)
		.join(" · ");
};

const PROBLEM_NAMES = {
	blocked: "Not done",
	damage: "Damage",
	amount: "Amount differs",
	mismatch: "Wrong label",
	closed: "Stop closed",
};

export const problemName = kind => PROBLEM_NAMES[kind];

/** One of a stop's `problems`, with why. */
export const describeProblem = (stop, { kind, taskId, reason }) => {
	const task = stop.tasks.find(({ id }) => id === taskId);
	const what = task
		? `${taskTitle(task)}: ${problemName(kind).toLowerCase()}`
		: problemName(kind);
	return reason ? `${what} (${reason})` : what;
};

const TASK_ACTIONS = new Map([
	["photo", "Take photo"],
	["barcode", "Scan labels"],
	["signature", "Get signature"],
	["quantity", "Enter quantity"],
	["weight", "Enter weight"],
	["damage", "Check for damage"],
]);

export const taskAction = task => TASK_ACTIONS.get(task.kind) ?? taskTitle(task);

/** Among a stop's labels, "Barcode" would tell none from another. */
export const labelTitle = task => task.label ?? task.expectedCode ?? "Any label";
