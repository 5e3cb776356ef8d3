import { lifecycle } from "../device/lifecycle.js";
import { location } from "../device/location.js";
import { network } from "../device/network.js";
import { periodicTask } from "../device/periodicTask.js";
import { selectOwner } from "../store/slices/sessionSlice.js";
import {
	checkLocationAccess,
	selectShouldTrack,
} from "../store/thunks/positionThunks.js";

/** Calls `react` now, and whenever the selected value changes. */
const watch = (store, select, react) => {
	let value = select(store.getState());
	react(value);
	store.subscribe(() => {
		if (select(store.getState()) === value) return;
		value = select(store.getState());
		react(value);
	});
};

/** Ties the runtime to the network, the foreground and the background tasks. It needs no screen. */
export const followPhone = ({ store, connection }) => {
	// A phone can refuse these at any time. Each is tried again on the next return to the foreground.
	const attempt = (...steps) => Promise.allSettled(steps);

	const updateTracking = () =>
		attempt(
			selectShouldTrack(store.getState())
				? location.startTracking()
				: location.stopTracking(),
		);

	const updateSession = () =>
		selectOwner(store.getState())
			? attempt(periodicTask.start(), store.dispatch(checkLocationAccess()))
			: attempt(periodicTask.stop());

	watch(store, selectOwner, updateSession);
	watch(
		store,
		state => `${selectShouldTrack(state)} ${state.phone.locationAccess}`,
		updateTracking,
	);
	network.watch(connection.networkChanged);
	lifecycle.onFocus(() => attempt(store.dispatch(checkLocationAccess())));
	lifecycle.onForeground(() => {
		connection.wake();
		updateTracking();
		updateSession();
	});
};
