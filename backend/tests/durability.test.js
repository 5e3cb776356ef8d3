import assert from "node:assert/strict";
import { cpSync, mkdirSync, rmSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { openDatabase } from "../config/database.js";
import { sampleTransport } from "../demo/sampleTransport.js";
import { useService } from "./onBothApis.js";
import { message, position, workOn } from "./records.js";
import { scratchDir } from "./scratchDir.js";
import { photo } from "./signInDriver.js";
import { startService } from "./startService.js";

const KILLS = Number(process.env.SERVICE_KILLS ?? 4);
const SYNCHRONOUS_FULL = 2;

const ids = entries => entries.map(entry => entry.id);
const contentOf = id => id.repeat(3000);

const newPhoto = () => {
	const { id } = photo();
	return { ...photo(contentOf(id)), id };
};

const newBatch = () => [
	workOn("T1").result("load-pallet-1", { value: "PAL-001" }),
	message("On my way"),
	...Array.from({ length: 40 }, () => position()),
];

/** Sends without pause until the service is gone. What was in flight goes first next time. */
const createSender = (make, send) => {
	const acknowledged = [];
	let inFlight = make();
	const sendOne = async () => {
		await send(inFlight);
		acknowledged.push(inFlight);
		inFlight = make();
	};
	const untilKilled = async () => {
		for (;;) await sendOne();
	};
	return { acknowledged, sendOne, untilKilled };
};

test(`${KILLS} kills lose and double nothing that was acknowledged`, async t => {
	const first = await useService(t, {});
	const { dataDir, port } = first;
	await first.dispatcher.putTransport(sampleTransport({ id: "T1", driverId: "paid" }));
	const driver = await first.signIn("paid");
	const sendBatch = async batch =>
		assert.ok((await driver.send(...batch)).every(status => status <= 201));
	const batches = createSender(newBatch, sendBatch);
	const photos = createSender(newPhoto, driver.upload);
	const senders = [batches, photos];

	let service = first;
	try {
		for (let kill = 0; kill < KILLS; kill++) {
			const running = Promise.allSettled(senders.map(sender => sender.untilKilled()));
			await sleep(50 + ((kill * 37) % 100));
			await service.kill();
			for (const { reason } of await running) {
				assert.ok(reason.name === "ApiError" && !(reason.status >= 400), reason);
			}
			service = await startService({ dataDir, port });
			await Promise.all(senders.map(sender => sender.sendOne()));
		}

		const { dispatcher } = service;
		const sent = batches.acknowledged;
		assert.deepEqual(ids(await dispatcher.records("paid")), ids(sent.flat()));
		const { messages, transports } = await driver.fetch();
		assert.deepEqual(ids(messages), ids(sent.map(batch => batch[1])));
		assert.deepEqual(
			ids(transports[0].stops[0].tasks[0].results),
			ids(sent.map(batch => batch[0])),
		);
		for (const { id } of photos.acknowledged) {
			assert.equal(String(await dispatcher.getMedia(id)), contentOf(id));
		}
		t.diagnostic(`${sent.flat().length} records, ${photos.acknowledged.length} files`);
	} finally {
		await service.stop();
	}
});

test("every commit waits for the disk", async t => {
	const { dataDir, kill } = await useService(t, {});
	await kill();
	const db = openDatabase(dataDir);
	assert.equal(db.pragma("synchronous", { simple: true }), SYNCHRONOUS_FULL);
	db.close();
});

test("a file that can't be written is answered with 500, and can be sent again", async t => {
	const { dataDir, dispatcher, signIn } = await useService(t);
	const driver = await signIn("paid");
	const file = newPhoto();
	rmSync(path.join(dataDir, "media"), { recursive: true });
	await assert.rejects(driver.upload(file), { status: 500 });
	await assert.rejects(dispatcher.getMedia(file.id), { status: 404 });

	mkdirSync(path.join(dataDir, "media"));
	await driver.upload(file);
	assert.equal(String(await dispatcher.getMedia(file.id)), contentOf(file.id));
});

test("on a full disk, writes are answered with 500, starts, sign-ins and reads go on, and nothing is half kept", async t => {
	const dataDir = scratchDir();
	const full = await useService(t, { dataDir, diskBytes: 1024 * 1024 });
	const driver = await full.signIn("paid");
	const acknowledged = [];
	let batch;
	const fill = async () => {
		for (;;) {
			batch = Array.from({ length: 20 }, () => message("x".repeat(2000)));
			await driver.send(...batch);
			acknowledged.push(...batch);
		}
	};
	await assert.rejects(fill(), { status: 500 });
	await assert.rejects(driver.send(...batch), { status: 500 });
	await assert.rejects(driver.upload(photo(Buffer.alloc(2_000_000))), { status: 500 });
	assert.ok(acknowledged.length > 0);
	assert.deepEqual(ids((await driver.fetch()).messages), ids(acknowledged));
	await full.stop();

	const noRoom = await useService(t, { dataDir, port: full.port, diskBytes: 512 });
	assert.deepEqual(ids(await noRoom.dispatcher.records("paid")), ids(acknowledged));
	assert.match(
		await (await fetch(`${noRoom.url}/dispatcher/main.js`)).text(),
		/dispatcherToken/,
	);
	await assert.rejects(driver.send(...batch), { status: 500 });
	await noRoom.stop();

	const { dispatcher } = await useService(t, { dataDir, port: full.port });
	assert.deepEqual(await driver.send(...batch), Array(batch.length).fill(201));
	assert.deepEqual(
		ids(await dispatcher.records("paid")),
		ids([...acknowledged, ...batch]),
	);
});

test("once the service has stopped, dispatch.sqlite alone holds every record", async t => {
	const [dataDir, copy] = [scratchDir(), scratchDir()];
	const first = await useService(t, { dataDir });
	const sent = message("On my way");
	await (await first.signIn("paid")).send(sent);
	await first.stop();
	cpSync(path.join(dataDir, "dispatch.sqlite"), path.join(copy, "dispatch.sqlite"));
	const { dispatcher } = await useService(t, { dataDir: copy });
	assert.deepEqual(ids(await dispatcher.records("paid")), [sent.id]);
});
