import { useNavigation } from "@react-navigation/native";
import { isLabel } from "../../../contract/taskKinds/barcode.js";
import { TaskContext, useTask } from "../../hooks/useTask.js";
import { Screen } from "../Screen.js";
import { SheetButton } from "../Sheet.js";
import { BlockButton } from "./BlockTasks.js";
import { PlanWarning } from "./PlanWarning.js";
import { SavedResult } from "./SavedResult.js";
import { TakeBackSheet } from "./TakeBackSheet.js";

/** Gives the form inside its `useTask`, under any warning that the plan has changed. */
export const TaskScope = ({ what, isRemoved, changedTo, children, ...about }) => (
	<PlanWarning {...{ what, isRemoved, changedTo }} stopKey={about.stopKey}>
		<TaskContext value={about}>{children}</TaskContext>
	</PlanWarning>
);

/** Taking back what is saved, and saying why the task can't be done. A pallet's fate says that itself. */
export const WaysOut = () => {
	const { goBack } = useNavigation();
	const { task, findings } = useTask();
	const finding = findings.at(-1);
	const isPallet = finding && task && isLabel(task);
	const isScan = isPallet && !finding.result.blockedReason;
	return (
		<>
			{finding && (
				<SheetButton
					tone="grey"
					icon="arrow-undo-outline"
					label={isScan ? "Remove this scan" : "Take back"}
				>
					{close => <TakeBackSheet finding={finding} onTaken={goBack} onClose={close} />}
				</SheetButton>
			)}
			{task && !isPallet && <BlockButton />}
		</>
	);
};

/** A Screen with a form, between what is saved and the ways out. */
export const TaskFrame = ({ children, ...screen }) => (
	<Screen {...screen}>
		<SavedResult />
		{children}
		<WaysOut />
	</Screen>
);
