import { minutesBetween } from "../clocks.js";

/** What an arrival keeps of its stop's window, so that no later plan makes it late or on time. */
export const windowToKeep = ({ windowFrom, windowTo }) =>
	windowFrom || windowTo ? { windowFrom, windowTo } : { noWindow: true };

/** The window that an arrival is held against: its own, or without one the plan's as it is now. */
export const windowAt = (stop, arrival = {}) => {
	const isKept = arrival.windowFrom || arrival.windowTo || arrival.noWindow;
	const { windowFrom, windowTo } = isKept ? arrival : stop;
	return { windowFrom, windowTo, timeZone: stop.timeZone };
};

/** `{lateMin, earlyMin}`, by the true time where the phone's clock was wrong. Nothing if there was no window. */
export const punctualityOf = (stop, arrival) => {
	const { windowFrom, windowTo } = windowAt(stop, arrival);
	if (!windowFrom && !windowTo) return undefined;
	const at = new Date(Date.parse(arrival.at) - (arrival.clockErrorMs ?? 0)).toJSON();
	return {
		lateMin: windowTo ? Math.max(minutesBetween(windowTo, at), 0) : 0,
		earlyMin: windowFrom ? Math.max(minutesBetween(at, windowFrom), 0) : 0,
	};
};
