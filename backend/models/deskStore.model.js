import { memoize } from "es-toolkit";
import { ALWAYS } from "../../desk/publish.js";

const NO_LIMIT = -1;
const AFTER_ANY_TIME = "~";
const CHANGES_PER_QUERY = 500;

const ENTRY = "audience = ? AND list = ? AND id = ?";

const NUMBERS_OF_CHANGES = `
	SELECT number FROM entries
	WHERE audience IN (SELECT value FROM json_each(@audiences)) AND number > @after
		AND (currentUntil = ${ALWAYS}) = @isOpen
		AND (currentUntil >= @now OR (
			number > @horizon AND list NOT IN (SELECT value FROM json_each(@onlyCurrent))
		))
	ORDER BY number LIMIT ${CHANGES_PER_QUERY}`;

const having = columns =>
	["TRUE", ...Object.keys(columns).map(name => `${name} = @${name}`)].join(" AND ");

/** The desk's store on SQLite. It has the methods of `createMemoryStore`, but `backUp`. */
export const createDeskStore = (db, storeId) => {
	const query = memoize(sql => db.prepare(sql));
	const column = memoize(sql => db.prepare(sql).pluck());
	const parsed = (sql, ...values) =>
		column(sql)
			.all(...values)
			.map(json => JSON.parse(json));
	const jsonOfEntry = column(`SELECT json FROM entries WHERE ${ENTRY}`);

	return {
		id: storeId,
		transaction: db.transaction(work => work()),

		addRecord: (record, topic = null) =>
			query(
				"INSERT INTO records (id, driverId, kind, topic, json) VALUES (?, ?, ?, ?, ?)",
			).run(record.id, record.driverId, record.kind, topic, JSON.stringify(record)),
		findRecord: id => parsed("SELECT json FROM records WHERE id = ?", id)[0],
		records: (columns, last = NO_LIMIT) =>
			parsed(
				`SELECT json FROM records WHERE ${having(columns)} ORDER BY arrival DESC LIMIT @last`,
				{ ...columns, last },
			).reverse(),
		lastArrivalBy: (arrival, time) =>
			column(`SELECT arrival FROM records WHERE arrival <= ? AND json ->> 'receivedAt' <= ?
				ORDER BY arrival DESC LIMIT 1`).get(arrival, time) ?? 0,
		// Lazy, since a page of large records ends early.
		*recordsAfter(after, count, columns) {
			const arrivals = column(`SELECT arrival FROM records
				WHERE ${having(columns)} AND arrival > @after ORDER BY arrival LIMIT @count`);
			for (const arrival of arrivals.all({ ...columns, after, count }))
				yield query("SELECT arrival, json FROM records WHERE arrival = ?").get(arrival);
		},
		// Word for word as in the index positionsByTime, or SQLite would not use it.
		positionsBetween: (driverId, fromMs, toMs) =>
			parsed(
				`SELECT json FROM records WHERE kind = 'position.logged' AND driverId = @driverId
					AND unixepoch(json ->> 'at', 'subsec') * 1000 - coalesce(json ->> 'clockErrorMs', 0)
						BETWEEN @fromMs AND @toMs`,
				{ driverId, fromMs, toMs },
			),

		put: (audience, list, id, entry, { at = "", currentUntil = 0 } = {}) => {
			const json = JSON.stringify(entry);
			if (jsonOfEntry.get(audience, list, id) === json) return;
			query(`REPLACE INTO entries (audience, list, id, at, currentUntil, json)
				VALUES (?, ?, ?, ?, ?, ?)`).run(audience, list, id, at, currentUntil, json);
		},
		remove: (...key) => query(`DELETE FROM entries WHERE ${ENTRY}`).run(...key),
		setCurrentUntil: (until, ...key) =>
			query(`UPDATE entries SET currentUntil = ? WHERE ${ENTRY}`).run(until, ...key),
		get: (...key) => {
			const json = jsonOfEntry.get(...key);
			return json && JSON.parse(json);
		},
		newestContaining: (audience, list, parts, count) =>
			parsed(
				`SELECT json FROM entries WHERE audience = @audience AND list = @list
					AND instr(json, trim(@first)) AND NOT EXISTS (
						SELECT 1 FROM json_each(@parts) AS part
						WHERE NOT instr(replace(entries.json, '"', ' '), part.value)
					)
				ORDER BY at DESC, id DESC LIMIT @count`,
				{ audience, list, first: parts[0], parts: JSON.stringify(parts), count },
			),
		list: (audience, list, { from = "", to = AFTER_ANY_TIME, last = NO_LIMIT } = {}) =>
			parsed(
				`SELECT json FROM entries WHERE audience = @audience AND list = @list
					AND at BETWEEN @from AND @to ORDER BY at DESC, id DESC LIMIT @last`,
				{ audience, list, from, to, last },
			).reverse(),

		latestChange: () =>
			column("SELECT seq FROM sqlite_sequence WHERE name = 'entries'").get() ?? 0,
		// Lazy, so that filling one page reads little more than that page.
		*changes({ audiences, isOpen, after, onlyCurrent, ...range }) {
			const values = {
				...range,
				audiences: JSON.stringify(audiences),
				onlyCurrent: JSON.stringify(onlyCurrent),
				isOpen: Number(isOpen),
			};
			const select = query("SELECT audience, list, json FROM entries WHERE number = ?");
			while (after !== undefined) {
				const numbers = column(NUMBERS_OF_CHANGES).all({ ...values, after });
				for (const number of numbers) {
					const { json, ...address } = select.get(number);
					yield { number, ...address, entry: JSON.parse(json) };
				}
				after = numbers.at(-1);
			}
		},
	};
};
