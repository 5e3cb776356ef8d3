import { pick } from "es-toolkit";
import { z } from "zod";
import { adoptInSteps, adoptTransport } from "../apply/adoptTransport.js";
import { LIMITS } from "../limits.js";
import { read, readInSteps } from "../read.js";
import { askedFields } from "../taskKinds/kinds.js";
import { isKnownZone } from "../words/zones.js";
import {
	amount,
	atMost,
	decimal,
	entity,
	flag,
	id,
	name,
	oneOf,
	optional,
	point,
	positive,
	text,
	time,
} from "./fields.js";
import { outcomeRank, placeFields, waitFields } from "./outcome.js";
import {
	arrivalFields,
	departureFields,
	goodsLeftFields,
	madeAt,
	note,
	ofRecord,
	readRecord,
	reasonCode,
	recordSchema,
	reopeningFields,
	resultFields,
	undoFields,
} from "./records.js";

const taskPlan = {
	id: id.describe("Unique within the transport."),
	required: flag.default(true).describe("The stop is not done without it."),
	...askedFields,
};

const stopPlan = {
	id: id.describe("Unique within the transport."),
	seq: decimal(z.int()).describe("Decides the order of the stops."),
	address: text.describe("With no lat and lon, or at 0, 0, the app navigates by this."),
	...pick(placeFields, ["lat", "lon"]),
	windowFrom: optional(time, "The start of the booked window."),
	windowTo: optional(time, "Its end."),
	...pick(placeFields, ["kind", "name", "reference", "cargo"]),
	customer: optional(text, "Whose goods these are. Default: the transport's."),
	language: optional(
		name,
		"The signer's, as a BCP 47 tag. An unknown one means English.",
	),
	timeZone: optional(name, "An IANA name. The stop's times show in it."),
	contactName: optional(name, "Whom to ask for."),
	contactPhone: optional(name, "The number that the app dials."),
	instructions: optional(text, "For the driver, at this stop."),
};

const transportPlan = {
	id: id.describe("Your id for the transport."),
	driverId: id.describe("Who has it now."),
	vehicleId: optional(id, "The truck that is planned."),
	reference: optional(name, "Its name for people."),
	revision: optional(decimal(z.int()), "Raise it with each change of the plan."),
	offerRevision: optional(decimal(z.int()), "The revision that was last offered."),
	carrier: z
		.preprocess(lines => (Array.isArray(lines) ? lines.join("\n") : lines), text)
		.optional()
		.describe("Who issues the receipt: name and address, as lines."),
	customer: optional(text, "Whose goods these are."),
	cargo: text.default("").describe("The load, in words."),
	notes: text.default("").describe("For the driver."),
	createdAt: optional(time, "When it was first sent."),
	routePolyline: z.string().default("").describe("The route, encoded at precision 5."),
	speedCameras: atMost(
		LIMITS.speedCameras,
		"cameras",
		z.array(entity({ ...point, limitKmh: optional(decimal(positive), "Its limit.") })),
	)
		.default([])
		.describe("Truck navigation warns of these."),
};

export const madeBy = {
	driverId: optional(id, "Who sent the record."),
	driverName: optional(name, "Their name, if they are a former driver."),
	earlierOffer: optional(flag, "It was made before the transport was last offered."),
	takenOver: optional(flag, "It counts as the current driver's own."),
	late: optional(
		oneOf(["withdrawn", "reassigned"]),
		"The transport was so when it came.",
	),
};
const made = { id: ofRecord, at: madeAt };
const done = { id: ofRecord, doneAt: madeAt };
const listOf = shape => z.array(entity(shape)).default([]);
const results = listOf({
	...done,
	...resultFields,
	number: optional(amount(z.number()), "As in the record."),
	...madeBy,
});

const undos = listOf({ ...made, ...undoFields, ...madeBy });
const reopenings = listOf({ ...made, ...reopeningFields, ...madeBy });

const lastOutcome = entity({
	...outcomeRank,
	waits: optional(z.array(entity(waitFields)), "Its attempts that had a wait."),
});

const stopWork = {
	status: oneOf(["pending", "arrived", "done"])
		.default("pending")
		.describe("`done` is nothing left to do, and does not mean delivered."),
	arrivedAt: optional(time, "The last attempt's arrival."),
	departedAt: optional(time, "The last attempt's departure."),
	visits: listOf({
		id: ofRecord.optional(),
		step: oneOf(["arrived", "departed"]).describe("Which of the two it is."),
		at: madeAt.optional(),
		...arrivalFields,
		...departureFields,
		...madeBy,
	}).describe("stop.arrived and stop.departed."),
	undos: undos.describe("Undone arrivals and departures."),
	takeBacks: undos.describe("stop.undone with the step `result`."),
	reopenings: reopenings.describe("stop.reopened."),
	damages: results.describe("damage.reported."),
	extras: results.describe("label.added."),
	goodsLeft: listOf({ ...done, ...goodsLeftFields, ...madeBy }).describe("goods.left."),
	lastOutcome: optional(lastOutcome, "Of the outcome that stands, for a new phone."),
};

// A record that a service took, and this app would not make, must not hide its transport.
const offPlan = z.preprocess(
	records =>
		Array.isArray(records) ? records.filter(record => readRecord(record).value) : records,
	z.array(z.intersection(recordSchema, z.object(madeBy))),
);

const transportWork = {
	status: oneOf(["new", "accepted", "rejected", "in_progress", "done"])
		.default("new")
		.describe("Leave it out if you hand records back. `done` closes the transport."),
	rejectReason: optional(text, "Why it was rejected."),
	withdrawnAt: optional(time, "When it was taken from this driver."),
	offPlan: offPlan.default([]).describe("Whole records for what the plan no longer has."),
	decisions: z
		.array(
			entity({
				id: ofRecord.optional(),
				at: madeAt.optional(),
				status: oneOf(["accepted", "rejected"]).describe("The answer."),
				reason: optional(text, "Why it was rejected."),
				reasonCode,
				note,
				revision: optional(decimal(z.int()), "The one that was answered."),
				...madeBy,
			}),
		)
		.optional()
		.describe("The drivers' answers."),
};

const refuseRepeatedIds = ({ stops }, context) => {
	const seen = { stop: new Set(), task: new Set() };
	const check = (what, part, path) => {
		if (seen[what].has(part.id)) {
			const message = `"${part.id}" is the id of another ${what} too`;
			context.addIssue({ code: "custom", path: [...path, "id"], message });
		}
		seen[what].add(part.id);
	};
	stops.forEach((stop, s) => {
		check("stop", stop, ["stops", s]);
		stop.tasks.forEach((task, t) => check("task", task, ["stops", s, "tasks", t]));
	});
};

const inSeqOrder = transport => ({
	...transport,
	stops: [...transport.stops].sort((a, b) => a.seq - b.seq),
});

const checkedAndOrdered = schema =>
	schema.superRefine(refuseRepeatedIds).transform(inSeqOrder);

const stopWith = (ofStop, ofTask) => {
	const task = entity({ ...taskPlan, ...ofTask });
	const tasks = atMost(LIMITS.tasksPerStop, "tasks", z.array(task))
		.default([])
		.describe("What to do there.");
	return entity({ ...stopPlan, ...ofStop, tasks });
};

const transportWith = (stop, ofTransport) => {
	const stops = z.array(stop).min(1, "needs at least one stop");
	return entity({
		...transportPlan,
		...ofTransport,
		stops: atMost(LIMITS.stopsPerTransport, "stops", stops).describe("In any order."),
	});
};

// A phone whose list of zones is older shows its own times, and so refuses none.
const plannedStop = stopWith({
	timeZone: name
		.refine(isKnownZone, "must be a time zone, such as Europe/Lisbon")
		.optional(),
});

/** What the dispatcher owns. Statuses and results in the input are dropped. */
export const planSchema = checkedAndOrdered(transportWith(plannedStop));

const workedStop = stopWith(stopWork, {
	results: results.describe("Its task.result records."),
});

/** A plan with what has happened so far, read into the form that `applyRecords` takes. */
export const transportSchema = checkedAndOrdered(
	transportWith(workedStop, transportWork),
).transform(adoptTransport);

const withUnreadStops = transportWith(z.unknown(), transportWork);
const withReadStops = checkedAndOrdered(z.unknown());

/** `read(transportSchema, input)`, a stop at a time. */
export function* readTransportInSteps(input) {
	const parts = yield* readInSteps(withUnreadStops, input, "stops", workedStop);
	const { value, error } = parts.error ? parts : read(withReadStops, parts.value);
	return error ? { error } : { value: yield* adoptInSteps(value) };
}

/** All that a driver is told of a transport that is no longer theirs. */
export const withdrawalSchema = entity({
	id: id.describe("The transport's id."),
	withdrawnAt: time.describe("When it was taken from this driver."),
});
