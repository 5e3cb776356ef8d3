import { millisecondsInHour } from "date-fns/constants";
import { sortBy } from "es-toolkit";
import {
	currentStop,
	isOffer,
	isPostponed,
	isUnderWay,
	needsDriver,
} from "./transportRules.js";
import { lastCall } from "./visitTimes.js";

// A stop that opens this soon is worth setting off for.
const SOON_MS = 2 * millisecondsInHour;
const NEVER = Number.MAX_SAFE_INTEGER;

const rankOf = (transport, now) => {
	const stop = currentStop(transport);
	const toDo = transport.stops.filter(({ status }) => status !== "done");
	const hasBegun =
		transport.status === "in_progress" || toDo.length < transport.stops.length;
	const opensAt = Date.parse(stop.windowFrom) || now;
	const startsAt = Math.max(opensAt, now + SOON_MS + Number(isPostponed(stop)));
	const deadline = Math.min(NEVER, ...toDo.map(one => Date.parse(one.windowTo) || NEVER));
	return {
		transport,
		startsAt,
		// A load with no deadline still does not wait behind every job that has one.
		dueAt: hasBegun && deadline === NEVER ? now + SOON_MS : deadline,
		isUnbegun: Number(!hasBegun),
		opensAt: Math.max(opensAt, now),
		isUnanswered: Number(isOffer(transport)),
	};
};

/**
 * What the driver has to do or to answer: the stop that they are at; then what can be started
 * now, earliest deadline first, and what is on board before what is not; then the rest, as it
 * opens. `now` is the phone's time, whose error the windows do not share.
 */
export const workInOrder = (transports, now, clockErrorMs = 0) => {
	const last = lastCall(transports, now);
	const here = transports.filter(
		transport =>
			transport.id === last?.transportId &&
			!last.attempt.departure &&
			needsDriver(transport, now) &&
			currentStop(transport) === last.stop,
	);
	const ranked = transports
		.filter(one => (isUnderWay(one) || isOffer(one)) && currentStop(one))
		.filter(one => !here.includes(one))
		.map(one => rankOf(one, now - clockErrorMs));
	const order = ["startsAt", "dueAt", "isUnbegun", "opensAt", "isUnanswered"];
	return [...here, ...sortBy(ranked, order).map(({ transport }) => transport)];
};

/** The stop to go to, of the first job that the driver has accepted. */
export const nextStopKey = (...day) => {
	const transport = workInOrder(...day).find(one => !isOffer(one));
	return transport && { transportId: transport.id, stopId: currentStop(transport).id };
};
