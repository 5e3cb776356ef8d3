import { attemptKeyOf } from "../../contract/apply/attempts.js";
import { metresBetween } from "../../contract/geo/geometry.js";
import { readStatement } from "../../contract/proof/statement.js";
import { formatDistance } from "../../contract/words/numbers.js";
import {
	describeLeaving,
	dotted,
	findingTitle,
	voidedName,
} from "../../contract/words/results.js";
import {
	BY_HAND,
	describeAsked,
	describeInFull,
	NOT_SIGNED_FOR,
} from "../../contract/words/trouble.js";
import { attachments } from "./attachments.js";
import { el } from "./dom.js";
import {
	badge,
	capitalised,
	clockMark,
	coordinates,
	mapLink,
	muted,
	row,
	when,
} from "./parts.js";

/*
 * What a driver recorded, entry by entry. A `view` has the `transport`, its `periods`, `now`,
 * `nameOf(driverId)` and `plateOf(vehicleId)`; at a stop, also the `stop` and its `attempts`.
 */

const LATE = {
	withdrawn: "Came after withdrawal",
	reassigned: "Came after reassignment",
};
// Nearer than this is the yard.
const AWAY_METRES = 500;

export const makerOf = ({ transport, nameOf }, { driverId = transport.driverId }) =>
	driverId !== transport.driverId && `by ${nameOf(driverId)}`;

export const lateMark = ({ late }, isVoid) =>
	late && badge(isVoid ? "grey" : "amber", LATE[late]);

export const truckAndUnits = (view, { vehicleId, unitIds = [] }) =>
	[vehicleId && view.plateOf(vehicleId), ...unitIds].filter(Boolean).join(" + ");

const whereMade = (stop, made) => {
	if (!coordinates(made)) return undefined;
	const metres = stop?.lat === undefined ? 0 : metresBetween(stop, made);
	const isAway = metres > AWAY_METRES + (made.accuracyM ?? 0);
	return [" · ", mapLink(made), isAway && ` · ${formatDistance(metres)} from the stop`];
};

export const entry = (
	view,
	made,
	{ text, isTrouble, isVoid, marks, about = [], details },
) => {
	const time = when(made.doneAt ?? made.at, view.stop?.timeZone);
	return el(
		"div",
		{ class: isVoid ? "entry void" : "entry" },
		row(
			el("strong", { class: isTrouble ? "typed trouble" : "typed" }, text),
			marks,
			lateMark(made, isVoid),
			clockMark(made),
		),
		el(
			"p",
			{ class: "muted small" },
			dotted(time, makerOf(view, made), ...about),
			whereMade(view.stop, made),
		),
		details,
	);
};

const statementOf = ({ statement }) =>
	statement &&
	el(
		"div",
		{ class: "statement" },
		el("p", { class: "label" }, "Shown to the signer"),
		readStatement(statement).map(({ text, isProblem, items }) => [
			el("p", { class: isProblem && "trouble" }, text),
			muted(items.join(", ")),
		]),
	);

export const resultEntry = (view, finding) => {
	const { stop, attempts, transport } = view;
	const { result, problem } = finding;
	const isTrouble =
		problem &&
		(!result.voided || stop.problems.some(({ resultId }) => resultId === result.id));
	const key = attemptKeyOf(stop, result);
	const attempt = attempts.length > 1 && attempts.findIndex(one => one.key === key) + 1;
	const takeBack = stop.takeBacks.find(({ targetId }) => targetId === result.id);
	const voidedAt = result.voided === "takenBack" && when(takeBack.at, stop.timeZone);
	return entry(view, result, {
		text: describeInFull(finding),
		isTrouble,
		isVoid: result.voided && !isTrouble,
		marks: [
			result.replaces && badge("blue", "Correction"),
			result.afterDeparture && badge("blue", "After Departed"),
			result.voided && badge("grey", dotted(voidedName(result), voidedAt)),
			stop.changedAfterSigning.includes(result.id) &&
				badge("amber", result.voided ? "Changed after signing" : NOT_SIGNED_FOR),
		],
		about: [attempt && `Attempt ${attempt}`, result.entry && capitalised(result.entry)],
		details: [
			muted(describeAsked(finding)),
			attachments(result.mediaIds, transport.files, findingTitle(finding)),
			statementOf(result),
		],
	});
};

/** `voided` says why its time does not count, if it does not. */
export const visitEntry = (view, visit, voided) =>
	entry(view, visit, {
		text: visit.fromAfar ? "Given up" : capitalised(visit.step),
		isVoid: voided,
		marks: [
			visit.enteredAt &&
				badge("blue", dotted(BY_HAND, when(visit.enteredAt, view.stop.timeZone))),
			visit.outOfOrder && badge("grey", "Out of order: warning overridden"),
			voided && badge("grey", voided),
		],
		about: [truckAndUnits(view, visit)],
		details: [
			visit.closedReason &&
				el(
					"p",
					{ class: voided ? "typed muted" : "typed trouble" },
					describeLeaving({ leaving: visit, comeBack: visit.comeBack }, true),
				),
			attachments(visit.mediaIds, view.transport.files, "Photo at the stop"),
		],
	});
