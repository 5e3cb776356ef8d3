const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 10 * 60 * 1000;

/**
 * Holds things back after a failure, for 5 s × 2^tries. A hold ends with its timer or
 * once the wall clock has left its span, whichever is first: Android freezes timers in
 * the background, and the driver can set the clock.
 */
export const createBackoff = (clock, onDue) => {
	const holds = new Map();

	const release = key => {
		const hold = holds.get(key);
		if (!hold?.span) return;
		clock.clearTimeout(hold.timer);
		holds.set(key, { tries: hold.tries });
	};

	const isHeld = key => {
		const span = holds.get(key)?.span;
		return span !== undefined && clock.now() >= span.from && clock.now() < span.until;
	};

	const triesOf = key => holds.get(key)?.tries ?? 0;

	/** Holds for that long, in place of any other hold, and counts no try. */
	const pause = (key, ms, tries = triesOf(key)) => {
		release(key);
		const timer = clock.setTimeout(() => {
			release(key);
			onDue();
		}, ms);
		const from = clock.now();
		holds.set(key, { tries, timer, span: { from, until: from + ms } });
	};

	const hold = (key, atLeastMs = 0) => {
		// Requests that fail together count as one try.
		if (isHeld(key) && atLeastMs === 0) return;
		const tries = triesOf(key);
		const wait = Math.max(FIRST_WAIT_MS * 2 ** tries, atLeastMs);
		pause(key, Math.min(wait, LONGEST_WAIT_MS), tries + 1);
	};

	const forget = key => {
		release(key);
		holds.delete(key);
	};

	const keys = () => [...holds.keys()];

	return {
		hold,
		pause,
		knows: key => holds.has(key),
		isHeld,
		triesOf,
		release,
		forget,
		releaseAll: () => keys().forEach(release),
		forgetAll: () => keys().forEach(forget),
	};
};
