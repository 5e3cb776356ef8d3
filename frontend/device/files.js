import { Directory, File, FileMode, Paths } from "expo-file-system";
import { discardCacheCopy } from "./cacheCopy.js";
import { newId } from "./ids.js";

// The system's camera fails on a full phone as if the driver had cancelled.
const ROOM_FOR_CAMERA_BYTES = 50_000_000;

// A name may hold an id from the dispatcher, which must never pick a path.
const toDiskName = name =>
	name.replace(/^\.|[^\w.-]/g, char => `~${char.charCodeAt(0).toString(16)}~`);
const fromDiskName = diskName =>
	diskName.replace(/~([0-9a-f]+)~/g, (_, code) =>
		String.fromCharCode(parseInt(code, 16)),
	);

// Looked up on each use, since iOS moves the documents folder in an update.
const folder = () => new Directory(Paths.document, "media");
const fileNamed = name => new File(folder(), toDiskName(name));

// No write is atomic, so a file gets its name only once it is whole.
const writeWhole = async (name, fill) => {
	const target = fileNamed(name);
	const draft = new File(Paths.cache, `${newId()}.part`);
	try {
		await fill(draft);
		folder().create({ idempotent: true, intermediates: true });
		await draft.move(target, { overwrite: true });
	} catch (error) {
		discardCacheCopy(draft.uri);
		throw error;
	}
	return target.size;
};

/**
 * React Native's form part, with as much of a Blob as a resumable upload reads. Its own
 * Blob, and the `slice` of Expo's File, would hold all of a file in memory.
 */
class FilePart {
	constructor(uri, name, type) {
		Object.assign(this, { uri, name, type });
	}

	get size() {
		return new File(this.uri).size;
	}

	slice(start, end) {
		const arrayBuffer = async () => {
			const handle = new File(this.uri).open(FileMode.ReadOnly);
			try {
				handle.offset = start;
				return new Uint8Array(handle.readBytes(end - start)).buffer;
			} finally {
				handle.close();
			}
		};
		return { arrayBuffer };
	}
}

export const files = {
	keep: async (sourceUri, name) => {
		const sizeBytes = await writeWhole(name, draft => new File(sourceUri).copy(draft));
		discardCacheCopy(sourceUri);
		return sizeBytes;
	},

	keepBase64: (base64, name) =>
		writeWhole(name, draft => draft.write(base64, { encoding: "base64" })),

	/** `check(part)` rejects what came, before it has the name. */
	download: ({ url, headers, check }, name) =>
		writeWhole(name, async draft => {
			await File.downloadFileAsync(url, draft, { headers });
			await check?.(new FilePart(draft.uri));
		}),

	isNearlyFull: async () => Paths.availableDiskSpace < ROOM_FOR_CAMERA_BYTES,

	exists: async name => fileNamed(name).exists,

	remove: async name => {
		const file = fileNamed(name);
		if (file.exists) file.delete();
	},

	list: async () =>
		folder().exists
			? folder()
					.list()
					.map(file => fromDiskName(file.name))
			: [],

	uri: async name => fileNamed(name).uri,

	// Android refuses a part with no type.
	formPart: async (name, { fileName, mime } = {}) =>
		new FilePart(
			fileNamed(name).uri,
			fileName || name,
			mime || "application/octet-stream",
		),
};
