import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import { group } from "d3-array";
import { groupBy, sumBy } from "es-toolkit";
import { LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { indexById } from "../../../contract/indexById.js";
import { countPositions, unsentRows } from "../../sync/storage/positionRows.js";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import {
	failureOf,
	savedRecordsOf,
	syncStateOf,
	syncStateOfPart,
	worseSyncState,
} from "../slices/outboxRecords.js";
import { selectSent } from "../slices/sentSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";

/** Answers the same array as before while it holds the same entries. */
export const createListSelector = (inputs, pick) =>
	createSelector(inputs, pick, {
		memoize: lruMemoize,
		memoizeOptions: { resultEqualityCheck: hasSameEntries },
	});

export const selectOwnRecords = createListSelector(
	[state => state.outbox.items, state => state.outbox.unsavedIds, selectOwner],
	(items, unsavedIds, owner) => savedRecordsOf({ items, unsavedIds }, owner),
);

export const selectOwnSent = createSelector(
	[state => state.sent, selectOwner],
	(sent, owner) => selectSent({ sent }).filter(entry => entry.owner === owner),
);

/** The driver's records that dispatch has stored, and that the copy has been given. */
export const selectConfirmed = state =>
	[...selectOwnSent(state), ...selectOwnRecords(state)].filter(
		record => record.state === "sent" && record.fetchedAt,
	);

const filesIn = weakMapMemoize(records => indexById(records.flatMap(one => one.files)));

export const selectOwnFile = (state, id) =>
	filesIn(selectOwnRecords(state)).get(id) ?? filesIn(selectOwnSent(state)).get(id);

export const selectFileSyncState = (state, id) =>
	syncStateOfPart(selectOwnFile(state, id) ?? { state: "sent" });

const selectUnsentRecords = createListSelector([selectOwnRecords], records =>
	records.filter(record => syncStateOf(record) !== "sent"),
);

const recordCards = records =>
	records.map(record => ({
		ids: [record.id],
		syncState: syncStateOf(record),
		failure: failureOf(record),
		record,
	}));

const positionCards = (rows, owner) => {
	const own = unsentRows(rows).filter(row => row.owner === owner);
	return [...group(own, syncStateOfPart)].map(([syncState, shelf]) => ({
		ids: shelf.map(row => row.id),
		syncState,
		failure: shelf.at(-1).lastError,
		positions: countPositions(shelf),
	}));
};

const selectRecordCards = createSelector([selectUnsentRecords], recordCards);

/** What dispatch does not have whole: a card for each record, and for the positions of each sync state. */
export const selectUnsent = createSelector(
	[selectRecordCards, state => state.outbox.positions, selectOwner],
	(cards, rows, owner) => [...cards, ...positionCards(rows, owner)],
);

const countsOf = cards => {
	const byState = groupBy(cards, card => card.syncState);
	const { pending = [], failed = [], aside = [] } = byState;
	return {
		syncState: Object.keys(byState).reduce(worseSyncState, "sent"),
		waiting: pending.filter(card => card.record).length,
		failed: failed.filter(card => card.record).length,
		waitingPositions: sumBy(pending, card => card.positions ?? 0),
		failedPositions: sumBy(failed, card => card.positions ?? 0),
		setAside: aside.length,
	};
};

export const selectOutboxCounts = createSelector([selectUnsent], countsOf);

/** The counts of the driver whose session has expired. */
export const selectCountsLeftBehind = createSelector(
	[state => state.outbox, state => state.session.lapsed?.owner],
	(outbox, owner) =>
		countsOf([
			...recordCards(savedRecordsOf(outbox, owner)),
			...positionCards(outbox.positions, owner),
		]),
);

const subjectKey = ({ recordId, transportId, stopId, taskId }) =>
	recordId ??
	JSON.stringify(taskId ? [transportId, null, taskId] : [transportId, stopId]);

const subjectsOf = ({
	id,
	payload: { transportId, stopId, taskId, couplingId },
	kind,
}) => [
	{ recordId: id },
	...(couplingId ? [{ recordId: couplingId }] : []),
	...(LIST_OF_KIND[kind] === "transports"
		? [{ transportId }, { transportId, stopId }, { transportId, stopId, taskId }]
		: []),
];

const selectSyncStates = createSelector([selectRecordCards], cards => {
	const syncStates = new Map();
	for (const { record, syncState } of cards)
		for (const key of subjectsOf(record).map(subjectKey))
			syncStates.set(key, worseSyncState(syncStates.get(key), syncState));
	return syncStates;
});

/** "pending", "failed", "aside" or "sent", for a record or all that concerns a transport, stop or task. */
export const selectSyncState = (state, subject) =>
	selectSyncStates(state).get(subjectKey(subject)) ?? "sent";
