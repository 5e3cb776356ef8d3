import { plainText } from "../../../contract/codes/plainText.js";
import { formatNumber } from "../../../contract/words/numbers.js";

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// As in India: 1,20,000.
const GROUPED_IN_PAIRS = /^([1-9]\d?(,)(?:\d\d,)+\d{3})(?:\.(\d*))?$/;
// Such as ² and ½, which would otherwise pass as digits.
const NOT_A_DIGIT = /\p{No}/u;
const LONGEST = 24;
const NOT_ABOVE_ZERO = "The number must be greater than 0.";

const numberOf = (whole, fraction = "") =>
	Number(`0${whole.replace(/\D/g, "")}.${fraction}`);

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

/** The numbers that these digits and marks could mean, the least first. */
const readingsOf = (digits, { integer, oneMarkIsDecimal }) => {
	const plain = PLAIN.exec(digits);
	const grouped =
		!(plain && oneMarkIsDecimal) &&
		(GROUPED.exec(digits) ?? GROUPED_IN_PAIRS.exec(digits));
	return [
		...(plain && !(grouped && integer) ? [numberOf(plain[1], plain[2])] : []),
		...(grouped ? [numberOf(grouped[1], grouped[3])] : []),
	];
};

/**
 * Reads a number above 0 as a driver types it, or with `signed` any number. Answers `{value}`,
 * `{error}`, or `{choices}` when a mark could be a decimal mark or a thousands mark and both
 * fit. With `oneMarkIsDecimal`, as for a price per litre, there is no such doubt.
 */
export const readNumber = (typed, { signed, max = Infinity, ...rules } = {}) => {
	const text = String(typed ?? "");
	const { digits, isNegative } = signed ? splitSign(text) : { digits: plainText(text) };
	if (!digits) return { error: "Enter a number." };
	if (!signed && digits.startsWith("-")) return { error: NOT_ABOVE_ZERO };
	if (/[^\d '.,]/.test(digits) || !/\d/.test(digits) || NOT_A_DIGIT.test(text))
		return { error: "Use digits only, with a comma or point for decimals." };
	if (digits.length > LONGEST) return { error: "The number has too many digits." };

	const readings = readingsOf(digits, rules);
	if (readings.length === 0) return { error: "Check the commas, points and spaces." };
	if (readings[0] === 0 && !signed) return { error: NOT_ABOVE_ZERO };
	if (rules.integer && !Number.isInteger(readings[0]))
		return { error: "Enter a whole number." };

	const sizes = readings.filter(reading => reading <= max);
	if (sizes.length === 0)
		return { error: `The number can be at most ${formatNumber(max)}.` };
	// A bare minus would make -0.
	const fitting = isNegative ? sizes.map(size => 0 - size).reverse() : sizes;
	return fitting.length === 1 ? { value: fitting[0] } : { choices: fitting };
};

/** Text for a field that reads back as this number and no other. For none, it is empty. */
export const numberAsTyped = number => {
	const text = String(number ?? "");
	return GROUPED.test(String(Math.abs(number))) ? `${text}0` : text;
};
