import { phoneChanged } from "../store/slices/phoneSlice.js";
import { endSession } from "../store/thunks/sessionThunks.js";
import { createDownloads } from "./fetching/downloads.js";
import { createFetcher } from "./fetching/fetcher.js";
import { receiveReadings } from "./fetching/receiveReadings.js";
import { createLink } from "./link.js";
import { createSender } from "./outbox/sender.js";

/** Sends and fetches for whoever is signed in, and restarts both when the signal returns. */
export const createConnection = parts => {
	const { store, commit, files, clock } = parts;
	let link = null;
	let fetcher = null;
	let downloads = null;
	let phoneSaidOffline = false;

	const sender = createSender({
		dispatch: store.dispatch,
		getOutbox: () => store.getState().outbox,
		getUploadUrl: () => store.getState().session.account?.uploadUrl,
		commit: () => commit("outbox"),
		files,
		clock,
		onRecordsSent: () => fetcher?.recordsSent(),
	});

	const setOffline = offline => {
		if (store.getState().phone.offline !== offline)
			store.dispatch(phoneChanged({ offline }));
	};

	const close = () => {
		fetcher?.stop();
		link?.close();
		link = fetcher = downloads = null;
		sender.use(null);
	};

	const wake = () => {
		link?.reconnectSocket();
		sender.sendNow();
		return fetcher?.fetchNow({ afresh: true });
	};

	return {
		currentLink: () => link,

		/** With no `token`, it is read from secure storage when first needed. */
		open: session => {
			close();
			link = createLink(parts, session, {
				onExpired: () => store.dispatch(endSession({ expired: true })),
				onReach: reached => setOffline(!reached),
				onBack: () => {
					sender.linkIsBack();
					fetcher.linkIsBack();
				},
				// A phone that says that it is offline will say when it is not.
				mayLook: () => !phoneSaidOffline && !sender.isAskedToWait(),
				onReadings: event => store.dispatch(receiveReadings(event)),
				onNews: () => fetcher.fetchNow(),
			});
			downloads = createDownloads(parts, link);
			fetcher = createFetcher({ ...parts, downloads }, link);
			sender.use(link);
			fetcher.fetchNow();
		},

		close,

		/** For "Send now" and the return to the foreground. */
		wake,

		/** The phone's word is a cue only: sending goes on while it says offline. */
		networkChanged: isOnline => {
			const wasOffline = phoneSaidOffline || store.getState().phone.offline;
			phoneSaidOffline = !isOnline;
			if (!isOnline) setOffline(true);
			else if (wasOffline) {
				link?.endRequests();
				wake();
			}
		},

		fetchNow: options => fetcher?.fetchNow(options),
		download: media => downloads.obtain(media),
		notify: sender.notify,

		sendAll: () => {
			sender.sendNow();
			return sender.drain();
		},

		/** One round of sending and fetching that needs no timer, for background tasks. */
		exchange: async () => {
			link?.stopWaitingForSocket();
			await Promise.all([sender.drain(), fetcher?.fetchIfDue()]);
			await Promise.allSettled([commit("outbox")]);
		},
	};
};
