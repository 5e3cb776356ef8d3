import { plainText } from "../../../contract/codes/plainText.js";
import { differsFromExpected, unitOf } from "../../../contract/taskKinds/amount.js";
import { formatAmount } from "../../../contract/words/numbers.js";
import { expectedAmount, kindName, ownWords } from "../../../contract/words/results.js";
import { Button, Buttons } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Figure } from "../../components/Fact.js";
import { Field, NumberField } from "../../components/Field.js";
import { ReasonField } from "../../components/tasks/Reason.js";
import { TaskFrame } from "../../components/tasks/TaskFrame.js";
import { Detail } from "../../components/Text.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useTask, useTaskForm } from "../../hooks/useTask.js";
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

export const AmountTaskScreen = () => {
	const { task, earlier } = useTask();
	const counted = earlier && amountInAttempt(task, earlier);
	const rest = restOf(task);
	const isNoneShort = differsFromExpected(rest, 0);
	const form = useTaskForm(
		{
			amount: counted > 0 ? numberAsTyped(counted) : "",
			isNone: counted === 0 && isNoneShort,
			reasonCode: earlier?.reasonCode ?? "",
			note: (earlier && ownWords(earlier)) ?? "",
		},
		amountForm(task),
	);
	const { amount, isNone } = form.values;
	const { expectedNumber } = rest;
	const unit = unitOf(task);
	const difference = differenceIn(task, form.values);
	const isCramped = useIsCramped();

	const answer = number => () => form.answer(amountFields(task, number));
	const askForFate = () => form.set({ isNone: true, amount: "" });

	// Neither quick answer is offered over a number that was just typed, but None is how to say 0.
	const mayBeNone = !isNone && (!form.isStarted || /^[\s0.,]*$/.test(plainText(amount)));
	const main =
		amount.trim() === "" && expectedNumber && !isNone
			? { label: "As expected", onPress: answer(expectedNumber) }
			: { label: "Save", onPress: form.save };
	const footer = (
		<Buttons>
			{mayBeNone && (
				<Button tone="grey" label="None" onPress={isNoneShort ? askForFate : answer(0)} />
			)}
			<Button icon="checkmark" {...main} />
		</Buttons>
	);

	return (
		<TaskFrame action={form.action} footer={footer}>
			<Card>
				{expectedNumber > 0 && (
					<Figure
						variant={isCramped || difference ? "heading" : "figure"}
						label={task.handedOverBefore ? "Still expected" : "Expected"}
						value={expectedAmount(rest)}
					/>
				)}
				{task.handedOverBefore > 0 && (
					<Detail>
						Handed over before: {formatAmount(task.handedOverBefore, unit)}. Count only
						this attempt.
					</Detail>
				)}
				<NumberField
					large
					autoFocus={!earlier && !expectedNumber}
					label={kindName(task)}
					placeholder={isNone ? "None" : undefined}
					unit={unit}
					rules={amountRules(task)}
					{...form.field("amount")}
					onChange={amount => form.set({ amount, isNone: false })}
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
		</TaskFrame>
	);
};
