import { isOpen } from "../../../contract/rules/results.js";
import { taskTitle } from "../../../contract/words/results.js";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
import { DraftPhotos } from "../../components/tasks/Photos.js";
import { useAction } from "../../hooks/useAction.js";
import { useDraft } from "../../hooks/useDraft.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { countOf } from "../../utils/words/countOf.js";

export const PhotoTaskScreen = ({
	task,
	earlier,
	addsPage,
	draftKey,
	save,
	onSaved,
	above,
	below,
}) => {
	const draft = useDraft(draftKey, { keptMediaIds: earlier?.mediaIds ?? [] });
	const { keptMediaIds } = draft.values;
	const action = useAction();
	const savePhotos = then =>
		action.run(() =>
			draft.submit(({ id, files, values }) => {
				if (files.length + values.keptMediaIds.length === 0)
					throw new Error("Take a photo first.");
				return save({ id, files, keptMediaIds: values.keptMediaIds });
			}, then),
		);
	const photos = usePhotos(draft, {
		keptCount: keptMediaIds.length,
		startAtOnce: isOpen(task) || addsPage,
		// The first photo leads on. Who adds a second may well have a third.
		onTaken: () => savePhotos(() => onSaved({ stays: Boolean(earlier), hasPages: true })),
	});
	const { count } = photos;
	const isUnchanged = earlier && !draft.isStarted;

	const footer =
		count === 0 ? (
			<Button label="Take photo" icon="camera-outline" onPress={photos.take} />
		) : (
			<Button
				label={`${isUnchanged ? "Keep" : "Save"} ${countOf(count, "photo")}`}
				icon="checkmark"
				busy={action.busy}
				onPress={() => savePhotos(onSaved)}
			/>
		);

	return (
		<Screen footer={footer} error={action.error}>
			{above}
			{count === 0 && !photos.denied && (
				<EmptyState
					icon="camera-outline"
					title={taskTitle(task)}
					hint="Take one photo or several."
				/>
			)}
			<DraftPhotos
				draft={draft}
				photos={photos}
				takeLabel={count > 0 && "Take another"}
				withoutCamera="Or choose a photo from the gallery, or mark the task as blocked."
			/>
			{count === 0 && (
				<Button
					tone="grey"
					icon="images-outline"
					label="Choose from gallery"
					onPress={photos.pick}
				/>
			)}
			{below}
		</Screen>
	);
};
