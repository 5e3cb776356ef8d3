import { unreadableError } from "../../contract/apiError.js";
import { read } from "../../contract/read.js";
import { mediaReplySchema } from "../../contract/schemas/protocol.js";
import { uploadByTus } from "./tusUpload.js";

// A piece is sized to take some seconds, and little is lost by giving one up.
const LONGEST_PIECE_MS = 45_000;

/** Undefined unless the service offers an endpoint at its own origin, the only one that gets the token. */
export const tusEndpointOf = (address, uploadUrl) => {
	if (!uploadUrl || !URL.canParse(uploadUrl, `${address}/`)) return undefined;
	const endpoint = new URL(uploadUrl, `${address}/`);
	return endpoint.origin === new URL(address).origin ? endpoint.href : undefined;
};

/**
 * `uploadMedia`: by tus where `media` has an `uploadUrl`, and else as one form. Its `file`
 * is a Blob, or a phone's form part, and `onRequest` is told each request's size first.
 */
export const createUploader = ({ address, send, call, timeFor }) => {
	const inPieces = (token, endpoint, media, signal) => {
		const request = ({ url, ...details }) => {
			// Behind a proxy, a tus server often names a host or scheme that only it knows.
			const { pathname, search } = new URL(url);
			return send(token, {
				...details,
				url: new URL(address).origin + pathname + search,
				timeout: LONGEST_PIECE_MS,
				signal,
			});
		};
		return uploadByTus(request, endpoint, media);
	};

	const asForm = async (token, media, signal) => {
		const { id, ownerType, ownerId, file, sizeBytes = file.size } = media;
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
		// It can neither shrink nor resume, so it is not doubted before the slowest link would be done.
		media.onRequest?.(sizeBytes, timeFor(sizeBytes) - timeFor(0));
		const reply = await call(token, request, body => read(mediaReplySchema, body));
		if (reply.id.toLowerCase() !== id.toLowerCase())
			throw unreadableError("it names another file");
		return reply;
	};

	// The length tells the file from a login page.
	const isThere = async (token, { id, sizeBytes, onRequest }, signal) => {
		onRequest?.(0);
		const request = { method: "head", url: `/media/${encodeURIComponent(id)}`, signal };
		return send(token, request).then(
			({ headers }) => Number(headers["content-length"]) === sizeBytes,
			error => (error.unanswered ? Promise.reject(error) : false),
		);
	};

	return async (token, media, signal) => {
		if (media.wasSent && (await isThere(token, media, signal))) return { id: media.id };
		const endpoint = tusEndpointOf(address, media.uploadUrl);
		return endpoint
			? inPieces(token, endpoint, media, signal)
			: asForm(token, media, signal);
	};
};
