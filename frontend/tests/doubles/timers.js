import { setImmediate as nextTurn } from "node:timers/promises";
import { IS_ANDROID, world } from "./hardware.js";

const { nodeGlobals } = globalThis;
const SETTLING_TURNS = 5;
const TEST_CODE =
	/[\\/](tests|e2e|@testing-library|@?jest[^\\/]*|scheduler|react-test-renderer)[\\/]/;

const callerFile = callee => {
	const { prepareStackTrace, stackTraceLimit } = Error;
	Object.assign(Error, { prepareStackTrace: (_, frames) => frames, stackTraceLimit: 1 });
	const trace = {};
	Error.captureStackTrace(trace, callee);
	const file = trace.stack[0]?.getFileName() ?? "";
	Object.assign(Error, { prepareStackTrace, stackTraceLimit });
	return file.replace(/^.*(?=[\\/](?:node_modules|frontend|backend|contract)[\\/])/, "");
};

// Android runs no timer behind another app, except while a task is in progress.
const isFrozen = run =>
	world.hardware.timersFrozen ||
	(IS_ANDROID && world.hardware.appState === "background" && run.runningTasks === 0);

export const runOverdueTimers = () => {
	const { run } = world;
	if (isFrozen(run)) return;
	for (const [timer, fire] of run.overdue) {
		run.overdue.delete(timer);
		fire();
	}
};

const clear = timer => {
	world.run.timers.delete(timer);
	world.run.overdue.delete(timer);
	nodeGlobals.clearTimeout(timer);
};

export const clearAppTimers = () => [...world.run.timers.keys()].forEach(clear);

/** Lets the app do all that waits for neither a timer nor the network. */
export const settle = async () => {
	for (let turn = 0; turn < SETTLING_TURNS; turn++) await nextTurn();
};

// While a wait is skipped, a new timer counts from there, or a retry would fire without end.
let skippedTo = 0;

/** Answers a function that skips what is left of `ms`, by running the app's timeouts early. */
export const skippableWait = ms => {
	const end = performance.now() + ms;
	return async () => {
		for (;;) {
			await settle();
			const [next] = [...world.run.timers]
				.filter(([, { dueAt }]) => dueAt <= end)
				.sort(([, a], [, b]) => a.dueAt - b.dueAt);
			skippedTo = next?.[1].dueAt ?? 0;
			if (!next) return;
			const [timer, { ring }] = next;
			clear(timer);
			ring();
		}
	};
};

/** Runs `work` as if it took no more than `ms`, however slow the machine: longer timers wait. */
export const asIfWithin = async (ms, work) => {
	world.run.longestTimerMs = ms;
	await work();
	world.run.longestTimerMs = Infinity;
	runOverdueTimers();
};

// The app's timers can be frozen and killed. A test's own keep running.
const forApp = (start, { repeats }) => {
	const schedule = (callback, ms = 0, ...args) => {
		if (TEST_CODE.test(callerFile(schedule))) return start(callback, ms, ...args);
		const { run } = world;
		const fire = () => {
			if (!repeats) run.timers.delete(timer);
			if (run.isAlive) callback(...args);
		};
		const ring = () =>
			isFrozen(run) || ms > run.longestTimerMs ? run.overdue.set(timer, fire) : fire();
		const timer = start(ring, ms);
		const dueAt = repeats ? Infinity : Math.max(performance.now(), skippedTo) + ms;
		run.timers.set(timer, { ring, dueAt });
		return timer;
	};
	return schedule;
};

export const timerGlobals = {
	setTimeout: forApp(nodeGlobals.setTimeout, { repeats: false }),
	setInterval: forApp(nodeGlobals.setInterval, { repeats: true }),
	clearTimeout: clear,
	clearInterval: clear,
	// React Native's scheduler runs this one, also while Android's timers stand still.
	requestIdleCallback: callback => {
		const { run } = world;
		nextTurn().then(() => run.isAlive && callback());
	},
};
