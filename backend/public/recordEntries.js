import { upperFirst } from "es-toolkit";
import { attemptKeyOf } from "../../contract/apply/attempts.js";
import { metresBetween } from "../../contract/geo/geometry.js";
import { readStatement } from "../../contract/proof/statement.js";
import { attemptPlace, hasPosition } from "../../contract/rules/place.js";
import { formatDistance } from "../../contract/words/numbers.js";
import { listGoods } from "../../contract/words/onBoard.js";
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
import { clockMark, coordinates, mapLink, when } from "./marks.js";
import { box, row } from "./parts.js";
import { nameOf, plateOf } from "./state.js";
import { badge, muted, paragraph, strong } from "./texts.js";

/* What a driver recorded, entry by entry. At a stop, the `view` also has the `stop` and its `attempts`. */

const LATE = {
	withdrawn: "Came after withdrawal",
	reassigned: "Came after reassignment",
};
const AFTER_SIGNING = "Changed after signing";
// Nearer than this is the yard.
const AWAY_METRES = 500;

export const makerOf = ({ transport }, { driverId = transport.driverId }) =>
	driverId !== transport.driverId && `by ${nameOf(driverId)}`;

export const lateMark = ({ late }, isVoid) =>
	late && badge(isVoid ? "grey" : "amber", LATE[late]);

export const truckAndUnits = ({ vehicleId, unitIds = [] }) =>
	[vehicleId && plateOf(vehicleId), ...unitIds].filter(Boolean).join(" + ");

const attemptOf = ({ stop, attempts }, made) => {
	const key = attemptKeyOf(stop, made);
	return attempts.find(attempt => attempt.key === key);
};

const whereMade = (view, made) => {
	if (!coordinates(made)) return undefined;
	const place = view.stop ? attemptPlace(view.stop, attemptOf(view, made)) : {};
	const metres = hasPosition(place) ? metresBetween(place, made) : 0;
	const isAway = metres > AWAY_METRES + (made.accuracyM ?? 0);
	return [" · ", mapLink(made), isAway && ` · ${formatDistance(metres)} from the stop`];
};

export const entry = (view, made, { text, style, marks, about = [], details }) => {
	const time = when(made.doneAt ?? made.at, view.stop?.timeZone);
	const stamps = [dotted(time, makerOf(view, made), ...about), whereMade(view, made)];
	return box(
		"entry",
		row(strong(text, style), marks, lateMark(made, style === "void"), clockMark(made)),
		paragraph(stamps, "muted small"),
		details,
	);
};

const statementOf = ({ statement }) =>
	statement &&
	box(
		"inset small",
		paragraph("Shown to the signer", "label"),
		readStatement(statement).map(({ text, isProblem, items }) => [
			paragraph(text, isProblem && "trouble"),
			muted(items.join(", ")),
		]),
	);

const voidedMark = ({ stop }, result) => {
	const takeBack = stop.takeBacks.find(({ targetId }) => targetId === result.id);
	const at = result.voided === "takenBack" && when(takeBack.at, stop.timeZone);
	return result.voided && badge("grey", dotted(voidedName(result), at));
};

export const resultEntry = (view, finding) => {
	const { stop, attempts, transport } = view;
	const { result, problem } = finding;
	const isTrouble =
		problem &&
		(!result.voided || stop.problems.some(({ resultId }) => resultId === result.id));
	const attempt = attempts.length > 1 && attempts.indexOf(attemptOf(view, result)) + 1;
	return entry(view, result, {
		text: describeInFull(finding),
		style: isTrouble ? "trouble" : result.voided && "void",
		marks: [
			result.replaces && badge("blue", "Correction"),
			result.afterDeparture && badge("blue", "After Departed"),
			voidedMark(view, result),
			stop.changedAfterSigning.includes(result.id) &&
				badge("amber", result.voided || result.signedAt ? AFTER_SIGNING : NOT_SIGNED_FOR),
		],
		about: [attempt && `Attempt ${attempt}`, result.entry && upperFirst(result.entry)],
		details: [
			muted(describeAsked(finding)),
			attachments(result.mediaIds, transport.files, findingTitle(finding)),
			statementOf(result),
		],
	});
};

export const goodsLeftEntry = (view, left) =>
	entry(view, left, {
		text: `Left at ${left.where}`,
		style: left.voided && "void",
		marks: voidedMark(view, left),
		details: [
			muted(listGoods(left.goods, view.transport, view.stop, Infinity)),
			attachments(left.mediaIds, view.transport.files, "Where the goods were left"),
		],
	});

/** `voided` says why its time does not count, if it does not. */
export const visitEntry = (view, visit, voided) =>
	entry(view, visit, {
		text: visit.fromAfar ? "Given up" : upperFirst(visit.step),
		style: voided && "void",
		marks: [
			visit.enteredAt &&
				badge("blue", dotted(BY_HAND, when(visit.enteredAt, view.stop.timeZone))),
			view.stop.changedAfterSigning.includes(visit.id) && badge("amber", AFTER_SIGNING),
			visit.outOfOrder && badge("grey", "Out of order: warning overridden"),
			badge("grey", voided),
		],
		about: [truckAndUnits(visit)],
		details: [
			visit.closedReason &&
				paragraph(
					describeLeaving({ leaving: visit, comeBack: visit.comeBack }, true),
					voided ? "muted" : "trouble",
				),
			attachments(visit.mediaIds, view.transport.files, "Photo at the stop"),
		],
	});
