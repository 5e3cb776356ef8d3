import { IS_ANDROID, world } from "./hardware.js";

const { nodeGlobals } = globalThis;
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

export const clearAppTimers = () => world.run.timers.forEach(clear);

// The app's timers can be frozen and killed. A test's own keep running.
const forApp = (start, { repeats }) => {
	const schedule = (callback, ms, ...args) => {
		if (TEST_CODE.test(callerFile(schedule))) return start(callback, ms, ...args);
		const { run } = world;
		const fire = () => {
			if (!repeats) run.timers.delete(timer);
			if (run.isAlive) callback(...args);
		};
		const timer = start(
			() => (isFrozen(run) ? run.overdue.set(timer, fire) : fire()),
			ms,
		);
		run.timers.add(timer);
		return timer;
	};
	return schedule;
};

export const timerGlobals = {
	setTimeout: forApp(nodeGlobals.setTimeout, { repeats: false }),
	setInterval: forApp(nodeGlobals.setInterval, { repeats: true }),
	clearTimeout: clear,
	clearInterval: clear,
};
