import { codesMatch } from "./codes/codesMatch.js";
import { LIMITS } from "./limits.js";

export const TASK = {
	photo: "photo",
	barcode: "barcode",
	signature: "signature",
	quantity: "quantity",
	weight: "weight",
	damage: "damage",
};

// The `value` that says there was no damage, or none of the goods.
export const NONE = "none";

export const isNone = ({ value }) => value?.trim().toLowerCase() === NONE;

const KG_PER_UNIT = new Map(
	[
		[0.001, "g"],
		[0.45359237, "lb lbs"],
		[1, "kg kgs"],
		[1000, "t to ton tons tonne tonnes"],
	].flatMap(([kg, units]) => units.split(" ").map(unit => [unit, kg])),
);
// So that 10.3 is within 0.3 of 10.
const ROUNDING = 1e-9;

export const unitOf = ({ kind, unit }) =>
	unit ?? (kind === TASK.weight ? "kg" : undefined);

/** Whatever is weighed has the limit on weight, in any unit and under any kind of task. */
export const largestAmount = ({ kind, unit }) => {
	const kg = KG_PER_UNIT.get(unit?.toLowerCase()) ?? (kind === TASK.weight && 1);
	return kg ? Math.floor(LIMITS.weightKg / kg) : LIMITS.quantity;
};

/** Why a result's number is too large for its task, if it is. */
export const excessOf = ({ number, unit }, task = {}) => {
	const measure = { kind: task.kind, unit: unit ?? task.unit };
	const most = largestAmount(measure);
	return number > most
		? `must be at most ${most} ${unitOf(measure) ?? ""}`.trim()
		: undefined;
};

export const differsFromExpected = ({ expectedNumber, tolerance = 0 }, number) =>
	Math.abs(number - expectedNumber) > tolerance + ROUNDING;

const flagged = (_asked, { mismatch }) => (mismatch ? "mismatch" : undefined);

const amount = {
	isGoods: true,
	problem: (asked, result) => {
		const number = result.number ?? (isNone(result) ? 0 : undefined);
		const differs =
			asked.expectedNumber === undefined || number === undefined
				? result.mismatch
				: differsFromExpected(asked, number);
		return differs ? "amount" : undefined;
	},
	agree: (a, b) => a.number === b.number,
};

/*
 *   name, action            what it is called, and the button that leads to it
 *   problem(asked, result)  what is wrong with a result that was done
 *   agree(a, b)             whether two results say the same; they always do if left out
 *   isGoods                 whether a result means that goods changed hands
 */
const KINDS = new Map(
	Object.entries({
		[TASK.photo]: { name: "Photo", action: "Take photo", problem: flagged },
		[TASK.barcode]: {
			name: "Barcode",
			action: "Scan labels",
			isGoods: true,
			problem: ({ expectedCode }, { value, mismatch }) =>
				mismatch || (expectedCode && value && !codesMatch(expectedCode, value))
					? "mismatch"
					: undefined,
			agree: (a, b) =>
				a.value === b.value ||
				codesMatch(a.value, b.value) ||
				codesMatch(b.value, a.value),
		},
		[TASK.signature]: {
			name: "Signature",
			action: "Get signature",
			problem: (_asked, { note }) => (note ? "remark" : undefined),
		},
		[TASK.quantity]: { name: "Quantity", action: "Enter quantity", ...amount },
		[TASK.weight]: { name: "Weight", action: "Enter weight", ...amount },
		[TASK.damage]: {
			name: "Damage check",
			action: "Check for damage",
			problem: (_asked, result) => (isNone(result) ? undefined : "damage"),
			agree: (a, b) => isNone(a) === isNone(b),
		},
	}),
);

/** A kind that the app does not know can still be marked blocked. */
export const rulesOf = ({ kind }) =>
	KINDS.get(kind) ?? { name: `Task: ${kind}`, problem: flagged };

/** What a result keeps of its task, so that no later plan changes what it means. */
export const askedOf = ({
	kind,
	label,
	expectedCode,
	expectedNumber,
	unit,
	tolerance,
}) => ({ kind, label, expectedCode, expectedNumber, unit, tolerance });

export const answers = (task, { asked = task }) =>
	asked.kind === task.kind &&
	(asked.expectedCode === task.expectedCode ||
		codesMatch(task.expectedCode, asked.expectedCode));
