import { z } from "zod";
import { LIMITS } from "../contract/limits.js";
import { tachoSnapshotSchema, temperatureSchema } from "../contract/schemas/entities.js";
import {
	atMost,
	decimal,
	entity,
	flag,
	id,
	name,
	text,
	time,
} from "../contract/schemas/fields.js";

export const changesQuerySchema = entity({
	since: text.optional(),
	vehicleId: id.optional(),
	history: id.optional(),
});

export const feedQuerySchema = entity({
	since: z
		.string()
		.regex(/^(0|\d{1,15}-\d{1,14})$/, "must be the cursor of an earlier answer, or empty")
		.default("0"),
});

export const temperaturesQuerySchema = entity({
	vehicleId: id,
	from: time,
	to: time,
}).refine(({ from, to }) => to >= from, {
	path: ["to"],
	error: "must not be before from",
});

const readings = schema => atMost(LIMITS.readingsPerRequest, "readings", z.array(schema));

export const tachoBatchSchema = entity({ snapshots: readings(tachoSnapshotSchema) });
export const temperatureBatchSchema = entity({
	temperatures: readings(temperatureSchema),
});

export const listQuerySchema = entity({ last: decimal(z.int().positive()).optional() });
export const searchQuerySchema = entity({ q: name });
export const withdrawalQuerySchema = entity({ spareDone: flag.optional() });
export const optionalIdSchema = entity({ id: id.optional() });
export const readMarkSchema = entity({ messageId: id });
