import { Server, TUS_RESUMABLE } from "@tus/server";
import { uploadFieldsSchema } from "../../contract/schemas/protocol.js";
import { readOrRefuse } from "../../desk/refusal.js";
import { uploadKey } from "../services/uploadStore.js";

export const UPLOAD_URL = "uploads";

// A request on a link that has died holds its upload until the next one asks for it.
const HAND_OVER_MS = 50;

const expressRequest = request => request.runtime.node.req;
const keyOf = (request, fileId) => uploadKey(expressRequest(request).session.id, fileId);

/** The tus endpoint, for a signed-in driver. */
export const createUploadController = ({ desk, uploads }) => {
	const tus = new Server({
		path: `/${UPLOAD_URL}`,
		datastore: uploads,
		lockDrainTimeout: HAND_OVER_MS,
		allowedOrigins: () => false,
		getFileIdFromRequest: keyOf,
		namingFunction: (request, metadata) =>
			keyOf(request, readOrRefuse(uploadFieldsSchema, metadata ?? {}).id),

		// Relative, so that it holds behind a proxy with a host, scheme or path of its own.
		generateUrl: (request, { id }) =>
			(expressRequest(request).path.endsWith("/") ? "" : `${UPLOAD_URL}/`) +
			JSON.parse(id)[1],

		onUploadCreate: async (request, { size, metadata }) => {
			const fields = readOrRefuse(uploadFieldsSchema, metadata);
			const driverId = expressRequest(request).session.id;
			desk.admitFile({ ...fields, driverId, sizeBytes: size });
			return { metadata: fields };
		},

		// The library's own errors are about one request, and stay plain text: they refuse no file.
		onResponseError: (_request, error) => {
			if (!error.status_code) throw error;
		},
	});
	return (req, res) => tus.handle(req, res.set("Tus-Resumable", TUS_RESUMABLE));
};
