import { useIsFocused } from "@react-navigation/native";
import { Composer } from "../components/day/Composer.js";
import { MessageBubble } from "../components/day/MessageBubble.js";
import { EmptyState } from "../components/EmptyState.js";
import { Frame, List, Scroll } from "../components/Screen.js";
import { useThread } from "../hooks/useMessages.js";

const renderMessage = ({ item }) => <MessageBubble message={item} />;

export const MessagesScreen = () => {
	const messages = useThread(useIsFocused());
	const newestFirst = messages.toReversed();
	return (
		<Frame footer={<Composer />}>
			{messages.length > 0 ? (
				<List inverted data={newestFirst} renderItem={renderMessage} />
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
