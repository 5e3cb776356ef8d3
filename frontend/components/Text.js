import { StyleSheet, Text as NativeText } from "react-native";
import { useInk } from "../context/ThemeContext.js";
import { TYPE } from "../context/theme.js";

const LARGEST_SCALE = 2;

export const Text = ({ variant = "body", tone, center, style, ...props }) => (
	<NativeText
		maxFontSizeMultiplier={LARGEST_SCALE}
		style={[styles[variant], useInk(tone), center && styles.center, style]}
		{...props}
	/>
);

export const Detail = props => <Text variant="small" tone="muted" {...props} />;

export const SectionLabel = props => (
	<Text variant="label" tone="muted" role="heading" {...props} />
);

const styles = StyleSheet.create({ ...TYPE, center: { textAlign: "center" } });
