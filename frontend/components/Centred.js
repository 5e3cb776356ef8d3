import { themedStyles } from "../context/ThemeContext.js";
import { SPACE } from "../context/theme.js";
import { Column } from "./Layout.js";

/** A whole page for one message, which needs no navigator around it. */
export const Centred = ({ children }) => (
	<Column gap="lg" style={useStyles().page}>
		{children}
	</Column>
);

const useStyles = themedStyles(({ page }) => ({
	page: { flex: 1, justifyContent: "center", padding: SPACE.xxl, backgroundColor: page },
}));
