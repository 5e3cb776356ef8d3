import { applyMiddleware } from "@reduxjs/toolkit";
import { withExtraArgument } from "redux-thunk";
import { inTurns } from "../../contract/steps.js";
import { createLocalPushChannel } from "../services/pushChannel.js";
import { phoneChanged } from "../store/slices/phoneSlice.js";
import { announceNews, presentAlert } from "../store/thunks/alertThunks.js";
import { mendCopy, dropOld, tidyAfterLaunch } from "../store/thunks/housekeeping.js";
import { receiveChanges } from "../store/thunks/receiveChanges.js";
import { receiveReadings } from "../store/thunks/receiveReadings.js";
import {
	dropSent,
	readAcknowledged,
	resendLost,
	retire,
} from "../store/thunks/sentThunks.js";
import { endSession, restoreSession } from "../store/thunks/sessionThunks.js";
import { createConnection } from "../sync/connection.js";
import { createWriter } from "../sync/outbox/writer.js";
import { joinStopsAhead } from "../sync/storage/transportRows.js";
import { createTokenKeeper } from "../sync/tokenKeeper.js";
import { until } from "../utils/until.js";
import { createStore } from "./createStore.js";
import { dropSentPositions, makingRoom } from "./makingRoom.js";

/**
 * The app without its screens: one store, one writer and one sender. It takes the API and
 * the hardware, `{api, storage, vault, files, clock, newId, location, alerts, giveWay}`, and so
 * also runs in Node.
 */
export const createRuntime = hardware => {
	const {
		store: plainStore,
		loaded,
		commit: write,
		dropUnreadableCopy,
	} = createStore(hardware);
	const commit = makingRoom(write, () => dropSentPositions(plainStore, write));
	const { files } = hardware;
	const tokens = createTokenKeeper(hardware.vault);
	const pushChannel = createLocalPushChannel(hardware.alerts);
	// On a full phone, what dispatch already has goes before anything that it has not.
	const inPlaceOfSent = save =>
		makingRoom(save, () => store.dispatch(dropSent(Infinity)));
	const writer = createWriter({
		dispatch: plainStore.dispatch,
		getOutbox: () => plainStore.getState().outbox,
		commit: inPlaceOfSent(() => commit("outbox")),
		newId: hardware.newId,
	});

	const run =
		thunk =>
		(...args) =>
			store.dispatch(thunk(...args));
	const connection = createConnection(
		{ ...hardware, store: plainStore, commit, tokens },
		{
			onExpired: run(() => endSession({ expired: true })),
			receivePage: run(receiveChanges),
			announce: run(announceNews),
			receiveReadings: run(receiveReadings),
			readAcknowledged: run(readAcknowledged),
			resendLost: run(resendLost),
			retire: run(retire),
			prune: run(dropOld),
		},
	);
	pushChannel.onNotification(run(presentAlert));

	const parts = {
		...hardware,
		files: {
			...files,
			keep: inPlaceOfSent(files.keep),
			keepBase64: inPlaceOfSent(files.keepBase64),
		},
		commit: name => (name === "drafts" ? inPlaceOfSent(commit) : commit)(name),
		dropUnreadableCopy,
		tokens,
		pushChannel,
		writer,
		connection,
		until: test => until(plainStore, test),
	};
	const store = applyMiddleware(withExtraArgument(parts))(() => plainStore)();
	const { dispatch } = store;

	const started = loaded.then(async () => {
		await Promise.allSettled([
			inTurns(joinStopsAhead(store.getState().copy), hardware.giveWay),
		]);
		await Promise.allSettled([dispatch(tidyAfterLaunch()), dispatch(mendCopy())]);
		await dispatch(restoreSession());
		dispatch(phoneChanged({ started: true, storageFailing: false }));
	});

	return { store, started, connection, pushChannel };
};
