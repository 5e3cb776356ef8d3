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
	optional,
	optionalPoint,
	positive,
	text,
	time,
	uuid,
	word,
} from "./fields.js";
import { outcomeSchema, placeSchema, revision } from "./outcome.js";

export const vehicleId = id.describe("The truck's id.");
export const note = optional(
	text,
	"The driver's words, or else the picked reason in English. On a signature, a reservation.",
);
export const replaces = optional(id, "The record that this one corrects.");
export const ofRecord = id.describe("The id of its record.");
const targetId = id.describe("The record that is undone, taken back or disputed.");
const mediaIds = fileIds.describe("Its pictures, which may arrive after it.");

const onOffer = { transportId: id.describe("The transport's id."), revision };
// One that can't be read must not cost the record that carries it.
const outcome = outcomeSchema
	.optional()
	.catch(undefined)
	.describe("What has happened at a stop, if this tap changed that.");
const atStop = { ...onOffer, stopId: id.describe("The stop's id."), outcome };
export const activity = name
	.pipe(z.string().min(1, "is empty"))
	.describe(
		"loading, unloading, driving_loaded, driving_empty, waiting, break, off_duty, or a custom one.",
	);

export const unitId = name
	.transform(normaliseCode)
	.pipe(z.string().min(1, "is empty"))
	.describe("The unit's plate or number. Compare it without punctuation.");
export const unitType = oneOf(["trailer", "container"]).describe("What the unit is.");

export const rejectReason = text.refine(
	reason => reason.trim().length >= LIMITS.rejectReasonMinLength,
	`needs at least ${LIMITS.rejectReasonMinLength} characters`,
);

export const reasonCode = optional(
	word(name),
	"The reason that was picked. Read this, and never the text beside it. At a stop: closed, nobody_there, no_access, refused, not_delivered. For goods: refused, missing, other, not_loaded, and damaged, unreadable or no_camera for what was handed over all the same. For a wrong label: relabelled, replacement. For a signature: unattended, would_not_sign. For other tasks: not_allowed, no_instrument, illegible, unreachable. For a transport: no_hours, wrong_vehicle, no_time. Anywhere: other.",
);
const clockErrorMs = optional(
	z.number(),
	"How far ahead the phone's clock was, if wrong.",
);
const enteredAt = optional(time, "When the driver gave `at` by hand.");
const inAttempt = {
	arrivalId: optional(id, "Its attempt's arrival. Absent means the driver's first."),
	clockErrorMs,
};

export const arrivalFields = {
	...optionalPoint,
	enteredAt,
	clockErrorMs,
	place: optional(placeSchema, "The stop as the driver saw it."),
	follows: optional(id, "Opens a new attempt, after this last visit of the one before."),
	outOfOrder: optional(flag, "The driver overrode the order of the stops."),
	windowFrom: optional(time, "The window's start, as the driver saw it."),
	windowTo: optional(time, "Its end. Lateness is held against this."),
	noWindow: optional(flag, "The driver saw no window."),
	vehicleId: vehicleId.optional(),
	unitIds: optional(
		atMost(LIMITS.unitsPerVehicle, "units", z.array(name)),
		"The units that were coupled to it.",
	),
};

export const departureFields = {
	...inAttempt,
	...optionalPoint,
	enteredAt,
	closedReason: optional(text, "Why the stop could not be served, in English."),
	reasonCode,
	note,
	keptTaskIds: optional(
		atMost(LIMITS.tasksPerStop, "tasks", z.array(id)),
		"The goods that the receiver kept although the attempt failed.",
	),
	comeBack: optional(flag, "The driver will try again, so nothing is blocked."),
	fromAfar: optional(flag, "Made later and elsewhere, to give the stop up."),
	mediaIds: mediaIds.optional(),
};

export const reopeningFields = {
	...inAttempt,
	departureId: optional(id, "The departure after which the stop is taken up again."),
};

export const undoFields = {
	step: oneOf(["arrived", "departed", "result"]).describe(
		"What is undone. `result` also takes back damage, a label or goods left.",
	),
	taskId: optional(id, "The task of the result."),
	targetId: targetId.optional(),
	targetAt: optional(time, "The time of a visit that has no id."),
};

const reportFields = {
	...inAttempt,
	...optionalPoint,
	mediaIds: mediaIds.default([]),
	note,
	replaces,
};

const codeFields = {
	entry: optional(oneOf(["scanned", "typed"]), "How the code came in."),
	symbology: optional(word(name), "The barcode's type, such as code128."),
};

const statement = z.preprocess(
	lines => (typeof lines === "string" ? lines.split("\n") : lines),
	atMost(LIMITS.statementLines, "lines", z.array(z.string())),
);

export const resultFields = {
	...reportFields,
	asked: optional(entity(askedFields), "The task as the driver saw it."),
	value: optional(
		text,
		"A code, text, option or damage. `none`: no damage, or no goods.",
	),
	...codeFields,
	number: optional(z.number(), "A reading, or the amount of all attempts so far."),
	unit: optional(name, "The unit of `number`."),
	mismatch: optional(flag, "The driver saved it over a warning."),
	blockedReason: optional(text, "Why the task was not done, in English."),
	reasonCode,
	departureId: optional(id, "The departure that blocked the task."),
	signerName: optional(name, "Who signed, or would not."),
	covers: optional(z.array(id), "The results that were signed for."),
	statement: optional(
		statement,
		"The lines that the signer saw. `! ` starts a problem, and `- ` an item of the line above.",
	),
	language: optional(name, "That of `statement`, as a BCP 47 tag."),
	signedAt: optional(time, "When it was signed, if this corrects the name."),
};

const goods = entity({
	taskId: optional(id, "The task that the goods were for."),
	code: optional(text, "Their label."),
	number: optional(positive, "Their amount."),
	unit: optional(name, "The unit of `number`."),
});

export const goodsLeftFields = {
	...inAttempt,
	...optionalPoint,
	goods: atMost(2 * LIMITS.tasksPerStop, "goods", z.array(goods))
		.default([])
		.describe("What was unloaded, of the goods that were still on board."),
	where: text.describe("Where they are now, in the driver's words."),
	mediaIds: mediaIds.default([]),
};

export const messageFields = {
	text: text.default("").describe("What was written."),
	attachmentIds: fileIds.default([]).describe("Its files."),
	attachments: z
		.array(
			entity({
				id: id.describe("The file's id."),
				name: optional(name, "Its name."),
				mime: optional(name, "Its media type."),
				sizeBytes: optional(
					z.int().nonnegative(),
					"A download of another size is dropped.",
				),
				remoteUrl: optional(text, "Where to fetch it. Default: /media/{id}."),
			}),
		)
		.max(LIMITS.filesPerRecord)
		.default([])
		.describe("What is known of those files."),
	position: optional(entity(fix), "Where the sender was."),
};

export const refuelFields = {
	vehicleId,
	litres: positive
		.max(LIMITS.litres, `must be at most ${LIMITS.litres}`)
		.describe("How much was taken."),
	pricePerLitre: optional(positive, "In the station's currency."),
	odometerKm: z.int().nonnegative("must not be negative").describe("As the dial reads."),
	fullTank: flag.describe("The tank was filled."),
	stationName: optional(name, "Where. Keep it from other drivers."),
	receiptMediaId: optional(id, "The receipt's photo. Keep it from other drivers."),
	directiveId: optional(id, "The directive that was followed."),
};

export const PAYLOADS = {
	[KIND.accepted]: entity(onOffer),
	[KIND.rejected]: entity({
		...onOffer,
		reason: rejectReason.describe("Why, in English."),
		reasonCode,
		note,
	}),
	[KIND.arrived]: entity({ ...atStop, ...arrivalFields }),
	[KIND.departed]: entity({ ...atStop, ...departureFields }),
	[KIND.undone]: entity({ ...atStop, ...undoFields }),
	[KIND.reopened]: entity({ ...atStop, ...reopeningFields }),
	[KIND.result]: entity({
		...atStop,
		stopId: optional(id, "The stop's id. The app always sends it."),
		taskId: id.describe("The task's id."),
		...resultFields,
	}).superRefine((result, context) => {
		const message = result.asked && numberFault(result, result.asked);
		if (message) context.addIssue({ code: "custom", path: ["number"], message });
	}),
	[KIND.damage]: entity({
		...atStop,
		...reportFields,
		value: text.describe("What is damaged."),
	}),
	[KIND.extraLabel]: entity({
		...atStop,
		...reportFields,
		value: text.describe("The code of a label that the plan lacks."),
		...codeFields,
	}),
	[KIND.goodsLeft]: entity({ ...atStop, ...goodsLeftFields }),
	[KIND.statusOpened]: entity({
		vehicleId,
		transportId: optional(id, "The transport in hand."),
		activity,
		note,
		...optionalPoint,
		start: optional(time, "When it began, if not at `at`."),
		follows: optional(id, "The status that it ends, even if the clock went back."),
		replaces,
		outcome,
	}),
	[KIND.statusEntered]: entity({
		vehicleId,
		activity,
		note,
		start: time.describe("When it began."),
		end: time.describe("When it ended."),
		replaces,
		outcome,
	}).refine(({ start, end }) => end > start, {
		path: ["end"],
		error: "must be after start",
	}),
	[KIND.statusRemoved]: entity({ vehicleId, targetId, outcome }),
	[KIND.position]: entity({
		vehicleId,
		...fix,
		speedKmh: optional(z.number().nonnegative(), "Speed over ground."),
		heading: optional(z.number().min(0).max(360), "Degrees clockwise from north."),
	}),
	[KIND.message]: entity(messageFields).refine(
		message =>
			message.text.trim() !== "" || message.attachmentIds.length > 0 || message.position,
		{ path: ["text"], error: "is empty, and there is no file or position" },
	),
	[KIND.messagesRead]: entity({
		messageIds: z
			.array(id)
			.min(1)
			.max(LIMITS.batchRecords)
			.describe("The dispatcher's messages that were read."),
	}),
	[KIND.refuel]: entity(refuelFields),
	[KIND.refuelCorrected]: entity({
		...refuelFields,
		replaces: id.describe("The refuel that it corrects. Only its driver may."),
		refuelledAt: time.describe("When the fuel was taken."),
	}),
	[KIND.refuelRemoved]: entity({ vehicleId, targetId }),
	[KIND.odometerDisputed]: entity({ vehicleId, targetId }),
	[KIND.coupled]: entity({ vehicleId, unitId, unitType, ...optionalPoint }),
	[KIND.uncoupled]: entity({
		vehicleId,
		couplingId: id.describe("The unit.coupled record that it ends."),
		unitId,
		...optionalPoint,
	}),
};

const recordId = uuid.describe("Made on the phone, and the same each time it is sent.");
export const madeAt = time.describe("When, by the phone's clock.");

export const recordSchema = z.discriminatedUnion(
	"kind",
	Object.entries(PAYLOADS).map(([kind, payload]) =>
		z.object({
			id: recordId,
			kind: z.literal(kind).describe("What the driver did."),
			at: madeAt,
			payload: payload.describe("The fields of this kind."),
		}),
	),
	{
		error: issue =>
			issue.code === "invalid_union" ? "is not a known kind of record" : undefined,
	},
);

export const readRecord = input => read(recordSchema, input);
