import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { getYear } from "date-fns/getYear";
import { isExists } from "date-fns/isExists";
import { plainText } from "../../../contract/codes/plainText.js";

const CLOCK = /^(\d{1,2}?)(?:[:.,h ]?(\d\d))?h? ?(am|pm)?$/;
const YEAR_FIRST = /^(\d{4})[-./ ](\d\d?)[-./ ](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-./ ]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d)?)?$/;

/** "8", "830", "8.30" or "8:30 pm", as `{value: {hours, minutes}}` or `{error}`. */
export const readClockTime = text => {
	const [, hour, minute = 0, half] = CLOCK.exec(plainText(text).toLowerCase()) ?? [];
	const hours = half ? (hour % 12) + (half === "pm" ? 12 : 0) : Number(hour);
	const minutes = Number(minute);
	const isOnClock =
		hours * 60 + minutes <= 24 * 60 && minutes < 60 && !(half && hour > 12);
	return isOnClock
		? { value: { hours, minutes } }
		: { error: "Enter a time such as 08:30." };
};

const offsetMsAt = time => new Date(time).getTimezoneOffset() * millisecondsInMinute;

/**
 * When the clock shows a time on a day, in ms. That is twice in the hour that repeats
 * as the clocks go back, and never in the one that they skip.
 */
export const momentsOn = (day, { hours, minutes }) => {
	const date = new Date(day);
	const shown = Date.UTC(
		date.getFullYear(),
		date.getMonth(),
		date.getDate(),
		hours,
		minutes,
	);
	const offsets = [shown - millisecondsInDay, shown + millisecondsInDay].map(offsetMsAt);
	return [...new Set(offsets)]
		.filter(offset => offsetMsAt(shown + offset) === offset)
		.map(offset => shown + offset);
};

const dayOf = (year, month, day) =>
	isExists(Number(year), month - 1, Number(day))
		? { value: new Date(year, month - 1, day) }
		: { error: "There is no such date." };

/** "2030-05-17", "17.5.2030" or "17/05/30", as `{value: Date}` or `{error}`. */
export const readDate = (text, now) => {
	const iso = YEAR_FIRST.exec(plainText(text));
	if (iso) return dayOf(iso[1], iso[2], iso[3]);
	const [, first, mark, second, typedYear] = YEAR_LAST.exec(plainText(text)) ?? [];
	if (!first) return { error: "Enter a date as year-month-day." };

	const year = typedYear?.padStart(4, "20") ?? getYear(now);
	if (mark === "." || first > 12 || Number(first) === Number(second)) {
		return dayOf(year, second, first);
	}
	if (second > 12) return dayOf(year, first, second);
	return { error: "Day and month could be either way round. Enter year-month-day." };
};
