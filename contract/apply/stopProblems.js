import { group } from "d3-array";
import { definedFields } from "../definedFields.js";
import { standingResults } from "../rules/results.js";
import { rulesOf } from "../taskKinds/kinds.js";
import { madeAt } from "./attempts.js";

const reasonFor = ({ problem, result }) => {
	if (problem === "blocked") return result.blockedReason;
	const isToldByValue =
		!result.blockedReason && (problem === "damage" || problem === "extra");
	return isToldByValue ? result.value : result.note;
};

const disagrees = task => {
	if (task.results.length < 2) return false;
	const done = standingResults(task.results).filter(result => !result.blockedReason);
	return [...group(done, ({ asked = task }) => asked.kind)].some(([kind, results]) => {
		const { agree } = rulesOf({ kind });
		return agree && results.some(result => !agree(result, results[0]));
	});
};

// What happened to the goods stays true when dispatch makes the task another.
const LASTING = new Set(["amount", "damage", "refused", "missing"]);

const isProblem = ({ result: { voided }, problem }) =>
	voided ? voided === "planChanged" && LASTING.has(problem) : problem;

// Format 1 kept no `departureId`, but a departure and its blocks are made in one tap.
const isToldBy = (closure, { problem, result }) =>
	problem === "blocked" &&
	(Boolean(result.departureId) || result.doneAt === madeAt(closure));

/** `closure` is the departure that left the stop unserved, which speaks for the tasks that it blocked. */
export const problemsAt = (stop, findings, closure) => [
	...(closure ? [{ kind: "closed", reason: closure.closedReason }] : []),
	...findings
		.filter(finding => isProblem(finding) && !(closure && isToldBy(closure, finding)))
		.map(finding =>
			definedFields({
				kind: finding.problem,
				taskId: finding.task?.id,
				resultId: finding.result.id,
				reason: reasonFor(finding),
			}),
		),
	...stop.tasks.filter(disagrees).map(task => ({ kind: "conflict", taskId: task.id })),
];
