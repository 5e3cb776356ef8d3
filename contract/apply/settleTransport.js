import { compact } from "./entries.js";
import { standingVisit } from "./settleStop.js";

/** Works out every field of a transport that follows from its decisions and stops. */
export const settleTransport = transport => {
	const { stops, decisions, driverId } = transport;
	const byCurrentDriver = entry => (entry.driverId ?? driverId) === driverId;
	const decision = decisions.find(byCurrentDriver);
	const arrivals = stops.flatMap(stop => standingVisit(stop, "arrived") ?? []);

	const statusNow = () => {
		if (transport.closedByDispatch) return "done";
		if (stops.every(stop => stop.status === "done")) return "done";
		if (arrivals.some(byCurrentDriver)) return "in_progress";
		const hasBegun =
			decision?.status === "accepted" && stops.some(stop => stop.closedByDispatch);
		return hasBegun ? "in_progress" : (decision?.status ?? "new");
	};

	const status = statusNow();
	return compact({
		...transport,
		status,
		rejectReason: status === "rejected" ? decision.reason : undefined,
		hasProblems: stops.some(stop => stop.problems.length > 0),
	});
};
