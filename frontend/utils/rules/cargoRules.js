import { group } from "d3-array";
import { leftOversOf, onBoardOf } from "../../../contract/rules/goods.js";
import { handoversAt, wasServed } from "../../../contract/rules/handover.js";
import { isHandedOver, linesAt } from "../../../contract/rules/lines.js";
import { recordedStops } from "../../../contract/rules/recordedStops.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";

const WORK_AT = { load: ACTIVITY.loading, unload: ACTIVITY.unloading };

/** The status for working at a stop, if the stop says which. */
export const activityAt = stop => WORK_AT[stop.kind];

export const hasTakenGoods = stop => {
	const lines = linesAt(stop);
	return (
		stop.kind === "unload" &&
		(lines.length > 0 ? lines.some(isHandedOver) : wasServed(stop))
	);
};

/** The status for driving on from a stop of `transport`, which stands in for its own among `all`. */
export const activityAfter = (transport, all, now) => {
	const aboard = one =>
		one.status === "in_progress" ? onBoardOf(one, now) : leftOversOf(one, now);
	const isLoaded =
		onBoardOf(transport, now).length > 0 ||
		all.some(other => other.id !== transport.id && aboard(other).length > 0);
	return isLoaded ? ACTIVITY.drivingLoaded : ACTIVITY.drivingEmpty;
};

/** What is on board with no stop to go to, as `{stop, goods}`: all of it, or one stop's. */
export const leftOversByStop = (transport, now, stopId) => {
	const byStop = group(leftOversOf(transport, now), one => one.stopId);
	return (byStop.size > 0 ? recordedStops(transport) : [])
		.filter(({ stop }) => byStop.has(stop.id) && stop.id === (stopId ?? stop.id))
		.map(({ stop }) => ({ stop, goods: byStop.get(stop.id) }));
};

/** The lines that the open attempt has scanned or counted and nobody has signed for, as `{id, line}`. */
export const identifiedGoods = stop => {
	const { current } = handoversAt(stop);
	if (!current || current.isLoad || current.departure || current.isSigned) return [];
	return linesAt(stop, { asSigned: true })
		.filter(line => line.result && line.handedOver + line.extra > line.before)
		.map(line => ({ id: line.taskId ?? line.result.id, line }));
};
