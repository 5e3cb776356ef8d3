import { createContext, useContext } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../components/Text.js";
import { useMoment } from "../hooks/useMoment.js";
import { RADIUS, SPACE } from "./theme.js";
import { themedStyles } from "./ThemeContext.js";

const SHOWN_MS = 3000;

const ToastContext = createContext(null);

/** For confirmations only. A warning must stay, and so is a Banner. */
export const ToastProvider = ({ children }) => {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const [toast, setToast] = useMoment(SHOWN_MS);

	const show = text => {
		AccessibilityInfo.announceForAccessibility(text);
		setToast({ text });
	};

	return (
		<ToastContext value={show}>
			{children}
			<View role="status" style={[styles.shelf, { top: top + SPACE.sm }]}>
				{toast && (
					<View style={styles.toast}>
						<Text center tone="onFill">
							{toast.text}
						</Text>
					</View>
				)}
			</View>
		</ToastContext>
	);
};

export const useToast = () => useContext(ToastContext);

const useStyles = themedStyles(({ toast, outline }) => ({
	shelf: {
		position: "absolute",
		left: SPACE.lg,
		right: SPACE.lg,
		alignItems: "center",
		pointerEvents: "none",
	},
	toast: {
		borderRadius: RADIUS.sheet,
		borderWidth: 1,
		paddingVertical: SPACE.md,
		paddingHorizontal: SPACE.xl,
		backgroundColor: toast,
		borderColor: outline,
	},
}));
