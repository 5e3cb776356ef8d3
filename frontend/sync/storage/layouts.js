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

/**
 * How each slice is stored, as `createRowStorage` takes it. Where `whitelist` names some of
 * its fields, the others last for one run.
 */
export const LAYOUTS = {
	lastKnown: {},
	outbox: {
		whitelist: ["items", "positions"],
		tables: { items: isWholeRecord, positions: isWholeRow },
	},
	copy: {
		tables: {
			stops: row => Array.isArray(row.tasks),
			routes: route => typeof route.routePolyline === "string",
			transports: head => Boolean(head.fields) && Array.isArray(head.rowIds),
			notices: notice => Array.isArray(notice.lines),
			...mapValues(PAGED_LISTS, () => isWholePage),
		},
		movesEntries: true,
		ownFiles: ["stops"],
	},
	sent: {
		tables: { pages: isWholePage, histories: row => typeof row.history === "string" },
		movesEntries: true,
	},
	drafts: {
		whitelist: ["drafts", "openForm"],
		tables: { drafts: draft => Array.isArray(draft.files) },
	},
	session: {},
	settings: {},
};
