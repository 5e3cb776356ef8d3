import { z } from "zod";
import { LIMITS } from "../limits.js";
import { atMost, entity, flag, name, optional } from "../schemas/fields.js";

const YES_OR_NO = [{ value: "yes" }, { value: "no", problem: true }];

const option = entity({
	value: name.describe("The result's value, if this is picked."),
	label: optional(name, "What the driver reads. Default: the value."),
	problem: optional(flag, "Picking it is a problem."),
});

export const optionsOf = ({ options }) => (options?.length > 0 ? options : YES_OR_NO);

export const pickedOption = (asked, { value }) =>
	optionsOf(asked).find(one => one.value === value);

export const choice = {
	icon: "checkbox-outline",
	input: "option",
	fields: {
		options: optional(
			atMost(LIMITS.optionsPerTask, "options", z.array(option)),
			"A choice's answers. Default: yes, and no as a problem.",
		),
	},
	problem: (asked, result) => {
		const picked = pickedOption(asked, result);
		return !picked || picked.problem ? "answer" : undefined;
	},
	agree: (a, b) => a.value === b.value,
};
