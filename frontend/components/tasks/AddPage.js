import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { SPACE } from "../../context/theme.js";
import { Icon } from "../Icon.js";
import { guardTap } from "../tapGuard.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";

/** The way back to a photo that has just saved itself. In the header, it takes no room from the next task. */
export const AddPage = ({ onPress }) => {
	const navigation = useNavigation();
	const press = useLatestCallback(() => guardTap(onPress));
	useEffect(() => {
		const headerRight = () => (
			<Tappable aria-label="Add page" onPress={press} style={styles.button}>
				<Icon name="camera-outline" tone="blue" />
				<Text variant="strong" tone="blue" maxFontSizeMultiplier={1.2}>
					Add page
				</Text>
			</Tappable>
		);
		navigation.setOptions({ headerRight });
		return () => navigation.setOptions({ headerRight: undefined });
	}, [navigation, press]);
	return null;
};

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		paddingHorizontal: SPACE.md,
	},
});
