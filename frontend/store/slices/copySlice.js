import { mapValues } from "es-toolkit";
import { indexById } from "../../../contract/indexById.js";
import { mergeIntoPages } from "../../sync/storage/pages.js";
import { changeTransports, putTransports } from "../../sync/storage/transportRows.js";
import { isOlderThan, KEPT_DAYS, unlessIdleFor } from "../../utils/rules/ageing.js";
import { PAGED_LISTS, sweepList } from "../../sync/storage/copyLists.js";
import { createPlainSlice } from "./plainSlice.js";

const sweepTransport = (head, now) => {
	if (head.finishedAt === null)
		return unlessIdleFor(KEPT_DAYS.unfinishedTransports, head, now);
	return isOlderThan(KEPT_DAYS.finishedTransports, head.finishedAt, now)
		? undefined
		: head;
};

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
	...mapValues(PAGED_LISTS, () => []),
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
			...putTransports(copy, lists.transports ?? [], now),
			...mapValues(PAGED_LISTS, ({ keyOf }, list) =>
				mergeIntoPages(copy[list], lists[list] ?? [], keyOf),
			),
			notices: withNotices(copy.notices, notices, resolvedIds),
		}),

		leftOutResent: (copy, ids) => ({
			transports: copy.transports.map(head =>
				ids.includes(head.id)
					? {
							...head,
							fields: {
								...head.fields,
								leftOut: mapValues(head.fields.leftOut ?? {}, () => true),
							},
						}
					: head,
			),
		}),

		warningsRaised: (_, raisedWarnings) => ({ raisedWarnings }),

		noticeDismissed: ({ notices }, id) => ({
			notices: notices.filter(notice => notice.id !== id),
		}),

		/** A transport that is in use stays, whatever its age. */
		copySwept: (copy, { now, keptTransportIds }) => ({
			...changeTransports(copy, head =>
				keptTransportIds.has(head.id) ? head : sweepTransport(head, now),
			),
			...mapValues(PAGED_LISTS, (rules, list) => sweepList(copy[list], rules, now)),
			notices: copy.notices.flatMap(
				notice => unlessIdleFor(KEPT_DAYS.notices, notice, now) ?? [],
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
	leftOutResent,
	warningsRaised,
	noticeDismissed,
	copySwept,
} = slice.actions;
