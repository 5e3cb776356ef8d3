import { mapValues } from "es-toolkit";
import { printableCode } from "../codes/codesMatch.js";
import { askedIn, standInOf } from "../rules/results.js";
import { unitOf } from "../taskKinds/amount.js";
import { isLabel } from "../taskKinds/barcode.js";
import { pickedOption } from "../taskKinds/choice.js";
import { rulesOf } from "../taskKinds/kinds.js";
import { isSignature } from "../taskKinds/signature.js";
import { isNone, REASON } from "../vocabulary.js";
import { catalogueOf, say, wordIn } from "./catalogue.js";
import { bracketed, isolated, joined } from "./direction.js";
import { formatAmount, formatMinutes, formatNumber } from "./numbers.js";
import { formatSpan, formatWhen } from "./times.js";

/*
 * How the plan and its results are worded, for the driver, the signer and the dispatcher alike.
 * With no `language`, it is in English. A title is isolated, so it can enter any sentence.
 */

const { crew } = catalogueOf();

/** In English where a language has no name for it yet. */
export const kindName = ({ kind }, language) =>
	wordIn(catalogueOf(language).kind, kind) ??
	wordIn(catalogueOf().kind, kind) ??
	say("title.unknownKind", { kind }, language);

export const dotted = (...parts) => joined(parts, " · ");

export const transportTitle = ({ reference, id }) =>
	isolated(reference) ?? say("crew.transport", { id });

export const stopTitle = ({ name, address }, language) =>
	isolated(name ?? address) ?? catalogueOf(language).title.removedStop;

export const stopNumber = ({ stops }, stopId) =>
	stops.findIndex(({ id }) => id === stopId) + 1;

export const stopKindName = ({ kind }) => crew.stopKind[kind];

export const stopHeading = (transport, stop) =>
	dotted(
		stopKindName(stop),
		say("crew.stopOf", {
			number: stopNumber(transport, stop.id),
			total: transport.stops.length,
		}),
	);

// Among a stop's labels, "Barcode" would tell none from another.
export const taskTitle = (task, language) =>
	isolated(
		task.label ??
			(isLabel(task)
				? (task.expectedCode ?? catalogueOf(language).title.anyLabel)
				: kindName(task, language)),
	);

/** A label by its code, and by its task's name where that says more. */
export const labelName = ({ task, result }, language) => {
	const { label, expectedCode } = result?.asked ?? task ?? {};
	const code = printableCode(expectedCode ?? result?.value ?? "").trim();
	if (!code) return label ?? catalogueOf(language).title.noCode;
	return label?.includes(code) ? label : bracketed(code, label);
};

export const taskAction = task => wordIn(crew.action, task.kind) ?? taskTitle(task);

export const describeWindow = ({ windowFrom, windowTo, timeZone }, now) => {
	if (windowFrom && windowTo) return formatSpan(windowFrom, windowTo, now, timeZone);
	if (windowFrom)
		return say("time.from", { from: formatWhen(windowFrom, now, timeZone) });
	return windowTo
		? say("time.by", { to: formatWhen(windowTo, now, timeZone) })
		: crew.noWindow;
};

/** Of what `punctualityOf` answers. */
export const describePunctuality = ({ lateMin, earlyMin }) => {
	if (lateMin > 0) return say("crew.late", { duration: formatMinutes(lateMin) });
	return earlyMin > 0
		? say("crew.early", { duration: formatMinutes(earlyMin) })
		: crew.onTime;
};

export const expectedAmount = (task, language) =>
	joined(
		[
			formatAmount(task.expectedNumber, unitOf(task), language),
			task.tolerance && formatNumber(task.tolerance, undefined, language),
		],
		" ± ",
	);

export const describeExpected = (task, language) => {
	const value = task.expectedNumber ? expectedAmount(task, language) : task.expectedCode;
	if (value) return say("expected.exactly", { value }, language);
	const { min, max } = mapValues(
		{ min: task.min, max: task.max },
		bound => bound !== undefined && formatAmount(bound, unitOf(task), language),
	);
	const key = min ? (max ? "between" : "atLeast") : max && "atMost";
	return key ? say(`expected.${key}`, { min, max }, language) : undefined;
};

export const optionName = ({ label, value }, language) =>
	isolated(label ?? wordIn(catalogueOf(language).option, value) ?? value);

export const reasonName = (reasonCode, language) =>
	wordIn(catalogueOf(language).reason, reasonCode);

/** A note less the picked reason's English, which it may open with for services that read no codes. */
export const ownWords = ({ note, reasonCode }) => {
	const opening = note?.split(/[.,:;]/)[0];
	const repeatsReason = opening && opening === reasonName(reasonCode);
	return repeatsReason ? note.slice(opening.length + 1).trim() : note;
};

/** Why, and the driver's note. A stored reason is English, and may hold their own words. */
export const describeReason = (record, language) => {
	const { reasonCode, closedReason, blockedReason = closedReason } = record;
	const picked = reasonName(reasonCode, language);
	const isEnglish = catalogueOf(language) === catalogueOf();
	const reason = isEnglish ? (blockedReason ?? picked) : (picked ?? blockedReason);
	return dotted(reason, ownWords(record));
};

/** What a result holds. It goes by the task's `input`, so a new kind needs no wording of its own. */
const describeValue = (asked, result, language) => {
	const { number, value, unit = asked.unit, signerName: name } = result;
	const { input, isGoods } = rulesOf(asked);
	const tell = (key, values) => say(`result.${key}`, values, language);
	if (number !== undefined)
		return formatAmount(number, unitOf({ kind: asked.kind, unit }), language);
	if (input === "photos") return tell("photos", { count: result.mediaIds.length });
	if (input === "signature") return tell(name ? "signedBy" : "signed", { name });
	if (input === "option")
		return optionName(pickedOption(asked, result) ?? result, language);
	if (input === "damage")
		return isNone(result) ? tell("noDamage") : (value ?? tell("seePhoto"));
	return isGoods && isNone(result) ? tell("none") : printableCode(value ?? tell("done"));
};

export const findingTitle = (finding, language) => {
	if (finding.task) return taskTitle(askedIn(finding), language);
	const { extraLabel, damageReport } = catalogueOf(language).title;
	return finding.isExtra ? extraLabel : damageReport;
};

const SAYS_WHY_UNSIGNED = new Set([REASON.unattended, REASON.wouldNotSign]);

const describeBlock = (finding, language) => {
	const { note, signerName: name, ...result } = finding.result;
	const asked = askedIn(finding);
	const isUnsigned = isSignature(asked) && SAYS_WHY_UNSIGNED.has(result.reasonCode);
	const reason =
		result.reasonCode === REASON.wouldNotSign && name
			? say("result.wouldNotSign", { name }, language)
			: describeReason(result, language);
	const standIn = standInOf(finding);
	return dotted(
		finding.problem === "blocked" && !isUnsigned
			? say("result.notDone", { reason }, language)
			: reason,
		standIn,
		standIn && describeExpected(asked, language),
		note,
	);
};

const NOT_AS_EXPECTED = new Set(["amount", "mismatch", "bounds", "unexpected"]);

export const describeFinding = (finding, language) => {
	const { task, result, problem } = finding;
	if (result.blockedReason) return describeBlock(finding, language);
	const asked = askedIn(finding);
	return dotted(
		describeValue(asked, result, language),
		NOT_AS_EXPECTED.has(problem) && describeExpected(asked, language),
		problem === "changed" &&
			say(
				"result.askedNow",
				{ asked: task.expectedCode ?? kindName(task, language) },
				language,
			),
		problem === "remark"
			? result.note && say("result.remark", { note: result.note }, language)
			: describeReason(result, language),
	);
};

export const problemName = (kind, language) => catalogueOf(language).problem[kind];

/** One of a stop's `problems`, with why. */
export const describeProblem = (stop, { kind, taskId, resultId, reason }) => {
	const task = stop.tasks.find(({ id }) => id === taskId);
	const result = task?.results.find(({ id }) => id === resultId);
	const asked = result?.asked ?? task;
	const why =
		result?.reasonCode && !result.blockedReason ? describeReason(result) : reason;
	return bracketed(
		asked ? say(`crew.problem.${kind}`, { title: taskTitle(asked) }) : problemName(kind),
		why && printableCode(why),
	);
};

/** Why a result no longer counts. */
export const voidedName = ({ voided }) => crew.voided[voided];

/** How an attempt from `attemptsAt` ended, if not with the stop served. */
export const describeLeaving = ({ leaving, comeBack }, isLast, language) =>
	dotted(
		leaving?.closedReason &&
			say("result.notServed", { reason: describeReason(leaving, language) }, language),
		isLast && comeBack && catalogueOf(language).result.comingBack,
	);
