import { Badge, Badges } from "../components/Badge.js";
import { Banner } from "../components/Banner.js";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { EmptyState } from "../components/EmptyState.js";
import { Frame, List } from "../components/Screen.js";
import { DELIVERY_BADGES } from "../components/stop/DeliveryBadge.js";
import { Text } from "../components/Text.js";
import { useOutbox } from "../hooks/useOutbox.js";
import { useTransports } from "../hooks/useTransports.js";
import { countOf, formatWhen } from "../utils/words/format.js";
import { describeRecord } from "../utils/words/recordWords.js";

const Entry = ({ title, detail, failure, onRetry }) => (
	<Card>
		<Text variant="strong">{title}</Text>
		{detail ? (
			<Text variant="small" tone="muted" numberOfLines={3}>
				{detail}
			</Text>
		) : null}
		<Badges>
			<Badge {...DELIVERY_BADGES[failure ? "failed" : "pending"]} />
		</Badges>
		{failure && <Text tone="red">{failure}</Text>}
		{failure && <Button tone="blue" icon="refresh" label="Retry" onPress={onRetry} />}
	</Card>
);

export const OutboxScreen = () => {
	const { entries, counts, waitingReason, positionFailure, sendNow, retryFailed } =
		useOutbox();
	const transports = useTransports();
	const isWaiting = counts.waiting + counts.waitingPositions > 0;
	const hasPositions = counts.waitingPositions + counts.failedPositions > 0;

	const renderEntry = ({ item: { record, failure, onlyFilesLeft } }) => {
		const { title, about } = describeRecord(record, transports);
		const detail = [
			formatWhen(record.at),
			about,
			onlyFilesLeft && "Only its files are left",
		];
		return (
			<Entry
				title={title}
				detail={detail.filter(Boolean).join(" · ")}
				failure={failure}
				onRetry={() => retryFailed(record.id)}
			/>
		);
	};

	return (
		<Frame
			footer={
				isWaiting && (
					<Button
						label="Send now"
						icon="cloud-upload-outline"
						onPress={() => sendNow()}
					/>
				)
			}
		>
			<List
				data={[
					...entries.filter(entry => entry.failure),
					...entries.filter(entry => !entry.failure),
				]}
				keyExtractor={entry => entry.record.id}
				renderItem={renderEntry}
				above={
					isWaiting &&
					waitingReason && (
						<Banner
							icon="time-outline"
							title={waitingReason}
							lines={["The app keeps trying by itself."]}
						/>
					)
				}
				below={
					hasPositions && (
						<>
							{counts.failedPositions > 0 && (
								<Entry
									title={countOf(counts.failedPositions, "position")}
									failure={positionFailure}
									onRetry={() => retryFailed()}
								/>
							)}
							{counts.waitingPositions > 0 && (
								<Entry title={countOf(counts.waitingPositions, "position")} />
							)}
						</>
					)
				}
				empty={
					hasPositions ? null : (
						<EmptyState
							icon="checkmark-done"
							title="Dispatch has everything"
							hint="What you record without signal waits here until it is sent."
						/>
					)
				}
			/>
		</Frame>
	);
};
