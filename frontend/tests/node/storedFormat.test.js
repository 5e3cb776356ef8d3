import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { difference, uniq } from "es-toolkit";
import { isOpen } from "../../../contract/rules/results.js";
import { KIND } from "../../../contract/vocabulary.js";
import { FORMAT_VERSION } from "../../sync/storage/migrations.js";
import { selectUnsavedWork } from "../../store/selectors/draftSelectors.js";
import { selectOutboxCounts } from "../../store/selectors/outboxSelectors.js";
import {
	selectMessages,
	selectOpenStatus,
	selectStop,
	selectTransport,
} from "../../store/selectors/viewSelectors.js";
import { isHeld } from "../../store/slices/copySlice.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";
import { retryFailed } from "../../store/thunks/recordThunks.js";
import { saveResult } from "../../store/thunks/resultThunks.js";
import { endSession } from "../../store/thunks/sessionThunks.js";
import { FIRST_STOP, planOf } from "./support/plans.js";
import { roundOf } from "./support/round.js";
import {
	createWorld,
	HOUR,
	MINUTE,
	NOTHING_UNSENT,
	PLATFORMS,
	startShift,
} from "./support/world.js";

// A fixture is never edited. A new format gets a new one, and the old ones must still open.
const fixtureOf = version =>
	JSON.parse(
		readFileSync(new URL(`fixtures/phoneFormat${version}.json`, import.meta.url)),
	);

const phoneHolding = async ({ vault, files, rows }, platform) => {
	const world = createWorld({ platform });
	const { api, phone } = world;
	const { token } = await api.login(api.credentialsFor("paid"));
	await phone.vault.write(vault.replace("TOKEN", token));
	for (const [name, text] of Object.entries(files)) await phone.files.put(name, text);
	await phone.storage.multiSet(
		Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]),
	);
	return { ...world, token };
};

for (const platform of PLATFORMS) {
	test(`format 1 opens whole with no signal on ${platform}, and is then sent`, async () => {
		const fixture = fixtureOf(1);
		const { phone, pass, dispatcher, goOffline, goOnline, receivedIds } =
			await phoneHolding(fixture, platform);
		dispatcher.putTransport(planOf({ tasks: 2, kind: "photo" }));
		goOffline();
		await phone.launch();
		await pass();

		const { phone: run, settings, drafts } = phone.state();
		assert.deepEqual(run.unreadableRows, {});
		assert.equal(phone.select(selectVehicleId), "truck-1");
		assert.deepEqual([settings.theme, settings.voice], ["night", false]);
		assert.deepEqual(
			drafts.drafts.map(({ values, files }) => [values, files.length]),
			[[{ note: "Torn wrap" }, 1]],
		);
		assert.equal(drafts.openForm.at(-1).name, "Stop");
		assert.equal(phone.select(selectTransport, "T1").status, "in_progress");
		assert.equal(phone.select(selectOpenStatus).activity, "loading");
		assert.deepEqual(
			phone.select(selectMessages).map(({ text }) => text),
			["Use gate 2", "Refused"],
		);
		assert.deepEqual(phone.counts(), {
			waiting: 2,
			failed: 1,
			waitingPositions: 3,
			failedPositions: 0,
		});
		assert.deepEqual(await phone.files.list(), Object.keys(fixture.files));
		const [result] = phone.select(selectStop, FIRST_STOP).tasks[0].results;

		goOnline();
		await phone.dispatch(retryFailed());
		await pass(MINUTE);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
		assert.deepEqual(
			[KIND.message, KIND.arrived, KIND.position].map(kind => receivedIds(kind).length),
			[1, 1, 3],
		);
		assert.deepEqual(receivedIds(KIND.result), [result.id]);
		assert.equal(
			await dispatcher.getMedia(result.mediaIds[0]).text(),
			fixture.files[`${result.mediaIds[0]}.jpg`],
		);
	});
}

const OLD_DRAFT = {
	id: '["https://dispatch.invalid","DEMO","paid"] ["close stop",{"transportId":"T1","stopId":"s1"}]',
	recordId: "702928a1-5a51-4e91-b1fd-97fa8c071a2d",
	route: { name: "CloseStop", params: FIRST_STOP },
	values: { reason: "Closed: gate locked" },
	files: [],
};

const CONVERSIONS = PLATFORMS.flatMap(platform =>
	[1, 2].map(format => ({ format, platform })),
);

for (const { format, platform } of CONVERSIONS) {
	test(`format ${format} opens whole on ${platform} after a kill, or a failed write and a kill, at any step of its conversion`, async () => {
		const fixture = fixtureOf(format);
		fixture.rows[`drafts/drafts/${OLD_DRAFT.id}`] = OLD_DRAFT;
		fixture.rows["copy/notices/plan T1"] ??= {
			id: "plan T1",
			transportId: "T1",
			title: "T1 has changed",
			lines: ["A stop was added."],
		};
		const shownAfter = async mishap => {
			const { phone, pass, goOffline } = await phoneHolding(fixture, platform);
			goOffline();
			let steps = 0;
			phone.launch({
				onStorageStep: ({ operation }) =>
					/Set|Remove/.test(operation) ? mishap(++steps, phone) : undefined,
			});
			await pass();
			await phone.launch();
			const { copy, drafts } = phone.state();
			const shown = {
				transport: phone.select(selectTransport, "T1"),
				notices: copy.notices,
				cursor: copy.cursor,
				drafts: drafts.drafts.map(({ values, files }) => [values, files]),
				counts: phone.counts(),
				files: await phone.files.list(),
			};
			return { steps, shown };
		};

		const { steps, shown } = await shownAfter(() => {});
		assert.ok(steps > 10);
		assert.deepEqual(shown.drafts.at(-1), [
			{ reasonCode: "closed", note: "gate locked" },
			[],
		]);
		for (let last = 1; last <= steps; last++) {
			const kill = (step, phone) => step === last && phone.kill();
			const failThenKill = (step, phone) => {
				if (step > last + 1) phone.kill();
				if (step === last) throw new Error("No space left on device");
			};
			for (const mishap of [kill, failThenKill])
				assert.deepEqual(
					(await shownAfter(mishap)).shown,
					shown,
					`${mishap.name} ${last}`,
				);
		}
	});
}

for (const platform of PLATFORMS) {
	test(`format 2 opens whole with no signal on ${platform}, and goes on from where it was`, async () => {
		const fixture = fixtureOf(2);
		const world = await phoneHolding(fixture, platform);
		const { api, phone, pass, dispatcher, receivedIds } = world;
		const routePolyline = "_fpeI_rl{@o}@o}@";
		dispatcher.putTransport(planOf({ tasks: 2, kind: "photo", routePolyline }));
		await pass(HOUR);
		world.goOffline();
		await phone.launch();
		await pass();

		const { phone: run, settings, drafts, lastKnown, outbox } = phone.state();
		assert.deepEqual(run.unreadableRows, {});
		assert.equal(phone.select(selectVehicleId), "truck-1");
		assert.deepEqual([settings.theme, settings.voice], ["night", false]);
		assert.deepEqual(
			[lastKnown.region, lastKnown.contactTime],
			[{ lat: 53.5, lon: 9.9 }, Date.parse("2030-05-17T06:14:00Z")],
		);
		const route = { name: "Damage", params: FIRST_STOP };
		assert.deepEqual(
			drafts.drafts.map(draft => [draft.values, draft.files.length, draft.route]),
			[[{ description: "Torn wrap" }, 1, route]],
		);
		assert.deepEqual(drafts.openForm.at(-1), route);
		assert.equal(phone.select(selectUnsavedWork).length, 1);
		assert.equal(phone.select(selectTransport, "T1").routePolyline, routePolyline);
		const { attempts, tasks } = phone.select(selectStop, FIRST_STOP);
		assert.deepEqual(
			attempts.map(({ closedReason }) => closedReason),
			["Closed", undefined],
		);
		assert.deepEqual(
			tasks.map(task => [task.results.length, isOpen(task)]),
			[
				[1, true],
				[1, false],
			],
		);
		assert.deepEqual(
			phone.select(selectMessages).map(({ text }) => text),
			["Use gate 2", "Refused"],
		);
		assert.deepEqual(phone.counts(), {
			...NOTHING_UNSENT,
			waiting: 1,
			waitingPositions: 2,
		});
		assert.deepEqual(await phone.files.list(), Object.keys(fixture.files));
		const noticeLines = () =>
			phone
				.state()
				.copy.notices.filter(notice => !isHeld(notice))
				.flatMap(notice => notice.lines);
		assert.match(noticeLines().join(), /new address, Quay 7/);

		// The service has the first 20 of the photo's 36 bytes.
		const {
			id: ownerId,
			kind: ownerType,
			files: [photo],
		} = outbox.items.at(-1);
		api.setFault({ breaksAfterBytes: 20 });
		await assert.rejects(
			api.uploadMedia(world.token, {
				...{ id: photo.id, ownerType, ownerId, uploadUrl: "uploads" },
				file: await phone.files.formPart(photo.name, photo),
				resume: { pieceAt: () => photo.sizeBytes, onPartUrl: () => {} },
			}),
		);
		const offsets = [];
		phone.network = (_operation, proceed, token, sent, signal) => {
			if (sent?.id !== photo.id) return proceed();
			const pieceAt = offset => offsets.push(offset) && sent.resume.pieceAt(offset);
			return proceed(token, { ...sent, resume: { ...sent.resume, pieceAt } }, signal);
		};
		world.goOnline();
		await pass(MINUTE);

		assert.equal(offsets[0], 20);
		// The service has never heard of this phone's history, so what was sent goes again too.
		assert.deepEqual(
			[phone.counts(), phone.select(selectOutboxCounts).setAside],
			[NOTHING_UNSENT, 1],
		);
		assert.deepEqual(receivedIds(KIND.message), []);
		// An attempt of format 2 kept no place, and so has the plan's.
		const timesOf = ({ place, ...times }) => times;
		assert.deepEqual(
			dispatcher.getTransport("T1").stops[0].attempts.map(timesOf),
			attempts.map(timesOf),
		);
		for (const id of tasks.map(task => task.results[0].mediaIds[0]))
			assert.equal(await dispatcher.getMedia(id).text(), fixture.files[`${id}.jpg`]);
		assert.deepEqual(
			new Set(
				dispatcher
					.records("paid")
					.filter(({ kind }) => kind === KIND.position)
					.map(({ payload }) => payload.accuracyM),
			),
			new Set([4, 8, 12]),
		);
		assert.deepEqual(noticeLines(), ["Dock Road 1: new address, Dock Road 1"]);

		dispatcher.putTransport(planOf({ id: "T2", driverId: "noreject" }));
		dispatcher.withdraw("T2");
		await phone.dispatch(endSession());
		await phone.signIn("noreject");
		await pass();
		const { title } = phone.state().copy.notices.find(notice => !isHeld(notice));
		assert.equal(title, "Transport T2 was withdrawn");
	});
}

for (const platform of PLATFORMS) {
	test(`format 3 opens whole with no signal on ${platform}, and counts its outcomes on`, async () => {
		const fixture = fixtureOf(3);
		const { phone, pass, dispatcher, goOffline, goOnline } = await phoneHolding(
			fixture,
			platform,
		);
		const tasks = [{ id: "count", kind: "quantity", expectedNumber: 10 }];
		dispatcher.putTransport(roundOf([{ kind: "unload", tasks }, { kind: "unload" }]));
		await pass(HOUR);
		goOffline();
		await phone.launch();

		const { phone: run, drafts, copy } = phone.state();
		const [first, second] = phone.select(selectTransport, "T1").stops;
		assert.deepEqual(
			{
				unreadable: run.unreadableRows,
				drafts: drafts.drafts.map(({ values }) => values),
				notices: copy.notices.flatMap(({ lines }) => lines),
				statuses: [first.status, second.status],
				place: first.visits[0].place.address,
				goodsLeft: first.goodsLeft.map(({ where, goods }) => [where, goods[0].number]),
				counts: phone.counts(),
				files: await phone.files.list(),
			},
			{
				unreadable: {},
				drafts: [{ reasonCode: "closed", note: "gate locked" }],
				notices: ["The notes are now: Use gate 2"],
				statuses: ["done", "arrived"],
				place: "Dock Road 1",
				goodsLeft: [["Depot", 4]],
				counts: { ...NOTHING_UNSENT, waiting: 3, waitingPositions: 2 },
				files: Object.keys(fixture.files),
			},
		);

		const id = "5a30d64f-37b6-4d4c-9d5c-292754163015";
		await phone.dispatch(
			saveResult(FIRST_STOP, { id, taskId: "count", fields: { number: 10 } }),
		);
		goOnline();
		await pass(10 * MINUTE);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
		assert.deepEqual(
			dispatcher
				.records("paid")
				.flatMap(({ payload }) => payload.outcome?.version ?? [])
				.sort(),
			[1, 2, 3, 4, 5],
		);
	});
}

test("a shift stores no field that the newest format's sample lacks", async () => {
	const { phone, pass, goOffline } = await startShift();
	await phone.saveResult(1, { files: [await phone.keepFile()] });
	await pass(10 * MINUTE);
	goOffline();
	await phone.saveResult(2);
	await phone.drive(3);
	await pass(MINUTE);

	const fieldsOf = keys => uniq(keys.map(key => key.split("/", 2).join("/")));
	const stored = fieldsOf(await phone.storage.getAllKeys());
	const sampled = fieldsOf(Object.keys(fixtureOf(FORMAT_VERSION).rows));
	assert.ok(stored.includes("outbox/items"));
	assert.deepEqual(difference(stored, sampled), []);
});

test("a transport that a former driver's closure finished in format 1 stays finished", async () => {
	const fixture = fixtureOf(1);
	const { fields } = fixture.rows["copy/transports/T1"];
	const { stop, tasks } = fixture.rows['copy/stops/["T1","s1",0]'];
	const [at, driverId] = [fields.createdAt, "noreject"];
	fields.status = stop.status = "done";
	stop.visits = [
		{ id: "in", step: "arrived", at, driverId },
		{ id: "out", step: "departed", at, driverId, closedReason: "Shut" },
	];
	for (const task of tasks)
		task.results = [
			{ id: task.id, doneAt: at, driverId, mediaIds: [], blockedReason: "Shut" },
		];
	const { phone, goOffline } = await phoneHolding(fixture, "android");
	goOffline();
	await phone.launch();
	const { status, stops } = phone.select(selectTransport, "T1");
	assert.deepEqual(
		[status, stops[0].problems],
		["done", [{ kind: "closed", reason: "Shut" }]],
	);
});

test("a transport that was stored as done stays done, whatever today's rules make of it", async () => {
	const fixture = fixtureOf(2);
	const { fields } = fixture.rows["copy/transports/T1"];
	const { stop } = fixture.rows['copy/stops/["T1","s1",0]'];
	fields.status = stop.status = "done";
	const { phone, goOffline } = await phoneHolding(fixture, "android");
	goOffline();
	await phone.launch();
	const { status, stops } = phone.select(selectTransport, "T1");
	assert.deepEqual([status, stops[0].tasks.some(isOpen)], ["done", true]);
});

test("a store of a newer format is neither read as ours nor changed, and the driver is told", async () => {
	const fixture = fixtureOf(1);
	for (const [key, row] of Object.entries(fixture.rows))
		if (key.endsWith("/_persist")) row.version = FORMAT_VERSION + 1;
	for (const name of ["lastKnown", "sent"])
		fixture.rows[`${name}/_persist`] = { version: FORMAT_VERSION + 1 };
	const { phone, pass } = await phoneHolding(fixture, "android");
	phone.launch();
	await pass(HOUR);
	const { started, storageTooNew } = phone.state().phone;
	assert.deepEqual({ started, storageTooNew }, { started: false, storageTooNew: true });
	assert.deepEqual([phone.storage.bytesWritten, phone.requests], [0, []]);
	assert.equal((await phone.storedRows()).length, Object.keys(fixture.rows).length);
	assert.deepEqual(await phone.files.list(), Object.keys(fixture.files));
	assert.ok(await phone.vault.read());
});
