import { millisecondsInDay } from "date-fns/constants";
import {
	legsOf,
	stillOnBoard,
	wasLoaded,
	wasServed,
} from "../../../contract/rules/goods.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { isUnderWay } from "./transportRules.js";

// By then, what was left over has been dealt with at a depot.
const LEFT_OVER_FOR_MS = millisecondsInDay;

const WORK_AT = { load: ACTIVITY.loading, unload: ACTIVITY.unloading };

/** The status for working at a stop, if the stop says which. */
export const activityAt = stop => WORK_AT[stop.kind];

const lastDeparture = ({ stops }) =>
	Math.max(...stops.map(stop => Date.parse(stop.departedAt) || 0));

/** What refusals and given-up stops have left on the truck, as `{transport, stop, items}`. */
export const leftOvers = (transports, now) =>
	transports
		.filter(transport => transport.hasProblems)
		.filter(
			transport =>
				isUnderWay(transport) || now - lastDeparture(transport) < LEFT_OVER_FOR_MS,
		)
		.flatMap(transport => stillOnBoard(transport).map(left => ({ transport, ...left })));

const isToDeliver = stop => stop.status !== "done" && !wasServed(stop);

const isCarrying = transport =>
	legsOf(transport).some(
		({ loads, deliveries }) =>
			(loads.length === 0 || loads.some(wasLoaded)) &&
			(deliveries.length === 0 || deliveries.some(isToDeliver)),
	);

/** The status for driving on from a stop of `transport`, as it is after the departure. */
export const activityAfter = (transport, others, now) => {
	const begun = others.filter(
		other => other.status === "in_progress" && isUnderWay(other),
	);
	const isLoaded =
		[transport, ...begun].some(isCarrying) ||
		leftOvers([transport, ...others], now).length > 0;
	return isLoaded ? ACTIVITY.drivingLoaded : ACTIVITY.drivingEmpty;
};
