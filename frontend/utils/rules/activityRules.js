import { millisecondsInMinute } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { subDays } from "date-fns/subDays";
import { z } from "zod";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { formatMinutes } from "../../../contract/words/numbers.js";
import { ACTIVITY_NAMES, activityName } from "../../../contract/words/states.js";
import { formatSpan, formatTime, formatWhen } from "../../../contract/words/times.js";
import { offsetAt, startOfDay } from "../../../contract/words/zones.js";
import { refuse, typedText, typedWith } from "../forms/formFields.js";
import { momentsOn, readClockTime } from "../forms/readTime.js";

export const DAYS_BACK = 7;

export const LOCKED = {
	title: "This record is locked",
	hint: "Dispatch has it, so it can’t be changed or deleted. If it is wrong, send your dispatcher a message.",
};

export const activitiesOf = driver => [
	...new Set([...ACTIVITY_NAMES.keys(), ...driver.customActivities]),
];

const startOf = status => Date.parse(status.start);
const endOf = status => (status.end ? Date.parse(status.end) : Infinity);
const overlaps = (status, from, to) => startOf(status) < to && endOf(status) > from;

/** Across a change of the clocks, the times alone would mislead. */
export const describeSpan = ({ start, end }, day) => {
	if (!end) return `Since ${formatWhen(start, day)}`;
	const span = formatSpan(start, end, day);
	return offsetAt(start) === offsetAt(end)
		? span
		: `${span} (${formatMinutes(differenceInMinutes(end, start))})`;
};

/** Includes what began the day before or ends the day after. */
export const statusesOn = (statuses, day) => {
	const [from, to] = [startOfDay(day), startOfDay(day, 1)];
	return statuses.filter(
		status => overlaps(status, from, to) || startOf(status) === from,
	);
};

/** A manual record may take its time out of an off-duty stretch, and may overlap nothing else. */
const takesUpTime = status => status.manual || status.activity !== ACTIVITY.offDuty;

const clashMessage = (status, now) =>
	`This overlaps ${activityName(status.activity)}, ${describeSpan(status, now)}.`;

/** The two passes through the hour that repeats as the clocks go back. */
const SEASONS = ["summer", "winter"];

const momentsTyped = (day, text) => {
	const { value } = readClockTime(text);
	return value ? momentsOn(day, value) : [];
};

export const comesTwice = (day, text) => momentsTyped(day, text).length > 1;

/** What a moment's fields hold, for a record that is edited. */
export const momentAsTyped = time => {
	const text = formatTime(time);
	const [, second] = momentsTyped(time, text);
	return { text, season: second ? SEASONS[Date.parse(time) < second ? 0 : 1] : "" };
};

const readMoment = (day, clockTime, season) => {
	const moments = momentsOn(day, clockTime);
	if (moments.length === 0) return { error: "The clocks skipped this time that night." };
	const value = moments.length === 1 ? moments[0] : moments[SEASONS.indexOf(season)];
	return value ? { value } : { error: "Pick summer or winter time." };
};

// A status changes to the second, and the driver types the minute that the log shows.
const inMinute = (minute, times) =>
	times.filter(at => at >= minute && at < minute + millisecondsInMinute);

const clockTime = typedWith(readClockTime);

export const manualRecordForm = (statuses, { startDay, endDay }, now) =>
	z
		.object({
			activity: z.string().min(1, "Pick an activity."),
			startTime: clockTime,
			startSeason: z.string(),
			endTime: clockTime,
			endSeason: z.string(),
			note: typedText,
		})
		.transform(({ activity, note, ...typed }, context) => {
			const from = readMoment(startDay, typed.startTime, typed.startSeason);
			const to = readMoment(endDay, typed.endTime, typed.endSeason);
			if (from.error) refuse(context, from.error, "startTime");
			if (to.error) refuse(context, to.error, "endTime");
			if (from.error || to.error) return z.NEVER;

			const others = statuses.filter(takesUpTime);
			const start = Math.max(from.value, ...inMinute(from.value, others.map(endOf)));
			const [end = to.value] = inMinute(to.value, others.map(startOf));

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
