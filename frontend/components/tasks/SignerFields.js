import { StyleSheet, View } from "react-native";
import { SPACE, TARGET } from "../../context/theme.js";
import { Button } from "../Button.js";
import { Field } from "../Field.js";
import { Column } from "../Layout.js";

/** The signer's name and remark. With `isTight`, they leave all the room that they can to the statement. */
export const SignerFields = ({ form, words, lastSigner, isTight, hideLabel }) => {
	const [name, note] = [form.field("signerName"), form.field("note")];
	const labelled = label => ({
		label,
		hideLabel,
		placeholder: hideLabel ? label : undefined,
	});
	const sharesLine = isTight && !note.value;
	return (
		<>
			{lastSigner && (
				<Button
					tone="blue"
					icon="person-outline"
					label={lastSigner}
					aria-label={`${words.name}: ${lastSigner}`}
					onPress={() => name.onChange(lastSigner)}
				/>
			)}
			<Column gap="sm" style={sharesLine && styles.line}>
				<View style={sharesLine && styles.half}>
					<Field
						{...labelled(words.name)}
						autoCapitalize="words"
						autoCorrect={false}
						returnKeyType="done"
						style={sharesLine && styles.narrow}
						{...name}
					/>
				</View>
				<View style={sharesLine && styles.half}>
					<Field
						{...labelled(words.remark)}
						multiline
						style={sharesLine ? [styles.narrow, styles.oneLine] : styles.remark}
						{...note}
					/>
				</View>
			</Column>
		</>
	);
};

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "flex-end" },
	half: { flex: 1 },
	narrow: { paddingHorizontal: SPACE.sm },
	oneLine: { height: TARGET.least, paddingTop: SPACE.lg, paddingBottom: 0 },
	remark: { maxHeight: 104 },
});
