import { mapValues } from "es-toolkit";
import { PAGED_LISTS } from "./copyLists.js";
import { isWholePage } from "./pages.js";
import { isWholeRow } from "./positionRows.js";

const isWholeRecord = record =>
	typeof record.kind === "string" &&
	typeof record.owner === "string" &&
	Number.isInteger(record.seq) &&
	Boolean(record.payload) &&
	Array.isArray(record.files) &&
	record.files.every(file => typeof file?.name === "string");

/** For each slice, the lists that have a row for each entry, and whether such a row is whole. */
export const TABLES = {
	outbox: { items: isWholeRecord, positions: isWholeRow },
	copy: {
		stops: row => Array.isArray(row.tasks),
		routes: route => typeof route.routePolyline === "string",
		transports: head => Boolean(head.fields) && Array.isArray(head.rowIds),
		notices: notice => Array.isArray(notice.lines),
		...mapValues(PAGED_LISTS, () => isWholePage),
	},
	sent: { pages: isWholePage, histories: row => typeof row.history === "string" },
	drafts: { drafts: draft => Array.isArray(draft.files) },
};
