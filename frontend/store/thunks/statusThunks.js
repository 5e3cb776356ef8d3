import { KIND } from "../../../contract/vocabulary.js";
import { isOffer } from "../../utils/rules/transportRules.js";
import { workInOrder } from "../../utils/rules/workOrder.js";
import { selectClockError } from "../selectors/clockSelectors.js";
import { selectOpenStatus, selectTransports } from "../selectors/viewSelectors.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { recentPosition, saveRecord, saveRecords } from "./recordThunks.js";

const repeats = (open, { activity, note, vehicleId }) =>
	open?.activity === activity &&
	(open.vehicleId ?? vehicleId) === vehicleId &&
	(!note || note === open.note);

/** The record that opens a status, or none if that one is open and nothing about it is new. */
export const statusOpening = (state, now, { id, ...fields }) => {
	const open = selectOpenStatus(state);
	const payload = {
		vehicleId: selectVehicleId(state),
		follows: open?.id,
		...(!fields.start && recentPosition(state, now)),
		...fields,
	};
	return repeats(open, payload) ? [] : [{ id, kind: KIND.statusOpened, payload }];
};

export const openStatus =
	({ id, activity, note }) =>
	(dispatch, getState, { clock }) => {
		const state = getState();
		const work = workInOrder(
			selectTransports(state),
			clock.now(),
			selectClockError(state),
		);
		const accepted = work.filter(one => !isOffer(one));
		const transport = accepted.find(({ status }) => status !== "accepted") ?? accepted[0];
		const status = { id, activity, note, transportId: transport?.id };
		return dispatch(saveRecords(statusOpening(state, clock.now(), status)));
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
