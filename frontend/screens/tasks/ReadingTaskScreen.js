import { kindName } from "../../../contract/words/results.js";
import { Button } from "../../components/Button.js";
import { NumberField } from "../../components/Field.js";
import { AnswerForm } from "../../components/tasks/AnswerForm.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import {
	numberAsTyped,
	readNumber,
	withOtherSign,
} from "../../utils/forms/readNumber.js";
import { isProblem, READING_RULES, readingForm } from "../../utils/forms/taskForms.js";

export const ReadingTaskScreen = ({ earlier, draftKey, save, onSaved, ...frame }) => {
	const { task } = frame;
	const draft = useDraft(draftKey, {
		number: earlier?.number === undefined ? "" : numberAsTyped(earlier.number),
		note: earlier?.note ?? "",
	});
	const form = useForm(draft, readingForm(task));
	const typed = draft.values.number;
	const number = readNumber(typed, READING_RULES).value;

	// iOS's decimal pad has no minus.
	const minusKey = (
		<Button
			tone="blue"
			label="+ / −"
			aria-label="Plus or minus"
			onPress={() => draft.set({ number: withOtherSign(typed) })}
		/>
	);
	return (
		<AnswerForm
			{...frame}
			form={form}
			warning={isProblem(task, { number }) && "This is out of range"}
			onSave={() => form.submit(save, onSaved)}
		>
			<NumberField
				large
				autoFocus={!earlier}
				label={kindName(task)}
				unit={task.unit}
				rules={READING_RULES}
				leading={minusKey}
				{...form.field("number")}
			/>
		</AnswerForm>
	);
};
