import http from "node:http";
import NodeSocket from "ws";
import { world } from "./hardware.js";

const { nodeGlobals } = globalThis;
const LOOPBACK = ["127.0.0.1", "localhost"];

const hasSignal = (run, url) =>
	run.isAlive &&
	!world.hardware.isAirplaneMode &&
	LOOPBACK.includes(new URL(url).hostname);

export const cutLinks = () => world.run.links.forEach(cut => cut());

/** One real HTTP exchange, which airplane mode and a kill break off. */
export const exchange = (run, { method = "GET", url, headers, body, signal, onData }) =>
	new Promise((resolve, reject) => {
		if (!hasSignal(run, url)) throw new Error("The network is unreachable.");
		world.hardware.requests.push({ method, url, headers });
		const request = http.request(url, { method, headers, agent: false }, response => {
			const chunks = [];
			response.on("error", reject);
			response.on("data", chunk => {
				chunks.push(chunk);
				onData?.(chunk, response.statusCode);
			});
			response.on("end", () =>
				resolve({
					status: response.statusCode,
					headers: response.headers,
					body: Buffer.concat(chunks),
				}),
			);
		});
		const cut = () => request.destroy(new Error("The connection was lost."));
		run.links.add(cut);
		signal?.addEventListener("abort", cut);
		request.on("close", () => run.links.delete(cut));
		request.on("error", reject);
		request.end(body);
	});

// Also Node's own class, so that a test can upload a Blob as the dispatcher.
class PhoneFormData extends nodeGlobals.FormData {
	fileParts = [];

	append(field, value, ...rest) {
		if (value?.uri) this.fileParts.push({ field, ...value });
		else super.append(field, value, ...rest);
	}

	getParts() {
		return this.fileParts;
	}
}

// As on a phone, a file that cannot be sent looks like a network error.
const encodeForm = async form => {
	const whole = new nodeGlobals.FormData();
	for (const [field, value] of form) whole.append(field, value);
	for (const { field, uri, name, type } of form.fileParts) {
		const bytes = world.hardware.files.get(uri);
		if (!bytes || !type) throw new Error("The file cannot be sent.");
		whole.append(
			field,
			new Blob([bytes], { type }),
			encodeURIComponent(name.replaceAll("/", "_")),
		);
	}
	const encoded = new nodeGlobals.Response(whole);
	return {
		headers: { "Content-Type": encoded.headers.get("content-type") },
		body: Buffer.from(await encoded.arrayBuffer()),
	};
};

const encodeBody = async (body, headers) => {
	if (body instanceof PhoneFormData) return encodeForm(body);
	if (body === null || body === undefined) return {};
	// Android sends no body without a type.
	if (!Object.keys(headers).some(name => /^content-type$/i.test(name)))
		throw new Error("Payload is set but no content-type header specified");
	return { body: Buffer.from(body) };
};

class PhoneRequest {
	readyState = 0;
	status = 0;
	responseType = "";
	timeout = 0;
	withCredentials = true;
	onloadend = null;
	upload = new EventTarget();
	#run = world.run;
	#request = { headers: {} };
	#responseHeaders = {};
	#stop = new AbortController();
	#timer;
	#onProgress;

	open(method, url) {
		Object.assign(this.#request, { method, url, signal: this.#stop.signal });
		this.readyState = 1;
	}

	setRequestHeader(name, value) {
		this.#request.headers[name] = value;
	}

	addEventListener(type, listener) {
		if (type === "progress") this.#onProgress = listener;
	}

	removeEventListener(type) {
		this.addEventListener(type, undefined);
	}

	getResponseHeader(name) {
		return this.#responseHeaders[name.toLowerCase()] ?? null;
	}

	getAllResponseHeaders() {
		return Object.entries(this.#responseHeaders)
			.map(([name, value]) => `${name}: ${value}\r\n`)
			.join("");
	}

	send(body) {
		// The limit is native, so it also runs while JavaScript's timers stand still.
		if (this.timeout)
			this.#timer = nodeGlobals.setTimeout(() => this.#end("timeout"), this.timeout);
		this.#transfer(body).then(
			reply => this.#end("load", reply),
			() => this.#end("error"),
		);
	}

	abort() {
		this.#end("abort");
	}

	async #transfer(body) {
		const payload = await encodeBody(body, this.#request.headers);
		// The system's buffers take the bytes long before the service has them.
		const total = payload.body?.length;
		if (total) {
			const progress = { loaded: total, total, lengthComputable: true };
			this.upload.dispatchEvent(Object.assign(new Event("progress"), progress));
		}
		const headers = { ...this.#request.headers, ...payload.headers };
		let loaded = 0;
		const onData = chunk => this.#onProgress?.({ loaded: (loaded += chunk.length) });
		return exchange(this.#run, { ...this.#request, ...payload, headers, onData });
	}

	#end(event, reply) {
		if (this.readyState === 4) return;
		this.readyState = 4;
		nodeGlobals.clearTimeout(this.#timer);
		if (reply) {
			this.status = reply.status;
			this.#responseHeaders = reply.headers;
			this.responseText = reply.body.toString();
			this.response =
				this.responseType === "arraybuffer"
					? new Uint8Array(reply.body).buffer
					: this.responseText;
		} else this.#stop.abort();
		if (!this.#run.isAlive) return;
		for (const name of ["readystatechange", event, "loadend"])
			this[`on${name}`]?.({ type: name });
	}
}

class PhoneSocket {
	#socket;

	constructor(url, protocols) {
		const { run } = world;
		const tell = name => event => run.isAlive && this[name]?.(event);
		if (!hasSignal(run, url)) {
			setImmediate(tell("onerror"), { message: "The network is unreachable." });
			return;
		}
		const socket = (this.#socket = new NodeSocket(url, protocols));
		const cut = () => socket.terminate();
		run.links.add(cut);
		socket.on("close", () => run.links.delete(cut));
		for (const name of ["onopen", "onmessage", "onerror", "onclose"])
			socket[name] = tell(name);
	}

	send(data) {
		this.#socket.send(data);
	}

	close() {
		this.#socket?.close();
	}
}

export const radioGlobals = {
	FormData: PhoneFormData,
	XMLHttpRequest: PhoneRequest,
	WebSocket: PhoneSocket,
};
