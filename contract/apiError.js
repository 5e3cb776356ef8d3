const LATER = new Set([408, 429]);

/** What an HTTP status, or none, means for the thing that was sent. */
export const meaningOfStatus = status => {
	if (status === 200 || status === 201) return "stored";
	if (status === 401) return "unauthorised";
	return status >= 400 && status < 500 && !LATER.has(status) ? "refused" : "retry";
};

/**
 * `message` is in a driver's words. There is no `status` if dispatch did not answer.
 * `unanswered` says that nothing did, and `intercepted` that the status is another's.
 */
export class ApiError extends Error {
	constructor(message, { status, reached = status !== undefined, ...details } = {}) {
		super(message);
		Object.assign(this, { name: "ApiError", status, reached }, details);
	}
}

const REASONS = {
	401: "The sign-in was not accepted",
	403: "Dispatch does not allow this",
	404: "Dispatch does not know this",
	408: "The connection was too slow",
	413: "It is too large for dispatch",
	429: "Dispatch is busy",
};
const DETAIL_LENGTH = 300;

export const reasonFor = (status, detail) => {
	const reason =
		REASONS[status] ??
		(meaningOfStatus(status) === "refused"
			? "Dispatch refused this"
			: "Dispatch has a fault");
	return typeof detail === "string" && detail
		? `${reason}: ${detail.slice(0, DETAIL_LENGTH)}`
		: `${reason}.`;
};

export const statusError = (status, { detail, retryAfterMs } = {}) =>
	new ApiError(reasonFor(status, detail), { status, retryAfterMs });

/** A 4xx without the protocol's JSON, as from a proxy. */
export const interceptedError = status =>
	new ApiError(
		status === 413
			? reasonFor(status)
			: `Something on the way to dispatch answered with error ${status}.`,
		{ status, intercepted: true },
	);

/** Whether sending the same again is of no use. What is too large is so whoever says it. */
export const isRefusal = ({ status, intercepted }) =>
	meaningOfStatus(status) === "refused" && (!intercepted || status === 413);

export const unreachableError = () =>
	new ApiError("Dispatch can't be reached.", { unanswered: true });

export const unreadableError = detail =>
	new ApiError(
		detail
			? `Dispatch's answer can't be read: ${detail}`
			: "Something other than dispatch answered, perhaps a Wi-Fi sign-in page.",
		{ reached: Boolean(detail) },
	);
