import { createHash } from "node:crypto";
import { mkdirSync } from "node:fs";
import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { FileStore } from "@tus/file-store";
import { DataStore, ERRORS, Upload } from "@tus/server";

const KEPT_FOR_MS = 7 * 24 * 3_600_000;
const SWEEP_EVERY_MS = 6 * 3_600_000;

/** An upload is known by its driver and its file, so no other driver can name it. */
export const uploadKey = (driverId, fileId) => JSON.stringify([driverId, fileId]);

const diskName = key => createHash("sha256").update(key).digest("hex");

const isGone = error =>
	error === ERRORS.FILE_NOT_FOUND || error === ERRORS.FILE_NO_LONGER_EXISTS;

/**
 * The tus server's store, by `uploadKey`. A full offset tells the phone that dispatch has
 * the file, so none is answered before the file is kept, even after a kill at the last byte.
 */
export const createUploadStore = ({ dataDir, desk, media }) => {
	const directory = path.join(dataDir, "partial");
	mkdirSync(directory, { recursive: true });
	const parts = new FileStore({ directory });

	const keepIfWhole = async key => {
		const part = await parts.getUpload(diskName(key));
		if (part.offset !== part.size) return part;
		const [driverId] = JSON.parse(key);
		await media.keep(part.storage.path, {
			...part.metadata,
			driverId,
			sizeBytes: part.size,
		});
		await parts.configstore.delete(part.id);
		return part;
	};

	const keptFile = key => {
		const [driverId, fileId] = JSON.parse(key);
		const file = desk.findOwnFile(fileId, driverId);
		if (!file) throw ERRORS.FILE_NOT_FOUND;
		return { size: file.sizeBytes, offset: file.sizeBytes };
	};

	// By the last byte that came, which the library's own expiry does not go by.
	const sweep = async () => {
		for (const name of await readdir(directory)) {
			const bytesPath = path.join(directory, path.basename(name, ".json"));
			const ownPath = path.join(directory, name);
			const { mtimeMs } = await stat(bytesPath)
				.catch(() => stat(ownPath))
				.catch(() => ({}));
			if (Date.now() - mtimeMs > KEPT_FOR_MS) await rm(ownPath, { force: true });
		}
	};
	const sweepAndLog = () => sweep().catch(console.error);
	sweepAndLog();
	setInterval(sweepAndLog, SWEEP_EVERY_MS).unref();

	const getUpload = async key => {
		const { size, offset } = await keepIfWhole(key).catch(error =>
			isGone(error) ? keptFile(key) : Promise.reject(error),
		);
		return new Upload({ id: key, size, offset });
	};

	return Object.assign(new DataStore(), {
		extensions: ["creation", "creation-with-upload"],
		getUpload,

		create: upload => parts.create(new Upload({ ...upload, id: diskName(upload.id) })),

		write: async (stream, key, offset) => {
			if (offset === (await getUpload(key)).size) return offset;
			await parts.write(stream, diskName(key), offset);
			return (await getUpload(key)).offset;
		},
	});
};
