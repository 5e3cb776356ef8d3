import assert from "node:assert/strict";
import { selectTransport } from "../../../store/selectors/viewSelectors.js";
import { saveResult } from "../../../store/thunks/resultThunks.js";
import { acceptTransport } from "../../../store/thunks/transportThunks.js";
import { planOf } from "./plans.js";
import { MINUTE, NOTHING_UNSENT, offlineShift } from "./world.js";

export const [S1, S2, S3, S4] = [1, 2, 3, 4].map(n => ({
	transportId: "T1",
	stopId: `s${n}`,
}));

/** A time on the morning of the round, such as "06:02". */
export const at = time => `2030-05-17T${time}:00.000Z`;

/** The stops are `s1`, `s2`, …, each with the fields given for it. */
export const roundOf = (stops, fields) => {
	const plan = planOf({ stops: stops.length, tasks: 0, ...fields });
	return { ...plan, stops: plan.stops.map((stop, n) => ({ ...stop, ...stops[n] })) };
};

const progressOf = ({ status, hasProblems, stops }) => [
	status,
	hasProblems,
	stops.map(stop => [
		...[stop.status, stop.attempts, stop.problems, stop.changedAfterSigning],
		[...stop.tasks.flatMap(task => task.results), ...stop.damages, ...stop.extras].map(
			({ id, voided, afterDeparture }) => [id, voided, afterDeparture],
		),
	]),
];

/** A driver who has accepted these stops, and has no signal. The first tap is at 06:10. */
export const startRound = async (...stops) => {
	const world = await offlineShift({ plan: roundOf(stops) });
	const { phone, pass, dispatcher, clock } = world;
	const shown = () => phone.select(selectTransport, "T1");

	/** Each tap takes ten minutes. */
	const tap = async (...actions) => {
		for (const action of actions) {
			await phone.dispatch(action);
			await pass(10 * MINUTE - (clock.now % MINUTE));
		}
	};

	/** Restarts the app, gives it a signal, and answers the dispatcher's record, which must say the same. */
	const record = async () => {
		const before = progressOf(shown());
		await phone.launch();
		assert.deepEqual(progressOf(shown()), before);
		world.goOnline();
		await pass(10 * MINUTE);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
		const transport = dispatcher.getTransport("T1");
		assert.deepEqual([transport, shown()].map(progressOf), [before, before]);
		world.goOffline();
		return transport;
	};

	await tap(acceptTransport("T1"));
	return { ...world, tap, shown, record };
};

export const scan = (stopKey, taskId, value = taskId) =>
	saveResult(stopKey, { taskId, fields: { value, entry: "scanned" } });

export const labels = (...codes) =>
	codes.map(code => ({ id: code, kind: "barcode", expectedCode: code }));

export const SHUT = { reason: "Shut", reasonCode: "closed", closed: true };
