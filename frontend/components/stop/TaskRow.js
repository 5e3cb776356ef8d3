import { currentResult, problemWith } from "../../../contract/results.js";
import { useHasDraft } from "../../hooks/useDraft.js";
import { DRAFT } from "../../utils/draftKeys.js";
import {
	describeExpected,
	describeOutcome,
	problemName,
	taskTitle,
} from "../../utils/words/transportWords.js";
import { Badge, Badges } from "../Badge.js";
import { taskIcon } from "../looks.js";
import { Row } from "../Row.js";
import { DeliveryBadge } from "./DeliveryBadge.js";

export const TaskRow = ({ transportId, task, onOpen, first, last }) => {
	const hasDraft = useHasDraft(DRAFT.task(transportId, task.id));
	const result = currentResult(task);
	const problem = result && problemWith(task, result);
	const toDo = [!task.required && "Optional", describeExpected(task)]
		.filter(Boolean)
		.join(" · ");

	return (
		<Row
			icon={result ? (problem ? "warning-outline" : "checkmark") : taskIcon(task)}
			tone={result ? (problem ? "amber" : "green") : "blue"}
			title={taskTitle(task)}
			detail={result ? describeOutcome({ task, result, problem }) : toDo}
			onPress={onOpen && (() => onOpen(task))}
			first={first}
			last={last}
		>
			{(result || hasDraft) && (
				<Badges>
					{problem && problem !== "blocked" && (
						<Badge icon="warning-outline" tone="amber" label={problemName(problem)} />
					)}
					{result && <DeliveryBadge transportId={transportId} taskId={task.id} />}
					{hasDraft && (
						<Badge icon="pencil-outline" tone="grey" label="Started, not saved" />
					)}
				</Badges>
			)}
		</Row>
	);
};
