import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "../context/theme.js";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { Icon } from "./Icon.js";
import { Fill, Line } from "./Layout.js";
import { Text } from "./Text.js";

const ICONS = {
	amber: "warning-outline",
	red: "alert-circle-outline",
	green: "checkmark-circle",
	blue: "information-circle-outline",
	grey: "information-circle-outline",
};

/** A notice that stays until its cause has gone. `action` is a Button's props. */
export const Banner = ({
	tone = "amber",
	icon = ICONS[tone],
	title,
	lines = [],
	action,
}) => {
	useEffect(() => {
		// iOS has no live regions.
		if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(title);
	}, [title]);

	return (
		<Card tone={tone} role="alert" aria-live="polite" style={styles.banner}>
			<Line style={styles.words}>
				<Icon name={icon} tone={tone} size={24} />
				<Fill>
					<Text variant="strong" tone={tone}>
						{title}
					</Text>
					{lines.filter(Boolean).map((line, index) => (
						<Text key={index} variant="small">
							{line}
						</Text>
					))}
				</Fill>
			</Line>
			{action && <Button tone={tone} {...action} />}
		</Card>
	);
};

const styles = StyleSheet.create({
	banner: { borderRadius: RADIUS.button, padding: SPACE.md },
	words: { alignItems: "flex-start" },
});
