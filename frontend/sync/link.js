import { ApiError, statusError } from "../../contract/apiError.js";
import { EVENT, KIND } from "../../contract/vocabulary.js";

const SOCKET_RETRY_MS = 60_000;

/**
 * The way to dispatch for one sign-in: its token and its socket. Once closed it sends
 * nothing and reports nothing, so a late answer can't touch the next driver's session.
 */
export const createLink = ({ api, tokens, clock }, { owner, token }, listeners) => {
	const { onExpired, onReach, onConnect, onNews, onReadings } = listeners;
	let socket;
	let socketRetry;
	let wasConnected = false;
	let closed = false;
	let stopWaitingForSocket;

	const lostSocket = () => {
		// A fetch shows whether the signal has gone or the session has.
		if (wasConnected) onNews();
		wasConnected = false;
	};

	const openSocket = () =>
		api.openSocket(token, {
			onConnect: () => {
				wasConnected = true;
				onConnect();
			},
			onEvent: (event, payload) =>
				event === EVENT.readings ? onReadings(payload) : onNews(),
			onDrop: lostSocket,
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
			const answer = await request(await getToken());
			if (!closed) onReach(true);
			return answer;
		} catch (error) {
			if (!closed && error.status === 401) onExpired();
			else if (!closed && !signal?.aborted) onReach(Boolean(error.reached));
			throw error;
		}
	};

	// A backlog goes in one request, which is sooner than one acknowledgement each.
	const sendRecords = (currentToken, records, signal) => {
		const post = () =>
			api.sendRecords(currentToken, records, signal, new Date(clock.now()).toISOString());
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
		sendRecords: (records, signal) =>
			call(current => sendRecords(current, records, signal), signal),
		uploadMedia: (media, signal) =>
			call(current => api.uploadMedia(current, media, signal), signal),
		fetchChanges: (query, signal) =>
			call(current => api.fetchChanges(current, query, signal), signal),
		fetchTemperatures: query => call(current => api.fetchTemperatures(current, query)),
		mediaRequest: async media => api.mediaRequest(await getToken(), media),
		isSocketUp: () => Boolean(socket?.isConnected()),
		reconnectSocket: () => socket?.reconnect(),
		/** Posts a message that the socket has not acknowledged: its timeout is a timer. */
		stopWaitingForSocket: () => stopWaitingForSocket?.(),
		close: () => {
			closed = true;
			clock.clearTimeout(socketRetry);
			socket?.close();
		},
	};
};
