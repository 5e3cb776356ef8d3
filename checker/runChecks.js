import { accessChecks, lastCheck } from "./accessChecks.js";
import { dayChecks } from "./dayChecks.js";
import { expect, Lacking, Skipped } from "./expect.js";
import { jobChecks } from "./jobChecks.js";
import { named, withNamedCalls } from "./namedCalls.js";
import { createTestPhone } from "./testPhone.js";
import { uploadChecks } from "./uploadChecks.js";

export const CHECKS = {
	...accessChecks,
	...jobChecks,
	...uploadChecks,
	...dayChecks,
	...lastCheck,
};

const TIMEOUT_SECONDS = 20;

const verdictOn = error => {
	if (error instanceof Skipped) return "skipped";
	return error instanceof Lacking ? "lacking" : "failed";
};

const attempt = async (title, check) => {
	try {
		await check();
		return { title, verdict: "passed" };
	} catch (error) {
		const call = error.call ? `${error.call}: ` : "";
		const status = error.status ? ` (HTTP ${error.status})` : "";
		return { title, verdict: verdictOn(error), detail: call + error.message + status };
	}
};

/** The app only says that dispatch can't be reached. An operator needs to know why. */
const explainSilence = async (error, { api, download }) => {
	const cause = error.unanswered && (await download?.(api.address, {}).catch(why => why));
	if (!cause?.code) throw error;
	const hint = /CERT|UNABLE_TO_VERIFY/.test(cause.code)
		? "The service's certificate is not trusted, and a phone refuses it too"
		: "Nothing answers at this address";
	throw new Error(`${hint}: ${cause.message || cause.code}.`);
};

const signIn = async ({
	credentials,
	transportId,
	testVehicleId,
	timeoutSeconds = TIMEOUT_SECONDS,
	...target
}) => {
	const timeoutMs = timeoutSeconds * 1000;
	const api = withNamedCalls(target.api, timeoutMs);
	const download =
		target.download &&
		((url, headers) => named(`GET ${url}`, target.download(url, headers), timeoutMs));
	const session = await api
		.login(credentials)
		.catch(error => explainSilence(error, { api, download }));
	const ids = session.vehicles.map(vehicle => vehicle.id);
	const vehicleId = testVehicleId ?? ids[0];
	expect(ids.length > 0, "The sign-in lists no vehicles, so the driver can pick none.");
	expect(ids.includes(vehicleId), `The sign-in lists no vehicle "${vehicleId}".`);
	const isTestVehicle = testVehicleId !== undefined;
	const link = { ...session, api, download, timeoutMs, vehicleId };
	const phone = createTestPhone(link);
	return { ...link, phone, credentials, transportId, isTestVehicle };
};

/** Runs the driver's side of the protocol, yielding `{title, verdict, detail?}` as it goes. */
export async function* runChecks(target, checks = CHECKS) {
	let context;
	yield await attempt(
		"The driver can sign in",
		async () => (context = await signIn(target)),
	);
	if (!context) return;
	for (const [title, check] of Object.entries(checks)) {
		yield await attempt(title, () => check(context));
	}
}
