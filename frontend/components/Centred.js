import { StyleSheet } from "react-native";
import { usePalette } from "../context/ThemeContext.js";
import { SPACE } from "../context/theme.js";
import { Column } from "./Layout.js";

/** A whole page for one message, which needs no navigator around it. */
export const Centred = ({ children }) => (
	<Column gap="lg" style={[styles.page, { backgroundColor: usePalette().page }]}>
		{children}
	</Column>
);

const styles = StyleSheet.create({
	page: { flex: 1, justifyContent: "center", padding: SPACE.xxl },
});
