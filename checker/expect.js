import { noop } from "es-toolkit";
import { meaningOfStatus } from "../contract/apiError.js";

/** Ends a check with that verdict. */
const unless = verdict => (condition, detail) => {
	if (!condition) throw Object.assign(new Error(detail), { verdict });
};

export const expect = unless("failed");

/** For an optional part. The detail says what it costs to do without. */
export const lacksUnless = unless("lacking");

/** For a check that cannot run. The detail says what it needs. */
export const skipUnless = unless("skipped");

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

export const failureOf = call => call.then(noop, error => error);

export const expectUnauthorised = async (what, call) => {
	const { status, message = "It was accepted." } = (await failureOf(call)) ?? {};
	expect(
		status === 401,
		`${what} must get 401. ${status ? `It got ${status}.` : message}`,
	);
};
