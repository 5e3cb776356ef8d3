import { codesMatch, gs1KeysOf } from "../codes/codesMatch.js";
import { normaliseCode } from "../vocabulary.js";
import { isHandedOver, linesAt } from "./lines.js";

const PLAIN = /^(?:\d{18}|[A-Z]+-?\d{0,7})$/;

// Equal for codes that may match, so that none is compared with all the others.
const shelfOf = code =>
	PLAIN.test(code) ? code : (gs1KeysOf(code)[0] ?? normaliseCode(code));

// A pallet that came in another's place may still be asked for by that one's code.
const codesOf = ({ code, result, task }) => {
	const expected = (result?.asked ?? task)?.expectedCode;
	return expected && expected !== code ? [code, expected] : [code];
};

const isSame = (a, b) => a === b || codesMatch(a, b) || codesMatch(b, a);

/** Labels that wait for a later stop. One code may be on several, and each is taken once. */
const createPool = () => {
	const shelves = new Map();
	return {
		add: label => {
			for (const code of codesOf(label.line)) {
				const key = shelfOf(code);
				if (!shelves.has(key)) shelves.set(key, new Set());
				shelves.get(key).add({ code, label });
			}
		},
		take: (line, by) => {
			if (shelves.size === 0) return undefined;
			for (const code of codesOf(line)) {
				const shelf = shelves.get(shelfOf(code)) ?? [];
				for (const shelved of shelf) {
					if (!shelved.label.next && !isSame(shelved.code, code)) continue;
					shelf.delete(shelved);
					if (!shelved.label.next) return Object.assign(shelved.label, { next: by });
				}
			}
			return undefined;
		},
	};
};

/**
 * Follows each label by its code. Answers a `{stop, line}` for each line that is a label,
 * by its line. A delivery's has `from`, that of the load or the refusal that it came from,
 * which has it as `next`.
 */
export const followLabels = legs => {
	const labels = new Map();
	const [loaded, refused, notLoaded] = [createPool(), createPool(), createPool()];
	const follow = (stops, step) => {
		for (const stop of stops)
			for (const line of linesAt(stop)) {
				if (!line.isLabel) continue;
				const label = { stop, line };
				labels.set(line, label);
				if (line.code) step(label);
			}
	};
	for (const { loads, deliveries } of legs) {
		follow(loads, label => {
			label.isLoad = true;
			(isHandedOver(label.line) ? loaded : notLoaded).add(label);
		});
		follow(deliveries, label => {
			const { line } = label;
			label.from =
				loaded.take(line, label) ??
				refused.take(line, label) ??
				notLoaded.take(line, label);
			if (line.stays > 0 && line.isShort) refused.add(label);
		});
	}
	return labels;
};
