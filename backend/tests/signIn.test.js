import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { createHttpApi } from "../../frontend/services/httpApi.js";
import { openDatabase } from "../config/database.js";
import { createAccountModel } from "../models/account.model.js";
import { createSettingModel } from "../models/setting.model.js";
import { createAuthService } from "../services/authService.js";
import { createSignInLimits } from "../services/signInLimits.js";
import { useService } from "./onBothApis.js";
import { scratchDir } from "./scratchDir.js";

const times = (length, make) =>
	Promise.all(Array.from({ length }, (_, index) => make(index)));

const behindProxy = service => {
	const attempt = async (client, username, password = service.password) => {
		const response = await fetch(`${service.url}/auth/login`, {
			method: "POST",
			headers: client ? { "X-Forwarded-For": client } : {},
			body: JSON.stringify({ companyCode: "DEMO", username, password }),
		});
		await response.text();
		return response.status;
	};
	const guess = async (count, make) => {
		const statuses = await times(count, index => attempt(...make(index), "guess"));
		return statuses.filter(status => status === 401).length;
	};
	return { attempt, guess };
};

test("wrong passwords lock one username, and a whole fleet still signs in", async t => {
	const { api, signIn, url, password } = await useService(t);
	const guess = () =>
		api.login({ companyCode: "DEMO", username: "basic", password: "guess" });
	for (let tries = 0; tries < 10; tries++) await assert.rejects(guess(), { status: 401 });
	await assert.rejects(
		signIn("BASIC"),
		error => error.status === 429 && error.retryAfterMs > 0,
	);

	// Not through the app's client, whose time limit a busy machine would reach.
	const body = JSON.stringify({ companyCode: "DEMO", username: "paid", password });
	const fleet = await times(500, async () =>
		(await fetch(`${url}/auth/login`, { method: "POST", body })).json(),
	);
	assert.ok(fleet.every(driver => driver.token));
	assert.equal(new Set(fleet.map(driver => driver.token)).size, 500);
});

test("checking passwords leaves a thread for other work, and skips whoever has left", async t => {
	const db = openDatabase(scratchDir());
	t.after(() => db.close());
	const auth = createAuthService({
		accounts: createAccountModel(db),
		settings: createSettingModel(db),
		companyId: "DEMO",
		passwordCost: 10,
		onSessionEnd: () => {},
	});
	auth.saveAccount({
		id: "paid",
		role: "driver",
		passwordHash: await auth.hashPassword("secret"),
	});
	const credentials = { companyCode: "DEMO", username: "paid", password: "secret" };
	const signIn = hasLeft =>
		auth.signIn("driver", credentials, { hasLeft: () => hasLeft });

	let signedIn = 0;
	const fleet = times(12, () => signIn(false).then(() => signedIn++));
	await nextTurn();
	await promisify(gzip)("An answer");
	assert.ok(signedIn < 9, `The answer waited for ${signedIn} sign-ins`);
	await assert.rejects(signIn(true), { status: 408 });
	await fleet;
});

test("behind a proxy, one client's wrong sign-ins lock out no other", async t => {
	const { attempt, guess } = behindProxy(await useService(t));
	const [guesser, driver] = ["192.0.2.1", "192.0.2.2"];
	assert.ok((await guess(40, () => [guesser, "paid"])) <= 12);
	assert.deepEqual(
		[await attempt(guesser, "paid"), await attempt(driver, "paid")],
		[429, 200],
	);
});

test("an address that keeps guessing is blocked unless it is a proxy, and so is a username that many guess at", async () => {
	const limits = createSignInLimits();
	const isBlockedAfter = async (count, failure, attempt) => {
		await times(count, index => limits.countFailure(failure(index)));
		return limits.refuseIfBlocked(attempt).then(
			() => false,
			({ status }) => status === 429,
		);
	};
	for (const isProxy of [false, true]) {
		const client = { address: `client ${isProxy}`, isProxy };
		const guess = index => ({ ...client, username: `name-${index}` });
		assert.equal(
			await isBlockedAfter(1000, guess, { ...client, username: "paid" }),
			!isProxy,
		);
	}
	const from = index => ({ address: `address ${index}`, username: "paid" });
	assert.equal(await isBlockedAfter(99, from, from(100)), false);
	assert.equal(await isBlockedAfter(1, from, from(100)), true);
});

test("only a trusted proxy may name its client", async t => {
	const { attempt, guess } = behindProxy(
		await useService(t, { env: { TRUST_PROXY: "192.0.2.0/24" } }),
	);
	await guess(10, index => [`198.51.100.${index}`, "paid"]);
	assert.equal(await attempt("198.51.100.99", "paid"), 429);
});

test("a company code and a username are found however a keypad writes them", async t => {
	const { api, password } = await useService(t);
	const typed = { companyCode: "ｄｅｍｏ", username: "\u200fＰａｉｄ", password };
	assert.equal((await api.login(typed)).driver.id, "paid");
});

test("the app waits a minute for a sign-in, which may stand in line behind a fleet's", async () => {
	const limits = [];
	const adapter = async ({ timeout }) => {
		limits.push(timeout);
		throw new Error("No answer");
	};
	const api = createHttpApi({ address: "http://127.0.0.1", adapter });
	await Promise.allSettled([api.login({}), api.logout("token")]);
	assert.deepEqual(limits, [60_000, 20_000]);
});
