import { min } from "d3-array";
import { CLOCK_TOLERANCE_MS } from "../../../contract/clocks.js";
import { indexById } from "../../../contract/indexById.js";
import { isSentRow, bundlesOf } from "../../sync/storage/positionRows.js";
import {
	selectConfirmed,
	selectFileSyncState,
	selectOwnRecords,
	selectOwnSent,
} from "../selectors/outboxSelectors.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { leftOutResent } from "../slices/copySlice.js";
import { syncStateOf, namesIn } from "../slices/outboxRecords.js";
import { outboxActions } from "../slices/outboxSlice.js";
import {
	historySeen,
	selectHistory,
	sentDropped,
	selectSent,
	sentKept,
} from "../slices/sentSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";

// A correction may carry over files that wait in the record that brought them.
const isSentWhole = (state, record) =>
	syncStateOf(record) === "sent" &&
	(record.payload.mediaIds ?? []).every(id => selectFileSyncState(state, id) === "sent");

/** What dispatch has acknowledged so far. A fetch that begins now will confirm it. */
export const selectAcknowledged = state => {
	const own = selectOwnRecords(state);
	// What was refused and redone goes only once dispatch has what took its place.
	const awaited = new Set(
		own.flatMap(({ state, payload }) =>
			state === "sent" ? [] : [payload.targetId, payload.replaces],
		),
	);
	const mayLeave = record =>
		isSentWhole(state, record) && (record.state === "sent" || !awaited.has(record.id));
	return {
		records: own.filter(record => record.state === "sent" && !record.fetchedAt),
		whole: own.filter(mayLeave),
		rows: state.outbox.positions.filter(
			row => isSentRow(row) && row.owner === selectOwner(state),
		),
	};
};

/** Sends again, under the same ids, what was confirmed since a time, and all that no fetch has confirmed. */
const resendSince =
	since =>
	async (dispatch, getState, { commit, connection }) => {
		const state = getState();
		const kept = selectOwnSent(state).filter(({ fetchedAt }) => fetchedAt >= since);
		const records = selectOwnRecords(state).filter(
			record => !record.fetchedAt || since < Infinity,
		);
		dispatch(outboxActions.sentReopened({ owner: selectOwner(state), records, kept }));
		await commit("outbox");
		connection.notify({ tryAtOnce: true });
		dispatch(sentDropped(kept));
		await commit("sent");
	};

/**
 * What a transport at dispatch lacks goes again, as do the `others`, with all that followed. It goes
 * once until dispatch has shown it, since a service may always leave it out. Answers whether any did.
 */
const resendLeftOut = (acknowledged, others) => async (dispatch, getState) => {
	const state = getState();
	const lacking = selectCopiedTransports(state).filter(({ leftOut = {} }) =>
		Object.values(leftOut).includes(false),
	);
	if (lacking.length + others.length === 0) return false;
	const isLost = ({ id }) => lacking.some(({ leftOut }) => leftOut[id] === false);
	const lost = [...selectConfirmed(state), ...acknowledged].filter(isLost).concat(others);
	if (lost.length > 0)
		await dispatch(resendSince(min(lost, one => one.fetchedAt) ?? Infinity));
	dispatch(leftOutResent(lacking.map(({ id }) => id)));
	return lost.length > 0;
};

/** Once that fetch is on disk, what has arrived whole leaves the outbox, and is kept apart. */
export const retire =
	({ records, whole, rows }, { lost, signal, now }) =>
	async (dispatch, _getState, { commit }) => {
		if (await dispatch(resendLeftOut(records, lost))) return;
		if (records.length + whole.length + rows.length === 0) return;
		// Only while its record is in the outbox can a launch tell that a draft is spent.
		await commit("drafts");
		if (signal.aborted) return;

		const bundles = bundlesOf(rows);
		dispatch(
			sentKept(
				[...whole, ...bundles].map(one => ({ files: [], ...one, fetchedAt: now })),
			),
		);
		const [{ status }] = await Promise.allSettled([commit("sent")]);
		// Their rows stay, and the next fetch may join them otherwise.
		if (status === "rejected") dispatch(sentDropped(bundles));
		if (signal.aborted) return;
		const leaving = status === "fulfilled" ? [...whole, ...rows] : [];
		dispatch(outboxActions.recordsFetched({ records, leaving, at: now }));
	};

/** Lets go of what was confirmed before a time, and of its files. Answers whether there was any. */
export const dropSent =
	before =>
	async (dispatch, getState, { commit, files }) => {
		const old = selectSent(getState()).filter(({ fetchedAt }) => fetchedAt < before);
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

/** Work on a transport that dispatch had lost was refused. It gets one more try when that comes again. */
export const retryRefusedWork =
	page =>
	(dispatch, getState, { connection }) => {
		const named = indexById(page.transports.filter(({ stops }) => stops));
		const refused = selectOwnRecords(getState()).filter(
			record =>
				named.has(record.payload.transportId) &&
				syncStateOf(record) === "failed" &&
				!record.wasRetried,
		);
		if (refused.length === 0) return;
		const ids = refused.map(({ id }) => id);
		dispatch(
			outboxActions.failuresReopened({
				ids,
				syncStates: ["failed"],
				marks: { wasRetried: true },
			}),
		);
		connection.notify({ tryAtOnce: true });
	};

/** Answers whether the page names another history, in which case what may be lost goes again. */
export const resendAfterRestore =
	page =>
	async (dispatch, getState, { commit }) => {
		const owner = selectOwner(getState());
		const { history } = page;
		if (history === undefined || history === selectHistory(getState(), owner))
			return false;
		await dispatch(
			resendSince(Date.parse(page.resendSince) - CLOCK_TOLERANCE_MS || Infinity),
		);
		dispatch(historySeen({ owner, history }));
		await commit("sent");
		return true;
	};
