import { metresBetween } from "./geometry.js";

// Fixes wander about a parked truck, and a vague one can be a town away.
const SMALLEST_MOVE_METRES = 50;
const VAGUEST_METRES = 250;
const FASTEST_METRES_PER_MS = 250 / 3600;
// Longer than the wait between positions of a truck that stands.
const LONGEST_PAUSE_MS = 10 * 60_000;
const SMALLEST_GAP_METRES = 1000;

/**
 * Positions in time order, each with its `ms`, as `pieces` of line with the `metres` along
 * them. A piece that `isGap` is the straight way across a time with no positions. A leap
 * that no truck could make is left out.
 */
export const trailOf = positions => {
	const pieces = [];
	let last;
	const addLeg = (from, to, metres, isGap) => {
		const piece = pieces.at(-1);
		if (piece?.isGap !== isGap || piece.points.at(-1) !== from)
			pieces.push({ isGap, metres: 0, points: [from] });
		pieces.at(-1).points.push(to);
		pieces.at(-1).metres += metres;
	};

	for (const { lat, lon, ms, accuracyM = 0 } of positions) {
		if (accuracyM > VAGUEST_METRES) continue;
		const point = { lat, lon };
		last ??= { point, seenMs: ms };
		const metres = metresBetween(last.point, point);
		if (metres < Math.max(SMALLEST_MOVE_METRES, 2 * accuracyM)) {
			last.seenMs = ms;
			continue;
		}
		const pauseMs = ms - last.seenMs;
		const isPossible = metres <= VAGUEST_METRES + FASTEST_METRES_PER_MS * pauseMs;
		const isGap = pauseMs > LONGEST_PAUSE_MS && metres > SMALLEST_GAP_METRES;
		if (isPossible) addLeg(last.point, point, metres, isGap);
		last = { point, seenMs: ms };
	}
	return pieces;
};

/** A line's ends, and as few points between as leave about `stepMetres` from one to the next. */
export const thinned = (points, stepMetres) => {
	let kept;
	return points.filter((point, index) => {
		const isEnd = index === 0 || index === points.length - 1;
		if (!isEnd && metresBetween(kept, point) < stepMetres) return false;
		kept = point;
		return true;
	});
};
