const DATE_HEADER_STEP_MS = 1000;

/**
 * The phone's clock error, given one more reply. The service dated it at some moment
 * between `askedAt` and `answeredAt`, so a slow reply proves little: the error that was
 * known stays while it fits, and a clock that may be right counts as right.
 */
export const clockErrorAfter = (knownMs, { askedAt, answeredAt, serviceTime }) => {
	if (serviceTime === undefined || answeredAt < askedAt) return knownMs;
	const least = askedAt - serviceTime - DATE_HEADER_STEP_MS;
	const most = answeredAt - serviceTime;
	const fits = ms => ms >= least && ms <= most;
	return [knownMs, 0].find(fits) ?? askedAt - serviceTime;
};
