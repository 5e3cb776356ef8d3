import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { install } from "@sinonjs/fake-timers";
import { retry } from "es-toolkit";
import { createDesk } from "../../desk/desk.js";
import { addDemoFleet } from "../../desk/demoFleet.js";
import { createMemoryStore } from "../../desk/memoryStore.js";
import { keepDemoReadingsFresh } from "../demo/demoReadings.js";
import { signInDispatcher } from "./dispatcherClient.js";
import { useService } from "./onBothApis.js";
import { scratchDir } from "./scratchDir.js";
import { signInDriver } from "./signInDriver.js";
import { spawnService, startService } from "./startService.js";

test("with no password given, one is made at first start and keeps working", async t => {
	const start = async DATA_DIR => {
		const service = await spawnService({ DATA_DIR, DEMO_PASSWORD: "" });
		t.after(() => service.end("SIGKILL"));
		return { ...service, password: /Password +(\w{4}-\S+)/.exec(service.output())?.[1] };
	};
	const dataDir = scratchDir();
	const first = await start(dataDir);
	await first.end("SIGTERM");
	const again = await start(dataDir);

	assert.equal(again.password, undefined);
	await signInDispatcher(again.url, first.password);
	assert.notEqual((await start(scratchDir())).password, first.password);
});

test("a new DEMO_PASSWORD ends the old one and its sign-ins, and spares a driver's own", async t => {
	const first = await useService(t, { dataDir: scratchDir() });
	const driver = await first.signIn("paid");
	await first.dispatcher.updateDriver("basic", { password: "only mine" });
	await first.stop();
	const { dataDir, port } = first;
	const given = DEMO_PASSWORD => ({ dataDir, port, env: { DEMO_PASSWORD } });
	await assert.rejects(startService(given("1")), /DEMO_PASSWORD must have at least 8/);
	const second = await useService(t, given("a new password"));

	await second.signIn("paid");
	await assert.rejects(first.signIn("paid"), { status: 401 });
	await assert.rejects(driver.fetch(), { status: 401 });
	await assert.rejects(second.signIn("basic"), { status: 401 });
	await signInDriver(second.api, "basic", "only mine");
	assert.match(second.output(), /as before for basic;/);
});

test("an old password's sign-in has ended by the first request that is answered", async t => {
	const first = await useService(t, { dataDir: scratchDir() });
	await first.stop();
	const env = { DEMO_PASSWORD: "a new password", PASSWORD_COST: "11" };
	const starting = useService(t, { dataDir: first.dataDir, port: first.port, env });
	const headers = { Authorization: `Bearer ${first.dispatcher.token}` };
	const ask = () => fetch(`${first.url}/dispatch/overview`, { headers });

	const answer = await retry(ask, { delay: 5, signal: AbortSignal.timeout(30_000) });
	await starting;
	assert.equal(answer.status, 401);
});

test("a start that can't work says why", async t => {
	const { dataDir, port } = await useService(t);
	const start = options => startService({ dataDir: scratchDir(), ...options });
	await assert.rejects(start({ port }), /port is in use/);
	await assert.rejects(start({ dataDir }), /Another service is using this data/);
	await assert.rejects(start({ port: "http" }), /PORT must be a plain number/);
});

test("the browser app is served from WEB_DIR, also over plain HTTP", async t => {
	const WEB_DIR = scratchDir();
	const { url } = await useService(t, { env: { WEB_DIR } });
	assert.match(await (await fetch(url)).text(), /not built/);

	writeFileSync(path.join(WEB_DIR, "index.html"), "The app");
	const response = await fetch(url);
	assert.equal(await response.text(), "The app");
	assert.doesNotMatch(
		response.headers.get("content-security-policy"),
		/upgrade-insecure/,
	);
});

test("demo readings are marked, stay fresh, and yield to real ones", t => {
	const clock = install({
		now: new Date("2030-05-15T12:00:00Z"),
		toFake: ["Date", "setInterval"],
	});
	t.after(clock.uninstall);
	const desk = createDesk({
		store: createMemoryStore(),
		companyId: "DEMO",
		now: Date.now,
	});
	const latest = id => desk.latestReading(id, "tachoSnapshots");
	addDemoFleet(desk);
	keepDemoReadingsFresh(desk);
	clock.tick("00:01:00");
	desk.addTacho("truck-2", {
		snapshots: [{ ...latest("truck-2"), at: "2030-05-15T12:01:00Z" }],
	});
	clock.tick("00:30:00");

	assert.deepEqual(
		[latest("truck-1").at, latest("truck-1").demo],
		["2030-05-15T12:30:00.000Z", true],
	);
	assert.deepEqual(
		[latest("truck-2").at, latest("truck-2").demo],
		["2030-05-15T12:01:00.000Z", undefined],
	);
	assert.match(desk.latestReading("truck-1", "temperatures").sensor, /demo/);
});

test("demo readings that can't be stored are reported, and added later", t => {
	const clock = install({
		now: new Date("2030-05-15T12:00:00Z"),
		toFake: ["Date", "setInterval"],
	});
	t.after(clock.uninstall);
	const logged = t.mock.method(console, "error", () => {});
	const store = createMemoryStore();
	const desk = createDesk({ store, companyId: "DEMO", now: Date.now });
	addDemoFleet(desk);
	const fullDisk = t.mock.method(store, "put", () => {
		throw new Error("database or disk is full");
	});
	keepDemoReadingsFresh(desk);
	clock.tick("00:10:00");
	assert.match(logged.mock.calls.at(-1).arguments[0], /disk is full/);

	fullDisk.mock.restore();
	clock.tick("00:01:00");
	assert.equal(
		desk.latestReading("truck-1", "tachoSnapshots").at,
		"2030-05-15T12:10:00.000Z",
	);
});
