import { msSince } from "./msSince.js";

const SEARCH_MS = 2 * 60_000;
const FIRST_GAP_MS = 150;
const LONGEST_GAP_MS = 1500;

/** Calls `look` at growing gaps for two minutes, while it `mayLook`. The search lasts until `end`. */
export const createLinkSearch = ({ clock, mayLook, look }) => {
	let since = null;
	let timer;

	const ageMs = () => (since === null ? 0 : Math.min(msSince(clock, since), SEARCH_MS));
	const isLooking = () => since !== null && ageMs() < SEARCH_MS && mayLook();
	const gapMs = () => Math.min(FIRST_GAP_MS + ageMs() / 20, LONGEST_GAP_MS);

	const lookIn = ms => {
		clock.clearTimeout(timer);
		timer = clock.setTimeout(() => {
			if (!isLooking()) return;
			lookIn(gapMs());
			look();
		}, ms);
	};

	return {
		hasBegun: () => since !== null,
		isLooking,
		gapMs,
		begin: () => {
			since = clock.now();
			lookIn(0);
		},
		end: () => {
			since = null;
			clock.clearTimeout(timer);
		},
	};
};
