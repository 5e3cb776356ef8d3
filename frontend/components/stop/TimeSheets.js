import { useState } from "react";
import { lastSeenAt } from "../../../contract/rules/timeOnSite.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { activityName } from "../../../contract/words/states.js";
import { formatWhen } from "../../../contract/words/times.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useCalls, useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { earlierTimeForm } from "../../utils/forms/earlierTimeForm.js";
import { activityAt } from "../../utils/rules/cargoRules.js";
import { forgottenCall, timeLimits } from "../../utils/rules/visitTimes.js";
import { callTitle } from "../../utils/words/timeWords.js";
import { Button } from "../Button.js";
import { Chips } from "../Chips.js";
import { SwitchRow } from "../ChoiceRows.js";
import { AS_TYPED, Field } from "../Field.js";
import { Sheet } from "../Sheet.js";

const BY_HAND = "Dispatch sees that you entered this time by hand.";
const KINDS_OF_WORK = [ACTIVITY.loading, ACTIVITY.unloading].map(value => ({
	value,
	label: activityName(value),
}));

/** Asks for the time of a `step`. `likely` is the `{label, at}` that one tap saves while nothing is typed. */
const TimeSheet = ({ stop, stopKey, step, calls, likely, onSave, onSaved, ...sheet }) => {
	const now = usePhoneNow();
	const draft = useDraft(DRAFT.earlierTime(stopKey, step), { time: "" });
	const limits = timeLimits(calls, step, now);
	const form = useForm(draft, earlierTimeForm(limits, now, stop.timeZone));
	const then = onSaved ?? sheet.onClose;
	const saveLikely = () => form.action.run(() => onSave(likely.at).then(then));
	const save =
		likely && !draft.values.time
			? { label: likely.label, onPress: saveLikely }
			: { label: "Save time", onPress: () => form.submit(onSave, then) };
	return (
		<Sheet text={BY_HAND} {...sheet} action={form.action} next={save}>
			<Field
				label="Time at the stop"
				placeholder="hh:mm"
				inputMode="decimal"
				autoFocus={!likely}
				{...AS_TYPED}
				{...form.field("time")}
			/>
			{sheet.children}
		</Sheet>
	);
};

/** Corrects the last attempt's arrival, or makes the first. */
export const ArrivedEarlierSheet = sheet => {
	const { arriveAtStop, backdateStep } = useTransportVerbs();
	const [waited, setWaited] = useState(false);
	const { stop, stopKey } = sheet;
	const calls = useCalls(stop.inherited ? {} : stopKey);
	return (
		<TimeSheet
			{...sheet}
			title="Arrived earlier"
			step="arrived"
			calls={calls}
			onSave={at =>
				calls.own
					? backdateStep(stopKey, "arrived", at, { waited })
					: arriveAtStop(stopKey, { at, waited })
			}
		>
			<SwitchRow title="I had to wait" value={waited} onChange={setWaited} />
		</TimeSheet>
	);
};

/** With `onAnswered`, it is the question of a task that is opened during a wait. */
export const WorkBeganSheet = ({ onAnswered, ...sheet }) => {
	const { beginWork } = useTransportVerbs();
	const { stop, stopKey } = sheet;
	const [activity, setActivity] = useState(activityAt(stop) ?? ACTIVITY.unloading);
	return (
		<TimeSheet
			{...sheet}
			title="When did the work begin?"
			text={
				onAnswered
					? "The wait ends then."
					: "A wait ends then. With none, your time here until then counts as waiting."
			}
			step="began"
			calls={useCalls(stopKey)}
			likely={onAnswered && { label: "Just now" }}
			onSave={at => beginWork(stopKey, { at, activity })}
			onSaved={onAnswered}
		>
			{!activityAt(stop) && (
				<Chips
					label="The work"
					options={KINDS_OF_WORK}
					value={activity}
					onChange={setActivity}
				/>
			)}
			{onAnswered && <Button tone="grey" label="Still waiting" onPress={onAnswered} />}
		</TimeSheet>
	);
};

/** Corrects a call's departure, or gives one that was forgotten. */
export const DepartedEarlierSheet = ({ call, onClose }) => {
	const { departFromStop, backdateStep } = useTransportVerbs();
	const { transportId, stopId, stop, attempt } = call;
	const stopKey = { transportId, stopId };
	const calls = useCalls(stopKey);
	const at = lastSeenAt(stop, attempt);
	const when = formatWhen(at, undefined, stop.timeZone);
	const isLikely =
		!attempt.departure && at > attempt.arrival.at && at <= calls.next?.attempt.arrival.at;
	return (
		<TimeSheet
			{...{ stop, stopKey, calls, onClose }}
			title={`When did you leave ${callTitle(call)}?`}
			text={
				isLikely
					? `You did not tap Departed. Your last task there was at ${when}.`
					: BY_HAND
			}
			step="departed"
			likely={isLikely && { label: `I left at ${when}`, at }}
			onSave={time =>
				attempt.departure
					? backdateStep(stopKey, "departed", time)
					: departFromStop(stopKey, { at: time })
			}
		/>
	);
};

/** Once the arrival is saved, asks about a stop before it that was never left. */
export const ForgottenDeparture = ({ stopKey }) => {
	const call = forgottenCall(useCalls(stopKey));
	const [isPutOff, setPutOff] = useState(false);
	return (
		call &&
		!isPutOff && <DepartedEarlierSheet call={call} onClose={() => setPutOff(true)} />
	);
};
