import { group, sum } from "d3-array";
import { minutesBetween } from "../../contract/clocks.js";
import { attemptPlace, hasPosition } from "../../contract/rules/place.js";
import { formatDistance, formatMinutes } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { activityName } from "../../contract/words/states.js";
import { formatDay, formatWhen } from "../../contract/words/times.js";
import {
	box,
	card,
	describeUncoupling,
	empty,
	facts,
	html,
	line,
	lines,
	muted,
	paragraph,
	strong,
	unitName,
	when,
} from "./parts.js";
import { sketch } from "./sketch.js";
import { nameOf, plateOf } from "./state.js";
import { stateOf } from "./stopRecord.js";

/* What happened between the stops: the way, the statuses and the couplings. */

const key = (style, text) => box("row", html`<span class="key ${style}"></span>`, text);

export const routeCard = (attempts, trail) => {
	const { planned, driven, plannedMetres, drivenMetres, gapMetres } = trail;
	const pins = attempts.map(one => ({
		...attemptPlace(one.stop, one.attempt),
		number: one.number ?? "–",
		tone: stateOf(one).tone,
	}));
	return card(
		"Route",
		facts({
			Driven: driven.length > 0 ? formatDistance(drivenMetres) : "No positions",
			Planned: planned.length > 0 ? formatDistance(plannedMetres) : "No line",
		}),
		sketch(
			"The way that was driven, over the planned line and the stops",
			trail,
			pins.filter(hasPosition),
		),
		box(
			"row legend small",
			planned.length > 0 && key("planned", "Planned"),
			driven.length > 0 && key("driven", "Driven"),
			gapMetres > 0 &&
				key("gap", `No positions: ${formatDistance(gapMetres)}, counted straight`),
		),
	);
};

const statusItem = ({ activity, start, minutes, note, manual }) => {
	const name = paragraph(
		"grow typed",
		dotted(activityName(activity), manual && "Manual", note),
	);
	return html`<li>
		${muted(formatWhen(start, start))}${name}${muted(formatMinutes(minutes))}
	</li>`;
};

const statusesOf = (view, { driverId, from, to, statuses }) => {
	const until = to ?? new Date(view.now).toISOString();
	// The period is by the service's clock, and a status by the phone's.
	const parts = statuses.map(({ start, end = until, clockErrorMs = 0, ...status }) => {
		const [first, last] = [from, until].map(time =>
			new Date(Date.parse(time) + clockErrorMs).toISOString(),
		);
		const [begun, ended] = [start > first ? start : first, end < last ? end : last];
		return {
			...status,
			start: begun,
			minutes: Math.max(minutesBetween(begun, ended), 0),
		};
	});
	const totals = [...group(parts, ({ activity }) => activityName(activity))].map(
		([name, own]) => [name, formatMinutes(sum(own, ({ minutes }) => minutes))],
	);
	return [
		(view.periods.length > 1 || driverId !== view.transport.driverId) &&
			strong(nameOf(driverId)),
		facts(Object.fromEntries(totals)),
		[...group(parts, ({ start }) => formatDay(start, view.now))].map(([day, own]) => [
			html`<h4>${day}</h4>`,
			html`<ol class="statuses small">
				${own.map(statusItem)}
			</ol>`,
		]),
	];
};

export const statusCard = view => {
	const periods = view.periods.filter(({ statuses }) => statuses.length > 0);
	const drawn = periods.map(period => statusesOf(view, period));
	return card("Statuses", periods.length > 0 ? drawn : empty("None in this time."));
};

const couplingLine = coupling =>
	line(
		strong(unitName(coupling)),
		muted(
			dotted(
				plateOf(coupling.vehicleId),
				`Coupled ${when(coupling.coupledAt) ?? "earlier"}`,
				describeUncoupling(coupling.uncoupledAt, coupling.uncoupling),
			),
		),
	);

export const couplingCard = ({ couplings }) =>
	card("Couplings", lines(couplings.map(couplingLine), "None in this time."));
