import { extent } from "d3-array";
import { clamp } from "es-toolkit";

export const SMALLEST_REQUEST = 4 * 1024;
// Under the 1 MB that proxies allow by default, and quick for a phone to read and encode.
export const LARGEST_REQUEST = 512 * 1024;

// A request that has died in silence is not missed before it is due.
const LONGEST_MS = 4000;
const STALE_AFTER_MS = 2 * 60_000;
// On an untried link a day's results go in one request, with the time that 24 kbit/s needs.
const UNTRIED = { bytes: 30_000, ms: LONGEST_MS };
const SLOW_BYTES_PER_MS = 3;
// Its multiples spread evenly between whole numbers.
const GOLDEN_RATIO = 0.618;

const NO_STRETCH = { bytes: 0, ms: 0 };

/** The time that these uploads all took whatever their size, or 0 unless that is most of it. */
const fixedMsOf = uploads => {
	const [[leastMs, mostMs], ...sizes] = ["tookMs", "bytes", "underWay"].map(key =>
		extent(uploads, upload => upload[key]),
	);
	const growth = Math.min(...sizes.map(([least, most]) => most / least - 1));
	const fixedMs = leastMs - (mostMs - leastMs) / growth;
	return growth > 0.25 && fixedMs > 0.7 * mostMs ? fixedMs : 0;
};

/**
 * The one rule for a request's size. Each request costs a round trip, and what is under way
 * when the link breaks is lost. The two cost least with about √(stretch × round trip) under way,
 * where a stretch is the time between breaks. A stretch that carries nothing halves it.
 */
export const createLinkGauge = clock => {
	let roundTripMs = 1000;
	// What the service takes over records and files.
	let serviceMs = 0;
	let lately = UNTRIED;
	let carriedAt = -Infinity;
	let stretch = NO_STRETCH;
	let earlierStretchMs = Infinity;
	let ceiling = Infinity;
	let turn = 0;
	let uploads = [];

	// The driver can set the clock, either way.
	const msSince = time => Math.max(Math.abs(clock.now() - time), 1);
	const waitMs = () => roundTripMs + serviceMs;
	const isUntried = () => msSince(carriedAt) > STALE_AFTER_MS;
	const bytesPerMs = () => {
		const { bytes, ms } = isUntried() ? UNTRIED : lately;
		return bytes / ms;
	};

	/** How many bytes to have under way, in all. The factors are tuned on drawn links. */
	const budget = () => {
		const stretchMs = Math.max(stretch.ms, earlierStretchMs);
		const ms = Math.min(
			Math.sqrt(1.4 * stretchMs * waitMs()),
			Math.max(LONGEST_MS, 3 * waitMs()),
		);
		return Math.max(SMALLEST_REQUEST, Math.min(ms * bytesPerMs(), ceiling));
	};

	/** The most that the link should take, with a new connection's two round trips. */
	const linkMs = bytes =>
		3 * roundTripMs +
		500 +
		bytes / Math.max(SLOW_BYTES_PER_MS, isUntried() ? 0 : bytesPerMs() / 1.25);

	/** What the link does not explain is the service's time, which smaller requests would not save. */
	const timeService = (tookMs, bytes) => {
		const unexplainedMs = tookMs - linkMs(bytes);
		serviceMs = Math.max(unexplainedMs, tookMs < serviceMs / 2 ? 0 : serviceMs);
		// What looked like breaks was the wait for it.
		if (unexplainedMs > 1000) earlierStretchMs = ceiling = Infinity;
	};

	/** One answer can't tell a slow link from a slow service, but only a link takes longer over more. */
	const compareUploads = upload => {
		uploads = [...uploads.slice(-8), { ...upload, endedAt: clock.now() }];
		// Back to one that ended before this set out, since a stall holds up all that is under way alike.
		const from = uploads.findLastIndex(({ endedAt }) => endedAt <= upload.startedAt);
		if (from === -1 || uploads.length < 3) return;
		const fixedMs = fixedMsOf(uploads.slice(Math.min(from, uploads.length - 3)));
		if (fixedMs < linkMs(0)) return;
		serviceMs = Math.max(serviceMs, fixedMs - roundTripMs);
		// The speed and the breaks that were measured were the wait for it.
		earlierStretchMs = ceiling = Infinity;
		lately = NO_STRETCH;
	};

	return {
		budget,

		/**
		 * The size of one of `count` requests side by side, as an even part of the bytes `left`.
		 * They differ in size, so that each fills the others' round trips, and to show a slow service.
		 */
		share: (count, left) => {
			const seemsSlow = earlierStretchMs === Infinity && budget() < UNTRIED.bytes;
			const weight = count > 1 || seemsSlow ? 0.5 + ((turn++ * GOLDEN_RATIO) % 1) : 1;
			const most = clamp((budget() * weight) / count, SMALLEST_REQUEST, LARGEST_REQUEST);
			return Math.ceil(left ? left / Math.ceil(left / most) : most);
		},

		/** With some more if the radio may sleep. */
		allowedMs: bytes => linkMs(bytes) + 1.25 * serviceMs + (isUntried() ? 2500 : 0),

		answered: ({ bytes, sideBySide, underWay, startedAt, isUpload, isOverdue }) => {
			const tookMs = msSince(startedAt);
			// A small request shows the round trip, and a larger one the speed.
			const isSmall = bytes < SMALLEST_REQUEST / 2;
			roundTripMs = Math.min(tookMs, roundTripMs * (isSmall ? 1.1 : 1));
			// One that is overdue may have stalled. Lone records are frequent, and soon put that right.
			if (isUpload && (!isOverdue || (isSmall && bytes > 0)))
				timeService(tookMs, bytes * sideBySide);
			const { from = startedAt } = stretch;
			stretch = { from, bytes: stretch.bytes + bytes, ms: msSince(from) };
			ceiling += bytes / 2;
			if (isSmall) return;
			compareUploads({ bytes, underWay, startedAt, tookMs });
			const ms = Math.min(msSince(carriedAt), Math.max(tookMs - waitMs(), tookMs / 10));
			const weight = isUntried() ? 0 : 0.75;
			lately = { bytes: lately.bytes * weight + bytes, ms: lately.ms * weight + ms };
			carriedAt = clock.now();
		},

		/** The link broke with `lost` bytes under way, or none if it may have been down before they set out. */
		broke: lost => {
			const [ended, tried] = [stretch, Math.min(lost, budget())];
			stretch = NO_STRETCH;
			if (lost > 0 && ended.bytes > SMALLEST_REQUEST / 2) earlierStretchMs = ended.ms;
			else if (tried > SMALLEST_REQUEST) ceiling = tried / 2;
		},
	};
};
