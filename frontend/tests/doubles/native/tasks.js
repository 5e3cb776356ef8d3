import { nativeCall, world } from "../hardware.js";

const { run } = world;

export const taskManager = {
	defineTask: (name, task) => void run.definedTasks.set(name, task),
};

export const backgroundTask = {
	BackgroundTaskResult: { Success: 1, Failed: 2 },

	registerTaskAsync: nativeCall(run, (name, options) => {
		if (!run.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
		world.hardware.tasks.set(name, { kind: "periodic", options });
	}),

	unregisterTaskAsync: nativeCall(run, name => void world.hardware.tasks.delete(name)),
};
