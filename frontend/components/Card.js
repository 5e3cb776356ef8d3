import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { RADIUS, SPACE } from "../context/theme.js";
import { Tappable } from "./Tappable.js";

export const Card = ({ tone, onPress, style, ...props }) => {
	const palette = usePalette();
	const colours = tone
		? {
				backgroundColor: palette.tones[tone].fill,
				borderColor: palette.tones[tone].border,
			}
		: {
				backgroundColor: palette.card,
				borderColor: palette.line,
				boxShadow: `0 4px 10px ${palette.shadow}`,
			};
	const look = [styles.card, colours, style];
	return onPress ? (
		<Tappable onPress={onPress} style={look} {...props} />
	) : (
		<View style={look} {...props} />
	);
};

const styles = StyleSheet.create({
	card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.md },
});
