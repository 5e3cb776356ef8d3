import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { ROUTE, taskParams } from "../../utils/routes.js";
import {
	currentStop,
	hasArrived,
	isOffer,
	nextTask,
	skippedStop,
} from "../../utils/rules/transportRules.js";
import { stopNumber, stopTitle, taskAction } from "../../utils/words/transportWords.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Line } from "../Layout.js";
import { taskIcon } from "../looks.js";
import { ConfirmSheet } from "../Sheet.js";
import { Decision } from "./Decision.js";
import { NavigateButton } from "./NavigateButton.js";

const isOurs = transport => !transport.withdrawnAt && transport.status !== "rejected";

/** The Button's props for the step after Arrived. */
const stepAfterArrival = ({ transport, stop, place, navigation, depart }) => {
	const task = stop.status === "arrived" && nextTask(stop);
	if (task) {
		return {
			label: taskAction(task),
			icon: taskIcon(task),
			onPress: () => navigation.navigate(ROUTE.task, taskParams(place, task)),
		};
	}
	if (hasArrived(stop) && !stop.departedAt && !stop.closedByDispatch)
		return { label: "Departed", icon: "exit-outline", onPress: depart };

	const next = isOurs(transport) && currentStop(transport);
	if (next && next.id !== stop.id) {
		return {
			label: "Next stop",
			icon: "arrow-forward",
			onPress: () => navigation.replace(ROUTE.stop, { ...place, stopId: next.id }),
		};
	}
	return {
		label: "Back to Home",
		icon: "home-outline",
		onPress: () => navigation.popToTop(),
	};
};

/** The one next action at a stop. One button takes each in turn, and so keeps a screen reader's focus. */
export const StopFooter = ({ transport, stop, place }) => {
	const navigation = useNavigation();
	const { arriveAtStop, departFromStop } = useTransportVerbs();
	const { run, error } = useAction();
	const [warning, setWarning] = useState(false);
	if (isOffer(transport)) return <Decision transportId={transport.id} />;

	const isAhead = !hasArrived(stop) && isOurs(transport);
	const skipped = isAhead && skippedStop(transport, stop.id);
	const arrive = () => arriveAtStop(place);
	const depart = () => run(() => departFromStop(place));
	const step = isAhead
		? {
				label: "Arrived",
				icon: "flag-outline",
				onPress: () => (skipped ? setWarning(true) : run(arrive)),
			}
		: stepAfterArrival({ transport, stop, place, navigation, depart });

	return (
		<>
			{error && <Banner tone="red" title={error} />}
			<Line wrap>
				{isAhead && (
					<NavigateButton
						to={stop}
						name={stopTitle(stop)}
						place={place}
						style={SHARE_WIDTH}
					/>
				)}
				<Button {...step} style={SHARE_WIDTH} />
			</Line>
			{warning && skipped && (
				<ConfirmSheet
					title="This stop is out of order"
					text={`Stop ${stopNumber(transport, skipped.id)}, ${stopTitle(skipped)}, comes first. If you go on, dispatch sees that you changed the order.`}
					confirm={{ label: "Arrive here anyway" }}
					onConfirm={arrive}
					onClose={() => setWarning(false)}
				/>
			)}
		</>
	);
};
