import { compareText, groupBy } from "./entries.js";
import { cameLate, isOfEarlierOffer, makerOf, mayOverrule } from "./makers.js";

const TO_THE_SECOND = "YYYY-MM-DDTHH:mm:ss".length;
const secondOf = time => time?.slice(0, TO_THE_SECOND);

// A service that keeps only `arrivedAt` and `departedAt` gives visits with no id.
const undoes = (undo, visit) =>
	visit.id === undefined || undo.targetId === undefined
		? undo.step === visit.step && secondOf(undo.targetAt) === secondOf(visit.at)
		: undo.targetId === visit.id;

export const isUndone = (stop, visit) =>
	stop.undos.some(undo => undoes(undo, visit) && mayOverrule(stop, undo, visit));

/** When the driver tapped, which for a time entered by hand is not its `at`. */
export const madeAt = ({ enteredAt, at }) => enteredAt ?? at;

const inOrderMade = entries =>
	[...entries].sort(
		(a, b) => compareText(madeAt(a), madeAt(b)) || compareText(a.id, b.id),
	);

const keyOf = (stop, entry, follows = "") => `${makerOf(stop, entry)}\n${follows}`;

/** Names the attempt that a departure, a result or a report belongs to. */
export const attemptKeyOf = (stop, entry) => {
	if (!entry.arrivalId) return keyOf(stop, entry);
	const arrival = stop.visits.find(({ id }) => id === entry.arrivalId);
	return arrival ? keyOf(stop, arrival, arrival.follows) : entry.arrivalId;
};

const attemptFrom = (stop, key, arrivals, standing) => {
	const isOwn = entry => attemptKeyOf(stop, entry) === key;
	const departures = standing.filter(visit => visit.step === "departed" && isOwn(visit));
	const made = inOrderMade(departures);
	const leaving = made.at(-1);
	const isReopened = stop.reopenings.some(
		reopening =>
			isOwn(reopening) && !cameLate(reopening) && reopening.departureId === leaving?.id,
	);
	return {
		key,
		arrivals,
		departures,
		arrival: arrivals[0],
		departure: departures[0],
		leaving,
		leftAt: made[0] && madeAt(made[0]),
		isReopened: Boolean(leaving) && isReopened,
		comeBack: Boolean(leaving) && Boolean(leaving.comeBack || isReopened),
	};
};

/** An attempt comes after the one that it follows, even if the clock went back. */
const inOrder = attempts => {
	const rest = [...attempts];
	const followsOneOfRest = attempt =>
		rest.some(
			other =>
				other !== attempt &&
				other.departures.some(({ id }) => id && id === attempt.arrival.follows),
		);
	return attempts.map(
		() =>
			rest.splice(
				Math.max(
					rest.findIndex(one => !followsOneOfRest(one)),
					0,
				),
				1,
			)[0],
	);
};

/**
 * A stop's attempts, oldest first. A driver's arrivals that follow the same departure are
 * one attempt, so that a second phone, or an earlier time by hand, makes no other.
 *
 *   arrival, departure    the earliest that stand, which give the times
 *   arrivals, departures  all that stand
 *   leaving               the departure made last, which says why the driver left
 *   leftAt                when the driver first said so
 *   comeBack              whether they mean to try again
 */
export const attemptsAt = stop => {
	const standing = stop.visits.filter(visit => !isUndone(stop, visit));
	const arrivals = standing.filter(visit => visit.step === "arrived");
	const byKey = groupBy(arrivals, arrival => keyOf(stop, arrival, arrival.follows));
	return inOrder([...byKey].map(([key, own]) => attemptFrom(stop, key, own, standing)));
};

/** The attempt that the stop's own status and times are of: a former driver's only if there is no other. */
export const currentAttempt = (stop, attempts = attemptsAt(stop)) =>
	attempts.findLast(({ arrival }) => !isOfEarlierOffer(stop, arrival)) ?? attempts.at(-1);
