import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { shareProcess } from "../../../backend/tests/shareProcess.js";
import { startProxy } from "../../../backend/tests/startProxy.js";
import { LIMITS } from "../../../contract/limits.js";
import { KIND } from "../../../contract/vocabulary.js";
import { createHttpApi } from "../../services/httpApi.js";
import { selectTransport } from "../../store/selectors/viewSelectors.js";
import { selectDriver } from "../../store/slices/sessionSlice.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { createNodePhone } from "./support/nodePhone.js";
import { planOf } from "./support/plans.js";
import {
	createVirtualClock,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	SECOND,
} from "./support/world.js";

const services = shareProcess();
after(services.end);

const LOGIN_PAGE = {
	type: "text/html",
	body: "<html>Accept our terms to go online</html>",
};

const protocolHeaders = entries =>
	Object.fromEntries(
		entries.filter(([name]) =>
			/^(authorization|content-type|location|tus-|upload-)/.test(name),
		),
	);

/** Stands between phone and service. `gateway.answer(path, forward, method)` picks each reply, or null to hang up. */
const startGateway = async serviceUrl => {
	const server = createServer(async (request, response) => {
		const { url, method, headers } = request;
		const body = await buffer(request).catch(() => null);
		const forward = async () => {
			const reply = await fetch(serviceUrl + url, {
				method,
				headers: protocolHeaders(Object.entries(headers)),
				body: body?.length ? body : undefined,
			});
			const { status } = reply;
			return {
				status,
				headers: protocolHeaders([...reply.headers]),
				body: await reply.text(),
			};
		};
		const refusal = { status: 502 };
		const reply = url.startsWith("/socket.io")
			? refusal
			: await gateway.answer(url, forward, method).catch(() => refusal);
		if (!reply) return response.destroy();
		response.writeHead(reply.status ?? 200, {
			"content-type": reply.type ?? "application/json",
			...reply.headers,
		});
		response.end(reply.body);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const gateway = {
		url: `http://127.0.0.1:${server.address().port}`,
		answer: (_path, forward) => forward(),
		close: () => server.close().closeAllConnections(),
	};
	return gateway;
};

const startShift = async (t, { direct, proxy, shortCallMs } = {}) => {
	const service = await services.start();
	const gateway = await startGateway(service.url);
	const clock = createVirtualClock(Date.now());
	const front = proxy && (await startProxy({ ...proxy, port: service.port }));
	const address = direct ? service.url : (front ?? gateway).url;
	const { login } = createHttpApi({ address });
	const phone = createNodePhone({
		api: { ...createHttpApi({ address, shortCallMs }), login },
		clock,
		newId: randomUUID,
		credentialsFor: username => ({
			companyCode: "DEMO",
			username,
			password: service.password,
		}),
		platform: "android",
	});
	t.after(() => [phone.kill(), gateway.close(), front?.close()] && service.stop());

	/**
	 * Each look at the condition lets `stepMs` pass on the phone. Some must: a timer of 0 ms
	 * that a reply sets while the clock is being moved is due only 1 ms later.
	 */
	const until = async (isMet, stepMs = 1) => {
		while (!isMet())
			await sleep(5, null, { signal: t.signal }).then(() => clock.tickAsync(stepMs));
	};
	await service.dispatcher.putTransport(planOf({ tasks: 3 }));
	await phone.launch();
	await phone.signIn();
	await until(() => phone.select(selectTransport, "T1"));

	const receivedIds = async () =>
		(await service.dispatcher.records("paid")).map(({ id }) => id);
	const untilSent = (stepMs = 20) => until(() => phone.counts().waiting === 0, stepMs);
	const answerRecords = answer => {
		gateway.answer = (path, forward) =>
			path === "/records" ? answer(forward) : forward();
	};
	return { service, gateway, clock, phone, until, untilSent, receivedIds, answerRecords };
};

const options = { timeout: 2 * MINUTE };

test(
	"the service stores a result but answers after the timeout, three times; there is one record, and it ends as sent",
	options,
	async t => {
		const { phone, untilSent, receivedIds, answerRecords } = await startShift(t, {
			shortCallMs: 300,
		});
		const statuses = [];
		answerRecords(async forward => {
			const reply = await forward();
			statuses.push(JSON.parse(reply.body).results[0].status);
			return statuses.length > 3 ? reply : new Promise(() => {});
		});
		const id = await phone.saveResult(1);
		await untilSent(2 * SECOND);
		assert.deepEqual(statuses.slice(0, 4).sort(), [200, 200, 200, 201]);
		assert.deepEqual(await receivedIds(), [id]);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	},
);

for (const [what, reply] of Object.entries({
	"a Wi-Fi login page": LOGIN_PAGE,
	"a hotspot's JSON": { body: '{"results":[],"id":"portal","remoteUrl":"/terms"}' },
	"no body": { body: "" },
})) {
	test(
		`every request gets 200 and ${what}; nothing is marked sent, and nobody is signed out`,
		options,
		async t => {
			const { phone, gateway, untilSent, until } = await startShift(t);
			const { answer } = gateway;
			gateway.answer = async () => reply;
			await phone.saveResult(1, { files: [await phone.keepFile()] });
			await phone.drive(3);
			await Promise.all([phone.connection.sendAll(), phone.connection.fetchNow()]);
			assert.deepEqual(phone.counts(), {
				...NOTHING_UNSENT,
				waiting: 1,
				waitingPositions: 3,
			});
			const [item] = phone.state().outbox.items;
			assert.deepEqual([item.state, item.files[0].state], ["pending", "pending"]);
			assert.equal(phone.select(selectDriver).id, "paid");
			assert.ok(phone.select(selectTransport, "T1"));

			gateway.answer = answer;
			await untilSent(SECOND);
			await until(() => phone.counts().waitingPositions === 0, SECOND);
		},
	);
}

for (const [form, headers] of Object.entries({
	seconds: { "Retry-After": "300" },
	"a date, which the phone's clock has passed,": {
		Date: "Wed, 01 Jan 2020 08:00:00 GMT",
		"Retry-After": "Wed, 01 Jan 2020 08:06:00 GMT",
	},
})) {
	test(`a Retry-After header in ${form} is honoured`, options, async t => {
		const { phone, clock, untilSent, answerRecords } = await startShift(t);
		answerRecords(async () => ({ status: 429, headers }));
		await phone.saveResult(1);
		await phone.connection.sendAll();
		answerRecords(forward => forward());
		await clock.tickAsync(5 * MINUTE - 1);
		assert.equal(phone.requestsOf("sendRecords").length, 1);
		await untilSent(5 * SECOND);
	});
}

test(
	"a reply with ids in capitals, statuses in quotes and one nameless result confirms the rest",
	options,
	async t => {
		const { phone, answerRecords } = await startShift(t);
		answerRecords(async forward => {
			const { results } = JSON.parse((await forward()).body);
			const restyled = results.map(({ id, status }) => ({
				id: id.toUpperCase(),
				status: `${status}`,
				error: null,
			}));
			return {
				body: JSON.stringify({ results: [{ id: null, status: 400 }, ...restyled] }),
			};
		});
		await phone.saveResult(1);
		await phone.connection.sendAll();
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	},
);

test(
	"the real socket brings a transport and takes a message, and a photo arrives byte for byte",
	options,
	async t => {
		const { phone, service, until, untilSent } = await startShift(t, { direct: true });
		await service.dispatcher.putTransport(planOf({ id: "T2" }));
		await until(() => phone.select(selectTransport, "T2"));

		const photo = await phone.keepFile({ sizeBytes: 200_000 });
		await phone.dispatch(sendMessage({ text: "Gate is shut", files: [photo] }));
		await untilSent();
		const [record] = await service.dispatcher.records("paid");
		assert.equal(record.kind, KIND.message);
		assert.deepEqual(
			await service.dispatcher.getMedia(photo.id),
			Buffer.alloc(200_000, photo.id),
		);
	},
);

for (const [way, sizeBytes, proxy] of [
	["buffers and allows 1 MB", LIMITS.fileBytes, { buffers: true }],
	["streams and allows 100 kB", 1_000_000, { buffers: false, bodyLimitBytes: 100_000 }],
]) {
	test(
		`a large file gets through a proxy that ${way}, on a link that breaks`,
		options,
		async t => {
			let pieces = 0;
			const breaksAt = ({ method }) =>
				method === "PATCH" && ++pieces % 8 === 0 ? 5000 : Infinity;
			const { phone, service, untilSent } = await startShift(t, {
				proxy: { ...proxy, breaksAt },
			});
			const file = await phone.keepFile({ sizeBytes });
			await phone.saveResult(1, { files: [file] });
			await untilSent(20);
			assert.ok(pieces > 8);
			assert.ok(
				Buffer.alloc(sizeBytes, file.id).equals(
					await service.dispatcher.getMedia(file.id),
				),
			);
		},
	);
}

const toPatch = reply => (_path, forward, method) =>
	method === "PATCH" ? reply : forward();

for (const [way, answer] of Object.entries({
	"answers PATCH with 405": toPatch({ status: 405, ...LOGIN_PAGE }),
	"does so in JSON": toPatch({ status: 405, body: '{"error":"Method Not Allowed"}' }),
	"hangs up on PATCH": toPatch(null),
	"knows no /uploads": (path, forward) =>
		path.startsWith("/uploads") ? { status: 404, ...LOGIN_PAGE } : forward(),
	"drops the tus headers": async (_path, forward) => ({
		...(await forward()),
		headers: {},
	}),
})) {
	test(
		`behind a proxy that ${way}, files arrive whole by POST /media`,
		options,
		async t => {
			const { phone, gateway, service, clock } = await startShift(t);
			gateway.answer = async (...request) => answer(...request);
			const files = await inTurn(8, () => phone.keepFile({ sizeBytes: 100_000 }));
			await phone.saveResult(1, { files });
			// Time passes between requests, so that a slow machine adds little of it.
			for (let round = 0; round < 60 && phone.counts().waiting > 0; round++) {
				await phone.connection.exchange();
				await phone.connection.fetchNow();
				await clock.tickAsync(10 * SECOND);
			}
			assert.deepEqual(phone.counts(), NOTHING_UNSENT);
			for (const { id } of files)
				assert.ok(
					Buffer.alloc(100_000, id).equals(await service.dispatcher.getMedia(id)),
				);
		},
	);
}

test(
	"a 404 in HTML or in another's JSON fails nothing, and dispatch's own does",
	options,
	async t => {
		const { phone, gateway } = await startShift(t);
		await phone.drive(1);
		const countsAfter = async reply => {
			gateway.answer = async () => ({ status: 404, ...reply });
			await phone.saveResult(1, { files: [await phone.keepFile()] });
			await phone.connection.sendAll();
			return phone.counts();
		};
		assert.equal((await countsAfter(LOGIN_PAGE)).failed, 0);
		assert.equal((await countsAfter({ body: '{"message":"no route"}' })).failed, 0);
		assert.ok((await countsAfter({ body: '{"error":"No such driver."}' })).failed > 0);
	},
);

test(
	"the token stays at the service's origin, whatever an upload's addresses say",
	options,
	async t => {
		const { phone, gateway, untilSent } = await startShift(t);
		const elsewhere = await startGateway(gateway.url);
		t.after(elsewhere.close);
		const strays = [];
		elsewhere.answer = async path => void strays.push(path) ?? { status: 500 };
		const paths = new Set();
		const sendWith = async change => {
			gateway.answer = async (path, forward) => {
				paths.add(path.split(/[/?]/)[1]);
				return change(await forward());
			};
			await phone.connection.fetchNow();
			await phone.saveResult(1, {
				files: [await phone.keepFile({ sizeBytes: 100_000 })],
			});
			await untilSent();
		};

		await sendWith(({ headers: { location, ...headers }, ...reply }) => ({
			...reply,
			headers: {
				...headers,
				...(location && { location: `${elsewhere.url}/${location}` }),
			},
		}));
		assert.deepEqual([paths.has("uploads"), paths.has("media")], [true, false]);
		await sendWith(reply => ({
			...reply,
			body: reply.body.replace('"uploads"', `"${elsewhere.url}/uploads"`),
		}));
		assert.ok(paths.has("media"));
		assert.deepEqual(strays, []);
	},
);

test(
	"where HTTP answers and there is no socket, it is tried ever more seldom",
	options,
	async t => {
		const gateway = await startGateway();
		t.after(gateway.close);
		const waits = [];
		// Socket.IO keeps the timer function that it finds as it is made.
		const real = globalThis.setTimeout;
		const timer = t.mock.method(globalThis, "setTimeout", (step, ms) => {
			const isWait = ms !== 20 * SECOND && ms > 400;
			if (isWait) waits.push(ms);
			return real(step, isWait ? 0 : ms);
		});
		const socket = createHttpApi({ address: gateway.url }).openSocket("token", {
			isServiceUp: () => true,
		});
		timer.mock.restore();
		t.after(socket.close);
		while (waits.length < 12) await sleep(5, null, { signal: t.signal });
		assert.equal(waits[11], 10 * MINUTE);
	},
);

test(
	"a file that the service still has is not sent again, and a login page does not pass for it",
	options,
	async t => {
		const { gateway, service } = await startShift(t);
		const [direct, gated] = [service, gateway].map(({ url }) =>
			createHttpApi({ address: url }),
		);
		const { token } = await direct.login({
			companyCode: "DEMO",
			username: "paid",
			password: service.password,
		});
		const id = randomUUID();
		const media = {
			id,
			ownerType: "task.result",
			ownerId: id,
			file: new File(["photo"], "a.jpg"),
			sizeBytes: 5,
			wasSent: true,
		};
		const sizesSentBy = async api => {
			const sizes = [];
			await api.uploadMedia(token, { ...media, onRequest: size => sizes.push(size) });
			return sizes;
		};
		assert.deepEqual(await sizesSentBy(direct), [0, 5]);
		assert.deepEqual(await sizesSentBy(direct), [0]);
		gateway.answer = async () => LOGIN_PAGE;
		await assert.rejects(sizesSentBy(gated));
	},
);
