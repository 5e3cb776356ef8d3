import { z } from "zod";
import { LIMITS } from "../limits.js";
import { amount, optional } from "../schemas/fields.js";
import { quantity } from "./amount.js";

const isOutOfBounds = ({ min = -Infinity, max = Infinity }, number) =>
	number < min || number > max;

export const reading = {
	icon: "thermometer-outline",
	fields: {
		unit: quantity.fields.unit,
		min: optional(amount(z.number()), "A reading below this is a problem."),
		max: optional(amount(z.number()), "A reading above this is a problem."),
	},
	problem: (asked, { number }) => (isOutOfBounds(asked, number) ? "bounds" : undefined),
	numberFault: (_asked, number) =>
		Math.abs(number) > LIMITS.quantity
			? `must be within ${LIMITS.quantity} of 0`
			: undefined,
	agree: (a, b) => a.number === b.number,
};
