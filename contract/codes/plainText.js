const DIGIT = /\p{Nd}/u;
const ALREADY_PLAIN = /^[!-~]*$/;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
// Character 29 stays, since it separates the parts of a GS1 code.
const UNSEEN = /(?![\s\x1d])\p{Cc}|[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

// What other keypads, and a phone's smart punctuation, put in place of each mark.
const MARKS = [
	[/[\p{Pd}−ー]/gu, "-"],
	[/[٫。]/g, "."],
	[/[٬،、]/g, ","],
	[/[‘’ʼ]/g, "'"],
];

// Unicode keeps every script's digits in a row, from 0 to 9.
const valueOfDigit = digit => {
	const point = digit.codePointAt(0);
	let before = 0;
	while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
	return before % 10;
};

const toPlain = text =>
	MARKS.reduce(
		(plain, [others, mark]) => plain.replace(others, mark),
		text.replace(UNSEEN, "").normalize("NFKC").replace(FOREIGN_DIGITS, valueOfDigit),
	)
		.replace(/\s+/g, " ")
		.trim();

/** Typed or scanned text as a Latin keypad would give it, with nothing invisible in it. */
export const plainText = text => (ALREADY_PLAIN.test(text) ? text : toPlain(text));
