import { isNone, NONE } from "../../../contract/vocabulary.js";
import { Button, Buttons } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Field } from "../../components/Field.js";
import { DraftPhotos } from "../../components/tasks/Photos.js";
import { TaskFrame, TaskScope } from "../../components/tasks/TaskFrame.js";
import { Text } from "../../components/Text.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { useStopKey } from "../../hooks/useStopKey.js";
import { useTask, useTaskForm } from "../../hooks/useTask.js";
import { useStop, useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { damageForm } from "../../utils/forms/taskForms.js";

/** The button says whether there is damage, never the text. Only a task can find none. */
export const DamageTaskScreen = () => {
	const { task, earlier } = useTask();
	const wasDamaged = earlier && !isNone(earlier);
	const earlierText = (wasDamaged ? earlier.value : earlier?.note) ?? "";
	const form = useTaskForm(
		{ description: earlierText, keptMediaIds: earlier?.mediaIds ?? [] },
		damageForm,
	);
	const photos = usePhotos(form);

	const text = form.values.description.trim();
	// What described the damage goes with it.
	const note = wasDamaged && text === earlierText ? undefined : text;
	const isEmpty = !text && photos.count === 0;
	const footer = (
		<Buttons>
			{task && (
				<Button
					tone={isEmpty ? undefined : "grey"}
					label="No damage"
					icon="checkmark"
					busy={form.action.busy}
					onPress={() => form.answer({ value: NONE, note })}
				/>
			)}
			{!(task && isEmpty) && (
				<Button
					label="Save damage"
					icon="warning-outline"
					busy={form.action.busy}
					onPress={form.save}
				/>
			)}
		</Buttons>
	);

	return (
		<TaskFrame action={form.action} footer={footer}>
			{task && !earlier && (
				<Text>Look the goods over. Describe any damage, or tap No damage.</Text>
			)}
			<Card>
				<Field
					label="What is damaged?"
					multiline
					placeholder="Which goods, and how"
					{...form.field("description")}
				/>
				<DraftPhotos photos={photos} takeLabel="Add photo" />
			</Card>
		</TaskFrame>
	);
};

/** Damage that no task asked about. With `report` in the route, it corrects that report. */
export const DamageScreen = ({ navigation, route }) => {
	const stopKey = useStopKey(route);
	const stop = useStop(stopKey);
	const { report } = route.params;
	const { reportDamage } = useTransportVerbs();
	return (
		<TaskScope
			what="stop"
			stopKey={stopKey}
			stop={stop}
			isRemoved={!stop}
			earlier={report}
			findings={report ? [{ result: report }] : []}
			draftKey={DRAFT.damage(stopKey, report?.id)}
			save={result => reportDamage(stopKey, { ...result, earlier: report })}
			onSaved={navigation.goBack}
		>
			<DamageTaskScreen />
		</TaskScope>
	);
};
