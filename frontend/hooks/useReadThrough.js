import { useRef, useState } from "react";

// Rounding, and the gap under the last line.
const SLACK = 4;
// A page keeps its last line in view.
const PAGE = 0.8;

/**
 * Whether a text at the top of a scroll view has been on screen to its end. A new `version`
 * must be read anew, so give the scroll view that as its key. As the keyboard comes and goes,
 * the view is taller for an instant, so nothing counts as read while `isTyping`.
 */
export const useReadThrough = (version, isTyping) => {
	const scroll = useRef(null);
	const sizes = useRef({});
	const [unread, setUnread] = useState();

	const measure = changed => {
		const before =
			sizes.current.version === version ? sizes.current : { top: 0, version };
		const { top, view, end } = (sizes.current = { ...before, ...changed });
		if (!view || !end) return;
		// Once read, it stays so, though a fold opens or the keyboard comes.
		sizes.current.isRead ||= !isTyping && top + view + SLACK >= end;
		setUnread(sizes.current.isRead ? undefined : version);
	};

	return {
		isUnread: unread === version,
		scrollProps: {
			ref: scroll,
			scrollEventThrottle: 16,
			persistentScrollbar: true,
			onLayout: ({ nativeEvent }) => measure({ view: nativeEvent.layout.height }),
			onScroll: ({ nativeEvent }) => measure({ top: nativeEvent.contentOffset.y }),
		},
		onTextLayout: ({ nativeEvent: { layout } }) =>
			measure({ end: layout.y + layout.height }),
		turnPage: () =>
			scroll.current.scrollTo({ y: sizes.current.top + PAGE * sizes.current.view }),
	};
};
