import { useNavigation } from "@react-navigation/native";
import { hasPosition } from "../../../contract/rules/place.js";
import { useToast } from "../../context/ToastContext.js";
import { openMaps, shareTarget } from "../../device/links.js";
import { useIsPaid } from "../../hooks/useSession.js";
import { useSettings } from "../../hooks/useSettings.js";
import { navigationFor } from "../../utils/rules/drivingRules.js";
import { Button } from "../Button.js";

/** Opens the navigation that the driver has chosen. `stopKey` is the stop, if `to` is one. */
export const NavigateButton = ({
	to: { lat, lon, address },
	name,
	stopKey,
	...button
}) => {
	const navigation = useNavigation();
	const toast = useToast();
	const isPaid = useIsPaid();
	const { navType } = useSettings();

	const navigate = async () => {
		const target = { lat, lon, address, label: name };
		const way = navigationFor({
			navType,
			isPaid,
			canFollow: Boolean(stopKey) && hasPosition(target),
		});
		if (way === "truck") navigation.navigate("TruckNavigation", stopKey);
		else if (way === "other") await shareTarget(target);
		else if (!(await openMaps(target))) toast("No maps app could be opened.");
	};

	return (
		<Button
			tone="blue"
			icon="navigate-outline"
			label="Navigate"
			onPress={navigate}
			{...button}
		/>
	);
};
