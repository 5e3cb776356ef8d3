import { useSelector } from "react-redux";
import { selectIsPaid } from "../store/slices/sessionSlice.js";
import { coupleUnit, logRefuel, uncoupleUnit } from "../store/thunks/vehicleThunks.js";
import {
	selectCoupledUnits,
	selectDirectives,
	selectRefuels,
	selectTachoSnapshots,
} from "../store/selectors/viewSelectors.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { logRefuel, coupleUnit, uncoupleUnit };
const NONE = [];

const ifPaid = select => state => (selectIsPaid(state) ? select(state) : NONE);

export const useVehicleVerbs = () => useVerbs(VERBS);
export const useRefuels = () => useSelector(selectRefuels);
export const useDirectives = () => useSelector(ifPaid(selectDirectives));
export const useCoupledUnits = () => useSelector(selectCoupledUnits);
export const useTachoSnapshots = () => useSelector(ifPaid(selectTachoSnapshots));
