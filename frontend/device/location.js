import { withTimeout } from "es-toolkit";
import { isRunningInExpoGo } from "expo";
import {
	Accuracy,
	ActivityType,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	hasServicesEnabledAsync,
	hasStartedLocationUpdatesAsync,
	requestForegroundPermissionsAsync,
	startLocationUpdatesAsync,
	stopLocationUpdatesAsync,
	watchPositionAsync,
} from "expo-location";
import { defineTask } from "expo-task-manager";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { createPolledTracking, FIX_TIMING, toFix } from "./fixes.js";
import { lifecycle } from "./lifecycle.js";

const TASK = "track-position";
const IS_ANDROID = Platform.OS === "android";

// Without a distance of 0, and with iOS's own pausing, a parked truck gets no fixes.
const STEADY = { distanceInterval: 0, mayShowUserSettingsDialog: false };
const NAVIGATING = {
	...STEADY,
	accuracy: Accuracy.BestForNavigation,
	timeInterval: 1000,
};
const TRACKING = {
	...STEADY,
	accuracy: Accuracy.High,
	timeInterval: FIX_TIMING.trackEveryMs,
	// iOS has no interval, but can hand its fixes over in batches.
	deferredUpdatesInterval: IS_ANDROID ? 0 : FIX_TIMING.trackEveryMs,
	pausesUpdatesAutomatically: false,
	activityType: ActivityType.AutomotiveNavigation,
	showsBackgroundLocationIndicator: true,
	foregroundService: {
		notificationTitle: "On duty",
		notificationBody: "Your position is shared with dispatch until you go off duty.",
	},
};

/**
 * "granted", "approximate", "off", "undetermined", "denied", or "askable": Android's
 * "denied" after a grant for one time or a first refusal, when it will still ask.
 */
const toAccess = async ({ granted, status, canAskAgain, android, ios }) => {
	if (!(await hasServicesEnabledAsync())) return "off";
	if (!granted) return status === "denied" && canAskAgain ? "askable" : status;
	const isApproximate = android?.accuracy === "coarse" || ios?.accuracy === "reduced";
	return isApproximate ? "approximate" : "granted";
};
const access = async () => toAccess(await getForegroundPermissionsAsync());

const fixOrNull = reading =>
	reading.then(found => found && toFix(found)).catch(() => null);

const currentFix = () =>
	fixOrNull(
		withTimeout(
			() => getCurrentPositionAsync({ ...STEADY, accuracy: Accuracy.High }),
			FIX_TIMING.giveUpMs,
		),
	);

// In turn, so that a slow start cannot outlast the stop that followed it.
const inTurn = pLimit(1);

const backgroundTracking = {
	// Always started anew: a registered task says nothing of whether fixes are coming.
	startTracking: () =>
		inTurn(async () => {
			if ((await access()) !== "granted") return;
			if (IS_ANDROID && !lifecycle.isForeground()) return;
			await startLocationUpdatesAsync(TASK, TRACKING);
		}),
	stopTracking: () =>
		inTurn(async () => {
			if (await hasStartedLocationUpdatesAsync(TASK))
				await stopLocationUpdatesAsync(TASK);
		}),
	/** Call it at module level: a fix for an undefined task unregisters the task. */
	onTrackedFixes: handler =>
		defineTask(TASK, async ({ data }) => {
			await handler(data?.locations?.map(toFix) ?? []);
		}),
};

export const location = {
	access,
	requestAccess: async () => toAccess(await requestForegroundPermissionsAsync()),
	lastFix: () => fixOrNull(getLastKnownPositionAsync({ maxAge: FIX_TIMING.maxAgeMs })),
	currentFix,

	watch: onFix => {
		let isWatching = true;
		const watching = watchPositionAsync(NAVIGATING, found => {
			if (isWatching) onFix(toFix(found));
		}).catch(() => null);
		return () => {
			isWatching = false;
			watching.then(subscription => subscription?.remove());
		};
	},

	...(isRunningInExpoGo() ? createPolledTracking(currentFix) : backgroundTracking),
};
