import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../hooks/useAction.js";
import { useTransport, useTransportVerbs } from "../../hooks/useTransports.js";
import { isAtStop, removedStopAt } from "../../utils/rules/transportRules.js";
import { Button, Buttons } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { Screen } from "../Screen.js";
import { Notices } from "./Notices.js";
import { UnsavedBanner } from "./UnsavedWork.js";

/** In place of a transport or stop that is no longer in the plan. A driver who is at that stop can still leave it. */
export const GoneScreen = ({ transportId, stopId }) => {
	const navigation = useNavigation();
	const { departFromStop } = useTransportVerbs();
	const { run, error } = useAction();
	const stopKey = { transportId, stopId };
	const stop = removedStopAt(useTransport(transportId), stopKey);
	const footer = (
		<Buttons gap="sm">
			{stop && isAtStop(stop) && (
				<Button
					tone="blue"
					label="Departed"
					icon="exit-outline"
					onPress={() => run(() => departFromStop(stopKey))}
				/>
			)}
			<Button
				label="Back to Home"
				icon="home-outline"
				onPress={() => navigation.popToTop()}
			/>
		</Buttons>
	);
	return (
		<Screen footer={footer} error={error}>
			<Notices transportId={transportId} />
			<UnsavedBanner transportId={transportId} />
			<EmptyState
				icon="remove-circle-outline"
				title={`This ${stopId ? "stop" : "transport"} is no longer planned`}
				hint="All that you recorded for it still goes to dispatch."
			/>
		</Screen>
	);
};
