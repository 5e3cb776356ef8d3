import { z } from "zod";
import { fieldName } from "../contract/read.js";
import { id } from "../contract/schemas/fields.js";
import { planSchema } from "../contract/schemas/transports.js";
import { TASK } from "../contract/taskKinds/kinds.js";
import { listVehicles } from "./fleet.js";
import { readOrRefuse } from "./refusal.js";

export const PLAN_SHAPE = z.toJSONSchema(planSchema, { io: "input" });
export const KNOWN_KINDS = Object.values(TASK);

function* unknownFields(value, { properties = {}, items }, path) {
	if (typeof value !== "object" || value === null) return;
	for (const [key, part] of Object.entries(value)) {
		if (items) yield* unknownFields(part, items, [...path, Number(key)]);
		else if (Object.hasOwn(properties, key))
			yield* unknownFields(part, properties[key], [...path, key]);
		else yield [[...path, key], "is not a known field, and would be left out"];
	}
}

// The plan has its stops by `seq`, and a doubt names them by their place in the input.
function* doubtsAboutStops(input, plan) {
	const planned = new Map(plan.stops.map(stop => [stop.id, stop]));
	const firstWithSeq = new Map();
	for (const [s, given] of input.stops.entries()) {
		const { seq, windowFrom, windowTo, tasks } = planned.get(id.parse(given.id));
		if (firstWithSeq.has(seq)) {
			yield [
				["stops", s, "seq"],
				`is ${seq}, the same as in stops[${firstWithSeq.get(seq)}]`,
			];
		} else firstWithSeq.set(seq, s);
		if (windowTo < windowFrom) yield [["stops", s, "windowTo"], "is before windowFrom"];
		for (const [t, { kind }] of tasks.entries()) {
			if (KNOWN_KINDS.includes(kind)) continue;
			yield [
				["stops", s, "tasks", t, "kind"],
				`"${kind}" is none of: ${KNOWN_KINDS.join(", ")}`,
			];
		}
	}
}

/** What is probably a slip in a plan that would be taken, as `{path, message}`. */
export const doubtsAboutPlan = (desk, input) => {
	const plan = readOrRefuse(planSchema, input);
	const doubts = [
		...unknownFields(input, PLAN_SHAPE, []),
		...doubtsAboutStops(input, plan),
	];
	const { vehicleId } = plan;
	if (vehicleId && !listVehicles(desk).some(vehicle => vehicle.id === vehicleId)) {
		doubts.unshift([["vehicleId"], `"${vehicleId}" is not a vehicle of this fleet`]);
	}
	return doubts.map(([path, fault]) => ({
		path,
		message: `${fieldName(path)} ${fault}`,
	}));
};
