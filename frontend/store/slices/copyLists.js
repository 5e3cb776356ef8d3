import { millisecondsInDay } from "date-fns/constants";
import { entriesIn, filterPages } from "./copyPages.js";

const byId = entry => entry.id;

/** The lists that the phone keeps in pages: each entry's key, its time, and for how long. */
export const PAGED_LISTS = {
	messages: { keyOf: byId, timeOf: message => message.sentAt, days: 90 },
	directives: { keyOf: byId, timeOf: directive => directive.validUntil, days: 8 },
	statuses: {
		keyOf: byId,
		timeOf: status => status.start,
		days: 15,
		// The open status must stay, however many manual records are newer.
		setsAge: status => !status.manual && !status.removed,
	},
	refuels: { keyOf: byId, timeOf: refuel => refuel.at, days: 400 },
	couplings: { keyOf: byId, timeOf: coupling => coupling.uncoupledAt, days: 8 },
	tachoSnapshots: {
		keyOf: ({ vehicleId, at }) => `${at} ${vehicleId}`,
		timeOf: snapshot => snapshot.at,
		days: 8,
	},
	temperatures: {
		keyOf: ({ vehicleId, sensor, at }) => `${at} ${vehicleId}\n${sensor}`,
		timeOf: reading => reading.at,
		days: 8,
	},
};

/** Age counts back from the newest entry too, so that a wrong clock empties no list. */
export const dropOldEntries = (pages, { timeOf, days, setsAge = () => true }, now) => {
	const newest = entriesIn(pages)
		.filter(setsAge)
		.reduce((latest, entry) => (timeOf(entry) > latest ? timeOf(entry) : latest), "");
	if (!newest) return pages;
	const horizon = new Date(
		Math.min(now, Date.parse(newest)) - days * millisecondsInDay,
	).toISOString();
	return filterPages(pages, entry => !(timeOf(entry) < horizon));
};
