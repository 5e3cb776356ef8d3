const TYPE_NAMES = {
	string: "text in quotes",
	number: "a plain number, such as 1250.5",
	int: "a whole number",
	boolean: "true or false",
	array: "a list",
	object: "an object",
};
const SHOWN_ISSUES = 3;

const plainWords = issue => {
	if (issue.code !== "invalid_type") return undefined;
	if (issue.input === undefined) return "is missing";
	return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
};

export const fieldName = path =>
	path
		.map(step => (typeof step === "number" ? `[${step}]` : `.${step}`))
		.join("")
		.replace(/^\./, "");

/**
 * Answers `{value}`, or `{error}` with a sentence that names each field at fault. `place`
 * is the path to `input`, where it is part of something larger.
 */
export const read = (schema, input, place = []) => {
	const parsed = schema.safeParse(input, { error: plainWords });
	if (parsed.success) return { value: parsed.data };
	const faults = parsed.error.issues
		.slice(0, SHOWN_ISSUES)
		.map(
			({ path, message }) => `${fieldName([...place, ...path]) || "The data"} ${message}`,
		);
	return { error: faults.join("; ") };
};

/** As `read`, for an object whose list `field` is long: `schema` leaves its entries to `entrySchema`. */
export function* readInSteps(schema, input, field, entrySchema) {
	const { value, error } = read(schema, input);
	if (error) return { error };
	const entries = [];
	for (const given of value[field]) {
		const entry = read(entrySchema, given, [field, entries.length]);
		if (entry.error) return entry;
		entries.push(entry.value);
		yield;
	}
	return { value: { ...value, [field]: entries } };
}
