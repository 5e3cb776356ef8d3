import { applyRecords, LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { entriesOfList } from "../slices/copyLists.js";
import { changesReceived } from "../slices/copySlice.js";
import { onTheWire } from "../slices/outboxRecords.js";
import { selectDriver } from "../slices/sessionSlice.js";

const VEHICLE_LISTS = ["refuels", "couplings"];

const applyToCopy = (lists, records, now) => (dispatch, getState) => {
	const { id: driverId } = selectDriver(getState());
	const own = records.map(record => ({ ...onTheWire(record), driverId }));
	dispatch(changesReceived({ lists: applyRecords(lists, own), now }));
};

const transportsNamedBy = (state, records) => {
	const ids = new Set(records.map(({ payload }) => payload.transportId));
	return selectCopiedTransports(state).filter(({ id }) => ids.has(id));
};

/** A service may answer the driver's work with its records, in place of the whole transport. */
export const receiveOwnRecords = (records, now) => (dispatch, getState) => {
	if (records.length > 0)
		dispatch(
			applyToCopy({ transports: transportsNamedBy(getState(), records) }, records, now),
		);
};

/**
 * A fetch says nothing of another vehicle, no more of a withdrawn transport, and nothing
 * readable of an outdated one. The driver's work on those goes into the copy from here.
 */
export const keepWorkLeftOut = (items, fetchedVehicleId, now) => (dispatch, getState) => {
	const transports = transportsNamedBy(getState(), items).filter(
		({ withdrawnAt, outdated }) => withdrawnAt || outdated,
	);
	dispatch(applyToCopy({ transports }, items, now));
	for (const list of VEHICLE_LISTS) {
		const elsewhere = items.filter(
			({ kind, payload }) =>
				LIST_OF_KIND[kind] === list && payload.vehicleId !== fetchedVehicleId,
		);
		if (elsewhere.length > 0)
			dispatch(
				applyToCopy({ [list]: entriesOfList(getState().copy[list], list) }, elsewhere),
			);
	}
};
