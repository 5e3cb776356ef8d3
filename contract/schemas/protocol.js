import { compact, mapValues } from "es-toolkit";
import { z } from "zod";
import { definedFields } from "../definedFields.js";
import { LIMITS } from "../limits.js";
import { read, readInSteps } from "../read.js";
import { atOnce } from "../steps.js";
import { normaliseCode } from "../vocabulary.js";
import {
	couplingSchema,
	directiveSchema,
	driverSchema,
	messageSchema,
	refuelSchema,
	statusSchema,
	tachoSnapshotSchema,
	temperatureSchema,
	vehicleSchema,
} from "./entities.js";
import { decimal, entity, flag, id, name, text, time, uuid } from "./fields.js";
import { recordSchema } from "./records.js";
import {
	madeBy,
	readTransportInSteps,
	transportSchema,
	withdrawalSchema,
} from "./transports.js";

export const credentialsSchema = entity({
	companyCode: name.transform(normaliseCode).describe("Ignore its case and spaces."),
	username: name.describe("The driver's."),
	password: z.string().max(LIMITS.nameLength, "is too long").describe("As it was typed."),
});

// One that can't be read only means that files go by `POST /media`.
export const uploadUrl = text
	.optional()
	.catch(undefined)
	.describe("A tus 1.0 endpoint at the service's own origin, for uploads that resume.");

export const loginReplySchema = entity({
	token: z.string().describe("Comes back as `Authorization: Bearer`."),
	driver: driverSchema.describe("Who has signed in."),
	vehicles: z.array(vehicleSchema).describe("Those to pick from."),
	uploadUrl,
});

export const sentAt = time
	.optional()
	.catch(undefined)
	.describe("The phone's clock as it sent.");

/** Each record is read alone, with `readRecord`, so that a bad one refuses no other. */
export const batchSchema = entity({
	sentAt,
	records: z
		.array(z.unknown())
		.max(LIMITS.batchRecords, `has more than ${LIMITS.batchRecords} records`),
});

export const recordResultSchema = entity({
	id: id.describe("The record's id."),
	status: decimal(z.int()).describe("201 stored, 200 known, 4xx refused, 5xx try again."),
	error: z.string().optional().catch(undefined).describe("Why, for the driver."),
});

export const batchReplySchema = entity({
	results: z.array(recordResultSchema).describe("One for each record."),
});

const readableResults = entity({
	results: z.array(recordResultSchema.catch(undefined)).transform(compact),
});

/** A result that can't be read confirms nothing, and spoils none of the others. */
export const readBatchReply = input => read(readableResults, input);

const mediaFields = {
	id: uuid.describe("The id by which records name the file."),
	ownerType: name.describe("The kind of the record that names it."),
	ownerId: id.describe("That record's id."),
};
export const mediaFieldsSchema = entity(mediaFields);

/** A tus upload's metadata. */
export const uploadFieldsSchema = entity({
	...mediaFields,
	filename: text.default("file"),
	filetype: text.default("application/octet-stream"),
});

export const mediaReplySchema = entity({
	id: id.describe("The file's id."),
	remoteUrl: text.describe("Where to fetch it. It may be relative."),
});

export const CHANGE_LISTS = {
	vehicles: vehicleSchema,
	transports: transportSchema,
	records: z.intersection(recordSchema, entity(madeBy)),
	messages: messageSchema,
	directives: directiveSchema,
	statuses: statusSchema,
	refuels: refuelSchema,
	couplings: couplingSchema,
	tachoSnapshots: tachoSnapshotSchema,
	temperatures: temperatureSchema,
};

export const pageFields = {
	cursor: text.describe("Any text. It comes back as `since`."),
	more: flag.default(false).describe("There is a further page."),
	history: id.optional().catch(undefined).describe("Changes after a restore."),
	resendSince: time
		.optional()
		.catch(undefined)
		.describe("For another `history`: until when you have all that you acknowledged."),
	uploadUrl,
};

const changesSchema = entity({
	...pageFields,
	driver: z.unknown().optional(),
	...mapValues(CHANGE_LISTS, () => z.array(z.unknown()).default([])),
});

function* readEntry(list, entry) {
	if (list !== "transports") return read(CHANGE_LISTS[list], entry);
	const isWithdrawal = entry?.withdrawnAt && !entry.stops?.length;
	return isWithdrawal
		? read(withdrawalSchema, entry)
		: yield* readTransportInSteps(entry);
}

/**
 * Reads a page of changes entry by entry. One that can't be read goes into
 * `unreadable` as `{list, id, error}`, and hides none of the others.
 */
export function* readChangesInSteps(input) {
	const { value: page, error } = read(changesSchema, input);
	if (error) return { error };

	const unreadable = [];
	const ifReadable = (list, entry, outcome) => {
		if (!outcome.error) return [outcome.value];
		unreadable.push({ list, id: read(id, entry?.id).value, error: outcome.error });
		return [];
	};

	const { driver, ...rest } = page;
	const value = { ...definedFields(rest), unreadable };
	if (driver) [value.driver] = ifReadable("driver", driver, read(driverSchema, driver));
	for (const list of Object.keys(CHANGE_LISTS)) {
		value[list] = [];
		for (const entry of page[list]) {
			value[list].push(...ifReadable(list, entry, yield* readEntry(list, entry)));
			yield;
		}
	}
	return { value };
}

export const readChanges = input => atOnce(readChangesInSteps(input));

export const temperaturesReplySchema = entity({
	temperatures: z.array(temperatureSchema).describe("Those in the range."),
});

const unreadTemperatures = entity({ temperatures: z.array(z.unknown()) });

export const readTemperaturesInSteps = input =>
	readInSteps(unreadTemperatures, input, "temperatures", temperatureSchema);
