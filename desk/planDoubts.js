import { isEqual, uniq } from "es-toolkit";
import { z } from "zod";
import { indexById } from "../contract/indexById.js";
import { fieldName } from "../contract/read.js";
import { hasPosition } from "../contract/rules/place.js";
import { id } from "../contract/schemas/fields.js";
import { planSchema } from "../contract/schemas/transports.js";
import { numberFault, TASK } from "../contract/taskKinds/kinds.js";
import { isInPlan } from "./audiences.js";
import { listVehicles, requireDriver } from "./fleet.js";
import { readOrRefuse } from "./refusal.js";
import { findOrder, viewOfOrder } from "./transportViews.js";

export const PLAN_SHAPE = z.toJSONSchema(planSchema, { io: "input" });
export const KNOWN_KINDS = Object.values(TASK);

function* unknownFields(value, { properties = {}, items }, path) {
	if (typeof value !== "object" || value === null) return;
	for (const [key, part] of Object.entries(value)) {
		if (items) yield* unknownFields(part, items, [...path, Number(key)]);
		else if (Object.hasOwn(properties, key))
			yield* unknownFields(part, properties[key], [...path, key]);
		else yield [[...path, key], "is not a known field, and is left out"];
	}
}

function* doubtsAboutTask(task) {
	const { kind, expectedNumber, min, max } = task;
	if (!KNOWN_KINDS.includes(kind))
		yield ["kind", `"${kind}" is none of: ${KNOWN_KINDS.join(", ")}`];
	const fault = numberFault({ number: expectedNumber }, task);
	if (fault) yield ["expectedNumber", `can't be recorded: an amount ${fault}`];
	if (max < min) yield ["max", "is below min"];
}

/** `visited` is the stop as it was planned so far, if a driver has been there. */
function* doubtsAboutStop(stop, visited, now) {
	const { lat, lon, windowFrom, windowTo } = stop;
	if (windowTo < windowFrom) yield ["windowTo", "is before windowFrom"];
	else if (windowTo < now && !visited) yield ["windowTo", "is in the past"];
	if ((lat ?? lon) !== undefined && !hasPosition(stop)) {
		const given = `${lat ?? "missing"}, ${lon ?? "missing"}`;
		yield [
			"lat",
			`and lon are ${given}, so the stop has no position and is found by its address`,
		];
	}
	for (const field of visited ? uniq([stop, visited].flatMap(Object.keys)) : [])
		if (field !== "seq" && !isEqual(stop[field], visited[field]))
			yield [field, "has changed, though a driver has been to this stop"];
}

const visitedStops = (desk, order) => {
	const worked = order && viewOfOrder(desk, order).transport.stops;
	return order?.plan.stops.filter((_, index) => worked[index].visits.length > 0) ?? [];
};

// The plan has its stops by `seq`, and a doubt names them by their index in the input.
function* doubtsAboutStops(desk, input, plan) {
	const planned = indexById(plan.stops);
	const visited = indexById(visitedStops(desk, findOrder(desk, plan.id)));
	const firstWithSeq = new Map();
	for (const [s, given] of input.stops.entries()) {
		const stop = planned.get(id.parse(given.id));
		const { seq, tasks } = stop;
		if (!firstWithSeq.has(seq)) firstWithSeq.set(seq, s);
		else
			yield [
				["stops", s, "seq"],
				`is ${seq}, the same as in stops[${firstWithSeq.get(seq)}]`,
			];
		for (const [field, fault] of doubtsAboutStop(
			stop,
			visited.get(stop.id),
			desk.timeNow(),
		))
			yield [["stops", s, field], fault];
		for (const [t, task] of tasks.entries())
			for (const [field, fault] of doubtsAboutTask(task))
				yield [["stops", s, "tasks", t, field], fault];
	}
	for (const stopId of visited.keys())
		if (!planned.has(stopId))
			yield [["stops"], `lacks "${stopId}", which a driver has been to`];
}

function* doubtsAboutFleet(desk, { driverId, vehicleId }) {
	if (!isInPlan(requireDriver(desk, driverId), "transports"))
		yield [["driverId"], `"${driverId}" has the basic plan, and is sent no transports`];
	if (vehicleId && !indexById(listVehicles(desk)).has(vehicleId))
		yield [["vehicleId"], `"${vehicleId}" is not a vehicle of this fleet`];
}

/** What is probably a slip in a plan that would be taken, as `{path, message}`. */
export const doubtsAboutPlan = (desk, input) => {
	const plan = readOrRefuse(planSchema, input);
	return [
		...doubtsAboutFleet(desk, plan),
		...doubtsAboutStops(desk, input, plan),
		...unknownFields(input, PLAN_SHAPE, []),
	].map(([path, fault]) => ({ path, message: `${fieldName(path)} ${fault}` }));
};
