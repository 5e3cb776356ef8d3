import { z } from "zod";
import { LIMITS } from "../limits.js";
import { read } from "../read.js";
import { KIND, normaliseCode } from "../vocabulary.js";
import {
	entity,
	fileIds,
	flag,
	id,
	name,
	oneOf,
	optionalPoint,
	point,
	positive,
	text,
	time,
	uuid,
} from "./fields.js";

const onOffer = { transportId: id, revision: z.int().optional() };
const atStop = { transportId: id, stopId: id };
const activity = name.pipe(z.string().min(1, "is empty"));

export const stopStep = oneOf(["arrived", "departed"]);
export const unitId = name.transform(normaliseCode).pipe(z.string().min(1, "is empty"));
export const unitType = oneOf(["trailer", "container"]);

export const rejectReason = text.refine(
	reason => reason.trim().length >= LIMITS.rejectReasonMinLength,
	`needs at least ${LIMITS.rejectReasonMinLength} characters`,
);

export const resultFields = {
	value: text.optional(),
	number: positive.optional(),
	unit: name.optional(),
	mediaIds: fileIds.default([]),
	note: text.optional(),
	signerName: name.optional(),
	mismatch: flag.optional(),
	blockedReason: text.optional(),
	replaces: id.optional(),
	covers: z.array(id).optional(),
};

export const messageFields = {
	text: text.default(""),
	attachmentIds: fileIds.default([]),
	attachments: z
		.array(
			entity({
				id,
				name: name.optional(),
				mime: name.optional(),
				sizeBytes: z.int().nonnegative().optional(),
				remoteUrl: text.optional(),
			}),
		)
		.max(LIMITS.filesPerRecord)
		.default([]),
	position: entity(point).optional(),
};

export const refuelFields = {
	vehicleId: id,
	litres: positive.max(LIMITS.litres, `must be at most ${LIMITS.litres}`),
	pricePerLitre: positive.optional(),
	odometerKm: z.int().nonnegative("must not be negative"),
	fullTank: flag,
	stationName: name.optional(),
	receiptMediaId: id.optional(),
	directiveId: id.optional(),
};

export const PAYLOADS = {
	[KIND.accepted]: entity(onOffer),
	[KIND.rejected]: entity({ ...onOffer, reason: rejectReason }),
	[KIND.arrived]: entity({ ...atStop, ...optionalPoint, outOfOrder: flag.optional() }),
	[KIND.departed]: entity({
		...atStop,
		...optionalPoint,
		closedReason: text.optional(),
		mediaIds: fileIds.optional(),
	}),
	[KIND.undone]: entity({
		...atStop,
		step: stopStep,
		targetId: id.optional(),
		targetAt: time.optional(),
	}),
	[KIND.result]: entity({
		transportId: id,
		stopId: id.optional(),
		taskId: id,
		...resultFields,
	}).refine(
		({ unit, number }) => !(unit?.toLowerCase() === "kg" && number > LIMITS.weightKg),
		{
			path: ["number"],
			error: `must be at most ${LIMITS.weightKg} kg`,
		},
	),
	[KIND.damage]: entity({
		...atStop,
		value: text,
		mediaIds: fileIds.default([]),
		replaces: id.optional(),
	}),
	[KIND.statusOpened]: entity({
		vehicleId: id,
		transportId: id.optional(),
		activity,
		note: text.optional(),
		...optionalPoint,
		start: time.optional(),
		follows: id.optional(),
		replaces: id.optional(),
	}),
	[KIND.statusEntered]: entity({
		vehicleId: id,
		activity,
		note: text.optional(),
		start: time,
		end: time,
		replaces: id.optional(),
	}).refine(({ start, end }) => end > start, {
		path: ["end"],
		error: "must be after start",
	}),
	[KIND.statusRemoved]: entity({ vehicleId: id, targetId: id }),
	[KIND.position]: entity({
		vehicleId: id,
		...point,
		speedKmh: z.number().nonnegative().optional(),
		heading: z.number().min(0).max(360).optional(),
	}),
	[KIND.message]: entity(messageFields).refine(
		message =>
			message.text.trim() !== "" || message.attachmentIds.length > 0 || message.position,
		{ path: ["text"], error: "is empty, and there is no file or position" },
	),
	[KIND.messagesRead]: entity({
		messageIds: z.array(id).min(1).max(LIMITS.batchRecords),
	}),
	[KIND.refuel]: entity(refuelFields),
	[KIND.refuelCorrected]: entity({ ...refuelFields, replaces: id, refuelledAt: time }),
	[KIND.refuelRemoved]: entity({ vehicleId: id, targetId: id }),
	[KIND.odometerDisputed]: entity({ vehicleId: id, targetId: id }),
	[KIND.coupled]: entity({ vehicleId: id, unitId, unitType, ...optionalPoint }),
	[KIND.uncoupled]: entity({ vehicleId: id, couplingId: id, unitId, ...optionalPoint }),
};

export const recordSchema = z.discriminatedUnion(
	"kind",
	Object.entries(PAYLOADS).map(([kind, payload]) =>
		z.object({ id: uuid, kind: z.literal(kind), at: time, payload }),
	),
	{
		error: issue =>
			issue.code === "invalid_union" ? "is not a known kind of record" : undefined,
	},
);

export const readRecord = input => read(recordSchema, input);
