export const FIX_TIMING = { maxAgeMs: 120_000, giveUpMs: 8000, trackEveryMs: 10_000 };

const KMH_PER_MS = 3.6;

// Unknown is negative on iOS, and null or NaN in a browser.
const isKnown = value => Number.isFinite(value) && value >= 0;

export const toFix = ({
	coords: { latitude, longitude, speed, heading, accuracy },
	timestamp,
}) => ({
	lat: latitude,
	lon: longitude,
	...(isKnown(speed) && { speedKmh: Math.round(speed * KMH_PER_MS * 10) / 10 }),
	// Android says 0 for unknown, so due north counts only while moving.
	...(isKnown(heading) && (heading > 0 || speed > 0) && { heading }),
	...(Number.isFinite(accuracy) && { accuracyM: Math.round(accuracy) }),
	time: Math.round(timestamp),
});

/** Tracking where there is no background service: it lasts while the app is open. */
export const createPolledTracking = currentFix => {
	let onFixes = () => {};
	let timer = null;
	const poll = async () => {
		const fix = await currentFix();
		if (timer !== null) await onFixes(fix ? [fix] : []);
	};
	return {
		startTracking: async () => {
			if (timer !== null) return;
			timer = setInterval(poll, FIX_TIMING.trackEveryMs);
			poll();
		},
		stopTracking: async () => {
			clearInterval(timer);
			timer = null;
		},
		onTrackedFixes: handler => (onFixes = handler),
	};
};
