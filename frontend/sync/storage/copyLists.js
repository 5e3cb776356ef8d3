import { millisecondsInDay } from "date-fns/constants";
import { isUnread } from "../../../contract/vocabulary.js";
import { entriesIn } from "./pages.js";
import { KEPT_DAYS, unlessIdleFor } from "../../utils/rules/ageing.js";

const byId = entry => entry.id;

// The times are all in UTC, and comparing a week of readings as text is quicker than parsing them.
const datedBy = (field, days) => now => {
	const oldest = new Date(now - days * millisecondsInDay).toISOString();
	return entry => (entry[field] < oldest ? undefined : entry);
};

const idleFor = (days, isInUse) => (now, pages) => entry =>
	isInUse(entry, pages) ? entry : unlessIdleFor(days, entry, now);

// The next refuel's odometer is held against the last one, however old.
const isRecentRefuel = (refuel, pages) => pages.at(-1).entries.includes(refuel);

/**
 * The lists that the phone keeps in pages: each entry's key, and what a sweep leaves of it.
 * Only what dispatch has dated goes by its own date.
 */
export const PAGED_LISTS = {
	messages: { keyOf: byId, sweep: idleFor(KEPT_DAYS.messages, isUnread) },
	directives: { keyOf: byId, sweep: datedBy("validUntil", KEPT_DAYS.directives) },
	statuses: {
		keyOf: byId,
		sweep: idleFor(KEPT_DAYS.statuses, ({ end, removed }) => !end && !removed),
	},
	refuels: { keyOf: byId, sweep: idleFor(KEPT_DAYS.refuels, isRecentRefuel) },
	couplings: {
		keyOf: byId,
		sweep: idleFor(KEPT_DAYS.couplings, ({ uncoupledAt }) => !uncoupledAt),
	},
	tachoSnapshots: {
		keyOf: ({ vehicleId, at }) => `${at} ${vehicleId}`,
		sweep: datedBy("at", KEPT_DAYS.readings),
	},
	temperatures: {
		keyOf: ({ vehicleId, sensor, at }) => `${at} ${vehicleId}\n${sensor}`,
		sweep: datedBy("at", KEPT_DAYS.readings),
	},
};

export const entriesOfList = (pages, list) => entriesIn(pages, PAGED_LISTS[list].keyOf);
