import { View } from "react-native";
import { SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { useIsWithdrawn } from "../../hooks/useTransports.js";
import { Banner } from "../Banner.js";

/** Above a form, where it stays in view: what dispatch has taken away while the driver works. */
export const PlanWarning = ({ place, isRemoved, what, children }) => {
	const styles = useStyles();
	const isWithdrawn = useIsWithdrawn(place.transportId);
	return (
		<View style={styles.page}>
			{(isWithdrawn || isRemoved) && (
				<View style={styles.warning}>
					<Banner
						title={
							isWithdrawn
								? "Dispatch has withdrawn this transport"
								: `Dispatch has removed this ${what}`
						}
						lines={["If you have done it, save it all the same. Dispatch still gets it."]}
					/>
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
