import { Banner } from "../components/Banner.js";
import { Button } from "../components/Button.js";
import { OutboxCard } from "../components/day/OutboxCard.js";
import { EmptyState } from "../components/EmptyState.js";
import { Frame, List } from "../components/Screen.js";
import { useOutbox } from "../hooks/useOutbox.js";
import { useTransports } from "../hooks/useTransports.js";

export const OutboxScreen = () => {
	const { unsent, waitingReason, sendNow, retryFailed, setAside } = useOutbox();
	const transports = useTransports();
	const [failed, waiting, aside] = ["failed", "pending", "aside"].map(syncState =>
		unsent.filter(one => one.syncState === syncState),
	);

	// Retry all sends what waits too.
	const footer =
		failed.length > 1 ? (
			<Button label="Retry all" icon="refresh" onPress={() => retryFailed()} />
		) : (
			waiting.length > 0 && (
				<Button label="Send now" icon="cloud-upload-outline" onPress={() => sendNow()} />
			)
		);

	return (
		<Frame footer={footer}>
			<List
				data={[...failed, ...waiting, ...aside]}
				keyExtractor={one => one.record?.id ?? one.syncState}
				renderItem={({ item }) => (
					<OutboxCard
						unsent={item}
						transports={transports}
						onRetry={retryFailed}
						onSetAside={setAside}
					/>
				)}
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
