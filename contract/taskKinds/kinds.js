import { mapValues, pick } from "es-toolkit";
import { codesMatch } from "../codes/codesMatch.js";
import { LIMITS } from "../limits.js";
import { flag, name, optional, word } from "../schemas/fields.js";
import { amountFault, quantity, weight } from "./amount.js";
import { barcode } from "./barcode.js";
import { choice } from "./choice.js";
import { damage } from "./damage.js";
import { photo } from "./photo.js";
import { reading } from "./reading.js";
import { signature } from "./signature.js";
import { text } from "./text.js";

/*
 *   icon                    its Ionicon
 *   input                   what the driver gives, which picks the screen and words the result
 *   reasons                 the codes that are offered when it can't be done
 *   fields                  the schemas of what a plan may say of such a task
 *   problem(asked, result)  what is wrong with a result that was done
 *   agree(a, b)             whether two results say the same; they always do if left out
 *   isGoods                 whether a result says where goods are
 */
const KINDS = {
	photo,
	barcode,
	signature,
	quantity,
	weight,
	damage,
	reading,
	choice,
	text,
};

// For what a kind leaves out. One that the app does not know can still be marked blocked.
const USUAL = {
	icon: "help-circle-outline",
	reasons: ["unreachable"],
	problem: (_asked, { mismatch }) => (mismatch ? "mismatch" : undefined),
};

const RULES = new Map(Object.entries(mapValues(KINDS, own => ({ ...USUAL, ...own }))));

export const TASK = mapValues(KINDS, (_rules, kind) => kind);

export const rulesOf = ({ kind }) => RULES.get(kind) ?? USUAL;

export const askedFields = Object.assign(
	{
		kind: word(name).describe(
			`${Object.keys(KINDS).join(", ")}. Any other can only be blocked.`,
		),
		label: optional(name, "Its name for the driver."),
		signerLabel: optional(name, "Its name for the signer. Default: label."),
		internal: optional(flag, "Keeps it off the statement and the receipt."),
	},
	...Object.values(KINDS).map(({ fields }) => fields),
);

const ASKED = Object.keys(askedFields);

/** What a result keeps of its task, so that no later plan changes what it means. */
export const askedOf = task => pick(task, ASKED);

/** Whether a result is for what the task asks now. */
export const answers = (task, { asked = task }) =>
	asked.kind === task.kind &&
	(asked.expectedCode === task.expectedCode ||
		codesMatch(task.expectedCode, asked.expectedCode));

/** Why a result's number does not fit its task, if it does not. */
export const numberFault = ({ number, unit }, task = {}) => {
	if (number === undefined) return undefined;
	if (rulesOf(task).input !== "number")
		return amountFault({ kind: task.kind, unit: unit ?? task.unit }, number);
	const most = LIMITS.quantity;
	return Math.abs(number) > most ? `must be within ${most} of 0` : undefined;
};
