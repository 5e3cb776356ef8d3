import { isUndone } from "../../contract/apply/attempts.js";
import { byTime } from "../../contract/apply/entries.js";
import { currentResult, standingResults } from "../../contract/results.js";
import { el } from "./dom.js";
import {
	amount,
	badge,
	capitalised,
	dotted,
	facts,
	line,
	lines,
	muted,
	notice,
	row,
	statusLook,
	strong,
	when,
} from "./parts.js";
import {
	PROBLEMS,
	resultEntry,
	stopName,
	taskName,
	undoEntry,
	UNPLANNED_DAMAGE,
	visitEntry,
} from "./recordEntries.js";

const windowOf = ({ windowFrom, windowTo }) =>
	[windowFrom && `from ${when(windowFrom)}`, windowTo && `until ${when(windowTo)}`]
		.filter(Boolean)
		.join(" ");

const expectationOf = ({ expectedCode, expectedNumber, unit }) => {
	const expected = expectedCode ?? (expectedNumber && amount(expectedNumber, unit));
	return expected && `expected ${expected}`;
};

const problemsOf = stop => {
	const describe = ({ kind, taskId, reason }) => {
		const task = stop.tasks.find(({ id }) => id === taskId);
		const what = dotted(PROBLEMS[kind], task && taskName(task));
		return el("p", {}, strong(what), reason && `: ${reason}`);
	};
	return [
		stop.problems.length > 0 && notice("amber", stop.problems.map(describe)),
		stop.changedAfterSigning.length > 0 &&
			notice(
				"red",
				"A result changed after signing, so the signature does not cover it.",
			),
	];
};

const timesOf = (view, stop) => {
	const steps = [...stop.visits, ...stop.undos].sort(byTime("at"));
	const draw = step =>
		stop.undos.includes(step)
			? undoEntry(view, step)
			: visitEntry(view, step, isUndone(stop, step));
	return line(
		strong("Times"),
		steps.length > 0 ? steps.map(draw) : muted("Not arrived yet"),
	);
};

const resultsOf = (view, stop, task, results, standing) =>
	results.map(result =>
		resultEntry(view, task, result, {
			isReplaced: !standing.includes(result),
			isAfterSigning: stop.changedAfterSigning.includes(result.id),
		}),
	);

const taskLine = (view, stop, task) =>
	line(
		[
			strong(taskName(task)),
			muted(
				dotted(capitalised(task.kind), expectationOf(task), !task.required && "optional"),
			),
		],
		task.results.length > 0
			? resultsOf(view, stop, task, task.results, [currentResult(task)])
			: muted("No result yet"),
	);

const damageLine = (view, stop) =>
	stop.damages.length > 0 &&
	line(
		strong(UNPLANNED_DAMAGE.label),
		resultsOf(view, stop, UNPLANNED_DAMAGE, stop.damages, standingResults(stop.damages)),
	);

export const stopCard = (view, stop, index) => {
	const [tone, status] = statusLook(stop.status, stop.problems.length > 0);
	const subtitle = dotted(stop.kind && capitalised(stop.kind), stop.name && stop.address);
	return el(
		"section",
		{ class: "card", "aria-label": `Stop ${index + 1}` },
		row(
			el("span", { class: `stop-number ${tone}` }, index + 1),
			el("div", { class: "grow" }, el("h3", {}, stopName(stop)), muted(subtitle)),
			badge(tone, status),
		),
		facts({
			"Time window": windowOf(stop),
			Contact: dotted(stop.contactName, stop.contactPhone),
			Instructions: stop.instructions,
		}),
		problemsOf(stop),
		lines([
			timesOf(view, stop),
			stop.tasks.map(task => taskLine(view, stop, task)),
			damageLine(view, stop),
		]),
	);
};
