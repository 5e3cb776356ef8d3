import { View } from "react-native";
import { formatWhen } from "../../../contract/words/times.js";
import { TARGET } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { useFileSyncState, usePercentSent } from "../../hooks/useOutbox.js";
import { countOf } from "../../utils/words/countOf.js";
import { fileTitle } from "../../utils/words/outboxWords.js";
import { describeRecord } from "../../utils/words/recordWords.js";
import { Badge, Badges } from "../Badge.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Card } from "../Card.js";
import { Column, Fill, Line } from "../Layout.js";
import { SYNC_MARKS } from "../stop/SyncMark.js";
import { Thumbnail } from "../tasks/Picture.js";
import { Text } from "../Text.js";

const Progress = ({ id, title }) => {
	const styles = useStyles();
	const percent = usePercentSent(id);
	return (
		<>
			<Text variant="small" tone="muted">
				{percent === undefined ? "Waiting" : `${percent}% sent`}
			</Text>
			<View
				role="progressbar"
				aria-label={title}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percent ?? 0}
				style={styles.track}
			>
				<View style={[styles.bar, { width: `${percent ?? 0}%` }]} />
			</View>
		</>
	);
};

const UnsentFile = ({ file: { id, mime }, title }) => {
	const styles = useStyles();
	const syncState = useFileSyncState(id);
	if (syncState === "sent") return null;
	const { label, tone } = SYNC_MARKS[syncState];
	return (
		<Line>
			{mime?.startsWith("image/") && (
				<Thumbnail media={{ id }} label={title} style={styles.thumbnail} />
			)}
			<Fill>
				<Text numberOfLines={2}>{title}</Text>
				{syncState === "pending" ? (
					<Progress id={id} title={title} />
				) : (
					<Text variant="small" tone={tone}>
						{label}
					</Text>
				)}
			</Fill>
		</Line>
	);
};

const wordsFor = ({ record, keptWords, positions, onlyFilesLeft }, transports) => {
	if (!record) return { title: countOf(positions, "position") };
	const { title, about } = describeRecord({ ...record, keptWords }, transports);
	const detail = [
		formatWhen(record.at),
		about,
		onlyFilesLeft && "Only its files are left",
	];
	return { title, detail: detail.filter(Boolean).join(" · ") };
};

export const OutboxCard = ({ unsent, transports, onRetry, onSetAside }) => {
	const { ids, syncState, failure, record, files = [] } = unsent;
	const { title, detail } = wordsFor(unsent, transports);
	return (
		<Card>
			<Text variant="strong">{title}</Text>
			{detail ? (
				<Text variant="small" tone="muted" numberOfLines={3}>
					{detail}
				</Text>
			) : null}
			<Badges>
				<Badge {...SYNC_MARKS[syncState]} />
			</Badges>
			{files.map(file => (
				<UnsentFile key={file.id} file={file} title={fileTitle(record, file)} />
			))}
			{failure && (
				<Column>
					<Text tone={syncState === "failed" ? "red" : "muted"}>{failure}</Text>
					{syncState === "aside" && (
						<Text tone="muted">You set this aside. It stays on this phone.</Text>
					)}
					<Line wrap>
						<Button
							tone="blue"
							icon="refresh"
							label="Retry"
							onPress={() => onRetry(ids)}
							style={SHARE_WIDTH}
						/>
						{syncState === "failed" && (
							<Button
								tone="grey"
								icon="archive-outline"
								label="Set aside"
								onPress={() => onSetAside(ids)}
								style={SHARE_WIDTH}
							/>
						)}
					</Line>
				</Column>
			)}
		</Card>
	);
};

const useStyles = themedStyles(({ line, tones }) => ({
	thumbnail: { height: TARGET.least },
	track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: line },
	bar: { height: "100%", backgroundColor: tones.blue.text },
}));
