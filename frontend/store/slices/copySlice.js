import { indexById } from "../../../contract/apply/entries.js";
import { createPlainSlice } from "./plainSlice.js";
import { dropOldEntries, PAGED_LISTS } from "./copyLists.js";
import { mergeIntoPages } from "./copyPages.js";
import { dropTransports, mergeTransports } from "./copyTransports.js";

const forEachList = valueOf =>
	Object.fromEntries(
		Object.entries(PAGED_LISTS).map(([list, rules]) => [list, valueOf(list, rules)]),
	);

/**
 * The phone's copy of what the service holds for one driver. `notices` tell the driver
 * of changed plans and of data that could not be read: `{id, transportId?, title, lines}`.
 */
const initialState = {
	owner: null,
	cursor: null,
	clockErrorMs: 0,
	raisedWarnings: [],
	stops: [],
	transports: [],
	notices: [],
	...forEachList(() => []),
};

export const COPY_TABLES = {
	stops: row => Array.isArray(row.tasks),
	transports: head => Boolean(head.fields) && Array.isArray(head.rowIds),
	notices: notice => Array.isArray(notice.lines),
	...forEachList(() => page => Array.isArray(page.entries)),
};

const withNotices = (notices, added, resolvedIds) => {
	if (added.length === 0 && !notices.some(({ id }) => resolvedIds.includes(id)))
		return notices;
	const byId = indexById(notices.filter(({ id }) => !resolvedIds.includes(id)));
	for (const notice of added) {
		const lines = new Set([...(byId.get(notice.id)?.lines ?? []), ...notice.lines]);
		byId.set(notice.id, { ...notice, lines: [...lines] });
	}
	return [...byId.values()];
};

const slice = createPlainSlice({
	name: "copy",
	initialState,
	reducers: {
		copyEmptied: () => initialState,

		copyClaimed: (_, owner) => ({ owner }),

		/** `cursor` is `{since, vehicleId}`, or null to fetch everything anew. */
		cursorMoved: (_, cursor) => ({ cursor }),

		clockErrorLearnt: (_, clockErrorMs) => ({ clockErrorMs }),

		changesReceived: (copy, { lists, notices = [], resolvedIds = [], now }) => ({
			...mergeTransports(copy, lists.transports, now),
			...forEachList((list, { keyOf }) =>
				mergeIntoPages(copy[list], lists[list] ?? [], keyOf),
			),
			notices: withNotices(copy.notices, notices, resolvedIds),
		}),

		warningsRaised: (_, raisedWarnings) => ({ raisedWarnings }),

		noticeDismissed: ({ notices }, id) => ({
			notices: notices.filter(notice => notice.id !== id),
		}),

		historyDropped: (copy, { now, finishedBefore, keptTransportIds }) => ({
			...dropTransports(
				copy,
				({ id, finishedAt }) =>
					finishedAt !== null &&
					finishedAt < finishedBefore &&
					!keptTransportIds.includes(id),
			),
			...forEachList((list, rules) => dropOldEntries(copy[list], rules, now)),
		}),
	},
});

export const copyReducer = slice.reducer;
export const {
	copyEmptied,
	copyClaimed,
	cursorMoved,
	clockErrorLearnt,
	changesReceived,
	warningsRaised,
	noticeDismissed,
	historyDropped,
} = slice.actions;
