import { z } from "zod";
import { LIMITS } from "../limits.js";
import { read } from "../read.js";
import { askedFields, numberFault } from "../taskKinds/kinds.js";
import { KIND, normaliseCode } from "../vocabulary.js";
import {
	atMost,
	entity,
	fileIds,
	fix,
	flag,
	id,
	name,
	oneOf,
	optionalPoint,
	positive,
	text,
	time,
	uuid,
	word,
} from "./fields.js";
import { outcomeSchema, placeSchema } from "./outcome.js";

const onOffer = { transportId: id, revision: z.int().optional() };
// One that can't be read must not cost the record that carries it.
const withOutcome = { outcome: outcomeSchema.optional().catch(undefined) };
const atStop = { ...onOffer, stopId: id, ...withOutcome };
const activity = name.pipe(z.string().min(1, "is empty"));

export const unitId = name.transform(normaliseCode).pipe(z.string().min(1, "is empty"));
export const unitType = oneOf(["trailer", "container"]);

export const rejectReason = text.refine(
	reason => reason.trim().length >= LIMITS.rejectReasonMinLength,
	`needs at least ${LIMITS.rejectReasonMinLength} characters`,
);

const reasonCode = word(name).optional();
const byWrongClock = { clockErrorMs: z.number().optional() };
const inAttempt = { arrivalId: id.optional(), ...byWrongClock };

export const arrivalFields = {
	...optionalPoint,
	enteredAt: time.optional(),
	...byWrongClock,
	place: placeSchema.optional(),
	follows: id.optional(),
	outOfOrder: flag.optional(),
	windowFrom: time.optional(),
	windowTo: time.optional(),
	noWindow: flag.optional(),
	vehicleId: id.optional(),
	unitIds: atMost(LIMITS.unitsPerVehicle, "units", z.array(name)).optional(),
};

export const departureFields = {
	...inAttempt,
	...optionalPoint,
	enteredAt: time.optional(),
	closedReason: text.optional(),
	reasonCode,
	note: text.optional(),
	keptTaskIds: atMost(LIMITS.tasksPerStop, "tasks", z.array(id)).optional(),
	comeBack: flag.optional(),
	fromAfar: flag.optional(),
	mediaIds: fileIds.optional(),
};

export const reopeningFields = { ...inAttempt, departureId: id.optional() };

export const undoFields = {
	step: oneOf(["arrived", "departed", "result"]),
	taskId: id.optional(),
	targetId: id.optional(),
	targetAt: time.optional(),
};

const reportFields = {
	...inAttempt,
	...optionalPoint,
	mediaIds: fileIds.default([]),
	note: text.optional(),
	replaces: id.optional(),
};

const codeFields = {
	entry: oneOf(["scanned", "typed"]).optional(),
	symbology: word(name).optional(),
};

const statement = z.preprocess(
	lines => (typeof lines === "string" ? lines.split("\n") : lines),
	atMost(LIMITS.statementLines, "lines", z.array(z.string())),
);

export const resultFields = {
	...reportFields,
	asked: entity(askedFields).optional(),
	value: text.optional(),
	...codeFields,
	number: z.number().optional(),
	unit: name.optional(),
	mismatch: flag.optional(),
	blockedReason: text.optional(),
	reasonCode,
	departureId: id.optional(),
	signerName: name.optional(),
	covers: z.array(id).optional(),
	statement: statement.optional(),
	language: name.optional(),
	signedAt: time.optional(),
};

const goods = entity({
	taskId: id.optional(),
	code: text.optional(),
	number: positive.optional(),
	unit: name.optional(),
});

export const goodsLeftFields = {
	...inAttempt,
	...optionalPoint,
	goods: atMost(2 * LIMITS.tasksPerStop, "goods", z.array(goods)).default([]),
	where: text,
	mediaIds: fileIds.default([]),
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
	position: entity(fix).optional(),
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
	[KIND.rejected]: entity({
		...onOffer,
		reason: rejectReason,
		reasonCode,
		note: text.optional(),
	}),
	[KIND.arrived]: entity({ ...atStop, ...arrivalFields }),
	[KIND.departed]: entity({ ...atStop, ...departureFields }),
	[KIND.undone]: entity({ ...atStop, ...undoFields }),
	[KIND.reopened]: entity({ ...atStop, ...reopeningFields }),
	[KIND.result]: entity({
		...atStop,
		stopId: id.optional(),
		taskId: id,
		...resultFields,
	}).superRefine((result, context) => {
		const message = result.asked && numberFault(result, result.asked);
		if (message) context.addIssue({ code: "custom", path: ["number"], message });
	}),
	[KIND.damage]: entity({ ...atStop, ...reportFields, value: text }),
	[KIND.extraLabel]: entity({ ...atStop, ...reportFields, value: text, ...codeFields }),
	[KIND.goodsLeft]: entity({ ...atStop, ...goodsLeftFields }),
	[KIND.statusOpened]: entity({
		vehicleId: id,
		transportId: id.optional(),
		activity,
		note: text.optional(),
		...optionalPoint,
		start: time.optional(),
		follows: id.optional(),
		replaces: id.optional(),
		...withOutcome,
	}),
	[KIND.statusEntered]: entity({
		vehicleId: id,
		activity,
		note: text.optional(),
		start: time,
		end: time,
		replaces: id.optional(),
		...withOutcome,
	}).refine(({ start, end }) => end > start, {
		path: ["end"],
		error: "must be after start",
	}),
	[KIND.statusRemoved]: entity({ vehicleId: id, targetId: id, ...withOutcome }),
	[KIND.position]: entity({
		vehicleId: id,
		...fix,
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
