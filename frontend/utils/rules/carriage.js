import { millisecondsInHour } from "date-fns/constants";
import { attemptsAt } from "../../../contract/apply/attempts.js";
import { findingsAt, isBlocked } from "../../../contract/rules/results.js";
import { isSignature } from "../../../contract/taskKinds/signature.js";

/* When a transport's goods were carried, and by which truck. Times are in ms. */

// A Departed that comes later than this after the signature was forgotten.
const LONGEST_AFTER_SIGNING_MS = millisecondsInHour;

const byAt = (a, b) => a.at - b.at;
const latest = times => Math.max(...times.filter(Boolean).map(Date.parse));

const arrivalsOf = ({ stops }) =>
	stops
		.flatMap(stop => attemptsAt(stop))
		.filter(({ arrival }) => arrival.at)
		.map(({ arrival, arrivals, departure }) => ({
			at: Date.parse(arrival.at),
			leftAt: Date.parse(departure?.at),
			driverId: arrival.driverId,
			vehicleId: arrivals.find(({ vehicleId }) => vehicleId)?.vehicleId,
		}))
		.sort(byAt);

export const hasStarted = transport => arrivalsOf(transport).length > 0;

const endOfStop = stop => {
	const findings = findingsAt(stop);
	const signedAt = latest(
		findings
			.filter(({ task, result }) => task && isSignature(task) && !isBlocked(result))
			.map(({ result }) => result.doneAt),
	);
	if (!stop.departedAt)
		return latest([stop.arrivedAt, ...findings.map(({ result }) => result.doneAt)]);
	const departedAt = Date.parse(stop.departedAt);
	const wasForgotten =
		signedAt >= Date.parse(stop.arrivedAt) &&
		departedAt - signedAt > LONGEST_AFTER_SIGNING_MS;
	return wasForgotten ? signedAt : departedAt;
};

const endOf = ({ status, withdrawnAt, stops }, from) => {
	const lastWork = Math.max(...stops.map(endOfStop));
	const withdrawal = Date.parse(withdrawnAt);
	if (withdrawal > from)
		return status === "done" ? Math.min(withdrawal, lastWork) : withdrawal;
	return status === "done" || withdrawnAt ? lastWork : undefined;
};

/** Each `{at, vehicleId}` that the records tie the goods to. A status narrows down when trucks changed. */
const sightingsOf = (transport, arrivals, statuses, to) => {
	const first = arrivals.find(
		({ driverId = transport.driverId }) => driverId === transport.driverId,
	);
	const picked = statuses
		.filter(({ transportId, vehicleId }) => transportId === transport.id && vehicleId)
		.map(({ start, vehicleId }) => ({ at: Date.parse(start), vehicleId }));
	const onTheWay = picked.filter(({ at }) => at >= first?.at && at <= to);
	const before = !first?.vehicleId && picked.findLast(({ at }) => at < first?.at);

	const ofArrival = ({ at, leftAt, vehicleId }) => {
		const wasSwapped = onTheWay.some(
			one => one.at > at && one.at <= leftAt && one.vehicleId !== vehicleId,
		);
		return [at, ...(leftAt && !wasSwapped ? [leftAt] : [])].map(time => ({
			at: time,
			vehicleId,
		}));
	};
	return [
		...arrivals.filter(({ vehicleId }) => vehicleId).flatMap(ofArrival),
		...(before ? [{ ...before, at: first.at }] : []),
		...onTheWay,
	]
		.filter(({ at }) => at <= to)
		.sort(byAt);
};

/** Nothing records the moment of a change, so the two trucks' legs overlap around it. */
const legsOf = (sightings, { from, to }) => {
	const legs = [];
	sightings.forEach(({ at, vehicleId }, index) => {
		const last = legs.at(-1);
		if (last?.vehicleId === vehicleId) return;
		if (last) last.to = at;
		legs.push({ vehicleId, from: last ? sightings[index - 1].at : from, to });
	});
	return legs;
};

/**
 * `{from, to, isRunning, legs: [{vehicleId, from, to}], isTruckAssumed}`, from the first
 * arrival until the goods left or the transport was withdrawn. Nothing if it has not started.
 * `vehicleId` is the truck that the driver is in now.
 */
export const carriageOf = (transport, { statuses, vehicleId, now }) => {
	const arrivals = arrivalsOf(transport);
	if (arrivals.length === 0) return undefined;
	const from = arrivals[0].at;
	const end = endOf(transport, from);
	const to = Math.max(from, end ?? now);
	const isRunning = end === undefined;
	const recorded = sightingsOf(transport, arrivals, statuses, to);
	const isTruckAssumed = recorded.length === 0;
	const sightings =
		isRunning || isTruckAssumed ? [...recorded, { at: to, vehicleId }] : recorded;
	return { from, to, isRunning, isTruckAssumed, legs: legsOf(sightings, { from, to }) };
};
