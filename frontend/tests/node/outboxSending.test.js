import assert from "node:assert/strict";
import { test } from "node:test";
import { statusError } from "../../../contract/apiError.js";
import { LIMITS } from "../../../contract/limits.js";
import { KIND } from "../../../contract/vocabulary.js";
import { selectSyncState, selectUnsent } from "../../store/selectors/outboxSelectors.js";
import { selectTransport } from "../../store/selectors/viewSelectors.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { retryFailed } from "../../store/thunks/recordThunks.js";
import { acceptTransport, rejectTransport } from "../../store/thunks/transportThunks.js";
import { FIRST_STOP, planOf } from "./support/plans.js";
import {
	HOUR,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	offlineShift,
	SECOND,
	startShift,
} from "./support/world.js";

const failures = phone => phone.select(selectUnsent).map(entry => entry.failure);
const syncStateOfTask = (phone, number) =>
	phone.select(selectSyncState, { ...FIRST_STOP, taskId: `s1-${number}` });

/** `answer(records, proceed)` stands in for the service's answer to a batch. */
const answerBatches = (phone, answer) => {
	phone.network = (operation, proceed, token, records) =>
		operation === "sendRecords"
			? answer(records, sent => proceed(token, sent))
			: proceed();
};

const failBatches = (phone, status, isAtFault) =>
	answerBatches(phone, async (records, proceed) => {
		if (isAtFault(records)) throw statusError(status);
		return proceed(records);
	});

const holding = ids => records => records.some(({ id }) => ids.includes(id));

const answerEach = (phone, statusOf) =>
	answerBatches(phone, async (records, proceed) => [
		...(await proceed(records.filter(record => !statusOf(record)))),
		...records
			.filter(statusOf)
			.map(record => ({ id: record.id, status: statusOf(record) })),
	]);

const backlogOf200 = async () => {
	const world = await offlineShift({ plan: planOf({ tasks: 200 }) });
	return { ...world, ids: await inTurn(200, world.phone.saveResult) };
};

test("an upload gets 413, then 500, then 201; it is failed with the reason, pending after Retry, then sent", async () => {
	const { api, phone, pass, dispatcher } = await startShift();
	const photo = await phone.keepFile();
	api.setFault({ status: 413, only: ["uploadMedia"] });
	const id = await phone.saveResult(1, { files: [photo] });
	await pass(HOUR);
	assert.equal(phone.requestsOf("uploadMedia").length, 1);
	await phone.launch();
	assert.equal(syncStateOfTask(phone, 1), "failed");
	assert.deepEqual(failures(phone), ["It is too large for dispatch."]);

	api.setFault({ status: 500, only: ["uploadMedia"] });
	await phone.dispatch(retryFailed(id));
	await pass(SECOND);
	assert.equal(syncStateOfTask(phone, 1), "pending");

	api.setFault();
	await pass(5 * SECOND);
	assert.equal(syncStateOfTask(phone, 1), "sent");
	assert.equal(dispatcher.getMedia(photo.id).size, photo.sizeBytes);
});

test("a signature taken after 1,000 positions and a photo arrives before them", async () => {
	const { api, phone, pass } = await offlineShift();
	await phone.saveResult(1, { files: [await phone.keepFile()] });
	await phone.drive(1000);
	const signature = await phone.keepFile({ isSignature: true });
	await phone.saveResult(2, { files: [signature] });
	await pass();
	phone.requests.length = 0;
	api.setFault({ delayMs: 10 * SECOND });
	await pass(MINUTE);

	const uploads = phone.requests.filter(
		({ operation, args }) => operation !== "fetchChanges" && args[1].length !== 0,
	);
	const described = uploads.map(({ args: [, sent], time }) => [
		sent[0]?.kind ?? (sent.id === signature.id ? "signature" : "photo"),
		(time - uploads[0].time) / SECOND,
	]);
	assert.deepEqual(described.slice(0, 3), [
		[KIND.result, 0],
		["signature", 10],
		[KIND.position, 20],
	]);
	assert.equal(
		described.findIndex(([what]) => what === "photo"),
		described.length - 1,
	);
});

test("a new record and its signature do not wait for an upload", async () => {
	const { phone, pass, wait } = await startShift();
	const photo = await phone.keepFile({ sizeBytes: 1_000_000 });
	phone.network = async (_operation, proceed, _token, sent) => {
		if (sent.id === photo.id) await wait(HOUR);
		return proceed();
	};
	await phone.saveResult(1, { files: [photo] });
	await pass(SECOND);
	await phone.saveResult(2, { files: [await phone.keepFile({ isSignature: true })] });
	await pass();
	assert.deepEqual(
		[1, 2].map(task => syncStateOfTask(phone, task)),
		["pending", "sent"],
	);
});

test("a waiting photo's file has gone; that photo fails with a clear reason and the rest go", async () => {
	const { phone, pass, goOnline } = await offlineShift();
	const photos = await inTurn(3, () => phone.keepFile());
	await inTurn(3, number => phone.saveResult(number, { files: [photos[number - 1]] }));
	await phone.files.remove(photos[0].name);
	goOnline();
	await pass(MINUTE);
	assert.deepEqual(failures(phone), ["The file is no longer on this phone."]);
	assert.deepEqual(
		[1, 2, 3].map(task => syncStateOfTask(phone, task)),
		["failed", "sent", "sent"],
	);

	await phone.saveResult(1, { files: [await phone.keepFile()] });
	await pass();
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

for (const [how, refuse] of Object.entries({
	"in the batch's results": (phone, id) =>
		answerEach(phone, record => record.id === id && 422),
	"with its whole batch": (phone, id) => failBatches(phone, 400, holding([id])),
})) {
	test(`one malformed record among 200 is refused ${how}; it alone fails`, async () => {
		const { phone, pass, goOnline, receivedIds, ids } = await backlogOf200();
		refuse(phone, ids[77]);
		goOnline();
		await pass(MINUTE);
		assert.deepEqual(receivedIds(KIND.result), ids.toSpliced(77, 1));
		assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, failed: 1 });
		assert.equal(syncStateOfTask(phone, 78), "failed");
	});
}

test("a proxy answers 413 to any batch of over 30; nothing fails", async () => {
	const { phone, pass, goOnline, receivedIds, ids } = await backlogOf200();
	await phone.drive(600);
	failBatches(phone, 413, records => records.length > 30);
	goOnline();
	await pass(MINUTE);
	assert.deepEqual(receivedIds(KIND.result), ids);
	assert.equal(receivedIds(KIND.position).length, 600);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

for (const count of [1, 5]) {
	test(`${count} of 200 records make the service answer 500; they stay pending and hold up nothing else`, async () => {
		const { phone, pass, goOnline, receivedIds, ids } = await backlogOf200();
		await phone.drive(10);
		failBatches(phone, 500, holding(ids.slice(0, count)));
		goOnline();
		await pass(count === 1 ? 6 * SECOND : 16 * SECOND);
		assert.deepEqual(receivedIds(KIND.result), ids.slice(count));
		assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: count });

		await pass(HOUR);
		await phone.saveResult(200, { files: [await phone.keepFile()] });
		await phone.drive(1);
		await pass();
		assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: count });

		phone.network = null;
		await pass(10 * MINUTE);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	});
}

test("a record that makes the service answer 500 is found even if the driver keeps tapping Send now", async () => {
	const { phone, pass, goOnline, ids } = await backlogOf200();
	failBatches(phone, 500, holding([ids[3]]));
	goOnline();
	await inTurn(3, () => pass(SECOND).then(() => phone.connection.wake()));
	assert.equal(phone.counts().waiting, 1);
});

test("a photo that makes the service answer 500 holds up no other", async () => {
	const { phone, pass, goOnline } = await offlineShift();
	const photos = await inTurn(8, () => phone.keepFile({ sizeBytes: 800_000 }));
	await inTurn(8, number => phone.saveResult(number, { files: [photos[number - 1]] }));
	phone.network = async (_operation, proceed, _token, sent) =>
		sent.id === photos[0].id ? Promise.reject(statusError(500)) : proceed();
	goOnline();
	await pass(6 * SECOND);
	assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: 1 });
});

test("a record that the reply leaves out, or answers with 5xx, 408 or 429, stays pending", async () => {
	const { phone, pass, goOnline } = await offlineShift();
	const ids = await inTurn(5, phone.saveResult);
	const statuses = [201, 503, 408, 429];
	answerBatches(phone, async () => statuses.map((status, i) => ({ id: ids[i], status })));
	goOnline();
	await pass(HOUR);
	assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: 4 });
});

test("of positions that share a row, each is sent, kept or failed by its own answer", async () => {
	const { phone, pass, goOnline, receivedIds } = await offlineShift();
	await phone.drive(150);
	answerEach(phone, ({ payload }) => ({ 7: 400, 8: 503 })[payload.heading]);
	goOnline();
	await pass(HOUR);
	assert.deepEqual(phone.counts(), {
		...NOTHING_UNSENT,
		waitingPositions: 1,
		failedPositions: 1,
	});

	phone.network = null;
	await phone.dispatch(retryFailed());
	await pass();
	assert.equal(receivedIds(KIND.position).length, 150);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a position logged while its row is on its way is sent once, and so are the others", async () => {
	const { api, phone, pass } = await startShift();
	api.setFault({ delayMs: SECOND });
	await phone.drive(3);
	await pass();
	await phone.drive(1);
	await pass(MINUTE);
	assert.deepEqual(
		phone.requestsOf("sendRecords").map(({ args }) => args[1].length),
		[3, 1],
	);
});

test("a backlog of the longest messages goes in batches under the service's limit", async () => {
	const { phone, pass, goOnline, receivedIds } = await offlineShift({
		capBytes: Infinity,
	});
	const text = "語".repeat(LIMITS.textLength);
	await inTurn(120, () => phone.dispatch(sendMessage({ text })));
	await pass();
	phone.requests.length = 0;
	goOnline();
	await pass();
	const sent = phone.requestsOf("sendRecords").flatMap(({ args }) => args[1]);
	assert.equal(sent.length, 120);
	assert.equal(receivedIds(KIND.message).length, 120);
});

test("a refused Reject does not count, and the driver can accept instead", async () => {
	const { phone, pass, dispatcher } = await startShift();
	dispatcher.updateDriver("paid", { allowRouteReject: false });
	await phone.dispatch(rejectTransport({ transportId: "T1", reason: "Too far" }));
	await pass();
	assert.equal(phone.select(selectTransport, "T1").status, "new");
	assert.match(failures(phone)[0], /may not reject/);

	await phone.dispatch(acceptTransport("T1"));
	await pass();
	assert.equal(dispatcher.getTransport("T1").status, "accepted");
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});
