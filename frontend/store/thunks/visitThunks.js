import { intersection, pick, uniqBy } from "es-toolkit";
import { attemptsAt, currentAttempt, madeAt } from "../../../contract/apply/attempts.js";
import { isAnothers } from "../../../contract/apply/makers.js";
import { goodsOf } from "../../../contract/rules/goods.js";
import { placeOf } from "../../../contract/rules/place.js";
import { windowToKeep } from "../../../contract/rules/punctuality.js";
import { findingsAt, isBlocked, isOpen } from "../../../contract/rules/results.js";
import { isSignature } from "../../../contract/taskKinds/signature.js";
import { ACTIVITY, KIND, REASON } from "../../../contract/vocabulary.js";
import {
	activityAt,
	hasTakenGoods,
	identifiedGoods,
} from "../../utils/rules/cargoRules.js";
import {
	awaitsArrival,
	isAtStop,
	openRequiredTasks,
	recordedInAttempt,
	skippedStop,
	stopAt,
} from "../../utils/rules/transportRules.js";
import { lastCall, timeLimits } from "../../utils/rules/visitTimes.js";
import { timeFault } from "../../utils/words/timeWords.js";
import {
	selectCoupledUnits,
	selectOpenStatus,
	selectTransports,
} from "../selectors/viewSelectors.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { blockOf, idsOf, takeBackOf } from "./stopRecords.js";
import { drivingAfter, onTap, opening, transportAfter } from "./stopTaps.js";
import {
	activityOnArrival,
	arrivedAt,
	departedAt,
	statusRecords,
	undone,
	workBeganAt,
} from "./visitStatuses.js";
import { isCalledOff } from "./withOutcomes.js";

const NOT_LOADED = { blockedReason: "Not loaded", reasonCode: REASON.notLoaded };
const CALLED_OFF = {
	closed: true,
	reason: "Removed by dispatch",
	reasonCode: REASON.other,
};

const unlessEmpty = list => (list.length > 0 ? list : undefined);

const checkTime = ({ now, stop }, calls, step, at) => {
	const fault = at && timeFault(at, timeLimits(calls, step, now), now, stop?.timeZone);
	if (fault) throw new Error(fault);
};

/** A time that the driver gives by hand is the record's own, and where the phone is now says nothing of it. */
const visitRecord = ({ tappedAt, position }, { at, payload, ...record }) => ({
	...record,
	at,
	payload: { ...payload, ...(at ? { enteredAt: tappedAt } : position) },
});

const undoOf = (ids, { id, step, at }) => ({
	kind: KIND.undone,
	payload: { ...ids, step, targetId: id, targetAt: at },
});

/** The driver's own last attempt, even if they never left it, or else the last departure. */
const visitToFollow = stop => {
	const attempts = attemptsAt(stop);
	const own = attempts.findLast(({ arrival }) => !isAnothers(stop, arrival));
	return own
		? (own.departure ?? own.arrival)
		: attempts.findLast(({ departure }) => departure)?.departure;
};

const notLoadedTasks = (context, arrival) => {
	if (!context.stop || !context.transport.hasProblems) return [];
	const transport = transportAfter(context, [arrival]);
	const { notLoaded } = goodsOf(transport);
	return stopAt(transport, context.ids).tasks.filter(
		task => notLoaded.has(task.id) && isOpen(task),
	);
};

/** The records that open an attempt, the `ids` of what is made in it, and the `calls` before it. */
const arriving = (context, at) => {
	const { state, transport, stop } = context;
	const calls = { before: lastCall(selectTransports(state), context.now) };
	checkTime(context, calls, "arrived", at);
	const before = stop && visitToFollow(stop);
	const id = context.newId();
	const payload = {
		...context.ids,
		// A service that keeps only the times gives a departure no id.
		follows: before?.id ?? before?.at,
		outOfOrder:
			transport && skippedStop(transport, context.ids.stopId) ? true : undefined,
		...(stop && { ...windowToKeep(stop), place: placeOf(stop) }),
		vehicleId: selectVehicleId(state),
		unitIds: selectCoupledUnits(state).map(unit => unit.unitId),
	};
	const arrival = visitRecord(context, { id, kind: KIND.arrived, at, payload });
	const ids = { ...context.ids, arrivalId: payload.follows && id };
	const blocks = notLoadedTasks(context, arrival).map(task => ({
		...blockOf(ids, task, { ...NOT_LOADED, replaces: undefined }),
		at,
	}));
	return { records: [arrival, ...blocks], ids, calls };
};

/** Opens an attempt. `at` is an earlier time, for a driver who forgot to tap, and may have `waited` since. */
export const arriveAtStop = (stopKey, { at, waited } = {}) =>
	onTap(stopKey, context => {
		const { state, stop } = context;
		if (stop && isAtStop(stop)) return [];
		const { records, calls } = arriving(context, at);
		const statuses = at
			? statusRecords(context, arrivedAt, { at, calls, stop, waited })
			: opening(context, activityOnArrival(stop, selectOpenStatus(state)));
		return [...records, ...statuses];
	});

/** Says when the work began: now, or `at` an earlier time. `activity` is for a stop with no kind. */
export const beginWork = (stopKey, { at, activity: picked } = {}) =>
	onTap(stopKey, context => {
		const { stop, calls } = context;
		const activity = activityAt(stop ?? {}) ?? picked;
		if (!calls.own || !activity) return [];
		checkTime(context, calls, "began", at);
		return at
			? statusRecords(context, workBeganAt, { at, calls, activity })
			: opening(context, activity);
	});

const statusesOnLeaving = (context, records, at) => {
	const { stop, calls } = context;
	if (!at && calls.next && !calls.next.attempt.departure) return [];
	// The goods pass when a stop is done, so just leaving it moves none.
	const isJustLeaving = stop?.status === "done" && !records.at(-1)?.payload.closedReason;
	// By now the truck may have been emptied at the next stop.
	const driving =
		calls.next && hasTakenGoods(calls.next.stop)
			? ACTIVITY.drivingLoaded
			: drivingAfter(context, isJustLeaving ? [] : records);
	if (!at) return opening(context, driving);
	const own = calls.own ?? { stop, attempt: { arrival: { at } } };
	return statusRecords(context, departedAt, { at, calls: { ...calls, own }, driving });
};

/**
 * Leaves a stop, and arrives first if the driver had not. `reason` blocks each required task
 * that is still open; with `closed` it is also why the stop could not be served, and with
 * `comeBack` too it blocks nothing. `keptTaskIds` are the goods that the receiver kept all
 * the same. With `fromAfar`, the driver gives up a stop that they have left and were to come
 * back to.
 */
export const departFromStop = (stopKey, given = {}) =>
	onTap(stopKey, context => {
		const { state, transport, stop, attempt, newId } = context;
		const how = isCalledOff(state, transport, stopKey)
			? { ...CALLED_OFF, ...given }
			: given;
		const { at, reason, reasonCode, note, closed, comeBack, files = [] } = how;
		const fromAfar = (how.fromAfar && Boolean(attempt?.departure)) || undefined;
		const arrives = stop && !fromAfar && awaitsArrival(stop);
		if (!arrives) checkTime(context, context.calls, "departed", at);
		const { records: first = [], ids, calls } = arrives ? arriving(context, at) : context;

		const id = how.id ?? newId();
		const open =
			stop && reason && !comeBack
				? openRequiredTasks(stopAt(transportAfter(context, first), stopKey))
				: [];
		const why = { blockedReason: reason, reasonCode, note, departureId: id };
		const keepable = stop && how.keptTaskIds ? idsOf(identifiedGoods(stop)) : [];
		const payload = {
			...ids,
			...(closed && { closedReason: reason, reasonCode, note, comeBack }),
			fromAfar,
			keptTaskIds: unlessEmpty(intersection(keepable, how.keptTaskIds ?? [])),
			mediaIds: unlessEmpty(idsOf(files)),
		};
		const records = [
			...first,
			...open.map(task =>
				blockOf(ids, task, {
					...why,
					signerName: isSignature(task) ? how.signerName : undefined,
				}),
			),
			visitRecord(context, { id, kind: KIND.departed, at, payload, files }),
		];
		return transport && !fromAfar
			? [...records, ...statusesOnLeaving({ ...context, calls }, records, at)]
			: records;
	});

/** Puts a stop that this driver or a former one gave up back among those to do. */
export const tryAgain = stopKey =>
	onTap(stopKey, ({ ids, stop }) => {
		const { lastWord, comeBack } = (stop && currentAttempt(stop)) ?? {};
		const payload = { ...ids, departureId: lastWord?.id };
		return lastWord && !comeBack ? [{ kind: KIND.reopened, payload }] : [];
	});

/** An undone departure's blocks end with it, so the one that takes its place makes them again. */
const blocksMoved = ({ stop, ids }, visits, departureId) =>
	(stop ? findingsAt(stop) : [])
		.filter(({ result }) => visits.some(({ id }) => id && id === result.departureId))
		.map(({ task, result }) =>
			blockOf(ids, task, {
				...pick(result, ["blockedReason", "reasonCode", "note", "signerName"]),
				departureId,
			}),
		);

/** Gives the earlier time of a step that was tapped late. The tap stays on the record. */
export const backdateStep = (stopKey, step, at, { waited } = {}) =>
	onTap(stopKey, context => {
		const { stop, attempt, ids, calls, newId } = context;
		const isArrival = step === "arrived";
		const visits = (isArrival ? attempt?.arrivals : attempt?.departures) ?? [];
		if (visits.length === 0 || visits[0].at === at) return [];
		checkTime(context, calls, step, at);
		// The earliest time counts, so one that was given too early has to go.
		const tooEarly = visits.filter(visit => visit.enteredAt && visit.at < at);
		const { lat, lon, accuracyM, fromAfar, ...said } = isArrival
			? attempt.arrival
			: attempt.leaving;
		const payload = {
			...said,
			...ids,
			comeBack: attempt.comeBack || undefined,
			mediaIds: unlessEmpty(tooEarly.flatMap(visit => visit.mediaIds ?? [])),
		};
		const id = newId();
		return [
			...tooEarly.map(visit => undoOf(ids, visit)),
			visitRecord(context, { id, kind: KIND[step], at, payload }),
			...blocksMoved(context, tooEarly, id),
			...(isArrival
				? statusRecords(context, arrivedAt, { at, calls, stop, waited })
				: statusesOnLeaving(context, [], at)),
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

// Format 1 kept no `departureId`, but a departure and its blocks are made in one tap.
const isUnlinkedBlockOf = (visit, result) =>
	isBlocked(result) && !result.departureId && result.doneAt === madeAt(visit);

/** With `withResults`, what was saved in the attempt is taken back too. */
export const undoStep = (stopKey, step, { withResults } = {}) =>
	onTap(stopKey, context => {
		const { stop, attempt, ids, calls } = context;
		if (!attempt) return [];
		const visits = visitsUndoneBy(step, attempt);
		const cameWithThem = ({ result }) =>
			result.reasonCode === REASON.notLoaded
				? visits.includes(attempt.arrival)
				: visits.some(visit => isUnlinkedBlockOf(visit, result));
		const results = [
			...(withResults ? recordedInAttempt(stop) : []),
			...(stop ? findingsAt(stop).filter(cameWithThem) : []),
		];
		return [
			...uniqBy(results, ({ result }) => result.id).map(({ result }) =>
				takeBackOf(ids, result),
			),
			...visits.map(visit => undoOf(ids, visit)),
			...statusRecords(context, undone, { visits, calls }),
		];
	});
