import * as Speech from "expo-speech";
import { quietly } from "./quietly.js";

// On Android, text past the engine's limit is a rejection that nothing can catch.
const LONGEST = 500;
// Android would read in the phone's language.
const VOICE = { language: "en" };

export const speech = {
	say: quietly(async (text, { urgent } = {}) => {
		if (urgent) await Speech.stop();
		Speech.speak(text.slice(0, LONGEST), VOICE);
	}),
	stop: quietly(() => Speech.stop()),
};
