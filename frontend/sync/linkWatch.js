import { sumBy, takeWhile } from "es-toolkit";
import { unreachableError } from "../../contract/apiError.js";
import { createLinkSearch } from "./linkSearch.js";
import { msSince } from "./msSince.js";

// As many to one host as Android allows.
const CONNECTIONS = 5;
const QUICK_TRIES = 3;
const LEAST_SECOND_CHANCE_MS = 2000;
// Also since an answer seems to take hours if the clock was set, or the app slept.
const MOST_EXTRA_MS = 30_000;
// A request that follows an answer so soon gets that one's connection.
const FOLLOWS_WITHIN_MS = 500;
const AT_ONCE = { retryInMs: 1 };

const isProbe = ({ kind }) => kind === "probe";
const isFetch = ({ kind }) => kind === "changes";
const isUpload = request => !isProbe(request) && !isFetch(request);

/** Counts a loss, and says whether it still earns a quick try. */
const strike = ({ path }) => ++path.strikes <= QUICK_TRIES;

/*
 * What is known of a request that waits for its answer:
 *   isLate     it has taken longer than it is allowed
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
	 *   extraMs   the time that it gets beyond the gauge's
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
	const clearStrikes = () => paths.forEach(path => (path.strikes = 0));
	const setOutAlive = ({ startedAt }) =>
		startedAt - aliveAt < gauge.allowedMs({ load: 0 });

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

	const beginSearch = request => {
		if (search.hasBegun()) return;
		gauge.broke(setOutAlive(request) ? sumBy(uploads(), ({ bytes }) => bytes) : 0);
		isWaitedFor = true;
		search.begin();
	};

	const endCaught = () => {
		areBreaksSilent = true;
		for (const request of [...open])
			if (request.isCaught && request.isLate) request.end({ ...AT_ONCE, reached: true });
	};

	// The first time, that is mostly a break too short to see. After that, the service may be slow.
	const endStuck = request => {
		request.path.extraMs = 4 * request.extraMs + 1000;
		request.end({ ...(strike(request) && AT_ONCE), reached: true });
	};

	const doubtProbe = request => {
		const { path, extraMs, allowedMs, hasHeard } = request;
		// The link may have become slower, and only a probe that is answered can show that.
		path.extraMs = Math.max(path.extraMs, extraMs + allowedMs / 4);
		// The first stays open. Once the link is back, it shows at once whether connections have lived.
		request.isCaught = !hasHeard && !wasDown;
		noteLostProbe(request);
		if (!request.isCaught) request.end();
	};

	const doubt = request => {
		request.isStuck = request.isLate || isFetch(request);
		request.isLate = true;
		if (request.isCaught && request.hasHeard) return endCaught();
		if (isProbe(request)) return doubtProbe(request);
		doubtIn(request, Math.max(msSince(clock, request.startedAt), LEAST_SECOND_CHANCE_MS));
		if (mayLook() && !search.isLooking()) sendProbe();
	};

	const doubtIn = (request, ms) => {
		clock.clearTimeout(request.timer);
		request.timer = clock.setTimeout(() => doubt(request), ms);
	};

	const noteLife = () => {
		for (const request of [...open]) {
			const { isLate, isStuck, isCaught, hasHeard, allowedMs } = request;
			request.hasHeard = true;
			if (isLate && !isCaught) gauge.lagged(request);
			if (isStuck && !isCaught) endStuck(request);
			// If it has only stalled, it now has its time again.
			if (isCaught && !hasHeard && !areBreaksSilent) doubtIn(request, allowedMs);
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

	const findsConnection = request =>
		isProbe(request)
			? !wasDown && !search.hasBegun()
			: isUpload(request) && msSince(clock, aliveAt) < FOLLOWS_WITHIN_MS;

	const noteStart = (request, bytes, atLeastMs = 0) => {
		open.delete(request);
		open.add(request);
		Object.assign(request, UNDOUBTED, {
			bytes,
			load: bytes * uploads().length,
			startedAt: clock.now(),
			isConnected: findsConnection(request),
			extraMs: Math.min(request.path.extraMs, MOST_EXTRA_MS),
			isAnswered: false,
		});
		request.allowedMs = Math.max(gauge.allowedMs(request), atLeastMs) + request.extraMs;
		doubtIn(request, request.allowedMs);
	};

	const noteAnswer = request => {
		const { path, bytes, startedAt, extraMs, isCaught, isAnswered } = request;
		if (isAnswered) return;
		clock.clearTimeout(request.timer);
		if (wasDown && !isFetch(request)) clearStrikes();
		if (bytes > 0) path.strikes = 0;
		const beyondMs = isCaught ? 0 : msSince(clock, startedAt) - gauge.allowedMs(request);
		path.extraMs = Math.max(1.5 * beyondMs, isProbe(request) ? 0 : extraMs / 2);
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
			if (!paths.has(kind)) paths.set(kind, { extraMs: 0, strikes: 0 });
			const request = { kind, isBulky, path: paths.get(kind) };
			const aborter = new AbortController();

			const close = () => {
				open.delete(request);
				clock.clearTimeout(request.timer);
				signal?.removeEventListener("abort", cancel);
			};
			request.end = details => {
				close();
				reject(Object.assign(unreachableError(), details));
				aborter.abort();
			};
			const cancel = () => request.end();
			const succeed = answer => {
				noteAnswer(request);
				request.path.strikes = 0;
				close();
				resolve(answer);
			};
			const fail = error => {
				if (error.unanswered) noteLoss(request, error);
				else noteAnswer(Object.assign(request, { bytes: 0, load: 0 }));
				close();
				reject(error);
			};
			// Work may still report after it was ended.
			const whileOpen =
				step =>
				(...args) =>
					open.has(request) && step(...args);

			noteStart(request, bytes);
			signal?.addEventListener("abort", cancel);
			work({
				signal: aborter.signal,
				onRequest: whileOpen((size, atLeastMs) => noteStart(request, size, atLeastMs)),
				onAnswer: whileOpen(() => noteAnswer(request)),
				onProgress: whileOpen(() =>
					doubtIn(Object.assign(request, UNDOUBTED), 2 * request.allowedMs),
				),
			}).then(whileOpen(succeed), whileOpen(fail));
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
