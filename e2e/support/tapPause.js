import { DOUBLE_TAP_MS } from "../../frontend/components/tapGuard.js";

// The app starts a timer of this length or more while it saves or leads on.
const AT_WORK_MS = 200;

const watchTimers = ({ guardMs, atWorkMs, isUnhurried }) => {
	const { setTimeout: start, clearTimeout: stop } = window;
	const pending = new Map();
	let isSlow = false;

	window.setTimeout = (callback, ms, ...args) => {
		if (!(ms >= atWorkMs && ms <= guardMs)) return start(callback, ms, ...args);
		const isGuard = ms === guardMs;
		const ring = () => {
			window.clearTimeout(timer);
			isSlow = !isGuard;
			callback(...args);
		};
		const timer = start(ring, ms);
		pending.set(timer, { isGuard, ring });
		if (isGuard) isSlow = false;
		return timer;
	};
	window.clearTimeout = timer => {
		pending.delete(timer);
		stop(timer);
	};

	window.isAtWork = () => [...pending.values()].some(({ isGuard }) => !isGuard);
	window.endTapPause = async () => {
		for (;;) {
			await new Promise(resolve => start(resolve, 10));
			const guard = [...pending.values()].find(({ isGuard }) => isGuard);
			if (!guard) return;
			if (pending.size === 1 && !isSlow && !isUnhurried) guard.ring();
		}
	};
};

/**
 * Resolves with a function that waits out the app's double-tap guard. The guard's timer is
 * run early once the tap's work is done, unless that work was slow.
 */
export const watchTapPause = async (page, { isUnhurried }) => {
	await page.addInitScript(watchTimers, {
		guardMs: DOUBLE_TAP_MS,
		atWorkMs: AT_WORK_MS,
		isUnhurried,
	});
	// A page that is being left has no guard to wait for.
	return () => page.evaluate(() => window.endTapPause()).catch(() => {});
};
