import { minBy, sumBy } from "es-toolkit";
import { unreachableError } from "../../contract/apiError.js";

// As many to one host as Android allows.
const CONNECTIONS = 5;
const PROBES_AT_ONCE = 3;
const LOOK_FOR_MS = 2 * 60_000;
const PROBE = "probe";

const isProbe = ({ kind }) => kind === PROBE;

/**
 * The one rule for doubting a request. A phone does not report a short drop, and a connection
 * can die with no sign. So once a request is overdue or has got no answer, `probe` looks for
 * the link. Any answer ends the requests that were overdue when it was asked for, and then
 * `onBack` says that what waits for the link is worth another try.
 */
export const createLinkWatch = ({ clock, gauge, probe, onBack }) => {
	const open = new Set();
	// The least time for each kind of request, so that one which the service is slow to answer still gets through.
	const patience = new Map();
	// Also by kind, so that the search ends even if only one path of the service is dead.
	const silentSince = new Map();
	// `{since, hasLoss?, isWorthATry?}`, until the next answer.
	let doubt = null;
	let aliveAt = -Infinity;
	let brokeAt = -Infinity;
	let timer;

	const overdueAt = time => [...open].filter(({ dueAt }) => dueAt <= time);
	const countProbes = () => [...open].filter(isProbe).length;

	const nextLookInMs = () => {
		const ms = Math.abs(clock.now() - doubt.since);
		return ms < LOOK_FOR_MS ? Math.min(150 + ms / 20, 1500) : Infinity;
	};

	const lookIn = ms => {
		clock.clearTimeout(timer);
		if (ms < Infinity) timer = clock.setTimeout(look, Math.max(ms, 0));
	};

	const lookWhenDue = () => {
		const times = [...open].filter(one => !isProbe(one)).map(({ dueAt }) => dueAt);
		if (!doubt) lookIn(Math.min(...times) - clock.now());
	};

	const beginDoubt = ({ kind }) => {
		if (!silentSince.has(kind)) silentSince.set(kind, clock.now());
		doubt ??= { since: silentSince.get(kind) };
	};

	const look = () => {
		if (!doubt) beginDoubt(minBy([...open], ({ dueAt }) => dueAt));
		lookIn(nextLookInMs());
		const hasRoom = () => open.size < CONNECTIONS && countProbes() < PROBES_AT_ONCE;
		// A slow service looks like a dead link, so only two probes take other requests' connections.
		const mayGo = one => isProbe(one) || countProbes() < 2;
		if (!hasRoom()) overdueAt(clock.now()).find(mayGo)?.end();
		if (hasRoom()) run({ kind: PROBE }, probe).catch(() => {});
	};

	const noteLoss = (request, error) => {
		if (isProbe(request)) return doubt && (doubt.isWorthATry = true);
		if (!doubt) lookIn(0);
		beginDoubt(request);
		if (!doubt.hasLoss) {
			const { startedAt } = request;
			const setOutAlive =
				startedAt >= brokeAt && startedAt - aliveAt < gauge.allowedMs(0);
			const lost = setOutAlive ? sumBy([...open], ({ bytes }) => bytes) : 0;
			if (gauge.broke(lost) || !setOutAlive) doubt.isWorthATry = true;
			[doubt.hasLoss, brokeAt] = [true, clock.now()];
		}
		// To wait for a probe's answer would cost a round trip of what may be a brief signal.
		if (request.isBulky && doubt.isWorthATry && nextLookInMs() < Infinity)
			error.retryInMs = nextLookInMs();
	};

	const noteLife = askedAt => {
		for (const request of overdueAt(askedAt)) {
			if (!isProbe(request)) patience.set(request.kind, 2 * request.allowedMs);
			request.end();
			if (doubt) doubt.isWorthATry = true;
		}
		// Later, so that those who have just been told of a loss are waiting by then.
		if (doubt?.hasLoss && doubt.isWorthATry) clock.setTimeout(onBack, 0);
		[doubt, aliveAt] = [null, clock.now()];
		lookWhenDue();
	};

	/**
	 * Runs `work({signal, onRequest, onProgress})`. Work of several requests calls
	 * `onRequest(bytes)` before each, and `onProgress` says that bytes are moving.
	 * If work that `isBulky` gets no answer, its error may have a `retryInMs`.
	 */
	const run = ({ kind, bytes = 0, isBulky, signal }, work) =>
		new Promise((resolve, reject) => {
			const aborter = new AbortController();
			const request = { kind, isBulky, dueAt: 0 };
			let hasBegun = false;

			const allow = ms => {
				request.dueAt = Math.max(request.dueAt, clock.now() + ms);
				lookWhenDue();
			};

			const begin = size => {
				open.add(request);
				Object.assign(request, {
					bytes: size,
					startedAt: clock.now(),
					dueAt: 0,
					allowedMs: Math.max(gauge.allowedMs(size * open.size), patience.get(kind) ?? 0),
				});
				allow(request.allowedMs);
			};

			const noteAnswer = carried => {
				const { startedAt } = request;
				open.delete(request);
				noteLife(startedAt);
				gauge.answered(carried, startedAt);
				silentSince.delete(kind);
				if (isProbe(request)) silentSince.clear();
				else patience.set(kind, 1.25 * (clock.now() - startedAt));
			};

			const settle = (report, note) => value => {
				if (!open.has(request)) return;
				if (!signal?.aborted) note(value);
				open.delete(request);
				signal?.removeEventListener("abort", request.end);
				lookWhenDue();
				report(value);
			};
			const succeed = settle(resolve, () => noteAnswer(request.bytes));
			const fail = settle(reject, error =>
				error.unanswered ? noteLoss(request, error) : noteAnswer(0),
			);

			request.end = () => {
				fail(unreachableError());
				aborter.abort();
			};
			const onRequest = size => {
				if (!open.has(request)) return;
				if (hasBegun) noteAnswer(request.bytes);
				hasBegun = true;
				begin(size);
			};
			const onProgress = () => allow(2 * gauge.allowedMs(0));

			begin(bytes);
			signal?.addEventListener("abort", request.end);
			work({ signal: aborter.signal, onRequest, onProgress }).then(succeed, fail);
		});

	/** What is under way went out over a link that is gone. */
	const endAll = () => {
		silentSince.clear();
		for (const request of [...open]) request.end();
		if (doubt) doubt.isWorthATry = true;
	};

	return {
		run,
		endAll,
		socketConnected: () => {
			noteLife(clock.now());
			silentSince.clear();
		},
		stop: () => {
			endAll();
			clock.clearTimeout(timer);
		},
	};
};
