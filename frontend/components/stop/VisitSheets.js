import { useState } from "react";
import { attemptsAt, madeAt } from "../../../contract/apply/attempts.js";
import { isAnothers } from "../../../contract/apply/makers.js";
import { countOf } from "../../../contract/words/numbers.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { earlierTimeForm } from "../../utils/forms/taskForms.js";
import {
	awaitsArrival,
	ownAttempt,
	recordedInAttempt,
} from "../../utils/rules/transportRules.js";
import { Button } from "../Button.js";
import { SwitchRow } from "../ChoiceRows.js";
import { AS_TYPED, Field } from "../Field.js";
import { ConfirmSheet, Sheet } from "../Sheet.js";
import { Text } from "../Text.js";

export const STEP_NAMES = { arrived: "Arrived", departed: "Departed" };

export const UndoSheet = ({ stop, place, step, onClose }) => {
	const { undoStep } = useTransportVerbs();
	const [withResults, setWithResults] = useState(true);
	const saved = step === "arrived" ? recordedInAttempt(stop) : [];
	const opens =
		step === "departed" &&
		stop.problems.some(({ kind }) => kind === "closed" || kind === "blocked");
	return (
		<ConfirmSheet
			title={`Undo ${STEP_NAMES[step]}?`}
			text={`Dispatch sees the first time and that you undid it.${opens ? " What you left undone opens again." : ""}`}
			confirm={{ label: "Undo" }}
			onConfirm={() =>
				undoStep(place, step, { withResults: withResults && saved.length > 0 })
			}
			onClose={onClose}
		>
			{saved.length > 0 && (
				<SwitchRow
					title={`Also take back ${countOf(saved.length, "result")}`}
					detail="Leave this on if it was the wrong stop"
					value={withResults}
					onChange={setWithResults}
				/>
			)}
		</ConfirmSheet>
	);
};

/** What an earlier time for `step` must lie between, and whether the step was tapped already. */
const boundsOf = (stop, step, now) => {
	const attempt = ownAttempt(stop);
	const isNewAttempt = step === "arrived" && awaitsArrival(stop);
	const tapped = isNewAttempt
		? []
		: step === "arrived"
			? attempt.arrivals
			: attempt.departures;
	const own = attemptsAt(stop).filter(other => isNewAttempt || other.key !== attempt.key);
	const before =
		step === "departed"
			? attempt.arrival
			: own.findLast(other => other.departure && !isAnothers(stop, other.arrival))
					?.departure;
	const limits = [
		...tapped.map(madeAt),
		!isNewAttempt && step === "arrived" && attempt.departure?.at,
	];
	return {
		wasTapped: tapped.length > 0,
		from: Date.parse(before?.at) || undefined,
		to: Math.min(now, ...limits.filter(Boolean).map(Date.parse)),
		timeZone: stop.timeZone,
	};
};

/** For a driver who forgot to tap Arrived or Departed, or tapped it late. */
export const EarlierTimeSheet = ({ stop, place, step, onClose }) => {
	const { arriveAtStop, departFromStop, backdateStep } = useTransportVerbs();
	const bounds = boundsOf(stop, step, usePhoneNow());
	const form = useForm(
		useDraft(DRAFT.earlierTime(place, step), { time: "" }),
		earlierTimeForm(bounds),
	);
	const record = step === "arrived" ? arriveAtStop : departFromStop;
	const save = () =>
		form.submit(
			at => (bounds.wasTapped ? backdateStep(place, step, at) : record(place, { at })),
			onClose,
		);
	return (
		<Sheet
			title={`${STEP_NAMES[step]} earlier`}
			onClose={onClose}
			error={form.action.error}
			footer={<Button label="Save time" onPress={save} />}
		>
			<Text>Dispatch sees that you entered this time by hand.</Text>
			<Field
				label="Time at the stop"
				placeholder="08:30"
				inputMode="decimal"
				autoFocus
				{...AS_TYPED}
				{...form.field("time")}
			/>
		</Sheet>
	);
};
