import { group } from "d3-array";
import { indexById } from "../indexById.js";
import { failureOf } from "../rules/handover.js";
import { askedIn, saysTheSame, signaturesOf } from "../rules/results.js";
import { isSignature } from "../taskKinds/signature.js";
import { attemptKeyOf } from "./attempts.js";

/** The id of the first of a report's or a result's corrections, or its task's. */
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
const timesGivenSince = (attempt, signedAt) =>
	[...attempt.arrivals, ...attempt.departures.filter(({ at }) => at < signedAt)].filter(
		({ enteredAt }) => enteredAt > signedAt,
	);

/**
 * The ids of what a signature does not cover: results that say something else than was
 * signed for, those taken back since, times given by hand, and a corrected name.
 */
export const changesAfterSigning = (stop, findings, attempts) => {
	const willSignAgain = task => task.askedAgain && !stop.departedAt;
	const signatures = stop.tasks
		.filter(task => task.results.length > 0 && !willSignAgain(task))
		.flatMap(task => signaturesOf(task).slice(-1));
	if (signatures.length === 0) return [];

	const isShown = asked => !isSignature(asked) && !asked.internal;
	const standing = findings.filter(one => isShown(askedIn(one))).map(one => one.result);
	const all = [
		...stop.tasks.flatMap(task =>
			task.results.filter(result => isShown(result.asked ?? task)),
		),
		...stop.damages,
		...stop.extras,
	];
	const byId = indexById(all);
	const subjectsOf = results => group(results, result => subjectOf(result, byId));

	const changes = signatures.flatMap(signature => {
		const { covers, doneAt, signedAt = doneAt } = signature;
		const covered = new Set(covers);
		const isCovered = result =>
			covers ? covered.has(result.id) : result.doneAt <= signedAt;
		const index = attempts.findIndex(({ key }) => key === attemptKeyOf(stop, signature));
		const attempt = attempts[index];
		// A later attempt that was given up has changed nothing that was signed for.
		const givenUp = attempts
			.slice(index + 1)
			.filter(later => attempt && failureOf(stop, later));
		const isOfGivenUp = result =>
			givenUp.some(({ key }) => key === attemptKeyOf(stop, result));
		const unsigned = standing.filter(
			result => !isCovered(result) && !isOfGivenUp(result),
		);
		const takenBack = all.filter(({ voided }) => voided === "takenBack");
		const others = [
			...(attempt ? timesGivenSince(attempt, signedAt) : []),
			...(signature.signedAt ? [signature] : []),
		];
		if (unsigned.length + takenBack.length === 0) return others;

		const signed = subjectsOf(all.filter(({ id }) => covered.has(id)));
		const signedFor = result => signed.get(subjectOf(result, byId)) ?? [];
		const isAsSigned = result => signedFor(result).some(one => saysTheSame(one, result));
		const restored = subjectsOf(unsigned.filter(isAsSigned));
		const isLoss = result =>
			signedFor(result).some(one => one.voided && one.doneAt <= result.doneAt) &&
			!restored.has(subjectOf(result, byId));
		return [
			...unsigned.filter(result => !isAsSigned(result)),
			...takenBack.filter(isLoss),
			...others,
		];
	});
	return [...new Set(changes.map(({ id }) => id))];
};
