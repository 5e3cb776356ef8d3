import { upperFirst } from "es-toolkit";
import { attemptKeyOf, isUndone, madeAt } from "../../contract/apply/attempts.js";
import { compareText } from "../../contract/apply/order.js";
import { line } from "./parts.js";
import { entry, visitEntry } from "./recordEntries.js";
import { muted, strong } from "./texts.js";

const inOrderMade = steps => steps.toSorted((a, b) => compareText(madeAt(a), madeAt(b)));

const attemptLine = (view, attempt, index) => {
	const { stop, attempts } = view;
	const { arrival, departure, lastWord, arrivals, departures } = attempt;
	const counts = visit =>
		visit === arrival ||
		visit === departure ||
		(visit === lastWord && visit.closedReason);
	return line(
		strong(attempts.length > 1 ? `Attempt ${index + 1}` : "Times"),
		[...arrivals, ...departures].map(visit =>
			visitEntry(view, visit, !counts(visit) && "An earlier time stands"),
		),
		stop.reopenings
			.filter(reopening => attemptKeyOf(stop, reopening) === attempt.key)
			.map(reopening => entry(view, reopening, { text: "Taken up again" })),
	);
};

const leftOverLine = view => {
	const { stop, attempts } = view;
	const placed = new Set(
		attempts.flatMap(({ arrivals, departures }) => [...arrivals, ...departures]),
	);
	const steps = inOrderMade([
		...stop.visits.filter(visit => !placed.has(visit)),
		...stop.undos,
	]);
	const draw = step =>
		stop.undos.includes(step)
			? entry(view, step, { text: `Undid ${upperFirst(step.step)}` })
			: visitEntry(view, step, isUndone(stop, step) && "Undone");
	return steps.length > 0 && line(strong("In no attempt"), steps.map(draw));
};

/** Every arrival and departure at `view.stop`, by attempt. */
export const visitLines = view => [
	view.attempts.map((attempt, index) => attemptLine(view, attempt, index)),
	view.attempts.length === 0 && line(strong("Times"), muted("Not arrived yet")),
	leftOverLine(view),
];
