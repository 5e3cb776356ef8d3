import { useEffect } from "react";
import { useSelector } from "react-redux";
import { lifecycle } from "../device/lifecycle.js";
import { markMessagesRead, sendMessage } from "../store/thunks/messageThunks.js";
import { selectMessages, selectUnreadIds } from "../store/selectors/viewSelectors.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { sendMessage, markMessagesRead };

export const useMessageVerbs = () => useVerbs(VERBS);

export const useUnreadCount = () => useSelector(state => selectUnreadIds(state).length);

/** The thread. Its messages count as read while it `isShown` and the app is in front. */
export const useThread = isShown => {
	const { markMessagesRead: markRead } = useMessageVerbs();
	const unread = useUnreadCount();

	useEffect(() => {
		if (!isShown || unread === 0) return undefined;
		// If this can't be saved, the messages simply stay unread.
		const mark = () => Promise.allSettled([markRead()]);
		if (lifecycle.isForeground()) mark();
		return lifecycle.onForeground(mark);
	}, [isShown, unread, markRead]);

	return useSelector(selectMessages);
};
