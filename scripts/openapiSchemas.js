import { z } from "zod";
import { LIMITS } from "../contract/limits.js";
import { driverSchema } from "../contract/schemas/entities.js";
import { id, text, time } from "../contract/schemas/fields.js";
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

const listIn = (list, schema) =>
	z
		.array(list === "transports" ? z.union([schema, withdrawalSchema]) : schema)
		.optional();

// The app reads a page and a batch entry by entry, so the wholes are put together here.
const changes = z.object({
	cursor: text,
	more: z.boolean().optional(),
	history: id.optional(),
	resendSince: time.optional(),
	driver: driverSchema.optional(),
	uploadUrl: protocol.uploadUrl,
	...Object.fromEntries(
		Object.entries(CHANGE_LISTS).map(([list, schema]) => [list, listIn(list, schema)]),
	),
});

const SCHEMAS = {
	Credentials: protocol.credentialsSchema,
	LoginReply: protocol.loginReplySchema,
	Changes: changes,
	Batch: z.object({
		sentAt: time.optional(),
		records: z.array(recordSchema).max(LIMITS.batchRecords),
	}),
	BatchReply: protocol.batchReplySchema,
	Record: recordSchema,
	RecordResult: protocol.recordResultSchema,
	MediaFields: protocol.mediaFieldsSchema,
	MediaReply: protocol.mediaReplySchema,
	TemperaturesReply: protocol.temperaturesReplySchema,
	Failure: z.object({ error: z.string() }),
	Driver: driverSchema,
	Outcome: outcomeSchema,
	Place: placeSchema,
	Withdrawal: withdrawalSchema,
	...named(CHANGE_LISTS, list => pascalCase(list).replace(/(?<=us)es$|s$/, "")),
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
