import { indexById } from "../../../contract/indexById.js";
import { isWholePage, mergeIntoPages } from "../../sync/storage/pages.js";
import { HISTORY_DAYS, isOlderThan, unlessIdleFor } from "./ageing.js";
import { PAGED_LISTS, sweepList } from "./copyLists.js";
import { changeTransports, mergeTransports } from "./copyTransports.js";
import { createPlainSlice } from "./plainSlice.js";

const NOTICE_DAYS = 30;
const UNFINISHED_DAYS = 60;

const sweepTransport = (head, now) => {
	if (head.finishedAt === null) return unlessIdleFor(UNFINISHED_DAYS, head, now);
	return isOlderThan(HISTORY_DAYS, head.finishedAt, now) ? undefined : head;
};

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
	routes: [],
	transports: [],
	notices: [],
	...forEachList(() => []),
};

export const COPY_TABLES = {
	stops: row => Array.isArray(row.tasks),
	routes: route => typeof route.routePolyline === "string",
	transports: head => Boolean(head.fields) && Array.isArray(head.rowIds),
	notices: notice => Array.isArray(notice.lines),
	...forEachList(() => isWholePage),
};

export const isHeld = notice => Boolean(notice.heldFor);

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
		/** The owner's `notices` wait, unseen by the next driver, until they sign in again. */
		copyReleased: ({ owner, notices }, held) => ({
			owner: null,
			notices: [
				...notices.filter(isHeld),
				...held.map(notice => ({ ...notice, id: owner + notice.id, heldFor: owner })),
			],
		}),

		copyEmptied: ({ notices }) => ({ ...initialState, notices: notices.filter(isHeld) }),

		copyClaimed: ({ notices }, owner) => ({
			owner,
			notices: notices.map(notice => {
				const { heldFor, ...own } = notice;
				return heldFor === owner ? { ...own, id: own.id.slice(owner.length) } : notice;
			}),
		}),

		/**
		 * `cursor` is `{byVehicle, isAtEnd}`, or null to fetch everything anew. Each vehicle has
		 * its own place, so that the way back to one misses nothing that happened to it.
		 */
		cursorMoved: (_, cursor) => ({ cursor }),

		clockErrorLearnt: (_, clockErrorMs) => ({ clockErrorMs }),

		changesReceived: (copy, { lists, notices = [], resolvedIds = [], now }) => ({
			...mergeTransports(copy, lists.transports ?? [], now),
			...forEachList((list, { keyOf }) =>
				mergeIntoPages(copy[list], lists[list] ?? [], keyOf),
			),
			notices: withNotices(copy.notices, notices, resolvedIds),
		}),

		warningsRaised: (_, raisedWarnings) => ({ raisedWarnings }),

		noticeDismissed: ({ notices }, id) => ({
			notices: notices.filter(notice => notice.id !== id),
		}),

		/** A transport with work that dispatch does not have yet stays, whatever its age. */
		copySwept: (copy, { now, keptTransportIds }) => ({
			...changeTransports(copy, head =>
				keptTransportIds.has(head.id) ? head : sweepTransport(head, now),
			),
			...forEachList((list, rules) => sweepList(copy[list], rules, now)),
			notices: copy.notices.flatMap(
				notice => unlessIdleFor(NOTICE_DAYS, notice, now) ?? [],
			),
		}),
	},
});

export const copyReducer = slice.reducer;
export const {
	copyReleased,
	copyEmptied,
	copyClaimed,
	cursorMoved,
	clockErrorLearnt,
	changesReceived,
	warningsRaised,
	noticeDismissed,
	copySwept,
} = slice.actions;
