import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { group } from "d3-array";
import { applyRecords, LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { indexById } from "../../../contract/indexById.js";
import { isDecision } from "../../../contract/vocabulary.js";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import {
	deliveryOf,
	deliveryOfPart,
	failureOf,
	recordOf,
	savedItemsOf,
	worseDelivery,
} from "../slices/outboxItems.js";
import { countPositions, unsentRows } from "../slices/positionRows.js";
import { sentEntriesOf } from "../slices/sentSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";

/** Answers the same array as before while it holds the same entries. */
const createListSelector = (inputs, pick) =>
	createSelector(inputs, pick, {
		memoize: lruMemoize,
		memoizeOptions: { resultEqualityCheck: hasSameEntries },
	});

export const selectOwnItems = createListSelector(
	[state => state.outbox.items, state => state.outbox.unsavedIds, selectOwner],
	(items, unsavedIds, owner) => savedItemsOf({ items, unsavedIds }, owner),
);

// Keyed by the payload, which stays the same object while the item's state changes.
const records = new WeakMap();
const stableRecordOf = item => {
	if (!records.has(item.payload)) records.set(item.payload, recordOf(item));
	return records.get(item.payload);
};

// A refused Accept or Reject did not happen: the driver must be able to decide again.
const countsOnPhone = item =>
	!item.fetchedAt && !(item.state === "failed" && isDecision(item));

/** The driver's records for one list that the phone's copy does not hold yet. */
export const selectOwnRecordsFor = list =>
	createListSelector([selectOwnItems], items =>
		items
			.filter(item => LIST_OF_KIND[item.kind] === list && countsOnPhone(item))
			.map(stableRecordOf),
	);

/** `applyRecords` for one list. When records were only added, it applies just those. */
export const createApplier = list => {
	let last = {};
	return (entries, own) => {
		const goesOn = entries === last.entries && last.own.every((one, i) => one === own[i]);
		const [base, added] = goesOn
			? [last.outcome, own.slice(last.own.length)]
			: [entries, own];
		last = { entries, own, outcome: applyRecords({ [list]: base }, added)[list] };
		return last.outcome;
	};
};

const selectUndelivered = createListSelector([selectOwnItems], items =>
	items.filter(item => deliveryOf(item) !== "sent"),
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

const selectDeliveries = createSelector([selectUndelivered], items => {
	const deliveries = new Map();
	for (const item of items) {
		for (const key of subjectsOf(item).map(subjectKey)) {
			deliveries.set(key, worseDelivery(deliveries.get(key), deliveryOf(item)));
		}
	}
	return deliveries;
});

/** "pending", "failed", "aside" or "sent", for a record or all that concerns a transport, stop or task. */
export const selectDelivery = (state, subject) =>
	selectDeliveries(state).get(subjectKey(subject)) ?? "sent";

export const selectUnsentPositionRows = createListSelector(
	[state => state.outbox.positions, selectOwner],
	(rows, owner) => unsentRows(rows).filter(row => row.owner === owner),
);

const having = (delivery, units, deliveryOfUnit) =>
	units.filter(unit => deliveryOfUnit(unit) === delivery);

const countsOf = (items, rows) => ({
	waiting: having("pending", items, deliveryOf).length,
	failed: having("failed", items, deliveryOf).length,
	waitingPositions: countPositions(having("pending", rows, deliveryOfPart)),
	failedPositions: countPositions(having("failed", rows, deliveryOfPart)),
});

export const selectOutboxCounts = createSelector(
	[selectUndelivered, selectUnsentPositionRows],
	countsOf,
);

/** The counts of the driver whose session has expired. */
export const selectCountsLeftBehind = createSelector(
	[state => state.outbox, state => state.session.lapsed?.owner],
	(outbox, owner) =>
		countsOf(
			savedItemsOf(outbox, owner),
			outbox.positions.filter(row => row.owner === owner),
		),
);

const selectItemEntries = createSelector([selectUndelivered], items =>
	items.map(item => ({
		ids: [item.id],
		delivery: deliveryOf(item),
		failure: failureOf(item),
		record: stableRecordOf(item),
		onlyFilesLeft: item.state === "sent",
		files: item.files,
	})),
);

/** What dispatch does not have whole: each item, and the positions by their delivery. */
export const selectOutboxEntries = createSelector(
	[selectItemEntries, selectUnsentPositionRows],
	(entries, rows) => [
		...entries,
		...[...group(rows, deliveryOfPart)].map(([delivery, shelf]) => ({
			ids: shelf.map(row => row.id),
			delivery,
			failure: shelf.at(-1).lastError,
			positions: countPositions(shelf),
		})),
	],
);

export const selectSetAsideCount = createSelector(
	[selectOutboxEntries],
	entries => having("aside", entries, entry => entry.delivery).length,
);

const selectOwnFiles = createSelector([selectOwnItems], items =>
	indexById(items.flatMap(item => item.files)),
);

export const selectOwnSent = createSelector(
	[state => state.sent, selectOwner],
	(sent, owner) => sentEntriesOf({ sent }).filter(entry => entry.owner === owner),
);

const selectOwnSentFiles = createSelector([selectOwnSent], entries =>
	indexById(entries.flatMap(entry => entry.files)),
);

/** As far as this phone remembers, which is for a week after dispatch has a record. */
export const selectWasMadeHere = (state, recordId) =>
	[selectOwnItems, selectOwnSent].some(select =>
		select(state).some(({ id }) => id === recordId),
	);

export const selectOwnFile = (state, id) =>
	selectOwnFiles(state).get(id) ?? selectOwnSentFiles(state).get(id);

export const selectFileDelivery = (state, id) =>
	deliveryOfPart(selectOwnFile(state, id) ?? { state: "sent" });
