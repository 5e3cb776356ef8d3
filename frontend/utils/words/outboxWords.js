import { countOf } from "./format.js";

/** `{delivery, title, detail?}` for the counts of what dispatch does not have. */
export const describeOutbox = ({
	waiting,
	failed,
	waitingPositions,
	failedPositions,
}) => {
	const [title = "Dispatch has everything", ...rest] = [
		failed > 0 && `${failed} failed to send`,
		failedPositions > 0 && `${countOf(failedPositions, "position")} failed to send`,
		waiting > 0 && `${waiting} waiting to send`,
		waitingPositions > 0 && `${countOf(waitingPositions, "position")} waiting`,
	].filter(Boolean);
	const waits = waiting + waitingPositions > 0 ? "pending" : "sent";
	return {
		delivery: failed + failedPositions > 0 ? "failed" : waits,
		title,
		detail: rest.join(" · "),
	};
};
