import { createPolledTracking, FIX_TIMING, toFix } from "./fixes.js";

// expo-location's browser half answers with a position of any age, and mixes up watches.
const QUICK_MS = 200;
const REPEAT_MS = 3000;
const ACCESS = { granted: "granted", denied: "denied", prompt: "undetermined" };

// While a watch is open, Chromium answers no other request until the position changes.
const watched = new Map();

const access = async () =>
	ACCESS[(await navigator.permissions.query({ name: "geolocation" })).state];

// A browser at rest keeps repeating the time of its first fix.
const toFixNow = ({ coords }) => toFix({ coords, timestamp: Date.now() });

const locate = options =>
	new Promise(resolve =>
		navigator.geolocation.getCurrentPosition(
			found => resolve(toFixNow(found)),
			() => resolve(null),
			options,
		),
	);

// Each answer is dated now, so none may be much older.
const locateUnasked = async timeout => {
	if ((await access()) !== "granted") return null;
	const [latest] = watched.values();
	return latest
		? toFixNow(latest)
		: locate({ maximumAge: FIX_TIMING.trackEveryMs, timeout });
};

const currentFix = () => locateUnasked(FIX_TIMING.giveUpMs);

export const location = {
	access,
	requestAccess: async () => {
		await locate({ timeout: QUICK_MS });
		return access();
	},
	lastFix: () => locateUnasked(QUICK_MS),
	currentFix,
	watch: onFix => {
		const report = found => {
			watched.set(id, found);
			onFix(toFixNow(found));
		};
		const id = navigator.geolocation.watchPosition(report, () => watched.delete(id), {
			enableHighAccuracy: true,
		});
		// A browser at rest reports nothing, which would look like a lost position.
		const repeat = setInterval(
			() => watched.has(id) && report(watched.get(id)),
			REPEAT_MS,
		);
		return () => {
			clearInterval(repeat);
			navigator.geolocation.clearWatch(id);
			watched.delete(id);
		};
	},
	...createPolledTracking(currentFix),
};
