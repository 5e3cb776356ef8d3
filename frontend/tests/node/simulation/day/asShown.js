import { isOpen, standingResults } from "../../../../../contract/rules/results.js";

const saidIn = ({ blockedReason, reasonCode, number, value, signerName }) =>
	blockedReason ? (reasonCode ?? "blocked") : (number ?? value ?? signerName);

/** What a phone or the dispatcher shows of a transport, to hold against the model. */
export const asShown = ({ status, hasProblems, stops }) => ({
	status,
	hasProblems,
	stops: stops.map(stop => ({
		id: stop.id,
		status: stop.status,
		times: [stop.arrivedAt, stop.departedAt],
		attempts: stop.attempts.map(one => [one.arrivedAt, one.departedAt, one.closedReason]),
		tasks: stop.tasks.map(task => [
			isOpen(task),
			...standingResults(task.results).map(saidIn),
		]),
		problems: stop.problems.map(({ kind }) => kind).sort(),
	})),
});
