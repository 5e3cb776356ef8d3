import { millisecondsInDay } from "date-fns/constants";

/** How long the phone keeps what dispatch has. */
export const HISTORY_DAYS = 7;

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
