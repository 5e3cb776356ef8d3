import { memoize } from "es-toolkit";
import { DAY_MS, MINUTE_MS } from "../clocks.js";

/* What the clocks show. With a `zone`, an IANA name, they are that place's; else this device's. */

const ZONE_READ_EVERY_MS = 1000;
const IN_DIGITS = {
	year: "numeric",
	month: "numeric",
	day: "numeric",
	hour: "numeric",
	minute: "numeric",
	hour12: true,
};

// A phone's list of zones can be older than the service's.
const formatterFor = memoize(timeZone => {
	try {
		return new Intl.DateTimeFormat("en-US", { ...IN_DIGITS, timeZone });
	} catch {
		return null;
	}
});

export const isKnownZone = zone => Boolean(formatterFor(zone));

const readDeviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
const device = { zoneAtLaunch: readDeviceZone(), readAt: Date.now(), newZone: undefined };

// On a phone, Date keeps the zone that the app was launched in. Only Intl asks the system again.
const zoneSinceBorder = () => {
	if (Math.abs(Date.now() - device.readAt) >= ZONE_READ_EVERY_MS) {
		device.readAt = Date.now();
		const zone = readDeviceZone();
		if (device.newZone || zone !== device.zoneAtLaunch) device.newZone = zone;
	}
	return device.newZone;
};

/** Minutes ahead of UTC. Read from plain digits, since Hermes words zones in each system's way. */
export const offsetAt = (time, zone) => {
	const date = new Date(time);
	const named = zone && isKnownZone(zone) ? zone : zoneSinceBorder();
	const text = named && formatterFor(named)?.format(date);
	if (!text) return -date.getTimezoneOffset();
	const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
	const hours = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour;
	return (
		Date.UTC(year, month - 1, day, hours, minute) / MINUTE_MS -
		Math.floor(date / MINUTE_MS)
	);
};

/** A date whose UTC fields are what a clock on the wall shows. */
export const onTheWall = (time, zone) =>
	new Date(new Date(time).getTime() + offsetAt(time, zone) * MINUTE_MS);

/** When the wall clock showed `wall`, in ms. As the clocks change, that is twice or never. */
export const timesShowing = (wall, zone) =>
	[...new Set([-DAY_MS, DAY_MS].map(step => offsetAt(Number(wall) + step, zone)))]
		.map(offset => wall - offset * MINUTE_MS)
		.filter(time => onTheWall(time, zone).getTime() === Number(wall));

/** As `2030-04-03`. */
export const dayOf = (time, zone) => onTheWall(time, zone).toISOString().slice(0, 10);

export const isSameDay = (a, b, zone) => dayOf(a, zone) === dayOf(b, zone);

/** When the device's day that is `days` after that of `time` begins, in ms. */
export const startOfDay = (time, days = 0) => {
	const midnight = onTheWall(time).setUTCHours(0, 0, 0, 0) + days * DAY_MS;
	// Some countries skip midnight itself.
	return timesShowing(midnight)[0] ?? midnight - offsetAt(midnight - DAY_MS) * MINUTE_MS;
};

/** Monday's start. */
export const startOfWeek = time =>
	startOfDay(time, -((onTheWall(time).getUTCDay() + 6) % 7));
