import { REASON } from "../../../contract/vocabulary.js";
import { Card } from "../../components/Card.js";
import { Fact } from "../../components/Fact.js";
import { guardTap } from "../../components/tapGuard.js";
import { DraftPhotos } from "../../components/tasks/Photos.js";
import { ReasonField } from "../../components/tasks/Reason.js";
import { TaskFrame, TaskScope } from "../../components/tasks/TaskFrame.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { usePlannedTask } from "../../hooks/usePlannedTask.js";
import { useTask, useTaskForm } from "../../hooks/useTask.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { fateForm } from "../../utils/forms/taskForms.js";
import { REASONS } from "../../utils/words/reasons.js";

const Fate = () => {
	const { task, findings } = useTask();
	const result = findings.at(-1)?.result;
	const hasFate = result?.reasonCode in REASONS.labelFate && !result.departureId;
	const form = useTaskForm(
		{
			reasonCode: hasFate ? result.reasonCode : "",
			note: (hasFate && result.note) || "",
			keptMediaIds: result?.mediaIds ?? [],
		},
		fateForm(task, result),
	);
	const photos = usePhotos(form);
	const pick = reasonCode => {
		form.set({ reasonCode });
		if (reasonCode !== REASON.missing && photos.count === 0) photos.take();
	};
	return (
		<TaskFrame
			action={form.action}
			next={{ label: "Save", icon: "checkmark", onPress: form.save }}
		>
			<Card>
				<Fact icon="barcode-outline" text={task.label && task.expectedCode} />
				<ReasonField
					form={form}
					question="What became of it?"
					label="Note (optional)"
					choices={REASONS.labelFate}
					onPick={code => guardTap(() => pick(code))}
				/>
				<DraftPhotos photos={photos} takeLabel="Add photo" />
			</Card>
		</TaskFrame>
	);
};

/** What became of one pallet, scanned or not. */
export const LabelScreen = ({ navigation, route }) => {
	const planned = usePlannedTask(route);
	const draftKey = DRAFT.label(planned.stopKey.transportId, planned.task.id);
	return (
		<TaskScope {...planned} what="label" draftKey={draftKey} onSaved={navigation.goBack}>
			<Fate />
		</TaskScope>
	);
};
