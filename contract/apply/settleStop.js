import { definedFields } from "../definedFields.js";
import { handoversAt } from "../rules/handover.js";
import { handedOverAt, isHandedOver, linesAt } from "../rules/lines.js";
import { attemptPlace, placeChange } from "../rules/place.js";
import { everyFinding, isOpen } from "../rules/results.js";
import { attemptsAt, currentAttempt } from "./attempts.js";
import { changesAfterSigning } from "./changesAfterSigning.js";
import { judgeResults } from "./judgeResults.js";
import { isAnothers, isOfEarlierOffer } from "./makers.js";
import { problemsAt } from "./stopProblems.js";

/** The lists that a stop's records go into, beside its tasks' `results`. */
export const EMPTY_LISTS = {
	visits: [],
	undos: [],
	reopenings: [],
	takeBacks: [],
	damages: [],
	extras: [],
	goodsLeft: [],
};

const statusOf = (stop, attempt) => {
	if (stop.closedByDispatch) return "done";
	if (!attempt) return "pending";
	const required = stop.tasks.filter(task => task.required);
	const isWorkLeft = required.some(isOpen);
	const { leaving, comeBack } = attempt;
	if (!leaving) return required.length > 0 && !isWorkLeft ? "done" : "arrived";
	const isOfferedAgain = leaving.closedReason && isOfEarlierOffer(stop, leaving);
	return isWorkLeft || comeBack || isOfferedAgain ? "pending" : "done";
};

const summaryOf = (stop, attempt) =>
	definedFields({
		arrivedAt: attempt.arrival.at,
		departedAt: attempt.departure?.at,
		closedReason: attempt.leaving?.closedReason,
		place: attemptPlace(stop, attempt),
	});

/** Where dispatch has moved the stop, what was handed over is misplaced, and the rest is to do there. */
const afterMove = stop => {
	const isMoved = attempt => placeChange(stop, attempt)?.isMoved;
	if (!attemptsAt(stop).some(isMoved)) return {};
	const handovers = handoversAt(stop);
	const { attempts, current, attemptOf } = handovers;
	const lines = linesAt(stop);
	const passedAt = attempt => line =>
		(line.task && line.before > 0 && handedOverAt(line.task, attempt, handovers) > 0) ||
		(line.result && isHandedOver(line) && attemptOf(line.result) === attempt);
	const handedOverAny = attempt =>
		lines.length === 0 ? attempt.isServed : lines.some(passedAt(attempt));
	const isLeft = line => (current.isLoad ? line.isShort : line.stays > 0);
	const hasRest = lines.length === 0 ? !current?.isServed : lines.some(isLeft);
	return {
		isMisplaced: attempts.filter(isMoved).some(handedOverAny),
		isRedirected: isMoved(current) && current.departure && hasRest,
	};
};

/** Works out every field of a stop that follows from its lists. */
export const settleStop = given => {
	const current = currentAttempt(given);
	const stop = {
		...given,
		...judgeResults(given),
		arrivedAt: current?.arrival.at,
		departedAt: current?.departure?.at,
	};
	const leaving =
		current?.leaving && !isOfEarlierOffer(stop, current.leaving) && current.leaving;
	const findings = everyFinding(stop);
	const { isMisplaced, isRedirected } = afterMove(stop);
	const redirected = Boolean(isRedirected) && !stop.closedByDispatch;
	return definedFields({
		...stop,
		status: redirected ? "pending" : statusOf(stop, current),
		attempts: attemptsAt(stop).map(attempt => summaryOf(stop, attempt)),
		outOfOrder: current?.arrivals.some(arrival => arrival.outOfOrder) || undefined,
		comeBack: (leaving && current.comeBack) || undefined,
		redirected: redirected || undefined,
		inherited: (current && isAnothers(stop, current.arrival)) || undefined,
		problems: [
			...(isMisplaced ? [{ kind: "misplaced" }] : []),
			...problemsAt(stop, findings, leaving?.closedReason && leaving),
		],
		changedAfterSigning: changesAfterSigning(stop, findings),
	});
};
