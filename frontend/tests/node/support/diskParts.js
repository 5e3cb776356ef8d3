import { existsSync, mkdirSync } from "node:fs";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { DatabaseSync, enhance } from "@photostructure/sqlite";

/**
 * AsyncStorage as Android keeps it, but with no size limits: one SQLite table, and one
 * transaction per call, flushed to the disk before the call resolves.
 */
export const openDiskStorage = folder => {
	const db = enhance(new DatabaseSync(path.join(folder, "storage.db")));
	db.pragma("journal_mode = WAL");
	db.pragma("synchronous = FULL");
	db.exec("CREATE TABLE IF NOT EXISTS rows (key TEXT PRIMARY KEY, value TEXT NOT NULL)");
	const keys = db.prepare("SELECT key FROM rows").pluck();
	const get = db.prepare("SELECT value FROM rows WHERE key = ?").pluck();
	const set = db.prepare("INSERT OR REPLACE INTO rows VALUES (?, ?)");
	const remove = db.prepare("DELETE FROM rows WHERE key = ?");
	const call = work => {
		const transaction = db.transaction(work);
		return input => nextTurn().then(() => transaction(input));
	};

	const storage = {
		getAllKeys: call(() => keys.all()),
		multiGet: call(names => names.map(name => [name, get.get(name) ?? null])),
		multiSet: call(pairs => pairs.forEach(pair => set.run(...pair))),
		multiRemove: call(names => names.forEach(name => remove.run(name))),
		getItem: async key => (await storage.multiGet([key]))[0][1],
		setItem: (key, value) => storage.multiSet([[key, value]]),
		removeItem: key => storage.multiRemove([key]),
	};
	return storage;
};

export const openDiskFiles = folder => {
	const media = path.join(folder, "media");
	mkdirSync(media, { recursive: true });
	const pathOf = name => path.join(media, name);
	return {
		put: async (name, bytes) => {
			await writeFile(pathOf(`${name}.part`), bytes);
			await rename(pathOf(`${name}.part`), pathOf(name));
		},
		isNearlyFull: async () => false,
		exists: async name => existsSync(pathOf(name)),
		remove: name => rm(pathOf(name), { force: true }),
		list: () => readdir(media),
		formPart: async (name, { fileName, mime }) =>
			new File([await readFile(pathOf(name))], fileName, { type: mime }),
	};
};

export const openDiskVault = storage => ({
	read: () => storage.getItem("vault"),
	write: text => storage.setItem("vault", text),
	clear: () => storage.removeItem("vault"),
});
