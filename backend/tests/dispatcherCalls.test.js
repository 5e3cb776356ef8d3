import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { io } from "socket.io-client";
import { sampleTransport } from "../demo/sampleTransport.js";
import { onBothApis, useService } from "./onBothApis.js";
import { daysAgo, DIRECTIVE, message, position, workOn } from "./records.js";

const STOP = { id: "s1", seq: 1, address: "Marktkamp 4", lat: 53, lon: 10 };
const PLAN = { id: "T1", driverId: "paid", stops: [STOP] };

const withCalls = service => {
	const call = async (method, path, body, headers) => {
		const response = await fetch(`${service.url}/dispatch/${path}`, {
			method,
			headers: { Authorization: `Bearer ${service.dispatcher.token}`, ...headers },
			body: JSON.stringify(body),
		});
		return {
			status: response.status,
			version: response.headers.get("ETag"),
			body: await response.json(),
		};
	};
	return { ...service, call };
};

test("a new transport never takes a used id, and a withdrawal can spare a finished one", async t => {
	const { call, dispatcher, signIn } = withCalls(await useService(t));
	const post = async (...request) =>
		(await call("POST", "transports", ...request)).status;
	const onlyNew = { "If-None-Match": "*" };
	const other = { ...PLAN, cargo: "Steel" };
	assert.deepEqual(
		[await post(PLAN, onlyNew), await post(PLAN, onlyNew), await post(other, onlyNew)],
		[200, 200, 412],
	);
	assert.equal(await post({ ...PLAN, cargo: "Paper" }), 200);

	const work = workOn("T1");
	await (await signIn("paid")).send(work.arrive("s1"), work.depart("s1"));
	assert.equal(await post(other), 409);
	assert.equal((await call("DELETE", "transports/T1?spareDone=true")).status, 409);
	const { cargo, withdrawnAt } = await dispatcher.getTransport("T1");
	assert.deepEqual([cargo, withdrawnAt], ["Paper", undefined]);
	assert.equal((await dispatcher.putTransport(other)).cargo, "Steel");
});

test("a change that names its version is refused after another change, a withdrawal or a rejection", async t => {
	const { call, dispatcher, signIn } = withCalls(await useService(t));
	const driver = await signIn("paid");
	const plan = sampleTransport({ id: "T1", driverId: "paid" });
	const open = async () => (await call("GET", "transports/T1/plan")).version;
	const change = async (notes, version) =>
		(await call("PUT", "transports/T1", { ...plan, notes }, { "If-Match": version }))
			.status;
	await dispatcher.putTransport(plan);

	const MEANWHILE = {
		changed: () => dispatcher.putTransport({ ...plan, cargo: "Steel" }),
		withdrawn: () => dispatcher.withdraw("T1"),
		rejected: () => driver.send(workOn("T1").reject()),
	};
	for (const [notes, happen] of Object.entries(MEANWHILE)) {
		const stale = await open();
		await happen();
		assert.equal(await change(notes, stale), 412);
		const fresh = await open();
		assert.deepEqual(
			[await change(notes, `W/${fresh}`), await change(notes, fresh)],
			[200, 200],
		);
	}
	const beforeWork = await open();
	await driver.send(workOn("T1").accept());
	assert.equal(await change("The driver's work is no conflict", beforeWork), 200);
});

onBothApis(
	"a directive must be possible, stays one copy, and can be cancelled",
	async ({ dispatcher, signIn }) => {
		const send = async fields =>
			dispatcher.sendDirective("paid", { ...DIRECTIVE, ...fields });
		await assert.rejects(send({ maxLitres: 45_000 }), /maxLitres must be at most 1500/);
		await assert.rejects(
			send({ validUntil: daysAgo(0.001) }),
			/validUntil is in the past/,
		);
		const { id } = await send();
		assert.equal((await send()).id, id);
		const driver = await signIn("paid");
		assert.equal((await driver.fetch()).directives.length, 1);

		await dispatcher.cancelDirective("paid", id);
		const [cancelled] = (await driver.fetch()).directives;
		assert.ok(cancelled.cancelled && cancelled.validUntil <= daysAgo(0));
		assert.notEqual((await send()).id, id);
		await assert.rejects(async () => dispatcher.cancelDirective("basic", id), {
			status: 404,
		});
	},
);

onBothApis(
	"a message that is sent again under its id stays one, and replaces no other",
	async ({ dispatcher }) => {
		for (const text of ["Dock 4", "Dock 4", "Dock 5"])
			await dispatcher.sendMessage("paid", { id: "m1", text });
		const { messages } = await dispatcher.getDriver("paid");
		assert.deepEqual(messages.map(({ text }) => text).sort(), ["Dock 4", "Dock 5"]);
	},
);

test("a driver's change that would change nothing is refused", async t => {
	const { dispatcher, signIn } = withCalls(await useService(t));
	const REFUSED = [
		[{ password: "" }, /400: password is empty/],
		[{ password: "  " }, /400: password is empty/],
		[{ password: "1" }, /400: password must have at least 8 characters$/],
		[{ pasword: "secret" }, /400: A driver has no field "pasword"/],
		[
			{ password: "long enough", allowRouteRejection: false },
			/400: .* no field "allowRouteRejection"/,
		],
		[[], /400: The data must be an object/],
	];
	for (const [fields, cause] of REFUSED)
		await assert.rejects(dispatcher.updateDriver("paid", fields), cause);
	const { driver } = await (await signIn("paid")).fetch();
	assert.equal(
		(await dispatcher.updateDriver("paid", { ...driver, tier: "basic" })).tier,
		"basic",
	);
});

test("the overview has who wrote, by arrival, and each sensor's newest reading", async t => {
	const { call, dispatcher, signIn } = withCalls(await useService(t));
	const overview = async () => (await call("GET", "overview")).body;
	const driver = await signIn("paid");
	const [late, seen] = [message("Written offline"), message("Breakdown")];
	await driver.send(seen);
	await call("POST", "drivers/paid/read", { messageId: seen.id });
	assert.deepEqual((await overview()).unread, []);
	await driver.send(late);
	assert.deepEqual((await overview()).unread, [{ driverId: "paid", messageId: late.id }]);

	const reading = (sensor, days, celsius) => ({
		vehicleId: "truck-3",
		sensor,
		at: daysAgo(days),
		celsius,
	});
	const newest = [reading("Front", 0, 4), reading("Rear", 3, -18)];
	await dispatcher.addTemperatures([...newest, reading("Front", 1, 9)]);
	assert.deepEqual((await overview()).vehicles[2].sensors, newest);
});

test("a plan is sent in spite of its doubts, and the answer names them", async t => {
	const { dispatcher, signIn } = await useService(t);
	const doubtsOf = async plan =>
		(await dispatcher.putTransport(plan)).doubts.map(({ message }) => message);
	const weight = { id: "w", kind: "weight", expectedNumber: 66_000 };
	const { lat, lon, ...nowhere } = { ...STOP, id: "s2", seq: 2 };
	assert.deepEqual(
		await doubtsOf({
			id: "T0",
			driverId: "basic",
			stops: [{ ...STOP, lat: 0, lon: 0, windowTo: daysAgo(1), tasks: [weight] }],
		}),
		[
			'driverId "basic" has the basic plan, and is sent no transports',
			"stops[0].windowTo is in the past",
			"stops[0].lat and lon are 0, 0, so the stop has no position and is found by its address",
			"stops[0].tasks[0].expectedNumber can't be recorded: an amount must be at most 60000 kg",
		],
	);
	const visited = { ...STOP, reference: "DN-1", tasks: [{ ...weight, unit: "LBR" }] };
	assert.deepEqual(await doubtsOf({ ...PLAN, stops: [visited, nowhere] }), []);

	await (await signIn("paid")).send(workOn("T1").arrive("s1"));
	const changed = [
		{ ...nowhere, seq: 0, address: "Dock 9" },
		{ ...visited, reference: undefined, address: "Quay 1" },
	];
	assert.deepEqual(await doubtsOf({ ...PLAN, stops: changed }), [
		"stops[1].address has changed, though a driver has been to this stop",
		"stops[1].reference has changed, though a driver has been to this stop",
	]);
	assert.deepEqual(await doubtsOf({ ...PLAN, stops: [nowhere] }), [
		'stops lacks "s1", which a driver has been to',
	]);
});

test("records are followed page by page, everyone's or one driver's", async t => {
	const { call, signIn } = withCalls(await useService(t));
	const [first, second] = [await signIn("paid"), await signIn("basic")];
	const follow = async (path, since = "") => {
		const { records, cursor, more } = (await call("GET", `${path}?since=${since}`)).body;
		const rest = more ? await follow(path, cursor) : { pages: [], cursor };
		return { ...rest, pages: [records.map(({ id }) => id), ...rest.pages] };
	};
	const sent = [];
	for (const driver of [first, second, first, first]) {
		const batch = Array.from({ length: 400 }, () => position());
		await driver.send(...batch);
		sent.push(batch.map(({ id }) => id));
	}

	const [all, own] = [await follow("records"), await follow("drivers/paid/records")];
	assert.deepEqual([all.pages.length, all.pages.flat()], [2, sent.flat()]);
	assert.deepEqual(
		[own.pages.length, own.pages.flat()],
		[2, sent.toSpliced(1, 1).flat()],
	);
	assert.deepEqual(await follow("records", all.cursor), { ...all, pages: [[]] });
	const later = message("Corrected");
	await second.send(later);
	assert.deepEqual((await follow("records", all.cursor)).pages, [[later.id]]);
	assert.match(
		(await call("GET", "records?since=today")).body.error,
		/must be the cursor/,
	);
	assert.equal((await call("GET", "drivers/nobody/records?since=")).status, 404);
});

test("a position tells the page only whose it is, and other work that all may have changed", async t => {
	const { url, dispatcher, signIn } = await useService(t);
	const driver = await signIn("paid");
	const page = io(url, { auth: { token: dispatcher.token } });
	t.after(() => page.close());
	await once(page, "connect");
	const heardAfter = async (event, ...records) => {
		const heard = [];
		const note = (...details) => heard.push(details);
		page.onAny(note);
		await Promise.all([once(page, event), driver.send(...records)]);
		page.offAny(note);
		return heard;
	};

	await heardAfter("moved", position());
	assert.deepEqual(await heardAfter("moved", position()), [["moved", ["paid"]]]);
	assert.deepEqual(await heardAfter("changed", position(), message("Here")), [
		["changed"],
	]);
});
