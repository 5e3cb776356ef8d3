import { plainText } from "../../../contract/codes/plainText.js";
import { formatNumber } from "../../../contract/words/numbers.js";

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// As in India: 1,20,000.
const GROUPED_IN_PAIRS = /^([1-9]\d?(,)(?:\d\d,)+\d{3})(?:\.(\d*))?$/;
// Such as ² and ½, which would otherwise pass as digits.
const NOT_A_DIGIT = /\p{No}/u;
const LONGEST = 24;

const numberOf = (whole, fraction = "") =>
	Number(`0${whole.replace(/\D/g, "")}.${fraction}`);

const readUnsigned = (text, { integer, max = Infinity, oneMarkIsDecimal, signed }) => {
	const typed = plainText(text);
	if (!typed) return { error: "Enter a number." };
	if (typed.startsWith("-")) return { error: "The number must be greater than 0." };
	if (/[^\d '.,]/.test(typed) || !/\d/.test(typed) || NOT_A_DIGIT.test(text)) {
		return { error: "Use digits only, with a comma or point for decimals." };
	}
	if (typed.length > LONGEST) return { error: "The number has too many digits." };

	const plain = PLAIN.exec(typed);
	const grouped =
		!(plain && oneMarkIsDecimal) && (GROUPED.exec(typed) ?? GROUPED_IN_PAIRS.exec(typed));
	const readings = [
		...(plain && !(grouped && integer) ? [numberOf(plain[1], plain[2])] : []),
		...(grouped ? [numberOf(grouped[1], grouped[3])] : []),
	];
	if (readings.length === 0) return { error: "Check the commas, points and spaces." };
	if (readings[0] === 0 && !signed)
		return { error: "The number must be greater than 0." };
	if (integer && !Number.isInteger(readings[0]))
		return { error: "Enter a whole number." };

	const fitting = readings.filter(reading => reading <= max);
	if (fitting.length === 0)
		return { error: `The number can be at most ${formatNumber(max)}.` };
	return fitting.length === 1 ? { value: fitting[0] } : { choices: fitting };
};

// A sign stands before the number, or behind it as on a till roll, and a degree may follow.
const SIGNED = /^([-+]?) ?(.*?) ?(?:° ?[CF]?)? ?([-+]?)$/i;

const splitSign = text => {
	const [, before, digits, behind] = SIGNED.exec(plainText(text));
	return {
		digits: before ? digits + behind : digits,
		isNegative: (before || behind) === "-",
	};
};

/** The same text with the other sign. */
export const withOtherSign = text => {
	const { digits, isNegative } = splitSign(text);
	return isNegative ? digits : `-${digits}`;
};

const readSigned = (text, rules) => {
	const { digits, isNegative } = splitSign(text);
	// Its sign is gone, but a second one or a ² must not pass.
	const isOdd = /^[-+]/.test(digits) || NOT_A_DIGIT.test(text);
	const { value, choices, error } = readUnsigned(isOdd ? "?" : digits, rules);
	const signed = number => (isNegative && number !== 0 ? -number : number);
	if (error) return { error };
	return choices
		? { choices: choices.map(signed).sort((a, b) => a - b) }
		: { value: signed(value) };
};

/**
 * Reads a number above 0 as a driver types it, or with `signed` any number. Answers `{value}`,
 * `{error}`, or `{choices}` when a mark could be a decimal mark or a thousands mark and both
 * fit. With `oneMarkIsDecimal`, as for a price per litre, there is no such doubt.
 */
export const readNumber = (text, rules = {}) =>
	(rules.signed ? readSigned : readUnsigned)(String(text ?? ""), rules);

/** Text for a field that reads back as this number and no other. For none, it is empty. */
export const numberAsTyped = number => {
	const text = String(number ?? "");
	return GROUPED.test(String(Math.abs(number))) ? `${text}0` : text;
};
