import { useState } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { readStatement } from "../../../contract/proof/statement.js";
import { Banner } from "../../components/Banner.js";
import { Button, Buttons } from "../../components/Button.js";
import { FieldError } from "../../components/Field.js";
import { Column } from "../../components/Layout.js";
import { Frame, Scroll } from "../../components/Screen.js";
import { ConfirmSheet } from "../../components/Sheet.js";
import { LanguageButton } from "../../components/tasks/LanguageButton.js";
import { PhotoGrid } from "../../components/tasks/Photos.js";
import { SavedResult } from "../../components/tasks/SavedResult.js";
import { SignaturePad } from "../../components/tasks/SignaturePad.js";
import { SignerFields } from "../../components/tasks/SignerFields.js";
import { Statement } from "../../components/tasks/Statement.js";
import { WaysOut } from "../../components/tasks/TaskFrame.js";
import { SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { PAD } from "../../device/signatureImage.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useKeyboardShown } from "../../hooks/useKeyboardShown.js";
import { useReadThrough } from "../../hooks/useReadThrough.js";
import { useSignature } from "../../hooks/useSignature.js";
import { useTask } from "../../hooks/useTask.js";

// What the header and the footer take of a phone held sideways.
const BARS_HEIGHT = 190;
const SHORT_PHONE = 760;
// A narrower window that is wider than high has been shortened by a keyboard.
const LEAST_SIDEWAYS = 480;
const SHOWN_CHANGES = 3;

const useLayout = () => {
	const { width, height } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const sideways = width > height && width >= LEAST_SIDEWAYS;
	const room = width - left - right;
	const tallest = sideways ? height - BARS_HEIGHT : height * 0.4;
	const isCramped = useIsCramped();
	return {
		sideways,
		isShort: height < SHORT_PHONE,
		fieldsScroll: sideways || isCramped,
		padWidth: Math.min(sideways ? room * 0.6 : room, (tallest * PAD.width) / PAD.height),
	};
};

export const SignatureTaskScreen = () => {
	const styles = useStyles();
	const { earlier, onSaved } = useTask();
	const signature = useSignature();
	const { form, words, language, strokes, changedLines, save } = signature;
	const isTyping = useKeyboardShown();
	const version = JSON.stringify([language, signature.facts]);
	const { isUnread, scrollProps, onTextLayout, turnPage } = useReadThrough(
		version,
		isTyping,
	);
	const { sideways, isShort, fieldsScroll, padWidth } = useLayout();
	const [isAsking, setAsking] = useState(false);

	const nextStep = () => {
		if (isTyping) return { label: words.doneTyping, onPress: Keyboard.dismiss };
		if (earlier && signature.isUntouched)
			return { label: "Keep signature", onPress: onSaved };
		if (signature.isRenaming) return { label: "Correct the name", onPress: save };
		return {
			label: words.save,
			onPress: signature.isDoubtful ? () => setAsking(true) : save,
		};
	};
	const footer = (
		<Buttons gap="sm" wrap={false}>
			{!isTyping && (
				<>
					<Button
						iconOnly
						tone="grey"
						icon="refresh"
						label={words.clear}
						onPress={signature.clear}
					/>
					<LanguageButton
						label={words.language}
						language={language}
						onChange={signature.setLanguage}
					/>
				</>
			)}
			<Button {...nextStep()} />
		</Buttons>
	);

	// On a short phone, the offer of a name would push the statement out of view.
	const hasRoomForSigner = !isShort || fieldsScroll || isTyping || strokes.length > 0;
	const fields = (
		<SignerFields
			form={form}
			words={words}
			lastSigner={hasRoomForSigner && signature.lastSigner}
			isTight={!fieldsScroll && !isTyping}
			hideLabel={!fieldsScroll && isShort}
		/>
	);

	return (
		<Frame footer={footer} error={form.action.error}>
			<View style={[styles.page, sideways && styles.sideways]}>
				<Scroll key={version} {...scrollProps}>
					<Column gap="lg" onLayout={onTextLayout} style={isShort && styles.raised}>
						{changedLines && (
							<Banner
								title={words.changed}
								lines={[
									...readStatement(changedLines)
										.slice(0, SHOWN_CHANGES)
										.map(({ text }) => text),
									words.signAgain,
								]}
							/>
						)}
						<SavedResult />
						{earlier && strokes.length === 0 && (
							<PhotoGrid
								whole
								pictures={earlier.mediaIds.map(id => ({ media: { id } }))}
							/>
						)}
						<Statement
							heading={words.heading}
							lines={signature.statement}
							isTight={isShort}
						/>
					</Column>
					{fieldsScroll && fields}
					<WaysOut />
				</Scroll>
				<View style={styles.desk}>
					<Column gap="sm" style={[styles.fields, !fieldsScroll && styles.spaced]}>
						{!fieldsScroll && fields}
						<FieldError error={form.errors.strokes} />
					</Column>
					{!isTyping && (
						<View style={styles.pad}>
							<SignaturePad
								width={padWidth}
								hint={words.signHere}
								isLocked={isUnread}
								strokes={strokes}
								onStroke={signature.addStroke}
							/>
							{isUnread && (
								<View style={styles.cover}>
									<Button icon="arrow-down" label={words.readOn} onPress={turnPage} />
								</View>
							)}
						</View>
					)}
				</View>
			</View>
			{isAsking && (
				<ConfirmSheet
					title="Only a dot, and no name"
					text="This will hardly prove who took the goods. Ask for a signature or a name."
					confirm={{ label: "Save it anyway", tone: "amber" }}
					onConfirm={save}
					onClose={() => setAsking(false)}
				/>
			)}
		</Frame>
	);
};

const useStyles = themedStyles(({ card, line, scrim }) => ({
	page: { flex: 1 },
	sideways: { flexDirection: "row" },
	desk: {
		justifyContent: "center",
		borderTopWidth: 1,
		backgroundColor: card,
		borderColor: line,
	},
	fields: { paddingHorizontal: SPACE.lg },
	raised: { marginTop: -SPACE.sm },
	spaced: { paddingVertical: SPACE.sm },
	pad: { alignSelf: "center" },
	cover: {
		position: "absolute",
		inset: 0,
		justifyContent: "center",
		padding: SPACE.xl,
		backgroundColor: scrim,
	},
}));
