import { Banner } from "../components/Banner.js";
import { OutboxCard } from "../components/day/OutboxCard.js";
import { EmptyState } from "../components/EmptyState.js";
import { Frame, List } from "../components/Screen.js";
import { useOutbox, useOutboxVerbs } from "../hooks/useOutbox.js";

export const OutboxScreen = () => {
	const { unsent, waitingReason } = useOutbox();
	const { sendNow, retryFailed } = useOutboxVerbs();
	const [failed, waiting, aside] = ["failed", "pending", "aside"].map(syncState =>
		unsent.filter(one => one.syncState === syncState),
	);

	const retryAll = { label: "Retry all", icon: "refresh", onPress: () => retryFailed() };
	const send = { label: "Send now", icon: "cloud-upload-outline", onPress: sendNow };

	// Retry all sends what waits too.
	return (
		<Frame next={failed.length > 1 ? retryAll : waiting.length > 0 && send}>
			<List
				data={[...failed, ...waiting, ...aside]}
				keyExtractor={one => one.record?.id ?? one.syncState}
				renderItem={({ item }) => <OutboxCard unsent={item} />}
				above={
					waiting.length > 0 &&
					waitingReason && (
						<Banner
							icon="time-outline"
							title={waitingReason}
							lines={["The app keeps trying by itself."]}
						/>
					)
				}
				empty={
					<EmptyState
						icon="checkmark-done"
						title="Dispatch has everything"
						hint="What you record without signal waits here until it is sent."
					/>
				}
			/>
		</Frame>
	);
};
