import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "periodic-sync";
const SHORTEST_INTERVAL_MIN = 15;

/** The system picks the moment: on Android about on time, on iOS perhaps hours later. */
export const periodicTask = {
	define: handler =>
		defineTask(TASK, async () => {
			try {
				await handler();
				return BackgroundTask.BackgroundTaskResult.Success;
			} catch {
				return BackgroundTask.BackgroundTaskResult.Failed;
			}
		}),
	start: () =>
		BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MIN }),
	stop: () => BackgroundTask.unregisterTaskAsync(TASK),
};
