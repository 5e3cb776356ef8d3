import { compareText } from "../apply/order.js";
import { wasServed } from "./handover.js";
import { isHandedOver, linesAt } from "./lines.js";
import { visitedPlace } from "./place.js";
import { recordedStops, withOffPlanWork } from "./recordedStops.js";

export const wasLoaded = stop => {
	const lines = linesAt(stop);
	return (
		lines.some(isHandedOver) || (wasServed(stop) && !lines.some(line => line.isShort))
	);
};

const NOT_YET = "~";

const byArrival = (a, b) => compareText(a.arrivedAt ?? NOT_YET, b.arrivedAt ?? NOT_YET);

/** In the plan's order, with each removed stop after the last one that was reached before it. */
const stopsOf = transport => {
	const stops = [];
	for (const recorded of recordedStops(transport)) {
		const stop = withOffPlanWork(recorded);
		const index = recorded.number
			? stops.length
			: stops.findLastIndex(other => other.arrivedAt && byArrival(other, stop) <= 0) + 1;
		stops.splice(index, 0, stop);
	}
	return stops;
};

/**
 * Where no code says which goods go where, the order of the stops must. A leg is
 * `{loads, deliveries}`: some loads in a row, if any, and the stops up to the next load,
 * in the order in which they were reached.
 */
export const legsOf = transport => {
	const legs = [{ loads: [], deliveries: [] }];
	for (const stop of stopsOf(transport)) {
		const isLoad = (stop.arrivedAt ? visitedPlace(stop) : stop).kind === "load";
		if (isLoad && legs.at(-1).deliveries.length > 0)
			legs.push({ loads: [], deliveries: [] });
		legs.at(-1)[isLoad ? "loads" : "deliveries"].push(stop);
	}
	for (const { deliveries } of legs) deliveries.sort(byArrival);
	return legs;
};
