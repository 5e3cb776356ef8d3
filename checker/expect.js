import { meaningOfStatus } from "../contract/apiError.js";

/** Thrown by a check that cannot run. The message says what it needs. */
export class Skipped extends Error {}

/** Thrown where a service does without an optional part. The message says what that costs. */
export class Lacking extends Error {}

export const lacksUnless = (condition, cost) => {
	if (!condition) throw new Lacking(cost);
};

export const skipUnless = (condition, need) => {
	if (!condition) throw new Skipped(need);
};

export const expect = (condition, fault) => {
	if (!condition) throw new Error(fault);
};

const worded = ({ status, error }) => (error ? `${status} (${error})` : status);

export const expectStored = (what, result) =>
	expect(
		meaningOfStatus(result.status) === "stored",
		`${what} got ${worded(result)}, not 201.`,
	);

export const expectStatus = (what, result, status) =>
	expect(result.status === status, `${what} got ${worded(result)}, not ${status}.`);

export const isRefused = ({ status }) => meaningOfStatus(status) === "refused";

export const expectRefused = (what, result) =>
	expect(isRefused(result), `${what} got ${worded(result)}, not a 4xx.`);

export const expectUnauthorised = async (what, call) => {
	const error = await call.then(
		() => new Error("It was accepted."),
		failure => failure,
	);
	const outcome = error.status ? `It got ${error.status}.` : error.message;
	expect(error.status === 401, `${what} must get 401. ${outcome}`);
};
