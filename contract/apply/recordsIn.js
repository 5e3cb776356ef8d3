import { definedFields } from "../definedFields.js";
import { mapInSteps } from "../steps.js";
import { KIND } from "../vocabulary.js";

const recordOf = (kind, entry, ids) => {
	const {
		id,
		at,
		doneAt,
		driverId,
		driverName,
		earlierOffer,
		takenOver,
		late,
		...fields
	} = entry;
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
		...as(
			KIND.result,
			stop.tasks.flatMap(task => task.results),
		),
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
