import { useState } from "react";
import { StyleSheet } from "react-native";
import { readStatement } from "../../../contract/proof/statement.js";
import { Icon } from "../Icon.js";
import { Column, Fill, Line } from "../Layout.js";
import { Tappable } from "../Tappable.js";
import { SectionLabel, Text } from "../Text.js";

const Entry = ({ text, isProblem, items, isHeading }) => {
	const [isUnfolded, setUnfolded] = useState(false);
	const folds = items.length > 0 && !isProblem;
	const words = (
		<Line gap="sm" style={!folds && styles.top}>
			{isProblem && <Icon name="warning-outline" tone="amber" size={20} />}
			<Fill>
				<Text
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
				<Text variant="small" tone="muted">
					{items.join("\n")}
				</Text>
			)}
		</>
	);
};

/** The lines that a signer sees, which are the lines that are stored. */
export const Statement = ({ lines, isTight }) => {
	const facts = readStatement(lines);
	return (
		<Column gap="xs">
			<SectionLabel>You are signing for</SectionLabel>
			{facts.map((fact, index) => (
				<Entry
					key={`${index} ${fact.text}`}
					isHeading={index === 0 && !isTight}
					{...fact}
				/>
			))}
		</Column>
	);
};

const styles = StyleSheet.create({
	top: { alignItems: "flex-start" },
	fold: { justifyContent: "center" },
});
