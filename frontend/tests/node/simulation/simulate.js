import assert from "node:assert/strict";
import fc from "fast-check";
import { selectUnsent } from "../../../store/selectors/outboxSelectors.js";
import { retryFailed } from "../../../store/thunks/recordThunks.js";
import { endSession } from "../../../store/thunks/sessionThunks.js";
import { planOf } from "../support/plans.js";
import { MINUTE, PLATFORMS } from "../support/world.js";
import { checkAllArrived, checkNothingFlippedBack, checkPhoneAgrees } from "./checks.js";
import { createRun } from "./run.js";
import { anyStep, DRIVERS, takeStep, TRANSPORT_IDS } from "./steps.js";

const MOST_STEPS = 60;

const begin = async run => {
	run.dispatcher.updateDriver("noreject", { allowRouteReject: true });
	for (const id of TRANSPORT_IDS)
		run.dispatcher.putTransport(planOf({ id, stops: 2, tasks: 2 }));
	run.launch();
	await run.pass();
	run.signIn("paid");
	await run.pass();
};

/** The mishaps end. Each driver signs in again, and taps Retry for what was refused. */
const recover = async (run, { relaunch }) => {
	const { api, phone, pass } = run;
	run.killAfter(Infinity);
	run.failStorage({ steps: 0 });
	run.slowStorage(0);
	api.setFault();
	if (relaunch || !phone.life.isAlive) run.launch();
	await pass(11 * MINUTE);
	if (phone.state().phone.unreadableRows.outbox) run.launch();
	else if (run.isOnDuty())
		assert.equal(
			phone.counts().waiting + phone.counts().waitingPositions,
			0,
			"Sending has stalled",
		);
	await pass();

	// The driver who is signed in comes first, while the phone's copy is still the old one.
	const usernames = [...new Set([run.driverId() ?? DRIVERS[0], ...DRIVERS])];
	for (const username of usernames) {
		if (username !== run.driverId()) await phone.dispatch(endSession());
		run.signIn(username);
		await pass();
		const unsent = phone.select(selectUnsent).flatMap(entry => entry.ids);
		await phone.dispatch(retryFailed(unsent));
		await pass(2 * MINUTE);
		// After a restore, the truck lacks a driver's work until they have signed in.
		checkPhoneAgrees(run, { isTruckWhole: !run.office || username === usernames.at(-1) });
	}
};

const play = async ({ platform, steps, relaunch }, plantFault) => {
	const run = createRun({ platform, plantFault });
	await begin(run);
	for (const step of steps) {
		if (!run.phone.life.isAlive) run.launch();
		await takeStep(run, step);
		if (step.at(-1) > 0) await run.pass(step.at(-1));
		checkNothingFlippedBack(run);
	}
	await recover(run, { relaunch });
	await checkAllArrived(run);
};

const anySchedule = fc.record({
	platform: fc.constantFrom(...PLATFORMS),
	steps: fc.array(anyStep, { maxLength: MOST_STEPS, size: "max" }),
	relaunch: fc.boolean(),
});

/** Rejects with the shortest failing schedule. `plantFault(phone)` runs at each launch. */
export const simulate = ({ plantFault, ...options }) =>
	fc.assert(
		fc.asyncProperty(anySchedule, schedule => play(schedule, plantFault)),
		{ includeErrorInReport: true, ...options },
	);
