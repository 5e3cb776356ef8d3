import assert from "node:assert/strict";
import { test } from "node:test";
import { statusError } from "../../../contract/apiError.js";
import { KIND } from "../../../contract/vocabulary.js";
import { createFakeApi } from "../../services/fakeApi.js";
import {
	selectOwnSent,
	selectOutboxCounts,
} from "../../store/selectors/outboxSelectors.js";
import { selectStop, selectTransport } from "../../store/selectors/viewSelectors.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { setAside } from "../../store/thunks/recordThunks.js";
import { saveResult } from "../../store/thunks/resultThunks.js";
import { endSession } from "../../store/thunks/sessionThunks.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import { acceptTransport, rejectTransport } from "../../store/thunks/transportThunks.js";
import { arriveAtStop } from "../../store/thunks/visitThunks.js";
import { positionsIn } from "../../sync/storage/positionRows.js";
import { FIRST_STOP, planOf } from "./support/plans.js";
import { createRuleFreeApi } from "./support/ruleFreeApi.js";
import { sendWhole } from "./support/thinServices.js";
import {
	createWorld,
	DAY,
	HOUR,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	SECOND,
	startShift,
} from "./support/world.js";

const sentIds = phone =>
	phone.requestsOf("sendRecords").flatMap(({ args }) => args[1].map(({ id }) => id));
const idsAt = dispatcher =>
	dispatcher
		.records("paid")
		.map(({ id }) => id)
		.sort();

const resultCount = phone =>
	phone.select(selectStop, FIRST_STOP).tasks.flatMap(task => task.results).length;

/** Accept, Arrived, eight results of which two have a photo, a message and some driving. */
const work = async ({ phone, pass }) => {
	await phone.dispatch(acceptTransport("T1"));
	await phone.dispatch(arriveAtStop(FIRST_STOP));
	const photos = await inTurn(2, () => phone.keepFile());
	await inTurn(8, number =>
		phone.saveResult(number, { files: photos.slice(number - 1, number) }),
	);
	await phone.dispatch(sendMessage({ text: "Done" }));
	await phone.drive(3);
	await pass(HOUR);
	assert.deepEqual(phone.state().outbox.items, []);
	phone.requests.length = 0;
	return photos;
};

for (const [which, setUp] of Object.entries({
	"says so": () => {},
	"does not say so": sendWhole,
})) {
	test(`a service that is restored and ${which} gets the missing work again, once, files included`, async () => {
		const world = await startShift();
		const { api, phone, pass, dispatcher, clock } = world;
		setUp(phone);
		await phone.dispatch(sendMessage({ text: "Before the backup" }));
		await pass(HOUR);
		api.restart();
		await pass(HOUR);
		const restore = api.backUp();
		const safe = idsAt(dispatcher);
		const photos = await work(world);
		const all = idsAt(dispatcher);

		clock.setSystemTime(clock.now + 6 * DAY);
		await phone.launch();
		await pass();
		const counts = new Set();
		phone.runtime.store.subscribe(() => counts.add(resultCount(phone)));
		restore();
		dispatcher.putTransport(planOf({ id: "T2" }));
		await pass(HOUR);

		assert.deepEqual(idsAt(dispatcher), all);
		assert.deepEqual(
			sentIds(phone).sort(),
			all.filter(id => !safe.includes(id)),
		);
		for (const { id } of photos)
			assert.ok((await dispatcher.getMedia(id).text()).startsWith(id));
		assert.deepEqual([[...counts], phone.counts()], [[8], NOTHING_UNSENT]);
		assert.ok(phone.select(selectTransport, "T2"));
	});
}

test("a service that always leaves things out does not get them for ever", async () => {
	const world = await startShift();
	sendWhole(world.phone, transport => ({
		...transport,
		stops: transport.stops.map(stop => ({
			...stop,
			visits: [],
			tasks: stop.tasks.map(task => ({ ...task, results: [] })),
		})),
	}));
	await work(world);
	await world.phone.launch();
	await world.pass(DAY);
	assert.deepEqual([sentIds(world.phone), resultCount(world.phone)], [[], 8]);
});

test("what was acknowledged just before a restore, and never fetched, goes again", async () => {
	const { api, phone, pass, receivedIds } = await startShift();
	const restore = api.backUp();
	api.setFault({ status: 503, only: ["fetchChanges"] });
	api.restart();
	const id = await phone.saveResult(1);
	await phone.drive(2);
	await pass(SECOND);
	restore();
	api.setFault();
	await pass(10 * MINUTE);
	assert.deepEqual(
		[receivedIds(KIND.result), receivedIds(KIND.position).length],
		[[id], 2],
	);
});

for (const [which, heldBack] of [
	["all", 0],
	["some", 1],
]) {
	test(`positions, ${which} of them acknowledged and none fetched, outlast a kill and a restore`, async () => {
		const { api, phone, pass, receivedIds } = await startShift();
		const restore = api.backUp();
		api.setFault({ status: 503, only: ["fetchChanges"] });
		let stuck;
		phone.network = (operation, proceed, _token, records) => {
			if (operation !== "sendRecords") return proceed();
			stuck ??= records.slice(0, heldBack).map(({ id }) => id);
			return records.some(({ id }) => stuck.includes(id))
				? Promise.reject(statusError(500))
				: proceed();
		};
		await phone.drive(3);
		await pass(2 * MINUTE);
		await phone.launch();
		assert.equal(receivedIds(KIND.position).length, 3 - heldBack);
		assert.equal(phone.counts().waitingPositions, heldBack);

		restore();
		api.setFault();
		phone.network = null;
		await pass(HOUR);
		assert.equal(receivedIds(KIND.position).length, 3);
		assert.deepEqual(phone.state().outbox.positions, []);
	});
}

test("a driver who was signed out during the restore sends their day when they return", async () => {
	const world = await startShift();
	const { api, phone, pass, dispatcher } = world;
	const restore = api.backUp();
	await work(world);
	const all = idsAt(dispatcher);
	await phone.dispatch(endSession());
	await phone.signIn("basic");
	restore();
	await pass(HOUR);
	assert.deepEqual(idsAt(dispatcher), []);
	await phone.dispatch(endSession());
	await phone.signIn();
	await pass(HOUR);
	assert.deepEqual(idsAt(dispatcher), all);
});

test("work on a transport that the backup lacks shows as refused, and arrives once it is sent anew", async () => {
	const world = createWorld();
	const { api, phone, pass, dispatcher } = world;
	const [restore, plan] = [api.backUp(), planOf({ tasks: 30 })];
	dispatcher.putTransport(plan);
	await phone.launch();
	await phone.signIn();
	await pass();
	await work(world);
	const all = idsAt(dispatcher);
	restore();
	await pass(HOUR);
	assert.deepEqual([phone.counts().failed, resultCount(phone)], [10, 8]);

	dispatcher.putTransport(plan);
	await pass(HOUR);
	assert.deepEqual(
		[idsAt(dispatcher), phone.counts(), resultCount(phone)],
		[all, NOTHING_UNSENT, 8],
	);
});

test("work that is done after a restore, on a transport that the backup lacks, also arrives once it is sent anew", async () => {
	const { api, phone, pass, dispatcher, receivedIds } = await startShift();
	const [restore, plan] = [api.backUp(), planOf({ id: "T2" })];
	dispatcher.putTransport(plan);
	await pass(HOUR);
	restore();
	await phone.dispatch(acceptTransport("T2"));
	await phone.dispatch(arriveAtStop({ ...FIRST_STOP, transportId: "T2" }));
	await pass(HOUR);
	assert.equal(phone.counts().failed, 2);

	dispatcher.putTransport(plan);
	await pass(HOUR);
	assert.deepEqual(
		[phone.counts(), receivedIds(KIND.accepted).length, receivedIds(KIND.arrived).length],
		[NOTHING_UNSENT, 1, 1],
	);
});

const noticesOn = phone => phone.state().copy.notices.flatMap(({ lines }) => lines);

for (const [service, createApi] of Object.entries({
	"the bundled service": createFakeApi,
	"a service with no history": createRuleFreeApi,
})) {
	test(`a job that was rejected, offered again and accepted stays accepted after a restore of ${service}`, async () => {
		const { api, phone, pass, dispatcher, receivedIds } = await startShift({
			plan: planOf(),
			createApi,
		});
		await phone.dispatch(rejectTransport({ transportId: "T1", reason: "Too far" }));
		await pass(HOUR);
		const restore = api.backUp();
		dispatcher.putTransport(planOf());
		await pass(MINUTE);
		await phone.dispatch(acceptTransport("T1"));
		await pass(HOUR);
		restore();
		await pass(HOUR);
		assert.deepEqual(
			[phone.select(selectTransport, "T1").status, receivedIds(KIND.accepted).length],
			["accepted", 1],
		);
	});

	test(`an offer that the backup of ${service} lacks leaves Home with a reason, and can come again`, async () => {
		const { api, phone, pass, dispatcher } = await startShift({ createApi });
		const restore = api.backUp();
		await pass(HOUR);
		dispatcher.putTransport(planOf({ id: "T2" }));
		await pass(HOUR);
		restore();
		// Only a refusal can show the loss where the service does not tell of a restore.
		if (createApi === createRuleFreeApi) await phone.dispatch(acceptTransport("T2"));
		await pass(HOUR);
		const isWithdrawn = id => Boolean(phone.select(selectTransport, id).withdrawnAt);
		assert.deepEqual(["T1", "T2"].map(isWithdrawn), [false, true]);
		assert.match(noticesOn(phone).join(), /^Dispatch no longer has this transport/);

		dispatcher.putTransport(planOf({ id: "T2" }));
		await pass(HOUR);
		assert.deepEqual(
			[isWithdrawn("T2"), noticesOn(phone), phone.counts()],
			[false, [], NOTHING_UNSENT],
		);
	});
}

test("a job under way that the backup lacks stays with a reason, until it comes again or the driver gives it up", async () => {
	const { api, phone, pass, dispatcher, receivedIds } = await startShift();
	const restore = api.backUp();
	await pass(HOUR);
	for (const id of ["T2", "T3"]) {
		dispatcher.putTransport(planOf({ id }));
		await pass(MINUTE);
		await phone.dispatch(acceptTransport(id));
	}
	await pass(HOUR);
	const [, acceptOfT3] = receivedIds(KIND.accepted);
	const standing = () =>
		["T2", "T3"]
			.map(id => phone.select(selectTransport, id))
			.map(one => (one.withdrawnAt ? "gone" : one.status));
	restore();
	await pass(HOUR);
	assert.deepEqual(standing(), ["accepted", "accepted"]);
	assert.equal(
		noticesOn(phone).filter(line => /set your Accept aside/.test(line)).length,
		2,
	);

	dispatcher.putTransport(planOf({ id: "T2" }));
	await phone.dispatch(setAside([acceptOfT3]));
	await pass(HOUR);
	assert.deepEqual(
		[
			standing(),
			noticesOn(phone)
				.map(line => line.split(".")[0])
				.sort(),
			dispatcher.getTransport("T2").status,
		],
		[
			["accepted", "gone"],
			["Dispatch has it again", "Dispatch no longer has this transport"],
			"accepted",
		],
	);
	phone.requests.length = 0;
	await pass(HOUR);
	assert.ok(phone.requestsOf("fetchChanges").every(({ args }) => args[1].since));
});

test("with no history, a lost status and message go again, and one that is always left out only once", async () => {
	const { api, phone, pass, dispatcher } = await startShift({
		createApi: createRuleFreeApi,
	});
	await phone.dispatch(openStatus({ activity: "waiting" }));
	await pass(HOUR);
	const restore = api.backUp();
	await phone.dispatch(openStatus({ activity: "break" }));
	await phone.dispatch(sendMessage({ text: "Flat tyre" }));
	await pass(HOUR);
	const all = idsAt(dispatcher);
	restore();
	await pass(HOUR);
	assert.deepEqual([all.length, idsAt(dispatcher)], [3, all]);

	phone.network = async (operation, proceed, token, query) => {
		if (operation !== "fetchChanges") return proceed();
		const page = await proceed(token, { ...query, since: undefined });
		return { ...page, records: page.records.slice(0, 1) };
	};
	phone.requests.length = 0;
	await phone.dispatch(openStatus({ activity: "waiting" }));
	await pass(HOUR);
	await phone.launch();
	await pass(HOUR);
	assert.equal(sentIds(phone).length, 2);
});

test("a plain restart of the service does not make a phone with an offer fetch everything", async () => {
	const { api, phone, pass } = await startShift();
	await pass(HOUR);
	api.restart();
	await pass(HOUR);
	assert.ok(phone.requestsOf("fetchChanges").every(({ args }) => args[1].since));
});

test("a service that sends a transport in every answer is not sent a refused record for each", async () => {
	const { phone, pass } = await startShift();
	phone.network = async (operation, proceed, token, query) => {
		if (operation === "sendRecords") throw statusError(422);
		return proceed(token, { ...query, since: undefined });
	};
	await phone.saveResult(1);
	await pass(HOUR);
	await phone.launch();
	await pass(DAY);
	assert.deepEqual([phone.counts().failed, sentIds(phone).length], [1, 2]);
});

test("a result that was sent and then corrected is on the record again after a restore", async () => {
	const { api, phone, pass, dispatcher, receivedIds } = await startShift();
	const [restore, plan] = [api.backUp(), planOf({ id: "T2" })];
	dispatcher.putTransport(plan);
	await pass(SECOND);
	const stopKey = { ...FIRST_STOP, transportId: "T2" };
	for (const value of ["PAL-1", "PAL-2"])
		await phone.dispatch(saveResult(stopKey, { taskId: "s1-1", fields: { value } }));
	await pass(HOUR);
	const both = receivedIds(KIND.result);
	restore();
	await pass(HOUR);
	dispatcher.putTransport(plan);
	await pass(HOUR);
	assert.deepEqual([both.length, receivedIds(KIND.result)], [2, both]);
});

test("a restore in the middle of an upload loses no file, and sends nothing that was set aside", async () => {
	const { api, phone, pass, dispatcher, receivedIds, newId } = await startShift();
	const restore = api.backUp();
	const [refused, whole, halfway] = await inTurn(3, number =>
		phone.keepFile({ sizeBytes: number === 3 ? 5_000_000 : 100 }),
	);
	const [givenUp, withPhotos] = [await phone.saveResult(1), newId()];
	phone.network = async (_operation, proceed, _token, sent) =>
		sent.id === refused.id || sent[0]?.id === givenUp
			? Promise.reject(statusError(415))
			: proceed();
	await pass(SECOND);
	api.setFault({ delayMs: SECOND, only: ["uploadMedia"] });
	await phone.saveResult(2, { id: withPhotos, files: [refused, whole, halfway] });
	await pass(8 * SECOND);
	await phone.dispatch(setAside([givenUp, withPhotos]));
	assert.ok(phone.state().outbox.percentSent[halfway.id] > 20);

	phone.network = null;
	restore();
	await pass(HOUR);
	assert.deepEqual(receivedIds(KIND.result), [withPhotos]);
	assert.deepEqual(
		dispatcher.getTransport("T1").files.map(({ id, sizeBytes }) => [id, sizeBytes]),
		[whole, halfway].map(({ id, sizeBytes }) => [id, sizeBytes]),
	);
	assert.deepEqual(
		[phone.counts(), phone.select(selectOutboxCounts).setAside],
		[NOTHING_UNSENT, 2],
	);
});

test("on a full phone, what dispatch has makes room before any waiting position goes", async () => {
	const world = await startShift();
	const { phone, goOffline } = world;
	await work(world);
	goOffline();
	await phone.drive(50);
	phone.storage.capBytes = phone.storage.usedBytes();
	await phone.saveResult(9);
	assert.deepEqual([phone.counts().waitingPositions, await phone.files.list()], [50, []]);
});

test("on a full phone, so do positions that were acknowledged and not yet fetched", async () => {
	const { phone, pass, goOffline } = await startShift();
	await phone.drive(100);
	await pass(SECOND);
	goOffline();
	await phone.drive(50);
	phone.storage.capBytes = phone.storage.usedBytes();
	await phone.saveResult(1);
	assert.equal(phone.counts().waitingPositions, 50);
});

test("a phone that positions have filled can fetch again once they are sent", async () => {
	const { phone, dispatcher, pass, goOffline, goOnline } = await startShift();
	goOffline();
	await phone.drive(1000);
	phone.storage.capBytes = phone.storage.usedBytes();
	dispatcher.putTransport(planOf({ id: "T2" }));
	goOnline();
	await pass(HOUR);
	goOffline();
	await phone.launch();
	assert.equal(phone.select(selectTransport, "T2")?.id, "T2");
});

test("positions are kept once, though the first tries to keep them fail", async () => {
	const { phone, pass } = await startShift();
	const { multiSet } = phone.storage;
	phone.storage.multiSet = pairs =>
		pairs[0][0].startsWith("sent/")
			? Promise.reject(new Error("disk I/O error"))
			: multiSet(pairs);
	await inTurn(3, () => phone.drive(2).then(() => pass(10 * MINUTE)));
	phone.storage.multiSet = multiSet;
	await pass(10 * MINUTE);
	await phone.launch();
	assert.equal(phone.select(selectOwnSent).flatMap(positionsIn).length, 6);
});
