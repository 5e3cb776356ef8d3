import { group, max } from "d3-array";
import { partition, upperFirst } from "es-toolkit";
import { byTime } from "../../contract/apply/order.js";
import { indexById } from "../../contract/indexById.js";
import { visitedPlace } from "../../contract/rules/place.js";
import { KIND } from "../../contract/vocabulary.js";
import { say } from "../../contract/words/catalogue.js";
import { listGoods } from "../../contract/words/onBoard.js";
import { dotted, stopTitle, taskTitle } from "../../contract/words/results.js";
import { formatInFull } from "../../contract/words/times.js";
import { call, transportPath } from "./api.js";
import { attemptLines, stopsOf } from "./attemptRows.js";
import { couplingCard, routeCard, statusCard } from "./drivenRecord.js";
import { actions, drafts, keptForm, submitButton } from "./forms.js";
import { transportBadge, when } from "./marks.js";
import { box, button, card, facts, html, line, list, notice, row } from "./parts.js";
import { entry, truckAndUnits } from "./recordEntries.js";
import { attemptTable } from "./recordTable.js";
import { linkTo } from "./route.js";
import { closeDialog, driverWith, nameOf, openDialog, plateOf, state } from "./state.js";
import { stopDetails } from "./stopRecord.js";
import { badge, muted, paragraph, strong } from "./texts.js";

const FIRST_SCREEN_ROWS = 16;
const STOPS_NAMED = 6;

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
			text: upperFirst(decision.status),
			style: isVoid && "void",
			marks: isVoid && badge("grey", "Earlier offer"),
			details: paragraph(decision.reason),
		});
	};
	const all = [...pastDecisions.map(pastDecision), ...decisions].sort(byTime("at"));
	return line(
		strong("Driver's answer"),
		all.map(draw),
		!decisions.some(decision => decision.driverId === driverId) && muted("No answer yet"),
	);
};

const orderCard = view => {
	const { id, vehicleId, createdAt, revision, withdrawnAt, cargo, notes, removed } =
		view.transport;
	const removedStops = indexById(removed.stops);
	return card(
		"Order",
		facts({
			Id: id,
			"Planned truck": vehicleId && plateOf(vehicleId),
			Created: when(createdAt),
			Revision: revision,
			Withdrawn: when(withdrawnAt),
			Cargo: cargo,
			Notes: notes,
			"Removed from the plan": dotted(
				...removed.stops.map(stopTitle),
				...removed.tasks.filter(({ stopId }) => !removedStops.has(stopId)).map(taskTitle),
			),
		}),
		list([decisionsOf(view)]),
	);
};

const viewOf = record => ({
	...record,
	stops: stopsOf(record.transport),
	statuses: record.periods.flatMap(({ statuses }) => statuses),
});

const describeOnBoard = ({ transport, stops }, goods) => {
	const byStop = group(goods, ({ stopId }) => stopId);
	const named = stops
		.filter(({ stop }) => byStop.has(stop.id))
		.slice(0, STOPS_NAMED)
		.map(({ stop, number }) => {
			const whose = number ? `stop ${number}` : stopTitle(visitedPlace(stop));
			return `${listGoods(byStop.get(stop.id), transport, stop)} (${whose})`;
		});
	const more = byStop.size - named.length;
	return dotted(...named, more > 0 && say("crew.moreGoods", { count: more }));
};

const withdrawDialog = () => {
	const view = viewOf(state.opened.record);
	const { id, onBoard } = view.transport;
	const withdraw = () =>
		call("DELETE", `${transportPath(id)}?spareDone=true`).then(closeDialog);
	const form = draft => [
		html`<h2 id="dialog-title">Withdraw this transport?</h2>`,
		paragraph("The driver is told, and work that is already done stays in the record."),
		onBoard.length > 0 &&
			notice(
				"amber",
				strong("On board: "),
				describeOnBoard(view, onBoard),
				paragraph("These goods stay on the truck. Tell the driver where to take them."),
			),
		actions(
			draft,
			button("Keep it", closeDialog),
			submitButton("Withdraw transport", withdraw, "red"),
		),
	];
	return box("card", keptForm("withdraw", form));
};

const askToWithdraw = () => {
	drafts.delete("withdraw");
	openDialog(withdrawDialog);
};

const heading = transport => {
	const { id, reference = id, status, withdrawnAt } = transport;
	const change = withdrawnAt || status === "rejected" ? "Offer again" : "Change";
	return row(
		html`<h2>${reference}</h2>`,
		box("grow", transportBadge(transport)),
		row(
			button("Print", () => window.print()),
			html`<a class="button" href=${linkTo("change", id)}>${change}</a>`,
			!withdrawnAt && status !== "done" && button("Withdraw", askToWithdraw, "red"),
		),
	);
};

const mainFacts = (view, attempts, goods) => {
	const { transport, periods } = view;
	const { driverId, vehicleId, status, withdrawnAt } = transport;
	const made = attempts.filter(({ attempt }) => attempt);
	const arrivals = made.map(({ attempt }) => attempt.arrival);
	const isOtherTruck = arrivals.some(one => one.vehicleId && one.vehicleId !== vehicleId);
	const isOver = periods.every(({ to }) => to) && (status === "done" || withdrawnAt);
	const end = max(periods, ({ to }) => to);
	return facts({
		Driver: html`<a href=${linkTo("driver", driverId)}>${nameOf(driverId)}</a>`,
		Truck: dotted(...new Set(arrivals.map(truckAndUnits))),
		"Planned for": vehicleId && isOtherTruck && plateOf(vehicleId),
		Started: made.length > 0 && formatInFull(periods[0].from, made[0].stop.timeZone),
		Ended: made.length > 0 && isOver && formatInFull(end, made.at(-1).stop.timeZone),
		"On board": !isOver && describeOnBoard(view, goods),
	});
};

/** Until the `trail` has come, only what fills the screen is drawn, which takes no longer for a long record. */
export const transportView = ({ record, trail }) => {
	const view = viewOf(record);
	const { driverId, rejectReason, onBoard } = view.transport;
	const attempts = attemptLines(view.stops);
	const [leftOvers, underWay] = partition(onBoard, ({ leftOver }) => leftOver);
	return [
		heading(view.transport),
		mainFacts(view, attempts, underWay),
		driverWith(driverId)?.tier === "basic" &&
			notice("amber", "This driver's basic plan has no transports, so it is not sent."),
		rejectReason && notice("red", strong("Rejected: "), rejectReason),
		leftOvers.length > 0 &&
			notice("amber", strong("Still on board: "), describeOnBoard(view, leftOvers)),
		attemptTable(view, attempts, trail ? Infinity : FIRST_SCREEN_ROWS),
		trail && [
			routeCard(attempts, trail),
			view.periods.length > 0 && [statusCard(view), couplingCard(view)],
			orderCard(view),
			stopDetails(view),
		],
	];
};
