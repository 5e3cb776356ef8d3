import { byTime } from "../../contract/apply/entries.js";
import { KIND } from "../../contract/vocabulary.js";
import { el } from "./dom.js";
import { offPlanCard } from "./offPlanRecord.js";
import {
	badge,
	capitalised,
	facts,
	line,
	lines,
	muted,
	notice,
	row,
	strong,
	transportBadge,
	typed,
	when,
} from "./parts.js";
import { entry } from "./recordEntries.js";
import { linkTo } from "./route.js";
import { stopCard } from "./stopRecord.js";

const pastDecision = record => ({
	...record,
	...record.payload,
	status: record.kind === KIND.accepted ? "accepted" : "rejected",
	isPast: true,
});

const decisionsOf = view => {
	const { decisions, pastDecisions, driverId } = view.transport;
	const draw = decision => {
		const isVoid = decision.isPast || decision.driverId !== driverId;
		return entry(view, decision, {
			text: capitalised(decision.status),
			isVoid,
			marks: isVoid && badge("grey", "Earlier offer"),
			details: typed(decision.reason),
		});
	};
	const all = [...pastDecisions.map(pastDecision), ...decisions].sort(byTime("at"));
	return line(
		strong("Driver's answer"),
		all.map(draw),
		!decisions.some(decision => decision.driverId === driverId) && muted("No answer yet"),
	);
};

export const drawTransport = ({ transport, drivers, vehicles }, { onWithdraw }) => {
	const driverWith = id => drivers.find(driver => driver.id === id);
	const view = { transport, nameOf: id => driverWith(id)?.name ?? id };
	const { id, driverId, vehicleId, withdrawnAt } = transport;
	const isOver = withdrawnAt || transport.status === "rejected";

	return [
		row(
			el("h2", {}, transport.reference ?? id),
			el("div", { class: "grow" }, transportBadge(transport)),
			row(
				el(
					"a",
					{ class: "button", href: linkTo("change", id) },
					isOver ? "Offer again" : "Change",
				),
				!withdrawnAt &&
					transport.status !== "done" &&
					el("button", { class: "danger", click: onWithdraw }, "Withdraw"),
			),
		),
		transport.offPlan.length > 0 &&
			notice(
				"amber",
				"Some work was done outside the plan. It is listed after the stops.",
			),
		driverWith(driverId)?.tier === "basic" &&
			notice("amber", "This driver's basic plan has no transports, so it is not sent."),
		el(
			"section",
			{ class: "card", "aria-label": "Summary" },
			facts({
				Driver: el("a", { href: linkTo("driver", driverId) }, view.nameOf(driverId)),
				Vehicle: vehicles.find(vehicle => vehicle.id === vehicleId)?.plate ?? vehicleId,
				Created: when(transport.createdAt),
				Revision: transport.revision,
				Withdrawn: when(withdrawnAt),
				Cargo: transport.cargo,
				Notes: transport.notes,
			}),
			lines([decisionsOf(view)]),
		),
		transport.stops.map((stop, index) => stopCard(view, stop, index)),
		offPlanCard(view),
	];
};
