import { ActivityIndicator } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { serviceAddress } from "../device/settings.js";
import { useLaunch } from "../hooks/useLaunch.js";
import { Banner } from "./Banner.js";
import { Centred } from "./Centred.js";

/** Holds the app back until what is stored has been read. */
export const LaunchGate = ({ fonts, children }) => {
	const { action } = usePalette();
	const { hasFonts, started, storageFailing } = useLaunch(fonts);
	if (hasFonts && serviceAddress.error) {
		return (
			<Centred>
				<Banner tone="red" title="The app is not set up" lines={[serviceAddress.error]} />
			</Centred>
		);
	}
	if (hasFonts && started) return children;
	return (
		<Centred>
			<ActivityIndicator aria-label="Starting" size="large" color={action} />
			{hasFonts && storageFailing && (
				<Banner
					title="The phone's storage does not answer"
					lines={[
						"Nothing is lost, and the app keeps trying. If this stays, restart the phone.",
					]}
				/>
			)}
		</Centred>
	);
};
