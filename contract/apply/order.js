import { indexById } from "../indexById.js";

export const compareText = (a = "", b = "") => (a < b ? -1 : a > b ? 1 : 0);

/** Orders by a time field, and by id within one instant, so that every copy agrees. */
export const byTime = field => (a, b) =>
	compareText(a[field], b[field]) || compareText(a.id, b.id);

/** The earlier of two `{id, at}`, either of which may be missing. */
export const earlier = (a, b) => (a && b ? (byTime("at")(a, b) <= 0 ? a : b) : (a ?? b));

/** Adds the entries that the list lacks, and keeps it in time order. */
export const addInOrder = (list, entries, timeField) => {
	const known = new Set(list.map(entry => entry.id));
	const added = [...indexById(entries).values()].filter(entry => !known.has(entry.id));
	return added.length === 0 ? list : [...list, ...added].sort(byTime(timeField));
};
