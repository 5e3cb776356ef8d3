import { z } from "zod";
import { entity, id, latitude, longitude, name, oneOf, text, time } from "./fields.js";

export const placeSchema = entity({
	name: name.optional(),
	address: text.optional(),
	lat: latitude.optional(),
	lon: longitude.optional(),
	reference: name.optional(),
	cargo: text.optional(),
	kind: oneOf(["load", "unload"]).optional(),
});

const count = z.number().nonnegative();
const listOf = shape => z.array(entity(shape));

export const outcomeSchema = entity({
	transportId: id.optional(),
	stopId: id,
	revision: z.int().optional(),
	version: z.int().positive(),
	state: oneOf(["served", "partly", "not_served", "open"]),
	place: placeSchema.optional(),
	attempts: listOf({
		arrivedAt: time.optional(),
		departedAt: time.optional(),
		waitedMin: count.optional(),
		reasonCode: name.optional(),
		place: placeSchema.optional(),
	}),
	goods: listOf({
		taskId: id.optional(),
		code: text.optional(),
		unit: name.optional(),
		lines: z.int().optional(),
		planned: count,
		handedOver: count,
		refused: count,
		missing: count,
		other: count.optional(),
		open: count.optional(),
		extra: count.optional(),
		damaged: count.optional(),
	}),
	answers: listOf({
		taskId: id,
		number: z.number().optional(),
		unit: name.optional(),
		value: text.optional(),
	}),
	leftAt: z.array(text).optional(),
	signerName: name.optional(),
	mediaIds: z.array(id),
	problems: z.array(name),
	shortened: z.boolean().optional(),
});
