import { accessChecks, lastCheck } from "./accessChecks.js";
import { expect, Skipped } from "./expect.js";
import { recordChecks } from "./recordChecks.js";
import { createTestPhone } from "./testPhone.js";
import { uploadChecks } from "./uploadChecks.js";
import { workChecks } from "./workChecks.js";

const CHECKS = {
	...accessChecks,
	...recordChecks,
	...uploadChecks,
	...workChecks,
	...lastCheck,
};

const attempt = async (title, check) => {
	try {
		await check();
		return { title, outcome: "passed" };
	} catch (error) {
		const outcome = error instanceof Skipped ? "skipped" : "failed";
		const status = error.status ? ` (HTTP ${error.status})` : "";
		return { title, outcome, detail: error.message + status };
	}
};

const signIn = async ({ api, credentials, testVehicleId, download }) => {
	const session = await api.login(credentials);
	const ids = session.vehicles.map(vehicle => vehicle.id);
	const vehicleId = testVehicleId ?? ids[0];
	expect(ids.length > 0, "The sign-in lists no vehicles, so the driver can pick none.");
	expect(ids.includes(vehicleId), `The sign-in lists no vehicle "${vehicleId}".`);
	const phone = createTestPhone(api, session, vehicleId);
	const isTestVehicle = testVehicleId !== undefined;
	return { ...session, api, credentials, download, phone, vehicleId, isTestVehicle };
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
