import { useState } from "react";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Chips } from "../components/Chips.js";
import { DayStepper } from "../components/day/DayStepper.js";
import { AS_TYPED, Field, FieldError } from "../components/Field.js";
import { Screen } from "../components/Screen.js";
import { ConfirmSheet } from "../components/Sheet.js";
import { SectionLabel, Text } from "../components/Text.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { useSession } from "../hooks/useSession.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { DRAFT } from "../utils/draftKeys.js";
import { ROUTE } from "../utils/routes.js";
import {
	activitiesOf,
	activityName,
	DAYS_BACK,
	describeSpan,
	manualRecordForm,
	pickedStatusClash,
	pickedStatusForm,
} from "../utils/rules/activityRules.js";
import { formatTime } from "../utils/words/format.js";

const valuesOf = ({ activity = "", note = "", start, end } = {}, day) => ({
	activity,
	note,
	startDay: start ? Date.parse(start) : day,
	startTime: start ? formatTime(start) : "",
	endDay: end ? Date.parse(end) : day,
	endTime: end ? formatTime(end) : "",
});

const Moment = ({ name, day, time, now }) => (
	<Card>
		<Field
			label={`${name} time`}
			placeholder="08:30"
			inputMode="decimal"
			{...AS_TYPED}
			{...time}
		/>
		<DayStepper
			label={name}
			value={day.value}
			onChange={day.onChange}
			daysBack={DAYS_BACK}
			now={now}
		/>
	</Card>
);

/** A new manual record, or with `statusId` an edit. A picked status keeps its times. */
export const ActivityFormScreen = ({ navigation, route: { params } }) => {
	const now = usePhoneNow();
	const { driver } = useSession();
	const { statuses, enterActivity, correctStatus, removeStatus } = useStatuses();
	const [original] = useState(() => statuses.find(({ id }) => id === params.statusId));
	const [deleting, setDeleting] = useState(false);
	const isPicked = original && !original.manual;

	const draft = useDraft(DRAFT.activity(original?.id), valuesOf(original, params.day));
	const others = statuses.filter(({ id }) => id !== original?.id);
	const form = useForm(
		draft,
		isPicked ? pickedStatusForm(statuses, original, now) : manualRecordForm(others, now),
	);

	const save = () =>
		form.submit(
			(fields, { id }) =>
				isPicked
					? correctStatus(original, { id, ...fields })
					: enterActivity({ id, ...fields, replaces: original?.id }),
			() =>
				navigation.popTo(ROUTE.activityLog, {
					day: isPicked ? params.day : draft.values.startDay,
				}),
		);

	const remove = async () => {
		const clash = isPicked && pickedStatusClash(statuses, original, undefined, now);
		if (clash) throw new Error(`The status before it would take its time. ${clash}`);
		await draft.submit(() => removeStatus(original), navigation.goBack);
	};

	const setStartDay = startDay => draft.set({ startDay, endDay: startDay });

	return (
		<Screen
			footer={<Button label="Save record" icon="checkmark" onPress={save} />}
			error={form.action.error ?? form.summary}
		>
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
						day={{ ...form.field("startDay"), onChange: setStartDay }}
						time={form.field("startTime")}
						now={now}
					/>
					<Moment
						name="End"
						day={form.field("endDay")}
						time={form.field("endTime")}
						now={now}
					/>
				</>
			)}
			<Field label="Note (optional)" multiline {...form.field("note")} />
			{original && (
				<Button
					tone="red"
					icon="trash-outline"
					label="Delete"
					onPress={() => setDeleting(true)}
				/>
			)}
			{deleting && (
				<ConfirmSheet
					title="Delete this record?"
					confirm={{ label: "Delete record", tone: "red" }}
					onConfirm={remove}
					onClose={() => setDeleting(false)}
				/>
			)}
		</Screen>
	);
};
