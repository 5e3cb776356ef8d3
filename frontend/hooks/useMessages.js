import { difference, intersection } from "es-toolkit";
import { useEffect } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { lifecycle } from "../device/lifecycle.js";
import { selectMessages, selectUnreadIds } from "../store/selectors/viewSelectors.js";
import * as messageThunks from "../store/thunks/messageThunks.js";
import { useVerbs } from "./useVerbs.js";

export const useMessageVerbs = () => useVerbs(messageThunks);

export const useUnreadCount = () => useSelector(state => selectUnreadIds(state).length);

export const useThread = () => useSelector(selectMessages);

/** Reports as read what is in view while the app is in front. Answers the unread ids that are not. */
export const useReading = idsInView => {
	const { markMessagesRead } = useMessageVerbs();
	const unreadIds = useSelector(selectUnreadIds);
	const seenIds = useSelector(
		state => intersection(selectUnreadIds(state), idsInView),
		shallowEqual,
	);

	useEffect(() => {
		if (seenIds.length === 0) return undefined;
		// If this can't be saved, the messages simply stay unread.
		const mark = () => Promise.allSettled([markMessagesRead(seenIds)]);
		if (lifecycle.isForeground()) mark();
		return lifecycle.onForeground(mark);
	}, [seenIds, markMessagesRead]);

	return difference(unreadIds, seenIds);
};
