import { definedFields } from "../definedFields.js";
import { atOnce, mapInSteps } from "../steps.js";
import { byTime } from "./order.js";
import { settleStop } from "./settleStop.js";
import { settleTransport } from "./settleTransport.js";

const sorted = (list = [], timeField) => [...list].sort(byTime(timeField));

const impliedVisits = ({ status = "pending", arrivedAt, departedAt }) => [
	...(arrivedAt || departedAt || status === "arrived"
		? [definedFields({ step: "arrived", at: arrivedAt })]
		: []),
	...(departedAt ? [{ step: "departed", at: departedAt }] : []),
];

const impliedDecisions = ({ status = "new", rejectReason, decisions, stops }) => {
	if (status === "new") return [];
	if (status === "rejected") return [definedFields({ status, reason: rejectReason })];
	// Work can finish a transport that nobody has accepted, such as a former driver's.
	const isByWork =
		status !== "accepted" && decisions && stops.some(stop => stop.visits?.length);
	return isByWork ? [] : [{ status: "accepted" }];
};

/** Settles a stop or a transport. One that a dispatcher, or an earlier version's rules, called done stays done. */
export const keepingDone = (settle, given) => {
	const settled = settle(given);
	return given.status === "done" && settled.status !== "done"
		? settle({ ...given, closedByDispatch: true })
		: settled;
};

const isTakeBack = undo => undo.step === "result";

const adoptStop = (
	{ undos = [], takeBacks = [], ...stop },
	{ id: transportId, driverId },
) =>
	keepingDone(settleStop, {
		...stop,
		transportId,
		driverId,
		visits: sorted(stop.visits?.length ? stop.visits : impliedVisits(stop), "at"),
		undos: sorted(
			undos.filter(undo => !isTakeBack(undo)),
			"at",
		),
		takeBacks: sorted([...takeBacks, ...undos.filter(isTakeBack)], "at"),
		reopenings: sorted(stop.reopenings, "at"),
		extras: sorted(stop.extras, "doneAt"),
		goodsLeft: sorted(stop.goodsLeft, "doneAt"),
		damages: sorted(stop.damages, "doneAt"),
		tasks: stop.tasks.map(task => ({
			...task,
			stopId: stop.id,
			results: sorted(task.results, "doneAt").map(result => ({
				...result,
				taskId: task.id,
			})),
		})),
	});

/**
 * Gives a plan, or a transport from a service that keeps only the plain statuses and
 * times, the lists that records are applied to.
 */
export function* adoptInSteps(transport) {
	return keepingDone(settleTransport, {
		...transport,
		decisions: sorted(
			transport.decisions?.length ? transport.decisions : impliedDecisions(transport),
			"at",
		),
		offPlan: sorted(transport.offPlan, "at"),
		stops: yield* mapInSteps(transport.stops, stop => adoptStop(stop, transport)),
	});
}

export const adoptTransport = transport => atOnce(adoptInSteps(transport));
