import pLimit from "p-limit";
import { gs1Subject } from "../../../contract/codes/codesMatch.js";

// A code that the camera has not reported for this long has left the view.
const OUT_OF_VIEW_MS = 1500;
// A label can carry several barcodes. An unknown one waits this long for the right one,
const WAIT_FOR_RIGHT_ONE_MS = 600;
// and is passed over if it comes this soon after the right one.
const SAME_LABEL_MS = 300;

const KNOWN = new Set(["match", "repeat", "taken"]);

/**
 * Turns the camera's stream of codes into one verdict per label. `judge(scan)` gives a verdict
 * from `judgeScan` for `{code, entry, symbology}`, and `act(verdict)` is awaited before the next is judged. If that
 * fails, `typed` rejects; for the camera, `onFailure(code, error)` is called.
 */
export const createScanSession = ({ judge, act, onFailure, clock }) => {
	const sightings = new Map();
	let rightOneSeenAt = -Infinity;
	let doubt = null;

	const inTurn = pLimit(1);
	const fromCamera = (code, step) => inTurn(step).catch(error => onFailure(code, error));
	const settle = scan => act({ ...judge(scan), ...scan });

	const dropDoubt = () => {
		clock.clearTimeout(doubt);
		doubt = null;
	};

	const consider = (scan, sighting) => {
		const { code } = scan;
		const verdict = judge(scan);
		// An SSCC goes before its label's other barcodes, and no label has two.
		const isPallet = gs1Subject(code) === "pallet";
		const isPassedOver =
			sighting.firstAt - rightOneSeenAt < SAME_LABEL_MS
				? !(isPallet && verdict.kind === "free" && !verdict.inDoubt)
				: doubt !== null && !isPallet;
		if (isPassedOver && !KNOWN.has(verdict.kind)) return;
		dropDoubt();
		if (verdict.kind === "mismatch" || verdict.kind === "contents" || verdict.inDoubt) {
			doubt = clock.setTimeout(() => {
				doubt = null;
				fromCamera(code, () => settle(scan));
			}, WAIT_FOR_RIGHT_ONE_MS);
			return;
		}
		sighting.isRight = true;
		rightOneSeenAt = sighting.firstAt;
		return act({ ...verdict, ...scan });
	};

	return {
		/** While `paused`, a label in view stays known, and a new one waits. */
		seen: (code, { paused, symbology } = {}) => {
			const now = clock.now();
			const last = sightings.get(code);
			if (last && Math.abs(now - last.at) < OUT_OF_VIEW_MS) {
				last.at = now;
				if (last.isRight) rightOneSeenAt = now;
				return;
			}
			if (paused) return;
			const sighting = { firstAt: now, at: now };
			sightings.set(code, sighting);
			fromCamera(code, () => consider({ code, entry: "scanned", symbology }, sighting));
		},

		typed: code => inTurn(() => settle({ code, entry: "typed" })),

		/** Makes every label count as newly seen. */
		reset: () => {
			dropDoubt();
			sightings.clear();
			rightOneSeenAt = -Infinity;
		},
	};
};
