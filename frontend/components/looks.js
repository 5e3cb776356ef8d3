import { rulesOf } from "../../contract/taskKinds/kinds.js";
import { ACTIVITY } from "../../contract/vocabulary.js";
import { stopState, transportState } from "../../contract/words/states.js";

/* The icon, tone and words that stand for each state, wherever it shows. */

const STATE_ICONS = new Map([
	["New", "sparkles-outline"],
	["Accepted", "thumbs-up-outline"],
	["In progress", "play-outline"],
	["Rejected", "close-circle-outline"],
	["Withdrawn", "remove-circle-outline"],
	["To do", "ellipse-outline"],
	["At the stop", "location-outline"],
	["Come back later", "refresh"],
	["Needs another attempt", "refresh"],
	["Done", "checkmark-circle-outline"],
	["Done, with problems", "warning-outline"],
]);

const withIcon = state => ({ ...state, icon: STATE_ICONS.get(state.label) });

export const transportLook = transport => withIcon(transportState(transport));

export const stopLook = stop => withIcon(stopState(stop));

export const WITHDRAWN_LOOK = transportLook({ withdrawnAt: true });

export const findingLook = ({ problem }) =>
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
