import { group } from "d3-array";
import { attemptsAt } from "../../contract/apply/attempts.js";
import {
	recordedStops,
	withOffPlanProblems,
} from "../../contract/rules/recordedStops.js";
import { everyFinding } from "../../contract/rules/results.js";
import {
	describeExpected,
	describeProblem,
	describeWindow,
	dotted,
	findingTitle,
	stopKindName,
	stopTitle,
	taskTitle,
} from "../../contract/words/results.js";
import { stopState } from "../../contract/words/states.js";
import { OFF_PLAN } from "../../contract/words/trouble.js";
import { byId, el } from "./dom.js";
import { badge, facts, line, lines, muted, notice, row, strong, typed } from "./parts.js";
import { receiptButton } from "./receiptDialog.js";
import { resultEntry } from "./recordEntries.js";
import { visitLines } from "./visitRecord.js";

export const stateOf = recorded => {
	const stop = withOffPlanProblems(recorded);
	const tone = stop.problems.length > 0 ? "amber" : "grey";
	return recorded.number ? stopState(stop) : { label: OFF_PLAN, tone };
};

export const stopNumberTile = recorded =>
	el("span", { class: `stop-number ${stateOf(recorded).tone}` }, recorded.number ?? "–");

const resultLines = (view, isOffPlan) => {
	const findings = everyFinding(view.stop);
	const byTask = group(findings, ({ task }) => task);
	const entriesOf = own => own.map(finding => resultEntry(view, finding));
	const taskLine = task =>
		line(
			[
				strong(taskTitle(task)),
				muted(
					dotted(
						(task.label || !task.expectedCode) && describeExpected(task),
						task.required === false && "Optional",
					),
				),
				isOffPlan && badge("grey", OFF_PLAN),
			],
			byTask.has(task) ? entriesOf(byTask.get(task)) : muted("No result"),
			task.askedAgain && muted("Asked again in this attempt"),
		);
	return [
		view.stop.tasks.map(taskLine),
		[...group(byTask.get(undefined) ?? [], findingTitle)].map(([title, own]) =>
			line(strong(title), entriesOf(own)),
		),
	];
};

const problemsOf = ({ stop, offPlan }) => {
	const named = { tasks: [...stop.tasks, ...(offPlan?.tasks ?? [])] };
	const { problems } = withOffPlanProblems({ stop, offPlan });
	return (
		problems.length > 0 &&
		notice(
			"amber",
			problems.map(problem => typed(describeProblem(named, problem))),
		)
	);
};

const detailsOf = (record, recorded) => {
	const { stop, offPlan } = recorded;
	const view = { ...record, stop, attempts: attemptsAt(stop) };
	const left = record.onBoard.find(onBoard => onBoard.stop.id === stop.id);
	return el(
		"div",
		{ class: "stack" },
		facts({
			[stopKindName(stop) ?? "Address"]: stop.address,
			Reference: stop.reference,
			Goods: stop.cargo,
			"Time window": describeWindow(stop, record.now),
			"Time zone": stop.timeZone,
			Contact: dotted(stop.contactName, stop.contactPhone),
			Instructions: stop.instructions,
			"Still on board": left?.items.join(", "),
		}),
		problemsOf(recorded),
		lines([
			visitLines(view),
			resultLines(view),
			offPlan && resultLines({ ...view, stop: offPlan }, true),
		]),
		row(receiptButton(record, recorded)),
	);
};

// By transport and stop, so that what is unfolded stays so when the record is drawn again.
const idOf = ({ transportId, id }) =>
	`stop:${encodeURIComponent(transportId)}/${encodeURIComponent(id)}`;

const foldedStop = (view, recorded) => {
	const { stop, number } = recorded;
	const { label, tone } = stateOf(recorded);
	const id = idOf(stop);
	const fill = () => {
		if (details.open && details.children.length === 1)
			details.append(detailsOf(view, recorded));
	};
	const details = el(
		"details",
		{ id, open: byId(id)?.open && "open", toggle: fill },
		el(
			"summary",
			{},
			stopNumberTile(recorded),
			el("strong", { class: "grow" }, el("bdi", {}, stopTitle(stop))),
			badge(tone, label),
		),
	);
	fill();
	return el(
		"section",
		{ "aria-label": number ? `Stop ${number}` : `Removed: ${stopTitle(stop)}` },
		details,
	);
};

export const showStop = stop => {
	const details = byId(idOf(stop));
	if (!details) return;
	details.open = true;
	details.firstChild.focus({ preventScroll: true });
	// Once it is filled, there is room to bring it to the top.
	requestAnimationFrame(() => requestAnimationFrame(() => details.scrollIntoView()));
};

export const stopDetails = view => {
	const stops = recordedStops(view.transport).map(recorded => foldedStop(view, recorded));
	const setAll = isOpen => () =>
		stops.forEach(({ firstChild }) => (firstChild.open = isOpen));
	return el(
		"section",
		{ class: "card folds", "aria-label": "Details" },
		row(
			el("h3", { class: "grow" }, "Details"),
			el("button", { type: "button", click: setAll(true) }, "Unfold all"),
			el("button", { type: "button", click: setAll(false) }, "Fold all"),
		),
		el("div", {}, stops),
	);
};
