import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { appendFileSync, readdirSync, statSync, utimesSync } from "node:fs";
import { request as send } from "node:http";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { Upload } from "tus-js-client";
import { LIMITS } from "../../contract/limits.js";
import { useService } from "./onBothApis.js";
import { scratchDir } from "./scratchDir.js";
import { photo } from "./signInDriver.js";

const BYTES = randomBytes(100_000);
const WITH_BYTES = { "Content-Type": "application/offset+octet-stream" };

const PATIENCE_MS = 30_000;

const until = async (what, isSo) => {
	const deadline = Date.now() + PATIENCE_MS;
	while (!isSo()) {
		assert.ok(Date.now() < deadline, `Waited in vain until ${what}`);
		await sleep(10);
	}
};

const metadataOf = fields =>
	Object.entries(fields)
		.map(([key, value]) => `${key} ${btoa(value)}`)
		.join(",");

/** One driver's tus requests about one file, written out. */
const tusFor = ({ url }, { token }, id = randomUUID()) => {
	const common = { "Tus-Resumable": "1.0.0", Authorization: `Bearer ${token}` };
	const call = (method, to, headers, body) =>
		fetch(url + to, { method, headers: { ...common, ...headers }, body });
	const own = `/uploads/${id}`;
	const patchHeaders = from => ({ ...common, ...WITH_BYTES, "Upload-Offset": from });
	const metadata = metadataOf({ id, ownerType: "task.result", ownerId: randomUUID() });
	return {
		id,
		call,
		create: (headers = { "Upload-Length": BYTES.length }) =>
			call("POST", "/uploads", { "Upload-Metadata": metadata, ...headers }),
		patch: (from, bytes = BYTES.subarray(from)) =>
			call("PATCH", own, patchHeaders(from), bytes),
		offset: async () => {
			const { ok, status, headers } = await call("HEAD", own);
			return ok ? Number(headers.get("Upload-Offset")) : `status ${status}`;
		},
		/** Promises the whole file, sends that many bytes, and goes quiet. */
		stall: count => {
			const headers = { ...patchHeaders(0), "Content-Length": BYTES.length };
			const request = send(url + own, { method: "PATCH", headers, agent: false });
			request.on("error", () => {}).write(BYTES.subarray(0, count));
			return request;
		},
	};
};

const partialFiles = dataDir =>
	readdirSync(path.join(dataDir, "partial")).map(name =>
		path.join(dataDir, "partial", name),
	);

test("the stock tus client uploads to the uploadUrl of the sign-in and of /changes", async t => {
	const { api, url, password, signIn, dispatcher, dataDir } = await useService(t);
	const { token, uploadUrl } = await api.login({
		companyCode: "DEMO",
		username: "paid",
		password,
	});
	assert.equal((await (await signIn("paid")).fetch()).uploadUrl, uploadUrl);

	for (const [bytes, slash] of [
		[BYTES, ""],
		[Buffer.alloc(0), "/"],
	]) {
		const id = randomUUID();
		await new Promise((onSuccess, onError) =>
			new Upload(bytes, {
				endpoint: new URL(uploadUrl + slash, `${url}/`).href,
				headers: { Authorization: `Bearer ${token}` },
				metadata: {
					id,
					ownerType: "message",
					ownerId: "m1",
					filename: "Накладная 7.pdf",
				},
				chunkSize: 40_000,
				retryDelays: null,
				onSuccess,
				onError,
			}).start(),
		);
		assert.deepEqual(await dispatcher.getMedia(id), bytes);
		const { headers } = await tusFor({ url }, { token }).call("GET", `/media/${id}`);
		assert.match(decodeURI(headers.get("Content-Disposition")), /Накладная 7\.pdf/);
	}
	assert.deepEqual(partialFiles(dataDir), []);
});

test("a partial upload is its owner's alone, is never served, and stays within its size", async t => {
	const service = await useService(t);
	const [owner, other] = await Promise.all(["paid", "basic"].map(service.signIn));
	const own = tusFor(service, owner);
	await own.create();
	await own.patch(0, BYTES.subarray(0, 1000));

	const others = tusFor(service, other, own.id);
	assert.equal(await others.offset(), "status 404");
	assert.equal((await others.patch(1000)).status, 404);
	assert.equal(await tusFor(service, { token: "none" }, own.id).offset(), "status 401");
	await others.create();
	for (const to of ["uploads", "media"])
		assert.equal((await own.call("GET", `/${to}/${own.id}`)).status, 404);
	await assert.rejects(service.dispatcher.getMedia(own.id));
	assert.equal((await own.patch(1000, BYTES)).status, 413);
	assert.equal(await own.offset(), 1000);

	await own.patch(1000);
	assert.equal((await others.patch(0, randomBytes(BYTES.length))).status, 409);
	assert.deepEqual(await service.dispatcher.getMedia(own.id), BYTES);
	assert.equal(await own.offset(), BYTES.length);
	assert.equal((await own.patch(BYTES.length)).status, 204);
});

test("a file that would not be taken is refused in JSON, before its first byte", async t => {
	const service = await useService(t);
	const [owner, other] = await Promise.all(["paid", "basic"].map(service.signIn));
	const { id } = await other.upload(photo());
	const refusalOf = async (fileId, headers) => {
		const reply = await tusFor(service, owner, fileId).create(headers);
		return `${reply.status} ${(await reply.json()).error}`;
	};
	const tooLong = { "Upload-Length": LIMITS.fileBytes + 1 };
	assert.match(await refusalOf(undefined, tooLong), /^413 .* 25 MB/);
	assert.match(await refusalOf("../up"), /^400 .*UUID/);
	assert.match(await refusalOf(id), /^409/);
	assert.equal(
		(await tusFor(service, owner).create({ "Upload-Defer-Length": 1 })).ok,
		false,
	);
	assert.deepEqual(partialFiles(service.dataDir), []);
});

test("the bytes of a request that has gone quiet are kept, and the next one takes over", async t => {
	const service = await useService(t);
	const upload = tusFor(service, await service.signIn("paid"));
	await upload.create();
	const stalled = upload.stall(30_000);
	t.after(() => stalled.destroy());
	const [bytesFile] = partialFiles(service.dataDir).sort();
	await until("the bytes are on disk", () => statSync(bytesFile).size >= 30_000);
	assert.equal(await upload.offset(), 30_000);
	await upload.patch(30_000);
	assert.deepEqual(await service.dispatcher.getMedia(upload.id), BYTES);
});

test("after a kill, an upload goes on, one at its last byte is kept, and a week-old one is gone", async t => {
	const dataDir = scratchDir();
	const before = await useService(t, { dataDir });
	const driver = await before.signIn("paid");
	const begin = async () => {
		const known = partialFiles(dataDir);
		const upload = tusFor(before, driver);
		await upload.create();
		await upload.patch(0, BYTES.subarray(0, 500));
		const files = partialFiles(dataDir).filter(file => !known.includes(file));
		return { id: upload.id, files: files.sort() };
	};
	const [begun, whole, old] = [await begin(), await begin(), await begin()];
	await before.kill();
	appendFileSync(whole.files[0], BYTES.subarray(500));
	const longAgo = new Date(Date.now() - 8 * 24 * 3_600_000);
	for (const file of [...old.files, begun.files[1]]) utimesSync(file, longAgo, longAgo);

	const after = await useService(t, { dataDir });
	await until("the old upload is swept", () => partialFiles(dataDir).length <= 4);
	assert.equal(await tusFor(after, driver, old.id).offset(), "status 404");
	assert.equal(await tusFor(after, driver, whole.id).offset(), BYTES.length);
	await tusFor(after, driver, begun.id).patch(500);
	for (const { id } of [begun, whole])
		assert.deepEqual(await after.dispatcher.getMedia(id), BYTES);
});
