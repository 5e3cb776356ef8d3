import { group } from "d3-array";
import { isEqual, maxBy, once, sortBy, xor } from "es-toolkit";
import { isStatus } from "../../../contract/apply/applyToTransports.js";
import { highestOf, outcomesIn } from "../../../contract/apply/lastOutcome.js";
import { applyRecords } from "../../../contract/applyRecords.js";
import { outcomeOf } from "../../../contract/rules/outcome.js";
import { signaturesAt } from "../../../contract/rules/results.js";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import {
	openRequiredTasks,
	removedStopAt,
	stopAt,
} from "../../utils/rules/transportRules.js";
import { selectConfirmed, selectOwnRecords } from "../selectors/outboxSelectors.js";
import {
	selectStatuses,
	selectTransport,
	selectTransports,
} from "../selectors/viewSelectors.js";

// Every stop whose Departed was forgotten seems to last until now.
const MOST_STOPS_WAITED_AT = 4;

const visitedStopAt = (transport, stopKey) =>
	stopAt(transport, stopKey) ?? removedStopAt(transport, stopKey);

const keyOf = ({ transportId, id, stopId = id }) => JSON.stringify([transportId, stopId]);

const hasOutcome = stop =>
	stop.status === "done" || stop.attempts.some(({ departedAt }) => departedAt);

// Spares most scans the work of finding out.
const mayGetOutcome = (stop, records) =>
	hasOutcome(stop) ||
	records.some(({ kind }) => kind === KIND.departed) ||
	openRequiredTasks(stop).length <= records.length;

/** The stops at which the time spent waiting may differ, the latest first. */
const stopsWaitedAt = (state, statuses) => {
	const waits = xor(selectStatuses(state), statuses).filter(
		({ activity }) => activity === ACTIVITY.waiting,
	);
	const isDuringAny = ({ arrivedAt, departedAt }) =>
		waits.some(({ start, end }) => !(end <= arrivedAt || departedAt <= start));
	const stops = selectTransports(state)
		.flatMap(transport => transport.stops)
		.filter(stop => stop.attempts.some(isDuringAny) && hasOutcome(stop));
	return sortBy(stops, ["arrivedAt"]).reverse();
};

const outcomesAt = (stop, records) =>
	outcomesIn(records).filter(outcome => keyOf(outcome) === keyOf(stop));

/** A stop that dispatch took away keeps no `lastOutcome`, so these are read from its records. */
const outcomesAtRemoved = (state, { offPlan }, stop) =>
	outcomesAt(stop, [...selectConfirmed(state), ...offPlan]);

/** Whether dispatch took the stop away before it was finished or signed for. */
export const isCalledOff = (state, transport, stopKey) => {
	const stop = !stopAt(transport, stopKey) && removedStopAt(transport, stopKey);
	if (!stop || signaturesAt(stop).length > 0) return false;
	const last = maxBy(outcomesAtRemoved(state, transport, stop), ({ version }) => version);
	return (last?.state ?? "open") === "open";
};

/** After a restore the plan's revision can go back, and the new outcome must still be the last. */
const numbered = (outcome, earlier) => {
	const { waits, ...seen } = highestOf([...earlier, outcome]);
	return { ...outcome, ...seen, version: (seen.version ?? 0) + 1 };
};

/** A tap's records, of which one carries the outcome of each stop whose outcome the tap changes. */
export const withOutcomes = (state, records) => {
	const ofStatuses = records.filter(isStatus);
	const statusesAfter = once(() =>
		ofStatuses.length === 0
			? selectStatuses(state)
			: applyRecords({ statuses: selectStatuses(state) }, ofStatuses).statuses.filter(
					({ removed }) => !removed,
				),
	);
	const changedOutcome = stop => {
		const transport = selectTransport(state, stop.transportId);
		const [after] = applyRecords({ transports: [transport] }, records).transports;
		const stopAfter = visitedStopAt(after, { stopId: stop.id });
		const was = hasOutcome(stop) && outcomeOf(transport, stop, selectStatuses(state));
		const is =
			(was || hasOutcome(stopAfter)) && outcomeOf(after, stopAfter, statusesAfter());
		if (!is || isEqual(is, was)) return undefined;
		return transport.stops.includes(stop)
			? numbered(is, [stop.lastOutcome, ...outcomesAt(stop, selectOwnRecords(state))])
			: numbered(is, outcomesAtRemoved(state, transport, stop));
	};

	const atStop = group(
		records.filter(({ payload }) => payload.stopId),
		({ payload }) => keyOf(payload),
	);
	const carried = new Map();
	for (const own of atStop.values()) {
		const [{ payload }] = own;
		const stop = visitedStopAt(selectTransport(state, payload.transportId), payload);
		if (stop && mayGetOutcome(stop, own)) carried.set(own.at(-1), changedOutcome(stop));
	}
	const waitedAt = ofStatuses.length > 0 ? stopsWaitedAt(state, statusesAfter()) : [];
	for (const stop of waitedAt
		.filter(one => !atStop.has(keyOf(one)))
		.slice(0, MOST_STOPS_WAITED_AT)) {
		const carrier = ofStatuses.findLast(record => !carried.get(record));
		if (carrier) carried.set(carrier, changedOutcome(stop));
	}
	return records.map(record =>
		carried.get(record)
			? { ...record, payload: { ...record.payload, outcome: carried.get(record) } }
			: record,
	);
};
