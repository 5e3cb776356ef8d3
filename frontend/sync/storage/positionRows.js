import { group } from "d3-array";
import { chunk, difference, sumBy } from "es-toolkit";
import { KIND } from "../../../contract/vocabulary.js";

/*
 * A row is `{id, seq, owner, state, count, text}`, with a line for each position. It turns
 * "sent" where it is, so that no kill finds its positions between two rows. If dispatch has
 * only some, those move to the same row's `sentLines`.
 */

const POSITIONS_PER_ROW = 100;
const ROWS_THINNED_AT_ONCE = 20;

const lineOf = ({
	id,
	at,
	payload: { vehicleId, lat, lon, speedKmh, heading, accuracyM },
}) => JSON.stringify([id, at, vehicleId, lat, lon, speedKmh, heading, accuracyM]);

const recordOf = ([id, at, vehicleId, lat, lon, speedKmh, heading, accuracyM]) => ({
	id,
	kind: KIND.position,
	at,
	payload: {
		vehicleId,
		lat,
		lon,
		speedKmh: speedKmh ?? undefined,
		heading: heading ?? undefined,
		accuracyM: accuracyM ?? undefined,
	},
});

const linesIn = row => row.text.split("\n");
const withLines = (row, lines) => ({
	...row,
	count: lines.length,
	text: lines.join("\n"),
});

export const positionsIn = row => linesIn(row).map(line => recordOf(JSON.parse(line)));

export const countPositions = rows => sumBy(rows, row => row.count);

export const isWholeRow = row => {
	try {
		return typeof row.owner === "string" && positionsIn(row).length === row.count;
	} catch {
		return false;
	}
};

const shelfKey = row => `${row.state} ${Boolean(row.setAside)} ${row.owner}`;

/** `shelf` is `{owner, state, lastError?}`: positions share a row only if they share that. */
export const addPositions = (rows, shelf, records) => {
	const next = [...rows];
	let open = next.findLastIndex(row => shelfKey(row) === shelfKey(shelf));
	for (const record of records) {
		const line = lineOf(record);
		const row = next[open];
		if (row && !row.sentLines && row.count < POSITIONS_PER_ROW) {
			next[open] = { ...row, count: row.count + 1, text: `${row.text}\n${line}` };
			continue;
		}
		const seq = (next.at(-1)?.seq ?? 0) + 1;
		open = next.push(withLines({ ...shelf, id: `${seq}-${record.id}`, seq }, [line])) - 1;
	}
	return next;
};

const idIn = line => JSON.parse(line)[0];

export const isSentRow = row => row.state === "sent";

export const unsentRows = rows => rows.filter(row => !isSentRow(row));

const rejoined = ({ sentLines = [], ...row }, state) =>
	withLines({ ...row, state }, [...sentLines, ...linesIn(row)]);

export const markSent = (row, ids) => {
	const bySent = group(linesIn(row), line => ids.has(idIn(line)));
	const [sent, left] = [bySent.get(true), bySent.get(false)];
	if (!sent) return row;
	if (!left) return rejoined(row, "sent");
	return { ...withLines(row, left), sentLines: [...(row.sentLines ?? []), ...sent] };
};

export const markUnsent = row =>
	isSentRow(row) || row.sentLines ? rejoined(row, "pending") : row;

/**
 * A bundle is some of one owner's positions that dispatch has, as `{id, owner, text}`. After
 * a torn write it is made again from other rows, and must then not replace the first.
 */
export const bundlesOf = rows =>
	chunk(rows.flatMap(linesIn), POSITIONS_PER_ROW).map(lines => ({
		id: [idIn(lines[0]), lines.length, idIn(lines.at(-1))].join(),
		owner: rows[0].owner,
		text: lines.join("\n"),
	}));

const halve = rows => {
	const kept = rows.flatMap(linesIn).filter((_, index) => index % 2 === 1);
	return chunk(kept, POSITIONS_PER_ROW).map((lines, index) =>
		withLines(rows[index], lines),
	);
};

/** Drops every other one of the oldest unsent positions, so that the trail keeps its shape. */
export const thinOldest = rows => {
	const oldest = unsentRows(rows).slice(0, ROWS_THINNED_AT_ONCE);
	const thinned = [...group(oldest, shelfKey).values()].flatMap(halve);
	return [...thinned, ...difference(rows, oldest)].sort((a, b) => a.seq - b.seq);
};
