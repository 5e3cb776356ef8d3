import { isOpen } from "../../../contract/rules/results.js";
import { taskTitle } from "../../../contract/words/results.js";
import { Button, SHARE_WIDTH } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Line } from "../../components/Layout.js";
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
			draft.submit(record => {
				if (record.files.length + record.values.keptMediaIds.length === 0)
					throw new Error("Take a photo first.");
				return save({}, record);
			}, then),
		);
	const photos = usePhotos(draft, {
		keptCount: keptMediaIds.length,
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
			<Line wrap gap="sm">
				{!photos.isFull && (
					<Button
						tone="blue"
						label="Take another"
						onPress={photos.take}
						style={SHARE_WIDTH}
					/>
				)}
				<Button
					label={`${isUnchanged ? "Keep" : "Save"} ${countOf(count, "photo")}`}
					busy={action.busy}
					onPress={() => savePhotos(onSaved)}
					style={SHARE_WIDTH}
				/>
			</Line>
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
			{below}
		</Screen>
	);
};
