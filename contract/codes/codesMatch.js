import { normaliseCode } from "../vocabulary.js";
import {
	expandUpcE,
	hasCheckDigit,
	readBracketed,
	readDigitalLink,
	readElementString,
} from "./gs1.js";
import { plainText } from "./plainText.js";
import { codesInside } from "./wrappers.js";

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const MARKED_AS_GS1 = /^\](?:C1|d2|Q3|e0|J1)|\x1d/;
// Codabar's start and stop letters, which some readers report and some do not.
const CODABAR_ENDS = /^[A-D]([\d$:/.+-]+)[A-D]$/;
const REMEMBERED_CODES = 20_000;

const isSscc = element => element.startsWith("00");
const isKey = element => /^0[01]/.test(element);

/** A pallet's SSCC or an article's GTIN, written without its application identifier. */
const readBareKey = text => {
	if (!/^(?:\d{8}|\d{12,14}|\d{18})$/.test(text) || !hasCheckDigit(text)) return null;
	return [text.length === 18 ? `00${text}` : `01${text.padStart(14, "0")}`];
};

/**
 * `exact` are the GS1 elements in their own letter case. `certain` is false where digits merely
 * could be read as such.
 */
const readCode = text => {
	const trimmed = plainText(text);
	const body = trimmed.replace(SYMBOLOGY_PREFIX, "");
	const tight = body.replaceAll(" ", "").replace(/^\x1d+|\x1d+$/g, "");
	const stated =
		readDigitalLink(body) ??
		readBracketed(tight) ??
		((MARKED_AS_GS1.test(trimmed) && readElementString(tight)) || readBareKey(tight));
	const exact = stated ?? readElementString(tight);
	return {
		plain: normaliseCode(tight),
		exact,
		elements: exact?.map(normaliseCode),
		certain: Boolean(stated ?? exact?.some(isKey)),
	};
};

const readingsOf = text => {
	const code = readCode(text);
	// Eight digits can be a GTIN-8, and also the short form of a UPC-A.
	const upcA = expandUpcE(code.plain);
	return upcA
		? [code, readCode(upcA)]
		: [...codesInside(text, code.plain).map(readCode), code];
};

// A scan is compared with every label of a transport, many times a second.
const remembered = new Map();
const recall = text => {
	if (remembered.size > REMEMBERED_CODES) remembered.clear();
	if (!remembered.has(text)) remembered.set(text, readingsOf(text));
	return remembered.get(text);
};

/** The pallet's SSCC, or else the article's GTIN, that a code names however it is written. */
export const gs1KeysOf = text =>
	readingsOf(text).flatMap(({ certain, elements }) => {
		const key = certain && (elements.find(isSscc) ?? elements.find(isKey));
		return key ? key.slice(2) : [];
	});

const isSameCode = (wanted, found, symbology) => {
	if (!wanted.plain || !found.plain) return false;
	// GS1 tells letter cases apart, and so does a scanner. A keypad does not.
	const keepsCase = symbology && wanted.certain && found.certain;
	if (!keepsCase && wanted.plain === found.plain) return true;
	if (symbology === "codabar")
		return (
			wanted.plain.replace(CODABAR_ENDS, "$1") === found.plain ||
			found.plain.replace(CODABAR_ENDS, "$1") === wanted.plain ||
			isSameCode(wanted, found)
		);
	if (!wanted.elements || !found.elements) return false;

	const form = keepsCase ? "exact" : "elements";
	const holdsAll = (some, of) => of[form].every(one => some[form].includes(one));
	if (!wanted.certain)
		return found.certain && holdsAll(found, wanted) && holdsAll(wanted, found);
	// An SSCC names one pallet, and a label spreads the rest over further barcodes.
	return (
		holdsAll(found, wanted) || (found.elements.some(isSscc) && holdsAll(wanted, found))
	);
};

/**
 * Whether a scanned or typed code is the expected one. In doubt, it is not. `symbology` is how
 * the camera read it, such as "code128" or "codabar". A typed code has none.
 */
export const codesMatch = (expected, scanned, symbology) => {
	const readings = recall(String(scanned ?? ""));
	return recall(String(expected ?? "")).some(wanted =>
		readings.some(found => isSameCode(wanted, found, symbology)),
	);
};

/** What a GS1 code names: "pallet" with an SSCC, else "article" alone or "contents" with more. */
export const gs1Subject = code => {
	const [{ certain, elements }] = recall(String(code ?? ""));
	if (!certain) return undefined;
	if (elements.some(isSscc)) return "pallet";
	return elements.length === 1 && isKey(elements[0]) ? "article" : "contents";
};

// The prefix is the scanner's and not on the label, and separators have no glyph.
export const printableCode = code =>
	code
		.replace(SYMBOLOGY_PREFIX, "")
		.replace(/[\x04\x1d\x1e]+/g, " ")
		.trim();
