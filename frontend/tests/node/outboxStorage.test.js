import assert from "node:assert/strict";
import { mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, test } from "node:test";
import { LIMITS } from "../../../contract/limits.js";
import { KIND } from "../../../contract/vocabulary.js";
import { selectOwnRecords } from "../../store/selectors/outboxSelectors.js";
import {
	selectStop,
	selectTransport,
	selectTransports,
} from "../../store/selectors/viewSelectors.js";
import { saveResult } from "../../store/thunks/resultThunks.js";
import { endSession } from "../../store/thunks/sessionThunks.js";
import { arriveAtStop, departFromStop } from "../../store/thunks/visitThunks.js";
import { positionsIn } from "../../sync/storage/positionRows.js";
import { openDiskFiles } from "./support/diskParts.js";
import { FIRST_STOP, planOf } from "./support/plans.js";
import {
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	offlineShift,
	PLATFORMS,
	SECOND,
	startShift,
} from "./support/world.js";

const MB = 1024 * 1024;
const LONG_NOTE = "x".repeat(2000);
const waitingIds = phone => phone.select(selectOwnRecords).map(item => item.id);
const longestValue = async phone =>
	Math.max(...(await phone.storedRows()).map(([, text]) => Buffer.byteLength(text)));

const failWhen = (phone, isChosen) => {
	phone.storage.onStep = step => {
		if (isChosen(step)) throw new Error("disk I/O error");
	};
};

for (const platform of PLATFORMS) {
	describe(platform, () => {
		test("30 results wait and the app is killed after the 10th leaves; all arrive once, with no tap", async () => {
			const { phone, pass, goOnline, receivedIds } = await offlineShift({ platform });
			const ids = await inTurn(30, phone.saveResult);
			phone.network = async (operation, proceed, token, records) => {
				if (operation !== "sendRecords") return proceed();
				await proceed(token, records.slice(0, 10));
				phone.kill();
			};
			goOnline();
			await pass();
			assert.equal(receivedIds(KIND.result).length, 10);

			phone.network = null;
			await phone.launch();
			await pass();
			assert.deepEqual(receivedIds(KIND.result), ids);
			assert.deepEqual(phone.counts(), NOTHING_UNSENT);
		});

		test("10,000 positions and 20 signatures survive a relaunch where no value over 2 MB can be read", async () => {
			const { phone, pass, goOnline, receivedIds, dispatcher } = await offlineShift({
				platform,
			});
			await phone.drive(10_000);
			const signatures = await inTurn(20, () => phone.keepFile({ isSignature: true }));
			await inTurn(20, number =>
				phone.saveResult(number, { files: [signatures[number - 1]] }),
			);

			await phone.launch();
			assert.deepEqual(phone.counts(), {
				...NOTHING_UNSENT,
				waiting: 20,
				waitingPositions: 10_000,
			});
			goOnline();
			await pass(MINUTE);
			assert.equal(receivedIds(KIND.position).length, 10_000);
			assert.equal(dispatcher.getTransport("T1").files.length, 20);
		});

		test("storage that takes 6 s to read at launch is waited for, and nothing is overwritten", async () => {
			const { phone, pass, wait } = await offlineShift({ platform });
			const ids = await inTurn(3, phone.saveResult);
			const isRead = ({ operation, step }) =>
				operation === "multiGet" && step === "begin";
			phone.launch({ onStorageStep: step => isRead(step) && wait(6 * SECOND) });
			await pass(5.9 * SECOND);
			assert.equal(phone.state().phone.started, false);
			assert.equal(phone.storage.bytesWritten, 0);
			await pass(MINUTE);
			assert.deepEqual(waitingIds(phone), ids);
		});

		test("storage that fails at launch is read again, and the driver is told meanwhile", async () => {
			const { phone, pass } = await offlineShift({ platform });
			const ids = await inTurn(3, phone.saveResult);
			phone.launch({ onStorageStep: () => Promise.reject(new Error("locked")) });
			await pass(10 * SECOND);
			assert.equal(phone.state().phone.storageFailing, true);
			phone.storage.onStep = null;
			await pass(2 * SECOND);
			assert.equal(phone.state().phone.storageFailing, false);
			assert.deepEqual(waitingIds(phone), ids);
		});

		test("one corrupt row is reported and kept with its file, and the others load and go", async () => {
			const { phone, pass, goOnline, receivedIds } = await offlineShift({ platform });
			const photo = await phone.keepFile();
			const bad = await phone.saveResult(1, { files: [photo] });
			const good = await phone.saveResult(2);
			const key = `outbox/items/${bad}`;
			await phone.storage.setItem(key, '{"id":');

			await phone.launch();
			goOnline();
			await pass(MINUTE);
			assert.deepEqual(phone.state().phone.unreadableRows, { outbox: 1 });
			assert.deepEqual(receivedIds(KIND.result), [good]);
			assert.equal(await phone.storage.getItem(key), '{"id":');
			assert.ok(await phone.files.exists(photo.name));
		});

		test("a corrupt row of the service's copy is fetched anew, and reported only once", async () => {
			const { phone, pass } = await startShift({ platform });
			const [[key]] = (await phone.storedRows()).filter(([name]) =>
				name.startsWith("copy/stops/"),
			);
			await phone.storage.multiSet([
				[key, "?"],
				["copy/messages/9", "?"],
			]);
			await phone.launch();
			await pass();
			assert.equal(phone.select(selectStop, FIRST_STOP).tasks.length, 30);
			await phone.launch();
			assert.deepEqual(phone.state().phone.unreadableRows, {});
		});

		test("when storage is full, old positions make room for a result", async () => {
			const { phone } = await offlineShift({ platform });
			await phone.drive(3000);
			phone.storage.capBytes = phone.storage.usedBytes();
			const id = await phone.saveResult(1);

			await phone.launch();
			assert.deepEqual(waitingIds(phone), [id]);
			assert.equal(phone.counts().waitingPositions, 2000);
		});

		test("when storage is full and no positions wait, the driver is told and nothing shows as saved", async () => {
			const { phone, pass, receivedIds } = await startShift({ platform });
			phone.storage.capBytes = phone.storage.usedBytes();
			await assert.rejects(phone.saveResult(1), /Not saved: the phone's storage is full/);
			await pass(MINUTE);
			assert.deepEqual(phone.select(selectStop, FIRST_STOP).tasks[0].results, []);
			assert.deepEqual(receivedIds(KIND.result), []);
		});

		test("a save fails at any step and the driver taps Save again; there is one record, with the newer input", async () => {
			const failSaveFrom = async firstFailingStep => {
				const { phone, pass, newId, goOnline, dispatcher } = await offlineShift({
					platform,
				});
				const id = newId();
				let steps = 0;
				failWhen(phone, () => ++steps >= firstFailingStep);
				const failed = await phone
					.saveResult(1, { id, value: "first", note: LONG_NOTE })
					.then(
						() => false,
						() => true,
					);
				if (!failed) return false;
				assert.deepEqual(waitingIds(phone), []);
				phone.storage.onStep = null;
				await phone.saveResult(1, { id, value: "second", note: LONG_NOTE });

				await phone.launch();
				goOnline();
				await pass(MINUTE);
				const received = dispatcher
					.records("paid")
					.map(record => [record.id, record.payload.value]);
				assert.deepEqual(received, [[id, "second"]]);
				return true;
			};
			let step = 1;
			while (await failSaveFrom(step)) step++;
			assert.ok(step > 3);
		});

		test("a ping on a full phone thins nothing, and neither does a save that fails all the same", async () => {
			const { phone } = await offlineShift({ platform });
			await phone.drive(3000);
			const { capBytes } = phone.storage;
			phone.storage.capBytes = phone.storage.usedBytes();
			await phone.drive(1);
			assert.equal(phone.counts().waitingPositions, 3001);

			let steps = 0;
			phone.storage.onStep = () => {
				if (++steps === 3) phone.drive(1);
				throw new Error("database or disk is full");
			};
			await assert.rejects(phone.saveResult(1), /storage is full/);

			Object.assign(phone.storage, { onStep: null, capBytes });
			await phone.drive(1);
			await phone.launch();
			assert.equal(phone.counts().waitingPositions, 3003);
		});

		test("a save is neither shown nor sent before it is on disk", async () => {
			const { phone, pass, wait } = await startShift({ platform });
			phone.storage.onStep = () => wait(SECOND);
			const saving = phone.saveResult(1);
			phone.connection.wake();
			await pass(SECOND);
			assert.deepEqual(waitingIds(phone), []);
			assert.deepEqual(phone.requestsOf("sendRecords"), []);
			await pass(MINUTE);
			assert.equal(phone.requestsOf("sendRecords")[0].args[1][0].id, await saving);
		});

		test("a kill at any step of removing or shortening sent rows loses nothing and raises no alarm", async () => {
			const killAt = async lastStep => {
				const { phone, pass, goOnline, receivedIds } = await offlineShift({ platform });
				await phone.drive(250);
				// The first position is left unconfirmed, so its row shrinks and the others go.
				phone.network = (operation, proceed, token, records) =>
					operation === "sendRecords" ? proceed(token, records.slice(1)) : proceed();
				await pass();
				let steps = 0;
				phone.storage.onStep = () => ++steps === lastStep && phone.kill();
				goOnline();
				await pass();
				phone.network = null;
				await phone.launch();
				await pass();
				assert.deepEqual(phone.state().phone.unreadableRows, {});
				assert.equal(receivedIds(KIND.position).length, 250);
				return steps >= lastStep;
			};
			let step = 1;
			while (await killAt(step)) step++;
			assert.ok(step > 3);
		});

		test("a save writes as little with 10,000 positions waiting as with 100", async () => {
			const bytesForSave = async positions => {
				const { phone, pass } = await offlineShift({ platform });
				await phone.drive(positions);
				await pass();
				const before = phone.storage.bytesWritten;
				await phone.saveResult(1);
				return phone.storage.bytesWritten - before;
			};
			// iOS rewrites its list of keys, which has one for every hundred positions.
			const allowance = platform === "ios" ? 100 * 70 : 0;
			assert.ok((await bytesForSave(10_000)) <= (await bytesForSave(100)) + allowance);
		});
	});
}

test("one row too large for Android to read hides none of the others", async () => {
	const { phone, pass } = await offlineShift();
	const id = await phone.saveResult(1);
	await phone.storage.setItem("outbox/items/huge", "x".repeat(3 * MB));
	phone.launch();
	await pass(10 * SECOND);
	assert.deepEqual(waitingIds(phone), [id]);
	assert.deepEqual(phone.state().phone.unreadableRows, { outbox: 1 });
});

test("a row of one driver's copy that was unreadable for a while never shows for the next driver", async () => {
	const { phone, pass, goOnline } = await offlineShift();
	const launched = phone.launch();
	const { multiGet } = phone.storage;
	phone.storage.multiGet = async keys =>
		(await multiGet(keys)).map(([key, text]) => [key, key.includes("T1") ? "?" : text]);
	await launched;
	assert.deepEqual(phone.select(selectTransports), []);
	await phone.dispatch(endSession());
	goOnline();
	await phone.signIn("noreject");
	await pass();
	await phone.launch();
	assert.deepEqual(phone.select(selectTransports), []);
});

test("a double tap on Departed blocks each open task once", async () => {
	const { phone, newId } = await offlineShift({ plan: planOf({ tasks: 2 }) });
	const depart = departFromStop(FIRST_STOP, { id: newId(), reason: "Gate locked" });
	await Promise.all([phone.dispatch(depart), phone.dispatch(depart)]);
	assert.deepEqual(
		phone.select(selectOwnRecords).map(item => item.kind),
		[KIND.arrived, KIND.result, KIND.result, KIND.departed, KIND.statusOpened],
	);
});

test("a waiting photo still uploads after the documents folder has moved", async t => {
	const root = mkdtempSync(path.join(tmpdir(), "phone-"));
	t.after(() => rmSync(root, { recursive: true }));
	const { phone, pass, goOnline, dispatcher } = await offlineShift();
	phone.files = openDiskFiles(path.join(root, "before"));
	await phone.launch();
	const photo = await phone.keepFile();
	await phone.saveResult(1, { files: [photo] });

	phone.kill();
	renameSync(path.join(root, "before"), path.join(root, "after"));
	phone.files = openDiskFiles(path.join(root, "after"));
	await phone.launch();
	goOnline();
	await pass();
	await phone.connection.sendAll();
	assert.ok((await dispatcher.getMedia(photo.id).text()).startsWith(photo.id));
});

test("30,000 positions are all kept; past that the oldest are thinned, and nothing else", async () => {
	const { phone } = await offlineShift();
	const id = await phone.saveResult(1);
	const times = () =>
		phone
			.state()
			.outbox.positions.flatMap(positionsIn)
			.map(({ at }) => at);
	await phone.drive(LIMITS.unsentPositions);
	const before = times();
	assert.equal(before.length, LIMITS.unsentPositions);

	await phone.drive(1);
	await phone.launch();
	const after = times();
	assert.deepEqual(
		after.slice(0, 1000),
		before.slice(0, 2000).filter((_, i) => i % 2 === 1),
	);
	assert.deepEqual(after.slice(1000, -1), before.slice(2000));
	assert.deepEqual(waitingIds(phone), [id]);

	await phone.drive(5000);
	assert.ok(phone.counts().waitingPositions <= LIMITS.unsentPositions);
});

test("positions that dispatch has do not count against the limit of unsent ones", async () => {
	const { phone, pass, goOffline } = await startShift();
	await phone.drive(10);
	await pass();
	goOffline();
	await phone.drive(LIMITS.unsentPositions);
	assert.equal(phone.counts().waitingPositions, LIMITS.unsentPositions);
});

const fillTo1MB = (plan, fill) => {
	fill(Math.floor(LIMITS.jsonBytes - JSON.stringify(plan).length));
	const bytes = JSON.stringify(plan).length;
	assert.ok(bytes > 0.95 * MB && bytes <= LIMITS.jsonBytes);
	return plan;
};

const withLongCodes = plan =>
	fillTo1MB(plan, room => {
		const tasks = plan.stops.flatMap(stop => stop.tasks);
		for (const task of tasks) task.expectedCode = "7".repeat(room / tasks.length - 20);
	});

const withLongRoute = plan =>
	fillTo1MB(plan, room => Object.assign(plan, { routePolyline: "a".repeat(room - 30) }));

for (const [shape, plan] of Object.entries({
	"one stop of 500 tasks": withLongCodes(planOf({ tasks: 500 })),
	"250 stops": withLongCodes(planOf({ stops: 250, tasks: 2 })),
	"a long route": withLongRoute(planOf({ tasks: 5 })),
})) {
	test(`no stored value nears 2 MB when a 1 MB transport with ${shape} is fully worked`, async () => {
		const { phone, pass, goOnline } = await offlineShift({ plan, capBytes: 50 * MB });
		for (const { id: stopId, tasks } of plan.stops) {
			const stopKey = { transportId: plan.id, stopId };
			await phone.dispatch(arriveAtStop(stopKey));
			for (const { id: taskId, expectedCode } of tasks) {
				const fields = {
					value: expectedCode,
					mismatch: true,
					note: "ü".repeat(LIMITS.textLength),
				};
				await phone.dispatch(saveResult(stopKey, { taskId, fields }));
			}
		}
		goOnline();
		await pass(2 * MINUTE);
		await phone.launch();
		assert.deepEqual(phone.state().outbox.items, []);
		assert.equal(phone.select(selectTransport, plan.id).status, "done");
		assert.ok((await longestValue(phone)) < 1.1 * MB);
	});
}
