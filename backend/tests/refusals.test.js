import assert from "node:assert/strict";
import { LIMITS } from "../../contract/limits.js";
import { KIND } from "../../contract/vocabulary.js";
import { onBothApis } from "./onBothApis.js";
import { message, position, record } from "./records.js";
import { photo } from "./signInDriver.js";

const apiError = (status, message) => ({ name: "ApiError", status, message });

onBothApis(
	"each bad record is refused alone, and names its field",
	async ({ signIn }) => {
		const refuel = { vehicleId: "truck-1", litres: 1, odometerKm: 1 };
		const results = await (
			await signIn("paid")
		).results([
			null,
			position({ lat: 91 }),
			message("x".repeat(LIMITS.textLength + 1)),
			record(KIND.refuel, { ...refuel, fullTank: { toString: 1 } }),
			message("x".repeat(LIMITS.textLength)),
		]);
		assert.deepEqual(
			results.map(({ status }) => status),
			[400, 400, 400, 400, 201],
		);
		assert.deepEqual(
			results.slice(1, 4).map(({ error }) => error),
			[
				"payload.lat must be between -90 and 90",
				"payload.text is longer than 4000 characters",
				"payload.fullTank must be true or false",
			],
		);
	},
);

onBothApis("input past a limit is refused, and at the limit is taken", async world => {
	const driver = await world.signIn("paid");
	const many = (length, make) => Array.from({ length }, () => make());
	await assert.rejects(
		driver.results(many(501, position)),
		apiError(400, /more than 500 records/),
	);
	await assert.rejects(
		driver.results(many(100, () => message("货".repeat(4000)))),
		apiError(413, /at most 1 MB/),
	);
	for (const over of [1, 100_000]) {
		const file = photo(Buffer.alloc(LIMITS.fileBytes + over));
		await assert.rejects(driver.upload(file), apiError(413, /at most 25 MB/));
	}
	assert.deepEqual(await world.dispatcher.records("paid"), []);

	await driver.upload(photo(Buffer.alloc(LIMITS.fileBytes)));
	assert.equal((await driver.results(many(500, position))).length, 500);
});

onBothApis("a known id is a repeat only with the same kind and time", async world => {
	const driver = await world.signIn("paid");
	const first = position({}, "2030-05-17T06:00:00Z");
	const results = await driver.results([
		first,
		{ ...first, at: "2030-05-17T08:00:00+02:00" },
		{ ...first, payload: { ...first.payload, speedKmh: 80 } },
		{ ...first, at: "2030-05-17T06:00:00.001Z" },
		{ ...message("Late"), id: first.id, at: first.at },
	]);
	assert.deepEqual(
		results.map(({ status }) => status),
		[201, 200, 200, 409, 409],
	);
	assert.match(results[4].error, /another kind or time/);
	assert.deepEqual(
		(await world.dispatcher.records("paid")).map(({ payload }) => payload),
		[first.payload],
	);
});

onBothApis("a file's id stays with whoever sent it first", async ({ signIn }) => {
	const file = photo();
	await (await signIn("paid")).upload(file);
	await assert.rejects(
		(await signIn("basic")).upload(file),
		apiError(409, /else's file/),
	);
});

onBothApis("signing out closes that token's socket, and no other", async (world, t) => {
	const { api, signIn } = world;
	const [leaving, staying] = [await signIn("paid"), await signIn("paid")];
	await new Promise((onRefused, reject) => {
		const onConnect = () => api.logout(leaving.token).catch(reject);
		t.after(api.openSocket(leaving.token, { onConnect, onRefused }).close);
	});
	await assert.rejects(leaving.fetch(), apiError(401, /Sign in again/));
	assert.equal((await staying.fetch()).driver.id, "paid");
});
