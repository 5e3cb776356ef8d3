import { group } from "d3-array";
import { weakMapMemoize } from "reselect";
import { codesMatch, gs1KeysOf } from "../codes/codesMatch.js";
import { normaliseCode } from "../vocabulary.js";
import { isHandedOver, linesAt } from "./lines.js";

// A pallet that came in another's place may still be asked for by that one's code.
const askedCode = line => line.expectedCode ?? line.code;

const SSCC = /^(?:\(00\)|00)?(\d{18})$/;
const PLAIN = /^[A-Z]+-\d+$/;

const readShelf = weakMapMemoize(
	line => gs1KeysOf(askedCode(line))[0] ?? normaliseCode(askedCode(line)),
);

/** Equal for the spellings of one code, so that none is compared with all the others. */
const shelfOf = ({ line }) => {
	const code = askedCode(line);
	return SSCC.exec(code)?.[1] ?? (PLAIN.test(code) ? code : readShelf(line));
};

/** Of two codes on one shelf. */
const isSameCode = (a, b) =>
	(SSCC.test(a) && SSCC.test(b)) || codesMatch(a, b) || codesMatch(b, a);

const append = (map, key, value) => map.get(key)?.push(value) ?? map.set(key, [value]);

const SOURCES = { loaded: 0, refused: 1, notLoaded: 2 };

/** Of the labels that wait, a delivery takes one that was loaded for it before one that another refused. */
const bestOf = (labels = [], fits = () => true) => {
	let best;
	while (labels[0]?.next) labels.shift();
	for (const label of labels) {
		if (label.next || !(label.source < (best?.source ?? Infinity)) || !fits(label))
			continue;
		best = label;
		if (best.source === SOURCES.loaded) break;
	}
	return best;
};

/** Labels that wait for a later stop. One code may be on several, and each is taken once. */
const createPool = () => {
	const byCode = new Map();
	let waiting = 0;
	// Reading a code is slow, so that waits for one which is not there to the letter.
	let byShelf;

	const spelledOtherwise = label => {
		byShelf ??= group(
			[...byCode.values()].flat().filter(({ next }) => !next),
			shelfOf,
		);
		const code = askedCode(label.line);
		return bestOf(byShelf.get(shelfOf(label)), ({ line }) =>
			isSameCode(askedCode(line), code),
		);
	};

	return {
		add: (label, source) => {
			label.source = source;
			waiting++;
			append(byCode, label.line.code, label);
			if (byShelf) append(byShelf, shelfOf(label), label);
		},
		takeFor: label => {
			label.isGone = byCode.has(label.line.code);
			if (waiting === 0) return;
			label.from = bestOf(byCode.get(label.line.code)) ?? spelledOtherwise(label);
			if (!label.from) return;
			label.isGone = false;
			label.from.next = label;
			waiting--;
		},
	};
};

/**
 * Follows each label by its code. Answers a `{stop, line}` for each line that is a label,
 * by its line. A delivery's has `from`, that of the load or the refusal that it came from,
 * which has it as `next`; or it `isGone`, if other stops took all that had its code.
 */
export const followLabels = legs => {
	const labels = new Map();
	const pool = createPool();
	const follow = (stop, isLoad) => {
		for (const line of linesAt(stop)) {
			if (!line.isLabel) continue;
			const label = { stop, line, isLoad };
			labels.set(line, label);
			if (!line.code) continue;
			if (isLoad)
				pool.add(label, isHandedOver(line) ? SOURCES.loaded : SOURCES.notLoaded);
			else pool.takeFor(label);
			if (line.stays > 0 && line.isShort) pool.add(label, SOURCES.refused);
		}
	};
	for (const { loads, deliveries } of legs) {
		for (const stop of loads) follow(stop, true);
		for (const stop of deliveries) follow(stop, false);
	}
	return labels;
};
