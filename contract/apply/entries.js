import { definedFields } from "../definedFields.js";
import { mapInSteps } from "../steps.js";
import { KIND } from "../vocabulary.js";

/* A record as an entry of a transport's lists, and such an entry as a record again. */

const STEPS = { [KIND.arrived]: "arrived", [KIND.departed]: "departed" };
const DECISIONS = { [KIND.accepted]: "accepted", [KIND.rejected]: "rejected" };
const RESULT_LISTS = {
	[KIND.result]: "results",
	[KIND.damage]: "damages",
	[KIND.extraLabel]: "extras",
	[KIND.goodsLeft]: "goodsLeft",
};

/** Which of a stop's lists a record goes into. `results` are its task's. */
export const listOf = ({ kind, payload }) => {
	if (kind === KIND.undone) return payload.step === "result" ? "takeBacks" : "undos";
	return kind === KIND.reopened ? "reopenings" : (RESULT_LISTS[kind] ?? "visits");
};

/** It keeps what the service stamped on the record. */
export const entryOf = ({ kind, at, payload, receivedAt, ...stamps }) => {
	const { transportId, stopId, outcome, ...fields } = payload;
	const own = RESULT_LISTS[kind]
		? { doneAt: at, mediaIds: payload.mediaIds ?? [] }
		: { at, step: STEPS[kind] ?? payload.step, status: DECISIONS[kind] };
	return definedFields({ ...fields, ...stamps, ...own });
};

const recordOf = (kind, { id, at, doneAt, ...entry }, ids) => {
	const { driverId, driverName, earlierOffer, takenOver, late, ...fields } = entry;
	const stamps = definedFields({ driverId, driverName, earlierOffer, takenOver, late });
	return { id, kind, at: at ?? doneAt, payload: { ...fields, ...ids }, ...stamps };
};

const recordsAt = stop => {
	const ids = { transportId: stop.transportId, stopId: stop.id };
	const as = (kind, entries) => entries.map(entry => recordOf(kind, entry, ids));
	return [
		...stop.visits.map(visit => recordOf(KIND[visit.step], visit, ids)),
		...as(KIND.undone, [...stop.undos, ...stop.takeBacks]),
		...as(KIND.reopened, stop.reopenings),
		...stop.tasks.flatMap(task => as(KIND.result, task.results)),
		...as(KIND.damage, stop.damages),
		...as(KIND.extraLabel, stop.extras),
		...as(KIND.goodsLeft, stop.goodsLeft),
	];
};

/** The records that a transport's entries came from. One that a service only implied has no id. */
export function* recordsIn({ id: transportId, decisions, offPlan, stops }) {
	return [
		...decisions.map(one => recordOf(KIND[one.status], one, { transportId })),
		...offPlan,
		...(yield* mapInSteps(stops, recordsAt)).flat(),
	];
}
