import { ACTIVITY } from "../vocabulary.js";

/* The words and the tone of each state. Amber is kept for trouble. */

const DONE = { label: "Done", tone: "green" };
const WITH_PROBLEMS = { label: "Done, with problems", tone: "amber" };

const TRANSPORTS = {
	new: { label: "New", tone: "blue" },
	accepted: { label: "Accepted", tone: "blue" },
	in_progress: { label: "In progress", tone: "blue" },
	rejected: { label: "Rejected", tone: "grey" },
	done: DONE,
};

export const transportState = ({ status, withdrawnAt, hasProblems }) => {
	if (withdrawnAt) return { label: "Withdrawn", tone: "grey" };
	return status === "done" && hasProblems ? WITH_PROBLEMS : TRANSPORTS[status];
};

export const stopState = stop => {
	const { status, problems, departedAt, comeBack, inherited, redirected } = stop;
	if (status === "done") return problems.length > 0 ? WITH_PROBLEMS : DONE;
	if (inherited || redirected || (status === "pending" && !departedAt))
		return { label: "To do", tone: "grey" };
	if (status === "arrived") return { label: "At the stop", tone: "blue" };
	return { label: comeBack ? "Come back later" : "Needs another attempt", tone: "amber" };
};

export const ACTIVITY_NAMES = new Map([
	[ACTIVITY.drivingLoaded, "Driving loaded"],
	[ACTIVITY.drivingEmpty, "Driving empty"],
	[ACTIVITY.loading, "Loading"],
	[ACTIVITY.unloading, "Unloading"],
	[ACTIVITY.waiting, "Waiting"],
	[ACTIVITY.break, "Break"],
	[ACTIVITY.offDuty, "Off duty"],
]);

export const activityName = activity => ACTIVITY_NAMES.get(activity) ?? activity;
