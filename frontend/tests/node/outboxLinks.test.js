import assert from "node:assert/strict";
import { test } from "node:test";
import { drawLinks, HARD_LINKS } from "./links/drawLinks.js";
import { fileOf, runOurs, startOnLink, timeNewTransport } from "./links/linkTrial.js";
import { MINUTE, NOTHING_UNSENT } from "./support/world.js";

const SEED = Number(process.env.SEED ?? 1);
const LINKS = Number(process.env.LINKS ?? 3);

const checkWithin = ({ seconds, limit }, times) =>
	assert.ok(seconds <= times * limit, `${seconds} s, where the limit is ${limit} s`);

for (const [name, [link, work]] of Object.entries(HARD_LINKS)) {
	// Its windows are four round trips, and a handshake and tus's HEAD take two.
	const times = link.roundTripMs === 2000 ? 3.5 : 1.5;
	test(`${name}: everything arrives within ${times} times the link's limit`, async () => {
		checkWithin((await runOurs(link, work)).all, times);
	});
}

for (const [link, work] of drawLinks(SEED, LINKS)) {
	const { bitsPerSecond, roundTripMs, drop, proxy } = link;
	test(`${bitsPerSecond} bit/s, ${roundTripMs} ms, drops that are "${drop}"${proxy ? ", a proxy" : ""}: a day's work arrives, and so does a new transport`, async () => {
		const { results, all, sentOverPayload } = await runOurs(link, work);
		checkWithin(results, 1.3);
		checkWithin(all, 2);
		assert.ok(sentOverPayload <= 1.5, `${sentOverPayload} times the payload went up`);
		assert.ok((await timeNewTransport(link)) < 60);
	});
}

test("a 900 kB file through a buffering proxy, in stretches of 170 kB, costs under 1.5 times its size", async () => {
	const link = {
		bitsPerSecond: 250_000,
		roundTripMs: 300,
		spells: [[6, 2]],
		proxy: true,
	};
	const { all, sentOverPayload } = await runOurs(link, {
		photos: 1,
		photoBytes: 900_000,
	});
	checkWithin(all, 2);
	assert.ok(sentOverPayload < 1.5, `${sentOverPayload}`);
});

const GOOD_LINK = { bitsPerSecond: 1_000_000, roundTripMs: 300, spells: [[3600, 1]] };

for (const pieceMs of [3000, 5000]) {
	test(`a service that takes ${pieceMs} ms over each piece is not taken for a slow link`, async () => {
		const { all } = await runOurs({ ...GOOD_LINK, pieceMs }, { photos: 3 });
		assert.ok(all.seconds < all.limit + (7 * pieceMs) / 1000, `${all.seconds} s`);
	});
}

test("photos arrive through a service that takes 22 s over each piece", async () => {
	const { clock, phone } = await startOnLink({ ...GOOD_LINK, pieceMs: 22_000 });
	await phone.saveResult(1, { files: [fileOf(300_000)] });
	await clock.tickAsync(10 * MINUTE);
	phone.connection.close();
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
});

test("a link that returns from a silent break with 30 times the round trip is soon found and filled", async () => {
	const spells = [
		[7, 2],
		[3600, 1],
	];
	const link = { ...GOOD_LINK, roundTripMs: 100, laterRoundTripMs: 3000, spells };
	const { all } = await runOurs({ ...link, drop: "silent" }, { photos: 10 });
	assert.ok(all.seconds < 150, `${all.seconds} s`);
});

test("a lone record that is lost just after sign-in does not slow a later backlog", async () => {
	const link = { ...GOOD_LINK, handshakeTrips: 0, signedInMs: 1500 };
	const before = ({ phone, clock }) =>
		Promise.all([phone.saveResult(1), clock.tickAsync(MINUTE)]);
	const { results, all } = await runOurs(link, { before, results: 111, positions: 1000 });
	checkWithin(results, 1.3);
	checkWithin(all, 1.4);
});

test("a stall costs no bytes, even behind a proxy", async () => {
	const link = { ...GOOD_LINK, bitsPerSecond: 100_000, spells: [[7, 20]] };
	const stalling = { ...link, drop: "stalls", proxy: true };
	const { sentOverPayload } = await runOurs(stalling, { photos: 1 });
	assert.ok(sentOverPayload < 1.15, `${sentOverPayload}`);
});

test("a service that keeps what arrives of a cut piece gets each stretch of signal filled", async () => {
	const link = { bitsPerSecond: 40_000, roundTripMs: 1000, spells: [[15, 5]] };
	const { all } = await runOurs(link, { photos: 1, photoBytes: 600_000 });
	checkWithin(all, 1.35);
});

for (const drop of ["resets", "silent"]) {
	test(`with nothing to send, drops that are "${drop}" cost a few empty batches at most`, async () => {
		const { clock, link, phone } = await startOnLink({ ...GOOD_LINK, drop });
		link.play([[10, 50]]);
		await clock.tickAsync(10 * MINUTE);
		phone.connection.close();
		const { length } = phone.requestsOf("sendRecords");
		assert.ok(length <= 3 * 10, `${length} in 10 drops`);
	});
}
