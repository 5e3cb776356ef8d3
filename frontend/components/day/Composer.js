import { useState } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { pickDocument } from "../../device/documents.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { useMessageVerbs } from "../../hooks/useMessages.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { usePosition } from "../../hooks/usePosition.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { typedText } from "../../utils/forms/formFields.js";
import { positionOf } from "../../utils/rules/fixRules.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Field, FieldError } from "../Field.js";
import { Fill, Line } from "../Layout.js";
import { Row, RowGroup } from "../Row.js";
import { Sheet } from "../Sheet.js";
import { CameraBanner, LocationBanner } from "./PermissionBanners.js";

const MESSAGE_FORM = z.object({ text: typedText });
const MOST_FILES = 5;
const ARRIVING = {
	icon: "hourglass-outline",
	label: "Adding…",
	"aria-label": "Stop adding the file",
};

export const Composer = () => {
	const { sendMessage } = useMessageVerbs();
	const { access, refreshFix } = usePosition();
	const draft = useDraft(DRAFT.message(), { text: "" });
	const form = useForm(draft, MESSAGE_FORM);
	const photos = usePhotos(draft, { most: MOST_FILES });
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);
	const [lastTried, setLastTried] = useState("attach");
	const { denied, error } = {
		attach: photos,
		send: form.errors.text ? {} : form.action,
		position: form.action,
	}[lastTried];

	const send = () => {
		if (!draft.values.text.trim() && photos.count === 0) return;
		setLastTried("send");
		form.submit(({ text }, record) => sendMessage({ ...record, text }));
	};

	const sendPosition = () =>
		form.action.run(async () => {
			setLastTried("position");
			const fix = await refreshFix({ forNow: true });
			if (!fix) throw new Error("The phone has no position yet. Try again in the open.");
			await sendMessage({ position: positionOf(fix) });
		});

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
				<Line wrap gap="sm">
					{[...draft.files, ...draft.arriving].map(file => (
						<Button
							key={file.id}
							tone="grey"
							lines={2}
							{...(file.name
								? {
										icon: "close",
										label: file.fileName,
										"aria-label": `Remove ${file.fileName}`,
									}
								: ARRIVING)}
							onPress={() => draft.removeFile(file)}
							style={SHARE_WIDTH}
						/>
					))}
				</Line>
			)}
			<Line>
				<Button
					tone="grey"
					icon="location-outline"
					label="Send my position"
					busy={lastTried === "position" && form.action.busy}
					onPress={access === "granted" ? sendPosition : () => setSheet("location")}
					style={SHARE_WIDTH}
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
			</Line>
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
					busy={lastTried === "send" && form.action.busy}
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
