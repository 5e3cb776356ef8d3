import assert from "node:assert/strict";
import { test } from "node:test";
import { createFakeApi } from "../../frontend/services/fakeApi.js";
import { createHttpApi } from "../../frontend/services/httpApi.js";
import { message } from "./records.js";
import { signInDriver } from "./signInDriver.js";

const signedIn = async options => {
	const api = createFakeApi({ password: "x", ...options });
	const stored = () => api.dispatcher.records("paid").length;
	return { api, stored, driver: await signInDriver(api, "paid", "x") };
};

test("the fake has every operation of the real client", () => {
	const fake = createFakeApi();
	const real = Object.keys(createHttpApi({ address: fake.address }));
	assert.deepEqual(
		real.filter(name => !(name in fake)),
		[],
	);
});

test("a failure stores nothing, and a lost reply stores the record", async () => {
	const { api, driver, stored } = await signedIn();
	for (const fault of [
		{ offline: true },
		{ unreadable: true },
		{ status: 401 },
		{ status: 503 },
	]) {
		api.setFault(fault);
		await assert.rejects(driver.send(message("Hi")), {
			name: "ApiError",
			status: fault.status,
		});
	}
	assert.equal(stored(), 0);

	const record = message("Hi");
	api.setFault({ loseReply: true, only: ["sendRecords"], times: 1 });
	await driver.fetch();
	await assert.rejects(driver.send(record), { status: undefined });
	assert.deepEqual([await driver.send(record), stored()], [[200], 1]);
});

test("a slow call waits before or after its work", async () => {
	const waits = [];
	const { api, driver, stored } = await signedIn({
		wait: ms => waits.push([ms, stored()]),
	});
	api.setFault({ delayMs: 10, replyDelayMs: 20 });
	await driver.send(message("Hi"));
	assert.deepEqual(waits, [
		[10, 0],
		[20, 1],
	]);
});

test("the socket drops while offline, comes back, and is refused with its token", async () => {
	const { api, driver } = await signedIn();
	const heard = [];
	const hear = what => () => heard.push(what);
	const socket = api.openSocket(driver.token, {
		onConnect: hear("connect"),
		onDrop: hear("drop"),
		onRefused: hear("refused"),
	});
	for (const step of [
		() => {},
		() => api.setFault({ offline: true }),
		() => assert.rejects(driver.fetch()),
		socket.reconnect,
		api.setFault,
		api.expireTokens,
	]) {
		step();
		await new Promise(setImmediate);
	}
	assert.deepEqual(heard, ["connect", "drop", "drop", "connect", "refused"]);
});
