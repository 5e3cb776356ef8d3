/*
 * GS1 data as a list of elements, each its application identifier (AI) and value run
 * together. No AI is the start of another, so equal elements mean equal data.
 */

const SEPARATOR = "\x1d";
const AI =
	/^(?:0[0-4]|1\d|2[0-2]|30|37|9\d|(?:2[3-5]|4[0-2]|71)\d|(?:3[1-69]|43|7[02]|8[0-2])\d\d)/;
const LINK_KEYS = /^(?:00|01|253|255|40[12]|41[47]|80(?:0[346]|1[0378]))$/;
const WEB_LINK = /^(?:https?|HTTPS?):\/\/[^/?#]+\/([^?#]*)(?:\?([^#]*))?/;

// Elements of these lengths, AI included, need no separator after them.
const FIXED_LENGTHS = new Map(
	[
		[20, "00"],
		[16, "01 02 03 41"],
		[18, "04"],
		[8, "11 12 13 14 15 16 17 18 19"],
		[4, "20"],
		[10, "31 32 33 34 35 36"],
	].flatMap(([length, starts]) => starts.split(" ").map(start => [start, length])),
);

const fixedLength = text => FIXED_LENGTHS.get(text.slice(0, 2));

const isAi = text => AI.exec(text)?.[0] === text;

export const hasCheckDigit = digits => {
	let sum = 0;
	for (let index = 0; index < digits.length; index++)
		sum += digits[index] * ((digits.length - index) % 2 ? 1 : 3);
	return sum % 10 === 0;
};

// UPC-E leaves out a run of zeros, and its seventh digit says where.
const UPC_E_FORMS = [
	[/^(0\d\d)(\d{3})([0-2])(\d)$/, (_, a, b, c, check) => `${a}${c}0000${b}${check}`],
	[/^(0\d\d[3-9])(\d\d)3(\d)$/, (_, a, b, check) => `${a}00000${b}${check}`],
	[/^(0\d{3}[1-9])(\d)4(\d)$/, (_, a, b, check) => `${a}00000${b}${check}`],
	[/^(0\d{4}[1-9])([5-9])(\d)$/, (_, a, b, check) => `${a}0000${b}${check}`],
];

/** The twelve digits that a UPC-E stands for, or null if the text is none. */
export const expandUpcE = text => {
	const form = text.length === 8 && UPC_E_FORMS.find(([shape]) => shape.test(text));
	const upcA = form && text.replace(...form);
	return upcA && hasCheckDigit(upcA) ? upcA : null;
};

const isElement = element => {
	const ai = AI.exec(element)?.[0];
	if (!ai || element === ai) return false;
	const length = fixedLength(element);
	if (!length) return true;
	const isKey = /^(?:0[0-2]|41)/.test(ai);
	return (
		element.length === length &&
		/^\d+$/.test(element) &&
		(!isKey || hasCheckDigit(element.slice(ai.length)))
	);
};

const ifAllValid = elements =>
	elements.length > 0 && elements.every(isElement) ? elements : null;

const fromPairs = pairs =>
	pairs.every(([ai]) => isAi(ai))
		? ifAllValid(pairs.map(([ai, value]) => ai + value))
		: null;

/** As a scanner sends it: `0104012345000016` `10LOT7`, with separators where needed. */
export const readElementString = text =>
	ifAllValid(
		text.split(SEPARATOR).flatMap(part => {
			const elements = [];
			for (let rest = part; rest; rest = rest.slice(elements.at(-1).length)) {
				elements.push(rest.slice(0, fixedLength(rest)));
			}
			return elements;
		}),
	);

/** As printed under the bars: `(01)04012345000016(10)LOT7`. `\(` is a bracket in a value. */
export const readBracketed = text => {
	if (!text.startsWith("(")) return null;
	const parts = [...text.matchAll(/\((\d+)\)((?:\\\(|[^(])*)/g)];
	if (parts.map(([whole]) => whole).join("") !== text) return null;
	return fromPairs(parts.map(([, ai, value]) => [ai, value.replaceAll("\\(", "(")]));
};

const decode = text => {
	try {
		return decodeURIComponent(text);
	} catch {
		return "";
	}
};

/** A GS1 Digital Link: `https://example.com/01/04012345000016/10/LOT7?37=12`. */
export const readDigitalLink = text => {
	const [, path, query = ""] = WEB_LINK.exec(text) ?? [];
	const segments = path?.split("/") ?? [];
	const pairs = [];
	while (segments.length >= 2 && !LINK_KEYS.test(pairs[0]?.[0])) {
		pairs.unshift(segments.splice(-2));
	}
	if (!LINK_KEYS.test(pairs[0]?.[0])) return null;
	const attributes = query
		.split("&")
		.map(pair => pair.split("="))
		.filter(([name, value]) => isAi(name) && value);
	return fromPairs(
		[...pairs, ...attributes].map(([ai, value]) => [
			ai,
			ai === "01" ? value.padStart(14, "0") : decode(value),
		]),
	);
};
