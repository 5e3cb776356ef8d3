import { group } from "d3-array";
import { definedFields } from "../definedFields.js";
import { indexById } from "../indexById.js";
import { problemWith, standingResults } from "../rules/results.js";
import { rulesOf, TASK } from "../taskKinds/kinds.js";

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

const outlastingThePlan = task =>
	task.results
		.filter(({ voided }) => voided === "planChanged")
		.map(result => ({ task, result, problem: problemWith(task, result) }))
		.filter(({ problem }) => LASTING.has(problem));

const isToldBy = (closure, { problem, result }) =>
	problem === "blocked" &&
	(Boolean(result.departureId) || result.blockedReason === closure.closedReason);

/** `closure` is the departure that left the stop unserved, which speaks for the tasks that it blocked. */
export const problemsAt = (stop, findings, closure) => [
	...(closure ? [{ kind: "closed", reason: closure.closedReason }] : []),
	...[...findings, ...stop.tasks.flatMap(outlastingThePlan)]
		.filter(finding => finding.problem && !(closure && isToldBy(closure, finding)))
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

const isSignature = (task, result) => (result.asked ?? task)?.kind === TASK.signature;

/** The signatures that stand for a task, one for each attempt that had one. */
export const signaturesOf = task =>
	standingResults(task.results).filter(
		result => isSignature(task, result) && !result.blockedReason,
	);

/** A result's id, and those of all that it corrects. */
const lineOf = (result, byId) => {
	const ids = new Set();
	for (let one = result; one && !ids.has(one.id); one = byId.get(one.replaces))
		ids.add(one.id);
	return [...ids];
};

/** The ids of the results that a signature does not cover, and of those taken back since. */
export const changesAfterSigning = (stop, findings) => {
	const willSignAgain = task => task.askedAgain && !stop.departedAt;
	const signatures = stop.tasks
		.filter(task => task.results.length > 0 && !willSignAgain(task))
		.flatMap(task => signaturesOf(task).slice(-1));
	if (signatures.length === 0) return [];

	const made = findings.filter(({ task, result }) => !isSignature(task, result));
	const all = [
		...stop.tasks.flatMap(task => task.results),
		...stop.damages,
		...stop.extras,
	];
	const takenBack = all.filter(({ voided }) => voided === "takenBack");
	const byId = takenBack.length > 0 && indexById(all);
	const changes = signatures.flatMap(({ covers, doneAt }) => {
		const covered = new Set(covers);
		const isSignedFor = result =>
			covers ? covered.has(result.id) : result.doneAt <= doneAt;
		return [
			...made.map(({ result }) => result).filter(result => !isSignedFor(result)),
			...takenBack.filter(result => lineOf(result, byId).some(id => covered.has(id))),
		];
	});
	return [...new Set(changes.map(result => result.id))];
};
