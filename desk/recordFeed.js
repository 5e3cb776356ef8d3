import { requireDriver } from "./fleet.js";
import { readOrRefuse } from "./refusal.js";
import { feedQuerySchema } from "./requests.js";

const PAGE_RECORDS = 1000;
const PAGE_CHARACTERS = 1024 * 1024;

/**
 * A page of the records in order of arrival, everyone's or one driver's. A cursor has the last
 * one's time beside its number, since after a restore later records take the same numbers.
 */
const pageOf = (desk, query, columns) => {
	const { since } = readOrRefuse(feedQuerySchema, query);
	const [arrival, ms = 0] = since.split("-").map(Number);
	const after = desk.store.lastArrivalBy(arrival, new Date(ms).toISOString());
	const page = { records: [], cursor: since, more: false };
	let characters = 0;
	for (const row of desk.store.recordsAfter(after, PAGE_RECORDS + 1, columns)) {
		if (page.records.length === PAGE_RECORDS || characters > PAGE_CHARACTERS)
			return { ...page, more: true };
		const record = JSON.parse(row.json);
		page.records.push(record);
		page.cursor = `${row.arrival}-${Date.parse(record.receivedAt)}`;
		characters += row.json.length;
	}
	return page;
};

export const followRecords = (desk, query) => pageOf(desk, query, {});

/** A driver's records: all at once, or a page where the query has `since`. */
export const getRecords = (desk, driverId, query) => {
	requireDriver(desk, driverId);
	return query?.since === undefined
		? desk.store.records({ driverId })
		: pageOf(desk, query, { driverId });
};
