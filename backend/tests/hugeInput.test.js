import assert from "node:assert/strict";
import { on, once } from "node:events";
import { test } from "node:test";
import WebSocket from "ws";
import { useService } from "./onBothApis.js";
import { message } from "./records.js";

const DEEP = "[".repeat(20_000) + "]".repeat(20_000);
const many = (length, entry = {}) => Array(length).fill(entry);
const plan = fields => ({
	id: "T1",
	driverId: "paid",
	stops: [{ id: "s1", seq: 1, address: "A", lat: 53, lon: 10 }],
	...fields,
});

test("huge lists and deep nesting are refused on every way in, within a small heap", async t => {
	const { url, dispatcher, signIn } = await useService(t, {
		env: { NODE_OPTIONS: "--max-old-space-size=128" },
	});
	const driver = await signIn("paid");
	const send = async (call, body) => {
		const [method, path] = call.split(" ");
		const { token } = path.startsWith("/dispatch") ? dispatcher : driver;
		const text =
			body instanceof FormData ? body : JSON.stringify(body).replace('"DEEP"', DEEP);
		const response = await fetch(url + path, {
			method,
			headers: { Authorization: `Bearer ${token}` },
			body: text,
		});
		return response.json();
	};
	const form = new FormData();
	form.set(`id${"[a]".repeat(25)}`, "1");

	const TOGETHER = /at most 50000 entries/;
	const NESTED = /nested more than 32 levels/;
	const REFUSED = [
		["POST /dispatch/transports", plan({ speedCameras: many(340_000) }), TOGETHER],
		[
			"POST /dispatch/transports",
			plan({ speedCameras: many(10_001) }),
			/more than 10000 cameras/,
		],
		[
			"PUT /dispatch/transports/T1",
			plan({ stops: many(500, { tasks: many(500) }) }),
			TOGETHER,
		],
		[
			"PUT /dispatch/transports/T1",
			plan({ stops: many(99, { tasks: many(500) }) }),
			/id is missing/,
		],
		["PUT /dispatch/transports/T1", plan({ extra: "DEEP" }), NESTED],
		["POST /dispatch/transports", plan({ id: "T1\0x" }), /id has a NUL/],
		[
			"PUT /dispatch/drivers/paid",
			{ customActivities: many(201) },
			/more than 200 activities/,
		],
		["POST /dispatch/drivers/paid/messages", { attachments: many(300_000) }, TOGETHER],
		[
			"POST /dispatch/vehicles/truck-1/tacho",
			{ snapshots: many(20_001) },
			/more than 20000 readings/,
		],
		[
			"POST /dispatch/vehicles/truck-1/tacho",
			{ snapshots: many(20_000) },
			/at is missing/,
		],
		["POST /dispatch/temperatures", { temperatures: many(300_000) }, TOGETHER],
		["POST /auth/login", { username: "DEEP" }, NESTED],
		[
			"POST /records",
			{ records: many(500, message("", { attachments: many(500) })) },
			TOGETHER,
		],
		["POST /media", form, /nesting/],
	];
	for (const [call, body, cause] of REFUSED)
		assert.match((await send(call, body)).error, cause);

	const { results } = await send("POST /records", {
		records: [{ ...message("Deep"), id: "DEEP" }, message("Plain")],
	});
	assert.deepEqual(
		results.map(({ status }) => status),
		[400, 201],
	);

	// By hand, since Socket.IO's own client can't send anything this deep.
	const socket = new WebSocket(
		`${url.replace("http", "ws")}/socket.io/?EIO=4&transport=websocket`,
	);
	t.after(() => socket.terminate());
	const packets = on(socket, "message");
	const exchange = async packet => {
		socket.send(packet);
		return String((await packets.next()).value[0]);
	};
	await Promise.all([once(socket, "open"), packets.next()]);
	await exchange(`40${JSON.stringify({ token: driver.token })}`);
	const emit = record =>
		exchange(`421["message:send",${JSON.stringify(record).replace('"DEEP"', DEEP)}]`);
	assert.match(await emit({ id: "DEEP" }), /"id":"unknown","status":400/);
	assert.match(await emit({ ...message("Deep"), id: "DEEP" }), NESTED);
	assert.match(
		await emit({ ...message("", { attachments: many(300_000) }), id: "DEEP" }),
		TOGETHER,
	);
	assert.match(await emit(message("Still here")), /"status":201/);
});
