import axios from "axios";
import {
	statusError,
	unreachableError,
	unreadableError,
} from "../../contract/apiError.js";
import { LIMITS } from "../../contract/limits.js";
import { read } from "../../contract/read.js";
import {
	loginReplySchema,
	mediaReplySchema,
	readBatchReply,
	readChanges,
	temperaturesReplySchema,
} from "../../contract/schemas/protocol.js";
import { openDispatchSocket } from "./dispatchSocket.js";

const SHORT_CALL_MS = 20_000;
const SILENCE_MS = 60_000;
const LARGEST_DOWNLOAD_BYTES = 10 * LIMITS.jsonBytes;
// Android's timeout covers the whole call, so it must leave time for a 16 kbit/s link.
const SLOWEST_BYTES_PER_MS = 2;

const readRetryAfter = header => {
	const ms = /^\d+$/.test(header) ? header * 1000 : Date.parse(header) - Date.now();
	return ms > 0 ? ms : undefined;
};

// A reply that breaks off in mid-body fails with its status still 200.
const asApiError = ({ response }) =>
	response?.status >= 300
		? statusError(response.status, {
				detail: response.data?.error,
				retryAfterMs: readRetryAfter(response.headers["retry-after"]),
			})
		: unreachableError();

const by = schema => data => read(schema, data);

const readDatedChanges = (data, headers) => {
	const { value, error } = readChanges(data);
	const serviceTime = Date.parse(headers.date) || undefined;
	return error ? { error } : { value: { ...value, serviceTime } };
};

/**
 * The dispatch service's operations. Each rejects with an ApiError, and resolves only
 * with a reply that has the protocol's shape. Phones pass `adapter: "xhr"`, since only
 * that one uploads a file by its URI. A `signal` aborts its call.
 */
export const createHttpApi = ({
	address,
	adapter,
	appVersion,
	shortCallMs = SHORT_CALL_MS,
	silenceMs = SILENCE_MS,
}) => {
	const http = axios.create({
		baseURL: address,
		adapter,
		headers: { "X-App-Version": appVersion },
	});
	const timeFor = bytes => Math.ceil(shortCallMs + bytes / SLOWEST_BYTES_PER_MS);

	const call = async (token, request, readReply) => {
		const headers = {
			...request.headers,
			...(token && { Authorization: `Bearer ${token}` }),
		};
		const { data, headers: replyHeaders } = await http
			.request({ timeout: shortCallMs, ...request, headers })
			.catch(error => Promise.reject(asApiError(error)));
		if (!readReply) return undefined;
		if (typeof data !== "object") throw unreadableError();
		const { value, error } = readReply(data, replyHeaders);
		if (error) throw unreadableError(error);
		return value;
	};

	/** A download may take as long as it needs, while bytes keep coming. */
	const download = async (token, { signal, ...request }, readReply) => {
		const silence = new AbortController();
		let timer;
		let isOver = false;
		const waitAfresh = () => {
			clearTimeout(timer);
			if (!isOver) timer = setTimeout(() => silence.abort(), silenceMs);
		};
		waitAfresh();
		const limits = {
			timeout: timeFor(LARGEST_DOWNLOAD_BYTES),
			signal: signal ? AbortSignal.any([signal, silence.signal]) : silence.signal,
			onDownloadProgress: waitAfresh,
		};
		try {
			return await call(token, { ...request, ...limits }, readReply);
		} finally {
			isOver = true;
			clearTimeout(timer);
		}
	};

	return {
		address,

		login: credentials =>
			call(
				null,
				{ method: "post", url: "/auth/login", data: credentials },
				by(loginReplySchema),
			),

		logout: token => call(token, { method: "post", url: "/auth/logout" }),

		fetchChanges: (token, params, signal) =>
			download(token, { url: "/changes", params, signal }, readDatedChanges),

		fetchTemperatures: async (token, { vehicleId, from, to }) => {
			const params = { vehicleId, from, to };
			const request = { url: "/temperatures", params };
			return (await download(token, request, by(temperaturesReplySchema))).temperatures;
		},

		sendRecords: async (token, records, signal) => {
			const data = JSON.stringify({ records });
			const request = {
				method: "post",
				url: "/records",
				data,
				// axios would otherwise parse the text again, to see that it is JSON.
				transformRequest: [],
				headers: { "Content-Type": "application/json" },
				timeout: timeFor(data.length),
				signal,
			};
			return (await call(token, request, readBatchReply)).results;
		},

		/** `file` is a form part: a Blob, or on a phone `{uri, name, type}`. */
		uploadMedia: async (
			token,
			{ id, ownerType, ownerId, file, sizeBytes = file.size },
			signal,
		) => {
			const data = new FormData();
			data.append("id", id);
			data.append("ownerType", ownerType);
			data.append("ownerId", ownerId);
			data.append("file", file);
			const request = {
				method: "post",
				url: "/media",
				data,
				timeout: timeFor(sizeBytes),
				signal,
			};
			const reply = await call(token, request, by(mediaReplySchema));
			if (reply.id.toLowerCase() !== id.toLowerCase())
				throw unreadableError("it names another file");
			return reply;
		},

		/** How to download a file. The token goes to the service's own origin only. */
		mediaRequest: (token, { id, remoteUrl = `media/${encodeURIComponent(id)}` }) => {
			const url = new URL(remoteUrl, `${address}/`);
			const isOurs = url.origin === new URL(address).origin;
			return {
				url: url.href,
				headers: isOurs ? { Authorization: `Bearer ${token}` } : {},
			};
		},

		openSocket: (token, listeners) => openDispatchSocket(address, token, listeners),
	};
};
