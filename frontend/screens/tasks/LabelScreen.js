import { answers } from "../../../contract/taskKinds/kinds.js";
import { REASON } from "../../../contract/vocabulary.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chips } from "../../components/Chips.js";
import { Fact } from "../../components/Fact.js";
import { Field, FieldError } from "../../components/Field.js";
import { Screen } from "../../components/Screen.js";
import { guardTap } from "../../components/tapGuard.js";
import { BlockButton } from "../../components/tasks/BlockTasks.js";
import { DraftPhotos } from "../../components/tasks/Photos.js";
import { PlanWarning } from "../../components/tasks/PlanWarning.js";
import { SavedResult } from "../../components/tasks/SavedResult.js";
import { TakeBackButton } from "../../components/tasks/TakeBack.js";
import { SectionLabel } from "../../components/Text.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { usePlannedTask } from "../../hooks/usePlannedTask.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { fateForm } from "../../utils/forms/taskForms.js";
import { REASONS } from "../../utils/words/reasons.js";

const FATES = Object.keys(REASONS.fate).map(value => ({ value, label: value }));

/** What became of one pallet, scanned or not. */
export const LabelScreen = ({ navigation, route }) => {
	const { place, stop, task, findings, isRemoved, changedTo } = usePlannedTask(route);
	const { saveResult } = useTransportVerbs();
	const finding = findings.at(-1);
	const { result } = finding ?? {};
	const hasFate = result?.blockedReason in REASONS.fate && !result.departureId;
	const draft = useDraft(DRAFT.label(place.transportId, task.id), {
		fate: hasFate ? result.blockedReason : "",
		note: (hasFate && result.note) || "",
		keptMediaIds: result?.mediaIds ?? [],
	});
	const form = useForm(draft, fateForm);
	const photos = usePhotos(draft, { keptCount: draft.values.keptMediaIds.length });

	const pickFate = fate => {
		draft.set({ fate });
		if (REASONS.fate[fate] !== REASON.missing && photos.count === 0) photos.take();
	};
	const save = () =>
		form.submit((fate, { id, files, values }) => {
			const wasThere =
				result && answers(task, result) && fate.reasonCode !== REASON.missing;
			const fields = {
				...(wasThere && { value: result?.value, entry: result?.entry }),
				...fate,
			};
			return saveResult(place, {
				id,
				taskId: task.id,
				asked: task,
				fields,
				files,
				keptMediaIds: values.keptMediaIds,
			});
		}, navigation.goBack);

	return (
		<PlanWarning place={place} isRemoved={isRemoved} changedTo={changedTo} what="label">
			<Screen
				footer={
					<Button label="Save" icon="checkmark" busy={form.action.busy} onPress={save} />
				}
				error={form.action.error}
			>
				<SavedResult stop={stop} findings={findings} />
				<Card>
					<Fact icon="barcode-outline" text={task.label && task.expectedCode} />
					<SectionLabel>What became of it?</SectionLabel>
					<Chips
						label="What became of it?"
						options={FATES}
						value={draft.values.fate}
						onChange={fate => guardTap(() => pickFate(fate))}
					/>
					<FieldError error={form.errors.fate} />
					<Field label="Note (optional)" multiline {...form.field("note")} />
					<DraftPhotos draft={draft} photos={photos} takeLabel="Add photo" />
				</Card>
				{finding ? (
					<TakeBackButton
						label={result.blockedReason ? "Take back" : "Remove this scan"}
						place={place}
						finding={finding}
					/>
				) : (
					<BlockButton place={place} task={task} onSaved={navigation.goBack} />
				)}
			</Screen>
		</PlanWarning>
	);
};
