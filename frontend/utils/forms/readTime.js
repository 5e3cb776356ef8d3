import { isExists } from "date-fns/isExists";
import { plainText } from "../../../contract/codes/plainText.js";
import { onTheWall, timesShowing } from "../../../contract/words/zones.js";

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

/** When the clock shows a time on a day, in ms: once, but twice or never as the clocks change. */
export const momentsOn = (day, { hours, minutes }) =>
	timesShowing(onTheWall(day).setUTCHours(hours, minutes, 0, 0));

const dayOf = (year, month, day) =>
	isExists(Number(year), month - 1, Number(day))
		? { value: timesShowing(Date.UTC(year, month - 1, day, 12))[0] }
		: { error: "There is no such date." };

/** "2030-05-17", "17.5.2030" or "17/05/30", as `{value}`, its noon in ms, or `{error}`. */
export const readDate = (text, now) => {
	const iso = YEAR_FIRST.exec(plainText(text));
	if (iso) return dayOf(iso[1], iso[2], iso[3]);
	const [, first, mark, second, typedYear] = YEAR_LAST.exec(plainText(text)) ?? [];
	if (!first) return { error: "Enter a date as year-month-day." };

	const year = typedYear?.padStart(4, "20") ?? onTheWall(now).getUTCFullYear();
	if (mark === "." || first > 12 || Number(first) === Number(second)) {
		return dayOf(year, second, first);
	}
	if (second > 12) return dayOf(year, first, second);
	return { error: "Day and month could be either way round. Enter year-month-day." };
};
