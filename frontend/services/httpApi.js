import axios from "axios";
import {
	interceptedError,
	meaningOfStatus,
	statusError,
	unreachableError,
	unreadableError,
} from "../../contract/apiError.js";
import { LIMITS } from "../../contract/limits.js";
import { read } from "../../contract/read.js";
import {
	loginReplySchema,
	readBatchReply,
	readChangesInSteps,
	readTemperaturesInSteps,
} from "../../contract/schemas/protocol.js";
import { inTurns } from "../../contract/steps.js";
import { openDispatchSocket } from "./dispatchSocket.js";
import { createUploader } from "./httpUploads.js";

const SHORT_CALL_MS = 20_000;
const SILENCE_MS = 60_000;
// At a shift's start, it waits its turn behind a whole fleet's password checks.
const SHORT_CALLS_PER_SIGN_IN = 3;
const LARGEST_DOWNLOAD_BYTES = 10 * LIMITS.jsonBytes;
// Android's timeout covers the whole call, so it must leave time for a 16 kbit/s link.
const SLOWEST_BYTES_PER_MS = 2;

const readRetryAfter = ({ "retry-after": header, date }) => {
	const now = Date.parse(date) || Date.now();
	const ms = /^\d+$/.test(header) ? header * 1000 : Date.parse(header) - now;
	return ms > 0 ? ms : undefined;
};

const asApiError = ({ response }) => {
	// A reply that breaks off in mid-body fails with its status still 200.
	if (!(response?.status >= 300)) return unreachableError();
	const { status, data, headers } = response;
	if (meaningOfStatus(status) === "refused" && typeof data?.error !== "string")
		return interceptedError(status);
	const retryAfterMs = readRetryAfter(headers);
	return statusError(status, { detail: data?.error, retryAfterMs });
};

const by = schema => data => read(schema, data);

function* readDatedChanges(data, headers) {
	const { value, error } = yield* readChangesInSteps(data);
	const serviceTime = Date.parse(headers.date) || undefined;
	return error ? { error } : { value: { ...value, serviceTime } };
}

/**
 * The dispatch service's operations. Each rejects with an ApiError, and resolves only
 * with a reply that has the protocol's shape. Phones pass `adapter: "xhr"`, since only
 * that one uploads a file by its URI. A `signal` aborts its call. A long reply is
 * read in turns, with `giveWay` between them.
 */
export const createHttpApi = ({
	address,
	adapter,
	appVersion,
	giveWay,
	shortCallMs = SHORT_CALL_MS,
	silenceMs = SILENCE_MS,
}) => {
	const version = appVersion ? { "X-App-Version": appVersion } : {};
	const http = axios.create({
		baseURL: address,
		adapter,
		headers: { Accept: "application/json", ...version },
	});
	const timeFor = bytes => Math.ceil(shortCallMs + bytes / SLOWEST_BYTES_PER_MS);

	const send = (token, request) => {
		const headers = {
			...request.headers,
			...(token && { Authorization: `Bearer ${token}` }),
		};
		return http
			.request({ timeout: shortCallMs, ...request, headers })
			.catch(error => Promise.reject(asApiError(error)));
	};

	const call = async (token, request, readReply) => {
		const { data, headers } = await send(token, request);
		if (!readReply) return undefined;
		if (typeof data !== "object") throw unreadableError();
		const { value, error } = await readReply(data, headers);
		if (error) throw unreadableError(error);
		return value;
	};

	/** A download may take as long as it needs, while bytes keep coming. */
	const download = async (token, { signal, onProgress, ...request }, stepsOfReading) => {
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
			onDownloadProgress: () => {
				waitAfresh();
				onProgress?.();
			},
		};
		try {
			const readReply = (...reply) => inTurns(stepsOfReading(...reply), giveWay);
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
				{
					method: "post",
					url: "/auth/login",
					data: credentials,
					timeout: SHORT_CALLS_PER_SIGN_IN * shortCallMs,
				},
				by(loginReplySchema),
			),

		logout: token => call(token, { method: "post", url: "/auth/logout" }),

		fetchChanges: (token, params, signal, onProgress) =>
			download(token, { url: "/changes", params, signal, onProgress }, readDatedChanges),

		fetchTemperatures: async (token, { vehicleId, from, to }) => {
			const request = { url: "/temperatures", params: { vehicleId, from, to } };
			return (await download(token, request, readTemperaturesInSteps)).temperatures;
		},

		sendRecords: async (token, records, signal, sentAt) => {
			const data = JSON.stringify({ sentAt, records });
			const request = {
				method: "post",
				url: "/records",
				data,
				// axios would otherwise parse the text again, to see that it is JSON.
				transformRequest: [],
				headers: { "Content-Type": "application/json" },
				// A batch shrinks when it gets no answer, and a slow service must still have its time.
				timeout: Math.max(timeFor(data.length), 3 * shortCallMs),
				signal,
			};
			return (await call(token, request, readBatchReply)).results;
		},

		uploadMedia: createUploader({ address, send, call, timeFor }),

		/** How to download a file. The token goes to the service's own origin only. */
		mediaRequest: (token, { id, remoteUrl = `media/${encodeURIComponent(id)}` }) => {
			const url = new URL(remoteUrl, `${address}/`);
			const isOurs = url.origin === new URL(address).origin;
			return {
				url: url.href,
				headers: isOurs ? { Authorization: `Bearer ${token}`, ...version } : {},
			};
		},

		openSocket: (token, listeners) =>
			openDispatchSocket(address, { token, appVersion }, listeners),
	};
};
