import isEqual from "fast-deep-equal";

// Few rows, for iOS's manifest, and each far below Android's 2 MB.
const PAGE_CHARACTERS = 50_000;

export const entriesIn = pages => pages.flatMap(page => page.entries);

const append = (pages, entries) => {
	const next = [...pages];
	let page = next.length > 0 && next.pop();
	page &&= { ...page, entries: [...page.entries] };
	let size = page ? JSON.stringify(page.entries).length : Infinity;
	for (const entry of entries) {
		if (size > PAGE_CHARACTERS) {
			if (page) next.push(page);
			const seq = (page.seq ?? 0) + 1;
			page = { id: seq, seq, entries: [] };
			size = 0;
		}
		page.entries.push(entry);
		size += JSON.stringify(entry).length;
	}
	return [...next, page];
};

/** Updates and adds entries. A page in which nothing changes keeps its identity. */
export const mergeIntoPages = (pages, entries, keyOf) => {
	if (entries.length === 0) return pages;
	const unplaced = new Map(entries.map(entry => [keyOf(entry), entry]));
	const update = entry => {
		const key = keyOf(entry);
		const newer = unplaced.get(key);
		return unplaced.delete(key) && !isEqual(newer, entry) ? newer : entry;
	};
	const updated = pages.map(page => {
		const next = page.entries.map(update);
		return next.some((entry, i) => entry !== page.entries[i])
			? { ...page, entries: next }
			: page;
	});
	return unplaced.size > 0 ? append(updated, unplaced.values()) : updated;
};

export const filterPages = (pages, keep) =>
	pages
		.map(page =>
			page.entries.every(keep) ? page : { ...page, entries: page.entries.filter(keep) },
		)
		.filter(page => page.entries.length > 0);
