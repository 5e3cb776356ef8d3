import { group } from "d3-array";
import { weakMapMemoize } from "reselect";
import { secondOf } from "../clocks.js";
import { indexById } from "../indexById.js";
import {
	cameLate,
	isAnothers,
	isOfEarlierOffer,
	makerOf,
	mayOverrule,
} from "./makers.js";
import { compareText } from "./order.js";

// A service that keeps only `arrivedAt` and `departedAt` gives visits with no id.
const undoes = (undo, visit) =>
	visit.id === undefined || undo.targetId === undefined
		? undo.step === visit.step && secondOf(undo.targetAt) === secondOf(visit.at)
		: undo.targetId === visit.id;

export const isUndone = (stop, visit) =>
	stop.undos.some(undo => undoes(undo, visit) && mayOverrule(stop, undo, visit));

/** When the driver tapped, which for a time entered by hand is not its `at`. */
export const madeAt = ({ enteredAt, at }) => enteredAt ?? at;

const byTimeMade = (a, b) => compareText(madeAt(a), madeAt(b)) || compareText(a.id, b.id);

const isArrival = ({ step }) => step === "arrived";

const indexOf = weakMapMemoize(indexById);

export const visitWith = ({ visits }, id) => (id ? indexOf(visits).get(id) : undefined);

const arrivalNamedBy = (stop, entry) =>
	isArrival(entry) ? entry : visitWith(stop, entry.arrivalId);

/** The visit that an arrival follows, the one that the attempt of that follows, and so on. */
const visitsBefore = (stop, arrival) => {
	const chain = new Set();
	let before = visitWith(stop, arrival.follows);
	while (before && !chain.has(before)) {
		chain.add(before);
		before = visitWith(stop, arrivalNamedBy(stop, before)?.follows);
	}
	return [...chain];
};

const keyOf = (maker, attemptsBefore) => `${maker}\n${attemptsBefore}`;

/** Counted, since two phones can each follow a departure of their own from one attempt. */
const keyOfArrival = (stop, arrival) => {
	const maker = makerOf(stop, arrival);
	const before = visitsBefore(stop, arrival);
	return before.length === 0 && arrival.follows
		? keyOf(maker, `after ${arrival.follows}`)
		: keyOf(maker, before.filter(visit => makerOf(stop, visit) === maker).length);
};

/** A driver who takes over at a stop, and does not arrive, goes on with the attempt that is there. */
const firstKeyOf = (stop, entry) => {
	const own = keyOf(makerOf(stop, entry), 0);
	const inherited =
		!isAnothers(stop, entry) &&
		stop.visits.find(
			visit => isAnothers(stop, visit) && isArrival(visit) && !isUndone(stop, visit),
		);
	const isOwnArrival = visit => isArrival(visit) && keyOfArrival(stop, visit) === own;
	return inherited && !stop.visits.some(isOwnArrival)
		? keyOfArrival(stop, inherited)
		: own;
};

/** Names the attempt that a visit, a result or a report belongs to. */
export const attemptKeyOf = (stop, entry) => {
	const arrival = arrivalNamedBy(stop, entry);
	return arrival
		? keyOfArrival(stop, arrival)
		: (entry.arrivalId ?? firstKeyOf(stop, entry));
};

const attemptFrom = (stop, key, visits) => {
	const arrivals = visits.filter(isArrival);
	const departures = visits.filter(visit => !isArrival(visit));
	const made = [...departures].sort(byTimeMade);
	const lastWord = made.at(-1);
	const onSite = made.findLast(({ fromAfar }) => !fromAfar);
	const isReopened =
		Boolean(lastWord) &&
		stop.reopenings.some(
			reopening => reopening.departureId === lastWord.id && !cameLate(reopening),
		);
	return {
		key,
		arrivals,
		departures,
		arrival: arrivals[0],
		departure: departures[0],
		lastWord,
		leaving: onSite && !onSite.closedReason ? onSite : lastWord,
		leftAt: made[0] && madeAt(made[0]),
		isReopened,
		comeBack: Boolean(lastWord?.comeBack) || isReopened,
		isOfThisOffer: arrivals.some(arrival => !isOfEarlierOffer(stop, arrival)),
	};
};

/** An attempt comes after the one that it follows, even if the clock went back. */
const inOrder = (stop, attempts) => {
	const unplaced = new Map(attempts.map(attempt => [attempt.key, attempt]));
	const withThoseBefore = key => {
		const attempt = unplaced.get(key);
		if (!unplaced.delete(key)) return [];
		const before = visitWith(stop, attempt.arrival.follows);
		return [...(before ? withThoseBefore(attemptKeyOf(stop, before)) : []), attempt];
	};
	return attempts.flatMap(({ key }) => withThoseBefore(key));
};

// Remembered by what it reads, since every result makes the stop another object.
const readAttempts = weakMapMemoize((visits, undos, reopenings, driverId) => {
	const stop = { visits, undos, reopenings, driverId };
	const standing = visits.filter(visit => !isUndone(stop, visit));
	const byKey = group(standing, visit => attemptKeyOf(stop, visit));
	const keys = new Set(standing.filter(isArrival).map(one => keyOfArrival(stop, one)));
	const attempts = [...keys].map(key => attemptFrom(stop, key, byKey.get(key)));
	return inOrder(stop, attempts);
});

/**
 * A stop's attempts, oldest first. A driver's arrivals that follow the same attempt are
 * one, so that a second phone, or an earlier time by hand, makes no other.
 *
 *   arrival, departure    the earliest that stand, which give the times
 *   arrivals, departures  all that stand
 *   lastWord              the departure made last, perhaps from afar
 *   leaving               the same, which says why the driver left; but what is given up
 *                         from afar does not make a closed stop of one that was served
 *   leftAt                when the driver first said that they had left
 *   comeBack              whether they mean to try again
 */
export const attemptsAt = ({ visits, undos, reopenings, driverId }) =>
	readAttempts(visits, undos, reopenings, driverId);

/** The attempt that the stop's own status and times are of: a former driver's only if there is no other. */
export const currentAttempt = stop => {
	const attempts = attemptsAt(stop);
	const hasOwn = attempts.some(({ arrival }) => !isAnothers(stop, arrival));
	const givesWay = ({ arrival }) =>
		hasOwn && isAnothers(stop, arrival) && cameLate(arrival);
	return (
		attempts.findLast(attempt => attempt.isOfThisOffer) ??
		attempts.findLast(attempt => !givesWay(attempt))
	);
};
