import { z } from "zod";
import {
	entity,
	id,
	latitude,
	longitude,
	name,
	oneOf,
	optional,
	text,
	time,
} from "./fields.js";

export const placeFields = {
	name: optional(name, "The firm or site."),
	address: optional(text, "Its address."),
	lat: latitude.optional(),
	lon: longitude.optional(),
	reference: optional(name, "The stop's delivery-note number."),
	cargo: optional(text, "The stop's goods, which the receiver signs for."),
	kind: optional(oneOf(["load", "unload"]), "Whether goods go on or off."),
};

export const placeSchema = entity(placeFields);

const count = z.number().nonnegative();
const listOf = shape => z.array(entity(shape));

export const revision = optional(z.int(), "That of the plan which the driver saw.");

export const outcomeRank = {
	revision,
	version: z.int().positive().describe("A correction has a higher one."),
};

export const waitFields = {
	arrivedAt: optional(time, "When the truck came."),
	waitedMin: optional(count, "Minutes on site with the status Waiting."),
};

export const outcomeSchema = entity({
	transportId: optional(id, "The transport's id."),
	stopId: id.describe("The stop that it speaks of, which need not be the record's."),
	...outcomeRank,
	state: oneOf(["served", "partly", "not_served", "open"]).describe(
		"`open` follows an undo, or holds while the driver is to come back.",
	),
	place: optional(placeSchema, "Where the last attempt was. Compare it with your plan."),
	attempts: listOf({
		...waitFields,
		departedAt: optional(time, "When it left, if that was recorded."),
		reasonCode: optional(name, "Why the attempt failed."),
		place: optional(placeSchema, "Where it was, if not at the outcome's place."),
	}).describe("Each time that the truck was there, oldest first."),
	goods: listOf({
		taskId: optional(id, "The task. An extra label and a total have none."),
		code: optional(text, "The label."),
		unit: optional(name, "The unit of an amount."),
		lines: optional(z.int(), "How many lines this total stands for."),
		planned: count.describe("The sum of handedOver, refused, missing, other and open."),
		handedOver: count.describe("What was delivered, or at a load collected."),
		refused: count.describe("What was turned down."),
		missing: count.describe("What was not there."),
		other: optional(count, "What fell short for another reason."),
		open: optional(count, "What is still to do."),
		extra: optional(count, "What was handed over beyond the plan."),
		damaged: optional(count, "What of handedOver was damaged."),
	}).describe("A line for each label and amount. Both may count the same goods."),
	answers: listOf({
		taskId: id.describe("The task."),
		number: optional(z.number(), "A reading."),
		unit: optional(name, "The unit of `number`."),
		value: optional(text, "The text or option."),
	}).describe("The results of reading, choice and text tasks."),
	leftAt: optional(z.array(text), "Where goods that stayed on board were left."),
	signerName: optional(name, "Who signed."),
	mediaIds: z.array(id).describe("The stop's photos and signatures."),
	problems: z
		.array(name)
		.describe(
			"The kinds of problem: closed, blocked, refused, missing, damage, amount, mismatch, extra, remark, bounds, answer, unexpected, misplaced, changed, conflict.",
		),
	shortened: optional(z.boolean(), "Detail that the records have is left out for size."),
});
