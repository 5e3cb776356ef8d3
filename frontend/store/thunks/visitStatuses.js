import { lastSeenAt } from "../../../contract/rules/timeOnSite.js";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { activityAt } from "../../utils/rules/cargoRules.js";
import { selectStatuses } from "../selectors/viewSelectors.js";
import { selectVehicleId } from "../slices/sessionSlice.js";

/*
 * One rule for times by hand: the statuses become what a tap at that time would have made
 * them. The status that was open then gives way. Those that the driver has set since stay,
 * unless they can't be true: driving at the stop, or its work after leaving it.
 *
 * These functions take and answer the picked statuses in order. A new one has no id.
 */

const NEVER = "~";
const SLIP_MS = 60_000;

const isAny =
	(...activities) =>
	status =>
		activities.includes(status?.activity);
const isWork = isAny(ACTIVITY.loading, ACTIVITY.unloading);
const isDriving = isAny(ACTIVITY.drivingLoaded, ACTIVITY.drivingEmpty);
const isWaiting = isAny(ACTIVITY.waiting);
const isOffDuty = isAny(ACTIVITY.offDuty);

const endOf = (statuses, index) => statuses[index + 1]?.start ?? NEVER;
const openAt = (statuses, time) => statuses.findLast(({ start }) => start <= time);
const openBefore = (statuses, time) => statuses.findLast(({ start }) => start < time);

/** From `from` until `to`, each status that `givesWay` becomes `activity`. */
const repaint = (statuses, { from, to = NEVER, activity, givesWay }) => {
	const all = [{ start: "" }, ...statuses];
	const parts = all.flatMap((status, index) => {
		const [start, end] = [status.start, endOf(all, index)];
		if (from >= to || end <= from || (start >= to && end > to) || !givesWay(status))
			return status;
		if (status.activity === activity) return status;
		return [
			start < from && status,
			{ activity, start: start < from ? from : start },
			end > to && { activity: status.activity, start: to },
		].filter(Boolean);
	});
	const goesOn = (part, before) =>
		part.activity === before?.activity && !(part.id && before.id) && !part.note;
	return parts
		.filter(({ activity }) => activity)
		.filter((part, index, kept) => !goesOn(part, kept[index - 1]));
};

/** Arrived ends any status but Waiting. A stop that does not say what is done there only ends Off duty. */
export const activityOnArrival = (stop, open) => {
	if (isWaiting(open)) return undefined;
	return (stop && activityAt(stop)) ?? (isOffDuty(open) ? ACTIVITY.waiting : undefined);
};

/** A step that was given too early leaves the time until the true one to the status before it. */
const givenBack = (statuses, was, at) =>
	was < at
		? repaint(statuses, {
				from: was,
				to: at,
				activity: openBefore(statuses, was)?.activity,
				givesWay: status => status.start === was || isWork(status),
			})
		: statuses;

const endOfCall = ({ own, next }) =>
	own?.attempt.departure?.at ?? next?.attempt.arrival.at;

/** With `waited`, or where a wait was the first thing there, the time that is gained is waiting. */
export const arrivedAt = (picked, { at, calls, stop, waited }) => {
	const was = calls.own?.attempt.arrival.at;
	const statuses = givenBack(picked, was, at);
	const to = endOfCall(calls) ?? NEVER;
	const first = picked.find(
		(status, index) =>
			status.start >= (was < at ? was : at) &&
			status.start < to &&
			(isWaiting(status) || isWork(status)) &&
			!(Date.parse(endOf(picked, index)) - Date.parse(status.start) < SLIP_MS),
	);
	const isWait = waited || isWaiting(first);
	const activity = isWait
		? ACTIVITY.waiting
		: activityOnArrival(stop, openAt(statuses, at));
	if (!activity) return statuses;
	const waitEnd = isWaiting(first) ? first.start : was;
	return repaint(statuses, {
		from: at,
		to: isWait && waitEnd > at ? waitEnd : to,
		activity,
		givesWay: status =>
			status.start <= at ||
			isDriving(status) ||
			(isWait && isWork(status) && waitEnd > at),
	});
};

/** A wait that was open ends there. With none, the time on site before it was the wait. */
export const workBeganAt = (statuses, { at, calls, activity }) => {
	const split = isWaiting(openAt(statuses, at))
		? statuses
		: repaint(statuses, {
				from: calls.own.attempt.arrival.at,
				to: at,
				activity: ACTIVITY.waiting,
				givesWay: status => isWork(status) || isDriving(status) || !status.activity,
			});
	return repaint(split, {
		from: at,
		to: endOfCall(calls),
		activity,
		givesWay: status => status.start <= at,
	});
};

/** `driving` is the status for the way on, unless the tap that is corrected had opened one. */
export const departedAt = (picked, { at, calls: { own, next }, driving }) => {
	const was = own.attempt.departure?.at;
	const lastThere = was ?? lastSeenAt(own.stop, own.attempt);
	const opened = picked.find(status => status.start === was && isDriving(status));
	return repaint(givenBack(picked, was, at), {
		from: at,
		to: next?.attempt.arrival.at,
		activity: opened?.activity ?? driving,
		givesWay: status =>
			status.start <= at
				? !isOffDuty(status) && !isDriving(status)
				: isWork(status) && status.start <= lastThere,
	});
};

/** What undone visits opened goes, with an undone arrival's work. A wait that the driver chose stays. */
export const undone = (statuses, { visits, calls: { own, next } }) => {
	const starts = new Set(visits.flatMap(({ at, enteredAt }) => [at, enteredAt]));
	const from = visits.includes(own?.attempt.arrival) ? own.attempt.arrival.at : NEVER;
	const to = endOfCall({ own, next }) ?? NEVER;
	return statuses.filter((status, index) => {
		if (isWork(status) && status.start >= from && status.start < to) return false;
		const isChosen = isWaiting(status) && !isOffDuty(statuses[index - 1]);
		return isChosen || !starts.has(status.start);
	});
};

/** The records that turn the driver's statuses into what `change(statuses, how)` answers. */
export const statusRecords = ({ state, newId, ids }, change, how) => {
	const picked = selectStatuses(state).filter(({ manual }) => !manual);
	const wanted = change(picked, how).map(status =>
		status.id ? status : { ...status, id: newId(), isNew: true },
	);
	const kept = new Set(wanted);
	const gone = picked.filter(status => !kept.has(status));
	const vehicleAt = start => openAt(picked, start)?.vehicleId ?? selectVehicleId(state);
	const opened = wanted.flatMap(({ id, isNew, activity, start }, index) => {
		if (!isNew) return [];
		const payload = {
			activity,
			start,
			vehicleId: vehicleAt(start),
			transportId: ids.transportId,
			follows: wanted[index - 1]?.id,
			replaces: gone.shift()?.id,
		};
		return { id, kind: KIND.statusOpened, payload };
	});
	const removed = gone.map(({ id, start }) => ({
		kind: KIND.statusRemoved,
		payload: { vehicleId: vehicleAt(start), targetId: id },
	}));
	return [...opened, ...removed];
};
