import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { LIMITS } from "../../contract/limits.js";
import { usernameKey } from "../services/authService.js";

const WINDOW_MINUTES = 5;

const limitFailures = (limit, keyOf) =>
	rateLimit({
		windowMs: WINDOW_MINUTES * 60_000,
		limit,
		skipSuccessfulRequests: true,
		keyGenerator: req => keyOf(ipKeyGenerator(req.ip), req),
		message: {
			error: `Too many wrong sign-ins. Try again in ${WINDOW_MINUTES} minutes.`,
		},
	});

const usernameIn = ({ body }) =>
	["string", "number"].includes(typeof body?.username)
		? usernameKey(String(body.username)).slice(0, LIMITS.nameLength)
		: "";

/** Only failures count, since a whole fleet may share one address. */
export const signInLimits = () => [
	limitFailures(10, (address, req) => `${address} ${usernameIn(req)}`),
	limitFailures(1000, address => address),
];
