import { accessChecks, lastCheck } from "./accessChecks.js";
import { additionChecks } from "./additionChecks.js";
import { expect, Lacking, Skipped } from "./expect.js";
import { named, withNamedCalls } from "./namedCalls.js";
import { recordChecks } from "./recordChecks.js";
import { createTestJob } from "./testJob.js";
import { createTestPhone } from "./testPhone.js";
import { uploadChecks } from "./uploadChecks.js";
import { workChecks } from "./workChecks.js";

const CHECKS = {
	...accessChecks,
	...recordChecks,
	...uploadChecks,
	...workChecks,
	...additionChecks,
	...lastCheck,
};

const TIMEOUT_SECONDS = 20;

const outcomeOfError = error => {
	if (error instanceof Skipped) return "skipped";
	return error instanceof Lacking ? "lacking" : "failed";
};

const attempt = async (title, check) => {
	try {
		await check();
		return { title, outcome: "passed" };
	} catch (error) {
		const call = error.call ? `${error.call}: ` : "";
		const status = error.status ? ` (HTTP ${error.status})` : "";
		return {
			title,
			outcome: outcomeOfError(error),
			detail: call + error.message + status,
		};
	}
};

const signIn = async ({
	credentials,
	testVehicleId,
	timeoutSeconds = TIMEOUT_SECONDS,
	...target
}) => {
	const timeoutMs = timeoutSeconds * 1000;
	const api = withNamedCalls(target.api, timeoutMs);
	const download =
		target.download &&
		((url, headers) => named(`GET ${url}`, target.download(url, headers), timeoutMs));
	const session = await api.login(credentials);
	const ids = session.vehicles.map(vehicle => vehicle.id);
	const vehicleId = testVehicleId ?? ids[0];
	expect(ids.length > 0, "The sign-in lists no vehicles, so the driver can pick none.");
	expect(ids.includes(vehicleId), `The sign-in lists no vehicle "${vehicleId}".`);
	const phone = createTestPhone(api, session, vehicleId);
	const isTestVehicle = testVehicleId !== undefined;
	const context = {
		...session,
		api,
		credentials,
		download,
		timeoutMs,
		phone,
		vehicleId,
		isTestVehicle,
	};
	return { ...context, job: createTestJob(context) };
};

/** Runs the driver's side of the protocol, yielding `{title, outcome, detail?}` as it goes. */
export async function* runChecks(target) {
	let context;
	yield await attempt(
		"The driver can sign in",
		async () => (context = await signIn(target)),
	);
	if (!context) return;
	for (const [title, check] of Object.entries(CHECKS)) {
		yield await attempt(title, () => check(context));
	}
}
