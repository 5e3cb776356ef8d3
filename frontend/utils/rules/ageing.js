import { millisecondsInDay } from "date-fns/constants";

/** For how many days the phone keeps each thing. */
export const KEPT_DAYS = {
	sentWork: 7,
	finishedTransports: 7,
	unfinishedTransports: 60,
	notices: 30,
	drafts: 30,
	readings: 8,
	directives: 8,
	couplings: 8,
	statuses: 15,
	messages: 90,
	refuels: 400,
};

export const isOlderThan = (days, time, now) => now - time > days * millisecondsInDay;

/**
 * What a sweep leaves of something: nothing, once it has not changed for that many days.
 * The count starts at the first sweep after a change, and `now` is the service's time, so
 * no date from a wrong clock can make anything old.
 */
export const unlessIdleFor = (days, kept, now) => {
	if (kept.idleSince === undefined) return { ...kept, idleSince: now };
	return isOlderThan(days, kept.idleSince, now) ? undefined : kept;
};
