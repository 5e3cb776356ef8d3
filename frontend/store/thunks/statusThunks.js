import { KIND } from "../../../contract/vocabulary.js";
import { isUnderWay } from "../../utils/rules/transportRules.js";
import { recentPosition, saveRecord } from "./recordThunks.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { selectOpenStatus, selectTransports } from "../selectors/viewSelectors.js";

const repeats = (open, { activity, note, vehicleId }) =>
	open?.activity === activity &&
	(open.vehicleId ?? vehicleId) === vehicleId &&
	(!note || note === open.note);

/** Picking the open status again changes nothing, unless it brings a new note or vehicle. */
export const openStatus =
	({ id, activity, note }) =>
	async (dispatch, getState, { clock }) => {
		const state = getState();
		const open = selectOpenStatus(state);
		const active = selectTransports(state).filter(isUnderWay);
		const transport = active.find(({ status }) => status === "in_progress") ?? active[0];
		const payload = {
			vehicleId: selectVehicleId(state),
			transportId: transport?.id,
			activity,
			note,
			follows: open?.id,
			...recentPosition(state, clock.now()),
		};
		if (repeats(open, payload)) return;
		await dispatch(saveRecord({ id, kind: KIND.statusOpened, payload }));
	};

/*
 * An edit or a deletion is a new record that names the original, so it is right even
 * if the original has left the phone in the meantime.
 */

export const enterActivity =
	({ id, ...fields }) =>
	(dispatch, getState) => {
		const payload = { vehicleId: selectVehicleId(getState()), ...fields };
		return dispatch(saveRecord({ id, kind: KIND.statusEntered, payload }));
	};

export const correctStatus = (original, { id, activity, note }) =>
	saveRecord({
		id,
		kind: KIND.statusOpened,
		payload: { ...original, activity, note, replaces: original.id },
	});

export const removeStatus = ({ id, vehicleId }) =>
	saveRecord({ kind: KIND.statusRemoved, payload: { vehicleId, targetId: id } });
