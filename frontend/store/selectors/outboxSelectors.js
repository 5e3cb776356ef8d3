import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { group } from "d3-array";
import { applyRecords, LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { indexById } from "../../../contract/indexById.js";
import { isDecision } from "../../../contract/vocabulary.js";
import { countPositions, unsentRows } from "../../sync/storage/positionRows.js";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import {
	failureOf,
	onTheWire,
	savedRecordsOf,
	syncStateOf,
	syncStateOfPart,
	worseSyncState,
} from "../slices/outboxRecords.js";
import { selectSent } from "../slices/sentSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";

/** Answers the same array as before while it holds the same entries. */
const createListSelector = (inputs, pick) =>
	createSelector(inputs, pick, {
		memoize: lruMemoize,
		memoizeOptions: { resultEqualityCheck: hasSameEntries },
	});

export const selectOwnRecords = createListSelector(
	[state => state.outbox.items, state => state.outbox.unsavedIds, selectOwner],
	(items, unsavedIds, owner) => savedRecordsOf({ items, unsavedIds }, owner),
);

// Keyed by the payload, which stays the same object while the record's state changes.
const wireRecords = new WeakMap();
const stableRecordOf = record => {
	if (!wireRecords.has(record.payload))
		wireRecords.set(record.payload, onTheWire(record));
	return wireRecords.get(record.payload);
};

// A refused Accept or Reject did not happen: the driver must be able to decide again.
const countsOnPhone = record =>
	!record.fetchedAt && !(record.state === "failed" && isDecision(record));

/** The driver's records for one list that the phone's copy does not hold yet. */
export const selectOwnRecordsFor = list =>
	createListSelector([selectOwnRecords], records =>
		records
			.filter(record => LIST_OF_KIND[record.kind] === list && countsOnPhone(record))
			.map(stableRecordOf),
	);

/** `applyRecords` for one list. When records were only added, it applies just those. */
export const createApplier = list => {
	let last = {};
	return (entries, own) => {
		const goesOn = entries === last.entries && last.own.every((one, i) => one === own[i]);
		const [base, added] = goesOn
			? [last.applied, own.slice(last.own.length)]
			: [entries, own];
		last = { entries, own, applied: applyRecords({ [list]: base }, added)[list] };
		return last.applied;
	};
};

const selectUnsentRecords = createListSelector([selectOwnRecords], records =>
	records.filter(record => syncStateOf(record) !== "sent"),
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

const selectSyncStates = createSelector([selectUnsentRecords], records => {
	const syncStates = new Map();
	for (const record of records) {
		for (const key of subjectsOf(record).map(subjectKey)) {
			syncStates.set(key, worseSyncState(syncStates.get(key), syncStateOf(record)));
		}
	}
	return syncStates;
});

/** "pending", "failed", "aside" or "sent", for a record or all that concerns a transport, stop or task. */
export const selectSyncState = (state, subject) =>
	selectSyncStates(state).get(subjectKey(subject)) ?? "sent";

export const selectUnsentPositionRows = createListSelector(
	[state => state.outbox.positions, selectOwner],
	(rows, owner) => unsentRows(rows).filter(row => row.owner === owner),
);

const having = (syncState, list, stateOf) =>
	list.filter(one => stateOf(one) === syncState);

const countsOf = (records, rows) => ({
	waiting: having("pending", records, syncStateOf).length,
	failed: having("failed", records, syncStateOf).length,
	waitingPositions: countPositions(having("pending", rows, syncStateOfPart)),
	failedPositions: countPositions(having("failed", rows, syncStateOfPart)),
});

export const selectOutboxCounts = createSelector(
	[selectUnsentRecords, selectUnsentPositionRows],
	countsOf,
);

/** The counts of the driver whose session has expired. */
export const selectCountsLeftBehind = createSelector(
	[state => state.outbox, state => state.session.lapsed?.owner],
	(outbox, owner) =>
		countsOf(
			savedRecordsOf(outbox, owner),
			outbox.positions.filter(row => row.owner === owner),
		),
);

const selectRecordCards = createSelector([selectUnsentRecords], records =>
	records.map(record => ({
		ids: [record.id],
		syncState: syncStateOf(record),
		failure: failureOf(record),
		record: stableRecordOf(record),
		onlyFilesLeft: record.state === "sent",
		files: record.files,
		keptWords: record.keptWords,
	})),
);

/** What dispatch does not have whole: each record, and the positions by their sync state. */
export const selectUnsent = createSelector(
	[selectRecordCards, selectUnsentPositionRows],
	(cards, rows) => [
		...cards,
		...[...group(rows, syncStateOfPart)].map(([syncState, shelf]) => ({
			ids: shelf.map(row => row.id),
			syncState,
			failure: shelf.at(-1).lastError,
			positions: countPositions(shelf),
		})),
	],
);

export const selectSetAsideCount = createSelector(
	[selectUnsent],
	unsent => having("aside", unsent, one => one.syncState).length,
);

const selectOwnFiles = createSelector([selectOwnRecords], records =>
	indexById(records.flatMap(record => record.files)),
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

const selectOwnSentFiles = createSelector([selectOwnSent], entries =>
	indexById(entries.flatMap(entry => entry.files)),
);

/** As far as this phone remembers, which is for a week after dispatch has a record. */
export const selectWasMadeHere = (state, recordId) =>
	[selectOwnRecords, selectOwnSent].some(select =>
		select(state).some(({ id }) => id === recordId),
	);

export const selectOwnFile = (state, id) =>
	selectOwnFiles(state).get(id) ?? selectOwnSentFiles(state).get(id);

export const selectFileSyncState = (state, id) =>
	syncStateOfPart(selectOwnFile(state, id) ?? { state: "sent" });
