import { ACTIVITY } from "../vocabulary.js";

/* The words, icon and tone of each state. Amber is kept for trouble. */

const DONE = { label: "Done", icon: "checkmark-circle-outline", tone: "green" };
const WITH_PROBLEMS = {
	label: "Done, with problems",
	icon: "warning-outline",
	tone: "amber",
};

const TRANSPORTS = {
	new: { label: "New", icon: "sparkles-outline", tone: "blue" },
	accepted: { label: "Accepted", icon: "thumbs-up-outline", tone: "blue" },
	in_progress: { label: "In progress", icon: "play-outline", tone: "blue" },
	rejected: { label: "Rejected", icon: "close-circle-outline", tone: "grey" },
	done: DONE,
};

export const transportState = ({ status, withdrawnAt, hasProblems }) => {
	if (withdrawnAt)
		return { label: "Withdrawn", icon: "remove-circle-outline", tone: "grey" };
	return status === "done" && hasProblems ? WITH_PROBLEMS : TRANSPORTS[status];
};

export const stopState = stop => {
	const { status, problems, departedAt, comeBack, inherited, redirected } = stop;
	if (status === "done") return problems.length > 0 ? WITH_PROBLEMS : DONE;
	if (inherited || redirected || (status === "pending" && !departedAt))
		return { label: "To do", icon: "ellipse-outline", tone: "grey" };
	if (status === "arrived")
		return { label: "At the stop", icon: "location-outline", tone: "blue" };
	const label = comeBack ? "Come back later" : "Needs another attempt";
	return { label, icon: "refresh", tone: "amber" };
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
