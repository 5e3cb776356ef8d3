import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Centred } from "../Centred.js";
import { Icon } from "../Icon.js";
import { Column } from "../Layout.js";
import { Text } from "../Text.js";

// Within the double-tap guard, so it costs the driver no time.
const SHOWN_MS = 300;

/** A moment between two tasks, whose forms can look alike, to show that the first is saved. */
export const SavedMark = ({ onShown }) => {
	const finish = useEffectEvent(onShown);
	// Leading on from under another screen would close that one.
	const isFocused = useIsFocused();
	useEffect(() => {
		if (!isFocused) return undefined;
		AccessibilityInfo.announceForAccessibility("Saved");
		const timer = setTimeout(() => finish(), SHOWN_MS);
		return () => clearTimeout(timer);
	}, [isFocused]);

	return (
		<Centred>
			<Column style={styles.mark}>
				<Icon name="checkmark-circle" tone="green" size={96} />
				<Text variant="title" tone="green">
					Saved
				</Text>
			</Column>
		</Centred>
	);
};

const styles = StyleSheet.create({
	mark: { alignItems: "center" },
});
