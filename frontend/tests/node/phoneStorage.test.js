import assert from "node:assert/strict";
import { test } from "node:test";
import { createPhoneStorage } from "../doubles/phoneStorage.js";

const MB = 1024 * 1024;
const LONG = "x".repeat(1025);

const valuesOf = async (storage, ...keys) =>
	(await storage.multiGet(keys)).map(([, value]) => value);

const killDuring = (storage, fatalStep, pairs) =>
	new Promise(resolve => {
		storage.onStep = ({ step }) => step === fatalStep && resolve(storage.reopen());
		storage.multiSet(pairs);
	});

test("Android stores a value over 2 MB and cannot read it back", async () => {
	const storage = createPhoneStorage({ platform: "android" });
	await storage.multiSet([
		["big", "x".repeat(2 * MB)],
		["small", "1"],
	]);
	await assert.rejects(storage.multiGet(["small", "big"]), /CursorWindow/);
	assert.deepEqual(await valuesOf(storage, "small"), ["1"]);
});

test("Android stores a batch whole or not at all", async () => {
	const storage = createPhoneStorage({ platform: "android", capBytes: 100 });
	await assert.rejects(
		storage.multiSet([
			["a", "1"],
			["b", LONG],
		]),
		/full/,
	);
	const reopened = await killDuring(storage, "commit", [
		["a", "1"],
		["b", "2"],
	]);
	assert.deepEqual(await reopened.getAllKeys(), []);
});

test("a kill on iOS keeps a rewritten file, and loses a value that was shrinking", async () => {
	const storage = createPhoneStorage({ platform: "ios" });
	await storage.multiSet([
		["file", LONG],
		["shrinking", LONG],
		["inline", "old"],
	]);
	const reopened = await killDuring(storage, "writeManifest", [
		["file", `${LONG}!`],
		["shrinking", "short"],
		["inline", "new"],
		["added", LONG],
	]);
	assert.deepEqual(await valuesOf(reopened, "file", "shrinking", "inline", "added"), [
		`${LONG}!`,
		null,
		"old",
		null,
	]);
});

test("on iOS a failed write still shows, and reaches the disk with the next one", async () => {
	const storage = createPhoneStorage({ platform: "ios", capBytes: 0 });
	await assert.rejects(storage.setItem("a", "1"), /No space/);
	storage.capBytes = Infinity;
	await storage.setItem("b", "2");
	assert.deepEqual(await valuesOf(storage.reopen(), "a", "b"), ["1", "2"]);
});

test("iOS writes every short value again with each new one", async () => {
	const storage = createPhoneStorage({ platform: "ios" });
	await storage.setItem("first", "x".repeat(1024));
	const before = storage.bytesWritten;
	await storage.setItem("second", "1");
	assert.ok(storage.bytesWritten - before > 1024);
});

test("an empty batch throws", () => {
	assert.throws(() => createPhoneStorage({ platform: "ios" }).multiSet([]));
});
