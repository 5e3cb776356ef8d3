import { gs1KeysOf } from "../contract/codes/codesMatch.js";
import { plainText } from "../contract/codes/plainText.js";
import { indexById } from "../contract/indexById.js";
import { recordedStops } from "../contract/rules/recordedStops.js";
import { askedIn, everyFinding } from "../contract/rules/results.js";
import { TASK } from "../contract/taskKinds/kinds.js";
import { OFFICE } from "./audiences.js";

/*
 * Each transport has `searchTerms`, which are `{text, stopNumber, keys}`, and all their keys in
 * one short entry of `searchKeys` for the store to look through. Keys hold only capitals
 * and digits, so they match no name or mark of the JSON around them.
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

const keysOf = text =>
	[...new Set([keyOf(text), keyOf(text, SPELLED_OUT), ...gs1KeysOf(text)])].join(" ");

const termsOf = (transport, removed) => {
	const recorded = recordedStops({ ...transport, removed });
	const codesAt = stop => [
		...stop.tasks.map(({ expectedCode }) => expectedCode),
		...everyFinding(stop)
			.filter(finding => askedIn(finding).kind === TASK.barcode)
			.flatMap(({ result }) => [result.value, result.asked?.expectedCode]),
	];
	const namesOf = ({ reference, name, address }) => [reference, name, address];
	const termsAt = (texts, stopNumber) =>
		[...new Set(texts)].filter(Boolean).map(text => ({ text, stopNumber }));
	return [
		...termsAt([transport.id, transport.reference]),
		...recorded.flatMap(({ stop, number, offPlan }) =>
			termsAt(
				[...namesOf(stop), ...[stop, offPlan ?? []].flat().flatMap(codesAt)],
				number,
			),
		),
	];
};

/** Makes a transport findable by its references, its places and every label planned or read. */
export const indexTransport = ({ store }, { removed }, transport) => {
	const { id, createdAt } = transport;
	const before = store.get(OFFICE, "searchTerms", id) ?? [];
	const knownKeys = new Map(before.map(({ text, keys }) => [text, keys]));
	const terms = termsOf(transport, removed).map(term => ({
		...term,
		keys: knownKeys.get(term.text) ?? keysOf(term.text),
	}));
	const keys = [...new Set(terms.map(term => term.keys))].join(" ");
	store.put(OFFICE, "searchTerms", id, terms);
	store.put(OFFICE, "searchKeys", id, { id, keys }, { at: createdAt });
};

/** The newest transports that have the text as a whole, or else that have each of its words. */
export const searchTransports = ({ store }, text) => {
	const having = parts =>
		parts.length === 0
			? []
			: store
					.newestContaining(OFFICE, "searchKeys", parts, MOST_FOUND + 1)
					.map(({ id }) => ({ id, parts }));
	const asWhole = [...new Set([...gs1KeysOf(text), keyOf(text)])]
		.filter(Boolean)
		.flatMap(key => having([key]));
	const words = text.split(/[\s,]+/, MOST_WORDS).flatMap(word => keyOf(word) || []);
	const found = [
		...indexById(
			asWhole.length > 0 || words.length < 2 ? asWhole : having(words),
		).values(),
	];

	const describe = ({ id, parts }) => ({
		...store.get(OFFICE, "summaries", id),
		matches: store
			.get(OFFICE, "searchTerms", id)
			.filter(({ keys }) => parts.some(part => keys.includes(part)))
			.slice(0, MATCHES_SHOWN)
			.map(({ keys, ...match }) => match),
	});
	return {
		transports: found.slice(0, MOST_FOUND).map(describe),
		more: found.length > MOST_FOUND,
	};
};
