import { formatMinutes } from "./format.js";
import { minutesBetween } from "./times.js";

/** What an arrival keeps of its stop's window, so that no later plan makes it late or on time. */
export const windowToKeep = ({ windowFrom, windowTo }) =>
	windowFrom || windowTo ? { windowFrom, windowTo } : { noWindow: true };

/** The window that an arrival is held against: its own, or without one the plan's as it is now. */
export const windowAt = (stop, arrival = {}) => {
	const isKept = arrival.windowFrom || arrival.windowTo || arrival.noWindow;
	const { windowFrom, windowTo } = isKept ? arrival : stop;
	return { windowFrom, windowTo, timeZone: stop.timeZone };
};

/** `{isLate, text}`, to the minute. Nothing if there was no window. */
export const punctualityOf = (stop, arrival) => {
	const { windowFrom, windowTo } = windowAt(stop, arrival);
	if (!windowFrom && !windowTo) return undefined;
	const late = windowTo ? minutesBetween(windowTo, arrival.at) : 0;
	const early = windowFrom ? minutesBetween(arrival.at, windowFrom) : 0;
	if (late > 0) return { isLate: true, text: `${formatMinutes(late)} late` };
	return { isLate: false, text: early > 0 ? `${formatMinutes(early)} early` : "On time" };
};
