import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";
import { LIMITS } from "../../../contract/limits.js";
import {
	differsFromExpected,
	largestAmount,
	unitOf,
} from "../../../contract/taskKinds/amount.js";
import { isNone } from "../../../contract/vocabulary.js";
import { expectedAmount } from "../../../contract/words/results.js";
import { formatSpan, lastTimeAt } from "../../../contract/words/times.js";
import { reasonCodeOf, REASONS } from "../words/reasons.js";
import { refuse, typedName, typedNumber, typedText, typedWith } from "./formFields.js";
import { readClockTime } from "./readTime.js";

export const amountRules = task => ({ max: largestAmount(task) });

/** A note explains a difference, and goes when the difference does. */
export const amountForm = task =>
	z
		.object({ amount: typedNumber(amountRules(task)), note: typedText })
		.transform(({ amount, note }, context) => {
			const fields = { number: amount, unit: unitOf(task) };
			if (!differsFromExpected(task, amount)) return fields;
			if (!note)
				return refuse(context, `Say why it is not ${expectedAmount(task)}.`, "note");
			return {
				...fields,
				mismatch: true,
				note,
				reasonCode: reasonCodeOf(REASONS.fate, note),
			};
		});

export const signatureForm = z.object({
	signerName: typedName,
	note: typedText,
	strokes: z.array(z.unknown()).min(1, "The pad is empty. Ask for a signature first."),
});

// In quotes, a description can't be taken for the answer that there is no damage.
export const damageForm = z
	.object({ description: typedText.min(1, "Describe the damage.") })
	.transform(({ description: value }) => ({
		value: isNone({ value }) ? `"${value}"` : value,
	}));

export const fateForm = z
	.object({ fate: z.string().min(1, "Pick what became of it."), note: typedText })
	.transform(({ fate, note }) => ({
		blockedReason: fate,
		reasonCode: REASONS.fate[fate],
		note,
	}));

const HOURS_BACK = 12;

/** A time of day at the stop, between `from` and `to` in ms. Answers it as a record's time. */
export const earlierTimeForm = ({ from = 0, to, timeZone }) =>
	z.object({ time: typedWith(readClockTime) }).transform(({ time }, context) => {
		const earliest = Math.max(from, to - HOURS_BACK * millisecondsInHour);
		const minute = lastTimeAt(time, to, timeZone);
		if (minute + millisecondsInMinute > earliest)
			return new Date(Math.max(minute, earliest)).toISOString();
		return refuse(
			context,
			`Give a time within ${formatSpan(earliest, to, to, timeZone)}.`,
			"time",
		);
	});

export const reasonForm = z.object({
	reason: typedText.min(
		LIMITS.rejectReasonMinLength,
		`Give a reason of at least ${LIMITS.rejectReasonMinLength} characters.`,
	),
});

export const codeForm = z.object({
	code: typedText.min(1, "Enter the code on the label."),
});
