import { useState } from "react";
import { rulesOf } from "../../../contract/taskKinds/kinds.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
import { AddPage } from "../../components/tasks/AddPage.js";
import { SavedMark } from "../../components/tasks/SavedMark.js";
import { SavedResult } from "../../components/tasks/SavedResult.js";
import { TaskScope, WaysOut } from "../../components/tasks/TaskFrame.js";
import { usePlannedTask } from "../../hooks/usePlannedTask.js";
import { useTask } from "../../hooks/useTask.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { taskParams } from "../../utils/routes.js";
import { nextTask } from "../../utils/rules/transportRules.js";
import { AmountTaskScreen } from "./AmountTaskScreen.js";
import { AnswerTaskScreen } from "./AnswerTaskScreen.js";
import { DamageTaskScreen } from "./DamageScreen.js";
import { PhotoTaskScreen } from "./PhotoTaskScreen.js";
import { ScanTaskScreen } from "./ScanTaskScreen.js";
import { SignatureTaskScreen } from "./SignatureTaskScreen.js";

/* By the `input` of the task's kind. */
const FORMS = {
	photos: PhotoTaskScreen,
	label: ScanTaskScreen,
	signature: SignatureTaskScreen,
	amount: AmountTaskScreen,
	damage: DamageTaskScreen,
	number: AnswerTaskScreen,
	option: AnswerTaskScreen,
	text: AnswerTaskScreen,
};

const UnknownTaskScreen = () => (
	<Screen footer={<WaysOut />}>
		<SavedResult />
		<EmptyState
			icon="help-circle-outline"
			title="The app can't do this task"
			hint={`It does not know the kind "${useTask().task.kind}". Mark it as blocked, and dispatch sees why.`}
		/>
	</Screen>
);

export const TaskScreen = ({ navigation, route }) => {
	const planned = usePlannedTask(route);
	const { stopKey, stop, task } = planned;
	const { readStop } = useTransportVerbs();
	const [saved, setSaved] = useState(null);

	const leadOn = ({ stays }) => {
		const stopNow = readStop(stopKey);
		const next = stays ? task : stopNow && !stopNow.departedAt && nextTask(stopNow);
		if (!next) return navigation.goBack();
		// The screen stays and only its task changes, which spares a transition.
		navigation.setParams({ ...taskParams(stopKey, next), addsPage: undefined });
		setSaved(null);
	};
	if (saved) return <SavedMark onShown={() => leadOn(saved)} />;

	const Form = FORMS[rulesOf(task).input] ?? UnknownTaskScreen;
	return (
		<TaskScope
			{...planned}
			what="task"
			draftKey={DRAFT.task(stopKey.transportId, task.id)}
			onSaved={(how = {}) => setSaved(how)}
		>
			<AddPage stopKey={stopKey} stop={stop} shownTaskId={task.id} />
			<Form key={task.id} addsPage={route.params.addsPage} />
		</TaskScope>
	);
};
