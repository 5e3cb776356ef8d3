import { useEffect, useState } from "react";
import { lifecycle } from "../device/lifecycle.js";

const TICK_MS = 15_000;

/** The time in ms, kept current for things that change by the minute. */
export const useNow = () => {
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
