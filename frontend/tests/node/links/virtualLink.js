import { createPipe } from "./pipe.js";

const HEADER_BYTES = 450;
const DOWNLOAD_STEP_BYTES = 4000;
const DOWNLINK_TIMES = 4;
const REFUSED_AFTER_MS = 20;
const FIRST_SYN_RETRY_MS = 1000;
// As many to one host as Android allows.
const CONNECTIONS = 5;

const never = () => new Promise(() => {});

/**
 * A mobile link on a virtual clock, as `{bitsPerSecond, roundTripMs, handshakeTrips, drop}`.
 * A drop "resets" every connection, "stalls" them until it is over, or is "silent": open
 * connections are dead for good, idle ones too, and a new one repeats its SYN after 1, 3, 7… s.
 * With `laterRoundTripMs`, that is the round trip from the first drop that `play` makes.
 */
export const createVirtualLink = (clock, shape) => {
	const { bitsPerSecond, handshakeTrips = 2, drop = "resets" } = shape;
	const [up, down] = [1, DOWNLINK_TIMES].map(times =>
		createPipe(clock, (times * bitsPerSecond) / 8000),
	);
	const [connections, idle, queue, stalled] = [new Set(), [], [], []];
	let { roundTripMs } = shape;
	let running = 0;
	let isUp = true;

	const wait = ms => new Promise(resolve => clock.setTimeout(resolve, ms));
	const whileAlive = async connection => {
		if (!isUp && drop === "stalls") await new Promise(go => stalled.push(go));
		if (connection.isDead) await never();
	};
	const travel = async (connection, trips) => {
		await wait(trips * roundTripMs);
		await whileAlive(connection);
	};
	const carry = (connection, pipe, bytes) =>
		new Promise(resolve => (connection.stop = pipe.carry(bytes, resolve)));

	const end = connection => {
		connections.delete(connection);
		connection.isDead = true;
		const left = connection.stop?.();
		connection.onCut?.(left);
		connection.stop = connection.onCut = null;
	};

	const connect = async connection => {
		if (!isUp && drop === "resets") throw await wait(REFUSED_AFTER_MS);
		for (let ms = FIRST_SYN_RETRY_MS; !isUp && drop === "silent"; ms *= 2) {
			await wait(ms);
			await whileAlive(connection);
		}
		await whileAlive(connection);
		connections.add(connection);
		await travel(connection, handshakeTrips);
	};

	const exchange = async (connection, { bodyBytes, serve, servePart, onProgress }) => {
		await (connections.has(connection) || connection.isDead
			? whileAlive(connection)
			: connect(connection));
		const [bytes, from] = [HEADER_BYTES + bodyBytes, clock.now];
		let sentAt = Infinity;
		// What left in the last half round trip is still on its way.
		connection.onCut = left => {
			const share =
				(clock.now - roundTripMs / 2 - from) / (Math.min(sentAt, clock.now) - from);
			const arrived = Math.floor((bytes - left) * Math.min(share, 1)) - HEADER_BYTES;
			if (arrived > 0) servePart?.(arrived);
		};
		await carry(connection, up, bytes);
		sentAt = clock.now;
		await travel(connection, 0.5);
		connection.onCut = null;
		const reply = await serve();
		await travel(connection, 0.5);
		let left = HEADER_BYTES + JSON.stringify(reply.data ?? "").length;
		for (; left > 0; left -= DOWNLOAD_STEP_BYTES) {
			await carry(connection, down, Math.min(left, DOWNLOAD_STEP_BYTES));
			await whileAlive(connection);
			onProgress?.();
		}
		return reply;
	};

	const requestOn = (connection, { signal, timeoutMs, ...request }) =>
		new Promise((resolve, reject) => {
			const settle = (report, value) => {
				if (timer) clock.clearTimeout(timer);
				signal?.removeEventListener("abort", fail);
				connection.onReset = null;
				report(value);
			};
			const fail = () => {
				end(connection);
				settle(reject, new Error("The request got no answer."));
			};
			const timer = timeoutMs && clock.setTimeout(fail, timeoutMs);
			connection.onReset = fail;
			signal?.addEventListener("abort", fail);
			if (signal?.aborted) fail();
			else exchange(connection, request).then(reply => settle(resolve, reply), fail);
		});

	const setUp = value => {
		isUp = value;
		for (const pipe of [up, down]) pipe.setOpen(isUp);
		if (isUp) stalled.splice(0).forEach(go => go());
		if (isUp || drop === "stalls") return;
		for (const connection of [...connections]) {
			end(connection);
			connection.onDeath?.(drop);
			if (drop === "resets") connection.onReset?.();
		}
		if (drop === "resets") idle.length = 0;
	};

	return {
		setUp,
		requestOn,
		whileAlive,
		end,
		isUp: () => isUp,
		bytesSent: () => up.bytesCarried,

		/**
		 * `serve()` answers a request that has arrived, and `servePart(bytes)` hears of one that
		 * was cut. It rejects if no answer comes.
		 */
		request: async request => {
			if (running < CONNECTIONS) running++;
			else await new Promise(go => queue.push(go));
			const connection = (!request.signal?.aborted && idle.pop()) || {};
			try {
				const reply = await requestOn(connection, request);
				idle.push(connection);
				return reply;
			} finally {
				if (queue.length > 0) queue.shift()();
				else running--;
			}
		},

		/** `spells` are seconds `[up, down]`, which come round again. */
		play: async spells => {
			for (let index = 0; ; index++) {
				if (index === 1) roundTripMs = shape.laterRoundTripMs ?? roundTripMs;
				setUp(index % 2 === 0);
				await wait(1000 * spells.flat()[index % (2 * spells.length)]);
			}
		},
	};
};
