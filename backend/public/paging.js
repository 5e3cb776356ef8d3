import { button } from "./parts.js";
import { askFor, state } from "./state.js";

const FETCHED_AT_FIRST = 500;
// More is fetched than is shown, which tells whether there is more.
const FETCHED_BEYOND = 100;

export const newestQuery = () =>
	`?last=${Math.max(FETCHED_AT_FIRST, ...Object.values(state.rowsAsked)) + FETCHED_BEYOND}`;

/** The rows to show of a list that is newest first, and a button if that leaves some out. */
export const newestOf = (name, list, step = FETCHED_AT_FIRST) => {
	const count = state.rowsAsked[name] ?? step;
	const askMore = () =>
		askFor({ rowsAsked: { ...state.rowsAsked, [name]: count + step } });
	return [
		list.slice(0, count),
		list.length > count && button(`Show more ${name}`, askMore),
	];
};
