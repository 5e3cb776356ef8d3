import { NO_DAMAGE } from "./vocabulary.js";

/** The results that no correction has replaced, oldest first. */
export const standingResults = results => {
	if (results.length < 2) return results;
	const replaced = new Set(results.map(result => result.replaces));
	return results.filter(result => !replaced.has(result.id));
};

export const currentResult = task =>
	standingResults(task.results).at(-1) ?? task.results.at(-1);

export const isDamaged = ({ value }) => value?.trim().toLowerCase() !== NO_DAMAGE;

/** "blocked", "damage", "amount" or "mismatch"; nothing for a clean result. */
export const problemWith = (task, result) => {
	if (result.blockedReason) return "blocked";
	if (task.kind === "damage") return isDamaged(result) ? "damage" : undefined;
	if (result.number === undefined) return result.mismatch ? "mismatch" : undefined;
	const differs =
		task.expectedNumber === undefined
			? result.mismatch
			: result.number !== task.expectedNumber;
	return differs ? "amount" : undefined;
};
