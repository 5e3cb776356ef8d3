const CONNECT_LIMIT_MS = 20_000;
const HEARTBEAT_MISSED_MS = 35_000;
const OPENING = { bodyBytes: 0, serve: () => ({}), timeoutMs: CONNECT_LIMIT_MS };

/** The fake API's socket over a virtual link, with Socket.IO's waits and its two opening exchanges. */
export const openVirtualSocket = ({ clock, link, api }, token, listeners) => {
	let connection;
	let isConnected = false;
	let tries = 0;

	const close = () => {
		if (connection) link.end(connection);
		[connection, isConnected] = [null, false];
	};

	const open = async () => {
		close();
		const own = (connection = {});
		const ifCurrent = step => () => connection === own && step();
		const lose = ifCurrent(() => {
			isConnected = false;
			listeners.onDrop();
			clock.setTimeout(ifCurrent(open), Math.min(1000 * 2 ** tries++, 5000));
		});
		try {
			await link.requestOn(own, OPENING);
			await link.requestOn(own, OPENING);
		} catch {
			return lose();
		}
		own.onDeath = drop =>
			clock.setTimeout(lose, drop === "silent" ? HEARTBEAT_MISSED_MS : 0);
		[isConnected, tries] = [true, 0];
		listeners.onConnect();
	};

	const events = api.openSocket(token, {
		onEvent: (...event) =>
			isConnected && link.whileAlive(connection).then(() => listeners.onEvent(...event)),
	});
	open();

	return {
		isConnected: () => isConnected,
		sendMessage: () => Promise.reject(new Error("Messages go by POST here.")),
		reconnect: open,
		close: () => [close(), events.close()],
	};
};
