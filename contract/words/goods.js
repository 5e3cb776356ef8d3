import { group } from "d3-array";
import { printableCode } from "../codes/codesMatch.js";
import { isHandedOver } from "../rules/lines.js";
import { askedIn, problemWith, standInOf } from "../rules/results.js";
import { catalogueOf, say } from "./catalogue.js";
import { bracketed } from "./direction.js";
import { formatAmount } from "./numbers.js";
import {
	describeExpected,
	describeFinding,
	describeReason,
	dotted,
	reasonName,
	taskTitle,
} from "./results.js";

/* The lines of `linesAt` in the signer's words, as `{text, isProblem, items}`. */

const LABELS_NAMED_SINGLY = 3;

const nameOfLabel = (line, language) => {
	const { label, expectedCode } = line.result?.asked ?? line.task ?? {};
	const code = printableCode(expectedCode ?? line.result?.value ?? "").trim();
	if (!code) return label ?? catalogueOf(language).title.noCode;
	return label?.includes(code) ? label : bracketed(code, label);
};

/** Which of the catalogue's sentences tells what became of a label. */
const sentenceFor = line => {
	if (line.before > 0) return "earlier";
	if (line.notLoaded) return "notLoaded";
	if (line.missing > 0) return "missing";
	if (line.refused > 0) return "refused";
	if (line.damaged > 0) return "damaged";
	if (line.extra > 0) return "extra";
	if (isHandedOver(line)) return line.result.blockedReason ? "unscanned" : "handedOver";
	return line.result && (line.stays > 0 || line.isShort) ? "notHandedOver" : "open";
};

const CLEAN = new Set(["handedOver", "earlier"]);
const SAYS_WHY = new Set(["notLoaded", "missing", "refused", "damaged"]);

// Older records have the picked reason as their note.
const ownWords = ({ note, reasonCode }) => (note === reasonName(reasonCode) ? "" : note);

/** `context` is the kind of stop. Labels with the same fate are counted, and named below. */
export const describeLabels = (lines, context, language) => {
	const labels = lines.map(line => {
		const { result } = line;
		const sentence = sentenceFor(line);
		return {
			sentence,
			name: nameOfLabel(line, language),
			standIn: result && standInOf(line),
			why:
				(result?.note || result?.reasonCode || result?.blockedReason) &&
				(SAYS_WHY.has(sentence) ? ownWords(result) : describeReason(result, language)),
		};
	});
	const fateOf = ({ sentence, standIn, why }) => [sentence, standIn, why].join("\n");
	return [...group(labels, fateOf).values()].flatMap(alike => {
		const [{ sentence, standIn, why }] = alike;
		const isProblem = !CLEAN.has(sentence) || Boolean(standIn);
		const told = (key, values) =>
			bracketed(say(key, { ...values, context }, language), why);
		if (alike.length > LABELS_NAMED_SINGLY && !standIn)
			return {
				text: told(`labels.${sentence}`, { count: alike.length }),
				isProblem,
				items: alike.map(({ name }) => name),
			};
		const key = standIn
			? [`standIn.${sentence}`, "standIn.handedOver"]
			: `label.${sentence}`;
		return alike.map(({ name }) => ({ text: told(key, { name, standIn }), isProblem }));
	});
};

/** Of this attempt alone. With `namesEarlier`, it also says what earlier ones handed over. */
export const describeAmount = (line, language, { namesEarlier }) => {
	const { task, result, unit, before, refused, missing, damaged, stays } = line;
	const asked = askedIn(line);
	const rest = { ...asked, expectedNumber: asked.expectedNumber - before };
	const problem = problemWith(task, result);
	const isProblem =
		Boolean(problem && problem !== "changed") || line.isShort || stays > 0;
	const handedOver = line.handedOver + line.extra - before;
	const amountOf = number => formatAmount(number, unit, language);
	const part = (key, number) =>
		number > 0 && say(`amount.${key}`, { amount: amountOf(number) }, language);
	const expected = isProblem && describeExpected(rest, language);
	const text = result.blockedReason
		? dotted(describeFinding({ task, result, problem }, language), expected)
		: dotted(
				handedOver > 0
					? amountOf(handedOver)
					: before === 0 && catalogueOf(language).result.none,
				expected,
				part("refused", refused),
				part("missing", missing),
				part("damaged", damaged),
				part("notHandedOver", stays - refused),
				ownWords(result),
				namesEarlier && part("earlier", before),
			);
	const title = taskTitle(asked, language);
	return { text: say("result.titled", { title, text }, language), isProblem };
};
