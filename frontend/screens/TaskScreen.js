import { createElement, useDeferredValue, useState } from "react";
import { EMPTY_HISTORY } from "../../contract/apply/settleStop.js";
import { currentResult, problemWith } from "../../contract/results.js";
import { Badges } from "../components/Badge.js";
import { Banner } from "../components/Banner.js";
import { Card } from "../components/Card.js";
import { EmptyState } from "../components/EmptyState.js";
import { Screen } from "../components/Screen.js";
import { DeliveryBadge } from "../components/stop/DeliveryBadge.js";
import { AmountTaskScreen } from "../components/tasks/AmountTaskScreen.js";
import { BlockButton } from "../components/tasks/BlockTasks.js";
import { DamageForm } from "../components/tasks/DamageForm.js";
import { PhotoGrid } from "../components/tasks/Photos.js";
import { PhotoTaskScreen } from "../components/tasks/PhotoTaskScreen.js";
import { SavedMark } from "../components/tasks/SavedMark.js";
import { ScanTaskScreen } from "../components/tasks/ScanTaskScreen.js";
import { SignatureTaskScreen } from "../components/tasks/SignatureTaskScreen.js";
import { Text } from "../components/Text.js";
import { usePlace } from "../hooks/usePlace.js";
import { useStop, useTransportVerbs } from "../hooks/useTransports.js";
import { DRAFT } from "../utils/draftKeys.js";
import { taskParams } from "../utils/routes.js";
import { nextTask } from "../utils/rules/transportRules.js";
import { describeOutcome } from "../utils/words/transportWords.js";

/*
 * Each kind of task has its own screen, which gets:
 *   place, stop, task   where the driver is; `earlier` is the result to correct, if any
 *   draftKey            the name of its draft
 *   save(result)        saves `{id, fields, files?, keptMediaIds?}` as the task's result
 *   onSaved()           leads on to the next open task
 *   extras              what every task offers: being marked blocked, and plan warnings
 */

const DamageTaskScreen = ({ draftKey, earlier, save, onSaved, extras }) => (
	<DamageForm
		canBeNone
		draftKey={draftKey}
		earlier={earlier}
		onSave={({ value, ...record }) => save({ ...record, fields: { value } })}
		onSaved={onSaved}
	>
		{extras}
	</DamageForm>
);

const UnknownTaskScreen = ({ task, extras }) => (
	<Screen footer={extras}>
		<EmptyState
			icon="help-circle-outline"
			title="The app can't do this task"
			hint={`It does not know the kind "${task.kind}". Mark it as blocked, and dispatch sees why.`}
		/>
	</Screen>
);

const FinalResultScreen = ({ place, task, earlier }) => (
	<Screen>
		<Card>
			<Text variant="heading">
				{describeOutcome({ task, result: earlier, problem: problemWith(task, earlier) })}
			</Text>
			<Badges>
				<DeliveryBadge transportId={place.transportId} taskId={task.id} />
			</Badges>
			<PhotoGrid pictures={earlier.mediaIds.map(id => ({ media: { id } }))} />
		</Card>
		<Banner
			tone="grey"
			title="You have departed"
			lines={["To correct this, first undo Departed at the stop."]}
		/>
	</Screen>
);

const SCREENS = new Map([
	["photo", PhotoTaskScreen],
	["barcode", ScanTaskScreen],
	["signature", SignatureTaskScreen],
	["quantity", AmountTaskScreen],
	["weight", AmountTaskScreen],
	["damage", DamageTaskScreen],
]);

const screenFor = (stop, task) =>
	stop.departedAt && task.results.length > 0
		? FinalResultScreen
		: (SCREENS.get(task.kind) ?? UnknownTaskScreen);

export const TaskScreen = ({ navigation, route }) => {
	const place = usePlace(route);
	const { saveResult, readStop } = useTransportVerbs();
	// Deferred, so that a form is not redrawn for its own save just before it closes.
	const plannedStop = useDeferredValue(useStop(place));
	const { params } = route;
	const [isSaved, setSaved] = useState(false);
	const plannedTask = plannedStop?.tasks.find(({ id }) => id === params.task.id);
	const task = plannedTask ?? { ...params.task, results: [] };
	const stop = plannedStop ?? {
		id: place.stopId,
		transportId: place.transportId,
		tasks: [task],
		...EMPTY_HISTORY,
	};

	const leadOn = () => {
		const saved = readStop(place);
		const next = saved && nextTask(saved);
		if (!next) return navigation.goBack();
		// The screen stays and only its task changes, which spares a transition.
		navigation.setParams(taskParams(place, next));
		setSaved(false);
	};
	if (isSaved) return <SavedMark onShown={leadOn} />;

	const onSaved = () => setSaved(true);
	return createElement(screenFor(stop, task), {
		key: task.id,
		place,
		stop,
		task,
		earlier: currentResult(task),
		draftKey: DRAFT.task(place.transportId, task.id),
		save: result => saveResult(place, { ...result, taskId: task.id }),
		onSaved,
		extras: (
			<>
				{!plannedTask && (
					<Banner
						title="Dispatch has removed this task"
						lines={["If you have done it, save it all the same. Dispatch still gets it."]}
					/>
				)}
				<BlockButton place={place} task={task} onSaved={onSaved} />
			</>
		),
	});
};
