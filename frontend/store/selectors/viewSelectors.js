import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { memoize } from "es-toolkit";
import { byTime } from "../../../contract/apply/order.js";
import { applyRecords, LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { isDecision, isUnread } from "../../../contract/vocabulary.js";
import { readingsThatCount } from "../../utils/rules/tachograph.js";
import { stopAt } from "../../utils/rules/transportRules.js";
import { entriesOfList } from "../../sync/storage/copyLists.js";
import { assembleTransports } from "../../sync/storage/transportRows.js";
import { onTheWire } from "../slices/outboxRecords.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { createListSelector, selectOwnRecords } from "./outboxSelectors.js";

/* What the screens show: the driver's records, applied to the service's copy. */

const selectCopied = (list, timeField) =>
	createSelector([state => state.copy[list]], pages =>
		entriesOfList(pages, list).sort(byTime(timeField)),
	);

// The payload stays the same object while the record's state changes.
const stableRecordOf = memoize(onTheWire, {
	cache: new WeakMap(),
	getCacheKey: record => record.payload,
});

// A refused Accept or Reject did not happen: the driver must be able to decide again.
const countsOnPhone = record =>
	!record.fetchedAt && !(record.state === "failed" && isDecision(record));

/** A list of the copy, with the records that it does not hold yet. When records were only added, just those are applied. */
const withOwnRecords = (list, selectCopy) => {
	const selectOwn = createListSelector([selectOwnRecords], records =>
		records
			.filter(record => LIST_OF_KIND[record.kind] === list && countsOnPhone(record))
			.map(stableRecordOf),
	);
	let last = {};
	return createSelector([selectCopy, selectOwn], (entries, own) => {
		const goesOn = entries === last.entries && last.own.every((one, i) => one === own[i]);
		const [base, added] = goesOn
			? [last.applied, own.slice(last.own.length)]
			: [entries, own];
		last = { entries, own, applied: applyRecords({ [list]: base }, added)[list] };
		return last.applied;
	});
};

export const selectCopiedTransports = createSelector(
	[state => state.copy.transports, state => state.copy.routes, state => state.copy.stops],
	(...rows) => assembleTransports(...rows).sort(byTime("createdAt")),
);

export const selectTransports = withOwnRecords("transports", selectCopiedTransports);

export const selectTransport = (state, id) =>
	selectTransports(state).find(transport => transport.id === id);

export const selectStop = (state, stopKey) =>
	stopAt(selectTransport(state, stopKey.transportId), stopKey);

export const selectStatuses = createSelector(
	[withOwnRecords("statuses", selectCopied("statuses", "start"))],
	statuses => statuses.filter(status => !status.removed),
);

export const selectOpenStatus = createSelector([selectStatuses], statuses =>
	statuses.findLast(status => !status.manual),
);

export const selectMessages = withOwnRecords(
	"messages",
	selectCopied("messages", "sentAt"),
);

export const selectUnreadIds = createSelector([selectMessages], messages =>
	messages.filter(isUnread).map(({ id }) => id),
);

export const selectDirectives = selectCopied("directives", "validUntil");

export const selectRefuels = withOwnRecords("refuels", selectCopied("refuels", "at"));

export const selectCouplings = withOwnRecords(
	"couplings",
	selectCopied("couplings", "coupledAt"),
);

export const selectCoupledUnits = createSelector(
	[selectCouplings, selectVehicleId],
	(couplings, vehicleId) =>
		couplings.filter(
			one => one.vehicleId === vehicleId && one.coupledAt && !one.uncoupledAt,
		),
);

export const selectTachoSnapshots = createSelector(
	[selectCopied("tachoSnapshots", "at"), selectVehicleId, (_, now) => now],
	readingsThatCount,
	// The default would remember every `now` for ever.
	{ memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectAllTemperatures = selectCopied("temperatures", "at");
