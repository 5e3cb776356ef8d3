import { View } from "react-native";
import { themedStyles, useTint } from "../context/ThemeContext.js";
import { RADIUS, SPACE } from "../context/theme.js";
import { Tappable } from "./Tappable.js";

export const Card = ({ tone, onPress, style, ...props }) => {
	const styles = useStyles();
	const look = [styles.card, useTint(tone) ?? styles.plain, style];
	return onPress ? (
		<Tappable onPress={onPress} style={look} {...props} />
	) : (
		<View style={look} {...props} />
	);
};

const useStyles = themedStyles(({ card, line, shadow }) => ({
	card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.md },
	plain: { backgroundColor: card, borderColor: line, boxShadow: `0 4px 10px ${shadow}` },
}));
