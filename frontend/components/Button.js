import { useState } from "react";
import { ActivityIndicator, Animated, Platform, StyleSheet } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { FIXED, RADIUS, SPACE, TARGET } from "../context/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { useTapGuard } from "../hooks/useTapGuard.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const PRESSED_SCALE = 0.96;

const coloursOf = ({ action, text, tones }, tone) => {
	if (!tone) return { text: FIXED.onFill, fill: action, border: action };
	// Grey words on grey would look disabled.
	return tone === "grey" ? { ...tones.grey, text } : tones[tone];
};

/**
 * Solid blue for a screen's one next action; with a `tone`, tinted for the others. With
 * `iconOnly`, the label is for screen readers.
 */
export const Button = ({
	label,
	icon,
	iconOnly,
	tone,
	busy,
	onPress,
	style,
	...props
}) => {
	const { text, fill, border } = coloursOf(usePalette(), tone);
	const showsIcon = !useIsCramped() || iconOnly;
	const { guarded, press } = useTapGuard(onPress);
	const [scale] = useState(() => new Animated.Value(1));
	const springTo = toValue => () =>
		Animated.spring(scale, {
			toValue,
			speed: 40,
			useNativeDriver: Platform.OS !== "web",
		}).start();

	return (
		<Animated.View style={[!iconOnly && styles.frame, { transform: [{ scale }] }, style]}>
			<Tappable
				aria-label={label}
				aria-busy={busy}
				disabled={guarded || busy}
				onPress={() => press()}
				onPressIn={springTo(PRESSED_SCALE)}
				onPressOut={springTo(1)}
				style={[
					styles.button,
					!iconOnly && styles.padded,
					!tone && !iconOnly && styles.main,
					{ backgroundColor: fill, borderColor: border },
				]}
				{...props}
			>
				{busy && <ActivityIndicator aria-hidden color={text} />}
				{!busy && icon && showsIcon && (
					<Icon name={icon} color={text} size={iconOnly ? 26 : 22} />
				)}
				{!iconOnly && (
					<Text variant="strong" center style={[styles.label, { color: text }]}>
						{label}
					</Text>
				)}
			</Tappable>
		</Animated.View>
	);
};

/** For buttons in a wrapping Line: they share its width. */
export const SHARE_WIDTH = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
	frame: { alignSelf: "stretch" },
	button: {
		flexDirection: "row",
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		borderRadius: RADIUS.button,
		borderWidth: 1,
	},
	padded: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
	main: { minHeight: TARGET.main },
	label: { flexShrink: 1 },
});
