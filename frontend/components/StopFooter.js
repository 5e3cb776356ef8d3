import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAction } from "../hooks/useAction.js";
import { useTransportVerbs } from "../hooks/useTransports.js";
import { taskParams } from "../navigation/routes.js";
import {
	currentStop,
	hasArrived,
	isOffer,
	nextTask,
	skippedStop,
} from "../utils/transportRules.js";
import { stopNumber, stopTitle, taskAction } from "../utils/transportWords.js";
import { Banner } from "./Banner.js";
import { Button, SHARE_WIDTH } from "./Button.js";
import { Decision } from "./Decision.js";
import { Line } from "./Layout.js";
import { taskIcon } from "./looks.js";
import { NavigateButton } from "./NavigateButton.js";
import { ConfirmSheet } from "./Sheet.js";

const Arrival = ({ transport, stop, place, run }) => {
	const { arriveAtStop } = useTransportVerbs();
	const [warning, setWarning] = useState(false);
	const skipped = skippedStop(transport, stop.id);
	const arrive = () => arriveAtStop(place);
	return (
		<Line wrap>
			<NavigateButton
				to={stop}
				name={stopTitle(stop)}
				place={place}
				style={SHARE_WIDTH}
			/>
			<Button
				label="Arrived"
				icon="flag-outline"
				onPress={() => (skipped ? setWarning(true) : run(arrive))}
				style={SHARE_WIDTH}
			/>
			{warning && skipped && (
				<ConfirmSheet
					title="This stop is out of order"
					text={`Stop ${stopNumber(transport, skipped.id)}, ${stopTitle(skipped)}, comes first. If you go on, dispatch sees that you changed the order.`}
					confirm={{ label: "Arrive here anyway" }}
					onConfirm={arrive}
					onClose={() => setWarning(false)}
				/>
			)}
		</Line>
	);
};

const NextStep = ({ transport, stop, place, run }) => {
	const navigation = useNavigation();
	const { departFromStop } = useTransportVerbs();
	const isOurs = !transport.withdrawnAt && transport.status !== "rejected";

	if (isOffer(transport)) return <Decision transportId={transport.id} />;
	if (!hasArrived(stop) && isOurs)
		return <Arrival {...{ transport, stop, place, run }} />;

	const task = stop.status === "arrived" && nextTask(stop);
	if (task) {
		return (
			<Button
				label={taskAction(task)}
				icon={taskIcon(task)}
				onPress={() => navigation.navigate("Task", taskParams(place, task))}
			/>
		);
	}
	if (hasArrived(stop) && !stop.departedAt && !stop.closedByDispatch) {
		return (
			<Button
				label="Departed"
				icon="exit-outline"
				onPress={() => run(() => departFromStop(place))}
			/>
		);
	}
	const next = isOurs && currentStop(transport);
	return next && next.id !== stop.id ? (
		<Button
			label="Next stop"
			icon="arrow-forward"
			onPress={() => navigation.replace("Stop", { ...place, stopId: next.id })}
		/>
	) : (
		<Button
			label="Back to Home"
			icon="home-outline"
			onPress={() => navigation.popToTop()}
		/>
	);
};

/** The one next action at a stop. */
export const StopFooter = props => {
	const { run, error } = useAction();
	return (
		<>
			{error && <Banner tone="red" title={error} />}
			<NextStep {...props} run={run} />
		</>
	);
};
