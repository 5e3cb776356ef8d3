import { useEffect, useState } from "react";
import { activityName } from "../../contract/words/states.js";
import { Card } from "../components/Card.js";
import { Chips } from "../components/Chips.js";
import { DayStepper } from "../components/day/DayStepper.js";
import { EmptyState } from "../components/EmptyState.js";
import { Fact } from "../components/Fact.js";
import { AS_TYPED, Field, FieldError } from "../components/Field.js";
import { Screen } from "../components/Screen.js";
import { ConfirmButton } from "../components/Sheet.js";
import { SectionLabel, Text } from "../components/Text.js";
import { lifecycle } from "../device/lifecycle.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { useSyncState } from "../hooks/useOutbox.js";
import { useSession } from "../hooks/useSession.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { DRAFT } from "../utils/draftKeys.js";
import {
	activitiesOf,
	comesTwice,
	describeSpan,
	LOCKED,
	manualRecordForm,
	momentAsTyped,
	pickedStatusClash,
	pickedStatusForm,
} from "../utils/rules/activityRules.js";

const NO_MOMENT = { text: "", season: "" };
const SEASON_OPTIONS = [
	{ value: "summer", label: "Summer time" },
	{ value: "winter", label: "Winter time" },
];

const valuesOf = ({ activity = "", note = "", start, end } = {}) => {
	const [from, to] = [start, end].map(time => (time ? momentAsTyped(time) : NO_MOMENT));
	return {
		activity,
		note,
		startTime: from.text,
		startSeason: from.season,
		endTime: to.text,
		endSeason: to.season,
	};
};

// The days are in the route, not the draft: a record that was abandoned opens on the log's day.
const daysOf = ({ day, startDay, endDay }, { start, end } = {}) => ({
	startDay: startDay ?? (start ? Date.parse(start) : day),
	endDay: endDay ?? (end ? Date.parse(end) : day),
});

const Moment = ({ name, day, time, season }) => (
	<Card>
		<Field
			label={`${name} time`}
			placeholder="08:30"
			inputMode="decimal"
			{...AS_TYPED}
			{...time}
		/>
		{comesTwice(day.value, time.value) && (
			<>
				<Text variant="small">
					The clocks went back, so this time came twice. Which do you mean?
				</Text>
				<Chips label={`${name}: which time?`} options={SEASON_OPTIONS} {...season} />
			</>
		)}
		<DayStepper label={name} {...day} />
	</Card>
);

/** An edit that was begun in time may be finished, but not taken up again later. */
const useIsLocked = recordId => {
	const isSent = useSyncState({ recordId }) === "sent" && Boolean(recordId);
	const [isLocked, setLocked] = useState(isSent);
	useEffect(() => lifecycle.onForeground(() => setLocked(isSent)), [isSent]);
	return isLocked;
};

/** A new manual record, or with `statusId` an edit. A picked status keeps its times. */
export const ActivityFormScreen = ({ navigation, route: { params } }) => {
	const now = usePhoneNow();
	const { driver } = useSession();
	const { statuses, enterActivity, correctStatus, removeStatus } = useStatuses();
	const [original] = useState(() => statuses.find(({ id }) => id === params.statusId));
	const isLocked = useIsLocked(params.statusId);
	const isPicked = original && !original.manual;

	const draft = useDraft(DRAFT.activity(params.statusId), valuesOf(original));
	const days = daysOf(params, original);
	const others = statuses.filter(({ id }) => id !== original?.id);
	const form = useForm(
		draft,
		isPicked
			? pickedStatusForm(statuses, original, now)
			: manualRecordForm(others, days, now),
	);

	const save = () =>
		form.submit(
			(fields, { id }) =>
				isPicked
					? correctStatus(original, { id, ...fields })
					: enterActivity({ id, ...fields, replaces: original?.id }),
			() =>
				navigation.popTo("ActivityLog", {
					day: isPicked ? params.day : days.startDay,
				}),
		);

	const remove = async () => {
		const clash = isPicked && pickedStatusClash(statuses, original, undefined, now);
		if (clash) throw new Error(`The status before it would take its time. ${clash}`);
		await draft.submit(() => removeStatus(original), navigation.goBack);
	};

	const setStartDay = startDay => navigation.setParams({ startDay, endDay: startDay });
	const setEndDay = endDay => navigation.setParams({ endDay });

	if (isLocked || (params.statusId && !original)) {
		const discard = () =>
			form.action.run(() => draft.submit(() => {}, navigation.goBack));
		return (
			<Screen
				action={form.action}
				next={{ tone: "red", label: "Discard my changes", onPress: discard }}
			>
				<EmptyState icon="lock-closed-outline" {...LOCKED} />
			</Screen>
		);
	}

	return (
		<Screen
			next={{ label: "Save record", icon: "checkmark", onPress: save }}
			error={form.action.error ?? form.summary}
		>
			<Fact
				icon="lock-closed-outline"
				text="Check it before you save: a record is locked as soon as dispatch has it."
			/>
			<SectionLabel>Activity</SectionLabel>
			<Chips
				label="Activity"
				options={activitiesOf(driver).map(value => ({
					value,
					label: activityName(value),
				}))}
				{...form.field("activity")}
			/>
			<FieldError error={form.errors.activity} />
			{isPicked ? (
				<Text tone="muted">{describeSpan(original, now)}</Text>
			) : (
				<>
					<Moment
						name="Start"
						day={{ value: days.startDay, onChange: setStartDay }}
						season={form.field("startSeason")}
						time={form.field("startTime")}
					/>
					<Moment
						name="End"
						day={{ value: days.endDay, onChange: setEndDay }}
						season={form.field("endSeason")}
						time={form.field("endTime")}
					/>
				</>
			)}
			<Field label="Note (optional)" multiline {...form.field("note")} />
			{original && (
				<ConfirmButton
					button={{ tone: "red", icon: "trash-outline", label: "Delete" }}
					title="Delete this record?"
					confirm={{ label: "Delete record", tone: "red" }}
					onConfirm={remove}
				/>
			)}
		</Screen>
	);
};
