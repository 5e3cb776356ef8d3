import { attempt, mapValues, partition } from "es-toolkit";
import pLimit from "p-limit";
import { inTurns, mapInSteps } from "../../../contract/steps.js";
import { readRows } from "./readRows.js";

// iOS keeps a longer value in a file, and deletes that file before it saves a shorter
// one in its manifest. A kill in between would lose the row, so rows never shrink past this.
const OWN_FILE_LENGTH = 1025;

const REMOVED = Symbol("removed");

/**
 * A redux-persist storage engine that writes only the rows that changed. Each field of
 * the slice named in `tables` is a list with one row per entry; any other field is one
 * row. `tables[field]` says whether a parsed entry is whole. Rows that are not are
 * counted for `onUnreadable`, and left on disk untouched.
 *
 * With `movesEntries`, a new row may take the place of others, so those go only once it is
 * written. The rows of the tables in `ownFiles` stay out of iOS's manifest, all of which is
 * rewritten with any short row.
 */
export const createRowStorage = (name, layout, io) => {
	const { tables = {}, movesEntries, ownFiles = [] } = layout;
	const prefix = `${name}/`;
	const formatKey = `${prefix}_persist`;
	const longKeys = new Set();
	const unreadableKeys = new Set();
	// Each key's new row. It stays here until a write of it is known to have worked.
	const unwritten = new Map();
	const inTurn = pLimit(1);
	let wanted = {};
	let compared = wanted;
	let storedVersion;
	let nextWrite;

	/** A field's rows, less the entries that `other` has in the same place. */
	const rowsOf = (field, value, other) => {
		if (value === undefined || value === other) return [];
		if (!(field in tables)) return [[prefix + field, value]];
		return value
			.filter((entry, index) => entry !== other?.[index])
			.map(entry => [`${prefix}${field}/${entry.id}`, entry]);
	};

	const noteChanges = () => {
		for (const [field, value] of Object.entries(wanted)) {
			const before = new Map(rowsOf(field, compared[field], value));
			for (const [key, row] of rowsOf(field, value, compared[field])) {
				if (before.get(key) !== row) unwritten.set(key, row);
				before.delete(key);
				unreadableKeys.delete(key);
			}
			for (const key of before.keys()) unwritten.set(key, REMOVED);
		}
		compared = wanted;
	};

	const pairOf = key => {
		const text = JSON.stringify(unwritten.get(key));
		const hasOwnFile = ownFiles.some(table => key.startsWith(`${prefix}${table}/`));
		if (hasOwnFile || text.length >= OWN_FILE_LENGTH) longKeys.add(key);
		return [key, longKeys.has(key) ? text.padEnd(OWN_FILE_LENGTH) : text];
	};

	const set = keys => keys.length > 0 && io.storage.multiSet(keys.map(pairOf));
	const remove = keys => keys.length > 0 && io.storage.multiRemove(keys);

	const write = async () => {
		nextWrite = undefined;
		const format = wanted._persist;
		// After a failed write, iOS's manifest can be stale on disk. Only a short row saves it.
		if (unwritten.size > 0) unwritten.set(formatKey, format);
		noteChanges();
		const [gone, kept] = partition(
			[...unwritten.keys()],
			key => unwritten.get(key) === REMOVED,
		);
		// iOS writes on past a row that fails, so the format is raised only once all rows have it.
		const isNewFormat = storedVersion < format?.version;
		const [last, first] = partition(kept, key => isNewFormat && key === formatKey);
		// Removals go first where they may, so that they can make room on a full phone.
		if (!movesEntries) await remove(gone);
		await set(first);
		if (movesEntries) await remove(gone);
		await set(last);
		for (const key of gone) longKeys.delete(key);
		unwritten.clear();
		storedVersion = format?.version;
	};

	/** Resolves once the newest state is on disk. It also retries a write that failed. */
	const sync = () => (nextWrite ??= inTurn(write));

	const getItem = async () => {
		const state = mapValues(tables, () => []);
		const takeRow = ([key, text]) => {
			const [field] = key.slice(prefix.length).split("/");
			const [error, row] = attempt(() => JSON.parse(text));
			if (text.length >= OWN_FILE_LENGTH) longKeys.add(key);
			if (error) unreadableKeys.add(key);
			else if (!(field in tables)) state[field] = row;
			else if (row?.id !== undefined && tables[field](row)) state[field].push(row);
			else unreadableKeys.add(key);
		};
		await inTurns(mapInSteps(await readRows(io, prefix), takeRow), io.giveWay);
		for (const table of Object.keys(tables))
			state[table].sort((a, b) => a.seq - b.seq || 0);
		if (unreadableKeys.size > 0) io.onUnreadable(unreadableKeys.size);
		storedVersion = state._persist?.version;
		wanted = compared = state;
		return state;
	};

	const setItem = (_key, state) => {
		wanted = { ...state };
		// Whoever needs the write awaits `sync`. redux-persist would only log the failure.
		return sync().catch(() => {});
	};

	/** Removes the rows that could not be read, for data that can be had again. */
	const dropUnreadable = () =>
		inTurn(() => {
			for (const key of unreadableKeys) unwritten.set(key, REMOVED);
			unreadableKeys.clear();
			return write();
		});

	return { getItem, setItem, sync, dropUnreadable };
};
