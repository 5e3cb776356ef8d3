const LATER = new Set([408, 429]);

/** What an HTTP status, or none, means for the thing that was sent. */
export const outcomeOf = status => {
	if (status === 200 || status === 201) return "stored";
	if (status === 401) return "unauthorised";
	return status >= 400 && status < 500 && !LATER.has(status) ? "refused" : "retry";
};

/** `message` is in a driver's words. There is no `status` if dispatch did not answer. */
export class ApiError extends Error {
	constructor(message, { status, retryAfterMs, reached = status !== undefined } = {}) {
		super(message);
		this.name = "ApiError";
		this.status = status;
		this.reached = reached;
		this.retryAfterMs = retryAfterMs;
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
		(outcomeOf(status) === "refused" ? "Dispatch refused this" : "Dispatch has a fault");
	return typeof detail === "string" && detail
		? `${reason}: ${detail.slice(0, DETAIL_LENGTH)}`
		: `${reason}.`;
};

export const statusError = (status, { detail, retryAfterMs } = {}) =>
	new ApiError(reasonFor(status, detail), { status, retryAfterMs });

export const unreachableError = () => new ApiError("Dispatch can't be reached.");

export const unreadableError = detail =>
	new ApiError(
		detail
			? `Dispatch's answer can't be read: ${detail}`
			: "Something other than dispatch answered, perhaps a Wi-Fi sign-in page.",
		{ reached: Boolean(detail) },
	);
