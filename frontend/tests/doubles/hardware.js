import { createPhoneStorage } from "./phoneStorage.js";

export const PLATFORM = process.env.EXPO_OS;
export const IS_ANDROID = PLATFORM === "android";

export const VIEWFINDER = { x: 0, y: 0, width: 360, height: 240 };

const ANDROID_STORAGE_BYTES = 200 * 1024 * 1024;
const CONTAINER = "file:///app/first-install/";

export const newHardware = () => ({
	storage: createPhoneStorage({
		platform: PLATFORM,
		capBytes: IS_ANDROID ? ANDROID_STORAGE_BYTES : Infinity,
	}),
	keychain: new Map(),
	keychainRefusals: 0,
	container: CONTAINER,
	files: new Map(),
	folders: new Set([`${CONTAINER}documents/`, `${CONTAINER}cache/`]),
	isDiskFull: false,
	permissions: { camera: "granted", location: "granted", notifications: "granted" },
	answers: {},
	asked: [],
	faults: [],
	isExpoGo: false,
	appState: "active",
	isAirplaneMode: false,
	timersFrozen: false,
	isLocationOn: true,
	isPositionHung: false,
	tracksSinceBoot: false,
	position: null,
	tasks: new Map(),
	photos: [],
	pendingPhoto: null,
	documents: [],
	missingApps: [],
	cancelsPrint: false,
	losesResults: false,
	channels: new Set(),
	lastTap: null,
	tray: [],
	spoken: [],
	notified: [],
	printed: [],
	opened: [],
	vibrated: [],
	requests: [],
});

// One run of the app's process: all that a kill takes away.
export const newRun = () => ({
	isAlive: true,
	listeners: new Map(),
	definedTasks: new Map(),
	runningTasks: 0,
	timers: new Map(),
	overdue: new Map(),
	longestTimerMs: Infinity,
	links: new Set(),
	scanners: new Set(),
	views: new Set(),
	wakeLocks: new Set(),
	openModals: 0,
});

/** On the global object, since a relaunch loads every module anew. */
export const world = (globalThis.phoneWorld ??= {
	hardware: newHardware(),
	run: newRun(),
});

export const never = () => new Promise(() => {});

export const listen = (run, event, listener) => {
	if (!run.listeners.has(event)) run.listeners.set(event, new Set());
	run.listeners.get(event).add(listener);
	return { remove: () => void run.listeners.get(event)?.delete(listener) };
};

export const listenersOf = event => [...(world.run.listeners.get(event) ?? [])];

export const emit = (event, value) =>
	listenersOf(event).forEach(listener => listener(value));

/** An asynchronous native function. A run that was killed neither calls it nor hears back. */
export const nativeCall =
	(run, work) =>
	async (...args) => {
		if (!run.isAlive) await never();
		try {
			return await work(...args);
		} finally {
			if (!run.isAlive) await never();
		}
	};

export const codedError = (code, message) => Object.assign(new Error(message), { code });

/** On iOS the Modal can then stay over the app for good. The test fails even if the app copes. */
export const presentSystemScreen = name => {
	if (world.run.openModals > 0)
		world.hardware.faults.push(`${name} opened from a Modal.`);
};

export const setAppState = appState => {
	world.hardware.appState = appState;
	emit("appState:change", appState);
	if (IS_ANDROID) emit(appState === "active" ? "appState:focus" : "appState:blur");
};

const ALLOWED = ["granted", "approximate"];

// "expired" is a grant for one time only, after that time.
const statusOf = state => {
	if (state === "expired") return IS_ANDROID ? "denied" : "undetermined";
	return ALLOWED.includes(state) ? "granted" : state;
};

export const readPermission = name => {
	const state = world.hardware.permissions[name];
	return {
		status: statusOf(state),
		granted: ALLOWED.includes(state),
		canAskAgain: state !== "denied",
	};
};

export const askPermission = name => {
	const { permissions, answers, asked, appState } = world.hardware;
	const open = ["undetermined", "expired", IS_ANDROID && "approximate"];
	if (open.includes(permissions[name])) {
		asked.push(name);
		permissions[name] = answers[name] ?? "granted";
	}
	// Android pauses the activity for each request, even one that shows no question.
	if (IS_ANDROID && appState === "active") ["background", "active"].forEach(setAppState);
	return readPermission(name);
};
