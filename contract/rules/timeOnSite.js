import { greatest, max, min, sum } from "d3-array";
import { attemptKeyOf } from "../apply/attempts.js";
import { isAnothers } from "../apply/makers.js";
import { minutesBetween } from "../clocks.js";
import { timelineOf } from "../timeline.js";
import { ACTIVITY } from "../vocabulary.js";

/** The last time at which the driver recorded anything in an attempt. */
export const lastSeenAt = (stop, { key, arrival }) => {
	const made = [...stop.tasks.flatMap(task => task.results), ...stop.damages];
	// A correction may be made from anywhere.
	const own = made.filter(one => !one.replaces && attemptKeyOf(stop, one) === key);
	return max([arrival.at, ...own.map(({ doneAt }) => doneAt)]);
};

const statusesBetween = (statuses, { at: from, driverId }, to) =>
	statuses.filter(
		status =>
			status.start < to &&
			!(status.end <= from) &&
			(!driverId || (status.driverId ?? driverId) === driverId),
	);

const minutesWaiting = (statuses, arrival, to) =>
	sum(
		timelineOf(statusesBetween(statuses, arrival, to)).filter(
			({ activity }) => activity === ACTIVITY.waiting,
		),
		({ start, end = to }) =>
			Math.max(minutesBetween(max([start, arrival.at]), min([end, to])), 0),
	);

/** A phone has no former driver's statuses, only what that one's outcome said. */
const waitOfAnother = (stop, arrival, statuses) =>
	stop &&
	isAnothers(stop, arrival) &&
	!statuses.some(({ driverId }) => driverId === arrival.driverId)
		? (stop.lastOutcome?.waits?.find(wait => wait.arrivedAt === arrival.at)?.waitedMin ??
			0)
		: undefined;

/**
 * An attempt's whole minutes on site, and those of them with the status Waiting.
 *
 * With no departure it is open-ended, and counts only while the truck is known to have been
 * there, since a status may have stayed open through the drive: up to `until`, such as the
 * time of signing, or else up to the last thing that was recorded at `stop`.
 */
export const timeOnSite = (attempt, statuses, { until, stop } = {}) => {
	const { arrival, departure } = attempt;
	const known = until ? new Date(until).toISOString() : stop && lastSeenAt(stop, attempt);
	const to = departure?.at ?? known ?? arrival.at;
	return {
		onSiteMin: Math.max(minutesBetween(arrival.at, to), 0) || 0,
		waitedMin:
			waitOfAnother(stop, arrival, statuses) ?? minutesWaiting(statuses, arrival, to),
		isOpenEnded: !departure,
	};
};

/** The last status to be given by hand since `signedAt`, for time on site before then. It can change the wait. */
export const statusGivenSince = ({ arrival }, statuses, signedAt) =>
	greatest(
		statusesBetween(statuses, arrival, signedAt).filter(
			({ enteredAt }) => enteredAt > signedAt,
		),
		({ enteredAt }) => enteredAt,
	);
