import { describeFile } from "../../desk/files.js";
import { readOrRefuse, Refusal } from "../../desk/refusal.js";
import { mediaFieldsSchema } from "../../contract/schemas/protocol.js";

// A browser runs none of these as a page, even once it has made a blob of one.
const HARMLESS_TYPE = /^(image\/(jpeg|png|webp|gif|heic)|application\/pdf|text\/plain)$/;

const driverIdOf = ({ role, id }) => (role === "driver" ? id : undefined);

export const createMediaController = ({ desk, media }) => ({
	upload: async ({ file: upload, body, session }, res) => {
		if (!upload) throw new Refusal(400, "file is missing");
		try {
			const fields = readOrRefuse(mediaFieldsSchema, body);
			const driverId = driverIdOf(session);
			const { file, isNew } = await media.keep(upload, { ...fields, driverId });
			res.status(isNew ? 201 : 200).json(describeFile(file));
		} catch (error) {
			await media.discard(upload);
			throw error;
		}
	},

	download: (req, res) => {
		const file = desk.getFile(req.params.id, driverIdOf(req.session));
		res.attachment(file.name);
		res.type(HARMLESS_TYPE.test(file.mime) ? file.mime : "application/octet-stream");
		res.set("Content-Security-Policy", "sandbox; default-src 'none'");
		res.sendFile(file.storedAs, { root: media.mediaDir, cacheControl: false });
	},
});
