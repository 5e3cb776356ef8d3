import {
	askPermission,
	IS_ANDROID,
	listen,
	nativeCall,
	never,
	readPermission,
	world,
} from "../hardware.js";

const { run } = world;

export const Accuracy = { Balanced: 3, High: 4, BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

const permitted = work =>
	nativeCall(run, (...args) => {
		if (!readPermission("location").granted)
			throw new Error("Not authorized to use location services");
		return work(world.hardware, ...args);
	});

export const getForegroundPermissionsAsync = nativeCall(run, () =>
	readPermission("location"),
);
export const requestForegroundPermissionsAsync = nativeCall(run, () =>
	askPermission("location"),
);
export const hasServicesEnabledAsync = nativeCall(run, () => world.hardware.isLocationOn);

export const getLastKnownPositionAsync = permitted(
	({ position, isLocationOn }, { maxAge = Infinity } = {}) => {
		const reading = isLocationOn ? position?.() : null;
		return reading && Date.now() - reading.timestamp <= maxAge ? reading : null;
	},
);

export const getCurrentPositionAsync = permitted(
	({ position, isLocationOn, isPositionHung }) => {
		if (isPositionHung) return never();
		if (!isLocationOn || !position) throw new Error("Current location is unavailable");
		return position();
	},
);

export const watchPositionAsync = permitted(({ position }, _options, listener) => {
	if (position) listener(position());
	return listen(run, "position", listener);
});

export const startLocationUpdatesAsync = permitted(
	({ tasks, appState, isLocationOn }, name, options) => {
		if (IS_ANDROID && options.foregroundService && appState === "background") {
			throw new Error(
				"Foreground service cannot be started when the application is in the background",
			);
		}
		if (!IS_ANDROID && !isLocationOn) throw new Error("Location services are disabled");
		tasks.set(name, { kind: "location", options });
	},
);

export const hasStartedLocationUpdatesAsync = nativeCall(run, name =>
	world.hardware.tasks.has(name),
);

export const stopLocationUpdatesAsync = nativeCall(run, name => {
	if (!world.hardware.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
});
