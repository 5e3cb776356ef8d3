import { useState } from "react";
import { countOf } from "../../../contract/words/numbers.js";
import { taskTitle } from "../../../contract/words/results.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { REASONS } from "../../utils/words/reasons.js";
import { Button } from "../Button.js";
import { ReasonSheet } from "./Reason.js";

export const BlockSheet = ({ place, tasks, ...sheet }) => {
	const { blockTasks } = useTransportVerbs();
	const what = tasks.length === 1 ? taskTitle(tasks[0]) : countOf(tasks.length, "task");
	return (
		<ReasonSheet
			title="Why can't it be done?"
			text={`Dispatch will see this as not done: ${what}.`}
			choices={REASONS.task}
			draftKey={DRAFT.block(place, tasks[0].id)}
			confirm={{ label: "Mark as blocked" }}
			onSave={why => blockTasks(place, tasks, why)}
			{...sheet}
		/>
	);
};

export const BlockButton = ({ place, task, onSaved }) => {
	const [isOpen, setOpen] = useState(false);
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
					tasks={[task]}
					onSaved={onSaved}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
};
