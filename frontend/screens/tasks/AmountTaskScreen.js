import { plainText } from "../../../contract/codes/plainText.js";
import { differsFromExpected, unitOf } from "../../../contract/taskKinds/amount.js";
import { NONE } from "../../../contract/vocabulary.js";
import { expectedAmount, kindName } from "../../../contract/words/results.js";
import { Button, SHARE_WIDTH } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Figure } from "../../components/Fact.js";
import { NumberField } from "../../components/Field.js";
import { Line } from "../../components/Layout.js";
import { Screen } from "../../components/Screen.js";
import { ReasonField } from "../../components/tasks/Reason.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { numberAsTyped, readNumber } from "../../utils/forms/readNumber.js";
import { amountForm, amountRules } from "../../utils/forms/taskForms.js";
import { REASONS } from "../../utils/words/reasons.js";

export const AmountTaskScreen = ({
	task,
	earlier,
	draftKey,
	save,
	onSaved,
	above,
	below,
}) => {
	const draft = useDraft(draftKey, {
		amount: earlier?.number ? numberAsTyped(earlier.number) : "",
		note: earlier?.note ?? "",
	});
	const form = useForm(draft, amountForm(task));
	const { amount } = draft.values;
	const { expectedNumber } = task;
	const unit = unitOf(task);
	const rules = amountRules(task);
	const isCramped = useIsCramped();
	const isEmpty = amount.trim() === "";

	const saveFields = (fields, { id, files }) => save({ id, fields, files });
	const answer = fields => () =>
		form.action.run(() => draft.submit(record => saveFields(fields, record), onSaved));
	const none = { value: NONE, mismatch: differsFromExpected(task, 0) || undefined };

	// Neither quick answer is offered over a number that was just typed, but None is how to say 0.
	const mayBeNone = !draft.isStarted || /^[\s0.,]*$/.test(plainText(amount));
	const footer = (
		<Line wrap>
			{mayBeNone && (
				<Button tone="grey" label="None" onPress={answer(none)} style={SHARE_WIDTH} />
			)}
			{isEmpty && expectedNumber ? (
				<Button
					label="As expected"
					icon="checkmark"
					onPress={answer({ number: expectedNumber, unit })}
					style={SHARE_WIDTH}
				/>
			) : (
				<Button
					label="Save"
					icon="checkmark"
					onPress={() => form.submit(saveFields, onSaved)}
					style={SHARE_WIDTH}
				/>
			)}
		</Line>
	);

	return (
		<Screen footer={footer} error={form.action.error}>
			{above}
			<Card>
				{expectedNumber && (
					<Figure
						variant={isCramped ? "heading" : "figure"}
						label="Expected"
						value={expectedAmount(task)}
					/>
				)}
				<NumberField
					large
					autoFocus={!earlier && !expectedNumber}
					label={kindName(task)}
					unit={unit}
					rules={rules}
					{...form.field("amount")}
				/>
				{differsFromExpected(task, readNumber(amount, rules).value) && (
					<ReasonField
						label="Why does it differ?"
						choices={REASONS.fate}
						{...form.field("note")}
					/>
				)}
			</Card>
			{below}
		</Screen>
	);
};
