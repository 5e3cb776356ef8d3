import { Refusal } from "../../desk/refusal.js";

export const notFound = req => {
	throw new Refusal(404, `There is no ${req.method} ${req.path} here.`);
};

/** The status and sentence for an error. A fault of ours is logged, and not described. */
export const describeError = error => {
	if (error.status >= 400 && error.status < 500) {
		return { status: error.status, error: error.message };
	}
	console.error(error);
	return { status: 500, error: "The service could not do this. Try again." };
};

export const answerErrors = (error, _req, res, next) => {
	if (res.headersSent) return next(error);
	const { status, ...body } = describeError(error);
	if (error.retryAfterMs) res.set("Retry-After", Math.ceil(error.retryAfterMs / 1000));
	res.status(status).type("json").json(body);
};
