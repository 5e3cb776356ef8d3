import { button } from "./parts.js";
import { askFor, ROWS_AT_FIRST } from "./refresh.js";
import { state } from "./state.js";

/** The rows to show of a list that is newest first, and a button if that leaves some out. */
export const newestOf = (name, list, step = ROWS_AT_FIRST) => {
	const count = state.rowsAsked[name] ?? step;
	const askMore = () =>
		askFor({ rowsAsked: { ...state.rowsAsked, [name]: count + step } });
	return [
		list.slice(0, count),
		list.length > count && button(`Show more ${name}`, askMore),
	];
};
