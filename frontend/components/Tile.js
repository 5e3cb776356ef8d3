import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACE } from "../context/theme.js";
import { Badge } from "./Badge.js";
import { Card } from "./Card.js";
import { IconTile } from "./Icon.js";
import { Line } from "./Layout.js";
import { Text } from "./Text.js";

const WIDTH_FOR_TWO = 300;

export const TileGrid = props => <Line wrap style={styles.grid} {...props} />;

/** Two to a row, or one when the text is large. `badge` is a Badge's props. */
export const Tile = ({ label, icon, tone, badge, selected, ...card }) => {
	const { width, fontScale } = useWindowDimensions();
	return (
		<Card
			tone={selected ? tone : undefined}
			aria-label={badge ? `${label}, ${badge.label}` : label}
			style={[styles.tile, width / fontScale < WIDTH_FOR_TWO && styles.wide]}
			{...card}
		>
			<Line wrap spread gap="xs">
				<IconTile name={icon} tone={tone} />
				{badge && <Badge {...badge} />}
			</Line>
			<Text variant="strong">{label}</Text>
		</Card>
	);
};

const styles = StyleSheet.create({
	grid: { alignItems: "stretch" },
	tile: { flexGrow: 1, flexBasis: "45%", gap: SPACE.sm, padding: SPACE.md },
	wide: { flexBasis: "100%" },
});
