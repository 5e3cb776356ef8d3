import { View } from "react-native";
import { optionsOf, pickedOption } from "../../../contract/taskKinds/choice.js";
import { optionName, taskTitle } from "../../../contract/words/results.js";
import { ChoiceRow } from "../../components/ChoiceRows.js";
import { endsOfGroup } from "../../components/Row.js";
import { guardTap } from "../../components/tapGuard.js";
import { AnswerForm } from "../../components/tasks/AnswerForm.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { choiceForm } from "../../utils/forms/taskForms.js";

export const ChoiceTaskScreen = ({ earlier, draftKey, save, onSaved, ...frame }) => {
	const { task } = frame;
	const draft = useDraft(draftKey, {
		value: earlier?.value ?? "",
		note: earlier?.note ?? "",
	});
	const form = useForm(draft, choiceForm(task));
	const options = optionsOf(task);
	const picked = pickedOption(task, draft.values);

	const pick = ({ value, problem }) => {
		draft.set({ value });
		if (!problem) form.answer({ value }, save, onSaved);
	};
	return (
		<AnswerForm
			{...frame}
			form={form}
			warning={picked?.problem && "Dispatch will see this as a problem"}
			noteLabel="What is wrong?"
			onSave={picked?.problem && (() => form.submit(save, onSaved))}
		>
			<View role="radiogroup" aria-label={taskTitle(task)}>
				{options.map((option, index) => (
					<ChoiceRow
						key={index}
						title={optionName(option)}
						selected={option === picked}
						onPress={() => guardTap(() => pick(option))}
						{...endsOfGroup(index, options.length)}
					/>
				))}
			</View>
		</AnswerForm>
	);
};
