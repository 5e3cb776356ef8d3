import { REASON } from "../../../contract/vocabulary.js";
import { reasonName } from "../../../contract/words/results.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { typedName } from "../../utils/forms/formFields.js";
import { NO_REASON, reasonForm } from "../../utils/forms/taskForms.js";
import { Chips } from "../Chips.js";
import { Field, FieldError } from "../Field.js";
import { Sheet } from "../Sheet.js";
import { guardTap } from "../tapGuard.js";
import { Detail, SectionLabel } from "../Text.js";
import { DraftPhotos } from "./Photos.js";

/** The form's `reasonCode`, picked from `choices`, and its `note`. `onPick` replaces the plain pick. */
export const ReasonField = ({ form, choices, question, label = "Reason", onPick }) => {
	const { value, onChange, error } = form.field("reasonCode");
	// A draft keeps its pick, even if dispatch has changed the task since.
	const shown =
		value in choices || !reasonName(value)
			? choices
			: { [value]: reasonName(value), ...choices };
	const isExplained = value && value !== REASON.other;
	return (
		<>
			{question && <SectionLabel>{question}</SectionLabel>}
			<Chips
				label={question ?? "Common reasons"}
				options={Object.entries(shown).map(([value, label]) => ({ value, label }))}
				value={value}
				onChange={onPick ?? onChange}
			/>
			<FieldError error={error} />
			{value === REASON.damaged && (
				<Detail>
					Damaged goods count as handed over. If they stay on the truck, pick Refused.
				</Detail>
			)}
			<Field
				label={isExplained ? "Note (optional)" : label}
				multiline
				{...form.field("note")}
			/>
		</>
	);
};

/**
 * `onSave({reasonCode, reason, note, signerName}, {id, files})` saves the record. `onSaved`
 * follows, and closes the sheet unless given.
 */
export const ReasonSheet = ({
	title,
	text,
	draftKey,
	confirm,
	onSave,
	onClose,
	onSaved = onClose,
	children,
	below,
	...field
}) => {
	const draft = useDraft(draftKey, { ...NO_REASON, signerName: "" });
	const form = useForm(draft, reasonForm(field.choices, { signerName: typedName }));
	const photos = usePhotos(draft);
	const { reasonCode } = draft.values;
	const asksWho = reasonCode === REASON.wouldNotSign;

	const pickReason = code => {
		draft.set({ reasonCode: code });
		if (code === REASON.unattended && photos.count === 0) guardTap(photos.take);
	};
	const save = () =>
		form.submit(
			({ signerName, ...why }, record) =>
				onSave({ ...why, signerName: (asksWho && signerName) || undefined }, record),
			onSaved,
		);
	return (
		<Sheet
			{...{ title, text, onClose }}
			action={form.action}
			next={{ ...confirm, onPress: save }}
		>
			{children}
			<ReasonField form={form} onPick={pickReason} {...field} />
			{asksWho && (
				<Field
					label="Who would not sign? (optional)"
					autoCapitalize="words"
					autoCorrect={false}
					{...form.field("signerName")}
				/>
			)}
			{(reasonCode === REASON.unattended || photos.count > 0) && (
				<DraftPhotos photos={photos} takeLabel="Photo of where it is" />
			)}
			{below}
		</Sheet>
	);
};
