import { KIND } from "../../../contract/vocabulary.js";
import { recentPosition, saveRecord } from "./recordThunks.js";
import { selectVehicleId } from "../slices/sessionSlice.js";

const saveForVehicle =
	({ payload, ...record }) =>
	(dispatch, getState, { clock }) => {
		const state = getState();
		const { vehicleId = selectVehicleId(state) } = payload;
		const position =
			vehicleId === selectVehicleId(state) && recentPosition(state, clock.now());
		return dispatch(
			saveRecord({ ...record, payload: { ...position, ...payload, vehicleId } }),
		);
	};

export const logRefuel = ({ id, vehicleId, fields, files = [] }) =>
	saveForVehicle({
		id,
		kind: KIND.refuel,
		payload: { ...fields, vehicleId, receiptMediaId: files[0]?.id },
		files,
	});

export const correctRefuel = (original, { id, fields, files, keptMediaIds }) =>
	saveRecord({
		id,
		kind: KIND.refuelCorrected,
		payload: {
			...fields,
			vehicleId: original.vehicleId,
			receiptMediaId: files[0]?.id ?? keptMediaIds[0],
			replaces: original.id,
			refuelledAt: original.at,
		},
		files,
	});

const amendRefuel =
	kind =>
	({ id, vehicleId }) =>
		saveRecord({ kind, payload: { vehicleId, targetId: id } });

export const takeBackRefuel = amendRefuel(KIND.refuelRemoved);
export const disputeOdometer = amendRefuel(KIND.odometerDisputed);

export const coupleUnit = ({ id, unitId, unitType }) =>
	saveForVehicle({ id, kind: KIND.coupled, payload: { unitId, unitType } });

export const uncoupleUnit = ({ id, unitId }) =>
	saveForVehicle({ kind: KIND.uncoupled, payload: { couplingId: id, unitId } });

export const fetchTemperatures =
	query =>
	(_dispatch, _getState, { connection }) =>
		connection.currentLink().fetchTemperatures(query);
