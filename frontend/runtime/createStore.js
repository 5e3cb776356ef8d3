import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { copyReducer } from "../store/slices/copySlice.js";
import { draftsReducer } from "../store/slices/draftsSlice.js";
import { LAST_KNOWN_NAMES, lastKnownReducer } from "../store/slices/lastKnownSlice.js";
import { outboxReducer } from "../store/slices/outboxSlice.js";
import {
	phoneChanged,
	phoneReducer,
	rowsUnreadable,
} from "../store/slices/phoneSlice.js";
import { sentReducer } from "../store/slices/sentSlice.js";
import { sessionReducer } from "../store/slices/sessionSlice.js";
import { SETTING_NAMES, settingsReducer } from "../store/slices/settingsSlice.js";
import { FORMAT_VERSION, migrated } from "../sync/storage/migrations.js";
import { createRowStorage } from "../sync/storage/rowStorage.js";
import { TABLES } from "../sync/storage/tables.js";

const STORED_SLICES = {
	lastKnown: { reducer: lastKnownReducer, fields: LAST_KNOWN_NAMES },
	outbox: { reducer: outboxReducer },
	copy: {
		reducer: copyReducer,
		fields: ["owner", "cursor", "clockErrorMs", "raisedWarnings"],
		movesEntries: true,
		ownFiles: ["stops"],
	},
	sent: { reducer: sentReducer, movesEntries: true },
	drafts: { reducer: draftsReducer, fields: ["openForm"] },
	session: {
		reducer: sessionReducer,
		fields: ["account", "companyCode", "expired", "lapsed"],
	},
	settings: { reducer: settingsReducer, fields: SETTING_NAMES },
};

const never = () => new Promise(() => {});

/** The stored state. It takes plain actions; the runtime adds the thunks. */
export const createStore = ({ storage, clock, giveWay }) => {
	const engines = {};
	const reducer = { phone: phoneReducer };

	// An older app would misread a newer one's rows, and then overwrite them. So it stops.
	const migrate = async (name, stored) => {
		const version = stored._persist?.version ?? FORMAT_VERSION;
		if (version <= FORMAT_VERSION) return migrated(name, stored, version);
		store.dispatch(phoneChanged({ storageFailing: true, storageTooNew: true }));
		return never();
	};

	for (const [name, slice] of Object.entries(STORED_SLICES)) {
		const { reducer: ofSlice, fields = [], ...layout } = slice;
		const tables = TABLES[name] ?? {};
		engines[name] = createRowStorage({
			name,
			tables,
			...layout,
			storage,
			clock,
			giveWay,
			onReadFailure: () => store.dispatch(phoneChanged({ storageFailing: true })),
			onUnreadable: keys => store.dispatch(rowsUnreadable({ name, count: keys.length })),
		});
		const config = {
			key: name,
			version: FORMAT_VERSION,
			migrate: stored => migrate(name, stored),
			storage: engines[name],
			whitelist: [...Object.keys(tables), ...fields],
			serialize: false,
			deserialize: false,
			// With a timeout, a slow read would start the app empty.
			timeout: 0,
		};
		reducer[name] = persistReducer(config, ofSlice);
	}

	const store = configureStore({ reducer, devTools: false, middleware: () => [] });

	let persistor;
	const loaded = new Promise(resolve => {
		persistor = persistStore(store, null, resolve);
	});

	/** Resolves once the slice is on disk, and rejects if it could not be written. */
	const commit = name => {
		// redux-persist hands state to the engine from a timer, and Android freezes timers.
		persistor.flush();
		return engines[name].sync();
	};

	return { store, loaded, commit, dropUnreadableCopy: engines.copy.dropUnreadable };
};
