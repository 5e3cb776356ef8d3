import { cloneDeep } from "es-toolkit";
import { byTime } from "../contract/apply/order.js";
import { KIND } from "../contract/vocabulary.js";
import { trueMs } from "./phoneClocks.js";
import { ALWAYS } from "./publish.js";

const keyOf = (...parts) => JSON.stringify(parts);
const parsed = row => row && JSON.parse(row.json);
const newest = (rows, last) => (last ? rows.slice(-last) : rows).map(parsed);

const having = (rows, columns) => {
	const names = Object.keys(columns);
	return [...rows.values()].filter(row =>
		names.every(name => row[name] === columns[name]),
	);
};

/**
 * What a desk stores, held in memory: records as they arrived, and entries by audience,
 * list and id. Each change to an entry takes the next number.
 */
export const createMemoryStore = () => {
	let records = new Map();
	let entries = new Map();
	let latestChange = 0;

	return {
		id: "memory",

		// The desk refuses before it writes, and memory does not fail halfway.
		transaction: work => work(),

		addRecord: (record, topic) => {
			const { id, driverId, kind } = record;
			const arrival = records.size + 1;
			records.set(id, { arrival, driverId, kind, topic, json: JSON.stringify(record) });
		},
		findRecord: id => parsed(records.get(id)),
		/** In order of arrival. `columns` may name a `topic`, a `driverId` and a `kind`. */
		records: (columns, last) => newest(having(records, columns), last),
		lastArrivalBy: (arrival, time) =>
			[...records.values()]
				.slice(0, arrival)
				.findLast(row => parsed(row).receivedAt <= time)?.arrival ?? 0,
		/** As `{arrival, json}`. */
		recordsAfter: (after, count, columns) =>
			having(records, columns)
				.filter(({ arrival }) => arrival > after)
				.slice(0, count),
		/** By the service's clock, in no order. */
		positionsBetween: (driverId, fromMs, toMs) =>
			having(records, { driverId, kind: KIND.position })
				.map(parsed)
				.filter(record => trueMs(record) >= fromMs && trueMs(record) <= toMs),

		put: (audience, list, id, entry, { at = "", currentUntil = 0 } = {}) => {
			const key = keyOf(audience, list, id);
			const json = JSON.stringify(entry);
			if (entries.get(key)?.json === json) return;
			entries.delete(key);
			const number = ++latestChange;
			entries.set(key, { audience, list, id, at, currentUntil, json, number });
		},
		remove: (...key) => entries.delete(keyOf(...key)),
		/** This alone is no change to the entry. */
		setCurrentUntil: (until, ...key) => (entries.get(keyOf(...key)).currentUntil = until),
		get: (...key) => parsed(entries.get(keyOf(...key))),
		/** The entries whose JSON holds each of `parts`, where a quotation mark counts as a space. */
		newestContaining: (audience, list, parts, count) => {
			const rows = having(entries, { audience, list })
				.filter(row => parts.every(part => row.json.replaceAll('"', " ").includes(part)))
				.sort(byTime("at"));
			return newest(rows, count).reverse();
		},
		list: (audience, list, { from = "", to, last } = {}) => {
			const rows = having(entries, { audience, list })
				.filter(({ at }) => at >= from && (!to || at <= to))
				.sort(byTime("at"));
			return newest(rows, last);
		},

		latestChange: () => latestChange,
		/** As `{number, audience, list, entry}`, in order. */
		changes: ({ audiences, isOpen, after, horizon, now, onlyCurrent }) =>
			[...entries.values()]
				.filter(row => audiences.includes(row.audience) && row.number > after)
				.filter(row => (row.currentUntil === ALWAYS) === isOpen)
				.filter(
					row =>
						row.currentUntil >= now ||
						(row.number > horizon && !onlyCurrent.includes(row.list)),
				)
				.map(row => ({ ...row, entry: parsed(row) })),

		/** Answers a function that puts back what is held now. */
		backUp: () => {
			const backup = cloneDeep({ records, entries, latestChange });
			return () => ({ records, entries, latestChange } = cloneDeep(backup));
		},
	};
};
