import { group } from "d3-array";
import { indexById } from "../indexById.js";
import { handoversAt } from "../rules/handover.js";
import { askedIn, saysTheSame, signaturesOf, standingResults } from "../rules/results.js";
import { isSignature } from "../taskKinds/signature.js";

/** The id of a result's task, or else of the first of a report's corrections. */
const subjectOf = (result, byId) => {
	const seen = new Set();
	let first = result;
	while (!result.taskId && byId.has(first.replaces) && !seen.has(first)) {
		seen.add(first);
		first = byId.get(first.replaces);
	}
	return result.taskId ?? first.id;
};

/** A signer reads the arrival time, and was there after any departure that is given as earlier. */
const timesGivenSince = ({ arrivals = [], departures = [] } = {}, signedAt) =>
	[...arrivals, ...departures.filter(({ at }) => at < signedAt)].filter(
		({ enteredAt }) => enteredAt > signedAt,
	);

/** The results that say something else than was signed for, and those taken back since. */
const resultsChanged = (results, { covers, doneAt, signedAt = doneAt }, isOfGivenUp) => {
	const covered = new Set(covers);
	const isCovered = one => (covers ? covered.has(one.id) : one.doneAt <= signedAt);
	const unsigned = standingResults(results).filter(
		one => !isCovered(one) && !isOfGivenUp(one),
	);
	const takenBack = results.filter(({ voided }) => voided === "takenBack");
	if (unsigned.length + takenBack.length === 0) return [];

	const byId = indexById(results);
	const bySubject = some => group(some, result => subjectOf(result, byId));
	const signed = bySubject(results.filter(({ id }) => covered.has(id)));
	const signedFor = result => signed.get(subjectOf(result, byId)) ?? [];
	const isAsSigned = result => signedFor(result).some(one => saysTheSame(one, result));
	const restored = bySubject(unsigned.filter(isAsSigned));
	const isLoss = result =>
		signedFor(result).some(one => one.voided && one.doneAt <= result.doneAt) &&
		!restored.has(subjectOf(result, byId));
	return [...unsigned.filter(result => !isAsSigned(result)), ...takenBack.filter(isLoss)];
};

/** The ids of what a signature does not cover: results, times given by hand, and a corrected name. */
export const changesAfterSigning = (stop, findings) => {
	const willSignAgain = task => task.askedAgain && !stop.departedAt;
	const signatures = stop.tasks
		.filter(task => task.results.length > 0 && !willSignAgain(task))
		.flatMap(task => signaturesOf(task).slice(-1));
	if (signatures.length === 0) return [];

	const isShown = asked => !isSignature(asked) && !asked.internal;
	const shown = findings.filter(one => isShown(askedIn(one))).map(one => one.result);
	const { attempts, attemptOf } = handoversAt(stop);
	const changes = signatures.flatMap(signature => {
		const attempt = attemptOf(signature);
		// A later attempt that was given up has changed nothing that was signed for.
		const later = attempt ? attempts.slice(attempts.indexOf(attempt) + 1) : [];
		const isOfGivenUp = result =>
			later.some(one => one.failure && one === attemptOf(result));
		return [
			...resultsChanged(shown, signature, isOfGivenUp),
			...timesGivenSince(attempt, signature.signedAt ?? signature.doneAt),
			...(signature.signedAt ? [signature] : []),
		];
	});
	return [...new Set(changes.map(({ id }) => id))];
};
