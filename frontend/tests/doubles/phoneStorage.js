const MB = 1024 * 1024;
const ANDROID_CAP = 6 * MB;
const ANDROID_CURSOR_WINDOW = 2 * MB;
const IOS_INLINE_LENGTH = 1024;

const bytesOf = text => (text == null ? 0 : Buffer.byteLength(text));
const rowBytes = (key, value) => (value == null ? 0 : bytesOf(key) + bytesOf(value));
const never = () => new Promise(() => {});

// One SQLite table. A batch is one transaction.
const androidEngine = (disk, step, storage) => ({
	keys: () => [...disk.rows.keys()],

	read: key => {
		const value = disk.rows.get(key) ?? null;
		if (disk.damaged.has(key) || rowBytes(key, value) > ANDROID_CURSOR_WINDOW) {
			throw new Error("Row too big to fit into CursorWindow");
		}
		return value;
	},

	change: async pairs => {
		const changes = new Map(pairs);
		let [added, freed] = [0, 0];
		for (const [key, value] of changes) {
			await step("row", key);
			added += rowBytes(key, value);
			freed += rowBytes(key, disk.rows.get(key));
		}
		if (added > freed && disk.bytes + added - freed > storage.capBytes) {
			throw new Error("database or disk is full (code 13 SQLITE_FULL)");
		}
		await step("commit");
		for (const [key, value] of changes) {
			if (value === null) disk.rows.delete(key);
			else disk.rows.set(key, value);
		}
		disk.bytes += added - freed;
		storage.bytesWritten += added;
	},
});

// Long values are files. Short ones, and every key, are in a manifest that is written last.
const iosEngine = (disk, step, storage) => {
	// The copy in memory keeps a change even when writing it failed. Null means "in a file".
	const manifest = new Map(Object.entries(JSON.parse(disk.manifest)));

	const spend = (added, freed) => {
		if (added > freed && disk.bytes + added - freed > storage.capBytes) {
			throw new Error("No space left on device");
		}
		disk.bytes += added - freed;
		storage.bytesWritten += added;
	};

	const writeFile = async (key, value) => {
		await step("writeFile", key);
		spend(bytesOf(value), bytesOf(disk.rows.get(key)));
		disk.rows.set(key, value);
	};

	const deleteFile = async key => {
		await step("deleteFile", key);
		spend(0, bytesOf(disk.rows.get(key)));
		disk.rows.delete(key);
	};

	const writeManifest = async () => {
		await step("writeManifest");
		const text = JSON.stringify(Object.fromEntries(manifest));
		spend(bytesOf(text), bytesOf(disk.manifest));
		disk.manifest = text;
	};

	const changeEntry = async (key, value) => {
		const wasFile = manifest.get(key) === null;
		if (value?.length > IOS_INLINE_LENGTH) {
			await writeFile(key, value);
			manifest.set(key, null);
			return !wasFile;
		}
		// The native code ignores a failure here.
		if (wasFile) await deleteFile(key).catch(() => {});
		if (value === null) return manifest.delete(key);
		manifest.set(key, value);
		return true;
	};

	return {
		keys: () => [...manifest.keys()],

		read: key => {
			// The key is forgotten with the error, so the next listing lacks it.
			if (disk.damaged.has(key) && manifest.delete(key))
				throw Object.assign(new Error("Failed to read storage file."), { key });
			if (manifest.get(key) !== null) return manifest.get(key) ?? null;
			if (!disk.rows.has(key)) manifest.delete(key);
			return disk.rows.get(key) ?? null;
		},

		// It carries on past a failure, and reports it at the end.
		change: async pairs => {
			const errors = [];
			const note = error => void errors.push(error);
			let manifestChanged = false;
			for (const [key, value] of pairs) {
				if (await changeEntry(key, value).catch(note)) manifestChanged = true;
			}
			if (manifestChanged) await writeManifest().catch(note);
			if (errors.length) throw errors[0];
		},
	};
};

const ENGINES = { android: androidEngine, ios: iosEngine };

const open = (disk, { platform, capBytes }) => {
	let isAlive = true;
	let queue = Promise.resolve();
	let operation;

	const step = async (name, key) => {
		try {
			if (isAlive && storage.onStep) await storage.onStep({ operation, step: name, key });
		} finally {
			if (!isAlive) await never();
		}
	};

	// Both phones run one call at a time.
	const inTurn = (name, work) => {
		const result = queue.then(async () => {
			operation = name;
			await step("begin");
			const value = await work();
			// The work is done, so a failure here is a reply that went missing.
			await step("end");
			return value;
		});
		queue = result.catch(() => {});
		return result;
	};

	const storage = {
		platform,
		capBytes,
		bytesWritten: 0,
		usedBytes: () => disk.bytes,
		textOnDisk: () => [disk.manifest, ...disk.rows.values()].join(),

		/**
		 * Called with `{operation, step, key}` before each step: begin; row and commit on
		 * Android; writeFile, deleteFile and writeManifest on iOS; end. It may throw to fail
		 * the step, return a promise to delay it, or call `kill`.
		 */
		onStep: null,

		/** Makes the native read of that row fail. */
		damage: key => void disk.damaged.add(key),

		/** Nothing more reaches the disk, and no call ever settles. */
		kill: () => {
			isAlive = false;
		},

		/** Kills this instance, and gives a fresh one over what had reached the disk. */
		reopen: () => {
			storage.kill();
			return open(disk, storage);
		},

		getAllKeys: () => inTurn("getAllKeys", engine.keys),

		multiGet: keys => inTurn("multiGet", () => keys.map(key => [key, engine.read(key)])),

		multiSet: pairs => {
			if (!Array.isArray(pairs?.[0])) {
				throw new Error("[AsyncStorage] multiSet needs a list of key-value pairs.");
			}
			if (pairs.some(([, value]) => typeof value !== "string")) {
				return Promise.reject(new Error("[AsyncStorage] A value must be a string."));
			}
			return inTurn("multiSet", () => engine.change(pairs));
		},

		multiRemove: keys =>
			inTurn("multiRemove", () => engine.change(keys.map(key => [key, null]))),

		getItem: async key => (await storage.multiGet([key]))[0][1],
		setItem: async (key, value) => storage.multiSet([[key, value]]),
		removeItem: key => storage.multiRemove([key]),
	};

	const engine = ENGINES[platform](disk, step, storage);
	return storage;
};

/**
 * AsyncStorage as each phone's native code runs it. `capBytes` is the database's cap on
 * Android (6 MB unless raised) and the free disk on iOS, and can be changed later.
 */
export const createPhoneStorage = ({
	platform,
	capBytes = platform === "android" ? ANDROID_CAP : Infinity,
}) => {
	const disk = { rows: new Map(), damaged: new Set(), manifest: "{}", bytes: 0 };
	if (platform === "ios") disk.bytes = bytesOf(disk.manifest);
	return open(disk, { platform, capBytes });
};
