import { groups, max, min, rollup, sum } from "d3-array";
import { minutesBetween } from "../../contract/clocks.js";
import { attemptPlace, hasPosition } from "../../contract/rules/place.js";
import { formatDistance, formatMinutes } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { activityName } from "../../contract/words/states.js";
import { formatDay, formatWhen } from "../../contract/words/times.js";
import { couplingLine } from "./driverLines.js";
import { box, card, facts, html, list } from "./parts.js";
import { legendKey, sketch } from "./sketch.js";
import { nameOf } from "./state.js";
import { stateOf } from "./stopRecord.js";
import { empty, muted, paragraph, strong } from "./texts.js";

/* What happened between the stops: the way, the statuses and the couplings. */

export const routeCard = (attempts, trail) => {
	const { planned, driven, plannedMetres, drivenMetres, gapMetres } = trail;
	const pins = attempts.map(one => ({
		...attemptPlace(one.stop, one.attempt),
		number: one.number ?? "–",
		tone: stateOf(one).tone,
	}));
	const label = "The way that was driven, over the planned line and the stops";
	return card(
		"Route",
		facts({
			Driven: driven.length > 0 ? formatDistance(drivenMetres) : "No positions",
			Planned: planned.length > 0 ? formatDistance(plannedMetres) : "No line",
		}),
		sketch(label, trail, pins.filter(hasPosition)),
		box(
			"row facts small",
			planned.length > 0 && legendKey("planned", "Planned"),
			driven.length > 0 && legendKey("driven", "Driven"),
			gapMetres > 0 &&
				legendKey("gap", `No positions: ${formatDistance(gapMetres)}, counted straight`),
		),
	);
};

const statusItem = ({ activity, start, minutes, note, manual }) => {
	const name = paragraph(dotted(activityName(activity), manual && "Manual", note));
	const [time, length] = [formatWhen(start, start), formatMinutes(minutes)].map(muted);
	return html`<li>${time}${name}${length}</li>`;
};

/** The part of a status that lies in a period. That is by the service's clock, and a status by the phone's. */
const partIn = ({ from, to = new Date().toISOString() }, status) => {
	const [first, last] = [from, to].map(time =>
		new Date(Date.parse(time) + (status.clockErrorMs ?? 0)).toISOString(),
	);
	const [start, end] = [max([status.start, first]), min([status.end ?? to, last])];
	return { ...status, start, minutes: Math.max(minutesBetween(start, end), 0) };
};

const statusesIn = period => {
	const parts = period.statuses.map(status => partIn(period, status));
	const totals = rollup(
		parts,
		own => formatMinutes(sum(own, ({ minutes }) => minutes)),
		({ activity }) => activityName(activity),
	);
	const days = groups(parts, ({ start }) => formatDay(start, Date.now()));
	return [
		facts(Object.fromEntries(totals)),
		days.map(([day, own]) => [
			html`<h4>${day}</h4>`,
			list(own.map(statusItem), "statuses small"),
		]),
	];
};

const NOTHING = empty("None in this time.");

export const statusCard = ({ transport, periods }) => {
	const isShared = periods.length > 1 || periods[0].driverId !== transport.driverId;
	const drawn = periods
		.filter(({ statuses }) => statuses.length > 0)
		.map(period => [isShared && strong(nameOf(period.driverId)), statusesIn(period)]);
	return card("Statuses", drawn.length > 0 ? drawn : NOTHING);
};

export const couplingCard = ({ couplings }) =>
	card("Couplings", couplings.length > 0 ? list(couplings.map(couplingLine)) : NOTHING);
