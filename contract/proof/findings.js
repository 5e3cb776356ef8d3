import { groupBy, indexById } from "../apply/entries.js";
import { offPlanStops } from "../apply/offPlanStops.js";
import { DAMAGE_REPORT, problemWith } from "../results.js";
import { askedOf, TASK } from "../taskKinds.js";
import { countOf } from "./format.js";
import {
	askedIn,
	describeExpected,
	describeOutcome,
	describeProblem,
	dotted,
	outcomeTitle,
	problemName,
	taskTitle,
	voidedName,
} from "./words.js";

/* What a reader of the record must know of a stop, beyond its times. */

export const OFF_PLAN = "Removed from the plan";
export const NOT_SIGNED_FOR = "Not signed for";
export const BY_HAND = "Entered by hand";

const NAMED_SINGLY = 3;
const TOLD_BY_VALUE = new Set(["amount", "changed", "extra"]);

/** Like `stopOutcomes`, with the results that no longer count. */
export const everyOutcome = stop => [
	...stop.tasks.flatMap(task =>
		task.results.map(result => ({ task, result, problem: problemWith(task, result) })),
	),
	...stop.damages.map(result => ({
		result,
		problem: problemWith(DAMAGE_REPORT, result),
	})),
	...stop.extras.map(result => ({ result, problem: "extra", isExtra: true })),
];

/**
 * The plan's stops with their `number`, then the removed ones that were worked on. `offPlan`
 * is a stop that holds only the work on tasks that were removed from it.
 */
export const recordedStops = transport => {
	const removed = indexById(offPlanStops(transport, transport.removed));
	const planned = indexById(transport.stops);
	return [
		...transport.stops.map((stop, index) => ({
			stop,
			number: index + 1,
			offPlan: removed.get(stop.id),
		})),
		...[...removed.values()].filter(({ id }) => !planned.has(id)).map(stop => ({ stop })),
	];
};

/** The stop as it is judged with the work on its removed tasks. */
export const withOffPlanProblems = ({ stop, offPlan }) => ({
	...stop,
	problems: [
		...stop.problems,
		...(offPlan?.problems.filter(({ taskId }) => taskId) ?? []),
	],
});

/** An outcome, with the name of its problem where its own words leave that out. */
export const describeInFull = outcome => {
	const { problem, result } = outcome;
	if (problem === "remark") {
		const signed = describeOutcome({
			...outcome,
			result: { ...result, note: undefined },
		});
		return `${signed}, with a reservation: ${result.note}`;
	}
	const text = describeOutcome(outcome);
	const name = problem && !TOLD_BY_VALUE.has(problem) && problemName(problem);
	const isSaid =
		name && [text, outcomeTitle(outcome)].some(said => said.startsWith(name));
	return dotted(!isSaid && name, text);
};

export const titledOutcome = outcome =>
	outcome.problem === "remark" && !outcome.result.voided
		? `Reservation: ${outcome.result.note}`
		: `${outcomeTitle(outcome)}: ${describeInFull(outcome)}`;

/** What the driver was asked, if the plan asks something else now. */
export const describeAsked = ({ task, result: { asked } }) =>
	asked && JSON.stringify(askedOf(asked)) !== JSON.stringify(askedOf(task))
		? `Asked at the time: ${dotted(taskTitle(asked), describeExpected(asked))}`
		: undefined;

const countOfTasks = outcomes =>
	countOf(
		outcomes.length,
		outcomes.every(outcome => askedIn(outcome).kind === TASK.barcode)
			? "label"
			: "result",
	);

const inBrief = (outcomes, note) =>
	[...groupBy(outcomes, ({ problem }) => problem)].flatMap(([problem, alike]) =>
		(alike.length > NAMED_SINGLY
			? [`${problemName(problem)}: ${countOfTasks(alike)}`]
			: alike.map(titledOutcome)
		).map(text => dotted(text, note)),
	);

const troubleAt = (stop, { isOwn, isLast }, note) => {
	if (stop.problems.length === 0) return [];
	const resultIds = new Set(stop.problems.map(({ resultId }) => resultId));
	const conflicts = stop.problems.filter(({ kind }) => isLast && kind === "conflict");
	return [
		...inBrief(
			everyOutcome(stop).filter(
				({ result }) => resultIds.has(result.id) && isOwn(result),
			),
			note,
		),
		...conflicts.map(conflict => dotted(describeProblem(stop, conflict), note)),
	];
};

/**
 * One attempt's results that were not clean, in a few lines: the `trouble` that stands, and
 * what a later attempt has `settled`. `isOwn(result)` picks the attempt's results.
 */
export const findingsIn = ({ stop, offPlan }, attempt) => {
	const own = everyOutcome(stop).filter(({ result }) => attempt.isOwn(result));
	const changed = new Set(stop.changedAfterSigning);
	const unsigned = own.filter(({ result }) => changed.has(result.id));
	const titles =
		unsigned.length > NAMED_SINGLY
			? countOfTasks(unsigned)
			: unsigned.map(outcomeTitle).join(", ");
	return {
		trouble: [
			...troubleAt(stop, attempt),
			...(offPlan ? troubleAt(offPlan, attempt, OFF_PLAN) : []),
			...(titles ? [`${NOT_SIGNED_FOR}: ${titles}`] : []),
		],
		settled: inBrief(
			own.filter(({ result }) => result.voided === "reopened" && !result.departureId),
			voidedName({ voided: "reopened" }),
		),
	};
};
