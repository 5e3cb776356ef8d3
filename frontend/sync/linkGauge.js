import { clamp } from "es-toolkit";

export const SMALLEST_REQUEST = 4 * 1024;
// Under the 1 MB that proxies allow by default, and quick for a phone to read and encode.
export const LARGEST_REQUEST = 512 * 1024;

// So an untried link gets 30 kB, and a day's results go in one request.
const SLOW_BYTES_PER_MS = 2.5;
const LONGEST_MS = 12_000;
const UNTRIED_AFTER_MS = 2 * 60_000;
const RADIO_WAKES_MS = 1500;
// Its multiples spread evenly between whole numbers.
const GOLDEN_RATIO = 0.618;

const isSmall = bytes => bytes < SMALLEST_REQUEST / 2;

/**
 * The one rule for a request's size. Each request costs a round trip, and what is under way when
 * the link breaks is lost. The two cost least when a request takes √(2 × stretch × round trip), where
 * a stretch is the time between breaks. A stretch that carries nothing halves what is under way.
 *
 * A request's `load` is its `bytes` times the number of uploads that share the link.
 */
export const createLinkGauge = clock => {
	let roundTripMs = 2000;
	let serviceMs = 0;
	let speed = { bytesPerMs: 0, at: -Infinity };
	let stretch = null;
	let usualStretchMs = null;
	let ceiling = Infinity;
	let turn = 0;

	// The driver can set the clock, either way.
	const msSince = time => Math.max(Math.abs(clock.now() - time), 1);
	const isUntried = () => msSince(speed.at) > UNTRIED_AFTER_MS;
	const bytesPerMs = () =>
		Math.max(isUntried() ? 0 : speed.bytesPerMs, SLOW_BYTES_PER_MS);
	const waitMs = () => roundTripMs + serviceMs;
	const bytesIn = ms => Math.max(Math.min(ms, LONGEST_MS), 2 * waitMs()) * bytesPerMs();

	/** How many bytes to have under way. Side by side, `count` requests fill each other's round trips. */
	const budget = (count = 1) => {
		const stretchMs = Math.max(stretch?.ms ?? 0, usualStretchMs ?? Infinity);
		return Math.min(bytesIn(Math.sqrt((2 * stretchMs * waitMs()) / count)), ceiling);
	};

	const halve = lostBytes => {
		const tried = Math.min(lostBytes, budget());
		if (tried > SMALLEST_REQUEST) ceiling = tried / 2;
	};

	// A new connection takes two round trips more.
	const linkMs = ({ load, isConnected }) =>
		(isConnected ? roundTripMs + 300 : 3 * roundTripMs + 500) +
		(isUntried() ? RADIO_WAKES_MS : 0) +
		(1.25 * load) / bytesPerMs();

	// The round trip rises by steps, since one answer may have stalled.
	const timeSmall = (tookMs, { load, isConnected }) => {
		if (load > 0) serviceMs = Math.max(tookMs - linkMs({ load }), 0);
		roundTripMs = clamp(
			tookMs / 3,
			(isConnected ? 1.1 : 1) * roundTripMs,
			2 * roundTripMs,
		);
	};

	// The speed rises at once, and falls by steps.
	const timeLarge = (tookMs, { load }) => {
		if (tookMs < serviceMs / 2) serviceMs = 0;
		const seen = load / Math.max(tookMs - serviceMs, tookMs / 4);
		speed = {
			bytesPerMs: Math.max(seen, 0.6 * bytesPerMs() + 0.4 * seen),
			at: clock.now(),
		};
	};

	return {
		budget,
		halve,
		allowedMs: request => linkMs(request) + (request.load > 0 ? serviceMs : 0),

		/**
		 * The size of one of `count` requests, as an even part of the bytes `left`. They differ, so
		 * that they do not all end at once. One that `isFreeToCut` loses nothing by a break.
		 */
		share: ({ count, left, isFreeToCut }) => {
			const weight = count > 1 ? 0.5 + ((turn++ * GOLDEN_RATIO) % 1) : 1;
			const all = isFreeToCut ? bytesIn(Infinity) : budget(count);
			const most = clamp((all * weight) / count, SMALLEST_REQUEST, LARGEST_REQUEST);
			return Math.ceil(left ? left / Math.ceil(left / most) : most);
		},

		answered: request => {
			const tookMs = msSince(request.startedAt);
			(isSmall(request.bytes) ? timeSmall : timeLarge)(tookMs, request);
			roundTripMs = Math.min(roundTripMs, tookMs);
			const { from, bytes } = stretch ?? { from: request.startedAt, bytes: 0 };
			stretch = { from, bytes: bytes + request.bytes, ms: msSince(from) };
			ceiling += request.bytes;
		},

		/** The link broke with `lostBytes` under way, or none if it may have been down before they set out. */
		broke: lostBytes => {
			const { bytes, ms } = stretch ?? { bytes: 0, ms: 0 };
			stretch = null;
			if (lostBytes === 0) return;
			if (isSmall(bytes)) halve(lostBytes);
			usualStretchMs = ((usualStretchMs ?? ms) + ms) / 2;
		},
	};
};
