import { group } from "d3-array";
import { xor } from "es-toolkit";
import { repeat } from "lit-html/directives/repeat.js";
import { currentAttempt } from "../../contract/apply/attempts.js";
import { placeChange, visitedPlace } from "../../contract/rules/place.js";
import { withOffPlanProblems } from "../../contract/rules/recordedStops.js";
import { everyFinding } from "../../contract/rules/results.js";
import { listGoods } from "../../contract/words/onBoard.js";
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
import { box, button, facts, html, line, list, notice, row } from "./parts.js";
import { receiptButton } from "./receiptDialog.js";
import { goodsLeftEntry, resultEntry } from "./recordEntries.js";
import { state, update } from "./state.js";
import { badge, muted, paragraph, strong } from "./texts.js";
import { visitLines } from "./visitRecord.js";

export const stateOf = recorded => {
	const stop = withOffPlanProblems(recorded);
	const tone = stop.problems.length > 0 ? "amber" : "grey";
	return recorded.number ? stopState(stop) : { label: OFF_PLAN, tone };
};

export const stopNumberTile = recorded =>
	badge(stateOf(recorded).tone, recorded.number ?? "–");

const resultLines = (view, isOffPlan) => {
	const byTask = group(everyFinding(view.stop), ({ task }) => task);
	const entriesOf = own => own.map(finding => resultEntry(view, finding));
	const taskLine = task => {
		const expected = (task.label || !task.expectedCode) && describeExpected(task);
		const asked = muted(dotted(expected, task.required === false && "Optional"));
		return line(
			[strong(taskTitle(task)), asked, isOffPlan && badge("grey", OFF_PLAN)],
			byTask.has(task) ? entriesOf(byTask.get(task)) : muted("No result"),
			task.askedAgain && muted("Asked again in this attempt"),
		);
	};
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
	const described = problems.map(problem => paragraph(describeProblem(named, problem)));
	return problems.length > 0 && notice("amber", described);
};

const detailsOf = view => {
	const { transport, stop, offPlan } = view;
	const place = visitedPlace(stop);
	const leftOvers = transport.onBoard.filter(
		one => one.leftOver && one.stopId === stop.id,
	);
	const left = stop.goodsLeft.map(one => goodsLeftEntry(view, one));
	return box(
		"stack",
		facts({
			"Tried at": stop.redirected && place.name,
			[stopKindName(place) ?? "Address"]: place.address,
			Reference: place.reference,
			Goods: place.cargo,
			"The plan now":
				placeChange(stop, currentAttempt(stop)) &&
				dotted(stop.name, stop.address, stop.reference, stop.cargo),
			Customer: stop.customer,
			"Time window": describeWindow(stop, Date.now()),
			"Time zone": stop.timeZone,
			Contact: dotted(stop.contactName, stop.contactPhone),
			Instructions: stop.instructions,
			"Still on board":
				leftOvers.length > 0 && listGoods(leftOvers, transport, stop, Infinity),
		}),
		problemsOf(view),
		list([
			visitLines(view),
			resultLines(view),
			offPlan && resultLines({ ...view, stop: offPlan }, true),
			left.length > 0 && line(strong("Left somewhere"), left),
		]),
		row(receiptButton(view, stop)),
	);
};

// Only what is unfolded is drawn, since a transport may have thousands of results.
const unfolded = () => state.opened.unfolded ?? new Set();
const unfold = ids => update({ opened: { ...state.opened, unfolded: new Set(ids) } });
const elementIdOf = ({ id }) => `stop:${encodeURIComponent(id)}`;

const foldedStop = (view, recorded) => {
	const { stop, number } = recorded;
	const { label, tone } = stateOf(recorded);
	// A stop that was moved is to do at its new place, and its details name both.
	const title = stopTitle(stop.redirected ? stop : visitedPlace(stop));
	const isOpen = unfolded().has(stop.id);
	const onToggle = ({ target }) => {
		if (!target.isConnected || target.open === unfolded().has(stop.id)) return;
		unfold(xor([...unfolded()], [stop.id]));
	};
	const summary = [
		stopNumberTile(recorded),
		strong(html`<bdi>${title}</bdi>`, "grow"),
		badge(tone, label),
	];
	return html`<section aria-label=${number ? `Stop ${number}` : `Removed: ${title}`}>
		<details id=${elementIdOf(stop)} ?open=${isOpen} @toggle=${onToggle}>
			<summary class="stop-title">${summary}</summary>
			${isOpen && detailsOf({ ...view, ...recorded })}
		</details>
	</section>`;
};

export const showStop = stop => {
	unfold([...unfolded(), stop.id]);
	const details = document.getElementById(elementIdOf(stop));
	details?.querySelector("summary").focus({ preventScroll: true });
	details?.scrollIntoView();
};

export const stopDetails = view => {
	const idOf = ({ stop }) => stop.id;
	const heading = row(
		html`<h3 class="grow">Details</h3>`,
		button("Unfold all", () => unfold(view.stops.map(idOf))),
		button("Fold all", () => unfold([])),
	);
	const stops = repeat(view.stops, idOf, recorded => foldedStop(view, recorded));
	return html`<section class="card" aria-label="Details">
		${heading}
		<div>${stops}</div>
	</section>`;
};
