import { location } from "../device/location.js";
import { periodicTask } from "../device/periodicTask.js";
import { runtime } from "../runtime/appRuntime.js";
import { logFixes } from "../store/thunks/positionThunks.js";

/*
 * While the driver is in another app, Android runs our timers only during a task. So each
 * task saves, sends and fetches before it returns, and may be what started the app.
 */

const saveSendAndFetch = async (fixes = []) => {
	await runtime.started;
	await runtime.store.dispatch(logFixes(fixes));
	await runtime.connection.exchange();
};

location.onTrackedFixes(saveSendAndFetch);
periodicTask.define(() => saveSendAndFetch());
