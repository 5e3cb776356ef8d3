import assert from "node:assert/strict";
import { test } from "node:test";
import { latestOutcome } from "../../../contract/tests/latestOutcome.js";
import { KIND } from "../../../contract/vocabulary.js";
import { createFakeApi } from "../../services/fakeApi.js";
import { selectStatuses, selectStop } from "../../store/selectors/viewSelectors.js";
import { saveResult } from "../../store/thunks/resultThunks.js";
import { correctStatus, openStatus } from "../../store/thunks/statusThunks.js";
import {
	arriveAtStop,
	departFromStop,
	undoStep,
} from "../../store/thunks/visitThunks.js";
import { labels, roundOf, S1, scan, SHUT, startRound } from "./support/round.js";
import { createRuleFreeApi } from "./support/ruleFreeApi.js";
import { HOUR, MINUTE, startShift } from "./support/world.js";

const CRATES = {
	kind: "unload",
	tasks: [{ id: "count", kind: "quantity", expectedNumber: 10 }],
};

const count = (number, id) => saveResult(S1, { id, taskId: "count", fields: { number } });

const outcomesAt = dispatcher =>
	dispatcher
		.records("paid")
		.flatMap(({ kind, payload: { outcome } }) => (outcome ? { kind, ...outcome } : []));

test("each tap that changes a finished stop's outcome sends it once, and no other tap does", async () => {
	const { tap, record, dispatcher } = await startRound({
		kind: "unload",
		tasks: labels("A", "B"),
	});
	await tap(arriveAtStop(S1), scan(S1, "A"), scan(S1, "B"), departFromStop(S1));
	await tap(
		openStatus({ activity: "break" }),
		undoStep(S1, "arrived", { withResults: true }),
	);
	await tap(departFromStop(S1, SHUT));
	await record();
	assert.deepEqual(
		outcomesAt(dispatcher).map(({ kind, version, state, goods, attempts }) => [
			...[kind, version, state],
			goods.map(line => line.handedOver),
			attempts.map(({ departedAt }) => Boolean(departedAt)),
		]),
		[
			[KIND.result, 1, "served", [1, 1], [false]],
			[KIND.departed, 2, "served", [1, 1], [true]],
			[KIND.undone, 3, "open", [0, 0], []],
			[KIND.departed, 4, "not_served", [0, 0], [true]],
		],
	);
});

test("taps in quick succession each count the one before, and a repeated save is still one record", async () => {
	const { phone, newId, tap, record, dispatcher } = await startRound({
		tasks: [...labels("A", "B"), ...CRATES.tasks],
	});
	const id = newId();
	await tap(arriveAtStop(S1));
	await Promise.all(
		[scan(S1, "A"), scan(S1, "B"), count(10, id), count(10, id)].map(phone.dispatch),
	);
	await record();
	assert.deepEqual(
		outcomesAt(dispatcher).map(({ version, goods }) => [
			version,
			goods.map(line => line.handedOver),
		]),
		[[1, [1, 1, 10]]],
	);
	assert.equal(
		dispatcher.records("paid").filter(({ kind }) => kind === KIND.result).length,
		3,
	);
});

for (const [service, createApi] of Object.entries({
	"the bundled service": createFakeApi,
	"a service with no rules": createRuleFreeApi,
})) {
	test(`a corrected wait is an outcome too, and a restart or a new phone counts on, with ${service}`, async () => {
		const { phone, addPhone, pass, dispatcher } = await startShift({
			plan: roundOf([CRATES]),
			createApi,
		});
		await phone.dispatch(arriveAtStop(S1));
		await pass(30 * MINUTE);
		await phone.dispatch(count(10));
		await phone.dispatch(departFromStop(S1));
		await pass(HOUR);
		await phone.launch();
		await phone.dispatch(
			correctStatus(phone.select(selectStatuses)[0], { activity: "waiting" }),
		);
		await pass(HOUR);

		const next = addPhone();
		await next.launch();
		await next.signIn();
		await pass(MINUTE);
		await next.dispatch(count(6));
		await pass(MINUTE);
		assert.deepEqual(
			outcomesAt(dispatcher).map(({ kind, version, attempts, goods }) => [
				kind,
				version,
				attempts[0].waitedMin,
				goods[0].handedOver,
			]),
			[
				[KIND.result, 1, 0, 10],
				[KIND.departed, 2, 0, 10],
				[KIND.statusOpened, 3, 30, 10],
				[KIND.result, 4, 30, 6],
			],
		);
	});

	test(`a driver who takes over knows how long the one before waited, with ${service}`, async () => {
		const plan = roundOf([CRATES, {}]);
		const { phone, addPhone, pass, dispatcher } = await startShift({ plan, createApi });
		await phone.dispatch(openStatus({ activity: "waiting" }));
		await phone.dispatch(arriveAtStop(S1));
		await pass(35 * MINUTE);
		await phone.dispatch(departFromStop(S1, SHUT));
		await pass(MINUTE);
		dispatcher.putTransport({ ...plan, driverId: "noreject" });
		const next = addPhone();
		await next.launch();
		await next.signIn("noreject");
		await pass(MINUTE);
		const { version, waits } = next.select(selectStop, S1).lastOutcome;
		assert.deepEqual([version, waits.map(({ waitedMin }) => waitedMin)], [1, [35]]);
	});
}

test("a correction stands though a restore has taken the plan's revision back", async () => {
	const plan = roundOf([CRATES]);
	const { api, phone, pass, dispatcher } = await startShift({ plan });
	const restore = api.backUp();
	dispatcher.putTransport({ ...plan, notes: "Gate 2" });
	await pass(MINUTE);
	for (const action of [arriveAtStop(S1), count(10)]) await phone.dispatch(action);
	await pass(HOUR);
	restore();
	await pass(HOUR);
	await phone.dispatch(count(6));
	await pass(MINUTE);
	assert.equal(latestOutcome(dispatcher.records("paid")).goods[0].handedOver, 6);
});

for (const [scanned, sent] of [
	[["A"], [[1, "not_served", [0], 20]]],
	[
		["A", "B"],
		[
			[1, "served", [1, 1], 0],
			[2, "served", [1, 1], 20],
		],
	],
]) {
	test(`leaving a stop that dispatch removed after ${scanned.length} of its 2 labels tells the wait, and hands over no more`, async () => {
		const plan = roundOf([{ kind: "unload", tasks: labels("A", "B") }, {}]);
		const { phone, pass, dispatcher } = await startShift({ plan });
		await phone.dispatch(arriveAtStop(S1));
		for (const code of scanned) await phone.dispatch(scan(S1, code));
		await pass(MINUTE);
		await phone.dispatch(openStatus({ activity: "waiting" }));
		await pass(10 * MINUTE);
		dispatcher.putTransport({ ...plan, stops: plan.stops.slice(1) });
		await pass(10 * MINUTE);
		await phone.dispatch(departFromStop(S1));
		await pass(MINUTE);
		assert.deepEqual(
			outcomesAt(dispatcher).map(({ version, state, goods, attempts }) => [
				version,
				state,
				goods.map(line => line.handedOver),
				attempts[0].waitedMin,
			]),
			sent,
		);
		const { onBoard } = dispatcher.getTransport("T1");
		assert.deepEqual(
			onBoard.flatMap(({ code }) => code ?? []),
			scanned.length < 2 ? scanned : [],
		);
	});
}

test("closing the largest stop sends one small outcome", async () => {
	const codes = Array.from({ length: 500 }, (_, n) => `${n}`.padStart(60, "0"));
	const { tap, record, dispatcher } = await startRound({
		kind: "unload",
		tasks: labels(...codes),
	});
	await tap(departFromStop(S1, SHUT));
	await record();
	const outcomes = outcomesAt(dispatcher);
	assert.deepEqual(
		outcomes.map(({ state }) => state),
		["not_served"],
	);
	assert.ok(JSON.stringify(outcomes[0]).length < 4200);
});
