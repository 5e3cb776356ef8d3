import { View } from "react-native";
import { SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { useIsWithdrawn } from "../../hooks/useTransports.js";
import { describeTask } from "../../utils/words/planChanges.js";
import { Banner } from "../Banner.js";

const SAVE_ANYWAY = [
	"If you have done it, save it all the same. Dispatch still gets it.",
];

const warningOf = ({ isWithdrawn, isRemoved, changedTo, what }) => {
	if (isWithdrawn)
		return { title: "Dispatch has withdrawn this transport", lines: SAVE_ANYWAY };
	if (isRemoved)
		return { title: `Dispatch has removed this ${what}`, lines: SAVE_ANYWAY };
	return (
		changedTo && {
			title: `Dispatch has changed this ${what}`,
			lines: [`Now: ${describeTask(changedTo)}`],
		}
	);
};

/** Above a form, where it stays in view: what dispatch has changed or taken away while the driver works. */
export const PlanWarning = ({ stopKey, children, ...plan }) => {
	const styles = useStyles();
	const warning = warningOf({
		...plan,
		isWithdrawn: useIsWithdrawn(stopKey.transportId),
	});
	return (
		<View style={styles.page}>
			{warning && (
				<View style={styles.warning}>
					<Banner {...warning} />
				</View>
			)}
			{children}
		</View>
	);
};

const useStyles = themedStyles(({ page }) => ({
	page: { flex: 1, backgroundColor: page },
	warning: { padding: SPACE.sm },
}));
