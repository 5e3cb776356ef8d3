import { ACTIVITY } from "../../../contract/vocabulary.js";

const DRIVING_ACTIVITIES = [ACTIVITY.drivingLoaded, ACTIVITY.drivingEmpty];
const MOVING_KMH = 10;
const DRIVING_PING_MS = 30_000;
const STOPPED_PING_MS = 5 * 60_000;
// Fixes come a little early or late. Without slack, a 30 s rhythm would often be 45 s.
const SLACK_MS = 1000;

export const isDriving = (activity, fix) =>
	DRIVING_ACTIVITIES.includes(activity) || fix?.speedKmh > MOVING_KMH;

/** The distance in time counts either way, so that a clock set back stops no pings. */
export const isPingDue = (lastPingTime, time, driving) =>
	lastPingTime === null ||
	Math.abs(time - lastPingTime) >
		(driving ? DRIVING_PING_MS : STOPPED_PING_MS) - SLACK_MS;

/** Truck navigation is paid, and needs a transport's line to follow, to a stop with a position. */
export const navigationFor = ({ navType, isPaid, canFollow }) =>
	navType === "truck" && !(isPaid && canFollow) ? "external" : navType;
