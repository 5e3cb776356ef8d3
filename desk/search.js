import { uniq, uniqBy } from "es-toolkit";
import { gs1KeysOf } from "../contract/codes/codesMatch.js";
import { plainText } from "../contract/codes/plainText.js";
import { recordedStops } from "../contract/rules/recordedStops.js";
import { askedIn, everyFinding } from "../contract/rules/results.js";
import { isLabel } from "../contract/taskKinds/barcode.js";
import { OFFICE } from "./audiences.js";

/*
 * Each transport has `searchTerms`, which are `{text, stopNumber, keys}`, and all their keys in
 * one short entry of `searchKeys` for the store to look through. Keys hold only capitals,
 * digits and underscores, so they match no name or mark of the JSON around them.
 */

const MOST_FOUND = 50;
const MOST_WORDS = 8;
const MATCHES_SHOWN = 3;

const WITHOUT_MARK = { Ł: "L", Ø: "O", Đ: "D", Æ: "AE", Œ: "OE" };
const SPELLED_OUT = { Ä: "AE", Ö: "OE", Ü: "UE", Ø: "OE", Å: "AA" };

const swapLetters = (text, letters) =>
	text.replace(/[^ -~]/g, one => letters[one] ?? one);

const keyOf = (text, letters = {}) =>
	swapLetters(swapLetters(plainText(text).toUpperCase(), letters), WITHOUT_MARK)
		.normalize("NFD")
		.replace(/[^\p{L}\p{N}]/gu, "");

const wordsOf = text =>
	plainText(text)
		.split(/[^\p{L}\p{M}\p{N}]+/u)
		.flatMap(word => keyOf(word) || []);

/** As `_DN_1_`, which is no part of `_DN_10_`. */
const wordsKeyOf = text => `_${wordsOf(text).join("_")}_`;

const keysOf = text =>
	uniq([
		keyOf(text),
		keyOf(text, SPELLED_OUT),
		...gs1KeysOf(text),
		wordsKeyOf(text),
	]).join(" ");

const termsOf = (transport, removed) => {
	const recorded = recordedStops({ ...transport, removed });
	const codesAt = stop => [
		...stop.tasks.map(({ expectedCode }) => expectedCode),
		...everyFinding(stop)
			.filter(finding => isLabel(askedIn(finding)))
			.flatMap(({ result }) => [result.value, result.asked?.expectedCode]),
	];
	const namesOf = ({ reference, name, address }) => [reference, name, address];
	const termsAt = (texts, stopNumber) =>
		uniq(texts)
			.filter(Boolean)
			.map(text => ({ text, stopNumber }));
	return [
		...termsAt([transport.id, transport.reference]),
		...recorded.flatMap(({ stop, number, offPlan }) =>
			termsAt(
				[
					...[...stop.attempts.map(({ place }) => place), stop].flatMap(namesOf),
					...[stop, offPlan ?? []].flat().flatMap(codesAt),
				],
				number,
			),
		),
	];
};

/** Makes a transport findable by its references, the places that were planned or visited, and every label planned or read. */
export const indexTransport = ({ store }, { removed }, transport) => {
	const { id, createdAt } = transport;
	const before = store.get(OFFICE, "searchTerms", id) ?? [];
	const knownKeys = new Map(before.map(({ text, keys }) => [text, keys]));
	const terms = termsOf(transport, removed).map(term => ({
		...term,
		keys: knownKeys.get(term.text) ?? keysOf(term.text),
	}));
	const keys = uniq(terms.map(term => term.keys)).join(" ");
	store.put(OFFICE, "searchTerms", id, terms);
	store.put(OFFICE, "searchKeys", id, { id, keys }, { at: createdAt });
};

/**
 * The transports that have exactly the text, then as whole words, then as any part, or else
 * that have each of its words, whole and then in part. Of each of those, the newest come first.
 */
export const searchTransports = ({ store }, text) => {
	const having = (...parts) =>
		store
			.newestContaining(OFFICE, "searchKeys", parts, MOST_FOUND + 1)
			.map(({ id }) => ({ id, parts }));
	const keys = uniq([...gs1KeysOf(text), keyOf(text)]).filter(Boolean);
	if (keys.length === 0) return { transports: [], more: false };
	const words = text.split(/[\s,]+/, MOST_WORDS).filter(word => keyOf(word));
	const asWhole = [...keys.map(key => ` ${key} `), wordsKeyOf(text), ...keys].flatMap(
		part => having(part),
	);
	const wordByWord = () =>
		[wordsKeyOf, word => keyOf(word)].flatMap(toKey => having(...words.map(toKey)));
	const found = uniqBy(
		asWhole.length > 0 || words.length < 2 ? asWhole : wordByWord(),
		({ id }) => id,
	);

	const describe = ({ id, parts }) => ({
		...store.get(OFFICE, "summaries", id),
		matches: store
			.get(OFFICE, "searchTerms", id)
			.filter(term => parts.some(part => ` ${term.keys} `.includes(part)))
			.slice(0, MATCHES_SHOWN)
			.map(({ keys, ...match }) => match),
	});
	return {
		transports: found.slice(0, MOST_FOUND).map(describe),
		more: found.length > MOST_FOUND,
	};
};
