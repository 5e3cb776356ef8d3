import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { describeFinding, findingTitle } from "../../../contract/words/results.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { Button } from "../Button.js";
import { ConfirmSheet } from "../Sheet.js";

export const TakeBackSheet = ({ place, finding, onTaken, onClose }) => {
	const { takeBack } = useTransportVerbs();
	const confirm = async () => {
		await takeBack(place, finding.result);
		onTaken();
	};
	return (
		<ConfirmSheet
			title={`Take back ${findingTitle(finding)}?`}
			text={`${describeFinding(finding)}. It no longer counts${finding.task ? ", and the task is open again" : ""}. Dispatch sees that you took it back.`}
			confirm={{ label: "Yes, take it back", tone: "red" }}
			onConfirm={confirm}
			onClose={onClose}
		/>
	);
};

/** For a form that corrects a result. The form closes once it is taken back. */
export const TakeBackButton = ({ label = "Take back", ...sheet }) => {
	const navigation = useNavigation();
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Button
				tone="grey"
				icon="arrow-undo-outline"
				label={label}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<TakeBackSheet
					{...sheet}
					onTaken={navigation.goBack}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
};
