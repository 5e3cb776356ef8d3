import { z } from "zod";
import { plainText } from "../codes/plainText.js";
import { LIMITS } from "../limits.js";

// Hermes and Node must take the same parsing path.
z.config({ jitless: true });

const isPlainObject = value =>
	typeof value === "object" && value !== null && !Array.isArray(value);

const withoutBlanks = value => {
	if (!isPlainObject(value)) return value;
	const filled = Object.entries(value).filter(
		([, field]) => field != null && !(typeof field === "string" && field.trim() === ""),
	);
	return Object.fromEntries(filled);
};

/** An object whose null and blank fields count as absent. Unknown fields are dropped. */
export const entity = shape => z.preprocess(withoutBlanks, z.object(shape));

/** `meaning` becomes the field's description in openapi.json. */
export const optional = (schema, meaning) => schema.optional().describe(meaning);

// The length is checked first, so that a huge list is refused before it is read.
export const atMost = (max, what, schema) =>
	z.preprocess((list, context) => {
		if (list?.length > max) context.addIssue(`has more than ${max} ${what}`);
		return list;
	}, schema);

const whenText = (change, schema) =>
	z.preprocess(value => (typeof value === "string" ? change(value) : value), schema);

// Past 2^53, JSON.parse has already changed the digits, so such a number stays refused.
const digitsAsText = value => (Number.isSafeInteger(value) ? String(value) : value);

const upTo = max => z.string().max(max, `is longer than ${max} characters`);

// A database would take the text before a NUL for the whole key.
const keyText = upTo(LIMITS.nameLength)
	.min(1, "is empty")
	.refine(key => !key.includes("\0"), "has a NUL character");

export const id = z.preprocess(digitsAsText, keyText);
export const uuid = z.guid("must be a UUID");
export const name = z.preprocess(digitsAsText, upTo(LIMITS.nameLength).trim());
export const text = z.preprocess(digitsAsText, upTo(LIMITS.textLength));
export const fileIds = z
	.array(id)
	.max(LIMITS.filesPerRecord, `has more than ${LIMITS.filesPerRecord} files`);

export const word = schema => whenText(value => value.trim().toLowerCase(), schema);
export const oneOf = words => word(z.enum(words, `must be one of: ${words.join(", ")}`));

const TRUTH = new Map([
	["true", true],
	["1", true],
	["false", false],
	["0", false],
]);
export const flag = z.preprocess(
	value =>
		typeof value === "object"
			? value
			: (TRUTH.get(String(value).trim().toLowerCase()) ?? value),
	z.boolean(),
);

const DECIMAL = /^-?\d+([.,]\d+)?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const readDecimal = value =>
	DECIMAL.test(plainText(value)) ? Number(plainText(value).replace(",", ".")) : value;

export const decimal = schema => whenText(readDecimal, schema);

/** Like `decimal`, but "12.500" in quotes could be two amounts, and is refused. */
export const amount = schema =>
	whenText(
		value => (THOUSANDS_OR_DECIMALS.test(plainText(value)) ? value : readDecimal(value)),
		schema,
	);

export const between = (min, max, number = z.number()) => {
	const message = `must be between ${min} and ${max}`;
	return decimal(number.min(min, message).max(max, message));
};

export const positive = z.number().positive("must be greater than 0");
export const latitude = between(-90, 90).describe("Degrees north, in WGS 84.");
export const longitude = between(-180, 180).describe("Degrees east, in WGS 84.");
export const point = { lat: latitude, lon: longitude };

export const notNegative = z.number().nonnegative("must not be negative");
const accuracyM = optional(decimal(notNegative), "The fix's radius, in metres.");
export const fix = { ...point, accuracyM };
export const optionalPoint = {
	lat: latitude.optional(),
	lon: longitude.optional(),
	accuracyM,
};

const asIsoSpelling = value =>
	value
		.trim()
		.toUpperCase()
		.replace(/^(\d{4}-\d\d-\d\d) /, "$1T")
		.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")
		.replace(
			/(T.*[+-]\d\d)(\d\d)?$/,
			(_, hours, minutes) => `${hours}:${minutes ?? "00"}`,
		);

/** Read into UTC, so that times compare as text. */
export const time = whenText(
	asIsoSpelling,
	z.iso
		.datetime({
			offset: true,
			error: issue =>
				issue.input === undefined
					? "is missing"
					: "must be a time with Z or an offset, such as 2030-05-17T08:00:00+02:00",
		})
		.transform(value => new Date(value).toISOString()),
);
