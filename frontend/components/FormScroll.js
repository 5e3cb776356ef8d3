import { useImperativeHandle, useRef } from "react";
import { Platform, ScrollView, TextInput } from "react-native";
import { SPACE } from "../context/theme.js";

// A list that holds only text must still be reachable by keyboard, to scroll it.
export const SCROLLING = { keyboardShouldPersistTaps: "handled", tabIndex: 0 };

/** Keeps the field in use in view as the keyboard takes its room. Only iOS needs the help. */
export const FormScroll = ({ ref, onLayout, onScroll, ...props }) => {
	const scroll = useRef(null);
	const content = useRef(null);
	const offset = useRef(0);
	useImperativeHandle(ref, () => scroll.current, []);

	const showField = ({ nativeEvent: { layout } }) =>
		TextInput.State.currentlyFocusedInput()?.measureLayout(
			content.current,
			(_left, top, _width, height) => {
				const y = Math.min(top, top + height + SPACE.lg - layout.height);
				if (y > offset.current) scroll.current?.scrollTo({ y });
			},
			// The field is somewhere else, as in a footer.
			() => {},
		);
	const handleLayout = event => {
		showField(event);
		onLayout?.(event);
	};
	const handleScroll = event => {
		offset.current = event.nativeEvent.contentOffset.y;
		onScroll?.(event);
	};

	const isIos = Platform.OS === "ios";
	return (
		<ScrollView
			{...SCROLLING}
			ref={scroll}
			innerViewRef={content}
			onLayout={isIos ? handleLayout : onLayout}
			onScroll={isIos ? handleScroll : onScroll}
			{...props}
		/>
	);
};
