import { codesMatch } from "../codes/codesMatch.js";
import { optional, text } from "../schemas/fields.js";
import { REASON } from "../vocabulary.js";

export const isLabel = ({ kind }) => kind === "barcode";

export const barcode = {
	icon: "barcode-outline",
	input: "label",
	reasons: [REASON.unreadable, REASON.noCamera],
	fields: {
		expectedCode: optional(text, "The right label or text. Another is a problem."),
	},
	isGoods: true,
	problem: ({ expectedCode }, { value, mismatch, symbology }) =>
		mismatch || (expectedCode && value && !codesMatch(expectedCode, value, symbology))
			? "mismatch"
			: undefined,
	agree: (a, b) =>
		a.value === b.value || codesMatch(a.value, b.value) || codesMatch(b.value, a.value),
};
