import { Linking, Platform, Share } from "react-native";

// encodeURIComponent leaves brackets, which would end a geo: link's label.
const asText = text =>
	encodeURIComponent(text).replace(/[()]/g, char => (char === "(" ? "%28" : "%29"));

const point = ({ lat, lon }) => `${Number(lat).toFixed(6)},${Number(lon).toFixed(6)}`;

const geoLink = place =>
	`geo:${point(place)}?q=${point(place)}${place.label ? `(${asText(place.label)})` : ""}`;
const webLink = place => `https://www.openstreetmap.org/directions?to=${point(place)}`;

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

export const openMaps = place =>
	firstThatOpens([
		...Platform.select({
			ios: [() => open(`maps://?daddr=${point(place)}&dirflg=d`)],
			android: [
				() => open(`google.navigation:q=${point(place)}`),
				() => open(geoLink(place)),
			],
			default: [],
		}),
		() => open(webLink(place)),
	]);

/** On Android navigation apps answer to geo:, and most are missing from the share sheet. */
export const sharePlace = place => {
	const message = [place.label, point(place)].filter(Boolean).join("\n");
	const url = `https://maps.apple.com/?ll=${point(place)}`;
	return firstThatOpens(
		Platform.select({
			ios: [() => Share.share({ message, url })],
			android: [() => open(geoLink(place)), () => Share.share({ message })],
			default: [() => Share.share({ message }), () => open(webLink(place))],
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
