import { findingsOf, isOpen } from "../../../contract/rules/results.js";
import {
	describeExpected,
	describeFinding,
	dotted,
	problemName,
	taskTitle,
} from "../../../contract/words/results.js";
import { useHasDraft } from "../../hooks/useDraft.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { restOf } from "../../utils/forms/taskForms.js";
import { Badge, Badges } from "../Badge.js";
import { findingLook, taskIcon, UNSAVED_LOOK } from "../looks.js";
import { Row } from "../Row.js";
import { SyncMark } from "./SyncMark.js";

export const TaskRow = ({ transportId, task, onOpen }) => {
	const hasDraft = useHasDraft(DRAFT.task(transportId, task.id));
	const findings = isOpen(task) ? [] : findingsOf(task);
	const troubled = findings.findLast(({ problem }) => problem);
	const toDo = dotted(
		!task.required && "Optional",
		task.askedAgain && (task.handedOverBefore ? "The rest" : "For this attempt too"),
		describeExpected(restOf(task)),
	);
	const isDone = findings.length > 0;

	return (
		<Row
			{...(isDone ? findingLook(troubled ?? {}) : { icon: taskIcon(task), tone: "blue" })}
			title={taskTitle(task)}
			detail={isDone ? findings.map(describeFinding).join("\n") : toDo}
			onPress={onOpen && (() => onOpen(task))}
		>
			{(isDone || hasDraft) && (
				<Badges>
					{troubled && troubled.problem !== "blocked" && (
						<Badge {...findingLook(troubled)} label={problemName(troubled.problem)} />
					)}
					{findings.some(({ result }) => result.afterDeparture) && (
						<Badge icon="exit-outline" tone="grey" label="After Departed" />
					)}
					{isDone && <SyncMark transportId={transportId} taskId={task.id} />}
					{hasDraft && <Badge {...UNSAVED_LOOK} />}
				</Badges>
			)}
		</Row>
	);
};
