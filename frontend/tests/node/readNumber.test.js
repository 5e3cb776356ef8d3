import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	numberAsTyped,
	readNumber,
	withOtherSign,
} from "../../utils/forms/readNumber.js";

const WEIGHT = { max: 60_000 };

const readsAs = (rules, expected, ...texts) => {
	for (const text of texts) assert.deepEqual(readNumber(text, rules), expected, text);
};

test("decimal and thousands marks are read as drivers type them", () => {
	readsAs(
		WEIGHT,
		{ value: 1250.5 },
		"1250,5",
		"1250.5",
		"1 250,5",
		"1.250,5",
		"1,250.5",
		" 1’250.5 ",
		"1\u202f250,5",
	);
	readsAs(WEIGHT, { value: 0.75 }, "0,750", ",75");
	readsAs(WEIGHT, { value: 60_000 }, "60000", "60 000", "60000.");
	readsAs(
		{ integer: true },
		{ value: 120_000 },
		"120.000",
		"120,000",
		"120 000",
		"120000,0",
	);
	readsAs({ integer: true }, { value: 1_200_000 }, "1.200.000");
});

test("every script's digits and marks read as Latin ones do", () => {
	for (const numberingSystem of Intl.supportedValuesOf("numberingSystem")) {
		const typed = (98_765.4321).toLocaleString("en", {
			numberingSystem,
			maximumFractionDigits: 4,
		});
		if (/\p{Nd}/u.test(typed)) readsAs({}, { value: 98_765.4321 }, typed);
	}
	readsAs(WEIGHT, { value: 1840 }, "۱۸۴۰", "\u200e1840\u200f", "１８４０", "18\u200b40");
	readsAs(WEIGHT, { choices: [12.5, 12_500] }, "١٢٫٥٠٠");
	readsAs({ integer: true }, { value: 120_000 }, "१,२०,०००");
});

test("the driver picks only where two readings fit the field", () => {
	readsAs(WEIGHT, { choices: [12.5, 12_500] }, "12.500", "12,500");
	readsAs({ max: 1500 }, { value: 45.678 }, "45.678");
	readsAs({ oneMarkIsDecimal: true }, { value: 1.629 }, "1,629", "1.629");
});

test("an error names its cause", () => {
	const causes = [
		["", /Enter a number/],
		["0", /greater than 0/],
		["-5", /greater than 0/],
		["12abc", /digits only/],
		["–۵", /greater than 0/],
		["10²", /digits only/],
		["1e3", /digits only/],
		["60001", /at most 60\s000/],
		["1,2,3", /commas, points and spaces/],
		["12 5", /commas, points and spaces/],
		["1,250,5", /commas, points and spaces/],
		["9".repeat(400), /too many digits/],
	];
	for (const [text, cause] of causes)
		assert.match(readNumber(text, WEIGHT).error, cause, text);
	assert.match(readNumber("12,5", { integer: true }).error, /whole number/);
});

test("a saved number reads back as itself when its form opens again", () => {
	const readsBack = grams =>
		readNumber(numberAsTyped(grams / 1000), WEIGHT).value === grams / 1000;
	fc.assert(fc.property(fc.integer({ min: 1, max: 60_000_000 }), readsBack), {
		seed: 1,
		examples: [[1125]],
	});
});

test("a reading takes a sign however it is typed, and may be 0", () => {
	const signed = { signed: true };
	readsAs(
		signed,
		{ value: -19.5 },
		"-19,5",
		"−19.5",
		"– 19,5",
		"19,5-",
		"-١٩٫٥",
		"-19.5 °C",
	);
	readsAs(signed, { value: 4 }, "4", "+4", "4°", "＋４");
	readsAs(signed, { value: 0 }, "0", "-0", "0,0");
	readsAs(signed, { choices: [-1500, -1.5] }, "-1.500");
	readsAs(signed, { value: -1.125 }, numberAsTyped(-1.125));
	for (const text of ["", "-", "--4", "-4-", "+-4", "4-5", "-10²", "cold"])
		assert.ok(readNumber(text, signed).error, text);
	assert.deepEqual(["", "19", "−19", "+19", "19-"].map(withOtherSign), [
		"-",
		"-19",
		"19",
		"-19",
		"19",
	]);
});
