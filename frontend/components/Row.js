import { Children, createContext, useContext } from "react";
import { View } from "react-native";
import { themedStyles } from "../context/ThemeContext.js";
import { RADIUS, SPACE, TARGET } from "../context/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { Icon, IconTile } from "./Icon.js";
import { Column, Fill } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Detail, SectionLabel, Text } from "./Text.js";

const GroupEnds = createContext({ first: true, last: true });

/** Tells the Row within it where in its group it is. Only the ends are rounded. */
export const InGroup = ({ index, count, children }) => {
	const first = index === 0;
	const last = index === count - 1;
	return <GroupEnds value={{ first, last }}>{children}</GroupEnds>;
};

export const Row = ({
	icon,
	tone,
	leading,
	title,
	detail,
	onPress,
	trailing,
	children,
	...props
}) => {
	const styles = useStyles();
	const isCramped = useIsCramped();
	const { first, last } = useContext(GroupEnds);
	const Frame = onPress ? Tappable : View;
	return (
		<Frame
			{...(onPress && { onPress })}
			style={[
				styles.row,
				isCramped && styles.stacked,
				first && styles.first,
				last && styles.last,
			]}
			{...props}
		>
			{!isCramped && (leading ?? (icon && <IconTile name={icon} tone={tone} />))}
			<Fill style={isCramped && styles.whole}>
				<Text variant="strong">{title}</Text>
				{detail ? <Detail>{detail}</Detail> : null}
				{children ? <View style={styles.extra}>{children}</View> : null}
			</Fill>
			{trailing ??
				(onPress && !isCramped && <Icon name="chevron-forward" tone="muted" />)}
		</Frame>
	);
};

export const RowGroup = ({ label, children, ...props }) => {
	const rows = Children.toArray(children);
	if (rows.length === 0) return null;
	return (
		<Column gap="sm">
			{label && <SectionLabel>{label}</SectionLabel>}
			<View {...props}>
				{rows.map((row, index) => (
					<InGroup key={row.key} index={index} count={rows.length}>
						{row}
					</InGroup>
				))}
			</View>
		</Column>
	);
};

const useStyles = themedStyles(({ card, line }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		minHeight: TARGET.main,
		borderWidth: 1,
		borderTopWidth: 0,
		paddingVertical: SPACE.md,
		paddingHorizontal: SPACE.lg,
		backgroundColor: card,
		borderColor: line,
	},
	stacked: { flexWrap: "wrap" },
	whole: { flexBasis: "100%" },
	first: {
		borderTopWidth: 1,
		borderTopLeftRadius: RADIUS.group,
		borderTopRightRadius: RADIUS.group,
	},
	last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
	extra: { marginTop: SPACE.xs, gap: SPACE.sm },
}));
