import { io } from "socket.io-client";
import { read } from "../../contract/read.js";
import { recordResultSchema } from "../../contract/schemas/protocol.js";
import { EVENT } from "../../contract/vocabulary.js";
import { unreachableError, unreadableError } from "../../contract/apiError.js";

const ACK_MS = 4000;
// With no signal, a try is free and shows when it returns. With no socket behind HTTP, it is neither.
const WAIT_FOR_SIGNAL_MS = 5000;
const WAIT_FOR_SOCKET_MS = 10 * 60_000;
const INCOMING = Object.values(EVENT).filter(event => event !== EVENT.sendMessage);

/**
 * One socket for one sign-in. `onRefused` says that the service turned it away, after
 * which it stays closed until `reconnect`. `auth` is `{token, appVersion}`: a browser's
 * socket can carry no header.
 */
export const openDispatchSocket = (address, auth, listeners) => {
	const { onConnect, onEvent, onDrop, onRefused, isServiceUp } = listeners;
	// A path in the URL would be taken for a namespace.
	const { origin, pathname } = new URL(address);
	const socket = io(origin, {
		path: `${pathname.replace(/\/$/, "")}/socket.io`,
		auth,
		forceNew: true,
		transports: ["websocket", "polling"],
		tryAllTransports: true,
	});

	const lost = () => {
		socket.io.reconnectionDelayMax(
			isServiceUp?.() ? WAIT_FOR_SOCKET_MS : WAIT_FOR_SIGNAL_MS,
		);
		(socket.active ? onDrop : onRefused)?.();
	};
	socket.on("connect", () => onConnect?.());
	socket.on("connect_error", lost);
	socket.on("disconnect", reason => reason !== "io client disconnect" && lost());
	for (const event of INCOMING) socket.on(event, payload => onEvent?.(event, payload));

	return {
		isConnected: () => socket.connected,

		sendMessage: async record => {
			const reply = await socket
				.timeout(ACK_MS)
				.emitWithAck(EVENT.sendMessage, record)
				.catch(() => Promise.reject(unreachableError()));
			const { value, error } = read(recordResultSchema, reply);
			if (error) throw unreadableError(error);
			return value;
		},

		// A dead link can look connected for 45 s, so this starts afresh either way.
		reconnect: () => void socket.disconnect().connect(),

		close: () => void socket.off().disconnect(),
	};
};
