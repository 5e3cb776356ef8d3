import { pick } from "es-toolkit";
import { codesMatch } from "../codes/codesMatch.js";
import { flag, name, optional, word } from "../schemas/fields.js";
import { quantity, weight } from "./amount.js";
import { barcode } from "./barcode.js";
import { choice } from "./choice.js";
import { damage } from "./damage.js";
import { photo } from "./photo.js";
import { reading } from "./reading.js";
import { signature } from "./signature.js";
import { text } from "./text.js";

/*
 *   icon                       its Ionicon
 *   fields                     the schemas of what a plan may say of such a task
 *   problem(asked, result)     what is wrong with a result that was done
 *   numberFault(asked, number) why a result's number is refused; as for a quantity if left out
 *   agree(a, b)                whether two results say the same; they always do if left out
 *   isGoods                    whether a result says where goods are
 */
const KINDS = new Map(
	Object.entries({
		photo,
		barcode,
		signature,
		quantity,
		weight,
		damage,
		reading,
		choice,
		text,
	}),
);

// One that the app does not know can still be marked blocked.
const UNKNOWN = { icon: "help-circle-outline", problem: photo.problem };

export const TASK = Object.fromEntries([...KINDS.keys()].map(kind => [kind, kind]));

export const rulesOf = ({ kind }) => KINDS.get(kind) ?? UNKNOWN;

export const askedFields = Object.assign(
	{
		kind: word(name).describe(
			`${[...KINDS.keys()].join(", ")}. Any other can only be blocked.`,
		),
		label: optional(name, "Its name for the driver."),
		signerLabel: optional(name, "Its name for the signer. Default: label."),
		internal: optional(flag, "Keeps it off the statement and the receipt."),
	},
	...[...KINDS.values()].map(({ fields }) => fields),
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
export const numberFault = ({ number, unit }, task = {}) =>
	number === undefined
		? undefined
		: (rulesOf(task).numberFault ?? quantity.numberFault)(
				{ kind: task.kind, unit: unit ?? task.unit },
				number,
			);
