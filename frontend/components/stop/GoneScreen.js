import { useNavigation } from "@react-navigation/native";
import { Button } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { Screen } from "../Screen.js";
import { Notices } from "./Notices.js";
import { UnsavedBanner } from "./UnsavedWork.js";

/** In place of a transport or stop that is no longer in the plan. */
export const GoneScreen = ({ what, transportId }) => {
	const navigation = useNavigation();
	return (
		<Screen
			footer={
				<Button
					label="Back to Home"
					icon="home-outline"
					onPress={() => navigation.popToTop()}
				/>
			}
		>
			<Notices transportId={transportId} />
			<UnsavedBanner transportId={transportId} />
			<EmptyState
				icon="remove-circle-outline"
				title={`This ${what} is no longer planned`}
				hint="All that you recorded for it still goes to dispatch."
			/>
		</Screen>
	);
};
