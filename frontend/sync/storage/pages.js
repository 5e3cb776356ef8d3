import { weakMapMemoize } from "@reduxjs/toolkit";
import { isEqual, partition } from "es-toolkit";
import { hasSameEntries } from "../../utils/hasSameEntries.js";

/*
 * A long list is stored in pages, `{id, seq, level?, entries}`, one row each. What is added
 * gets a page of its own, so that no older one is rewritten for it. Small pages are then
 * joined, twice over, so that there are few rows: an entry is written three times at most.
 */

// Far below Android's 2 MB.
const PAGE_CHARACTERS = 50_000;
const SMALL_PAGE_CHARACTERS = PAGE_CHARACTERS / 4;
const PAGES_JOINED = 8;
const LEVELS = [1, 2];

export const isWholePage = page => Array.isArray(page.entries);

const indexOf = weakMapMemoize(
	(page, keyOf) => new Map(page.entries.map(entry => [keyOf(entry), entry])),
);

/** A kill in the middle of a join leaves some entries in two pages. */
export const entriesIn = (pages, keyOf) => {
	const byKey = new Map();
	for (const page of pages)
		indexOf(page, keyOf).forEach((entry, key) => byKey.set(key, entry));
	return [...byKey.values()];
};

const pagesAfter = (pages, entries, level) => {
	const added = [];
	let size = Infinity;
	for (const entry of entries) {
		if (size > PAGE_CHARACTERS) {
			const seq = (pages.at(-1)?.seq ?? 0) + added.length + 1;
			added.push({ id: seq, seq, level, entries: [] });
			size = 0;
		}
		added.at(-1).entries.push(entry);
		size += JSON.stringify(entry).length;
		if (size > SMALL_PAGE_CHARACTERS) delete added.at(-1).level;
	}
	return added;
};

const joinLevel = (pages, level, keyOf) => {
	const [small, others] = partition(pages, page => page.level === level);
	if (small.length < PAGES_JOINED) return pages;
	return [...others, ...pagesAfter(pages, entriesIn(small, keyOf), level + 1)];
};

const isSame = ({ idleSince, ...kept }, { idleSince: _, ...newer }) =>
	isEqual(kept, newer);

/** Updates and adds entries. A page in which nothing changes keeps its identity. */
export const mergeIntoPages = (pages, entries, keyOf) => {
	const given = new Map(entries.map(entry => [keyOf(entry), entry]));
	const unplaced = new Map(given);
	const update = page => {
		const index = indexOf(page, keyOf);
		const fewer = given.size < index.size ? given : index;
		const shared = [...fewer.keys()].filter(key => index.has(key) && given.has(key));
		for (const key of shared) unplaced.delete(key);
		const changed = shared.filter(key => !isSame(index.get(key), given.get(key)));
		if (changed.length === 0) return page;
		const next = new Map([...index, ...changed.map(key => [key, given.get(key)])]);
		return { ...page, entries: [...next.values()] };
	};
	const updated = given.size > 0 ? pages.map(update) : pages;
	if (unplaced.size === 0) return hasSameEntries(updated, pages) ? pages : updated;
	return LEVELS.reduce(
		(joined, level) => joinLevel(joined, level, keyOf),
		[...updated, ...pagesAfter(updated, unplaced.values(), LEVELS[0])],
	);
};

/** `change(entry)` answers the entry, another in its place, or nothing to drop it. */
export const changeEntries = (pages, change) =>
	pages.flatMap(page => {
		const entries = page.entries.map(change);
		if (hasSameEntries(entries, page.entries)) return page;
		return entries.some(Boolean) ? { ...page, entries: entries.filter(Boolean) } : [];
	});
