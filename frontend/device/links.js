import { Linking, Platform, Share } from "react-native";

// encodeURIComponent leaves brackets, which would end a geo: link's label.
const asText = text =>
	encodeURIComponent(text).replace(/[()]/g, char => (char === "(" ? "%28" : "%29"));

const point = ({ lat, lon }) => `${Number(lat).toFixed(6)},${Number(lon).toFixed(6)}`;

const geoLink = target =>
	`geo:${point(target)}?q=${point(target)}${target.label ? `(${asText(target.label)})` : ""}`;
const webLink = target => `https://www.openstreetmap.org/directions?to=${point(target)}`;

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
			ios: [() => open(`maps://?daddr=${point(target)}&dirflg=d`)],
			android: [
				() => open(`google.navigation:q=${point(target)}`),
				() => open(geoLink(target)),
			],
			default: [],
		}),
		() => open(webLink(target)),
	]);

/** On Android navigation apps answer to geo:, and most are missing from the share sheet. */
export const shareTarget = target => {
	const message = [target.label, point(target)].filter(Boolean).join("\n");
	const url = `https://maps.apple.com/?ll=${point(target)}`;
	return firstThatOpens(
		Platform.select({
			ios: [() => Share.share({ message, url })],
			android: [() => open(geoLink(target)), () => Share.share({ message })],
			default: [() => Share.share({ message }), () => open(webLink(target))],
		}),
	);
};

/** Dials the first number in the text, and never a service code such as `*#06#`. */
export const callNumber = async text => {
	const [written = ""] = String(text).match(/\+?\d[\d\s()./-]*/) ?? [];
	const number = written
		.replace(/^((?:\+|00)[\d\s)]+)\(0\)/, "$1")
		.replace(/[^\d+]/g, "");
	return number.length >= 3 && firstThatOpens([() => open(`tel:${number}`)]);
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
