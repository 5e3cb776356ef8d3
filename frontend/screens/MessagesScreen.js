import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { Button } from "../components/Button.js";
import { Composer } from "../components/day/Composer.js";
import { MessageBubble } from "../components/day/MessageBubble.js";
import { EmptyState } from "../components/EmptyState.js";
import { Frame, List, Scroll } from "../components/Screen.js";
import { SPACE } from "../context/theme.js";
import { useReading, useThread } from "../hooks/useMessages.js";

const renderMessage = ({ item }) => <MessageBubble message={item} />;

// Wholly in view, or too long for that, and not merely scrolled past.
const IN_VIEW = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 300 };

export const MessagesScreen = () => {
	const newestFirst = useThread().toReversed();
	const list = useRef(null);
	// The list opens on its newest message. It needs one handler for its whole life.
	const [idsInView, setIdsInView] = useState(newestFirst.slice(0, 1).map(({ id }) => id));
	const noteView = useCallback(
		view => setIdsInView(view.viewableItems.map(({ key }) => key)),
		[],
	);
	const unseenIds = useReading(useIsFocused() ? idsInView : []);

	// A message that has just come is about to count as seen, and needs no button.
	const count = newestFirst.length;
	const [settledCount, setSettledCount] = useState();
	useEffect(() => {
		const timer = setTimeout(setSettledCount, 2 * IN_VIEW.minimumViewTime, count);
		return () => clearTimeout(timer);
	}, [count]);

	const lastOwnId = newestFirst.find(({ from }) => from === "driver")?.id;
	useEffect(() => {
		list.current?.scrollToOffset({ offset: 0, animated: false });
	}, [lastOwnId]);

	const showUnseen = () =>
		list.current.scrollToIndex({
			index: newestFirst.findIndex(({ id }) => id === unseenIds.at(-1)),
			viewOffset: SPACE.lg,
		});

	return (
		<Frame
			footer={
				<>
					{unseenIds.length > 0 && settledCount === count && (
						<Button
							tone="blue"
							icon="mail-unread-outline"
							label={`Show ${unseenIds.length} unread`}
							onPress={showUnseen}
						/>
					)}
					<Composer />
				</>
			}
		>
			{count > 0 ? (
				<List
					ref={list}
					inverted
					data={newestFirst}
					renderItem={renderMessage}
					viewabilityConfig={IN_VIEW}
					onViewableItemsChanged={noteView}
					onScrollToIndexFailed={({ index, averageItemLength }) =>
						list.current.scrollToOffset({ offset: index * averageItemLength })
					}
				/>
			) : (
				<Scroll>
					<EmptyState
						icon="chatbubbles-outline"
						title="No messages yet"
						hint="Write to your dispatcher below."
					/>
				</Scroll>
			)}
		</Frame>
	);
};
