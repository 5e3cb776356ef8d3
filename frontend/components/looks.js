import { currentAttempt } from "../../contract/apply/attempts.js";
import { punctualityOf } from "../../contract/rules/punctuality.js";
import { rulesOf } from "../../contract/taskKinds/kinds.js";
import { ACTIVITY } from "../../contract/vocabulary.js";
import { activityName, stopState } from "../../contract/words/states.js";
import {
	awaitsArrival,
	isBeingCorrected,
	isPostponed,
	windowState,
} from "../utils/rules/transportRules.js";

/* The icon, tone and words that stand for each state, wherever it shows. */

export const stopLook = stop =>
	isBeingCorrected(stop)
		? { label: "Being corrected", icon: "pencil-outline", tone: "amber" }
		: stopState(stop);

export const findingLook = ({ problem }) =>
	problem
		? { icon: "warning-outline", tone: "amber" }
		: { icon: "checkmark", tone: "green" };

export const UNSAVED_LOOK = {
	label: "Started, not saved",
	icon: "pencil-outline",
	tone: "grey",
};

const WINDOWS = {
	ahead: { label: "Not open yet", icon: "hourglass-outline", tone: "grey" },
	open: { label: "Open now", icon: "time-outline", tone: "green" },
	missed: { label: "Window missed", icon: "alert-circle-outline", tone: "red" },
	late: { label: "Arrived late", icon: "alert-circle-outline", tone: "red" },
};

export const windowLook = (stop, now) => {
	const state = windowState(stop, now);
	if (awaitsArrival(stop) && !isPostponed(stop)) return WINDOWS[state];
	// Once the driver has been there, the window can no longer be missed.
	const arrival = currentAttempt(stop)?.arrival;
	if (arrival && punctualityOf(stop, arrival)?.lateMin > 0) return WINDOWS.late;
	return stop.status !== "done" && state === "ahead" ? WINDOWS.ahead : undefined;
};

export const taskIcon = task => rulesOf(task).icon;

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

/** For the row of the status that is open, if any is. */
export const statusLook = status =>
	status
		? { ...activityLook(status.activity), title: activityName(status.activity) }
		: { icon: "pulse-outline", tone: "grey", title: "No status yet" };
