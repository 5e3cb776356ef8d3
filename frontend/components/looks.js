import { TASK } from "../../contract/taskKinds.js";
import { ACTIVITY } from "../../contract/vocabulary.js";
import { awaitsArrival, isPostponed } from "../utils/rules/transportRules.js";

/* The icon, tone and words that stand for each state, wherever it shows. */

const WITH_PROBLEMS = {
	label: "Done, with problems",
	icon: "warning-outline",
	tone: "amber",
};
const DONE = { label: "Done", icon: "checkmark-circle-outline", tone: "green" };

export const WITHDRAWN_LOOK = {
	label: "Withdrawn",
	icon: "remove-circle-outline",
	tone: "grey",
};

const TRANSPORTS = {
	new: { label: "New", icon: "sparkles-outline", tone: "blue" },
	accepted: { label: "Accepted", icon: "thumbs-up-outline", tone: "blue" },
	in_progress: { label: "In progress", icon: "play-outline", tone: "blue" },
	rejected: { label: "Rejected", icon: "close-circle-outline", tone: "grey" },
	done: DONE,
};

export const transportLook = ({ status, withdrawnAt, hasProblems }) => {
	if (withdrawnAt) return WITHDRAWN_LOOK;
	return status === "done" && hasProblems ? WITH_PROBLEMS : TRANSPORTS[status];
};

const STOPS = {
	pending: { label: "To do", icon: "ellipse-outline", tone: "grey" },
	arrived: { label: "At the stop", icon: "location-outline", tone: "blue" },
};

const COMING_BACK = { label: "Come back later", icon: "refresh", tone: "amber" };
const ANOTHER_ATTEMPT = { ...COMING_BACK, label: "Needs another attempt" };

export const stopLook = stop => {
	if (stop.status === "done") return stop.problems.length > 0 ? WITH_PROBLEMS : DONE;
	if (isPostponed(stop)) return stop.comeBack ? COMING_BACK : ANOTHER_ATTEMPT;
	return awaitsArrival(stop) ? STOPS.pending : STOPS.arrived;
};

export const outcomeLook = ({ problem }) =>
	problem
		? { icon: "warning-outline", tone: "amber" }
		: { icon: "checkmark", tone: "green" };

export const UNSAVED_LOOK = {
	label: "Started, not saved",
	icon: "pencil-outline",
	tone: "grey",
};

export const WINDOW_LOOKS = {
	ahead: { label: "Not open yet", icon: "hourglass-outline", tone: "grey" },
	open: { label: "Open now", icon: "time-outline", tone: "green" },
	missed: { label: "Window missed", icon: "alert-circle-outline", tone: "red" },
};

const TASK_ICONS = new Map([
	[TASK.photo, "camera-outline"],
	[TASK.barcode, "barcode-outline"],
	[TASK.signature, "create-outline"],
	[TASK.quantity, "layers-outline"],
	[TASK.weight, "scale-outline"],
	[TASK.damage, "search-outline"],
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
