import { findingsOf } from "../../../contract/rules/results.js";
import { describeFinding, dotted, taskTitle } from "../../../contract/words/results.js";
import { useHasDraft } from "../../hooks/useDraft.js";
import { useSyncState } from "../../hooks/useOutbox.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { isNotLoaded } from "../../utils/rules/scanRules.js";
import { findingLook, taskIcon } from "../looks.js";
import { Row } from "../Row.js";
import { UnsavedMark } from "../stop/UnsavedWork.js";
import { isRefused, RefusedMark } from "./RefusedMark.js";

const NOT_LOADED = {
	icon: "remove-circle-outline",
	tone: "grey",
	detail: "Not loaded. Scan it if it is here after all.",
};

/** A label on the scanner's list: a task, or with `extra` a pallet that no task asked for. */
export const LabelRow = ({ transportId, task, extra, onOpen }) => {
	const hasDraft = useHasDraft(DRAFT.label(transportId, task?.id));
	const syncState = useSyncState({ recordId: extra?.id, transportId, taskId: task?.id });
	const finding = extra
		? { result: extra, problem: "extra", isExtra: true }
		: findingsOf(task).at(-1);
	const toDo =
		task && dotted(task.label && task.expectedCode, !task.required && "Optional");
	const title = extra ? "Extra pallet" : taskTitle(task);
	const detail = finding ? describeFinding(finding) : toDo;
	const look = finding ? findingLook(finding) : { icon: taskIcon(task), tone: "blue" };
	const isAbsent = task && isNotLoaded(task);
	return (
		<Row
			{...look}
			title={title}
			detail={detail === title ? "Scanned" : detail}
			{...(isAbsent && NOT_LOADED)}
			onPress={() => onOpen({ task, extra })}
		>
			{hasDraft ? (
				<UnsavedMark />
			) : (
				isRefused(syncState) && <RefusedMark syncState={syncState} />
			)}
		</Row>
	);
};
