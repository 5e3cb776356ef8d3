import assert from "node:assert/strict";
import { test } from "node:test";
import { interceptedError, statusError } from "../../../contract/apiError.js";
import { KIND } from "../../../contract/vocabulary.js";
import {
	selectCountsLeftBehind,
	selectSyncState,
	selectFileSyncState,
	selectUnsent,
} from "../../store/selectors/outboxSelectors.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";
import { retryFailed, setAside } from "../../store/thunks/recordThunks.js";
import { saveResult } from "../../store/thunks/resultThunks.js";
import { endSession, signIn } from "../../store/thunks/sessionThunks.js";
import { FIRST_STOP } from "./support/plans.js";
import {
	DAY,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	offlineShift,
	SECOND,
	startShift,
} from "./support/world.js";

const SENDING = ["sendRecords", "uploadMedia"];
const FIRST_TASK = { ...FIRST_STOP, taskId: "s1-1" };
const deliveries = phone => phone.select(selectUnsent).map(one => one.syncState);

test("a proxy answers 404 for five minutes; requests follow the back-off, and all then arrives by itself", async () => {
	const { api, phone, pass, receivedIds, dispatcher } = await offlineShift();
	const ids = await inTurn(30, async number =>
		phone.saveResult(number, { files: [await phone.keepFile()] }),
	);
	await phone.drive(1000);
	await pass();
	phone.requests.length = 0;
	api.setFault({ status: 404, intercepted: true, only: SENDING });
	await pass(5 * MINUTE);
	assert.deepEqual(phone.counts(), {
		...NOTHING_UNSENT,
		waiting: 30,
		waitingPositions: 1000,
	});
	assert.match(phone.state().outbox.waitingReason, /on the way to dispatch.*404/);
	assert.ok(SENDING.flatMap(phone.requestsOf).length < 45);

	api.setFault();
	await pass(6 * MINUTE);
	assert.deepEqual(receivedIds(KIND.result), ids);
	assert.equal(receivedIds(KIND.position).length, 1000);
	assert.equal(dispatcher.getTransport("T1").files.length, 30);
});

test("a firewall stops one record of many; it stays pending, and holds up no other", async () => {
	const { phone, pass, goOnline, receivedIds } = await offlineShift();
	const ids = await inTurn(30, phone.saveResult);
	phone.network = async (operation, proceed, _token, sent) =>
		operation === "sendRecords" && sent.some(({ id }) => id === ids[7])
			? Promise.reject(interceptedError(403))
			: proceed();
	goOnline();
	await pass(6 * SECOND);
	assert.deepEqual(receivedIds(KIND.result), ids.toSpliced(7, 1));
	assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: 1 });
});

const afterRefusals = async () => {
	const world = await startShift();
	const { api, phone, pass } = world;
	api.setFault({ status: 422, only: SENDING });
	const ids = await inTurn(3, async number =>
		phone.saveResult(number, { files: [await phone.keepFile()] }),
	);
	await phone.drive(2);
	await pass();
	assert.deepEqual(deliveries(phone), Array(4).fill("failed"));
	api.setFault();
	return { ...world, ids };
};

test("what dispatch refused is tried again at the next sign-in", async () => {
	const { phone, pass } = await afterRefusals();
	await phone.dispatch(endSession());
	await phone.signIn();
	await pass();
	assert.deepEqual(deliveries(phone), []);
});

test("what is set aside stays on the phone, and goes only by its own Retry", async () => {
	const { phone, pass, receivedIds, ids } = await afterRefusals();
	const positions = phone.select(selectUnsent).at(-1).ids;
	await phone.dispatch(setAside([ids[0], ...positions]));
	await phone.dispatch(retryFailed());
	await pass(MINUTE);
	phone.kill();
	await pass(30 * DAY);
	await phone.launch();
	await phone.dispatch(endSession());
	await phone.signIn();
	await pass(MINUTE);
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	assert.deepEqual(deliveries(phone), ["aside", "aside"]);
	assert.equal(phone.select(selectSyncState, FIRST_TASK), "aside");
	assert.deepEqual(receivedIds(KIND.result), ids.slice(1));

	await phone.dispatch(retryFailed([ids[0], ...positions]));
	await pass();
	assert.deepEqual(deliveries(phone), []);
});

test("of three photos the refused one is marked, also through a correction, and the mark goes with it", async () => {
	const { phone, pass } = await startShift();
	const [first, refused, third, retaken] = await inTurn(4, () => phone.keepFile());
	phone.network = async (_operation, proceed, _token, sent) =>
		sent.id === refused.id ? Promise.reject(statusError(415)) : proceed();
	const save = async (kept, files) => {
		const keptMediaIds = kept.map(file => file.id);
		await phone.dispatch(saveResult(FIRST_STOP, { taskId: "s1-1", keptMediaIds, files }));
		await pass(MINUTE);
		return phone.select(selectSyncState, FIRST_TASK);
	};

	assert.equal(await save([], [first, refused, third]), "failed");
	assert.equal(await save([first, refused, third], [retaken]), "failed");
	assert.deepEqual(
		[first, refused, third].map(file => phone.select(selectFileSyncState, file.id)),
		["sent", "failed", "sent"],
	);
	assert.equal(await save([first, third, retaken], []), "sent");
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("an expired session is announced, and a restart keeps its reason, its count, the username and the vehicle", async () => {
	const { api, phone, pass, goOnline } = await offlineShift();
	await inTurn(2, phone.saveResult);
	await phone.drive(1);
	api.expireTokens();
	goOnline();
	await pass(MINUTE);
	await phone.launch();
	await phone.launch();
	assert.equal(phone.alerts.shown.length, 1);
	assert.match(phone.alerts.shown[0].body, /session has ended.*2 records and 1 position/);
	const { expired, lapsed } = phone.state().session;
	assert.deepEqual([expired, lapsed.username], [true, "paid"]);
	assert.equal(phone.select(selectCountsLeftBehind).waiting, 2);

	const vehicleAfterSignIn = async username => {
		await phone.dispatch(signIn({ ...api.credentialsFor(username), staySignedIn: true }));
		return phone.select(selectVehicleId);
	};
	assert.equal(await vehicleAfterSignIn("paid"), "truck-1");
	await phone.dispatch(endSession({ expired: true }));
	assert.equal(await vehicleAfterSignIn("basic"), undefined);
	await phone.dispatch(endSession());
	assert.equal(phone.state().session.lapsed, null);
});
