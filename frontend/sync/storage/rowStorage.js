import pLimit from "p-limit";
import { inTurns, mapInSteps } from "../../../contract/steps.js";
import { readRows } from "./readRows.js";

// iOS keeps a longer value in a file, and deletes that file before it saves a shorter
// one in its manifest. A kill in between would lose the row, so rows never shrink past this.
const OWN_FILE_LENGTH = 1025;

const parseRow = text => {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
};

/**
 * A redux-persist storage engine that writes only the rows that changed. Each field of
 * the slice named in `tables` is a list with one row per entry; any other field is one
 * row. `tables[field]` says whether a parsed entry is whole. A row that is not is
 * reported to `onUnreadable` and left on disk untouched.
 *
 * With `movesEntries`, a new row may take the place of others, so those go only once it is
 * written. The rows of the tables in `ownFiles` stay out of iOS's manifest, all of which is
 * rewritten with any short row.
 */
export const createRowStorage = ({
	name,
	tables,
	movesEntries,
	ownFiles = [],
	onUnreadable,
	giveWay,
	...io
}) => {
	const prefix = `${name}/`;
	const formatKey = `${prefix}_persist`;
	const longKeys = new Set();
	const doubtfulKeys = new Set();
	let unreadableKeys = [];
	let onDisk = {};
	let wanted = onDisk;
	const inTurn = pLimit(1);
	let nextWrite;

	/** A field's rows, less the entries that `other` has in the same place. */
	const rowsOf = (field, value, other) => {
		if (value === undefined || value === other) return [];
		if (!(field in tables)) return [[prefix + field, value]];
		return value
			.filter((entry, index) => entry !== other?.[index])
			.map(entry => [`${prefix}${field}/${entry.id}`, entry]);
	};

	/** Maps each key to its new value, or to undefined if the row must go. */
	const changesTo = state => {
		const changes = new Map([...doubtfulKeys].map(key => [key, undefined]));
		const trusted = doubtfulKeys.size === 0;
		for (const [field, value] of Object.entries(state)) {
			const before = new Map(rowsOf(field, onDisk[field], trusted ? value : undefined));
			for (const [key, row] of rowsOf(
				field,
				value,
				trusted ? onDisk[field] : undefined,
			)) {
				if (before.get(key) !== row || doubtfulKeys.has(key)) changes.set(key, row);
				before.delete(key);
			}
			for (const key of before.keys()) changes.set(key, undefined);
		}
		return changes;
	};

	const textOf = (key, row) => {
		const text = JSON.stringify(row);
		const hasOwnFile = ownFiles.some(table => key.startsWith(`${prefix}${table}/`));
		if (hasOwnFile || text.length >= OWN_FILE_LENGTH) longKeys.add(key);
		return longKeys.has(key) ? text.padEnd(OWN_FILE_LENGTH) : text;
	};

	const write = async () => {
		nextWrite = undefined;
		const state = wanted;
		// After a failed write, iOS's manifest can be stale on disk. Only a short row saves it.
		if (doubtfulKeys.size > 0) doubtfulKeys.add(formatKey);
		const isNewFormat = onDisk._persist?.version < state._persist?.version;
		const [removals, pairs, lastPairs] = [[], [], []];
		for (const [key, row] of changesTo(state)) {
			// Until the write is known to have worked, the row could hold either value.
			doubtfulKeys.add(key);
			if (row === undefined) removals.push(key);
			else
				(isNewFormat && key === formatKey ? lastPairs : pairs).push([
					key,
					textOf(key, row),
				]);
		}
		const remove = () => removals.length > 0 && io.storage.multiRemove(removals);
		const set = () => pairs.length > 0 && io.storage.multiSet(pairs);
		// Otherwise removals go first, so that they can make room on a full phone.
		for (const step of movesEntries ? [set, remove] : [remove, set]) await step();
		// iOS writes on past a row that fails, so the format is raised only once all rows have it.
		if (lastPairs.length > 0) await io.storage.multiSet(lastPairs);
		for (const key of removals) longKeys.delete(key);
		doubtfulKeys.clear();
		onDisk = state;
	};

	/** Resolves once the newest state is on disk. It also retries a write that failed. */
	const sync = () => {
		nextWrite ??= inTurn(write);
		return nextWrite;
	};

	const getItem = async () => {
		const state = Object.fromEntries(Object.keys(tables).map(table => [table, []]));
		const takeRow = ([key, text]) => {
			const [field] = key.slice(prefix.length).split("/");
			const row = parseRow(text);
			if (text.length >= OWN_FILE_LENGTH) longKeys.add(key);
			if (row === undefined) unreadableKeys.push(key);
			else if (!(field in tables)) state[field] = row;
			else if (row?.id !== undefined && tables[field](row)) state[field].push(row);
			else unreadableKeys.push(key);
		};
		await inTurns(mapInSteps(await readRows(io, prefix), takeRow), giveWay);
		for (const table of Object.keys(tables))
			state[table].sort((a, b) => a.seq - b.seq || 0);
		if (unreadableKeys.length > 0) onUnreadable(unreadableKeys);
		wanted = onDisk = state;
		return state;
	};

	const setItem = (_key, state) => {
		wanted = { ...state };
		// Whoever needs the write awaits `sync`. redux-persist would only log the failure.
		return sync().catch(() => {});
	};

	/** Removes the rows that could not be read, for data that can be had again. */
	const dropUnreadable = () => {
		const drop = () => {
			for (const key of unreadableKeys) doubtfulKeys.add(key);
			unreadableKeys = [];
			return write();
		};
		return inTurn(drop);
	};

	return { getItem, setItem, sync, dropUnreadable };
};
