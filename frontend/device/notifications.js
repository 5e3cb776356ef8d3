import * as Notifications from "expo-notifications";
import { quietly } from "./quietly.js";

const CHANNEL = "dispatch";

// With no handler nothing shows in the foreground, and with no sound Android hides it.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

const createChannel = () =>
	Notifications.setNotificationChannelAsync(CHANNEL, {
		name: "From dispatch",
		importance: Notifications.AndroidImportance.HIGH,
	});

const opened = new Set();

export const notifications = {
	requestAccess: quietly(async () => {
		await createChannel();
		// Android 13 says "denied" before it has ever asked.
		const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
		if (granted || !canAskAgain) return granted;
		return (await Notifications.requestPermissionsAsync()).granted;
	}),

	show: quietly(async ({ title, body, data }) => {
		await createChannel();
		await Notifications.scheduleNotificationAsync({
			content: { title, body, data, sound: true },
			trigger: { channelId: CHANNEL },
		});
	}),

	clear: quietly(() => Notifications.dismissAllNotificationsAsync()),

	onOpened: listener => {
		// The tap that launched the app may arrive both ways.
		const open = quietly(({ notification: { request } }) => {
			if (opened.has(request.identifier)) return;
			opened.add(request.identifier);
			Notifications.clearLastNotificationResponse();
			listener(request.content.data ?? {});
		});
		const subscription = Notifications.addNotificationResponseReceivedListener(open);
		quietly(() => {
			const launchTap = Notifications.getLastNotificationResponse();
			if (launchTap) open(launchTap);
		})();
		return () => subscription.remove();
	},
};
