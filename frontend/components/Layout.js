import { mapValues } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../context/theme.js";

export const Column = ({ gap = "md", style, ...props }) => (
	<View style={[gaps[gap], style]} {...props} />
);

/** With `wrap`, what does not fit beside the rest goes below it, as with large text. */
export const Line = ({ gap = "md", wrap, spread, style, ...props }) => (
	<View
		style={[styles.line, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
		{...props}
	/>
);

/** The part of a Line that takes the remaining width. */
export const Fill = ({ style, ...props }) => (
	<View style={[styles.fill, style]} {...props} />
);

const gaps = StyleSheet.create(mapValues(SPACE, gap => ({ gap })));

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
	fill: { flex: 1, minWidth: 0, gap: 2 },
});
