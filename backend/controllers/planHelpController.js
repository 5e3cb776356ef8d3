import { parse } from "@humanwhocodes/momoa";
import { z } from "zod";
import { KNOWN_KINDS, PLAN_SHAPE } from "../../desk/planDoubts.js";
import { readOrRefuse } from "../../desk/refusal.js";

const DOUBTS_SHOWN = 20;

const partOf = ({ value }, step) =>
	value.elements?.[step] ??
	value.members?.findLast(({ name }) => (name.value ?? name.name) === step);

/** The first of a plan's doubts, each with where its field starts and ends in the plan's `text`. */
export const doubtsInText = (desk, plan, text) => {
	const all = desk.doubtsAboutPlan(plan);
	const whole = all.length > 0 && { value: parse(text, { mode: "json5" }).body };
	const doubts = all.slice(0, DOUBTS_SHOWN).map(({ path, message }) => {
		const { start, end } = path.reduce(
			(node, step) => partOf(node, step) ?? node,
			whole,
		).loc;
		return { message, start: start.offset, end: end.offset };
	});
	return { doubts, more: all.length - doubts.length };
};

// A change may leave its id to the address.
export const checkPlan = desk => (req, res) => {
	const plan = {
		id: req.query.id || "any",
		...readOrRefuse(z.looseObject({}), req.body),
	};
	res.json(doubtsInText(desk, plan, req.pasted));
};

const TYPE_WORDS = {
	string: "text",
	integer: "whole number",
	boolean: "true or false",
	array: "list of:",
};

const kindOf = field =>
	field.enum?.join(" or ") ??
	(field.format === "date-time"
		? "time with Z or an offset"
		: (TYPE_WORDS[field.type] ?? field.type));

const fieldLines = ({ properties = {}, required = [] }, indent = "") =>
	Object.entries(properties).flatMap(([name, field]) => [
		`${indent}${name}${required.includes(name) ? " *" : ""}`.padEnd(28) + kindOf(field),
		...fieldLines(field.items ?? field, `${indent}    `),
	]);

const FIELDS = [
	"The fields of a transport. Those with * are needed.\n",
	...fieldLines(PLAN_SHAPE),
	`\nA task's kind is one of: ${KNOWN_KINDS.join(", ")}.\n`,
].join("\n");

export const listPlanFields = (_req, res) => res.type("text").send(FIELDS);
