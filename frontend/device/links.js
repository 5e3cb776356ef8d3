import { Linking, Platform, Share } from "react-native";
import { hasPosition } from "../../contract/rules/place.js";
import { numberToDial } from "../utils/rules/phoneNumber.js";

// encodeURIComponent leaves brackets, which would end a geo: link's label.
const asText = text =>
	encodeURIComponent(text).replace(/[()]/g, char => (char === "(" ? "%28" : "%29"));

/** A target is `{lat, lon, label, address}`. With no position, maps look for its address. */
const linksTo = target => {
	const { lat, lon, label, address } = target;
	if (!hasPosition(target)) {
		const text = address ?? label ?? "";
		const query = asText(text);
		return {
			text,
			query,
			geo: `geo:0,0?q=${query}`,
			apple: `https://maps.apple.com/?q=${query}`,
			web: `https://www.openstreetmap.org/search?query=${query}`,
		};
	}
	const point = `${Number(lat).toFixed(6)},${Number(lon).toFixed(6)}`;
	return {
		text: point,
		query: point,
		geo: `geo:${point}?q=${point}${label ? `(${asText(label)})` : ""}`,
		// `ll` alone only centres the map. With it, `q` names a pin there.
		apple: `https://maps.apple.com/?ll=${point}&q=${asText(label || point)}`,
		web: `https://www.openstreetmap.org/directions?to=${point}`,
	};
};

const link = url => () => Linking.openURL(url);
const share = content => () => Share.share(content);

// `canOpenURL` is wrong or rejects for undeclared schemes, so each way is simply tried.
const firstThatOpens = async (...attempts) => {
	for (const attempt of attempts) {
		try {
			return (await attempt())?.action !== "dismissedAction";
		} catch {
			// No app for this one.
		}
	}
	return false;
};

export const openMaps = target => {
	const { query, geo, web } = linksTo(target);
	const apps = Platform.select({
		ios: [`maps://?daddr=${query}&dirflg=d`],
		android: [`google.navigation:q=${query}`, geo],
		default: [],
	});
	return firstThatOpens(...apps.map(link), link(web));
};

/** On Android navigation apps answer to geo:, and most are missing from the share sheet. */
export const shareTarget = target => {
	const { text, geo, apple, web } = linksTo(target);
	const message = [...new Set([target.label, text])].filter(Boolean).join("\n");
	return firstThatOpens(
		...Platform.select({
			ios: [share({ message, url: apple })],
			android: [link(geo), share({ message })],
			default: [share({ message }), link(web)],
		}),
	);
};

export const callNumber = async contact => {
	const number = numberToDial(contact);
	return Boolean(number) && firstThatOpens(link(`tel:${number}`));
};

export const openAppSettings = () => firstThatOpens(() => Linking.openSettings());

export const openWebPage = url => firstThatOpens(link(url));

/** The phone's own location switch. iOS has no link to it. */
export const openLocationSwitch = Platform.select({
	android: () =>
		firstThatOpens(() => Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")),
});
