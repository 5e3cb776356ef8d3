import { useNavigation } from "@react-navigation/native";
import { openAppSettings, openLocationSwitch } from "../../device/links.js";
import { usePosition } from "../../hooks/usePosition.js";
import { Banner } from "../Banner.js";

const OPEN_SETTINGS = {
	label: "Open settings",
	icon: "settings-outline",
	onPress: openAppSettings,
};

const NOT_ALLOWED = "The app may not use your location";

const SWITCHED_OFF = {
	title: "Location is switched off",
	...(openLocationSwitch
		? { action: { label: "Switch it on", onPress: openLocationSwitch } }
		: { hint: "Switch it on in Settings, under Privacy & Security, Location Services." }),
};

/** `effect` says what the driver goes without. Shows nothing while location works. */
export const LocationBanner = ({ effect }) => {
	const navigation = useNavigation();
	const { access, askForLocation } = usePosition();
	const allow = onPress => ({
		title: NOT_ALLOWED,
		action: { label: "Allow location", onPress },
	});
	// iOS never asks a second time, and Android only so often.
	const askForPrecise = async () => {
		if ((await askForLocation()) === "approximate") await openAppSettings();
	};
	const problem = {
		off: SWITCHED_OFF,
		undetermined: allow(() => navigation.navigate("Location")),
		askable: allow(askForLocation),
		approximate: {
			title: "The app has only your approximate location",
			action: { label: "Allow precise location", onPress: askForPrecise },
		},
		denied: { title: NOT_ALLOWED, action: OPEN_SETTINGS },
	}[access];
	if (!problem) return null;
	const { hint, ...banner } = problem;
	return <Banner icon="location-outline" lines={[effect, hint]} {...banner} />;
};

/** `instead` says what the driver can do without the camera. */
export const CameraBanner = ({ instead }) => (
	<Banner
		icon="camera-outline"
		title="The app can't use the camera"
		lines={[`Allow the camera in the phone's settings. ${instead}`]}
		action={OPEN_SETTINGS}
	/>
);
