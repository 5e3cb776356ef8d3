import { useSelector } from "react-redux";
import {
	selectOpenStatus,
	selectStop,
	selectTransport,
	selectTransports,
} from "../store/selectors/viewSelectors.js";
import { isHeld, noticeDismissed } from "../store/slices/copySlice.js";
import * as goodsThunks from "../store/thunks/goodsThunks.js";
import * as resultThunks from "../store/thunks/resultThunks.js";
import * as transportThunks from "../store/thunks/transportThunks.js";
import * as visitThunks from "../store/thunks/visitThunks.js";
import { isSameStop } from "../utils/rules/transportRules.js";
import { asksWhenWorkBegan, callsAround } from "../utils/rules/visitTimes.js";
import { nextStopKey } from "../utils/rules/workOrder.js";
import { useClockError, usePhoneNow } from "./useNow.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = {
	...transportThunks,
	...visitThunks,
	...resultThunks,
	...goodsThunks,
	dismissNotice: noticeDismissed,
	readStop: stopKey => (_dispatch, getState) => selectStop(getState(), stopKey),
	readTransports: () => (_dispatch, getState) => selectTransports(getState()),
	readWaitToAskAbout:
		stopKey =>
		(_dispatch, getState, { clock }) => {
			const open = selectOpenStatus(getState());
			const calls = callsAround(selectTransports(getState()), stopKey, clock.now());
			return asksWhenWorkBegan(calls, open) ? open : undefined;
		},
};

export const useTransportVerbs = () => useVerbs(VERBS);

export const useTransports = () => useSelector(selectTransports);

export const useCalls = stopKey => callsAround(useTransports(), stopKey, usePhoneNow());

/** Where the driver is to go, unless that is `stopKey`. */
export const useNextStopKey = stopKey => {
	const next = nextStopKey(useTransports(), usePhoneNow(), useClockError());
	return next && !isSameStop(next, stopKey) ? next : undefined;
};

export const useTransport = id => useSelector(state => selectTransport(state, id));

export const useIsWithdrawn = id =>
	useSelector(state => Boolean(selectTransport(state, id)?.withdrawnAt));

export const useStop = stopKey => useSelector(state => selectStop(state, stopKey));

export const useNotices = () =>
	useSelector(state => state.copy.notices).filter(
		notice => !isHeld(notice) && notice.lines.length > 0,
	);
