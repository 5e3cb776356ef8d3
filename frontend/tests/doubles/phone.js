import {
	emit,
	IS_ANDROID,
	listenersOf,
	newHardware,
	newRun,
	PLATFORM,
	readPermission,
	setAppState,
	VIEWFINDER,
	world,
} from "./hardware.js";
import { readPicture } from "./pictures.js";
import { cutLinks } from "./radio.js";
import { clearAppTimers, runOverdueTimers, settle } from "./timers.js";

const PHOTO = { width: 4032, height: 3024 };
const UNKNOWN = IS_ANDROID ? 0 : -1;

const set = changes => void Object.assign(world.hardware, changes);

const toReading = ({ lat, lon, speedKmh, heading, accuracyM, time = Date.now() }) => ({
	coords: {
		latitude: lat,
		longitude: lon,
		speed: speedKmh === undefined ? UNKNOWN : speedKmh / 3.6,
		heading: heading ?? UNKNOWN,
		accuracy:
			world.hardware.permissions.location === "approximate" ? 2000 : (accuracyM ?? null),
	},
	timestamp: IS_ANDROID ? time : time - 0.25,
});

// The preview crops the frame, and corners are in the view's own units.
const cornersAround = y =>
	[
		[80, -20],
		[280, -20],
		[280, 20],
		[80, 20],
	].map(([x, offset]) => ({ x, y: y + offset }));

const toScan = ({ text, type = "code128", y = VIEWFINDER.height / 2 }) => {
	const cornerPoints = cornersAround(y);
	if (IS_ANDROID)
		return { type, raw: text, data: text.replaceAll("\x1d", ""), cornerPoints };
	if (["code39", "pdf417", "codabar"].includes(type)) return { type, data: text };
	return { type, data: type === "ean13" ? text.replace(/^0/, "") : text, cornerPoints };
};

const taskNames = kind =>
	[...world.hardware.tasks]
		.filter(([, task]) => task.kind === kind)
		.map(([name]) => name);

/** Resolves with whether a task ran. One that is registered but not defined is dropped. */
const runTask = async (kind, body) => {
	const { run, hardware } = world;
	const [name] = taskNames(kind);
	const task = run.definedTasks.get(name);
	if (!task) {
		hardware.tasks.delete(name);
		return false;
	}
	run.runningTasks++;
	runOverdueTimers();
	try {
		await task(body);
		return true;
	} finally {
		run.runningTasks--;
	}
};

const moveTo = appState => {
	if (world.hardware.appState === appState) return;
	for (const state of !IS_ANDROID && appState === "background"
		? ["inactive", appState]
		: [appState])
		setAppState(state);
	runOverdueTimers();
};

const keptFolder = () => `${world.hardware.container}documents/media/`;

/** The test's hand on the phone. The hardware outlives `kill`; only `reset` wipes it. */
export const phone = {
	platform: PLATFORM,

	/** A new phone: empty, online, in the foreground, all permissions given, no position. */
	reset: () => {
		world.hardware = newHardware();
	},

	/** Ends the app with no warning. Await it, then `require` the app again to relaunch it. */
	kill: async () => {
		world.run.isAlive = false;
		world.run.listeners.clear();
		set({
			storage: world.hardware.storage.reopen(),
			lastTap: null,
			photos: world.hardware.photos.filter(photo => !photo.staysOpen),
		});
		cutLinks();
		for (const view of world.run.views) view.unmount();
		// What the dying run still starts must count as its own.
		await settle();
		clearAppTimers();
		world.run = newRun();
		jest.resetModules();
	},

	/** Registered tasks stay, but nothing tracks until the app has been opened. */
	reboot: async () => {
		await phone.kill();
		set({ appState: "background", tracksSinceBoot: false });
	},

	/** For the next launch. */
	runInExpoGo: () => set({ isExpoGo: true }),

	goToBackground: () => moveTo("background"),
	goToForeground: () => moveTo("active"),

	/** On Android, a viewer or share sheet that is swiped away with the app never answers. */
	loseResults: (losesResults = true) => set({ losesResults }),

	/** Stops the app's timers outright. Behind another app, Android's stop by themselves. */
	freezeTimers: (timersFrozen = true) => {
		set({ timersFrozen });
		runOverdueTimers();
	},

	/** Android's back button. Answers whether the app took it. */
	pressBack: () =>
		listenersOf("back")
			.reverse()
			.some(listener => listener()),

	/** With `silently`, the app is not told, as in a tunnel. */
	setAirplaneMode: (isAirplaneMode, { silently } = {}) => {
		set({ isAirplaneMode });
		if (isAirplaneMode) cutLinks();
		if (silently) return;
		emit("network", { isConnected: !isAirplaneMode });
		if (IS_ANDROID) emit("network", { isConnected: !isAirplaneMode });
	},

	/**
	 * For camera, location or notifications: "granted", "denied", "undetermined", "expired",
	 * or for location "approximate". `answer` is given if the app then asks.
	 */
	setPermission: (name, status, { answer } = {}) => {
		world.hardware.permissions[name] = status;
		world.hardware.answers[name] = answer;
	},

	lockKeychain: ({ times = Infinity } = {}) => set({ keychainRefusals: times }),
	unlockKeychain: () => set({ keychainRefusals: 0 }),

	/** One frame of the camera, with labels `{text, type?, y?}`. Android reports only the first. */
	showLabels: labels => {
		if (!phone.isScanning) throw new Error("No scanner is open.");
		for (const { onBarcodeScanned, barcodeScannerSettings } of [...world.run.scanners]) {
			labels
				.map(toScan)
				.filter(({ type }) => barcodeScannerSettings.barcodeTypes.includes(type))
				.slice(0, IS_ANDROID ? 1 : undefined)
				.forEach(scan => onBarcodeScanned(scan));
		}
	},
	scan: (text, { type, times = 1 } = {}) => {
		for (let time = 0; time < times; time++) phone.showLabels([{ text, type }]);
	},
	breakScanner: () =>
		world.run.scanners.forEach(({ onMountError }) =>
			onMountError?.({ message: "Camera is in use" }),
		),

	/** `{label, width, height}`, `{bytes}` or `{staysOpen}`. With none queued, it is a cancel. */
	queuePhoto: photo => void world.hardware.photos.push({ ...PHOTO, ...photo }),
	/** A photo taken after the app was killed. Only Android hands it over. */
	leavePendingPhoto: photo => set({ pendingPhoto: { ...PHOTO, ...photo } }),
	/** `{name, mime, content}` */
	queueDocument: document => void world.hardware.documents.push(document),
	readPicture,

	/** A fix with no `time` is always fresh. Null means that there is none. */
	setPosition: fix => {
		set({
			position: fix && (() => toReading(fix)),
			isPositionHung: false,
			isPositionLost: false,
		});
		if (fix) emit("position", toReading(fix));
	},
	hangPosition: () => set({ position: null, isPositionHung: true }),
	/** As in a tunnel: asking for a fix fails at once, and the last one is remembered. */
	losePosition: lastKnown =>
		set({ position: () => toReading(lastKnown), isPositionLost: true }),
	switchLocation: isLocationOn => set({ isLocationOn }),
	/** Android's shade takes only the focus. iOS has the switch in its Settings app alone. */
	switchLocationFromShade: isLocationOn => {
		if (IS_ANDROID) emit("appState:blur");
		else moveTo("background");
		set({ isLocationOn });
		if (IS_ANDROID) emit("appState:focus");
		else moveTo("active");
	},
	deliverFixes: fixes =>
		runTask("location", { data: { locations: fixes.map(toReading) } }),
	deliverLocationError: () =>
		runTask("location", { error: { message: "Location unknown" } }),
	runPeriodicTask: () => runTask("periodic", {}),

	/** The last one by default. Before a launch, it is the tap that launches the app. */
	tapNotification: ({ identifier, ...content } = world.hardware.notified.at(-1)) => {
		const lastTap = { notification: { request: { identifier, content } } };
		set({
			lastTap,
			tray: world.hardware.tray.filter(shown => shown.identifier !== identifier),
		});
		moveTo("active");
		emit("tap", lastTap);
	},

	/** Link schemes, or "viewer" or "share", that nothing on this phone opens. */
	removeApps: (...missingApps) => set({ missingApps }),
	cancelPrinting: () => set({ cancelsPrint: true }),

	/** As an iOS update does. */
	moveDocumentsFolder: () => {
		const { container, files, folders } = world.hardware;
		const moved = uri => uri.replace(container, `${container.slice(0, -1)}-updated/`);
		set({
			container: moved(container),
			files: new Map([...files].map(([uri, bytes]) => [moved(uri), bytes])),
			folders: new Set([...folders].map(moved)),
		});
	},
	/** For files. To fill the key-value storage, set `phone.storage.capBytes`. */
	fillDisk: (isDiskFull = true) => set({ isDiskFull }),
	readFile: name => world.hardware.files.get(keptFolder() + name),
	deleteFile: name => {
		if (!world.hardware.files.delete(keptFolder() + name))
			throw new Error(`${name} is not kept.`);
	},

	get keptFiles() {
		return [...world.hardware.files.keys()]
			.filter(uri => uri.startsWith(keptFolder()))
			.map(uri => uri.slice(keptFolder().length));
	},
	get cachedFiles() {
		return [...world.hardware.files.keys()].filter(uri => uri.includes("/cache/"));
	},
	get isScanning() {
		return world.run.scanners.size > 0 && readPermission("camera").granted;
	},
	get isTorchOn() {
		return [...world.run.scanners].some(scanner => scanner.enableTorch);
	},
	get isKeptAwake() {
		return world.run.wakeLocks.size > 0;
	},
	get isTracking() {
		return taskNames("location").length > 0;
	},
	get hasPeriodicTask() {
		return taskNames("periodic").length > 0;
	},
};

for (const name of "asked storage keychain tasks requests spoken notified tray printed opened vibrated".split(
	" ",
)) {
	Object.defineProperty(phone, name, { get: () => world.hardware[name] });
}
