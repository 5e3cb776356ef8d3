import { mkdirSync, rmSync } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import path from "node:path";
import { LIMITS } from "../../contract/limits.js";

const flush = async target => {
	const handle = await open(target, "r");
	await handle.sync().finally(() => handle.close());
};

/** Files lie on disk under random names, so no id or name from outside picks a path. */
export const createMediaService = ({ dataDir, desk }) => {
	const incomingDir = path.join(dataDir, "incoming");
	const mediaDir = path.join(dataDir, "media");
	rmSync(incomingDir, { recursive: true, force: true });
	[incomingDir, mediaDir].forEach(folder => mkdirSync(folder, { recursive: true }));

	return {
		incomingDir,
		mediaDir,

		/** Resolves once the bytes, and after them the note of them, are on disk. */
		keep: async (upload, fields) => {
			const target = path.join(mediaDir, upload.filename);
			await flush(upload.path);
			await rename(upload.path, target);
			let outcome;
			try {
				await flush(mediaDir);
				outcome = desk.addFile({
					...fields,
					name: upload.originalname.slice(-LIMITS.nameLength),
					mime: upload.mimetype.slice(0, LIMITS.nameLength),
					sizeBytes: upload.size,
					storedAs: upload.filename,
				});
				return outcome;
			} finally {
				if (!outcome?.isNew) await rm(target);
			}
		},

		discard: upload => rm(upload.path, { force: true }),
	};
};
