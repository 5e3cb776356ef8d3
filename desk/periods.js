import { group } from "d3-array";
import { uniqBy } from "es-toolkit";
import { inStatusOrder } from "../contract/apply/applyToStatuses.js";
import { attemptsAt } from "../contract/apply/attempts.js";
import { offPlanStops } from "../contract/apply/offPlanStops.js";
import { findingsAt } from "../contract/rules/results.js";
import { timelineOf } from "../contract/timeline.js";
import { ofDriver } from "./audiences.js";
import { trueTime } from "./phoneClocks.js";

// A transport that nobody finishes must not gather its driver's whole future.
const LONGEST_SILENCE_MS = 7 * 24 * 60 * 60 * 1000;

// Enough to reach back to the one that was open when the period began.
const BEFORE = 30;

export const entriesDuring = (store, audience, list, { from, to }) => {
	const earlier = store.list(audience, list, { to: from, last: BEFORE });
	return uniqBy(
		[...earlier, ...store.list(audience, list, { from, to })],
		({ id }) => id,
	);
};

const statusesIn = ({ store, now }, period) => {
	const around = entriesDuring(store, ofDriver(period.driverId), "statuses", period);
	return timelineOf(inStatusOrder(around)).filter(status => {
		const dated = time => time && trueTime(time, status, now());
		return dated(status.start) < period.to && !(dated(status.end) <= period.from);
	});
};

/** The arrivals and departures that stand, and the results made where the driver has not left. */
const stepsAt = stop => [
	...attemptsAt(stop).flatMap(({ arrival, departure }) =>
		[arrival, departure ?? []].flat(),
	),
	...(stop.arrivedAt && !stop.departedAt
		? findingsAt(stop).map(({ result }) => ({ ...result, at: result.doneAt }))
		: []),
];

/**
 * When each driver worked on a transport, by the service's clock: from their first arrival
 * to their last departure, or to now or the withdrawal if they have not finished it.
 * `steps` are what they recorded at its stops.
 */
export const periodsOf = (desk, transport) => {
	const time = desk.now();
	const { stops, status, withdrawnAt } = transport;
	const steps = [...stops, ...offPlanStops(transport)]
		.flatMap(stepsAt)
		.map(step => ({ ...step, at: trueTime(step.at, step, time) }));

	return [...group(steps, step => step.driverId)]
		.map(([driverId, own]) => {
			const times = own.map(({ at }) => Date.parse(at)).sort((a, b) => a - b);
			const goesOn = driverId === transport.driverId && status === "in_progress";
			const cutOff = withdrawnAt ? Date.parse(withdrawnAt) : time;
			const last = times.at(-1);
			const end = goesOn
				? Math.min(Math.max(cutOff, last), last + LONGEST_SILENCE_MS)
				: last;
			return {
				driverId,
				from: new Date(times[0]).toISOString(),
				to: new Date(end).toISOString(),
				isRunning: goesOn && !withdrawnAt && end === time,
				steps: own,
			};
		})
		.map(period => ({ ...period, statuses: statusesIn(desk, period) }))
		.sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
};
