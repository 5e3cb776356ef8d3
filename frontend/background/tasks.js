import { lifecycle } from "../device/lifecycle.js";
import { location } from "../device/location.js";
import { periodicTask } from "../device/periodicTask.js";
import { runtime } from "../runtime/appRuntime.js";
import { logFixes, reportTrailGap } from "../store/thunks/positionThunks.js";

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

let hasBeenOpened = lifecycle.isForeground();
lifecycle.onForeground(() => (hasBeenOpened = true));

periodicTask.define(async () => {
	await saveSendAndFetch();
	if (!hasBeenOpened) await runtime.store.dispatch(reportTrailGap());
});
