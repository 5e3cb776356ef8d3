import { isOpen } from "../../../contract/rules/results.js";
import { taskTitle } from "../../../contract/words/results.js";
import { Button, Buttons } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { DraftPhotos } from "../../components/tasks/Photos.js";
import { TaskFrame } from "../../components/tasks/TaskFrame.js";
import { useAction } from "../../hooks/useAction.js";
import { useDraft } from "../../hooks/useDraft.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { useTask } from "../../hooks/useTask.js";
import { countOf } from "../../utils/words/countOf.js";

export const PhotoTaskScreen = ({ addsPage }) => {
	const { task, earlier, draftKey, save, onSaved } = useTask();
	const draft = useDraft(draftKey, { keptMediaIds: earlier?.mediaIds ?? [] });
	const action = useAction();
	const savePhotos = then =>
		action.run(() =>
			draft.submit(({ id, files, values: { keptMediaIds } }) => {
				if (files.length + keptMediaIds.length === 0)
					throw new Error("Take a photo first.");
				return save({ id, files, keptMediaIds });
			}, then),
		);
	const photos = usePhotos(draft, {
		startAtOnce: isOpen(task) || addsPage,
		// The first photo leads on. Who adds a second may well have a third.
		onTaken: () => savePhotos(() => onSaved({ stays: Boolean(earlier) })),
	});
	const { count } = photos;
	const isUnchanged = earlier && !draft.isStarted;

	const footer =
		count === 0 ? (
			<Button label="Take photo" icon="camera-outline" onPress={photos.take} />
		) : (
			<Buttons gap="sm">
				{!photos.isFull && (
					<Button tone="blue" label="Take another" onPress={photos.take} />
				)}
				<Button
					label={`${isUnchanged ? "Keep" : "Save"} ${countOf(count, "photo")}`}
					busy={action.busy}
					onPress={() => savePhotos(onSaved)}
				/>
			</Buttons>
		);

	return (
		<TaskFrame action={action} footer={footer}>
			{count === 0 && !photos.denied && (
				<EmptyState
					icon="camera-outline"
					title={taskTitle(task)}
					hint="Take one photo or several."
				/>
			)}
			<DraftPhotos
				photos={photos}
				withoutCamera="Or choose a photo from the gallery, or mark the task as blocked."
			/>
			{!photos.isFull && (
				<Button
					tone="grey"
					icon="images-outline"
					label="Choose from gallery"
					onPress={photos.pick}
				/>
			)}
		</TaskFrame>
	);
};
