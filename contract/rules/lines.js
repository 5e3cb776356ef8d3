import { round } from "es-toolkit";
import { weakMapMemoize } from "reselect";
import { printableCode } from "../codes/codesMatch.js";
import { differsFromExpected, isWeighed, numberIn, unitOf } from "../taskKinds/amount.js";
import { isLabel } from "../taskKinds/barcode.js";
import { rulesOf } from "../taskKinds/kinds.js";
import { REASON } from "../vocabulary.js";
import { handoversAt, isFailing } from "./handover.js";
import {
	askedIn,
	currentResult,
	signaturesAt,
	standInOf,
	standingResults,
} from "./results.js";

/*
 * A line says what became of one label, or one amount, at one stop. `planned` is the sum
 * of `handedOver`, `refused`, `missing`, `other` and `open`, and `extra` is outside it.
 *
 *   damaged    the part of `handedOver` that was damaged
 *   before     the part of it that earlier attempts handed over
 *   stays      what a delivery has not taken, and was there to take
 *   isShort    whether goods are known not to have changed hands
 *   notLoaded  whether it is missing because it never came aboard
 */

const DECIMALS = 6;
const NOT_SCANNED = new Set([REASON.unreadable, REASON.noCamera]);
const RETRACTED = new Set(["takenBack", "overruled", "planChanged"]);
const ABSENT = new Set([REASON.missing, REASON.notLoaded]);

/** So that 0.3 less 0.1 is 0.2. */
export const tidy = number =>
	Number.isInteger(number) ? number : round(number, DECIMALS);

/** How much a result found to hand over. A pallet whose label could not be scanned is still a pallet. */
const identifiedBy = (asked, result) => {
	const { blockedReason, reasonCode } = result;
	const isDamaged = reasonCode === REASON.damaged;
	if (isLabel(asked))
		return !blockedReason || isDamaged || NOT_SCANNED.has(reasonCode) ? 1 : 0;
	const number = blockedReason ? 0 : (numberIn(result) ?? asked.expectedNumber ?? 0);
	return isDamaged ? Math.max(number, asked.expectedNumber ?? 0) : number;
};

/** The running total with which an attempt handed a task's goods over, or 0. */
export const handedOverAt = (task, attempt, { attemptOf }) => {
	const result = task.results.findLast(made => attemptOf(made) === attempt);
	const counts = result && !RETRACTED.has(result.voided) && attempt.passes(task.id);
	return counts ? identifiedBy(askedIn({ task, result }), result) : 0;
};

export const handedOverBefore = (task, attempt, handovers) => {
	const { attempts } = handovers;
	const earlier = attempts.slice(0, Math.max(attempts.indexOf(attempt), 0));
	return earlier.map(one => handedOverAt(task, one, handovers)).findLast(Boolean) ?? 0;
};

/** The fate of what was there to hand over, and was not. */
const fateOfUnpassed = attempt => {
	if (!attempt?.failure || attempt.comeBack) return "open";
	return attempt.failure === REASON.refused ? "refused" : "other";
};

/** The fate of what a result did not find, and whether that is still on the truck. */
const shortfallOf = (asked, result, attempt) => {
	const { reasonCode, blockedReason, departureId } = result;
	if (reasonCode === REASON.refused)
		return { fate: "refused", stays: true, isShort: true };
	if (ABSENT.has(reasonCode)) return { fate: "missing", isShort: true };
	const isGivenUp =
		isFailing(reasonCode) ||
		(blockedReason && attempt?.failure) ||
		(departureId && reasonCode === REASON.other && !attempt?.isSigned) ||
		attempt?.departures.some(one => one.id === departureId && one.closedReason);
	if (isGivenUp) return { fate: "other", stays: true, isShort: true };
	const number = blockedReason ? undefined : numberIn(result);
	const isCountedShort =
		(number === 0 || !isWeighed(asked)) && differsFromExpected(asked, number);
	return { fate: "other", isShort: isCountedShort };
};

const count = (line, amount, { fate, stays, isShort }, beyondPlan = 0) => {
	if (amount + beyondPlan <= 0) return;
	line[fate] = tidy(line[fate] + amount);
	if (stays && !line.isLoad) line.stays = tidy(line.stays + amount + beyondPlan);
	line.isShort ||= Boolean(isShort);
};

const codeOf = (finding, { expectedCode }) => {
	const value = finding.result?.value;
	if (!value || value === expectedCode) return expectedCode;
	return expectedCode ? (standInOf(finding) ?? expectedCode) : printableCode(value);
};

const lineOf = (finding, stop, handovers) => {
	const { task, result } = finding;
	const { current, attempts } = handovers;
	const asked = result ? askedIn(finding) : task;
	const isRepeated = attempts.length > 1;
	const attempt = (isRepeated && result && handovers.attemptOf(result)) || current;
	const label = isLabel(asked);
	const before = isRepeated && task ? handedOverBefore(task, attempt, handovers) : 0;
	const found = result ? identifiedBy(asked, result) : 0;
	const passes = found > 0 && attempt?.passes(task?.id ?? result.id);
	const total = passes ? found : before;
	const planned = label ? (task ? 1 : 0) : (asked.expectedNumber ?? (found || total));
	const handedOver = total < planned ? total : planned;
	const line = {
		task,
		result,
		taskId: task?.id,
		isLabel: label,
		isLoad: attempt ? attempt.isLoad : stop.kind === "load",
		isWeighed: !label && isWeighed(asked),
		code: label ? codeOf(finding, asked) : undefined,
		isExact: label || !(asked.tolerance || isWeighed(asked)),
		expectedCode: asked.expectedCode,
		expectedNumber: asked.expectedNumber,
		unit: label
			? undefined
			: unitOf({ kind: asked.kind, unit: result?.unit ?? asked.unit }),
		planned,
		handedOver,
		refused: 0,
		missing: 0,
		other: 0,
		open: 0,
		extra: total > planned ? tidy(total - planned) : 0,
		damaged:
			passes && result.reasonCode === REASON.damaged
				? tidy(found - (label ? 0 : (numberIn(result) ?? 0)))
				: 0,
		before: attempt === current && before < total ? before : total,
		stays: 0,
		isShort: false,
		notLoaded: result?.reasonCode === REASON.notLoaded,
	};
	if (passes && handedOver === planned) return line;

	const fate = fateOfUnpassed(attempt);
	const unpassed = { fate, stays: true, isShort: fate !== "open" };
	if (result) {
		const seen = Math.max(Math.min(found, planned), handedOver);
		count(line, seen - handedOver, unpassed, Math.max(found - seen - line.extra, 0));
		count(line, planned - seen, shortfallOf(asked, result, attempt));
	} else {
		// Goods whose task was optional went with the rest.
		const isSkipped = !task.required && (attempt?.isServed || stop.closedByDispatch);
		count(line, planned - handedOver, isSkipped ? { fate: "open" } : unpassed);
	}
	return line;
};

/** What a departure blocks it says nothing new of, so the driver's last word on those goods holds. */
const decisiveResult = task => {
	const result = currentResult(task);
	const isLastWord = ({ departureId, voided, blockedReason }) =>
		!departureId && (!voided || (voided === "reopened" && blockedReason));
	return (result?.departureId && task.results.findLast(isLastWord)) || result;
};

/** Goods that were refused or signed for are that, whatever their task asks for by now. */
const outlastsItsTask = (stop, { id, voided, reasonCode }) =>
	voided === "planChanged" &&
	(reasonCode === REASON.refused ||
		signaturesAt(stop).some(({ covers }) => covers?.includes(id)));

const readLines = weakMapMemoize((stop, asSigned) => {
	const handovers = handoversAt(stop, { asSigned });
	const lines = [];
	const add = (task, result) => {
		if (rulesOf(result?.asked ?? task).isGoods)
			lines.push(lineOf({ task, result }, stop, handovers));
	};
	for (const task of stop.tasks) {
		for (const result of task.results)
			if (outlastsItsTask(stop, result)) add(task, result);
		add(task, decisiveResult(task));
	}
	for (const result of standingResults(stop.extras))
		lines.push(lineOf({ result, isExtra: true }, stop, handovers));
	return lines;
});

/** A stop's lines, in its tasks' order. With `asSigned`, as they will be once it is signed for. */
export const linesAt = (stop, { asSigned } = {}) => readLines(stop, asSigned);

export const totalOf = ({ handedOver, extra }) => handedOver + extra;

export const isHandedOver = line => totalOf(line) > 0;
