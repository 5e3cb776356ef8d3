import { PrivacyRow } from "../components/day/AboutRows.js";
import { Row, RowGroup } from "../components/Row.js";
import { Screen } from "../components/Screen.js";
import { Text } from "../components/Text.js";
import { usePosition } from "../hooks/usePosition.js";

/** Comes before the system's own question, which is where the driver says yes or no. */
export const LocationScreen = ({ navigation }) => {
	const { askForLocation } = usePosition();
	const ask = () => {
		navigation.goBack();
		askForLocation();
	};
	return (
		<Screen next={{ label: "Continue", icon: "arrow-forward", onPress: ask }}>
			<Text variant="title">Fleet Driver shares your location with your dispatcher</Text>
			<RowGroup>
				<Row
					icon="truck"
					title="While you are on duty"
					detail="Dispatch follows the truck, also while this app is closed or behind another."
				/>
				<Row
					icon="location-outline"
					tone="amber"
					title="With what you record"
					detail="A stop, result, status or coupling says where it was made."
				/>
				<Row
					icon="moon-outline"
					tone="green"
					title="No trail off duty"
					detail="Set your status to Off duty, or sign out, and it stops."
				/>
			</RowGroup>
			<Text tone="muted">
				The phone asks next. If you say no, the app still works, and your records have no
				place.
			</Text>
			<PrivacyRow />
		</Screen>
	);
};
