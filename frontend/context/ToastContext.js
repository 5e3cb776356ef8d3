import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../components/Text.js";
import { usePalette } from "./ThemeContext.js";
import { FIXED, RADIUS, SPACE } from "./theme.js";

const SHOWN_MS = 3000;

const ToastContext = createContext(null);

/** For confirmations only. A warning must stay, and so is a Banner. */
export const ToastProvider = ({ children }) => {
	const palette = usePalette();
	const { top } = useSafeAreaInsets();
	const [toast, setToast] = useState(null);

	useEffect(() => {
		const timer = toast && setTimeout(() => setToast(null), SHOWN_MS);
		return () => clearTimeout(timer);
	}, [toast]);

	const show = useCallback(text => {
		AccessibilityInfo.announceForAccessibility(text);
		setToast({ text });
	}, []);

	return (
		<ToastContext value={show}>
			{children}
			<View role="status" style={[styles.shelf, { top: top + SPACE.sm }]}>
				{toast && (
					<View
						style={[
							styles.toast,
							{ backgroundColor: palette.toast, borderColor: palette.outline },
						]}
					>
						<Text style={styles.text}>{toast.text}</Text>
					</View>
				)}
			</View>
		</ToastContext>
	);
};

export const useToast = () => useContext(ToastContext);

const styles = StyleSheet.create({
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
	},
	text: { color: FIXED.onFill, textAlign: "center" },
});
