import { sortBy } from "es-toolkit";

/** Of the outcomes that a stop's records carry, the one that an operator is told to take. */
export const latestOutcome = records =>
	sortBy(
		records.filter(({ payload }) => payload.outcome),
		[
			({ payload }) => payload.outcome.revision ?? 0,
			({ payload }) => payload.outcome.version,
			"at",
			"id",
		],
	).at(-1)?.payload.outcome;
