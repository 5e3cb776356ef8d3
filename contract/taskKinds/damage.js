import { isNone } from "../vocabulary.js";

export const damage = {
	icon: "search-outline",
	input: "damage",
	problem: (_asked, result) => (isNone(result) ? undefined : "damage"),
	agree: (a, b) => isNone(a) === isNone(b),
};
