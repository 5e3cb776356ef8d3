import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { byTime } from "../../../contract/apply/order.js";
import { isUnread } from "../../../contract/vocabulary.js";
import { readingsThatCount } from "../../utils/rules/tachograph.js";
import { stopAt } from "../../utils/rules/transportRules.js";
import { entriesOfList } from "../../sync/storage/copyLists.js";
import { assembleTransports } from "../../sync/storage/transportRows.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { createApplier, selectOwnRecordsFor } from "./outboxSelectors.js";

/* What the screens show: the driver's records, applied to the service's copy. */

const selectCopied = (list, timeField) =>
	createSelector([state => state.copy[list]], pages =>
		entriesOfList(pages, list).sort(byTime(timeField)),
	);

const withOwnRecords = (list, selectCopy) =>
	createSelector([selectCopy, selectOwnRecordsFor(list)], createApplier(list));

// A service may leave the vehicle out of what it sends for that vehicle; the fetch adds it.
const ofThisVehicle = selectAll =>
	createSelector([selectAll, selectVehicleId], (entries, vehicleId) =>
		entries.filter(entry => entry.vehicleId === vehicleId),
	);

export const selectCopiedTransports = createSelector(
	[state => state.copy.transports, state => state.copy.routes, state => state.copy.stops],
	(...rows) => assembleTransports(...rows).sort(byTime("createdAt")),
);

export const selectTransports = withOwnRecords("transports", selectCopiedTransports);

export const selectTransport = (state, id) =>
	selectTransports(state).find(transport => transport.id === id);

export const selectStop = (state, place) =>
	stopAt(selectTransport(state, place.transportId), place);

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
	[ofThisVehicle(selectCouplings)],
	couplings => couplings.filter(coupling => coupling.coupledAt && !coupling.uncoupledAt),
);

export const selectTachoSnapshots = createSelector(
	[selectCopied("tachoSnapshots", "at"), selectVehicleId, (_, now) => now],
	readingsThatCount,
	// The default would remember every `now` for ever.
	{ memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectAllTemperatures = selectCopied("temperatures", "at");
