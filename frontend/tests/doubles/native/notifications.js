import { randomUUID } from "node:crypto";
import {
	askPermission,
	IS_ANDROID,
	listen,
	nativeCall,
	readPermission,
	world,
} from "../hardware.js";

const { run } = world;
let handler;

export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = next => {
	handler = next;
};

export const setNotificationChannelAsync = nativeCall(
	run,
	id => void world.hardware.channels.add(id),
);

// Android 13 says "denied" before it has ever asked.
export const getPermissionsAsync = nativeCall(run, () => {
	const permission = readPermission("notifications");
	return IS_ANDROID && !permission.granted
		? { ...permission, status: "denied" }
		: permission;
});

export const requestPermissionsAsync = nativeCall(run, () =>
	askPermission("notifications"),
);

export const scheduleNotificationAsync = nativeCall(run, async ({ content, trigger }) => {
	if (trigger === undefined) throw new TypeError("A trigger is required.");
	const { appState, channels, notified, tray } = world.hardware;
	if (IS_ANDROID && !channels.has(trigger?.channelId))
		throw new Error("No such channel.");
	const identifier = randomUUID();
	const isShown =
		appState === "background" || (await handler?.handleNotification())?.shouldShowBanner;
	if (isShown && readPermission("notifications").granted) {
		const notification = { identifier, ...content };
		notified.push(notification);
		tray.push(notification);
	}
	return identifier;
});

export const dismissAllNotificationsAsync = nativeCall(run, () => {
	world.hardware.tray = [];
});

export const addNotificationResponseReceivedListener = listener =>
	listen(run, "tap", listener);

export const getLastNotificationResponse = () => world.hardware.lastTap;

export const clearLastNotificationResponse = () => {
	world.hardware.lastTap = null;
};
