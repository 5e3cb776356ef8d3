import { StyleSheet } from "react-native";
import { formatWhen } from "../../../contract/words/times.js";
import { SPACE } from "../../context/theme.js";
import { openMaps } from "../../device/links.js";
import { useAction } from "../../hooks/useAction.js";
import { useFileVerbs } from "../../hooks/useFiles.js";
import { attachmentsOf } from "../../utils/rules/downloadRules.js";
import { Badges } from "../Badge.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { FieldError } from "../Field.js";
import { SyncMark } from "../stop/SyncMark.js";
import { Thumbnail } from "../tasks/Picture.js";
import { Detail, Text } from "../Text.js";

const SHOWN_IN_APP = /^image\/(jpeg|png|gif|webp)$/;

const Attachment = ({ attachment }) => {
	const { openAttachment } = useFileVerbs();
	const action = useAction();
	const { id, remoteUrl, name = "File", mime } = attachment;
	if (SHOWN_IN_APP.test(mime))
		return <Thumbnail media={{ id, remoteUrl }} label={name} style={styles.picture} />;
	return (
		<>
			<Button
				tone="grey"
				icon="document-outline"
				label={name}
				busy={action.busy}
				onPress={() => action.run(() => openAttachment(attachment))}
			/>
			<FieldError error={action.error} />
		</>
	);
};

export const MessageBubble = ({ message }) => {
	const { id, text, position, sentAt } = message;
	const isOwn = message.from === "driver";
	return (
		<Card tone={isOwn ? "blue" : undefined} style={[styles.bubble, isOwn && styles.own]}>
			{text ? <Text selectable>{text}</Text> : null}
			{attachmentsOf(message).map(attachment => (
				<Attachment key={attachment.id} attachment={attachment} />
			))}
			{position && (
				<Button
					tone="grey"
					icon="location-outline"
					label={`${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`}
					onPress={() => openMaps(position)}
				/>
			)}
			<Badges>
				<Detail>
					{isOwn ? "You" : "Dispatch"} · {formatWhen(sentAt)}
				</Detail>
				{isOwn && <SyncMark recordId={id} />}
			</Badges>
		</Card>
	);
};

const styles = StyleSheet.create({
	bubble: { alignSelf: "flex-start", maxWidth: "88%", gap: SPACE.sm, padding: SPACE.md },
	own: { alignSelf: "flex-end" },
	picture: { width: 220, maxWidth: "100%" },
});
