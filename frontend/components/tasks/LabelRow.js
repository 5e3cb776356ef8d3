import { findingsOf } from "../../../contract/rules/results.js";
import { describeFinding, dotted, taskTitle } from "../../../contract/words/results.js";
import { useHasDraft } from "../../hooks/useDraft.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { findingLook, taskIcon } from "../looks.js";
import { Row } from "../Row.js";
import { UnsavedMark } from "../stop/UnsavedWork.js";

/** A label on the scanner's list: a task, or with `extra` a pallet that no task asked for. */
export const LabelRow = ({ transportId, task, extra, onOpen, first, last }) => {
	const hasDraft = useHasDraft(DRAFT.label(transportId, task?.id));
	const finding = extra
		? { result: extra, problem: "extra", isExtra: true }
		: findingsOf(task).at(-1);
	const toDo =
		task && dotted(task.label && task.expectedCode, !task.required && "Optional");
	const title = extra ? "Extra pallet" : taskTitle(task);
	const detail = finding ? describeFinding(finding) : toDo;
	return (
		<Row
			{...(finding ? findingLook(finding) : { icon: taskIcon(task), tone: "blue" })}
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
