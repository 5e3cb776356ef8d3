import { mapValues, partition } from "es-toolkit";
import { definedFields } from "../definedFields.js";
import { atOnce, mapInSteps } from "../steps.js";
import { byEntryTime } from "./order.js";
import { EMPTY_LISTS, settleStop } from "./settleStop.js";
import { settleTransport } from "./settleTransport.js";

const sorted = (list = []) => [...list].sort(byEntryTime);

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

const adoptStop = (stop, { id: transportId, driverId }) => {
	const [takeBacks, undos] = partition(stop.undos ?? [], ({ step }) => step === "result");
	return keepingDone(settleStop, {
		...stop,
		...mapValues(EMPTY_LISTS, (_empty, list) => sorted(stop[list])),
		transportId,
		driverId,
		visits: sorted(stop.visits?.length ? stop.visits : impliedVisits(stop)),
		undos: sorted(undos),
		takeBacks: sorted([...(stop.takeBacks ?? []), ...takeBacks]),
		tasks: stop.tasks.map(task => ({
			...task,
			stopId: stop.id,
			results: sorted(task.results).map(result => ({ ...result, taskId: task.id })),
		})),
	});
};

/**
 * Gives a plan, or a transport from a service that keeps only the plain statuses and
 * times, the lists that records are applied to.
 */
export function* adoptInSteps(transport) {
	const { decisions, offPlan, stops } = transport;
	return keepingDone(settleTransport, {
		...transport,
		decisions: sorted(decisions?.length ? decisions : impliedDecisions(transport)),
		offPlan: sorted(offPlan),
		stops: yield* mapInSteps(stops, stop => adoptStop(stop, transport)),
	});
}

export const adoptTransport = transport => atOnce(adoptInSteps(transport));
