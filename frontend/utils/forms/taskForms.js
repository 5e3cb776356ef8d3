import { z } from "zod";
import { LIMITS } from "../../../contract/limits.js";
import {
	differsFromExpected,
	largestAmount,
	unitOf,
} from "../../../contract/taskKinds.js";
import { formatAmount } from "../words/format.js";
import { refuse, typedName, typedNumber, typedText } from "./formFields.js";

export const amountRules = task => ({ max: largestAmount(task) });

export const amountForm = task =>
	z
		.object({ amount: typedNumber(amountRules(task)), note: typedText })
		.transform(({ amount, note }, context) => {
			const mismatch = differsFromExpected(task, amount) || undefined;
			if (mismatch && !note) {
				const expected = formatAmount(task.expectedNumber, unitOf(task));
				return refuse(context, `Say why it is not ${expected}.`, "note");
			}
			return { number: amount, unit: unitOf(task), mismatch, note };
		});

export const signatureForm = z.object({
	signerName: typedName,
	note: typedText,
	strokes: z.array(z.unknown()).min(1, "The pad is empty. Ask for a signature first."),
});

export const damageForm = z.object({
	description: typedText.min(1, "Describe the damage."),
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
