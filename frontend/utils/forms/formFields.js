import "../../../contract/schemas/fields.js";
import { z } from "zod";
import { LIMITS } from "../../../contract/limits.js";
import { formatNumber } from "../../../contract/words/numbers.js";
import { readNumber } from "./readNumber.js";

/* Fields of a form, as zod schemas over the text that was typed. */

export const refuse = (context, message, field) => {
	context.addIssue({ code: "custom", message, path: field ? [field] : [] });
	return z.NEVER;
};

/** `reader` answers `{value}` or `{error}`. */
export const typedWith = reader =>
	z.string().transform((text, context) => {
		const { value, error } = reader(text);
		return error ? refuse(context, error) : value;
	});

export const readOneNumber = (text, rules) => {
	const reading = readNumber(text, rules);
	return reading.choices ? { error: "Pick the number that you mean." } : reading;
};

export const typedNumber = ({ optional, ...rules }) =>
	typedWith(text => (optional && !text.trim() ? {} : readOneNumber(text, rules)));

const upTo = max =>
	z
		.string()
		.trim()
		.max(max, `This is too long. The most is ${formatNumber(max)} characters.`);

export const typedText = upTo(LIMITS.textLength);
export const typedName = upTo(LIMITS.nameLength);

/** Answers `{value, errors}`, with the first error of each field under its name. */
export const readForm = (schema, values) => {
	const { data, error } = schema.safeParse(values);
	const issues = error?.issues.toReversed() ?? [];
	return {
		value: data,
		errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
	};
};
