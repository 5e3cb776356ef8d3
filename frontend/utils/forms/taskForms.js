import { pick } from "es-toolkit";
import { z } from "zod";
import { LIMITS } from "../../../contract/limits.js";
import { tidy } from "../../../contract/rules/lines.js";
import {
	differsFromExpected,
	largestAmount,
	unitOf,
} from "../../../contract/taskKinds/amount.js";
import { pickedOption } from "../../../contract/taskKinds/choice.js";
import { answers, rulesOf } from "../../../contract/taskKinds/kinds.js";
import { isNone, NONE, REASON } from "../../../contract/vocabulary.js";
import { expectedAmount, reasonName } from "../../../contract/words/results.js";
import { REASONS } from "../words/reasons.js";
import {
	readForm,
	readOneNumber,
	refuse,
	typedName,
	typedNumber,
	typedText,
} from "./formFields.js";

/** The part of a draft that a ReasonField fills. */
export const NO_REASON = { reasonCode: "", note: "" };

const PICK_FATE = "Pick what became of the goods.";

/**
 * Answers `{reasonCode, reason, note}`. `reason` is the picked one in English, or else the
 * driver's own words. Where goods may be missing, words alone will not do: no rule reads them.
 */
export const reasonForm = (choices, fields) =>
	z
		.object({ reasonCode: z.string(), note: typedText, ...fields })
		.transform((values, context) => {
			const { reasonCode, note, ...rest } = values;
			const picked = choices[reasonCode] ?? reasonName(reasonCode);
			if (picked && reasonCode !== REASON.other)
				return { ...rest, reasonCode, reason: picked, note: note || undefined };
			if (!picked && REASON.missing in choices)
				return refuse(context, PICK_FATE, "reasonCode");
			const least = LIMITS.rejectReasonMinLength;
			return note.length < least
				? refuse(context, `Give a reason of at least ${least} characters.`, "note")
				: { ...rest, reasonCode: reasonCode || undefined, reason: note };
		});

/** What became of a pallet. Unless it is missing, it keeps the code that `result` has of it. */
export const fateForm = (task, result) =>
	reasonForm(REASONS.labelFate).transform(({ reason, ...fate }) => {
		const wasThere =
			result && answers(task, result) && fate.reasonCode !== REASON.missing;
		const scan = wasThere && pick(result, ["value", "entry", "symbology"]);
		return { ...scan, blockedReason: reason, ...fate };
	});

/** The task as this attempt asks it: without what earlier ones handed over. */
export const restOf = ({ handedOverBefore = 0, ...task }) => ({
	...task,
	expectedNumber: task.expectedNumber && tidy(task.expectedNumber - handedOverBefore),
});

export const amountInAttempt = ({ handedOverBefore = 0 }, { number = 0 }) =>
	tidy(number - handedOverBefore);

export const amountRules = task => ({
	max: largestAmount(task) - (task.handedOverBefore ?? 0),
});

/** The result for this attempt's amount, which holds the running total. */
export const amountFields = (task, amount) => {
	const number = task.handedOverBefore ? tidy(task.handedOverBefore + amount) : amount;
	return number > 0 ? { number, unit: unitOf(task) } : { value: NONE };
};

const readAmount = (task, { amount, isNone }) =>
	isNone ? { value: 0 } : readOneNumber(amount, amountRules(task));

/** "short", "over" or nothing, for an amount's draft. */
export const differenceIn = (task, values) => {
	const { value } = readAmount(task, values);
	const rest = restOf(task);
	if (!differsFromExpected(rest, value)) return undefined;
	return value < rest.expectedNumber ? "short" : "over";
};

// A note that explains nothing is hidden and left out, so only one that stays is checked.
const withNote = z.looseObject({ note: z.string().trim() });
const withFittingNote = z.looseObject({ note: typedText.optional() });

/** A fate and a note explain a difference, and go when the difference does. */
export const amountForm = task =>
	withNote
		.transform(({ note, ...values }, context) => {
			const { value, error } = readAmount(task, values);
			if (error) return refuse(context, error, "amount");
			const fields = amountFields(task, value);
			const difference = differenceIn(task, values);
			if (!difference) return fields;
			const reasonCode = difference === "short" ? values.reasonCode : undefined;
			if (difference === "short" && !(reasonCode in REASONS.shortfall))
				return refuse(context, PICK_FATE, "reasonCode");
			// A service that reads no codes has only the note.
			const why = note || reasonName(reasonCode);
			return why
				? { ...fields, mismatch: true, reasonCode, note: why }
				: refuse(context, `Say why it is not ${expectedAmount(restOf(task))}.`, "note");
		})
		.pipe(withFittingNote);

export const READING_RULES = { signed: true, max: LIMITS.quantity };

const ANSWERS = {
	number: ({ unit }) =>
		z
			.object({ number: typedNumber(READING_RULES) })
			.transform(({ number }) => ({ number, unit })),
	option: task =>
		z.object({ value: z.string() }).refine(picked => pickedOption(task, picked)),
	text: () =>
		z
			.object({ value: typedName.min(1, "Type it, or scan it."), symbology: z.string() })
			.transform(({ value, symbology }) =>
				symbology ? { value, symbology, entry: "scanned" } : { value, entry: "typed" },
			),
};

const answerTo = task => ANSWERS[rulesOf(task).input](task);

/** Whether a draft holds an answer, and one that is a problem. */
export const isProblem = (task, values) => {
	const answer = readForm(answerTo(task), values).value;
	return Boolean(answer && rulesOf(task).problem(task, answer));
};

/** A note explains a problem, and goes when the problem does. `mismatch` tells a service that keeps no rules. */
export const answerForm = task =>
	z
		.intersection(answerTo(task), z.object(withNote.shape))
		.transform(({ note, ...answer }, context) => {
			const { input, problem } = rulesOf(task);
			if (!problem(task, answer)) return answer;
			if (input === "option" && !note)
				return refuse(context, "Say what is wrong.", "note");
			return { ...answer, mismatch: true, note: note || undefined };
		})
		.pipe(withFittingNote);

/** With no words for an empty pad, as when only the name is corrected, it may be empty. */
export const signatureForm = emptyPad =>
	z.object({
		signerName: typedName,
		note: typedText,
		strokes: z.array(z.unknown()).min(emptyPad ? 1 : 0, emptyPad),
	});

// In quotes, a description can't be taken for the answer that there is no damage.
export const damageForm = z
	.object({ description: typedText.min(1, "Describe the damage.") })
	.transform(({ description: value }) => ({
		value: isNone({ value }) ? `"${value}"` : value,
	}));

export const codeForm = z.object({
	code: typedText.min(1, "Enter the code on the label."),
});
