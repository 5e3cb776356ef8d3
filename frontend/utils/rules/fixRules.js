import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";

// Worse than this, a fix names a district and not a place.
const LARGEST_RADIUS_METRES = 500;
// GPS counts its weeks up to here, and an old receiver then starts again from nothing.
const ROLLOVER_MS = 1024 * millisecondsInWeek;
const WILDLY_OFF_MS = 30 * millisecondsInDay;

const timeOf = ({ time }, now) => {
	if (time - now > WILDLY_OFF_MS) return now;
	return time + Math.round((now - time) / ROLLOVER_MS) * ROLLOVER_MS;
};

// Receivers say 0, 0 for "nowhere", and iOS marks an invalid fix with a negative radius.
const isUsable = ({ lat, lon, accuracyM = 0 }) =>
	Math.abs(lat) <= 90 &&
	Math.abs(lon) <= 180 &&
	(lat !== 0 || lon !== 0) &&
	accuracyM >= 0 &&
	accuracyM <= LARGEST_RADIUS_METRES;

/** The fix with its date put right, or null if there is none or it cannot be true. */
export const believe = (fix, now) => {
	if (!fix || !isUsable(fix)) return null;
	const time = timeOf(fix, now);
	return Math.abs(now - time) <= WILDLY_OFF_MS ? { ...fix, time } : null;
};

/** What a record says of a fix. */
export const positionOf = ({ lat, lon, accuracyM }) =>
	accuracyM === undefined ? { lat, lon } : { lat, lon, accuracyM };
