import { rm } from "node:fs/promises";
import path from "node:path";
import { unescape } from "node:querystring";
import { promisify } from "node:util";
import multer from "multer";
import { LIMITS } from "../../contract/limits.js";
import { mediaFieldsSchema } from "../../contract/schemas/protocol.js";
import { describeFile } from "../../desk/files.js";
import { readOrRefuse, Refusal, tooLarge } from "../../desk/refusal.js";

const FORM_OVERHEAD_BYTES = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 20, fieldNestingDepth: 0, fieldSize: 1024 };

// A browser runs none of these as a page, even once it has made a blob of one.
const HARMLESS_TYPE = /^(image\/(jpeg|png|webp|gif|heic)|application\/pdf|text\/plain)$/;

const driverIdOf = ({ role, id }) => (role === "driver" ? id : undefined);

const refuseForm = error => {
	if (error.code === "LIMIT_FILE_SIZE") throw tooLarge("A file", LIMITS.fileBytes);
	const isOurFault = error.syscall !== undefined;
	throw isOurFault ? error : new Refusal(400, `The form can't be read: ${error.message}`);
};

// React Native percent-encodes a file's name. One that it would spell otherwise is as meant.
const nameAsOnPhone = sent => {
	const decoded = unescape(sent);
	return encodeURIComponent(decoded) === sent ? path.win32.basename(decoded) : sent;
};

export const createMediaController = ({ desk, media }) => {
	const limits = { ...FORM_LIMITS, fileSize: LIMITS.fileBytes };
	const forms = multer({ dest: media.incomingDir, defParamCharset: "utf8", limits });
	const readForm = promisify(forms.single("file"));

	return {
		upload: async (req, res) => {
			if (req.get("Content-Length") > LIMITS.fileBytes + FORM_OVERHEAD_BYTES)
				throw tooLarge("A file", LIMITS.fileBytes);
			await readForm(req, res).catch(refuseForm);
			if (!req.file) throw new Refusal(400, "file is missing");
			const { originalname, mimetype, size } = req.file;
			const driverId = driverIdOf(req.session);
			try {
				const { file, isNew } = await media.keep(req.file.path, {
					...readOrRefuse(mediaFieldsSchema, req.body),
					driverId,
					filename: driverId ? nameAsOnPhone(originalname) : originalname,
					filetype: mimetype,
					sizeBytes: size,
				});
				res.status(isNew ? 201 : 200).json(describeFile(file));
			} catch (error) {
				await rm(req.file.path, { force: true });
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
	};
};
