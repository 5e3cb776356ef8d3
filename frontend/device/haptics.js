import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { quietly } from "./quietly.js";

export const haptics = {
	success: quietly(() => notificationAsync(NotificationFeedbackType.Success)),
	warning: quietly(() => notificationAsync(NotificationFeedbackType.Warning)),
};
