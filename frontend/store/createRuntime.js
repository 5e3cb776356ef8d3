import { createWriter } from "../outbox/writer.js";
import { createLocalPushChannel } from "../services/pushChannel.js";
import { presentAlert } from "./alertThunks.js";
import { createConnection } from "./connection.js";
import { createStore } from "./createStore.js";
import { mendCopy, tidyAfterLaunch } from "./housekeeping.js";
import { phoneChanged } from "./phoneSlice.js";
import { restoreSession } from "./sessionThunks.js";
import { createTokenKeeper } from "./tokenKeeper.js";

/**
 * The app without its screens: one store, one writer and one sender. It takes the API and
 * the hardware, `{api, storage, vault, files, clock, newId, location, alerts}`, and so
 * also runs in Node.
 */
export const createRuntime = given => {
	const parts = { ...given };
	const { store, loaded, commit, dropUnreadableCopy } = createStore(parts);
	const { dispatch, getState } = store;

	Object.assign(parts, {
		store,
		commit,
		dropUnreadableCopy,
		tokens: createTokenKeeper(parts.vault),
		pushChannel: createLocalPushChannel(parts.alerts),
		writer: createWriter({
			dispatch,
			getOutbox: () => getState().outbox,
			commit: () => commit("outbox"),
		}),
	});
	const connection = (parts.connection = createConnection(parts));
	parts.pushChannel.onNotification(alert => dispatch(presentAlert(alert)));

	const started = loaded.then(async () => {
		await Promise.allSettled([dispatch(tidyAfterLaunch()), dispatch(mendCopy())]);
		await dispatch(restoreSession());
		dispatch(phoneChanged({ started: true, storageFailing: false }));
	});

	return { store, started, connection, pushChannel: parts.pushChannel };
};
