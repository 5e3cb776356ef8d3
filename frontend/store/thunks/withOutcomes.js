import { group } from "d3-array";
import { isEqual, once, sortBy, xor } from "es-toolkit";
import { isStatus } from "../../../contract/apply/applyToTransports.js";
import { highestOf, outcomesIn } from "../../../contract/apply/lastOutcome.js";
import { applyRecords } from "../../../contract/applyRecords.js";
import { outcomeOf } from "../../../contract/rules/outcome.js";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { openRequiredTasks, stopAt } from "../../utils/rules/transportRules.js";
import { selectOwnRecords } from "../selectors/outboxSelectors.js";
import {
	selectStatuses,
	selectStop,
	selectTransport,
	selectTransports,
} from "../selectors/viewSelectors.js";

// Every stop whose Departed was forgotten seems to last until now.
const MOST_STOPS_WAITED_AT = 4;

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

/** After a restore the plan's revision can go back, and the new outcome must still be the last. */
const numbered = (state, stop, outcome) => {
	const unfetched = outcomesIn(selectOwnRecords(state)).filter(
		({ transportId, stopId }) => transportId === stop.transportId && stopId === stop.id,
	);
	const { waits, ...seen } = highestOf([stop.lastOutcome, ...unfetched, outcome]);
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
		const stopAfter = stopAt(after, { stopId: stop.id });
		const was = hasOutcome(stop) && outcomeOf(transport, stop, selectStatuses(state));
		const is =
			(was || hasOutcome(stopAfter)) && outcomeOf(after, stopAfter, statusesAfter());
		return is && !isEqual(is, was) && numbered(state, stop, is);
	};

	const atStop = group(
		records.filter(({ payload }) => payload.stopId),
		({ payload }) => selectStop(state, payload),
	);
	const carried = new Map();
	for (const [stop, own] of atStop)
		if (stop && mayGetOutcome(stop, own)) carried.set(own.at(-1), changedOutcome(stop));
	const waitedAt = ofStatuses.length > 0 ? stopsWaitedAt(state, statusesAfter()) : [];
	for (const stop of waitedAt
		.filter(one => !atStop.has(one))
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
