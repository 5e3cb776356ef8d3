import { mkdirSync } from "node:fs";
import path from "node:path";
import { DatabaseSync, enhance } from "@photostructure/sqlite";
import { TO_FORMAT_2 } from "./format2.js";
import { StartError } from "./startError.js";

// The format version is the number of steps applied. Add steps; never change one.
const MIGRATIONS = [
	`CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
	INSERT INTO settings VALUES ('storeId', lower(hex(randomblob(6))));

	CREATE TABLE accounts (
		username TEXT PRIMARY KEY,
		role TEXT NOT NULL,
		id TEXT NOT NULL,
		passwordHash TEXT NOT NULL
	) WITHOUT ROWID;
	CREATE TABLE sessions (
		id TEXT PRIMARY KEY,
		username TEXT NOT NULL,
		expiresAt INTEGER NOT NULL
	) WITHOUT ROWID;

	CREATE TABLE records (
		arrival INTEGER PRIMARY KEY,
		id TEXT NOT NULL UNIQUE,
		driverId TEXT NOT NULL,
		kind TEXT NOT NULL,
		topic TEXT,
		json TEXT NOT NULL
	);
	CREATE INDEX recordsByDriver ON records (driverId, kind);
	CREATE INDEX recordsByTopic ON records (topic) WHERE topic IS NOT NULL;

	CREATE TABLE entries (
		number INTEGER PRIMARY KEY AUTOINCREMENT,
		audience TEXT NOT NULL,
		list TEXT NOT NULL,
		id TEXT NOT NULL,
		at TEXT NOT NULL,
		currentUntil INTEGER NOT NULL,
		json TEXT NOT NULL,
		UNIQUE (audience, list, id)
	);
	CREATE INDEX entriesByChange ON entries (audience, number, currentUntil);
	CREATE INDEX entriesByTime ON entries (audience, list, at, id);`,
	TO_FORMAT_2,
];

// A step is SQL, a function of the database, or a list of those.
const run = (db, step) =>
	[step].flat().forEach(part => (typeof part === "string" ? db.exec(part) : part(db)));

export const FORMAT_VERSION = MIGRATIONS.length;

/** Leaves all the data in the one file. Closing alone would leave some in its log. */
export const closeDatabase = db => {
	try {
		db.pragma("wal_checkpoint(TRUNCATE)");
	} catch (error) {
		console.error(`Some data stays in dispatch.sqlite-wal: ${error.message}`);
	}
	db.close();
};

export const openDatabase = dataDir => {
	mkdirSync(dataDir, { recursive: true, mode: 0o700 });
	const file = path.join(dataDir, "dispatch.sqlite");
	const db = enhance(
		new DatabaseSync(file, { timeout: 1000, allowUnknownNamedParameters: true }),
	);
	// Held until the process ends, so that a second service cannot share the folder.
	db.pragma("locking_mode = EXCLUSIVE");

	const version = db.pragma("user_version", { simple: true });
	if (version > FORMAT_VERSION) {
		db.close();
		throw new StartError(
			`${dataDir} holds data in format ${version}, and this release reads up to ` +
				`format ${FORMAT_VERSION}. Use a newer release, or another DATA_DIR.`,
		);
	}

	db.pragma("journal_mode = WAL");
	// With less than FULL, a power cut could take back a commit that was acknowledged.
	db.pragma("synchronous = FULL");
	db.transaction(() => {
		MIGRATIONS.slice(version).forEach(step => run(db, step));
		// Only if it changes, since a full disk takes no write.
		if (version < FORMAT_VERSION) db.pragma(`user_version = ${FORMAT_VERSION}`);
	}).exclusive();
	return db;
};
