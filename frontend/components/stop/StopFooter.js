import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { hasReceipt } from "../../../contract/proof/receipt.js";
import { stopTitle, taskAction } from "../../../contract/words/results.js";
import { useAction } from "../../hooks/useAction.js";
import { useShareReceipt } from "../../hooks/useShareReceipt.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { ROUTE, taskParams } from "../../utils/routes.js";
import {
	awaitsArrival,
	canTryAgain,
	currentStop,
	isOffer,
	isOurs,
	isPostponed,
	nextTask,
	skippedStop,
} from "../../utils/rules/transportRules.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Line } from "../Layout.js";
import { taskIcon } from "../looks.js";
import { ArriveSheet } from "./ArriveSheet.js";
import { Decision } from "./Decision.js";
import { NavigateButton } from "./NavigateButton.js";
import { useUnsavedGuard } from "./UnsavedWork.js";

/** The Button's props for the step that is not Arrived. */
const stepOn = ({ transport, stop, place, navigation, depart }) => {
	const task = stop.status === "arrived" && !stop.inherited && nextTask(stop);
	if (task) {
		return {
			label: taskAction(task),
			icon: taskIcon(task),
			onPress: () => navigation.navigate(ROUTE.task, taskParams(place, task)),
		};
	}
	if (
		!awaitsArrival(stop) &&
		!stop.departedAt &&
		!stop.inherited &&
		!stop.closedByDispatch
	)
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
	const { arriveAtStop, departFromStop, tryAgain } = useTransportVerbs();
	const { run, error } = useAction();
	const receipt = useShareReceipt(place);
	const unsaved = useUnsavedGuard(place);
	const [warning, setWarning] = useState(false);
	if (isOffer(transport)) return <Decision transportId={transport.id} />;

	const mayArrive = awaitsArrival(stop) && isOurs(transport);
	// A stop to come back to leads on to the others first.
	const isAhead =
		mayArrive && (!isPostponed(stop) || currentStop(transport)?.id === stop.id);
	const arrive = {
		label: "Arrived",
		icon: "flag-outline",
		onPress: () =>
			skippedStop(transport, stop.id) ? setWarning(true) : run(() => arriveAtStop(place)),
	};
	const depart = () => unsaved.beforeLeaving(() => run(() => departFromStop(place)));
	const step = isAhead ? arrive : stepOn({ transport, stop, place, navigation, depart });
	const again = isOurs(transport) &&
		canTryAgain(stop) && {
			label: "Try again",
			icon: "refresh",
			onPress: () => run(() => tryAgain(place)),
		};
	const beside = !isAhead && (mayArrive ? arrive : again);
	const isCrowded = Boolean(isAhead || beside) || !stop.departedAt;

	return (
		<>
			{(error ?? receipt.error) && <Banner tone="red" title={error ?? receipt.error} />}
			<Line wrap gap="sm">
				{hasReceipt(stop) && (
					<Button
						tone="grey"
						icon="share-outline"
						label="Share receipt"
						iconOnly={isCrowded}
						style={!isCrowded && SHARE_WIDTH}
						busy={receipt.busy}
						onPress={receipt.share}
					/>
				)}
				{isAhead && (
					<NavigateButton
						to={stop}
						name={stopTitle(stop)}
						place={place}
						style={SHARE_WIDTH}
					/>
				)}
				{beside && <Button tone="blue" {...beside} style={SHARE_WIDTH} />}
				<Button {...step} style={SHARE_WIDTH} />
			</Line>
			{warning && (
				<ArriveSheet
					transport={transport}
					place={place}
					onClose={() => setWarning(false)}
				/>
			)}
			{unsaved.sheet}
		</>
	);
};
