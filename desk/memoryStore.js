import { byTime } from "../contract/apply/order.js";
import { KIND } from "../contract/vocabulary.js";
import { trueMs } from "./phoneClocks.js";
import { ALWAYS } from "./publish.js";

const parsed = ({ json }) => JSON.parse(json);
const newest = (rows, last) => (last ? rows.slice(-last) : rows);

/**
 * What a desk stores, held in memory: records as they arrived, and entries by audience,
 * list and id. Each change to an entry takes the next number.
 */
export const createMemoryStore = () => {
	let records = new Map();
	let entries = new Map();
	let latestChange = 0;
	const keyOf = (...parts) => JSON.stringify(parts);
	const where = (rows, fits) => [...rows.values()].filter(fits);

	return {
		id: "memory",

		// The desk refuses before it writes, and memory does not fail halfway.
		transaction: work => work(),

		addRecord: (record, topic) => {
			const { id, driverId, kind } = record;
			const arrival = records.size + 1;
			records.set(id, { arrival, driverId, kind, topic, json: JSON.stringify(record) });
		},
		ownerOfRecord: id => records.get(id)?.driverId,
		findRecord: id => (records.has(id) ? parsed(records.get(id)) : undefined),
		latestRecord: () => [...records.values()].slice(-1).map(parsed)[0],
		recordsOfTopic: (topic, { last } = {}) =>
			newest(
				where(records, row => row.topic === topic),
				last,
			).map(parsed),
		lastArrivalBy: (arrival, time) =>
			where(records, row => row.arrival <= arrival && parsed(row).receivedAt <= time).at(
				-1,
			)?.arrival ?? 0,
		/** As `{arrival, json}`. With no `driverId`, everyone's. */
		recordsAfter: (arrival, count, driverId) =>
			where(
				records,
				row => row.arrival > arrival && (driverId ?? row.driverId) === row.driverId,
			).slice(0, count),
		/** By the service's clock, in no order. */
		positionsBetween: (driverId, fromMs, toMs) =>
			where(records, row => row.driverId === driverId && row.kind === KIND.position)
				.map(parsed)
				.filter(record => trueMs(record) >= fromMs && trueMs(record) <= toMs),
		recordsOfDriver: (driverId, { kind, last } = {}) => {
			const fits = row => row.driverId === driverId && (!kind || row.kind === kind);
			return newest(where(records, fits), last).map(parsed);
		},

		put: (audience, list, id, entry, { at = "", currentUntil = 0 } = {}) => {
			const key = keyOf(audience, list, id);
			const json = JSON.stringify(entry);
			if (entries.get(key)?.json === json) return;
			entries.delete(key);
			const number = ++latestChange;
			entries.set(key, { audience, list, id, at, currentUntil, json, number });
		},
		remove: (...key) => void entries.delete(keyOf(...key)),
		/** This alone is no change to the entry. */
		setCurrentUntil: (audience, list, id, currentUntil) => {
			const key = keyOf(audience, list, id);
			entries.set(key, { ...entries.get(key), currentUntil });
		},
		get: (...key) => {
			const row = entries.get(keyOf(...key));
			return row && parsed(row);
		},
		/** The entries whose JSON holds each of `parts`, where a quotation mark counts as a space. */
		newestContaining: (audience, list, parts, count) =>
			where(entries, row => row.audience === audience && row.list === list)
				.filter(({ json }) =>
					parts.every(part => json.replaceAll('"', " ").includes(part)),
				)
				.sort(byTime("at"))
				.slice(-count)
				.reverse()
				.map(parsed),
		list: (audience, list, { from = "", to, last } = {}) => {
			const rows = where(entries, row => row.audience === audience && row.list === list)
				.filter(({ at }) => at >= from && (!to || at <= to))
				.sort(byTime("at"));
			return newest(rows, last).map(parsed);
		},

		latestChange: () => latestChange,
		changes: ({ audiences, isOpen, after, horizon, now, onlyCurrent }) =>
			where(entries, row => audiences.includes(row.audience) && row.number > after)
				.filter(row => (row.currentUntil === ALWAYS) === isOpen)
				.filter(
					row =>
						row.currentUntil >= now ||
						(row.number > horizon && !onlyCurrent.includes(row.list)),
				)
				.map(row => ({ ...row, entry: parsed(row) })),

		/** Answers a function that puts back what is held now. */
		backUp: () => {
			const backup = [[...records], [...entries], latestChange];
			return () => {
				[records, entries] = backup.slice(0, 2).map(rows => new Map(rows));
				latestChange = backup[2];
			};
		},
	};
};
