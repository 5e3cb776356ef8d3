import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { exportSignature } from "../../device/signatureImage.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useFileVerbs } from "../../hooks/useFiles.js";
import { useForm } from "../../hooks/useForm.js";
import { useKeyboardShown } from "../../hooks/useKeyboardShown.js";
import { useTransport } from "../../hooks/useTransports.js";
import { signatureForm } from "../../utils/forms/taskForms.js";
import { signedSummary } from "../../utils/words/signedSummary.js";
import { describeOutcome, transportTitle } from "../../utils/words/transportWords.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Card } from "../Card.js";
import { Fact } from "../Fact.js";
import { Field, FieldError } from "../Field.js";
import { Column, Line } from "../Layout.js";
import { Frame, Scroll } from "../Screen.js";
import { SectionLabel } from "../Text.js";
import { PAD, SignaturePad } from "./SignaturePad.js";

// What the header and the footer take of a phone held sideways.
const BARS_HEIGHT = 190;

const Summary = ({ transport, stop }) => (
	<Card>
		<SectionLabel>You are signing for</SectionLabel>
		{transport && (
			<Fact
				icon="cube-outline"
				text={[transportTitle(transport), transport.cargo].filter(Boolean).join(": ")}
				lines={3}
			/>
		)}
		{signedSummary(stop).map(({ id, title, detail, isProblem }) => (
			<Fact
				key={id}
				icon={isProblem ? "warning-outline" : "checkmark"}
				tone={isProblem ? "amber" : undefined}
				text={`${title}: ${detail}`}
			/>
		))}
	</Card>
);

const usePadSize = () => {
	const { width, height } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const sideways = width > height;
	const room = width - left - right - 2 * SPACE.lg;
	const tallest = sideways ? height - BARS_HEIGHT : height * 0.3;
	return {
		sideways,
		width: Math.min(sideways ? room * 0.6 : room, (tallest * PAD.width) / PAD.height),
	};
};

export const SignatureTaskScreen = ({
	place,
	stop,
	task,
	earlier,
	draftKey,
	save,
	onSaved,
	extras,
}) => {
	const transport = useTransport(place.transportId);
	const { keepFile } = useFileVerbs();
	const draft = useDraft(draftKey, {
		signerName: earlier?.signerName ?? "",
		note: "",
		strokes: [],
	});
	const form = useForm(draft, signatureForm);
	const { sideways, width } = usePadSize();
	const styles = useStyles();
	const isTyping = useKeyboardShown();
	const { strokes } = draft.values;

	const saveSignature = () =>
		form.submit(async ({ signerName, note }, { id }) => {
			const { base64, mime } = await exportSignature({ strokes, ...PAD });
			const file = await keepFile({
				base64,
				mime,
				fileName: "signature.png",
				isSignature: true,
			});
			await save({ id, fields: { signerName, note }, files: [file] });
		}, onSaved);

	const footer = (
		<Line>
			<Button
				iconOnly
				tone="grey"
				icon="refresh"
				label="Clear the pad"
				onPress={() => draft.set({ strokes: [] })}
			/>
			<Button
				label="Save signature"
				icon="checkmark"
				onPress={saveSignature}
				style={SHARE_WIDTH}
			/>
		</Line>
	);

	return (
		<Frame footer={footer} error={form.action.error}>
			<View style={[styles.page, sideways && styles.sideways]}>
				<Scroll>
					{earlier && (
						<Banner
							tone="blue"
							title={describeOutcome({ task, result: earlier })}
							lines={["A new signature replaces this. Dispatch keeps both."]}
						/>
					)}
					<Summary transport={transport} stop={stop} />
					<Field
						label="Signer's name"
						autoCapitalize="words"
						autoCorrect={false}
						returnKeyType="done"
						{...form.field("signerName")}
					/>
					<Field label="Remark" returnKeyType="done" {...form.field("note")} />
					{extras}
				</Scroll>
				<Column gap="xs" style={styles.pad}>
					<FieldError error={form.errors.strokes} />
					{!isTyping && (
						<SignaturePad
							width={width}
							strokes={strokes}
							onStroke={stroke => draft.set({ strokes: [...strokes, stroke] })}
						/>
					)}
				</Column>
			</View>
		</Frame>
	);
};

const useStyles = themedStyles(({ card, line }) => ({
	page: { flex: 1 },
	sideways: { flexDirection: "row" },
	pad: {
		alignItems: "center",
		justifyContent: "center",
		borderTopWidth: 1,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		backgroundColor: card,
		borderColor: line,
	},
}));
