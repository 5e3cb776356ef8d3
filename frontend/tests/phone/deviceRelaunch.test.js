import { setTimeout as sleep } from "node:timers/promises";
import { phone } from "../doubles/phone.js";

const launch = () => ({
	...require("../../device/files.js"),
	...require("../../device/lifecycle.js"),
	...require("../../device/location.js"),
	...require("../../device/storage.js"),
	...require("../../device/vault.js"),
});

// Polled tracking is the app's own code, so its interval is one of the app's timers.
const startAppTimer = () => {
	const { createPolledTracking, FIX_TIMING } = require("../../device/fixes.js");
	FIX_TIMING.trackEveryMs = 1;
	const tick = jest.fn(async () => null);
	createPolledTracking(tick).startTracking();
	return async () => {
		tick.mockClear();
		await sleep(20);
		await sleep(20);
		return tick.mock.calls.length > 0;
	};
};

beforeEach(async () => {
	await phone.kill();
	phone.reset();
});

test("storage, keychain, files and tasks outlive a kill; listeners and timers do not", async () => {
	const first = launch();
	const onForeground = jest.fn();
	await first.storage.multiSet([["a", "1"]]);
	await first.storage.multiSet([]);
	await first.vault.write("token");
	await first.files.keepBase64("AA==", "photo");
	await first.location.startTracking();
	first.lifecycle.onForeground(onForeground);
	const timerRuns = startAppTimer();

	await phone.kill();
	expect(await timerRuns()).toBe(false);
	phone.goToBackground();
	phone.goToForeground();
	first.storage.multiSet([["a", "from the dead run"]]);

	const second = launch();
	const handler = jest.fn();
	second.location.onTrackedFixes(handler);
	await phone.deliverFixes([{ lat: 1, lon: 2 }]);
	expect(await second.storage.multiGet(["a", "b"])).toEqual([
		["a", "1"],
		["b", null],
	]);
	expect(await second.vault.read()).toBe("token");
	expect(await second.files.list()).toEqual(["photo"]);
	expect([handler.mock.calls.length, onForeground.mock.calls.length]).toEqual([1, 0]);
});

test("behind another app, Android runs timers only during a task", async () => {
	const { location } = launch();
	const timerRuns = startAppTimer();
	let ranInTask;
	location.onTrackedFixes(async () => (ranInTask = await timerRuns()));
	await location.startTracking();
	phone.goToBackground();
	expect(await timerRuns()).toBe(phone.platform === "ios");
	await phone.deliverFixes([]);
	expect(ranInTask).toBe(true);
	phone.goToForeground();
	phone.freezeTimers();
	expect(await timerRuns()).toBe(false);
});

test("in Expo Go, tracking polls in the foreground instead", async () => {
	phone.runInExpoGo();
	phone.setPosition({ lat: 1, lon: 2 });
	const { location } = launch();
	const delivered = new Promise(location.onTrackedFixes);
	await location.startTracking();
	expect(await delivered).toMatchObject([{ lat: 1, lon: 2 }]);
	expect(phone.isTracking).toBe(false);
});

test("the token is readable behind a locked screen, and a refusal is not 'none'", async () => {
	const { vault } = launch();
	await vault.write("token");
	expect([...phone.keychain.values()][0].accessible).toBe("after first unlock");
	phone.lockKeychain({ times: 1 });
	await expect(vault.read()).rejects.toThrow();
	await vault.clear();
	expect(await vault.read()).toBeNull();
});
