import { el } from "./dom.js";

const FETCHED_AT_FIRST = 500;
// More is fetched than is shown, which tells whether there is more.
const FETCHED_BEYOND = 100;

export const paging = new EventTarget();
const asked = new Map();

/** How many rows have been asked for, by list. A redraw depends on it. */
export const rowsAsked = () => [...asked];

export const newestQuery = () =>
	`?last=${Math.max(FETCHED_AT_FIRST, ...asked.values()) + FETCHED_BEYOND}`;

export const forgetPaging = () => asked.clear();

/** The rows to show of a list that is newest first, and a button if that leaves some out. */
export const newestOf = (name, entries, step = FETCHED_AT_FIRST) => {
	const count = asked.get(name) ?? step;
	const click = () => {
		asked.set(name, count + step);
		paging.dispatchEvent(new Event("more"));
	};
	const more =
		entries.length > count &&
		el("button", { type: "button", click }, `Show more ${name}`);
	return [entries.slice(0, count), more];
};
