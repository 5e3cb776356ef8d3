import { View } from "react-native";
import { dotted } from "../../../contract/words/results.js";
import { formatWhen } from "../../../contract/words/times.js";
import { TARGET } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import {
	useFileSyncState,
	useOutboxVerbs,
	usePercentSent,
} from "../../hooks/useOutbox.js";
import { useTransports } from "../../hooks/useTransports.js";
import { countOf } from "../../utils/words/countOf.js";
import { fileTitle } from "../../utils/words/outboxWords.js";
import { describeRecord } from "../../utils/words/recordWords.js";
import { Badge, Badges } from "../Badge.js";
import { Button, Buttons } from "../Button.js";
import { Card } from "../Card.js";
import { Column, Fill, Line } from "../Layout.js";
import { SYNC_MARKS } from "../stop/SyncMark.js";
import { Thumbnail } from "../tasks/Picture.js";
import { Detail, Text } from "../Text.js";

const Progress = ({ id, title }) => {
	const styles = useStyles();
	const percent = usePercentSent(id);
	return (
		<>
			<Detail>{percent === undefined ? "Waiting" : `${percent}% sent`}</Detail>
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
					<Detail tone={tone}>{label}</Detail>
				)}
			</Fill>
		</Line>
	);
};

const RecordTitle = ({ record }) => {
	const { title, about } = describeRecord(record, useTransports());
	const filesLeft = record.state === "sent" && "Only its files are left";
	return (
		<>
			<Text variant="strong">{title}</Text>
			<Detail numberOfLines={3}>{dotted(formatWhen(record.at), about, filesLeft)}</Detail>
		</>
	);
};

export const OutboxCard = ({
	unsent: { ids, syncState, failure, record, positions },
}) => {
	const { retryFailed, setAside } = useOutboxVerbs();
	return (
		<Card>
			{record ? (
				<RecordTitle record={record} />
			) : (
				<Text variant="strong">{countOf(positions, "position")}</Text>
			)}
			<Badges>
				<Badge {...SYNC_MARKS[syncState]} />
			</Badges>
			{record?.files.map(file => (
				<UnsentFile key={file.id} file={file} title={fileTitle(record, file)} />
			))}
			{failure && (
				<Column>
					<Text tone={syncState === "failed" ? "red" : "muted"}>{failure}</Text>
					{syncState === "aside" && (
						<Text tone="muted">You set this aside. It stays on this phone.</Text>
					)}
					<Buttons>
						<Button
							tone="blue"
							icon="refresh"
							label="Retry"
							onPress={() => retryFailed(ids)}
						/>
						{syncState === "failed" && (
							<Button
								tone="grey"
								icon="archive-outline"
								label="Set aside"
								onPress={() => setAside(ids)}
							/>
						)}
					</Buttons>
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
