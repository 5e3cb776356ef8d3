import { useState } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { pickDocument } from "../../device/documents.js";
import { useAction } from "../../hooks/useAction.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { useMessageVerbs } from "../../hooks/useMessages.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { usePosition } from "../../hooks/usePosition.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { typedText } from "../../utils/forms/formFields.js";
import { positionOf } from "../../utils/rules/fixRules.js";
import { Button, Buttons } from "../Button.js";
import { Field, FieldError } from "../Field.js";
import { Fill, Line } from "../Layout.js";
import { Row, RowGroup } from "../Row.js";
import { Sheet } from "../Sheet.js";
import { CameraBanner, LocationBanner } from "./PermissionBanners.js";

const MESSAGE_FORM = z.object({ text: typedText });
const MOST_FILES = 5;

const AttachedFile = ({ file: { name, fileName }, onRemove }) => (
	<Button
		tone="grey"
		lines={2}
		icon={name ? "close" : "hourglass-outline"}
		label={name ? fileName : "Adding…"}
		aria-label={name ? `Remove ${fileName}` : "Stop adding the file"}
		onPress={onRemove}
	/>
);

export const Composer = () => {
	const { sendMessage } = useMessageVerbs();
	const { access, refreshFix } = usePosition();
	const draft = useDraft(DRAFT.message(), { text: "" });
	const form = useForm(draft, MESSAGE_FORM);
	const photos = usePhotos(draft, { most: MOST_FILES });
	const locating = useAction();
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);
	const [lastTried, setLastTried] = useState("attach");
	const { denied, error } = {
		attach: photos,
		send: form.errors.text ? {} : form.action,
		position: locating,
	}[lastTried];

	const send = () => {
		if (!draft.values.text.trim() && photos.count === 0) return;
		setLastTried("send");
		form.submit(({ text }, record) => sendMessage({ ...record, text }));
	};

	const sendPosition = async () => {
		setLastTried("position");
		const fix = await refreshFix({ forNow: true });
		if (fix) return sendMessage({ position: positionOf(fix) });
		// Something else may have been tried during the wait.
		setLastTried("position");
		throw new Error("The phone has no position yet. Try again in the open.");
	};

	const sources = [
		["camera-outline", "Take photo", photos.take],
		["images-outline", "Choose from gallery", photos.pick],
		["document-outline", "Choose file", () => draft.addFile(pickDocument)],
	];
	const closeAnd = attach => () => {
		setLastTried("attach");
		close();
		attach();
	};

	return (
		<>
			{denied && (
				<CameraBanner instead="You can still attach a photo from the gallery." />
			)}
			<FieldError error={error} />
			{photos.count > 0 && (
				<Buttons gap="sm">
					{[...draft.files, ...draft.arriving].map(file => (
						<AttachedFile
							key={file.id}
							file={file}
							onRemove={() => draft.removeFile(file)}
						/>
					))}
				</Buttons>
			)}
			<Buttons wrap={false}>
				<Button
					tone="grey"
					icon="location-outline"
					label="Send my position"
					busy={locating.busy}
					onPress={() =>
						access === "granted" ? locating.run(sendPosition) : setSheet("location")
					}
				/>
				{!photos.isFull && (
					<Button
						iconOnly
						tone="grey"
						icon="attach"
						label="Attach"
						onPress={() => setSheet("attach")}
					/>
				)}
			</Buttons>
			<Line style={styles.typing}>
				<Fill>
					<Field
						hideLabel
						multiline
						label="Message"
						placeholder="Message"
						{...form.field("text")}
					/>
				</Fill>
				<Button
					iconOnly
					icon="send"
					label="Send"
					busy={form.action.busy}
					onPress={send}
				/>
			</Line>
			{sheet === "attach" && (
				<Sheet title="Attach" onClose={close}>
					<RowGroup>
						{sources.map(([icon, title, attach]) => (
							<Row key={title} icon={icon} title={title} onPress={closeAnd(attach)} />
						))}
					</RowGroup>
				</Sheet>
			)}
			{sheet === "location" && access !== "granted" && (
				<Sheet title="Send my position" onClose={close}>
					<LocationBanner effect="Without it, your position can't be sent." />
				</Sheet>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	typing: { alignItems: "flex-end" },
});
