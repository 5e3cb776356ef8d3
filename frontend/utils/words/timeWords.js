import { attemptPlace } from "../../../contract/rules/place.js";
import { stopTitle } from "../../../contract/words/results.js";
import { formatWhen } from "../../../contract/words/times.js";

export const callTitle = ({ stop, attempt }) => stopTitle(attemptPlace(stop, attempt));

const describeLimit = ({ at, step, call }, now) =>
	`you ${step === "arrived" ? "arrived at" : "left"} ${callTitle(call)}, at ${formatWhen(at, now, call.stop.timeZone)}`;

/** Why a time by hand is outside its `timeLimits`, if it is. */
export const timeFault = (at, { from, to }, now, timeZone) => {
	if (at < from?.at) return `That is before ${describeLimit(from, now)}.`;
	if (at <= to.at) return undefined;
	return to.call
		? `That is after ${describeLimit(to, now)}.`
		: `Give a time up to ${formatWhen(to.at, now, timeZone)}.`;
};
