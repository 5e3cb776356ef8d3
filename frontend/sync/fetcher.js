import { selectClockError } from "../store/selectors/clockSelectors.js";
import { selectOwnItems } from "../store/selectors/outboxSelectors.js";
import { clockErrorLearnt, cursorMoved } from "../store/slices/copySlice.js";
import { outboxActions } from "../store/slices/outboxSlice.js";
import { phoneChanged } from "../store/slices/phoneSlice.js";
import { selectVehicleId } from "../store/slices/sessionSlice.js";
import { clockErrorAfter } from "../utils/rules/clockRules.js";
import { describeSaveFailure } from "../utils/words/saveFailure.js";
import { createBackoff } from "./backoff.js";

// Readings have no socket event, and a socket can die without a sign.
const POLL_MS = 60_000;
const PRUNE_EVERY_MS = 6 * 60 * 60 * 1000;
const FETCH = "fetch";

/** Keeps the phone's copy current for one sign-in, one fetch at a time. */
export const createFetcher = (
	{ store: { dispatch, getState }, commit, clock },
	link,
	app,
) => {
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

	const fetchPages = async (vehicleId, signal, news) => {
		const { cursor } = getState().copy;
		let since = cursor && cursor.vehicleId === vehicleId ? cursor.since : undefined;
		for (;;) {
			const askedAt = clock.now();
			const page = await link.fetchChanges({ since, vehicleId }, signal);
			if (signal.aborted) return;
			const reply = { askedAt, answeredAt: clock.now(), serviceTime: page.serviceTime };
			dispatch(clockErrorLearnt(clockErrorAfter(selectClockError(getState()), reply)));
			news.push(...app.receivePage(page, vehicleId));
			// iOS can tear a write, so the cursor moves only after its data is safe.
			await commitCopy();
			if (signal.aborted || page.cursor === since) return;
			since = page.cursor;
			dispatch(cursorMoved({ since, vehicleId }));
			if (!page.more) return;
		}
	};

	/** Lets go of records whose acknowledgement came before the fetch that is now on disk. */
	const retire = async (items, signal) => {
		if (items.length === 0) return;
		app.keepFrozenWork(items);
		await commitCopy();
		// Only while its record is in the outbox can a launch tell that a draft is spent.
		await commit("drafts");
		const ids = items.map(item => item.id);
		if (!signal.aborted) dispatch(outboxActions.itemsFetched({ ids, at: clock.now() }));
	};

	const fetchAll = async signal => {
		const state = getState();
		const acknowledged = selectOwnItems(state).filter(
			item => item.state === "sent" && !item.fetchedAt,
		);
		const news = [];
		try {
			await fetchPages(selectVehicleId(state), signal, news);
		} finally {
			if (!stopped) await Promise.allSettled([app.announce(news)]);
		}
		if (signal.aborted) return;
		await retire(acknowledged, signal);
		if (Math.abs(clock.now() - prunedAt) > PRUNE_EVERY_MS) {
			prunedAt = clock.now();
			await app.prune();
		}
		await Promise.allSettled(["copy", "outbox", "session"].map(commit));
	};

	const fetchAfter = ms => {
		clock.clearTimeout(timer);
		if (!stopped) timer = clock.setTimeout(() => fetchNow(), ms);
	};

	const keepFetching = async thisRun => {
		const { signal } = thisRun.aborter;
		let failure;
		while (!signal.aborted && thisRun.wanted) {
			thisRun.wanted = false;
			failure = await fetchAll(signal).catch(error => error);
		}
		if (signal.aborted) return;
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
		run?.aborter.abort();
		const thisRun = (run = { wanted: true, aborter: new AbortController() });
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
			run?.aborter.abort();
			run = null;
			clock.clearTimeout(timer);
			backoff.forgetAll();
		},
	};
};
