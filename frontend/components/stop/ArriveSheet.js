import { stopNumber, stopTitle } from "../../../contract/words/results.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { skippedStop } from "../../utils/rules/transportRules.js";
import { Button } from "../Button.js";
import { ConfirmSheet } from "../Sheet.js";

/** Asks before an arrival that skips a stop, or that the driver has not tapped. `onSkip` goes on without one. */
export const ArriveSheet = ({ transport, stopKey, onArrived, onSkip, onClose }) => {
	const { arriveAtStop } = useTransportVerbs();
	const skipped = skippedStop(transport, stopKey.stopId);
	const arrive = async () => {
		await arriveAtStop(stopKey);
		onArrived?.();
	};
	const words = skipped
		? {
				title: "This stop is out of order",
				text: `Stop ${stopNumber(transport, skipped.id)}, ${stopTitle(skipped)}, comes first. If you go on, dispatch sees that you changed the order.`,
				confirm: { label: "Arrive here anyway" },
			}
		: {
				title: "Are you at the stop?",
				text: "You have not tapped Arrived.",
				confirm: { label: "Arrive now", icon: "flag-outline" },
			};
	return (
		<ConfirmSheet {...words} onConfirm={arrive} onClose={onClose}>
			{onSkip && <Button tone="grey" label="Open without arriving" onPress={onSkip} />}
		</ConfirmSheet>
	);
};
