import { attemptKeyOf, attemptsAt } from "../apply/attempts.js";
import { statusGivenSince } from "./timeOnSite.js";

/** For each attempt, the last status to be given by hand since its last signature. */
export const waitsGivenSince = (stop, signatures, statuses = []) =>
	attemptsAt(stop).flatMap(attempt => {
		const last = signatures.findLast(one => attemptKeyOf(stop, one) === attempt.key);
		return (
			(last && statusGivenSince(attempt, statuses, last.signedAt ?? last.doneAt)) ?? []
		);
	});
