import { applyRecords } from "../../../contract/applyRecords.js";
import { selectServiceTime } from "../selectors/clockSelectors.js";
import { selectCopiedTransports } from "../selectors/viewSelectors.js";
import { entriesOfList } from "../slices/copyLists.js";
import { changesReceived } from "../slices/copySlice.js";
import { recordOf } from "../slices/outboxItems.js";
import { selectDriver } from "../slices/sessionSlice.js";

const VEHICLE_LISTS = ["refuels", "couplings"];

/**
 * A fetch says nothing of another vehicle, no more of a withdrawn transport, and nothing
 * readable of an outdated one. The driver's work on those goes into the copy from here.
 */
export const keepWorkLeftOut =
	(items, fetchedVehicleId) =>
	(dispatch, getState, { clock }) => {
		const state = getState();
		const { id: driverId } = selectDriver(state);
		const records = items.map(item => ({ ...recordOf(item), driverId }));
		const transports = selectCopiedTransports(state).filter(
			({ withdrawnAt, outdated }) => withdrawnAt || outdated,
		);
		const onOtherVehicles = records.filter(
			({ payload: { vehicleId } }) => vehicleId && vehicleId !== fetchedVehicleId,
		);
		const ofVehicles = VEHICLE_LISTS.map(list => [
			list,
			entriesOfList(state.copy[list], list),
		]);
		const lists = {
			...applyRecords({ transports }, records),
			...(onOtherVehicles.length > 0 &&
				applyRecords(Object.fromEntries(ofVehicles), onOtherVehicles)),
		};
		dispatch(changesReceived({ lists, now: selectServiceTime(state, clock.now()) }));
	};
