import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "../context/theme.js";

/** Anything that can be tapped: large enough for a glove, and it shows the press. */
export const Tappable = ({ style, ...props }) => (
	<Pressable
		role="button"
		style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
		{...props}
	/>
);

const styles = StyleSheet.create({
	target: { minHeight: TARGET.least, minWidth: TARGET.least },
	pressed: { opacity: 0.65 },
});
