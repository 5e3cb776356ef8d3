import { isUnread } from "../../../contract/vocabulary.js";
import { isOlderThan, unlessIdleFor } from "./ageing.js";
import { changeEntries, entriesIn } from "./pages.js";

const byId = entry => entry.id;

const datedBy = (field, days) => (entry, now) =>
	isOlderThan(days, Date.parse(entry[field]), now) ? undefined : entry;

const idleFor = (days, isInUse) => (entry, now, pages) =>
	isInUse(entry, pages) ? entry : unlessIdleFor(days, entry, now);

// The next refuel's odometer is held against the last one, however old.
const isRecentRefuel = (refuel, pages) => pages.at(-1).entries.includes(refuel);

/**
 * The lists that the phone keeps in pages: each entry's key, and what a sweep leaves of it.
 * Only what dispatch has dated goes by its own date.
 */
export const PAGED_LISTS = {
	messages: { keyOf: byId, sweep: idleFor(90, isUnread) },
	directives: { keyOf: byId, sweep: datedBy("validUntil", 8) },
	statuses: { keyOf: byId, sweep: idleFor(15, ({ end, removed }) => !end && !removed) },
	refuels: { keyOf: byId, sweep: idleFor(400, isRecentRefuel) },
	couplings: { keyOf: byId, sweep: idleFor(8, ({ uncoupledAt }) => !uncoupledAt) },
	tachoSnapshots: {
		keyOf: ({ vehicleId, at }) => `${at} ${vehicleId}`,
		sweep: datedBy("at", 8),
	},
	temperatures: {
		keyOf: ({ vehicleId, sensor, at }) => `${at} ${vehicleId}\n${sensor}`,
		sweep: datedBy("at", 8),
	},
};

export const entriesOfList = (pages, list) => entriesIn(pages, PAGED_LISTS[list].keyOf);

export const sweepList = (pages, { sweep }, now) =>
	changeEntries(pages, entry => sweep(entry, now, pages));
