import { useSelector } from "react-redux";
import {
	selectAdvice,
	selectListedRefuels,
	selectOwnRefuels,
	selectRefuelsOf,
} from "../store/selectors/refuelSelectors.js";
import {
	selectCoupledUnits,
	selectTachoSnapshots,
} from "../store/selectors/viewSelectors.js";
import { selectIsPaid } from "../store/slices/sessionSlice.js";
import * as vehicleThunks from "../store/thunks/vehicleThunks.js";
import { useSession } from "./useSession.js";
import { useVerbs } from "./useVerbs.js";

const NONE = [];

const ifPaid = select => state => (selectIsPaid(state) ? select(state) : NONE);

export const useVehicleVerbs = () => useVerbs(vehicleThunks);
export const useVehicleRefuels = vehicleId =>
	useSelector(state => selectRefuelsOf(state, vehicleId));
export const useListedRefuels = () => useSelector(selectListedRefuels);
export const useOwnRefuels = () => useSelector(selectOwnRefuels);
export const useDirectives = () => useSelector(ifPaid(selectAdvice));
export const useCoupledUnits = () => useSelector(selectCoupledUnits);
export const useTachoSnapshots = now =>
	useSelector(ifPaid(state => selectTachoSnapshots(state, now)));

export const usePlateOf = () => {
	const { vehicles } = useSession();
	return vehicleId => vehicles?.find(({ id }) => id === vehicleId)?.plate ?? vehicleId;
};
