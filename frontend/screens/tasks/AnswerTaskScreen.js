import { useState } from "react";
import { Keyboard } from "react-native";
import { optionsOf, pickedOption } from "../../../contract/taskKinds/choice.js";
import { rulesOf } from "../../../contract/taskKinds/kinds.js";
import {
	describeExpected,
	kindName,
	optionName,
	taskTitle,
} from "../../../contract/words/results.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ChoiceRow } from "../../components/ChoiceRows.js";
import { AS_TYPED, Field, NumberField } from "../../components/Field.js";
import { RowGroup } from "../../components/Row.js";
import { guardTap } from "../../components/tapGuard.js";
import { TaskFrame } from "../../components/tasks/TaskFrame.js";
import { CodeCamera } from "../../components/tasks/Viewfinder.js";
import { Text } from "../../components/Text.js";
import { haptics } from "../../device/haptics.js";
import { useTask, useTaskForm } from "../../hooks/useTask.js";
import { numberAsTyped, withOtherSign } from "../../utils/forms/readNumber.js";
import { answerForm, isProblem, READING_RULES } from "../../utils/forms/taskForms.js";

const NumberAnswer = ({ task, form }) => (
	<NumberField
		large
		autoFocus={!useTask().earlier}
		label={kindName(task)}
		unit={task.unit}
		rules={READING_RULES}
		// iOS's decimal pad has no minus.
		leading={
			<Button
				tone="blue"
				label="+ / −"
				aria-label="Plus or minus"
				onPress={() => form.set({ number: withOtherSign(form.values.number) })}
			/>
		}
		{...form.field("number")}
	/>
);

const OptionAnswer = ({ task, form }) => {
	const pick = ({ value, problem }) => {
		form.set({ value });
		if (!problem) form.answer({ value });
	};
	return (
		<RowGroup role="radiogroup" aria-label={taskTitle(task)}>
			{optionsOf(task).map((option, index) => (
				<ChoiceRow
					key={index}
					title={optionName(option)}
					selected={option === pickedOption(task, form.values)}
					onPress={() => guardTap(() => pick(option))}
				/>
			))}
		</RowGroup>
	);
};

const TextAnswer = ({ task, form }) => {
	const [isScanning, setScanning] = useState(false);
	const fillIn = (value, symbology) => {
		haptics.success();
		form.set({ value, symbology });
		setScanning(false);
	};
	const toggleCamera = () => {
		Keyboard.dismiss();
		setScanning(!isScanning);
	};
	return (
		<>
			<Field
				{...AS_TYPED}
				label={kindName(task)}
				returnKeyType="done"
				{...form.field("value")}
				onChange={value => form.set({ value, symbology: "" })}
			/>
			{isScanning && <CodeCamera onCode={fillIn} instead="Or type it." />}
			<Button
				tone="blue"
				icon="barcode-outline"
				label={isScanning ? "Stop scanning" : "Scan it"}
				onPress={toggleCamera}
			/>
		</>
	);
};

const BY_INPUT = {
	number: { Answer: NumberAnswer, warning: "This is out of range" },
	option: { Answer: OptionAnswer, warning: "Dispatch will see this as a problem" },
	text: { Answer: TextAnswer, warning: "This is not the expected one" },
};

/** A task that asks for one number, option or text. An answer that is a problem takes a note too. */
export const AnswerTaskScreen = () => {
	const { task, earlier = {} } = useTask();
	const { number, value = "", symbology = "", note = "" } = earlier;
	const form = useTaskForm(
		{ number: numberAsTyped(number), value, symbology, note },
		answerForm(task),
	);
	const { input } = rulesOf(task);
	const { Answer, warning } = BY_INPUT[input];
	const isWrong = isProblem(task, form.values);
	// A clean option saves itself.
	const isPicked = input === "option";
	const save = { label: "Save", icon: "checkmark", onPress: form.save };
	const expected = describeExpected(task);
	return (
		<TaskFrame action={form.action} next={(isWrong || !isPicked) && save}>
			<Card>
				{task.label ? <Text variant="heading">{taskTitle(task)}</Text> : null}
				{expected && <Text tone="muted">{expected}</Text>}
				<Answer task={task} form={form} />
				{isWrong && (
					<>
						<Banner title={warning} />
						<Field
							label={isPicked ? "What is wrong?" : "Note (optional)"}
							multiline
							{...form.field("note")}
						/>
					</>
				)}
			</Card>
		</TaskFrame>
	);
};
