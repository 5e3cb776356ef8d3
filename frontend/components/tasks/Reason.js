import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { reasonForm } from "../../utils/forms/taskForms.js";
import { reasonCodeOf } from "../../utils/words/reasons.js";
import { Button } from "../Button.js";
import { Chips } from "../Chips.js";
import { Field } from "../Field.js";
import { Sheet } from "../Sheet.js";
import { Text } from "../Text.js";

/** Picked from a short list, or typed. */
export const ReasonField = ({ label = "Reason", choices, ...field }) => (
	<>
		<Chips
			label="Common reasons"
			options={Object.keys(choices).map(value => ({ value, label: value }))}
			value={field.value}
			onChange={field.onChange}
		/>
		<Field label={label} multiline {...field} />
	</>
);

/** `onSave({reason, reasonCode}, {id})` saves the record. `onSaved` follows, and closes the sheet unless given. */
export const ReasonSheet = ({
	title,
	text,
	label,
	choices,
	draftKey,
	confirm,
	onSave,
	onClose,
	onSaved = onClose,
	children,
}) => {
	const form = useForm(useDraft(draftKey, { reason: "" }), reasonForm);
	const save = () =>
		form.submit(
			({ reason }, record) =>
				onSave({ reason, reasonCode: reasonCodeOf(choices, reason) }, record),
			onSaved,
		);
	return (
		<Sheet
			title={title}
			onClose={onClose}
			error={form.action.error}
			footer={<Button {...confirm} onPress={save} />}
		>
			{text ? <Text>{text}</Text> : null}
			{children}
			<ReasonField label={label} choices={choices} {...form.field("reason")} />
		</Sheet>
	);
};
