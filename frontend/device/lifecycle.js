import { AppState, Platform } from "react-native";

// iOS's "inactive" is a system dialogue or the control centre over a running app.
const isShown = state => state !== "background";

const onForeground = listener => {
	let wasShown = isShown(AppState.currentState);
	const subscription = AppState.addEventListener("change", state => {
		if (state === "inactive" || isShown(state) === wasShown) return;
		wasShown = isShown(state);
		if (wasShown) listener();
	});
	return () => subscription.remove();
};

export const lifecycle = {
	isForeground: () => isShown(AppState.currentState),
	onForeground,
	/** Android's shade takes the focus and gives it back, with no trip to the background. */
	onFocus: listener => {
		if (Platform.OS === "android") AppState.addEventListener("focus", listener);
	},
};
