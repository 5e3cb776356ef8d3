import { attemptsAt } from "../../../contract/apply/attempts.js";
import { applyRecords } from "../../../contract/applyRecords.js";
import { currentResult, isBlocked, isOpen } from "../../../contract/results.js";
import { KIND } from "../../../contract/vocabulary.js";
import { activityAfter } from "../../utils/rules/cargoRules.js";
import {
	awaitsArrival,
	isAtStop,
	recordedInAttempt,
	skippedStop,
} from "../../utils/rules/transportRules.js";
import { selectCoupledUnits, selectTransports } from "../selectors/viewSelectors.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { recentPosition, saveRecords } from "./recordThunks.js";
import { blockOf, idsOf, readStopContext, takeBackOf } from "./stopRecords.js";
import {
	activityOnArrival,
	statusAfterVisit,
	statusMoved,
	statusTakenBack,
} from "./visitStatuses.js";

const iso = time => new Date(time).toISOString();

/** A time that the driver gives by hand is the record's own, and where the phone is now says nothing of it. */
const visitRecord = (state, now, { at, payload, ...record }) => ({
	...record,
	at,
	payload: { ...payload, ...(at ? { enteredAt: iso(now) } : recentPosition(state, now)) },
});

const undoOf = (ids, { id, step, at }) => ({
	kind: KIND.undone,
	payload: { ...ids, step, targetId: id, targetAt: at },
});

const reopeningOf = ({ ids, attempt }) =>
	attempt?.leaving && !attempt.isReopened
		? [{ kind: KIND.reopened, payload: { ...ids, departureId: attempt.leaving.id } }]
		: [];

const arrivalOf = (state, now, { transport, stop, ids }, { id, at }) => {
	const before =
		stop && attemptsAt(stop).findLast(attempt => attempt.departure)?.departure;
	const payload = {
		...ids,
		// A service that keeps only the times gives a departure no id.
		follows: before?.id ?? before?.at,
		outOfOrder: transport && skippedStop(transport, ids.stopId) ? true : undefined,
		vehicleId: selectVehicleId(state),
		unitIds: selectCoupledUnits(state).map(unit => unit.unitId),
	};
	return visitRecord(state, now, { id, kind: KIND.arrived, at, payload });
};

/** Opens an attempt. `at` is an earlier time, for a driver who forgot to tap. */
export const arriveAtStop =
	(place, { at } = {}) =>
	async (dispatch, getState, { clock }) => {
		const [state, now] = [getState(), clock.now()];
		const context = readStopContext(state, place);
		if (context.stop && isAtStop(context.stop)) return;
		const activity = activityOnArrival(state, context.stop);
		await dispatch(
			saveRecords([
				...reopeningOf(context),
				arrivalOf(state, now, context, { at }),
				...statusAfterVisit(state, now, { activity, transportId: place.transportId, at }),
			]),
		);
	};

const drivingAfter = (state, now, transport, records) => {
	const made = records.map(record => ({ ...record, at: record.at ?? iso(now) }));
	const [after] = applyRecords({ transports: [transport] }, made).transports;
	return activityAfter(
		after,
		selectTransports(state).filter(other => other !== transport),
		now,
	);
};

/**
 * Leaves a stop. `reason` blocks each required task that is still open; with `closed` it
 * is also why the stop could not be served, and with `comeBack` too it blocks nothing.
 * With `fromAfar`, the driver gives up a stop that they meant to come back to.
 */
export const departFromStop =
	(place, { id, at, reason, reasonCode, closed, comeBack, fromAfar, files = [] } = {}) =>
	(dispatch, getState, { clock, newId }) => {
		const [state, now, departureId] = [getState(), clock.now(), id ?? newId()];
		const context = readStopContext(state, place);
		const { transport, stop } = context;
		const arrival =
			stop &&
			!fromAfar &&
			awaitsArrival(stop) &&
			arrivalOf(state, now, context, { id: newId() });
		const ids = arrival
			? { ...context.ids, arrivalId: arrival.payload.follows && arrival.id }
			: context.ids;

		// A new attempt opens what the last one blocked.
		const isLeft = task =>
			isOpen(task) || (arrival && stop.departedAt && isBlocked(currentResult(task)));
		const open =
			stop && reason && !comeBack
				? stop.tasks.filter(task => task.required && isLeft(task))
				: [];
		const block = { blockedReason: reason, reasonCode, departureId, replaces: undefined };
		const payload = {
			...ids,
			...(closed && { closedReason: reason, reasonCode, comeBack }),
			mediaIds: files.length > 0 ? idsOf(files) : undefined,
		};
		const records = [
			...(arrival ? [...reopeningOf(context), arrival] : []),
			...open.map(task => blockOf(ids, task, block)),
			visitRecord(state, now, {
				id: departureId,
				kind: KIND.departed,
				at,
				payload,
				files,
			}),
		].map(record => ({ ...record, id: record.id ?? newId() }));

		const activity =
			transport && !fromAfar && drivingAfter(state, now, transport, records);
		const status = statusAfterVisit(state, now, {
			activity,
			transportId: place.transportId,
			at,
		});
		return dispatch(saveRecords([...records, ...status]));
	};

/** Puts a stop that was given up back among those to do. */
export const tryAgain = place => (dispatch, getState) =>
	dispatch(saveRecords(reopeningOf(readStopContext(getState(), place))));

const visitsOf = (attempt, step) =>
	step === "arrived" ? attempt.arrivals : attempt.departures;

/** Gives the earlier time of a step that was tapped late. The tap stays on the record. */
export const backdateStep =
	(place, step, at) =>
	(dispatch, getState, { clock }) => {
		const state = getState();
		const { attempt, ids } = readStopContext(state, place);
		const visits = visitsOf(attempt, step);
		const { lat, lon, accuracyM, mediaIds, ...said } =
			step === "arrived" ? attempt.arrival : attempt.leaving;
		const payload = { ...said, ...ids, comeBack: attempt.comeBack || undefined };
		return dispatch(
			saveRecords([
				...visits.filter(visit => visit.enteredAt).map(visit => undoOf(ids, visit)),
				visitRecord(state, clock.now(), { kind: KIND[step], at, payload }),
				...statusMoved(state, visits, at),
			]),
		);
	};

/** With `withResults`, what was saved in the attempt is taken back too. */
export const undoStep =
	(place, step, { withResults } = {}) =>
	async (dispatch, getState) => {
		const state = getState();
		const { stop, attempt, ids } = readStopContext(state, place);
		if (!attempt) return;
		// "Can't do this stop" arrives too, if the driver had not.
		const cameWithIt =
			step === "departed" &&
			attempt.leaving?.closedReason &&
			attempt.arrival.at === attempt.leftAt;
		const visits = [...visitsOf(attempt, step), ...(cameWithIt ? attempt.arrivals : [])];
		const results = withResults ? recordedInAttempt(stop) : [];
		await dispatch(
			saveRecords([
				...results.map(({ result }) => takeBackOf(ids, result)),
				...visits.map(visit => undoOf(ids, visit)),
				...statusTakenBack(state, visits),
			]),
		);
	};
