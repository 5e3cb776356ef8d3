import { createContext, useContext, useState } from "react";
import { ActivityIndicator, Animated, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";
import { themedStyles, useInk, useTint } from "../context/ThemeContext.js";
import { RADIUS, SPACE, TARGET } from "../context/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { guardTap } from "./tapGuard.js";
import { Icon } from "./Icon.js";
import { Line } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const PRESSED_SCALE = 0.96;

/** True within Buttons. A sheet resets it for its own. */
export const SharesWidth = createContext(false);

const inkFor = tone => {
	if (!tone) return "onFill";
	// Grey words on grey would look disabled.
	return tone === "grey" ? undefined : tone;
};

/**
 * Solid blue for a screen's one next action; with a `tone`, tinted for the others. With
 * `iconOnly`, the label is for screen readers.
 */
export const Button = ({
	label,
	icon,
	lines,
	iconOnly,
	tone,
	busy,
	onPress,
	style,
	"aria-label": spokenLabel,
}) => {
	const styles = useStyles();
	const tint = useTint(tone) ?? styles.solid;
	const ink = inkFor(tone);
	const { color } = useInk(ink);
	const frame = useContext(SharesWidth) ? styles.shared : styles.alone;
	const showsIcon = !useIsCramped() || iconOnly;
	// The same function each time, so that a new `onPress` redraws nothing.
	const press = useLatestCallback(() => guardTap(onPress));
	const [scale] = useState(() => new Animated.Value(1));
	const springTo = toValue => () =>
		Animated.spring(scale, {
			toValue,
			speed: 40,
			useNativeDriver: Platform.OS !== "web",
		}).start();

	return (
		<Animated.View style={[!iconOnly && frame, { transform: [{ scale }] }, style]}>
			<Tappable
				aria-label={spokenLabel ?? label}
				aria-busy={busy}
				disabled={busy}
				onPress={press}
				onPressIn={springTo(PRESSED_SCALE)}
				onPressOut={springTo(1)}
				style={[
					styles.button,
					!iconOnly && styles.padded,
					!tone && !iconOnly && styles.main,
					tint,
				]}
			>
				{busy && <ActivityIndicator aria-hidden color={color} />}
				{!busy && icon && showsIcon && (
					<Icon name={icon} tone={ink} size={iconOnly ? 26 : 22} />
				)}
				{!iconOnly && (
					<Text
						variant="strong"
						tone={ink}
						center
						numberOfLines={lines}
						style={styles.label}
					>
						{label}
					</Text>
				)}
			</Tappable>
		</Animated.View>
	);
};

/** Buttons side by side, which share the width. With large text they go below each other. */
export const Buttons = props => (
	<SharesWidth value={true}>
		<Line wrap {...props} />
	</SharesWidth>
);

const useStyles = themedStyles(({ action }) => ({
	alone: { alignSelf: "stretch" },
	shared: { alignSelf: "stretch", flexGrow: 1, flexShrink: 1 },
	button: {
		flexDirection: "row",
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		borderRadius: RADIUS.button,
		borderWidth: 1,
	},
	solid: { backgroundColor: action, borderColor: action },
	padded: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
	main: { minHeight: TARGET.main },
	label: { flexShrink: 1 },
}));
