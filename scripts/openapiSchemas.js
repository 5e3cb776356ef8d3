import { mapValues } from "es-toolkit";
import { z } from "zod";
import { LIMITS } from "../contract/limits.js";
import { driverSchema } from "../contract/schemas/entities.js";
import { optional } from "../contract/schemas/fields.js";
import { outcomeSchema, placeSchema } from "../contract/schemas/outcome.js";
import * as protocol from "../contract/schemas/protocol.js";
import { PAYLOADS, recordSchema } from "../contract/schemas/records.js";
import { withdrawalSchema } from "../contract/schemas/transports.js";

const { CHANGE_LISTS } = protocol;

const pascalCase = words =>
	words.replace(/(?:^|\.)(\w)/g, (_, letter) => letter.toUpperCase());
const named = (schemas, nameOf) =>
	Object.fromEntries(
		Object.entries(schemas).map(([key, schema]) => [nameOf(key), schema]),
	);

// The app reads a page and a batch entry by entry, so the wholes are put together here.
const LISTS = {
	vehicles: "Those to pick from.",
	transports: "The driver's plans, and the withdrawals of those that were theirs.",
	records: "The driver's, and anyone's at those transports, as they were sent.",
	messages: "The dispatcher's, and the driver's unless they are in `records`.",
	directives: "Where to refuel.",
	statuses: "The driver's, unless they are in `records`.",
	refuels: "The vehicle's, unless they are in `records`.",
	couplings: "The vehicle's, unless they are in `records`.",
	tachoSnapshots: "The vehicle's tachograph readings.",
	temperatures: "The vehicle's temperature readings.",
};

const listIn = (schema, list) =>
	optional(
		z.array(list === "transports" ? z.union([schema, withdrawalSchema]) : schema),
		LISTS[list],
	);

const changes = z.object({
	...protocol.pageFields,
	driver: optional(driverSchema, "The driver, if anything of theirs has changed."),
	...mapValues(CHANGE_LISTS, listIn),
});

const SCHEMAS = {
	Credentials: protocol.credentialsSchema,
	LoginReply: protocol.loginReplySchema,
	Changes: changes,
	Batch: z.object({
		sentAt: protocol.sentAt,
		records: z
			.array(recordSchema)
			.max(LIMITS.batchRecords)
			.describe("Store each alone, so that a bad one refuses no other."),
	}),
	BatchReply: protocol.batchReplySchema,
	RecordResult: protocol.recordResultSchema,
	MediaFields: protocol.mediaFieldsSchema,
	MediaReply: protocol.mediaReplySchema,
	TemperaturesReply: protocol.temperaturesReplySchema,
	Failure: z.object({
		error: z.string().describe("A sentence that the driver may be shown."),
	}),
	Driver: driverSchema,
	Outcome: outcomeSchema,
	Place: placeSchema,
	Withdrawal: withdrawalSchema,
	...named(CHANGE_LISTS, list => pascalCase(list).replace(/(?<=us)es$|s$/, "")),
	Record: recordSchema,
	KeptRecord: CHANGE_LISTS.records,
	...named(PAYLOADS, kind => `${pascalCase(kind)}Payload`),
};

export const refTo = name => ({ $ref: `#/components/schemas/${name}` });

const tidy = ({ zodSchema, jsonSchema }) => {
	// zod alone takes some of the fields that we preprocess for optional ones.
	if (zodSchema.shape) {
		const isNeeded = name => !zodSchema.shape[name].safeParse(undefined).success;
		jsonSchema.required = Object.keys(zodSchema.shape).filter(isNeeded);
	}
	// `format` says more than a pattern does, and every whole number has these bounds.
	if (jsonSchema.format) delete jsonSchema.pattern;
	for (const bound of ["minimum", "maximum"]) {
		if (Math.abs(jsonSchema[bound]) === Number.MAX_SAFE_INTEGER) delete jsonSchema[bound];
	}
};

export const componentSchemas = () => {
	const registry = z.registry();
	Object.entries(SCHEMAS).forEach(([id, schema]) => registry.add(schema, { id }));
	const { schemas } = z.toJSONSchema(registry, {
		io: "input",
		uri: name => refTo(name).$ref,
		override: tidy,
	});
	return Object.fromEntries(
		Object.entries(schemas).map(([name, { $schema, $id, ...schema }]) => [name, schema]),
	);
};
