import { problemWith } from "../../contract/results.js";
import { isNone } from "../../contract/taskKinds.js";
import { attachments } from "./attachments.js";
import { el } from "./dom.js";
import {
	amount,
	badge,
	capitalised,
	clockMark,
	dotted,
	muted,
	place,
	row,
	strong,
	typed,
	when,
} from "./parts.js";

export const PROBLEMS = {
	blocked: "Blocked",
	damage: "Damage",
	amount: "Amount differs",
	mismatch: "Wrong code",
	closed: "Stop not served",
};

const LATE = {
	withdrawn: "Came after withdrawal",
	reassigned: "Came after reassignment",
};

export const UNPLANNED_DAMAGE = { kind: "damage", label: "Unplanned damage" };

export const taskName = task => task.label ?? capitalised(task.kind);
export const stopName = stop => stop.name ?? stop.address;

/** One thing that a driver recorded. `view` has the transport and `nameOf(driverId)`. */
export const entry = (view, made, { text, marks, isVoid, details }) => {
	const { driverId = view.transport.driverId, late, at, doneAt } = made;
	const maker = driverId !== view.transport.driverId && `by ${view.nameOf(driverId)}`;
	return el(
		"div",
		{ class: isVoid ? "entry void" : "entry" },
		row(
			strong(text),
			marks,
			late && badge("amber", LATE[late]),
			clockMark(made),
			muted(dotted(when(doneAt ?? at), maker, place(made))),
		),
		details,
	);
};

const resultText = (task, result) => {
	const { blockedReason, number, unit, value, signerName, mediaIds } = result;
	if (blockedReason) return blockedReason;
	if (task.kind === "damage") return !isNone(result) ? (value ?? "Damaged") : "No damage";
	if (number !== undefined) return amount(number, unit ?? task.unit);
	if (task.kind === "signature") return signerName ? `Signed by ${signerName}` : "Signed";
	if (value) return value;
	return mediaIds.length === 1 ? "1 photo" : `${mediaIds.length} photos`;
};

export const resultEntry = (view, task, result, { isReplaced, isAfterSigning } = {}) => {
	const problem = problemWith(task, result);
	return entry(view, result, {
		text: resultText(task, result),
		isVoid: isReplaced,
		marks: [
			problem && badge(isReplaced ? "grey" : "amber", PROBLEMS[problem]),
			result.replaces && badge("blue", "Correction"),
			isReplaced && badge("grey", "Replaced"),
			isAfterSigning && badge("red", "Changed after signing"),
		],
		details: [
			typed(result.note),
			attachments(result.mediaIds, view.transport.files, taskName(task)),
		],
	});
};

export const visitEntry = (view, visit, isUndone) =>
	entry(view, visit, {
		text: capitalised(visit.step),
		isVoid: isUndone,
		marks: [
			visit.outOfOrder && badge("amber", "Out of order: warning overridden"),
			visit.closedReason && badge("amber", PROBLEMS.closed),
			isUndone && badge("grey", "Undone"),
		],
		details: [
			typed(visit.closedReason),
			attachments(visit.mediaIds, view.transport.files, "Photo at the stop"),
		],
	});

export const undoEntry = (view, undo) =>
	entry(view, undo, { text: `Undid ${capitalised(undo.step)}` });
