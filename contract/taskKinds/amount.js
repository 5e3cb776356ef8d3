import { LIMITS } from "../limits.js";
import { amount, name, notNegative, optional, positive } from "../schemas/fields.js";
import { isNone } from "../vocabulary.js";

// With the codes of UN/ECE Recommendation 20, which other systems write.
const WEIGHT_UNITS = [
	{ symbol: "g", kg: 0.001, code: "grm" },
	{ symbol: "oz", kg: 0.028349523125, code: "onz" },
	{ symbol: "lb", kg: 0.45359237, code: "lbr", also: ["lbs", "pound", "pounds"] },
	{ symbol: "kg", kg: 1, code: "kgm", also: ["kgs"] },
	{ symbol: "dt", kg: 100, code: "dtn" },
	{ symbol: "short tons", kg: 907.18474, code: "stn" },
	{ symbol: "long tons", kg: 1016.0469088, code: "ltn" },
	{ symbol: "t", kg: 1000, code: "tne", also: ["to", "ton", "tons", "tonne", "tonnes"] },
];
// So that 10.3 is within 0.3 of 10.
const ROUNDING = 1e-9;

const BY_NAME = new Map(
	WEIGHT_UNITS.flatMap(one =>
		[one.symbol, one.code, ...(one.also ?? [])].map(name => [name, one]),
	),
);

const weightUnit = unit => BY_NAME.get(unit?.toLowerCase());

/** The unit as people read it: the dispatcher's own word, but `LBR` as lb. */
export const unitOf = ({ kind, unit = kind === "weight" ? "kg" : undefined }) => {
	const known = weightUnit(unit);
	return known && known.code === unit.toLowerCase() ? known.symbol : unit;
};

/** Weighing is never exact, so no difference in it is taken for goods. */
export const isWeighed = ({ kind, unit }) =>
	kind === "weight" || Boolean(weightUnit(unit));

/** Whatever is weighed has the limit on weight, in any unit and under any kind of task. */
export const largestAmount = task =>
	isWeighed(task)
		? Math.floor(LIMITS.weightKg / (weightUnit(task.unit)?.kg ?? 1))
		: LIMITS.quantity;

export const amountFault = (asked, number) => {
	if (number <= 0) return "must be greater than 0";
	const most = largestAmount(asked);
	return number > most
		? `must be at most ${most} ${unitOf(asked) ?? ""}`.trim()
		: undefined;
};

export const differsFromExpected = ({ expectedNumber, tolerance = 0 }, number) =>
	Math.abs(number - expectedNumber) > tolerance + ROUNDING;

export const numberIn = result => result.number ?? (isNone(result) ? 0 : undefined);

export const quantity = {
	icon: "layers-outline",
	input: "amount",
	reasons: [],
	fields: {
		expectedNumber: optional(amount(positive), "The planned quantity or weight."),
		tolerance: optional(amount(notNegative), "How far off it may be and still be clean."),
		unit: optional(name, "Of an amount or reading. A weight's default is kg."),
	},
	isGoods: true,
	problem: (asked, result) => {
		const number = numberIn(result);
		const differs =
			asked.expectedNumber === undefined || number === undefined
				? result.mismatch
				: differsFromExpected(asked, number);
		return differs ? "amount" : undefined;
	},
	agree: (a, b) => a.number === b.number,
};

export const weight = { ...quantity, icon: "scale-outline" };
