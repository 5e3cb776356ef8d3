import { StyleSheet } from "react-native";
import { Icon } from "./Icon.js";
import { Column, Fill, Line } from "./Layout.js";
import { Text } from "./Text.js";

/** A line of a card, after its icon. Shows nothing without text. */
export const Fact = ({ icon, tone, text, lines }) =>
	text ? (
		<Line style={styles.fact}>
			<Icon name={icon} tone={tone ?? "muted"} />
			<Fill>
				<Text tone={tone} numberOfLines={lines}>
					{text}
				</Text>
			</Fill>
		</Line>
	) : null;

export const Figure = ({ label, value, variant = "figure" }) => (
	<Column gap="xs" style={styles.figure}>
		<Text variant="label" tone="muted">
			{label}
		</Text>
		<Text variant={variant}>{value}</Text>
	</Column>
);

const styles = StyleSheet.create({
	fact: { alignItems: "flex-start" },
	figure: { flexGrow: 1, flexShrink: 1 },
});
