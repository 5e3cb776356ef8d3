import { Upload } from "tus-js-client";
import {
	ApiError,
	interceptedError,
	meaningOfStatus,
	unreadableError,
} from "../../contract/apiError.js";

// About this partial upload, and no word on the file: the next try asks where it stands.
const OUT_OF_STEP = [404, 409, 410, 423];

// About the endpoint, even in JSON: a gateway does not know the path or the method.
const NOT_OFFERED = [404, 405];

const isNotThere = ({ status }) =>
	status === 500 || meaningOfStatus(status) === "refused";

/** tus starts afresh after any HEAD that it is shown has failed, so it sees only those that mean it. */
const answerOf = async (request, call) => {
	let reply;
	try {
		reply = await request(call);
	} catch (error) {
		if (call.method === "HEAD" && isNotThere(error)) return { status: error.status };
		if (call.method === "PATCH" && OUT_OF_STEP.includes(error.status))
			throw new ApiError("An upload was interrupted.", { reached: true });
		throw NOT_OFFERED.includes(error.status) ? interceptedError(error.status) : error;
	}
	if (!reply.headers["tus-resumable"]) throw unreadableError();
	// An endpoint may ignore the bytes that come with a creation.
	const assumed = call.method === "POST" && { "upload-offset": "0" };
	return { status: reply.status, headers: { ...assumed, ...reply.headers } };
};

// The library's own stack has no timeout, and never settles once it is aborted.
const httpStackOver = request => ({
	createRequest: (method, url) => {
		const headers = {};
		return {
			getMethod: () => method,
			getURL: () => url,
			getHeader: name => headers[name],
			setHeader: (name, value) => void (headers[name] = value),
			setProgressHandler: () => {},
			send: async piece => {
				const call = { method, url, headers, data: piece?.bytes };
				const reply = await answerOf(request, call);
				return {
					getStatus: () => reply.status,
					getHeader: name => reply.headers[name.toLowerCase()],
					getBody: () => "",
				};
			},
		};
	},
});

// The library's own reader loads a phone's whole file into memory.
const readerOfPieces = pieceAt => ({
	openFile: async file => ({
		size: file.size,
		slice: async start => {
			const end = Math.min(start + (await pieceAt(start)), file.size);
			const bytes = await file.slice(start, end).arrayBuffer();
			return { value: { bytes, size: bytes.byteLength }, done: end === file.size };
		},
		close: () => {},
	}),
});

const asApiError = ({ causingError }) => {
	if (causingError instanceof ApiError) return causingError;
	return causingError
		? new ApiError("A file can't be read just now.", { reached: true })
		: unreadableError("it does not follow the tus protocol");
};

/**
 * One try at a tus upload, which resolves once the service has the whole file.
 * `request({method, url, headers, data?})` answers `{status, headers}` or rejects
 * with an ApiError, and the media's `onRequest(bytes)` and `onAnswer` are told of each. `resume` is:
 *
 * - `partUrl`: the partial upload to go on with, if any; `onPartUrl` is told of it
 * - `pieceAt(offset)`: how many bytes to send next, now that the service has that many
 * - `startsWithBytes`: whether the first piece goes with the creation
 */
export const uploadByTus = (request, endpoint, media) =>
	new Promise((resolve, reject) => {
		const { id, ownerType, ownerId, file, resume, onRequest, onAnswer } = media;
		const upload = new Upload(file, {
			endpoint,
			uploadUrl: resume.partUrl,
			metadata: { id, ownerType, ownerId, filename: file.name, filetype: file.type },
			uploadDataDuringCreation: resume.startsWithBytes,
			httpStack: httpStackOver(async call => {
				onRequest?.(call.data?.byteLength ?? 0);
				const reply = await request(call);
				onAnswer?.();
				return reply;
			}),
			fileReader: readerOfPieces(resume.pieceAt),
			// The outbox keeps the address and does the retries, whose timers Android would freeze.
			fingerprint: async () => null,
			retryDelays: null,
			onUploadUrlAvailable: () => resume.onPartUrl(upload.url),
			onSuccess: () => resolve({ id }),
			onError: error => reject(asApiError(error)),
		});
		upload.start();
	});
