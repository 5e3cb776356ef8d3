import { differsFromExpected, unitOf } from "../../../contract/taskKinds.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { numberAsTyped, readNumber } from "../../utils/forms/readNumber.js";
import { amountForm, amountRules } from "../../utils/forms/taskForms.js";
import { formatAmount } from "../../utils/words/format.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Figure } from "../Fact.js";
import { Field, NumberField } from "../Field.js";
import { Screen } from "../Screen.js";

export const AmountTaskScreen = ({ task, earlier, draftKey, save, onSaved, extras }) => {
	const draft = useDraft(draftKey, {
		amount: earlier?.number ? numberAsTyped(earlier.number) : "",
		note: earlier?.note ?? "",
	});
	const form = useForm(draft, amountForm(task));
	const { amount, note } = draft.values;
	const unit = unitOf(task);
	const rules = amountRules(task);
	const expected = task.expectedNumber && formatAmount(task.expectedNumber, unit);
	const differs = differsFromExpected(task, readNumber(amount, rules).value);

	const saveTyped = () => form.submit((fields, { id }) => save({ id, fields }), onSaved);

	return (
		<Screen
			footer={<Button label="Save" icon="checkmark" onPress={saveTyped} />}
			error={form.action.error}
		>
			<Card>
				{expected && <Figure label="Expected" value={expected} />}
				<NumberField
					large
					autoFocus={!earlier}
					label={task.kind === "weight" ? "Weight" : "Quantity"}
					unit={unit}
					rules={rules}
					{...form.field("amount")}
				/>
				{(differs || note !== "") && (
					<Field
						multiline
						label={differs ? "Why does it differ?" : "Note"}
						{...form.field("note")}
					/>
				)}
			</Card>
			{extras}
		</Screen>
	);
};
