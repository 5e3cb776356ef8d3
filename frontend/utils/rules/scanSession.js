import { createTurns } from "../turns.js";

// A code that the camera has not reported for this long has left the view.
const OUT_OF_VIEW_MS = 1500;
// A label can carry several barcodes. An unknown one waits this long for the right one,
const WAIT_FOR_RIGHT_ONE_MS = 600;
// and is passed over if it comes this soon after the right one.
const SAME_LABEL_MS = 300;

/**
 * Turns the camera's stream of codes into one verdict per label. `judge(code)` gives a
 * verdict from `judgeScan`, and `act(verdict)` is awaited before the next is judged. If that
 * fails, `typed` rejects; for the camera, `onFailure(code, error)` is called.
 */
export const createScanSession = ({ judge, act, onFailure, clock }) => {
	const sightings = new Map();
	let rightOneSeenAt = -Infinity;
	let doubt = null;

	const inTurn = createTurns();
	const fromCamera = (code, step) => inTurn(step).catch(error => onFailure(code, error));
	const settle = code => act({ ...judge(code), code });

	const dropDoubt = () => {
		clock.clearTimeout(doubt);
		doubt = null;
	};

	const consider = (code, sighting) => {
		const verdict = judge(code);
		const isKnown = verdict.kind === "match" || verdict.kind === "repeat";
		if (!isKnown && (doubt !== null || sighting.firstAt - rightOneSeenAt < SAME_LABEL_MS))
			return;
		if (verdict.kind === "mismatch" || verdict.inDoubt) {
			doubt = clock.setTimeout(() => {
				doubt = null;
				fromCamera(code, () => settle(code));
			}, WAIT_FOR_RIGHT_ONE_MS);
			return;
		}
		dropDoubt();
		sighting.isRight = true;
		rightOneSeenAt = sighting.firstAt;
		return act({ ...verdict, code });
	};

	return {
		/** While `paused`, a label in view stays known, and a new one waits. */
		seen: (code, { paused } = {}) => {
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
			fromCamera(code, () => consider(code, sighting));
		},

		typed: code => inTurn(() => settle(code)),

		/** Makes every label count as newly seen. */
		reset: () => {
			dropDoubt();
			sightings.clear();
			rightOneSeenAt = -Infinity;
		},
	};
};
