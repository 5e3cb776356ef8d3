import { isEqual } from "es-toolkit";
import { DAY_MS, MINUTE_MS } from "../clocks.js";
import { catalogueOf, say } from "./catalogue.js";
import { formatMinutes } from "./numbers.js";
import { isSameDay, offsetAt, onTheWall, timesShowing } from "./zones.js";

/* Times in words. With a `zone`, an IANA name, they are that place's; else this device's. */

export const formatTime = (time, zone) =>
	onTheWall(time, zone).toISOString().slice(11, 16);

const dayAt = (time, zone, language) => {
	const date = onTheWall(time, zone);
	const { weekdays, months } = catalogueOf(language);
	return {
		weekday: weekdays.split(" ")[date.getUTCDay()],
		day: date.getUTCDate(),
		context: date.getUTCDate() === 1 ? "first" : undefined,
		month: months.split(" ")[date.getUTCMonth()],
		year: date.getUTCFullYear(),
	};
};

/** With its year, unless that is the year of `now`. */
export const formatDay = (time, now = time, zone) => {
	const { weekday, day, month, year } = dayAt(time, zone);
	const isThisYear = year === onTheWall(now, zone).getUTCFullYear();
	return `${weekday} ${day} ${month}${isThisYear ? "" : ` ${year}`}`;
};

const formatOffset = (time, zone) => {
	const offset = offsetAt(time, zone);
	const [hours, minutes] = [Math.trunc(Math.abs(offset) / 60), Math.abs(offset) % 60];
	const ahead = `${offset < 0 ? "-" : "+"}${hours}${minutes ? `:${minutes}` : ""}`;
	return `UTC${offset ? ahead : ""}`;
};

// Etc/GMT-3 is three hours ahead, so only a zone that is named after a place goes by its name.
const nameOfZone = (time, zone) =>
	/^(?!etc\/).+\//i.test(zone)
		? `${zone.split("/").at(-1).replaceAll("_", " ")} time`
		: formatOffset(time, zone);

const moment = (time, now, zone) =>
	isSameDay(time, now, zone)
		? formatTime(time, zone)
		: `${formatDay(time, now, zone)}, ${formatTime(time, zone)}`;

const marked = (text, time, zone) =>
	!zone || offsetAt(time, zone) === offsetAt(time)
		? text
		: `${text} ${nameOfZone(time, zone)}`;

/** The time alone if it is today. It names the zone where this device's clock differs. */
export const formatWhen = (time, now = Date.now(), zone) =>
	marked(moment(time, now, zone), time, zone);

/** For a page that may still be open tomorrow. */
export const formatDayAndTime = (time, now, zone) =>
	marked(`${formatDay(time, now, zone)}, ${formatTime(time, zone)}`, time, zone);

export const formatSpan = (from, to, now = Date.now(), zone) => {
	const end = isSameDay(from, to, zone) ? formatTime(to, zone) : moment(to, now, zone);
	return marked(`${moment(from, now, zone)} – ${end}`, to, zone);
};

const dated = (time, zone, language) => ({
	day: say("time.day", dayAt(time, zone, language), language),
	offset: formatOffset(time, zone),
});

/** For a proof, which is read on another day and in another place. */
export const formatInFull = (time, zone, language) =>
	say(
		"time.moment",
		{ ...dated(time, zone, language), time: formatTime(time, zone) },
		language,
	);

/** A record's true time, which says so if the phone's clock was wrong or it was given by hand. */
export const formatRecorded = ({ at, enteredAt, clockErrorMs = 0 }, zone, language) => {
	const exact = formatInFull(Date.parse(at) - clockErrorMs, zone, language);
	const time = enteredAt ? say("time.byHand", { time: exact }, language) : exact;
	if (!clockErrorMs) return time;
	const duration = formatMinutes(Math.abs(clockErrorMs) / MINUTE_MS, language);
	const key = clockErrorMs > 0 ? "time.clockFast" : "time.clockSlow";
	return say(key, { time, duration }, language);
};

/** Nothing if there is no window. */
export const formatWindowInFull = ({ windowFrom, windowTo, timeZone }, language) => {
	const both = format =>
		[windowFrom, windowTo].map(time => time && format(time, timeZone, language));
	const [from, to] = both(formatInFull);
	if (!to) return from && say("time.from", { from }, language);
	if (!from) return say("time.by", { to }, language);
	const [firstDay, lastDay] = both(dated);
	if (!isEqual(firstDay, lastDay)) return say("time.between", { from, to }, language);
	const [start, end] = both(formatTime);
	return say("time.span", { ...firstDay, from: start, to: end }, language);
};

/** The last time up to `latest`, both in ms, at which the clock on the wall showed this. */
export const lastTimeAt = ({ hours, minutes }, latest, zone) => {
	const today = onTheWall(latest, zone).setUTCHours(hours, minutes, 0, 0);
	const times = [0, 1, 2].flatMap(days => timesShowing(today - days * DAY_MS, zone));
	return Math.max(...times.filter(time => time <= latest));
};
