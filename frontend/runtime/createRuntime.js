import { createWriter } from "../sync/outbox/writer.js";
import { createLocalPushChannel } from "../services/pushChannel.js";
import { presentAlert } from "../store/thunks/alertThunks.js";
import { createConnection } from "../sync/connection.js";
import { createStore } from "./createStore.js";
import { mendCopy, tidyAfterLaunch } from "../store/thunks/housekeeping.js";
import { phoneChanged } from "../store/slices/phoneSlice.js";
import { restoreSession } from "../store/thunks/sessionThunks.js";
import { createTokenKeeper } from "../sync/tokenKeeper.js";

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
