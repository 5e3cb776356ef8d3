import assert from "node:assert/strict";
import { test } from "node:test";
import { selectUnreadIds } from "../../store/selectors/viewSelectors.js";
import { obtainFile } from "../../store/thunks/fileThunks.js";
import { markMessagesRead } from "../../store/thunks/messageThunks.js";
import { endSession } from "../../store/thunks/sessionThunks.js";
import { isTheFile } from "../../utils/rules/downloadRules.js";
import { DAY, HOUR, MINUTE, startShift } from "./support/world.js";

const PAPER = "%PDF the consignment note";
const LOGIN_PAGE = "\n <!doctype html><title>Wi-Fi</title>";

/** A shift in which each download gets what `world.answer()` says. */
const shiftWithPaper = async answer => {
	const world = { ...(await startShift()), answer, downloads: 0 };
	const { phone, dispatcher, pass } = world;
	phone.files.download = async ({ check }, name) => {
		world.downloads++;
		const bytes = Buffer.from(world.answer());
		await check(new Blob([bytes]));
		await phone.files.put(name, bytes);
	};
	await phone.launch();
	const upload = { bytes: Buffer.from(PAPER), name: "CMR.pdf", mime: "application/pdf" };
	const { id } = dispatcher.uploadFile(upload);
	dispatcher.sendMessage("paid", { text: "For the gate", attachmentIds: [id] });
	await pass(MINUTE);
	world.open = async () => {
		const name = await phone.dispatch(obtainFile({ id }));
		return (await phone.files.formPart(name, {})).text();
	};
	return world;
};

test("a file from dispatch is fetched ahead, opens after a restart with no signal, and goes with its message", async () => {
	const world = await shiftWithPaper(() => PAPER);
	const { phone, pass, clock, goOffline, goOnline } = world;
	await phone.dispatch(markMessagesRead(phone.select(selectUnreadIds)));
	await pass(HOUR);
	goOffline();
	world.answer = () => assert.fail("There is no signal");
	await phone.launch();
	assert.deepEqual([await world.open(), world.downloads], [PAPER, 1]);

	goOnline();
	for (const [days, files] of [
		[0, 1],
		[89, 1],
		[2, 0],
	]) {
		clock.setSystemTime(clock.now + days * DAY);
		await phone.launch();
		await pass();
		assert.equal((await phone.files.list()).length, files);
	}
});

test("the next driver finds no file that was sent to the last one, though their first fetch fails", async () => {
	const { api, phone } = await shiftWithPaper(() => PAPER);
	await phone.dispatch(endSession());
	assert.equal((await phone.files.list()).length, 1);
	api.setFault({ offline: true, only: ["fetchChanges"] });
	await phone.signIn("basic");
	assert.deepEqual(await phone.files.list(), []);
});

test("a login page is not kept as the file, and is asked for ever more rarely", async () => {
	const world = await shiftWithPaper(() => LOGIN_PAGE);
	await assert.rejects(world.open(), /can't be fetched now/);
	await world.pass(10 * HOUR);
	assert.deepEqual(await world.phone.files.list(), []);
	assert.ok(world.downloads < 15, `${world.downloads} downloads`);

	world.answer = () => PAPER;
	assert.equal(await world.open(), PAPER);
});

test("where dispatch gives no size, a page is taken only for a file that is one", async () => {
	const cases = [
		[PAPER, {}, true],
		["", {}, true],
		[LOGIN_PAGE, {}, false],
		[`\ufeff${LOGIN_PAGE}`, { mime: "image/jpeg" }, false],
		[LOGIN_PAGE, { mime: "text/html" }, true],
		["<?xml?>", { name: "invoice.xml" }, true],
	];
	for (const [text, media, isKept] of cases)
		assert.equal(await isTheFile(new Blob([text]), media), isKept, JSON.stringify(media));
});
