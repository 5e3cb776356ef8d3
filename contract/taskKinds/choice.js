import { z } from "zod";
import { LIMITS } from "../limits.js";
import { atMost, entity, flag, name } from "../schemas/fields.js";

const YES_OR_NO = [{ value: "yes" }, { value: "no", problem: true }];

const option = entity({ value: name, label: name.optional(), problem: flag.optional() });

export const optionsOf = ({ options }) => (options?.length > 0 ? options : YES_OR_NO);

export const pickedOption = (asked, { value }) =>
	optionsOf(asked).find(one => one.value === value);

export const choice = {
	icon: "checkbox-outline",
	fields: {
		options: atMost(LIMITS.optionsPerTask, "options", z.array(option)).optional(),
	},
	problem: (asked, result) => {
		const picked = pickedOption(asked, result);
		return !picked || picked.problem ? "answer" : undefined;
	},
	agree: (a, b) => a.value === b.value,
};
