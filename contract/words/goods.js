import { group } from "d3-array";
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
	labelName,
	ownWords,
	taskTitle,
} from "./results.js";

/* The lines of `linesAt` in the signer's words, as `{text, isProblem, items}`. */

const LABELS_NAMED_SINGLY = 3;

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

/** The driver's note, and the reason unless the fate or the attempt's own ending tells it. */
const reasonFor = ({ result, refused, missing, damaged, isShort }, language) => {
	if (!result?.note && !result?.reasonCode && !result?.blockedReason) return undefined;
	const isTold = refused + missing + damaged > 0 || (result.departureId && isShort);
	return isTold ? ownWords(result) : describeReason(result, language);
};

/** `contextOf(line)` is the kind of stop, or "return". Labels with one fate are counted, and named below. */
export const describeLabels = (lines, contextOf, language) => {
	const labels = lines.map(line => ({
		sentence: sentenceFor(line),
		context: contextOf(line),
		name: labelName(line, language),
		standIn: line.result && standInOf(line),
		why: reasonFor(line, language),
	}));
	const fateOf = ({ sentence, context, standIn }) => `${sentence} ${context} ${standIn}`;
	return [...group(labels, fateOf).values()].flatMap(alike => {
		const [{ sentence, context, standIn }] = alike;
		const isProblem = !CLEAN.has(sentence) || Boolean(standIn);
		const told = (key, values, why) =>
			bracketed(say(key, { ...values, context }, language), why);
		if (alike.length > LABELS_NAMED_SINGLY && !standIn) {
			const shared = alike.every(({ why }) => why === alike[0].why) && alike[0].why;
			return {
				text: told(`labels.${sentence}`, { count: alike.length }, shared),
				isProblem,
				items: alike.map(({ name, why }) => bracketed(name, !shared && why)),
			};
		}
		const key = standIn
			? [`standIn.${sentence}`, "standIn.handedOver"]
			: `label.${sentence}`;
		return alike.map(({ name, why }) => ({
			text: told(key, { name, standIn }, why),
			isProblem,
		}));
	});
};

/** Of this attempt alone. With `namesEarlier`, it also says what earlier ones handed over. */
export const describeAmount = (line, language, { namesEarlier } = {}) => {
	const { task, result, unit, before, refused, missing, damaged, stays } = line;
	const asked = askedIn(line);
	const rest = { ...asked, expectedNumber: asked.expectedNumber - before };
	const problem = problemWith(task, result);
	const isProblem =
		Boolean(problem && problem !== "changed") || line.isShort || stays > 0;
	const handedOver = line.handedOver + line.extra - before;
	const amountOf = number => formatAmount(number, unit, language);
	const context = line.isLoad ? "load" : undefined;
	const part = (key, number) =>
		number > 0 && say(`amount.${key}`, { amount: amountOf(number), context }, language);
	const isUncounted = result.blockedReason && !line.isShort;
	const text = isUncounted
		? describeFinding({ task, result, problem }, language)
		: dotted(
				handedOver > 0
					? amountOf(handedOver)
					: (before === 0 || isProblem) && catalogueOf(language).result.none,
				isProblem && describeExpected(rest, language),
				part("refused", refused),
				part("missing", missing),
				part("damaged", damaged),
				part("notHandedOver", stays - refused),
				reasonFor(line, language),
				namesEarlier && part("earlier", before),
			);
	const title = taskTitle(asked, language);
	return { text: say("result.titled", { title, text }, language), isProblem };
};
