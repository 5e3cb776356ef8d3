import { useSelector } from "react-redux";
import { noticeDismissed } from "../store/slices/copySlice.js";
import {
	acceptTransport,
	arriveAtStop,
	blockTasks,
	departFromStop,
	rejectTransport,
	reportDamage,
	saveResult,
	undoStep,
} from "../store/thunks/transportThunks.js";
import {
	selectStop,
	selectTransport,
	selectTransports,
} from "../store/selectors/viewSelectors.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = {
	acceptTransport,
	rejectTransport,
	arriveAtStop,
	departFromStop,
	undoStep,
	saveResult,
	blockTasks,
	reportDamage,
	dismissNotice: noticeDismissed,
	readStop: place => (_dispatch, getState) => selectStop(getState(), place),
	readTransports: () => (_dispatch, getState) => selectTransports(getState()),
};

export const useTransportVerbs = () => useVerbs(VERBS);

export const useTransports = () => useSelector(selectTransports);

export const useTransport = id => useSelector(state => selectTransport(state, id));

export const useStop = place => useSelector(state => selectStop(state, place));

export const useNotices = () => useSelector(state => state.copy.notices);
