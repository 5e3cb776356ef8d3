import { useState } from "react";
import { printableCode } from "../../../contract/codes/codesMatch.js";
import { taskTitle } from "../../../contract/words/results.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { useTask } from "../../hooks/useTask.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { codeForm } from "../../utils/forms/taskForms.js";
import { REASONS } from "../../utils/words/reasons.js";
import { Chips } from "../Chips.js";
import { AS_CODE, Field } from "../Field.js";
import { Sheet } from "../Sheet.js";
import { SectionLabel } from "../Text.js";
import { ReasonSheet } from "./Reason.js";

export const TypeCodeSheet = ({ onCode, onClose }) => {
	const { stopKey } = useTask();
	const form = useForm(useDraft(DRAFT.code(stopKey), { code: "" }), codeForm);
	const check = () => form.submit(({ code }) => onCode(code), onClose);
	return (
		<Sheet
			title="Type the code"
			onClose={onClose}
			action={form.action}
			next={{ label: "Check code", onPress: check }}
		>
			<Field
				label="Code"
				autoFocus
				{...AS_CODE}
				returnKeyType="done"
				onSubmitEditing={check}
				{...form.field("code")}
			/>
		</Sheet>
	);
};

/** Accepts a wrong label in place of one of its verdict's `candidates`. */
export const AcceptLabelSheet = ({ verdict, onAccept, onClose }) => {
	const { stopKey } = useTask();
	const { code, candidates } = verdict;
	const [taskId, setTaskId] = useState(
		candidates.length === 1 ? candidates[0].id : undefined,
	);
	const save = ({ reason, reasonCode, note }, { id }) => {
		const task = candidates.find(candidate => candidate.id === taskId);
		if (!task) throw new Error("Pick the label that this one stands for.");
		const why = { reasonCode, note: note ?? reason, mismatch: true };
		return onAccept({ ...verdict, task, id, why });
	};
	return (
		<ReasonSheet
			title={`Accept ${printableCode(code)}?`}
			question="Why"
			label="Note"
			choices={REASONS.standIn}
			draftKey={DRAFT.acceptLabel(stopKey, code)}
			confirm={{ label: "Accept label" }}
			onSave={save}
			onClose={onClose}
		>
			<SectionLabel>In place of</SectionLabel>
			<Chips
				label="In place of"
				options={candidates.map(task => ({ value: task.id, label: taskTitle(task) }))}
				value={taskId}
				onChange={setTaskId}
			/>
		</ReasonSheet>
	);
};
