import { useNavigation } from "@react-navigation/native";
import { formatAmount } from "../../../contract/words/numbers.js";
import { formatWhen } from "../../../contract/words/times.js";
import { useOwnRefuels, useVehicleVerbs } from "../../hooks/useVehicle.js";
import { Button } from "../Button.js";
import { ConfirmButton } from "../Sheet.js";

const BUTTON = { tone: "grey", icon: "pencil-outline", label: "That reading is wrong" };

/** The way past an odometer reading that is too high: the driver's own is corrected, another's disputed. */
export const WrongReading = ({ refuel }) => {
	const navigation = useNavigation();
	const { disputeOdometer } = useVehicleVerbs();
	const isOwn = useOwnRefuels().some(({ id }) => id === refuel.id);
	const correct = () => navigation.push("RefuelForm", { refuelId: refuel.id });
	if (isOwn) return <Button {...BUTTON} onPress={correct} />;
	return (
		<ConfirmButton
			button={BUTTON}
			title={`Is ${formatAmount(refuel.odometerKm, "km")} wrong?`}
			text={`Another driver saved it (${formatWhen(refuel.at)}). That reading will no longer count, and dispatch sees that you said so.`}
			confirm={{ label: "Report it as wrong" }}
			onConfirm={() => disputeOdometer(refuel)}
		/>
	);
};
