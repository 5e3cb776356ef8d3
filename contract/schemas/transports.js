import { z } from "zod";
import { adoptInSteps, adoptTransport } from "../apply/adoptTransport.js";
import { LIMITS } from "../limits.js";
import { read, readInSteps } from "../read.js";
import { askedFields } from "../taskKinds/kinds.js";
import { isKnownZone } from "../words/times.js";
import {
	amount,
	atMost,
	decimal,
	entity,
	flag,
	id,
	name,
	latitude,
	longitude,
	oneOf,
	point,
	positive,
	text,
	time,
} from "./fields.js";
import {
	arrivalFields,
	departureFields,
	goodsLeftFields,
	readRecord,
	recordSchema,
	reopeningFields,
	resultFields,
	undoFields,
} from "./records.js";

const taskPlan = { id, required: flag.default(true), ...askedFields };

const stopPlan = {
	id,
	seq: decimal(z.int()),
	address: text,
	lat: latitude.optional(),
	lon: longitude.optional(),
	windowFrom: time.optional(),
	windowTo: time.optional(),
	kind: oneOf(["load", "unload"]).optional(),
	name: name.optional(),
	reference: name.optional(),
	cargo: text.optional(),
	customer: text.optional(),
	language: name.optional(),
	timeZone: name.optional(),
	contactName: name.optional(),
	contactPhone: name.optional(),
	instructions: text.optional(),
};

const transportPlan = {
	id,
	driverId: id,
	vehicleId: id.optional(),
	reference: name.optional(),
	revision: decimal(z.int()).optional(),
	offerRevision: decimal(z.int()).optional(),
	carrier: z
		.preprocess(lines => (Array.isArray(lines) ? lines.join("\n") : lines), text)
		.optional(),
	customer: text.optional(),
	cargo: text.default(""),
	notes: text.default(""),
	createdAt: time.optional(),
	routePolyline: z.string().default(""),
	speedCameras: atMost(
		LIMITS.speedCameras,
		"cameras",
		z.array(entity({ ...point, limitKmh: decimal(positive).optional() })),
	).default([]),
};

const madeBy = {
	driverId: id.optional(),
	driverName: name.optional(),
	earlierOffer: flag.optional(),
	takenOver: flag.optional(),
	late: oneOf(["withdrawn", "reassigned"]).optional(),
};
const listOf = shape => z.array(entity(shape)).default([]);
const results = listOf({
	id,
	doneAt: time,
	...resultFields,
	number: amount(z.number()).optional(),
	...madeBy,
});

const undos = listOf({ id, at: time, ...undoFields, ...madeBy });

const stopHistory = {
	status: oneOf(["pending", "arrived", "done"]).default("pending"),
	arrivedAt: time.optional(),
	departedAt: time.optional(),
	visits: listOf({
		id: id.optional(),
		step: oneOf(["arrived", "departed"]),
		at: time.optional(),
		...arrivalFields,
		...departureFields,
		...madeBy,
	}),
	undos,
	takeBacks: undos,
	reopenings: listOf({ id, at: time, ...reopeningFields, ...madeBy }),
	damages: results,
	extras: results,
	goodsLeft: listOf({ id, doneAt: time, ...goodsLeftFields, ...madeBy }),
};

// A record that a service took, and this app would not make, must not hide its transport.
const offPlan = z.preprocess(
	records =>
		Array.isArray(records) ? records.filter(record => readRecord(record).value) : records,
	z.array(z.intersection(recordSchema, z.object(madeBy))),
);

const transportHistory = {
	status: oneOf(["new", "accepted", "rejected", "in_progress", "done"]).default("new"),
	rejectReason: text.optional(),
	withdrawnAt: time.optional(),
	offPlan: offPlan.default([]),
	decisions: z
		.array(
			entity({
				id: id.optional(),
				at: time.optional(),
				status: oneOf(["accepted", "rejected"]),
				reason: text.optional(),
				reasonCode: name.optional(),
				revision: decimal(z.int()).optional(),
				...madeBy,
			}),
		)
		.optional(),
};

const refuseRepeatedIds = ({ stops }, context) => {
	const seen = { stop: new Set(), task: new Set() };
	const check = (what, item, path) => {
		if (seen[what].has(item.id)) {
			const message = `"${item.id}" is the id of another ${what} too`;
			context.addIssue({ code: "custom", path: [...path, "id"], message });
		}
		seen[what].add(item.id);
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
	const tasks = atMost(LIMITS.tasksPerStop, "tasks", z.array(task)).default([]);
	return entity({ ...stopPlan, ...ofStop, tasks });
};

const transportWith = (stop, ofTransport) => {
	const stops = z.array(stop).min(1, "needs at least one stop");
	return entity({
		...transportPlan,
		...ofTransport,
		stops: atMost(LIMITS.stopsPerTransport, "stops", stops),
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

const workedStop = stopWith(stopHistory, { results });

/** A plan with what has happened so far, read into the form that `applyRecords` takes. */
export const transportSchema = checkedAndOrdered(
	transportWith(workedStop, transportHistory),
).transform(adoptTransport);

const withUnreadStops = transportWith(z.unknown(), transportHistory);
const withReadStops = checkedAndOrdered(z.unknown());

/** `read(transportSchema, input)`, a stop at a time. */
export function* readTransportInSteps(input) {
	const parts = yield* readInSteps(withUnreadStops, input, "stops", workedStop);
	const { value, error } = parts.error ? parts : read(withReadStops, parts.value);
	return error ? { error } : { value: yield* adoptInSteps(value) };
}

/** All that a driver is told of a transport that is no longer theirs. */
export const withdrawalSchema = entity({ id, withdrawnAt: time });
