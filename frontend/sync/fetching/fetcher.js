import { phoneChanged } from "../../store/slices/phoneSlice.js";
import { createBackoff } from "../backoff.js";
import { msSince } from "../msSince.js";
import { fetchRound } from "./fetchRound.js";

const POLL_MS = 60_000;
// With the socket down, polls are all that brings news to an app behind another.
const BACKGROUND_POLL_MS = 25_000;
// Enough while the socket tells of everything, in case it has died without a sign.
const CALM_POLL_MS = 5 * 60_000;
const CALM_AFTER_MS = 10 * 60_000;
// The fetch after a send only tidies the outbox, so it waits for a pause in the work.
const AFTER_SEND_MS = 60_000;

const FAILURE = "failure";
const RETRY_AFTER = "retry after";

/** Decides when to fetch for one sign-in, and keeps it to one fetch at a time. */
export const createFetcher = ({ store: { dispatch }, clock, downloads }, link) => {
	const backoff = createBackoff(clock, () => fetchNow());
	let run = null;
	let timer;
	let fetchedAt = -Infinity;
	// When a fetch last brought readings that the socket had not.
	let surprisedAt = clock.now();
	let waitsForLink = false;
	let stopped = false;

	const pollMs = () =>
		link.isSocketUp() && msSince(clock, surprisedAt) > CALM_AFTER_MS
			? CALM_POLL_MS
			: POLL_MS;

	const fetchAfter = ms => {
		clock.clearTimeout(timer);
		timer = clock.setTimeout(() => fetchNow(), ms);
	};

	const keepFetching = async thisRun => {
		const { signal } = thisRun.aborter;
		const onReadings = () => (surprisedAt = clock.now());
		let failure;
		while (!signal.aborted && thisRun.wanted && !failure?.retryAfterMs) {
			thisRun.wanted = false;
			failure = await dispatch(fetchRound({ link, signal, onReadings })).catch(
				error => error,
			);
			if (!failure && !signal.aborted) downloads.fetchAhead();
		}
		if (signal.aborted) return;
		run = null;
		waitsForLink = Boolean(failure?.unanswered);
		fetchedAt = clock.now();
		dispatch(phoneChanged({ fetchError: failure?.message ?? null }));
		if (failure?.retryInMs) return fetchAfter(failure.retryInMs);
		if (failure) {
			return backoff.hold(
				failure.retryAfterMs ? RETRY_AFTER : FAILURE,
				failure.retryAfterMs,
			);
		}
		backoff.forgetAll();
		fetchAfter(pollMs());
	};

	/** With `afresh`, a fetch that is under way is given up: its link may be dead. */
	const fetchNow = ({ afresh } = {}) => {
		if (stopped || backoff.isHeld(RETRY_AFTER)) return Promise.resolve();
		clock.clearTimeout(timer);
		backoff.releaseAll();
		waitsForLink = false;
		if (run && !afresh) {
			run.wanted = true;
			return run.done;
		}
		run?.aborter.abort();
		const thisRun = (run = { wanted: true, aborter: new AbortController() });
		thisRun.done = keepFetching(thisRun);
		return thisRun.done;
	};

	return {
		fetchNow,

		linkIsBack: () => waitsForLink && fetchNow(),

		recordsSent: () => {
			const untilPollMs = Math.max(0, pollMs() - msSince(clock, fetchedAt));
			fetchAfter(run ? AFTER_SEND_MS : Math.min(AFTER_SEND_MS, untilPollMs));
		},

		/** What the timers would have done, for when they stand still. */
		fetchIfDue: async () => {
			if (run) return run.done;
			if (backoff.isHeld(FAILURE)) return undefined;
			const everyMs = link.isSocketUp() ? pollMs() : BACKGROUND_POLL_MS;
			return msSince(clock, fetchedAt) >= everyMs ? fetchNow() : undefined;
		},

		stop: () => {
			stopped = true;
			run?.aborter.abort();
			run = null;
			clock.clearTimeout(timer);
			backoff.forgetAll();
		},
	};
};
