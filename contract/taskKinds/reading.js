import { z } from "zod";
import { LIMITS } from "../limits.js";
import { amount, name } from "../schemas/fields.js";

export const isOutOfBounds = ({ min = -Infinity, max = Infinity }, number) =>
	number < min || number > max;

export const reading = {
	icon: "thermometer-outline",
	fields: {
		unit: name.optional(),
		min: amount(z.number()).optional(),
		max: amount(z.number()).optional(),
	},
	problem: (asked, { number }) => (isOutOfBounds(asked, number) ? "bounds" : undefined),
	numberFault: (_asked, number) =>
		Math.abs(number) > LIMITS.quantity
			? `must be within ${LIMITS.quantity} of 0`
			: undefined,
	agree: (a, b) => a.number === b.number,
};
