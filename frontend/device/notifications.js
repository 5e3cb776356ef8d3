import {
	addNotificationResponseReceivedListener,
	AndroidImportance,
	clearLastNotificationResponse,
	dismissAllNotificationsAsync,
	getLastNotificationResponse,
	getPermissionsAsync,
	requestPermissionsAsync,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
	setNotificationHandler,
} from "expo-notifications";
import { askIfOpen } from "./permission.js";
import { quietly } from "./quietly.js";

const CHANNEL = "dispatch";

// With no handler nothing shows in the foreground, and with no sound Android hides it.
setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

const createChannel = () =>
	setNotificationChannelAsync(CHANNEL, {
		name: "From dispatch",
		importance: AndroidImportance.HIGH,
	});

const opened = new Set();

export const notifications = {
	requestAccess: quietly(async () => {
		await createChannel();
		return (await askIfOpen(getPermissionsAsync, requestPermissionsAsync)).granted;
	}),

	show: quietly(async ({ title, body, data }) => {
		await createChannel();
		await scheduleNotificationAsync({
			// Without this level, a Focus on iOS holds it back.
			content: { title, body, data, sound: true, interruptionLevel: "timeSensitive" },
			trigger: { channelId: CHANNEL },
		});
	}),

	clear: quietly(() => dismissAllNotificationsAsync()),

	onOpened: listener => {
		// The tap that launched the app may arrive both ways.
		const open = quietly(({ notification: { request } }) => {
			if (opened.has(request.identifier)) return;
			opened.add(request.identifier);
			clearLastNotificationResponse();
			listener(request.content.data ?? {});
		});
		const subscription = addNotificationResponseReceivedListener(open);
		quietly(() => {
			const launchTap = getLastNotificationResponse();
			if (launchTap) open(launchTap);
		})();
		return () => subscription.remove();
	},
};
