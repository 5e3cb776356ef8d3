import { createElement, useState } from "react";
import { TASK } from "../../../contract/taskKinds/kinds.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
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
import { PhotoTaskScreen } from "./PhotoTaskScreen.js";
import { ScanTaskScreen } from "./ScanTaskScreen.js";
import { SignatureTaskScreen } from "./SignatureTaskScreen.js";

/*
 * Each kind of task has its own form, which gets:
 *   place, stop, task   where the driver is; `earlier` is the result to correct, if any
 *   draftKey            the name of its draft
 *   save(result)        saves `{id, fields, files?, keptMediaIds?}` as the task's result
 *   onSaved()           leads on to the next open task
 *   above, below        what every task shows: what is saved, and the ways out
 */

const DamageTaskScreen = ({ save, ...form }) => (
	<DamageForm canBeNone onSave={save} {...form} />
);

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

const FORMS = new Map([
	[TASK.photo, PhotoTaskScreen],
	[TASK.barcode, ScanTaskScreen],
	[TASK.signature, SignatureTaskScreen],
	[TASK.quantity, AmountTaskScreen],
	[TASK.weight, AmountTaskScreen],
	[TASK.damage, DamageTaskScreen],
]);

export const TaskScreen = ({ navigation, route }) => {
	const { place, stop, task, earlier, findings, isRemoved, changedTo } =
		usePlannedTask(route);
	const { saveResult, readStop } = useTransportVerbs();
	const [isSaved, setSaved] = useState(false);

	const leadOn = () => {
		const saved = readStop(place);
		const next = saved && !saved.departedAt && nextTask(saved);
		if (!next) return navigation.goBack();
		// The screen stays and only its task changes, which spares a transition.
		navigation.setParams(taskParams(place, next));
		setSaved(false);
	};
	if (isSaved) return <SavedMark onShown={leadOn} />;

	const onSaved = () => setSaved(true);
	return (
		<PlanWarning place={place} isRemoved={isRemoved} changedTo={changedTo} what="task">
			{createElement(FORMS.get(task.kind) ?? UnknownTaskScreen, {
				key: task.id,
				place,
				stop,
				task,
				earlier,
				draftKey: DRAFT.task(place.transportId, task.id),
				save: result => saveResult(place, { ...result, taskId: task.id, asked: task }),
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
