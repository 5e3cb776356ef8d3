import { StyleSheet } from "react-native";
import { SPACE } from "../context/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { Badge } from "./Badge.js";
import { Card } from "./Card.js";
import { IconTile } from "./Icon.js";
import { Line } from "./Layout.js";
import { Text } from "./Text.js";

export const TileGrid = props => <Line wrap style={styles.grid} {...props} />;

/** Two to a row, or one when the text is large. `badge` is a Badge's props. */
export const Tile = ({ label, icon, tone, badge, selected, ...card }) => {
	const isCramped = useIsCramped();
	return (
		<Card
			tone={selected ? tone : undefined}
			aria-label={badge ? `${label}, ${badge.label}` : label}
			style={[styles.tile, isCramped && styles.wide]}
			{...card}
		>
			<Text variant="strong">{label}</Text>
			<Line wrap spread gap="xs">
				<IconTile name={icon} tone={tone} />
				{badge && <Badge {...badge} />}
			</Line>
		</Card>
	);
};

const styles = StyleSheet.create({
	grid: { alignItems: "stretch" },
	// Reversed, so that the name is read before the badge.
	tile: {
		flexDirection: "column-reverse",
		justifyContent: "flex-end",
		flexGrow: 1,
		flexBasis: "45%",
		gap: SPACE.sm,
		padding: SPACE.md,
	},
	wide: { flexBasis: "100%" },
});
