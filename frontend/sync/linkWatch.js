import { clamp, minBy, sumBy } from "es-toolkit";
import { unreachableError } from "../../contract/apiError.js";

// As many to one host as Android allows.
const CONNECTIONS = 5;
const PROBES_AT_ONCE = 3;
const LOOK_FOR_MS = 2 * 60_000;
const QUICK_TRIES = 3;
const PROBE = "probe";

const isProbe = ({ kind }) => kind === PROBE;
const isUpload = ({ bytes, isBulky }) => bytes > 0 || isBulky;
const lookTimeOf = one =>
	isProbe(one) ? Infinity : Math.max(Math.ceil(one.dueAt), one.lookAgainAt);

/**
 * The one rule for doubting a request. A phone does not report a short drop, and a connection
 * can die with no sign. So once a request is overdue or an upload has got no answer, `probe` looks
 * for the link. Any answer ends the requests that were overdue when it was asked for, and then
 * `onBack` says that what waits for the link is worth another try. It looks only while it `mayLook`.
 */
export const createLinkWatch = ({ clock, gauge, probe, mayLook, onBack }) => {
	const open = new Set();
	/*
	 * By kind of request, since one path of a service can be slow or dead while the link is up:
	 *   extraMs       the time that it gets beyond the usual
	 *   strikes       its losses on a link that was up, since it last got somewhere
	 *   silentSince   when the search that it caused began
	 */
	const paths = new Map();
	// `{losers, since?, wasDown?}`, until the next answer. The losers are paths, and `since` is the search's start.
	let doubt = null;
	let aliveAt = -Infinity;
	let brokeAt = -Infinity;
	let timer;

	const pathOf = kind => {
		if (!paths.has(kind)) paths.set(kind, { extraMs: 0, strikes: 0 });
		return paths.get(kind);
	};
	const searchAfresh = () => paths.forEach(path => delete path.silentSince);
	const hasTriesLeft = ({ strikes }) => strikes < QUICK_TRIES;

	const overdueAt = time => [...open].filter(({ dueAt }) => dueAt <= time);
	const countProbes = () => [...open].filter(isProbe).length;

	const isSearching = () => doubt?.since !== undefined;

	const nextLookInMs = () => {
		const ms = Math.abs(clock.now() - doubt.since);
		return ms < LOOK_FOR_MS && mayLook() ? Math.min(150 + ms / 20, 1500) : Infinity;
	};

	const lookIn = ms => {
		clock.clearTimeout(timer);
		if (ms < Infinity) timer = clock.setTimeout(look, Math.max(ms, 0));
	};

	const lookWhenDue = () => {
		if (!isSearching()) lookIn(Math.min(...[...open].map(lookTimeOf)) - clock.now());
	};

	// Only what waits to be sent is worth a search. For news, the socket's own tries are one.
	const beginDoubt = request => {
		doubt ??= { losers: new Set() };
		if (!isUpload(request)) {
			request.lookAgainAt = clock.now() + 2 * Math.abs(clock.now() - request.startedAt);
			return;
		}
		if (!isSearching()) lookIn(0);
		request.path.silentSince ??= clock.now();
		doubt.since ??= request.path.silentSince;
	};

	const look = () => {
		if (!isSearching()) beginDoubt(minBy([...open], lookTimeOf));
		if (isSearching()) lookIn(nextLookInMs());
		else lookWhenDue();
		if (!mayLook()) return;
		const hasRoom = () => open.size < CONNECTIONS && countProbes() < PROBES_AT_ONCE;
		// A slow service looks like a dead link, so only two probes take other requests' connections.
		const mayGo = one => isProbe(one) || countProbes() < 2;
		if (!hasRoom()) overdueAt(clock.now()).find(mayGo)?.end();
		if (hasRoom()) run({ kind: PROBE }, probe).catch(() => {});
	};

	const noteLoss = (request, error) => {
		if (isProbe(request)) return doubt && (doubt.wasDown = true);
		beginDoubt(request);
		if (doubt.losers.size === 0) {
			const { startedAt } = request;
			const setOutAlive =
				startedAt >= brokeAt && startedAt - aliveAt < gauge.allowedMs(0);
			gauge.broke(setOutAlive ? sumBy([...open], ({ bytes }) => bytes) : 0);
			brokeAt = clock.now();
		}
		doubt.losers.add(request.path);
		// To wait for a probe's answer would cost a round trip of what may be a brief signal.
		if (request.isBulky && hasTriesLeft(request.path) && nextLookInMs() < Infinity)
			error.retryInMs = nextLookInMs();
	};

	const noteLife = askedAt => {
		for (const request of overdueAt(askedAt)) {
			// Little after one ending, which is mostly the link's doing, and then much.
			if (!isProbe(request) && !doubt?.wasDown)
				request.path.extraMs = 4 * request.extraMs + 1000;
			request.end();
		}
		const losers = [...(doubt?.losers ?? [])];
		// Later, so that those who have just been told of a loss are waiting by then.
		if (losers.some(path => doubt.wasDown || hasTriesLeft(path)))
			clock.setTimeout(onBack, 0);
		for (const path of losers) path.strikes = doubt.wasDown ? 0 : path.strikes + 1;
		[doubt, aliveAt] = [null, clock.now()];
		lookWhenDue();
	};

	const noteAnswer = (request, { isError } = {}) => {
		const bytes = isError ? 0 : request.bytes;
		const { path, sideBySide, underWay, startedAt, dueAt } = request;
		const [tookMs, isOverdue] = [clock.now() - startedAt, clock.now() > dueAt];
		open.delete(request);
		noteLife(startedAt);
		gauge.answered({
			bytes,
			sideBySide,
			underWay,
			startedAt,
			isUpload: !isError && isUpload(request),
			isOverdue,
		});
		delete path.silentSince;
		if (bytes > 0) path.strikes = 0;
		if (isProbe(request)) searchAfresh();
		else {
			const mostMs = isOverdue ? Infinity : path.extraMs;
			path.extraMs = clamp(1.5 * tookMs - gauge.allowedMs(0), 0, mostMs);
		}
	};

	/**
	 * Runs `work({signal, onRequest, onProgress})`. Work of several requests calls
	 * `onRequest(bytes, atLeastMs?)` before each, and `onProgress` says that bytes are moving.
	 * If work that `isBulky` gets no answer, its error may have a `retryInMs`.
	 */
	const run = ({ kind, bytes = 0, isBulky, signal }, work) =>
		new Promise((resolve, reject) => {
			const aborter = new AbortController();
			const path = pathOf(kind);
			const request = { kind, path, isBulky };
			let hasBegun = false;

			const allow = ms => {
				request.dueAt = Math.max(request.dueAt, clock.now() + ms);
				lookWhenDue();
			};

			const begin = (size, atLeastMs = 0) => {
				const sideBySide = 1 + [...open].filter(other => other.bytes > 0).length;
				const underWay = size + sumBy([...open], other => other.bytes);
				open.add(request);
				Object.assign(request, {
					bytes: size,
					sideBySide,
					underWay,
					startedAt: clock.now(),
					dueAt: 0,
					lookAgainAt: 0,
					extraMs: path.extraMs,
				});
				allow(Math.max(gauge.allowedMs(size * sideBySide), atLeastMs) + path.extraMs);
			};

			const settle = (report, note) => value => {
				if (!open.has(request)) return;
				if (!signal?.aborted) note(value);
				open.delete(request);
				signal?.removeEventListener("abort", request.end);
				lookWhenDue();
				report(value);
			};
			const succeed = settle(resolve, () => {
				noteAnswer(request);
				path.strikes = 0;
			});
			const fail = settle(reject, error =>
				error.unanswered
					? noteLoss(request, error)
					: noteAnswer(request, { isError: true }),
			);

			request.end = () => {
				fail(unreachableError());
				aborter.abort();
			};
			const onRequest = (size, atLeastMs) => {
				if (!open.has(request)) return;
				if (hasBegun) noteAnswer(request);
				hasBegun = true;
				open.delete(request);
				begin(size, atLeastMs);
			};
			const onProgress = () => allow(2 * gauge.allowedMs(0));

			begin(bytes);
			signal?.addEventListener("abort", request.end);
			work({ signal: aborter.signal, onRequest, onProgress }).then(succeed, fail);
		});

	/** What is under way went out over a link that is gone. */
	const endAll = () => {
		searchAfresh();
		for (const request of [...open]) request.end();
		if (!doubt) return;
		doubt.wasDown = true;
		if (!isSearching()) return;
		doubt.since = clock.now();
		lookIn(nextLookInMs());
	};

	return {
		run,
		endAll,
		socketConnected: () => {
			noteLife(clock.now());
			searchAfresh();
		},
		stop: () => {
			endAll();
			clock.clearTimeout(timer);
		},
	};
};
