import { RADIUS, SPACE } from "../context/theme.js";
import { themedStyles } from "../context/ThemeContext.js";
import { IconTile } from "./Icon.js";
import { Column } from "./Layout.js";
import { Text } from "./Text.js";

export const EmptyState = ({ icon, title, hint }) => (
	<Column gap="sm" style={useStyles().box}>
		<IconTile name={icon} tone="grey" size={64} />
		<Text variant="heading" center>
			{title}
		</Text>
		<Text tone="muted" center>
			{hint}
		</Text>
	</Column>
);

export const NotInPlan = ({ feature }) => (
	<EmptyState
		icon="lock-closed-outline"
		title="Not in your plan"
		hint={`${feature} with the paid plan. Ask your dispatcher.`}
	/>
);

const useStyles = themedStyles(({ outline }) => ({
	box: {
		alignItems: "center",
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: outline,
		padding: SPACE.xxl,
	},
}));
