import { Linking, Platform, Share } from "react-native";
import { hasPosition } from "../../contract/rules/place.js";
import { numberToDial } from "../utils/rules/phoneNumber.js";

// encodeURIComponent leaves brackets, which would end a geo: link's label.
const asText = text =>
	encodeURIComponent(text).replace(/[()]/g, char => (char === "(" ? "%28" : "%29"));

const point = ({ lat, lon }) => `${Number(lat).toFixed(6)},${Number(lon).toFixed(6)}`;

/** A target is `{lat, lon, label, address}`. With no position, maps look for its address. */
const describe = target =>
	hasPosition(target) ? point(target) : (target.address ?? target.label ?? "");

const destination = target =>
	hasPosition(target) ? point(target) : asText(describe(target));

const geoLink = target =>
	hasPosition(target)
		? `geo:${point(target)}?q=${point(target)}${target.label ? `(${asText(target.label)})` : ""}`
		: `geo:0,0?q=${destination(target)}`;

const webLink = target =>
	`https://www.openstreetmap.org/${hasPosition(target) ? "directions?to" : "search?query"}=${destination(target)}`;

// `ll` alone only centres the map. With it, `q` names a pin there.
const appleLink = target =>
	hasPosition(target)
		? `https://maps.apple.com/?ll=${point(target)}&q=${asText(target.label || point(target))}`
		: `https://maps.apple.com/?q=${destination(target)}`;

const open = url => Linking.openURL(url);

// `canOpenURL` is wrong or rejects for undeclared schemes, so each way is simply tried.
const firstThatOpens = async attempts => {
	for (const attempt of attempts) {
		try {
			return (await attempt())?.action !== "dismissedAction";
		} catch {
			// No app for this one.
		}
	}
	return false;
};

export const openMaps = target =>
	firstThatOpens([
		...Platform.select({
			ios: [() => open(`maps://?daddr=${destination(target)}&dirflg=d`)],
			android: [
				() => open(`google.navigation:q=${destination(target)}`),
				() => open(geoLink(target)),
			],
			default: [],
		}),
		() => open(webLink(target)),
	]);

/** On Android navigation apps answer to geo:, and most are missing from the share sheet. */
export const shareTarget = target => {
	const message = [...new Set([target.label, describe(target)])]
		.filter(Boolean)
		.join("\n");
	return firstThatOpens(
		Platform.select({
			ios: [() => Share.share({ message, url: appleLink(target) })],
			android: [() => open(geoLink(target)), () => Share.share({ message })],
			default: [() => Share.share({ message }), () => open(webLink(target))],
		}),
	);
};

export const callNumber = async contact => {
	const number = numberToDial(contact);
	return Boolean(number) && firstThatOpens([() => open(`tel:${number}`)]);
};

export const openAppSettings = () => firstThatOpens([() => Linking.openSettings()]);

export const openWebPage = url => firstThatOpens([() => open(url)]);

/** The phone's own location switch. iOS has no link to it. */
export const openLocationSwitch = Platform.select({
	android: () =>
		firstThatOpens([
			() => Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS"),
		]),
});
