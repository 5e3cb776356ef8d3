import { clamp } from "es-toolkit";
import { msSince } from "./msSince.js";

export const SMALLEST_REQUEST = 4 * 1024;
// Under the 1 MB that proxies allow by default, and quick for a phone to read and encode.
export const LARGEST_REQUEST = 512 * 1024;

// So an untried link gets 30 kB, and a day's results go in one request.
const SLOW_BYTES_PER_MS = 2.5;
const LONGEST_MS = 12_000;
const UNTRIED_AFTER_MS = 2 * 60_000;
const RADIO_WAKES_MS = 1500;
const JITTER_MS = 100;
const MARGIN = 1.25;
// Its multiples spread evenly between whole numbers.
const GOLDEN_RATIO = 0.618;

const isSmall = bytes => bytes < SMALLEST_REQUEST / 2;

// A new connection takes two round trips more.
const tripsOf = ({ isConnected }) => (isConnected ? 1 : 3);

/**
 * The one rule for a request's size. Each request costs a round trip, and what is under way when
 * the link breaks is lost. The two cost least when a request takes √(2 × stretch × round trip), where
 * a stretch is the time between breaks. A stretch that carries nothing halves what is under way.
 *
 * A small request shows the round trip and the service's own time, and a larger one the speed.
 * A request's `load` is its `bytes` times the number of uploads that share the link.
 */
export const createLinkGauge = clock => {
	let roundTripMs = 2000;
	let lastTrip = { ms: 0, at: -Infinity };
	let serviceMs = 0;
	let speed = { bytesPerMs: 0, at: -Infinity };
	let stretch = null;
	let lastStretchMs = Infinity;
	let ceiling = Infinity;
	let turn = 0;

	// Never 0, since speeds are divided by it.
	const elapsedMs = time => Math.max(msSince(clock, time), 1);
	const isUntried = () => elapsedMs(speed.at) > UNTRIED_AFTER_MS;
	const bytesPerMs = () =>
		Math.max(isUntried() ? 0 : speed.bytesPerMs, SLOW_BYTES_PER_MS);
	const waitMs = () => roundTripMs + serviceMs;
	const bytesIn = ms => Math.max(Math.min(ms, LONGEST_MS), 2 * waitMs()) * bytesPerMs();

	const linkMs = request =>
		tripsOf(request) * (roundTripMs + JITTER_MS) +
		2 * JITTER_MS +
		(isUntried() ? RADIO_WAKES_MS : 0) +
		(MARGIN * request.load) / bytesPerMs();

	/** How many bytes to have under way. Side by side, `count` requests fill each other's round trips. */
	const budget = (count = 1) => {
		const stretchMs = isUntried() ? Infinity : Math.max(stretch?.ms ?? 0, lastStretchMs);
		return Math.min(bytesIn(Math.sqrt((2 * stretchMs * waitMs()) / count)), ceiling);
	};

	const timeSmall = (request, tookMs) => {
		const { load, startedAt } = request;
		if (load > 0) serviceMs = Math.max(tookMs - linkMs({ load }), 0);
		// A stall holds up all that is under way, so only two slow answers in turn lengthen the round trip.
		if (startedAt < lastTrip.at) return;
		const ms = tookMs / tripsOf(request);
		roundTripMs = Math.max(roundTripMs, Math.min(ms, lastTrip.ms));
		lastTrip = { ms, at: clock.now() };
	};

	// The speed rises at once, and falls by steps.
	const timeLarge = ({ load }, tookMs) => {
		if (tookMs < serviceMs / 2) serviceMs = 0;
		const seen = load / Math.max(tookMs - serviceMs, tookMs / 4);
		speed = {
			bytesPerMs: Math.max(seen, 0.6 * bytesPerMs() + 0.4 * seen),
			at: clock.now(),
		};
	};

	return {
		budget,

		/** The most that a request should take. */
		allowedMs: request => linkMs(request) + (request.load > 0 ? MARGIN * serviceMs : 0),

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
			const tookMs = elapsedMs(request.startedAt);
			(isSmall(request.bytes) ? timeSmall : timeLarge)(request, tookMs);
			roundTripMs = Math.min(roundTripMs, tookMs);
			const { from, bytes } = stretch ?? { from: request.startedAt, bytes: 0 };
			stretch = { from, bytes: bytes + request.bytes, ms: elapsedMs(from) };
			ceiling += request.bytes;
		},

		/** The link is up and this has not arrived, so the link is no faster than that. */
		lagged: ({ bytes, load, startedAt }) => {
			if (isSmall(bytes)) return;
			speed.bytesPerMs = Math.min(speed.bytesPerMs, load / elapsedMs(startedAt));
		},

		/** The link broke with `lostBytes` under way, or none if it may have been down before they set out. */
		broke: lostBytes => {
			const { bytes, ms } = stretch ?? { bytes: 0, ms: 0 };
			stretch = null;
			if (isSmall(lostBytes)) return;
			const tried = Math.min(lostBytes, budget());
			if (isSmall(bytes) && tried > SMALLEST_REQUEST) ceiling = tried / 2;
			lastStretchMs = ms;
		},
	};
};
