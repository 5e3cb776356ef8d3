import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { KeyboardAvoidingView, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../context/theme.js";
import { themedStyles } from "../context/ThemeContext.js";
import { Overlay } from "../device/Overlay.js";
import { useAction } from "../hooks/useAction.js";
import { Banner } from "./Banner.js";
import { Button, SharesWidth } from "./Button.js";
import { FormScroll } from "./FormScroll.js";
import { Fill, Line } from "./Layout.js";
import { Text } from "./Text.js";

/**
 * Open for as long as it is mounted, and shown while its screen is in front. It ends with any
 * failure of `action`, and with the `next` action, which is a Button's props.
 */
export const Sheet = ({
	title,
	text,
	onClose,
	action,
	error = action?.error,
	next,
	children,
}) => {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	if (!useIsFocused()) return null;
	return (
		<SharesWidth value={false}>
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
							{text ? <Text>{text}</Text> : null}
							{children}
						</FormScroll>
						{error ? <Banner tone="red" title={error} /> : null}
						{next && <Button busy={action?.busy} {...next} />}
					</View>
				</KeyboardAvoidingView>
			</Overlay>
		</SharesWidth>
	);
};

/** Asks before `onConfirm`, and closes once that has worked. */
export const ConfirmSheet = ({ confirm, onConfirm, ...sheet }) => {
	const action = useAction();
	const onPress = () =>
		action.run(async () => {
			await onConfirm();
			sheet.onClose();
		});
	return <Sheet {...sheet} action={action} next={{ ...confirm, onPress }} />;
};

/** A Button that opens a sheet. `children` makes the sheet, given the way to close it. */
export const SheetButton = ({ startsOpen = false, children, ...button }) => {
	const [isOpen, setOpen] = useState(startsOpen);
	return (
		<>
			<Button {...button} onPress={() => setOpen(true)} />
			{isOpen && children(() => setOpen(false))}
		</>
	);
};

/** A button, with these `button` props, that asks in a ConfirmSheet before it acts. */
export const ConfirmButton = ({ button, ...sheet }) => (
	<SheetButton {...button}>
		{close => <ConfirmSheet {...sheet} onClose={close} />}
	</SheetButton>
);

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
