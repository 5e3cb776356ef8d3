import { pick } from "es-toolkit";
import { answers } from "../../../contract/taskKinds/kinds.js";
import { REASON } from "../../../contract/vocabulary.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Fact } from "../../components/Fact.js";
import { Screen } from "../../components/Screen.js";
import { guardTap } from "../../components/tapGuard.js";
import { BlockButton } from "../../components/tasks/BlockTasks.js";
import { DraftPhotos } from "../../components/tasks/Photos.js";
import { PlanWarning } from "../../components/tasks/PlanWarning.js";
import { ReasonField } from "../../components/tasks/Reason.js";
import { SavedResult } from "../../components/tasks/SavedResult.js";
import { TakeBackButton } from "../../components/tasks/TakeBack.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { usePlannedTask } from "../../hooks/usePlannedTask.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { reasonForm } from "../../utils/forms/taskForms.js";
import { REASONS } from "../../utils/words/reasons.js";

const FATE_FORM = reasonForm(REASONS.labelFate);

/** What became of one pallet, scanned or not. */
export const LabelScreen = ({ navigation, route }) => {
	const { place, stop, task, findings, isRemoved, changedTo, save } =
		usePlannedTask(route);
	const finding = findings.at(-1);
	const { result } = finding ?? {};
	const hasFate = result?.reasonCode in REASONS.labelFate && !result.departureId;
	const draft = useDraft(DRAFT.label(place.transportId, task.id), {
		reasonCode: hasFate ? result.reasonCode : "",
		note: (hasFate && result.note) || "",
		keptMediaIds: result?.mediaIds ?? [],
	});
	const form = useForm(draft, FATE_FORM);
	const photos = usePhotos(draft, { keptCount: draft.values.keptMediaIds.length });

	const pickFate = reasonCode => {
		draft.set({ reasonCode });
		if (reasonCode !== REASON.missing && photos.count === 0) photos.take();
	};
	const saveFate = () =>
		form.submit(({ reason, ...fate }, record) => {
			const wasThere =
				result && answers(task, result) && fate.reasonCode !== REASON.missing;
			const scan = wasThere && pick(result, ["value", "entry", "symbology"]);
			return save({ ...scan, blockedReason: reason, ...fate }, record);
		}, navigation.goBack);

	return (
		<PlanWarning place={place} isRemoved={isRemoved} changedTo={changedTo} what="label">
			<Screen
				footer={
					<Button
						label="Save"
						icon="checkmark"
						busy={form.action.busy}
						onPress={saveFate}
					/>
				}
				error={form.action.error}
			>
				<SavedResult stop={stop} findings={findings} />
				<Card>
					<Fact icon="barcode-outline" text={task.label && task.expectedCode} />
					<ReasonField
						form={form}
						question="What became of it?"
						label="Note (optional)"
						choices={REASONS.labelFate}
						onPick={code => guardTap(() => pickFate(code))}
					/>
					<DraftPhotos draft={draft} photos={photos} takeLabel="Add photo" />
				</Card>
				{finding ? (
					<TakeBackButton
						label={result.blockedReason ? "Take back" : "Remove this scan"}
						place={place}
						finding={finding}
					/>
				) : (
					<BlockButton
						place={place}
						stop={stop}
						task={task}
						onSaved={navigation.goBack}
					/>
				)}
			</Screen>
		</PlanWarning>
	);
};
