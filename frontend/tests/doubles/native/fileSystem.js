import { IS_ANDROID, nativeCall, world } from "../hardware.js";
import { exchange } from "../radio.js";

const { run } = world;

const join = parts =>
	parts
		.map((part, index) =>
			(index ? encodeURI(part) : (part.uri ?? part)).replace(/\/$/, ""),
		)
		.join("/");
const folderOf = uri => uri.replace(/[^/]*$/, "");

const store = (uri, bytes) => {
	if (!run.isAlive) return;
	if (!world.hardware.folders.has(folderOf(uri)))
		throw new Error(`No folder holds ${uri}`);
	if (world.hardware.isDiskFull) throw new Error("No space left on device");
	world.hardware.files.set(uri, bytes);
};

const load = uri => {
	if (!world.hardware.files.has(uri)) throw new Error(`${uri} does not exist`);
	return world.hardware.files.get(uri);
};

const erase = uri => run.isAlive && world.hardware.files.delete(uri);

const copyTo = (source, target, { overwrite } = {}) => {
	if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
	store(target.uri, load(source.uri));
};

export const FileMode = { ReadOnly: "r" };

export class File {
	constructor(...parts) {
		this.uri = join(parts);
	}

	get name() {
		return decodeURI(this.uri.split("/").at(-1));
	}

	get exists() {
		return world.hardware.files.has(this.uri);
	}

	get size() {
		return world.hardware.files.get(this.uri)?.length ?? 0;
	}

	get contentUri() {
		return this.uri.replace("file://", "content://");
	}

	write(content, { encoding } = {}) {
		store(this.uri, Buffer.from(content, encoding));
	}

	delete() {
		load(this.uri);
		erase(this.uri);
	}

	open(mode) {
		if (mode !== FileMode.ReadOnly)
			throw new Error("The app only reads through a handle.");
		const bytes = load(this.uri);
		let isOpen = true;
		return {
			offset: 0,
			readBytes(length) {
				if (!isOpen) throw new Error("file handle is closed");
				const read = new Uint8Array(bytes.subarray(this.offset, this.offset + length));
				this.offset += read.length;
				return read;
			},
			close: () => void (isOpen = false),
		};
	}

	base64 = nativeCall(run, () => world.hardware.files.get(this.uri).toString("base64"));

	// Both finish later, so a missing `await` shows.
	copy = nativeCall(run, async (target, options) => copyTo(this, await target, options));

	move = nativeCall(run, async (target, options) => {
		copyTo(this, await target, options);
		erase(this.uri);
		this.uri = target.uri;
	});

	static downloadFileAsync = nativeCall(
		run,
		async (url, target, { headers, idempotent } = {}) => {
			if (target.exists && !idempotent) throw new Error(`${target.uri} already exists`);
			const received = [];
			// Android writes straight into the target, so a broken download leaves a part.
			const onData = (chunk, status) => {
				received.push(chunk);
				if (IS_ANDROID && status < 300)
					world.hardware.files.set(target.uri, Buffer.concat(received));
			};
			const { status, body } = await exchange(run, { url, headers, onData });
			if (status >= 300)
				throw new Error(`Unable to download a file: response has status ${status}`);
			store(target.uri, body);
			return target;
		},
	);
}

export class Directory {
	constructor(...parts) {
		this.uri = `${join(parts)}/`;
	}

	get exists() {
		return world.hardware.folders.has(this.uri);
	}

	create({ idempotent } = {}) {
		if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
		world.hardware.folders.add(this.uri);
	}

	list() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`);
		return [...world.hardware.files.keys()]
			.filter(uri => folderOf(uri) === this.uri)
			.map(uri => new File(uri));
	}

	delete() {
		this.list().forEach(file => file.delete());
		world.hardware.folders.delete(this.uri);
	}
}

export const Paths = {
	get availableDiskSpace() {
		return world.hardware.isDiskFull ? 0 : 2 ** 30;
	},
	get document() {
		return new Directory(world.hardware.container, "documents");
	},
	get cache() {
		return new Directory(world.hardware.container, "cache");
	},
};
