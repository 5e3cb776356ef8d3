import { openAppSettings } from "../../device/links.js";
import { usePosition } from "../../hooks/usePosition.js";
import { Banner } from "../Banner.js";

const OPEN_SETTINGS = {
	label: "Open settings",
	icon: "settings-outline",
	onPress: openAppSettings,
};

/** `effect` says what the driver goes without. Shows nothing while location works. */
export const LocationBanner = ({ effect }) => {
	const { access, checkLocationAccess } = usePosition();
	if (access === "granted") return null;
	const ask = {
		label: "Allow location",
		onPress: () => checkLocationAccess({ ask: true }),
	};
	return (
		<Banner
			icon="location-outline"
			title={
				access === "off"
					? "Location is switched off"
					: "The app may not use your location"
			}
			lines={[effect]}
			action={access === "undetermined" ? ask : OPEN_SETTINGS}
		/>
	);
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
