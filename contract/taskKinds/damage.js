import { isNone } from "../vocabulary.js";

export const damage = {
	icon: "search-outline",
	problem: (_asked, result) => (isNone(result) ? undefined : "damage"),
	agree: (a, b) => isNone(a) === isNone(b),
};
