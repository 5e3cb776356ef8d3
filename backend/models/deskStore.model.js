import { ALWAYS } from "../../desk/publish.js";

const NO_LIMIT = -1;
const AFTER_ANY_TIME = "~";
const CHANGES_PER_QUERY = 500;

const parseAll = texts => texts.map(json => JSON.parse(json));

const recordQueries = db => {
	const column = sql => db.prepare(sql).pluck();
	const insert = db.prepare(
		"INSERT INTO records (id, driverId, kind, topic, json) VALUES (?, ?, ?, ?, ?)",
	);
	const owner = column("SELECT driverId FROM records WHERE id = ?");
	const withId = column("SELECT json FROM records WHERE id = ?");
	const newest = where =>
		column(`SELECT json FROM records WHERE ${where} ORDER BY arrival DESC LIMIT @last`);
	const ofAll = newest("TRUE");
	const ofTopic = newest("topic = @topic");
	const ofDriver = newest("driverId = @driverId");
	const ofKind = newest("driverId = @driverId AND kind = @kind");
	const lastBy = column(
		`SELECT arrival FROM records WHERE arrival <= ? AND json ->> 'receivedAt' <= ?
		ORDER BY arrival DESC LIMIT 1`,
	);
	const arrivals = where =>
		column(
			`SELECT arrival FROM records WHERE ${where} AND arrival > @after ORDER BY arrival LIMIT @count`,
		);
	const [allAfter, driversAfter] = ["TRUE", "driverId = @driverId"].map(arrivals);
	const atArrival = db.prepare("SELECT arrival, json FROM records WHERE arrival = ?");
	// Word for word as in the index positionsByTime, or SQLite would not use it.
	const positions = column(
		`SELECT json FROM records WHERE kind = 'position.logged' AND driverId = ?
			AND unixepoch(json ->> 'at', 'subsec') * 1000 - coalesce(json ->> 'clockErrorMs', 0)
				BETWEEN ? AND ?`,
	);

	return {
		addRecord: (record, topic = null) =>
			insert.run(record.id, record.driverId, record.kind, topic, JSON.stringify(record)),
		ownerOfRecord: id => owner.get(id),
		findRecord: id => parseAll(withId.all(id))[0],
		latestRecord: () => parseAll(ofAll.all({ last: 1 }))[0],
		recordsOfTopic: (topic, { last = NO_LIMIT } = {}) =>
			parseAll(ofTopic.all({ topic, last })).reverse(),
		lastArrivalBy: (arrival, time) => lastBy.get(arrival, time) ?? 0,
		// Lazy, since a page of large records ends early.
		*recordsAfter(after, count, driverId) {
			const query = driverId ? driversAfter : allAfter;
			for (const arrival of query.all({ after, count, driverId: driverId ?? null }))
				yield atArrival.get(arrival);
		},
		positionsBetween: (driverId, fromMs, toMs) =>
			parseAll(positions.all(driverId, fromMs, toMs)),
		recordsOfDriver: (driverId, { kind, last = NO_LIMIT } = {}) =>
			parseAll((kind ? ofKind : ofDriver).all({ driverId, kind, last })).reverse(),
	};
};

const entryQueries = db => {
	const select = db
		.prepare("SELECT json FROM entries WHERE audience = ? AND list = ? AND id = ?")
		.pluck();
	const replace = db.prepare(
		`REPLACE INTO entries (audience, list, id, at, currentUntil, json)
		VALUES (?, ?, ?, ?, ?, ?)`,
	);
	const remove = db.prepare(
		"DELETE FROM entries WHERE audience = ? AND list = ? AND id = ?",
	);
	const retime = db.prepare(
		"UPDATE entries SET currentUntil = ? WHERE audience = ? AND list = ? AND id = ?",
	);
	const containing = db
		.prepare(
			`SELECT json FROM entries WHERE audience = @audience AND list = @list
				AND instr(json, trim(@first)) AND NOT EXISTS (
					SELECT 1 FROM json_each(@parts) AS part
					WHERE NOT instr(replace(entries.json, '"', ' '), part.value)
				)
			ORDER BY at DESC, id DESC LIMIT @count`,
		)
		.pluck();
	const between = db
		.prepare(
			`SELECT json FROM entries WHERE audience = ? AND list = ? AND at BETWEEN ? AND ?
			ORDER BY at DESC, id DESC LIMIT ?`,
		)
		.pluck();

	return {
		put: (audience, list, id, entry, { at = "", currentUntil = 0 } = {}) => {
			const json = JSON.stringify(entry);
			if (select.get(audience, list, id) === json) return;
			replace.run(audience, list, id, at, currentUntil, json);
		},
		remove: (audience, list, id) => void remove.run(audience, list, id),
		setCurrentUntil: (audience, list, id, until) =>
			void retime.run(until, audience, list, id),
		get: (audience, list, id) => {
			const json = select.get(audience, list, id);
			return json && JSON.parse(json);
		},
		newestContaining: (audience, list, parts, count) =>
			parseAll(
				containing.all({
					audience,
					list,
					first: parts[0],
					parts: JSON.stringify(parts),
					count,
				}),
			),
		list: (audience, list, { from = "", to = AFTER_ANY_TIME, last = NO_LIMIT } = {}) =>
			parseAll(between.all(audience, list, from, to, last)).reverse(),
	};
};

const changeQueries = db => {
	const latest = db
		.prepare("SELECT coalesce(max(seq), 0) FROM sqlite_sequence WHERE name = 'entries'")
		.pluck();
	const numbersAfter = db
		.prepare(
			`SELECT number FROM entries
			WHERE audience IN (SELECT value FROM json_each(@audiences)) AND number > @after
				AND (currentUntil = ${ALWAYS}) = @isOpen
				AND (currentUntil >= @now OR (
					number > @horizon AND list NOT IN (SELECT value FROM json_each(@onlyCurrent))
				))
			ORDER BY number LIMIT ${CHANGES_PER_QUERY}`,
		)
		.pluck();
	const select = db.prepare("SELECT audience, list, json FROM entries WHERE number = ?");

	// Lazy, so that filling one page reads little more than that page.
	function* changes({ audiences, isOpen, after, horizon, now, onlyCurrent }) {
		const query = {
			audiences: JSON.stringify(audiences),
			onlyCurrent: JSON.stringify(onlyCurrent),
			isOpen: Number(isOpen),
			horizon,
			now,
		};
		let numbers = numbersAfter.all({ ...query, after });
		while (numbers.length > 0) {
			for (const number of numbers) {
				const { json, ...address } = select.get(number);
				yield { number, ...address, entry: JSON.parse(json) };
			}
			numbers = numbersAfter.all({ ...query, after: numbers.at(-1) });
		}
	}

	return { latestChange: () => latest.get(), changes };
};

/** The desk's store on SQLite. It has the methods of `createMemoryStore`, but `backUp`. */
export const createDeskStore = (db, id) => ({
	id,
	transaction: db.transaction(work => work()),
	...recordQueries(db),
	...entryQueries(db),
	...changeQueries(db),
});
