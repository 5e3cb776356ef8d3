import { compact, differenceBy, intersectionBy, isEqual, pick } from "es-toolkit";
import { indexById } from "../../../contract/indexById.js";
import { askedFields } from "../../../contract/taskKinds/kinds.js";
import {
	describeExpected,
	describeWindow,
	dotted,
	stopTitle,
	taskTitle,
} from "../../../contract/words/results.js";
import { countOf } from "./countOf.js";

const NAMED_TASKS = 3;
const TASK_FIELDS = ["id", "required", ...Object.keys(askedFields)];

const TRANSPORT_CHANGES = [
	[["reference"], ({ reference }) => `The reference is now: ${reference || "none"}`],
	[["cargo"], ({ cargo }) => `The cargo is now: ${cargo || "not given"}`],
	[["notes"], ({ notes }) => `The notes are now: ${notes || "none"}`],
	[["routePolyline"], () => "The route has changed."],
	[["vehicleId"], () => "The vehicle has changed."],
];

const STOP_CHANGES = [
	[["name"], (_, before) => `in place of ${stopTitle(before)}`],
	[
		["address", "lat", "lon"],
		({ address }, before) =>
			address === before.address ? "new position on the map" : `new address, ${address}`,
	],
	[
		["windowFrom", "windowTo", "timeZone"],
		stop =>
			(stop.windowFrom ?? stop.windowTo)
				? `new time, ${describeWindow(stop, 0)}`
				: "any time will do",
	],
	[["kind"], ({ kind }) => `now a stop to ${kind ?? "call at"}`],
	[
		["reference", "cargo"],
		({ reference, cargo }) =>
			`the goods are now ${dotted(reference, cargo) || "not given"}`,
	],
	[
		["contactName", "contactPhone"],
		({ contactName, contactPhone }) =>
			(contactName ?? contactPhone)
				? `the contact is now ${dotted(contactName, contactPhone)}`
				: "no contact any more",
	],
	[["instructions"], ({ instructions = "none" }) => `new instructions, ${instructions}`],
];

const fieldsOf = rules => ["id", "status", ...rules.flatMap(([fields]) => fields)];

/** As much of a transport as `describePlanChanges` compares. */
export const outlineOf = transport => ({
	...pick(transport, ["withdrawnAt", "isLost", ...fieldsOf(TRANSPORT_CHANGES)]),
	stops: transport.stops.map(stop => ({
		...pick(stop, fieldsOf(STOP_CHANGES)),
		tasks: stop.tasks.map(task => pick(task, TASK_FIELDS)),
	})),
});

const differ = (before, after, fields) =>
	fields.some(
		field => before[field] !== after[field] && !isEqual(before[field], after[field]),
	);

const changesBy = (rules, before, after) =>
	rules
		.filter(([fields]) => differ(before, after, fields))
		.map(([, words]) => words(after, before));

const idOf = ({ id }) => id;

const compare = (before, after) => ({
	old: indexById(before),
	added: differenceBy(after, before, idOf),
	removed: differenceBy(before, after, idOf),
	kept: intersectionBy(after, before, idOf),
});

/** A task's title, with what it expects where the title does not say so. */
export const describeTask = task => {
	const [title, expected] = [taskTitle(task), describeExpected(task)];
	return expected && title !== task.expectedCode ? `${title} (${expected})` : title;
};

const taskChanges = (before, after) => {
	const { old, added, removed, kept } = compare(before.tasks, after.tasks);
	const changed = kept.filter(task => differ(old.get(task.id), task, TASK_FIELDS));
	const names = tasks =>
		tasks.length > NAMED_TASKS
			? countOf(tasks.length, "task")
			: tasks.map(taskTitle).join(", ");
	const describeChange = task => {
		const [was, is] = [old.get(task.id), task].map(describeTask);
		return was === is ? `${taskTitle(task)} changed` : `${was} is now ${is}`;
	};
	return compact([
		added.length > 0 && `${names(added)} added`,
		removed.length > 0 && `${names(removed)} removed`,
		...(changed.length > NAMED_TASKS
			? [`${names(changed)} changed`]
			: changed.map(describeChange)),
	]);
};

const GONE = "It is no longer yours. All that you recorded still goes to dispatch.";
const LOST =
	"Dispatch no longer has this transport. If you expect it, ask your dispatcher to send it again.";
const LOST_UNDER_WAY =
	"Dispatch no longer has this transport. Ask your dispatcher to send it again. If it is called off, set your Accept aside in the Outbox.";

// One that the driver's own work finishes is not `closedByDispatch`.
const isCalledDone = (before, after) =>
	after.closedByDispatch && before.status !== "done";

/** What the dispatcher changed between two versions of a transport, a line each. */
export const describePlanChanges = (before, after) => {
	if (after.withdrawnAt) return before.withdrawnAt ? [] : [after.isLost ? LOST : GONE];
	const { old, added, removed, kept } = compare(before.stops, after.stops);
	const keptInOldOrder = intersectionBy(before.stops, after.stops, idOf);
	const stopChanges = stop =>
		compact([
			...changesBy(STOP_CHANGES, old.get(stop.id), stop),
			...taskChanges(old.get(stop.id), stop),
			isCalledDone(old.get(stop.id), stop) && "dispatch has marked it done",
		]).map(change => `${stopTitle(stop)}: ${change}`);

	return compact([
		after.isLost && !before.isLost && LOST_UNDER_WAY,
		isCalledDone(before, after) && "Dispatch has marked it done.",
		...added.map(stop => `Stop added: ${stopTitle(stop)}`),
		...removed.map(stop => `Stop removed: ${stopTitle(stop)}`),
		!isEqual(kept.map(idOf), keptInOldOrder.map(idOf)) && "The stops are in a new order.",
		...kept.filter(stop => stop !== old.get(stop.id)).flatMap(stopChanges),
		...changesBy(TRANSPORT_CHANGES, before, after),
	]);
};
