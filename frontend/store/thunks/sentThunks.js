import { CLOCK_TOLERANCE_MS } from "../../../contract/clocks.js";
import { indexById } from "../../../contract/indexById.js";
import { isSentRow, bundlesOf } from "../../sync/storage/positionRows.js";
import { findLosses } from "../../utils/rules/lostWork.js";
import {
	selectFileSyncState,
	selectOwnRecords,
	selectOwnSent,
} from "../selectors/outboxSelectors.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { syncStateOf, namesIn } from "../slices/outboxRecords.js";
import { outboxActions } from "../slices/outboxSlice.js";
import {
	historySeen,
	selectHistory,
	sentDropped,
	sentEntriesOf,
	sentKept,
} from "../slices/sentSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";
import { keepWorkLeftOut } from "./copyOwnWork.js";

// A correction may carry over files that wait in the item that brought them.
const isDelivered = (state, item) =>
	[item, ...item.files].every(part => part.state === "sent") &&
	(item.payload.mediaIds ?? []).every(id => selectFileSyncState(state, id) === "sent");

/** What dispatch has acknowledged so far. A fetch that begins now will confirm it. */
export const readAcknowledged = () => (_dispatch, getState) => {
	const state = getState();
	const sent = selectOwnRecords(state).filter(item => item.state === "sent");
	return {
		items: sent.filter(item => !item.fetchedAt),
		delivered: sent.filter(item => isDelivered(state, item)),
		rows: state.outbox.positions.filter(
			row => isSentRow(row) && row.owner === selectOwner(state),
		),
	};
};

/** Once that fetch is on disk, what is delivered leaves the outbox, and is kept apart. */
export const retire =
	({ items, delivered, rows }, { vehicleId, signal, now }) =>
	async (dispatch, _getState, { commit }) => {
		if (items.length + delivered.length + rows.length === 0) return;
		dispatch(keepWorkLeftOut(items, vehicleId, now));
		await commit("copy");
		// Only while its record is in the outbox can a launch tell that a draft is spent.
		await commit("drafts");
		if (signal.aborted) return;

		const trails = bundlesOf(rows);
		const entries = [...delivered, ...trails];
		dispatch(sentKept(entries.map(entry => ({ files: [], ...entry, fetchedAt: now }))));
		const [{ status }] = await Promise.allSettled([commit("sent")]);
		// Their rows stay, and the next fetch may join them otherwise.
		if (status === "rejected") dispatch(sentDropped(trails));
		if (signal.aborted) return;
		const leaving = status === "fulfilled" ? [...delivered, ...rows] : [];
		dispatch(outboxActions.recordsFetched({ items, leaving, at: now }));
	};

/** Lets go of what was confirmed before a time, and of its files. Answers whether there was any. */
export const dropSent =
	before =>
	async (dispatch, getState, { commit, files }) => {
		const old = sentEntriesOf(getState()).filter(entry => entry.fetchedAt < before);
		if (old.length === 0) return false;
		dispatch(sentDropped(old));
		await commit("sent");
		const waiting = new Set(namesIn(getState().outbox.items));
		await Promise.all(
			namesIn(old)
				.filter(name => !waiting.has(name))
				.map(files.remove),
		);
		return true;
	};

const lossesIn = (state, page) => {
	const known = indexById(selectCopiedTransports(state));
	return page.transports.flatMap(transport => {
		const before = known.get(transport.id);
		const isLost =
			before && !before.withdrawnAt && transport.stops && findLosses(before, transport);
		return isLost ? { transportId: transport.id, isLost } : [];
	});
};

// By payload, which stays the same object while the item's state changes.
const triedAgain = new WeakSet();

/**
 * Work on a transport that dispatch had lost was refused, and the page may have it again.
 * Where the copy showed none of that work, only a service with a `history` is given a try, once.
 */
const retryRefusedWork =
	(page, losses) =>
	(dispatch, getState, { connection }) => {
		const named = indexById(page.transports.filter(({ stops }) => stops && page.history));
		const isWorthATry = ({ payload }) =>
			losses.some(loss => loss.transportId === payload.transportId) ||
			(named.has(payload.transportId) && !triedAgain.has(payload));
		const refused = selectOwnRecords(getState()).filter(
			item => syncStateOf(item) === "failed" && isWorthATry(item),
		);
		if (refused.length === 0) return;
		for (const { payload } of refused) triedAgain.add(payload);
		const ids = refused.map(({ id }) => id);
		dispatch(outboxActions.failuresReopened({ ids, syncStates: ["failed"] }));
		connection.notify({ tryAtOnce: true });
	};

/**
 * Sends again, under the same ids, what a page shows that dispatch may have lost: because
 * the service says so, or because work has gone from a transport. Answers whether it did.
 */
export const resendLost =
	page =>
	async (dispatch, getState, { commit, connection }) => {
		const state = getState();
		const owner = selectOwner(state);
		const isNewHistory =
			page.history !== undefined && page.history !== selectHistory(state, owner);
		const losses = lossesIn(state, page);
		dispatch(retryRefusedWork(page, losses));
		if (!isNewHistory && losses.length === 0) return false;

		const kept = selectOwnSent(state);
		const since = Math.min(
			(isNewHistory && Date.parse(page.resendSince) - CLOCK_TOLERANCE_MS) || Infinity,
			...kept
				.filter(entry => losses.some(({ isLost }) => isLost(entry)))
				.map(entry => entry.fetchedAt),
		);
		const entries = kept.filter(entry => entry.fetchedAt >= since);
		const isDoubtful = item =>
			!item.fetchedAt || since < Infinity || losses.some(({ isLost }) => isLost(item));
		const items = selectOwnRecords(getState()).filter(isDoubtful);
		dispatch(outboxActions.sentReopened({ owner, entries, items }));

		await commit("outbox");
		connection.notify({ tryAtOnce: true });
		dispatch(sentDropped(entries));
		if (isNewHistory) dispatch(historySeen({ owner, history: page.history }));
		await commit("sent");
		return true;
	};
