import { taskTitle } from "../../../contract/words/results.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useTask } from "../../hooks/useTask.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { countOf } from "../../utils/words/countOf.js";
import { reasonsFor } from "../../utils/words/reasons.js";
import { SheetButton } from "../Sheet.js";
import { ReasonSheet } from "./Reason.js";

export const BlockSheet = ({ tasks, ...sheet }) => {
	const { stopKey, stop } = useTask();
	const { blockTasks } = useTransportVerbs();
	const what = tasks.length === 1 ? taskTitle(tasks[0]) : countOf(tasks.length, "task");
	return (
		<ReasonSheet
			title="Why can't it be done?"
			text={`Dispatch will see this as not done: ${what}.`}
			choices={reasonsFor(tasks, stop)}
			draftKey={DRAFT.block(stopKey, tasks[0].id)}
			confirm={{ label: "Mark as blocked" }}
			onSave={(why, { id, files }) => blockTasks(stopKey, tasks, { ...why, id, files })}
			{...sheet}
		/>
	);
};

export const BlockButton = () => {
	const { stopKey, task, onSaved } = useTask();
	// A relaunch returns to a photo that was being taken for the reason.
	const { values, files } = useDraft(DRAFT.block(stopKey, task.id), {});
	const startsOpen = Boolean(values.awaitsPhoto) || files.length > 0;
	return (
		<SheetButton
			tone="grey"
			icon="ban-outline"
			label="Can't do this"
			startsOpen={startsOpen}
		>
			{close => <BlockSheet tasks={[task]} onSaved={onSaved} onClose={close} />}
		</SheetButton>
	);
};
