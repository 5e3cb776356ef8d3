import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { lifecycle } from "../device/lifecycle.js";
import {
	selectClockError,
	selectServiceTime,
} from "../store/selectors/clockSelectors.js";

const TICK_MS = 15_000;

export const useClockError = () => useSelector(selectClockError);

/** The phone's time in ms, which dates the driver's own records. It moves by the minute. */
export const usePhoneNow = () => {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const tick = () => setNow(Date.now());
		const timer = setInterval(tick, TICK_MS);
		const stopListening = lifecycle.onForeground(tick);
		return () => {
			clearInterval(timer);
			stopListening();
		};
	}, []);
	return now;
};

/** The service's time in ms, for all that dispatch dates. */
export const useNow = () => {
	const phoneNow = usePhoneNow();
	return useSelector(state => selectServiceTime(state, phoneNow));
};
