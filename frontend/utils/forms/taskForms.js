import { z } from "zod";
import { LIMITS } from "../../../contract/limits.js";
import { tidy } from "../../../contract/rules/lines.js";
import {
	differsFromExpected,
	largestAmount,
	unitOf,
} from "../../../contract/taskKinds/amount.js";
import { rulesOf } from "../../../contract/taskKinds/kinds.js";
import { isNone, NONE, REASON } from "../../../contract/vocabulary.js";
import { expectedAmount, reasonName } from "../../../contract/words/results.js";
import { REASONS } from "../words/reasons.js";
import { refuse, typedName, typedNumber, typedText } from "./formFields.js";
import { numberAsTyped, readNumber } from "./readNumber.js";

/** The part of a draft that a ReasonField fills. */
export const NO_REASON = { reasonCode: "", note: "" };

const reasonFields = { reasonCode: z.string(), note: typedText };
const PICK_FATE = "Pick what became of the goods.";

/**
 * Answers `{reasonCode, reason, note}`. `reason` is the picked one in English, or else the
 * driver's own words. Where goods may be missing, words alone will not do: no rule reads them.
 */
export const reasonForm = (choices, fields) =>
	z.object({ ...reasonFields, ...fields }).transform((values, context) => {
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

/** What `useForm` saves, as `saveResult` and `reportDamage` take it. */
export const resultOf = (fields, { id, files, values }) => ({
	id,
	fields,
	files,
	keptMediaIds: values.keptMediaIds,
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

/** "short", "over" or nothing, for an amount's draft. */
export const differenceIn = (task, { amount, isNone }) => {
	const number = isNone ? 0 : readNumber(amount, amountRules(task)).value;
	const rest = restOf(task);
	if (!differsFromExpected(rest, number)) return undefined;
	return number < rest.expectedNumber ? "short" : "over";
};

/** A fate and a note explain a difference, and go when the difference does. */
export const amountForm = (task, values) =>
	z
		.object({
			amount: values.isNone ? z.any().transform(() => 0) : typedNumber(amountRules(task)),
			...reasonFields,
		})
		.transform(({ amount, note, ...picked }, context) => {
			const fields = amountFields(task, amount);
			const difference = differenceIn(task, { ...values, amount: numberAsTyped(amount) });
			if (!difference) return fields;
			const reasonCode = difference === "short" ? picked.reasonCode : undefined;
			if (reasonCode !== undefined && !(reasonCode in REASONS.shortfall))
				return refuse(context, PICK_FATE, "reasonCode");
			if (!note && (reasonCode ?? REASON.other) === REASON.other)
				return refuse(
					context,
					`Say why it is not ${expectedAmount(restOf(task))}.`,
					"note",
				);
			// A service that reads no codes has only the note.
			return {
				...fields,
				mismatch: true,
				reasonCode,
				note: note || reasonName(reasonCode),
			};
		});

export const READING_RULES = { signed: true, max: LIMITS.quantity };

export const isProblem = (task, fields) => Boolean(rulesOf(task).problem(task, fields));

/** A note explains a problem, and goes when the problem does. `mismatch` tells a service that keeps no rules. */
const explained = (task, { note, ...fields }) =>
	isProblem(task, fields)
		? { ...fields, mismatch: true, note: note || undefined }
		: fields;

export const readingForm = task =>
	z
		.object({ number: typedNumber(READING_RULES), note: typedText })
		.transform(values => explained(task, { ...values, unit: task.unit }));

export const choiceForm = task =>
	z.object({ value: z.string(), note: typedText }).transform((values, context) => {
		const fields = explained(task, values);
		return fields.mismatch && !fields.note
			? refuse(context, "Say what is wrong.", "note")
			: fields;
	});

export const textForm = task =>
	z
		.object({
			value: typedName.min(1, "Type it, or scan it."),
			symbology: z.string(),
			note: typedText,
		})
		.transform(({ symbology, ...values }) =>
			explained(task, {
				...values,
				entry: symbology ? "scanned" : "typed",
				symbology: symbology || undefined,
			}),
		);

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
