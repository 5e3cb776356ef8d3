import { createBackoff } from "../outbox/backoff.js";
import { describeSaveFailure } from "../outbox/writer.js";
import { announceNews } from "./alertThunks.js";
import { cursorMoved } from "./copySlice.js";
import { pruneHistory } from "./housekeeping.js";
import { selectOwnItems } from "./outboxSelectors.js";
import { phoneChanged } from "./phoneSlice.js";
import { receiveChanges, retireItems } from "./receiveChanges.js";
import { selectVehicleId } from "./sessionSlice.js";

// Readings have no socket event, and a socket can die without a sign.
const POLL_MS = 60_000;
const PRUNE_EVERY_MS = 6 * 60 * 60 * 1000;
const FETCH = "fetch";

/** Keeps the phone's copy current for one sign-in, one fetch at a time. */
export const createFetcher = ({ store: { dispatch, getState }, commit, clock }, link) => {
	const backoff = createBackoff(clock, () => fetchNow());
	let run = null;
	let timer;
	let fetchedAt = -Infinity;
	let prunedAt = -Infinity;
	let stopped = false;

	const commitCopy = () =>
		commit("copy").catch(cause => {
			throw new Error(describeSaveFailure(cause), { cause });
		});

	const fetchPages = async (vehicleId, isCurrent, news) => {
		const { cursor } = getState().copy;
		let since = cursor && cursor.vehicleId === vehicleId ? cursor.since : undefined;
		for (;;) {
			const page = await link.fetchChanges({ since, vehicleId });
			if (!isCurrent()) return;
			news.push(...dispatch(receiveChanges(page, vehicleId)));
			// iOS can tear a write, so the cursor moves only after its data is safe.
			await commitCopy();
			if (!isCurrent() || page.cursor === since) return;
			since = page.cursor;
			dispatch(cursorMoved({ since, vehicleId }));
			if (!page.more) return;
		}
	};

	const fetchAll = async isCurrent => {
		const state = getState();
		const acknowledged = selectOwnItems(state).filter(
			item => item.state === "sent" && !item.fetchedAt,
		);
		const news = [];
		try {
			await fetchPages(selectVehicleId(state), isCurrent, news);
		} finally {
			// What was there before signing in is on Home already, and needs no alert.
			if (!stopped) await dispatch(announceNews(state.copy.cursor ? news : []));
		}
		if (!isCurrent()) return;
		dispatch(retireItems(acknowledged));
		if (Math.abs(clock.now() - prunedAt) > PRUNE_EVERY_MS) {
			prunedAt = clock.now();
			await dispatch(pruneHistory());
		}
		await Promise.allSettled(["copy", "outbox", "session"].map(commit));
	};

	const fetchAfter = ms => {
		clock.clearTimeout(timer);
		if (!stopped) timer = clock.setTimeout(() => fetchNow(), ms);
	};

	const keepFetching = async thisRun => {
		const isCurrent = () => run === thisRun;
		let failure;
		while (isCurrent() && thisRun.wanted) {
			thisRun.wanted = false;
			failure = await fetchAll(isCurrent).catch(error => error);
		}
		if (!isCurrent()) return;
		run = null;
		fetchedAt = clock.now();
		dispatch(phoneChanged({ fetchError: failure?.message ?? null }));
		if (failure) return backoff.hold(FETCH, failure.retryAfterMs);
		backoff.forget(FETCH);
		fetchAfter(POLL_MS);
	};

	/** With `afresh`, a fetch that is under way is given up: its link may be dead. */
	const fetchNow = ({ afresh } = {}) => {
		if (stopped) return Promise.resolve();
		clock.clearTimeout(timer);
		backoff.release(FETCH);
		if (run && !afresh) {
			run.wanted = true;
			return run.done;
		}
		const thisRun = (run = { wanted: true });
		thisRun.done = keepFetching(thisRun);
		return thisRun.done;
	};

	return {
		fetchNow,
		fetchAfter,
		fetchIfOlderThan: async ms => {
			if (Math.abs(clock.now() - fetchedAt) >= ms) await fetchNow();
		},
		stop: () => {
			stopped = true;
			run = null;
			clock.clearTimeout(timer);
			backoff.forgetAll();
		},
	};
};
