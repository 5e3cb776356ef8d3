import assert from "node:assert/strict";
import { test } from "node:test";
import { statusError, unreachableError } from "../../../contract/apiError.js";
import { KIND } from "../../../contract/vocabulary.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { sendNow } from "../../store/thunks/recordThunks.js";
import { fetchTemperatures } from "../../store/thunks/vehicleThunks.js";
import {
	DAY,
	HOUR,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	offlineShift,
	SECOND,
	startShift,
} from "./support/world.js";

const never = () => new Promise(() => {});
const only = ["sendRecords"];

const secondsBetweenTries = (phone, operation = "sendRecords") => {
	const tries = phone.requestsOf(operation).filter(({ args }) => args[1].length !== 0);
	const times = [...new Set(tries.map(({ time }) => time))];
	return times.slice(1).map((time, index) => Math.round((time - times[index]) / SECOND));
};

for (const [failure, fault] of Object.entries({
	"no network": { offline: true, only: undefined },
	"a lost reply": { loseReply: true, only: undefined },
	"an unreadable reply": { unreadable: true },
	408: { status: 408 },
	429: { status: 429 },
	500: { status: 500 },
	503: { status: 503 },
})) {
	for (const count of [1, 2, 8]) {
		test(`after ${failure}, ${count} waiting are retried after 5 s × 2^tries, at most 10 minutes`, async () => {
			const { api, phone, pass, receivedIds } = await startShift();
			api.setFault({ only, ...fault });
			const ids = await inTurn(count, phone.saveResult);
			await pass(31 * MINUTE);
			assert.deepEqual(
				secondsBetweenTries(phone),
				[5, 10, 20, 40, 80, 160, 320, 600, 600],
			);
			assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: count });

			api.setFault();
			await pass(10 * MINUTE);
			assert.deepEqual(receivedIds(KIND.result).sort(), ids);
			assert.deepEqual(phone.counts(), NOTHING_UNSENT);
		});
	}
}

const inLongBackoff = async () => {
	const world = await startShift();
	world.api.setFault({ status: 503, only });
	await world.phone.saveResult(1);
	await world.pass(12 * MINUTE);
	world.api.setFault();
	return world;
};

for (const [cue, give] of Object.entries({
	"Send now": phone => phone.dispatch(sendNow()),
	"a return to the foreground": phone => phone.connection.wake(),
	"a new record": phone => phone.saveResult(2),
	"the network's return": phone => [false, true].forEach(phone.connection.networkChanged),
})) {
	test(`${cue} cuts a long wait short`, async () => {
		const { phone, pass } = await inLongBackoff();
		await pass(SECOND);
		assert.equal(phone.counts().waiting, 1);
		await give(phone);
		await pass();
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	});
}

test("a success starts the waits again at 5 s", async () => {
	const { api, phone, pass } = await inLongBackoff();
	await pass(10 * MINUTE);
	phone.requests.length = 0;
	api.setFault({ status: 503, only });
	await phone.saveResult(2);
	await pass(16 * SECOND);
	assert.deepEqual(secondsBetweenTries(phone), [5, 10]);
});

for (const status of [408, 429]) {
	test(`a ${status}'s Retry-After is honoured, even on Send now`, async () => {
		const { api, phone, pass } = await startShift();
		api.setFault({ status, retryAfterMs: 90 * SECOND, only, times: 1 });
		await phone.saveResult(1);
		await pass(30 * SECOND);
		await phone.dispatch(sendNow());
		await pass(2 * MINUTE);
		assert.deepEqual(secondsBetweenTries(phone), [90]);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	});
}

test("an upload that succeeds meanwhile does not cancel a Retry-After", async () => {
	const { phone, pass, wait } = await startShift();
	const files = await inTurn(2, () => phone.keepFile());
	let isBusy = true;
	phone.network = async (operation, proceed, _token, media) => {
		if (operation !== "uploadMedia") return proceed();
		if (media.id === files[1].id) return wait(SECOND).then(() => proceed());
		if (!isBusy) return proceed();
		isBusy = false;
		throw statusError(429, { retryAfterMs: MINUTE });
	};
	await phone.saveResult(1, { files });
	await pass(2 * MINUTE);
	assert.deepEqual(secondsBetweenTries(phone, "uploadMedia"), [60]);
});

test("a Retry-After of a day waits 10 minutes", async () => {
	const { api, phone, pass } = await startShift();
	api.setFault({ status: 429, retryAfterMs: DAY, only, times: 1 });
	await phone.saveResult(1);
	await pass(HOUR);
	assert.deepEqual(secondsBetweenTries(phone), [600]);
});

test("the phone says online but the service is down for two hours; all stays pending, then arrives", async () => {
	const { api, phone, pass, receivedIds, dispatcher } = await startShift();
	api.setFault({ offline: true, only: ["sendRecords", "uploadMedia", "fetchChanges"] });
	phone.connection.networkChanged(true);
	const ids = await inTurn(4, async number => {
		const id = await phone.saveResult(number, { files: [await phone.keepFile()] });
		await phone.drive(60);
		await pass(30 * MINUTE);
		return id;
	});
	assert.deepEqual(phone.counts(), {
		...NOTHING_UNSENT,
		waiting: 4,
		waitingPositions: 240,
	});
	assert.equal(phone.state().phone.offline, true);

	api.setFault();
	await pass(10 * MINUTE);
	assert.deepEqual(receivedIds(KIND.result), ids);
	assert.equal(receivedIds(KIND.position).length, 240);
	assert.equal(dispatcher.getTransport("T1").files.length, 4);
	assert.equal(phone.state().phone.offline, false);
});

test("sending goes on while the phone wrongly says that it is offline", async () => {
	const { phone, pass } = await startShift();
	phone.connection.networkChanged(false);
	await phone.saveResult(1);
	await pass();
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

for (const areTimersFrozen of [false, true]) {
	test(`the clock goes back a day with items waiting${areTimersFrozen ? " and timers frozen" : ""}; the order holds, and no retry waits over 10 minutes`, async () => {
		const { api, phone, pass, receivedIds } = await startShift();
		api.setFault({ status: 503, only });
		const before = await inTurn(3, phone.saveResult);
		phone.clockSkewMs = -DAY;
		const after = await inTurn(3, number => phone.saveResult(3 + number));
		await phone.launch();
		await pass(HOUR);
		phone.clockSkewMs = -2 * DAY;
		phone.areTimersFrozen = areTimersFrozen;
		api.setFault();
		await pass(10 * MINUTE);
		if (areTimersFrozen) await phone.connection.exchange();
		assert.deepEqual(receivedIds(KIND.result), [...before, ...after]);
	});
}

test("when the network returns, a request that hangs on the old link is aborted and made again", async () => {
	const { phone, pass } = await startShift();
	phone.network = (operation, proceed) =>
		operation === "uploadMedia" ? never() : proceed();
	await phone.saveResult(1, { files: [await phone.keepFile()] });
	await pass();
	phone.connection.networkChanged(false);
	await phone.connection.fetchNow();
	phone.network = null;
	phone.connection.networkChanged(true);
	await pass();
	const signals = phone.requestsOf("uploadMedia").map(({ args }) => args[2].aborted);
	assert.deepEqual(signals, [true, false]);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("with timers frozen, a background task gets past a message that hangs on a dead socket", async () => {
	const { phone, pass } = await startShift();
	phone.isSocketDeaf = true;
	await phone.dispatch(sendMessage({ text: "On my way" }));
	await pass();
	assert.equal(phone.counts().waiting, 1);
	phone.areTimersFrozen = true;
	await phone.drive(1);
	await phone.connection.exchange();
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("with timers frozen, a background task retries once the wait has passed by the clock", async () => {
	const { api, phone, pass } = await offlineShift();
	api.setFault({ offline: true, only });
	await pass();
	phone.areTimersFrozen = true;
	await phone.drive(1);
	await phone.connection.exchange();
	api.setFault();
	await pass(4 * SECOND);
	await phone.connection.exchange();
	assert.equal(phone.counts().waitingPositions, 1);
	await pass(SECOND);
	await phone.connection.exchange();
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a hanging request is ended soon after a later one is answered, and goes again", async () => {
	const { phone, pass } = await startShift();
	phone.network = () => {
		phone.network = null;
		return never();
	};
	await phone.saveResult(1);
	await pass(5 * SECOND);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a service that takes 15 s over each batch, and none over an empty one, still gets everything", async () => {
	const { phone, pass, wait } = await startShift();
	phone.network = async (operation, proceed, _token, records) => {
		if (operation === "sendRecords" && records.length > 0) await wait(15 * SECOND);
		return proceed();
	};
	await phone.saveResult(1);
	await phone.drive(1000);
	await pass(10 * SECOND);
	assert.equal(phone.state().phone.offline, false);
	await pass(80 * SECOND);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a service that takes 15 s over everything gets a backlog in a few large batches", async () => {
	const { api, phone, pass } = await offlineShift();
	await phone.drive(2000);
	api.setFault({ delayMs: 15 * SECOND });
	await pass(4 * MINUTE);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a service that answers fetches and never a batch is not flooded with empty ones", async () => {
	const { phone, pass } = await startShift();
	phone.network = (operation, proceed) =>
		operation === "sendRecords" ? never() : proceed();
	await phone.saveResult(1);
	await pass(10 * MINUTE);
	const { length } = phone.requestsOf("sendRecords");
	assert.ok(length < 120, `${length} in 10 minutes`);
});

test("temperatures that the service takes 15 s to find arrive, whatever is answered meanwhile", async () => {
	const { api, phone, pass } = await startShift();
	api.setFault({ delayMs: 15 * SECOND, only: ["fetchTemperatures"] });
	const range = { from: "2030-05-10T00:00:00Z", to: "2030-05-11T00:00:00Z" };
	const fetched = phone.dispatch(fetchTemperatures({ vehicleId: "truck-1", ...range }));
	await pass(10 * SECOND);
	await phone.saveResult(1);
	await Promise.all([assert.doesNotReject(fetched), pass(10 * SECOND)]);
});

test("an answer ends a wait that the link caused, and not one for a service's errors", async () => {
	for (const [fault, waiting] of [
		[{ offline: true }, 0],
		[{ status: 503 }, 1],
	]) {
		const { api, phone, pass } = await startShift();
		api.setFault({ ...fault, only: ["sendRecords", "fetchChanges"] });
		await phone.saveResult(1);
		await pass(12 * MINUTE);
		api.setFault();
		await phone.connection.fetchNow();
		await pass(SECOND);
		assert.equal(phone.counts().waiting, waiting);
	}
});

test("photos that get no answer while records do follow the back-off", async () => {
	const { api, phone, pass } = await startShift();
	api.setFault({ breaksAfterBytes: 0, only: ["uploadMedia"] });
	const files = await inTurn(3, () => phone.keepFile({ sizeBytes: 300_000 }));
	await phone.saveResult(1, { files });
	await pass(HOUR);
	// The back-off has 11 tries in an hour, and each photo may have a few quick ones first.
	const tries = phone.requestsOf("uploadMedia").length;
	assert.ok(tries <= 3 * (11 + 6), `${tries} tries`);
});

test("a whole file that fits no stretch of signal leaves most of them unused, and goes soon after the signal holds", async () => {
	const { phone, pass, wait, clock } = await startShift({ offersUploadUrl: false });
	const start = clock.now;
	let spentMs = 0;
	phone.network = async (operation, proceed) => {
		const signalLeftMs = 8 * SECOND - ((clock.now - start) % (12 * SECOND));
		if (signalLeftMs <= 0) throw unreachableError();
		if (operation !== "uploadMedia") return proceed();
		spentMs += signalLeftMs;
		await wait(signalLeftMs);
		throw unreachableError();
	};
	await phone.saveResult(1, { files: [await phone.keepFile()] });
	await pass(15 * MINUTE);
	assert.ok(spentMs < 4 * MINUTE, `${spentMs} ms of 10 minutes of signal`);
	phone.network = null;
	await pass(90 * SECOND);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a phone that says that it is offline does not look for the link", async () => {
	const { api, phone, pass } = await startShift();
	api.setFault({ offline: true });
	phone.connection.networkChanged(false);
	await phone.saveResult(1);
	await pass(MINUTE);
	assert.equal(phone.requestsOf("sendRecords").length, 4);
});

test("the search for the link ends after two minutes, even while fetches are answered", async () => {
	const { api, phone, pass } = await startShift();
	api.setFault({ offline: true, only });
	await phone.saveResult(1);
	await pass(3 * MINUTE);
	phone.requests.length = 0;
	await pass(HOUR);
	assert.ok(phone.requests.length < 200, `${phone.requests.length} requests`);
});
