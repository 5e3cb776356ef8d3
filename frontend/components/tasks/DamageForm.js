import { isNone, NONE } from "../../../contract/taskKinds.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { damageForm } from "../../utils/forms/taskForms.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Field } from "../Field.js";
import { Screen } from "../Screen.js";
import { Text } from "../Text.js";
import { DraftPhotos } from "./Photos.js";

/**
 * For a damage task and for a report that nobody planned. `earlier` is the result to
 * correct; `onSave` gets `{id, value, files, keptMediaIds}`.
 */
export const DamageForm = ({
	draftKey,
	earlier,
	canBeNone,
	onSave,
	onSaved,
	children,
}) => {
	const described = earlier?.value && !isNone(earlier);
	const draft = useDraft(draftKey, {
		description: described ? earlier.value : "",
		keptMediaIds: earlier?.mediaIds ?? [],
	});
	const { description, keptMediaIds } = draft.values;
	const photos = usePhotos(draft, { keptCount: keptMediaIds.length });
	const form = useForm(draft, damageForm);

	const save = () =>
		form.submit(
			(values, record) => onSave({ ...record, value: values.description, keptMediaIds }),
			onSaved,
		);
	const saveNone = () =>
		form.action.run(() => draft.submit(({ id }) => onSave({ id, value: NONE }), onSaved));

	// "No damage" must never throw away a description or a photo by a slip of the thumb.
	const isEmpty = !description.trim() && photos.count === 0;
	const footer =
		canBeNone && isEmpty ? (
			<Button label="No damage" icon="checkmark" onPress={saveNone} />
		) : (
			<Button
				label="Save damage"
				icon="warning-outline"
				busy={form.action.busy}
				onPress={save}
			/>
		);

	return (
		<Screen footer={footer} error={form.action.error}>
			{canBeNone && (
				<Text>Look the goods over. Describe any damage, or tap No damage.</Text>
			)}
			<Card>
				<Field
					label="What is damaged?"
					multiline
					placeholder="Which goods, and how"
					{...form.field("description")}
				/>
				<DraftPhotos draft={draft} photos={photos} takeLabel="Add photo" />
			</Card>
			{described && (
				<Button
					tone="grey"
					icon="checkmark"
					label="No damage after all"
					onPress={saveNone}
				/>
			)}
			{children}
		</Screen>
	);
};
