import { z } from "zod";
import { amount, optional } from "../schemas/fields.js";
import { quantity } from "./amount.js";

export const reading = {
	icon: "thermometer-outline",
	input: "number",
	reasons: ["no_instrument", "unreachable"],
	fields: {
		unit: quantity.fields.unit,
		min: optional(amount(z.number()), "A reading below this is a problem."),
		max: optional(amount(z.number()), "A reading above this is a problem."),
	},
	problem: ({ min = -Infinity, max = Infinity }, { number }) =>
		number < min || number > max ? "bounds" : undefined,
	agree: (a, b) => a.number === b.number,
};
