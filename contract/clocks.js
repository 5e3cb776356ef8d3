export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const UNITS = [
	["day", DAY_MS],
	["hour", 60 * MINUTE_MS],
	["minute", MINUTE_MS],
];

export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/* A clock's error is in ms, and positive when it is ahead of the service's. */

export const isClockWrong = errorMs => Math.abs(errorMs) > CLOCK_TOLERANCE_MS;

/** Such as "12 minutes fast". */
export const describeClockError = errorMs => {
	const size = Math.abs(errorMs);
	const [unit, ms] = UNITS.find(([, length]) => size >= 2 * length) ?? UNITS.at(-1);
	return `${Math.round(size / ms)} ${unit}s ${errorMs > 0 ? "fast" : "slow"}`;
};

/** As a reader would count them from the two times shown. */
export const minutesBetween = (from, to) =>
	Math.floor(Date.parse(to) / MINUTE_MS) - Math.floor(Date.parse(from) / MINUTE_MS);

/** Equal for one time, though a service may have dropped its milliseconds. */
export const secondOf = time => time?.slice(0, "YYYY-MM-DDTHH:mm:ss".length);
