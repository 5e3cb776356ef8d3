import { plainText } from "../../../contract/codes/plainText.js";

/*
 * A plan does not say which country a number is in, and a numbering plan that is guessed turns
 * a right number into a wrong one. So the digits stay as they are written.
 */

const NOT_DIALLED = [
	// Opening hours, by their word or by their shape.
	/\b\d\d?(?:[:.]\d\d)?(?: ?- ?\d\d?(?:[:.]\d\d)?)? ?(?:uhr|uur|h|[ap]m)\b/gi,
	/\b\d\d?[:h]\d\d\b|\b24\/7\b|(?<![\d.])\d\d?\.\d\d ?- ?\d\d?\.\d\d(?![\d.])/gi,
	// What belongs to the word before it, as in "Gate 4" or "Mon-Fri 8-16", where a number follows.
	/(?<=\p{L}\.? )[1-9]\d?(?: ?- ?\d\d?)?(?= \(?(?:0\d\d|\+))/gu,
	// A date, unless it could be the end of a number.
	/(?<!\d[ )./-]{0,3})(?:\d\d?[./]\d\d?[./](?:20)?\d\d|20\d\d-\d\d-\d\d)(?![./-]?\d)/g,
	// What a word names, as in "Order 4500012345", where a number with a prefix follows.
	/(?<=[\p{L}#][.:-]? ?)(?<!(?:tel|phone|fon)\W{0,2})[1-9]\d{5,}(?=\b.*(?:\+|\b0)\d[\d ()./-]{6})/giu,
];
const UNDIALLED_ZERO = /((?:\+|\b00)[\d )]+)\(0\)/g;
const RUN = /\+?\d[\d ()./-]*/g;
const SHORTEST = 6;
const LONGEST = 15;
const LONGEST_AREA_CODE = 6;

// A country's prefix is not counted, so that `+49 33203` is still an area code.
const lengthOf = number => number.replace(/^(?:\+|00)\d\d/, "0").length;

/** Digit groups belong together until a mark, or their sheer length, shows a second number. */
const firstIn = run => {
	const isSeveral = run.replace(/^00|\D/g, "").length > LONGEST;
	let number = "";
	for (const [, gap, group] of run.matchAll(/([^\d+]*)(\+?\d+)/g)) {
		const isMarked = /[/(]/.test(gap) && lengthOf(number) > LONGEST_AREA_CODE;
		const isNext = isSeveral && lengthOf(number) > 8 && /^0|\d{7}/.test(group);
		if (isMarked || isNext) break;
		number += group;
	}
	return number;
};

/** The first whole number in a contact's text, and never a service code such as `*#06#`. */
export const numberToDial = contact => {
	const text = plainText(contact.trim().replace(/[\n\t]/g, ";")).replace(
		UNDIALLED_ZERO,
		"$1",
	);
	if (/^\d{3,5}$/.test(text)) return text;
	const numbers = NOT_DIALLED.reduce((rest, shape) => rest.replace(shape, ";"), text);
	return (numbers.match(RUN) ?? [])
		.map(firstIn)
		.find(number => number.length >= SHORTEST && lengthOf(number) <= LONGEST);
};
