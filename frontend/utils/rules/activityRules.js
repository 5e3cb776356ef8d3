import { millisecondsInMinute } from "date-fns/constants";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { z } from "zod";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { formatSpan, formatWhen } from "../words/format.js";
import { refuse, typedText, typedWith } from "../forms/formFields.js";
import { readClockTime } from "../forms/readTime.js";

export const DAYS_BACK = 7;

const NAMES = new Map([
	[ACTIVITY.drivingLoaded, "Driving loaded"],
	[ACTIVITY.drivingEmpty, "Driving empty"],
	[ACTIVITY.loading, "Loading"],
	[ACTIVITY.unloading, "Unloading"],
	[ACTIVITY.waiting, "Waiting"],
	[ACTIVITY.break, "Break"],
	[ACTIVITY.offDuty, "Off duty"],
]);

export const activityName = activity => NAMES.get(activity) ?? activity;

export const activitiesOf = driver => [
	...new Set([...NAMES.keys(), ...driver.customActivities]),
];

const startOf = status => Date.parse(status.start);
const endOf = status => (status.end ? Date.parse(status.end) : Infinity);
const overlaps = (status, from, to) => startOf(status) < to && endOf(status) > from;

export const describeSpan = ({ start, end }, day) =>
	end ? formatSpan(start, end, day) : `Since ${formatWhen(start, day)}`;

/** Includes what began the day before or ends the day after. */
export const statusesOn = (statuses, day) => {
	const from = startOfDay(day).getTime();
	const to = addDays(from, 1).getTime();
	return statuses.filter(
		status => overlaps(status, from, to) || startOf(status) === from,
	);
};

/** A manual record may take its time out of an off-duty stretch, and may overlap nothing else. */
const takesUpTime = status => status.manual || status.activity !== ACTIVITY.offDuty;

const clashMessage = (status, now) =>
	`This overlaps ${activityName(status.activity)}, ${describeSpan(status, now)}.`;

const clockTime = typedWith(readClockTime);

export const manualRecordForm = (statuses, now) =>
	z
		.object({
			activity: z.string().min(1, "Pick an activity."),
			startDay: z.number(),
			startTime: clockTime,
			endDay: z.number(),
			endTime: clockTime,
			note: typedText,
		})
		.transform(({ activity, note, ...typed }, context) => {
			const others = statuses.filter(takesUpTime);
			const minute = set(startOfDay(typed.startDay), typed.startTime).getTime();
			// A status ends to the second, and the driver types the minute that the log shows.
			const endsInMinute = others
				.map(endOf)
				.filter(at => at >= minute && at < minute + millisecondsInMinute);
			const start = Math.max(minute, ...endsInMinute);
			const end = set(startOfDay(typed.endDay), typed.endTime).getTime();

			if (start < subDays(now, DAYS_BACK).getTime()) {
				return refuse(
					context,
					`The start can be at most ${DAYS_BACK} days ago.`,
					"startTime",
				);
			}
			if (end <= start)
				return refuse(context, "The end must be after the start.", "endTime");
			if (end > now) return refuse(context, "The end can't be in the future.", "endTime");
			const clash = others.find(status => overlaps(status, start, end));
			if (clash) return refuse(context, clashMessage(clash, now), "startTime");
			return {
				activity,
				note,
				start: new Date(start).toISOString(),
				end: new Date(end).toISOString(),
			};
		});

/**
 * Why a picked status can't become `activity`, if a manual record lies in its stretch.
 * With no `activity` it is deleted, and the status before it takes the stretch over.
 */
export const pickedStatusClash = (statuses, status, activity, now) => {
	const picked = statuses.filter(one => !one.manual);
	const taker = activity
		? { activity }
		: picked[picked.findIndex(({ id }) => id === status.id) - 1];
	if (!taker || !takesUpTime(taker)) return undefined;
	const inside = statuses.find(
		one => one.manual && overlaps(one, startOf(status), endOf(status)),
	);
	return inside && clashMessage(inside, now);
};

export const noteForm = z.object({ note: typedText });

export const pickedStatusForm = (statuses, status, now) =>
	noteForm.extend({
		activity: z.string().transform((activity, context) => {
			const clash = pickedStatusClash(statuses, status, activity, now);
			return clash ? refuse(context, clash) : activity;
		}),
	});
