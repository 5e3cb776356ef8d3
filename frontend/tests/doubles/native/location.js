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

const withAccuracy = permission => {
	const isPrecise = world.hardware.permissions.location !== "approximate";
	if (!IS_ANDROID)
		return { ...permission, ios: { accuracy: isPrecise ? "full" : "reduced" } };
	const accuracy = isPrecise ? "fine" : "coarse";
	return { ...permission, android: { accuracy: permission.granted ? accuracy : "none" } };
};

// Without "always", an app in the background has a position only while it tracks.
const readPosition = ({ position, isLocationOn, appState, tracksSinceBoot }) =>
	isLocationOn && (appState !== "background" || tracksSinceBoot) ? position?.() : null;

export const getForegroundPermissionsAsync = nativeCall(run, () =>
	withAccuracy(readPermission("location")),
);
export const requestForegroundPermissionsAsync = nativeCall(run, () =>
	withAccuracy(askPermission("location")),
);
export const hasServicesEnabledAsync = nativeCall(run, () => world.hardware.isLocationOn);

export const getLastKnownPositionAsync = permitted(
	(hardware, { maxAge = Infinity } = {}) => {
		const reading = readPosition(hardware);
		return reading && Date.now() - reading.timestamp <= maxAge ? reading : null;
	},
);

export const getCurrentPositionAsync = permitted(hardware => {
	if (hardware.isPositionHung) return never();
	const reading = readPosition(hardware);
	if (!reading || hardware.isPositionLost)
		throw new Error("Current location is unavailable");
	return reading;
});

export const watchPositionAsync = permitted(({ position }, _options, listener) => {
	if (position) listener(position());
	const { remove } = listen(run, "position", listener);
	const eachSecond = setInterval(() => {
		const reading = world.hardware.appState === "active" && readPosition(world.hardware);
		if (!run.isAlive) clearInterval(eachSecond);
		else if (reading) listener(reading);
	}, 1000);
	return {
		remove: () => {
			clearInterval(eachSecond);
			remove();
		},
	};
});

export const startLocationUpdatesAsync = permitted(
	({ tasks, appState, isLocationOn }, name, options) => {
		if (IS_ANDROID && options.foregroundService && appState === "background") {
			throw new Error(
				"Foreground service cannot be started when the application is in the background",
			);
		}
		if (!IS_ANDROID && !isLocationOn) throw new Error("Location services are disabled");
		if (appState !== "background") world.hardware.tracksSinceBoot = true;
		tasks.set(name, { kind: "location", options });
	},
);

export const hasStartedLocationUpdatesAsync = nativeCall(run, name =>
	world.hardware.tasks.has(name),
);

export const stopLocationUpdatesAsync = nativeCall(run, name => {
	if (!world.hardware.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
});
