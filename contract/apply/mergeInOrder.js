import { isEqual, pickBy } from "es-toolkit";
import { byEntryTime } from "./order.js";

const filledIn = (known, entry) => {
	// An empty list is what reading makes of one that a service left out.
	const more = pickBy(
		entry,
		(value, field) => value?.length !== 0 && !isEqual(value, known[field]),
	);
	return Object.keys(more).length === 0 ? known : { ...known, ...more };
};

/** Adds entries in time order. One that is there is filled in, since a service may keep only part of it. */
export const mergeInOrder = (list, entries) => {
	if (entries.length === 0) return list;
	const byId = new Map(list.map(entry => [entry.id ?? entry, entry]));
	for (const entry of entries)
		byId.set(entry.id, byId.has(entry.id) ? filledIn(byId.get(entry.id), entry) : entry);
	const merged = [...byId.values()];
	return merged.every((entry, index) => entry === list[index])
		? list
		: merged.sort(byEntryTime);
};
