import { ActivityIndicator } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { serviceAddress } from "../device/settings.js";
import { useLaunch } from "../hooks/useLaunch.js";
import { Banner } from "../components/Banner.js";
import { Centred } from "../components/Centred.js";

/** Holds the app back until what is stored has been read. */
export const LaunchGate = ({ fonts, children }) => {
	const { action } = usePalette();
	const { hasFonts, started, storageFailing, storageTooNew } = useLaunch(fonts);
	const deadEnd = storageTooNew
		? {
				title: "Update the app",
				lines: ["A newer version has saved data on this phone. It is all kept."],
			}
		: serviceAddress.error && {
				title: "The app is not set up",
				lines: [serviceAddress.error],
			};

	if (hasFonts && deadEnd) {
		return (
			<Centred>
				<Banner tone="red" {...deadEnd} />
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
						"Nothing has been deleted, and the app keeps trying. If this stays, restart the phone.",
						"If that does not help, call your dispatcher. Installing the app afresh makes it work again, but deletes all that has not been sent.",
					]}
				/>
			)}
		</Centred>
	);
};
