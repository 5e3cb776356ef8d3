import { configureStore } from "@reduxjs/toolkit";
import { mapValues } from "es-toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { withExtraArgument } from "redux-thunk";
import { copyReducer } from "../store/slices/copySlice.js";
import { draftsReducer } from "../store/slices/draftsSlice.js";
import { lastKnownReducer } from "../store/slices/lastKnownSlice.js";
import { outboxReducer } from "../store/slices/outboxSlice.js";
import {
	phoneChanged,
	phoneReducer,
	rowsUnreadable,
} from "../store/slices/phoneSlice.js";
import { sentReducer } from "../store/slices/sentSlice.js";
import { sessionReducer } from "../store/slices/sessionSlice.js";
import { settingsReducer } from "../store/slices/settingsSlice.js";
import { LAYOUTS } from "../sync/storage/layouts.js";
import { FORMAT_VERSION, migrated } from "../sync/storage/migrations.js";
import { createRowStorage } from "../sync/storage/rowStorage.js";

const STORED_REDUCERS = {
	lastKnown: lastKnownReducer,
	outbox: outboxReducer,
	copy: copyReducer,
	sent: sentReducer,
	drafts: draftsReducer,
	session: sessionReducer,
	settings: settingsReducer,
};

const never = () => new Promise(() => {});

/** The stored state. Its thunks are given `parts`. */
export const createStore = parts => {
	const engines = mapValues(LAYOUTS, (layout, name) =>
		createRowStorage(name, layout, {
			...parts,
			onReadFailure: () => store.dispatch(phoneChanged({ storageFailing: true })),
			onUnreadable: count => store.dispatch(rowsUnreadable({ name, count })),
		}),
	);

	// An older app would misread a newer one's rows, and then overwrite them. So it stops.
	const migrate = async (name, stored) => {
		const version = stored._persist?.version ?? FORMAT_VERSION;
		if (version <= FORMAT_VERSION) return migrated(name, stored, version);
		store.dispatch(phoneChanged({ storageFailing: true, storageTooNew: true }));
		return never();
	};

	const persisted = (reducer, name) => {
		const config = {
			key: name,
			version: FORMAT_VERSION,
			migrate: stored => migrate(name, stored),
			storage: engines[name],
			whitelist: LAYOUTS[name].whitelist,
			serialize: false,
			deserialize: false,
			// With a timeout, a slow read would start the app empty.
			timeout: 0,
		};
		return persistReducer(config, reducer);
	};

	const store = configureStore({
		reducer: { phone: phoneReducer, ...mapValues(STORED_REDUCERS, persisted) },
		middleware: () => [withExtraArgument(parts)],
		devTools: false,
	});
	let persistor;
	const loaded = new Promise(resolve => {
		persistor = persistStore(store, null, resolve);
	});

	/** Resolves once the slice is on disk, and rejects if it could not be written. */
	const write = name => {
		// redux-persist hands state to the engine from a timer, and Android freezes timers.
		persistor.flush();
		return engines[name].sync();
	};

	return { store, loaded, write, dropUnreadableCopy: engines.copy.dropUnreadable };
};
