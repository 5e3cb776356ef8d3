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

/* A doubt is the path to a field, and last what is wrong with it. */

const within = (path, doubts) => Array.from(doubts, doubt => [...path, ...doubt]);

function* unknownFields(value, { properties = {}, items }) {
	if (typeof value !== "object" || value === null) return;
	for (const [key, part] of Object.entries(value)) {
		if (items) yield* within([Number(key)], unknownFields(part, items));
		else if (Object.hasOwn(properties, key))
			yield* within([key], unknownFields(part, properties[key]));
		else yield [key, "is not a known field, and is left out"];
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
		const given = `and lon are ${lat ?? "missing"}, ${lon ?? "missing"}`;
		yield ["lat", `${given}, so the stop has no position and is found by its address`];
	}
	for (const field of visited ? uniq([stop, visited].flatMap(Object.keys)) : [])
		if (field !== "seq" && !isEqual(stop[field], visited[field]))
			yield [field, "has changed, though a driver has been to this stop"];
	for (const [index, task] of stop.tasks.entries())
		yield* within(["tasks", index], doubtsAboutTask(task));
}

const visitedStops = (desk, order) => {
	const worked = order && viewOfOrder(desk, order).transport.stops;
	return order?.plan.stops.filter((_, index) => worked[index].visits.length > 0) ?? [];
};

// The plan has its stops by `seq`, and a doubt names them by their index in the input.
function* doubtsAboutStops(desk, input, plan) {
	const planned = indexById(plan.stops);
	const visited = indexById(visitedStops(desk, findOrder(desk, plan.id)));
	const stops = input.stops.map(given => planned.get(id.parse(given.id)));
	const firstWithSeq = new Map(stops.map(({ seq }, index) => [seq, index]).reverse());
	for (const [index, stop] of stops.entries()) {
		const first = firstWithSeq.get(stop.seq);
		if (first < index)
			yield [index, "seq", `is ${stop.seq}, the same as in stops[${first}]`];
		yield* within([index], doubtsAboutStop(stop, visited.get(stop.id), desk.timeNow()));
	}
	for (const stopId of visited.keys())
		if (!planned.has(stopId)) yield [`lacks "${stopId}", which a driver has been to`];
}

function* doubtsAboutFleet(desk, { driverId, vehicleId }) {
	if (!isInPlan(requireDriver(desk, driverId), "transports"))
		yield ["driverId", `"${driverId}" has the basic plan, and is sent no transports`];
	if (vehicleId && !indexById(listVehicles(desk)).has(vehicleId))
		yield ["vehicleId", `"${vehicleId}" is not a vehicle of this fleet`];
}

/** What is probably a slip in a plan that would be taken, as `{path, message}`. */
export const doubtsAboutPlan = (desk, input) => {
	const plan = readOrRefuse(planSchema, input);
	return [
		...doubtsAboutFleet(desk, plan),
		...within(["stops"], doubtsAboutStops(desk, input, plan)),
		...unknownFields(input, PLAN_SHAPE),
	].map(doubt => {
		const path = doubt.slice(0, -1);
		return { path, message: `${fieldName(path)} ${doubt.at(-1)}` };
	});
};
