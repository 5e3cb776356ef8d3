import { group } from "d3-array";
import { minutesBetween } from "../../contract/clocks.js";
import { formatDistance, formatMinutes } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { activityName } from "../../contract/words/states.js";
import { formatDay, formatWhen } from "../../contract/words/times.js";
import { el } from "./dom.js";
import {
	capitalised,
	card,
	empty,
	facts,
	line,
	lines,
	muted,
	strong,
	when,
} from "./parts.js";
import { routeSketch } from "./routeSketch.js";

/* What happened between the stops: the way, the statuses and the couplings. */

const key = (style, text) => el("li", {}, el("span", { class: `key ${style}` }), text);

export const routeCard = ({ trail, pins }) => {
	const { planned, driven, plannedMetres, drivenMetres, gapMetres } = trail;
	return card(
		"Route",
		facts({
			Driven: driven.length > 0 ? formatDistance(drivenMetres) : "No positions",
			Planned: planned.length > 0 ? formatDistance(plannedMetres) : "No line",
		}),
		routeSketch(trail, pins),
		el(
			"ul",
			{ class: "legend small" },
			planned.length > 0 && key("planned", "Planned"),
			driven.length > 0 && key("driven", "Driven"),
			gapMetres > 0 &&
				key("gap", `No positions: ${formatDistance(gapMetres)}, counted straight`),
		),
	);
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
		([name, own]) => [
			name,
			formatMinutes(own.reduce((sum, { minutes }) => sum + minutes, 0)),
		],
	);
	const item = ({ activity, start, minutes, note, manual }) =>
		el(
			"li",
			{},
			el("span", { class: "muted" }, formatWhen(start, start)),
			el(
				"span",
				{ class: "grow typed" },
				dotted(activityName(activity), manual && "Manual", note),
			),
			el("span", { class: "muted" }, formatMinutes(minutes)),
		);
	return [
		(view.periods.length > 1 || driverId !== view.transport.driverId) &&
			strong(view.nameOf(driverId)),
		facts(Object.fromEntries(totals)),
		[...group(parts, ({ start }) => formatDay(start, view.now))].map(([day, own]) => [
			el("h4", {}, day),
			el("ol", { class: "statuses small" }, own.map(item)),
		]),
	];
};

export const statusCard = view => {
	const periods = view.periods.filter(({ statuses }) => statuses.length > 0);
	return card(
		"Statuses",
		periods.length > 0
			? periods.map(period => statusesOf(view, period))
			: empty("None in this time."),
	);
};

export const couplingCard = (view, couplings) => {
	const draw = ({
		unitType = "unit",
		unitId,
		vehicleId,
		coupledAt,
		uncoupledAt,
		uncoupling,
	}) => {
		const ending = uncoupling?.takenBy
			? `Taken over by ${view.plateOf(uncoupling.takenBy)}`
			: "Uncoupled";
		return line(
			strong(`${capitalised(unitType)} ${unitId}`),
			muted(
				dotted(
					view.plateOf(vehicleId),
					`Coupled ${when(coupledAt) ?? "earlier"}`,
					uncoupledAt && `${ending} ${when(uncoupledAt)}`,
				),
			),
		);
	};
	return card("Couplings", lines(couplings.map(draw), "None in this time."));
};
