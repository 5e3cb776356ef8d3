import { useEffect, useRef } from "react";
import { InteractionManager, View } from "react-native";

const FRAME_MS = 16;

// With no deadline, a list adds rows only when the browser calls itself idle. After a
// scroll that can take seconds, and the list seems to end early.
InteractionManager.setDeadline(FRAME_MS);

/**
 * In a browser, `onLayout` tells of a new size but not of a move. FlatList would keep its
 * rows' old places, and then draw rows far beyond the screen.
 */
export const ListCell = ({ onLayout, onFocusCapture, style, children }) => {
	const cell = useRef(null);
	useEffect(() => {
		const { offsetParent, offsetTop: y, offsetHeight: height } = cell.current;
		// The rows of a covered screen have no place.
		if (offsetParent) onLayout({ nativeEvent: { layout: { y, height } } });
	});
	return (
		<View ref={cell} onLayout={onLayout} onFocusCapture={onFocusCapture} style={style}>
			{children}
		</View>
	);
};
