import { mapValues } from "es-toolkit";
import { accessChecks, lastCheck } from "./accessChecks.js";
import { dayChecks } from "./dayChecks.js";
import { expect, skipUnless } from "./expect.js";
import { deliveryCheck, jobChecks } from "./jobChecks.js";
import { withNamedCalls } from "./namedCalls.js";
import { createTestPhone } from "./testPhone.js";
import { uploadChecks } from "./uploadChecks.js";

const afterDelivery = check => context => {
	skipUnless(context.job, "It needs the delivery above.");
	return check(context);
};

export const CHECKS = {
	...accessChecks,
	...deliveryCheck,
	...mapValues(jobChecks, afterDelivery),
	...uploadChecks,
	...mapValues(dayChecks, afterDelivery),
	...lastCheck,
};

const TIMEOUT_SECONDS = 20;

const attempt = async (title, check) => {
	try {
		await check();
		return { title, verdict: "passed" };
	} catch ({ verdict = "failed", call, message, status }) {
		const detail =
			(call ? `${call}: ` : "") + message + (status ? ` (HTTP ${status})` : "");
		return { title, verdict, detail };
	}
};

/** The app only says that dispatch can't be reached. An operator needs to know why. */
const explainSilence = async (error, { address, download }) => {
	const cause = error.unanswered && (await download?.(address, {}).catch(why => why));
	if (!cause?.code) throw error;
	const hint = /CERT|UNABLE_TO_VERIFY/.test(cause.code)
		? "The service's certificate is not trusted, and a phone refuses it too"
		: "Nothing answers at this address";
	throw new Error(`${hint}: ${cause.message || cause.code}.`);
};

const signIn = async target => {
	const { credentials, testVehicleId, timeoutSeconds = TIMEOUT_SECONDS } = target;
	const timeoutMs = timeoutSeconds * 1000;
	const api = withNamedCalls(target.api, timeoutMs);
	const session = await api.login(credentials).catch(error => explainSilence(error, api));
	const ids = session.vehicles.map(vehicle => vehicle.id);
	const vehicleId = testVehicleId ?? ids[0];
	expect(ids.length > 0, "The sign-in lists no vehicles, so the driver can pick none.");
	expect(ids.includes(vehicleId), `The sign-in lists no vehicle "${vehicleId}".`);
	const link = { ...target, ...session, api, timeoutMs, vehicleId };
	return { ...link, phone: createTestPhone(link) };
};

/**
 * Runs the driver's side of the protocol, yielding `{title, verdict, detail?}` as it goes.
 * Files are fetched only if the target's `api` has a `download(url, headers)`.
 */
export async function* runChecks(target, checks = CHECKS) {
	let context;
	const start = async () => (context = await signIn(target));
	yield await attempt("The driver can sign in", start);
	if (!context) return;
	for (const [title, check] of Object.entries(checks)) {
		yield await attempt(title, () => check(context));
	}
}
