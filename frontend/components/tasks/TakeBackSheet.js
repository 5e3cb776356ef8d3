import { describeFinding, findingTitle } from "../../../contract/words/results.js";
import { useTask } from "../../hooks/useTask.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { ConfirmSheet } from "../Sheet.js";

export const TakeBackSheet = ({ finding, onTaken, onClose }) => {
	const { stopKey } = useTask();
	const { takeBack } = useTransportVerbs();
	const confirm = async () => {
		await takeBack(stopKey, finding.result);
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
