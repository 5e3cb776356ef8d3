import { attemptsAt, madeAt } from "../../../contract/apply/attempts.js";
import { isAnothers } from "../../../contract/apply/makers.js";
import { applyRecords } from "../../../contract/applyRecords.js";
import { windowToKeep } from "../../../contract/rules/punctuality.js";
import { findingsAt } from "../../../contract/rules/results.js";
import { KIND } from "../../../contract/vocabulary.js";
import { activityAfter } from "../../utils/rules/cargoRules.js";
import {
	awaitsArrival,
	isAtStop,
	openRequiredTasks,
	recordedInAttempt,
	skippedStop,
	stopAt,
} from "../../utils/rules/transportRules.js";
import { selectCoupledUnits, selectTransports } from "../selectors/viewSelectors.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { recentPosition, saveRecords } from "./recordThunks.js";
import { blockOf, idsOf, readStopContext, takeBackOf } from "./stopRecords.js";
import {
	activityOnArrival,
	statusAfterVisit,
	statusesTakenBack,
	statusMoved,
} from "./visitStatuses.js";

const iso = time => new Date(time).toISOString();

/**
 * Saves the records of one tap, which `make(context)` answers. They all get its time, by
 * which an undo finds the status that a visit opened.
 */
const onTap =
	(place, make) =>
	async (dispatch, getState, { clock, newId }) => {
		const [state, now] = [getState(), clock.now()];
		const records = make({ ...readStopContext(state, place), state, now, newId });
		await dispatch(saveRecords(records.map(one => ({ ...one, at: one.at ?? iso(now) }))));
	};

/** A time that the driver gives by hand is the record's own, and where the phone is now says nothing of it. */
const visitRecord = ({ state, now }, { at, payload, ...record }) => ({
	...record,
	at,
	payload: { ...payload, ...(at ? { enteredAt: iso(now) } : recentPosition(state, now)) },
});

const undoOf = (ids, { id, step, at }) => ({
	kind: KIND.undone,
	payload: { ...ids, step, targetId: id, targetAt: at },
});

const reopeningAfter = (ids, departureId) => ({
	kind: KIND.reopened,
	payload: { ...ids, departureId },
});

const reopeningOf = ({ ids, attempt }) =>
	attempt?.lastWord && !attempt.isReopened
		? [reopeningAfter(ids, attempt.lastWord.id)]
		: [];

/** The driver's own last attempt, even if they never left it, or else the last departure. */
const visitToFollow = stop => {
	const attempts = attemptsAt(stop);
	const own = attempts.findLast(({ arrival }) => !isAnothers(stop, arrival));
	return own
		? (own.departure ?? own.arrival)
		: attempts.findLast(({ departure }) => departure)?.departure;
};

const arrivalOf = (context, at) => {
	const { state, transport, stop, ids } = context;
	const before = stop && visitToFollow(stop);
	const payload = {
		...ids,
		// A service that keeps only the times gives a departure no id.
		follows: before?.id ?? before?.at,
		outOfOrder: transport && skippedStop(transport, ids.stopId) ? true : undefined,
		...(stop && windowToKeep(stop)),
		vehicleId: selectVehicleId(state),
		unitIds: selectCoupledUnits(state).map(unit => unit.unitId),
	};
	return visitRecord(context, { id: context.newId(), kind: KIND.arrived, at, payload });
};

/** Opens an attempt. `at` is an earlier time, for a driver who forgot to tap. */
export const arriveAtStop = (place, { at } = {}) =>
	onTap(place, context => {
		const { state, now, stop } = context;
		if (stop && isAtStop(stop)) return [];
		const activity = activityOnArrival(state, stop);
		return [
			...reopeningOf(context),
			arrivalOf(context, at),
			...statusAfterVisit(state, now, { activity, transportId: place.transportId, at }),
		];
	});

/** The transport and the stop as they will be with these records. */
const after = ({ transport, ids, now, newId }, records) => {
	const made = records.map(one => ({
		...one,
		id: one.id ?? newId(),
		at: one.at ?? iso(now),
	}));
	const [changed] = applyRecords({ transports: [transport] }, made).transports;
	return { transport: changed, stop: stopAt(changed, ids) };
};

const drivingOn = (context, records, at) => {
	const { state, now, transport } = context;
	const others = selectTransports(state).filter(other => other !== transport);
	const activity = activityAfter(after(context, records).transport, others, now);
	return statusAfterVisit(state, now, { activity, transportId: transport.id, at });
};

/**
 * Leaves a stop, and arrives first if the driver had not. `reason` blocks each required task
 * that is still open; with `closed` it is also why the stop could not be served, and with
 * `comeBack` too it blocks nothing. With `fromAfar`, the driver gives up a stop that they
 * have left and were to come back to.
 */
export const departFromStop = (
	place,
	{ id, at, reason, reasonCode, closed, comeBack, fromAfar, files = [] } = {},
) =>
	onTap(place, context => {
		const { transport, stop, attempt, newId } = context;
		const isFromAfar = (fromAfar && Boolean(attempt?.departure)) || undefined;
		const arrival = stop && !isFromAfar && awaitsArrival(stop) && arrivalOf(context, at);
		const arriving = arrival ? [...reopeningOf(context), arrival] : [];
		const ids = arrival
			? { ...context.ids, arrivalId: arrival.payload.follows && arrival.id }
			: context.ids;

		const departureId = id ?? newId();
		const open =
			stop && reason && !comeBack ? openRequiredTasks(after(context, arriving).stop) : [];
		const payload = {
			...ids,
			...(closed && { closedReason: reason, reasonCode, comeBack }),
			fromAfar: isFromAfar,
			mediaIds: files.length > 0 ? idsOf(files) : undefined,
		};
		const records = [
			...arriving,
			...open.map(task =>
				blockOf(ids, task, { blockedReason: reason, reasonCode, departureId }),
			),
			visitRecord(context, { id: departureId, kind: KIND.departed, at, payload, files }),
			// A service that knows no second attempt refuses this, and would overlook `comeBack`.
			...(payload.comeBack ? [reopeningAfter(ids, departureId)] : []),
		];
		return transport && !isFromAfar
			? [...records, ...drivingOn(context, records, at)]
			: records;
	});

/** Puts a stop that was given up back among those to do. */
export const tryAgain = place => onTap(place, reopeningOf);

// A departure and its blocks are made in one tap, which shows even where `departureId` was not kept.
const blockedBy = (stop, visits) =>
	findingsAt(stop).filter(({ result: { blockedReason, departureId, doneAt } }) =>
		visits.some(visit =>
			departureId ? departureId === visit.id : blockedReason && doneAt === madeAt(visit),
		),
	);

/** Gives the earlier time of a step that was tapped late. The tap stays on the record. */
export const backdateStep = (place, step, at) =>
	onTap(place, context => {
		const { state, stop, attempt, ids, newId } = context;
		const visits = (step === "arrived" ? attempt?.arrivals : attempt?.departures) ?? [];
		if (visits.length === 0 || visits[0].at === at) return [];
		// The earliest time counts, so one that was given too early has to go.
		const tooEarly = visits.filter(visit => visit.enteredAt && visit.at < at);
		const { lat, lon, accuracyM, fromAfar, ...said } =
			step === "arrived" ? attempt.arrival : attempt.leaving;
		const mediaIds = tooEarly.flatMap(visit => visit.mediaIds ?? []);
		const payload = {
			...said,
			...ids,
			comeBack: attempt.comeBack || undefined,
			mediaIds: mediaIds.length > 0 ? mediaIds : undefined,
		};
		const id = newId();
		return [
			...tooEarly.map(visit => undoOf(ids, visit)),
			visitRecord(context, { id, kind: KIND[step], at, payload }),
			...blockedBy(stop, tooEarly).map(
				({ task, result: { blockedReason, reasonCode } }) =>
					blockOf(ids, task, { blockedReason, reasonCode, departureId: id }),
			),
			...statusMoved(state, visits, at),
		];
	});

const visitsUndoneBy = (step, { arrivals, departures, lastWord, leaving, leftAt }) => {
	if (step === "arrived") return [...departures, ...arrivals];
	if (lastWord?.fromAfar) return [lastWord];
	// "Can't do this stop" arrives too, if the driver had not.
	const cameWithIt =
		leaving?.closedReason && arrivals.every(one => madeAt(one) >= leftAt);
	return cameWithIt ? [...departures, ...arrivals] : departures;
};

/** With `withResults`, what was saved in the attempt is taken back too. */
export const undoStep = (place, step, { withResults } = {}) =>
	onTap(place, ({ state, stop, attempt, ids }) => {
		if (!attempt) return [];
		const visits = visitsUndoneBy(step, attempt);
		// The undo alone opens what was blocked, but a service that did not know that would not say so.
		const results = withResults ? recordedInAttempt(stop) : blockedBy(stop, visits);
		return [
			...results.map(({ result }) => takeBackOf(ids, result)),
			...visits.map(visit => undoOf(ids, visit)),
			...statusesTakenBack(state, visits),
		];
	});
