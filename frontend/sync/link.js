import { ApiError, statusError } from "../../contract/apiError.js";
import { EVENT, KIND } from "../../contract/vocabulary.js";
import { createLinkGauge, SMALLEST_REQUEST } from "./linkGauge.js";
import { createLinkWatch } from "./linkWatch.js";

const SOCKET_RETRY_MS = 60_000;

/**
 * The way to dispatch for one sign-in: its token and its socket. Once closed it sends
 * nothing and reports nothing, so a late answer can't touch the next driver's session.
 */
export const createLink = ({ api, tokens, clock }, { owner, token }, listeners) => {
	const { onExpired, onReach, onBack, onNews, onReadings, mayLook } = listeners;
	let socket;
	let socketRetry;
	let wasConnected = false;
	let closed = false;
	let stopWaitingForSocket;
	let isReached = true;

	const gauge = createLinkGauge(clock);
	const watch = createLinkWatch({
		clock,
		gauge,
		mayLook,
		probe: ({ signal }) => api.sendRecords(token, [], signal),
		onBack: () => {
			if (closed) return;
			onReach((isReached = true));
			if (!socket.isConnected()) socket.reconnect();
			onBack();
		},
	});

	const lostSocket = () => {
		// A fetch shows whether the signal has gone or the session has.
		if (wasConnected) onNews();
		wasConnected = false;
	};

	const openSocket = () =>
		api.openSocket(token, {
			onConnect: () => {
				wasConnected = true;
				watch.socketConnected();
				onBack();
				onNews();
			},
			onEvent: (event, payload) =>
				event === EVENT.readings ? onReadings(payload) : onNews(),
			onDrop: lostSocket,
			isServiceUp: () => isReached,
			onRefused: () => {
				lostSocket();
				clock.clearTimeout(socketRetry);
				socketRetry = clock.setTimeout(socket.reconnect, SOCKET_RETRY_MS);
			},
		});

	const getToken = async () => {
		token ??= await tokens.read(owner).catch(() => {
			throw new ApiError("The phone is locked. Sending goes on once it is unlocked.");
		});
		if (closed) throw new ApiError("You are signed out.");
		if (!token) throw statusError(401);
		socket ??= openSocket();
		return token;
	};

	const call = async (request, signal) => {
		try {
			await getToken();
			const answer = await request();
			if (!closed) onReach((isReached = true));
			return answer;
		} catch (error) {
			if (!closed && error.status === 401) onExpired();
			else if (!closed && !signal?.aborted) onReach((isReached = Boolean(error.reached)));
			throw error;
		}
	};

	/** Only for what is tried again if the watch ends it. */
	const callWatched = (details, request) =>
		call(() => watch.run(details, request), details.signal);

	// A backlog goes in one request, which is sooner than one acknowledgement each.
	const sendRecords = (records, { signal }) => {
		const post = () =>
			api.sendRecords(token, records, signal, new Date(clock.now()).toISOString());
		const isOneMessage = records.length === 1 && records[0].kind === KIND.message;
		if (!isOneMessage || !socket.isConnected()) return post();
		return new Promise((resolve, reject) => {
			stopWaitingForSocket = reject;
			socket.sendMessage(records[0]).then(resolve, reject);
		}).then(result => (result.status === 401 ? post() : [result]), post);
	};

	return {
		owner,
		getToken,
		budget: gauge.budget,
		sizeOf: ({ isKeptIfCut, ...request }) =>
			gauge.share({
				...request,
				isFreeToCut: isKeptIfCut && watch.areBreaksPlain("file"),
			}),
		isLooking: watch.isLooking,
		endRequests: watch.endAll,
		sendRecords: records => {
			const bytes = JSON.stringify(records).length;
			const details = { kind: "records", bytes, isBulky: bytes > SMALLEST_REQUEST };
			return callWatched(details, hooks => sendRecords(records, hooks));
		},
		uploadMedia: media =>
			callWatched({ kind: "file", isBulky: true }, ({ signal, ...hooks }) =>
				api.uploadMedia(token, { ...media, ...hooks }, signal),
			),
		fetchChanges: (query, signal) =>
			callWatched({ kind: "changes", signal }, hooks =>
				api.fetchChanges(token, query, hooks.signal, hooks.onProgress),
			),
		fetchTemperatures: query => call(() => api.fetchTemperatures(token, query)),
		mediaRequest: async media => api.mediaRequest(await getToken(), media),
		isSocketUp: () => Boolean(socket?.isConnected()),
		reconnectSocket: () => socket?.reconnect(),
		/** Posts a message that the socket has not acknowledged: its timeout is a timer. */
		stopWaitingForSocket: () => stopWaitingForSocket?.(),
		close: () => {
			closed = true;
			watch.stop();
			clock.clearTimeout(socketRetry);
			socket?.close();
		},
	};
};
