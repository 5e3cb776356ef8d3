import { describeExpected, taskTitle } from "../../../contract/words/results.js";
import { Banner } from "../Banner.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Field } from "../Field.js";
import { Screen } from "../Screen.js";
import { Text } from "../Text.js";

/** The frame of a task that asks one thing. With a `warning`, it takes a note too. */
export const AnswerForm = ({
	task,
	form,
	warning,
	noteLabel = "Note (optional)",
	onSave,
	above,
	below,
	children,
}) => (
	<Screen
		error={form.action.error}
		footer={
			onSave && (
				<Button label="Save" icon="checkmark" busy={form.action.busy} onPress={onSave} />
			)
		}
	>
		{above}
		<Card>
			{task.label ? <Text variant="heading">{taskTitle(task)}</Text> : null}
			{describeExpected(task) && <Text tone="muted">{describeExpected(task)}</Text>}
			{children}
			{warning && (
				<>
					<Banner title={warning} />
					<Field label={noteLabel} multiline {...form.field("note")} />
				</>
			)}
		</Card>
		{below}
	</Screen>
);
