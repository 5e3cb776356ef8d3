import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";
import { formatWhen, lastTimeAt } from "../../../contract/words/times.js";
import { timeFault } from "../words/timeWords.js";
import { refuse, typedWith } from "./formFields.js";
import { readClockTime } from "./readTime.js";

// Further back, a time of day could as well be a slip for one that is yet to come.
const HOURS_BACK = 12;
const HOURS_AHEAD = 6;

const iso = time => new Date(time).toISOString();

/** A time of day at the stop, within its `timeLimits`. Answers it as a record's time. */
export const earlierTimeForm = (limits, now, timeZone) =>
	z.object({ time: typedWith(readClockTime) }).transform(({ time }, context) => {
		const [from, to] = [limits.from?.at, limits.to.at].map(Date.parse);
		const [past, ahead] = [to, to + HOURS_AHEAD * millisecondsInHour].map(latest =>
			lastTimeAt(time, latest, timeZone),
		);
		// Between two known times, one of the evening before is no slip.
		const earliest = limits.to.call && from ? from : to - HOURS_BACK * millisecondsInHour;
		const isInReach = past + millisecondsInMinute > earliest;
		const minute = isInReach ? past : ahead;
		const at = iso(
			from - minute < millisecondsInMinute ? Math.max(minute, from) : minute,
		);
		const fault =
			timeFault(at, limits, now, timeZone) ??
			(!isInReach && `Give a time from ${formatWhen(earliest, now, timeZone)} on.`);
		return fault ? refuse(context, fault, "time") : at;
	});
