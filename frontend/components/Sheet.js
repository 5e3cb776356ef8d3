import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../context/theme.js";
import { themedStyles } from "../context/ThemeContext.js";
import { Overlay } from "../device/Overlay.js";
import { useAction } from "../hooks/useAction.js";
import { Banner } from "./Banner.js";
import { Button } from "./Button.js";
import { FormScroll } from "./FormScroll.js";
import { Fill, Line } from "./Layout.js";
import { Text } from "./Text.js";

/** Open for as long as it is mounted, and shown while its screen is in front. */
export const Sheet = ({ title, onClose, error, footer, children }) => {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	if (!useIsFocused()) return null;
	return (
		<Overlay label={title} onClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<Pressable
					accessible={false}
					tabIndex={-1}
					onPress={onClose}
					style={[styles.outside, { minHeight: top + SPACE.lg }]}
				/>
				<View style={[styles.sheet, { paddingBottom: Math.max(bottom, SPACE.lg) }]}>
					<FormScroll contentContainerStyle={styles.content}>
						<Line>
							<Fill>
								<Text variant="heading" role="heading">
									{title}
								</Text>
							</Fill>
							<Button
								iconOnly
								icon="close"
								label="Close"
								tone="grey"
								onPress={onClose}
								style={styles.close}
							/>
						</Line>
						{children}
					</FormScroll>
					{error ? <Banner tone="red" title={error} /> : null}
					{footer}
				</View>
			</KeyboardAvoidingView>
		</Overlay>
	);
};

/** Asks before `onConfirm`, and closes once that has worked. */
export const ConfirmSheet = ({ title, text, confirm, onConfirm, onClose, children }) => {
	const action = useAction();
	const run = () =>
		action.run(async () => {
			await onConfirm();
			onClose();
		});
	return (
		<Sheet
			title={title}
			onClose={onClose}
			error={action.error}
			footer={<Button {...confirm} busy={action.busy} onPress={run} />}
		>
			{text ? <Text>{text}</Text> : null}
			{children}
		</Sheet>
	);
};

const useStyles = themedStyles(({ scrim, card }) => ({
	scrim: { flex: 1, backgroundColor: scrim },
	outside: { flexGrow: 1 },
	sheet: {
		flexShrink: 1,
		width: "100%",
		maxWidth: 720,
		alignSelf: "center",
		gap: SPACE.lg,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		padding: SPACE.xl,
		backgroundColor: card,
	},
	content: { gap: SPACE.lg },
	close: { alignSelf: "flex-start" },
}));
