import assert from "node:assert/strict";
import { test } from "node:test";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { selectShouldTrack } from "../../store/thunks/positionThunks.js";
import { signOut } from "../../store/thunks/sessionThunks.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import { MINUTE, startShift } from "./support/world.js";

const trailAt = dispatcher =>
	dispatcher.getDriver("paid").statuses.map(({ activity }) => activity);

test("picking the open status again changes nothing, unless it has a new note", async () => {
	const { phone, dispatcher, pass } = await startShift();
	for (const note of ["", "", "Gate 3", "Gate 3", ""]) {
		await phone.dispatch(openStatus({ activity: ACTIVITY.waiting, note }));
		await pass(MINUTE);
	}
	assert.deepEqual(
		dispatcher.getDriver("paid").statuses.map(({ note }) => note),
		[undefined, "Gate 3"],
	);
});

test("signing out of a spare phone leaves the shift running on the cab's", async () => {
	const { phone: cab, addPhone, dispatcher, pass } = await startShift();
	const spare = addPhone();
	const visit = async options => {
		await spare.launch();
		await spare.signIn();
		await pass();
		await Promise.all([spare.dispatch(signOut(options)), pass(2 * MINUTE)]);
	};
	await cab.dispatch(openStatus({ activity: ACTIVITY.drivingLoaded }));
	await pass(MINUTE);

	await visit();
	assert.deepEqual(trailAt(dispatcher), [ACTIVITY.drivingLoaded]);
	assert.equal(cab.select(selectShouldTrack), true);

	await visit({ offDuty: true });
	assert.deepEqual(trailAt(dispatcher), [ACTIVITY.drivingLoaded, ACTIVITY.offDuty]);
});
