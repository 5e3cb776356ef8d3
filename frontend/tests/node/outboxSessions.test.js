import assert from "node:assert/strict";
import { test } from "node:test";
import { statusError } from "../../../contract/apiError.js";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { selectUnsent } from "../../store/selectors/outboxSelectors.js";
import {
	selectMessages,
	selectOpenStatus,
	selectTransport,
	selectTransports,
} from "../../store/selectors/viewSelectors.js";
import { syncStateOf } from "../../store/slices/outboxRecords.js";
import { selectDriver } from "../../store/slices/sessionSlice.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { setStaySignedIn, signOut } from "../../store/thunks/sessionThunks.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import { acceptTransport, rejectTransport } from "../../store/thunks/transportThunks.js";
import { describeRecord } from "../../utils/words/recordWords.js";
import { planOf } from "./support/plans.js";
import {
	createWorld,
	HOUR,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	offlineShift,
	SECOND,
	startShift,
} from "./support/world.js";

const driverId = phone => phone.select(selectDriver)?.id;

const switchTo = async ({ phone, pass, goOnline }, username) => {
	await Promise.all([phone.dispatch(signOut()), pass(5 * SECOND)]);
	goOnline();
	await phone.signIn(username);
	await pass(MINUTE);
};

test("reading the token throws, as on a locked iPhone; nobody is signed out, nothing goes without it, and all goes later", async () => {
	const { phone, pass, goOnline } = await offlineShift();
	await phone.saveResult(1);
	const { read } = phone.vault;
	phone.vault.read = () => Promise.reject(new Error("User interaction is not allowed."));
	phone.kill();
	phone.requests.length = 0;
	goOnline();
	await phone.launch();
	await pass(MINUTE);
	assert.equal(driverId(phone), "paid");
	assert.deepEqual(phone.requests, []);

	phone.vault.read = read;
	await pass(2 * MINUTE);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("driver A signs out with 5 unsent; B sees and sends none of them, and they arrive as A's when A returns", async () => {
	const world = await offlineShift();
	const { phone, dispatcher, receivedIds } = world;
	const ids = await inTurn(4, async number =>
		phone.saveResult(number, { files: [await phone.keepFile()] }),
	);
	await phone.dispatch(sendMessage({ text: "Private" }));
	await phone.drive(5);

	await switchTo(world, "noreject");
	await phone.launch();
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	assert.deepEqual(phone.select(selectTransports), []);
	assert.deepEqual(phone.select(selectMessages), []);
	assert.deepEqual(
		[...dispatcher.records("paid"), ...dispatcher.records("noreject")],
		[],
	);

	await switchTo(world, "paid");
	assert.deepEqual(receivedIds(KIND.result), ids);
	assert.equal(receivedIds(KIND.message).length, 1);
	assert.equal(receivedIds(KIND.position).length, 5);
	assert.equal(dispatcher.getTransport("T1").files.length, 4);
});

test("a 401 for A's old request arrives after B has signed in; B stays signed in", async () => {
	const world = await startShift();
	const { phone, pass, wait } = world;
	phone.network = () => wait(10 * MINUTE).then(() => Promise.reject(statusError(401)));
	await phone.saveResult(1);
	await pass();
	phone.network = null;
	await switchTo(world, "noreject");
	await pass(HOUR);
	await phone.launch();
	assert.equal(driverId(phone), "noreject");
});

test("A's fetch answers after B has signed in; B sees and hears none of it", async () => {
	const world = await startShift();
	const { api, phone, pass, dispatcher } = world;
	api.setFault({ replyDelayMs: 10 * MINUTE, only: ["fetchChanges"], times: 1 });
	dispatcher.putTransport(planOf({ id: "T2" }));
	await pass();
	await switchTo(world, "noreject");
	await pass(HOUR);
	assert.deepEqual(phone.select(selectTransports), []);
	assert.deepEqual(phone.alerts.shown, []);
});

test("driver A rejects offline and dispatch gives the transport to B; after A reconnects it is still new for B", async () => {
	const { phone, addPhone, pass, goOnline, dispatcher, receivedIds } =
		await offlineShift();
	await phone.dispatch(rejectTransport({ transportId: "T1", reason: "Too far" }));
	dispatcher.putTransport(planOf({ driverId: "noreject" }));
	goOnline();
	await pass(MINUTE);
	assert.equal(receivedIds(KIND.rejected).length, 1);
	assert.ok(phone.select(selectTransport, "T1").withdrawnAt);

	const phoneOfB = addPhone();
	await phoneOfB.launch();
	await phoneOfB.signIn("noreject");
	await pass();
	assert.equal(phoneOfB.select(selectTransport, "T1").status, "new");
});

test("B's Accept of a transport does not hide that A's Reject of it was refused", async () => {
	const world = await startShift();
	const { api, phone, pass, dispatcher } = world;
	api.setFault({ status: 403, only: ["sendRecords"], times: 1 });
	await phone.dispatch(rejectTransport({ transportId: "T1", reason: "Too far" }));
	await pass();
	dispatcher.putTransport(planOf({ driverId: "noreject" }));
	await switchTo(world, "noreject");
	await phone.dispatch(acceptTransport("T1"));
	assert.equal(syncStateOf(phone.state().outbox.items[0]), "failed");
});

test("a 401 clears the session and the token, and keeps the outbox and the open status", async () => {
	const { api, phone, pass, goOnline, receivedIds } = await offlineShift();
	await phone.dispatch(openStatus({ activity: ACTIVITY.loading }));
	const id = await phone.saveResult(1);
	api.expireTokens();
	goOnline();
	await pass(MINUTE);
	assert.equal(phone.state().session.expired, true);
	assert.equal(await phone.vault.read(), null);

	await phone.launch();
	assert.equal(driverId(phone), undefined);
	await phone.signIn();
	assert.equal(phone.select(selectOpenStatus).activity, ACTIVITY.loading);
	await pass();
	assert.deepEqual(receivedIds(KIND.result), [id]);
});

test("signing out sends what waits, goes off duty and ends the token", async () => {
	const { api, phone, pass, dispatcher } = await startShift();
	await phone.saveResult(1);
	await phone.dispatch(signOut());
	await pass();
	const [result, status] = dispatcher.records("paid");
	assert.deepEqual(
		[result.kind, status.payload.activity],
		[KIND.result, ACTIVITY.offDuty],
	);
	await assert.rejects(api.fetchChanges(phone.requests[0].args[0]), { status: 401 });
});

test("with Stay signed in on, a launch with no signal opens the session, and the token is in the vault only", async () => {
	const { phone, pass } = await offlineShift();
	await phone.launch();
	await pass();
	assert.equal(phone.select(selectTransport, "T1").status, "new");
	const [token] = phone.requests[0].args;
	assert.ok((await phone.vault.read()).endsWith(token));
	assert.ok(!JSON.stringify(await phone.storedRows()).includes(token));
});

for (const [when, turnOff] of Object.entries({
	"at sign-in": phone => phone.signIn("paid", { staySignedIn: false }),
	"in Settings": phone =>
		phone.signIn().then(() => phone.dispatch(setStaySignedIn(false))),
})) {
	test(`with Stay signed in turned off ${when}, the token ends with the process and the outbox does not`, async () => {
		const { phone, pass, goOffline, goOnline, receivedIds } = createWorld();
		await phone.launch();
		await turnOff(phone);
		await phone.dispatch(sendMessage({ text: "Sent" }));
		await pass();
		goOffline();
		await phone.dispatch(sendMessage({ text: "Waits" }));
		assert.equal(await phone.vault.read(), null);

		await phone.launch();
		goOnline();
		await pass(MINUTE);
		assert.equal(driverId(phone), undefined);
		assert.equal(receivedIds(KIND.message).length, 1);
		await phone.signIn();
		await pass();
		assert.equal(receivedIds(KIND.message).length, 2);
	});
}

test("on a shared phone, unsent work on a withdrawn transport keeps its names", async () => {
	const plan = planOf({ reference: "DN-701" });
	const world = await offlineShift({ plan });
	const { api, phone, dispatcher } = world;
	await phone.saveResult(1);
	await switchTo(world, "basic");
	dispatcher.withdraw("T1");
	const goOnline = () => api.setFault({ status: 503, only: ["sendRecords"] });
	await switchTo({ ...world, goOnline }, "paid");
	const [{ record }] = phone.select(selectUnsent);
	const { about } = describeRecord(record, phone.select(selectTransports));
	assert.match(about, /Dock Road 1.*DN-701/);
});
