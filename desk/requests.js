import { z } from "zod";
import { tachoSnapshotSchema, temperatureSchema } from "../contract/schemas/entities.js";
import { entity, id, text, time } from "../contract/schemas/fields.js";

export const changesQuerySchema = entity({
	since: text.optional(),
	vehicleId: id.optional(),
});

export const temperaturesQuerySchema = entity({
	vehicleId: id,
	from: time,
	to: time,
}).refine(({ from, to }) => to >= from, {
	path: ["to"],
	error: "must not be before from",
});

export const tachoBatchSchema = entity({ snapshots: z.array(tachoSnapshotSchema) });
export const temperatureBatchSchema = entity({
	temperatures: z.array(temperatureSchema),
});
