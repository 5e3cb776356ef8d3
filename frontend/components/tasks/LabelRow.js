import { describeOutcome, dotted, taskTitle } from "../../../contract/proof/words.js";
import { outcomesOf } from "../../../contract/results.js";
import { useHasDraft } from "../../hooks/useDraft.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { outcomeLook, taskIcon } from "../looks.js";
import { Row } from "../Row.js";
import { UnsavedMark } from "../stop/UnsavedWork.js";

/** A label on the scanner's list: a task, or with `extra` a pallet that no task asked for. */
export const LabelRow = ({ transportId, task, extra, onOpen, first, last }) => {
	const hasDraft = useHasDraft(DRAFT.label(transportId, task?.id));
	const outcome = extra
		? { result: extra, problem: "extra", isExtra: true }
		: outcomesOf(task).at(-1);
	const toDo =
		task && dotted(task.label && task.expectedCode, !task.required && "Optional");
	const title = extra ? "Extra pallet" : taskTitle(task);
	const detail = outcome ? describeOutcome(outcome) : toDo;
	return (
		<Row
			{...(outcome ? outcomeLook(outcome) : { icon: taskIcon(task), tone: "blue" })}
			title={title}
			detail={detail === title ? "Scanned" : detail}
			onPress={() => onOpen({ task, extra })}
			first={first}
			last={last}
		>
			{hasDraft && <UnsavedMark />}
		</Row>
	);
};
