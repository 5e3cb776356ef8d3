import {
	describeExpected,
	describeOutcome,
	dotted,
	problemName,
	taskTitle,
} from "../../../contract/proof/words.js";
import { isOpen, outcomesOf } from "../../../contract/results.js";
import { useHasDraft } from "../../hooks/useDraft.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { Badge, Badges } from "../Badge.js";
import { outcomeLook, taskIcon, UNSAVED_LOOK } from "../looks.js";
import { Row } from "../Row.js";
import { DeliveryBadge } from "./DeliveryBadge.js";

export const TaskRow = ({ transportId, task, onOpen, first, last }) => {
	const hasDraft = useHasDraft(DRAFT.task(transportId, task.id));
	const outcomes = isOpen(task) ? [] : outcomesOf(task);
	const troubled = outcomes.findLast(({ problem }) => problem);
	const toDo = dotted(
		!task.required && "Optional",
		task.askedAgain && "For this attempt too",
		describeExpected(task),
	);
	const isDone = outcomes.length > 0;

	return (
		<Row
			{...(isDone ? outcomeLook(troubled ?? {}) : { icon: taskIcon(task), tone: "blue" })}
			title={taskTitle(task)}
			detail={isDone ? outcomes.map(describeOutcome).join("\n") : toDo}
			onPress={onOpen && (() => onOpen(task))}
			first={first}
			last={last}
		>
			{(isDone || hasDraft) && (
				<Badges>
					{troubled && troubled.problem !== "blocked" && (
						<Badge {...outcomeLook(troubled)} label={problemName(troubled.problem)} />
					)}
					{outcomes.some(({ result }) => result.afterDeparture) && (
						<Badge icon="exit-outline" tone="grey" label="After Departed" />
					)}
					{isDone && <DeliveryBadge transportId={transportId} taskId={task.id} />}
					{hasDraft && <Badge {...UNSAVED_LOOK} />}
				</Badges>
			)}
		</Row>
	);
};
