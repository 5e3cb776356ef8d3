import { definedFields } from "../definedFields.js";
import { currentAttempt } from "./attempts.js";
import { offPlanStops } from "./offPlanStops.js";

/** Works out every field of a transport that follows from its decisions and stops. */
export const settleTransport = transport => {
	const { stops, decisions, driverId } = transport;
	const byCurrentDriver = entry => (entry.driverId ?? driverId) === driverId;
	const own = decisions.filter(byCurrentDriver);
	// A restored service may not know of the later offer that the driver accepted.
	const isOvertaken = ({ status, revision }) =>
		status === "rejected" &&
		own.some(one => one.status === "accepted" && one.revision > revision);
	const decision = own.find(one => !isOvertaken(one));
	const begun = stops.filter(stop => stop.status !== "pending" || stop.departedAt);

	const statusNow = () => {
		if (transport.closedByDispatch) return "done";
		if (stops.every(stop => stop.status === "done")) return "done";
		if (begun.some(stop => currentAttempt(stop)?.isOfThisOffer)) return "in_progress";
		const hasBegun =
			decision?.status === "accepted" && begun.some(stop => !stop.inherited);
		return hasBegun ? "in_progress" : (decision?.status ?? "new");
	};

	const status = statusNow();
	return definedFields({
		...transport,
		status,
		rejectReason: status === "rejected" ? decision.reason : undefined,
		hasProblems: [...stops, ...offPlanStops(transport)].some(
			stop => stop.problems.length > 0,
		),
	});
};
