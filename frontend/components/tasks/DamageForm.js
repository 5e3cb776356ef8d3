import { isNone, NONE } from "../../../contract/vocabulary.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { damageForm } from "../../utils/forms/taskForms.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Card } from "../Card.js";
import { Field } from "../Field.js";
import { Line } from "../Layout.js";
import { Screen } from "../Screen.js";
import { Text } from "../Text.js";
import { DraftPhotos } from "./Photos.js";

/**
 * For a damage task and for a report that nobody planned. The button says whether there is
 * damage, never the text. `earlier` is the result to correct.
 */
export const DamageForm = ({
	draftKey,
	earlier,
	canBeNone,
	save,
	onSaved,
	above,
	below,
}) => {
	const wasDamaged = earlier && !isNone(earlier);
	const earlierText = (wasDamaged ? earlier.value : earlier?.note) ?? "";
	const draft = useDraft(draftKey, {
		description: earlierText,
		keptMediaIds: earlier?.mediaIds ?? [],
	});
	const photos = usePhotos(draft, { keptCount: draft.values.keptMediaIds.length });
	const form = useForm(draft, damageForm);

	const text = draft.values.description.trim();
	// What described the damage goes with it.
	const none = {
		value: NONE,
		note: wasDamaged && text === earlierText ? undefined : text,
	};
	const isEmpty = !text && photos.count === 0;
	const { busy } = form.action;
	const footer = (
		<Line wrap>
			{canBeNone && (
				<Button
					tone={isEmpty ? undefined : "grey"}
					label="No damage"
					icon="checkmark"
					busy={busy}
					onPress={() => form.answer(none, save, onSaved)}
					style={SHARE_WIDTH}
				/>
			)}
			{!(canBeNone && isEmpty) && (
				<Button
					label="Save damage"
					icon="warning-outline"
					busy={busy}
					onPress={() => form.submit(save, onSaved)}
					style={SHARE_WIDTH}
				/>
			)}
		</Line>
	);

	return (
		<Screen footer={footer} error={form.action.error}>
			{above}
			{canBeNone && !earlier && (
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
			{below}
		</Screen>
	);
};
