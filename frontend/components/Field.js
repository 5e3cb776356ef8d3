import { useState } from "react";
import { TextInput } from "react-native";
import { LIMITS } from "../../contract/limits.js";
import { formatAmount } from "../../contract/words/numbers.js";
import { RADIUS, SPACE, TARGET, TYPE } from "../context/theme.js";
import { themedStyles, usePalette } from "../context/ThemeContext.js";
import { numberAsTyped, readNumber } from "../utils/forms/readNumber.js";
import { Chips } from "./Chips.js";
import { Icon } from "./Icon.js";
import { Column, Fill, Line } from "./Layout.js";
import { Text } from "./Text.js";

// Well past the limit, so that a long paste gets an error and is not quietly cut to fit.
const LONGEST_INPUT = 4 * LIMITS.textLength;

export const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };
export const AS_CODE = { autoCapitalize: "characters", autoCorrect: false };

export const FieldError = ({ error }) =>
	error ? (
		<Line gap="xs" role="alert" aria-live="polite">
			<Icon name="alert-circle-outline" tone="red" size={20} />
			<Fill>
				<Text variant="small" tone="red">
					{error}
				</Text>
			</Fill>
		</Line>
	) : null;

// In a sheet the new value comes one render late, and the phone would undo the key until then.
const useTypedText = (value, onChange) => {
	const [typed, setTyped] = useState(null);
	if (typed && typed.over !== value) setTyped(null);
	return {
		value: typed ? typed.text : value,
		onChangeText: text => {
			setTyped({ text, over: value });
			onChange(text);
		},
	};
};

export const Field = ({
	label,
	hideLabel,
	error,
	value,
	onChange,
	style,
	leading,
	children,
	...input
}) => {
	const styles = useStyles();
	const { muted } = usePalette();
	const text = useTypedText(value, onChange);
	const [focused, setFocused] = useState(false);

	const box = (
		<TextInput
			aria-label={label}
			aria-invalid={Boolean(error)}
			maxLength={LONGEST_INPUT}
			maxFontSizeMultiplier={2}
			placeholderTextColor={muted}
			{...text}
			onFocus={() => setFocused(true)}
			onBlur={() => setFocused(false)}
			style={[
				styles.input,
				input.multiline && styles.multiline,
				focused && styles.focused,
				error && styles.invalid,
				style,
			]}
			{...input}
		/>
	);
	return (
		<Column gap="sm">
			{!hideLabel && (
				<Text variant="label" tone="muted" aria-hidden>
					{label}
				</Text>
			)}
			{leading ? (
				<Line gap="sm">
					{leading}
					<Fill>{box}</Fill>
				</Line>
			) : (
				box
			)}
			<FieldError error={error} />
			{children}
		</Column>
	);
};

/** Where the typed text could be two numbers, it asks which. `rules` are readNumber's. */
export const NumberField = ({ label, unit, rules, large, ...field }) => {
	const styles = useStyles();
	const { choices } = readNumber(field.value, rules);
	return (
		<Field
			label={unit ? `${label} (${unit})` : label}
			inputMode={rules.integer ? "numeric" : "decimal"}
			style={large && styles.large}
			{...field}
		>
			{choices && (
				<>
					<Text variant="small">Which do you mean?</Text>
					<Chips
						label="Which do you mean?"
						options={choices.map(value => ({ value, label: formatAmount(value, unit) }))}
						onChange={number => field.onChange(numberAsTyped(number))}
					/>
				</>
			)}
		</Field>
	);
};

const useStyles = themedStyles(({ text, input, outline, action, tones }) => ({
	input: {
		minHeight: TARGET.least,
		borderRadius: RADIUS.input,
		borderWidth: 1.5,
		outlineStyle: "solid",
		outlineWidth: 0,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
		color: text,
		backgroundColor: input,
		borderColor: outline,
		...TYPE.input,
	},
	focused: { borderColor: action },
	invalid: { borderColor: tones.red.text },
	multiline: { maxHeight: 160, textAlignVertical: "top" },
	large: TYPE.largeInput,
}));
