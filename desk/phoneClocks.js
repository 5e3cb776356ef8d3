import { CLOCK_TOLERANCE_MS, isClockWrong } from "../contract/clocks.js";
import { KIND } from "../contract/vocabulary.js";

// A batch is dated as it sets out, and may then crawl at 16 kbit/s.
const SLOWEST_BYTES_PER_MS = 2;
const WEEKS_MS = 14 * 24 * 3_600_000;

/** How wrong the sender's clock is, if that is more than the way here can explain. */
const clockErrorOfBatch = ({ sentAt, records }, receivedAt) => {
	const errorMs = Date.parse(sentAt) - Date.parse(receivedAt);
	if (!isClockWrong(errorMs)) return undefined;
	const onTheWayMs = JSON.stringify(records).length / SLOWEST_BYTES_PER_MS;
	return errorMs > 0 || errorMs + onTheWayMs < -CLOCK_TOLERANCE_MS ? errorMs : undefined;
};

/** Answers, for each record of a batch, the error of the clock that dated it if that was wrong. */
export const clockJudge = (batch, receivedAt) => {
	const errorMs = clockErrorOfBatch(batch, receivedAt);
	return ({ kind, at }) => {
		const aheadMs = Date.parse(at) - Date.parse(receivedAt);
		// By its own clock it is from the future, or by that alone weeks old: the clock was set since.
		const ageMs = errorMs - aheadMs;
		const wasSetSince = ageMs < 0 || (ageMs > WEEKS_MS && -aheadMs < WEEKS_MS);
		// The app dates a message by the service's clock.
		if (errorMs !== undefined && !wasSetSince && kind !== KIND.message) return errorMs;
		return aheadMs > CLOCK_TOLERANCE_MS ? aheadMs : undefined;
	};
};

export const trueMs = ({ at, clockErrorMs = 0 }) => Date.parse(at) - clockErrorMs;

/** A time from a phone, by the service's clock. Nothing has happened later than `now`. */
export const trueTime = (time, { clockErrorMs = 0 }, now) =>
	new Date(Math.min(Date.parse(time) - clockErrorMs, now)).toISOString();
