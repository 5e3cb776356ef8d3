import { attempt } from "es-toolkit";
import { Platform } from "react-native";
import app from "../app.json";

const SETTING = "EXPO_PUBLIC_DISPATCH_URL";
const IN_BROWSER = Platform.OS === "web";

const readAddress = text => {
	if (!text) {
		return {
			error: `This app was built without the dispatch service's address. Set ${SETTING} and build it again.`,
		};
	}
	const [, url] = attempt(() => new URL(text));
	if (!url || !/^https?:\/\/[^\s?#@]+$/i.test(text)) {
		return {
			error: `${SETTING} is not a plain web address, such as https://dispatch.example.com. Correct it and build the app again.`,
		};
	}
	if (url.protocol === "http:" && !__DEV__ && !IN_BROWSER) {
		return {
			error: `The dispatch service's address, ${url.origin}, is not encrypted. Set ${SETTING} to an https:// address and build the app again.`,
		};
	}
	return { address: url.href.replace(/\/+$/, "") };
};

export const serviceAddress = readAddress(
	process.env.EXPO_PUBLIC_DISPATCH_URL?.trim() || (IN_BROWSER && window.location.origin),
);

export const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() || undefined;

export const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL?.trim() || undefined;

export const appVersion = app.expo.version;
