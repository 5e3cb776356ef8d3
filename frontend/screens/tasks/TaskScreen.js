import { createElement, useState } from "react";
import { EmptyState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
import { AddPage } from "../../components/tasks/AddPage.js";
import { BlockButton } from "../../components/tasks/BlockTasks.js";
import { DamageForm } from "../../components/tasks/DamageForm.js";
import { PlanWarning } from "../../components/tasks/PlanWarning.js";
import { SavedMark } from "../../components/tasks/SavedMark.js";
import { SavedResult } from "../../components/tasks/SavedResult.js";
import { TakeBackButton } from "../../components/tasks/TakeBack.js";
import { usePlannedTask } from "../../hooks/usePlannedTask.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { taskParams } from "../../utils/routes.js";
import { nextTask } from "../../utils/rules/transportRules.js";
import { AmountTaskScreen } from "./AmountTaskScreen.js";
import { ChoiceTaskScreen } from "./ChoiceTaskScreen.js";
import { PhotoTaskScreen } from "./PhotoTaskScreen.js";
import { ReadingTaskScreen } from "./ReadingTaskScreen.js";
import { ScanTaskScreen } from "./ScanTaskScreen.js";
import { SignatureTaskScreen } from "./SignatureTaskScreen.js";
import { TextTaskScreen } from "./TextTaskScreen.js";

/*
 * Each kind of task has its own form, which gets:
 *   place, stop, task   where the driver is; `earlier` is the result to correct, if any
 *   draftKey            the name of its draft
 *   save                for `form.submit`: saves the fields and the draft's files as the result
 *   onSaved()           leads on to the next open task, or with `{stays}` shows this one anew
 *   above, below        what every task shows: what is saved, and the ways out
 */

const DamageTaskScreen = form => <DamageForm canBeNone {...form} />;

const UnknownTaskScreen = ({ task, above, below }) => (
	<Screen footer={below}>
		{above}
		<EmptyState
			icon="help-circle-outline"
			title="The app can't do this task"
			hint={`It does not know the kind "${task.kind}". Mark it as blocked, and dispatch sees why.`}
		/>
	</Screen>
);

const FORMS = new Map(
	Object.entries({
		photo: PhotoTaskScreen,
		barcode: ScanTaskScreen,
		signature: SignatureTaskScreen,
		quantity: AmountTaskScreen,
		weight: AmountTaskScreen,
		damage: DamageTaskScreen,
		reading: ReadingTaskScreen,
		choice: ChoiceTaskScreen,
		text: TextTaskScreen,
	}),
);

export const TaskScreen = ({ navigation, route }) => {
	const { place, stop, task, earlier, findings, isRemoved, changedTo, save } =
		usePlannedTask(route);
	const { readStop } = useTransportVerbs();
	const [saved, setSaved] = useState(null);

	const leadOn = ({ stays }) => {
		const stopNow = readStop(place);
		const next = stays ? task : stopNow && !stopNow.departedAt && nextTask(stopNow);
		if (!next) return navigation.goBack();
		// The screen stays and only its task changes, which spares a transition.
		navigation.setParams({ ...taskParams(place, next), addsPage: undefined });
		setSaved(null);
	};
	if (saved) return <SavedMark onShown={() => leadOn(saved)} />;

	const onSaved = (how = {}) => setSaved(how);
	return (
		<PlanWarning place={place} isRemoved={isRemoved} changedTo={changedTo} what="task">
			<AddPage place={place} stop={stop} shownTaskId={task.id} />
			{createElement(FORMS.get(task.kind) ?? UnknownTaskScreen, {
				key: task.id,
				place,
				stop,
				task,
				earlier,
				addsPage: route.params.addsPage,
				draftKey: DRAFT.task(place.transportId, task.id),
				save,
				onSaved,
				above: <SavedResult stop={stop} findings={findings} />,
				below: (
					<>
						{findings.length > 0 && (
							<TakeBackButton place={place} finding={findings.at(-1)} />
						)}
						<BlockButton place={place} stop={stop} task={task} onSaved={onSaved} />
					</>
				),
			})}
		</PlanWarning>
	);
};
