import { sumBy, takeWhile } from "es-toolkit";
import { unreachableError } from "../../contract/apiError.js";
import { createLinkSearch } from "./linkSearch.js";

// As many to one host as Android allows.
const CONNECTIONS = 5;
const QUICK_TRIES = 3;
const LEAST_SECOND_CHANCE_MS = 2000;
// A request that follows an answer so soon gets that one's connection.
const FOLLOWS_WITHIN_MS = 500;
const AT_ONCE = { retryInMs: 1 };

const isProbe = ({ kind }) => kind === "probe";
const isFetch = ({ kind }) => kind === "changes";
const isUpload = request => !isProbe(request) && !isFetch(request);

/*
 * What is known of a request that waits for its answer:
 *   isLate     it has taken longer than the gauge allows
 *   isStuck    it has taken as long again, or is a fetch, of which nothing has come
 *   isCaught   the link has been down since it set out
 *   hasHeard   something else has been answered since then, or since it set out
 */
const UNDOUBTED = { isLate: false, isStuck: false, isCaught: false, hasHeard: false };

/**
 * The one rule for doubting a request. A phone does not report a short drop, and a connection can die
 * with no sign. So a request that is late sends a `probe`, and once it is stuck, any answer ends
 * it. If the probe is lost too, or an upload is, probes search for the link while they
 * `mayLook`. `onBack` says that what waits for the link is worth another try.
 */
export const createLinkWatch = ({ clock, gauge, probe, mayLook, onBack }) => {
	// In the order that they set out.
	const open = new Set();
	/*
	 * By kind of request, since one path of a service can be slow or dead while the link is up:
	 *   extraMs   the time that it gets beyond the link's
	 *   strikes   its losses since it last got somewhere, or the link was seen to be at fault
	 */
	const paths = new Map();
	let aliveAt = -Infinity;
	let wasDown = false;
	let isWaitedFor = false;
	// Whether the last break left connections dead with no sign. If not, a break may only stall them.
	let areBreaksSilent = false;

	const uploads = () => [...open].filter(isUpload);
	const sendProbe = () => run({ kind: "probe" }, probe).catch(() => {});
	const msSince = time => Math.abs(clock.now() - time);
	const clearStrikes = () => paths.forEach(path => (path.strikes = 0));

	/** Counts a loss, and says whether it still earns a quick try. */
	const strike = ({ path }) => ++path.strikes <= QUICK_TRIES;

	// Probes use up the idle connections first, which have died too, so that a new try gets a new one.
	const look = () => {
		if (open.size < CONNECTIONS) return sendProbe();
		const spared = areBreaksSilent ? 0 : CONNECTIONS - 2;
		uploads()
			.slice(spared)
			.find(({ isBulky, isLate }) => isBulky && isLate)
			?.end(AT_ONCE);
	};
	const search = createLinkSearch({ clock, mayLook, look });

	const setOutAlive = ({ startedAt }) =>
		startedAt - aliveAt < gauge.allowedMs({ load: 0 });

	const beginSearch = request => {
		if (search.hasBegun()) return;
		const lost = setOutAlive(request)
			? uploads().filter(({ isCaught }) => !isCaught)
			: [];
		gauge.broke(sumBy(lost, ({ bytes }) => bytes));
		isWaitedFor = true;
		search.begin();
	};

	const doubtIn = (request, ms) => {
		clock.clearTimeout(request.timer);
		request.timer = clock.setTimeout(() => doubt(request), ms);
	};

	const endCaught = () => {
		areBreaksSilent = true;
		for (const request of [...open])
			if (request.isCaught && request.isLate) request.end({ ...AT_ONCE, reached: true });
	};

	// The first time, that is mostly a break too short to see. After that, the service may be slow.
	const endStuck = request => {
		gauge.halve(request.load);
		request.path.extraMs = 4 * request.extraMs + 1000;
		request.end({ ...(strike(request) && AT_ONCE), reached: true });
	};

	const doubt = request => {
		const { isLate, isCaught, hasHeard, startedAt } = request;
		Object.assign(request, { isLate: true, isStuck: isLate || isFetch(request) });
		if (isCaught && hasHeard) return endCaught();
		if (isProbe(request)) {
			// The first stays open. Once the link is back, it shows at once whether connections have lived.
			request.isCaught = !hasHeard && !wasDown && !areBreaksSilent;
			noteLostProbe(request);
			return request.isCaught || request.end();
		}
		doubtIn(request, Math.max(msSince(startedAt), LEAST_SECOND_CHANCE_MS));
		if (mayLook() && !search.isLooking()) sendProbe();
	};

	const noteLife = () => {
		for (const request of [...open]) {
			const { isStuck, isCaught, hasHeard, allowedMs } = request;
			request.hasHeard = true;
			if (isStuck && !isCaught) endStuck(request);
			// If it has only stalled, it now has its time again.
			else if (isCaught && !hasHeard && !areBreaksSilent) doubtIn(request, allowedMs);
		}
		if (areBreaksSilent) endCaught();
		// Later, so that those who have just been told of a loss are waiting by then.
		if (isWaitedFor) clock.setTimeout(onBack, 0);
		[aliveAt, wasDown, isWaitedFor] = [clock.now(), false, false];
		search.end();
	};

	const noteLostProbe = lost => {
		if (lost.hasHeard) return;
		wasDown = true;
		// For news on a link that has long been quiet, the socket's own tries are search enough.
		const late = [...open].find(
			one => one.isLate && (isUpload(one) || (isFetch(one) && setOutAlive(one))),
		);
		if (late) beginSearch(late);
		for (const request of takeWhile([...open], one => one !== lost))
			Object.assign(request, { isCaught: true, hasHeard: false });
	};

	const noteLoss = (request, error) => {
		if (isProbe(request)) return noteLostProbe(request);
		if (!search.hasBegun() && !strike(request)) return;
		isWaitedFor = true;
		if (isFetch(request)) return;
		if (!search.hasBegun() && !request.isLate) areBreaksSilent = false;
		beginSearch(request);
		// To wait for a probe's answer would cost a round trip of what may be a brief signal.
		if (request.isBulky && search.isLooking()) error.retryInMs = search.gapMs();
	};

	const noteRequest = (request, bytes, atLeastMs = 0) => {
		if (!open.delete(request)) return;
		open.add(request);
		const followsAnswer = isUpload(request) && msSince(aliveAt) < FOLLOWS_WITHIN_MS;
		Object.assign(request, UNDOUBTED, {
			bytes,
			load: bytes * uploads().length,
			startedAt: clock.now(),
			isConnected: !wasDown && !search.hasBegun() && (followsAnswer || isProbe(request)),
			extraMs: request.path.extraMs,
			isAnswered: false,
		});
		// In a search they get longer, since the link that returns may be a slower one.
		request.allowedMs =
			Math.max(gauge.allowedMs(request), atLeastMs) +
			request.extraMs +
			search.ageMs() / 20;
		doubtIn(request, request.allowedMs);
	};

	const noteAnswer = request => {
		if (request.isAnswered || !open.has(request)) return;
		clock.clearTimeout(request.timer);
		const { path, bytes, startedAt } = request;
		if (wasDown && !isFetch(request)) clearStrikes();
		if (bytes > 0) path.strikes = 0;
		const beyondMs = isProbe(request) ? 0 : msSince(startedAt) - gauge.allowedMs(request);
		path.extraMs = Math.max(1.5 * beyondMs, path.extraMs / 2);
		gauge.answered(request);
		Object.assign(request, UNDOUBTED, { isAnswered: true });
		noteLife();
	};

	/**
	 * Runs `work({signal, onRequest, onAnswer, onProgress})`. Work of several requests calls
	 * `onRequest(bytes, atLeastMs?)` before each and `onAnswer` after it, and `onProgress` says that
	 * bytes are coming in. An error with `retryInMs` is worth a try that soon. Only work that
	 * `isBulky` gets one while the link is down.
	 */
	const run = ({ kind, bytes = 0, isBulky, signal }, work) =>
		new Promise((resolve, reject) => {
			const aborter = new AbortController();
			if (!paths.has(kind)) paths.set(kind, { extraMs: 0, strikes: 0 });
			const request = { kind, isBulky, path: paths.get(kind) };

			const settle = (report, note) => value => {
				if (!open.has(request)) return;
				note?.(value);
				open.delete(request);
				clock.clearTimeout(request.timer);
				signal?.removeEventListener("abort", cancel);
				report(value);
			};
			const succeed = settle(resolve, () => {
				noteAnswer(request);
				request.path.strikes = 0;
			});
			const fail = settle(reject, error =>
				error.unanswered
					? noteLoss(request, error)
					: noteAnswer(Object.assign(request, { bytes: 0, load: 0 })),
			);
			request.end = details => {
				settle(reject)(Object.assign(unreachableError(), details));
				aborter.abort();
			};
			const cancel = () => request.end();

			open.add(request);
			noteRequest(request, bytes);
			signal?.addEventListener("abort", cancel);
			work({
				signal: aborter.signal,
				onRequest: (size, atLeastMs) => noteRequest(request, size, atLeastMs),
				onAnswer: () => noteAnswer(request),
				onProgress: () =>
					open.has(request) &&
					doubtIn(Object.assign(request, UNDOUBTED), 2 * request.allowedMs),
			}).then(succeed, fail);
		});

	/** What is under way went out over a link that is gone. */
	const endAll = () => {
		for (const request of [...open]) request.end(AT_ONCE);
		clearStrikes();
		if (search.hasBegun()) search.begin();
	};

	return {
		run,
		endAll,
		socketConnected: noteLife,
		isLooking: search.isLooking,
		/** Whether the link was what last cut a request of that kind, and said so at once. */
		areBreaksPlain: kind => !areBreaksSilent && !paths.get(kind)?.strikes,
		stop: () => {
			endAll();
			search.end();
		},
	};
};
