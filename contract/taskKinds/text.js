import { barcode } from "./barcode.js";

/** A short value, such as a seal's number. It is compared as a label's code is, but is no goods. */
export const text = {
	icon: "text-outline",
	input: "text",
	reasons: ["illegible", "unreachable"],
	fields: barcode.fields,
	problem: (asked, result) => barcode.problem(asked, result) && "unexpected",
	agree: barcode.agree,
};
