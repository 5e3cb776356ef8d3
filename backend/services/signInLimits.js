import { MemoryStore } from "express-rate-limit";
import { Refusal } from "../../desk/refusal.js";

const WINDOW_MINUTES = 5;

const limitsOn = ({ address, isProxy, username }) => [
	{ key: `from ${address} as ${username}`, most: 10 },
	// Out of one address's reach. It holds even if a proxy passes on forged addresses.
	{ key: `as ${username}`, most: 100 },
	// A proxy that names no client stands for everyone, so it is never blocked as a whole.
	...(isProxy ? [] : [{ key: `from ${address}`, most: 1000 }]),
];

const tooMany = retryAfterMs =>
	Object.assign(
		new Refusal(429, `Too many wrong sign-ins. Try again in ${WINDOW_MINUTES} minutes.`),
		{ retryAfterMs },
	);

/** Only failures count, since a whole fleet may share one address. */
export const createSignInLimits = () => {
	const failures = new MemoryStore();
	failures.init({ windowMs: WINDOW_MINUTES * 60_000 });

	return {
		refuseIfBlocked: async attempt => {
			for (const { key, most } of limitsOn(attempt)) {
				const { totalHits, resetTime } = (await failures.get(key)) ?? {};
				const waitMs = resetTime - Date.now();
				if (totalHits >= most && waitMs > 0) throw tooMany(waitMs);
			}
		},
		countFailure: attempt =>
			Promise.all(limitsOn(attempt).map(({ key }) => failures.increment(key))),
	};
};
