import { useState } from "react";
import { taskTitle } from "../../../contract/words/results.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { countOf } from "../../utils/words/countOf.js";
import { reasonsFor } from "../../utils/words/reasons.js";
import { Button } from "../Button.js";
import { ReasonSheet } from "./Reason.js";

export const BlockSheet = ({ place, stop, tasks, ...sheet }) => {
	const { blockTasks } = useTransportVerbs();
	const what = tasks.length === 1 ? taskTitle(tasks[0]) : countOf(tasks.length, "task");
	return (
		<ReasonSheet
			title="Why can't it be done?"
			text={`Dispatch will see this as not done: ${what}.`}
			choices={reasonsFor(tasks, stop)}
			draftKey={DRAFT.block(place, tasks[0].id)}
			confirm={{ label: "Mark as blocked" }}
			onSave={(why, { id, files }) => blockTasks(place, tasks, { ...why, id, files })}
			{...sheet}
		/>
	);
};

export const BlockButton = ({ place, stop, task, onSaved }) => {
	// A relaunch returns to a photo that was being taken for the reason.
	const { values, files } = useDraft(DRAFT.block(place, task.id), {});
	const [isOpen, setOpen] = useState(Boolean(values.awaitsPhoto) || files.length > 0);
	return (
		<>
			<Button
				tone="grey"
				icon="ban-outline"
				label="Can't do this"
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<BlockSheet
					place={place}
					stop={stop}
					tasks={[task]}
					onSaved={onSaved}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
};
