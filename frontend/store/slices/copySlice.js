import { isEqual, mapValues } from "es-toolkit";
import { indexById } from "../../../contract/indexById.js";
import { PAGED_LISTS } from "../../sync/storage/copyLists.js";
import { changeEntries, mergeIntoPages } from "../../sync/storage/pages.js";
import { changeTransports, putTransports } from "../../sync/storage/transportRows.js";
import { isOlderThan, KEPT_DAYS, unlessIdleFor } from "../../utils/rules/ageing.js";
import { clockErrorAfter } from "../../utils/rules/clockRules.js";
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

const asResent = ({ fields, ...head }) => ({
	...head,
	fields: { ...fields, leftOut: mapValues(fields.leftOut ?? {}, () => true) },
});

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

		/** Each vehicle has its own place, so that the way back to one misses nothing that happened to it. */
		cursorMoved: ({ cursor }, { vehicleId, since, isAtEnd }) => {
			const moved = {
				byVehicle: { ...cursor?.byVehicle, [vehicleId ?? ""]: since },
				isAtEnd,
			};
			return { cursor: isEqual(moved, cursor) ? cursor : moved };
		},

		cursorForgotten: () => ({ cursor: null }),

		replyDated: ({ clockErrorMs }, reply) => ({
			clockErrorMs: clockErrorAfter(clockErrorMs, reply),
		}),

		changesReceived: (copy, { lists, notices = [], resolvedIds = [], now }) => ({
			...putTransports(copy, lists.transports ?? [], now),
			...mapValues(PAGED_LISTS, ({ keyOf }, list) =>
				mergeIntoPages(copy[list], lists[list] ?? [], keyOf),
			),
			notices: withNotices(copy.notices, notices, resolvedIds),
		}),

		leftOutResent: ({ transports }, ids) => ({
			transports: transports.map(head => (ids.includes(head.id) ? asResent(head) : head)),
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
			...mapValues(PAGED_LISTS, ({ sweep }, list) =>
				changeEntries(copy[list], sweep(now, copy[list])),
			),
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
	cursorForgotten,
	replyDated,
	changesReceived,
	leftOutResent,
	warningsRaised,
	noticeDismissed,
	copySwept,
} = slice.actions;
