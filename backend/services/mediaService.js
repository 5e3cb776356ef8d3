import { randomBytes } from "node:crypto";
import { mkdirSync, readdirSync, rmSync } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import path from "node:path";
import { LIMITS } from "../../contract/limits.js";

const flush = async target => {
	const handle = await open(target, "r");
	await handle.sync().finally(() => handle.close());
};

// The end has the extension. Half of a character could not be put in a header.
const endOf = name => name.slice(-LIMITS.nameLength).replace(/^\p{Surrogate}/u, "");

/** Files lie on disk under random names, so no id or name from outside picks a path. */
export const createMediaService = ({ dataDir, desk }) => {
	const incomingDir = path.join(dataDir, "incoming");
	const mediaDir = path.join(dataDir, "media");
	[incomingDir, mediaDir].forEach(folder => mkdirSync(folder, { recursive: true }));
	// The folder stays, since a full disk might not give it back.
	for (const name of readdirSync(incomingDir)) rmSync(path.join(incomingDir, name));

	return {
		incomingDir,
		mediaDir,

		/** Resolves once the bytes, and after them the note of them, are on disk. */
		keep: async (source, { filename, filetype, ...fields }) => {
			const storedAs = randomBytes(16).toString("hex");
			const target = path.join(mediaDir, storedAs);
			await flush(source);
			await rename(source, target);
			let added;
			try {
				await flush(mediaDir);
				const mime = filetype.slice(0, LIMITS.nameLength);
				added = desk.addFile({ ...fields, name: endOf(filename), mime, storedAs });
				return added;
			} finally {
				if (!added?.isNew) await rm(target);
			}
		},
	};
};
