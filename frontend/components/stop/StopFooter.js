import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { hasReceipt } from "../../../contract/proof/receipt.js";
import { wasServed } from "../../../contract/rules/handover.js";
import { placeChange } from "../../../contract/rules/place.js";
import { REASON } from "../../../contract/vocabulary.js";
import { stopTitle, taskAction } from "../../../contract/words/results.js";
import { useAction } from "../../hooks/useAction.js";
import { useShareReceipt } from "../../hooks/useShareReceipt.js";
import { useCalls, useTransportVerbs } from "../../hooks/useTransports.js";
import { identifiedGoods } from "../../utils/rules/cargoRules.js";
import {
	awaitsArrival,
	canTryAgain,
	isAtStop,
	isBeingCorrected,
	isOffer,
	isOurs,
	isPostponed,
	nextTask,
	skippedStop,
} from "../../utils/rules/transportRules.js";
import { Banner } from "../Banner.js";
import { Button, Buttons } from "../Button.js";
import { taskIcon } from "../looks.js";
import { ArriveSheet } from "./ArriveSheet.js";
import { Decision } from "./Decision.js";
import { NavigateButton } from "./NavigateButton.js";
import { DepartedEarlierSheet } from "./TimeSheets.js";
import { useUnsavedGuard } from "./UnsavedWork.js";
import { DepartSheet } from "./VisitSheets.js";

const MOVED = { closed: true, reason: "Moved by dispatch", reasonCode: REASON.other };

export const ShareReceiptButton = ({ receipt }) => (
	<Button
		tone="grey"
		icon="share-outline"
		label="Share receipt"
		busy={receipt.busy}
		onPress={receipt.share}
	/>
);

/** The one next action at a stop. One button takes each in turn, and so keeps a screen reader's focus. */
export const StopFooter = ({ transport, stop, stopKey, next, onOpenTask, onDepart }) => {
	const navigation = useNavigation();
	const { arriveAtStop, tryAgain } = useTransportVerbs();
	const { run, error } = useAction();
	const receipt = useShareReceipt(stopKey);
	const unsaved = useUnsavedGuard(stopKey);
	const calls = useCalls(stopKey);
	// "arrive", "why" or "when"
	const [sheet, setSheet] = useState(null);
	if (isOffer(transport)) return <Decision transportId={transport.id} />;

	const isHere = isAtStop(stop) && !stop.closedByDispatch;
	const mayArrive = awaitsArrival(stop) && isOurs(transport);
	const task = (isHere || isBeingCorrected(stop)) && nextTask(stop);
	const isMoved = isHere && placeChange(stop, calls.own?.attempt)?.isMoved;
	// A stop to come back to leads on to the others first.
	const isAhead = mayArrive && !task && !(isPostponed(stop) && next);

	const leave = () => {
		if (calls.next) setSheet("when");
		else if (!task) run(onDepart);
		else if (isMoved && !wasServed(stop) && identifiedGoods(stop).length === 0)
			run(() => onDepart(MOVED));
		else setSheet("why");
	};

	const arrive = mayArrive && {
		label: "Arrived",
		icon: "flag-outline",
		onPress: () =>
			skippedStop(transport, stop.id)
				? setSheet("arrive")
				: run(() => arriveAtStop(stopKey)),
	};
	const depart = isHere && {
		label: "Departed",
		icon: "exit-outline",
		onPress: () => unsaved.beforeLeaving(leave),
	};
	const work = task && {
		label: taskAction(task),
		icon: taskIcon(task),
		onPress: () => onOpenTask(task),
	};
	const again = isOurs(transport) &&
		canTryAgain(stop) && {
			label: "Try again",
			icon: "refresh",
			onPress: () => run(() => tryAgain(stopKey)),
		};
	const onward = next
		? {
				label: "Next stop",
				icon: "arrow-forward",
				onPress: () => navigation.replace("Stop", next),
			}
		: {
				label: "Back to Home",
				icon: "home-outline",
				onPress: () => navigation.popToTop(),
			};
	const step = (isAhead && arrive) || (isMoved && depart) || work || depart || onward;
	const beside = [arrive, depart, work, again].find(one => one && one !== step);
	const open = { stop, stopKey, onClose: () => setSheet(null) };

	return (
		<>
			{(error ?? receipt.error) && <Banner tone="red" title={error ?? receipt.error} />}
			<Buttons gap="sm">
				{hasReceipt(stop) && !task && <ShareReceiptButton receipt={receipt} />}
				{isAhead && <NavigateButton to={stop} name={stopTitle(stop)} stopKey={stopKey} />}
				{beside && <Button tone="blue" {...beside} />}
				<Button {...step} />
			</Buttons>
			{sheet === "arrive" && <ArriveSheet transport={transport} {...open} />}
			{sheet === "why" && <DepartSheet {...open} />}
			{sheet === "when" && <DepartedEarlierSheet call={calls.own} {...open} />}
			{unsaved.sheet}
		</>
	);
};
