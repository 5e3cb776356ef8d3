import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { sampleTransport } from "../demo/sampleTransport.js";
import { useService } from "./onBothApis.js";
import { message, workOn } from "./records.js";
import { photo } from "./signInDriver.js";

const get = (url, token) => fetch(url, { headers: { Authorization: `Bearer ${token}` } });

test("drivers and the dispatcher each keep to their own side", async t => {
	const { url, password, dispatcher, signIn } = await useService(t);
	const { token } = await signIn(" Paid ");
	const body = JSON.stringify({ companyCode: "DEMO", username: "paid", password });

	assert.equal((await get(`${url}/dispatch/overview`, token)).status, 403);
	assert.equal((await fetch(`${url}/dispatch/overview`)).status, 401);
	assert.equal((await get(`${url}/changes`, dispatcher.token)).status, 403);
	assert.equal(
		(await fetch(`${url}/dispatch/login`, { method: "POST", body })).status,
		401,
	);
	await assert.rejects(signIn("dispatch"), { status: 401 });
	const takeover = { name: "Not the dispatcher", tier: "paid", password: "another one" };
	await assert.rejects(dispatcher.updateDriver("Dispatch", takeover), { status: 409 });
	await assert.rejects(dispatcher.getDriver("Dispatch"), { status: 404 });
});

test("neither a password nor a token is stored", async t => {
	const { dataDir, password, signIn } = await useService(t);
	const { token } = await signIn("paid");
	const stored = readdirSync(dataDir)
		.filter(name => name.startsWith("dispatch."))
		.map(name => readFileSync(path.join(dataDir, name), "latin1"))
		.join();
	assert.deepEqual(
		["Marta Keller", password, token].map(text => stored.includes(text)),
		[true, false, false],
	);
});

test("a file is seen by its sender, the dispatcher and whoever was given it", async t => {
	const { url, dispatcher, signIn } = await useService(t);
	const [first, second] = [await signIn("paid"), await signIn("noreject")];
	const statusFor = async ({ token }, { id }) =>
		(await get(`${url}/media/${id}`, token)).status;
	const [proof, receipt] = [await first.upload(photo()), await first.upload(photo())];
	const transport = sampleTransport({ id: "T1", driverId: "paid" });
	const work = workOn("T1");
	await dispatcher.putTransport(transport);
	await first.send(work.result("load-photo", { mediaIds: [proof.id] }));
	assert.deepEqual(
		[await statusFor(dispatcher, proof), await statusFor(second, proof)],
		[200, 404],
	);

	await dispatcher.putTransport({ ...transport, driverId: "noreject" });
	await second.send(
		work.result("load-photo", { mediaIds: [receipt.id] }),
		message("Mine", { attachmentIds: [receipt.id] }),
	);
	assert.deepEqual(
		[await statusFor(second, proof), await statusFor(second, receipt)],
		[200, 404],
	);

	await dispatcher.sendMessage("noreject", { attachmentIds: [receipt.id] });
	assert.equal(await statusFor(second, receipt), 200);
});

test("a file is never served as a page, and its name or id picks no path", async t => {
	const { url, dataDir, signIn } = await useService(t);
	const driver = await signIn("paid");
	for (const type of ["text/html", "image/svg+xml"]) {
		const file = await driver.upload(photo("<h1>Hello</h1>", type, "../page.html"));
		const { headers } = await get(`${url}/${file.remoteUrl}`, driver.token);
		assert.equal(headers.get("content-type"), "application/octet-stream");
		assert.match(headers.get("content-disposition"), /^attachment; filename="?page.html/);
		assert.equal(headers.get("x-content-type-options"), "nosniff");
	}
	await assert.rejects(driver.upload({ ...photo(), id: "../page" }), /id must be a UUID/);
	assert.equal(
		(await get(`${url}/media/..%2Fdispatch.sqlite`, driver.token)).status,
		404,
	);

	const files = readdirSync(dataDir, { recursive: true }).filter(name =>
		name.includes(path.sep),
	);
	assert.deepEqual(
		files.map(name => /^media.[0-9a-f]{32}$/.test(name)),
		[true, true],
	);
});

test("a file that is sent several times at once is kept once", async t => {
	const { dataDir, dispatcher, signIn } = await useService(t);
	const driver = await signIn("paid");
	const file = photo("the bytes");
	await Promise.all([1, 2, 3, 4].map(() => driver.upload(file)));
	assert.equal(String(await dispatcher.getMedia(file.id)), "the bytes");
	assert.equal(readdirSync(path.join(dataDir, "media")).length, 1);
});

test("answers are compressed and never cached", async t => {
	const { url, signIn } = await useService(t, { env: { DEMO_READINGS: "true" } });
	const { headers } = await get(
		`${url}/changes?vehicleId=truck-1`,
		(await signIn("paid")).token,
	);
	assert.equal(headers.get("cache-control"), "no-store");
	assert.match(headers.get("content-encoding"), /gzip|br/);
});
