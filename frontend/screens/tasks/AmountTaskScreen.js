import { plainText } from "../../../contract/codes/plainText.js";
import { differsFromExpected, unitOf } from "../../../contract/taskKinds/amount.js";
import { formatAmount } from "../../../contract/words/numbers.js";
import { expectedAmount, kindName, ownWords } from "../../../contract/words/results.js";
import { Button, SHARE_WIDTH } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Figure } from "../../components/Fact.js";
import { Field, NumberField } from "../../components/Field.js";
import { Line } from "../../components/Layout.js";
import { Screen } from "../../components/Screen.js";
import { ReasonField } from "../../components/tasks/Reason.js";
import { Text } from "../../components/Text.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { numberAsTyped } from "../../utils/forms/readNumber.js";
import {
	amountFields,
	amountForm,
	amountInAttempt,
	amountRules,
	differenceIn,
	restOf,
} from "../../utils/forms/taskForms.js";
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
	const counted = earlier && amountInAttempt(task, earlier);
	const rest = restOf(task);
	const isNoneShort = differsFromExpected(rest, 0);
	const draft = useDraft(draftKey, {
		amount: counted > 0 ? numberAsTyped(counted) : "",
		isNone: counted === 0 && isNoneShort,
		reasonCode: earlier?.reasonCode ?? "",
		note: (earlier && ownWords(earlier)) ?? "",
	});
	const form = useForm(draft, amountForm(task, draft.values));
	const { amount, isNone } = draft.values;
	const { expectedNumber } = rest;
	const unit = unitOf(task);
	const difference = differenceIn(task, draft.values);
	const isCramped = useIsCramped();

	const answer = number => () => form.answer(amountFields(task, number), save, onSaved);
	const askForFate = () => draft.set({ isNone: true, amount: "" });

	// Neither quick answer is offered over a number that was just typed, but None is how to say 0.
	const mayBeNone = !isNone && (!draft.isStarted || /^[\s0.,]*$/.test(plainText(amount)));
	const main =
		amount.trim() === "" && expectedNumber && !isNone
			? { label: "As expected", onPress: answer(expectedNumber) }
			: { label: "Save", onPress: () => form.submit(save, onSaved) };
	const footer = (
		<Line wrap>
			{mayBeNone && (
				<Button
					tone="grey"
					label="None"
					onPress={isNoneShort ? askForFate : answer(0)}
					style={SHARE_WIDTH}
				/>
			)}
			<Button icon="checkmark" {...main} style={SHARE_WIDTH} />
		</Line>
	);

	return (
		<Screen footer={footer} error={form.action.error}>
			{above}
			<Card>
				{expectedNumber > 0 && (
					<Figure
						variant={isCramped || difference ? "heading" : "figure"}
						label={task.handedOverBefore ? "Still expected" : "Expected"}
						value={expectedAmount(rest)}
					/>
				)}
				{task.handedOverBefore > 0 && (
					<Text variant="small" tone="muted">
						Handed over before: {formatAmount(task.handedOverBefore, unit)}. Count only
						this attempt.
					</Text>
				)}
				<NumberField
					large
					autoFocus={!earlier && !expectedNumber}
					label={kindName(task)}
					placeholder={isNone ? "None" : undefined}
					unit={unit}
					rules={amountRules(task)}
					{...form.field("amount")}
					onChange={amount => draft.set({ amount, isNone: false })}
				/>
				{difference === "short" && (
					<ReasonField
						form={form}
						question={isNone ? "What became of it?" : "What became of the rest?"}
						label="Why does it differ?"
						choices={REASONS.shortfall}
					/>
				)}
				{difference === "over" && (
					<Field label="Why does it differ?" multiline {...form.field("note")} />
				)}
			</Card>
			{below}
		</Screen>
	);
};
