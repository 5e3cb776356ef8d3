import { isEqual } from "es-toolkit";
import { catalogueOf, say } from "./catalogue.js";

/* Times in words. With a `zone`, an IANA name, they are that place's; else this device's. */

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const IN_DIGITS = {
	year: "numeric",
	month: "numeric",
	day: "numeric",
	hour: "numeric",
	minute: "numeric",
	hour12: true,
};

const formatters = new Map();

// A phone's list of zones can be older than the service's.
const formatterFor = timeZone => {
	try {
		if (!formatters.has(timeZone))
			formatters.set(
				timeZone,
				new Intl.DateTimeFormat("en-US", { ...IN_DIGITS, timeZone }),
			);
	} catch {
		formatters.set(timeZone, null);
	}
	return formatters.get(timeZone);
};

export const isKnownZone = zone => Boolean(formatterFor(zone));

let deviceZone;

/** Hermes keeps the zone that it started in, so the phone says which it is in now. */
export const setDeviceZone = zone => {
	deviceZone = zone;
};

/** Minutes ahead of UTC. Read from plain digits, since Hermes words zones in each system's way. */
const offsetAt = (date, zone) => {
	const formatter =
		(zone && formatterFor(zone)) || (deviceZone && formatterFor(deviceZone));
	const text = formatter?.format(date);
	if (!text) return -date.getTimezoneOffset();
	const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
	const hours = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour;
	return (
		Date.UTC(year, month - 1, day, hours, minute) / MINUTE_MS -
		Math.floor(date / MINUTE_MS)
	);
};

/** A date whose UTC fields are what a clock on the wall shows. */
const onTheWall = (time, zone) => {
	const date = new Date(time);
	return new Date(date.getTime() + offsetAt(date, zone) * MINUTE_MS);
};

const isSameDay = (a, b, zone) =>
	onTheWall(a, zone).toISOString().slice(0, 10) ===
	onTheWall(b, zone).toISOString().slice(0, 10);

export const formatTime = (time, zone) =>
	onTheWall(time, zone).toISOString().slice(11, 16);

const dayAt = (time, zone, language) => {
	const date = onTheWall(time, zone);
	const { weekdays, months } = catalogueOf(language);
	return {
		weekday: weekdays.split(" ")[date.getUTCDay()],
		day: date.getUTCDate(),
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
	const offset = offsetAt(new Date(time), zone);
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
	!zone || offsetAt(new Date(time), zone) === offsetAt(new Date(time))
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

/** Nothing if there is no window. */
export const formatWindowInFull = ({ windowFrom, windowTo, timeZone }, language) => {
	const [from, to] = [windowFrom, windowTo].map(
		time => time && formatInFull(time, timeZone, language),
	);
	if (!to) return from && say("time.from", { from }, language);
	if (!from) return say("time.by", { to }, language);
	const [first, last] = [windowFrom, windowTo].map(time =>
		dated(time, timeZone, language),
	);
	if (!isEqual(first, last)) return say("time.between", { from, to }, language);
	const times = {
		from: formatTime(windowFrom, timeZone),
		to: formatTime(windowTo, timeZone),
	};
	return say("time.span", { ...first, ...times }, language);
};

/** The last time up to `latest`, both in ms, at which the clock on the wall showed this. */
export const lastTimeAt = ({ hours, minutes }, latest, zone) => {
	const today = onTheWall(latest, zone).setUTCHours(hours, minutes, 0, 0);
	// The clocks may have changed in between, and shown it twice or not at all.
	const offsets = [latest, latest - 2 * DAY_MS].map(time =>
		offsetAt(new Date(time), zone),
	);
	const times = [today, today - DAY_MS, today - 2 * DAY_MS].flatMap(wall =>
		offsets
			.map(offset => wall - offset * MINUTE_MS)
			.filter(time => time <= latest && onTheWall(time, zone).getTime() === wall),
	);
	return Math.max(...times);
};
