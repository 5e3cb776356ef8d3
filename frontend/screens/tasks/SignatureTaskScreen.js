import { useState } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { readStatement } from "../../../contract/proof/statement.js";
import { Banner } from "../../components/Banner.js";
import { Button, SHARE_WIDTH } from "../../components/Button.js";
import { Field, FieldError } from "../../components/Field.js";
import { Column, Line } from "../../components/Layout.js";
import { Frame, Scroll } from "../../components/Screen.js";
import { ConfirmSheet } from "../../components/Sheet.js";
import { PhotoGrid } from "../../components/tasks/Photos.js";
import { PAD, SignaturePad } from "../../components/tasks/SignaturePad.js";
import { Statement } from "../../components/tasks/Statement.js";
import { SPACE, TARGET } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { exportSignature } from "../../device/signatureImage.js";
import { useFileVerbs } from "../../hooks/useFiles.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useKeyboardShown } from "../../hooks/useKeyboardShown.js";
import { useSignature } from "../../hooks/useSignature.js";

// What the header and the footer take of a phone held sideways.
const BARS_HEIGHT = 190;
// A stroke that starts nearer to the edge is Android's back gesture.
const EDGE = 40;
const SHORT_PHONE = 760;
const SHORTEST_PHONE = 700;
// A narrower window that is wider than high has been shortened by a keyboard.
const LEAST_SIDEWAYS = 480;
const SHOWN_CHANGES = 3;

const useLayout = () => {
	const { width, height } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const sideways = width > height && width >= LEAST_SIDEWAYS;
	const room = width - left - right - 2 * EDGE;
	const tallest = sideways ? height - BARS_HEIGHT : height * 0.3;
	const isCramped = useIsCramped();
	return {
		sideways,
		isShort: height < SHORT_PHONE,
		isShortest: height < SHORTEST_PHONE,
		fieldsScroll: sideways || isCramped,
		padWidth: Math.min(sideways ? room * 0.6 : room, (tallest * PAD.width) / PAD.height),
	};
};

export const SignatureTaskScreen = ({ save, onSaved, above, below, ...task }) => {
	const styles = useStyles();
	const { keepFile } = useFileVerbs();
	const {
		form,
		statement,
		strokes,
		changedLines,
		isUntouched,
		isDoubtful,
		addStroke,
		clear,
	} = useSignature(task);
	const { sideways, isShort, isShortest, fieldsScroll, padWidth } = useLayout();
	const isTyping = useKeyboardShown();
	const [isAsking, setAsking] = useState(false);
	const { earlier } = task;

	const saveSignature = () =>
		form.submit(async ({ signerName, note }, { id, files }) => {
			const image = await exportSignature({ strokes, ...PAD });
			const file = await keepFile({
				...image,
				fileName: "signature.png",
				isSignature: true,
			});
			await save({
				id,
				fields: { signerName, note, statement },
				files: [file, ...files],
			});
		}, onSaved);

	const nextStep = () => {
		if (isTyping) return { label: "Done typing", onPress: Keyboard.dismiss };
		if (earlier && isUntouched) return { label: "Keep signature", onPress: onSaved };
		return {
			label: "Save signature",
			onPress: isDoubtful ? () => setAsking(true) : saveSignature,
		};
	};
	const footer = (
		<Line>
			{!isTyping && (
				<Button
					iconOnly
					tone="grey"
					icon="refresh"
					label="Clear the pad"
					onPress={clear}
				/>
			)}
			<Button icon="checkmark" {...nextStep()} style={SHARE_WIDTH} />
		</Line>
	);

	const note = form.field("note");
	const hideLabel = isShort && !fieldsScroll;
	const labelled = label => ({
		label,
		hideLabel,
		placeholder: hideLabel ? label : undefined,
	});
	// The statement needs the room more than an empty remark does.
	const sharesLine = isShortest && !fieldsScroll && !isTyping && !note.value;
	const fields = (
		<Column gap="sm" style={sharesLine && styles.line}>
			<View style={sharesLine && styles.name}>
				<Field
					{...labelled("Signer's name")}
					autoCapitalize="words"
					autoCorrect={false}
					returnKeyType="done"
					{...form.field("signerName")}
				/>
			</View>
			<View style={sharesLine && styles.emptyRemark}>
				<Field
					{...labelled("Remark")}
					multiline
					style={sharesLine ? styles.oneLine : styles.remark}
					{...note}
				/>
			</View>
		</Column>
	);

	return (
		<Frame footer={footer} error={form.action.error}>
			<View style={[styles.page, sideways && styles.sideways]}>
				<Scroll>
					{changedLines && (
						<Banner
							title="The facts have changed, so the pad was cleared"
							lines={[
								...readStatement(changedLines)
									.slice(0, SHOWN_CHANGES)
									.map(({ text }) => text),
								"Please sign again.",
							]}
						/>
					)}
					{above}
					{earlier && strokes.length === 0 && (
						<PhotoGrid whole pictures={earlier.mediaIds.map(id => ({ media: { id } }))} />
					)}
					<Statement lines={statement} isTight={isShortest} />
					{fieldsScroll && fields}
					{below}
				</Scroll>
				<Column gap="sm" style={styles.desk}>
					{!fieldsScroll && fields}
					<FieldError error={form.errors.strokes} />
					{!isTyping && (
						<View style={[styles.pad, sideways && styles.padBeside]}>
							<SignaturePad width={padWidth} strokes={strokes} onStroke={addStroke} />
						</View>
					)}
				</Column>
			</View>
			{isAsking && (
				<ConfirmSheet
					title="Only a dot, and no name"
					text="This will hardly prove who took the goods. Ask for a signature or a name."
					confirm={{ label: "Save it anyway", tone: "amber" }}
					onConfirm={saveSignature}
					onClose={() => setAsking(false)}
				/>
			)}
		</Frame>
	);
};

const useStyles = themedStyles(({ card, line }) => ({
	page: { flex: 1 },
	sideways: { flexDirection: "row" },
	desk: {
		justifyContent: "center",
		borderTopWidth: 1,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		backgroundColor: card,
		borderColor: line,
	},
	line: { flexDirection: "row" },
	name: { flex: 3 },
	emptyRemark: { flex: 2 },
	oneLine: { height: TARGET.least, paddingTop: SPACE.lg, paddingBottom: 0 },
	remark: { maxHeight: 104 },
	pad: { alignItems: "center" },
	padBeside: { marginRight: EDGE - SPACE.lg },
}));
