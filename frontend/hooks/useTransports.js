import { useSelector } from "react-redux";
import {
	selectStop,
	selectTransport,
	selectTransports,
} from "../store/selectors/viewSelectors.js";
import { isHeld, noticeDismissed } from "../store/slices/copySlice.js";
import {
	addExtraLabel,
	blockTasks,
	reportDamage,
	saveResult,
	takeBack,
} from "../store/thunks/resultThunks.js";
import { acceptTransport, rejectTransport } from "../store/thunks/transportThunks.js";
import {
	arriveAtStop,
	backdateStep,
	departFromStop,
	tryAgain,
	undoStep,
} from "../store/thunks/visitThunks.js";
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
	backdateStep,
	tryAgain,
	addExtraLabel,
	takeBack,
	dismissNotice: noticeDismissed,
	readStop: place => (_dispatch, getState) => selectStop(getState(), place),
	readTransports: () => (_dispatch, getState) => selectTransports(getState()),
};

export const useTransportVerbs = () => useVerbs(VERBS);

export const useTransports = () => useSelector(selectTransports);

export const useTransport = id => useSelector(state => selectTransport(state, id));

export const useIsWithdrawn = id =>
	useSelector(state => Boolean(selectTransport(state, id)?.withdrawnAt));

export const useStop = place => useSelector(state => selectStop(state, place));

export const useNotices = () =>
	useSelector(state => state.copy.notices).filter(
		notice => !isHeld(notice) && notice.lines.length > 0,
	);
