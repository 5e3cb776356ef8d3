import { useState } from "react";
import { StyleSheet } from "react-native";
import { readStatement } from "../../../contract/proof/statement.js";
import { Icon } from "../Icon.js";
import { Column, Fill, Line } from "../Layout.js";
import { Tappable } from "../Tappable.js";
import { Detail, SectionLabel, Text } from "../Text.js";

// A line that starts with an Arabic name is still a sentence of the signer's language.
const LEFT_TO_RIGHT = {
	dir: "ltr",
	style: { writingDirection: "ltr", textAlign: "left" },
};

const Fact = ({ text, isProblem, items, isFolded: folds, isHeading }) => {
	const [isUnfolded, setUnfolded] = useState(false);
	const words = (
		<Line gap="sm" style={!folds && styles.top}>
			{isProblem && <Icon name="warning-outline" tone="amber" size={20} />}
			<Fill>
				<Text
					{...LEFT_TO_RIGHT}
					variant={isHeading ? "strong" : "small"}
					tone={isProblem ? "amber" : undefined}
				>
					{text}
				</Text>
			</Fill>
			{folds && <Icon name={isUnfolded ? "chevron-up" : "chevron-down"} tone="muted" />}
		</Line>
	);
	return (
		<>
			{folds ? (
				<Tappable
					aria-expanded={isUnfolded}
					onPress={() => setUnfolded(!isUnfolded)}
					style={styles.fold}
				>
					{words}
				</Tappable>
			) : (
				words
			)}
			{items.length > 0 && (isUnfolded || !folds) && (
				<Detail {...LEFT_TO_RIGHT}>{items.join("\n")}</Detail>
			)}
		</>
	);
};

/** The lines that a signer sees, which are the lines that are stored. */
export const Statement = ({ heading, lines, isTight }) => {
	const facts = readStatement(lines);
	return (
		<Column gap="xs" style={isTight && styles.tight}>
			<SectionLabel>{heading}</SectionLabel>
			{facts.map((fact, index) => (
				<Fact
					key={`${index} ${fact.text}`}
					isHeading={index === 0 && !isTight}
					{...fact}
				/>
			))}
		</Column>
	);
};

const styles = StyleSheet.create({
	tight: { gap: 0 },
	top: { alignItems: "flex-start" },
	fold: { justifyContent: "center" },
});
