import { ACTIVITY } from "../../contract/vocabulary.js";

/* The icon, tone and words that stand for each state, wherever it shows. */

const WITH_PROBLEMS = {
	label: "Done, with problems",
	icon: "warning-outline",
	tone: "amber",
};
const DONE = { label: "Done", icon: "checkmark-circle-outline", tone: "green" };

const TRANSPORTS = {
	new: { label: "New", icon: "sparkles-outline", tone: "blue" },
	accepted: { label: "Accepted", icon: "thumbs-up-outline", tone: "blue" },
	in_progress: { label: "In progress", icon: "play-outline", tone: "blue" },
	rejected: { label: "Rejected", icon: "close-circle-outline", tone: "grey" },
	done: DONE,
};

export const transportLook = ({ status, withdrawnAt, hasProblems }) => {
	if (withdrawnAt)
		return { label: "Withdrawn", icon: "remove-circle-outline", tone: "grey" };
	return status === "done" && hasProblems ? WITH_PROBLEMS : TRANSPORTS[status];
};

const STOPS = {
	pending: { label: "To do", icon: "ellipse-outline", tone: "grey" },
	arrived: { label: "At the stop", icon: "location-outline", tone: "blue" },
	done: DONE,
};

export const stopLook = ({ status, problems }) =>
	status === "done" && problems.length > 0 ? WITH_PROBLEMS : STOPS[status];

export const WINDOW_LOOKS = {
	ahead: { label: "Not open yet", icon: "hourglass-outline", tone: "grey" },
	open: { label: "Open now", icon: "time-outline", tone: "green" },
	missed: { label: "Window missed", icon: "alert-circle-outline", tone: "red" },
};

const TASK_ICONS = new Map([
	["photo", "camera-outline"],
	["barcode", "barcode-outline"],
	["signature", "create-outline"],
	["quantity", "layers-outline"],
	["weight", "scale-outline"],
	["damage", "search-outline"],
]);

export const taskIcon = task => TASK_ICONS.get(task.kind) ?? "help-circle-outline";

const ACTIVITIES = new Map([
	[ACTIVITY.drivingLoaded, { icon: "truck", tone: "blue" }],
	[ACTIVITY.drivingEmpty, { icon: "navigate-outline", tone: "blue" }],
	[ACTIVITY.loading, { icon: "arrow-up-circle-outline", tone: "amber" }],
	[ACTIVITY.unloading, { icon: "arrow-down-circle-outline", tone: "amber" }],
	[ACTIVITY.waiting, { icon: "hourglass-outline", tone: "amber" }],
	[ACTIVITY.break, { icon: "cafe-outline", tone: "green" }],
	[ACTIVITY.offDuty, { icon: "moon-outline", tone: "grey" }],
]);

export const activityLook = activity =>
	ACTIVITIES.get(activity) ?? { icon: "pricetag-outline", tone: "blue" };
