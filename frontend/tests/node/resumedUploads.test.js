import assert from "node:assert/strict";
import { test } from "node:test";
import { interceptedError } from "../../../contract/apiError.js";
import { LIMITS } from "../../../contract/limits.js";
import { KIND } from "../../../contract/vocabulary.js";
import { selectUnsent } from "../../store/selectors/outboxSelectors.js";
import { keepFile } from "../../store/thunks/draftFileThunks.js";
import {
	HOUR,
	inTurn,
	MINUTE,
	NOTHING_UNSENT,
	SECOND,
	startShift,
} from "./support/world.js";

const only = ["uploadMedia"];
const MB = 1_000_000;

/** A shift in which one file is on its way, and meets `fault`. */
const startUpload = async (sizeBytes, fault, options) => {
	const world = await startShift(options);
	const { api, phone, dispatcher } = world;
	const file = await phone.keepFile({ sizeBytes });
	api.setFault({ ...fault, only });
	await phone.saveResult(1, { files: [file] });
	return {
		...world,
		percentSent: () => phone.state().outbox.percentSent[file.id],
		secondsBetweenTries: () => {
			const times = phone.requestsOf("uploadMedia").map(({ time }) => time);
			return times.slice(1).map((time, index) => (time - times[index]) / SECOND);
		},
		checkArrived: async () => {
			assert.deepEqual(phone.counts(), NOTHING_UNSENT);
			const arrived = Buffer.from(await dispatcher.getMedia(file.id).arrayBuffer());
			assert.ok(arrived.equals(Buffer.alloc(sizeBytes, file.id)));
		},
	};
};

for (const [link, fault] of Object.entries({
	"breaks every request after 20 kB": { breaksAfterBytes: 20_000 },
	"does so behind a proxy that buffers": { breaksAfterBytes: 20_000, buffers: true },
	"allows 20 kB in a request": { bodyLimitBytes: 20_000 },
})) {
	test(`a photo arrives whole over a link that ${link}`, async () => {
		const { pass, checkArrived } = await startUpload(300_000, fault);
		await pass(MINUTE);
		await checkArrived();
	});
}

test("a 413 from a proxy costs no wait, and halves the pieces for good", async () => {
	const upload = await startUpload(LIMITS.fileBytes, { bodyLimitBytes: 200_000 });
	await upload.pass(10);
	await upload.checkArrived();
	assert.equal(upload.secondsBetweenTries().length, 2);
});

test("a file fails if not even the smallest piece is let through", async () => {
	const { phone, pass } = await startUpload(300_000, { bodyLimitBytes: 1000 });
	await pass(MINUTE);
	assert.match(phone.select(selectUnsent)[0].failure, /too large/);
});

for (const [event, interrupt] of Object.entries({
	"a kill": ({ phone }) => phone.launch(),
	"a 401 and a new sign-in": async ({ api, phone, pass }) => {
		api.expireTokens();
		await pass(SECOND);
		assert.equal(phone.state().session.expired, true);
		await phone.signIn();
	},
	"five minutes of a proxy's 404": async ({ api, pass }) => {
		api.setFault({ status: 404, intercepted: true });
		await pass(5 * MINUTE);
		api.setFault({ delayMs: SECOND, only });
	},
})) {
	test(`after ${event}, an upload goes on from where it was`, async () => {
		const upload = await startUpload(5 * MB, { delayMs: SECOND });
		await upload.pass(9 * SECOND);
		assert.ok(upload.percentSent() > 40);
		await interrupt(upload);
		const seen = [];
		upload.phone.runtime.store.subscribe(() => seen.push(upload.percentSent()));
		await upload.pass(MINUTE);
		await upload.checkArrived();
		assert.ok(seen.some(percent => percent > 80));
		assert.ok(
			seen.every(percent => !(percent < 40)),
			`${seen}`,
		);
	});
}

test("an upload that the service has cleared away starts again", async () => {
	const { api, pass, checkArrived } = await startUpload(5 * MB, { delayMs: SECOND });
	await pass(5 * SECOND);
	api.clearPartialUploads();
	await pass(MINUTE);
	await checkArrived();
});

test("after a drop, the link is looked for cheaply for two minutes, and then the back-off starts at 5 s", async () => {
	const upload = await startUpload(20 * MB, { delayMs: SECOND });
	const { api, pass, secondsBetweenTries } = upload;
	await pass(2.5 * SECOND);
	api.setFault({ offline: true, only: [...only, "sendRecords", "fetchChanges"] });
	await pass(4 * MINUTE);
	const waits = secondsBetweenTries().slice(1);
	assert.deepEqual(
		waits.filter(wait => wait > 2.5),
		[5, 10, 20, 40],
	);
	assert.ok(waits[0] < 0.2 && waits.length < 120);

	api.setFault({ delayMs: SECOND, only });
	while (!(upload.percentSent() >= 5)) await pass(SECOND);
	api.setFault({ status: 503, only });
	const tries = secondsBetweenTries().length;
	await pass(6.5 * SECOND);
	assert.equal(secondsBetweenTries().length, tries + 1);
});

test("an upload that never gets anywhere follows the back-off", async () => {
	const { pass, secondsBetweenTries } = await startUpload(MB, { breaksAfterBytes: 0 });
	await pass(3 * MINUTE);
	const waits = secondsBetweenTries();
	assert.deepEqual(
		waits.filter(wait => wait > 1),
		[5, 10, 20, 40, 80],
	);
	assert.ok(waits.length < 10);
});

test("a long upload holds up neither a result nor another photo", async () => {
	const { phone, pass, receivedIds } = await startUpload(20 * MB, { delayMs: SECOND });
	await pass(SECOND);
	await phone.saveResult(2, { files: [await phone.keepFile({ sizeBytes: 300_000 })] });
	await pass(6 * SECOND);
	assert.equal(receivedIds(KIND.result).length, 2);
	assert.equal(phone.counts().waiting, 1);
});

test("with timers frozen, background tasks finish an upload that keeps breaking", async () => {
	const upload = await startUpload(300_000, { breaksAfterBytes: 50_000 });
	upload.phone.areTimersFrozen = true;
	for (let task = 0; task < 10; task++) {
		await upload.phone.connection.exchange();
		await upload.pass(30 * SECOND);
	}
	await upload.checkArrived();
});

test("a file that a proxy lets through neither in pieces nor whole waits, and goes on once pieces pass", async () => {
	const { phone, pass, checkArrived } = await startUpload(2 * MB, { bodyLimitBytes: MB });
	phone.network = async (operation, proceed, _token, media) =>
		operation === "uploadMedia" && media.uploadUrl
			? Promise.reject(interceptedError(405))
			: proceed();
	await pass(HOUR);
	assert.deepEqual(phone.counts(), { ...NOTHING_UNSENT, waiting: 1 });
	assert.ok(phone.requestsOf("uploadMedia").length < 30);
	phone.network = null;
	await pass(10 * MINUTE);
	await checkArrived();
});

test("where no uploadUrl is offered, a file goes whole, and fails if a proxy finds it too large", async () => {
	const options = { offersUploadUrl: false };
	const whole = await startUpload(2 * MB, {}, options);
	await whole.pass();
	await whole.checkArrived();
	const capped = await startUpload(2 * MB, { bodyLimitBytes: MB }, options);
	await capped.pass(HOUR);
	assert.equal(capped.phone.counts().failed, 1);
	assert.deepEqual(capped.secondsBetweenTries(), []);
});

test("nothing shows as sent before the service has a byte of it", async () => {
	const { pass, percentSent } = await startUpload(150_000, { breaksAfterBytes: 0 });
	await pass(MINUTE);
	assert.equal(percentSent(), undefined);
});

test("after a restart of the service a photo is not uploaded again, and after a restore it is", async () => {
	const { api, phone, pass, dispatcher } = await startShift();
	const restore = api.backUp();
	const file = await phone.keepFile({ sizeBytes: 300_000 });
	await phone.saveResult(1, { files: [file] });
	await pass(SECOND);
	let pieces = 0;
	phone.network = (operation, proceed, token, media, signal) => {
		if (operation !== "uploadMedia") return proceed();
		const pieceAt = offset => ++pieces && media.resume.pieceAt(offset);
		return proceed(token, { ...media, resume: { ...media.resume, pieceAt } }, signal);
	};
	api.restart();
	await pass(5 * MINUTE);
	assert.deepEqual([phone.requestsOf("uploadMedia").length, pieces], [2, 0]);
	restore();
	await pass(5 * MINUTE);
	assert.equal(dispatcher.getMedia(file.id).size, 300_000);
});

for (const length of [0, 4096]) {
	test(`a power cut leaves ${length} bytes of a photo; the driver is told at launch, with no signal, and none of it is sent`, async () => {
		const { phone, pass, dispatcher, goOffline, goOnline } = await startShift();
		goOffline();
		const [whole, cut] = await inTurn(2, () => phone.keepFile({ sizeBytes: 50_000 }));
		await phone.saveResult(1, { files: [whole, cut] });
		await phone.files.put(cut.name, Buffer.alloc(length));
		await phone.launch();
		await pass();
		assert.match(phone.select(selectUnsent)[0].failure, /damaged.*Take it again/);
		goOnline();
		await pass(MINUTE);
		assert.deepEqual(
			dispatcher.getTransport("T1").files.map(({ id }) => id),
			[whole.id],
		);
	});
}

test("a full phone gives up a photo that dispatch has for a new signature", async () => {
	const { phone, pass } = await startUpload(300_000);
	await pass(10 * MINUTE);
	const [sent] = await phone.files.list();
	const { keep } = phone.files;
	phone.files.keep = async (...args) =>
		(await phone.files.exists(sent))
			? Promise.reject(new Error("No space left on device"))
			: keep(...args);
	const { name } = await phone.dispatch(
		keepFile({ uri: "ink", fileName: "signature.png", isSignature: true }),
	);
	assert.deepEqual(await phone.files.list(), [name]);
});
