import { inTurns } from "../../contract/steps.js";
import { createLocalPushChannel } from "../services/pushChannel.js";
import { phoneChanged } from "../store/slices/phoneSlice.js";
import { presentAlert } from "../store/thunks/alertThunks.js";
import { mendCopy, tidyAfterLaunch } from "../store/thunks/housekeeping.js";
import { restoreSession } from "../store/thunks/sessionThunks.js";
import { createConnection } from "../sync/connection.js";
import { createWriter } from "../sync/outbox/writer.js";
import { joinStopsAhead } from "../sync/storage/transportRows.js";
import { createTokenKeeper } from "../sync/tokenKeeper.js";
import { until } from "../utils/until.js";
import { createStore } from "./createStore.js";
import { savesThatMakeRoom } from "./makingRoom.js";

/**
 * The app without its screens: one store, one writer and one sender. It takes the API and
 * the hardware, `{api, storage, vault, files, clock, newId, location, alerts, giveWay}`, and so
 * also runs in Node.
 */
export const createRuntime = hardware => {
	// What every thunk is given. Most parts need the store, and so are added after it.
	const parts = { ...hardware };
	const { store, loaded, write, dropUnreadableCopy } = createStore(parts);
	const { dispatch, getState } = store;
	const { commit, commitWork, files } = savesThatMakeRoom(store, write, hardware.files);
	const pushChannel = createLocalPushChannel(hardware.alerts);
	pushChannel.onNotification(alert => dispatch(presentAlert(alert)));

	Object.assign(parts, {
		store,
		commit,
		files,
		dropUnreadableCopy,
		pushChannel,
		tokens: createTokenKeeper(hardware.vault),
		until: test => until(store, test),
		writer: createWriter({
			dispatch,
			getOutbox: () => getState().outbox,
			commit: () => commitWork("outbox"),
			newId: hardware.newId,
		}),
	});
	parts.connection = createConnection(parts);

	const started = loaded.then(async () => {
		await Promise.allSettled([
			inTurns(joinStopsAhead(getState().copy), hardware.giveWay),
		]);
		await Promise.allSettled([dispatch(tidyAfterLaunch()), dispatch(mendCopy())]);
		await dispatch(restoreSession());
		dispatch(phoneChanged({ started: true, storageFailing: false }));
	});

	return { store, started, connection: parts.connection, pushChannel };
};
