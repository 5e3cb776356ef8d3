import { byTime } from "../../contract/apply/order.js";
import { indexById } from "../../contract/indexById.js";
import { stillOnBoard } from "../../contract/rules/goods.js";
import { recordedStops } from "../../contract/rules/recordedStops.js";
import { KIND } from "../../contract/vocabulary.js";
import {
	dotted,
	stopNumber,
	stopTitle,
	taskTitle,
} from "../../contract/words/results.js";
import { formatInFull } from "../../contract/words/times.js";
import { attemptLines } from "./attemptRows.js";
import { byId, el, redraw } from "./dom.js";
import { couplingCard, routeCard, statusCard } from "./drivenRecord.js";
import {
	badge,
	capitalised,
	card,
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
import { entry, truckAndUnits } from "./recordEntries.js";
import { attemptTable } from "./recordTable.js";
import { linkTo } from "./route.js";
import { stateOf, stopDetails } from "./stopRecord.js";

const FIRST_SCREEN_ROWS = 16;
const ON_BOARD_NAMED = 6;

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

const orderCard = view => {
	const { id, vehicleId, createdAt, revision, withdrawnAt, cargo, notes, removed } =
		view.transport;
	const removedStops = indexById(removed.stops);
	return card(
		"Order",
		facts({
			Id: id,
			"Planned truck": vehicleId && view.plateOf(vehicleId),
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
		lines([decisionsOf(view)]),
	);
};

const actionsOf = ({ id, status, withdrawnAt }, onWithdraw) =>
	el(
		"div",
		{ class: "row screen-only" },
		el("button", { type: "button", click: () => window.print() }, "Print"),
		el(
			"a",
			{ class: "button", href: linkTo("change", id) },
			withdrawnAt || status === "rejected" ? "Offer again" : "Change",
		),
		!withdrawnAt &&
			status !== "done" &&
			el("button", { class: "danger", click: onWithdraw }, "Withdraw"),
	);

const onBoardNotice = ({ transport, onBoard }) => {
	const items = onBoard.flatMap(({ stop, items }) =>
		items.map(item => `${item} (stop ${stopNumber(transport, stop.id)})`),
	);
	const more =
		items.length > ON_BOARD_NAMED &&
		`${items.length - ON_BOARD_NAMED} more, in the details`;
	return (
		items.length > 0 &&
		notice(
			"amber",
			strong("Still on board: "),
			dotted(...items.slice(0, ON_BOARD_NAMED), more),
		)
	);
};

const opening = (view, { onWithdraw, rows }) => {
	const { transport, periods } = view;
	const { driverId, vehicleId, status, rejectReason } = transport;
	const attempts = attemptLines(transport);
	const trucks = new Set(
		attempts.map(({ attempt }) => attempt && truckAndUnits(view, attempt.arrival)),
	);
	const made = attempts.filter(({ attempt }) => attempt);
	const isOtherTruck =
		vehicleId &&
		made.some(({ attempt }) => (attempt.arrival.vehicleId ?? vehicleId) !== vehicleId);
	const isOver = periods.every(({ to }) => to);
	const lastEnd = periods
		.map(({ to }) => to)
		.sort()
		.at(-1);
	return [
		row(
			el("p", { class: "label print-only" }, "Route record"),
			el("h2", {}, transport.reference ?? transport.id),
			el("div", { class: "grow" }, transportBadge(transport)),
			actionsOf(transport, onWithdraw),
		),
		facts({
			Driver: el("a", { href: linkTo("driver", driverId) }, view.nameOf(driverId)),
			Truck: dotted(...trucks),
			"Planned for": isOtherTruck && view.plateOf(vehicleId),
			Started: made.length > 0 && formatInFull(periods[0].from, made[0].stop.timeZone),
			Ended:
				made.length > 0 &&
				isOver &&
				(status === "done" || transport.withdrawnAt) &&
				formatInFull(lastEnd, made.at(-1).stop.timeZone),
		}),
		view.isUnsent &&
			notice("amber", "This driver's basic plan has no transports, so it is not sent."),
		rejectReason && notice("red", strong("Rejected: "), rejectReason),
		onBoardNotice(view),
		attemptTable(view, attempts, rows),
	];
};

const viewOf = ({ drivers, vehicles }, { transport, periods }) => {
	const [driverById, vehicleById] = [drivers, vehicles].map(indexById);
	return {
		transport,
		periods,
		now: Date.now(),
		onBoard: stillOnBoard(transport),
		isUnsent: driverById.get(transport.driverId)?.tier === "basic",
		nameOf: id => driverById.get(id)?.name ?? id,
		plateOf: id => vehicleById.get(id)?.plate ?? id,
	};
};

export const RECORD_PARTS = ["record-opening", "record-route", "record-rest"];

/** What fills the screen when a record opens, which takes no longer for a long one. */
export const drawFirstScreen = (fleet, record, { onWithdraw }) => {
	const view = viewOf(fleet, record);
	for (const id of RECORD_PARTS) redraw(byId(id), null, () => []);
	byId("record-opening").replaceChildren(
		...opening(view, { onWithdraw, rows: FIRST_SCREEN_ROWS }).filter(Boolean),
	);
};

export const drawRecord = (fleet, record, trail, { onWithdraw }) => {
	const view = viewOf(fleet, record);
	// The minutes of a transport that runs go on with the clock.
	const minute = record.periods.some(({ to }) => !to) && Math.floor(view.now / 60_000);
	const shown = { fleet, record, minute };
	const pins = recordedStops(record.transport)
		.filter(({ stop }) => stop.lat !== undefined)
		.map(recorded => ({
			lat: recorded.stop.lat,
			lon: recorded.stop.lon,
			number: recorded.number,
			tone: stateOf(recorded).tone,
		}));
	redraw(byId("record-opening"), shown, () => opening(view, { onWithdraw }));
	redraw(byId("record-route"), { trail, pins }, routeCard);
	redraw(byId("record-rest"), shown, () => [
		view.periods.length > 0 && [statusCard(view), couplingCard(view, record.couplings)],
		orderCard(view),
		stopDetails(view),
	]);
};
